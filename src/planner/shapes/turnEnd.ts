import type { Arrangement, Grid } from './grid';

const SEAMS_TRIED = 12;

/** A place along the strip where a cut right across would slice little off the pieces. */
function seamOf({ along, areas }: Grid, { pose, x, length }: Arrangement, random: () => number): number {
  let best = { seam: 0, sliced: Infinity };
  for (let tried = 0; tried < SEAMS_TRIED; tried++) {
    const seam = (length * (0.1 + 0.8 * random())) | 0;
    let sliced = 0;
    x.forEach((anchor, piece) => {
      const before = seam - anchor - along.poseLow[pose[piece]!]!;
      const after = anchor + along.poseHigh[pose[piece]!]! - seam;
      if (before > 0 && after > 0) sliced += (areas[piece]! * Math.min(before, after)) / (before + after);
    });
    if (sliced < best.sliced) best = { seam, sliced };
  }
  return best.seam;
}

/**
 * Turns one end of an arrangement round as a whole. Its pieces keep their fit with each other, yet meet new
 * neighbours, which moves of single pieces rarely bring about.
 */
export function turnEnd(grid: Grid, from: Arrangement, random: () => number): Arrangement {
  const seam = seamOf(grid, from, random);
  const start = random() < 0.5;
  const [pose, x, y] = [from.pose.slice(), from.x.slice(), from.y.slice()];
  grid.choices.forEach((choices, piece) => {
    if (x[piece]! < seam !== start) return;
    x[piece] = (start ? seam : seam + from.length) - x[piece]!;
    y[piece] = grid.width - y[piece]!;
    if (choices.includes(pose[piece]! ^ 1)) pose[piece]! ^= 1;
  });
  return { pose, x, y, length: from.length };
}
