// Builds the browser version. With --if-changed, a build made from the same sources is kept.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join, relative } from 'node:path';

import { expo } from './expo.mjs';
import { root, webDir } from './paths.mjs';
import { writeServiceWorker } from './service-worker.mjs';

const SOURCES = ['{src,assets,public,scripts}/**', '{index.ts,package*.json}', '{app,babel,metro}.config.*'];
const stampFile = join(webDir, '.sources');

function hashSources() {
  const hash = createHash('sha256');
  const files = SOURCES.flatMap((pattern) => fs.globSync(pattern, { cwd: root }));
  for (const file of files.filter((name) => !/\.test\.tsx?$/.test(name)).sort()) {
    const path = join(root, file);
    if (fs.statSync(path).isFile()) hash.update(file).update(fs.readFileSync(path));
  }
  return hash.digest('hex');
}

async function build(stamp) {
  const isForeign = fs.existsSync(webDir) && fs.readdirSync(webDir).length > 0;
  if (isForeign && !fs.existsSync(join(webDir, '_expo')) && webDir !== join(root, 'dist/web')) {
    console.error(`${webDir} holds other files, and a build would replace them. Choose another WEB_DIR.`);
    process.exit(1);
  }

  // Built aside and moved in, so that a failed build leaves the last good one to serve.
  const draft = `${webDir}.${process.pid}`;
  process.on('exit', () => fs.rmSync(draft, { recursive: true, force: true }));
  expo('export', '--platform', 'web', '--output-dir', draft);
  fs.rmSync(join(draft, 'metadata.json'));
  fs.copyFileSync(join(root, 'assets/icon.png'), join(draft, 'icon.png'));
  await writeServiceWorker(draft);

  fs.rmSync(webDir, { recursive: true, force: true });
  fs.renameSync(draft, webDir);
  fs.writeFileSync(stampFile, stamp);
  console.error(`Built ${relative(process.cwd(), webDir)}`);
}

const stamp = hashSources();
const isCurrent = fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === stamp;
if (!isCurrent || !process.argv.includes('--if-changed')) await build(stamp);
