import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkRecords } from '../../src/data/queries/check';
import { seededRandom } from '../../src/planner/random';
import { SQLiteDatabase } from '../expoSqlite';
import { openLoft } from '../loft';
import { recordsOf } from './files';

const KILLS = Number(process.env.KILLS ?? 4);

/** What the writer said before it was killed. */
async function writeUntilKilled(path, seed, afterMs) {
  const args = ['--no-warnings', '--import', 'tsx', join(__dirname, 'writer.ts'), path, seed];
  const writer = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), afterMs));
  writer.stdout.on('data', (chunk) => (output += chunk));
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return output
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
}

test(
  `${KILLS} kills at random moments lose no confirmed write`,
  async () => {
    const folder = fs.mkdtempSync(join(tmpdir(), 'sail-loft-'));
    const path = join(folder, 'loft.db');
    const random = seededRandom(1);
    const tally = { confirmedWrites: 0, killedInTransaction: 0, killedInCommit: 0 };
    for (let kill = 1; kill <= KILLS; kill++) {
      const said = await writeUntilKilled(path, kill, 50 + random() * 250);
      const confirmed = said.filter((message) => message.confirmed);
      const { committing } = said.at(-1);
      tally.confirmedWrites += confirmed.length - 1;
      tally.killedInTransaction += fs.existsSync(`${path}-journal`);
      tally.killedInCommit += Boolean(committing);

      const { database, sqlite } = await openLoft({ sqlite: new SQLiteDatabase(path) });
      expect([confirmed.at(-1).confirmed, committing]).toContainEqual(recordsOf(sqlite.native));
      expect(await database.read(checkRecords())).toEqual([]);
      await database.close();
    }
    fs.rmSync(folder, { recursive: true });
    if (process.env.KILLS) console.log(tally);
  },
  KILLS * 30_000,
);
