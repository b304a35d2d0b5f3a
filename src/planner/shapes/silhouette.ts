import type { Outline, Point } from '../../geometry';
import { NO_FIT } from '../config';

/** The upper hull of a convex shape. Its points are in order of x, and its slope keeps falling. */
export type Arch = readonly Point[];

/** The outline as seen from above, in order of x. Where it jumps, two points share an x. */
export function silhouetteOf(outline: Outline): Point[] {
  const xs = [...new Set(outline.map((point) => point[0]))].sort((a, b) => a - b);
  const column = new Map(xs.map((x, index) => [x, index]));
  const arriving = new Float64Array(xs.length).fill(-Infinity);
  const leaving = new Float64Array(xs.length).fill(-Infinity);
  outline.forEach((from, index) => {
    const to = outline[(index + 1) % outline.length]!;
    if (from[0] === to[0]) return;
    const a = from[0] < to[0] ? from : to;
    const b = a === from ? to : from;
    const first = column.get(a[0])!;
    const last = column.get(b[0])!;
    const slope = (b[1] - a[1]) / (b[0] - a[0]);
    for (let k = first; k <= last; k++) {
      const y = k === last ? b[1] : a[1] + slope * (xs[k]! - a[0]);
      if (k > first && y > arriving[k]!) arriving[k] = y;
      if (k < last && y > leaving[k]!) leaving[k] = y;
    }
  });
  const points: Point[] = [];
  xs.forEach((x, k) => {
    if (k > 0) points.push([x, arriving[k]!]);
    if (k < xs.length - 1 && leaving[k] !== arriving[k]) points.push([x, leaving[k]!]);
  });
  return points;
}

/** The hull over a stretch of silhouette, and the point that lies deepest beneath it. */
interface Span {
  points: Point[];
  arch: Arch;
  depth: number;
  deepest: number;
}

function spanOver(points: Point[]): Span {
  const corners: number[] = [];
  for (let index = 0; index < points.length; index++) {
    const c = points[index]!;
    while (corners.length > 1) {
      const a = points[corners[corners.length - 2]!]!;
      const b = points[corners[corners.length - 1]!]!;
      if ((b[0] - a[0]) * (c[1] - a[1]) < (b[1] - a[1]) * (c[0] - a[0])) break;
      corners.pop();
    }
    corners.push(index);
  }
  let depth = 0;
  let deepest = 0;
  for (let k = 1; k < corners.length; k++) {
    const a = points[corners[k - 1]!]!;
    const b = points[corners[k]!]!;
    for (let index = corners[k - 1]! + 1; index < corners[k]!; index++) {
      const p = points[index]!;
      const run = b[0] - a[0];
      const rise = b[1] - a[1];
      const below = (rise * (p[0] - a[0]) - run * (p[1] - a[1])) / Math.sqrt(run * run + rise * rise);
      if (below > depth) {
        depth = below;
        deepest = index;
      }
    }
  }
  return { points, arch: corners.map((index) => points[index]!), depth, deepest };
}

/**
 * Covers a silhouette with arches. It splits them at the deepest hollow until every hollow is within
 * `tolerance`, or there are `maxArches` of them.
 */
export function archesOver(silhouette: Point[], tolerance: number): Arch[] {
  const spans = [spanOver(silhouette)];
  while (spans.length < NO_FIT.maxArches) {
    const worst = spans.reduce((a, b) => (b.depth > a.depth ? b : a));
    if (worst.depth <= tolerance) break;
    const halves = [worst.points.slice(0, worst.deepest + 1), worst.points.slice(worst.deepest)];
    spans.splice(spans.indexOf(worst), 1, ...halves.map(spanOver));
  }
  return spans.map((span) => span.arch);
}
