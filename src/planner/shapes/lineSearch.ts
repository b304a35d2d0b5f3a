import type { Axis, Board } from './board';
import { BIAS } from './noFit';
import type { Prices } from './prices';

/** How far a near search looks, as shares of the piece's own size. */
const NEAR_ALONG = 0.5;
const NEAR_ACROSS = 0.45;

/** The stretch of a line on which the moving piece may overlap one other. */
class Block {
  from = 0;
  to = 0;
  price = Infinity;
  /** Where the ways out to either side of the line are tabled, before adding the place on it. */
  ahead = 0;
  behind = 0;
  /** How far the line passes from the other piece's anchor. */
  offset = 0;

  /** An interpreter follows a link faster than it indexes an array. */
  constructor(readonly previous: Block | undefined) {}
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
 * Finds the cheapest place for a hidden piece on a line along or across the strip. Overlap is least where
 * the piece just touches another or an edge, so only those places are priced.
 */
export class LineSearch {
  readonly along: Track;
  readonly across: Track;
  /** The cost of the place last found, or the bound if there was none. */
  cost = 0;
  /** A running count, which the caller resets. */
  work = 0;
  private readonly everyone: number[];
  private readonly near: number[];
  private others: number[];
  private otherCount = 0;
  private readonly blocks: Block[] = [];
  private blockCount = 0;
  private readonly stops: number[];

  constructor(
    private readonly board: Board,
    private readonly prices: Prices,
  ) {
    this.along = new Track(board.along, board.across, NEAR_ALONG);
    this.across = new Track(board.across, board.along, NEAR_ACROSS);
    this.others = this.everyone = [...board.pose.keys()];
    this.near = [...this.everyone];
    for (let k = 0; k < board.count; k++) this.blocks.push(new Block(this.blocks[k - 1]));
    this.stops = [0, 0, ...this.everyone, ...this.everyone];
  }

  /** Lets the next slides of a pose run the whole length of a track. */
  lookEverywhere(pose: number, track: Track): void {
    const { axis } = track;
    track.first = 0 - axis.poseLow[pose]!;
    track.last = axis.limit - axis.poseHigh[pose]!;
    this.others = this.everyone;
    this.otherCount = this.everyone.length;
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
    const { blocks, stops, others, otherCount } = this;
    const { axis, cross, first, last } = track;
    const { at, cells, origins } = axis;
    const { at: crossAt, cells: crossCells, origins: crossOrigins, low, high, poseLow } = cross;
    const { pose: poseOf, count } = this.board;
    const prices = this.prices.ofPair;
    const bias = BIAS;
    const poses = poseLow.length;
    const bottom = line + poseLow[pose]!;
    const top = line + cross.poseHigh[pose]!;

    stops[0] = first;
    stops[1] = last;
    let stopCount = first < last ? 2 : 1;
    let blockCount = 0;
    let lastBlock: Block | undefined;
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
      const block = (lastBlock = blocks[blockCount++]!);
      block.from = from;
      block.to = to;
      block.price = prices[piece * count + other]!;
      block.ahead = crossOrigins[ahead]! - anchor;
      block.behind = crossOrigins[behind]! + anchor;
      block.offset = offset;
    }
    this.blockCount = blockCount;

    let best = start;
    for (let s = 0; s < stopCount && bound > 0; s++) {
      const place = stops[s]!;
      let cost = 0;
      let block = lastBlock;
      for (; block !== undefined; block = block.previous) {
        if (place <= block.from || place >= block.to) continue;
        const offset = block.offset;
        const up = crossCells[block.ahead + place]! - offset;
        const down = crossCells[block.behind - place]! + offset;
        let depth = (up < down ? up : down) - bias;
        if (depth <= 0) continue;
        const back = place - block.from;
        if (back < depth) depth = back;
        const onward = block.to - place;
        if (onward < depth) depth = onward;
        cost += depth * block.price;
        if (cost >= bound) break;
      }
      if (block !== undefined) continue;
      bound = cost;
      best = place;
    }
    this.cost = bound;
    this.work += (60 + 2 * otherCount + 14 * blockCount + stopCount * (14 + blockCount)) / 50;
    return best;
  }

  /** The first place from `from` onwards where a pose at `y` overlaps nothing. */
  firstClear(piece: number, pose: number, y: number, from: number): number {
    this.lookEverywhere(pose, this.along);
    this.slide(piece, pose, this.along, y, 0, 0);
    this.work += this.blockCount;
    let x = Math.max(from, this.along.first);
    for (const block of this.blocks.slice(0, this.blockCount).sort((a, b) => a.from - b.from)) {
      if (block.from < x && block.to > x) x = block.to;
    }
    return x;
  }
}
