// Previews of what is brought in, with their questions and refusals.
import { box, CROSS_CUT, dxf, lwpolyline, sailcutDxf, turned } from '../../test/dxf';
import { xlsxParts, xlsxRow, zipped } from '../../test/lists';
import { expect } from '../fixtures';
import { chooseFile, enterSample, find, listOf } from './steps';

const CUT_LIST = [
  'Project;Name;Qty;Width;Length',
  'Café awning;Côté;2;137,2;325',
  'Café awning;M1;1;90;200',
  'Café awning;Top;1;wide;200',
  'Dodger;Window;1;60;110',
].join('\r\n');

const STOCK_LIST = [
  'Label\tMaterial\tWidth\tLength\tPrice\tDye lot',
  'Sunbrella navy\tSunbrella\t117\t55\t34\tN-209',
  'Spinnaker red\tRipstop\t150\t100\t12.50\t',
  'No width\tDacron\t\t20\t\t',
].join('\n');

const WORKBOOK = xlsxParts([
  { name: 'Cover', rows: [['Bimini for Kittiwake']] },
  {
    name: 'Cut list',
    rows: [
      ['Designation', 'Material', 'Width (mm)', 'Length (mm)', 'Hem (mm)', 'How many', 'Drawn by'],
      ['Bimini top centre panel', 'Sunbrella', 1170, 2400, 40, 2, 'Ann'],
      ['Window', 'Clear vinyl', 600, 1100, '', 1, 'Ann'],
      xlsxRow(['Old top', 'Sunbrella', 1170, 2300, 40, 2, 'Bo'], 'hidden="1"'),
    ],
  },
]);

const answer = (app, question, name) =>
  app.top().getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true }).click();

export const IMPORTS = {
  async 'panels from files'(app, look) {
    await enterSample(app);
    await find(app, 'Projects', 'Kittiwake main');
    await app.menu('Import panels');
    await expect(app.text('From a design')).toBeVisible();
    await look('import-panels');

    const sail = sailcutDxf([CROSS_CUT, turned(CROSS_CUT, 2)]);
    await chooseFile(app, 'main.dxf', sail.slice(0, -500));
    await expect(app.text('stops before its end')).toBeVisible();
    await look('import-refused');
    await chooseFile(app, 'main.dxf', sail);
    await expect(app.button('Add 2 panels')).toBeEnabled();
    await look('import-sailcut');
    await app.press('Remove main.dxf');

    const outlines = [box(0, 0, 2400, 1300), box(3000, 0, 1800, 700)].map((points) => lwpolyline(points));
    await chooseFile(app, 'Harbour_office_awning_rev_C_final.dxf', dxf(outlines, { units: 0 }));
    await expect(app.button('Choose the unit first')).toBeVisible();
    await look('import-dxf-question');
    await answer(app, 'Unit of the drawing', 'ft');
    await expect(app.text('Check the unit')).toBeVisible();
    await look('import-dxf-wrong-unit');
    await app.press('Remove Harbour_office_awning_rev_C_final.dxf');

    await chooseFile(app, 'list.csv', Buffer.from(CUT_LIST, 'latin1'));
    await expect(app.button('Read as Windows-1252')).toBeVisible();
    await look('import-encoding');
    await app.press('Text encoding');
    await look('import-encodings');
    await app.press('Windows-1252');
    await app.press('Take the rows of');
    await look('import-projects');
    await app.press('Café awning');
    await answer(app, 'Unit of width and length', 'cm');
    await app.pick('Roll', 'Dacron 5.4');
    await expect(app.button('Add 3 panels')).toBeEnabled();
    await look('import-cut-list');
  },

  async 'panels from a workbook'(app, look) {
    await enterSample(app);
    await find(app, 'Projects', 'Kittiwake main');
    await app.menu('Import panels');
    await chooseFile(app, 'bimini.xlsx', Buffer.from(zipped(WORKBOOK)));
    await expect(app.button('Answer the question first')).toBeVisible();
    await look('import-workbook');
    await answer(app, 'What is “How many”?', 'Quantity');
    await app.press('Sheet');
    await look('import-sheets');
    await app.press('Cut list');
    await app.press('Columns');
    await look('import-columns');
    await app.press('Drawn by');
    await look('import-column');
    await answer(app, 'Take it for', 'Notes');
    await expect(app.button('Add 3 panels')).toBeEnabled();
    await app.press('Remove bimini.xlsx');

    await chooseFile(app, 'bare.csv', 'Top,900,2000\nSide,300,2000');
    await expect(app.button('Choose the columns first')).toBeVisible();
    await look('import-no-header');
    await app.press('Remove bare.csv');

    await chooseFile(app, 'plain.csv', 'Code,Qty,Width (cm),Length (cm)\nTop,2,137,320\nValance,1,25,410');
    await expect(app.button('Add 3 panels')).toBeEnabled();
    await look('import-plain-list');
  },

  async 'rolls from a stock list'(app, look, page) {
    await enterSample(app);
    await app.home('Cloth');
    await listOf(page).getByRole('button', { name: 'Import rolls' }).click();
    await app.press('Paste cells');
    await app.fill({ Cells: STOCK_LIST });
    await look('import-paste');
    await app.press('Preview');
    await expect(app.button('Choose the unit first')).toBeVisible();
    await look('import-stock-question');
    await answer(app, 'Unit of width', 'cm');
    await answer(app, 'Unit of length', 'm');
    await app.press('Raise Longest roll');
    await answer(app, 'A price is per', 'm');
    await expect(app.button('Add 1 roll')).toBeEnabled();
    await look('import-stock-list');
    await answer(app, 'in the loft already', 'Recount');
    await expect(app.button('Add 1 roll, recount 1')).toBeEnabled();
    await look('import-recount');
  },
};
