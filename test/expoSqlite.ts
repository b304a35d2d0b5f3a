// The part of expo-sqlite that the app uses, over Node's own SQLite.
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backup, DatabaseSync } from 'node:sqlite';

export const device = {
  /** Where named databases are. While it is null, each is a new one in memory. */
  folder: null,
  /** Like a database's own `onStatement`, for all of them, and for whole-database copies too. */
  onStatement: null,
  /** How many databases are open, to show that none is left behind. */
  open: 0,
};

// Node copies a whole database only to and from a file.
const scratchFile = () => join(tmpdir(), `sail-loft-${randomUUID()}.db`);

// A phone starts with foreign keys off.
const connect = (path) => new DatabaseSync(path, { enableForeignKeyConstraints: false });

export class SQLiteDatabase {
  /** Called before each statement runs; a test counts them here, or throws to inject a fault. */
  onStatement = null;

  constructor(path = ':memory:') {
    this.native = connect(path);
    device.open++;
  }

  announce(source, params = []) {
    device.onStatement?.(source, params);
    this.onStatement?.(source, params);
  }

  async execAsync(source) {
    this.announce(source);
    this.native.exec(source);
  }

  async prepareAsync(source) {
    const statement = this.native.prepare(source);
    statement.setReturnArrays(true);
    return {
      executeForRawResultAsync: async (params) => {
        this.announce(source, params);
        const rows = statement.all(...params.map(bindable));
        // Rows made in Node's own realm would not equal the test's arrays.
        return { getAllAsync: async () => Array.from(rows, (row) => Array.from(row)) };
      },
      finalizeAsync: async () => {},
    };
  }

  async serializeAsync() {
    this.announce('serialize');
    const path = scratchFile();
    try {
      await backup(this.native, path);
      return new Uint8Array(readFileSync(path));
    } finally {
      rmSync(path, { force: true });
    }
  }

  async closeAsync() {
    this.native.close();
    device.open--;
    if (this.scratch) rmSync(this.scratch, { force: true });
  }
}

/** Node binds every number as a float, as iOS does. Android and the browser bind whole ones as integers. */
const bindable = (value) =>
  Number.isInteger(value) || typeof value === 'boolean' ? BigInt(value) : (value ?? null);

export const openDatabaseAsync = async (name) =>
  new SQLiteDatabase(device.folder && name !== ':memory:' ? join(device.folder, name) : ':memory:');

export async function deleteDatabaseAsync(name) {
  rmSync(join(device.folder, name));
  rmSync(join(device.folder, `${name}-journal`), { force: true });
}

export async function deserializeDatabaseAsync(bytes) {
  const scratch = scratchFile();
  writeFileSync(scratch, bytes);
  return Object.assign(new SQLiteDatabase(scratch), { scratch });
}

export async function backupDatabaseAsync({ sourceDatabase, destDatabase }) {
  destDatabase.announce('backup');
  if (!destDatabase.native.location()) {
    destDatabase.native.close();
    destDatabase.scratch = scratchFile();
    destDatabase.native = connect(destDatabase.scratch);
  }
  await backup(sourceDatabase.native, destDatabase.native.location());
}
