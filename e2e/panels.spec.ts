import { drive } from './app';
import { expect, test } from './fixtures';

test('a fold is edited, cut and sewn as one, and stays open as its panels move', async ({ page }) => {
  const app = drive(page);
  await app.start('Metric');
  await app.addRoll('Mesh', '1500', '20 m');
  await app.addProject('Cushions');
  await app.addPanel('700', '1000', { Code: 'Plate 1', Quantity: 12, 'Seam allowance': '0' });
  await app.home('Panels');
  await app.press('Plate × 12');
  await expect(app.row('Plate 1')).toHaveText(/Cushions.*70 × 100\scm.*Marked/);

  await app.press('Edit all 12');
  await app.fill({ Length: '0' });
  await app.save();
  await expect(app.text('greater than 0')).toBeVisible();
  await app.fill({ Length: '1500' });
  await app.pick('Roll', 'Mesh');
  await app.save();
  await expect(app.toast()).toContainText('12 panels changed');
  await expect(app.row('Plate 2')).toContainText('70 × 150 cm');

  await app.press('Mark as cut, Plate 1');
  await expect(app.button('Mark as cut, Plate 2')).toBeVisible();
  await app.press('Mark as cut, Plate × 11');
  await app.press('Cut 11 panels');
  await expect(app.toast()).toContainText('11 panels cut. 9.50 m left on Mesh');
  await app.swipe('Plate × 12', 'right');
  await expect(app.toast()).toContainText('12 panels sewn');

  // The add button shares no column with any row's button, wherever the list is scrolled to.
  await app.press('Back to cut, Plate 1');
  const add = await app.button('Add panel').boundingBox();
  for (const name of ['Mark as sewn, Plate 1', 'Back to marked, Plate 1', 'Back to cut, Plate 2']) {
    const { x, width } = await app.button(name).boundingBox();
    expect(x + width).toBeLessThanOrEqual(add.x);
  }
});
