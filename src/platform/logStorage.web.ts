import type * as Phone from './logStorage';

const KEY = 'sail-loft-log';

export const readLogText: typeof Phone.readLogText = () => localStorage.getItem(KEY) ?? '';

export const writeLogText: typeof Phone.writeLogText = (text) => localStorage.setItem(KEY, text);
