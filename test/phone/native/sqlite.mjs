import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

/** Node's online backup is asynchronous, and nothing else here is, so it runs in a process that can be awaited. */
const BACK_UP = `const { backup, DatabaseSync } = require('node:sqlite');
  backup(new DatabaseSync(process.argv[1]), process.argv[2]);`;

/** The native half of expo-sqlite, over Node's SQLite. A database "in memory" is a scratch file. */
export function sqliteModule({ engine, dir, platform, databases }) {
  const call = (work) => (engine.meter.count('databaseCalls', 1), engine.async(work));
  // iOS binds every number as a float, and Android binds whole ones as integers.
  const bindable = (value) => (platform === 'android' && Number.isInteger(value) ? BigInt(value) : value);
  const { Array: Row } = engine.global;
  const rowOf = (values) =>
    Row.from(values, (value) => (value instanceof Uint8Array ? engine.bytes(value) : value));

  class NativeDatabase {
    constructor(path, _options, image) {
      this.file = path.endsWith(':memory:') ? join(fs.mkdtempSync(join(dir, 'memory-')), 'db') : path;
      if (image) fs.writeFileSync(this.file, image);
      this.db = new DatabaseSync(this.file, { enableForeignKeyConstraints: false });
      databases.add(this.db);
    }
    initAsync = () => call(() => {});
    execAsync = (source) => call(() => this.db.exec(source));
    prepareAsync = (statement, source) => call(() => void (statement.prepared = this.db.prepare(source)));
    isInTransactionAsync = () => call(() => this.db.isTransaction);
    serializeAsync = () => call(() => engine.bytes(fs.readFileSync(this.file)));
    closeAsync = () => call(() => (databases.delete(this.db), this.db.close()));
  }

  class NativeStatement {
    runAsync = ({ db }, values, blobs) =>
      call(() => {
        this.prepared.setReturnArrays(true);
        const [first = [], ...rest] = this.prepared.all(
          ...Object.values({ ...values, ...blobs }).map(bindable),
        );
        this.rest = rest;
        const counts = db
          .prepare('select last_insert_rowid() as lastInsertRowId, changes() as changes')
          .get();
        return { ...counts, firstRowValues: rowOf(first) };
      });
    getAllAsync = () => call(() => Row.from(this.rest.splice(0), rowOf));
    getColumnNamesAsync = () => call(() => Row.from(this.prepared.columns(), ({ name }) => name));
    resetAsync = () => call(() => {});
    finalizeAsync = () => call(() => void (this.prepared = null));
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: join(dir, 'documents/SQLite'),
    ensureDatabasePathExistsAsync: (path) =>
      call(() => void fs.mkdirSync(dirname(path), { recursive: true })),
    deleteDatabaseAsync: (path) => call(() => fs.rmSync(path)),
    backupDatabaseAsync: (to, _toName, from) =>
      call(() => void execFileSync(process.execPath, ['--no-warnings', '-e', BACK_UP, from.file, to.file])),
  };
}
