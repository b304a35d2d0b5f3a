import { PENALTIES } from '../config';
import type { Board } from './board';

const { baseIncrease, growth, worstGrowth, decay, roundsPerDecay, areaPower } = PENALTIES;

/** Weights and costs are small whole numbers, because an interpreter allocates memory for any other number. */
export const MAX_COST = 2 ** 30 - 1;
const MAX_WEIGHT = 2 ** 23;
const LARGEST_SIZE = 20;

/**
 * The penalty weights of guided local search, which say what a unit of depth costs each pair of pieces. An
 * overlap that persists gains weight until a piece would rather overlap something else, and so the search
 * leaves a dead end. As in sparrow (`update_weights` in src/quantify/tracker.rs), a weight grows with its
 * overlap's share of the worst, and decays towards its base.
 */
export class Penalties {
  readonly ofPair: Int32Array;
  /** The total overlap at base weights, as of the last call to `raise`. */
  loss = 0;
  /** A pair's base weight is the product of its pieces' sizes. */
  private readonly sizes: Int32Array;
  /** The pairs that are above their base weight, each numbered with its lower piece first. */
  private readonly raised: number[] = [];
  private rounds = 0;

  constructor(private readonly board: Board) {
    const { count, grid } = board;
    const largest = Math.max(...grid.areas);
    // A fixed piece never gives way, so it weighs as much as the largest piece however small it is.
    const areas = grid.areas.concat(grid.fixed.map(() => largest));
    const sizes = (this.sizes = Int32Array.from(areas, (area) =>
      Math.max(3, 0.5 + LARGEST_SIZE * (area / largest) ** areaPower),
    ));
    const ofPair = (this.ofPair = new Int32Array(count * count));
    for (let a = 0, pair = 0; a < count; a++) {
      const size = sizes[a]!;
      for (let b = 0; b < count; b++) ofPair[pair++] = size * sizes[b]!;
    }
  }

  /** Returns the weighted overlap of one piece with all others except `ignored`. */
  costOf(piece: number, ignored: number): number {
    const { overlapping, count, depths } = this.board;
    const others = overlapping[piece]!;
    let cost = 0;
    for (let k = 0; k < others.length; k++) {
      const other = others[k]!;
      if (other !== ignored) cost += this.ofPair[piece * count + other]! * depths[piece * count + other]!;
    }
    return cost;
  }

  /** Raises the weights at the end of a round. `pieces` lists those that overlap. Returns the work done. */
  raise(pieces: number[]): number {
    const { sizes, ofPair, raised } = this;
    const { overlapping, count, depths, overlaps } = this.board;
    let loss = 0;
    let worst = 0;
    for (let n = 0; n < pieces.length; n++) {
      const a = pieces[n]!;
      const others = overlapping[a]!;
      for (let k = 0; k < others.length; k++) {
        const b = others[k]!;
        if (b < a) continue;
        const own = depths[a * count + b]! * sizes[a]! * sizes[b]!;
        loss += own;
        if (own > worst) worst = own;
      }
    }
    for (let n = 0; n < pieces.length; n++) {
      const a = pieces[n]!;
      const others = overlapping[a]!;
      for (let k = 0; k < others.length; k++) {
        const b = others[k]!;
        if (b < a) continue;
        const pair = a * count + b;
        const base = sizes[a]! * sizes[b]!;
        const weight = ofPair[pair]!;
        if (weight === base) raised.push(pair);
        if (weight > MAX_WEIGHT) continue;
        const rise = growth + (worstGrowth * depths[pair]! * base) / worst;
        ofPair[pair] = ofPair[b * count + a] = weight * (1 + rise) + base * baseIncrease;
      }
    }
    this.loss = loss;
    const decaying = ++this.rounds % roundsPerDecay === 0;
    return 1 + overlaps + (decaying ? this.lower((1 - decay) ** roundsPerDecay) : 0);
  }

  /** Multiplies every weight by `share`, but keeps it at or above its base. Returns the work done. */
  lower(share: number): number {
    const { sizes, ofPair, raised } = this;
    const { count } = this.board;
    const visited = raised.length;
    let kept = 0;
    for (let k = 0; k < visited; k++) {
      const pair = raised[k]!;
      const b = pair % count;
      const a = (pair - b) / count;
      const base = sizes[a]! * sizes[b]!;
      const weight = (ofPair[pair]! * share) | 0;
      if (weight > base) raised[kept++] = pair;
      ofPair[pair] = ofPair[b * count + a] = weight > base ? weight : base;
    }
    raised.length = kept;
    return visited / 4;
  }
}
