import { MOVES } from '../config';
import type { Axis, Board } from './board';
import { BIAS } from './noFit';
import type { Penalties } from './penalties';

/** The stretch of a line on which the moving piece may overlap one other. */
class Interval {
  from = 0;
  to = 0;
  weight = Infinity;
  /** Adding a place on the line to these gives the table entries for escaping to either side of the line. */
  ahead = 0;
  behind = 0;
  /** How far the line passes from the other piece's anchor. */
  offset = 0;

  /** Intervals form a linked list, because an interpreter follows a link faster than it indexes an array. */
  constructor(readonly previous: Interval | undefined) {}
}

/** A direction to slide in, with the places and the other pieces that a search considers. */
export class Track {
  first = 0;
  last = 0;
  /** For each pose, how far a near search looks. */
  readonly reach: Int32Array;

  constructor(
    readonly axis: Axis,
    readonly cross: Axis,
    share: number,
  ) {
    this.reach = axis.poseHigh.map((high, pose) => 2 + share * (high - axis.poseLow[pose]!));
  }
}

/**
 * Finds the cheapest place for a hidden piece on a line along or across the strip. Overlap is measured by
 * directional penetration depth, as in Umetani et al. (see separator.ts). Only places where the piece just
 * touches another piece or an edge are tried, because overlap is least there.
 */
export class LineSearch {
  readonly along: Track;
  readonly across: Track;
  /** The cost of the place last found, or the bound if there was none. */
  cost = 0;
  /** A running count of work, which the caller resets. */
  work = 0;
  private readonly allPieces: number[];
  private readonly near: number[];
  private others: number[];
  private otherCount = 0;
  private readonly intervals: Interval[] = [];
  private intervalCount = 0;
  private readonly stops: number[];

  constructor(
    private readonly board: Board,
    private readonly penalties: Penalties,
  ) {
    this.along = new Track(board.along, board.across, MOVES.nearAlong);
    this.across = new Track(board.across, board.along, MOVES.nearAcross);
    this.others = this.allPieces = [...board.pose.keys()];
    this.near = [...this.allPieces];
    for (let k = 0; k < board.count; k++) this.intervals.push(new Interval(this.intervals[k - 1]));
    this.stops = [0, 0, ...this.allPieces, ...this.allPieces];
  }

  /** Lets the next slides of a pose run the whole length of a track. */
  lookEverywhere(pose: number, track: Track): void {
    const { axis } = track;
    track.first = 0 - axis.poseLow[pose]!;
    track.last = axis.limit - axis.poseHigh[pose]!;
    this.others = this.allPieces;
    this.otherCount = this.allPieces.length;
  }

  /** Keeps the next slides of a pose near to (x, y), where few pieces matter. */
  lookNear(pose: number, x: number, y: number): void {
    const { near, along, across } = this;
    const { low: lefts, high: rights, poseLow: toLeft, poseHigh: toRight, limit: length } = along.axis;
    const { low: bottoms, high: tops, poseLow: toBottom, poseHigh: toTop, limit: width } = across.axis;
    let left = x - along.reach[pose]! + toLeft[pose]!;
    let right = x + along.reach[pose]! + toRight[pose]!;
    let bottom = y - across.reach[pose]! + toBottom[pose]!;
    let top = y + across.reach[pose]! + toTop[pose]!;
    if (left < 0) left = 0;
    if (right > length) right = length;
    if (bottom < 0) bottom = 0;
    if (top > width) top = width;
    along.first = left - toLeft[pose]!;
    along.last = right - toRight[pose]!;
    across.first = bottom - toBottom[pose]!;
    across.last = top - toTop[pose]!;

    const count = near.length;
    let found = 0;
    for (let other = 0; other < count; other++) {
      if (lefts[other]! < right && rights[other]! > left && bottoms[other]! < top && tops[other]! > bottom) {
        near[found++] = other;
      }
    }
    this.others = near;
    this.otherCount = found;
    this.work += 1 + count / 20;
  }

  /**
   * Slides a piece on a track, with its anchor at `line` on the other axis. Returns the place that costs
   * least, or `start` if none costs less than `bound`.
   */
  slide(piece: number, pose: number, track: Track, line: number, start: number, bound: number): number {
    const { intervals, stops, others, otherCount } = this;
    const { axis, cross, first, last } = track;
    const { at, cells, origins } = axis;
    const { at: crossAt, cells: crossCells, origins: crossOrigins, low, high, poseLow } = cross;
    const { pose: poseOf, count } = this.board;
    const penalties = this.penalties.ofPair;
    const bias = BIAS;
    const poses = poseLow.length;
    const bottom = line + poseLow[pose]!;
    const top = line + cross.poseHigh[pose]!;

    stops[0] = first;
    stops[1] = last;
    let stopCount = first < last ? 2 : 1;
    let intervalCount = 0;
    let lastInterval: Interval | undefined;
    for (let n = 0; n < otherCount; n++) {
      const other = others[n]!;
      if (low[other]! >= top || high[other]! <= bottom) continue;
      const theirs = poseOf[other]!;
      const ahead = theirs * poses + pose;
      const offset = line - crossAt[other]!;
      const anchor = at[other]!;
      const to = anchor + cells[origins[ahead]! + offset]! - bias;
      if (to <= first) continue;
      const behind = pose * poses + theirs;
      const from = anchor - cells[origins[behind]! - offset]! + bias;
      if (from >= last || from >= to) continue;
      if (from > first) stops[stopCount++] = from;
      if (to < last) stops[stopCount++] = to;
      const interval = (lastInterval = intervals[intervalCount++]!);
      interval.from = from;
      interval.to = to;
      interval.weight = penalties[piece * count + other]!;
      interval.ahead = crossOrigins[ahead]! - anchor;
      interval.behind = crossOrigins[behind]! + anchor;
      interval.offset = offset;
    }
    this.intervalCount = intervalCount;

    let best = start;
    for (let s = 0; s < stopCount && bound > 0; s++) {
      const place = stops[s]!;
      let cost = 0;
      let interval = lastInterval;
      for (; interval !== undefined; interval = interval.previous) {
        if (place <= interval.from || place >= interval.to) continue;
        const offset = interval.offset;
        const up = crossCells[interval.ahead + place]! - offset;
        const down = crossCells[interval.behind - place]! + offset;
        let depth = (up < down ? up : down) - bias;
        if (depth <= 0) continue;
        const back = place - interval.from;
        if (back < depth) depth = back;
        const onward = interval.to - place;
        if (onward < depth) depth = onward;
        cost += depth * interval.weight;
        if (cost >= bound) break;
      }
      if (interval !== undefined) continue;
      bound = cost;
      best = place;
    }
    this.cost = bound;
    this.work += (60 + 2 * otherCount + 14 * intervalCount + stopCount * (14 + intervalCount)) / 50;
    return best;
  }

  /** The first place from `from` onwards where a pose at `y` overlaps nothing. */
  firstClear(piece: number, pose: number, y: number, from: number): number {
    this.lookEverywhere(pose, this.along);
    this.slide(piece, pose, this.along, y, 0, 0);
    this.work += this.intervalCount;
    let x = Math.max(from, this.along.first);
    for (const interval of this.intervals.slice(0, this.intervalCount).sort((a, b) => a.from - b.from)) {
      if (interval.from < x && interval.to > x) x = interval.to;
    }
    return x;
  }
}
