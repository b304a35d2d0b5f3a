import { noop } from 'es-toolkit/function';

import type * as Phone from './install';

async function keepOfflineCopy() {
  const registration = await navigator.serviceWorker.register('/sw.js');
  // An installed app can stay open for weeks. Offline, the check fails and there is nothing to do.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(noop);
  });
}

export const keepInstalled: typeof Phone.keepInstalled = () => {
  // Service workers and persistent storage need HTTPS or loopback. The app runs even if they are refused.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.storage.persist().catch(noop);
  window.addEventListener('load', () => void keepOfflineCopy().catch(noop));
};

export const mayBeCleared: typeof Phone.mayBeCleared = async () => !(await navigator.storage.persisted());
