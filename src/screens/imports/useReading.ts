import { useEffect, useState } from 'react';
import { Refusal } from '../../files/input';
import { giveWay, type Progress } from '../../longWork';
import { logError } from '../../platform/log';

/** What has been read from a file, or the reason that it could not be read. */
export interface Reading<Value> {
  /** The last result stays while the file is being read again. */
  value?: Value;
  refusal?: Refusal;
  busy: boolean;
  /** How much is done, from 0 to 1, once the reading has lasted long enough to be noticed. */
  share?: number;
}

const MS_BETWEEN_REPORTS = 250;

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  logError('Reading a file', error);
  return new Refusal('This file could not be read. Save it again and choose the new copy.');
}

/** Calls `read`, and cancels it and calls it again whenever it changes. Pass null while there is no file. */
export function useReading<Value>(read: ((progress: Progress) => Promise<Value>) | null): Reading<Value> {
  const [last, setLast] = useState<{ read: unknown; value?: Value; refusal?: Refusal }>({ read: null });
  const [done, setDone] = useState<{ read: unknown; share: number }>();
  if (!read && last.read) setLast({ read });

  useEffect(() => {
    if (!read) return;
    let isWanted = true;
    let reportedAt = performance.now();
    const progress: Progress = (share) => {
      if (!isWanted) throw new Error('Cancelled');
      if (performance.now() - reportedAt < MS_BETWEEN_REPORTS) return;
      reportedAt = performance.now();
      setDone({ read, share });
    };
    giveWay()
      .then(() => read(progress))
      .then(
        (value) => isWanted && setLast({ read, value }),
        (error: unknown) => isWanted && setLast({ read, refusal: asRefusal(error) }),
      );
    return () => void (isWanted = false);
  }, [read]);

  if (!read) return { busy: false };
  const busy = last.read !== read;
  return {
    value: last.value,
    refusal: last.refusal,
    busy,
    share: busy && done?.read === read ? done.share : undefined,
  };
}
