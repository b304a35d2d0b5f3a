import { sql } from 'drizzle-orm';
import { backupDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { BadBackup, copyOf } from '../../files/backup';
import { between, type Progress } from '../../longWork';
import { logError } from '../../platform/log';
import { Connection } from '../connection';
import { Database, type Environment } from '../database';
import { CannotOpen, schemaVersionOf } from '../migrate';
import { openMemory } from '../open';
import { breachesIn, damageIn } from '../queries/check';
import type { Query } from '../transaction';

// Backups and snapshots are checked on a copy in memory, so the live database is neither held up nor at risk.

export interface Contents {
  projects: number;
  rolls: number;
  panels: number;
  entries: number;
  lastWorkAt: number | null;
}

export interface Copy {
  database: Database;
  /** What "Check my records" would find. Such records can still be used. */
  problems: string[];
}

export const contents: Query<Contents> = async (db) => {
  const [projects, rolls, panels, entries, lastWorkAt] = await db.get<
    [number, number, number, number, number | null]
  >(sql`
    select (select count(*) from projects), (select count(*) from rolls), (select count(*) from panels),
      (select count(*) from yardage_adjustments), (select worked_at from backup_state)`);
  return { projects, rolls, panels, entries, lastWorkAt };
};

export const isEmpty: Query<boolean> = async (db) => {
  const [any] = await db.get<[number]>(
    sql`select exists (select 1 from projects) or exists (select 1 from rolls)`,
  );
  return !any;
};

/** Lists names rather than SQL, because the SQL's text can vary with the SQLite that ran a migration. */
const layout: Query<string> = async (db) =>
  JSON.stringify(
    await db.all(sql`
      select part.type, part.name, part.tbl_name, field.name
      from sqlite_schema as part left join pragma_table_info(part.name) as field
      where part.name not like 'sqlite%' order by 1, 2, 4`),
  );

export const imageOf = (connection: Connection) =>
  connection.inTurn(() => connection.sqlite.serializeAsync());

export const emptyCopy = async (environment: Environment): Promise<Copy> => ({
  database: await Database.open(await openMemory(), environment),
  problems: [],
});

async function layoutOfThisVersion(environment: Environment): Promise<string> {
  const { database } = await emptyCopy(environment);
  return database.read(layout).finally(() => database.close());
}

/** In the browser a deserialised database crashes when it grows, so it moves to an ordinary one first. */
export async function loadImage(image: Uint8Array): Promise<SQLiteDatabase> {
  // Native code may ignore a view's offset, so it is given a buffer of its own.
  const source = new Connection(
    await deserializeDatabaseAsync(image.byteOffset ? await copyOf(image) : image),
  );
  try {
    if ((await schemaVersionOf(source)) === 0) throw new CannotOpen('foreign');
    const destDatabase = await openMemory();
    await backupDatabaseAsync({ sourceDatabase: source.sqlite, destDatabase }).catch(async (error) => {
      await destDatabase.closeAsync();
      throw error;
    });
    return destDatabase;
  } finally {
    await source.close();
  }
}

/** An older image is checked for damage first, so that a faulty migration is not blamed on the file. */
async function openImage(image: Uint8Array, environment: Environment): Promise<Database> {
  let fault: BadBackup['fault'] = 'unsound';
  try {
    return await Database.open(await loadImage(image), environment, async ({ db }) => {
      const [damage] = await damageIn(db);
      if (damage) throw new Error(damage);
      fault = 'upgrade';
    });
  } catch (error) {
    logError('Opening a copy of the records', error);
    throw new BadBackup(error instanceof CannotOpen && error.reason === 'newer' ? 'newer' : fault);
  }
}

async function problemsOf(database: Database, progress: Progress): Promise<string[]> {
  if ((await database.read(layout)) !== (await layoutOfThisVersion(database.environment)))
    throw new Error('The tables are not those of its version');
  // One byte of the header can make a database read-only, which no other check notices.
  await database.connection.transaction(() => database.connection.db.run(sql`update settings set id = id`));
  const [damage] = await database.read((db) => damageIn(db, between(progress, 0.2, 0.8)));
  if (damage) throw new Error(damage);
  return database.read((db) => breachesIn(db, between(progress, 0.8, 1)));
}

/** Opens, migrates and checks the image. The caller closes it. Throws `BadBackup` if it cannot be used. */
export async function openCopy(
  image: Uint8Array,
  environment: Environment,
  progress?: Progress,
): Promise<Copy> {
  await progress?.(0);
  const database = await openImage(image, environment);
  // What `progress` throws is a cancellation, and does not mean that the image is damaged.
  let isReporting = false;
  async function report(share: number) {
    isReporting = true;
    await progress?.(share);
    isReporting = false;
  }
  try {
    return { database, problems: await problemsOf(database, report) };
  } catch (error) {
    await database.close();
    if (isReporting) throw error;
    logError('Checking a copy of the records', error);
    throw new BadBackup('unsound');
  }
}

/** `flawed` records break a rule of the ledger; `damaged` ones cannot be restored at all. */
export type Health = 'sound' | 'flawed' | 'damaged';

export async function healthOf(
  image: Uint8Array,
  environment: Environment,
  progress?: Progress,
): Promise<Health> {
  try {
    const { database, problems } = await openCopy(image, environment, progress);
    await database.close();
    return problems.length ? 'flawed' : 'sound';
  } catch (error) {
    if (error instanceof BadBackup) return 'damaged';
    throw error;
  }
}
