import { useDeferredValue } from 'react';

/**
 * Turns true a little after `ready` does, in a render that React does in slices. A store's change is drawn in one
 * piece, which is too long for a whole screen's worth of new parts.
 */
export const useReveal = (ready: boolean) => useDeferredValue(ready, false);
