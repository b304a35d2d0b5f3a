import { toMm, type Length } from '../domain/lengths';
import type { Edge, Pattern } from '../domain/pattern';
import type { Point } from '../geometry';
import { withAllowances } from './allowances';

/** What an edge is, apart from where it lies. */
export type EdgeFinish = Omit<Edge, 'points'>;

export const rawEdge = (name: string): EdgeFinish => ({ name, finish: 'raw', allowanceMm: 0 });

export const seamEdge = (name: string, allowance: Length): EdgeFinish => ({
  name,
  finish: 'seam',
  allowanceMm: toMm(allowance),
});

/** Anticlockwise from `[x, y]`. */
export const rectangleAt = ([x, y]: Point, along: number, across: number): [Point, Point, Point, Point] => [
  [x, y],
  [x + along, y],
  [x + along, y + across],
  [x, y + across],
];

export type FourEdges = readonly [near: EdgeFinish, end: EdgeFinish, far: EdgeFinish, start: EdgeFinish];

export function rectangleEdges(
  alongMm: number,
  acrossMm: number,
  [near, end, far, start]: FourEdges,
): Edge[] {
  const [a, b, c, d] = rectangleAt([0, 0], alongMm, acrossMm);
  return [
    { ...near, points: [a, b] },
    { ...end, points: [b, c] },
    { ...far, points: [c, d] },
    { ...start, points: [d, a] },
  ];
}

export const rectanglePattern = (alongMm: number, acrossMm: number, finishes: FourEdges): Pattern =>
  withAllowances(rectangleEdges(alongMm, acrossMm, finishes));
