import { File, Paths } from 'expo-file-system';

// These do not wait, because a fatal error ends the app as soon as its handler returns.

const file = () => new File(Paths.document, 'log.txt');

export const readLogText = (): string => (file().exists ? file().textSync() : '');

export const writeLogText = (text: string): void => file().writeSync(text);
