import { toMm, type Length } from '../domain/lengths';
import { boundsOf, type Point } from '../geometry';
import { directionOf, moved, rightOf } from '../geometry/vectors';
import type { AssemblyDrawing } from './assembly';

/** A letter stands off its corner by this share of the shape's size. */
const LETTER_GAP = 0.05;

/** A, B, C… just outside the corners. */
export function cornerLetters(corners: readonly Point[]): AssemblyDrawing['labels'] {
  const { minX, minY, maxX, maxY } = boundsOf(corners);
  const meanOf = (axis: 0 | 1) => corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
  const gap = LETTER_GAP * Math.max(maxX - minX, 1.5 * (maxY - minY));
  return corners.map((corner, index) => ({
    text: String.fromCharCode('A'.charCodeAt(0) + index),
    at: moved(corner, directionOf([meanOf(0), meanOf(1)], corner), gap),
  }));
}

/** The ends of the dimension of an edge that runs anticlockwise, moved out to clear its round. */
export function clearOfRound(from: Point, to: Point, curve: Length) {
  const [out, by] = [rightOf(directionOf(from, to)), Math.max(0, toMm(curve))];
  return { from: moved(from, out, by), to: moved(to, out, by) };
}
