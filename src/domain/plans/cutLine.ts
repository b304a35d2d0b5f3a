import { area, EndType, FillRule, inflatePaths, intersect, JoinType } from 'clipper2-ts';
import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { cutLength, cutWidth } from '../calculators';
import { toMm } from '../lengths';
import { rectangle, type Outline, type Point } from '../lengths/outlines';
import type { PanelSize } from '../records';
import { outlineOf, type Shape } from '../shape';

export type ShapedPanel = PanelSize & { shape: Shape | null };

/** Clipper works in whole numbers. */
const STEPS_PER_MM = 10_000;
/** A point that would stand out more than this many allowances is squared off. */
const MITRE_LIMIT = 4;

const toPath = (outline: Outline) =>
  outline.map(([x, y]) => ({ x: Math.round(x * STEPS_PER_MM), y: Math.round(y * STEPS_PER_MM) }));

function grow(outline: Outline, allowance: number, length: number, width: number): Outline {
  const grown = inflatePaths(
    [toPath(outline)],
    allowance * STEPS_PER_MM,
    JoinType.Miter,
    EndType.Polygon,
    MITRE_LIMIT,
  );
  const kept = intersect(grown, [toPath(rectangle(length, width))], FillRule.NonZero);
  const outer = maxBy(kept, (path) => Math.abs(area(path)));
  return (
    outer?.map(({ x, y }) => [clamp(x / STEPS_PER_MM, 0, length), clamp(y / STEPS_PER_MM, 0, width)]) ??
    rectangle(length, width)
  );
}

const remembered = new WeakMap<Shape, { key: string; line: Outline }>();

/** The line that the shears follow: the outline grown by its allowance, within (w + 2a) × (l + 2a) from the origin. */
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

  const outline = outlineOf(panel).map(([x, y]): Point => [allowance + x, allowance + y]);
  const line = grow(outline, allowance, length, width);
  remembered.set(shape, { key, line });
  return line;
}
