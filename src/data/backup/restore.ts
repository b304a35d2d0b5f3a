import { backupDatabaseAsync, deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { checksumOf, readBackup, writeBackup } from '../../files/backup';
import { between, type Progress } from '../../longWork';
import { logError } from '../../platform/log';
import { deleteSnapshotFile, readSnapshotFile, writeSnapshotFile } from '../../platform/snapshotFiles';
import type { Database } from '../database';
import { FILE_NAME, openFile, PENDING_RESTORE } from '../open';
import { lastBackup } from '../queries/backup';
import { healthOf, imageOf, isEmpty, loadImage, type Copy } from './copy';
import { keepSnapshot, rotate, setAside } from './snapshots';

/** SQLite writes every page in one transaction, so this is all or nothing even if the power fails. */
const overwrite = (destDatabase: SQLiteDatabase, sourceDatabase: SQLiteDatabase) =>
  backupDatabaseAsync({ sourceDatabase, destDatabase });

/** Returns the snapshot, if it took one. Records that fail their checks are set aside instead. */
async function keepSafetyCopy({ connection, settings, environment }: Database, progress?: Progress) {
  if (await isEmpty(connection.db, settings).catch(() => false)) return null;
  const image = await connection.sqlite.serializeAsync().catch(() => null);
  if (image && (await healthOf(image, environment, between(progress, 0, 0.7))) === 'sound') {
    const { changedAt } = await lastBackup()(connection.db, settings);
    const kind = changedAt === null ? 'restore' : 'unsaved';
    const checksum = await checksumOf(image, between(progress, 0.7, 1));
    return { kind, name: await keepSnapshot(kind, { madeAt: environment.now(), image, checksum }) } as const;
  }
  if (!(await setAside(environment.now()))) throw new Error('No safety copy could be kept');
  return null;
}

/** Replaces the records of the open database. Once progress has reached 1, it can no longer be cancelled. */
export const replaceOpen = (live: Database, copy: Copy, progress?: Progress): Promise<void> =>
  live.connection.inTurn(async () => {
    const safetyCopy = await keepSafetyCopy(live, between(progress, 0, 0.9));
    await progress?.(1);
    const source = copy.database.connection;
    await source.inTurn(() => overwrite(live.connection.sqlite, source.sqlite));
    // Closing within the turn keeps a command that was meant for the old records from reaching the new ones.
    await live.connection.close().catch((error) => logError('Closing replaced records', error));
    // Rotation comes last, because the oldest snapshot may be the one that was being restored.
    if (safetyCopy)
      await rotate(safetyCopy.kind, safetyCopy.name, live.environment.now()).catch((error) =>
        logError('Rotating snapshots', error),
      );
  });

/**
 * SQLite cannot write over a file that it does not recognise, so that file has to be deleted. The new records
 * are written down first, and a start that finds them beside a blank database finishes the restore.
 */
export async function replaceUnreadable({ database }: Copy, progress?: Progress): Promise<void> {
  const madeAt = database.environment.now();
  const exists = await setAside(madeAt);
  const image = await imageOf(database.connection);
  const file = await writeBackup({ madeAt, image, checksum: await checksumOf(image) });
  await progress?.(1);
  await writeSnapshotFile(PENDING_RESTORE, file);
  if (exists) await deleteDatabaseAsync(FILE_NAME);
  await finishRestore();
}

export async function finishRestore(): Promise<void> {
  const { image } = await readBackup(await readSnapshotFile(PENDING_RESTORE));
  const source = await loadImage(image);
  try {
    const sqlite = await openFile();
    await overwrite(sqlite, source).finally(() => sqlite.closeAsync());
  } finally {
    await source.closeAsync();
  }
  await deleteSnapshotFile(PENDING_RESTORE).catch((error) => logError('Finishing a restore', error));
}
