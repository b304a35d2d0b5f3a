import type { Outline, Point } from '../geometry';
import { toMm, type Length } from './lengths';

/** `square` keeps one side straight along the roll; otherwise the shape narrows evenly from both sides. */
export type Shape =
  | { kind: 'taper'; endWidth: Length; square: boolean }
  | { kind: 'triangle'; square: boolean }
  /** The points are in millimetres and start from 0 on both axes. The first is not repeated. */
  | { kind: 'imported'; points: Point[] };

interface Shaped {
  width: Length;
  length: Length;
  shape: Shape | null;
}

/** The panel's edge without its allowance, in millimetres. Its width and length are this outline's bounds. */
export function outlineOf(panel: Shaped): Outline {
  const { shape } = panel;
  if (shape?.kind === 'imported') return shape.points;
  const [width, length] = [toMm(panel.width), toMm(panel.length)];
  const end = !shape ? width : shape.kind === 'taper' ? toMm(shape.endWidth) : 0;
  const inset = shape?.square ? 0 : (width - end) / 2;
  const farEnd: Point[] = [[length, inset]];
  if (end > 0) farEnd.push([length, inset + end]);
  return [[0, 0], ...farEnd, [0, width]];
}
