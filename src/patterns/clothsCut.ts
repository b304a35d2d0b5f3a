import { maxBy, minBy, uniq } from 'es-toolkit/array';
import type { Edge, Mark } from '../domain/pattern';
import { distance, signedAreaOf, type Outline, type Point } from '../geometry';

// Cuts a drawing along lines on which y is constant. Clipper would lose the names of the edges.

/** A closed line of named edges, and what is drawn on it. */
export interface Figure {
  edges: Edge[];
  marks: Mark[];
}

interface Step {
  from: Point;
  to: Point;
  edge: Edge;
}

/** A point this near to a seam is on it, so that rounding leaves no splinter. */
export const ON_SEAM_MM = 0.001;

export const outlineOfEdges = (edges: readonly Edge[]): Point[] =>
  edges.flatMap(({ points }) => points.slice(0, -1));

export const mapFigure = ({ edges, marks }: Figure, move: (point: Point) => Point): Figure => ({
  edges: edges.map((edge) => ({ ...edge, points: edge.points.map(move) })),
  marks: marks.map((mark) => ({ ...mark, points: mark.points.map(move) })),
});

export const anticlockwise = (edges: Edge[]): Edge[] =>
  signedAreaOf(outlineOfEdges(edges)) < 0
    ? edges.map((edge) => ({ ...edge, points: [...edge.points].reverse() })).reverse()
    : edges;

const pairsOf = <Item>(line: readonly Item[]) =>
  line.slice(1).map((to, index): [Item, Item] => [line[index] ?? to, to]);

const crossingAt = (a: Point, b: Point, y: number): Point => [
  a[0] + ((b[0] - a[0]) * (y - a[1])) / (b[1] - a[1]),
  y,
];

/** The line with a point wherever it meets a seam. */
function withCrossings(line: readonly Point[], seams: readonly number[]): Point[] {
  const points: Point[] = [];
  for (const [x, y] of line) {
    const to: Point = [x, seams.find((seam) => Math.abs(seam - y) < ON_SEAM_MM) ?? y];
    const from = points.at(-1);
    if (from) {
      const crossed = seams.filter((seam) => (seam - from[1]) * (seam - to[1]) < 0);
      for (const seam of from[1] < to[1] ? crossed : crossed.reverse())
        points.push(crossingAt(from, to, seam));
    }
    if (!from || distance(from, to) > ON_SEAM_MM) points.push(to);
  }
  return points;
}

/** The strip that a step is in. One that runs along a seam belongs to the strip on its left. */
const stripOf = (from: Point, to: Point, seams: readonly number[]) => {
  const y = (from[1] + to[1]) / 2;
  return seams.filter((seam) => seam < y || (seam === y && to[0] >= from[0])).length;
};

/** The stretches of a seam's line that have cloth on both sides. */
function stretchesOf(steps: readonly Step[], y: number): [Point, Point][] {
  const touching = steps.filter(({ from, to }) => from[1] === y || to[1] === y);
  const stops = uniq(touching.map(({ from, to }) => (from[1] === y ? from : to)[0])).sort((a, b) => a - b);
  const hasCloth = (x: number, side: 1 | -1) =>
    touching.filter(({ from, to }) => {
      const [on, off] = from[1] === y ? [from, to] : [to, from];
      return (off[1] - y) * side > 0 && on[0] <= x;
    }).length % 2;
  return pairsOf(stops)
    .filter(([x]) => hasCloth(x, 1) && hasCloth(x, -1))
    .map(([start, end]) => [
      [start, y],
      [end, y],
    ]);
}

function turnBetween(before: Step, after: Step): number {
  const [ax, ay] = [before.to[0] - before.from[0], before.to[1] - before.from[1]];
  const [bx, by] = [after.to[0] - after.from[0], after.to[1] - after.from[1]];
  return Math.atan2(ax * by - ay * bx, ax * bx + ay * by);
}

