import { NO_FIT } from '../config';
import type { Coroutine } from '../work';
import type { Arrangement, Grid } from './grid';
import { BIAS } from './noFit';

const { exactWithinCells } = NO_FIT;

/** Smaller moves than this are ignored, or rounding errors could push interlocked pieces along for ever. */
const NEGLIGIBLE = 1e-9;

/** Piece `ahead` lies at least `distance` beyond piece `behind`. */
interface Spacing {
  behind: number;
  ahead: number;
  distance: number;
}

/**
 * Slides every piece towards the start of the strip until it touches another, ignoring the grid. That wins
 * back the part of a cell lost between each two pieces. Returns the anchors' places along the strip.
 */
export function* compact(
  { problem, poses, choices, along, across }: Grid,
  { pose, x, y }: Arrangement,
): Coroutine<Float64Array> {
  const { cells, origins } = along;
  const order = [...x.keys()].sort((a, b) => x[a]! - x[b]!);
  const bottoms = y.map((at, piece) => at + across.poseLow[pose[piece]!]!);
  const tops = y.map((at, piece) => at + across.poseHigh[pose[piece]!]!);
  const bias = BIAS;
  const movable = choices.length;
  const spacings: Spacing[] = [];
  for (const behind of order) {
    let work = 2 + movable / 8;
    const own = pose[behind]!;
    for (let ahead = 0; ahead < movable; ahead++) {
      if (bottoms[ahead]! >= tops[behind]! || tops[ahead]! <= bottoms[behind]! || ahead === behind) continue;
      const theirs = pose[ahead]!;
      const dx = x[ahead]! - x[behind]!;
      const dy = y[ahead]! - y[behind]!;
      const entry = cells[origins[own * poses.length + theirs]! + dy]!;
      const isBehind = -dx >= cells[origins[theirs * poses.length + own]! - dy]! - bias;
      if (entry === 0 || isBehind) continue;
      // A piece that is neither ahead nor behind lies in a hollow, and keeps its place there.
      let distance = Math.min(dx, entry - bias);
      if (dx >= entry - bias && dx - distance < exactWithinCells) {
        distance = Math.min(distance, along.exact(own, theirs, dy));
        work += 10;
      }
      spacings.push({ behind, ahead, distance });
      work += 1;
    }
    yield work;
  }

  // A pose reaches as far back as its half turn reaches forward.
  const places = Float64Array.from(pose, (p) => (poses[p ^ 1]!.reach + (problem.gap ?? 0) / 2) / along.cell);
  places.set(x.subarray(movable), movable);
  for (let moved = true; moved;) {
    moved = false;
    for (let k = 0; k < spacings.length; k++) {
      const { behind, ahead, distance } = spacings[k]!;
      const place = places[behind]! + distance;
      if (place <= places[ahead]! + NEGLIGIBLE) continue;
      places[ahead] = place;
      moved = true;
    }
    yield spacings.length / 6;
  }
  return places;
}
