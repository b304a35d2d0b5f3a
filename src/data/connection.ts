import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import { tablesNamedIn } from './tables';

export type Db = SqliteRemoteDatabase;

const KEPT_STATEMENTS = 150;

/** Marks an error as SQLite's own, and not a script's. */
class SqliteError extends Error {}

function rethrowAsSqlite(cause: Error): never {
  throw new SqliteError(cause.message, { cause });
}

/** What SQLite says of a statement that could never work. */
const WRONG_STATEMENT = /constraint failed|syntax error|no such (table|column|function)|malformed JSON/i;

/** Whether the database could not do a sound piece of work, as on a full disk. Any other error is a bug. */
export function isStorageFailure(error: unknown): boolean {
  if (error instanceof SqliteError) return !WRONG_STATEMENT.test(error.message);
  return error instanceof Error && isStorageFailure(error.cause);
}

/** Drizzle over expo-sqlite's async API: one code path for the phone, the browser and the tests. */
export class Connection {
  readonly db: Db;
  /** While this is set, the tables of each statement are added to it. */
  tablesRead: Set<string> | undefined;
  private readonly statements = new Map<string, { statement: SQLiteStatement; tables: string[] }>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(readonly sqlite: SQLiteDatabase) {
    this.db = drizzle(async (source, params: SQLiteBindValue[], method) => {
      const rows = await this.execute(source, params).catch(rethrowAsSqlite);
      return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
    });
  }

  /** All access takes its turn: a statement beside an open transaction would share its fate. */
  inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** Runs statements that have no parameters and give no rows. */
  exec(source: string): Promise<void> {
    return this.sqlite.execAsync(source).catch(rethrowAsSqlite);
  }

  async transaction<T>(work: () => Promise<T>): Promise<T> {
    try {
      await this.exec('begin immediate');
      const result = await work();
      await this.exec('commit');
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back already, and this second error would hide the first.
      await this.exec('rollback').catch(() => undefined);
      throw error;
    }
  }

  /** Call it in turn, or before anything else has the connection. */
  async close(): Promise<void> {
    for (const source of [...this.statements.keys()]) await this.forget(source);
    await this.sqlite.closeAsync();
  }

  private async execute(source: string, params: SQLiteBindValue[]): Promise<unknown[][]> {
    const kept = this.statements.get(source) ?? {
      statement: await this.sqlite.prepareAsync(source),
      tables: tablesNamedIn(source),
    };
    for (const table of kept.tables) this.tablesRead?.add(table);
    this.statements.delete(source);
    this.statements.set(source, kept);
    try {
      const result = await kept.statement.executeForRawResultAsync<Record<string, unknown>>(params);
      return await result.getAllAsync();
    } catch (error) {
      await this.forget(source);
      throw error;
    } finally {
      const [oldest] = this.statements.keys();
      if (oldest && this.statements.size > KEPT_STATEMENTS) await this.forget(oldest);
    }
  }

  private async forget(source: string): Promise<void> {
    const statement = this.statements.get(source)?.statement;
    this.statements.delete(source);
    // Finalizing repeats the statement's last error, which has been reported already.
    await statement?.finalizeAsync().catch(() => undefined);
  }
}
