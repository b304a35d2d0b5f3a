import { SHRINK } from '../config';
import type { Arrangement, Grid } from './grid';

const { splitsTried, splitMargin } = SHRINK;

/** Finds a place along the strip where a line right across would pass through little of the pieces. */
function splitOf({ along, areas }: Grid, { pose, x, length }: Arrangement, random: () => number): number {
  let best = { split: 0, sliced: Infinity };
  for (let tried = 0; tried < splitsTried; tried++) {
    const split = (length * (splitMargin + (1 - 2 * splitMargin) * random())) | 0;
    let sliced = 0;
    areas.forEach((area, piece) => {
      const anchor = x[piece]!;
      const before = split - anchor - along.poseLow[pose[piece]!]!;
      const after = anchor + along.poseHigh[pose[piece]!]! - split;
      if (before > 0 && after > 0) sliced += (area * Math.min(before, after)) / (before + after);
    });
    if (sliced < best.sliced) best = { split, sliced };
  }
  return best.split;
}

/**
 * Disrupts an arrangement by turning one end of it round as a whole. Those pieces keep their fit with each
 * other but meet new neighbours, which moves of single pieces rarely achieve.
 */
export function turnEnd(grid: Grid, from: Arrangement, random: () => number): Arrangement {
  const split = splitOf(grid, from, random);
  const start = random() < 0.5;
  const [pose, x, y] = [from.pose.slice(), from.x.slice(), from.y.slice()];
  grid.choices.forEach((choices, piece) => {
    if (x[piece]! < split !== start) return;
    x[piece] = (start ? split : split + from.length) - x[piece]!;
    y[piece] = grid.width - y[piece]!;
    if (choices.includes(pose[piece]! ^ 1)) pose[piece]! ^= 1;
  });
  return { pose, x, y, length: from.length };
}
