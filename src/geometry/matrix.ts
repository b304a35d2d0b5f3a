import type { Point } from './outline';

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

export const applyToAll = (matrix: Matrix, points: readonly Point[]) =>
  points.map((point) => apply(matrix, point[0], point[1]));

/** Joins transforms into one, in which the last acts first. */
export const compose = (...matrices: Matrix[]) =>
  matrices.reduce((m, n) => [
    m[0] * n[0] + m[2] * n[1],
    m[1] * n[0] + m[3] * n[1],
    m[0] * n[2] + m[2] * n[3],
    m[1] * n[2] + m[3] * n[3],
    ...apply(m, n[4], n[5]),
  ]);
