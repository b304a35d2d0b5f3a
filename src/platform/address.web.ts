import type * as Phone from './address';

export const forgetAddress: typeof Phone.forgetAddress = () => history.replaceState(null, '', '/');

/** React Navigation reads the address bar itself. */
export const openingLink: typeof Phone.openingLink = () => null;

/** React Navigation undoes a refused Back by itself, but only among the entries made since the last reload. */
export const restoreAddress: typeof Phone.restoreAddress = (path) => {
  if (location.pathname !== new URL(path, location.origin).pathname) history.pushState(null, '', path);
};
