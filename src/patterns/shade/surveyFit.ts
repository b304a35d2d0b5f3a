import { maxBy, minBy } from 'es-toolkit/array';
import { range, sum } from 'es-toolkit/math';
import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { areaOf, distance, signedAreaOf, type Point } from '../../geometry';
import { directionOf, moved, rightOf } from '../../geometry/vectors';
import { dotOf, leastSquares } from './leastSquares';
import { apart, meanPlaneOf, type Spot } from './space';

// Finds where the fixings are, from the distances between them.

export interface Reading {
  name: string;
  from: number;
  to: number;
  mm: number;
  isSide: boolean;
}

export interface Fit {
  spots: Spot[];
  readings: readonly Reading[];
  /** By how much each reading is longer than the fitted distance. */
  misses: number[];
  /** The sum of their squares. */
  misfit: number;
}

const MOST_STEPS = 30;
const SETTLED_MM = 0.5;
const DAMPING = 1e-8;

/** The distances as a table, with 0 for those not measured. */
function tableOf(corners: number, readings: readonly Reading[], lengthOf: (reading: Reading) => number) {
  const table = range(corners).map(() => new Array<number>(corners).fill(0));
  for (const each of readings) table[each.from]![each.to] = table[each.to]![each.from] = lengthOf(each);
  return table;
}

/** An order in which each fixing is measured from two earlier ones, if there is one. */
export function buildingOrder(corners: number, readings: readonly Reading[]): number[] | undefined {
  const linked = tableOf(corners, readings, () => 1);
  for (const { from, to } of readings) {
    const order = [from, to];
    const links = linked[from]!.map((link, corner) => link + linked[to]![corner]!);
    links[from] = links[to] = -Infinity;
    while (Math.max(...links) >= 2) {
      const next = links.indexOf(Math.max(...links));
      order.push(next);
      linked[next]!.forEach((link, corner) => (links[corner]! += link));
      links[next] = -Infinity;
    }
    if (order.length === corners) return order;
  }
  return undefined;
}

/** The two places at the given distances from two points, and the sine of the angle at which the tapes meet. */
function meeting(a: Point, fromA: number, b: Point, fromB: number) {
  const base = distance(a, b) || 1;
  const along = (fromA ** 2 - fromB ** 2 + base ** 2) / (2 * base);
  const out = Math.sqrt(Math.max(fromA ** 2 - along ** 2, 1));
  const direction = directionOf(a, b);
  const foot = moved(a, direction, along);
  return {
    places: [-out, out].map((by) => moved(foot, rightOf(direction), by)),
    sine: (out * base) / (fromA * fromB),
  };
}

/**
 * Draws the plan triangle by triangle. Each fixing could be on either side of the two it is drawn from, and the
 * other readings say which. Where they do not, the diagonals are taken to cross the sail: the largest plan.
 */
export function roughPlan(readings: readonly Reading[], heights: readonly number[]): Spot[] | undefined {
  const order = buildingOrder(heights.length, readings);
  if (!order) return undefined;
  const level = tableOf(heights.length, readings, ({ from, to, mm }) =>
    Math.sqrt(Math.max(mm ** 2 - (heights[from]! - heights[to]!) ** 2, 1)),
  );
  const [first = 0, second = 0] = order;
  const start: Point[] = [];
  start[first] = [0, 0];
  start[second] = [level[first]![second]!, 0];

  let plans = [{ points: start, error: 0 }];
  for (const [count, corner] of [...order.entries()].slice(2)) {
    const lengths = level[corner]!;
    const known = order.slice(0, count).filter((other) => lengths[other]);
    const pairs = known
      .slice(1)
      .flatMap((b, index) => known.slice(0, Math.min(index + 1, 2)).map((a) => [a, b] as const));
    plans = plans.flatMap(({ points, error }) => {
      const meetings = pairs.map(([a, b]) => meeting(points[a]!, lengths[a]!, points[b]!, lengths[b]!));
      const { places } = maxBy(meetings, ({ sine }) => sine || 0)!;
      return places.slice(count === 2 ? 1 : 0).map((place) => ({
        points: Object.assign([...points], { [corner]: place }),
        error: error + sum(known.map((other) => Math.abs(distance(place, points[other]!) - lengths[other]!))),
      }));
    });
    // Plans that fit as well as each other all stay, since a later fixing may choose between them.
    plans = plans
      .sort((a, b) => a.error - b.error)
      .filter(({ error }, index, all) => index < 3 || error < all[0]!.error + 100);
  }
  const { points } = minBy(plans, (plan) => plan.error - Math.sqrt(areaOf(plan.points)) / 1e4)!;
  const up = signedAreaOf(points) < 0 ? -1 : 1;
  return points.map(([x, y], corner) => [x, up * y, heights[corner]!]);
}

