import { retry } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { deviceRegion } from '../platform/region';
import type { Environment } from './database';

export const FILE_NAME = 'sail-loft.db';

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
});

/** In a browser, the page before a reload can hold on to the file for a moment after it has gone. */
export const openFile = () =>
  retry(() => openDatabaseAsync(FILE_NAME), {
    retries: 25,
    delay: 200,
    shouldRetry: (error) => String(error).includes('createSyncAccessHandle'),
  });

/** Without a new connection, every database in memory would be the same one. */
export const openMemory = () => openDatabaseAsync(':memory:', { useNewConnection: true });
