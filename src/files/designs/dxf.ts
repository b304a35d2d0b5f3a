import type { Unit } from '../../domain/lengths';
import { stage } from '../../geometry/steps';
import type { Steps } from '../../longWork';
import { Refusal } from '../input';
import { isPattern, patternDesign } from './aama';
import { cadDesign } from './cad';
import type { Design } from './design';
import { drawingOf } from './dxfDrawing';
import { DxfRecord, parseDxf, type Dxf } from './dxfRecords';
import { sailcutDesign } from './sailcut';

/** The values of `$INSUNITS` that cloth is measured in. */
const DECLARED = new Map<unknown, Unit>([
  [1, 'in'],
  [2, 'ft'],
  [4, 'mm'],
  [5, 'cm'],
  [6, 'm'],
  [10, 'yd'],
]);

/** Five at most, which is what fits across a small phone. */
const UNITS: Unit[] = ['mm', 'cm', 'm', 'in', 'ft'];

/** Some pattern programs write each piece as a block, and place none of them. */
function placePieces({ blocks, entities }: Dxf): void {
  if (entities.some(({ type }) => type !== 'TEXT' && type !== 'EOF')) return;
  for (const block of [...blocks.values()].flat()) {
    if (!block.members.some((member) => /^piece name\s*:/i.test(member.text(1) ?? ''))) continue;
    const insert = new DxfRecord('INSERT', block.line);
    insert.codes.push(2);
    insert.values.push(block.text(2) ?? '');
    entities.push(insert);
  }
}

export function* readDxf(fileName: string, text: string): Steps<Design> {
  const dxf = yield* stage(0, 0.7, parseDxf(text));
  placePieces(dxf);
  const drawing = yield* stage(0.7, 1, drawingOf(dxf));
  if (drawing.strokes.length === 0 && drawing.hiddenLayers.size === 0)
    throw new Refusal('This drawing has no outlines. Export it again with the panels in model space.');
  if (/^\s*999\s+DXF created by Sailcut/.test(text.slice(0, 100)))
    return sailcutDesign(fileName, drawing.strokes);

  const unit = DECLARED.get(dxf.units);
  const units = unit === 'yd' ? [...UNITS, unit] : UNITS;
  if (isPattern(drawing)) return patternDesign(drawing, { unit, units });
  return cadDesign(drawing, { unit, units });
}
