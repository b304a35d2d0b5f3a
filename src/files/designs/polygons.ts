import type { Outline, Point } from '../../geometry';

const ORIGIN: Point = [0, 0];

/** Indexes run on round the outline. */
export const pointAt = (outline: Outline, index: number) => outline[index % outline.length] ?? ORIGIN;

function squaredDistanceToEdge(point: Point, a: Point, b: Point): number {
  const u = b[0] - a[0];
  const v = b[1] - a[1];
  const x = point[0] - a[0];
  const y = point[1] - a[1];
  const along = (x * u + y * v) / (u * u + v * v || 1);
  const t = along < 0 ? 0 : along > 1 ? 1 : along;
  return (x - t * u) * (x - t * u) + (y - t * v) * (y - t * v);
}

/** Whether the point is inside the outline, or within `slack` of its edge. */
export function covers(outline: Outline, point: Point, slack: number): boolean {
  const [x, y] = point;
  let inside = false;
  let a = pointAt(outline, outline.length - 1);
  for (const b of outline) {
    if (a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1])) inside = !inside;
    a = b;
  }
  return (
    inside ||
    outline.some((from, i) => squaredDistanceToEdge(point, from, pointAt(outline, i + 1)) <= slack ** 2)
  );
}

/** Douglas–Peucker. It only drops points, so the outline never grows wider or longer. */
export function simplify(outline: Outline, tolerance: number): Point[] {
  // The first point always stays, so it has to be a true corner, as the lowest leftmost one is.
  let from = outline.reduce((best, point, i) => {
    const corner = pointAt(outline, best);
    return (point[0] - corner[0] || point[1] - corner[1]) < 0 ? i : best;
  }, 0);
  const kept: Point[] = [];
  const ends = [from + outline.length];
  for (let to = ends.pop(); to !== undefined; to = ends.pop()) {
    const a = pointAt(outline, from);
    const b = pointAt(outline, to);
    let farthest = -1;
    let most = tolerance ** 2;
    for (let i = from + 1; i < to; i++) {
      const away = squaredDistanceToEdge(pointAt(outline, i), a, b);
      if (away > most) {
        most = away;
        farthest = i;
      }
    }
    if (farthest >= 0) ends.push(to, farthest);
    else {
      kept.push(a);
      from = to;
    }
  }
  return kept;
}

const side = (a: Point, b: Point, p: Point) => (b[0] - a[0]) * (p[1] - a[1]) - (b[1] - a[1]) * (p[0] - a[0]);

/** Where two edges that are not neighbours cross or touch: the two loops that the outline makes there. */
export function loopsAtCrossing(outline: Outline): [Outline, Outline] | undefined {
  const edges = outline
    .map((a, index) => {
      const b = pointAt(outline, index + 1);
      return { index, a, b, from: Math.min(a[0], b[0]), to: Math.max(a[0], b[0]) };
    })
    .sort((e, f) => e.from - f.from);

  for (const [i, e] of edges.entries())
    for (let j = i + 1, f = edges[j]; f && f.from <= e.to; f = edges[++j]) {
      const apart = Math.abs(e.index - f.index);
      if (apart === 1 || apart === edges.length - 1) continue;
      const before = side(e.a, e.b, f.a);
      const after = side(e.a, e.b, f.b);
      if (before === after || before * after > 0 || side(f.a, f.b, e.a) * side(f.a, f.b, e.b) > 0) continue;

      const t = before / (before - after);
      const at: Point = [f.a[0] + t * (f.b[0] - f.a[0]), f.a[1] + t * (f.b[1] - f.a[1])];
      const start = Math.min(e.index, f.index) + 1;
      return [
        [at, ...outline.slice(start, start + apart)],
        [...outline.slice(0, start), at, ...outline.slice(start + apart)],
      ];
    }
  return undefined;
}
