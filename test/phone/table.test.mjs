import assert from 'node:assert/strict';

import { addPanels, addProject, addRoll, assertRecordsAreSound, PLATFORMS, rowsOf, testOn } from './loft.mjs';

testOn(
  PLATFORMS,
  'the screen stays awake while a plan is cut piece by piece, and only then',
  (app, phone) => {
    addRoll(app, 'Mesh', '150 cm', '20 m');
    addProject(app, 'Shade');
    addPanels(app, 3, 'Mesh');
    app.press('Plan the cut');
    app.press('Save plan');
    app.sees('Plan saved');
    assert.equal(phone.awake.size, 0);

    app.press('Start cutting');
    app.sees('3 of 3 to cut', 'From the end of the cloth');
    assert.equal(phone.awake.size, 1);
    app.press('Cut, next');
    app.sees('2 of 3 to cut');
    assert.deepEqual(rowsOf(phone, 'select state from plan_pieces order by number').flat(), [
      'cut',
      'waiting',
      'waiting',
    ]);

    app.press('Back');
    app.sees('1 of 3 cut');
    assert.equal(phone.awake.size, 0);
    app.press('Back');
    assertRecordsAreSound(app);
  },
);
