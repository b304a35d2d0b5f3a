import assert from 'node:assert/strict';
import fs from 'node:fs';

import { addPanels, addProject, addRoll, PLATFORMS, testOn } from './loft.mjs';

/** The share of the simulated clock that passes inside the bundle's tasks while `wait` runs. */
function busyShareOf(loop, wait) {
  const { run, now: start } = loop;
  let busy = 0;
  loop.run = (task) => {
    const from = loop.now;
    run(task);
    busy += loop.now - from;
  };
  wait();
  loop.run = run;
  return busy / (loop.now - start);
}

testOn(['android'], 'the planner does not idle between frames, and a touch still stops it', (app, phone) => {
  addRoll(app, 'Mesh 150', '150 cm', '50 m');
  addProject(app, 'Cushions');
  for (const [width, length] of [
    [37, 83],
    [52, 119],
    [29, 141],
    [61, 67],
  ]) {
    app.press('Add panel');
    app.fill({ Quantity: 7, Width: `${width} cm`, Length: `${length} cm` });
    app.pick('Roll', 'Mesh 150');
    app.save();
  }
  app.press('Plan the cut');
  app.press('Keep searching');
  const share = busyShareOf(phone.engine.loop, () => phone.wait(500));
  assert.ok(share > 0.95, `The planner had ${share} of the time`);
  app.press('Stop');
  assert.ok(busyShareOf(phone.engine.loop, () => phone.wait(500)) < 0.1);
});

testOn(PLATFORMS, 'a summary of open jobs reaches the share sheet', (app, phone) => {
  addProject(app, 'Sloop main');
  addPanels(app, 2);
  app.home('Loft');
  app.press('Settings');
  app.press('Export PDF summary');
  app.press('Open jobs');
  const file = app.until('the share sheet', () => phone.shared[0]);
  assert.match(fs.readFileSync(file, 'utf8'), /Open jobs.*Sloop main.*P2/s);
});
