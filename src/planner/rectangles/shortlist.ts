/**
 * A move's cost and number are packed into one float, so that the engine's fast numeric sort can rank them.
 */
const MOVES = 2 ** 21;
const COST_OFFSET = 2 ** 31;
const NO_CUTOFF = 2 ** 30 - 1;

/** Keeps the cheapest of the moves that it is offered. */
export class Shortlist {
  /** Moves that cost this much or more are not worth offering. */
  cutoff = NO_CUTOFF;
  /**
   * These three lists hold, by move number, its parent node, its item and its cost without predicted waste.
   */
  readonly parents: number[] = [];
  readonly moves: number[] = [];
  readonly settledCosts: number[] = [];
  private readonly keys: Float64Array;
  private held = 0;
  private offered = 0;

  constructor(private readonly size: number) {
    this.keys = new Float64Array(2 * size);
  }

  /** Adds a move and returns the new cutoff. */
  offer(cost: number, settledCost: number, parent: number, move: number): number {
    const { keys } = this;
    const number = this.offered++;
    this.parents[number] = parent;
    this.moves[number] = move;
    this.settledCosts[number] = settledCost;
    keys[this.held++] = ((cost | 0) + COST_OFFSET) * MOVES + number;
    if (this.held === keys.length) {
      keys.sort();
      this.held = this.size;
      this.cutoff = (Math.floor(keys[this.size - 1]! / MOVES) - COST_OFFSET) | 0;
    }
    return this.cutoff;
  }

  /** Empties the list and returns the numbers of the best moves, cheapest first. */
  close(): number[] {
    const keys = this.keys.subarray(0, this.held).sort();
    const numbers: number[] = [];
    for (let i = 0, end = this.held; i < end; i++) numbers[i] = (keys[i]! % MOVES) | 0;
    this.held = this.offered = 0;
    this.cutoff = NO_CUTOFF;
    return numbers;
  }
}
