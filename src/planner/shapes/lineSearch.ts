import { MOVES } from '../config';
import type { Axis, Board, Span } from './board';
import { BIAS } from './noFit';
import type { Penalties } from './penalties';

/** A direction to slide in, with the places and the other pieces that a search considers. */
export class Track {
  first = 0;
  last = 0;
  /** The first of the other pieces, on the cross axis. */
  others: Span | null = null;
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
  /** Whether slides consider all the pieces, or only the near ones. */
  private everywhere = false;
  private otherCount = 0;
  private metCount = 0;

  constructor(
    private readonly board: Board,
    private readonly penalties: Penalties,
  ) {
    this.along = new Track(board.along, board.across, MOVES.nearAlong);
    this.across = new Track(board.across, board.along, MOVES.nearAcross);
  }

  /** Lets the next slides of a pose run the whole length of a track. */
  lookEverywhere(pose: number, track: Track): void {
    const { axis } = track;
    track.first = 0 - axis.poseLow[pose]!;
    track.last = axis.limit - axis.poseHigh[pose]!;
    track.others = track.cross.spans[0]!;
    this.everywhere = true;
    this.otherCount = this.board.count;
  }

  /** Keeps the next slides of a pose near to (x, y), where few pieces matter. They may be `known` already. */
  lookNear(pose: number, x: number, y: number, known = false): void {
    const { along, across } = this;
    const { spans, poseLow: toLeft, poseHigh: toRight, limit: length } = along.axis;
    const { poseLow: toBottom, poseHigh: toTop, limit: width } = across.axis;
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
    if (known) return;

    let found = 0;
    let nearAlong: Span | null = null;
    let nearAcross: Span | null = null;
    for (let span: Span | null = spans[0]!; span !== null; span = span.next) {
      if (span.low >= right || span.high <= left) continue;
      const { cross } = span;
      if (cross.low >= top || cross.high <= bottom) continue;
      span.nextNear = nearAlong;
      cross.nextNear = nearAcross;
      nearAlong = span;
      nearAcross = cross;
      found++;
    }
    along.others = nearAcross;
    across.others = nearAlong;
    this.everywhere = false;
    this.otherCount = found;
    this.work += 1 + spans.length / 20;
  }

  /** Lists the pieces that one may overlap on a track, with its anchor at `line` on the other axis. */
  private meet(piece: number, pose: number, track: Track, line: number): Span | null {
    const { everywhere } = this;
    const { axis, cross, first, last } = track;
    const { cells, origins } = axis;
    const { origins: crossOrigins, poseLow } = cross;
    const penalties = this.penalties.ofPair;
    const { count } = this.board;
    const bias = BIAS;
    const poses = poseLow.length;
    const ownPairs = piece * count;
    const ownTables = pose * poses;
    const bottom = line + poseLow[pose]!;
    const top = line + cross.poseHigh[pose]!;

    let metCount = 0;
    let met: Span | null = null;
    for (let other = track.others; other !== null; other = everywhere ? other.next : other.nextNear) {
      if (other.low >= top || other.high <= bottom) continue;
      const theirs = other.pose;
      const ahead = theirs * poses + pose;
      const offset = line - other.at;
      const anchor = other.cross.at;
      const to = anchor + cells[origins[ahead]! + offset]! - bias;
      if (to <= first) continue;
      const behind = ownTables + theirs;
      const from = anchor - cells[origins[behind]! - offset]! + bias;
      if (from >= last || from >= to) continue;
      other.from = from;
      other.to = to;
      other.weight = penalties[ownPairs + other.piece]!;
      other.ahead = crossOrigins[ahead]! - anchor;
      other.behind = crossOrigins[behind]! + anchor;
      other.offset = offset;
      other.nextMet = met;
      met = other;
      metCount++;
    }
    this.metCount = metCount;
    return met;
  }

  /** Slides a piece on a line. Returns the place that costs least, or `best` if none costs less than `bound`. */
  slide(piece: number, pose: number, track: Track, line: number, best: number, bound: number): number {
    const met = this.meet(piece, pose, track, line);
    const { first, last } = track;
    const { scale } = track.axis;
    const { cells: crossCells, scale: crossScale } = track.cross;
    const { extraDepth } = this.board;
    const bias = BIAS;
    // The places tried are the two ends of the track, and then the two ends of each stretch.
    let stops = 0;
    for (let place = first, end = last, next = met, atEnd = false; bound > 0; atEnd = !atEnd) {
      if (place >= first && place <= last) {
        stops++;
        let cost = 0;
        let other = met;
        for (; other !== null; other = other.nextMet) {
          const back = place - other.from;
          if (back <= 0) continue;
          const onward = other.to - place;
          if (onward <= 0) continue;
          const offset = other.offset;
          const up = crossCells[other.ahead + place]! - offset;
          const down = crossCells[other.behind - place]! + offset;
          const offLine = ((up < down ? up : down) - bias) * crossScale;
          if (offLine <= 0) continue;
          const onLine = (back < onward ? back : onward) * scale;
          cost += ((onLine < offLine ? onLine : offLine) + extraDepth) * other.weight;
          if (cost >= bound) break;
        }
        if (other === null) {
          bound = cost;
          best = place;
        }
      }
      if (!atEnd) place = end;
      else if (next === null) break;
      else {
        place = next.from;
        end = next.to;
        next = next.nextMet;
      }
    }
    this.cost = bound;
    const { metCount } = this;
    this.work += (60 + 2 * this.otherCount + 14 * metCount + stops * (14 + metCount)) / 50;
    return best;
  }

  /** The first place from `from` onwards where a pose at `y` overlaps nothing. */
  firstClear(piece: number, pose: number, y: number, from: number): number {
    this.lookEverywhere(pose, this.along);
    const met: Span[] = [];
    for (let other = this.meet(piece, pose, this.along, y); other !== null; other = other.nextMet)
      met.push(other);
    this.work += 1 + this.otherCount / 25 + 1.3 * met.length;
    let x = Math.max(from, this.along.first);
    for (const other of met.sort((a, b) => a.from - b.from)) if (other.from < x && other.to > x) x = other.to;
    return x;
  }
}
