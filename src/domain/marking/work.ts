import { sortBy } from 'es-toolkit/array';
import type { Outline, Placement } from '../../geometry';
import type { UnitSystem } from '../lengths';
import { extentOf, type NumberedPiece } from '../plans/cut';
import { patternOf, type ShapedPanel } from '../plans/cutLine';
import { markingOut } from '.';
import { datumOf, type Datum } from './datum';
import { cutsAround, type StraightCut } from './straightCuts';

export type PieceToMark = NumberedPiece & { panel: ShapedPanel; cutLine: Outline; placement: Placement };

interface Layout<Piece> {
  pieces: readonly Piece[];
  /** Given if the pieces are parted by straight cuts. */
  straightCuts?: readonly StraightCut[];
}

/** Straight cuts leave a piece loose as its rectangle, so it is measured from that. */
function rectangleOf(piece: NumberedPiece): Datum {
  const { minX, minY } = extentOf(piece);
  return { along: minX, across: minY };
}

function workOn(
  piece: PieceToMark,
  gone: PieceToMark[],
  cuts: StraightCut[] | undefined,
  system: UnitSystem,
) {
  const datum = cuts ? rectangleOf(piece) : datumOf(piece, gone);
  const pattern = { ...patternOf(piece.panel), cutLine: [...piece.cutLine] };
  return { cuts: cuts ?? [], marking: markingOut(pattern, system, piece.placement, datum) };
}

/** What is done at the table for one piece: the straight cuts that it still needs, and its marking out. */
export type PieceWork = ReturnType<typeof workOn>;

/** The work for a piece that is cut next. If it is cut already, this is what it took in its turn. */
export function workFor(
  piece: PieceToMark,
  { pieces, straightCuts }: Layout<PieceToMark>,
  system: UnitSystem,
) {
  const own = piece.turn ?? Infinity;
  const gone = pieces.filter(
    ({ turn, number }) => turn && (turn < own || (turn === own && number < piece.number)),
  );
  const needed = straightCuts && cutsAround(piece, straightCuts);
  const made = new Set(gone.flatMap((other) => cutsAround(other, needed ?? [])));
  return workOn(
    piece,
    gone,
    needed?.filter((cut) => !made.has(cut)),
    system,
  );
}

/** The work for every piece, if those that are left are cut in order of number. */
export function workInOrder<Piece extends PieceToMark>(
  { pieces, straightCuts }: Layout<Piece>,
  system: UnitSystem,
) {
  const gone: Piece[] = [];
  const made = new Set<StraightCut>();
  return sortBy(pieces, [({ turn = Infinity }) => turn, 'number']).map((piece) => {
    const cuts = straightCuts && cutsAround(piece, straightCuts).filter((cut) => !made.has(cut));
    const work = workOn(piece, gone, cuts, system);
    gone.push(piece);
    for (const cut of work.cuts) made.add(cut);
    return { piece, ...work };
  });
}
