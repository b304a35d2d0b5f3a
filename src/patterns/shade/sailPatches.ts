import { toMm, type Length } from '../../domain/lengths';
import type { Point } from '../../geometry';
import type { Piece } from '../assembly';
import { cornerPatches } from '../patches';
import { letterOf } from './fixings';
import type { Shrink } from './flatten';
import { flatOf, type RimEdge } from './rim';
import type { Direction } from './seamDirection';
import { cross3, frameAt, towards, unit, type Frame, type Spot } from './space';

/** A corner's patches are drawn in the plane that touches the sail there, and shrunk as the cloth under them is. */
export function patchesAt(
  corner: number,
  rim: readonly RimEdge[],
  plane: Frame,
  seams: Direction,
  shrink: Shrink,
  size: { patchReach: Length; patchLayers: number },
) {
  const [arriving, leaving] = [rim.at(corner - 1)!.spots, rim[corner]!.spots];
  const at = leaving[0]!;
  const square = cross3(unit(towards(at, leaving[1]!)), unit(towards(at, arriving.at(-2)!)));
  // Two edges that are almost in line do not show which way the sail faces.
  const isInLine = Math.abs(square[2]) < 0.04 || Math.abs(unit(square)[2]) < 0.5;
  const normal: Spot = isInLine ? [0, 0, 1] : unit(square[2] > 0 ? square : towards(square, [0, 0, 0]));
  const radians = (seams.degrees * Math.PI) / 180;
  const touching = frameAt(at, normal, [Math.cos(radians), Math.sin(radians), 0]);
  const shrunk = (spot: Spot): Point => {
    const [x, y] = touching.into(spot);
    return [x * shrink[0], y * shrink[1]];
  };
  const lines = {
    name: `Patch ${letterOf(corner)}`,
    arriving: arriving.map(shrunk),
    leaving: leaving.map(shrunk),
  };
  return cornerPatches(lines, toMm(size.patchReach), size.patchLayers)?.map((piece): Piece => ({
    ...piece,
    place: piece.place!.map(([x, y]) =>
      flatOf(plane.outOf(touching.outOf([x / shrink[0], y / shrink[1], 0]))),
    ),
  }));
}
