// Like panels, folded, and the search for one of them.
import { expect } from '../fixtures';
import { addProject, clearToast, listOf } from './steps';

export const PANELS = {
  async 'folds and search'(app, look, page) {
    await addProject(app, 'Cockpit cushions');
    await app.addPanel('45 cm', '120 cm', { Code: 'Plate 1', Quantity: 18 });
    await app.addPanel('10 cm', '210 cm', { Code: 'B1', Quantity: 4 });
    await app.top().getByLabel('Search panels').fill('plate 17');
    await expect(app.row('Plate 17')).toBeVisible();
    await look('project-search');

    const list = listOf(page);
    const press = (name) => list.getByRole('button', { name }).first().click();
    await app.home('Panels');
    await expect(list.getByText('B1 to B4')).toBeVisible();
    await look('folds');
    await press(/^Panel × 4/);
    await press('Mark as cut, B1');
    await clearToast(app);
    await list.getByLabel('Search panels').fill('b');
    await expect(list.getByText('Plate × 18')).toBeHidden();
    await look('panel-search');
    await list.getByLabel('Search panels').fill('');
    await list.getByRole('radio', { name: 'Marked' }).click();
    await press('Select');
    await press('Unfold, Plate × 18');
    await list.getByRole('checkbox', { name: /^Plate 1\s/ }).click();
    await expect(list.getByRole('checkbox', { name: /^Plate × 18/ })).toHaveAttribute(
      'aria-checked',
      'mixed',
    );
    await look('fold-selection');
    await press('Done');
    await look('open-fold');
    await press('Edit all 18');
    await expect(app.heading('Edit 18 panels')).toBeVisible();
    await look('fold-form');
  },
};
