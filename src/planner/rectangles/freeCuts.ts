import type { Skyline, SkylineRules } from './skylineRules';
import { movedTo, sortingWork, type PlacedBox } from './strip';

/** Merges the segment whose level is at index `at` with any neighbour of that level, except an end wall. */
function join(segments: Skyline, at: number): void {
  const level = segments[at];
  if (segments[at + 2] === level && at + 3 < segments.length) {
    segments[at - 1]! += segments[at + 1]!;
    segments.splice(at + 1, 2);
  }
  if (segments[at - 2] === level && at > 3) {
    segments[at - 3]! += segments[at - 1]!;
    segments.splice(at - 1, 2);
  }
}

/** Lets a box fall straight onto the skyline, which it then becomes part of. */
function drop(segments: Skyline, laid: PlacedBox): PlacedBox {
  const { left, width, height } = laid;
  let first = 2;
  let start = 0;
  for (; start + segments[first]! <= left; first += 2) start += segments[first]!;
  let past = first;
  let end = start;
  let bottom = 0;
  for (; end < left + width; past += 2) {
    end += segments[past]!;
    if (segments[past + 1]! > bottom) bottom = segments[past + 1]!;
  }
  const covering = [width, bottom + height];
  if (end > left + width) covering.push(end - left - width, segments[past - 1]!);
  if (start < left) covering.unshift(left - start, segments[first + 1]!);
  segments.splice(first, past - first, ...covering);
  join(segments, first + (start < left ? 3 : 1));
  return bottom === laid.bottom ? laid : movedTo(laid, bottom);
}

/**
 * The rules when cuts may turn corners. The list holds the width and level of each segment from left to
 * right, between two end walls that have no width and reach the ceiling.
 */
export const freeCuts: SkylineRules = {
  *above(kept, width, ceiling) {
    const skyline = [0, ceiling, width, 0, 0, ceiling];
    const rising = kept.slice().sort((a, b) => a.bottom - b.bottom);
    yield sortingWork(rising);
    const dropped: PlacedBox[] = [];
    for (const laid of rising) {
      dropped.push(drop(skyline, laid));
      if (dropped.length % 32 === 0) yield 26 + skyline.length;
    }
    let area = width * ceiling;
    for (let i = 0; i < skyline.length; i += 2) area -= skyline[i]! * skyline[i + 1]!;
    return { skyline, area, kept: dropped };
  },

  findValley(segments, remaining, narrowestFirst, valley) {
    const ceiling = segments[1]!;
    const { narrowest } = remaining;
    let at = 0;
    let least = 0;
    let lowest = ceiling;
    for (let i = 3, end = segments.length - 2; i < end; i += 2) {
      const level = segments[i]!;
      if (level >= segments[i + 2]! || level >= segments[i - 2]!) continue;
      if (level < lowest) lowest = level;
      const width = segments[i - 1]!;
      // A valley too narrow to use goes first, so that its waste is counted at once.
      const rank = width < narrowest ? -1 : narrowestFirst ? width : level;
      if (at === 0 || rank < least) {
        least = rank;
        at = i;
      }
      i += 2;
    }
    if (lowest + remaining.tallest > ceiling) return false;
    const bottom = segments[at]!;
    valley.at = at;
    valley.width = segments[at - 1]!;
    valley.bottom = bottom;
    valley.room = ceiling - bottom;
    valley.leftWall = segments[at - 2]! - bottom;
    valley.rightWall = segments[at + 2]! - bottom;
    return true;
  },

  abandon(segments, at, rise) {
    segments[at]! += rise;
    join(segments, at);
  },

  lay(before, at, width, height, onRight) {
    const segments = before.slice();
    const level = segments[at]! + height;
    if (width === segments[at - 1]) {
      segments[at] = level;
    } else {
      segments[at - 1]! -= width;
      if (onRight) at += 2;
      segments.splice(at - 1, 0, width, level);
    }
    if (segments[at - 2] === level || segments[at + 2] === level) join(segments, at);
    return segments;
  },

  leftOf(segments, at, width, onRight) {
    let left = onRight ? segments[at - 1]! - width : 0;
    for (let i = 2; i < at - 1; i += 2) left += segments[i]!;
    return left;
  },
};
