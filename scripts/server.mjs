import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves a built site on loopback. Any path that is not a file is a link into the app. */
export async function serve(dir, port) {
  // `dev` looks at the disk on each request and has the browser revalidate, so a new build is seen.
  const server = createServer(sirv(dir, { dev: true, etag: true, single: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
