import { Database, type Environment } from './database';
import { openMemory } from './open';
import { fill } from './sampleLoft/story';
import { Workshop } from './sampleLoft/workshop';

/** A small loft in memory, built by the same makers and commands as a real one. */
export async function openSample(environment: Environment): Promise<Database> {
  let then: number | null = null;
  const database = await Database.open(await openMemory(), {
    ...environment,
    now: () => then ?? environment.now(),
  });
  try {
    await fill(new Workshop(database, environment.now(), (moment) => (then = moment)));
    then = null;
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
