import { sql } from 'drizzle-orm';
import type { Connection } from './connection';
import generated from './migrations/migrations';

/** "Loft" in ASCII, in the database's header. */
const APPLICATION_ID = 0x4c6f6674;

const scripts: Record<string, string> = generated.migrations;
const MIGRATIONS = Object.keys(scripts)
  .sort()
  .map((name) => scripts[name] ?? '');

/** The database's `user_version` is the number of migrations that it has been through. */
export const SCHEMA_VERSION = MIGRATIONS.length;

export class CannotOpen extends Error {
  constructor(readonly reason: 'newer' | 'foreign') {
    super(reason === 'newer' ? 'The records are from a newer version' : 'The file holds no loft records');
  }
}

/** 0 for a new database. Reads only, so that a database we do not know is left untouched. */
export async function schemaVersionOf({ db }: Connection): Promise<number> {
  const [application, version, tables] = await db.get<[number, number, number]>(
    sql`select application_id, user_version, (select count(*) from sqlite_schema) from pragma_application_id, pragma_user_version`,
  );
  if (application !== APPLICATION_ID && (tables > 0 || version > 0)) throw new CannotOpen('foreign');
  if (version > SCHEMA_VERSION) throw new CannotOpen('newer');
  return version;
}

/** All or nothing, with foreign keys off: rebuilding a table with them on deletes its children. */
export async function migrate(
  connection: Connection,
  fromVersion: number,
  { now, newId, firstCurrency }: { now: () => number; newId: () => string; firstCurrency: string },
): Promise<void> {
  const { sqlite, db } = connection;
  const scripts = MIGRATIONS.slice(fromVersion).map((script) => () => sqlite.execAsync(script));
  const upgrade = fromVersion > 0 ? await import('./upgrade') : null;
  await sqlite.execAsync('pragma foreign_keys = off');
  await connection.transaction(async () => {
    if (upgrade) await upgrade.upgradeRecords({ db, now: now(), newId, firstCurrency }, fromVersion, scripts);
    else for (const runScript of scripts) await runScript();
    await sqlite.execAsync(
      `pragma application_id = ${APPLICATION_ID}; pragma user_version = ${SCHEMA_VERSION}`,
    );
  });
  await sqlite.execAsync('pragma foreign_keys = on');
}
