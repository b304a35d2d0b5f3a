import type { Coroutine } from '../work';
import type { Arrangement, Grid, GridAxis } from './grid';
import { BIAS } from './noFit';

/** This position is far outside any strip, so a hidden piece overlaps nothing. */
const OFF_BOARD = 1 << 29;

/** A length in cells that no arrangement reaches. */
export const ENDLESS = 1 << 28;

export interface Axis extends Omit<GridAxis, 'exact'> {
  /** Each piece's anchor and the extent of its box. */
  at: Int32Array;
  low: Int32Array;
  high: Int32Array;
  /** The size of the strip. */
  limit: number;
}

function axisOn({ cells, origins, cell, poseLow, poseHigh }: GridAxis, count: number, limit: number): Axis {
  const offBoard = () => new Int32Array(count).fill(OFF_BOARD);
  return {
    cells,
    origins,
    cell,
    poseLow,
    poseHigh,
    limit,
    at: offBoard(),
    low: offBoard(),
    high: offBoard(),
  };
}

/** The nearest anchor at which a pose lies within the strip. */
export function clamp(axis: Axis, pose: number, at: number): number {
  const last = axis.limit - axis.poseHigh[pose]!;
  const first = 0 - axis.poseLow[pose]!;
  return at > last ? last : at < first ? first : at;
}

/** Pieces on a strip of fixed length, where they may overlap. Pairs are numbered `a * count + b`. */
export class Board {
  /** All pieces, of which the first `movable` can move and the rest are fixed. */
  readonly count: number;
  readonly movable: number;
  readonly along: Axis;
  readonly across: Axis;
  readonly pose: Int32Array;
  /** For each piece, those that it overlaps. */
  readonly overlapping: number[][];
  /** For each pair that overlaps, its penetration depth: the shortest move along or across that parts it. */
  readonly depths: Int32Array;
  overlaps = 0;
  /** The work of one `put`. */
  readonly putWork: number;

  constructor(readonly grid: Grid) {
    this.movable = grid.choices.length;
    const count = (this.count = this.movable + grid.fixed.length);
    this.along = axisOn(grid.along, count, 0);
    this.across = axisOn(grid.across, count, grid.width);
    this.pose = new Int32Array(count);
    this.overlapping = Array.from({ length: count }, () => []);
    this.depths = new Int32Array(count * count);
    this.putWork = 4 + count / 20;
    grid.fixed.forEach(({ pose, x, y }, k) => this.show(this.movable + k, pose, x, y));
  }

  /** Hides a piece while other places are tried for it. Its overlaps stay on record. */
  hide(piece: number): void {
    this.along.low[piece] = this.across.low[piece] = OFF_BOARD;
  }

  /** Shows a hidden piece, without recording its overlaps. */
  show(piece: number, pose: number, x: number, y: number): void {
    const { along, across } = this;
    this.pose[piece] = pose;
    along.at[piece] = x;
    across.at[piece] = y;
    along.low[piece] = x + along.poseLow[pose]!;
    along.high[piece] = x + along.poseHigh[pose]!;
    across.low[piece] = y + across.poseLow[pose]!;
    across.high[piece] = y + across.poseHigh[pose]!;
  }

  lift(piece: number): void {
    const overlapping = this.overlapping[piece]!;
    this.overlaps -= overlapping.length;
    while (overlapping.length > 0) {
      const theirs = this.overlapping[overlapping.pop()!]!;
      theirs[theirs.indexOf(piece)] = theirs[theirs.length - 1]!;
      theirs.pop();
    }
    this.hide(piece);
  }

  /** Lays a lifted piece and records its overlaps. */
  put(piece: number, pose: number, x: number, y: number): void {
    const { along, across, count, depths, overlapping } = this;
    const { low: lefts, high: rights, poseLow } = along;
    const { low: bottoms, high: tops } = across;
    const left = x + poseLow[pose]!;
    const right = x + along.poseHigh[pose]!;
    const bottom = y + across.poseLow[pose]!;
    const top = y + across.poseHigh[pose]!;
    const poses = poseLow.length;
    const bias = BIAS;
    for (let other = 0; other < count; other++) {
      if (lefts[other]! >= right || rights[other]! <= left) continue;
      if (bottoms[other]! >= top || tops[other]! <= bottom) continue;
      const theirs = this.pose[other]!;
      const ahead = theirs * poses + pose;
      const behind = pose * poses + theirs;
      const dx = x - along.at[other]!;
      const dy = y - across.at[other]!;
      const up = across.cells[across.origins[ahead]! + dx]! - dy;
      if (up <= bias) continue;
      const down = across.cells[across.origins[behind]! - dx]! + dy;
      if (down <= bias) continue;
      const onward = along.cells[along.origins[ahead]! + dy]! - dx;
      const back = along.cells[along.origins[behind]! - dy]! + dx;
      const depth = Math.min(up, down, onward, back) - bias;
      if (depth <= 0) continue;
      depths[piece * count + other] = depths[other * count + piece] = depth;
      overlapping[piece]!.push(other);
      overlapping[other]!.push(piece);
      this.overlaps++;
    }
    this.show(piece, pose, x, y);
  }

  clear(length: number): void {
    for (let piece = 0; piece < this.movable; piece++) this.lift(piece);
    this.along.limit = length;
  }

  /** Whether the strip is long enough for a pose. */
  holds(pose: number): boolean {
    return this.along.poseHigh[pose]! - this.along.poseLow[pose]! <= this.along.limit;
  }

  snapshot(): Arrangement {
    const { pose, along, across } = this;
    return { pose: pose.slice(), x: along.at.slice(), y: across.at.slice(), length: along.limit };
  }

  /**
   * Lays an arrangement on a strip of another length. Pieces beyond `split` move with the end of the strip.
   */
  *restore(from: Arrangement, length: number, split: number): Coroutine {
    const { along, across, grid } = this;
    this.clear(length);
    for (let piece = 0; piece < this.movable; piece++) {
      const x = from.x[piece]!;
      const former = from.pose[piece]!;
      const pose = this.holds(former) ? former : grid.choices[piece]!.find((other) => this.holds(other))!;
      const shifted = x > split ? x + length - from.length : x;
      this.put(piece, pose, clamp(along, pose, shifted), clamp(across, pose, from.y[piece]!));
      yield this.putWork;
    }
  }

  /** Ends the strip where the pieces end. */
  trim(): void {
    this.along.limit = Math.max(...this.along.high.subarray(0, this.movable));
  }
}
