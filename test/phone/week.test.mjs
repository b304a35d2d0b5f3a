import assert from 'node:assert/strict';

import { PLATFORMS, testOn } from './loft.mjs';

testOn(
  PLATFORMS,
  "the sample's order list goes to the share sheet as text, and its week opens",
  (app, phone) => {
    app.press('Explore a sample loft');
    app.press('1 job short of cloth');
    app.press('Share list');
    assert.match(phone.sharedText, /^Sample - Cloth to order[^]*For Harbour office awning/);
    app.press('Back');
    app.press('1 job late');
    app.sees('2 days overdue');
  },
);
