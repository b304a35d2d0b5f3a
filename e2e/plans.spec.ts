import AxeBuilder from '@axe-core/playwright';

import { sailcutDxf } from '../test/dxf';
import { drive } from './app';
import { expect, test } from './fixtures';

test.use({ locale: 'en-GB' });

/** Two gores that share one 3 m length when one is turned end for end. In rows they take 6 m. */
const GORE = [
  [0, 0],
  [0, 800],
  [3000, 100],
  [3000, 0],
];

async function importSail(page, app) {
  await app.start();
  await app.addRoll('D90', '90 cm', '20 m');
  await app.addProject('Storm <jib>');
  await app.press('Import panels');
  const chooser = page.waitForEvent('filechooser');
  await app.press('Choose a file');
  const buffer = Buffer.from(sailcutDxf([GORE, GORE]));
  await (await chooser).setFiles({ name: 'jib.dxf', mimeType: 'application/octet-stream', buffer });
  await app.pick('Roll', 'D90');
  await app.press('Add 2 panels');
}

/** Resolves to the millimetres that the saved plan takes. */
async function savePlan(app) {
  await expect(app.text(/^3,\d{3}\smm/)).toBeVisible();
  await app.press('Save plan');
  await expect(app.heading('Cut plan')).toBeVisible();
  const [, exact] = /([\d,]+)\smm/.exec(await app.text(/^3,\d{3}\smm/).innerText());
  return Number(exact.replace(',', ''));
}

async function spreadTwoFingers(page, target) {
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const apart = (by) => [-by, by].map((dx) => ({ x: x + dx, y }));
  await drive(page).drag(apart(20), apart(90));
}

const exactly = (mm) => `${mm.toLocaleString('en-US')} mm`;

test('a sail is imported, planned, reserved, printed and cut, and the ledger is right', async ({ page }) => {
  const app = drive(page);
  await importSail(page, app);
  await app.press('Plan the cut');
  await expect(app.text(/^Nesting saves/)).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  const lengthMm = await savePlan(app);

  await app.press('Back');
  await app.home('Cloth');
  await expect(app.row('D90')).toContainText(
    `${(Math.floor((20_000 - lengthMm) / 10) / 100).toFixed(2)} m free`,
  );
  await app.open('Projects', 'Storm <jib>');
  await app
    .top()
    .getByRole('button', { name: /m of D90/ })
    .click();

  await spreadTwoFingers(page, app.top().getByRole('img', { name: /^Cutting diagram: 2 pieces/ }));
  await app.press('Further along');
  await app.press('Show it all');
  await app.press('Print');
  const sheet = page.frameLocator('#printed-page');
  await expect(sheet.locator('h1')).toHaveText('Cut sheet: Storm <jib>');
  await expect(sheet.locator('svg').first()).toBeAttached();
  await expect(sheet.locator('.piece')).toHaveCount(2);
  await expect(sheet.locator('.points span')).toHaveCount(8);

  await app.press('Cut these');
  await app.press('Cut 2 panels');
  await expect(app.toast()).toContainText('2 panels cut');
  await app.press('Back');
  await expect(app.text('Cut plans')).toBeVisible();
  await expect(app.button('Plan the cut')).toBeHidden();
  await app.open('Cloth', 'D90');
  await expect(app.text(exactly(20_000 - lengthMm))).toBeVisible();
  await app.press('Cut 2 panels');
  await expect(app.top().getByText(/\smm left$/)).toHaveCount(2);
});

test('a plan goes out of date with its roll, and is planned again', async ({ page }) => {
  const app = drive(page);
  await importSail(page, app);
  await app.press('Plan the cut');
  await savePlan(app);

  await app.press('D90');
  await app.press('Edit');
  await app.fill({ Width: '100 cm' });
  await app.save();
  await expect(app.heading('D90')).toBeVisible();
  await app.press('Back');
  await expect(app.text('This plan is out of date')).toBeVisible();
  await expect(app.button('Cut these')).toBeHidden();

  await app.press('Plan again');
  await savePlan(app);
  await expect(app.button('Cut these')).toBeVisible();
});

test('everything waiting on a roll is planned together, and the choices survive a reload', async ({
  page,
}) => {
  const app = drive(page);
  await app.start();
  await app.addRoll('Canvas', '150 cm', '20 m');
  await app.addRoll('Spare', '150 cm', '30 m');
  for (const job of ['Dodger', 'Bimini']) {
    await app.addProject(job);
    await app.addPanel('600 mm', '2000 mm', { roll: 'Canvas' });
  }
  await app.open('Cloth', 'Canvas');
  await app.press('Plan everything waiting');
  await expect(app.text('2 panels of Dodger and Bimini')).toBeVisible();
  await app.pick('Roll', 'Spare');
  await app.press('More');
  await app.fill({ 'Gap between pieces': '25 mm' });
  await expect(page).toHaveURL(/gap=25/);

  await page.reload();
  await expect(app.text('2 panels of Dodger and Bimini')).toBeVisible();
  await expect(app.button('Roll,')).toContainText('Spare');
  await expect(app.button('More')).toContainText(/Gap 25\smm/);
  await app.press('Save plan');
  await expect(app.text('2 panels from Spare')).toBeVisible();
  await expect(
    app
      .top()
      .getByText(/^[12]:\sP1/)
      .filter({ visible: true }),
  ).toHaveCount(4);
});
