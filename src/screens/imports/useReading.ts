import { useEffect, useState } from 'react';
import { Refusal } from '../../files/input';
import { giveWay } from '../../longWork';

/** What has been read from a file, or the reason that it could not be read. */
export interface Reading<Value> {
  /** The last result stays while the file is being read again. */
  value?: Value;
  refusal?: Refusal;
  busy: boolean;
}

export const asRefusal = (error: unknown) =>
  error instanceof Refusal
    ? error
    : new Refusal('This file could not be read. Save it again and choose the new copy.');

/** Calls `read`, and calls it again whenever it changes. Pass null while there is no file. */
export function useReading<Value>(read: (() => Value) | null): Reading<Value> {
  const [last, setLast] = useState<{ read: unknown; value?: Value; refusal?: Refusal }>({ read: null });
  if (!read && last.read) setLast({ read });

  useEffect(() => {
    if (!read) return;
    let isWanted = true;
    const readNow = () => {
      try {
        if (isWanted) setLast({ read, value: read() });
      } catch (error) {
        setLast({ read, refusal: asRefusal(error) });
      }
    };
    // The parsers cannot be interrupted, so the frame that shows the busy state is drawn first.
    requestAnimationFrame(() => void giveWay().then(readNow));
    return () => void (isWanted = false);
  }, [read]);

  return read ? { value: last.value, refusal: last.refusal, busy: last.read !== read } : { busy: false };
}
