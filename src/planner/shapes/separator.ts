import type { Task } from '../work';
import { Board } from './board';
import { fill } from './fill';
import type { Arrangement, Grid } from './grid';
import { LineSearch } from './lineSearch';
import { Mover } from './mover';
import { Prices } from './prices';

/** A round counts as progress if it leaves less than this share of the least overlap so far. */
const PROGRESS = 0.98;

/** How an attempt ended: the arrangement with the least overlap, and that overlap, which is 0 on success. */
export interface Attempt {
  arrangement: Arrangement;
  loss: number;
}

/** Pushes overlapping pieces apart on a strip of fixed length, by guided local search. */
export class Separator {
  private readonly board: Board;
  private readonly prices: Prices;
  private readonly line: LineSearch;
  private readonly mover: Mover;
  /** The pieces that overlap, shuffled. */
  private readonly queue: number[] = [];

  constructor(
    grid: Grid,
    private readonly random: () => number,
  ) {
    this.board = new Board(grid);
    this.prices = new Prices(this.board);
    this.line = new LineSearch(this.board, this.prices);
    this.mover = new Mover(this.board, this.prices, this.line, random);
  }

  /** A new arrangement with no overlap. */
  *fresh(): Task<Arrangement> {
    yield* fill(this.board, this.line, this.random);
    yield this.forget();
    return this.board.snapshot();
  }

  /** Returns every price to its base, and the work that took. */
  forget(): number {
    this.mover.forget();
    return this.prices.lower(0);
  }

  /** Fits an arrangement to another length, giving up after `patience` rounds without progress. */
  *attempt(from: Arrangement, length: number, patience: number): Task<Attempt> {
    const { board, prices, mover, queue } = this;
    yield* board.restore(from, length, this.random() * from.length);
    let least: Attempt = { arrangement: from, loss: Infinity };
    this.enqueue();
    for (let idle = 0; board.overlaps > 0; idle++) {
      if (idle >= patience) return least;
      let work = 3 + board.count / 10;
      for (let k = 0; k < queue.length; k++) {
        if (board.rivals[queue[k]!]!.length > 0) work += mover.move(queue[k]!);
        // Resuming a stack of generators is slow, so small moves share a pause.
        if (work > 250) {
          yield work;
          work = 0;
        }
      }
      this.enqueue();
      work += prices.raise(queue);
      if (prices.loss < least.loss) {
        if (prices.loss < least.loss * PROGRESS) idle = 0;
        least = { arrangement: board.snapshot(), loss: prices.loss };
      }
      yield work;
    }
    board.trim();
    return { arrangement: board.snapshot(), loss: 0 };
  }

  private enqueue(): void {
    const { queue, random } = this;
    const { rivals, count } = this.board;
    let size = 0;
    for (let piece = 0; piece < count; piece++) {
      if (rivals[piece]!.length === 0) continue;
      const slot = (random() * (size + 1)) | 0;
      queue[size++] = queue[slot] ?? piece;
      queue[slot] = piece;
    }
    queue.length = size;
  }
}
