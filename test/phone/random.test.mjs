import assert from 'node:assert/strict';

import { range } from 'es-toolkit';

import { addPanels, addProject, addRoll, assertRecordsAreSound, PLATFORMS, testOn } from './loft.mjs';
import { touch } from './native/touches.mjs';
import { WINDOW } from './native/view.mjs';
import { seeded } from './phone.mjs';

/** For a longer search: SEEDS=50 STEPS=1000 node --test test/phone/random.test.mjs */
const SEEDS = range(1, 1 + Number(process.env.SEEDS ?? 1));
const STEPS = Number(process.env.STEPS ?? 500);

const ROLES = ['button', 'radio', 'checkbox', 'switch', 'link', 'textbox', 'img'];
const TYPED = [
  '',
  '0',
  '3',
  '-1',
  '2 m',
  '35 cm',
  `4' 6 1/2"`,
  '1e9',
  'Jib ⛵',
  "O'Neill; --",
  'W'.repeat(300),
];
const LINKS = ['cloth', 'cloth/gone', 'projects/new', 'panels', 'settings', 'tools/notes', 'nowhere'];
/** Some are short enough for a double tap, or to land in the middle of a change. */
const PAUSES_MS = [0, 40, 200, 600, 600, 2000];

const drag = (phone, { x, y }, dx, dy) =>
  touch(
    phone,
    range(9).map((n) => [{ x: x + dx * n, y: y + dy * n }]),
    20,
  );

/** Each has its share of the acts. */
const ACTS = {
  tap: [140, ({ phone, point }) => touch(phone, [[point]], 40)],
  scroll: [20, ({ phone, point, oneOf }) => drag(phone, point, 0, oneOf([-40, -40, 40]))],
  swipe: [15, ({ phone, point, oneOf }) => drag(phone, point, oneOf([-15, 15]), 0)],
  hold: [8, ({ phone, point }) => touch(phone, [[point]], 700)],
  back: [12, ({ phone }) => phone.back()],
  link: [3, ({ phone, oneOf }) => phone.openLink(oneOf(LINKS))],
  restart: [1, ({ phone }) => phone.launch()],
};
const BY_SHARE = Object.entries(ACTS).flatMap(([name, [share]]) => Array(share).fill(name));

/** Does one thing, mostly to a control that is in sight, and notes it in `done`. */
function actAtRandom(app, random, done) {
  const { phone } = app;
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  if (phone.hasLeftApp) phone.recreateActivity();
  if (phone.dateDialog) app.chooseDate(new Date(2027, 0, 1 + random() * 120));
  if (phone.keyboard.field && random() < 0.5) app.type(phone.keyboard.field, oneOf(TYPED));

  // The tabs are on most screens, and would otherwise take too many of the taps.
  const roles = random() < 0.3 ? [...ROLES, 'tab'] : ROLES;
  const control = oneOf(roles.flatMap((role) => app.all(role)).filter((view) => app.pointOn(view)));
  const anywhere = { x: random() * WINDOW.width, y: random() * WINDOW.height };
  const point = control && random() < 0.9 ? app.pointOn(control) : anywhere;
  const name = oneOf(BY_SHARE);
  done.push(`${name} at “${point === anywhere ? app.at(point)?.label.slice(0, 30) : control.label}”`);
  if (app.at(point)) ACTS[name][1]({ phone, point, oneOf });
  phone.wait(oneOf(PAUSES_MS));
}

/** Leaves whatever the taps led to, as a person would. No sheet or screen may be a dead end. */
function returnToTabs(app) {
  const WAYS_OUT = ['Discard', 'Close', 'Leave the sample loft', 'Done', 'Back'];
  if (app.phone.dateDialog) app.back();
  if (app.phone.hasLeftApp) app.phone.recreateActivity();
  for (let tries = 0; tries < 20; tries++) {
    app.lowerKeyboard();
    const [wayOut] = WAYS_OUT.flatMap((name) => app.all('button', name));
    if (wayOut) app.tap(wayOut);
  }
}

for (const seed of SEEDS)
  testOn(
    PLATFORMS,
    `${STEPS} random acts throw nothing, and leave the records sound (seed ${seed})`,
    (app, phone) => {
      addRoll(app, 'Mesh 150', '150 cm', '20 m');
      addRoll(app, 'Short end', '90 cm', '3 m');
      addProject(app, 'Café shade');
      addPanels(app, 5, 'Mesh 150');
      addPanels(app, 2, 'Short end');

      // Each platform takes a different walk.
      const random = seeded(seed * 2 + PLATFORMS.indexOf(phone.platform));
      const [acts, titles] = [[], new Set()];
      try {
        for (let step = 0; step < STEPS; step++) {
          actAtRandom(app, random, acts);
          titles.add(app.all('heading')[0]?.label);
        }
        returnToTabs(app);
        assertRecordsAreSound(app);
      } catch (error) {
        throw new Error(`After: ${acts.slice(-15).join(', ')}`, { cause: error });
      }
      assert.ok(titles.size >= 10, `The taps reached only: ${[...titles].join(', ')}`);
    },
    { seed },
  );
