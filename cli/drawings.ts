import { unitNamed } from '../src/domain/lengths';
import { designPanels, openDesign } from '../src/files/designs';
import type { InputFile } from '../src/files/input';

const NAME_THE_UNIT = 'Add --unit with mm, cm, m, in, ft or yd.';

/** The options of `read` that answer the questions which the app's preview would ask of a drawing. */
export const DRAWING_OPTIONS = { unit: { type: 'string' } } as const;

export const DRAWING_USAGE = 'DRAWING... [--unit U]';

export function readDrawings(files: InputFile[], values: { unit?: string }) {
  const unit = unitNamed(values.unit ?? '');
  if (values.unit !== undefined && !unit) throw new Error(`“${values.unit}” is not a unit. ${NAME_THE_UNIT}`);
  const designs = files.map(openDesign);
  if (!unit && designs.some((design) => !design.unit))
    throw new Error(`This drawing does not say which unit it uses. ${NAME_THE_UNIT}`);
  return designPanels(designs, unit, 'metric');
}
