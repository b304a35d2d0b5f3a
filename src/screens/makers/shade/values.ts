import { uniq } from 'es-toolkit/array';
import { lengthOf, mm, type Length, type LengthEntry } from '../../../domain/lengths';
import { diagonalsOf, lettersOf, MOST_CORNERS, sidesOf } from '../../../patterns/shade/fixings';
import type { ShadeInputs } from '../../../patterns/shade/sail';
import { stillToMeasure } from '../../../patterns/shade/survey';
import type { FieldReader } from '../../common/fieldReader';
import type { MakerStart } from '../maker';
import { USUAL } from '../usual';

// A distance's field is `distance_AB`, and those of a fixing are `height_A` and `takeOff_A`.

type Group = 'distance' | 'height' | 'takeOff';

const LETTERS = lettersOf(MOST_CORNERS);
const PAIRS = [...sidesOf(MOST_CORNERS), ...diagonalsOf(MOST_CORNERS)];

export const LEAST_CLOTH = 'Least cloth';

const THUMB = {
  metric: { takeOff: mm(200), patchReach: mm(300) },
  imperial: { takeOff: lengthOf(8, 'in'), patchReach: lengthOf(12, 'in') },
};

const fieldsOf = <Name extends Group, Value>(
  group: Name,
  names: string[],
  valueOf: (name: string) => Value,
) =>
  Object.fromEntries(names.map((name) => [`${group}_${name}`, valueOf(name)])) as Record<
    `${Name}_${string}`,
    Value
  >;

export function valuesOf({ stored, latest, units: { entryFor, system } }: MakerStart<ShadeInputs>) {
  const own = stored ?? latest;
  const takeOff = own?.takeOffs.A ?? THUMB[system].takeOff;
  const settings = {
    corners: stored?.corners ?? 4,
    level: stored?.level ?? false,
    takeOff: entryFor('allowance', takeOff),
    takeOffsDiffer: uniq(Object.values(stored?.takeOffs ?? {})).length > 1,
    hollowPercent: String(own?.hollowPercent ?? 5),
    stretchAlongPercent: String(own?.stretchAlongPercent ?? 1),
    stretchAcrossPercent: String(own?.stretchAcrossPercent ?? 2),
    hem: entryFor('allowance', own?.hem ?? USUAL[system].hem),
    seam: entryFor('allowance', own?.seam ?? USUAL[system].overlap),
    seamsAlong: stored?.seamsAlong ?? LEAST_CLOTH,
    spacing: own?.spacing ?? 'equal',
    patchReach: entryFor('size', own?.patchReach || THUMB[system].patchReach),
    patchLayers: String(own?.patchLayers ?? 2),
  };
  const lengths: Record<`${Group}_${string}`, LengthEntry> = {
    ...fieldsOf('distance', PAIRS, (name) => entryFor('edge', stored?.distances[name])),
    ...fieldsOf('height', LETTERS, (name) => entryFor('edge', stored?.heights[name])),
    ...fieldsOf('takeOff', LETTERS, (name) => entryFor('allowance', stored?.takeOffs[name] ?? takeOff)),
  };
  return Object.assign(lengths, settings);
}

export type Values = ReturnType<typeof valuesOf>;

export const LABELS = {
  ...fieldsOf('distance', PAIRS, (name) => name),
  ...fieldsOf('height', LETTERS, (name) => `Height of ${name}`),
  ...fieldsOf('takeOff', LETTERS, (name) => `Take-off at ${name}`),
  corners: 'Corners',
  level: 'Distances',
  takeOff: 'Take-off',
  takeOffsDiffer: 'A take-off for each corner',
  hollowPercent: 'Hollow',
  stretchAlongPercent: 'Stretch along',
  stretchAcrossPercent: 'Stretch across',
  hem: 'Hem',
  seam: 'Seam',
  seamsAlong: 'Seams run along',
  spacing: 'Cloths',
  patchReach: 'Patch size',
  patchLayers: 'Patch layers',
};

/** The field of an input such as `distances.AB`. */
export function fieldOf(input: string, { takeOffsDiffer }: Values): string {
  const field = input.replace('s.', '_');
  return field.startsWith('takeOff_') && !takeOffsDiffer ? 'takeOff' : field;
}

export const directionsOf = (corners: number) => [LEAST_CLOTH, ...sidesOf(corners), ...diagonalsOf(corners)];

/** A direction that was chosen for more corners than the sail now has gives way to the least cloth. */
export const directionOf = ({ corners, seamsAlong }: Values) =>
  directionsOf(corners).includes(seamsAlong) ? seamsAlong : LEAST_CLOTH;

export function read(reader: FieldReader<Values>, values: Values): ShadeInputs {
  const { corners, level, spacing } = values;
  const letters = lettersOf(corners);
  const lengthsOf = (names: string[], lengthOf: (name: string) => Length | null) =>
    Object.fromEntries(
      names
        .map((name) => [name, lengthOf(name)] as const)
        .flatMap(([name, length]) => (length === null ? [] : [[name, length] as const])),
    );
  const site = {
    corners,
    level,
    distances: lengthsOf([...sidesOf(corners), ...diagonalsOf(corners)], (name) =>
      reader.optionalLength(`distance_${name}`),
    ),
    heights: lengthsOf(letters, (name) => reader.optionalLength(`height_${name}`)),
  };
  // What has not been typed yet is waited for, and is no mistake until Save is pressed.
  const lacking = stillToMeasure(site);
  for (const input of lacking?.fields ?? []) reader.check({ [fieldOf(input, values)]: 'Still to measure' });

  const amount = (
    field: 'hollowPercent' | 'stretchAlongPercent' | 'stretchAcrossPercent' | 'patchLayers',
  ) => {
    const value = reader.optionalAmount(field);
    if (value === null) reader.check({ [field]: 'Enter a number, or 0 for none' });
    return value ?? 0;
  };
  const patchLayers = amount('patchLayers');
  return {
    ...site,
    takeOffs: lengthsOf(letters, (name) =>
      reader.length(values.takeOffsDiffer ? `takeOff_${name}` : 'takeOff'),
    ),
    hollowPercent: amount('hollowPercent'),
    stretchAlongPercent: amount('stretchAlongPercent'),
    stretchAcrossPercent: amount('stretchAcrossPercent'),
    hem: reader.length('hem'),
    seam: reader.length('seam'),
    seamsAlong: directionOf(values) === LEAST_CLOTH ? null : values.seamsAlong,
    spacing,
    patchReach: patchLayers ? reader.length('patchReach') : (reader.optionalLength('patchReach') ?? mm(0)),
    patchLayers,
  };
}
