import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { root } from './paths.mjs';

/** Runs Expo's command line with no network or telemetry, and exits if it fails. */
export function expo(...args) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    cwd: root,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // `npm pack` keeps stdout for the name of its tarball.
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
}
