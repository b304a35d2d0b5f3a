import type { Task } from '../work';
import { sortingWork, topOf, type Packing } from './strip';

/** One packing says little, so prices settle over some dozens. */
const LEARNING_RATE = 0.03;

/** The share of its area that the last box of a packing is charged for being left so late. */
const LATENESS = 0.07;

/**
 * Moves each box's price towards its share of the cloth that lies bare beside it in a packing. A beam that is
 * paid that price for laying a box has no reason to put the awkward ones off until nothing is left to fill in.
 */
export function* learnPrices(prices: number[], { laid, height }: Packing, stripWidth: number): Task {
  const widthChange = new Map<number, number>();
  for (const one of laid) {
    const top = topOf(one);
    widthChange.set(one.bottom, (widthChange.get(one.bottom) ?? 0) + one.width);
    widthChange.set(top, (widthChange.get(top) ?? 0) - one.width);
  }
  yield laid.length / 2;
  const levels = Array.from(widthChange.keys()).sort((a, b) => a - b);
  yield sortingWork(levels);

  /** The bare area below each level, for one unit of the boxes' width. */
  const bareBelow = new Map<number, number>();
  let [bare, covered, previous] = [0, 0, 0];
  for (const level of levels) {
    if (covered > 0) bare += (stripWidth / covered - 1) * (level - previous);
    bareBelow.set(level, bare);
    covered += widthChange.get(level)!;
    previous = level;
  }
  for (const one of laid) {
    const share = one.width * (bareBelow.get(topOf(one))! - bareBelow.get(one.bottom)!);
    const lateness = LATENESS * one.width * one.height * ((2 * one.bottom) / height - 1);
    prices[one.box.id]! += LEARNING_RATE * (share + lateness - prices[one.box.id]!);
  }
  yield laid.length;
}
