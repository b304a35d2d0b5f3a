// `node scripts/run.mjs ARGS` is `node ARGS` after set-up: it installs the locked packages if they are
// missing or out of date, and switches to the project's own Node. It must run on Node 20 with no packages,
// and writes only to stderr.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { root } from './paths.mjs';

// npm writes this record last, so an interrupted install does not count as done.
const installRecord = 'node_modules/.package-lock.json';

const packagesIn = (file) => JSON.parse(readFileSync(join(root, file), 'utf8')).packages;

function isUpToDate() {
  const installed = packagesIn(installRecord);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
}

function npm(command) {
  // The flags undo what an outer `npm install --global`, `npm pack --dry-run` or `npm run -s` passes down.
  const flags = '--include=dev --global=false --dry-run=false --loglevel=error --no-audit --no-fund';
  const { status } = spawnSync(`npm ${command} ${flags}`, {
    cwd: root,
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Expo and node:sqlite need Node 22.13. The `node` package supplies it, if its install script ran. */
function findNode() {
  const own = join(root, 'node_modules/node/bin', process.platform === 'win32' ? 'node.exe' : 'node');
  if (existsSync(own)) return own;
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major > 22 || (major === 22 && minor >= 13)) return process.execPath;
  console.error(
    `This is Node ${process.versions.node}, and the project's own Node 22 is missing because npm's install ` +
      'scripts are off.\nRun `npm rebuild node --ignore-scripts=false`, or use Node 22.13 or later.',
  );
  process.exit(1);
}

if (!existsSync(join(root, installRecord))) {
  console.error('Installing packages. This takes a minute or two, once.');
  npm('ci');
} else if (!isUpToDate()) {
  console.error('Updating packages.');
  npm('install --no-save');
}

const child = spawn(findNode(), process.argv.slice(2), {
  stdio: 'inherit',
  env: { ...process.env, PATH: join(root, 'node_modules/.bin') + delimiter + process.env.PATH },
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
child.on('exit', (status) => process.exit(status ?? 1));
