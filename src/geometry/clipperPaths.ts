import type { Path64, Point64 } from 'clipper2-ts';
import type { Outline, Point } from './outline';

/** Clipper works in whole numbers, so lengths are handed to it in steps of this size. */
export const STEPS_PER_MM = 10_000;

export const toClipperPoint = (point: Point): Point64 => ({
  x: Math.round(point[0] * STEPS_PER_MM),
  y: Math.round(point[1] * STEPS_PER_MM),
});

export const toClipperPath = (outline: Outline): Path64 => outline.map(toClipperPoint);

export const fromClipperPath = (path: Path64): Outline =>
  path.map(({ x, y }) => [x / STEPS_PER_MM, y / STEPS_PER_MM]);
