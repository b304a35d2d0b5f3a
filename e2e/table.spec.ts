import { sailcutDxf } from '../test/dxf';
import { drive } from './app';
import { expect, test } from './fixtures';
import { chooseFile } from './floor/steps';
import { printedBy } from './printed';

test.use({ locale: 'en-GB' });

/** The gores of a radial sail. */
const GORES = Array.from({ length: 8 }, (_, index) => {
  const [length, foot] = [1800 + 400 * (index % 4), 420 + 110 * (index % 3)];
  return [
    [0, 0],
    [0, foot],
    [length, 70],
    [length, 0],
  ];
});

const millimetres = (text) => Number(/[\d,]+(?=\smm)/.exec(text)[0].replaceAll(',', ''));
const onPiece = (page, number) =>
  expect(page.getByRole('heading', { level: 1, name: new RegExp(`^Piece ${number}:`) })).toBeVisible();
const namesOf = (lines) => lines.evaluateAll((all) => all.map((line) => line.ariaLabel));

async function cutPieces(page, numbers) {
  for (const number of numbers) {
    await onPiece(page, number);
    await drive(page).press('Cut,');
    await expect(drive(page).toast()).toContainText(' cut');
    await expect(page.getByRole('heading', { name: new RegExp(`^Piece ${number}:`) })).toBeHidden();
  }
}

async function openPlan(page) {
  const app = drive(page);
  await app.start();
  await app.open('Cloth', 'Nylon');
  await app
    .top()
    .getByRole('button', { name: /8 panels/ })
    .click();
  await expect(app.heading('Cut plan')).toBeVisible();
  return app;
}

test('a radial sail is cut piece by piece over two restarts, and takes exactly its plan', async ({
  persistent,
}) => {
  test.slow();
  let page = await persistent.launch();
  let app = drive(page);
  await app.start();
  await app.addRoll('Nylon', '140 cm', '30 m');
  await app.addProject('Spinnaker');
  await app.press('Import panels');
  await chooseFile(app, 'spinnaker.dxf', sailcutDxf(GORES));
  await app.pick('Roll', 'Nylon');
  await app.press('Add 8 panels');
  await app.press('Plan the cut');
  await expect(app.text(/^Nesting saves/)).toBeVisible();
  await app.press('Save plan');
  await expect(app.button('Print')).toBeEnabled();
  const planned = millimetres(await app.text(/^[\d,]+\smm$/).innerText());
  const paper = await printedBy(page, () => app.press('Print'));
  const fourth = await paper.locator('.piece').nth(3).locator('.points > span').allInnerTexts();
  await paper.close();

  await app.press('Start cutting');
  await onPiece(page, 1);
  // The second tap lands on another part of the button, where the next piece's button is.
  const { x, y, width } = await app.button('Cut, next').boundingBox();
  await page.mouse.click(x + 10, y + 30);
  await onPiece(page, 2);
  await page.mouse.click(x + width - 10, y + 30);
  await expect(app.button('Cut, next')).toBeEnabled();
  await expect(app.text('7 of 8 to cut')).toBeVisible();
  await cutPieces(page, [2]);
  await app.toast().getByRole('button', { name: 'Undo' }).click();
  await cutPieces(page, [2, 3]);
  await persistent.kill();

  page = await persistent.launch();
  app = await openPlan(page);
  await app.press('Go on cutting');
  await onPiece(page, 4);
  const shown = await namesOf(app.top().getByRole('group', { name: /along/ }));
  expect(shown.map((line) => line.replace(':', '').replace(' along,', ' ×').replace(' across', ''))).toEqual(
    fourth,
  );
  await app.press('Skip');
  await cutPieces(page, [5, 6]);
  await app.press('Previous piece');
  await app.press('Put it back');
  await expect(app.text('4 of 8 to cut')).toBeVisible();
  await cutPieces(page, [6]);
  await persistent.kill();

  page = await persistent.launch();
  app = await openPlan(page);
  await app.press('Go on cutting');
  await cutPieces(page, [4, 7, 8]);
  await expect(app.heading('All cut')).toBeVisible();
  await app.press('Done');
  await expect(app.text(/^All cut$/)).toBeVisible();
  await expect(app.button('Print')).toBeEnabled();

  await app.press('Nylon');
  expect(millimetres(await app.text(/mm remaining$/).innerText())).toBe(30_000 - planned);
  await page.setViewportSize({ width: 390, height: 2400 });
  await expect(app.text('Opening length')).toBeVisible();
  const changes = await app
    .top()
    .getByText(/^[−+]?[\d,]+\smm$/)
    .filter({ hasText: /^[−+]/ })
    .allInnerTexts();
  expect(changes.reduce((sum, text) => sum + millimetres(text) * (text.startsWith('−') ? 1 : -1), 0)).toBe(
    planned,
  );
  // Pieces 2 and 6 were cut twice, and went back in between.
  const cuts = await app
    .top()
    .getByText(/^Cut (\d+ panels|\S+)$/)
    .allInnerTexts();
  const counts = cuts
    .filter((text) => text !== 'Cut plans')
    .map((text) => Number(/(\d+) panels/.exec(text)?.[1] ?? 1));
  expect(counts.reduce((sum, count) => sum + count)).toBe(10);
});

test('straight cuts are given in order, and a spoiled piece is laid again', async ({ page }) => {
  const app = drive(page);
  await page.addInitScript(() => {
    globalThis.locks = 0;
    navigator.wakeLock.request = async () => (globalThis.locks++, { release: () => globalThis.locks-- });
  });
  await app.start();
  await app.addRoll('Canvas', '150 cm', '20 m');
  await app.addProject('Covers');
  await app.addPanel('600 mm', '2000 mm', { roll: 'Canvas', Quantity: 2, 'Seam allowance': '0 mm' });
  await app.press('Plan the cut');
  await app.press('More');
  await app
    .top()
    .getByRole('switch', { name: /^Straight cuts/ })
    .click();
  await expect(
    app
      .top()
      .locator('[aria-busy=false]')
      .getByText(/^2,000\smm/),
  ).toBeVisible();
  await app.press('Save plan');
  await app.press('Start cutting');
  const cuts = () => namesOf(app.top().getByRole('group', { name: /^\d\. / }));
  await expect
    .poll(cuts)
    .toEqual([
      '1. Across: 2,000. from the end of the roll',
      '2. Along: 600. from the near edge of the cloth 2,000 long × 1,500 wide',
    ]);
  expect(await page.evaluate('locks')).toBe(1);

  await cutPieces(page, [1]);
  expect(await cuts()).toEqual(['1. Along: 600. from the near edge of the cloth 2,000 long × 900 wide']);
  await app.menu('Spoiled');
  await cutPieces(page, [3]);
  await expect(app.text(/^4,000\smm/)).toBeVisible();
  await expect(app.text(/^The waste has an offcut of 90 × 200\scm/)).toBeVisible();
  await app.press('Done');
  await expect.poll(() => page.evaluate('locks')).toBe(0);
});
