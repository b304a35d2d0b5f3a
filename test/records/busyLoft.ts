import { seededRandom } from '../../src/planner/random';
import { randomCommand, runAnswering } from '../randomCommands';

/** Runs random commands, so that the records hold some of everything. */
export async function work(database, commandCount, seed = 1) {
  const random = seededRandom(seed);
  for (let count = 0; count < commandCount; count++)
    await runAnswering(database, randomCommand(database.connection.sqlite, random), random);
}
