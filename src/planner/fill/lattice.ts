import { LATTICE } from '../config';
import type { Grid } from '../shapes/grid';
import { BIAS } from '../shapes/noFit';
import type { Coroutine } from '../work';

const { settlingCourses, finalists, drawShare, maxLanes, maxLanesPerWidth } = LATTICE;

/** Two sets of evenly spaced lanes along the roll, which alternate across it. Each set has one pose. */
interface Pattern {
  poses: [number, number];
  lanes: number;
  /** How far a lane of the second set lies from one of the first, as a share of their spacing. */
  offset: number;
  /** The share of the room that the lanes spread over. */
  spread: number;
  /** A course, which is one piece for each lane, is laid from either selvedge, by lane or set by set. */
  downwards: boolean;
  bySet: boolean;
}

/** Pieces of one kind that repeat every `period` cells along the roll. */
export interface Lattice {
  pattern: Pattern;
  period: number;
  /** One course, in order of `start`. That is where a piece's box starts, and `y` is its near side. */
  sites: { pose: number; start: number; y: number }[];
  /** The cells that the wanted number of pieces take. */
  length: number;
}

/** Slides courses of a pattern together until they repeat. Returns null if that cannot beat `bound`. */
function latticeOf(
  { along, across }: Grid,
  room: number,
  count: number,
  pattern: Pattern,
  bound: number,
  exactly = false,
): Lattice | null {
  const { poses, lanes, offset, spread, downwards, bySet } = pattern;
  const { cells, origins, poseLow } = along;
  const height = across.poseHigh[poses[0]]! - across.poseLow[poses[0]]!;
  const pitch = ((room - height) * spread) / (((lanes - 1) >> 1) + (lanes % 2 ? 0 : offset) || 1);
  const ys: number[] = [];
  const order: number[] = [];
  const x: number[] = [];
  for (let lane = 0; lane < lanes; lane++) {
    ys.push((((lane >> 1) + (lane & 1) * offset) * pitch + 1e-6) | 0);
    const turn = !bySet ? lane : 2 * lane < lanes ? 2 * lane : 2 * (lane - ((lanes + 1) >> 1)) + 1;
    order.push(downwards ? lanes - 1 - turn : turn);
    x.push(-(2 ** 29));
  }

  // Each lane lists those that it can touch, with the least distance from their piece to its own.
  const links: number[][] = [];
  for (let lane = 0, first = 0; lane < lanes; lane++) {
    const pose = poses[lane & 1]!;
    const own: number[] = (links[lane] = []);
    while (ys[first]! + height <= ys[lane]!) first++;
    for (let other = first; other < lanes && ys[other]! < ys[lane]! + height; other++) {
      const theirs = poses[other & 1]!;
      const dy = ys[lane]! - across.poseLow[pose]! - ys[other]! + across.poseLow[theirs]!;
      const entry = cells[origins[theirs * poseLow.length + pose]! + dy]!;
      if (entry === 0) continue;
      const distance = exactly ? along.exact(theirs, pose, dy) : entry - BIAS;
      own.push(other, distance + poseLow[pose]! - poseLow[theirs]!);
    }
  }

  let before = x;
  let earlier = x;
  for (let course = 0; course < settlingCourses; course++) {
    earlier = before;
    before = x.slice();
    for (let k = 0; k < lanes; k++) {
      const own = links[order[k]!]!;
      let start = 0;
      for (let n = 0; n < own.length; n += 2) {
        const least = x[own[n]!]! + own[n + 1]!;
        if (least > start) start = least;
      }
      x[order[k]!] = start;
    }
  }
  // No lane ever advances by more than the fastest did before, so that advance is a period for them all.
  // Lanes can advance by long and short strides in turn, so two courses are averaged.
  let period = 1;
  for (let lane = 0; lane < lanes; lane++) period = Math.max(period, (x[lane]! - earlier[lane]!) / 2);
  const pieceLength = along.poseHigh[poses[0]]! - poseLow[poses[0]]!;
  if (Math.floor((count - 1) / lanes) * period + pieceLength > bound) return null;

  const course = ys.map((y, lane) => ({
    pose: poses[lane & 1]!,
    start: ((x[lane]! + before[lane]!) / 2) % period,
    y,
  }));
  course.sort((a, b) => a.start - b.start);
  const startOf = (site: number) => course[site % lanes]!.start + Math.floor(site / lanes) * period;
  let first = 0;
  const span = (from: number) => startOf(from + count - 1) - startOf(from);
  for (let site = 1; site < lanes; site++) if (span(site) < span(first)) first = site;
  const sites = course.map((_, k) => ({
    ...course[(first + k) % lanes]!,
    start: startOf(first + k) - startOf(first),
  }));
  return { pattern, period, sites, length: span(first) + pieceLength };
}

