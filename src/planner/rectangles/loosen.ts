import type { Task } from '../work';
import { movedTo, runsOf, sortingWork, topOf, type Box, type Laid, type Packing } from './strip';

/** How strongly bands with much bare cloth are drawn towards the end. */
const PULL_OF_WASTE = 2;

/**
 * Shuffles a packing's bands, the parts between cuts right across, and turns some end for end. Its height
 * stays the same, but any part of it can come to lie at the end.
 */
export function* shuffleBands({ laid }: Packing, stripWidth: number, random: () => number): Task<Laid[]> {
  const bands = runsOf(laid, true).map((band) => {
    const used = band.laid.reduce((sum, { width, height }) => sum + width * height, 0);
    const bareShare = 1 - used / ((band.end - band.start) * stripWidth);
    return { band, turn: random() * (1 + PULL_OF_WASTE * bareShare) };
  });
  yield sortingWork(laid) + laid.length / 2;
  bands.sort((a, b) => a.turn - b.turn);

  const shuffled: Laid[] = [];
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
  laid: readonly Laid[],
  count: number,
  ceiling: number,
): Task<{ kept: Laid[]; lifted: Box[] }> {
  const rising = laid.slice().sort((a, b) => a.bottom + a.height - b.bottom - b.height);
  yield sortingWork(rising);
  let keep = Math.max(0, rising.length - count);
  while (keep > 0 && topOf(rising[keep - 1]!) > ceiling) keep--;
  return { kept: rising.slice(0, keep), lifted: rising.slice(keep).map(({ box }) => box) };
}
