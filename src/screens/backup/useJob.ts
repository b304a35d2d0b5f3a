import { useCallback, useEffect, useRef, useState } from 'react';
import type { Progress } from '../../files/backup';

interface Job {
  cancelled: boolean;
}

/** One long job at a time. Cancelling it, or leaving, stops it at its next report of progress. */
export function useJob() {
  const [percent, setPercent] = useState<number | null>(null);
  const current = useRef<Job | null>(null);

  const cancel = useCallback(() => {
    if (current.current) current.current.cancelled = true;
    current.current = null;
    setPercent(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  async function start(work: (progress: Progress, job: Job) => Promise<void>, onFailure: () => void) {
    if (current.current) return;
    const job = (current.current = { cancelled: false });
    setPercent(0);
    try {
      await work((share) => {
        if (job.cancelled) throw new Error('Cancelled');
        setPercent(Math.floor(100 * share));
      }, job);
    } catch {
      if (!job.cancelled) onFailure();
    }
    if (!job.cancelled) cancel();
  }

  return { percent, start, cancel };
}
