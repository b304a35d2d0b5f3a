import { useCallback, useEffect, useRef, useState } from 'react';
import { logError } from '../../platform/log';

/** `progress` takes a share from 0 to 1, and throws once the job is cancelled. */
export type Work = (progress: (share: number) => void, signal: AbortSignal) => Promise<void>;

/** One long job at a time. Cancelling it, or leaving, stops it at its next report of progress. */
export function useProgress() {
  const [percent, setPercent] = useState<number | null>(null);
  const current = useRef<AbortController | null>(null);

  const cancel = useCallback(() => {
    current.current?.abort();
    current.current = null;
    setPercent(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  async function start(work: Work, onFailure: () => void) {
    if (current.current) return;
    const { signal } = (current.current = new AbortController());
    setPercent(0);
    try {
      await work((share) => {
        if (signal.aborted) throw new Error('Cancelled');
        setPercent(Math.floor(100 * share));
      }, signal);
    } catch (error) {
      if (signal.aborted) return;
      logError('Doing long work', error);
      onFailure();
    }
    if (!signal.aborted) cancel();
  }

  return { percent, start, cancel };
}
