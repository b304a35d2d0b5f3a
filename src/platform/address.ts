import { Linking } from 'react-native';

let forgotten = false;

/** Has the next navigator start on the dashboard. */
export function forgetAddress(): void {
  forgotten = true;
}

/**
 * The link that a new navigator starts on. The system repeats the one that launched the app for as long as
 * it runs. React Navigation's own reader gives up after 150 ms, which a cold start can exceed.
 */
export function openingLink(): Promise<string | null | undefined> | null {
  const link = forgotten ? null : Linking.getInitialURL().catch(() => null);
  forgotten = false;
  return link;
}

/** Shows this path again after a Back that was refused. A phone shows no address. */
export function restoreAddress(_path: string): void {}
