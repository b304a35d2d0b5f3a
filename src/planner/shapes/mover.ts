import { type Board, clamp } from './board';
import type { LineSearch } from './lineSearch';
import type { Prices } from './prices';

/** The most slides in one descent. */
const SLIDES = 3;
/** A trial is dropped if it costs this many times too much after its first slide, or after a later one. */
const HOPELESS_AT_FIRST = 3;
const HOPELESS_LATER = 2;
const TURN_CHANCE = 0.3;
/** Lines tried in one look round the whole strip, and the share of them that run along it. */
const FAR_LINES = 5;
const ALONG_SHARE = 0.8;
const SWAPS = 1.7;
/** Above 1, a swap favours pieces of a like size. */
const LIKENESS = 1.8;
/** A mate that overlaps too has something to gain, so a few are drawn in hope of one. */
const DRAWS = 4;
/** A piece looks far, or swaps, only once it costs this share of what a far place usually does. */
const WORTH_LOOKING = 0.75;
const WORTH_SWAPPING = 0.15;

/** Moves one overlapping piece to wherever it costs less: near by, far off, or in another's place. */
export class Mover {
  /** The outcome of the last trial. */
  private pose = 0;
  private x = 0;
  private y = 0;
  private cost = Infinity;
  private readonly usualFarCost: Float64Array;
  private readonly mates: number[][] = [];

  constructor(
    private readonly board: Board,
    private readonly prices: Prices,
    private readonly line: LineSearch,
    private readonly random: () => number,
  ) {
    this.usualFarCost = new Float64Array(board.count);
  }

  /** Returns the work done. */
  move(piece: number): number {
    const { board, line, random } = this;
    line.work = 2 + board.putWork;
    const before = this.prices.costOf(piece, -1);
    board.lift(piece);
    this.pose = board.pose[piece]!;
    this.x = board.along.at[piece]!;
    this.y = board.across.at[piece]!;
    this.cost = Infinity;
    this.descend(piece, this.pose, this.x, this.y, before, random() < 0.5, false);
    if (this.cost > 0 && random() < TURN_CHANCE) this.turn(piece);
    const usual = this.usualFarCost[piece]!;
    if (this.cost > usual * WORTH_LOOKING) this.lookFar(piece);
    board.put(piece, this.pose, this.x, this.y);
    if (this.cost > usual * WORTH_SWAPPING) {
      for (let left = SWAPS - random(); left > 0; left--) if (this.swap(piece)) break;
    }
    return line.work;
  }

  /** Forgets what far places cost, for when prices fall. */
  forget(): void {
    this.usualFarCost.fill(0);
  }

  /**
   * Slides along and across by turns from a place of known cost, and keeps the outcome if it beats the last.
   * `settled` says that the place is already the best on the other axis. Returns the cost reached.
   */
  private descend(
    piece: number,
    pose: number,
    x: number,
    y: number,
    cost: number,
    along: boolean,
    settled: boolean,
  ): number {
    const { line, cost: toBeat } = this;
    line.lookNear(pose, x, y);
    for (let slide = 0; slide < SLIDES && cost > 0; slide++) {
      if (along) x = line.slide(piece, pose, line.along, y, x, cost);
      else y = line.slide(piece, pose, line.across, x, y, cost);
      if (settled && line.cost >= cost) break;
      cost = line.cost;
      if (cost > toBeat * (settled ? HOPELESS_LATER : HOPELESS_AT_FIRST)) break;
      settled = true;
      along = !along;
    }
    if (cost < toBeat) {
      this.pose = pose;
      this.x = x;
      this.y = y;
      this.cost = cost;
    }
    return cost;
  }

  private tryAt(piece: number, pose: number, x: number, y: number, along: boolean): void {
    const { board } = this;
    if (!board.holds(pose)) return;
    this.descend(
      piece,
      pose,
      clamp(board.along, pose, x),
      clamp(board.across, pose, y),
      Infinity,
      along,
      false,
    );
  }

  private turn(piece: number): void {
    const poses = this.board.grid.choices[piece]!;
    if (poses.length === 1) return;
    const skip = 1 + ((this.random() * (poses.length - 1)) | 0);
    const pose = poses[(poses.indexOf(this.pose) + skip) % poses.length]!;
    this.tryAt(piece, pose, this.x, this.y, this.random() < 0.5);
  }

