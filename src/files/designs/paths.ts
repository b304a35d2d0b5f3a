import type { Point } from '../../planner/types';

/** How far, in millimetres, a chord may stray from its arc. */
const SAG = 0.1;
const MOST_CHORDS = 512;

/** `bulge` is the tangent of a quarter of the arc to the next vertex, positive anticlockwise. */
export interface Vertex {
  x: number;
  y: number;
  bulge?: number;
}

/** Takes (x, y) to (ax + cy + e, bx + dy + f). */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const scaling = (x: number, y = x): Matrix => [x, 0, 0, y, 0, 0];

export const shift = (x: number, y: number): Matrix => [1, 0, 0, 1, x, y];

export function turning(radians: number): Matrix {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return [cos, sin, -sin, cos, 0, 0];
}

export const apply = (m: Matrix, x: number, y: number): Point => [
  m[0] * x + m[2] * y + m[4],
  m[1] * x + m[3] * y + m[5],
];

/** The last matrix acts first. */
export const compose = (...matrices: Matrix[]) =>
  matrices.reduce((m, n) => [
    m[0] * n[0] + m[2] * n[1],
    m[1] * n[0] + m[3] * n[1],
    m[0] * n[2] + m[2] * n[3],
    m[1] * n[2] + m[3] * n[3],
    ...apply(m, n[4], n[5]),
  ]);

/** An arc of the unit circle, anticlockwise, in two halves so that it may be the whole circle. */
export const unitArc = (start: number, sweep: number): Vertex[] =>
  [0, 0.5, 1].map((share) => ({
    x: Math.cos(start + share * sweep),
    y: Math.sin(start + share * sweep),
    bulge: share < 1 ? Math.tan(sweep / 8) : 0,
  }));

/** The path with its arcs as chords. `toMm` takes it to millimetres, where the chords' error is judged. */
export function flatten(vertices: readonly Vertex[], closed: boolean, toMm: Matrix): Point[] {
  const scale = Math.max(Math.hypot(toMm[0], toMm[1]), Math.hypot(toMm[2], toMm[3]));
  const points: Point[] = [];
  vertices.forEach(({ x, y, bulge }, index) => {
    points.push(apply(toMm, x, y));
    const next = vertices[index + 1] ?? (closed ? vertices[0] : undefined);
    if (!bulge || !next) return;

    const [dx, dy] = [next.x - x, next.y - y];
    const sagMm = (Math.abs(bulge) * Math.hypot(dx, dy) * scale) / 2;
    if (!(sagMm > SAG)) return;
    const sweep = 4 * Math.atan(bulge);
    const offset = (1 / bulge - bulge) / 4;
    const [centreX, centreY] = [x + dx / 2 - dy * offset, y + dy / 2 + dx * offset];
    const radius = Math.hypot(x - centreX, y - centreY);
    const start = Math.atan2(y - centreY, x - centreX);
    // An even count puts a point on the crown, which is often the panel's widest.
    const pairs = Math.ceil(Math.abs(sweep) * Math.sqrt((radius * scale) / (32 * SAG)));
    const chords = Math.min(2 * pairs, MOST_CHORDS);
    for (let chord = 1; chord < chords; chord++) {
      const angle = start + (sweep * chord) / chords;
      points.push(apply(toMm, centreX + radius * Math.cos(angle), centreY + radius * Math.sin(angle)));
    }
  });
  return points;
}
