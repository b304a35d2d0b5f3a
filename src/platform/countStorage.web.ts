import type * as Phone from './countStorage';

const KEY = 'sail-loft-count';

export const readCountText: typeof Phone.readCountText = () => localStorage.getItem(KEY) ?? '';

export const writeCountText: typeof Phone.writeCountText = (text) => localStorage.setItem(KEY, text);
