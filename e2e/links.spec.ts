import { drive } from './app';
import { expect, test } from './fixtures';

async function withRoll(page) {
  const app = drive(page);
  await app.start('Metric');
  await app.addRoll('Dacron', '1500mm', '10m');
  await app.open('Cloth', 'Dacron');
  return app;
}

test('after a reload, each edit form saves back to its record, above its list', async ({ page }) => {
  const app = await withRoll(page);

  async function rename(field, name) {
    const record = page.url();
    await app.press('Edit');
    await expect(page).toHaveURL(`${record}/edit`);
    await page.reload();
    await app.fill({ [field]: name });
    await app.save();
    await expect(app.heading(name)).toBeVisible();
    await expect(page).toHaveURL(record);
  }

  await rename('Label', 'Nylon');
  await app.press('Back');
  await expect(page).toHaveURL('/cloth');

  await app.addProject('Sloop main');
  await rename('Name', 'Ketch main');

  await app.addPanel('1000mm', '2000mm');
  await app.press('P1');
  await expect(page).toHaveURL(/\/projects\/in\/panels\//);
  await rename('Code', 'P2');

  await app.open('Panels', 'P2');
  await rename('Code', 'P3');
});

for (const reloaded of [false, true]) {
  const when = reloaded ? 'after a reload' : 'within a visit';

  test(`${when}, the address follows the answer to leaving a changed form`, async ({ page }) => {
    const app = await withRoll(page);
    const record = page.url();
    await app.press('Edit');
    await expect(page).toHaveURL(`${record}/edit`);
    if (reloaded) await page.reload();
    await app.fill({ Label: 'Typed' });

    for (let times = 0; times < 2; times++) {
      await page.goBack();
      await app.answer('Keep editing');
      await expect(page).toHaveURL(`${record}/edit`);
      await expect(app.field('Label')).toHaveValue('Typed');
    }

    await page.goBack();
    await app.answer('Discard');
    await expect(app.heading('Dacron')).toBeVisible();
    await expect(page).toHaveURL(record);

    await page.goBack();
    await expect(app.heading('Cloth')).toBeVisible();
    await expect(page).toHaveURL('/cloth');
  });

  test(`${when}, staying with a changed sheet keeps its record's address`, async ({ page }) => {
    const app = await withRoll(page);
    const record = page.url();
    if (reloaded) await page.reload();
    await app.press('Adjust yardage');
    await app.top().getByRole('textbox').first().fill('7m');
    await page.goBack();
    await app.answer('Keep editing');
    await expect(page).toHaveURL(record);
    await expect(app.top().getByRole('textbox').first()).toHaveValue('7m');
  });
}
