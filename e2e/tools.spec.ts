import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';

const card = (page, name) => page.getByRole('group', { name });
const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const key = (page, name) => page.getByRole('toolbar').getByRole('button', { name, exact: true });

async function openCard(page, name) {
  await page.getByRole('radio', { name }).tap();
  return card(page, name);
}

async function fill(scope, texts) {
  for (const [name, text] of Object.entries(texts)) await field(scope, name).fill(text);
}

async function expectAccessible(page) {
  const rules = { 'color-contrast-enhanced': { enabled: true } };
  const { violations } = await new AxeBuilder({ page }).options({ rules }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test('feet, inches and fractions are keyed in while the field keeps the focus', async ({ page }) => {
  await page.goto('/tools');
  const reef = await openCard(page, 'Reef height');
  await field(reef, 'Luff').tap();
  await page.keyboard.type('29');
  await key(page, 'ft').tap();
  await page.keyboard.type('6');
  await key(page, '1/2').tap();
  await expect(field(reef, 'Luff')).toHaveValue('29 ft 6 1/2');
  await expect(field(reef, 'Luff')).toBeFocused();

  await reef.getByRole('radio', { name: '25%' }).tap();
  await expect(reef.getByRole('status')).toContainText('7 ft 4 5/8 in');
  await key(page, 'Done').tap();
  await expect(page.getByRole('toolbar')).toBeHidden();
});

test('the field and its answer stay in view above the keyboard', async ({ page }) => {
  await page.goto('/tools');
  const area = card(page, 'Panel area');
  await fill(area, { Width: '35', Length: '47' });
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(page.getByText('12.00 ft²').last()).toBeInViewport();
  await expect(field(area, 'Length')).toBeInViewport({ ratio: 1 });
});

test.describe('in metric', () => {
  test.use({ locale: 'en-GB' });

  test('the unit last chosen is remembered', async ({ page }) => {
    await page.goto('/tools');
    const reef = await openCard(page, 'Reef height');
    await reef.getByRole('button', { name: 'm, change unit' }).tap();
    await reef.getByRole('button', { name: 'mm, change unit' }).tap();
    await field(reef, 'Luff').fill('900');
    await expect(reef.getByRole('status')).toContainText('1,350 mm');
    // The roll list is read after the unit is written, so an answer from it shows that the write is done.
    await (await openCard(page, 'Roll yield')).getByRole('button', { name: /^Roll,/ }).tap();
    await expect(page.getByRole('dialog').getByText('No rolls yet')).toBeVisible();

    await page.reload();
    await openCard(page, 'Reef height');
    await expect(reef.getByRole('button', { name: /^cm, change unit/ })).toBeVisible();
  });

  test('a huge yield is counted exactly and drawn with a few shapes', async ({ page }) => {
    await page.goto('/tools');
    const yields = await openCard(page, 'Roll yield');
    await fill(yields, { 'Roll width': '10 m', 'Remaining length': '60 m' });
    await fill(yields, { 'Panel width': '1', 'Panel length': '1', 'Seam allowance': '0' });
    await expect(yields.getByRole('status')).toContainText('600,000,000 panels');
    expect((await yields.locator('svg').last().innerHTML()).length).toBeLessThan(5000);
  });
});

test('notes are fetched only when opened, and each has a link', async ({ page }) => {
  const scripts = [];
  page.on('request', (request) => request.url().endsWith('.js') && scripts.push(request.url()));
  const holdsNotes = async (url) => (await (await page.request.get(url)).text()).includes('Marking the sail');
  const hasNotes = async () => (await Promise.all(scripts.map(holdsNotes))).includes(true);

  await page.goto('/tools');
  await expect(card(page, 'Panel area')).toBeVisible();
  expect(await hasNotes()).toBe(false);
  await page.getByRole('button', { name: 'Reference notes' }).tap();
  await page.getByRole('button', { name: /^Reef marks/ }).tap();
  await expect(page).toHaveURL('/tools/notes/reef-marks');
  await expect(page.getByRole('row', { name: /15%/ })).toContainText('1,350 mm');
  expect(await hasNotes()).toBe(true);

  await page.goto('/tools/notes/no-such-note');
  await page.getByRole('button', { name: 'See all notes' }).tap();
  await expect(page.getByRole('heading', { name: 'Cloth use' })).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the tools and notes are accessible in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 1200 });
    await page.goto('/tools');
    await fill(card(page, 'Panel area'), { Width: '35', Length: '47' });
    await expectAccessible(page);
    await fill(await openCard(page, 'Reef height'), { Luff: '12abc', Percentage: '60' });
    await expectAccessible(page);
    await fill(await openCard(page, 'Roll yield'), { 'Roll width': '54', 'Remaining length': '10' });
    await fill(card(page, 'Roll yield'), { 'Panel width': '60', 'Panel length': '60' });
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Reference notes' }).tap();
    await page.getByRole('button', { name: /^Reef marks/ }).tap();
    await expect(page.getByRole('table')).toBeVisible();
    await expectAccessible(page);
  });
}
