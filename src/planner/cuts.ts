import { LAYOUT_TOLERANCE_MM, type Bounds, type Point } from '../geometry';
import { bandsOf, boxesOf, SIDES, type CutDirection, type PieceBox } from './bands';
import type { Layout, Problem } from './types';

/** One cut right across a piece of cloth. Places are measured as the layout's are. */
export interface StraightCut {
  direction: CutDirection;
  /** The piece of cloth being cut. Its `maxX` is infinite while it is still the roll. */
  cloth: Bounds;
  /** From that cloth's own free end for a cut across, and from its own near edge for a cut along. */
  distance: number;
  from: Point;
  to: Point;
  /** The pieces whose bounding boxes this cut leaves loose and trimmed. */
  frees: number[];
}

/** A piece of cloth, and the boxes that are still in it. */
interface Part {
  cloth: Bounds;
  boxes: PieceBox[];
}

/** Where to cut a part so as to get nearer to one of its boxes, or null if no cut can. */
function lineTowards(box: PieceBox, { cloth, boxes }: Part): { direction: CutDirection; at: number } | null {
  for (const direction of ['across', 'along'] as const) {
    const [low, high] = SIDES[direction];
    const { start, end } = bandsOf(boxes, direction).find((band) => band.boxes.includes(box))!;
    if (start > cloth[low] + LAYOUT_TOLERANCE_MM) return { direction, at: start };
    if (end < cloth[high] - LAYOUT_TOLERANCE_MM) return { direction, at: end };
  }
  return null;
}

const isLoose = (part: Part) => part.boxes.length === 1 && !lineTowards(part.boxes[0]!, part);

/**
 * The cuts that free a layout's pieces, working always towards the piece that is nearest the free end. Cuts
 * across come first, so that what leaves the roll is short. Returns null if straight cuts cannot part the pieces.
 */
export function straightCutsOf(problem: Problem, layout: Layout): StraightCut[] | null {
  const boxes = boxesOf(problem, layout).sort((a, b) =>
    Math.abs(a.minX - b.minX) > LAYOUT_TOLERANCE_MM ? a.minX - b.minX : a.minY - b.minY,
  );
  const roll: Part = { cloth: { minX: 0, minY: 0, maxX: Infinity, maxY: problem.width }, boxes };
  const partOf = boxes.map(() => roll);
  const cuts: StraightCut[] = [];
  for (const box of boxes) {
    for (let part = partOf[box.piece]!; !isLoose(part); part = partOf[box.piece]!) {
      const line = lineTowards(box, part);
      if (!line) return null;
      const { direction, at } = line;
      const { cloth } = part;
      const [low, high] = SIDES[direction];
      const isBefore = (other: PieceBox) => other[low] + other[high] < 2 * at;
      const halves: Part[] = [
        { cloth: { ...cloth, [high]: at }, boxes: part.boxes.filter(isBefore) },
        { cloth: { ...cloth, [low]: at }, boxes: part.boxes.filter((other) => !isBefore(other)) },
      ];
      for (const half of halves) for (const { piece } of half.boxes) partOf[piece] = half;
      cuts.push({
        direction,
        cloth,
        distance: at - cloth[low],
        from: direction === 'across' ? [at, cloth.minY] : [cloth.minX, at],
        to: direction === 'across' ? [at, cloth.maxY] : [cloth.maxX, at],
        frees: halves.filter(isLoose).map((half) => half.boxes[0]!.piece),
      });
    }
  }
  return cuts;
}
