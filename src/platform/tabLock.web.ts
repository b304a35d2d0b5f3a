import type * as Phone from './tabLock';

/** After a reload, the page that was here takes a moment to let go. */
const GRACE_MS = 500;

export const waitForOtherTabs: typeof Phone.waitForOtherTabs = (onWaiting) =>
  new Promise((resolve) => {
    // Without HTTPS there are no locks, and no database either: opening it reports that.
    if (!navigator.locks) return resolve();
    const timer = setTimeout(onWaiting, GRACE_MS);
    void navigator.locks.request('sail-loft', () => {
      clearTimeout(timer);
      resolve();
      // Held until the tab closes.
      return new Promise(() => undefined);
    });
  });
