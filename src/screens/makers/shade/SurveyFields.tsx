import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useMemo } from 'react';
import { View } from 'react-native';
import {
  chiefDiagonalsOf,
  diagonalsOf,
  FEWEST_CORNERS,
  lettersOf,
  MOST_CORNERS,
  sidesOf,
} from '../../../patterns/shade/fixings';
import type { ShadeInputs } from '../../../patterns/shade/sail';
import { checkSurvey } from '../../../patterns/shade/survey';
import { Banner, Columns, LengthField, More, Section, Segmented, Text, useUnits } from '../../../ui';
import type { FieldsProps } from '../maker';
import { fieldOf, type Values } from './values';

const CORNERS = range(FEWEST_CORNERS, MOST_CORNERS + 1).map((value) => ({ value, label: String(value) }));
const DISTANCES = [
  { value: false, label: 'Taped' },
  { value: true, label: 'Level' },
];

/** The site measure, and what the survey makes of it. */
export function SurveyFields({ form, inputs }: FieldsProps<ShadeInputs, Values>) {
  const { system } = useUnits();
  const { values } = form;
  const { corners } = values;
  const key = inputs && JSON.stringify([inputs.corners, inputs.distances, inputs.heights, inputs.level]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the site measure
  const survey = useMemo(() => inputs && checkSurvey(inputs, system), [key, system]);
  const doubted = survey?.ok === false ? survey.fields.map((input) => fieldOf(input, values)) : [];
  const doubt = survey?.ok === false && survey.headline ? 'Does not close' : 'Check this';

  /** The verdict is too long for half a line, so it stands beneath the fields, and they only point to it. */
  const fieldsFor = (group: 'distance' | 'height', names: string[]) =>
    chunk(names, 2).map((pair) => (
      <Columns key={pair[0]}>
        {[0, 1].map((column) => {
          const name = pair[column];
          if (!name) return <View key="none" />;
          const field = `${group}_${name}` as const;
          const error = doubted.includes(field) ? doubt : survey ? undefined : form.errorOf(field);
          return <LengthField key={name} {...form.field(field)} kind="edge" error={error} />;
        })}
      </Columns>
    ));
  const chief = chiefDiagonalsOf(corners);
  const others = diagonalsOf(corners).slice(chief.length);
  const isWanted = (name: string) =>
    !!values[`distance_${name}`]?.text || doubted.includes(`distance_${name}`);

  return (
    <>
      <Segmented {...form.field('corners')} options={CORNERS} hint="Lettered anticlockwise, from above" />
      <Segmented
        {...form.field('level')}
        options={DISTANCES}
        hint={values.level ? 'As on a plan, with no slope in them' : 'Straight from fixing to fixing'}
      />
      <Section title="Sides" />
      {fieldsFor('distance', sidesOf(corners))}
      {chief.length > 0 && <Section title="Diagonals" />}
      {fieldsFor('distance', chief)}
      {others.length > 0 && (
        <More
          label="Longer diagonals"
          hint="Not needed, but they check the survey better"
          forceOpen={others.some(isWanted)}
        >
          {fieldsFor('distance', others)}
        </More>
      )}
      <Section title="Heights" />
      <Text variant="detail">Above one level line. Without them the survey cannot be checked.</Text>
      {fieldsFor('height', lettersOf(corners))}
      {survey && (
        <Banner
          tone={survey.ok && survey.isChecked ? 'info' : 'warning'}
          message={survey.message}
          action={
            !survey.ok && survey.closesAsLevel
              ? { label: 'They are level', onPress: () => form.set('level', true) }
              : undefined
          }
        />
      )}
    </>
  );
}
