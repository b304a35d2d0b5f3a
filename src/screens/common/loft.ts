import { useFocusEffect } from '@react-navigation/native';
import { createContext, useContext, useEffect, useMemo } from 'react';
import type { Live } from '../../stores/live';
import type { Loft, QueryArguments, QueryName } from '../../stores/loft';
import { useRequired } from '../../ui/required';

export const LoftContext = createContext<Loft | null>(null);

export const useIsLoftOpen = () => useContext(LoftContext) !== null;

export const useLoft = () => useRequired(LoftContext, 'LoftProvider');

/** Keeps an answer current at once while its screen is on show, and straight after otherwise. Use it inside an `observer`. */
export function useWatched<Value>(live: Live<Value>): Live<Value> {
  // Asking now, rather than after the first paint, lets the database work while React does.
  const watch = useMemo(() => live.catchUp().watch, [live]);
  useFocusEffect(watch);
  useEffect(() => live.keep(), [live]);
  return live;
}

export function useLive<Name extends QueryName>(name: Name, ...args: QueryArguments<Name>) {
  const loft = useLoft();
  const key = JSON.stringify(args);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the arguments
  return useWatched(useMemo(() => loft.live(name, ...args), [loft, name, key]));
}
