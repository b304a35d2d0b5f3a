// A quote from its first measurement to the day that it is won, and the ways to find a project.
import { expect } from '../fixtures';
import { clearToast, listOf } from './steps';

const SITE = { AB: '5.2 m', BC: '4.1 m', CD: '5.8 m', AD: '3.9 m', AC: '6.7 m', BD: '6.59 m' };
const HEIGHTS = {
  'Height of A': '2.4 m',
  'Height of B': '3.4 m',
  'Height of C': '2.5 m',
  'Height of D': '3.5 m',
};

export const QUOTES = {
  async 'a quote'(app, look, page) {
    const list = listOf(page);
    const lookAt = async (words, state) => {
      await app.text(words).scrollIntoViewIfNeeded();
      await look(state);
    };
    await app.tab('Projects');
    await list.getByRole('radio', { name: 'Quotes' }).click();
    await expect(list.getByText('No quotes yet')).toBeVisible();
    await look('quotes-empty');
    await list.getByRole('button', { name: 'Add quote' }).click();
    await app.fill({ Name: 'Courtyard shade', 'Client label': 'Okafor' });
    await app.choose('Shade sail');
    await app.save();
    await app.press('Make panels');
    await app.press('Shade sail');
    await app.fill({ ...SITE, ...HEIGHTS, 'Cloth width': '3000 mm' });
    await expect(app.text(/^\d+ panels/)).toBeVisible();
    await expect(app.button('Roll')).toBeHidden();
    await app.save();
    await expect(app.button('Price the cloth')).toBeVisible();
    await clearToast(app);
    await look('quote-unpriced');

    await app.press('Price the cloth');
    await app.fill({ Price: '18.50' });
    await expect(app.top().getByRole('img', { name: /^Cutting diagram/ })).toBeVisible();
    await look('quote-pricing');
    await app.press('Compare another width');
    await app.fill({ 'Other width': '100 mm', 'Other price': '11' });
    await lookAt(/^This sail cannot be made from/, 'quote-too-narrow');
    await app.fill({ 'Other width': '1500 mm' });
    await expect(app.text(/ less$/)).toBeVisible();
    await app.top().getByRole('radio').last().click();
    await lookAt('Saving makes the panels again', 'quote-comparing');
    await app.press('More');
    await app.press('Another cloth for Shade sail patches');
    await app.field('Price').last().fill('9');
    await expect(app.text('Cloth cost')).toBeVisible();
    await lookAt(/^Shade sail patches$/, 'quote-two-cloths');
    await app.save();
    await expect(app.button('Change cloth')).toBeVisible();
    await clearToast(app);
    await lookAt('Mark as won', 'quote-priced');

    await app.addPanel('500 mm', '500 mm');
    await clearToast(app);
    await lookAt('Its panels have changed since it was priced', 'quote-stale');
    await app.press('Price it again');
    await expect(app.text('Cloth cost')).toBeVisible();
    await app.save();
    await expect(app.button('Change cloth')).toBeVisible();
    await app.home('Projects');
    await expect(list.getByText(/\d of cloth$/)).toBeVisible();
    await look('quotes');

    await list.getByRole('radio', { name: 'All' }).click();
    await list.getByLabel('Search projects').fill('okafor');
    await list.getByRole('button', { name: 'Show 1 matching quote' }).click();
    await list.getByRole('button', { name: /^Courtyard shade/ }).click();
    await app.press('Mark as won');
    await expect(app.top().getByRole('radio', { name: 'Lofted' })).toBeChecked();
    await lookAt(/Quoted on/, 'quote-won');
    await app.menu('Make panels');
    await app.press('Box cushion');
    await app.fill({ Length: '600 mm', Width: '500 mm', Thickness: '80 mm' });
    await app.save();
    await expect(app.top().getByRole('img', { name: /^Box cushion, assembled/ })).toBeVisible();
    await clearToast(app);
    await app.press('Shade sail');
    await expect(app.top().getByRole('img', { name: /^Shade sail, assembled/ })).toBeVisible();
    await look('project-two-assemblies');

    await app.home('Projects');
    const sort = () => list.getByRole('button', { name: 'Filter and sort' }).click();
    await sort();
    await app.button('Close').click({ trial: true });
    await look('projects-sorting');
    await app.choose('Due date');
    await sort();
    await app.choose('Lofted');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(list.getByRole('button', { name: /^Courtyard shade/ })).toBeVisible();
    await look('projects-sorted');

    await page.goto('/settings');
    await app.press('Currency');
    await app.fill({ Currency: 'NZD' });
    await look('currency');
    await app.save();
    await expect(app.button('Currency')).toContainText('NZD');
    await app.home('Projects');
    await list.getByRole('button', { name: /^Courtyard shade/ }).click();
    await expect(app.text(/^NZD\s\d/)).toBeVisible();
  },
};
