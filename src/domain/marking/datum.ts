import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { boundsOf } from '../../geometry';
import { isInside } from '../../geometry/nearness';
import { extentOf, type NumberedPiece } from '../plans/cut';

/** The line, square across the cloth, from which a piece's distances along the roll are measured. */
export interface Datum {
  /** Where it lies in the layout. */
  along: number;
  /** The piece whose cut ends on it. Without one, it is the end of the cloth. */
  after?: number;
  /** Where the near edge lies in the layout, if the piece has been cut loose as a rectangle. */
  across?: number;
}

export const CLOTH_END: Datum = { along: 0 };

/** A cut that passes this close to a mark may have taken it away. */
const NEAR_MM = 20;
/** Waste that is longer than this has probably been trimmed off. */
const LONGEST_WASTE_MM = 300;

const endOf = (piece?: NumberedPiece) => (piece ? extentOf(piece).maxX : 0);

/** Where across the cloth a cut's far end is. Of a square end, it is the place nearest to `wanted`. */
function tipOf(piece: NumberedPiece, wanted: number): number {
  const end = boundsOf(piece.outline.filter(([along]) => along > endOf(piece) - 1));
  return clamp(wanted, end.minY, end.maxY);
}

/** Whether the piece starts close to the end of the cloth, with nothing cut away in between. */
function adjoinsEnd(piece: NumberedPiece, gone: readonly NumberedPiece[]): boolean {
  const { minX } = extentOf(piece);
  if (minX > LONGEST_WASTE_MM) return false;
  const { minY, maxY } = boundsOf(piece.outline.filter(([along]) => along < minX + 1));
  for (let along = 0.5; along < minX; along += NEAR_MM)
    if (gone.some(({ outline }) => isInside([along, (minY + maxY) / 2], outline))) return false;
  return true;
}

/**
 * What to measure a piece from, given the pieces that are gone. Away from the cloth's end, it is the far end of the
 * last cut in line with the piece. If another cut has run past that end, it is the far end of that one.
 */
export function datumOf(piece: NumberedPiece, gone: readonly NumberedPiece[]): Datum {
  if (adjoinsEnd(piece, gone)) return CLOTH_END;
  const { minX, minY, maxY } = extentOf(piece);
  const middle = (minY + maxY) / 2;
  const behind = gone.filter((other) => extentOf(other).minX <= minX);
  const inLine = maxBy(
    behind.filter((other) => extentOf(other).minY < maxY - 1 && extentOf(other).maxY > minY + 1),
    endOf,
  );
  let from = minX - endOf(inLine) > LONGEST_WASTE_MM ? maxBy(behind, endOf) : inLine;
  for (;;) {
    const [along, across] = [endOf(from), from ? tipOf(from, middle) : middle];
    const overrun = gone.filter((other) => {
      const box = extentOf(other);
      return (
        box.maxX > along &&
        box.minX < along + NEAR_MM &&
        box.minY < across + NEAR_MM &&
        box.maxY > across - NEAR_MM
      );
    });
    if (!overrun.length) return { along, after: from?.number };
    from = maxBy(overrun, endOf);
  }
}

export function describeDatum({ after, across }: Datum): string {
  if (across !== undefined) return 'the end of its rectangle';
  return after === undefined ? 'the end of the cloth' : `the far end of cut ${after}`;
}
