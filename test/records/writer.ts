// Runs random commands on a database file until it is killed: `writer.ts FILE SEED`.
import './sqlAsText';
import fs from 'node:fs';
import { seededRandom } from '../../src/planner/random';
import { SQLiteDatabase } from '../expoSqlite';
import { openLoft } from '../loft';
import { randomCommand, runAnswering } from '../randomCommands';
import { recordsOf } from './files';

const say = (message) => fs.writeSync(1, `${JSON.stringify(message)}\n`);

async function main([path, seed]) {
  const sqlite = new SQLiteDatabase(path);
  const { database } = await openLoft({ sqlite, idPrefix: seed });
  const random = seededRandom(Number(seed));
  const undoTokens = [];
  // With so small a cache, pages reach the file long before the commit.
  sqlite.native.exec('pragma cache_size = 2');

  let records = recordsOf(sqlite.native);
  sqlite.onStatement = (source) => {
    if (source === 'commit') say({ committing: (records = recordsOf(sqlite.native)) });
  };
  say({ confirmed: records });
  for (;;) {
    const outcome = await runAnswering(database, randomCommand(sqlite, random, undoTokens), random);
    if (outcome.kind === 'done') say({ confirmed: records });
    if (outcome.undoToken) undoTokens.push(outcome.undoToken);
  }
}

main(process.argv.slice(2));
