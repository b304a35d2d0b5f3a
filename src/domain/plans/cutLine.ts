import { area, EndType, FillRule, inflatePaths, intersect, JoinType } from 'clipper2-ts';
import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { cutLength, cutWidth } from '../calculators';
import { shownMm, span, type UnitSystem } from '../lengths';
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

/**
 * The line that the shears follow: the outline grown by its allowance, within (w + 2a) × (l + 2a) from the
 * origin. Its sizes are those that `system` shows, so that what fits on paper fits on the cloth.
 */
export function cutLineOf(panel: ShapedPanel, system: UnitSystem): Outline {
  const { shape, lengthMm, widthMm, seamAllowanceMm } = panel;
  const [length, width] = [shownMm(cutLength(panel), system), shownMm(cutWidth(panel), system)];
  if (!shape) return rectangle(length, width);
  const key = [system, lengthMm, widthMm, seamAllowanceMm].join();
  const known = remembered.get(shape);
  if (known?.key === key) return known.line;

  const allowance = shownMm(span(seamAllowanceMm), system);
  // An imported outline is exact already, and only gives up what rounding its bounds took.
  const most = shape.kind === 'imported' ? 1 : Infinity;
  const along = Math.min(most, (length - 2 * allowance) / lengthMm);
  const across = Math.min(most, (width - 2 * allowance) / widthMm);
  const outline = outlineOf(panel).map(([x, y]): Point => [allowance + x * along, allowance + y * across]);
  const line = allowance ? grow(outline, allowance, length, width) : outline;
  remembered.set(shape, { key, line });
  return line;
}
