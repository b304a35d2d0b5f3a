import { loadOnDemand } from '../common/loadOnDemand';

// These load when they are first shown, so that they do not slow the start.

export const BackUpButton = loadOnDemand('BackUpButton', () => import('./BackUpButton'));
export const BackupControls = loadOnDemand('BackupControls', () => import('./BackupControls'));
export const Recovery = loadOnDemand('Recovery', () => import('./Recovery'));
export const StoppedUpgrade = loadOnDemand('StoppedUpgrade', () => import('./StoppedUpgrade'));
