import assert from 'node:assert/strict';

import { addRoll, assertRecordsAreSound, PLATFORMS, rowsOf, testOn } from './loft.mjs';

testOn(PLATFORMS, 'an awning is made in cloths, and a tap on its drawing opens one', (app, phone) => {
  addRoll(app, 'Navy', '150 cm', '20 m');
  app.home('Projects');
  app.press('Add project');
  app.fill({ Name: 'Patio' });
  app.choose('Awning');
  app.save();
  app.press('Make panels');
  app.press('Any flat shape');
  app.fill({ Length: '4 m', Width: '3 m' });
  app.pick('Roll', 'Navy');
  app.control('img', /^Drawing: Any flat shape, 3 panels/);
  app.save();

  app.tap(app.control('img', /assembled: 3 Marked/));
  app.control('heading', 'Cloth 2');
  app.sees('Cut on the solid line');
  app.press('Mark as cut');
  app.sees('Cloth 2 cut');
  assert.deepEqual(rowsOf(phone, 'select cut_length_nm = length_nm from panels order by code').flat(), [
    null,
    1,
    null,
  ]);
  assertRecordsAreSound(app);
});
