import { expect, test } from './fixtures';
import { printedBy } from './printed';
import { driveRecords, seededBackup } from './records';

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function choose(page, scope = 'Open jobs') {
  await button(page, 'Export PDF summary').click();
  await button(page, scope).click();
}
const exportSummary = (page, scope?) => printedBy(page, () => choose(page, scope));

const NAME = '<b>A|B*2*';
const CLIENT = 'www.example.com &amp;  C:\\sails\\';
const NOTES = '# One\n\n- two_3_ <img src=x>';

test('the summary prints the records as they were typed, on A4 and on Letter', async ({ page }) => {
  await page.goto('/projects/new');
  await field(page, 'Name').fill(NAME);
  await field(page, 'Client label').fill(CLIENT);
  await field(page, 'Luff').fill('9 m');
  await field(page, 'Notes').fill(NOTES);
  await button(page, 'Save').tap();
  await expect(button(page, 'Add panel')).toBeVisible();

  await page.goto('/settings');
  const paper = await exportSummary(page);
  await expect(paper.getByRole('heading', { level: 3 })).toHaveText(NAME);
  const text = await paper.locator('body').innerText();
  for (const typed of [CLIENT, NOTES, '29 ft 6 5/16 in']) expect(text).toContain(typed);
  await expect(paper.locator('a, em, img')).toHaveCount(0);

  for (const [format, widthPt] of Object.entries({ A4: 595, Letter: 612 })) {
    const pdf = await paper.pdf({ format, preferCSSPageSize: true });
    expect(pdf.toString('latin1')).toContain(`/MediaBox [0 0 ${widthPt}`);
  }
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('its code loads only on a tap, and Cancel prints nothing', async ({ page }) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
  await page.goto('/settings');
  await expect(button(page, 'Export PDF summary')).toBeVisible();
  const isLoaded = async () =>
    (await Promise.all(scripts)).some((code) => code.includes('Sail Loft summary'));
  expect(await isLoaded()).toBe(false);

  const held = Promise.withResolvers();
  await page.route('**/summary-*.js', (route) => held.promise.then(() => route.continue()));
  await choose(page);
  await expect(page.getByRole('progressbar', { name: 'Making the summary' })).toBeVisible();
  await button(page, 'Cancel the summary').click();
  await expect(page.getByRole('progressbar')).toBeHidden();

  const frames = [];
  page.on('frameattached', (frame) => frames.push(frame));
  held.resolve();
  await expect((await exportSummary(page)).getByText('Total panels')).toBeVisible();
  expect(frames).toHaveLength(1);
  expect(await isLoaded()).toBe(true);
});

test('a failure says so, and another try works', async ({ page }) => {
  await page.goto('/settings');
  await page.route('**/summary-*.js', (route) => route.abort(), { times: 1 });
  await choose(page);
  await expect(page.getByText("Couldn't make the summary, try again")).toBeVisible();
  await expect((await exportSummary(page)).getByText('Total panels')).toBeVisible();
});

test('a long summary is saved a part at a time, and can be stopped between parts', async ({ page }) => {
  const app = driveRecords(page);
  await app.start();
  await app.restore(await seededBackup({ projects: 150, rolls: 40, panels: 3000, entries: 3500, years: 1 }));
  await app.press('Settings');
  await choose(page, 'Everything');

  const first = await printedBy(page, () => app.answer('Save part 1'));
  await expect(first.getByRole('heading', { level: 1 })).toHaveText('Sail Loft summary, part 1 of 2');
  await expect(first.getByText('In this part: Projects 1 to 150 of 150')).toBeVisible();
  await expect(app.button('Save part 2')).toBeVisible();
  await app.answer('Stop');
  await expect(page.getByRole('progressbar')).toBeHidden();

  const open = await exportSummary(page);
  await expect(open.getByRole('heading', { level: 1 })).toHaveText('Sail Loft summary');
});
