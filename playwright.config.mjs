import { availableParallelism } from 'node:os';
import { basename } from 'node:path';

import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/browser.mjs';
import { webDir } from './scripts/paths.mjs';

// The workers and e2e/fixtures.ts read these.
process.env.CHROME_PATH = findBrowser();
process.env.WEB_DIR = webDir;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${basename(webDir)}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: Math.min(availableParallelism(), 6),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Installing the offline copy in every test would only slow them. `persistent` allows it.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: process.env.CHROME_PATH,
      args: [
        // A stray request fails its test, and never leaves the machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        // A machine with no graphics card would otherwise imitate one.
        '--disable-gpu',
        '--disable-software-rasterizer',
      ],
    },
  },
});
