// Runs every check, or those named: `npm test -- lint types`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';

import { limitAsync } from 'es-toolkit';

import { root } from './paths.mjs';

/** These mostly keep one core busy each, so they run side by side, the slowest first. */
const SIDE_BY_SIDE = {
  phone: 'node scripts/build-phone.mjs',
  web: 'node scripts/build-web.mjs --if-changed',
  lint: 'eslint --max-warnings 0',
  types: 'tsc --noEmit',
  format: 'prettier --check --log-level warn .',
  unused: 'knip --no-progress --exclude cycles',
  cycles: 'knip --no-progress --cycles',
};

/** These spread over every core themselves. */
const ONE_BY_ONE = {
  bundles: 'node --test --test-reporter=spec "test/phone/*.test.mjs"',
  jest: `jest --maxWorkers ${Math.min(availableParallelism(), 8)}`,
  e2e: 'playwright test',
};

/** These need programs that npm cannot install, so they run only when named. .ci/run installs them. */
const ON_REQUEST = {
  plots: 'node --import tsx --test --test-reporter=spec test/plots/programs.test.mjs',
};

/** The build that each of these tests. */
const BUILDS = { bundles: 'phone', e2e: 'web' };

const CHECKS = { ...SIDE_BY_SIDE, ...ONE_BY_ONE, ...ON_REQUEST };
const named = process.argv.slice(2);
if (!named.every((name) => name in CHECKS)) {
  console.error(`The checks are: ${Object.keys(CHECKS).join(', ')}`);
  process.exit(1);
}
for (const [name, build] of Object.entries(BUILDS)) if (named.includes(name)) named.push(build);
const chosen = (group) =>
  Object.keys(group).filter((name) => (named.length ? named.includes(name) : !(name in ON_REQUEST)));

const failed = [];

async function run(name) {
  const started = Date.now();
  const child = spawn(CHECKS[name], {
    cwd: root,
    shell: true,
    env: { NODE_OPTIONS: '--disable-warning=ExperimentalWarning', ...process.env },
    stdio: name in ONE_BY_ONE ? 'inherit' : 'pipe',
  });
  // The phone's build ends in a long step on two cores, so it goes ahead and the others fill in behind it.
  if (name in SIDE_BY_SIDE && name !== 'phone') setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  if (status !== 0) {
    failed.push(name);
    process.stdout.write(Buffer.concat(output));
  }
  console.log(`${status === 0 ? 'ok' : 'FAILED'} ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
}

await Promise.all(chosen({ ...SIDE_BY_SIDE, ...ON_REQUEST }).map(limitAsync(run, availableParallelism())));
for (const name of chosen(ONE_BY_ONE)) {
  if (failed.includes(BUILDS[name])) failed.push(`${name} (no build to test)`);
  else await run(name);
}

if (failed.length > 0) console.log(`\nFailed: ${failed.join(', ')}`);
console.log(`\nchecks: ${chosen(CHECKS).length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
