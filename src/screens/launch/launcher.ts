import { createContext, useContext } from 'react';
import type { Launcher } from '../../stores/launcher';

export const LauncherContext = createContext<Launcher | null>(null);

/** Null in the sample loft, which so has no way to reach the real records or their backups. */
export const useLauncher = () => useContext(LauncherContext);
