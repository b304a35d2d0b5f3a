import { groupBy } from 'es-toolkit/array';
import type { PartCloth } from '../domain/assemblies';
import { mm, NOTHING, type Length } from '../domain/lengths';
import { layRows, lengthOfRows } from '../domain/rows';
import { boundsOf } from '../geometry';
import type { Piece } from './assembly';

export interface ClothNeed extends PartCloth {
  length: Length;
  /** How many pieces come from it. */
  count: number;
}

/** What the pieces take from each cloth in simple rows, which is what their panels reserve until they are planned. */
export function clothNeedsOf(pieces: readonly Piece[], clothOf: (piece: Piece) => PartCloth): ClothNeed[] {
  const placed = pieces.map((piece) => ({ ...clothOf(piece), pattern: piece.pattern }));
  const byCloth = groupBy(placed, ({ rollId, width }) => `${rollId} ${width}`);
  return Object.values(byCloth).map((together) => {
    const { rollId = null, width = NOTHING } = together[0] ?? {};
    const sizes = together.map(({ pattern }) => {
      const { maxX, maxY } = boundsOf(pattern.cutLine);
      return { width: mm(maxY), length: mm(maxX), seamAllowance: NOTHING };
    });
    return { rollId, width, length: lengthOfRows(layRows(sizes, width)), count: together.length };
  });
}
