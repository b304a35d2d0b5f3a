import { later } from '../common/later';

// Start-up loads none of these.

export const BackUpButton = later('BackUpButton', () => import('./BackUpButton'));
export const BackupControls = later('BackupControls', () => import('./BackupControls'));
export const Recovery = later('Recovery', () => import('./Recovery'));
