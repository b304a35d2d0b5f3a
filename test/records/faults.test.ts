import { mm } from '../../src/domain/lengths';
import * as commands from '../../src/data/commands';
import { noteBackup } from '../../src/data/commands/backup';
import { SCHEMA_VERSION } from '../../src/data/migrate';
import { checkRecords } from '../../src/data/queries/check';
import { seededRandom } from '../../src/planner/random';
import { device, SQLiteDatabase } from '../expoSqlite';
import { openLoft, panelDraft, rollDraft } from '../loft';
import { layOut } from '../plans';
import { randomCommand, runAnswering } from '../randomCommands';
import { work } from './busyLoft';
import { backupOf, imageIn, olderImage, recordsInImage, withImage } from './files';
import { picked, usePhone } from './phone';
import { listSnapshotFiles, readSnapshotFile, deleteSnapshotFile } from './snapshotFiles';

const CASES = Number(process.env.FAULT_CASES ?? 1);

let faults = 0;
beforeEach(() => (faults = 0));
afterEach(
  () => process.env.FAULT_CASES && console.log(`${expect.getState().currentTestName}: ${faults} faults`),
);

/** Fails the first statement, then the second, and so on, until `attempt` runs through without meeting a fault. */
async function failEachStatement(attempt, afterFault) {
  for (let failAt = 0; ; failAt++) {
    let count = 0;
    device.onStatement = (source) => {
      if (source !== 'rollback' && count++ === failAt) throw new Error('Injected fault');
    };
    const [result] = await Promise.allSettled([attempt()]);
    device.onStatement = null;
    if (count <= failAt) {
      if (result.status === 'rejected') throw result.reason;
      return result.value;
    }
    faults++;
    await afterFault(result);
  }
}

/** The records, and what is held beside them in memory. */
const stateOf = ({ dump, database, sqlite }) =>
  JSON.stringify([dump(), database.settings, sqlite.native.prepare('select * from journal').all()]);

async function runWithFaults(loft, attempt) {
  const before = stateOf(loft);
  const outcome = await failEachStatement(attempt, ({ status }) => {
    expect(status).toBe('rejected');
    expect(loft.sqlite.native.isTransaction).toBe(false);
    expect(stateOf(loft)).toBe(before);
  });
  expect(await loft.database.read(checkRecords())).toEqual([]);
  return outcome;
}

describe('a fault at any statement leaves the records as they were', () => {
  const OF_PLANS = ['cutPlan', 'deletePlan', 'cutPiece', 'uncutPiece', 'spoilPiece'];

  test(
    'in every command',
    async () => {
      const loft = await openLoft();
      await work(loft.database, 60);
      const random = seededRandom(2);
      const undoTokens = [];
      const wanted = Object.fromEntries(
        Object.keys(commands).map((name) => [name, OF_PLANS.includes(name) ? 0 : CASES]),
      );
      for (let step = 0; step < 1500 * CASES && Object.values(wanted).some(Boolean); step++) {
        const command = randomCommand(loft.sqlite, random, undoTokens);
        const attempt = () => runAnswering(loft.database, command, seededRandom(step));
        const outcome = await (wanted[command[0]] ? runWithFaults(loft, attempt) : attempt());
        if (outcome.kind === 'done' && wanted[command[0]]) wanted[command[0]]--;
        if (outcome.undoToken) undoTokens.push(outcome.undoToken);
      }
      expect(Object.keys(wanted).filter((name) => wanted[name])).toEqual([]);
      await runWithFaults(loft, () => loft.database.run(noteBackup({ backedUpAt: 1, changedAt: null })));
    },
    60_000 * CASES,
  );

  test.each(OF_PLANS)('in saving a plan, and in %s', async (name) => {
    const loft = await openLoft();
    const [projectId, rollId] = [await loft.addProject(), await loft.addRoll()];
    await loft.addPanels(projectId, 4, { width: mm(700), rollId });
    const { save } = await layOut(loft, { projectId }, rollId);
    const [planId] = (await runWithFaults(loft, () => save({ confirm: true }))).value;
    await runWithFaults(loft, () => loft.must('cutPiece', planId, 1));
    if (name === 'uncutPiece') await loft.must('cutPiece', planId, 3);
    await runWithFaults(loft, () => loft.must(name, planId, ...(name.endsWith('Piece') ? [3] : [])));
    if (name !== 'deletePlan' && name !== 'cutPlan') await loft.must('cutPlan', planId);
    const takenMm = { deletePlan: 2000, spoilPiece: 6000 }[name] ?? 4000;
    expect((await loft.roll(rollId)).remainingLength).toBe(mm(10_000 - takenMm));
  });

  test('in an import too long for one statement', async () => {
    const loft = await openLoft();
    const projectId = await loft.addProject();
    const many = (make) => Array.from({ length: 2100 }, (_, index) => make(`N${index}`));
    await runWithFaults(loft, () =>
      loft.must(
        'addPanels',
        projectId,
        many((code) => panelDraft({ code })),
      ),
    );
    await runWithFaults(loft, () =>
      loft.must(
        'addRolls',
        many((label) => rollDraft({ label, remainingLength: mm(5) })),
      ),
    );
  });

  test('and so does a database that is really full, at whatever page it fills', async () => {
    const loft = await openLoft();
    const [projectId, rollId] = [await loft.addProject(), await loft.addRoll()];
    const before = stateOf(loft);
    const { page_count: pages } = loft.sqlite.native.prepare('pragma page_count').get();
    for (let done = false; !done;) {
      expect(stateOf(loft)).toBe(before);
      loft.sqlite.native.exec(`pragma max_page_count = ${pages + faults++}`);
      done = await loft.addPanels(projectId, 200, { rollId }).catch((error) => {
        expect((error.cause ?? error).message).toMatch(/full/);
      });
    }
    expect(faults).toBeGreaterThan(5);
  });
});

