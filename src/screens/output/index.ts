import { loadOnDemand } from '../common/loadOnDemand';

/** The sheet that plots, labels or prints a plan, a panel, a project or a roll. */
export const Output = loadOnDemand('Output', () => import('./Output'));
