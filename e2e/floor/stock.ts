// Counting the stock, and a statement's line of many panels.
import { expect } from '../fixtures';
import { addProject, chooseFile, clearToast, find, listOf } from './steps';

const ROLLS = `Label,Material,Color,Width,Length,Shelf
Main cloth,Dacron,White,137 cm,40 m,A1
Gaff cloth,Dacron,Tanbark,92 cm,22 m,A2
Cover canvas,Sunbrella,Captain Navy,152 cm,12 m,A10
Window,Other,Clear,137 cm,3 m,A10
Deckchair,Other,Red stripe,120 cm,9 m,`;

export const STOCK = {
  async 'a stocktake'(app, look, page) {
    await page.goto('/cloth/count');
    await expect(app.text('No rolls to count')).toBeVisible();
    await look('count-empty');
    await page.goto('/cloth/import');
    await chooseFile(app, 'rolls.csv', ROLLS);
    await app.press('Add 5 rolls');
    await expect(app.toast()).toContainText('added');
    await find(app, 'Cloth', 'Cover canvas');
    await app.press('Edit');
    await app.press('More');
    await app.fill({ 'Product name': 'Sunbrella Plus', Notes: 'Coated side is rolled in.' });
    await look('roll-product');
    await app.save();
    await expect(app.text('Sunbrella Plus · Captain Navy')).toBeVisible();

    await addProject(app, 'Covers');
    await app.addPanel('70 cm', '1 m', { Quantity: 4, roll: 'Cover canvas' });
    await app.press('Select');
    await app.press('Select all');
    await app.press('Mark as cut (4)');
    await app.press('Cut 4 panels');
    await expect(app.toast()).toContainText('4 panels cut');
    await find(app, 'Cloth', 'Cover canvas');
    await app.menu('Hold cloth');
    await app.pick('Project', 'Covers');
    await app.fill({ 'Length to hold': '7 m' });
    await app.save();
    await expect(app.text('Reserved for')).toBeVisible();
    await clearToast(app);
    await look('roll-held');
    await app.text('Statement').scrollIntoViewIfNeeded();
    await app.press('Cut 4 panels');
    await expect(app.text('Cut P1')).toBeVisible();
    await look('statement-entries');
    await app.press('Close');

    await app.home('Cloth');
    const list = listOf(page);
    await list.getByLabel('Search cloth').fill('');
    await look('cloth-colours');
    await list.getByRole('radio', { name: 'Low' }).click();
    await expect(list.getByText('Main cloth')).toBeHidden();
    await look('cloth-low');
    await list.getByRole('button', { name: 'Count stock' }).click();
    await app.press('Same, Main cloth');
    await app.button('Same, Gaff cloth').scrollIntoViewIfNeeded();
    await app.press('Cover canvas');
    await app.fill({ 'Length on the roll': '13 m' });
    await app.press('OK');
    await expect(app.button('Raise original length')).toBeVisible();
    await look('count-figure');
    await app.fill({ 'Length on the roll': '4 m' });
    await app.press('OK');
    await expect(app.text('2 of 5 counted')).toBeVisible();
    await look('count');
    await app.press('Save the count');
    await expect(app.text('Now short')).toBeVisible();
    await clearToast(app);
    await look('count-account');
  },
};