/** With every distance measured, classical scaling gives the shape in space without any heights. */
export function roughShape(corners: number, readings: readonly Reading[]): Spot[] {
  const squares = new Matrix(tableOf(corners, readings, ({ mm }) => -(mm ** 2) / 2));
  const centred = squares.center('row').center('column');
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(centred, {
    assumeSymmetric: true,
  });
  const on = (corner: number, axis: number) =>
    eigenvectorMatrix.get(corner, corners - axis) * Math.sqrt(Math.max(realEigenvalues[corners - axis]!, 0));
  const spots = range(corners).map((corner): Spot => [on(corner, 1), on(corner, 2), on(corner, 3)]);
  return spots.map(meanPlaneOf(spots).into);
}

function fitAt(spots: Spot[], readings: readonly Reading[]): Fit {
  const misses = readings.map(({ from, to, mm }) => mm - apart(spots[from]!, spots[to]!));
  return { spots, readings, misses, misfit: dotOf(misses, misses) };
}

/** How each reading changes as the fixings move: in x and y for all, and in height for those that are `loose`. */
const slopesOf = ({ spots, readings, misses }: Fit, loose: readonly number[]) =>
  readings.map(({ from, to, mm }, index) => {
    const row = new Float64Array(2 * spots.length + loose.length);
    const [a, b, length] = [spots[from]!, spots[to]!, mm - misses[index]! || 1];
    row[2 * from] = -(row[2 * to] = (b[0] - a[0]) / length);
    row[2 * from + 1] = -(row[2 * to + 1] = (b[1] - a[1]) / length);
    loose.forEach((corner, place) => {
      if (corner === from || corner === to)
        row[2 * spots.length + place] = (corner === to ? b[2] - a[2] : a[2] - b[2]) / length;
    });
    return row;
  });

/** Moves the fixings until the readings fit best, by Levenberg and Marquardt's method. */
export function refine(start: Spot[], readings: readonly Reading[], loose: readonly number[] = []): Fit {
  let fit = fitAt(start, readings);
  for (let count = 0, damping = DAMPING; count < MOST_STEPS && damping < 100 && fit.misfit > 1e-6; count++) {
    const step = leastSquares(slopesOf(fit, loose), damping).solve(fit.misses);
    const spots = fit.spots.map((spot, corner): Spot => [
      spot[0] + step[2 * corner]!,
      spot[1] + step[2 * corner + 1]!,
      spot[2] + (loose.includes(corner) ? step[2 * start.length + loose.indexOf(corner)]! : 0),
    ]);
    const next = fitAt(spots, readings);
    const gain = fit.misfit - next.misfit;
    if (gain > 0) fit = next;
    if (Math.abs(gain) < 0.02 * fit.misfit || step.every((mm) => Math.abs(mm) < SETTLED_MM)) break;
    damping = gain > 0 ? Math.max(damping / 10, DAMPING) : Math.max(damping * 10, 1e-3);
  }
  return fit;
}

export function fitPlan(readings: readonly Reading[], heights: readonly number[]): Fit | undefined {
  const start = roughPlan(readings, heights);
  return start && refine(start, readings);
}

/** For each reading, the share of an error in it that shows as its miss. At 0, nothing checks it. */
export const checkedShares = (fit: Fit) =>
  leastSquares(slopesOf(fit, []), DAMPING)
    .leverages()
    .map((leverage) => Math.max(1 - leverage, 1e-6));

/** The fixings, starting with the one whose height would best explain the misses if it were free. */
export function doubtfulHeights(fit: Fit): number[] {
  const corners = range(fit.spots.length);
  const rows = slopesOf(fit, corners);
  const gains = corners.map((corner) => {
    const column = rows.map((row) => row[2 * corners.length + corner]!);
    return dotOf(column, fit.misses) ** 2 / (dotOf(column, column) || 1);
  });
  return corners.sort((a, b) => gains[b]! - gains[a]!);
}
