import type { Outline, Placement, Point } from './types';

/** Lengths that differ by less than this many millimetres are equal. */
export const SLACK = 1e-6;

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Positive when the outline runs anticlockwise. */
export function signedAreaOf(outline: Outline): number {
  const origin = outline[0];
  if (!origin) return 0;
  let twice = 0;
  for (let i = 2; i < outline.length; i++) {
    const a = outline[i - 1]!;
    const b = outline[i]!;
    twice += (a[0] - origin[0]) * (b[1] - origin[1]) - (b[0] - origin[0]) * (a[1] - origin[1]);
  }
  return twice / 2;
}

export function areaOf(outline: Outline): number {
  return Math.abs(signedAreaOf(outline));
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

export function rectangle(along: number, across: number): Outline {
  return [
    [0, 0],
    [along, 0],
    [along, across],
    [0, across],
  ];
}

/** True when the outline fills its bounds. */
export function isRectangle(outline: Outline): boolean {
  const { minX, minY, maxX, maxY } = boundsOf(outline);
  return areaOf(outline) >= (maxX - minX) * (maxY - minY) * (1 - 1e-9);
}
