// The phone's snapshot folder, as a folder beside the test's database.
import fs from 'node:fs';
import { join } from 'node:path';
import { device } from '../expoSqlite';

export function snapshotPath(name = '') {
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

export const listSnapshotFiles = step('list the snapshots', () => [...fs.readdirSync(snapshotPath())]);
export const hasSnapshotFile = step('look for a snapshot', (name) => fs.existsSync(snapshotPath(name)));
export const readSnapshotFile = step('read a snapshot', (name) => read(snapshotPath(name)));
export const writeSnapshotFile = step('write a snapshot', (name, bytes) =>
  fs.writeFileSync(snapshotPath(name), bytes),
);
export const deleteSnapshotFile = step('delete a snapshot', (name) => fs.rmSync(snapshotPath(name)));
export const readDatabaseFile = step('read the file', (name) => {
  const path = join(device.folder, name);
  return fs.existsSync(path) ? read(path) : null;
});
