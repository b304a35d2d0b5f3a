// The phone's shelf, as a folder beside the test's database.
import fs from 'node:fs';
import { join } from 'node:path';
import { device } from '../expoSqlite';

export function onShelf(name = '') {
  fs.mkdirSync(join(device.folder, 'snapshots'), { recursive: true });
  return join(device.folder, 'snapshots', name);
}

/** Faults are injected here as they are at statements. */
const step =
  (what, work) =>
  async (...args) => {
    device.onStatement?.(what, []);
    return work(...args);
  };

const read = (path) => new Uint8Array(fs.readFileSync(path));

export const listShelf = step('list the shelf', () => [...fs.readdirSync(onShelf())]);
export const readFromShelf = step('read from the shelf', (name) => read(onShelf(name)));
export const putOnShelf = step('put on the shelf', (name, bytes) => fs.writeFileSync(onShelf(name), bytes));
export const takeOffShelf = step('take off the shelf', (name) => fs.rmSync(onShelf(name)));
export const readDatabaseFile = step('read the file', (name) => {
  const path = join(device.folder, name);
  return fs.existsSync(path) ? read(path) : null;
});
