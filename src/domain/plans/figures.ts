import { cutLength, fitsAcross } from '../calculators';
import { totalOf, type Length } from '../lengths';
import { layRows, lengthOfRows } from '../rows';
import type { PlanPanel } from './options';

/** The lengths that a plan is compared with. */
export interface Unplanned {
  inRows: Length;
  oneByOne: Length;
}

/** What the panels would take without a plan. It is null if one of them fits the roll only when turned. */
export const unplannedLengths = (panels: readonly PlanPanel[], rollWidth: Length): Unplanned | null =>
  panels.every((panel) => fitsAcross(panel, rollWidth))
    ? { inRows: lengthOfRows(layRows(panels, rollWidth)), oneByOne: totalOf(panels, cutLength) }
    : null;
