import { loadOnDemand } from '../common/loadOnDemand';

// Start-up loads none of these.

export const BackUpButton = loadOnDemand('BackUpButton', () => import('./BackUpButton'));
export const BackupControls = loadOnDemand('BackupControls', () => import('./BackupControls'));
export const Recovery = loadOnDemand('Recovery', () => import('./Recovery'));
export const StoppedUpgrade = loadOnDemand('StoppedUpgrade', () => import('./StoppedUpgrade'));
