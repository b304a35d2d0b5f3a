import { lazy } from 'react';

// Start-up loads none of these.

export const BackUpButton = lazy(async () => ({ default: (await import('./BackUpButton')).BackUpButton }));
export const BackupControls = lazy(async () => ({
  default: (await import('./BackupControls')).BackupControls,
}));
export const Recovery = lazy(async () => ({ default: (await import('./Recovery')).Recovery }));
