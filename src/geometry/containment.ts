import { pointInPolygon, PointInPolygonResult } from 'clipper2-ts';
import { toClipperPath, toClipperPoint } from './clipperPaths';
import { pointAt, type Outline, type Point } from './outline';

function squaredDistanceToEdge(point: Point, a: Point, b: Point): number {
  const u = b[0] - a[0];
  const v = b[1] - a[1];
  const x = point[0] - a[0];
  const y = point[1] - a[1];
  const along = (x * u + y * v) / (u * u + v * v || 1);
  const t = along < 0 ? 0 : along > 1 ? 1 : along;
  return (x - t * u) * (x - t * u) + (y - t * v) * (y - t * v);
}

/** Whether every one of the points is inside the outline, on its edge, or within `margin` of its edge. */
export function containsAll(outline: Outline, points: readonly Point[], margin = 0): boolean {
  const path = toClipperPath(outline);
  return points.every(
    (point) =>
      pointInPolygon(toClipperPoint(point), path) !== PointInPolygonResult.IsOutside ||
      outline.some((from, i) => squaredDistanceToEdge(point, from, pointAt(outline, i + 1)) <= margin ** 2),
  );
}
