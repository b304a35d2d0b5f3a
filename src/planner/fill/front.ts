import { FILL } from '../config';
import { Corner, type Profile, type Raster } from './raster';

const { flawLengths } = FILL;

/** How far the pieces laid so far reach along each row. Only `Holes` uses the cloth behind it. */
export interface Front {
  reach: number[];
  /** The corners of laid pieces that jut out from it. */
  corners: Corner[];
  /** The cells behind it that it skipped to pass long flaws. */
  skipped: number;
}

export const emptyFront = ({ rows }: Raster): Front => ({
  reach: Array.from({ length: rows }, () => 0),
  corners: [],
  skipped: 0,
});

export const copyOf = (front: Front): Front => ({ ...front, reach: front.reach.slice() });

/** How far most of a front has come, whatever long pieces stick out of it. */
export const medianOf = ({ reach }: Front) => Int32Array.from(reach).sort()[reach.length >> 1]!;

/** The first place from `x` onwards where a profile whose first row is `y` misses the flaws. */
export function pastFlaws(flaws: Raster['flaws'], profile: Profile, x: number, y: number): number {
  const { rows, starts, ends, length } = profile;
  for (let k = 0; k < flaws.length && flaws[k]!.start < x + length; k++) {
    const { start, end, low, high } = flaws[k]!;
    if (end <= x || high <= y || low >= y + rows) continue;
    const from = x;
    for (let r = low > y ? low - y : 0, last = high - y < rows ? high - y : rows; r < last; r++) {
      if (x + ends[r]! > start && x + starts[r]! < end) x = end - starts[r]!;
    }
    // A move can bring other rows on to a flaw that they had missed.
    if (x > from) k = -1;
  }
  return x;
}

/** Where a profile whose first row is `y` comes to rest when it is slid towards the free end. */
export function restOf({ reach }: Front, { rows, starts }: Profile, y: number): number {
  let x = 0;
  for (let r = 0; r < rows; r++) {
    const least = reach[y + r]! - starts[r]!;
    if (least > x) x = least;
  }
  return x;
}

/** Moves a front on to take in a profile. */
export function advance(front: Front, { rows, ends, endCorners }: Profile, x: number, y: number): void {
  const { reach } = front;
  for (let r = 0; r < rows; r++) if (x + ends[r]! > reach[y + r]!) reach[y + r] = x + ends[r]!;
  front.corners = front.corners.filter(({ row, at }) => at === reach[row]);
  for (let own = endCorners; own; own = own.next)
    front.corners.push(new Corner(y + own.row, x + own.at, null));
}

/**
 * Moves a front past each long flaw that it has nearly reached. Otherwise the cloth before the flaw would stay the
 * lowest valley, and every piece that was tried there would land at the flaw's far end.
 */
export function passLongFlaws(front: Front, { flaws, length }: Raster): void {
  const { reach } = front;
  const near = flawLengths * length;
  for (const { start, end, low, high } of flaws) {
    const middle = reach[(low + high) >> 1]!;
    if (end - start < near || middle < start - near || middle >= end) continue;
    for (let r = low; r < high; r++) if (reach[r]! < end) reach[r] = end;
    front.skipped += (end - middle) * (high - low);
    front.corners = [...front.corners, new Corner(low, end, null), new Corner(high - 1, end, null)];
  }
}
