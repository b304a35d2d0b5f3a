import { logError } from './log';
import type * as Phone from './uncaught';

export const logUncaughtErrors: typeof Phone.logUncaughtErrors = () => {
  window.addEventListener('error', ({ error }) => logError('Uncaught error', error));
  window.addEventListener('unhandledrejection', ({ reason }) => logError('Uncaught rejection', reason));
};
