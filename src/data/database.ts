import { dropWhile } from 'es-toolkit/array';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { UnitSystem } from '../domain/lengths';
import type { Answers, Outcome } from '../domain/outcome';
import { defaultSettings, type Settings } from '../domain/records';
import { Connection, type Db } from './connection';
import { CHANGED_TABLES, journalSetUp, NOT_JOURNALLED } from './journal';
import { migrate, SCHEMA_VERSION, schemaVersionOf } from './migrate';
import { settings } from './schema';
import { settle } from './settle';
import { Halt, Transaction, type Command, type Query } from './transaction';

/** A step is kept while it is one of the last few, or young enough for its Undo to be still on offer. */
const KEPT_STEPS = { count: 3, ms: 120_000 };
/** Holds the indexes of a large import, which would otherwise be written out again and again. */
const CACHE_KB = 32_768;

export interface Environment {
  now: () => number;
  newId: () => string;
  /** Used once, when the database is new. */
  firstUnitSystem: UnitSystem;
  /** Used once, when the database is new or is from before the currency was stored. */
  firstCurrency: string;
}

async function readSettings(db: Db, environment: Environment): Promise<Settings> {
  const [stored] = await db.select().from(settings);
  if (stored) {
    const { id: _id, lowThresholdMm: _low, defaultSeamAllowanceMm: _seam, ...chosen } = stored;
    return chosen;
  }
  const chosen = defaultSettings(environment.firstUnitSystem, environment.firstCurrency);
  await db.insert(settings).values({ id: 1, ...chosen });
  return chosen;
}

/** The loft's records. Every read is a query and every change is one command in one transaction. */
export class Database {
  /** Called as each query or command is asked for, so that housekeeping can wait for a quiet moment. */
  onUse: (() => void) | null = null;
  commandsDone = 0;
  /** For each table, what `commandsDone` was after the last command that changed it. */
  private readonly changedAt = new Map<string, number>();
  /** When each step that the journal still holds was made, oldest first. */
  private stepTimes: number[] = [];
  private lastStep = 0;
  private journalling = false;

  private constructor(
    readonly connection: Connection,
    readonly environment: Environment,
    public settings: Settings,
  ) {}

  static async open(
    sqlite: SQLiteDatabase,
    environment: Environment,
    beforeUpgrade?: (connection: Connection) => Promise<void>,
  ): Promise<Database> {
    const connection = new Connection(sqlite);
    try {
      const version = await schemaVersionOf(connection);
      // The browser has room for only six database files, so nothing temporary may become one.
      await sqlite.execAsync(
        `pragma foreign_keys = on; pragma synchronous = full; pragma temp_store = memory; pragma cache_size = -${CACHE_KB}`,
      );
      if (version < SCHEMA_VERSION) {
        if (version > 0) await beforeUpgrade?.(connection);
        await migrate(connection, version, environment);
      }
      const chosen = await readSettings(connection.db, environment);
      return new Database(connection, environment, chosen);
    } catch (error) {
      await connection.close().catch(() => undefined);
      throw error;
    }
  }

  /** Adds the tables that the query reads to `tables`. */
  read<Value>(query: Query<Value>, tables?: Set<string>): Promise<Value> {
    const { connection } = this;
    this.onUse?.();
    return connection.inTurn(async () => {
      // Every query is handed the settings.
      connection.tablesRead = tables?.add('settings');
      try {
        return await query(connection.db, this.settings);
      } finally {
        connection.tablesRead = undefined;
      }
    });
  }

  /** Whether any of these tables has changed since `commandsDone` stood at `since`. */
  hasChanged(tables: ReadonlySet<string>, since: number): boolean {
    return [...tables].some((table) => (this.changedAt.get(table) ?? 0) > since);
  }

  /** A refusal or a question is an outcome; only a failure throws. Either way nothing has changed. */
  run<Value>(command: Command<Value>, answers: Answers = {}): Promise<Outcome<Value>> {
    const { connection, environment } = this;
    this.onUse?.();
    return connection.inTurn(async () => {
      await this.startJournal();

      const tx = new Transaction(connection.db, this.settings, environment.now(), environment.newId, answers);
      try {
        const { changed, ...done } = await connection.transaction(async () => {
          const value = await command(tx);
          await settle(tx);
          const changed = (await tx.db.all<[string]>(CHANGED_TABLES)).flat();
          return { value, changed, undoToken: await this.closeStep(tx, changed) };
        });
        this.settings = tx.settings;
        this.commandsDone++;
        for (const table of [...changed, ...NOT_JOURNALLED]) this.changedAt.set(table, this.commandsDone);
        return { kind: 'done', message: tx.message, warnings: tx.warnings, ...done };
      } catch (error) {
        if (error instanceof Halt) return error.outcome;
        throw error;
      }
    });
  }

  /** Spares the first command its set-up. Start-up has no need of it. */
  getReady(): Promise<void> {
    return this.connection.inTurn(() => this.startJournal());
  }

  close(): Promise<void> {
    return this.connection.inTurn(() => this.connection.close());
  }

  private async startJournal(): Promise<void> {
    if (!this.journalling) await this.connection.exec(journalSetUp());
    this.journalling = true;
  }

  /** Also starts the backup reminder's week. A change of settings alone is not work. */
  private async closeStep({ now, undoable }: Transaction, changed: string[]): Promise<number | null> {
    const step = undoable ? ++this.lastStep : null;
    if (step) this.stepTimes.push(now);
    this.stepTimes = dropWhile(
      this.stepTimes,
      (time, index, all) => index < all.length - KEPT_STEPS.count && Math.abs(now - time) > KEPT_STEPS.ms,
    );
    const isWork = changed.some((table) => table !== 'settings');
    await this.connection.exec(`
      ${isWork ? `update backup_state set changed_at = coalesce(changed_at, ${now}), worked_at = ${now};` : ''}
      ${step ? `update journal set step = ${step} where step = 0;` : ''}
      delete from journal where step <= ${this.lastStep - this.stepTimes.length}`);
    return step;
  }
}
