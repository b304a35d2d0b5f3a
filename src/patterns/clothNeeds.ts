import { groupBy } from 'es-toolkit/array';
import type { PartCloth } from '../domain/assemblies';
import { mm, NOTHING, type Length } from '../domain/lengths';
import { layRows, lengthOfRows } from '../domain/rows';
import { boundsOf } from '../geometry';
import type { Part, Piece } from './assembly';

export interface ClothNeed extends PartCloth {
  length: Length;
  /** How many pieces come from it. */
  count: number;
}

/** What the pieces take from each cloth in simple rows, which is what their panels reserve until they are planned. */
export function clothNeedsOf(pieces: readonly Piece[], cloths: Record<Part, PartCloth>): ClothNeed[] {
  const byCloth = groupBy(pieces, ({ part }) => `${cloths[part].rollId} ${cloths[part].width}`);
  return Object.values(byCloth).map((together) => {
    const cloth = cloths[together[0]?.part ?? 'body'];
    const sizes = together.map(({ pattern }) => {
      const { maxX, maxY } = boundsOf(pattern.cutLine);
      return { width: mm(maxY), length: mm(maxX), seamAllowance: NOTHING };
    });
    return { ...cloth, length: lengthOfRows(layRows(sizes, cloth.width)), count: together.length };
  });
}