/** Joins a strip's steps into closed lines. Where two cloths touch at a point, turning left keeps them apart. */
function loopsOf(steps: readonly Step[]): Edge[][] {
  const leaving = new Map<Point, Step[]>();
  for (const step of steps) leaving.set(step.from, [...(leaving.get(step.from) ?? []), step]);
  const unused = new Set(steps);
  const loops: Edge[][] = [];
  for (const first of unused) {
    const runs: { edge: Edge; points: Point[] }[] = [];
    for (let step: Step | undefined = first; step && unused.delete(step);) {
      const last: Step = step;
      if (runs.at(-1)?.edge !== step.edge) runs.push({ edge: step.edge, points: [step.from] });
      runs.at(-1)?.points.push(step.to);
      step = maxBy(leaving.get(step.to) ?? [], (next) => turnBetween(last, next));
    }
    loops.push(runs.map(({ edge, points }) => ({ ...edge, points })));
  }
  return loops;
}

/** How far along the strip a point is from the outline: 0 if it is inside. */
function gapTo(outline: Outline, [x, y]: Point): number {
  const crossings = pairsOf([...outline, ...outline.slice(0, 1)])
    .filter(([a, b]) => a[1] !== b[1] && (a[1] - y) * (b[1] - y) <= 0)
    .map(([a, b]) => crossingAt(a, b, y)[0] - x);
  return crossings.filter((along) => along < 0).length % 2 ? 0 : Math.min(...crossings.map(Math.abs));
}

/** The parts of a mark, each with its strip. */
function partsOf(mark: Mark, seams: readonly number[]) {
  const points = withCrossings(mark.points, seams);
  const parts: { strip: number; mark: Mark; at: Point }[] = [];
  if (points.length === 1) return points.map((at) => ({ strip: stripOf(at, at, seams), mark, at }));
  for (const [from, to] of pairsOf(points)) {
    const strip = stripOf(from, to, seams);
    const at: Point = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    if (parts.at(-1)?.strip !== strip) parts.push({ strip, mark: { ...mark, points: [from] }, at });
    parts.at(-1)?.mark.points.push(to);
  }
  return parts;
}

/**
 * Cuts an anticlockwise figure at each of `seams`, which ascend. It gives the cloths of each strip, of which a
 * hollow outline may leave several. `seamEdge` makes the next seam's edge, which its two sides share.
 */
export function cutAt(figure: Figure, seams: readonly number[], seamEdge: () => Edge): Figure[][] {
  // Steps are joined by the identity of their points, so each place has one point.
  const known = new Map<string, Point>();
  const shared = (point: Point) => {
    if (!seams.includes(point[1])) return point;
    const key = point.join();
    if (!known.has(key)) known.set(key, point);
    return known.get(key) ?? point;
  };
  const starts = figure.edges.flatMap((edge) =>
    withCrossings(edge.points, seams)
      .slice(0, -1)
      .map((point) => ({ from: shared(point), edge })),
  );
  const rim = starts.map((step, index) => ({ ...step, to: (starts[index + 1] ?? starts[0] ?? step).from }));
  const joins = seams
    .flatMap((y) => stretchesOf(rim, y))
    .flatMap(([start, end]) => {
      const [from, to, edge] = [shared(start), shared(end), seamEdge()];
      return [
        { from, to, edge },
        { from: to, to: from, edge },
      ];
    });

  const stepsByStrip = [...seams, 0].map((): Step[] => []);
  for (const step of [...rim, ...joins]) stepsByStrip[stripOf(step.from, step.to, seams)]?.push(step);
  const strips = stepsByStrip.map((steps) => loopsOf(steps).map((edges): Figure => ({ edges, marks: [] })));
  for (const { strip, mark, at } of figure.marks.flatMap((whole) => partsOf(whole, seams)))
    minBy(strips[strip] ?? [], ({ edges }) => gapTo(outlineOfEdges(edges), at))?.marks.push(mark);
  return strips;
}
