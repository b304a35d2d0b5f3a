import { boundsOf, cornersOf, type Bounds } from './bounds';
import type { Outline, Point } from './outline';

/** Degrees anticlockwise about the outline's own origin. Pieces are never mirrored. */
export type Rotation = 0 | 90 | 180 | 270;

/** The piece's outline is turned by `rotation`, then moved `x` along and `y` across. */
export interface Placement {
  rotation: Rotation;
  x: number;
  y: number;
}

/** The outline where it lies on the cloth. */
export function placeOutline(outline: Outline, { rotation, x, y }: Placement): Outline {
  const cos = rotation === 0 ? 1 : rotation === 180 ? -1 : 0;
  const sin = rotation === 90 ? 1 : rotation === 270 ? -1 : 0;
  return outline.map((p): Point => [x + cos * p[0] - sin * p[1], y + sin * p[0] + cos * p[1]]);
}

/** The bounds of an outline once it is placed, from its bounds before. */
export const placeBounds = (bounds: Bounds, placement: Placement): Bounds =>
  boundsOf(placeOutline(cornersOf(bounds), placement));
