import { ramerDouglasPeuckerD } from 'clipper2-ts';
import { maxBy } from 'es-toolkit/array';
import { distance, type Outline, type Point } from './outline';

/** Simplifies an open line, and leaves off its last point. */
function simplifyLine(line: Outline, tolerance: number): Point[] {
  const path = line.map((point) => ({ x: point[0], y: point[1] }));
  // Clipper returns a line of under five points as it is. Copies of the first point make up the number.
  const padded = [...path.slice(0, 1), ...path.slice(0, 1), ...path.slice(0, 1), ...path];
  return ramerDouglasPeuckerD(padded, tolerance)
    .slice(0, -1)
    .map(({ x, y }) => [x, y]);
}

/**
 * Drops the points that change the outline by no more than `tolerance`, by the Douglas–Peucker method. No point
 * moves, so the outline never grows wider or longer.
 */
export function simplify(outline: Outline, tolerance: number): Outline {
  if (outline.length === 0) return outline;
  // The method keeps both ends of a line, so the outline is opened at two points that are sure to be corners.
  const first = outline.reduce((best, point) =>
    (point[0] - best[0] || point[1] - best[1]) < 0 ? point : best,
  );
  const start = outline.indexOf(first);
  const ring = [...outline.slice(start), ...outline.slice(0, start), first];
  const furthest = ring.indexOf(maxBy(ring, (point) => distance(first, point)) ?? first);
  return [ring.slice(0, furthest + 1), ring.slice(furthest)].flatMap((half) => simplifyLine(half, tolerance));
}
