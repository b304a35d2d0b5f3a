import { TOLERANCE_MM, type Bounds, type Outline } from '../geometry';
import type { Problem } from './types';

/** The parts of the flaws that a layout no longer than `length` could come within the gap of. */
export function flawsWithin({ flaws = [], width, gap = 0, margin = 0 }: Problem, length: number): Bounds[] {
  return flaws
    .map(({ x, y, l, w }) => ({
      minX: Math.max(x, -gap),
      minY: Math.max(y, margin - gap),
      maxX: Math.min(x + l, length + gap),
      maxY: Math.min(y + w, width - margin + gap),
    }))
    .filter(({ minX, minY, maxX, maxY }) => maxX - minX > TOLERANCE_MM && maxY - minY > TOLERANCE_MM);
}

export const cornersOf = ({ minX, minY, maxX, maxY }: Bounds): Outline => [
  [minX, minY],
  [maxX, minY],
  [maxX, maxY],
  [minX, maxY],
];
