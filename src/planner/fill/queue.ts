import { sum, sumBy } from 'es-toolkit/math';

import { FILL } from '../config';
import type { Coroutine } from '../work';
import type { Lot, Profile, Raster } from './raster';

const { sizeOrder, longLengths, longLead } = FILL;

/** A piece that waits to be laid. Areas and lengths are in cells. */
export interface Waiting {
  piece: number;
  profiles: Profile[];
  area: number;
  length: number;
  /** The area that is laid before it if the kinds are used up evenly. */
  due: number;
  /** Once this much is laid, a long piece must go next, or it would stick out past the end. */
  latest: number;
  /** The next piece of its kind. */
  next: Waiting | undefined;
}

/**
 * Returns the first piece of each kind, soonest due first. Each kind is spread over the strip, but large kinds
 * are brought forward so that small ones are left to level the end.
 */
export function* queueOf(raster: Raster, lots: Lot[], random: () => number): Coroutine<Waiting[]> {
  const sized = [];
  for (const { kind, pieces, profiles } of lots) {
    const { starts, endSums, rows } = profiles[0]!;
    // The profile includes the gap, but also the hollows that no piece can enter.
    const area = raster.problem.gap ? endSums[rows]! - sum(starts) : kind.area / (raster.cell * raster.row);
    sized.push({ pieces, profiles, area, length: Math.min(...profiles.map(({ length }) => length)) });
    yield 6;
  }
  const total = sumBy(sized, ({ pieces, area }) => pieces.length * area);
  const all: Waiting[] = [];
  const queue: Waiting[] = [];
  let larger = 0;
  for (const { pieces, profiles, area, length } of sized) {
    const latest = length > longLengths * raster.length ? total - longLead * length * raster.rows : Infinity;
    const phase = random();
    for (const [k, piece] of pieces.entries()) {
      const due = sizeOrder * larger + ((1 - sizeOrder) * total * (k + phase)) / pieces.length;
      const waiting = { piece, profiles, area, length, due, latest, next: undefined };
      if (k === 0) queue.push(waiting);
      else all.at(-1)!.next = waiting;
      all.push(waiting);
      larger += area;
      yield 4;
    }
  }
  let before = 0;
  for (const waiting of all.sort((a, b) => a.due - b.due)) {
    waiting.due = Math.min(before, waiting.latest);
    before += waiting.area;
  }
  yield 2 * all.length;
  return queue.sort((a, b) => a.due - b.due);
}

/** A queue without one of its pieces, and with the next of that kind. */
export function without(queue: Waiting[], waiting: Waiting): Waiting[] {
  const rest = queue.slice();
  rest.splice(rest.indexOf(waiting), 1);
  const { next } = waiting;
  if (!next) return rest;
  let at = rest.length;
  while (at > 0 && rest[at - 1]!.due > next.due) at--;
  rest.splice(at, 0, next);
  return rest;
}
