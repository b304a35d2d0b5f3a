import { drive } from './app';
import { expect, test } from './fixtures';
import { printedBy } from './printed';

const METRES = {
  ...{ AB: '5.2', BC: '4.1', CD: '5.8', AD: '3.9', AC: '6.7', BD: '6.59' },
  ...{ 'Height of A': '2.4', 'Height of B': '3.4', 'Height of C': '2.5', 'Height of D': '3.5' },
};
const FEET = {
  ...{
    AB: `17' 3/4"`,
    BC: `13' 5 3/8"`,
    CD: '19 ft 3/8 in',
    AD: `12' 9 1/2"`,
    AC: `21' 11 3/4"`,
    BD: `21' 7 1/2"`,
  },
  ...{
    'Height of A': `7' 10 1/2"`,
    'Height of B': `11' 1 7/8"`,
    'Height of C': `8' 2 3/8"`,
    'Height of D': `11' 5 3/4"`,
  },
};

/** Ends on the new project's screen. */
async function startJob(page) {
  const app = drive(page);
  await app.start();
  await app.addRoll('Sand mesh', '3 m', '40 m');
  await app.addProject('Patio', { type: 'Shade sail' });
  return app;
}

async function measure(app, site) {
  await app.press('Make panels');
  await app.press('Shade sail');
  await app.fill(site);
}

for (const [units, locale, site, side] of [
  ['metres', 'en-GB', METRES, /5,200\smm/],
  ['feet and inches', 'en-US', FEET, /17\sft\s3\/4\sin/],
])
  test.describe(units, () => {
    test.use({ locale });

    test('four corners go from a site measure to a saved plan in under 15 taps', async ({ page }) => {
      const app = await startJob(page);
      // Filling a field presses nothing, so these are the taps beyond typing.
      const taps = await page.evaluateHandle(() => {
        const seen = { count: 0 };
        document.addEventListener('pointerdown', () => seen.count++, true);
        return seen;
      });
      await measure(app, site);
      await expect(app.text(/^The survey closes within/)).toBeVisible();
      await app.pick('Roll', 'Sand mesh');
      await expect(app.top().getByRole('img', { name: 'Drawing: Shade sail, 10 panels' })).toContainText(
        side,
      );
      await app.save();
      await app.press('Plan the cut');
      await app.press('Save plan');
      await expect(app.button('Cut these')).toBeVisible();
      await expect(app.text('Cloth 2')).toBeVisible();
      expect(await taps.evaluate(({ count }) => count)).toBe(7);
    });
  });

test.describe('in metres', () => {
  test.use({ locale: 'en-GB' });

  test('a survey that does not close saves nothing, until its distances are called level', async ({
    page,
  }) => {
    const app = await startJob(page);
    await measure(app, { ...METRES, BD: '6.9' });
    await expect(
      app.text(/BD about 6\.59\sm, not 6\.90\sm\. It would close if these were level/),
    ).toBeVisible();
    await app.save();
    await expect(app.field('BD')).toHaveAttribute('aria-invalid', 'true');
    await app.press('They are level');
    await expect(app.text(/^The survey closes within/)).toBeVisible();
    await app.save();
    await expect(app.top().getByRole('img', { name: /^Shade sail, assembled/ })).toBeVisible();
  });

  test("the next sail starts from the loft's own figures, and not from its measurements", async ({
    page,
  }) => {
    const app = await startJob(page);
    await measure(app, { ...METRES, 'Take-off': 320, Hollow: 7 });
    await expect(app.text('rules of thumb')).toBeVisible();
    await app.save();
    await expect(app.button('Change Shade sail')).toBeVisible();
    await app.addProject('Pool', { type: 'Shade sail' });
    await measure(app, {});
    await expect(app.text('as they were on your last shade sail')).toBeVisible();
    await expect(app.field('Take-off')).toHaveValue('320');
    await expect(app.field('Hollow')).toHaveValue('7');
    await expect(app.field('AB')).toHaveValue('');
  });

  test('the workshop drawing gives the survey, the cloths and the same webbing as the screen', async ({
    page,
  }) => {
    const app = await startJob(page);
    await measure(app, METRES);
    await app.pick('Roll', 'Sand mesh');
    await expect(app.text(/^10 panels/)).toBeVisible();
    await app.press('Show the twist');
    await expect(app.top().getByRole('img', { name: /^The sail on its posts/ })).toContainText('ABCD');
    const [webbing] = (await app.text('Webbing AB').locator('..').innerText()).match(/\d,\d{3}\smm/);

    const paper = await printedBy(page, () => app.press('Print the workshop drawing'));
    await expect(paper.getByRole('heading', { level: 1 })).toHaveText('Patio');
    const cells = paper.getByRole('row', { name: /^AB/ }).first().getByRole('cell');
    await expect(cells.nth(1)).toHaveText(/5,200\smm/);
    await expect(cells.nth(4)).toHaveText(webbing);
    const seams = await paper.getByRole('row', { name: /^Seam 1/ }).allInnerTexts();
    expect(seams).toEqual([seams[0], seams[0]]);
    if (process.env.SHOTS) await paper.pdf({ path: `${process.env.SHOTS}/shade-drawing.pdf`, format: 'A4' });
  });
});
