import type { ValuedBox } from './boxIndex';
import type { Skyline, SkylineRules } from './skylineRules';
import type { WidthTable } from './widthTable';

/** The costs that the beam minimises, in points. The values of the boxes laid are subtracted from them. */
export interface Costs {
  /** For a unit of area lost. */
  waste: number;
  /** For a unit of area that is likely to be lost. */
  likelyWaste: number;
  /** For a unit of a box's area that stands above the lower wall of its valley. */
  overshoot: number;
  /** For one more segment in the skyline. */
  roughness: number;
  /** For standing a box at the less promising side of its valley. It is 0 if that side is not tried. */
  otherSide: number;
}

/** The input to one run of the beam, which lays boxes between a skyline and a ceiling. */
export interface BeamSetup {
  rules: SkylineRules;
  widthTable: WidthTable;
  valuedBoxes: readonly ValuedBox[];
  skyline: Skyline;
  /** The area that may be lost before the boxes cannot fit. */
  spareArea: number;
  /** How many partial packings are kept at each depth. */
  beamWidth: number;
  narrowestFirst: boolean;
  /** Whether to try wasting a valley even though some box fits it. */
  skipsValleys: boolean;
  costs: Costs;
}

/** A partial packing. */
export interface Node {
  parent: Node | undefined;
  /** The item that was laid last. It is stored as `~item` if it stands at the right of its valley. */
  move: number;
  skyline: Skyline;
  offered: number[];
  spareArea: number;
  /** The cost so far, without waste that is only predicted. */
  cost: number;
  /** Partial packings with the same boxes and the same skyline have the same hash. */
  hash: number;
  /** Positions in the box index's three sorted lists. No item before them is still on offer. */
  narrowest: number;
  shortest: number;
  tallest: number;
  /** The valley that its children fill. */
  at: number;
  bottom: number;
  room: number;
}
