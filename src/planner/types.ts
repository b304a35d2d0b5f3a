import type { Outline, Placement, Rotation } from '../geometry';

export interface Piece {
  /** The cut line, allowances included. */
  outline: Outline;
  rotations: readonly Rotation[];
}

/** A rectangle of cloth that no piece may cover. It is `l` long from `x` and `w` wide from `y`. */
export interface Flaw {
  /** From the free end. It is negative if the flaw is partly cut away. */
  x: number;
  /** From the near edge. */
  y: number;
  l: number;
  w: number;
}

/** One instance of the strip packing problem. All lengths are in millimetres. */
export interface Problem {
  /** The width of the cloth. */
  width: number;
  pieces: readonly Piece[];
  /** The least distance between two pieces. */
  gap?: number;
  /** Cloth left clear along each selvedge. */
  margin?: number;
  /**
   * Asks for guillotine cuts, which each run right across what is left. Pieces are laid as bounding boxes.
   */
  straightCuts?: boolean;
  /** Each is treated as a piece that cannot move, so pieces keep the gap from it too. */
  flaws?: readonly Flaw[];
}

export interface Layout {
  /** One for each piece of the problem, in the same order. */
  placements: readonly Placement[];
  /** From the free end to the furthest point of a piece. */
  length: number;
}

/** A search that the caller drives, so that it repeats exactly for a seed and a number of steps. */
export interface Search {
  /** Searches for about two milliseconds. */
  step(): void;
  /** The shortest layout so far. It is a new object each time it improves. */
  readonly best: Layout;
  /** True once no shorter layout can exist. */
  readonly finished: boolean;
}
