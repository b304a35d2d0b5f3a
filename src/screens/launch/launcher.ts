import { createContext, useContext } from 'react';
import type { Launcher } from '../../stores/launcher';

export const LauncherContext = createContext<Launcher | null>(null);

/** Null in the sample loft, so that it cannot reach the real records or their backups. */
export const useLauncher = () => useContext(LauncherContext);
