import type { Job, Search } from '../types';
import type { Spot } from './strip';
import { inWholeUnits } from './units';

/** Lays every piece by its bounds, in rows with the longest pieces first. */
export function searchRectangles(job: Job, _seed: number): Search {
  const { strip, layoutOf } = inWholeUnits(job);
  const rows: { bottom: number; used: number }[] = [];
  const spots: Spot[] = [];
  let height = 0;
  for (const [index, box] of [...strip.boxes.entries()].sort((a, b) => b[1].height - a[1].height)) {
    let row = rows.find(({ used }) => used + box.width <= strip.width);
    if (!row) {
      rows.push((row = { bottom: height, used: 0 }));
      height += box.height;
    }
    spots[index] = { left: row.used, bottom: row.bottom, turned: false };
    row.used += box.width;
  }
  return { step() {}, best: layoutOf({ spots, height }), finished: rows.length <= 1 };
}
