import { FILL } from '../config';
import { pastFlaws, type Front } from './front';
import type { Corner, Profile, Raster } from './raster';

const { bandsPerPiece, nearBands, farBands, nearLoss, farLoss, roughness } = FILL;
const { wallDepth, lean, lowness, leastCost, tallLengths } = FILL;

/** A selvedge counts as a wall of this reach. */
const WALL = 2 ** 29;
/** The weights of likely loss are whole numbers of these parts. */
const PARTS = 16;

/** A side of a valley in the front, against which pieces are tried. */
export interface Spot {
  row: number;
  /** 1 if the valley lies above this row, and -1 if it lies below. */
  side: number;
}

/**
 * Measures one front at a time, so that many places on it can be judged quickly. It averages the rows in
 * bands. Cloth ahead of the front counts as partly lost where it lies in a narrow valley or beside a step.
 */
export class Survey {
  /** The place last found by `settle`. */
  x = 0;
  y = 0;
  /** The cells behind the front, and those ahead of it that are likely to be lost. */
  used = 0;
  /** A piece that starts beyond this has found no room in any valley. */
  ceiling = 0;
  /** Lowest first. */
  spots: Spot[] = [];
  /** A running count of work, which the caller resets. */
  work = 0;
  private front!: Front;
  private flaws: Raster['flaws'] = [];
  /** Reaches are taken from this base, because an interpreter is far faster with small whole numbers. */
  private base = 0;
  private meanReach = 0;
  private readonly bandRows: number;
  private readonly bandCount: number;
  /** The mean reach of each band, between `farBands` bands of wall. */
  private readonly bands: number[];
  /** The same, with the piece that is being judged. */
  private readonly trial: number[];
  /** The sums over the rows, or the bands, before each. */
  private readonly reachSums = [0];
  private readonly lossSums = [0];

  constructor(private readonly raster: Raster) {
    this.bandRows = Math.max(1, Math.round(raster.thickness / bandsPerPiece)) | 0;
    this.bandCount = Math.ceil(raster.rows / this.bandRows) | 0;
    this.bands = Array.from({ length: this.bandCount + 2 * farBands }, () => WALL);
    this.trial = [...this.bands];
  }

  load(front: Front): void {
    const { bands, trial, bandRows, bandCount, reachSums, lossSums, raster } = this;
    const { reach } = (this.front = front);
    const { rows } = raster;
    const base = (this.base = reach[rows >> 1]!);
    let sum = 0;
    for (let r = 0; r < rows; r++) reachSums[r + 1] = sum += reach[r]! - base;
    for (let b = farBands, low = 0; low < rows; b++, low += bandRows) {
      const high = low + bandRows < rows ? low + bandRows : rows;
      bands[b] = trial[b] = ((reachSums[high]! - reachSums[low]!) / (high - low)) | 0;
    }
    for (let b = 0; b < bandCount; b++) lossSums[b + 1] = lossSums[b]! + this.lossIn(b, b + 1);
    this.used = sum + base * rows - front.skipped + (lossSums[bandCount]! * bandRows) / PARTS;
    const floor = this.findSpots();
    // Long pieces and flaws reach far ahead of the rest of the front, and must not raise its mean.
    const median = Int32Array.from(bands).sort()[bandCount >> 1]!;
    const ceiling = (median + tallLengths * raster.length) | 0;
    let clipped = 0;
    for (let b = farBands; b < farBands + bandCount; b++)
      clipped += bands[b]! < ceiling ? bands[b]! : ceiling;
    this.ceiling = base + ceiling;
    this.meanReach = (clipped / bandCount) | 0;
    this.flaws = raster.flaws.filter(({ end }) => end > base + floor - raster.length);
    this.work += 20 + rows / 20 + 1.2 * bandCount;
  }

  /** The likely loss in some bands of the trial, for each of their rows. */
  private lossIn(first: number, end: number): number {
    const { trial } = this;
    const near = nearBands;
    const far = farBands;
    const wall = WALL;
    let loss = 0;
    for (let b = first + far, stop = end + far; b < stop; b++) {
      const own = trial[b]!;
      let side = trial[b - near]!;
      let other = trial[b + near]!;
      if (other < side) side = other;
      if (side > own && side < wall) loss += nearLoss * (side - own);
      side = trial[b - far]!;
      other = trial[b + far]!;
      if (other < side) side = other;
      if (side > own && side < wall) loss += farLoss * (side - own);
      side = trial[b + 1]!;
      if (side < wall) loss += roughness * (side > own ? side - own : own - side);
    }
    return loss;
  }

