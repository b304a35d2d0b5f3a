import { uniq } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';
import type { Steps } from '../longWork';
import { boundsOf } from './bounds';
import { chainsOf, endOf, networkOf, startOf, strandAlong } from './network';
import type { Junction, Strand, Way } from './network';
import { distance, pointAt, signedAreaOf, type Outline, type Point } from './outline';
import { indexOf, spot } from './region';
import { inTurn, stage } from './steps';
import { between, cross, dot, fromTo, lengthAlong } from './vectors';

/** Ends this close were drawn on one point. They are joined first, so that short strokes keep their shape. */
const SAME_POINT_MM = 0.005;
/** Only this many of the longest strands are searched for ends that stop on the side of another. */
const MOST_SEARCHED = 2500;
/** Lines that cross in a loop are hatching, and divide nothing, if they have more steps or crossings than this. */
const MOST_CROSSED = 2000;

export interface Loop<Source> {
  outline: Outline;
  sources: Source[];
  /** The spaces that lines across the loop divide it into. An undivided loop has none. */
  parts: Outline[];
}

export interface Joined<Source> {
  loops: Loop<Source>[];
  /** What is not on the outside of any loop. */
  rest: Strand<Source>[];
}

const isLoop = (strand: Strand<unknown>) => startOf(strand) === endOf(strand);

export function longestOf<Line extends Strand<unknown>>(strands: readonly Line[]): readonly Line[] {
  if (strands.length <= MOST_SEARCHED) return strands;
  const lengths = strands.map(({ points }) => lengthAlong(points));
  const least = Float64Array.from(lengths).sort()[strands.length - MOST_SEARCHED]!;
  const longer = strands.filter((_, index) => lengths[index]! > least);
  return [...longer, ...strands.filter((_, index) => lengths[index] === least)].slice(0, MOST_SEARCHED);
}

/** A place on a strand: the index of a point, plus the share of the way to the next. */
function pointOn({ points }: Strand<unknown>, place: number): Point {
  const index = Math.min(Math.floor(place), points.length - 2);
  return between(pointAt(points, index), pointAt(points, index + 1), place - index);
}

function cutAt<Source>(strand: Strand<Source>, places: number[]): Strand<Source>[] {
  const { points, sources } = strand;
  const stops = [0, ...places.sort((a, b) => a - b), points.length - 1];
  return stops.slice(1).map((to, index) => {
    const from = stops[index]!;
    const middle = points.slice(Math.floor(from) + 1, Math.ceil(to));
    return { points: [pointOn(strand, from), ...middle, pointOn(strand, to)], sources: sources.slice(0, 1) };
  });
}

/** Cuts the strands where they cross each other. It gives none if there are too many. */
function* cutAtCrossings<Source>(strands: readonly Strand<Source>[]): Steps<Strand<Source>[]> {
  const cuts = strands.map((strand) => ({ strand, places: [] as number[] }));
  const steps = cuts.flatMap(({ strand: { points }, places }) =>
    points.slice(1).map((to, index) => ({ from: pointAt(points, index), to, index, places })),
  );
  if (steps.length > MOST_CROSSED) return [];
  const stepsNear = indexOf(steps, ({ from, to }) => boundsOf([from, to]));
  let count = 0;
  for (const { from, to, index, places } of steps) {
    for (const other of stepsNear(boundsOf([from, to]))) {
      const [own, across, apart] = [fromTo(from, to), fromTo(other.from, other.to), fromTo(from, other.from)];
      const [share, theirs] = [
        cross(apart, across) / cross(own, across),
        cross(apart, own) / cross(own, across),
      ];
      if (other.places === places || !(share >= 0 && share <= 1 && theirs >= 0 && theirs <= 1)) continue;
      places.push(index + share);
      if (++count > 2 * MOST_CROSSED) return [];
    }
    yield;
  }
  return cuts.flatMap(({ strand, places }) => cutAt(strand, places));
}

