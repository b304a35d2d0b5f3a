import { MOVES } from '../config';
import { type Board, clamp } from './board';
import type { LineSearch } from './lineSearch';
import { MAX_COST, type Penalties } from './penalties';

const { maxSlides, firstSlideCutoff, laterSlideCutoff, turnChance, farLines, farAlongShare, farThreshold } =
  MOVES;
const { swaps, largerShare, similarSizeBias, partnerDraws, swapThreshold, farCostFall, farCostRise } = MOVES;

/** Moves one overlapping piece to where it costs less. That may be near by, far off, or another's place. */
export class Mover {
  /** The best place found so far for the piece being moved. */
  private pose = 0;
  private x = 0;
  private y = 0;
  private cost = MAX_COST;
  private readonly usualFarCost: Float64Array;
  private readonly partners: number[][] = [];

  constructor(
    private readonly board: Board,
    private readonly penalties: Penalties,
    private readonly line: LineSearch,
    private readonly random: () => number,
  ) {
    this.usualFarCost = new Float64Array(board.count);
  }

  /** Returns the work done. */
  move(piece: number): number {
    const { board, line, random } = this;
    line.work = 2 + board.putWork;
    const before = this.penalties.costOf(piece, -1);
    board.lift(piece);
    this.pose = board.along.spans[piece]!.pose;
    this.x = board.along.spans[piece]!.at;
    this.y = board.across.spans[piece]!.at;
    this.cost = MAX_COST;
    line.lookNear(this.pose, this.x, this.y);
    this.descend(piece, this.pose, this.x, this.y, before, random() < 0.5, false);
    if (this.cost > 0 && random() < turnChance) this.turn(piece);
    const usual = this.usualFarCost[piece]!;
    if (this.cost > usual * farThreshold) this.lookFar(piece);
    board.put(piece, this.pose, this.x, this.y);
    if (this.cost > usual * swapThreshold) {
      for (let left = swaps - random(); left > 0; left--) if (this.swap(piece)) break;
    }
    return line.work;
  }

  /** Forgets what far places usually cost, which is out of date once the weights are reset. */
  resetFarCosts(): void {
    this.usualFarCost.fill(0);
  }

  /**
   * Runs a coordinate descent, sliding along and across by turns from a place of known cost. It keeps the
   * result if that is the best so far, and returns the cost reached. `settled` says that the starting place
   * is already the best on the other axis.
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
    for (let slide = 0; slide < maxSlides && cost > 0; slide++) {
      const cutoff = toBeat * (settled ? laterSlideCutoff : firstSlideCutoff);
      const bound = cost < cutoff ? cost : cutoff;
      if (along) x = line.slide(piece, pose, line.along, y, x, bound);
      else y = line.slide(piece, pose, line.across, x, y, bound);
      if (line.cost >= (settled ? bound : cutoff)) break;
      cost = line.cost;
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

  private tryAt(piece: number, pose: number, x: number, y: number, sameBox: boolean): void {
    const { board } = this;
    if (!board.holds(pose)) return;
    x = clamp(board.along, pose, x);
    y = clamp(board.across, pose, y);
    this.line.lookNear(pose, x, y, sameBox);
    this.descend(piece, pose, x, y, MAX_COST, this.random() < 0.5, false);
  }

  private turn(piece: number): void {
    const poses = this.board.grid.choices[piece]!;
    if (poses.length === 1) return;
    const skip = 1 + ((this.random() * (poses.length - 1)) | 0);
    const pose = poses[(poses.indexOf(this.pose) + skip) % poses.length]!;
    this.tryAt(piece, pose, this.x, this.y, false);
  }

  /** Searches a few random lines from end to end, and descends from the best place on them. */
  private lookFar(piece: number): void {
    const { board, line, random, usualFarCost } = this;
    const poses = board.grid.choices[piece]!;
    let least = MAX_COST;
    let bestPose = 0;
    let x = 0;
    let y = 0;
    let wasAlong = false;
    for (let left = farLines; left > 0 && least > 0; left--) {
      const pose = poses[(random() * poses.length) | 0]!;
      if (!board.holds(pose)) continue;
      const along = random() < farAlongShare;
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
    if (least === MAX_COST) return;
    line.lookNear(bestPose, x, y);
    const difference = this.descend(piece, bestPose, x, y, least, !wasAlong, true) - usualFarCost[piece]!;
    usualFarCost[piece]! += difference * (difference < 0 ? farCostFall : farCostRise);
  }

  /** Whether some pose of a hidden piece costs less than `bound` near (x, y). */
  private fitsNear(piece: number, x: number, y: number, bound: number): boolean {
    const poses = this.board.grid.choices[piece]!;
    this.cost = bound;
    // A pose and its half turn fill the same box, so the same pieces are near both.
    for (let k = 0; k < poses.length; k++) {
      this.tryAt(piece, poses[k]!, x, y, k > 0 && poses[k] === (poses[k - 1]! ^ 1));
    }
    return this.cost < bound;
  }

  /** Exchanges a piece with another if that costs less. In a full layout that is often the only way out. */
  private swap(piece: number): boolean {
    const { board, penalties, line } = this;
    const { along, across, grid } = board;
    const partners = (this.partners[piece] ??= this.partnersOf(piece));
    if (partners.length === 0) return false;
    let partner = piece;
    for (let draw = 0; draw < partnerDraws; draw++) {
      partner = partners[(this.random() ** similarSizeBias * partners.length) | 0]!;
      if (board.overlapping[partner]!.length > 0) break;
    }
    // The larger piece is tried first, because it is more likely to fail.
    const a = grid.areas[partner]! > grid.areas[piece]! ? partner : piece;
    const b = a === partner ? piece : partner;
    const poseA = board.along.spans[a]!.pose;
    const xA = along.spans[a]!.at;
    const yA = across.spans[a]!.at;
    const xB = along.spans[b]!.at;
    const yB = across.spans[b]!.at;
    const before = penalties.costOf(a, -1) + penalties.costOf(b, a);
    board.hide(a);
    board.hide(b);
    line.work += 6;
    if (this.fitsNear(a, xB, yB, Math.min(MAX_COST, before * largerShare) | 0)) {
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
    board.show(b, board.along.spans[b]!.pose, xB, yB);
    return false;
  }

  /** The pieces of other kinds, those nearest in size first. */
  private partnersOf(piece: number): number[] {
    const { choices, areas, along, across } = this.board.grid;
    const own = choices[piece]![0]!;
    const apart = (a: number, b: number) => (a > b ? a / b : b / a);
    const sizeDifference = choices.map((poses, other) => {
      const pose = poses[0]!;
      return (
        apart(1 + along.poseHigh[own]!, 1 + along.poseHigh[pose]!) *
        apart(1 + across.poseHigh[own]!, 1 + across.poseHigh[pose]!) *
        apart(1 + areas[piece]!, 1 + areas[other]!)
      );
    });
    this.line.work += 2 * choices.length;
    const others = [...choices.keys()].filter((other) => choices[other]![0] !== own);
    return others.sort((a, b) => sizeDifference[a]! - sizeDifference[b]!);
  }
}
