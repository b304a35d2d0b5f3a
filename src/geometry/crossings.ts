import { pointAt, type Outline, type Point } from './outline';

const side = (a: Point, b: Point, p: Point) => (b[0] - a[0]) * (p[1] - a[1]) - (b[1] - a[1]) * (p[0] - a[0]);

/**
 * Finds a place where the outline crosses or touches itself, and returns the two loops that meet there.
 * Clipper is no help here, because it mends such an outline without saying that anything was wrong.
 */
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
