import { mean, meanBy } from 'es-toolkit/math';

import { PENALTIES } from '../config';
import type { Coroutine } from '../work';
import type { Arrangement, Grid, GridAxis } from './grid';
import { BIAS } from './noFit';

/** This position is far outside any strip, so a hidden piece overlaps nothing. */
const OFF_BOARD = 1 << 29;

/** A length in cells that no arrangement reaches. */
export const ENDLESS = 1 << 28;

/**
 * Where one piece lies on one axis. Spans are linked into lists, because an interpreter reads a field and
 * follows a link far faster than it indexes an array.
 */
export class Span {
  pose = 0;
  /** The piece's anchor, and the extent of its box. */
  at = OFF_BOARD;
  low = OFF_BOARD;
  high = OFF_BOARD;
  /** The same piece on the other axis. */
  cross: Span = this;
  /** The next piece that is near the one being moved. */
  nextNear: Span | null = null;

  // The rest describes the stretch of a line on which the moving piece may overlap this one.
  from = 0;
  to = 0;
  weight = 0;
  /** Adding a place on the line to these gives the table entries for escaping to either side of the line. */
  ahead = 0;
  behind = 0;
  /** How far the line passes from the anchor. */
  offset = 0;
  nextMet: Span | null = null;

  constructor(
    readonly piece: number,
    readonly next: Span | null,
  ) {}
}

export interface Axis extends Omit<GridAxis, 'exact'> {
  spans: Span[];
  /** The size of the strip. */
  limit: number;
  /** The depth that one cell of overlap counts as. */
  scale: number;
}

/** This leaves room for the scale across to be a whole number too. */
const SCALE_ALONG = 4;

const meanExtent = ({ cell, poseLow, poseHigh }: GridAxis, { choices }: Grid) =>
  cell * meanBy(choices, ([pose]) => poseHigh[pose!]! - poseLow[pose!]!);

function axisOn(axis: GridAxis, count: number, limit: number, scale: number): Axis {
  const { cells, origins, cell, poseLow, poseHigh } = axis;
  const spans: Span[] = [];
  for (let piece = count - 1; piece >= 0; piece--) spans.push(new Span(piece, spans.at(-1) ?? null));
  return { cells, origins, cell, poseLow, poseHigh, limit, scale, spans: spans.reverse() };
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
  /** For each piece, those that it overlaps. */
  readonly overlapping: number[][];
  /** For each pair that overlaps, its penetration depth: the shortest move along or across that parts it. */
  readonly depths: Int32Array;
  /** Every depth has this added, so that one deep overlap costs less than several shallow ones. */
  readonly extraDepth: number;
  overlaps = 0;
  /** The work of one `put`. */
  readonly putWork: number;

  constructor(readonly grid: Grid) {
    this.movable = grid.choices.length;
    const count = (this.count = this.movable + grid.fixed.length);
    const slenderness = meanExtent(grid.along, grid) / meanExtent(grid.across, grid);
    const ratio = (slenderness ** PENALTIES.slendernessPower * grid.across.cell) / grid.along.cell;
    const scaleAcross = Math.max(1, Math.round(SCALE_ALONG * ratio));
    this.along = axisOn(grid.along, count, 0, SCALE_ALONG);
    this.across = axisOn(grid.across, count, grid.width, scaleAcross);
    this.along.spans.forEach((span, piece) => {
      span.cross = this.across.spans[piece]!;
      span.cross.cross = span;
    });
    this.overlapping = Array.from({ length: count }, () => []);
    this.depths = new Int32Array(count * count);
    const meanSize = Math.sqrt(mean(grid.areas) / (grid.along.cell * grid.across.cell));
    this.extraDepth = (PENALTIES.extraDepth * meanSize * Math.sqrt(SCALE_ALONG * scaleAcross)) | 0;
    this.putWork = 4 + count / 20;
    grid.fixed.forEach(({ pose, x, y }, k) => this.show(this.movable + k, pose, x, y));
  }

  /** Hides a piece while other places are tried for it. Its overlaps stay on record. */
  hide(piece: number): void {
    const span = this.along.spans[piece]!;
    span.low = span.cross.low = OFF_BOARD;
  }

  /** Shows a hidden piece, without recording its overlaps. */
  show(piece: number, pose: number, x: number, y: number): void {
    const { along, across } = this;
    const span = along.spans[piece]!;
    const { cross } = span;
    span.pose = cross.pose = pose;
    span.at = x;
    cross.at = y;
    span.low = x + along.poseLow[pose]!;
    span.high = x + along.poseHigh[pose]!;
    cross.low = y + across.poseLow[pose]!;
    cross.high = y + across.poseHigh[pose]!;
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
    const { poseLow } = along;
    const left = x + poseLow[pose]!;
    const right = x + along.poseHigh[pose]!;
    const bottom = y + across.poseLow[pose]!;
    const top = y + across.poseHigh[pose]!;
    const poses = poseLow.length;
    const bias = BIAS;
    for (let span: Span | null = along.spans[0]!; span !== null; span = span.next) {
      if (span.low >= right || span.high <= left) continue;
      const { cross } = span;
      if (cross.low >= top || cross.high <= bottom) continue;
      const theirs = span.pose;
      const ahead = theirs * poses + pose;
      const behind = pose * poses + theirs;
      const dx = x - span.at;
      const dy = y - cross.at;
      const up = across.cells[across.origins[ahead]! + dx]! - dy;
      if (up <= bias) continue;
      const down = across.cells[across.origins[behind]! - dx]! + dy;
      if (down <= bias) continue;
      const onward = along.cells[along.origins[ahead]! + dy]! - dx;
      const back = along.cells[along.origins[behind]! - dy]! + dx;
      const depth = Math.min(
        ((up < down ? up : down) - bias) * across.scale,
        ((onward < back ? onward : back) - bias) * along.scale,
      );
      if (depth <= 0) continue;
      const other = span.piece;
      depths[piece * count + other] = depths[other * count + piece] = depth + this.extraDepth;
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
    const { count, along } = this;
    const [pose, x, y] = [new Int32Array(count), new Int32Array(count), new Int32Array(count)];
    for (let span: Span | null = along.spans[0]!, piece = 0; span !== null; span = span.next, piece++) {
      pose[piece] = span.pose;
      x[piece] = span.at;
      y[piece] = span.cross.at;
    }
    return { pose, x, y, length: along.limit };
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
    this.along.limit = Math.max(...this.along.spans.slice(0, this.movable).map((span) => span.high));
  }
}
