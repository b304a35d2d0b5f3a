import type { Coroutine } from '../work';
import { BEAM_COSTS } from './config';
import { sortingWork, topOf, type Packing } from './strip';

const { priceLearningRate, latenessCharge } = BEAM_COSTS;

/**
 * Moves each box's price towards its share of the waste beside it in a packing. The beam earns that price for
 * laying the box, so it lays awkward boxes early, while small ones remain to fill in around them.
 */
export function* updatePrices(prices: number[], { laid, height }: Packing, stripWidth: number): Coroutine {
  const widthChange = new Map<number, number>();
  for (const one of laid) {
    const top = topOf(one);
    widthChange.set(one.bottom, (widthChange.get(one.bottom) ?? 0) + one.width);
    widthChange.set(top, (widthChange.get(top) ?? 0) - one.width);
  }
  yield laid.length / 2;
  const levels = Array.from(widthChange.keys()).sort((a, b) => a - b);
  yield sortingWork(levels);

  /** For each level, the waste below it that is charged to one unit of a box's width. */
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
    const lateness = latenessCharge * one.width * one.height * ((2 * one.bottom) / height - 1);
    prices[one.box.id]! += priceLearningRate * (share + lateness - prices[one.box.id]!);
  }
  yield laid.length;
}
