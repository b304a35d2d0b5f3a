import { NOTHING } from '../../domain/lengths';
import type { Point } from '../../geometry';
import type { AssemblyDrawing } from '../../patterns/assembly';
import { makeCushion, type CushionInputs } from '../../patterns/cushion';
import { Columns, LengthField, More, NumberField, Toggle } from '../../ui';
import { defineMaker, type FieldsProps, type MakerStart } from './maker';

const valuesOf = ({ stored, settings, units: { entryFor } }: MakerStart<CushionInputs>) => ({
  length: entryFor('size', stored?.length),
  width: entryFor('size', stored?.width),
  thickness: entryFor('size', stored?.thickness),
  count: String(stored?.count ?? 1),
  seamAllowance: entryFor('allowance', stored?.seamAllowance ?? settings.defaultSeamAllowance),
  platesAcross: stored?.platesAcross ?? false,
});

type Values = ReturnType<typeof valuesOf>;

function Fields({ form }: FieldsProps<CushionInputs, Values>) {
  return (
    <>
      <Columns>
        <LengthField {...form.field('length')} kind="size" hint="Along the zip" />
        <LengthField {...form.field('width')} kind="size" hint="Front to back" />
      </Columns>
      <Columns>
        <LengthField {...form.field('thickness')} kind="size" />
        <NumberField {...form.field('count')} whole />
      </Columns>
      <More hint="Seam allowance, and which way the plates lie" forceOpen={!!form.errorOf('seamAllowance')}>
        <LengthField {...form.field('seamAllowance')} kind="allowance" />
        <Toggle {...form.field('platesAcross')} hint="A stripe then runs from front to back" />
      </More>
    </>
  );
}

/** A cushion seen from its front corner. */
function sketch(): AssemblyDrawing {
  const at = (along: number, back: number, up: number): Point => [10 * along + 4 * back, 3 * back + 2.5 * up];
  return {
    guides: [
      [
        at(0, 0, 1),
        at(0, 0, 0),
        at(1, 0, 0),
        at(1, 1, 0),
        at(1, 1, 1),
        at(0, 1, 1),
        at(0, 0, 1),
        at(1, 0, 1),
      ],
      [at(1, 0, 0), at(1, 0, 1), at(1, 1, 1)],
    ],
    labels: [],
    dimensions: [
      { from: at(0, 0, 0), to: at(1, 0, 0), length: NOTHING, name: 'Length' },
      { from: at(1, 0, 0), to: at(1, 1, 0), length: NOTHING, name: 'Width' },
      { from: at(0, 0, 1), to: at(0, 0, 0), length: NOTHING, name: 'Thickness' },
    ],
  };
}

export const cushionMaker = defineMaker<CushionInputs, Values>({
  kind: 'box-cushion',
  title: 'Box cushion',
  about: 'Plates, boxing and zip pieces',
  suits: ['Cover', 'Other'],
  make: makeCushion,
  labels: {
    length: 'Length',
    width: 'Width',
    thickness: 'Thickness',
    count: 'Count',
    seamAllowance: 'Seam allowance',
    platesAcross: 'Turn the plates',
  },
  valuesOf,
  read: (reader, { platesAcross }) => ({
    length: reader.length('length'),
    width: reader.length('width'),
    thickness: reader.length('thickness'),
    count: reader.optionalAmount('count') ?? 0,
    seamAllowance: reader.length('seamAllowance'),
    platesAcross,
  }),
  Fields,
  sketch,
});