/** Cuts each strand where an end stops on its side. */
function* cutAtTees<Source>(strands: readonly Strand<Source>[], reach: number): Steps<Strand<Source>[]> {
  const searched = longestOf(strands);
  const ends = searched.flatMap((strand) =>
    isLoop(strand)
      ? []
      : [startOf(strand), endOf(strand)].map((at, index) => ({ strand, at, isStart: index === 0 })),
  );
  if (ends.length === 0) return [...strands];
  const endsNear = indexOf(ends, ({ at }) => spot(at));
  const cut = new Map<Strand<Source>, Strand<Source>[]>();

  for (const strand of searched) {
    const { points } = strand;
    const length = lengthAlong(points);
    const nearest = new Map<Point, { place: number; along: number; gap: number }>();
    let walked = 0;
    yield* inTurn(points.slice(1), (to, index) => {
      const from = pointAt(points, index);
      const step = fromTo(from, to);
      const stepLength = distance(from, to);
      for (const end of endsNear(boundsOf([from, to]), reach)) {
        // The bounds of a long slanting step hold many ends, so this rules most of them out cheaply.
        const across = step[0] * (end.at[1] - from[1]) - step[1] * (end.at[0] - from[0]);
        if (Math.abs(across) > reach * stepLength) continue;
        const share = clamp(dot(fromTo(from, end.at), step) / (dot(step, step) || 1), 0, 1);
        const gap = distance(end.at, between(from, to, share));
        const along = walked + share * stepLength;
        const isOwnEnd = end.strand === strand && (end.isStart ? along : length - along) < 4 * reach;
        if (!isOwnEnd && gap <= (nearest.get(end.at)?.gap ?? reach))
          nearest.set(end.at, { place: index + share, along, gap });
      }
      walked += stepLength;
    });
    yield;
    const places = [...nearest.values()].flatMap(({ place, along }) =>
      isLoop(strand) || Math.min(along, length - along) > reach ? place : [],
    );
    if (places.length > 0) cut.set(strand, cutAt(strand, places));
  }
  return strands.flatMap((strand) => cut.get(strand) ?? strand);
}

/** The direction in which a way leaves its junction, taken far enough out that a gap does not sway it. */
function bearingOf({ strand: { points }, isForwards, from }: Way<unknown>, reach: number): number {
  let to = from.at;
  for (let step = 1; step < points.length && distance(from.at, to) <= 2 * reach; step++)
    to = pointAt(points, isForwards ? step : points.length - 1 - step);
  return Math.atan2(to[1] - from.at[1], to[0] - from.at[0]);
}

/** Parts a closed walk wherever it comes back to a junction. A dead end, walked out and back, is dropped. */
function simpleLoopsOf<Source>(walk: readonly Way<Source>[]): Way<Source>[][] {
  const loops: Way<Source>[][] = [];
  const path: Way<Source>[] = [];
  const left = new Map<Junction<Source>, number>();
  for (const way of walk) {
    left.set(way.from, path.push(way) - 1);
    const since = left.get(way.back.from);
    if (since === undefined) continue;
    const loop = path.splice(since);
    for (const { from } of loop) left.delete(from);
    if (loop[0] !== way.back) loops.push(loop);
  }
  return loops;
}

interface Walk<Source> {
  ways: Way<Source>[];
}

/** One simple loop of a walk. */
interface Face<Source> extends Strand<Source>, Walk<Source> {
  walk: Walk<Source>;
  /** It is negative where the walk runs clockwise. */
  area: number;
  isOutside: boolean;
}

/** Walks round each space of the network with that space on the left, so only an outside runs clockwise. */
function* facesOf<Source>(junctions: readonly Junction<Source>[], reach: number) {
  const onward = new Map<Way<Source>, Way<Source>>();
  yield* inTurn(junctions, ({ ways }) => {
    if (ways.length > 2) {
      const bearings = new Map(ways.map((way) => [way, bearingOf(way, reach)]));
      ways.sort((a, b) => bearings.get(a)! - bearings.get(b)!);
    }
    ways.forEach((way, index) => onward.set(way.back, ways.at(index - 1)!));
  });

  const faces: Face<Source>[] = [];
  const walkOf = new Map<Way<Source>, Walk<Source>>();
  yield* inTurn([...onward.keys()], (first) => {
    const walk: Walk<Source> = { ways: [] };
    for (let way = first, next = onward.get(way); next; way = next, next = onward.get(way)) {
      walk.ways.push(way);
      walkOf.set(way, walk);
      onward.delete(way);
    }
    const loops = simpleLoopsOf(walk.ways).map((ways) => {
      const strand = strandAlong(ways);
      return { ways, area: signedAreaOf(strand.points), ...strand };
    });
    const isOutside = sumBy(loops, ({ area }) => area) < 0;
    for (const loop of loops) faces.push({ ...loop, walk, isOutside });
  });
  return { faces, walkOf };
}

