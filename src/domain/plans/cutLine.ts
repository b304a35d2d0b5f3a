import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { areaOf, rectangle, type Outline, type Point } from '../../geometry';
import { partsInside } from '../../geometry/clip';
import { offsetOutline } from '../../geometry/offset';
import { cutLength, cutWidth } from '../calculators';
import { toMm } from '../lengths';
import type { PanelSize } from '../records';
import { outlineOf, type Shape } from '../shape';

export type ShapedPanel = PanelSize & { shape: Shape | null };

function grow(outline: Outline, allowance: number, length: number, width: number): Outline {
  const box = rectangle(length, width);
  const grown = maxBy(partsInside(offsetOutline(outline, allowance), box), areaOf) ?? box;
  // Clipper rounds its points, which can leave one just outside the box.
  return grown.map(([x, y]) => [clamp(x, 0, length), clamp(y, 0, width)]);
}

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

  const outline = outlineOf(panel).map(([x, y]): Point => [allowance + x, allowance + y]);
  const line = grow(outline, allowance, length, width);
  remembered.set(shape, { key, line });
  return line;
}
