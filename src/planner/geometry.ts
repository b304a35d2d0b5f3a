import { areaOf } from '../domain/lengths/outlines';
import type { Outline, Placement, Point } from './types';

export { areaOf, rectangle, signedAreaOf } from '../domain/lengths/outlines';

/** Lengths that differ by less than this many millimetres are equal. */
export const SLACK = 1e-6;

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function boundsOf(outline: Outline): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let i = 0; i < outline.length; i++) {
    const x = outline[i]![0];
    const y = outline[i]![1];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** The outline where it lies on the cloth. */
export function placeOutline(outline: Outline, { rotation, x, y }: Placement): Outline {
  const cos = rotation === 0 ? 1 : rotation === 180 ? -1 : 0;
  const sin = rotation === 90 ? 1 : rotation === 270 ? -1 : 0;
  return outline.map((p): Point => [x + cos * p[0] - sin * p[1], y + sin * p[0] + cos * p[1]]);
}

/** The bounds of an outline once it is placed, from its bounds before. */
export function placeBounds({ minX, minY, maxX, maxY }: Bounds, placement: Placement): Bounds {
  const corners: Outline = [
    [minX, minY],
    [maxX, maxY],
  ];
  return boundsOf(placeOutline(corners, placement));
}

/** True when the outline fills its bounds. */
export function isRectangle(outline: Outline): boolean {
  const { minX, minY, maxX, maxY } = boundsOf(outline);
  return areaOf(outline) >= (maxX - minX) * (maxY - minY) * (1 - 1e-9);
}
