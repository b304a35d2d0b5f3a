import { File, Paths } from 'expo-file-system';

// These do not wait, because the system ends an app with no warning.

const file = () => new File(Paths.document, 'count.json');

export const readCountText = (): string => (file().exists ? file().textSync() : '');

export const writeCountText = (text: string): void => file().writeSync(text);
