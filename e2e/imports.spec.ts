import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';

import { CROSS_CUT, sailcutDxf, turned } from '../test/dxf';
import { drive } from './app';
import { expect, test } from './fixtures';

test.use({ locale: 'en-GB' });

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const unit = (page, question, name) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true });

async function choose(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await drive(page).press('Choose a file');
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function importIntoNewProject(app, name) {
  await app.start();
  await app.addProject(name);
  await app.press('Import panels');
}

test('a pasted stock list gives a roll, and a tilted Sailcut sail fits it', async ({ page }) => {
  const app = drive(page);
  await page.goto('/cloth/import');
  await app.press('Paste cells');
  await app.fill({ Cells: 'Label\tMaterial\tWidth\tLength\nD90\tDacron\t90\t100' });
  await app.press('Preview');
  await expect(app.button('Choose the unit first')).toBeDisabled();
  await unit(page, 'Unit of width', 'cm').tap();
  await unit(page, 'Unit of length', 'm').tap();
  await app.press('Raise Longest roll');
  await app.press('Add 1 roll');
  await expect(app.button('Add roll')).toBeVisible();

  await importIntoNewProject(app, 'Sloop main');
  const sail = sailcutDxf([CROSS_CUT, turned(CROSS_CUT, 2)]);
  await choose(page, 'main.dxf', sail.slice(0, -500));
  await expect(page.getByRole('alert')).toContainText('stops before its end');
  await choose(page, 'main.dxf', sail);
  await expect(app.button('Add 2 panels')).toBeEnabled();
  await expect(shown(page, 'Unit of the drawing')).toHaveCount(0);
  await app.pick('Roll', 'D90');
  await expect(shown(page, '90 × 250 cm')).toHaveCount(2);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await app.press('Add 2 panels');
  await expect(shown(page, '2 panels added')).toBeVisible();

  await page.goto('/cloth');
  await expect(shown(page, '95.00 m free')).toBeVisible();
});

test('an Excel cut list arrives without its bad row, and its export imports again', async ({ page }) => {
  const app = drive(page);
  await importIntoNewProject(app, 'Awning');
  const list =
    'Cut list\r\n\r\nName;Qty;Width (cm);Length (m)\r\nCôté;2;137,2;3,25\r\n=SUM(A1);1;90;2\r\nTop;1;wide;2';
  await choose(page, 'list.csv', Buffer.from(list, 'latin1'));
  await app.press('Read as Windows-1252');
  await expect(shown(page, 'Row 6')).toBeVisible();
  await expect(shown(page, '“wide” is not a length')).toBeVisible();
  await app.press('Add 3 panels');
  await expect(shown(page, '3 panels added')).toBeVisible();

  await page.goto('/settings');
  await app.press('Export CSV');
  const download = page.waitForEvent('download');
  await app.press('Panels');
  const csv = await readFile(await (await download).path());
  expect(csv.toString()).toContain(`Awning,"'=SUM(A1)",900,2000,13,Marked`);

  await importIntoNewProject(app, 'Second awning');
  await choose(page, 'panels.csv', csv);
  await app.press('Add 3 panels');
  await expect(shown(page, '3 panels added')).toBeVisible();
  for (const code of ['=SUM(A1)', 'Côté-1', 'Côté-2']) await expect(shown(page, code)).toBeVisible();
});

test('a long list draws only the rows in view', async ({ page }) => {
  const app = drive(page);
  await importIntoNewProject(app, 'Bunting');
  const rows = Array.from({ length: 5000 }, (_, i) => `F${i},200,300`);
  await choose(page, 'flags.csv', ['Code,Width mm,Length mm', ...rows].join('\n'));
  await expect(app.button('Add 5,000 panels')).toBeEnabled();
  await expect(shown(page, 'F0')).toBeVisible();
  const drawn = await shown(page, '20 × 30 cm').count();
  expect(drawn).toBeGreaterThan(0);
  expect(drawn).toBeLessThan(60);
});
