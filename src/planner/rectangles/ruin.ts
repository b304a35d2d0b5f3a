import type { Coroutine } from '../work';
import { STRATEGIES } from './config';
import {
  movedTo,
  groupsBetweenCuts,
  sortingWork,
  topOf,
  type Box,
  type PlacedBox,
  type Packing,
} from './strip';

const { wastePull } = STRATEGIES.repackEnd;

/**
 * Shuffles a packing's bands and turns some of them end for end. A band is the part between two cuts right
 * across the strip. The height stays the same, but any band can come to lie at the end.
 */
export function* shuffleBands(
  { laid }: Packing,
  stripWidth: number,
  random: () => number,
): Coroutine<PlacedBox[]> {
  const bands = groupsBetweenCuts(laid, true).map((band) => {
    const used = band.laid.reduce((sum, { width, height }) => sum + width * height, 0);
    const bareShare = 1 - used / ((band.end - band.start) * stripWidth);
    return { band, rank: random() * (1 + wastePull * bareShare) };
  });
  yield sortingWork(laid) + laid.length / 2;
  bands.sort((a, b) => a.rank - b.rank);

  const shuffled: PlacedBox[] = [];
  let floor = 0;
  for (const { band } of bands) {
    const reversed = random() < 0.5;
    for (const one of band.laid) {
      shuffled.push(movedTo(one, floor + (reversed ? band.end - topOf(one) : one.bottom - band.start)));
    }
    floor += band.end - band.start;
  }
  yield sortingWork(bands) + laid.length / 3;
  return shuffled;
}

/** Lifts off the `count` boxes that reach highest, and any others that pass the ceiling. */
export function* liftEnd(
  laid: readonly PlacedBox[],
  count: number,
  ceiling: number,
): Coroutine<{ kept: PlacedBox[]; lifted: Box[] }> {
  const rising = laid.slice().sort((a, b) => a.bottom + a.height - b.bottom - b.height);
  yield sortingWork(rising);
  let keep = Math.max(0, rising.length - count);
  while (keep > 0 && topOf(rising[keep - 1]!) > ceiling) keep--;
  return { kept: rising.slice(0, keep), lifted: rising.slice(keep).map(({ box }) => box) };
}
