// Part of the service worker. Workbox deletes a release's files when the next one takes over, but a page
// that is still open may yet ask for one of its lazy chunks. So they are kept until no such page is left.
const EARLIER = 'earlier-releases';

async function keepCurrentFiles() {
  const name = (await caches.keys()).find((key) => key.startsWith('workbox-precache'));
  if (!name || !self.registration.active) return;
  const [current, earlier] = await Promise.all([caches.open(name), caches.open(EARLIER)]);
  for (const request of await current.keys()) {
    await earlier.put(new URL(request.url).pathname, await current.match(request));
  }
}

async function dropEarlierFiles() {
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const { installing, waiting } = self.registration;
  if (pages.length === 0 && !installing && !waiting) await caches.delete(EARLIER);
}

self.addEventListener('install', (event) => event.waitUntil(keepCurrentFiles()));

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(dropEarlierFiles());
});
