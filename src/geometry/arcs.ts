import { apply, type Matrix } from './matrix';
import type { Point } from './outline';

/** How far a chord may stray from its arc. */
const SAG_MM = 0.1;
const MOST_CHORDS = 512;

/** A closer limit for curves of a small radius or length, so that a small piece keeps its area. */
export const fineSag = (sizeMm: number) => Math.min(SAG_MM, Math.max(SAG_MM / 10, sizeMm / 300));

/** `bulge` is the tangent of a quarter of the arc to the next vertex, positive anticlockwise. */
export interface Vertex {
  x: number;
  y: number;
  bulge?: number;
}

/** An arc of the unit circle, anticlockwise, in two halves so that it may be the whole circle. */
export const unitArc = (start: number, sweep: number): Vertex[] =>
  [0, 0.5, 1].map((share) => ({
    x: Math.cos(start + share * sweep),
    y: Math.sin(start + share * sweep),
    bulge: share < 1 ? Math.tan(sweep / 8) : 0,
  }));

/** Replaces a path's arcs with short straight chords. `toMm` converts the path's own units to millimetres. */
export function flatten(
  vertices: readonly Vertex[],
  closed: boolean,
  toMm: Matrix,
  sagFor: (radiusMm: number) => number = () => SAG_MM,
): Point[] {
  const scale = Math.max(Math.hypot(toMm[0], toMm[1]), Math.hypot(toMm[2], toMm[3]));
  const points: Point[] = [];
  vertices.forEach(({ x, y, bulge }, index) => {
    points.push(apply(toMm, x, y));
    const next = vertices[index + 1] ?? (closed ? vertices[0] : undefined);
    if (!bulge || !next) return;

    const [dx, dy] = [next.x - x, next.y - y];
    const sagMm = (Math.abs(bulge) * Math.hypot(dx, dy) * scale) / 2;
    const sweep = 4 * Math.atan(bulge);
    const offset = (1 / bulge - bulge) / 4;
    const [centreX, centreY] = [x + dx / 2 - dy * offset, y + dy / 2 + dx * offset];
    const radius = Math.hypot(x - centreX, y - centreY);
    const mostSag = sagFor(radius * scale);
    if (!(sagMm > mostSag)) return;
    const start = Math.atan2(y - centreY, x - centreX);
    // An even count puts a point on the crown, which is often the panel's widest.
    const pairs = Math.ceil(Math.abs(sweep) * Math.sqrt((radius * scale) / (32 * mostSag)));
    const chords = Math.min(2 * pairs, MOST_CHORDS);
    for (let chord = 1; chord < chords; chord++) {
      const angle = start + (sweep * chord) / chords;
      points.push(apply(toMm, centreX + radius * Math.cos(angle), centreY + radius * Math.sin(angle)));
    }
  });
  return points;
}
