// The sheets that plot, label and print.
import { expect } from '../fixtures';
import { enterSample, find } from './steps';

export const OUTPUT = {
  async 'plots, labels and a ticket'(app, look) {
    await enterSample(app);
    await find(app, 'Projects', 'Harbour office awning');
    await app.menu('Ticket or labels');
    await expect(app.button('Print')).toBeVisible();
    await look('output-ticket');
    await app.choose('Labels');
    await app.choose('A4 labels');
    await app.fill({ 'Labels already used': 14 });
    await expect(app.button('Export PDF')).toBeDisabled();
    await look('output-labels');
    await app.press('Close');

    await app.open('Panels', 'Valance');
    await app.menu('Plot or label');
    await app.fill({ 'Table length': '10 cm' });
    await expect(app.button('Export DXF')).toBeDisabled();
    await look('output-plot');
    await app.choose('Tiled PDF');
    await look('output-tiles');
    await app.press('Close');

    await find(app, 'Cloth', 'Sunbrella navy');
    await app.menu('Print a tag');
    await expect(app.button('Print')).toBeVisible();
    await look('output-tag');
  },
};
