import type { Task } from '../work';
import type { Cloth, Free } from './cloth';
import { runsOf, sortingWork, topOf, type Laid } from './strip';

/** Where the cuts along the strip's edges start: below all others. */
const EDGE = -1;

/** Ends every cut between two steps of one level that started no lower than the cuts on either side of it. */
function join(steps: Free): void {
  for (let at = 4; at < steps.length - 6; at += 3) {
    if (steps[at] !== steps[at + 3]) continue;
    const start = steps[at + 1]!;
    if (start < steps[at - 2]! || start < steps[at + 4]!) continue;
    steps[at + 2]! += steps[at - 1]!;
    steps.splice(at - 1, 3);
    // The cut to the left may now be free to end as well.
    at = Math.max(1, at - 6);
  }
}

/** Adds the steps of one column of cloth, by cutting up the topmost band of the boxes in it. */
function* addSteps(steps: Free, laid: readonly Laid[], left: number, right: number, floor: number): Task {
  const bands = runsOf(laid, true);
  const topBand = bands[bands.length - 1];
  yield 2 + 2 * sortingWork(laid);
  if (!topBand) {
    steps.push(right - left, floor, EDGE);
    return;
  }
  const only = topBand.laid[0]!;
  if (only.width === right - left) {
    steps.push(right - left, topOf(only), EDGE);
    return;
  }
  const start = bands[bands.length - 2]?.end ?? floor;
  let from = left;
  function* columnTo(to: number, inside: readonly Laid[]): Task {
    if (to === from) return;
    if (from > left) steps[steps.length - 1] = start;
    yield* addSteps(steps, inside, from, to, start);
    from = to;
  }
  for (const column of runsOf(topBand.laid, false)) {
    yield* columnTo(column.start, []);
    yield* columnTo(column.end, column.laid);
  }
  yield* columnTo(right, []);
}

/**
 * Straight cuts. The free space lies above a skyline here too, but a cut runs up between each step and the
 * next. Each step is its width, its level, and the level at which the cut on its right starts. Two steps join
 * only if the cut between them lies within the cuts beside them, so cuts nest and the shears can make them
 * all. No cut across is fixed until steps join, which leaves far more choice than cutting after each box.
 */
export const guillotine: Cloth = {
  *around(kept, width, ceiling) {
    const free = [0, ceiling, EDGE];
    yield* addSteps(free, kept, 0, width, 0);
    free.push(0, ceiling, EDGE);
    join(free);
    let area = width * ceiling;
    for (let i = 0; i < free.length; i += 3) area -= free[i]! * free[i + 1]!;
    return { free, area, kept };
  },

  findSlot(steps, demand, narrowestFirst, slot) {
    const ceiling = steps[1]!;
    const { narrowest } = demand;
    let at = 0;
    let least = 0;
    let lowest = ceiling;
    for (let i = 4, end = steps.length - 3; i < end; i += 3) {
      const level = steps[i]!;
      if (level < lowest) lowest = level;
      // Only the neighbour beyond a step's later cut can join it, so only that one counts as a wall.
      const lean = steps[i + 1]! - steps[i - 2]!;
      if ((lean >= 0 && level >= steps[i + 3]!) || (lean <= 0 && level >= steps[i - 3]!)) continue;
      const width = steps[i - 1]!;
      const rank = width < narrowest ? -1 : narrowestFirst ? width : level;
      if (at === 0 || rank < least) {
        least = rank;
        at = i;
      }
    }
    if (at === 0 || lowest + demand.tallest > ceiling) return false;
    const bottom = steps[at]!;
    const lean = steps[at + 1]! - steps[at - 2]!;
    slot.at = at;
    slot.width = steps[at - 1]!;
    slot.bottom = bottom;
    slot.room = ceiling - bottom;
    slot.leftWall = (lean <= 0 ? steps[at - 3]! : ceiling) - bottom;
    slot.rightWall = (lean >= 0 ? steps[at + 3]! : ceiling) - bottom;
    return true;
  },

  abandon(steps, at, rise) {
    steps[at]! += rise;
    join(steps);
  },

  lay(before, at, width, height, onRight) {
    const steps = before.slice();
    const bottom = steps[at]!;
    const beside = steps[at - 1]! - width;
    if (beside > 0) {
      steps.splice(at - 1, 0, onRight ? beside : width, bottom, bottom);
      steps[at + 2] = onRight ? width : beside;
      if (onRight) at += 3;
    }
    const level = (steps[at] = bottom + height);
    if (steps[at - 3] === level || steps[at + 3] === level) join(steps);
    return steps;
  },

  leftOf(steps, at, width, onRight) {
    let left = onRight ? steps[at - 1]! - width : 0;
    for (let i = 3; i < at - 1; i += 3) left += steps[i]!;
    return left;
  },
};
