import type { Outline, Point } from './lengths/outlines';

/** `square` keeps one side straight along the roll; otherwise the shape narrows evenly from both sides. */
export type Shape =
  | { kind: 'taper'; endWidthMm: number; square: boolean }
  | { kind: 'triangle'; square: boolean }
  /** The points start from 0 on both axes, and the first is not repeated. */
  | { kind: 'imported'; points: Point[] };

interface Shaped {
  widthMm: number;
  lengthMm: number;
  shape: Shape | null;
}

/** The panel's edge without its allowance. Its width and length are this outline's bounds. */
export function outlineOf({ widthMm, lengthMm, shape }: Shaped): Outline {
  if (shape?.kind === 'imported') return shape.points;
  const end = !shape ? widthMm : shape.kind === 'taper' ? shape.endWidthMm : 0;
  const inset = shape?.square ? 0 : (widthMm - end) / 2;
  const farEnd: Point[] = [[lengthMm, inset]];
  if (end > 0) farEnd.push([lengthMm, inset + end]);
  return [[0, 0], ...farEnd, [0, widthMm]];
}
