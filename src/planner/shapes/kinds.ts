import { areaOf, boundsOf, TOLERANCE_MM, type Bounds, type Outline, type Rotation } from '../../geometry';
import { fittingRotations, usableWidth } from '../fit';
import type { Problem } from '../types';
import type { Coroutine } from '../work';

/** Pieces with the same outline and rotations, which share their no-fit tables. */
export interface Kind {
  outline: Outline;
  rotations: Rotation[];
  bounds: Bounds;
  area: number;
  /** Its least length along the roll. */
  length: number;
}

const same = (a: Outline, b: Outline) => a === b || a.every((p, k) => p[0] === b[k]![0] && p[1] === b[k]![1]);

/** The kind of each piece. */
export function* kindsOf(problem: Problem): Coroutine<Kind[]> {
  const known = new Map<string, Kind[]>();
  const kinds: Kind[] = [];
  for (const piece of problem.pieces) {
    const { outline } = piece;
    const rotations = fittingRotations(problem, piece);
    const area = areaOf(outline);
    const key = `${outline.length} ${area} ${rotations.join()}`;
    const alike = known.get(key) ?? [];
    let kind = alike.find((other) => same(outline, other.outline));
    if (!kind) {
      const bounds = boundsOf(outline);
      const { minX, minY, maxX, maxY } = bounds;
      const length = Math.min(...rotations.map((turn) => (turn % 180 === 0 ? maxX - minX : maxY - minY)));
      kind = { outline, rotations, area, bounds, length };
      known.set(key, [...alike, kind]);
    }
    kinds.push(kind);
    yield 10 + outline.length + alike.length;
  }
  return kinds;
}

/** Returns a lower bound on the length when each piece takes up `areaTaken`, with the tolerance added. */
export function leastLength(problem: Problem, kinds: Kind[], areaTaken: (kind: Kind) => number): number {
  let area = 0;
  let longest = 0;
  for (const kind of kinds) {
    area += areaTaken(kind);
    if (kind.length > longest) longest = kind.length;
  }
  return Math.max(longest, area / usableWidth(problem)) + TOLERANCE_MM;
}
