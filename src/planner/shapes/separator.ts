import { SCHEDULE, SHRINK } from '../config';
import type { Coroutine } from '../work';
import { Board } from './board';
import { construct } from './construct';
import type { Arrangement, Grid } from './grid';
import { LineSearch } from './lineSearch';
import { Mover } from './mover';
import { Penalties } from './penalties';

const { separatorPauseWork } = SCHEDULE;
const { progressRatio } = SHRINK;

/** Where a separation ended, and whether that is clear of overlap. */
export interface Separation {
  arrangement: Arrangement;
  isClear: boolean;
}

/**
 * Pushes overlapping pieces apart on a strip of fixed length. The method follows Umetani, Yagiura, Imahori,
 * Imamichi, Nonobe and Ibaraki, "Solving the irregular strip packing problem via guided local search for
 * overlap minimization".
 */
export class Separator {
  private readonly board: Board;
  private readonly penalties: Penalties;
  private readonly line: LineSearch;
  private readonly mover: Mover;
  /** The pieces that overlap, shuffled. */
  private readonly queue: number[] = [];

  constructor(
    grid: Grid,
    private readonly random: () => number,
  ) {
    this.board = new Board(grid);
    this.penalties = new Penalties(this.board);
    this.line = new LineSearch(this.board, this.penalties);
    this.mover = new Mover(this.board, this.penalties, this.line, random);
  }

  /** A new arrangement with no overlap. */
  *fresh(): Coroutine<Arrangement> {
    yield* construct(this.board, this.line, this.random);
    yield this.resetPenalties();
    return this.board.snapshot();
  }

  /** Resets every penalty weight to its base. Returns the work done. */
  resetPenalties(): number {
    this.mover.resetFarCosts();
    return this.penalties.lower(0);
  }

  /** Fits an arrangement to another length, giving up after `patience` moves without progress. */
  *separate(from: Arrangement, length: number, patience: number): Coroutine<Separation> {
    const { board, penalties, mover, queue } = this;
    yield* board.restore(from, length, this.random() * from.length);
    let least = Infinity;
    this.enqueue();
    for (let idle = 0; board.overlaps > 0; idle += queue.length) {
      if (idle >= patience) return { arrangement: board.snapshot(), isClear: false };
      let work = 3 + board.count / 10;
      for (let k = 0; k < queue.length; k++) {
        if (board.overlapping[queue[k]!]!.length > 0) work += mover.move(queue[k]!);
        // Resuming nested generators is slow, so several small moves share one pause.
        if (work > separatorPauseWork) {
          yield work;
          work = 0;
        }
      }
      this.enqueue();
      work += penalties.raise(queue);
      if (penalties.loss < least * progressRatio) idle = 0;
      if (penalties.loss < least) least = penalties.loss;
      yield work;
    }
    board.trim();
    return { arrangement: board.snapshot(), isClear: true };
  }

  private enqueue(): void {
    const { queue, random } = this;
    const { overlapping, movable } = this.board;
    let size = 0;
    for (let piece = 0; piece < movable; piece++) {
      if (overlapping[piece]!.length === 0) continue;
      const index = (random() * (size + 1)) | 0;
      queue[size++] = queue[index] ?? piece;
      queue[index] = piece;
    }
    queue.length = size;
  }
}
