import { clamp } from 'es-toolkit/math';
import { rectangle, type Outline, type Point } from '../../geometry';
import { growEvenly } from '../../geometry/grow';
import { cutLength, cutWidth } from '../calculators';
import { toMm } from '../lengths';
import type { Pattern } from '../pattern';
import type { PanelSize } from '../records';
import { outlineOf, type Shape } from '../shape';

export type ShapedPanel = PanelSize & { shape: Shape | null };

/** Moves points of a panel's outline to where they lie within its cut line. */
const inset = (points: Outline, allowance: number) =>
  points.map(([x, y]): Point => [allowance + x, allowance + y]);

const remembered = new WeakMap<Shape, { key: string; line: Outline }>();

/**
 * The line that the shears follow, which is the panel's outline grown by its allowance. It is trimmed to the
 * panel's cut length and cut width, so a sharp point never takes more cloth than the panel's figures say.
 */
export function cutLineOf(panel: ShapedPanel): Outline {
  const { shape } = panel;
  const [length, width, allowance] = [
    toMm(cutLength(panel)),
    toMm(cutWidth(panel)),
    toMm(panel.seamAllowance),
  ];
  if (!shape) return rectangle(length, width);
  if (!allowance) return outlineOf(panel);
  const key = [length, width, allowance].join();
  const known = remembered.get(shape);
  if (known?.key === key) return known.line;

  const grown = growEvenly(inset(outlineOf(panel), allowance), allowance);
  // Floating-point error can leave a point just outside the panel's figures.
  const line = grown.map(([x, y]): Point => [clamp(x, 0, length), clamp(y, 0, width)]);
  remembered.set(shape, { key, line });
  return line;
}

/** Any panel as it is marked out. One that has a single allowance has one edge, which goes all the way round. */
export function patternOf(panel: ShapedPanel): Pattern {
  const { shape } = panel;
  if (shape?.kind === 'pattern') return shape.pattern;
  const allowanceMm = toMm(panel.seamAllowance);
  const outline = inset(outlineOf(panel), allowanceMm);
  const points = [...outline, ...outline.slice(0, 1)];
  const marks = (shape?.kind === 'imported' && shape.marks) || [];
  return {
    edges: [{ name: 'All round', finish: allowanceMm ? 'seam' : 'raw', allowanceMm, points }],
    marks: marks.map((mark) => ({ ...mark, points: inset(mark.points, allowanceMm) })),
    cutLine: [...cutLineOf(panel)],
  };
}
