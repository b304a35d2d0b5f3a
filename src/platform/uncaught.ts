import { logError } from './log';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }): void;
}

/** Writes the errors that nothing else catches to the log. */
export function logUncaughtErrors(): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError('Uncaught error', error);
    handle(error, isFatal);
  });
  // React Native tracks rejected promises only in development, where it shows them on the screen.
  if (!__DEV__)
    (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => logError('Uncaught rejection', error),
    });
}
