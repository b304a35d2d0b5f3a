import { NOTHING } from '../../../domain/lengths';
import type { Point } from '../../../geometry';
import type { AssemblyDrawing } from '../../../patterns/assembly';
import { cornerLetters } from '../../../patterns/drawing';
import { flatEdgesOf, makeFlat, type FlatInputs } from '../../../patterns/flat';
import { Columns, LengthField, More, Segmented, Toggle } from '../../../ui';
import { defineMaker, type FieldsProps } from '../maker';
import { EdgeFields } from './EdgeFields';
import { LABELS, read, SIDES, valuesOf, type Values } from './values';

const SHAPES = [
  { value: 'rectangle', label: 'Rectangle' },
  { value: 'triangle', label: 'Triangle' },
  { value: 'four sides', label: 'Four sides' },
] as const;

const DIRECTIONS = [
  { value: 'along', label: 'Side to side' },
  { value: 'across', label: 'Up and down' },
] as const;

const SPACINGS = [
  { value: 'equal', label: 'Equal' },
  { value: 'whole', label: 'Whole' },
] as const;

function Fields(props: FieldsProps<FlatInputs, Values>) {
  const { form } = props;
  const { kind, spacing } = form.values;
  const cloths = (
    <>
      <Segmented
        {...form.field('direction')}
        options={DIRECTIONS}
        hint="The way the roll lies in the drawing"
      />
      <Segmented
        {...form.field('spacing')}
        options={SPACINGS}
        hint={spacing === 'whole' ? 'The two outer cloths share the rest' : 'All are cut to one width'}
      />
      <LengthField {...form.field('overlap')} kind="allowance" />
    </>
  );
  const allowances = (
    <Columns>
      <LengthField {...form.field('seamAllowance')} kind="allowance" />
      <LengthField {...form.field('hem')} kind="allowance" />
    </Columns>
  );
  const isWrong = (...fields: (keyof Values)[]) => fields.some((field) => form.errorOf(field));

  if (kind === 'panel')
    return (
      <>
        {cloths}
        <More hint="Edges and allowances" forceOpen={isWrong('seamAllowance', 'hem') || !!props.edge}>
          <EdgeFields {...props} />
          {allowances}
        </More>
      </>
    );
  return (
    <>
      <Segmented<Values['kind']> {...form.field('kind')} options={SHAPES} hideLabel />
      <Columns>
        {SIDES[kind].map((side) => (
          <LengthField key={side} {...form.field(side)} kind="size" />
        ))}
      </Columns>
      <EdgeFields {...props} />
      <More
        hint="Allowances, cloths, a mirrored pair"
        forceOpen={isWrong('seamAllowance', 'hem', 'overlap', 'direction')}
      >
        {allowances}
        {cloths}
        <Toggle {...form.field('mirrored')} hint="Adds the same shape turned over, for the other side" />
      </More>
    </>
  );
}

// prettier-ignore
const SKETCHES: Record<Values['kind'], Point[]> = {
  rectangle: [[0, 0], [8, 0], [8, 5], [0, 5]],
  triangle: [[0, 0], [8, 0], [3, 5]],
  'four sides': [[0, 0], [8, 0], [7, 5], [1, 4]],
  panel: [],
};

function sketch({ kind }: Values): AssemblyDrawing {
  const corners = SKETCHES[kind];
  const [a, b, c] = corners;
  if (!a || !b || !c) return { guides: [], labels: [], dimensions: [] };
  const named = [
    { from: a, to: b, length: NOTHING, name: 'Length' },
    { from: b, to: c, length: NOTHING, name: 'Width' },
  ];
  return {
    guides: [[...corners, a], ...(kind === 'four sides' ? [[a, c]] : [])],
    labels: cornerLetters(corners),
    dimensions: kind === 'rectangle' ? named : [],
  };
}

export const flatMaker = defineMaker<FlatInputs, Values>({
  kind: 'flat-shape',
  title: 'Any flat shape',
  about: 'Three or four sides, in cloths if it is wider than the roll',
  suits: ['Awning', 'Cover', 'Other'],
  make: makeFlat,
  labels: LABELS,
  fieldOf: (input) => input.replace('edges.', 'depth'),
  valuesOf,
  read,
  Fields,
  sketch,
  edgesOf({ inputs }) {
    const edges = flatEdgesOf(inputs);
    return Array.isArray(edges) ? edges : [];
  },
});
