import assert from 'node:assert/strict';
import fs from 'node:fs';

import { addPanels, addProject, addRoll, assertRecordsAreSound, PLATFORMS, rowsOf, testOn } from './loft.mjs';

const statusesOn = (phone) => rowsOf(phone, 'select status from panels order by code').flat();
const rowsShown = (app) => app.all('button', /^P\d+ /);

testOn(PLATFORMS, 'a job goes from a new roll to sewn, and is there after a restart', (app, phone) => {
  addRoll(app, 'Mesh 150', '150 cm', '20 m');
  app.home('Projects');
  app.press('Add project');
  app.fill({ Name: 'Café shade' });
  app.choose('Shade sail');
  app.press('Due date');
  app.chooseDate(new Date(2027, 2, 19, 23, 30));
  app.save();
  app.sees('Due | 19 Mar 2027');

  // Two lie side by side on the roll, so five take three lengths of 2.02 m.
  addPanels(app, 5, 'Mesh 150');
  app.sees('0 / 5 sewn', '6.06 m reserved');
  app.press('Plan the cut');
  app.press('Save plan');
  app.sees('Plan saved: 6.06 m on Mesh 150');

  const diagram = app.control('img', /^Cutting diagram: 5 pieces/);
  assert.equal(app.all('button', 'Show it all').length, 0);
  app.pinch(diagram, 3);
  app.press('Further along');
  app.press('Show it all');
  assert.equal(app.all('button', 'Show it all').length, 0);
  app.press('Print');
  const sheet = app.until('the share sheet', () => phone.shared[0]);
  assert.match(fs.readFileSync(sheet, 'utf8'), /Cut sheet: Café shade.*6,060\smm/s);

  app.press('Cut these');
  app.press('Cut 5 panels');
  app.sees('5 panels cut. 13.94 m left on Mesh 150');
  assert.equal(phone.haptics.length, 1);
  app.press('Back');

  app.home('Panels');
  app.press('Panel × 5');
  for (const code of ['P1', 'P2', 'P3', 'P4', 'P5']) app.swipe(code, 'right');
  app.swipe('P2', 'left');
  assert.deepEqual(statusesOn(phone), ['Sewn', 'Cut', 'Sewn', 'Sewn', 'Sewn']);
  app.press('Mark as sewn, P2');

  phone.launch();
  app.sees('Total panels | 5');
  app.open('Projects', 'Café shade');
  app.sees('5 / 5 sewn', 'Cloth used | 6.06 m', 'Due | 19 Mar 2027');
  app.open('Cloth', 'Mesh 150');
  app.sees('13,940 mm remaining');
  assertRecordsAreSound(app);
});

testOn(
  PLATFORMS,
  'a long list recycles its rows, and a swipe cuts the one under the finger',
  (app, phone) => {
    addRoll(app, 'Mesh 150', '150 cm', '20 m');
    addProject(app, 'Big shade');
    addPanels(app, 50, 'Mesh 150');
    addPanels(app, 50, 'Mesh 150');
    app.home('Panels');
    app.press('Panel × 100');

    const seen = new Set();
    do {
      assert.ok(rowsShown(app).length < 30);
      for (const row of rowsShown(app)) if (app.pointOn(row)) seen.add(row.label.split(' ')[0]);
    } while (app.scroll(app.list(), { y: Infinity }, 4));
    assert.equal(seen.size, 100);
    assert.deepEqual(new Set(statusesOn(phone)), new Set(['Marked']));

    app.swipe('P99', 'right');
    app.sees('17.98 m left on Mesh 150');
    assert.deepEqual(rowsOf(phone, "select code from panels where status = 'Cut'"), [['P99']]);
  },
);

testOn(PLATFORMS, "the system's way back asks before a changed form is lost", (app, phone) => {
  app.home('Projects');
  app.press('Add project');
  app.fill({ Name: 'Sloop main' });
  app.lowerKeyboard();
  app.back();
  app.sees('Discard your changes?');
  app.press('Keep editing');
  assert.equal(app.field('Name').text, 'Sloop main');
  app.back();
  app.press('Discard');
  app.sees('No projects yet');
  assert.deepEqual(rowsOf(phone, 'select name from projects'), []);
});

testOn(['android'], 'Back closes one thing at a time, and leaves the app last', (app, phone) => {
  addProject(app, 'Sloop main');
  addPanels(app, 2);
  app.hold('P1');
  app.press(/^More$/);
  app.sees('Assign a roll');
  for (const words of ['1 selected', 'Plan the cut', 'Spinnaker', 'Total panels']) {
    app.back();
    app.sees(words);
    assert.equal(phone.hasLeftApp, false);
  }
  app.back();
  assert.equal(phone.hasLeftApp, true);

  phone.recreateActivity();
  app.sees('Total panels | 2');
  app.home('Panels');
  app.swipe('P2', 'right');
  assert.deepEqual(statusesOn(phone), ['Marked', 'Cut']);
});

testOn(PLATFORMS, 'a backup is saved to a folder, and restored from there', (app, phone) => {
  addRoll(app, 'Søren’s roll', '150 cm', '20 m');
  app.home('Loft');
  app.press('Settings');
  app.press('Back up');
  [phone.fileToPick] = fs.globSync(`${phone.folderToPick}/*.sailloft`);
  addRoll(app, 'Later roll', '150 cm', '20 m');

  app.home('Loft');
  app.press('Settings');
  app.press('Restore');
  app.press('Replace my records');
  app.sees('Records restored');
  app.home('Cloth');
  app.sees('Søren’s roll | 20.00 m');
  assert.deepEqual(rowsOf(phone, 'select label from rolls'), [['Søren’s roll']]);
  assert.ok(fs.existsSync(phone.fileToPick));
});
