import type { Outline, Point } from '../geometry';
import { toMm, type Length } from './lengths';
import type { Mark, Pattern } from './pattern';

/** `square` keeps one side straight along the roll; otherwise the shape narrows evenly from both sides. */
export type Shape =
  | { kind: 'taper'; endWidth: Length; square: boolean }
  | { kind: 'triangle'; square: boolean }
  /** The points are in millimetres and start from 0 on both axes. The first is not repeated. */
  | { kind: 'imported'; points: Point[]; marks?: Mark[] }
  /**
   * Its allowances are in its cut line already. So the panel's width and length are that line's bounds, and
   * its own seam allowance is 0.
   */
  | { kind: 'pattern'; pattern: Pattern };

/** Whether the shape is given point by point, rather than following from the panel's sizes. */
export const isDrawn = (shape?: Shape | null): shape is Extract<Shape, { kind: 'imported' | 'pattern' }> =>
  shape?.kind === 'imported' || shape?.kind === 'pattern';

interface Shaped {
  width: Length;
  length: Length;
  shape: Shape | null;
}

/** The line that the panel's own seam allowance is added to, in millimetres. Its width and length are the bounds. */
export function outlineOf(panel: Shaped): Outline {
  const { shape } = panel;
  if (shape?.kind === 'imported') return shape.points;
  if (shape?.kind === 'pattern') return shape.pattern.cutLine;
  const [width, length] = [toMm(panel.width), toMm(panel.length)];
  const end = !shape ? width : shape.kind === 'taper' ? toMm(shape.endWidth) : 0;
  const inset = shape?.square ? 0 : (width - end) / 2;
  const farEnd: Point[] = [[length, inset]];
  if (end > 0) farEnd.push([length, inset + end]);
  return [[0, 0], ...farEnd, [0, width]];
}

export const finishedLineOf = ({ edges }: Pick<Pattern, 'edges'>): Outline =>
  edges.flatMap(({ points }) => points.slice(0, -1));
