import { maxBy, minBy } from 'es-toolkit/array';
import { distance, type Outline, type Point } from '../../geometry';

/** A bend of at least this angle is always a corner. */
const CORNER_DEGREES = 20;
/** Points this close together get one mark, and an edge that bows by no more than this counts as straight. */
const PENCIL_MM = 2;
/** A curve gets another mark where it strays further than this from the straight line between two marks. */
const BATTEN_MM = 25;
const MOST_HALVINGS = 3;

export interface Mark {
  point: Point;
  /** A point for a batten to pass through, between two corners. */
  onCurve: boolean;
}

function bendAt(before: Point, at: Point, after: Point): number {
  const [ax, ay, bx, by] = [at[0] - before[0], at[1] - before[1], after[0] - at[0], after[1] - at[1]];
  return (Math.abs(Math.atan2(ax * by - ay * bx, ax * bx + ay * by)) * 180) / Math.PI;
}

/** The point of an edge that lies furthest from the line between its ends. */
function deepestOf(edge: Outline) {
  const [from, to] = [edge[0], edge.at(-1)];
  if (!from || !to) return undefined;
  const chord = distance(from, to);
  const depthOf = (point: Point) =>
    chord < PENCIL_MM
      ? distance(from, point)
      : Math.abs((to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0])) / chord;
  const deepest = maxBy(edge, depthOf);
  return deepest && { point: deepest, index: edge.indexOf(deepest), depth: depthOf(deepest) };
}

function marksWithin(edge: Outline, halvings = 0): Mark[] {
  const deepest = deepestOf(edge);
  if (!deepest || deepest.depth <= (halvings ? BATTEN_MM : PENCIL_MM) || halvings === MOST_HALVINGS)
    return [];
  const [before, after] = [edge.slice(0, deepest.index + 1), edge.slice(deepest.index)];
  // Two straight lines that meet at a shallow angle make a corner, not a curve.
  const onCurve = [before, after].some((half) => (deepestOf(half)?.depth ?? 0) > deepest.depth / 20);
  return [
    ...marksWithin(before, halvings + 1),
    { point: deepest.point, onCurve },
    ...marksWithin(after, halvings + 1),
  ];
}

/** The points to measure and mark on the cloth. They run round the piece from the corner nearest the roll's end. */
export function marksOf(outline: Outline): Mark[] {
  const points = outline.filter((point, index) => distance(point, outline.at(index - 1) ?? point) > 0.01);
  const corners = new Set(
    points.filter(
      (point, index) =>
        bendAt(points.at(index - 1) ?? point, point, points[(index + 1) % points.length] ?? point) >=
        CORNER_DEGREES,
    ),
  );
  const first = minBy(corners.size ? [...corners] : points, ([along, across]) => along + across / 1000);
  if (!first) return [];
  const start = points.indexOf(first);

  const marks: Mark[] = [{ point: first, onCurve: !corners.size }];
  let edge: Point[] = [first];
  for (const point of [...points.slice(start + 1), ...points.slice(0, start + 1)]) {
    edge.push(point);
    if (point !== first && !corners.has(point)) continue;
    marks.push(...marksWithin(edge));
    if (marks.every((mark) => distance(mark.point, point) > PENCIL_MM)) marks.push({ point, onCurve: false });
    edge = [point];
  }
  return marks;
}
