// The part of expo-sqlite that the app uses, over Node's own SQLite.
import { DatabaseSync } from 'node:sqlite';

export class SQLiteDatabase {
  /** Called before each statement runs; a test counts them here, or throws to inject a fault. */
  onStatement = null;

  constructor(path = ':memory:') {
    // A phone starts with foreign keys off.
    this.native = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  }

  async execAsync(source) {
    this.onStatement?.(source, []);
    this.native.exec(source);
  }

  async prepareAsync(source) {
    const statement = this.native.prepare(source);
    statement.setReturnArrays(true);
    return {
      executeForRawResultAsync: async (params) => {
        this.onStatement?.(source, params);
        const rows = statement.all(...params.map(bindable));
        // Rows made in Node's own realm would not equal the test's arrays.
        return { getAllAsync: async () => Array.from(rows, (row) => Array.from(row)) };
      },
      finalizeAsync: async () => {},
    };
  }

  async closeAsync() {
    this.native.close();
  }
}

/** Node binds every number as a float, where expo-sqlite binds whole ones as integers. */
const bindable = (value) =>
  Number.isInteger(value) || typeof value === 'boolean' ? BigInt(value) : (value ?? null);

export const openDatabaseAsync = async () => new SQLiteDatabase();
