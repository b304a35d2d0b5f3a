import { noop } from 'es-toolkit/function';
import { backupDatabaseAsync, deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { between, type Progress } from '../../files/progress';
import type { Database } from '../database';
import { FILE_NAME, openFile } from '../open';
import { isEmpty, type Copy } from './copy';
import { rotate, setAside, takeSnapshot } from './snapshots';

/** SQLite writes every page in one transaction, so this is all or nothing even if the power fails. */
const overwrite = (destDatabase: SQLiteDatabase, { database: { connection } }: Copy) =>
  connection.inTurn(() => backupDatabaseAsync({ sourceDatabase: connection.sqlite, destDatabase }));

/** Returns the snapshot's name, if it took one. Records that fail their checks are set aside instead. */
async function keepSafetyCopy(live: Database, progress?: Progress): Promise<string | null> {
  const { connection, settings, environment } = live;
  if (await isEmpty(connection.db, settings).catch(() => false)) return null;
  const image = await connection.sqlite.serializeAsync().catch(() => null);
  const name = image && (await takeSnapshot('restore', image, environment, progress));
  if (!name && !(await setAside(environment.now()))) throw new Error('No safety copy could be kept');
  return name;
}

/** Progress reaches 1 when it is too late to cancel. */
export const replaceOpen = (live: Database, copy: Copy, progress?: Progress): Promise<void> =>
  live.connection.inTurn(async () => {
    const safetyCopy = await keepSafetyCopy(live, between(progress, 0, 0.9));
    await progress?.(1);
    await overwrite(live.connection.sqlite, copy);
    // Closed within the turn, so that nothing meant for the old records can reach the new ones.
    await live.connection.close().catch(noop);
    // Only now, since the oldest may be the very snapshot that was being restored.
    if (safetyCopy) await rotate('restore', safetyCopy).catch(noop);
  });

/** SQLite cannot write over a file that it does not recognise, so that one makes way once it is set aside. */
export async function replaceUnreadable(copy: Copy, progress?: Progress): Promise<void> {
  const exists = await setAside(copy.database.environment.now());
  await progress?.(1);
  if (exists) await deleteDatabaseAsync(FILE_NAME);
  const sqlite = await openFile();
  await overwrite(sqlite, copy).finally(() => sqlite.closeAsync());
}
