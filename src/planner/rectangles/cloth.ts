import type { Task } from '../work';
import type { Laid } from './strip';

/** The steps of a skyline, above which all is free, as a flat list that only its `Cloth` can read. */
export type Free = number[];

/** The valley that is filled next. */
export interface Slot {
  /** Its index in the free space. */
  at: number;
  width: number;
  bottom: number;
  /** The height of the tallest box that it takes. */
  room: number;
  /** How far its sides rise. A box as tall as one of them leaves simpler free space. */
  leftWall: number;
  rightWall: number;
}

/** What the boxes that are still to be laid ask of the free space. */
export interface Demand {
  narrowest: number;
  shortest: number;
  tallest: number;
}

export interface Opening {
  free: Free;
  area: number;
  /** The boxes that stay, which may have moved down. */
  kept: readonly Laid[];
}

/** The rules by which boxes use up the strip below a ceiling. A box stands at a slot's left or its right. */
export interface Cloth {
  /** The free space above the boxes that stay. */
  around(kept: readonly Laid[], width: number, ceiling: number): Task<Opening>;
  /** Fills in `slot`, or answers false if the demand cannot be met. */
  findSlot(free: Free, demand: Demand, narrowestFirst: boolean, slot: Slot): boolean;
  /** Gives up the lowest `rise` of a slot, in place. */
  abandon(free: Free, at: number, rise: number): void;
  /** The free space that a box leaves. */
  lay(free: Free, at: number, width: number, height: number, onRight: boolean): Free;
  /** The left edge of a box that is laid so. */
  leftOf(free: Free, at: number, width: number, onRight: boolean): number;
}
