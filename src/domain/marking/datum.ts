import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { boundsOf, type Bounds } from '../../geometry';
import { extentOf, type NumberedPiece } from '../plans/cut';

/** The line, square across the cloth, from which a piece's distances along the roll are measured. */
export interface Datum {
  /** Where it lies in the layout. */
  along: number;
  /** The piece whose cut ends on it. Without one, it is the end of the cloth. */
  after?: number;
}

export const CLOTH_END: Datum = { along: 0 };

/** A cut that passes this close to a mark may have taken it away. */
const NEAR_MM = 20;
/** Waste that is longer than this has probably been trimmed off. */
const LONGEST_WASTE_MM = 300;

interface Hole extends Bounds {
  piece: NumberedPiece;
}

const furthestOf = (holes: readonly Hole[]) => maxBy(holes, ({ maxX }) => maxX);

/** Where across the cloth a cut's far end is. Of a square end, it is the place nearest to `wanted`. */
function tipOf({ piece, maxX }: Hole, wanted: number): number {
  const end = boundsOf(piece.outline.filter(([along]) => along > maxX - 1));
  return clamp(wanted, end.minY, end.maxY);
}

function datumAmong(piece: NumberedPiece, holes: readonly Hole[]): Datum {
  const { minX, minY, maxY } = extentOf(piece);
  const middle = (minY + maxY) / 2;
  const behind = holes.filter((hole) => hole.minX <= minX);
  const inLine = furthestOf(behind.filter((hole) => hole.minY < maxY - 1 && hole.maxY > minY + 1));
  let from = minX - (inLine?.maxX ?? 0) > LONGEST_WASTE_MM ? furthestOf(behind) : inLine;
  for (;;) {
    const [along, across] = from ? [from.maxX, tipOf(from, middle)] : [0, middle];
    const overrun = holes.filter(
      (hole) =>
        hole.maxX > along &&
        hole.minX < along + NEAR_MM &&
        hole.minY < across + NEAR_MM &&
        hole.maxY > across - NEAR_MM,
    );
    if (!overrun.length) return { along, after: from?.piece.number };
    from = furthestOf(overrun);
  }
}

const holeOf = (piece: NumberedPiece): Hole => ({ ...extentOf(piece), piece });

/**
 * What to measure a piece from, given what is cut already. It is the far end of the last cut in line with the
 * piece. If another cut has run past that end, it is the far end of that one.
 */
export const datumOf = (piece: NumberedPiece, pieces: readonly NumberedPiece[]) =>
  datumAmong(piece, pieces.filter((other) => other.isCut && other !== piece).map(holeOf));

/** Each piece's datum, if those that are left are cut in order. A cut piece has the one that its turn gave it. */
export function datumsInOrder<Piece extends NumberedPiece>(pieces: readonly Piece[]): Map<Piece, Datum> {
  const datums = new Map<Piece, Datum>();
  const holes: Hole[] = [];
  const inOrder = [...pieces].sort((a, b) => Number(!a.isCut) - Number(!b.isCut) || a.number - b.number);
  for (const piece of inOrder) {
    datums.set(piece, datumAmong(piece, holes));
    holes.push(holeOf(piece));
  }
  return datums;
}

export const describeDatum = ({ after }: Datum) =>
  after === undefined ? 'the end of the cloth' : `the far end of cut ${after}`;
