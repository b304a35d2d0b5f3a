import type { Steps } from '../longWork';
import { boundsOf, cornersOf } from './bounds';
import { distance, pointAt, type Point } from './outline';
import { inTurn } from './steps';
import { lengthAlong } from './vectors';

/** An open line, with whatever it was made from. */
export interface Strand<Source> {
  points: readonly Point[];
  sources: Source[];
}

/** A place where ends meet. */
export interface Junction<Source> {
  id: number;
  at: Point;
  ways: Way<Source>[];
}

/** A strand in one of its two directions. */
export interface Way<Source> {
  strand: Strand<Source>;
  isForwards: boolean;
  from: Junction<Source>;
  back: Way<Source>;
}

/** The first thing that a strand or a loop was made from. */
export const sourceOf = <Source>({ sources }: { sources: Source[] }) => sources[0]!;
export const startOf = ({ points }: Strand<unknown>) => pointAt(points, 0);
export const endOf = ({ points }: Strand<unknown>) => pointAt(points, points.length - 1);

/** Squares of the grid that share a key are only searched together, so the key need not be unique. */
const keyOf = (column: number, row: number) => (Math.imul(column, 40_503) + row) | 0;

/** Returns a function that gives the junction within `reach` of a point, and makes one where there is none. */
function junctionFinder<Source>(junctions: Junction<Source>[], reach: number) {
  const grid = new Map<number, Junction<Source>[]>();
  const square = (coordinate: number) => Math.floor(coordinate / (8 * reach));
  return (at: Point): Junction<Source> => {
    const key = keyOf(square(at[0]), square(at[1]));
    let nearest: Junction<Source> | undefined;
    let least = reach;
    for (const junction of grid.get(key) ?? []) {
      const gap = distance(junction.at, at);
      if (gap > least) continue;
      nearest = junction;
      least = gap;
    }
    if (nearest) return nearest;

    // A junction is listed in each square that it can be reached from.
    const made: Junction<Source> = { id: junctions.length, at, ways: [] };
    junctions.push(made);
    const [left, bottom] = [square(at[0] - reach), square(at[1] - reach)];
    for (let column = square(at[0] + reach) - left; column >= 0; column--)
      for (let row = square(at[1] + reach) - bottom; row >= 0; row--) {
        const listed = keyOf(left + column, bottom + row);
        if (!grid.get(listed)?.push(made)) grid.set(listed, [made]);
      }
    return made;
  };
}

/** For strands that have the same two ends. */
function isCopy(a: Strand<unknown>, b: Strand<unknown>, reach: number): boolean {
  const [first, second] = [cornersOf(boundsOf(a.points)), cornersOf(boundsOf(b.points))];
  const middleOf = ({ points }: Strand<unknown>): Point => {
    const sum: [number, number] = [0, 0];
    const whole = 2 * lengthAlong(points);
    points.slice(1).forEach((to, index) => {
      const from = pointAt(points, index);
      for (const axis of [0, 1] as const) sum[axis] += ((from[axis] + to[axis]) * distance(from, to)) / whole;
    });
    return sum;
  };
  return (
    first.every((corner, index) => distance(corner, pointAt(second, index)) <= 2 * reach) &&
    distance(middleOf(a), middleOf(b)) <= reach
  );
}

/** A strand is compared with no more than this many others between the same two junctions. */
const COPIES_TRIED = 8;

/** Joins the ends that lie within `reach` of each other. It drops specks, and strands that were drawn twice. */
export function* networkOf<Source>(
  strands: readonly Strand<Source>[],
  reach: number,
): Steps<Junction<Source>[]> {
  const junctions: Junction<Source>[] = [];
  const junctionAt = junctionFinder(junctions, reach);
  yield* inTurn(strands, (strand) => {
    const from = junctionAt(startOf(strand));
    const to = junctionAt(endOf(strand));
    if (from === to && lengthAlong(strand.points) <= 4 * reach) return;
    const isDrawn = (way: Way<Source>) => way.back.from === to && isCopy(way.strand, strand, reach);
    if (from.ways.slice(-COPIES_TRIED).some(isDrawn)) return;
    const way = { strand, isForwards: true, from } as Way<Source>;
    way.back = { strand, isForwards: false, from: to, back: way };
    from.ways.push(way);
    to.ways.push(way.back);
  });
  return junctions;
}

/** One strand along ways that follow each other. It passes through each junction, which closes the gaps. */
export function strandAlong<Source>(ways: readonly Way<Source>[]): Strand<Source> {
  const points = ways.slice(0, 1).map(({ from }) => from.at);
  const sources: Source[] = [];
  for (const { strand, isForwards, back } of ways) {
    const last = strand.points.length - 1;
    for (let step = 1; step < last; step++) points.push(strand.points[isForwards ? step : last - step]!);
    points.push(back.from.at);
    for (const source of strand.sources) sources.push(source);
  }
  return { points, sources };
}

/** Joins strands end to end wherever exactly two meet. A loop ends on the very point that it starts from. */
export function* chainsOf<Source>(junctions: readonly Junction<Source>[]): Steps<Strand<Source>[]> {
  const chains: Strand<Source>[] = [];
  const taken = new Set<Strand<Source>>();
  function follow(first: Way<Source>): void {
    const ways: Way<Source>[] = [];
    for (let way: Way<Source> | undefined = first; way && !taken.has(way.strand);) {
      taken.add(way.strand);
      ways.push(way);
      const onward: Way<Source>[] = way.back.from.ways;
      way = onward.length === 2 ? onward[onward[0] === way.back ? 1 : 0] : undefined;
    }
    if (ways.length > 0) chains.push(strandAlong(ways));
  }
  yield* inTurn(junctions, ({ ways }) => ways.length !== 2 && ways.forEach(follow));
  yield* inTurn(junctions, ({ ways }) => ways.length === 2 && ways.forEach(follow));
  return chains;
}
