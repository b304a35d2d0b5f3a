// The week's report and the order list.
import { expect } from '../fixtures';
import { addProject, chooseFile, enterSample } from './steps';

export const WEEK = {
  async 'the week and the order list'(app, look, page) {
    await page.goto('/order');
    await expect(app.text('Nothing to order')).toBeVisible();
    await look('order-empty');
    await page.goto('/week');
    await expect(app.text('Nothing cut or sewn')).toBeVisible();
    await look('week-empty');
    await app.press('Back');

    await enterSample(app);
    await app.press('1 job late');
    await expect(app.text('2 days overdue')).toBeVisible();
    await app.press('Day by day');
    await look('week');
    await app.choose('Month');
    await expect(app.heading('This month')).toBeVisible();
    await look('month');
    await app.press('Back');

    await app.press('1 job short of cloth');
    await expect(app.text(/ of Sunbrella Plus, navy$/)).toBeVisible();
    await look('order');
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.press('Share list');
    await expect(app.toast()).toContainText('List copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
      /^Sample - Cloth to order[^]*For Harbour office awning/,
    );
  },

  async 'a shortfall that another roll covers'(app, look, page) {
    await page.goto('/cloth/import');
    const rolls = [
      'Label,Material,Color,Width,Length,Dye lot',
      'End,Dacron,White,54 in,1 m,7',
      'Full,Dacron,White,54 in,50 m,8',
    ];
    await chooseFile(app, 'rolls.csv', rolls.join('\n'));
    await app.press('Add 2 rolls');
    await expect(app.toast()).toContainText('2 rolls');
    await addProject(app, 'Sloop main');
    await app.addPanel('1 m', '2 m');
    await app.addPanel('1 m', '2 m', { roll: 'End' });
    await page.goto('/order');
    await expect(app.text(/^Short on End. Take .* from Full/)).toBeVisible();
    await expect(app.text('another dye lot')).toBeVisible();
    await look('order-covered');
  },
};
