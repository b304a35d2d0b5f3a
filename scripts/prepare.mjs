// npm runs this before it packs the project or installs it from git, and both need the built site.
// It also runs after a plain install in a checkout, which does not.
import { realpathSync } from 'node:fs';

import { root } from './paths.mjs';

const env = (name) => process.env[name];

// npm prepares a git package by installing it in a temporary clone. It passes --global on to that
// install, which then replaces the package being installed with a link to the clone.
if (env('_PACOTE_NO_PREPARE_') && env('npm_config_global') && !env('npm_config_install_links')) {
  console.error('For a global install from git, npm needs a flag: npm install --global --install-links URL');
  process.exit(1);
}

const isPacking = ['pack', 'publish'].includes(env('npm_command'));
const isOwnInstall = realpathSync(env('npm_config_local_prefix') ?? root) === realpathSync(root);

if (isPacking || !isOwnInstall) {
  process.argv.push('scripts/build-web.mjs', '--if-changed');
  await import('./run.mjs');
}