/** All that can be reached from `first` by stepping over its ways, but for `first` itself. */
function beyond<Source, Side extends { ways: Way<Source>[] }>(
  first: Side,
  sideOf: (way: Way<Source>) => Side | undefined,
): Side[] {
  const reached = new Set([first]);
  for (const { ways } of reached) for (const { back } of ways) reached.add(sideOf(back) ?? first);
  return [...reached].slice(1);
}

function* loopsIn<Source>(
  strands: readonly Strand<Source>[],
  reach: number,
  mayCross = true,
): Steps<Joined<Source>> {
  const network = yield* stage(0, 0.5, networkOf(strands, reach));
  // A strand with a free end bounds nothing, and most drawings of loose lines have little else.
  const isFree = ({ from, back }: Way<Source>) => from.ways.length === 1 || back.from.ways.length === 1;
  const kept = network.map(({ ways }) => ways.filter((way) => !isFree(way)));
  const rest = new Set<Strand<Source>>();
  yield* inTurn(network, (junction) => {
    for (const { strand } of junction.ways) rest.add(strand);
    junction.ways = kept[junction.id]!;
  });

  const { faces, walkOf } = yield* stage(0.5, 0.9, facesOf(network, reach));
  const faceOf = new Map<Way<Source>, Face<Source>>();
  for (const face of faces) for (const way of face.ways) faceOf.set(way, face);

  // Lines that cross inside a loop can make a walk run clockwise too, but round less than the loop does.
  const outsides = faces.filter(({ isOutside }) => isOutside).sort((a, b) => a.area - b.area);
  const entered = new Set<Walk<Source>>();
  const loops: Loop<Source>[] = [];
  for (const outside of outsides) {
    if (entered.has(outside.walk)) continue;
    const rim = new Set(outside.ways.map(({ strand }) => strand));
    const walks = beyond<Source, Walk<Source>>(outside, (way) =>
      faceOf.get(way) === outside ? outside : walkOf.get(way),
    );
    for (const walk of walks) entered.add(walk);
    for (const strand of rim) rest.delete(strand);

    const ways = walks.flatMap((walk) => walk.ways);
    const inner = uniq(ways.map(({ strand }) => strand)).filter((strand) => !rim.has(strand));
    let parts = beyond(outside, (way: Way<Source>) => faceOf.get(way)).map(({ points }): Outline =>
      points.slice(1),
    );
    // Euler's formula fails where inner lines cross, and the faces are then not the loop's parts.
    if (
      mayCross &&
      uniq(ways.map(({ from }) => from)).length + walks.length !== rim.size + inner.length + 1
    ) {
      const cut = [...rim, ...(yield* cutAtCrossings(inner))];
      parts = (yield* loopsIn(cut, reach, false)).loops[0]?.parts ?? [];
    }
    const { points, sources } = outside;
    loops.push({ outline: points.slice(1).reverse(), sources, parts: parts.length > 1 ? parts : [] });
    yield;
  }
  return { loops, rest: [...rest] };
}

/** Joins lines into the loops that run round the outside of them, across gaps of up to `reach`. */
export function* joinLines<Source>(strands: readonly Strand<Source>[], reach: number): Steps<Joined<Source>> {
  // A drawing may have thousands of blocks that are one stroke each.
  if (strands.length === 1 && strands[0]!.points.length < 4) return { loops: [], rest: [...strands] };
  const network = yield* stage(0, 0.3, networkOf(strands, SAME_POINT_MM));
  const chains = yield* stage(0.3, 0.4, chainsOf(network));
  const pieces = yield* stage(0.4, 0.5, cutAtTees(chains, reach));
  const open = pieces.filter((piece) => !isLoop(piece));
  const { loops, rest } = yield* stage(0.5, 1, loopsIn(open, reach));
  for (const { points, sources } of pieces.filter(isLoop))
    loops.push({ outline: points.slice(1), sources, parts: [] });
  return { loops, rest };
}
