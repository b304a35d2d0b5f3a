// Walks through every screen and state, and holds each to what the shop floor needs.
// With SHOTS set to a folder, it walks under every condition and leaves pictures of each there.
import { driveRecords } from './records';

import { drive } from './app';
import { expect, test } from './fixtures';
import { ASSEMBLIES } from './floor/assemblies';
import { misfitsOn, violationsOn } from './floor/checks';
import { DRAWINGS } from './floor/drawings';
import { EVERYDAY } from './floor/everyday';
import { FLAT_MAKERS } from './floor/flatMakers';
import { FLAWS } from './floor/flaws';
import { IMPORTS } from './floor/imports';
import { OCCASIONAL } from './floor/occasional';
import { OUTPUT } from './floor/output';
import { PANELS } from './floor/panels';
import { photograph } from './floor/pictures';
import { PLANS } from './floor/plans';
import { QUOTES } from './floor/quotes';
import { RECORDS } from './floor/records';
import { SHADE } from './floor/shade';
import { enterSample } from './floor/steps';
import { STOCK } from './floor/stock';
import { TABLE } from './floor/table';
import { WEEK } from './floor/week';

const SHOTS = process.env.SHOTS;

const HEIGHTS = { 320: 640, 390: 844, 820: 1180, 1280: 800 };

/** Each is a width, a scheme and a text size. Light is also imperial, and dark metric. */
const [ROOMY, TIGHTEST] = ['390-light-100', '320-dark-200'];
const PHONES = [390, 320].flatMap((width) =>
  ['light-100', 'light-200', 'dark-100', 'dark-200'].map((rest) => `${width}-${rest}`),
);
const CONDITIONS = [...PHONES, '820-dark-100', '1280-light-100'];

/** The rarer states are built from the everyday parts, so an ordinary run holds them to the tightest fit alone. */
const RARER = {
  ...OCCASIONAL,
  ...PANELS,
  ...PLANS,
  ...OUTPUT,
  ...TABLE,
  ...FLAWS,
  ...STOCK,
  ...ASSEMBLIES,
  ...FLAT_MAKERS,
  ...SHADE,
  ...QUOTES,
  ...IMPORTS,
  ...DRAWINGS,
  ...RECORDS,
  ...WEEK,
};
const USUAL = { [ROOMY]: EVERYDAY, [TIGHTEST]: { ...EVERYDAY, ...RARER } };

for (const condition of SHOTS ? CONDITIONS : Object.keys(USUAL))
  test.describe(condition, () => {
    const [width, colorScheme, textSize] = condition.split('-');
    test.use({
      viewport: { width: Number(width), height: HEIGHTS[width] },
      colorScheme,
      locale: colorScheme === 'light' ? 'en-US' : 'en-GB',
    });

    for (const [title, tour] of Object.entries(USUAL[SHOTS ? TIGHTEST : condition]))
      test(`${title}: no axe violations, 7:1 contrast, 48 pt targets, 14 pt text, nothing spills`, async ({
        page,
      }) => {
        test.slow();
        const session = await page.context().newCDPSession(page);
        await session.send('Page.setFontSizes', { fontSizes: { standard: (16 * textSize) / 100 } });
        const app = driveRecords(page);
        await app.start();

        async function look(state) {
          // Axe is slow, and these two conditions have both schemes between them.
          const violations = condition in USUAL ? await violationsOn(page) : [];
          expect.soft([...violations, ...(await misfitsOn(page))], state).toEqual([]);
          if (SHOTS) await photograph(page, `${SHOTS}/${condition}/${state}`);
        }
        await tour(app, look, page);
      });
  });

test('the checks find faults that are planted, on a screen and in a sheet', async ({ page }) => {
  const app = drive(page);

  async function plant(element, style, check, fault) {
    expect(await check(page)).toEqual([]);
    const before = await element.getAttribute('style');
    await element.evaluate((it, css) => (it.style.cssText += css), style);
    expect(await check(page)).toContainEqual(expect.stringMatching(fault));
    await element.evaluate((it, css) => (it.style.cssText = css ?? ''), before);
  }

  async function plantEach(words, control) {
    const [text, button] = [app.text(words), app.button(control)];
    await plant(text, 'font-size: 13px', misfitsOn, `^${words} is set in 13 pt`);
    await plant(text, 'translate: 400px', misfitsOn, `^${words} spills`);
    await plant(text, 'max-width: 20px; white-space: nowrap', misfitsOn, `^${words} spills`);
    await plant(button, 'min-height: 0; height: 40px', misfitsOn, `^${control} is .* × 40`);
    await plant(text, 'color: #666', violationsOn, '^color-contrast-enhanced');
  }

  await app.start();
  await plantEach('Total panels', 'Settings');
  await app.press('Settings');
  await app.press('Export CSV');
  await app.button('Close').click({ trial: true });
  await plantEach('Export a spreadsheet', 'Close');
});

test.describe('on a bench computer', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the list stays beside its detail and follows it, and a form survives a narrower window', async ({
    page,
  }) => {
    const app = drive(page);
    const list = page.getByRole('complementary');
    await app.start();
    await enterSample(app);
    await app.tab('Projects');
    await list.getByRole('button', { name: /^Curlew jib/ }).click();
    await list.getByRole('button', { name: /^Kittiwake main/ }).click();
    // The list draws only the rows that are near the view.
    await app.text(/^Cross-cut/).hover();
    await page.mouse.wheel(0, 600);
    await app.press('Mark as sewn');
    await expect(list.getByRole('button', { name: /^Kittiwake main/ })).toContainText('4 / 8 sewn');
    expect([...(await violationsOn(page)), ...(await misfitsOn(page))]).toEqual([]);

    await app.press('Edit');
    await app.fill({ Name: 'Half typed' });
    await page.setViewportSize({ width: 390, height: 800 });
    await expect(app.field('Name')).toHaveValue('Half typed');
  });
});
