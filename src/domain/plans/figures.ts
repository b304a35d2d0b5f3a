import { fitsAcross } from '../calculators';
import type { Length } from '../lengths';
import { layRows, lengthOfRows } from '../rows';
import type { PlanPanel } from './options';

/** What the panels would take without a plan. It is null if one of them fits the roll only when turned. */
export const unplannedLength = (panels: readonly PlanPanel[], rollWidth: Length): Length | null =>
  panels.every((panel) => fitsAcross(panel, rollWidth)) ? lengthOfRows(layRows(panels, rollWidth)) : null;
