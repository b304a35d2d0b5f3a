import type { PanelOnRoll } from '../../data/commands/panels';
import type { PanelDetail } from '../../data/queries/panels';
import { isUntouched, type Length, type UnitSystem } from '../../domain/lengths';
import type { Shape } from '../../domain/shape';
import { codeKey } from '../../domain/text';
import { DUPLICATE_CODE, panelProblems, quantityProblem } from '../../domain/validation';
import type { Units } from '../../ui';
import type { FieldReader } from '../common/fieldReader';

export const LABELS = {
  projectId: 'Project',
  code: 'Code',
  quantity: 'Quantity',
  width: 'Width',
  length: 'Length',
  seamAllowance: 'Seam allowance',
  rollId: 'Roll',
  notes: 'Notes',
  outline: 'Shape',
  endWidth: 'Narrow end',
  square: 'One straight side',
  freeToTurn: 'Free to turn 90°',
};

/** `from` is the panel being edited or copied. */
export function startingValues(from: PanelDetail | undefined, allowance: Length, { entryFor }: Units) {
  const shape = from?.shape;
  return {
    projectId: from?.projectId ?? '',
    code: from?.code ?? '',
    quantity: '1',
    width: entryFor('size', from?.width),
    length: entryFor('size', from?.length),
    seamAllowance: entryFor('allowance', from?.seamAllowance ?? allowance),
    rollId: from?.rollId ?? null,
    notes: from?.notes ?? '',
    outline: shape?.kind ?? ('rectangle' as const),
    endWidth: entryFor('size', shape?.kind === 'taper' ? shape.endWidth : null),
    square: !!shape && 'square' in shape && shape.square,
    freeToTurn: from?.freeToTurn ?? false,
  };
}

export type PanelValues = ReturnType<typeof startingValues>;

interface Context {
  system: UnitSystem;
  from: PanelDetail | undefined;
  /** The code keys of the project's other panels. */
  isTaken: (key: string) => boolean;
}

export function readPanel(
  reader: FieldReader<PanelValues>,
  values: PanelValues,
  { system, from, isTaken }: Context,
) {
  const { outline, square } = values;
  const shapes = {
    rectangle: () => null,
    imported: () => from?.shape ?? null,
    pattern: () => from?.shape ?? null,
    triangle: (): Shape => ({ kind: 'triangle', square }),
    taper: (): Shape => ({ kind: 'taper', square, endWidth: reader.length('endWidth') }),
  };
  const draft: PanelOnRoll = {
    code: values.code,
    width: reader.length('width'),
    length: reader.length('length'),
    seamAllowance: reader.length('seamAllowance'),
    shape: shapes[outline](),
    freeToTurn: values.freeToTurn,
    notes: values.notes,
    rollId: values.rollId,
  };
  const quantity = /^\s*\d+\s*$/.test(values.quantity) ? Number(values.quantity) : NaN;
  const { shape: shapeProblem, ...problems } = panelProblems(draft, system);
  reader.check({
    projectId: values.projectId ? undefined : 'Choose a project',
    quantity: quantityProblem(quantity),
  });
  reader.check(problems);
  reader.check({ code: isTaken(codeKey(draft.code)) ? DUPLICATE_CODE : undefined });
  if (outline === 'taper' && !problems.width) reader.check({ endWidth: shapeProblem });
  // An imported outline sets its own bounds.
  if (outline === 'imported')
    for (const side of ['width', 'length'] as const)
      if (!isUntouched(values[side]))
        reader.check({ [side]: 'Set by the imported shape. Change the shape first' });
  return { panel: draft, quantity };
}
