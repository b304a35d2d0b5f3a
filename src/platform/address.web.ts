import type * as Phone from './address';

export const forgetAddress: typeof Phone.forgetAddress = () => history.replaceState(null, '', '/');

export const wasAddressForgotten: typeof Phone.wasAddressForgotten = () => false;

/** React Navigation undoes a refused Back by itself, but only among the entries made since the last reload. */
export const restoreAddress: typeof Phone.restoreAddress = (path) => {
  if (location.pathname !== new URL(path, location.origin).pathname) history.pushState(null, '', path);
};
