import { useDeferredValue, type ReactNode } from 'react';

/** For what a phone has to scroll to. It is drawn just after the rest, which is what a person is waiting for. */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) ? children : null;
