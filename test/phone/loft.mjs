import assert from 'node:assert/strict';
import fs from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { Driver } from './drive.mjs';
import { Layout } from './native/layout.mjs';
import { Phone } from './phone.mjs';

export const PLATFORMS = ['ios', 'android'];

/** Wednesday 10 March 2027, at nine. */
const STARTS_AT = new Date(2027, 2, 10, 9).getTime();

/** A test that starts with the app open on a new loft. It fails if the bundle throws, warns or logs an error. */
export function testOn(platforms, name, body, { seed } = {}) {
  for (const platform of platforms)
    test(`${platform}: ${name}`, async (context) => {
      const phone = new Phone(platform, { newLayout: () => new Layout(), startsAt: STARTS_AT, seed });
      context.after(() => phone.close());
      const app = new Driver(phone);
      phone.launch();
      app.sees('Total panels');
      await body(app, phone);
      // Node tells of a rejection that nothing handled only now, and the runner then fails the test.
      await setImmediate();
      assert.equal(logOf(phone), '');
    });
}

/** The app's own log, of the errors that it caught. */
function logOf({ dir }) {
  const file = join(dir, 'documents/log.txt');
  return fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : '';
}

/** The rows of a statement, run on the loft's file through a connection of its own. */
export function rowsOf(phone, source) {
  const database = new DatabaseSync(phone.databaseFile);
  try {
    return database.prepare(source).all().map(Object.values);
  } finally {
    database.close();
  }
}

/** By SQLite's checks, by adding up each roll's ledger, and by the app's own check. */
export function assertRecordsAreSound(app) {
  const unbalanced = `select label from rolls where remaining_length_nm <>
    original_length_nm + (select coalesce(sum(delta_nm), 0) from yardage_adjustments where roll_id = rolls.id)`;
  assert.deepEqual(rowsOf(app.phone, 'pragma integrity_check'), [['ok']]);
  assert.deepEqual(rowsOf(app.phone, 'pragma foreign_key_check'), []);
  assert.deepEqual(rowsOf(app.phone, unbalanced), []);
  app.home('Loft');
  app.press('Settings');
  app.press('Check my records');
  app.sees('The records are sound');
}

/** Ends on the Cloth list. */
export function addRoll(app, label, width, length) {
  app.home('Cloth');
  app.press('Add roll');
  app.fill({ Label: label, Width: width, 'Original length': length });
  app.save();
  app.button(label);
}

/** Ends on the project's screen. */
export function addProject(app, name) {
  app.home('Projects');
  app.press('Add project');
  app.fill({ Name: name });
  app.save();
  app.control('heading', name);
}

/** From the project's screen, and back to it. Each panel takes 72 × 202 cm with its allowance. */
export function addPanels(app, quantity, roll) {
  app.press('Add panel');
  app.fill({ Quantity: quantity, Width: '70 cm', Length: '200 cm', 'Seam allowance': '10 mm' });
  if (roll) app.pick('Roll', roll);
  app.save();
  app.seesNo('New panel');
}
