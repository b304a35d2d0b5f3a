/** A cost and a move's number share one float, so that the engine's own numeric sort can rank them. */
const MOVES = 2 ** 21;
const COST_OFFSET = 2 ** 31;
const NO_CUTOFF = 2 ** 30 - 1;

/** Keeps the cheapest of the moves that it is offered. */
export class Shortlist {
  /** Moves that cost this much or more are not worth offering. */
  cutoff = NO_CUTOFF;
  /** For each move, by its number: the node that it starts from, what it does, and the cost that it passes on. */
  readonly parents: number[] = [];
  readonly moves: number[] = [];
  readonly lastingCosts: number[] = [];
  private readonly keys: Float64Array;
  private held = 0;
  private offered = 0;

  constructor(private readonly size: number) {
    this.keys = new Float64Array(2 * size);
  }

  /** Answers the new cutoff. */
  offer(cost: number, lastingCost: number, parent: number, move: number): number {
    const { keys } = this;
    const number = this.offered++;
    this.parents[number] = parent;
    this.moves[number] = move;
    this.lastingCosts[number] = lastingCost;
    keys[this.held++] = ((cost | 0) + COST_OFFSET) * MOVES + number;
    if (this.held === keys.length) {
      keys.sort();
      this.held = this.size;
      this.cutoff = (Math.floor(keys[this.size - 1]! / MOVES) - COST_OFFSET) | 0;
    }
    return this.cutoff;
  }

  /** Empties the list, and answers the numbers of the best moves, cheapest first. */
  close(): number[] {
    const keys = this.keys.subarray(0, this.held).sort();
    const numbers: number[] = [];
    for (let i = 0, end = this.held; i < end; i++) numbers[i] = (keys[i]! % MOVES) | 0;
    this.held = this.offered = 0;
    this.cutoff = NO_CUTOFF;
    return numbers;
  }
}
