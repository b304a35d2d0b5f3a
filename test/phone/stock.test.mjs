import assert from 'node:assert/strict';

import { addRoll, assertRecordsAreSound, PLATFORMS, rowsOf, testOn } from './loft.mjs';

function rendersOf(phone, act, ...wanted) {
  const rendered = [];
  phone.onRender = (names) => rendered.push(names.at(-1));
  act();
  phone.onRender = null;
  return wanted.map((name) => rendered.filter((each) => each === name).length);
}

testOn(PLATFORMS, 'a count is typed with the keyboard up, and a tap draws one roll again', (app, phone) => {
  for (const label of ['Dacron', 'Mesh']) addRoll(app, label, '150 cm', '30 m');
  app.press('Count stock');
  assert.deepEqual(
    rendersOf(phone, () => app.press('Same, Dacron'), 'CountRow'),
    [1],
  );
  app.press('Mesh');
  app.fill({ 'Length on the roll': '28.5 m' });
  assert.deepEqual(app.all('tab'), []);
  app.press('OK');
  app.press('Save the count');
  app.sees('2 rolls counted', '1 changed');
  assert.deepEqual(
    rowsOf(phone, 'select remaining_length_mm from rolls order by label').flat(),
    [30_000, 28_500],
  );
  app.press('Done');

  app.press('Mesh');
  assert.deepEqual(
    rendersOf(phone, () => app.press('Use cloth'), 'UseSheet', 'RollBody', 'List').map(Boolean),
    [true, false, false],
  );
  app.press('Close');
  assertRecordsAreSound(app);
});
