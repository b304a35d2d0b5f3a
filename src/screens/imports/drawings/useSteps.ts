import { useMemo } from 'react';
import { inSlices, type Progress, type Steps } from '../../../longWork';
import { useReading } from '../useReading';

function* reported<Value>(steps: Steps<Value>, progress: Progress): Steps<Value> {
  for (let share = 0; ;) {
    const next = steps.next();
    if (next.done) return next.value;
    if (typeof next.value === 'number') share = next.value;
    yield progress(share);
  }
}

/** The steps are cancelled by their progress, which throws. */
const NEVER = new AbortController().signal;

/** One stage of a reading. It has no `value` while it is busy, so that the next stage waits, but it keeps its `last`. */
export function useSteps<Value>(work: (() => Steps<Value>) | null) {
  const { value, refusal, busy, share } = useReading(
    useMemo(() => work && ((progress: Progress) => inSlices(reported(work(), progress), NEVER)), [work]),
  );
  const last = value ?? undefined;
  return { busy, share, last, ...(!busy && { value: last, refusal }) };
}
