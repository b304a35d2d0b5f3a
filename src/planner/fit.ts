import { boundsOf, SLACK } from './geometry';
import type { Job, Piece, Rotation } from './types';

/** The width between the margins. */
export function usableWidth(job: Job): number {
  return job.width - 2 * (job.margin ?? 0);
}

/** The allowed rotations in which the piece lies within the margins. */
export function fittingRotations(job: Job, piece: Piece): Rotation[] {
  const { minX, minY, maxX, maxY } = boundsOf(piece.outline);
  const room = usableWidth(job) + SLACK;
  return piece.rotations.filter((rotation) => (rotation % 180 === 0 ? maxY - minY : maxX - minX) <= room);
}

/** The indexes of the pieces that fit the cloth in no allowed rotation. */
export function tooWide(job: Job): number[] {
  return job.pieces.flatMap((piece, index) => (fittingRotations(job, piece).length > 0 ? [] : [index]));
}