  /** Returns the reach of the lowest valley. Valleys too narrow for any piece are passed over. */
  private findSpots(): number {
    const { bands, bandRows, bandCount, raster } = this;
    const levels: number[] = [];
    for (let b = farBands; b < farBands + bandCount; b++) {
      const side = Math.min(bands[b - nearBands]!, bands[b + nearBands]!);
      levels.push(side < WALL && side > bands[b]! ? side : bands[b]!);
    }
    const valleys: number[] = [];
    for (let b = 0; b < bandCount; b++) {
      const level = levels[b]!;
      if ((b === 0 || levels[b - 1]! > level) && (b + 1 === bandCount || levels[b + 1]! >= level))
        valleys.push(b);
    }
    const spots: Spot[] = (this.spots = []);
    const add = (row: number, side: number) => {
      if (!spots.some((spot) => spot.row === row && spot.side === side)) spots.push({ row, side });
    };
    for (const valley of valleys.sort((a, b) => levels[a]! - levels[b]!)) {
      const brim = levels[valley]! + wallDepth * raster.length;
      let low = valley;
      let high = valley + 1;
      while (low > 0 && levels[low - 1]! < brim) low--;
      while (high < bandCount && levels[high]! < brim) high++;
      add(low * bandRows, 1);
      add(high * bandRows, -1);
    }
    return levels[valleys[0]!]!;
  }

  /**
   * Lets a profile settle from a spot towards the free end, leaning to the spot's side. It steps across the roll
   * by halving strides. Only corners are compared, so the true resting place can lie a little further on.
   */
  settle(profile: Profile, { row, side }: Spot): void {
    const { rows, starts, startCorners, length } = profile;
    const { reach, corners } = this.front;
    const flaws = this.flaws.length > 0 ? this.flaws : null;
    const last = this.raster.rows - rows;
    const tilt = side * (((lean * length) / rows + 1) | 0);
    let y = side > 0 ? row : row - rows;
    y = y < 0 ? 0 : y > last ? last : y;
    let near: Corner | null = null;
    let nearCount = 0;
    for (let k = 0, low = y - (rows >> 1), high = y + rows + (rows >> 1); k < corners.length; k++) {
      const corner = corners[k]!;
      if (corner.row < low || corner.row >= high) continue;
      corner.next = near;
      near = corner;
      nearCount++;
    }

    let best = WALL;
    let tried = 0;
    for (let at = y, stride = rows >> 2 || 1, way = -side, lastWay = true, moves = 0; ; tried++) {
      const limit = best - tilt * at;
      let x = 0;
      for (let own = startCorners; own !== null; own = own.next) {
        const least = reach[at + own.row]! - own.at;
        if (least > x && (x = least) >= limit) break;
      }
      if (x < limit) {
        for (let corner = near; corner !== null; corner = corner.next) {
          const r = corner.row - at;
          if (r < 0 || r >= rows) continue;
          const least = corner.at - starts[r]!;
          if (least > x && (x = least) >= limit) break;
        }
        if (flaws !== null && x < limit) x = pastFlaws(flaws, profile, x, at);
      }
      if (x < limit) {
        best = x + tilt * at;
        y = at;
        // After a move, the way back is known to be worse.
        lastWay = tried > 0 && ++moves <= 2;
        if (moves > 2) stride >>= 1;
      } else {
        if (lastWay) stride >>= 1;
        lastWay = !lastWay;
        way = -way;
      }
      if (stride === 0) break;
      at = y + way * stride;
      at = at < 0 ? 0 : at > last ? last : at;
    }
    this.y = y;
    this.x = best - tilt * y;
    this.work += 2 + (corners.length + tried * (10 + nearCount / 2)) / 25;
  }

  /**
   * The cells that a profile would use up, which count for more the further they lie ahead of the rest of the
   * front. It returns Infinity as soon as they are sure to reach `bound`.
   */
  costAt({ rows, endSums }: Profile, x: number, y: number, bound: number): number {
    const { bands, trial, bandRows, bandCount, reachSums, lossSums } = this;
    const { rows: allRows, length } = this.raster;
    const top = y + rows;
    x -= this.base;
    const under = reachSums[top]! - reachSums[y]!;
    const covered = x * rows + endSums[rows]! - under;
    const height = Math.min(covered / rows, tallLengths * length);
    const ahead = under / rows + (height / 2) * (1 - rows / allRows) - this.meanReach;
    const cost = covered * Math.max(leastCost, 1 + (lowness * ahead) / length);
    const first = (y / bandRows) | 0;
    const end = ((top + bandRows - 1) / bandRows) | 0;
    if (cost - ((lossSums[end]! - lossSums[first]!) * bandRows) / PARTS >= bound) return Infinity;

    for (let b = first, low = y; b < end; b++) {
      const edge = (b + 1) * bandRows;
      const high = edge < top ? edge : top;
      const rise =
        x * (high - low) + endSums[high - y]! - endSums[low - y]! - reachSums[high]! + reachSums[low]!;
      trial[b + farBands]! += (rise / (edge > allRows ? allRows - edge + bandRows : bandRows)) | 0;
      low = high;
    }
    const from = first > farBands ? first - farBands : 0;
    const to = end + farBands < bandCount ? end + farBands : bandCount;
    const loss = this.lossIn(from, to) - lossSums[to]! + lossSums[from]!;
    for (let b = first + farBands; b < end + farBands; b++) trial[b] = bands[b]!;
    this.work += 1 + 0.45 * (to - from);
    return cost + (loss * bandRows) / PARTS;
  }
}
