import type { Wanted } from './catalogue';
import type { Cloth, Free } from './cloth';
import type { Grid } from './grid';

/** What the beam minimises, in whole points, besides the worth of the boxes still to be laid. */
export interface Costs {
  /** For a unit of area lost. */
  waste: number;
  /** For a unit of area that is likely to be lost. */
  likelyWaste: number;
  /** For a unit of a box's area that stands above the lower wall of its slot. */
  overshoot: number;
  /** For one more step in the skyline. */
  roughness: number;
  /** For standing a box at the less promising side of its slot; 0 if that is not tried. */
  otherSide: number;
}

/** One try at laying boxes in the free space below a ceiling. */
export interface Attempt {
  cloth: Cloth;
  grid: Grid;
  wanted: readonly Wanted[];
  free: Free;
  /** The area that may be lost before the boxes cannot fit. */
  slack: number;
  /** How many part-built layouts are carried forward. */
  breadth: number;
  narrowestFirst: boolean;
  /** Whether to try giving up a slot that some box fits. */
  skipsSlots: boolean;
  costs: Costs;
}

/** A part-built layout. */
export interface Node {
  parent: Node | undefined;
  /** The item that was laid last, or its complement if it stands at the right of its slot. */
  move: number;
  free: Free;
  offered: number[];
  slack: number;
  /** Leaves out the waste that is only foreseen. */
  cost: number;
  /** The same for layouts that hold the same boxes under the same outline. */
  hash: number;
  /** How far each of the catalogue's sorted lists is known to be used up. */
  narrowest: number;
  shortest: number;
  tallest: number;
  /** The slot that its children fill. */
  at: number;
  bottom: number;
  room: number;
}
