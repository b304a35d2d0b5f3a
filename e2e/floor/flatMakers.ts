// The makers of flat shapes, sails and strips.
import { expect } from '../fixtures';
import { addProject, clearToast } from './steps';

export const FLAT_MAKERS = {
  async 'a flat shape and a strip'(app, look) {
    await addProject(app, 'Cockpit awning');
    await app.press('Make panels');
    await app.press('Any flat shape');
    await app.choose('Four sides');
    await look('flat-empty');
    await app.fill({ AB: '4 m', BC: '3 m', CD: '3.2 m', DA: '2.8 m', 'Diagonal AC': '7.5 m' });
    await expect(app.text('must be shorter than')).toBeVisible();
    await look('flat-impossible');
    await app.fill({ 'Diagonal AC': '4.6 m' });
    await app.press('AB');
    await app.choose('Hem');
    await app.choose('Hollow');
    await app.fill({ Depth: '200 mm' });
    await look('flat-edge');
    await app.press('Close');
    await expect(app.text('3 panels')).toBeVisible();
    await look('flat-cloths');
    await app.press('More');
    await app.top().getByRole('switch', { name: 'Mirrored pair' }).click();
    await expect(app.text('6 panels')).toBeVisible();
    await look('flat-more');
    await app.save();

    await expect(app.heading('Cockpit awning')).toBeVisible();
    await clearToast(app);
    await app.menu('Make panels');
    await app.press('Strip');
    await app.fill({ Width: '2 in', 'Total length': '400 in' });
    await expect(app.text('6 panels')).toBeVisible();
    await look('strip');
  },

  async 'a cross-cut sail and its finishing'(app, look) {
    await addProject(app, 'Sloop main');
    await app.press('Make panels');
    await app.press('Cross-cut sail');
    await look('sail-empty');
    await app.fill({ Luff: '9 m', Foot: '3 m', Leech: '9.4 m' });
    await expect(app.text('8 panels')).toBeVisible();
    await look('sail-blanks');
    await app.press('Head and rounds');
    await app.fill({ Head: '120 mm' });
    await app
      .top()
      .getByRole('radiogroup', { name: 'Leech curve' })
      .getByRole('radio', { name: 'Round' })
      .click();
    await app.fill({ 'Depth of leech curve': '350 mm' });
    await look('sail-rounds');
    await app.press('Finishing');
    await app.fill({ 'Reef 1': '15', 'Reef 2': '30' });
    for (const name of ['Patches', 'Batten pockets', 'Tapes'])
      await app.top().getByRole('switch', { name }).click();
    await expect(app.text('Foot tape')).toBeVisible();
    await look('sail-finishing');
    await app.save();
    await expect(app.heading('Sloop main')).toBeVisible();
    await clearToast(app);
    await look('sail-assembled');

    await app.menu('Make panels');
    await app.press('Sail finishing');
    await app.fill({ Luff: '9 m', Foot: '3 m', Leech: '9.4 m', 'Reef 1': '15' });
    await expect(app.text('up, leaving')).toBeVisible();
    await look('finishing-alone');
    await app.top().getByRole('switch', { name: 'Patches' }).click();
    await app.save();
    await app
      .top()
      .getByRole('img', { name: /nothing to cut/ })
      .scrollIntoViewIfNeeded();
    await clearToast(app);
    await look('reefs-alone');
  },
};
