import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { addDays, dayOf, startOf } from '../../domain/days';

/** Turns over at midnight, and when the app comes back from the background. */
export function useToday() {
  const [today, setToday] = useState(() => dayOf(Date.now()));
  useEffect(() => {
    const look = () => setToday(dayOf(Date.now()));
    const timer = setTimeout(look, +startOf(addDays(today, 1)) - Date.now() + 1000);
    const waking = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      waking?.remove();
    };
  }, [today]);
  return today;
}
