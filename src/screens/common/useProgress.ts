import { useCallback, useEffect, useRef, useState } from 'react';
import type { Progress } from '../../longWork';
import { logError } from '../../platform/log';

export type LongWork = (progress: Progress) => Promise<void>;

/** Runs one piece of long work at a time. After a cancel or an unmount, its next report of progress throws. */
export function useProgress() {
  const [percent, setPercent] = useState<number | null>(null);
  const current = useRef<AbortController | null>(null);

  const cancel = useCallback(() => {
    current.current?.abort();
    current.current = null;
    setPercent(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  async function start(work: LongWork, onFailure: () => void) {
    if (current.current) return;
    const { signal } = (current.current = new AbortController());
    setPercent(0);
    try {
      await work((share) => {
        if (signal.aborted) throw new Error('Cancelled');
        setPercent(Math.floor(100 * share));
      });
    } catch (error) {
      if (signal.aborted) return;
      logError('Doing long work', error);
      onFailure();
    }
    if (!signal.aborted) cancel();
  }

  return { percent, start, cancel };
}
