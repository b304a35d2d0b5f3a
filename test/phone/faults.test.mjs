// The other tests here are worth something only if they notice these.
import assert from 'node:assert/strict';

import { addRoll, assertRecordsAreSound, rowsOf, testOn } from './loft.mjs';

testOn(['android'], 'an error in a timer, and a warning, fail a test', (app, phone) => {
  const { global } = phone.engine;
  for (const planted of ['throw new Error("Planted")', 'console.warn("Planted")']) {
    global.setTimeout(new global.Function(planted), 100);
    assert.throws(app.pause, /Planted/);
    phone.errors.length = 0;
  }
});

testOn(['ios'], 'a control that is covered, or off the screen, cannot be pressed', (app) => {
  app.home('Cloth');
  const add = app.button('Add roll');
  const { frame } = add;
  add.frame = { ...frame, x: frame.x + 100 };
  assert.throws(() => app.tap(add), /“Add roll” to be within reach/);
  add.frame = frame;

  addRoll(app, 'Mesh 150', '150 cm', '20 m');
  app.press('Mesh 150');
  const adjust = app.button('Adjust yardage');
  app.press('More actions');
  assert.throws(() => app.tap(adjust), /“Adjust yardage” to be within reach/);
});

testOn(['android'], 'a roll that does not match its ledger fails the check of the records', (app, phone) => {
  addRoll(app, 'Mesh 150', '150 cm', '20 m');
  rowsOf(phone, 'update rolls set remaining_length_nm = remaining_length_nm / 2');
  assert.throws(() => assertRecordsAreSound(app), /Mesh 150/);
});
