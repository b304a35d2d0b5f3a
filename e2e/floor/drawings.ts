// The preview of a drawing, with its questions and its list of outlines.
import { box, circle, dxf, line, lines, lwpolyline, patternDxf, text } from '../../test/dxf';
import { expect } from '../fixtures';
import { chooseFile, enterSample, find } from './steps';

const GORE = [
  [2300, 0],
  [4200, 0, 0.15],
  [2300, 1300],
];

const AWNING = dxf([
  lwpolyline(box(-300, -300, 4800, 2400)),
  [lines(box(0, 0, 2000, 1300)), lwpolyline(box(30, 30, 1940, 1240)), text('Top', 900, 600)],
  [150, 1000, 1850].map((x) => circle(x, 120, 10)),
  [lwpolyline(GORE), text('Gore', 2600, 300), lines(box(0, 1500, 4200, 350)), text('Valance', 900, 1600)],
]);

const GRADED = patternDxf(
  ['S', 'M', 'L'].flatMap((size, step) =>
    Object.entries({
      Seat: box(0, 0, 1100 + 100 * step, 500),
      Side: GORE.map(([x, y]) => [x / 3, y / 3]),
    }).map(([name, points]) => [
      [`Piece Name: ${name}`, `Size: ${size}`, `Quantity: ${name === 'Side' ? '1,1' : 1}`].map((words) =>
        text(words),
      ),
      [lwpolyline(points, { layer: 1 }), line([800, 100], [1000, 100], 7)],
    ]),
  ),
  ['Units: METRIC', 'Sample Size: M'],
);

export const DRAWINGS = {
  async 'outlines of a drawing'(app, look) {
    const choose = (name) => app.top().getByRole('radio', { name, exact: true }).click();
    await enterSample(app);
    await find(app, 'Projects', 'Kittiwake main');
    await app.menu('Import panels');

    await chooseFile(app, 'awning.dxf', AWNING);
    await expect(app.button('Answer the question first')).toBeDisabled();
    await look('drawing-question');
    await choose('A border');
    await expect(app.button('Add 3 panels')).toBeEnabled();
    await look('drawing-answered');
    await app.press('List the outlines');
    await app.top().getByRole('checkbox', { name: /Gore/ }).click();
    await look('drawing-outlines');
    await app.press('Done');
    await expect(app.button('Add 2 panels')).toBeEnabled();
    await app.press('Remove awning.dxf');

    await chooseFile(app, 'cushion.dxf', GRADED);
    await choose('L');
    await expect(app.button('Add 3 panels')).toBeEnabled();
    await look('drawing-sizes');
  },
};
