import { useEffect, useState } from 'react';
import { Refusal } from '../../../files/input';
import { inSlices, type Steps } from '../../../longWork';
import { logError } from '../../../platform/log';

/** Progress is drawn in steps of this share, since each one draws the screen again. */
const SHOWN_STEP = 0.05;

interface Outcome<Value> {
  value?: Value;
  refusal?: Refusal;
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  logError('Reading a drawing', error);
  return new Refusal('This drawing could not be read. Export it again and choose the new copy.');
}

/** Runs `work` in slices, and abandons it when it changes or the screen closes. Pass null while there is none. */
export function useSteps<Value>(work: (() => Steps<Value>) | null) {
  const [ended, setEnded] = useState<Outcome<Value> & { work?: unknown }>({});
  const [progress, setProgress] = useState({ work, share: 0 });
  if (!work && ended.work) setEnded({});

  useEffect(() => {
    if (!work) return;
    const running = new AbortController();
    function* reported(steps: Steps<Value>): Steps<Value> {
      for (let shown = 0; ;) {
        const next = steps.next();
        if (next.done) return next.value;
        if (typeof next.value === 'number' && next.value > shown + SHOWN_STEP)
          setProgress({ work, share: (shown = next.value) });
        yield;
      }
    }
    inSlices(reported(work()), running.signal).then(
      (value) => value !== null && setEnded({ work, value }),
      (error: unknown) => setEnded({ work, refusal: asRefusal(error) }),
    );
    return () => running.abort();
  }, [work]);

  const { value, refusal }: Outcome<Value> = ended.work === work ? ended : {};
  return {
    value,
    refusal,
    /** The value before this one, for as long as there is work. */
    last: ended.value,
    busy: work !== null && ended.work !== work,
    share: progress.work === work ? progress.share : 0,
  };
}
