import type { Bounds, Point } from '../../geometry';
import type { UnitSystem } from '../lengths';
import { extentOf, type LaidPiece } from '../plans/cut';
import { onTape } from './tape';

/** One cut right across a length of cloth, which is the roll itself if it has no far end. */
export interface StraightCut {
  direction: 'across' | 'along';
  cloth: Bounds;
  /** From that cloth's own end, or from its own near edge. */
  distance: number;
  from: Point;
  to: Point;
}

/** The cuts that part this piece from the rest, in the order in which they are made. */
export function cutsAround(piece: LaidPiece, cuts: readonly StraightCut[]): StraightCut[] {
  const { minX, minY, maxX, maxY } = extentOf(piece);
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
  return cuts.filter(({ cloth }) => cloth.minX < x && x < cloth.maxX && cloth.minY < y && y < cloth.maxY);
}

export function describeCut({ direction, cloth, distance }: StraightCut, system: UnitSystem) {
  const size = `${onTape(cloth.maxX - cloth.minX, system)} long × ${onTape(cloth.maxY - cloth.minY, system)} wide`;
  const what = cloth.maxX === Infinity ? 'the roll' : `the cloth ${size}`;
  return {
    way: direction === 'across' ? 'Across' : 'Along',
    figure: onTape(distance, system),
    from: `from the ${direction === 'across' ? 'end' : 'near edge'} of ${what}`,
  };
}
