import { useEffect, useState } from 'react';
import { Refusal } from '../../files/input';

/** Long enough for the busy state to be drawn before parsing takes the thread. */
const PAINT_MS = 40;

export interface Work<Value> {
  /** While it is busy again, the last result stays. */
  value?: Value;
  refusal?: Refusal;
  busy: boolean;
}

export const asRefusal = (error: unknown) =>
  error instanceof Refusal
    ? error
    : new Refusal('This file could not be read. Save it again and choose the new copy.');

/** Runs slow work after the next paint, and again whenever the function changes. Null is no work. */
export function useWork<Value>(work: (() => Value) | null): Work<Value> {
  const [last, setLast] = useState<{ work: unknown; value?: Value; refusal?: Refusal }>({ work: null });
  if (!work && last.work) setLast({ work });

  useEffect(() => {
    if (!work) return;
    const timer = setTimeout(() => {
      try {
        setLast({ work, value: work() });
      } catch (error) {
        setLast({ work, refusal: asRefusal(error) });
      }
    }, PAINT_MS);
    return () => clearTimeout(timer);
  }, [work]);

  return work ? { value: last.value, refusal: last.refusal, busy: last.work !== work } : { busy: false };
}
