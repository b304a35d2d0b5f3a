import { sql } from 'drizzle-orm';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { UnitSystem } from '../domain/lengths';
import type { Answers, Outcome } from '../domain/outcome';
import { defaultSettings, type Settings } from '../domain/records';
import { Connection, type Db } from './connection';
import { journalSetUp } from './journal';
import { migrate, schemaVersionOf } from './migrate';
import { settings } from './schema';
import { settle } from './settle';
import { Halt, Transaction, type Command, type Query } from './transaction';

const UNDO_STEPS = 5;

export interface Surroundings {
  now: () => number;
  newId: () => string;
  /** Used once, when the database is new. */
  firstUnitSystem: UnitSystem;
}

async function readSettings(db: Db, firstUnitSystem: UnitSystem): Promise<Settings> {
  const [stored] = await db.select().from(settings);
  if (stored) {
    const { id: _id, ...chosen } = stored;
    return chosen;
  }
  const chosen = defaultSettings(firstUnitSystem);
  await db.insert(settings).values({ id: 1, ...chosen });
  return chosen;
}

/** The loft's records. Every read is a query and every change is one command in one transaction. */
export class Database {
  private lastStep = 0;
  private journalling = false;

  private constructor(
    readonly connection: Connection,
    readonly surroundings: Surroundings,
    public settings: Settings,
  ) {}

  static async open(sqlite: SQLiteDatabase, surroundings: Surroundings): Promise<Database> {
    const connection = new Connection(sqlite);
    try {
      await migrate(connection, await schemaVersionOf(connection));
      // The browser has room for only six database files, so nothing temporary may become one.
      await sqlite.execAsync(
        'pragma foreign_keys = on; pragma synchronous = full; pragma temp_store = memory',
      );
      const chosen = await readSettings(connection.db, surroundings.firstUnitSystem);
      return new Database(connection, surroundings, chosen);
    } catch (error) {
      await connection.close().catch(() => undefined);
      throw error;
    }
  }

  read<Value>(query: Query<Value>): Promise<Value> {
    return this.connection.inTurn(() => query(this.connection.db, this.settings));
  }

  /** A refusal or a question is an outcome; only a failure throws. Either way nothing has changed. */
  run<Value>(command: Command<Value>, answers: Answers = {}): Promise<Outcome<Value>> {
    const { connection, surroundings } = this;
    return connection.inTurn(async () => {
      if (!this.journalling) await connection.sqlite.execAsync(journalSetUp());
      this.journalling = true;

      const tx = new Transaction(
        connection.db,
        this.settings,
        surroundings.now(),
        surroundings.newId,
        answers,
      );
      try {
        const done = await connection.transaction(async () => {
          const value = await command(tx);
          await settle(tx);
          return { value, undoToken: await this.closeStep(tx) };
        });
        this.settings = tx.settings;
        return { kind: 'done', message: tx.message, warnings: tx.warnings, ...done };
      } catch (error) {
        if (error instanceof Halt) return error.outcome;
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.connection.close();
  }

  private async closeStep({ db, undoable }: Transaction): Promise<number | null> {
    const step = undoable ? ++this.lastStep : null;
    if (step) await db.run(sql`update journal set step = ${step} where step = 0`);
    await db.run(sql`delete from journal where step <= ${Math.max(0, this.lastStep - UNDO_STEPS)}`);
    return step;
  }
}
