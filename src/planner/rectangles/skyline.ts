import type { Cloth, Free } from './cloth';
import { movedTo, sortingWork, type Laid } from './strip';

/** Joins the step whose level is at `at` to any neighbour of the same level, but never to an end wall. */
function join(steps: Free, at: number): void {
  const level = steps[at];
  if (steps[at + 2] === level && at + 3 < steps.length) {
    steps[at - 1]! += steps[at + 1]!;
    steps.splice(at + 1, 2);
  }
  if (steps[at - 2] === level && at > 3) {
    steps[at - 3]! += steps[at - 1]!;
    steps.splice(at - 1, 2);
  }
}

/** Lets a box fall straight onto the skyline, which it then becomes part of. */
function drop(steps: Free, laid: Laid): Laid {
  const { left, width, height } = laid;
  let first = 2;
  let start = 0;
  for (; start + steps[first]! <= left; first += 2) start += steps[first]!;
  let past = first;
  let end = start;
  let bottom = 0;
  for (; end < left + width; past += 2) {
    end += steps[past]!;
    if (steps[past + 1]! > bottom) bottom = steps[past + 1]!;
  }
  const covering = [width, bottom + height];
  if (end > left + width) covering.push(end - left - width, steps[past - 1]!);
  if (start < left) covering.unshift(left - start, steps[first + 1]!);
  steps.splice(first, past - first, ...covering);
  join(steps, first + (start < left ? 3 : 1));
  return bottom === laid.bottom ? laid : movedTo(laid, bottom);
}

/**
 * Free layouts. The free space is all that lies above a skyline, kept as the width and level of each step
 * from left to right, between two end walls of no width.
 */
export const skyline: Cloth = {
  *around(kept, width, ceiling) {
    const free = [0, ceiling, width, 0, 0, ceiling];
    const rising = kept.slice().sort((a, b) => a.bottom - b.bottom);
    yield sortingWork(rising);
    const dropped: Laid[] = [];
    for (const laid of rising) {
      dropped.push(drop(free, laid));
      if (dropped.length % 32 === 0) yield 26 + free.length;
    }
    let area = width * ceiling;
    for (let i = 0; i < free.length; i += 2) area -= free[i]! * free[i + 1]!;
    return { free, area, kept: dropped };
  },

  findSlot(steps, demand, narrowestFirst, slot) {
    const ceiling = steps[1]!;
    const { narrowest } = demand;
    let at = 0;
    let least = 0;
    let lowest = ceiling;
    for (let i = 3, end = steps.length - 2; i < end; i += 2) {
      const level = steps[i]!;
      if (level >= steps[i + 2]! || level >= steps[i - 2]!) continue;
      if (level < lowest) lowest = level;
      const width = steps[i - 1]!;
      // A valley too narrow to use goes first, so that its loss counts at once.
      const rank = width < narrowest ? -1 : narrowestFirst ? width : level;
      if (at === 0 || rank < least) {
        least = rank;
        at = i;
      }
      i += 2;
    }
    if (lowest + demand.tallest > ceiling) return false;
    const bottom = steps[at]!;
    slot.at = at;
    slot.width = steps[at - 1]!;
    slot.bottom = bottom;
    slot.room = ceiling - bottom;
    slot.leftWall = steps[at - 2]! - bottom;
    slot.rightWall = steps[at + 2]! - bottom;
    return true;
  },

  abandon(steps, at, rise) {
    steps[at]! += rise;
    join(steps, at);
  },

  lay(before, at, width, height, onRight) {
    const steps = before.slice();
    const level = steps[at]! + height;
    if (width === steps[at - 1]) {
      steps[at] = level;
    } else {
      steps[at - 1]! -= width;
      if (onRight) at += 2;
      steps.splice(at - 1, 0, width, level);
    }
    if (steps[at - 2] === level || steps[at + 2] === level) join(steps, at);
    return steps;
  },

  leftOf(steps, at, width, onRight) {
    let left = onRight ? steps[at - 1]! - width : 0;
    for (let i = 2; i < at - 1; i += 2) left += steps[i]!;
    return left;
  },
};
