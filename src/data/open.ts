import { retry } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { deviceRegion } from '../platform/region';
import { Connection } from './connection';
import type { Environment } from './database';
import { SCHEMA_VERSION, schemaVersionOf } from './migrate';
import { damageIn } from './queries/check';

export const FILE_NAME = 'sail-loft.db';

/** The file, among the snapshots, that holds the new records while a restore replaces an unreadable database. */
export const PENDING_RESTORE = 'pending-restore.sailloft';

/** A version 7 UUID. It starts with the time, so new rows share a few index pages, and a commit writes few. */
function newId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

export const deviceEnvironment = (): Environment => ({
  now: Date.now,
  newId,
  get firstUnitSystem() {
    return deviceRegion().unitSystem;
  },
  get firstCurrency() {
    return deviceRegion().currencySymbol;
  },
});

/** In a browser, the previous page can still hold the file for a moment after a reload. */
export const openFile = () =>
  retry(() => openDatabaseAsync(FILE_NAME), {
    retries: 25,
    delay: 200,
    shouldRetry: (error) => String(error).includes('createSyncAccessHandle'),
  });

/** Without a new connection, every database in memory would be the same one. */
export const openMemory = () => openDatabaseAsync(':memory:', { useNewConnection: true });

/** Opens the file just to look at it. */
async function inspect(test: (connection: Connection) => Promise<boolean>): Promise<boolean> {
  const connection = new Connection(await openFile());
  return test(connection).finally(() => connection.close());
}

/** Whether nothing has been written to the file yet. */
export const isBlank = () => inspect(async (connection) => (await schemaVersionOf(connection)) === 0);

/** Whether the file is of an earlier version and free of damage, as it should be after a failed upgrade. */
export const awaitsUpgrade = () =>
  inspect(
    async (connection) =>
      (await schemaVersionOf(connection)) < SCHEMA_VERSION && !(await damageIn(connection.db)).length,
  );
