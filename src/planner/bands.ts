import { boundsOf, LAYOUT_TOLERANCE_MM, placeBounds, type Bounds } from '../geometry';
import type { Layout, Problem } from './types';

/** The way that a straight cut runs, compared with the roll. */
export type CutDirection = 'across' | 'along';

/** The sides of a box that lie parallel to a cut. */
export const SIDES = { across: ['minX', 'maxX'], along: ['minY', 'maxY'] } as const;

/** A piece's bounding box where it lies. */
export interface PieceBox extends Bounds {
  piece: number;
}

export const boxesOf = ({ pieces }: Problem, { placements }: Layout): PieceBox[] =>
  placements.map((placement, piece) => ({
    piece,
    ...placeBounds(boundsOf(pieces[piece]!.outline), placement),
  }));

/** The boxes between two neighbouring cuts. */
export interface Band {
  start: number;
  end: number;
  boxes: PieceBox[];
}

/** Splits boxes wherever a straight cut can pass between them with `gap` to spare. */
export function bandsOf(boxes: readonly PieceBox[], direction: CutDirection, gap = 0): Band[] {
  const [low, high] = SIDES[direction];
  const bands: Band[] = [];
  let band: Band | undefined;
  for (const box of [...boxes].sort((a, b) => a[low] - b[low])) {
    if (!band || box[low] >= band.end + gap - LAYOUT_TOLERANCE_MM) {
      bands.push((band = { start: box[low], end: box[high], boxes: [] }));
    }
    if (box[high] > band.end) band.end = box[high];
    band.boxes.push(box);
  }
  return bands;
}
