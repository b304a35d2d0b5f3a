import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { deviceRegion } from '../platform/region';
import { Database } from './database';

const FILE_NAME = 'sail-loft.db';

export async function openRecords(): Promise<Database> {
  const surroundings = { now: Date.now, newId: randomUUID, firstUnitSystem: deviceRegion().unitSystem };
  return Database.open(await openDatabaseAsync(FILE_NAME), surroundings);
}
