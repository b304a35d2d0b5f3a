import type * as Phone from './tabLock';

/** After a reload, the previous page takes a moment to release the lock. */
const GRACE_MS = 500;

export const waitForOtherTabs: typeof Phone.waitForOtherTabs = (onWaiting) =>
  new Promise((resolve) => {
    // Without HTTPS there are no locks. The database will not open either, and the launch screen says so.
    if (!navigator.locks) return resolve();
    const timer = setTimeout(onWaiting, GRACE_MS);
    void navigator.locks.request('sail-loft', () => {
      clearTimeout(timer);
      resolve();
      // The lock is held until the tab closes.
      return new Promise(() => undefined);
    });
  });
