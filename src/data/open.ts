import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { deviceRegion } from '../platform/region';
import type { Surroundings } from './database';

export const FILE_NAME = 'sail-loft.db';

export const deviceSurroundings = (): Surroundings => ({
  now: Date.now,
  newId: randomUUID,
  firstUnitSystem: deviceRegion().unitSystem,
});

export const openFile = () => openDatabaseAsync(FILE_NAME);

/** Without a new connection, every database in memory would be the same one. */
export const openMemory = () => openDatabaseAsync(':memory:', { useNewConnection: true });
