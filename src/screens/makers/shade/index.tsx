import { lengthOf, mm } from '../../../domain/lengths';
import { shadeDrawing } from '../../../files/shadeDrawing';
import type { Point } from '../../../geometry';
import type { AssemblyDrawing } from '../../../patterns/assembly';
import { chiefDiagonalsOf, cornerOf, lettersOf } from '../../../patterns/shade/fixings';
import { makeShadeSail, type ShadeInputs, type ShadeSail } from '../../../patterns/shade/sail';
import {
  ChoiceChips,
  Columns,
  LengthField,
  More,
  NumberField,
  Section,
  Segmented,
  Text,
  Toggle,
} from '../../../ui';
import { AssemblyPicture } from '../../../ui/drawings/AssemblyPicture';
import { defineMaker, type FieldsProps, type Making } from '../maker';
import { SurveyFields } from './SurveyFields';
import { directionOf, directionsOf, fieldOf, LABELS, read, valuesOf, type Values } from './values';

const SPACINGS = [
  { value: 'equal', label: 'Equal widths' },
  { value: 'whole', label: 'Whole widths' },
] as const;
const RARER = ['hem', 'seam', 'seamsAlong', 'patchReach', 'patchLayers'] as const;

function Fields(props: FieldsProps<ShadeInputs, Values>) {
  const { form, start } = props;
  const { corners, takeOffsDiffer } = form.values;
  return (
    <>
      <SurveyFields {...props} />
      <Section title="The sail" />
      {!start.stored && (
        <Text variant="detail">
          {start.latest
            ? 'These start as they were on your last shade sail.'
            : 'These start as rules of thumb. Put in the figures for your hardware and cloth, and they are remembered.'}
        </Text>
      )}
      <Columns>
        {!takeOffsDiffer && <LengthField {...form.field('takeOff')} kind="allowance" hint="Hardware" />}
        <NumberField {...form.field('hollowPercent')} unit="%" hint="Of each edge's length" />
      </Columns>
      <Toggle {...form.field('takeOffsDiffer')} />
      {takeOffsDiffer && (
        <Columns>
          {lettersOf(corners).map((letter) => (
            <LengthField key={letter} {...form.field(`takeOff_${letter}`)} kind="allowance" />
          ))}
        </Columns>
      )}
      <Columns>
        <NumberField {...form.field('stretchAlongPercent')} unit="%" hint="Cut this much shorter" />
        <NumberField {...form.field('stretchAcrossPercent')} unit="%" hint="Cut this much narrower" />
      </Columns>
      <More hint="Hem, seams and corner patches" forceOpen={RARER.some((field) => form.errorOf(field))}>
        <Columns>
          <LengthField {...form.field('hem')} kind="allowance" />
          <LengthField {...form.field('seam')} kind="allowance" hint="Its overlap" />
        </Columns>
        <ChoiceChips
          {...form.field('seamsAlong')}
          value={directionOf(form.values)}
          options={directionsOf(corners)}
        />
        <Segmented {...form.field('spacing')} options={SPACINGS} />
        <Columns>
          <LengthField {...form.field('patchReach')} kind="size" hint="From the corner" />
          <NumberField {...form.field('patchLayers')} whole hint="0 for no patches" />
        </Columns>
      </More>
    </>
  );
}

/** The fixings in a ring, with the sides and the diagonals to measure. */
function sketch({ corners }: Values): AssemblyDrawing {
  const at = (corner: number, reach = 1): Point => {
    const angle = (2 * Math.PI * (corner - 0.5)) / corners;
    return [1.4 * reach * Math.sin(angle), -reach * Math.cos(angle)];
  };
  const letters = lettersOf(corners);
  return {
    guides: [
      [...letters, 'A'].map((letter) => at(cornerOf(letter))),
      ...chiefDiagonalsOf(corners).map((name) => [...name].map((letter) => at(cornerOf(letter)))),
    ],
    labels: letters.map((text, corner) => ({ text, at: at(corner, 1.15) })),
    dimensions: [],
  };
}

function TwistView({ assembly, height }: Making<ShadeInputs> & { height: number }) {
  const { drawing, cloths } = (assembly as ShadeSail).twist;
  return (
    <AssemblyPicture
      name="The sail on its posts, seen from the side"
      pieces={cloths.map((outline) => ({ label: '', outline }))}
      {...{ drawing, height }}
    />
  );
}

export const shadeMaker = defineMaker<ShadeInputs, Values>({
  kind: 'shade-sail',
  title: 'Shade sail',
  about: 'Cloths, patches and webbing from a site measure',
  suits: ['Shade sail', 'Awning'],
  make: makeShadeSail,
  usualWidth: { metric: mm(3000), imperial: lengthOf(118, 'in') },
  labels: LABELS,
  fieldOf,
  valuesOf,
  read,
  Fields,
  sketch,
  views: [{ label: 'Twist', View: TwistView }],
  page: ({ inputs, setting, assembly }, { project, codeOf }) =>
    shadeDrawing({ title: project.name, inputs, setting, sail: assembly as ShadeSail, codeOf }),
});
