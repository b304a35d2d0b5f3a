import { pairsAround } from './fixings';

/** A place or a direction on the site, in millimetres. z is upwards. */
export type Spot = readonly [x: number, y: number, z: number];

export const towards = (from: Spot, to: Spot): Spot => [to[0] - from[0], to[1] - from[1], to[2] - from[2]];

export const shifted = (spot: Spot, direction: Spot, by = 1): Spot => [
  spot[0] + direction[0] * by,
  spot[1] + direction[1] * by,
  spot[2] + direction[2] * by,
];

export const dot3 = (a: Spot, b: Spot) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross3 = (a: Spot, b: Spot): Spot => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const apart = (a: Spot, b: Spot) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

const ORIGIN: Spot = [0, 0, 0];

export const unit = (direction: Spot) => shifted(ORIGIN, direction, 1 / apart(ORIGIN, direction));

/** A plane with axes of its own. Its third coordinate is the height above it. */
export interface Frame {
  into: (spot: Spot) => Spot;
  outOf: (spot: Spot) => Spot;
  normal: Spot;
}

/** Its x axis is as near to `along` as the plane allows. */
export function frameAt(origin: Spot, normal: Spot, along: Spot): Frame {
  const y = unit(cross3(normal, along));
  const x = cross3(y, normal);
  return {
    normal,
    into(spot) {
      const offset = towards(origin, spot);
      return [dot3(offset, x), dot3(offset, y), dot3(offset, normal)];
    },
    outOf: (spot) => shifted(shifted(shifted(origin, x, spot[0]), y, spot[1]), normal, spot[2]),
  };
}

/** The plane from which a ring of corners looks largest. It runs anticlockwise there, its first side along x. */
export function meanPlaneOf(ring: readonly Spot[]): Frame {
  const centre = ring.reduce((sum, spot) => shifted(sum, spot, 1 / ring.length), ORIGIN);
  const normal = pairsAround(ring).reduce((sum, [a, b]) => shifted(sum, cross3(a, b)), ORIGIN);
  return frameAt(centre, unit(normal), towards(ring[0]!, ring[1]!));
}
