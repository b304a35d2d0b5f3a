import type { PanelDetail } from '../../../data/queries/panels';
import type { Length, LengthEntry } from '../../../domain/lengths';
import type { Finish, Mark } from '../../../domain/pattern';
import { finishedLineOf, outlineOf } from '../../../domain/shape';
import { PLAIN_EDGE, plainEdgesOf, type FlatInputs, type FlatShape } from '../../../patterns/flat';
import type { FieldReader } from '../../common/fieldReader';
import { bendOf, curveOf, depthOf, type Bend } from '../curve';
import type { MakerStart } from '../maker';
import { USUAL } from '../usual';

export const SIDES = {
  rectangle: ['length', 'width'],
  triangle: ['ab', 'bc', 'ca'],
  'four sides': ['ab', 'bc', 'cd', 'da', 'ac'],
  panel: [],
} as const;

type Side = (typeof SIDES)[FlatShape['kind']][number];

/** Each edge has three fields, which end in its number. An outline has at most this many lettered edges. */
const EDGE_NUMBERS = [0, 1, 2, 3, 4, 5, 6, 7] as const;

export type EdgeNumber = (typeof EDGE_NUMBERS)[number];

type EdgeFields<A, B, C> = Record<`finish${EdgeNumber}`, A> &
  Record<`bend${EdgeNumber}`, B> &
  Record<`depth${EdgeNumber}`, C>;

const edgeFields = <A, B, C>(fieldsOf: (number: EdgeNumber) => readonly [finish: A, bend: B, depth: C]) =>
  Object.fromEntries(
    EDGE_NUMBERS.flatMap((number) =>
      ['finish', 'bend', 'depth'].map((name, index) => [`${name}${number}`, fieldsOf(number)[index]]),
    ),
  ) as EdgeFields<A, B, C>;

export const LABELS = {
  kind: 'Shape',
  length: 'Length',
  width: 'Width',
  ab: 'AB',
  bc: 'BC',
  ca: 'CA',
  cd: 'CD',
  da: 'DA',
  ac: 'Diagonal AC',
  ...edgeFields(() => ['Finish', 'Curve', 'Depth']),
  seamAllowance: 'Seam allowance',
  hem: 'Hem',
  overlap: 'Overlap of cloths',
  direction: 'Cloths run',
  spacing: 'Cloths are',
  mirrored: 'Mirrored pair',
};

/** A panel with a pattern is split along its cut line, so its finished line comes along as a mark. */
function shapeOfPanel(panel: PanelDetail): FlatShape {
  const { shape, code } = panel;
  let marks: Mark[] | undefined;
  if (shape?.kind === 'imported') marks = shape.marks;
  if (shape?.kind === 'pattern') {
    const line = finishedLineOf(shape.pattern);
    marks = [{ kind: 'seam line', points: [...line, ...line.slice(0, 1)] }, ...shape.pattern.marks];
  }
  return { kind: 'panel', code, points: outlineOf(panel), marks };
}

/** The outline that is being split, if the shape is not typed. */
export const givenShape = ({ stored, panel }: MakerStart<FlatInputs>) =>
  stored?.shape.kind === 'panel' ? stored.shape : panel && shapeOfPanel(panel);

export function valuesOf({ stored, latest, panel, settings, units }: MakerStart<FlatInputs>) {
  const { entryFor, system } = units;
  const kept = stored ?? latest ?? USUAL[system];
  const sideOf = (side: Side) =>
    entryFor('size', (stored?.shape as Partial<Record<Side, Length>> | undefined)?.[side]);
  const sides = Object.values(SIDES).flatMap((names) => names.map((side) => [side, sideOf(side)]));
  return {
    kind: stored?.shape.kind ?? (panel ? ('panel' as const) : ('rectangle' as const)),
    ...(Object.fromEntries(sides) as Record<Side, LengthEntry>),
    ...edgeFields<Finish, Bend, LengthEntry>((number) => {
      const { finish, curve } = stored?.edges[number] ?? PLAIN_EDGE;
      return [finish, bendOf(curve), depthOf(units, curve)];
    }),
    seamAllowance: entryFor('allowance', (stored ?? panel)?.seamAllowance ?? settings.defaultSeamAllowance),
    hem: entryFor('allowance', kept.hem),
    overlap: entryFor('allowance', kept.overlap),
    direction: stored?.direction ?? 'along',
    spacing: (stored ?? latest)?.spacing ?? 'equal',
    mirrored: stored?.mirrored ?? false,
  };
}

export type Values = ReturnType<typeof valuesOf>;

export interface ListedEdge {
  number: EdgeNumber;
  name: string;
  /** An edge that is curved already takes no round or hollow. */
  straight: boolean;
}

export function edgesListed({ kind }: Values, start: MakerStart<FlatInputs>): ListedEdge[] {
  const given = givenShape(start);
  const typed = kind === 'triangle' ? ['AB', 'BC', 'CA'] : ['AB', 'BC', 'CD', 'DA'];
  const edges = given
    ? plainEdgesOf(given).map(({ name, line }) => ({ name, straight: line.length === 2 }))
    : typed.map((name) => ({ name, straight: true }));
  return EDGE_NUMBERS.flatMap((number) => (edges[number] ? { ...edges[number], number } : []));
}

export function read(reader: FieldReader<Values>, values: Values, start: MakerStart<FlatInputs>): FlatInputs {
  const { kind, direction, spacing, mirrored } = values;
  const sides = SIDES[kind].map((side) => {
    // The reader's own message would put the letters in lower case.
    if (kind !== 'rectangle' && !values[side].text.trim())
      reader.check({ [side]: `Enter ${side.toUpperCase()}` });
    return [side, reader.length(side)];
  });
  return {
    shape: givenShape(start) ?? ({ kind, ...Object.fromEntries(sides) } as FlatShape),
    edges: edgesListed(values, start).map(({ number }) => ({
      finish: values[`finish${number}`],
      curve: curveOf(values[`bend${number}`], () => reader.length(`depth${number}`)),
    })),
    seamAllowance: reader.length('seamAllowance'),
    hem: reader.length('hem'),
    overlap: reader.length('overlap'),
    direction,
    spacing,
    mirrored,
  };
}
