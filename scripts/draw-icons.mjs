// Renders the app's icons from assets/mark.svg. Run it after changing the mark, and commit the pictures.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findBrowser } from './browser.mjs';
import { root } from './paths.mjs';

const INK = '#0B1F33';

/** `share` is how much of the picture's side the mark takes. */
const PICTURES = {
  icon: { side: 1024, share: 0.78, ground: INK, radius: 0 },
  // Launchers may crop to a circle of 61% of the side, and the app's config supplies the ground.
  'adaptive-icon': { side: 1024, share: 0.52, ground: 'none', radius: 0 },
  'splash-icon': { side: 512, share: 0.68, ground: INK, radius: 50 },
  favicon: { side: 96, share: 0.88, ground: INK, radius: 20, plain: true },
};

const assets = join(root, 'assets');
const mark = readFileSync(join(assets, 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findBrowser() });

for (const [name, { side, share, ground, radius, plain }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; background: ${ground}; border-radius: ${radius}% }
      svg { width: ${share * side}px }
      .fine { display: ${plain ? 'none' : 'inline'} }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: join(assets, `${name}.png`), omitBackground: true });
}
await browser.close();
