import type { Point } from '../geometry';

// A panel as it is marked out. Points are `[along, across]` the roll, in millimetres.

export const FINISHES = ['seam', 'hem', 'raw'] as const;
export const MARK_KINDS = ['seam line', 'notch', 'hole', 'grain line', 'guide'] as const;

export type Finish = (typeof FINISHES)[number];

/** One stretch of the finished line. The two sides of a seam have the same name. */
export interface Edge {
  name: string;
  finish: Finish;
  /** How far the cut line lies outside this edge. */
  allowanceMm: number;
  points: Point[];
}

/** Something to draw on the cloth. A notch is one point; the others are lines through their points. */
export interface Mark {
  kind: (typeof MARK_KINDS)[number];
  points: Point[];
  label?: string;
}

export interface Pattern {
  /** The finished line: each edge starts where the one before it ends. */
  edges: Edge[];
  marks: Mark[];
  /** It follows from the edges. Its bounds start from 0 on both axes, and are what the panel takes from the roll. */
  cutLine: Point[];
}
