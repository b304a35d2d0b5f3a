// Menus, questions and dead ends that an ordinary day may not meet.
import { expect } from '../fixtures';
import { addProject, clearToast, enterSample, find, listOf } from './steps';

export const OCCASIONAL = {
  async 'questions about jobs and cloth'(app, look) {
    await enterSample(app);
    await find(app, 'Projects', 'Harbour office awning');
    await expect(app.button('Plan the cut')).toBeVisible();
    await look('project-short');
    await app.press('More actions');
    await look('project-menu');
    await app.answer('Delete project');
    await expect(app.text('Delete Harbour office awning?')).toBeVisible();
    await look('delete-project');
    await app.press('Close');
    await app.press('Edit');
    await expect(app.field('Name')).toBeVisible();
    await look('project-form');
    await app.press('Back');
    await app.press('Add panel');
    await expect(app.field('Code')).not.toHaveValue('');
    await app.fill({ Code: 'A1', Width: '12abc', Length: '0' });
    await app.save();
    await expect(app.text('already used in this project')).toBeVisible();
    await look('panel-form-errors');
    await app.press('Back');
    await app.answer('Discard');

    await find(app, 'Cloth', 'Shade mesh');
    await app.press('Use cloth');
    await app.fill({ 'Length used': '25 m' });
    await app.save();
    await expect(app.button('Use it anyway')).toBeVisible();
    await look('takes-reserved');
    await app.answer('Use it anyway');
    await expect(app.button('Undo')).toBeVisible();
    await clearToast(app);
    await app.press('Adjust yardage');
    await app.fill({ 'New remaining length': '45 m' });
    await app.save();
    await expect(app.button('Raise original length')).toBeVisible();
    await look('adjust-errors');
    await app.press('Close');
    await app.answer('Discard');
    await app.menu('Archive roll');
    await look('archive-roll');
  },

  async 'dead ends'(app, look, page) {
    await addProject(app, 'Sloop main');
    await expect(app.text('No panels yet')).toBeVisible();
    await look('empty-project');
    await app.addPanel('1 m', '2 m');
    await app.press('Plan the cut');
    await expect(app.text('No cloth to plan on')).toBeVisible();
    await clearToast(app);
    await look('plan-no-cloth');
    await app.press('Add roll');
    await app.save();
    await expect(app.text('Enter the width')).toBeVisible();
    await look('roll-form-errors');

    await page.goto('/projects');
    await listOf(page).getByLabel('Search projects').fill('ketch');
    await expect(listOf(page).getByText('No matching projects')).toBeVisible();
    await look('no-matches');
    await page.goto('/cloth/gone');
    await expect(app.text('Roll not found')).toBeVisible();
    await look('not-found');

    await page.route('**/NotesScreen-*', (route) => route.abort());
    await page.goto('/tools/notes');
    await expect(app.button('Try again')).toBeVisible();
    await look('not-loaded');
  },
};
