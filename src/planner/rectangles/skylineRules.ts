import type { Coroutine } from '../work';
import type { PlacedBox } from './strip';

/** The top edge of the boxes laid so far, as level segments. Only its `SkylineRules` can read the list. */
export type Skyline = number[];

/** A segment of the skyline that lies below its neighbours. The next box goes there. */
export interface Valley {
  /** The index of its level in the skyline's list. */
  at: number;
  width: number;
  bottom: number;
  /** The height of the tallest box that it takes. */
  room: number;
  /** How far its sides rise. A box as tall as one of them leaves the skyline with fewer segments. */
  leftWall: number;
  rightWall: number;
}

/** The extreme sizes among the boxes that are still to be laid. */
export interface RemainingSizes {
  narrowest: number;
  shortest: number;
  tallest: number;
}

export interface StartingSkyline {
  skyline: Skyline;
  area: number;
  /** The boxes that stay, which may have moved down. */
  kept: readonly PlacedBox[];
}

/**
 * The rules for laying boxes on a skyline below a ceiling. Free cuts and guillotine cuts each have their own.
 * A box always stands at the left or the right of a valley.
 */
export interface SkylineRules {
  /** Builds the skyline over the boxes that stay, and measures the free area above it. */
  above(kept: readonly PlacedBox[], width: number, ceiling: number): Coroutine<StartingSkyline>;
  /** Writes the next valley into `valley`. Returns false if the remaining boxes cannot fit. */
  findValley(skyline: Skyline, remaining: RemainingSizes, narrowestFirst: boolean, valley: Valley): boolean;
  /** Raises a valley by `rise`, wasting the area below. It changes the skyline in place. */
  abandon(skyline: Skyline, at: number, rise: number): void;
  /** Returns a new skyline with a box laid in the valley. */
  lay(skyline: Skyline, at: number, width: number, height: number, onRight: boolean): Skyline;
  /** Returns where the left edge of such a box lies. */
  leftOf(skyline: Skyline, at: number, width: number, onRight: boolean): number;
}
