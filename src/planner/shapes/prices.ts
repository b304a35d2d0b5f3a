import type { Board } from './board';

/** Each round, a pair that overlaps grows dearer by a step, a share, and a further share if it is the worst. */
const STEP = 0.2;
const GROWTH = 0.18;
const GROWTH_OF_WORST = 0.35;
/** The share of its price that a pair loses each round. */
const DECAY = 0.035;
/** Prices decay only this often, since most of the pairs ever raised have to be visited. */
const ROUNDS_PER_DECAY = 8;
/** Overlap between large pieces starts dearer, since they are the harder to move. */
const SIZE_POWER = 0.28;
const HIGHEST_PRICE = 1e60;

/**
 * What a cell of overlap costs each pair of pieces. Stubborn overlaps grow dear until a piece would rather
 * overlap something else, which is how the search leaves a dead end.
 */
export class Prices {
  readonly ofPair: Float64Array;
  /** The overlap at base prices when they were last raised. */
  loss = 0;
  /** A pair's base price is the product of its pieces' sizes. */
  private readonly sizes: Float64Array;
  /** The pairs above their base price, lower piece first. */
  private readonly raised: number[] = [];
  private rounds = 0;

  constructor(private readonly board: Board) {
    const { count, grid } = board;
    const cellArea = grid.along.cell * grid.across.cell;
    const sizes = (this.sizes = Float64Array.from(grid.areas, (area) => (1 + area / cellArea) ** SIZE_POWER));
    const ofPair = (this.ofPair = new Float64Array(count * count));
    for (let a = 0, pair = 0; a < count; a++) {
      const size = sizes[a]!;
      for (let b = 0; b < count; b++) ofPair[pair++] = size * sizes[b]!;
    }
  }

  /** The priced overlap of one piece, leaving out that with `ignored`. */
  costOf(piece: number, ignored: number): number {
    const { rivals, count, depths } = this.board;
    const others = rivals[piece]!;
    let cost = 0;
    for (let k = 0; k < others.length; k++) {
      const other = others[k]!;
      if (other !== ignored) cost += this.ofPair[piece * count + other]! * depths[piece * count + other]!;
    }
    return cost;
  }

  /** Ends a round, in which `pieces` are those that overlap. Returns the work done. */
  raise(pieces: number[]): number {
    const { sizes, ofPair, raised } = this;
    const { rivals, count, depths, overlaps } = this.board;
    let loss = 0;
    let worst = 0;
    for (let n = 0; n < pieces.length; n++) {
      const a = pieces[n]!;
      const others = rivals[a]!;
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
      const others = rivals[a]!;
      for (let k = 0; k < others.length; k++) {
        const b = others[k]!;
        if (b < a) continue;
        const pair = a * count + b;
        const base = sizes[a]! * sizes[b]!;
        const price = ofPair[pair]!;
        if (price === base) raised.push(pair);
        if (price > HIGHEST_PRICE) continue;
        const growth = GROWTH + (GROWTH_OF_WORST * depths[pair]! * base) / worst;
        ofPair[pair] = ofPair[b * count + a] = price * (1 + growth) + base * STEP;
      }
    }
    this.loss = loss;
    const decaying = ++this.rounds % ROUNDS_PER_DECAY === 0;
    return 1 + overlaps + (decaying ? this.lower((1 - DECAY) ** ROUNDS_PER_DECAY) : 0);
  }

  /** Multiplies every price by `share`, down to its base. Returns the work done. */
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
      const price = ofPair[pair]! * share;
      if (price > base) raised[kept++] = pair;
      ofPair[pair] = ofPair[b * count + a] = price > base ? price : base;
    }
    raised.length = kept;
    return visited / 4;
  }
}
