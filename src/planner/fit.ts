import { boundsOf, TOLERANCE_MM, type Rotation } from '../geometry';
import type { Piece, Problem } from './types';

/** The width between the margins. */
export function usableWidth(problem: Problem): number {
  return problem.width - 2 * (problem.margin ?? 0);
}

/** The allowed rotations in which the piece lies within the margins. */
export function fittingRotations(problem: Problem, piece: Piece): Rotation[] {
  const { minX, minY, maxX, maxY } = boundsOf(piece.outline);
  const room = usableWidth(problem) + TOLERANCE_MM;
  return piece.rotations.filter((rotation) => (rotation % 180 === 0 ? maxY - minY : maxX - minX) <= room);
}

/** The indexes of the pieces that fit the cloth in no allowed rotation. */
export function tooWide(problem: Problem): number[] {
  return problem.pieces.flatMap((piece, index) =>
    fittingRotations(problem, piece).length > 0 ? [] : [index],
  );
}
