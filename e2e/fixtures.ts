import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { serve } from '../scripts/server.mjs';

export { expect };

/** A browser whose profile, and so the loft's records, outlives its process. */
interface PersistentBrowser {
  /** Starts the browser on the test's profile, with the service worker allowed. The page is blank. */
  launch(options?: { offline?: boolean }): Promise<Page>;
  /** Sends SIGKILL to all of its processes, as a force-quit or a flat battery would. */
  kill(): Promise<void>;
  close(): Promise<void>;
}

interface Fixtures {
  /** Uncaught errors and outside requests. The test fails unless this ends up empty. */
  faults: string[];
  persistent: PersistentBrowser;
}

function watch(context: BrowserContext, origin: string | undefined, faults: string[]) {
  context.on('weberror', (failure) => faults.push(`Uncaught ${failure.error().stack ?? failure.error()}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (/^https?:$/.test(url.protocol) && url.origin !== origin) faults.push(`Request to ${url}`);
  });
  context.on('page', (page) => page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`)));
}

async function killProcesses(context: BrowserContext) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  for (const { id } of processInfo) {
    try {
      process.kill(id, 'SIGKILL');
    } catch (error) {
      if (error.code !== 'ESRCH') throw error;
    }
  }
  await closed;
}

export const test = base.extend<Fixtures, { site: string }>({
  // Each worker serves the build on a free port, so several runs can share a machine.
  site: [
    async ({}, use) => {
      const server = await serve(process.env.WEB_DIR, 0);
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ site }, use) => use(site),

  faults: async ({}, use) => {
    const faults = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  context: async ({ context, baseURL, faults }, use) => {
    watch(context, baseURL, faults);
    await use(context);
  },

  persistent: async ({ playwright, launchOptions, baseURL, faults }, use) => {
    const profile = await mkdtemp(join(tmpdir(), 'sail-loft-profile-'));
    let context: BrowserContext | undefined;
    await use({
      async launch(options) {
        context = await playwright.chromium.launchPersistentContext(profile, {
          ...launchOptions,
          ...options,
          serviceWorkers: 'allow',
        });
        watch(context, baseURL, faults);
        return context.pages()[0];
      },
      kill: () => killProcesses(context),
      close: () => context.close(),
    });
    await context?.close();
    await rm(profile, { recursive: true, force: true, maxRetries: 5 });
  },
});
