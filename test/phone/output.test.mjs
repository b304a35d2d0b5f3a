import assert from 'node:assert/strict';
import fs from 'node:fs';

import { addPanels, addProject, PLATFORMS, testOn } from './loft.mjs';

testOn(PLATFORMS, 'a panel’s DXF, PDF and label reach the share sheet', (app, phone) => {
  function exported(button) {
    const before = phone.shared.length;
    app.press(button);
    return fs.readFileSync(
      app.until('the share sheet', () => phone.shared[before]),
      'latin1',
    );
  }
  addProject(app, 'Sloop main');
  addPanels(app, 1);
  app.press('P1');
  app.press('More actions');
  app.press('Plot or label');
  assert.match(exported('Export DXF'), /AC1009.*P1.*CUT.*EOF/s);
  app.choose('PDF');
  assert.match(exported('Export PDF'), /^%PDF.*%%EOF/s);
  app.choose('Labels');
  assert.match(exported('Print'), /P1.*Sloop main.*class="qr"/s);
});
