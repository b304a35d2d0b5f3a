import { readFile, writeFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import { drive } from './app';
import { expect, test } from './fixtures';
import { chooseFile } from './floor/steps';
import { printedBy } from './printed';

test.use({ locale: 'en-GB' });

const JOB = 'Søren’s "jib"; <b>';

/** With SHOTS set, what is made is left there to be looked at. */
const keep = (name, bytes) => process.env.SHOTS && writeFile(`${process.env.SHOTS}/${name}`, bytes);

async function exported(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), drive(page).press(button)]);
  const [name, bytes] = [download.suggestedFilename(), await readFile(await download.path())];
  await keep(name, bytes);
  return { name, bytes };
}

async function pagesOf(paper, name) {
  const pdf = await paper.pdf({ format: 'Letter' });
  await paper.close();
  await keep(name, pdf);
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('a plan is plotted and labelled with the cut sheet’s numbers, and its DXF imports again', async ({
  page,
}) => {
  const app = drive(page);
  test.slow();
  const loaded = [];
  page.on('request', (request) => loaded.push(request.url()));
  await app.start();
  await app.addRoll('D150', '150 cm', '40 m');
  await app.addProject(JOB, { type: 'Shade sail' });
  await app.press('Make panels');
  await app.press('Shade sail');
  await app.fill({ AB: '4 m', BC: '3 m', CD: '4 m', AD: '3 m', AC: '5 m', BD: '5 m' });
  await app.pick('Roll', 'D150');
  await app.save();
  await app.press('Plan the cut');
  await app.press('Save plan');
  const sheet = await printedBy(page, () => app.press('Print'));
  const rows = await sheet.locator('.piece h3').allTextContents();
  const numbers = rows
    .map((row) => /(\d+): (.+?) {2}/.exec(row))
    .map(([, number, code]) => [code, `#${number}`]);
  await sheet.close();
  expect(numbers.length).toBeGreaterThan(1);
  expect(loaded.filter((url) => /\/(Output|pdfs)-/.test(url))).toEqual([]);

  await app.menu('Plot or label');
  const dxf = await exported(page, 'Export DXF');
  await app.choose('SVG');
  const svg = (await exported(page, 'Export SVG')).bytes.toString();
  expect([...svg.matchAll(/>(.*)<\/text>/g)].map(([, text]) => text)).toEqual(numbers.flat());
  await app.choose('PDF');
  expect((await exported(page, 'Export PDF')).bytes.toString('latin1')).toMatch(/^%PDF/);
  expect(loaded.filter((url) => /\/(Output|pdfs)-/.test(url))).toHaveLength(2);

  await app.choose('HP-GL');
  await app.fill({ 'Table length': '2 m' });
  const files = unzipSync((await exported(page, 'Export HP-GL')).bytes);
  expect(Object.keys(files)[0]).toMatch(/^1 of \d .*\.plt$/);
  for (const file of Object.values(files)) {
    const along = [...strFromU8(file).matchAll(/P[UD](-?\d+)/g)].map(([, x]) => Number(x));
    expect([Math.min(...along) >= 0, Math.max(...along) <= 2000 * 40]).toEqual([true, true]);
  }

  await app.choose('Labels');
  const paper = await printedBy(page, () => app.press('Print'));
  await expect(paper.locator('h1')).toHaveText(numbers.map(([code]) => code));
  await expect(paper.locator('.label', { hasText: /^Cloth 1/ })).toContainText('Joins Cloth 2');
  await expect(paper.locator('.label').first()).toContainText(`${JOB}Piece #1`);
  await pagesOf(paper, 'plain-labels.pdf');
  await app.choose('A4 labels');
  expect((await exported(page, 'Export PDF')).name).toMatch(/^Labels for Søren/);
  await app.press('Close');

  await app.press('Back');
  await app.menu('Ticket or labels');
  const ticket = await printedBy(page, () => app.press('Print'));
  await expect(ticket.locator('h1')).toHaveText(JOB);
  await expect(ticket.locator('body')).toContainText(/4,000\smm.*D150 [\d.]+\sm reserved/s);
  expect(await pagesOf(ticket, 'ticket.pdf')).toBe(1);
  await app.press('Close');

  await app.addProject('Copy');
  await app.press('Import panels');
  await chooseFile(app, 'plan.dxf', dxf.bytes);
  await app.press(`Add ${numbers.length} panels`);
  await app.press('Cloth 1');
  await app.menu('Plot or label');
  await app.choose('Tiled PDF');
  await expect(app.text(/^(It would take )?\d+ sheets/)).toBeVisible();
});

test('the fullest job’s ticket is still one page', async ({ page }) => {
  const app = drive(page);
  const labels = [1, 2, 3, 4, 5].map((number) => `Roll ${number}`);
  await page.goto('/cloth/import');
  await chooseFile(
    app,
    'rolls.csv',
    ['Label,Width,Length', ...labels.map((label) => `${label},150 cm,50 m`)].join('\n'),
  );
  await app.press('Add 5 rolls');
  await expect(app.toast()).toContainText('5 rolls');
  await app.addProject('W'.repeat(60), {
    Luff: '9 m',
    Foot: '3 m',
    Leech: '9.4 m',
    Notes: 'Two reefs.\n'.repeat(300),
  });
  for (const [index, roll] of labels.entries())
    await app.addPanel(`${50 + 20 * index} cm`, '120 cm', { roll, Quantity: 9 });
  await app.menu('Ticket or labels');
  const ticket = await printedBy(page, () => app.press('Print'));
  await expect(ticket.locator('body')).toContainText(/Luff 9.*And 1 more roll.*And 9 more panels/s);
  expect(await pagesOf(ticket, 'fullest-ticket.pdf')).toBe(1);
});
