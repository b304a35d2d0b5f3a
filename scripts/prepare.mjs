// npm runs this before it packs the project or installs it from git, and both need the built site.
// It also runs after a plain install in a checkout, which does not.
import { realpathSync } from 'node:fs';

import { root } from './paths.mjs';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isOwnInstall = realpathSync(process.env.npm_config_local_prefix ?? root) === realpathSync(root);

if (isPacking || !isOwnInstall) {
  process.argv.push('scripts/build-web.mjs', '--if-changed');
  await import('./run.mjs');
}
