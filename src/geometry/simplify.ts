import { ramerDouglasPeuckerD } from 'clipper2-ts';
import { maxBy } from 'es-toolkit/array';
import { distance, pointAt, type Outline, type Point } from './outline';

/** Clipper may recurse once for each point, so longer lines are halved to keep it from overflowing the stack. */
const MOST_POINTS_AT_ONCE = 2000;

/** Simplifies a line, and leaves off its last point. */
function simplifyLine(line: Outline, tolerance: number): Point[] {
  const first = pointAt(line, 0);
  const splitAt = (index: number) =>
    [line.slice(0, index + 1), line.slice(index)].flatMap((part) => simplifyLine(part, tolerance));

  // Clipper needs a line with two different ends, so a loop is split at its furthest point.
  if (distance(first, pointAt(line, line.length - 1)) === 0) {
    const furthest = line.indexOf(maxBy(line, (point) => distance(first, point)) ?? first);
    return furthest > 0 ? splitAt(furthest) : [];
  }
  if (line.length > MOST_POINTS_AT_ONCE) return splitAt(line.length >> 1);

  // Clipper returns a line of under five points unchanged, so copies of the first point make up the number.
  const path = [first, first, first, ...line].map((point) => ({ x: point[0], y: point[1] }));
  return ramerDouglasPeuckerD(path, tolerance)
    .slice(0, -1)
    .map(({ x, y }) => [x, y]);
}

/** Like `simplify`, for a line with two ends, which are both kept. */
export const simplifyOpen = (line: Outline, tolerance: number): Point[] =>
  line.length < 3 ? [...line] : [...simplifyLine(line, tolerance), pointAt(line, line.length - 1)];

/**
 * Drops the points that change the outline by no more than `tolerance`, by the Douglas–Peucker method. No point
 * moves, so the outline never grows wider or longer.
 */
export function simplify(outline: Outline, tolerance: number): Outline {
  // The first point is always kept, so the loop starts from the lowest leftmost one, which must be a corner.
  const start = outline.reduce((best, point, index) => {
    const corner = pointAt(outline, best);
    return (point[0] - corner[0] || point[1] - corner[1]) < 0 ? index : best;
  }, 0);
  return simplifyLine([...outline.slice(start), ...outline.slice(0, start + 1)], tolerance);
}
