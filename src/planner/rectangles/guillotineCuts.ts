import type { Coroutine } from '../work';
import type { Skyline, SkylineRules } from './skylineRules';
import { groupsBetweenCuts, sortingWork, topOf, type PlacedBox } from './strip';

/** The level at which the strip's own edges start, as if they were cuts. It is below every real cut. */
const EDGE = -1;

/** Merges level neighbours wherever the cut between them started no lower than the cuts on either side. */
function join(segments: Skyline): void {
  for (let at = 4; at < segments.length - 6; at += 3) {
    if (segments[at] !== segments[at + 3]) continue;
    const start = segments[at + 1]!;
    if (start < segments[at - 2]! || start < segments[at + 4]!) continue;
    segments[at + 2]! += segments[at - 1]!;
    segments.splice(at - 1, 3);
    // The cut to the left may now be free to end as well.
    at = Math.max(1, at - 6);
  }
}

/** Adds the segments over one column of the strip, by splitting its topmost band of boxes into columns. */
function* addSegments(
  segments: Skyline,
  laid: readonly PlacedBox[],
  left: number,
  right: number,
  floor: number,
): Coroutine {
  const bands = groupsBetweenCuts(laid, true);
  const topBand = bands[bands.length - 1];
  yield 2 + 2 * sortingWork(laid);
  if (!topBand) {
    segments.push(right - left, floor, EDGE);
    return;
  }
  const only = topBand.laid[0]!;
  if (only.width === right - left) {
    segments.push(right - left, topOf(only), EDGE);
    return;
  }
  const start = bands[bands.length - 2]?.end ?? floor;
  let from = left;
  function* columnTo(to: number, inside: readonly PlacedBox[]): Coroutine {
    if (to === from) return;
    if (from > left) segments[segments.length - 1] = start;
    yield* addSegments(segments, inside, from, to, start);
    from = to;
  }
  for (const column of groupsBetweenCuts(topBand.laid, false)) {
    yield* columnTo(column.start, []);
    yield* columnTo(column.end, column.laid);
  }
  yield* columnTo(right, []);
}

/**
 * The rules for guillotine cuts, which the app calls straight cuts. A cut runs up between each segment of the
 * skyline and the next. The list holds each segment's width, its level, and the level at which the cut on its
 * right starts.
 *
 * Two segments merge only if the cut between them lies within the cuts beside them. The cuts therefore nest,
 * and shears can make them all. No cut across is fixed until segments merge, which leaves far more choice
 * than cutting after each box.
 */
export const guillotineCuts: SkylineRules = {
  *above(kept, width, ceiling) {
    const skyline = [0, ceiling, EDGE];
    yield* addSegments(skyline, kept, 0, width, 0);
    skyline.push(0, ceiling, EDGE);
    join(skyline);
    let area = width * ceiling;
    for (let i = 0; i < skyline.length; i += 3) area -= skyline[i]! * skyline[i + 1]!;
    return { skyline, area, kept };
  },

  findValley(segments, remaining, narrowestFirst, valley) {
    const ceiling = segments[1]!;
    const { narrowest } = remaining;
    let at = 0;
    let least = 0;
    let lowest = ceiling;
    for (let i = 4, end = segments.length - 3; i < end; i += 3) {
      const level = segments[i]!;
      if (level < lowest) lowest = level;
      // A segment can merge only across whichever of its two cuts started later, so only that side is a wall.
      const lean = segments[i + 1]! - segments[i - 2]!;
      if ((lean >= 0 && level >= segments[i + 3]!) || (lean <= 0 && level >= segments[i - 3]!)) continue;
      const width = segments[i - 1]!;
      const rank = width < narrowest ? -1 : narrowestFirst ? width : level;
      if (at === 0 || rank < least) {
        least = rank;
        at = i;
      }
    }
    if (at === 0 || lowest + remaining.tallest > ceiling) return false;
    const bottom = segments[at]!;
    const lean = segments[at + 1]! - segments[at - 2]!;
    valley.at = at;
    valley.width = segments[at - 1]!;
    valley.bottom = bottom;
    valley.room = ceiling - bottom;
    valley.leftWall = (lean <= 0 ? segments[at - 3]! : ceiling) - bottom;
    valley.rightWall = (lean >= 0 ? segments[at + 3]! : ceiling) - bottom;
    return true;
  },

  abandon(segments, at, rise) {
    segments[at]! += rise;
    join(segments);
  },

  lay(before, at, width, height, onRight) {
    const segments = before.slice();
    const bottom = segments[at]!;
    const beside = segments[at - 1]! - width;
    if (beside > 0) {
      segments.splice(at - 1, 0, onRight ? beside : width, bottom, bottom);
      segments[at + 2] = onRight ? width : beside;
      if (onRight) at += 3;
    }
    const level = (segments[at] = bottom + height);
    if (segments[at - 3] === level || segments[at + 3] === level) join(segments);
    return segments;
  },

  leftOf(segments, at, width, onRight) {
    let left = onRight ? segments[at - 1]! - width : 0;
    for (let i = 3; i < at - 1; i += 3) left += segments[i]!;
    return left;
  },
};
