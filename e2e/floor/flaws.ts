// Marking a flaw, and what it stands in the way of.
import { expect } from '../fixtures';
import { addProject, chooseFile, clearToast } from './steps';

export const FLAWS = {
  async 'a roll with flaws'(app, look, page) {
    await page.goto('/cloth/import');
    await chooseFile(app, 'rolls.csv', 'Label,Width,Length\nNylon red,150 cm,20 m');
    await app.press('Add 1 roll');
    await expect(app.toast()).toContainText('added');
    await app.open('Cloth', 'Nylon red');
    await app.menu('Mark a flaw');
    await app.fill({
      'From the free end': '1 m',
      Length: '100 mm',
      'From the near edge': '140 cm',
      Width: '20 cm',
    });
    await app.press('Save');
    await expect(app.text('Runs past the far edge')).toBeVisible();
    await look('flaw-form');
    await app.fill({ 'From the near edge': '20 cm', Note: 'Pulled thread' });
    await app.press('Save');
    await expect(app.text('Pulled thread')).toBeVisible();
    await app.menu('Mark a flaw');
    await app.fill({ 'From the free end': '9 m', Length: '50 mm' });
    await app.press('Save');
    await expect(app.text('long, right across')).toBeVisible();
    await clearToast(app);
    await look('flaw-roll');

    await addProject(app, 'Flags');
    await app.menu('Import panels');
    await chooseFile(app, 'panels.csv', 'Code,Width,Length\nF1,80 cm,2 m\nF2,80 cm,2 m');
    await app.press('Add 2 panels');
    await app.press('Plan the cut');
    await app.press('Save plan');
    await app.press('Cut these');
    await app.press('Cut 2 panels');
    await expect(app.text('The waste has an offcut')).toBeVisible();
    await clearToast(app);
    await look('flaw-plan-cut');
    await app.press('Keep it');
    await look('flaw-offcut');
    await app.press('Save');
    await expect(app.toast()).toContainText('Nylon red offcut kept');
    await expect(app.text('The waste has an offcut')).toBeHidden();

    await app.press('Nylon red');
    await clearToast(app);
    await app.press('Use cloth');
    await app.fill({ 'Length used': '6 m' });
    await app.press('Save');
    await expect(app.text('This crosses a flaw')).toBeVisible();
    await look('flaw-question');
    await app.answer('Cut from the free end');
    await expect(app.toast()).toContainText('Used');
    await app.press('Undo');
    await expect(app.text('long, right across')).toBeVisible();
    await look('flaw-roll-with-plan');
    await app.press('Remove the flaw');
    await expect(app.text('long, right across')).toBeHidden();
  },
};
