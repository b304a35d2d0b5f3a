import { clamp } from 'es-toolkit/math';

import { FILL, SCHEDULE } from '../config';
import type { Coroutine } from '../work';
import { advance, copyOf, passLongFlaws, pastFlaws, restOf, type Front } from './front';
import { queueOf, without, type Waiting } from './queue';
import type { Lot, Profile, Raster } from './raster';
import { Survey } from './survey';

const { beamPauseWork } = SCHEDULE;
const { fullTries, minSpots, spareMoves, firstWaste, wasteReward, baseReward, urgency } = FILL;

/** Places this near across the roll, in rows, count as the same. */
const SAME_PLACE_ROWS = 8;
/** Long pieces are looked for among this many at the head of the queue. */
const QUEUE_HEAD = 8;

export interface Laid {
  piece: number;
  profile: Profile;
  /** Its first cell and its first row. */
  x: number;
  y: number;
  previous: Laid | undefined;
}

/** A layout in the making. */
export interface Draft {
  front: Front;
  /** The piece that was laid last. */
  laid: Laid | undefined;
  /** The furthest cell that a piece reaches. */
  end: number;
}

interface Node extends Draft {
  queue: Waiting[];
  /** The area of the pieces that the beam has laid. */
  area: number;
  cost: number;
  /** It is the same whatever order the same pieces were laid in. */
  hash: number;
}

interface Move {
  node: Node;
  waiting: Waiting;
  profile: Profile;
  x: number;
  y: number;
  hash: number;
  cost: number;
}

/** The cheapest moves from the nodes of one depth. */
class Moves {
  readonly list: Move[] = [];
  cutoff = Infinity;
  private readonly seen = new Set<number>();

  constructor(private readonly size: number) {}

  offer(move: Move): void {
    const { list, seen, size } = this;
    if (seen.has(move.hash)) {
      const twin = list.findIndex(({ hash }) => hash === move.hash);
      if (twin >= 0 && list[twin]!.cost <= move.cost) return;
      if (twin >= 0) list.splice(twin, 1);
    }
    seen.add(move.hash);
    let at = list.length;
    while (at > 0 && list[at - 1]!.cost > move.cost) at--;
    list.splice(at, 0, move);
    if (list.length > size) list.pop();
    if (list.length === size) this.cutoff = list[size - 1]!.cost;
  }
}

/**
 * Tries the pieces that are due soonest in the lowest valleys of a surveyed node. A move costs the cloth that it
 * uses up, less a reward for the piece's area. The reward grows the longer a piece is put off, so awkward pieces
 * are not all left to the end.
 */
function* expand(
  raster: Raster,
  survey: Survey,
  node: Node,
  rate: number,
  tries: number,
  moves: Moves,
): Coroutine {
  const { spots } = survey;
  const overdue = node.queue.slice(0, QUEUE_HEAD).filter(({ latest }) => latest <= node.area);
  const queue = overdue.length > 0 ? overdue : node.queue;
  const spotCount = Math.max(minSpots, Math.floor(tries / 2 / queue.length));
  for (let k = 0, tried = 0; k < queue.length && tried < tries; k++) {
    const waiting = queue[k]!;
    const { area, profiles } = waiting;
    const lateness = (node.area + area / 2 - waiting.due) / (raster.rows * raster.length);
    const rewarded = node.cost - area * (rate + urgency * lateness);
    for (let p = 0; p < profiles.length; p++) {
      const profile = profiles[p]!;
      for (let s = 0, left = spotCount, lastY = -1; s < spots.length && left > 0; s++, tried++) {
        survey.settle(profile, spots[s]!);
        const { x, y } = survey;
        if (x < survey.ceiling) left--;
        if (y === lastY) continue;
        lastY = y;
        const cost = rewarded + survey.costAt(profile, x, y, moves.cutoff - rewarded);
        if (cost >= moves.cutoff) continue;
        const place = Math.imul(waiting.piece * 4 + p + 1, 0x9e3779b1) ^ (y / SAME_PLACE_ROWS);
        const hash = (node.hash + (Math.imul(place, place >> 7) >> 2)) % 2 ** 29;
        moves.offer({ node, waiting, profile, x, y, hash, cost });
        survey.work += 3;
      }
    }
    if (survey.work > beamPauseWork) {
      yield survey.work;
      survey.work = 0;
    }
  }
}

function nodeAfter(raster: Raster, { node, waiting, profile, x, y, hash, cost }: Move): Node {
  const front = copyOf(node.front);
  advance(front, profile, x, y);
  passLongFlaws(front, raster);
  return {
    front,
    laid: { piece: waiting.piece, profile, x, y, previous: node.laid },
    end: Math.max(node.end, x + profile.length),
    queue: without(node.queue, waiting),
    area: node.area + waiting.area,
    cost,
    hash,
  };
}

/**
 * Adds pieces to a draft, one at a time and each against the front, keeping only the cheapest drafts. More `effort`
 * keeps more drafts, and less than 1 tries fewer places.
 */
export function* fill(
  raster: Raster,
  lots: Lot[],
  start: Draft,
  effort: number,
  random: () => number,
): Coroutine<Draft> {
  const width = Math.max(1, Math.round(effort));
  const tries = fullTries * Math.min(1, effort);
  const survey = new Survey(raster);
  const queue = yield* queueOf(raster, lots, random);
  const front = copyOf(start.front);
  passLongFlaws(front, raster);
  let nodes: Node[] = [{ ...start, front, queue, area: 0, cost: 0, hash: 0 }];
  const stretch = raster.rows * raster.length;
  survey.load(front);
  const usedBefore = survey.used;
  while (nodes[0]!.queue.length > 0) {
    const moves = new Moves(Math.ceil(width * (1 + spareMoves)) + 1);
    let waste = 0;
    for (const node of nodes) {
      survey.load(node.front);
      // This is the waste for each cell of piece so far, counting one stretch of cloth at a first guess.
      const wasted = survey.used - usedBefore - node.area + firstWaste * stretch;
      if (node === nodes[0]) waste = clamp(wasted / (node.area + stretch), 0, 1);
      yield* expand(raster, survey, node, 1 + baseReward + wasteReward * waste, tries, moves);
    }
    for (const move of moves.list) {
      const { node, waiting, profile, y } = move;
      const x = pastFlaws(raster.flaws, profile, restOf(node.front, profile, y), y);
      const added = (x - move.x) * profile.rows;
      const isLast = node.queue.length === 1 && !waiting.next;
      move.x = x;
      move.cost = isLast ? Math.max(node.end, x + profile.length) : move.cost + added;
      yield 3 + profile.rows / 16;
    }
    nodes = [];
    for (const move of moves.list.sort((a, b) => a.cost - b.cost).slice(0, width)) {
      nodes.push(nodeAfter(raster, move));
      yield 15 + move.profile.rows / 8;
    }
  }
  return nodes[0]!;
}
