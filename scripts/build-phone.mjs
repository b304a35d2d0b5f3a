// Builds the release bundles into dist/phone: the JavaScript, which test/phone runs, and Hermes bytecode from it.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expo } from './expo.mjs';
import { bundleOf, phoneDir, root } from './paths.mjs';

const PLATFORMS = ['ios', 'android'];
const COMPILERS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

// As in a native release build, the JavaScript is not minified: Hermes's compiler does that work.
const flags = ['--no-bytecode', '--no-minify', '--source-maps'];
expo('export', ...PLATFORMS.flatMap((name) => ['--platform', name]), '--output-dir', phoneDir, ...flags);

for (const platform of PLATFORMS) {
  const [exported] = fs.globSync(`_expo/static/js/${platform}/*.js`, { cwd: phoneDir });
  for (const suffix of ['', '.map'])
    fs.renameSync(join(phoneDir, exported + suffix), bundleOf(platform) + suffix);
}

if (process.platform === 'linux' && process.arch.startsWith('arm')) {
  console.error('There is no Hermes compiler for Linux on Arm, so the bundles stay JavaScript.');
} else {
  const compiler = join(root, 'node_modules/hermes-compiler/hermesc', COMPILERS[process.platform]);
  const compile = (platform) => {
    const bytecode = join(phoneDir, `${platform}.hbc`);
    return promisify(execFile)(compiler, ['-O', '-w', '-emit-binary', '-out', bytecode, bundleOf(platform)]);
  };
  await Promise.all(PLATFORMS.map(compile));
}
