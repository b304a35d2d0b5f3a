import { sumBy } from 'es-toolkit/math';
import {
  feetText,
  formatArea,
  formatMillimetres,
  mm,
  squareMm,
  type Length,
  type UnitSystem,
} from '../../domain/lengths';
import { distance } from '../../geometry';
import { lengthAlong } from '../../geometry/vectors';
import type { Assembly, Piece } from '../assembly';
import { lettersOf, listOf } from './fixings';
import { flatOf, turnAt, type RimEdge } from './rim';
import type { Direction } from './seamDirection';
import { meanPlaneOf, type Spot } from './space';
import type { Survey } from './survey';

const LEAST_SLOPE = 1 / 5;
/** A rule of thumb for how far a flat cloth will give before it wrinkles. */
const MOST_STRAIN = 0.01;

/** To the millimetre or the sixteenth, as a workshop cuts. */
export const formatExactly = (length: Length, system: UnitSystem) =>
  system === 'metric' ? formatMillimetres(length) : feetText(length);

interface Made {
  rim: readonly RimEdge[];
  body: readonly Piece[];
  seams: Direction;
  areaMm2: number;
}

export function factsOf({ rim, body, seams, areaMm2 }: Made, system: UnitSystem): Assembly['facts'] {
  const edges = body.flatMap(({ pattern }) => pattern.edges);
  const asSewn = (name: string) =>
    sumBy(edges, (edge) => (edge.name === name ? lengthAlong(edge.points) : 0));
  const direction = seams.along ? `Along ${seams.along}` : `${seams.degrees}° anticlockwise from AB`;
  return [
    { label: 'Area, tensioned', value: formatArea(squareMm(areaMm2), system) },
    { label: body.length > 1 ? 'Seams' : 'Length of the roll', value: direction },
    ...rim.map(({ name }) => ({
      label: `Webbing ${name}, as sewn`,
      value: formatExactly(mm(asSewn(name)), system),
    })),
    ...rim.map(({ name, lengthMm }) => ({
      label: `Wire ${name}, tensioned`,
      value: formatExactly(mm(lengthMm), system),
    })),
  ];
}

/** The steeper of the sail's tilt as a whole and the steepest fall from one fixing to another. */
function slopeOf(fixings: readonly Spot[]): number {
  const [x, y, z] = meanPlaneOf(fixings).normal;
  const falls = fixings.flatMap((a) =>
    fixings.map((b) => (a[2] - b[2]) / (distance(flatOf(a), flatOf(b)) || 1)),
  );
  return Math.max(Math.hypot(x, y) / Math.abs(z), ...falls);
}

export function noticesOf({ fixings, hasHeights, isChecked, message }: Survey, strain: number): string[] {
  const slope = slopeOf(fixings);
  const inward = lettersOf(fixings.length).filter((_, corner) => turnAt(fixings, corner, [0, 0, 1]) < -0.05);
  const run = Math.ceil(10 / slope - 1e-6) / 10;
  return [
    !isChecked && message,
    hasHeights &&
      slope < LEAST_SLOPE - 1e-9 &&
      `${slope < 0.005 ? 'The sail is level' : `The steepest slope is 1 in ${run}`}. Under 1 in 5, rain may pool on it.`,
    inward.length > 0 &&
      `The outline turns inwards at ${listOf(inward)}. The edges pull such a corner outwards, so its hardware must hold it from the sail's side.`,
    strain > MOST_STRAIN &&
      `The twist is strong for cloths this wide: they must give by about ${(100 * strain).toFixed(1)}% to lie smooth. Narrower cloth would follow it better.`,
  ].filter((notice) => notice !== false);
}
