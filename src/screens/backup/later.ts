import { lazy } from 'react';

// One module holds all three, because what two late modules share is loaded at start-up.
const load = () => import('./controls');

export const BackUpButton = lazy(async () => ({ default: (await load()).BackUpButton }));
export const BackupControls = lazy(async () => ({ default: (await load()).BackupControls }));
export const Recovery = lazy(async () => ({ default: (await load()).Recovery }));
