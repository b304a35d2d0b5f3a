import DxfParser, { type IDxf } from 'dxf-parser';
import type { Unit } from '../../domain/lengths';
import { Refusal } from '../input';
import { cadCutouts } from './cad';
import { damaged, type Design } from './design';
import { drawingOf } from './drawing';
import { checkedGroups } from './dxfGroups';
import { sailcutDesign } from './sailcut';

/** The values of `$INSUNITS` that cloth is measured in. */
const UNITS = new Map<unknown, Unit>([
  [1, 'in'],
  [2, 'ft'],
  [4, 'mm'],
  [5, 'cm'],
  [6, 'm'],
  [10, 'yd'],
]);

function parse(groups: string): IDxf {
  try {
    return new DxfParser().parseSync(groups) as IDxf;
  } catch {
    throw damaged('its records are out of order or incomplete');
  }
}

export function readDxf(fileName: string, text: string): Design {
  const dxf = parse(checkedGroups(text));
  const drawing = drawingOf(dxf);
  if (drawing.strokes.length === 0 && drawing.hiddenLayers.size === 0)
    throw new Refusal('This drawing has no outlines. Export it again with the panels in model space.');
  if (/^\s*999\s+DXF created by Sailcut/.test(text.slice(0, 100)))
    return sailcutDesign(fileName, drawing.strokes);
  return { unit: UNITS.get(dxf.header?.$INSUNITS), cutouts: (unit) => cadCutouts(drawing, unit) };
}
