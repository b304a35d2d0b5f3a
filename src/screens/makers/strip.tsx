import { NOTHING } from '../../domain/lengths';
import type { AssemblyDrawing } from '../../patterns/assembly';
import { rectangleAt } from '../../patterns/rectangles';
import { makeStrip, type StripInputs } from '../../patterns/strip';
import { Columns, LengthField, Toggle } from '../../ui';
import { defineMaker, type FieldsProps, type MakerStart } from './maker';
import { USUAL } from './usual';

function valuesOf({ stored, latest, units: { entryFor, system } }: MakerStart<StripInputs>) {
  const kept = stored ?? latest;
  return {
    width: entryFor('size', stored?.width),
    length: entryFor('size', stored?.length),
    joined: stored?.longestPiece !== null,
    longestPiece: entryFor('size', kept?.longestPiece ?? USUAL[system].longestPiece),
    seam: entryFor('allowance', (kept?.longestPiece && kept.seam) ?? USUAL[system].overlap),
  };
}

type Values = ReturnType<typeof valuesOf>;

function Fields({ form }: FieldsProps<StripInputs, Values>) {
  return (
    <>
      <Columns>
        <LengthField {...form.field('width')} kind="size" hint="As cut" />
        <LengthField {...form.field('length')} kind="size" hint="Once joined" />
      </Columns>
      <Toggle {...form.field('joined')} hint="Shorter pieces take less of the roll" />
      {form.values.joined && (
        <Columns>
          <LengthField {...form.field('longestPiece')} kind="size" />
          <LengthField {...form.field('seam')} kind="allowance" hint="At each join" />
        </Columns>
      )}
    </>
  );
}

function sketch(): AssemblyDrawing {
  const [a, b, c, d] = rectangleAt([0, 0], 6, 1);
  return {
    guides: [[a, b, c, d, a]],
    labels: [],
    dimensions: [
      { from: a, to: b, length: NOTHING, name: 'Total length' },
      { from: b, to: c, length: NOTHING, name: 'Width' },
    ],
  };
}

export const stripMaker = defineMaker<StripInputs, Values>({
  kind: 'strip',
  title: 'Strip',
  about: 'Binding, facing or tape, joined from shorter pieces',
  suits: ['Awning', 'Cover', 'Other'],
  make: makeStrip,
  labels: {
    width: 'Width',
    length: 'Total length',
    joined: 'May be joined',
    longestPiece: 'Longest piece',
    seam: 'Overlap',
  },
  fieldOf: (input, { joined }) => (input === 'longestPiece' && !joined ? 'length' : input),
  valuesOf,
  read: (reader, { joined }) => ({
    width: reader.length('width'),
    length: reader.length('length'),
    longestPiece: joined ? reader.length('longestPiece') : null,
    seam: joined ? reader.length('seam') : NOTHING,
  }),
  Fields,
  sketch,
});
