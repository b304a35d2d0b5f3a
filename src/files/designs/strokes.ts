import { distance, pointAt, type Point } from '../../geometry';
import { apply, compose, scaling, type Matrix } from '../../geometry/matrix';
import { simplifyOpen } from '../../geometry/simplify';
import type { Steps } from '../../longWork';
import { budgetOf, damaged, tooDetailed, TOUCHING_MM } from './design';

const MOST_POINTS = 1_000_000;
/** Further out than this, a coordinate is too coarse to tell half a millimetre. */
const FURTHEST_MM = 1e13;
/** A line of more points than this is thinned, a run at a time, since thinning takes quadratic time at worst. */
const RUN = 200;
const THINNED_MM = 0.01;
const MOST_THINNED_POINTS = 20_000;

/** Gives a line's points in runs, so that a long curve can be interrupted. */
export type Curve = (toMm: Matrix) => Iterable<Point[]>;

/** How a line was drawn. */
export interface Pen {
  layer: string;
  /** Lines of one style are joined to each other before any others. */
  style: string;
  /** The block or the group that it is in. */
  name?: string;
}

/** A line as its file gives it. A lone point is a line too. */
export interface Stroke extends Pen {
  curve: Curve;
  closed: boolean;
  /** Converts its own coordinates to the drawing's. */
  matrix: Matrix;
}

export interface Label {
  text: string;
  at: Point;
}

/** What a file shows, in its own unit. */
export interface Drawing<Drawn extends Stroke = Stroke> {
  strokes: Drawn[];
  labels: Label[];
  /** Layers that are turned off and have something on them. */
  hiddenLayers: Set<string>;
}

/** A stroke as straight steps, in millimetres. A closed one does not repeat its first point. */
export interface Line {
  points: Point[];
  closed: boolean;
  pen: Pen;
  /** Its place in the file. */
  order: number;
}

export function checkPoint(point: Point): void {
  if (!(Math.abs(point[0]) + Math.abs(point[1]) < FURTHEST_MM))
    throw damaged('a point is incomplete or out of range');
}

function* thinned(points: Point[]): Steps<Point[]> {
  const kept = points.slice(0, 1);
  for (let from = 0; from < points.length - 1; from += RUN) {
    kept.push(...simplifyOpen(points.slice(from, from + RUN + 1), THINNED_MM).slice(1));
    if (kept.length > MOST_THINNED_POINTS) throw tooDetailed();
    yield;
  }
  return kept;
}

/** A line that goes out and ends where it started. */
function comesBack(points: readonly Point[]): boolean {
  const start = pointAt(points, 0);
  return (
    points.length > 3 &&
    distance(start, pointAt(points, points.length - 1)) <= TOUCHING_MM &&
    points.some((point) => distance(start, point) > 4 * TOUCHING_MM)
  );
}

export function* linesOf(
  strokes: readonly Stroke[],
  mmPerUnit: number,
  spend = pointBudget(),
): Steps<Line[]> {
  const lines: Line[] = [];
  for (const [order, stroke] of strokes.entries()) {
    let points: Point[] = [];
    for (const run of stroke.curve(compose(scaling(mmPerUnit), stroke.matrix))) {
      spend(run.length);
      for (const point of run) {
        checkPoint(point);
        const last = points[points.length - 1];
        if (!last || last[0] !== point[0] || last[1] !== point[1]) points.push(point);
      }
      if (run.length > 2 || order % 32 === 0) yield order / strokes.length;
    }
    if (points.length > RUN) points = yield* thinned(points);
    const returns = comesBack(points);
    if (returns) points.pop();
    const closed = returns || (stroke.closed && points.length > 2);
    if (points.length > 0) lines.push({ points, closed, pen: stroke, order });
  }
  return lines;
}

export const pointBudget = () => budgetOf(MOST_POINTS);

export const labelsInMm = (labels: readonly Label[], mmPerUnit: number) =>
  labels.map(({ text, at }) => ({ text, at: apply(scaling(mmPerUnit), ...at) }));
