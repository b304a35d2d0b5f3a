// A plan at the cutting table.
import { expect } from '../fixtures';
import { addProject, chooseFile, clearToast, find } from './steps';
import { dxf, lwpolyline } from '../../test/dxf';

/** Gores with a round on one seam and a hollow on the other. */
const GORES = [0, 1, 2].map((index) =>
  lwpolyline(
    [
      [0, 0, 0.02],
      [3300 - 400 * index, 150],
      [3350 - 400 * index, 230, -0.01],
      [40, 780],
    ].map(([x, y, bulge]) => [x, y + 1000 * index, bulge]),
  ),
);

export const TABLE = {
  async 'cutting piece by piece'(app, look, page) {
    await page.goto('/cloth/import');
    await chooseFile(app, 'rolls.csv', 'Label,Width,Length\nNylon red,60 in,50 m');
    await app.press('Add 1 roll');
    await expect(app.toast()).toContainText('Nylon red');
    await addProject(app, 'Radial spinnaker');
    await app.menu('Import panels');
    await chooseFile(app, 'spinnaker.dxf', dxf(GORES));
    await app.press('Add 3 panels');
    await app.press('Plan the cut');
    await expect(app.text(/^Nesting saves/)).toBeVisible();
    await app.press('Save plan');
    await app.press('Start cutting');
    await expect(app.button('Cut, next')).toBeVisible();
    await clearToast(app);
    await look('table-first');
    // A figure that broke across two lines would be misread.
    const lineCounts = await app
      .top()
      .getByRole('group')
      .getByText(/^[\d,/]+$/)
      .evaluateAll((figures) =>
        figures.map((figure) =>
          Math.round(figure.clientHeight / parseFloat(getComputedStyle(figure).lineHeight)),
        ),
      );
    expect(new Set(lineCounts)).toEqual(new Set([1]));
    await app.press('Cut, next');
    await expect(app.text('2 of 3 to cut')).toBeVisible();
    await expect(app.button('Cut, next')).toBeEnabled();
    await look('table-next');
    await app.press('Previous piece');
    await clearToast(app);
    await look('table-cut-piece');
    await app.menu('Spoiled');
    await expect(app.text('3 of 3 to cut')).toBeVisible();
    await app.press('Back');
    await expect(app.button('Print')).toBeEnabled();
    await clearToast(app);
    await look('plan-part-cut');
    await app.press('Go on cutting');
    for (const left of [3, 2, 1]) {
      await expect(app.text(`${left} of 3 to cut`)).toBeVisible();
      await app.press('Cut,');
    }
    await expect(app.button('Done')).toBeEnabled();
    await clearToast(app);
    await look('table-all-cut');
  },

  async 'straight cuts for several jobs'(app, look, page) {
    await page.goto('/cloth/import');
    await chooseFile(app, 'rolls.csv', 'Label,Width,Length\nCanvas,60 in,50 m');
    await app.press('Add 1 roll');
    await expect(app.toast()).toContainText('Canvas');
    for (const [job, width] of [
      ['Dodger', '610 mm'],
      ['Winch covers', '270 mm'],
    ]) {
      await addProject(app, job);
      await app.addPanel(width, '1210 mm', { roll: 'Canvas', Quantity: 3 });
    }
    await app.press('P1');
    await app.press('Figures for marking out');
    await look('panel-marking-out');
    await app.press('Close');
    await find(app, 'Cloth', 'Canvas');
    await app.press('Plan everything waiting');
    await app.press('More');
    await app
      .top()
      .getByRole('switch', { name: /^Straight cuts/ })
      .click();
    await expect(
      app
        .top()
        .locator('[aria-busy=false]')
        .getByText(/% used/),
    ).toBeVisible();
    await app.press('Save plan');
    await expect(app.button('Print')).toBeEnabled();
    await clearToast(app);
    await look('plan-several-jobs');
    await app.press('Start cutting');
    await expect(app.text('Cuts, in order')).toBeVisible();
    await look('table-straight-cuts');
  },
};
