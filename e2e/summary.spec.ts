import { expect, test } from './fixtures';
import { printedBy } from './printed';

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const exportSummary = (page) => printedBy(page, () => button(page, 'Export PDF summary').tap());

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
  expect((await Promise.all(scripts)).some((code) => code.includes('Sail Loft summary'))).toBe(false);

  const held = Promise.withResolvers();
  await page.route('**/summary-*.js', (route) => held.promise.then(() => route.continue()));
  await button(page, 'Export PDF summary').tap();
  await expect(page.getByRole('progressbar', { name: 'Making the summary' })).toBeVisible();
  await button(page, 'Cancel').tap();
  await expect(page.getByRole('progressbar')).toBeHidden();

  const frames = [];
  page.on('frameattached', (frame) => frames.push(frame));
  held.resolve();
  await expect((await exportSummary(page)).getByText('Total panels')).toBeVisible();
  expect(frames).toHaveLength(1);
});

test('a failure says so, and another try works', async ({ page }) => {
  await page.goto('/settings');
  await page.route('**/summary-*.js', (route) => route.abort(), { times: 1 });
  await button(page, 'Export PDF summary').tap();
  await expect(page.getByText("Couldn't make the summary, try again")).toBeVisible();
  await expect((await exportSummary(page)).getByText('Total panels')).toBeVisible();
});
