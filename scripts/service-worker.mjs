import { join } from 'node:path';

/** Writes the worker that keeps the site in `dir` on the device. */
export async function writeServiceWorker(dir) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: dir,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, where Expo puts SQLite's wasm.
    globIgnores: ['earlier-releases.js'],
    maximumFileSizeToCacheInBytes: 20e6,
    navigateFallback: 'index.html',
    swDest: join(dir, 'sw.js'),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,

    // A new release takes over at once, but no page is reloaded: one that is open keeps running the
    // earlier release, and finds that release's files in a cache of their own.
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ['earlier-releases.js'],
    runtimeCaching: [
      { urlPattern: /\/(_expo|assets)\//, handler: 'CacheFirst', options: { cacheName: 'earlier-releases' } },
    ],
  });
  // A file left out would only be missed offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
