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
import type { Piece } from '../assembly';
import { lettersOf, listOf } from './fixings';
import { cornerDegreesOf, flatOf, turnAt, type RimEdge } from './rim';
import type { Direction } from './seamDirection';
import { apart, meanPlaneOf, type Spot } from './space';
import type { Survey } from './survey';

const LEAST_SLOPE = 1 / 5;
/** A rule of thumb for how far a flat cloth will give before it wrinkles. */
const MOST_STRAIN = 0.01;
const SHARP_DEGREES = 10;

/** To the millimetre or the sixteenth, as a workshop cuts. */
export const formatExactly = (length: Length, system: UnitSystem) =>
  system === 'metric' ? formatMillimetres(length) : feetText(length);

interface Made {
  rim: readonly RimEdge[];
  body: readonly Piece[];
  seams: Direction;
  areaMm2: number;
}

/** Neither webbing nor wire includes any tail for its ends. */
export interface EdgeFigures {
  name: string;
  /** From corner to corner of the tensioned sail. */
  chord: Length;
  /** Along the edge as it is cut. */
  webbing: Length;
  /** Along the edge under tension. */
  wire: Length;
}

export function figuresOf({ rim, body, seams, areaMm2 }: Made, system: UnitSystem) {
  const cut = body.flatMap(({ pattern }) => pattern.edges);
  const edges = rim.map(({ name, spots, lengthMm }): EdgeFigures => ({
    name,
    chord: mm(apart(spots[0]!, spots.at(-1)!)),
    webbing: mm(sumBy(cut, (edge) => (edge.name === name ? lengthAlong(edge.points) : 0))),
    wire: mm(lengthMm),
  }));
  const direction = seams.along ? `Along ${seams.along}` : `${seams.degrees}° anticlockwise from AB`;
  const facts = [
    { label: 'Area, tensioned', value: formatArea(squareMm(areaMm2), system) },
    { label: body.length > 1 ? 'Seams' : 'The roll runs', value: direction },
    ...edges.map(({ name, webbing }) => ({
      label: `Webbing ${name}, as sewn`,
      value: formatExactly(webbing, system),
    })),
    ...edges.map(({ name, wire }) => ({
      label: `Wire ${name}, tensioned`,
      value: formatExactly(wire, system),
    })),
  ];
  return { edges, direction, facts };
}

/** The steeper of the sail's tilt as a whole and the steepest fall from one fixing to another. */
function slopeOf(fixings: readonly Spot[]): number {
  const [x, y, z] = meanPlaneOf(fixings).normal;
  const falls = fixings.flatMap((a) =>
    fixings.map((b) => (a[2] - b[2]) / (distance(flatOf(a), flatOf(b)) || 1)),
  );
  return Math.max(Math.hypot(x, y) / Math.abs(z), ...falls);
}

export function noticesOf(
  { fixings, hasHeights, isChecked, message }: Survey,
  rim: readonly RimEdge[],
  strain: number,
): string[] {
  const slope = slopeOf(fixings);
  const inward = lettersOf(fixings.length).filter((_, corner) => turnAt(fixings, corner, [0, 0, 1]) < -0.05);
  const angles = cornerDegreesOf(rim);
  const sharp = lettersOf(fixings.length).filter((_, corner) => angles[corner]! < SHARP_DEGREES);
  const run = Math.ceil(10 / slope - 1e-6) / 10;
  return [
    !isChecked && message,
    hasHeights &&
      slope < LEAST_SLOPE - 1e-9 &&
      `${slope < 0.005 ? 'The sail is level' : `The steepest slope is 1 in ${run}`}. Under 1 in 5, rain may pool on it.`,
    inward.length > 0 &&
      `The outline turns inwards at ${listOf(inward)}. The edges pull such a corner outwards, so its hardware must hold it from the sail's side.`,
    sharp.length > 0 &&
      `The cloth comes to a point of under ${SHARP_DEGREES}° at ${listOf(sharp)}, which is hard to hem. Less hollow would widen it.`,
    strain > MOST_STRAIN &&
      `The twist is strong for cloths this wide: they must give by about ${(100 * strain).toFixed(1)}% to lie smooth. Narrower cloth would follow it better.`,
  ].filter((notice) => notice !== false);
}
