import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useIsLoftOpen } from '../screens/common/loft';
import { loadEverydayScreens } from './screens';

/** By then the dashboard is up. */
const STARTED_MS = 750;
const BETWEEN_MS = 500;

/** Draws a tab when it is first opened or, usually before that, in spare moments soon after the start. */
export function Warmed({ turn, children }: { turn: number; children: ReactNode }) {
  const isOpen = useIsLoftOpen();
  // A tab that the person has opened goes first, and the wait starts again.
  const shownTab = useNavigationState((state) => state.index);
  const [warm, setWarm] = useState(false);
  if (useIsFocused() && !warm) setWarm(true);

  useEffect(() => {
    if (!isOpen) return;
    const warmUp = () => loadEverydayScreens().then(() => startTransition(() => setWarm(true)), noop);
    const timer = setTimeout(() => void warmUp(), STARTED_MS + turn * BETWEEN_MS);
    return () => clearTimeout(timer);
  }, [isOpen, turn, shownTab]);

  return warm && children;
}