  /** Searches a few random lines from end to end, and descends from the best place on them. */
  private lookFar(piece: number): void {
    const { board, line, random, usualFarCost } = this;
    const poses = board.grid.choices[piece]!;
    let least = Infinity;
    let bestPose = 0;
    let x = 0;
    let y = 0;
    let wasAlong = false;
    for (let left = FAR_LINES; left > 0 && least > 0; left--) {
      const pose = poses[(random() * poses.length) | 0]!;
      if (!board.holds(pose)) continue;
      const along = random() < ALONG_SHARE;
      const track = along ? line.along : line.across;
      const at = clamp(track.cross, pose, (random() * track.cross.limit) | 0);
      line.lookEverywhere(pose, track);
      const place = line.slide(piece, pose, track, at, 0, least);
      if (line.cost >= least) continue;
      least = line.cost;
      bestPose = pose;
      x = along ? place : at;
      y = along ? at : place;
      wasAlong = along;
    }
    if (least === Infinity) return;
    const surprise = this.descend(piece, bestPose, x, y, least, !wasAlong, true) - usualFarCost[piece]!;
    // It falls fast and rises slowly, so that it follows the better finds.
    usualFarCost[piece]! += surprise * (surprise < 0 ? 0.5 : 0.1);
  }

  /** Whether some pose of a hidden piece costs less than `bound` near (x, y). */
  private fitsNear(piece: number, x: number, y: number, bound: number): boolean {
    const poses = this.board.grid.choices[piece]!;
    this.cost = bound;
    for (let k = 0; k < poses.length; k++) this.tryAt(piece, poses[k]!, x, y, false);
    return this.cost < bound;
  }

  /** Exchanges a piece with another if that costs less. In a full layout that is often the only way out. */
  private swap(piece: number): boolean {
    const { board, prices, line } = this;
    const { along, across, grid } = board;
    const mates = (this.mates[piece] ??= this.matesOf(piece));
    if (mates.length === 0) return false;
    let mate = piece;
    for (let draw = 0; draw < DRAWS; draw++) {
      mate = mates[(this.random() ** LIKENESS * mates.length) | 0]!;
      if (board.rivals[mate]!.length > 0) break;
    }
    // The larger goes first, since it is the likelier to fail.
    const a = grid.areas[mate]! > grid.areas[piece]! ? mate : piece;
    const b = a === mate ? piece : mate;
    const poseA = board.pose[a]!;
    const xA = along.at[a]!;
    const yA = across.at[a]!;
    const xB = along.at[b]!;
    const yB = across.at[b]!;
    const before = prices.costOf(a, -1) + prices.costOf(b, a);
    board.hide(a);
    board.hide(b);
    line.work += 6;
    if (this.fitsNear(a, xB, yB, before)) {
      const { pose, x, y } = this;
      board.show(a, pose, x, y);
      if (this.fitsNear(b, xA, yA, before - this.cost)) {
        board.lift(a);
        board.lift(b);
        board.put(a, pose, x, y);
        board.put(b, this.pose, this.x, this.y);
        line.work += 2 * board.putWork;
        return true;
      }
    }
    board.show(a, poseA, xA, yA);
    board.show(b, board.pose[b]!, xB, yB);
    return false;
  }

  /** The pieces of other kinds, those nearest in size first. */
  private matesOf(piece: number): number[] {
    const { choices, areas, along, across } = this.board.grid;
    const own = choices[piece]![0]!;
    const apart = (a: number, b: number) => (a > b ? a / b : b / a);
    const unlikeness = choices.map((poses, other) => {
      const pose = poses[0]!;
      return (
        apart(1 + along.poseHigh[own]!, 1 + along.poseHigh[pose]!) *
        apart(1 + across.poseHigh[own]!, 1 + across.poseHigh[pose]!) *
        apart(1 + areas[piece]!, 1 + areas[other]!)
      );
    });
    this.line.work += 2 * choices.length;
    const others = [...choices.keys()].filter((other) => choices[other]![0] !== own);
    return others.sort((a, b) => unlikeness[a]! - unlikeness[b]!);
  }
}