/**
 * Searches for the shortest lattice of `count` pieces of a grid's only kind, on `room` cells across. It draws
 * patterns at random, then improves the best few by small changes.
 */
export function* findLattice(
  grid: Grid,
  room: number,
  count: number,
  work: number,
  random: () => number,
  known?: Lattice,
): Coroutine<Lattice | undefined> {
  const { along, across, areas } = grid;
  const heightOf = (pose: number) => across.poseHigh[pose]! - across.poseLow[pose]!;
  const choices = grid.choices[0]!.filter((pose) => heightOf(pose) <= room);
  if (choices.length === 0) return undefined;
  const oneOf = <T>(list: T[]) => list[(random() * list.length) | 0]!;
  const drawn = (): Pattern => {
    const pose = oneOf(choices);
    const length = along.poseHigh[pose]! - along.poseLow[pose]!;
    const thickness = areas[0]! / (length * along.cell * across.cell);
    const sideBySide = room / heightOf(pose);
    const most = Math.min(
      maxLanes,
      count,
      2 + Math.min((2 * room) / thickness, maxLanesPerWidth * sideBySide),
    );
    const fewest = Math.floor(Math.min(most, sideBySide));
    return {
      poses: [pose, choices.includes(pose ^ 1) && random() < 0.8 ? pose ^ 1 : pose],
      lanes: fewest + Math.round(random() ** 2 * (most - fewest)),
      offset: oneOf([0, 0.5, 1, random(), random()]),
      spread: 1,
      downwards: random() < 0.5,
      bySet: random() < 0.5,
    };
  };
  const changed = (pattern: Pattern): Pattern => {
    const nudged = (share: number) => Math.max(0, Math.min(1, share + (random() - 0.5) * 0.002 ** random()));
    const change = random();
    if (change < 0.5) return { ...pattern, offset: nudged(pattern.offset) };
    if (change < 0.75) return { ...pattern, spread: Math.max(0.5, nudged(pattern.spread)) };
    return { ...pattern, spread: 1, lanes: Math.max(1, pattern.lanes + oneOf([-2, -1, 1, 2])) };
  };
  // Of two that are as short, the denser suits a longer run, and the narrower leaves cloth for other pieces.
  const compare = (a: Lattice, b: Lattice) =>
    a.length - b.length ||
    a.period / a.sites.length - b.period / b.sites.length ||
    a.pattern.spread - b.pattern.spread;

  const best = known ? [latticeOf(grid, room, count, known.pattern, Infinity)!] : [];
  for (let done = 0; done < work || best.length === 0;) {
    const drawing = done < drawShare * work || best.length === 0;
    const rank = drawing ? finalists - 1 : (random() * best.length) | 0;
    const pattern = drawing ? drawn() : changed(best[rank]!.pattern);
    const rival = best[rank];
    const lattice = latticeOf(grid, room, count, pattern, rival?.length ?? Infinity);
    if (
      lattice &&
      (!rival || compare(lattice, rival) < 0) &&
      best.every((other) => compare(lattice, other) !== 0)
    ) {
      best[Math.min(rank, best.length)] = lattice;
      best.sort(compare);
    }
    const cost = 5 + pattern.lanes * (lattice ? 5 : 2.5);
    done += cost;
    yield cost;
  }
  // The tables round each distance up, which adds up over a long run.
  const exact: Lattice[] = [];
  for (const pattern of best.flatMap(({ pattern }) => [pattern, { ...pattern, spread: 1 }])) {
    exact.push(latticeOf(grid, room, count, pattern, Infinity, true)!);
    yield 40 * pattern.lanes;
  }
  return exact.sort(compare)[0];
}
