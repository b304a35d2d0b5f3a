// Takes the pictures for the README and the manual, in the sample loft. It needs ImageMagick's `convert`.
//   PICTURES=1 npm run test:e2e -- pictures.spec
import { execFileSync } from 'node:child_process';

import { drive } from './app';
import { expect, test } from './fixtures';
import { clearToast, enterSample, find } from './floor/steps';

/** A phone's screen, below the sample's notice. */
const SCREEN = { x: 0, y: 56, width: 390, height: 800 };
/** Lets a sheet finish rising, and a drawing find its size. */
const SETTLE_MS = 600;
const SIDE_BY_SIDE = '-bordercolor #76828E -border 2 +append +repage +dither -colors 160 -strip'.split(' ');

/** Each is its path in `docs`, and a walk that snaps its screens from left to right. */
const PICTURES = {
  async screens(app, snap) {
    await find(app, 'Projects', 'Boatyard café shade');
    await snap();
    await app.press('Plan the cut');
    await app.button('Keep searching').click({ trial: true, timeout: 30_000 });
    await app.press('Save plan');
    await expect(app.button('Print')).toBeEnabled();
    await snap();
    await app.press('Start cutting');
    await snap();
    await app.press('Cut, next');
    await expect(app.button('Undo')).toBeVisible();
    await app.press('Back');
    await app.press('Shade mesh sand');
    await snap();
  },

  async 'manual/pictures/tabs'(app, snap) {
    for (const tab of ['Loft', 'Projects', 'Cloth']) {
      await app.home(tab);
      await snap();
    }
  },

  async 'manual/pictures/quote'(app, snap) {
    await openQuote(app);
    await snap();
    await app.press('Price the cloth');
    await app.press('Compare another width');
    await app.fill({ Price: '21.50', 'Other width': '36', 'Other price': '15.80' });
    await expect(app.text(/ less$/)).toBeVisible();
    await expect(app.text('Looking for a shorter layout')).toBeHidden({ timeout: 40_000 });
    await snap();
  },

  async 'manual/pictures/shade'(app, snap) {
    await find(app, 'Projects', 'Boatyard café shade');
    await app.press('Change Shade sail');
    await app
      .text(/^The survey closes/)
      .evaluate((verdict) => verdict.parentElement.parentElement.scrollIntoView(false));
    await snap();
    await app.press('Show the twist');
    await app.text(/^The sail$/).evaluate((heading) => heading.scrollIntoView());
    await snap();
  },

  async 'manual/pictures/makers'(app, snap) {
    await openQuote(app);
    await app.press('Change Cross-cut sail');
    await snap();
    await app.press('Back');
    await app.home('Projects');
    await app.choose('All');
    await find(app, 'Projects', 'Whimbrel cushions');
    await snap();
  },

  async 'manual/pictures/plan'(app, snap) {
    await find(app, 'Projects', 'Petrel radial genoa');
    await app.top().getByRole('button', { name: 'Part-cut' }).click();
    await expect(app.button('Print')).toBeEnabled();
    await snap();
    await app.press('Go on cutting');
    await snap();
  },

  async 'manual/pictures/panels'(app, snap) {
    await app.home('Panels');
    await snap();
    await find(app, 'Projects', 'Kittiwake main');
    await app.press('Select');
    await app.press('Select all');
    await app.press('Mark as cut (3)');
    await snap();
  },

  async 'manual/pictures/stock'(app, snap) {
    await app.open('Cloth', 'Laminate grey');
    await snap();
    await app.press('Back');
    await app.press('Count stock');
    await app.press('Same');
    await app.press('Laminate grey');
    await app.fill({ 'Length on the roll': '31' });
    await app.press('OK');
    await snap();
  },

  async 'manual/pictures/week'(app, snap) {
    for (const screen of ['Cloth to order', 'This week']) {
      await app.open('Loft', screen);
      await snap();
    }
  },
};

async function openQuote(app) {
  await app.home('Projects');
  await app.choose('Quotes');
  await app.press('Tern mainsail');
}

test.use({ viewport: { width: SCREEN.width, height: SCREEN.y + SCREEN.height }, deviceScaleFactor: 2 });

for (const [name, walk] of Object.entries(process.env.PICTURES ? PICTURES : {}))
  test(`docs/${name}.png`, async ({ page }) => {
    const app = drive(page);
    const paths = [];
    await app.start();
    await enterSample(app);
    await walk(app, async () => {
      const path = test.info().outputPath(`${paths.length}.png`);
      paths.push(path);
      await clearToast(app);
      await page.evaluate(() => document.activeElement.blur());
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path, clip: SCREEN, scale: name === 'screens' ? 'device' : 'css' });
    });
    execFileSync('convert', [...paths, ...SIDE_BY_SIDE, `PNG8:docs/${name}.png`]);
  });
