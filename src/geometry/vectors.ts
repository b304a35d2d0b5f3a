import { distance, type Point } from './outline';

// Points double as vectors here. Left and right are as seen with the second coordinate upwards.

export const fromTo = (from: Point, to: Point): Point => [to[0] - from[0], to[1] - from[1]];

export const dot = (a: Point, b: Point) => a[0] * b[0] + a[1] * b[1];

/** Positive when `b` points to the left of `a`. */
export const cross = (a: Point, b: Point) => a[0] * b[1] - a[1] * b[0];

/** One millimetre of the way from one point to another. */
export function directionOf(from: Point, to: Point): Point {
  const length = distance(from, to);
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

/** A quarter turn clockwise, which is outwards from a side of an anticlockwise outline. */
export const rightOf = (direction: Point): Point => [direction[1], -direction[0]];

export const moved = (point: Point, direction: Point, by: number): Point => [
  point[0] + direction[0] * by,
  point[1] + direction[1] * by,
];

export const between = (from: Point, to: Point, share: number) => moved(from, fromTo(from, to), share);

/** The length of an open line through the points. */
export const lengthAlong = (line: readonly Point[]) =>
  line.reduce((sum, point, index) => sum + distance(line[index - 1] ?? point, point), 0);
