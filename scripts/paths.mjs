import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Where the browser version is built and served from. */
export const webDir = resolve(root, process.env.WEB_DIR ?? 'dist/web');

export const phoneDir = resolve(root, 'dist/phone');

/** The JavaScript of the release bundle for `ios` or `android`. */
export const bundleOf = (platform) => resolve(phoneDir, `${platform}.js`);
