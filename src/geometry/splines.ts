import interpolate from 'b-spline';
import { fineSag } from './arcs';
import { distanceToLine } from './nearness';
import { distance, pointAt, type Point } from './outline';
import { moved } from './vectors';

/** A span is halved at least twice, since the middle of an S lies on its chord. */
const HALVINGS = { least: 2, most: 9 };

export interface Spline {
  degree: number;
  /** In millimetres. */
  controls: readonly Point[];
  knots: readonly number[];
  weights?: readonly number[];
}

/** Chords along a curve whose parameter runs from 0 to 1. */
function chordsOf(at: (share: number) => Point, sizeMm: number): Point[] {
  const sag = fineSag(sizeMm);
  const points = [at(0)];
  function add(from: number, to: number, end: Point, depth: number): void {
    const half = (from + to) / 2;
    const middle = at(half);
    const strays = distanceToLine(middle, [pointAt(points, points.length - 1), end]) > sag;
    if (depth < HALVINGS.least || (strays && depth < HALVINGS.most)) {
      add(from, half, middle, depth + 1);
      add(half, to, end, depth + 1);
    } else points.push(end);
  }
  add(0, 1, at(1), 0);
  return points;
}

/** A NURBS curve as chords, a span at a time. Each span is given only its own control points, which is quicker. */
export function* spansOf({ degree, controls, knots, weights }: Spline): Generator<Point[]> {
  for (let first = 0; first + degree < controls.length; first++) {
    const [from, to] = [knots[first + degree]!, knots[first + degree + 1]!];
    if (!(to > from)) continue;
    const points = controls.slice(first, first + degree + 1);
    const ownKnots = knots.slice(first, first + 2 * degree + 2).map((knot) => (knot - from) / (to - from));
    const ownWeights = weights?.slice(first, first + degree + 1);
    const at = (share: number) =>
      interpolate(share, degree, points as never, ownKnots, ownWeights) as unknown as Point;
    yield chordsOf(at, distance(pointAt(points, 0), pointAt(points, degree)));
  }
}

/** Evenly spaced knots, with which a curve starts and ends on its outer control points. */
export const clampedKnots = (controls: number, degree: number) =>
  Array.from({ length: controls + degree + 1 }, (_, index) => Math.min(Math.max(index, degree), controls));

export function bezier(controls: readonly Point[]): Point[] {
  const degree = controls.length - 1;
  return [...spansOf({ degree, controls, knots: clampedKnots(controls.length, degree) })].flat();
}

/** A closed curve is worked out as an open one that runs this many points too far at each end. */
const OVERRUN = 8;

/**
 * The cubic spline through some points, as CAD draws it: spaced by chord length, and without curvature at an end
 * whose direction is not given. It returns each span's four Bézier control points.
 */
export function splineThrough(
  given: readonly Point[],
  closed: boolean,
  directions: readonly [Point | undefined, Point | undefined],
): Point[][] {
  const apart = given.filter((point, index) => {
    const before = index > 0 || closed ? given.at(index - 1) : undefined;
    return !before || distance(before, point) > 0;
  });
  if (apart.length < 2) return [];
  const overrun = closed ? OVERRUN : 0;
  const count = closed ? apart.length + 2 * overrun + 1 : apart.length;
  const points = Array.from({ length: count }, (_, i) => pointAt(apart, i + (apart.length - 1) * overrun));
  const chord = (index: number) => distance(points[index]!, points[index + 1]!);

  // The slopes satisfy a tridiagonal system, which the Thomas algorithm solves.
  const slopesAlong = (axis: 0 | 1) => {
    const rise = (index: number) => (points[index + 1]![axis] - points[index]![axis]) / chord(index);
    const uppers: number[] = [];
    const slopes: number[] = [];
    points.forEach((_, index) => {
      const [isFirst, isLast] = [index === 0, index === count - 1];
      const fixed = closed ? undefined : isFirst ? directions[0] : isLast ? directions[1] : undefined;
      const lower = fixed || isFirst ? 0 : 1 / chord(index - 1);
      const upper = fixed || isLast ? 0 : 1 / chord(index);
      const sum = fixed
        ? fixed[axis] / Math.hypot(...fixed)
        : 3 * ((lower && lower * rise(index - 1)) + (upper && upper * rise(index)));
      const pivot = (fixed ? 1 : 2 * (lower + upper)) - lower * (uppers[index - 1] ?? 0);
      uppers.push(upper / pivot);
      slopes.push((sum - lower * (slopes[index - 1] ?? 0)) / pivot);
    });
    for (let index = count - 2; index >= 0; index--) slopes[index]! -= uppers[index]! * slopes[index + 1]!;
    return slopes;
  };
  const [xs, ys] = [slopesAlong(0), slopesAlong(1)];
  const handle = (index: number, by: number) => moved(points[index]!, [xs[index]!, ys[index]!], by / 3);
  return points
    .slice(1)
    .map((to, index) => [points[index]!, handle(index, chord(index)), handle(index + 1, -chord(index)), to])
    .slice(overrun, count - 1 - overrun);
}