describe('on a real file', () => {
  let phone;
  usePhone((made) => (phone = made));
  afterEach(() => jest.restoreAllMocks());

  const schemaOf = (image) =>
    withImage(image, (native) =>
      JSON.stringify(native.prepare('select * from sqlite_schema, pragma_user_version').all()),
    ).result;

  test.each([...Array(SCHEMA_VERSION).keys()])(
    'a fault in the migration from version %i leaves it before or after',
    async (version) => {
      // A migration is one call, so its statements are taken apart here to be failed one by one.
      const { execAsync } = SQLiteDatabase.prototype;
      jest.spyOn(SQLiteDatabase.prototype, 'execAsync').mockImplementation(async function (script) {
        for (const source of script.split('--> statement-breakpoint')) await execAsync.call(this, source);
      });
      const old = version ? olderImage(version) : new Uint8Array();
      const open = async () => (await openLoft({ sqlite: new SQLiteDatabase(phone.path) })).database.close();
      await phone.install(old);
      await open();
      const [records, schemas] = [phone.records(), [schemaOf(old), schemaOf(phone.bytes())]];

      await phone.install(old);
      await failEachStatement(open, async () => {
        expect(schemas).toContain(schemaOf(phone.bytes()));
        await open();
        expect(phone.records()).toEqual(records);
        await phone.install(old);
      });
    },
  );

  test('a fault in a restore leaves the old records, or the new ones and a safety copy', async () => {
    await phone.start();
    await work(phone.loft.database, 30);
    const [old, before] = [phone.bytes(), phone.records()];
    const file = picked(await backupOf(olderImage(1)));
    await phone.restore(file);
    const after = phone.records();

    async function reset() {
      for (const name of await listSnapshotFiles()) await deleteSnapshotFile(name);
      await phone.install(old);
      await phone.start();
    }
    await reset();
    await failEachStatement(
      () => phone.restore(file),
      async ({ status }) => {
        expect(phone.records()).toEqual(status === 'rejected' ? before : after);
        if (status === 'rejected') return;
        const [safetyCopy] = await listSnapshotFiles();
        expect(recordsInImage(imageIn(await readSnapshotFile(safetyCopy)))).toEqual(before);
        await reset();
      },
    );
  }, 180_000);

  test('a fault in replacing a damaged database never loses it', async () => {
    const damaged = new Uint8Array(5000).fill(7);
    const file = picked(await backupOf(olderImage(1)));
    await phone.install(damaged);
    await phone.start();
    await failEachStatement(
      () => phone.restore(file),
      async () => {
        const kept = await Promise.all((await listSnapshotFiles()).map(readSnapshotFile));
        expect([phone.bytes(), ...kept.map(imageIn)]).toContainEqual(damaged);
        await phone.install(damaged);
        await phone.start();
      },
    );
  }, 180_000);
});
