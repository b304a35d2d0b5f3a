import { range } from 'es-toolkit/math';
import type { Point } from '../../geometry';
import { cross, dot, fromTo } from '../../geometry/vectors';
import { pairsAround, sidesOf } from './fixings';
import { apart, cross3, dot3, shifted, towards, unit, type Spot } from './space';

// The sail's corners and edges, as they are under tension.

export interface RimEdge {
  name: string;
  spots: Spot[];
  lengthMm: number;
}

/** How far a chord may stray from the curve of an edge. */
const SAG_MM = 0.25;
const FEWEST_CHORDS = 12;
/** The sine of the least turn at which two sides still show which way is between them. */
const NEARLY_STRAIGHT = 0.1;

export const flatOf = (spot: Spot): Point => [spot[0], spot[1]];

const sidesAt = (ring: readonly Spot[], corner: number) =>
  [corner - 1, corner + 1].map((other) => unit(towards(ring[corner]!, ring.at(other % ring.length)!))) as [
    Spot,
    Spot,
  ];

/** The sine of the turn at a corner, which is negative where the corner points into the sail. */
export function turnAt(ring: readonly Spot[], corner: number, normal: Spot): number {
  const [back, on] = sidesAt(ring, corner);
  return dot3(cross3(on, back), normal);
}

/** Each corner is its take-off in from its fixing, on the line that halves the angle between its sides. */
export const cornersWithin = (fixings: readonly Spot[], takeOffsMm: readonly number[], normal: Spot) =>
  fixings.map((fixing, corner) => {
    const [back, on] = sidesAt(fixings, corner);
    const isConvex = turnAt(fixings, corner, normal) > (dot3(back, on) > 0 ? 0 : NEARLY_STRAIGHT);
    const inwards = isConvex ? shifted(back, on) : cross3(normal, towards(back, on));
    return shifted(fixing, unit(inwards), takeOffsMm[corner]);
  });

/** Circular arcs, each bowed inwards by `hollow` of its chord. They bow level with the plane z = 0. */
export const hollowEdges = (corners: readonly Spot[], hollow: number): RimEdge[] =>
  pairsAround(corners).map(([from, to], index) => {
    const name = sidesOf(corners.length)[index]!;
    const [chord, length] = [towards(from, to), apart(from, to)];
    const inwards = unit(cross3([0, 0, 1], chord));
    const chords = Math.max(2 * Math.ceil(Math.sqrt((hollow * length) / SAG_MM) / 2), FEWEST_CHORDS);
    const half = 2 * Math.atan(2 * hollow);
    const spots = range(chords).map((step) => {
      if (hollow === 0) return shifted(from, chord, step / chords);
      const angle = half * ((2 * step) / chords - 1);
      const along = (1 + Math.sin(angle) / Math.sin(half)) / 2;
      const depth = (length * (Math.cos(angle) - Math.cos(half))) / (2 * Math.sin(half));
      return shifted(shifted(from, chord, along), inwards, depth);
    });
    return {
      name,
      spots: [...spots, to],
      lengthMm: hollow === 0 ? length : (length * half) / Math.sin(half),
    };
  });

/** The angle of cloth at each corner. It is negative where two hollows have crossed. */
export const cornerDegreesOf = (rim: readonly RimEdge[]) =>
  rim.map(({ spots: leaving }, corner) => {
    const arriving = rim.at(corner - 1)!.spots;
    const toward = (spot?: Spot) => fromTo(flatOf(leaving[0]!), flatOf(spot!));
    const degreesBetween = (a?: Spot, b?: Spot) =>
      (Math.atan2(cross(toward(a), toward(b)), dot(toward(a), toward(b))) * 180) / Math.PI;
    const [back, on] = [arriving[0], leaving.at(-1)];
    const ofChords = (degreesBetween(on, back) + 360) % 360;
    return ofChords - degreesBetween(on, leaving[1]) - degreesBetween(arriving.at(-2), back);
  });
