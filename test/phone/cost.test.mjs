import assert from 'node:assert/strict';

import { addPanels, addProject, addRoll, testOn } from './loft.mjs';

// What keeps the app quick, held without a clock: which components an action renders.

/** Returns a function that counts the renders of a named component during the action. */
function rendersOf(phone, act) {
  const rendered = [];
  phone.onRender = (names) => rendered.push(names.at(-1));
  act();
  phone.onRender = null;
  return (...names) => names.map((name) => rendered.filter((each) => each === name).length);
}

function openEveryTab(app) {
  addRoll(app, 'Spare', '150 cm', '30 m');
  addRoll(app, 'Dacron', '150 cm', '30 m');
  addProject(app, 'Jib');
  addPanels(app, 3, 'Dacron');
  for (const tab of ['Projects', 'Tools', 'Loft', 'Panels']) app.home(tab);
}

testOn(['android'], 'a cut draws again only what it changed, on show or covered', (app, phone) => {
  openEveryTab(app);
  const count = rendersOf(phone, () => app.press('Mark as cut, P1'));
  // One row of the panels, the Marked tile, and the one roll on the dashboard and in the cloth list.
  assert.deepEqual(count('SwipeRow', 'Tile', 'LowRoll', 'RollItem'), [1, 1, 1, 1]);
  // The list of projects has not changed, so only the other two lists are drawn.
  assert.deepEqual(count('List', 'ProjectCounts', 'Trouble', 'Screen'), [2, 0, 0, 0]);
  app.home('Loft');
  app.button('Marked, 2');
});

testOn(['android'], 'the keyboard draws no screen again, nor the tabs or the calculators', (app, phone) => {
  openEveryTab(app);
  app.home('Projects');
  const count = rendersOf(phone, () => {
    app.focus(app.searchField());
    assert.deepEqual(app.all('tab'), []);
    app.lowerKeyboard();
  });
  assert.deepEqual(count('Screen', 'Tab', 'Calculator'), [0, 0, 0]);
  assert.deepEqual(count('TabBar'), [2]);
});

testOn(
  ['android'],
  'a picker draws each row once, and only a screen with fields follows the keyboard',
  (app, phone) => {
    openEveryTab(app);
    assert.deepEqual(rendersOf(phone, () => app.press('P1'))('PanelScreen', 'FieldScroll'), [2, 0]);
    app.press('Edit');
    app.fill({ Length: '210 cm' });
    assert.deepEqual(rendersOf(phone, () => app.press('Roll,'))('RollItem'), [2]);
  },
);

testOn(['android'], 'selecting panels draws each row once', (app, phone) => {
  openEveryTab(app);
  const count = rendersOf(phone, () => app.press('Select'));
  assert.deepEqual(count('SwipeRow', 'Face'), [3, 3]);
});

testOn(['android'], 'a form is not drawn again while it is being saved', (app, phone) => {
  openEveryTab(app);
  app.press('P1');
  app.press('Edit');
  app.fill({ Length: '210 cm' });
  app.lowerKeyboard();
  assert.deepEqual(rendersOf(phone, () => app.save())('RollField', 'PanelScreen'), [0, 1]);
});
