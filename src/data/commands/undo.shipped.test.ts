import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SQLiteDatabase } from '../../../test/expoSqlite';
import { openLoft, panelDraft, rollDraft } from '../../../test/loft';
import { layOut } from '../../../test/plans';
import { option, price } from '../../../test/quotes';
import { randomCommand, runAnswering } from '../../../test/randomCommands';
import { openShippedSqlite, phoneSqliteVersion } from '../../../test/shippedSqlite';
import { mm } from '../../domain/lengths';
import { seededRandom } from '../../planner/random';
import { Transaction } from '../transaction';
import { takeStockList } from './stockList';

const MOST_STEPS = 600;
const LEAST_STEPS = 150;

/** Every line of the data layer that offers an Undo, so that a new one cannot go untested. */
const OFFERS = readdirSync(join(__dirname, '..'), { recursive: true })
  .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
  .flatMap((path) =>
    readFileSync(join(__dirname, '..', path), 'utf8')
      .split('\n')
      .flatMap((line, index) => (line.includes('.offerUndo(') ? [`${path}:${index + 1}`] : [])),
  );

/** The ledger only ever grows, and the backup reminder counts an undo as work. */
const records = ({ yardage_adjustments: _ledger, backup_state: _reminder, ...tables }) => tables;

afterEach(() => jest.restoreAllMocks());

test('the SQLite under test is the version that phones get too', async () => {
  const { native } = await openShippedSqlite();
  expect(native.prepare('select sqlite_version() as version').all()).toEqual([
    { version: phoneSqliteVersion() },
  ]);
});

describe.each([
  ['the shipped SQLite', () => openShippedSqlite()],
  [
    'the shipped SQLite, with numbers bound as iOS binds them',
    () => openShippedSqlite({ bindsFloats: true }),
  ],
  ["Node's SQLite", () => new SQLiteDatabase()],
])('on %s', (_, open) => {
  test('every Undo on offer puts the records back exactly', async () => {
    const loft = await openLoft({ sqlite: await open() });
    const random = seededRandom(5);
    const untested = new Set(OFFERS);
    let offeredAt;
    const { offerUndo } = Transaction.prototype;
    jest.spyOn(Transaction.prototype, 'offerUndo').mockImplementation(function (...args) {
      const { stack } = new Error();
      offeredAt = OFFERS.find((line) => stack.includes(`${line}:`));
      offerUndo.apply(this, args);
    });

    /** Runs a command, undoes it, and runs it again so that the loft moves on. */
    async function thereAndBack(name, run) {
      const before = loft.dump();
      const outcome = await run();
      if (!outcome.undoToken) return outcome;
      expect([name, await loft.run('undo', outcome.undoToken)]).toMatchObject([name, { kind: 'done' }]);
      expect([name, records(loft.dump())]).toEqual([name, records(before)]);
      untested.delete(offeredAt);
      return run();
    }
    const command = (name, ...args) =>
      thereAndBack(name, () => runAnswering(loft.database, [name, ...args], random));

    // Text that looks like JSON or a number, and a weight that needs all 17 digits.
    const awkward = ['["a"]', '1e3', 'null', 'a"\\\n\u0001é⛵'];
    const rolls = awkward.map((label, index) =>
      rollDraft({ label, length: mm(30_000), weightOz: index + 0.1 + 0.2 }),
    );
    const [rollId, spareId] = (await command('addRolls', [...rolls, rollDraft({ weightOz: 6 })])).value;
    await command('deleteRoll', spareId);
    for (const next of ['deletePlan', 'cutPlan']) {
      const projectId = await loft.addProject();
      const shape = { kind: 'triangle', square: true };
      const panels = awkward.map((notes, index) => panelDraft({ code: `${index}`, notes, shape, rollId }));
      await command('addPanels', projectId, panels);
      const savePlan = async () => (await layOut(loft, { projectId }, rollId)).save({ confirm: true });
      await thereAndBack('savePlans', savePlan);
      const [planId] = (await thereAndBack('savePlans over a plan', savePlan)).value;
      for (const name of ['cutPiece', 'uncutPiece', 'spoilPiece']) await command(name, planId, 1);
      await command(next, planId);
      await command('duplicateProject', projectId);
    }
    const arriving = { ...rollDraft({ label: 'Listed' }), isOffcut: false, isArchived: true };
    await thereAndBack('takeStockList', () =>
      loft.database.run(takeStockList([arriving], [{ rollId, length: mm(9000) }])),
    );
    const quoteId = await loft.addQuote();
    await loft.addPanels(quoteId, 2);
    for (const cents of [1850, null])
      await thereAndBack('saveEstimate', () => price(loft, quoteId, [option(1500, cents)]));
    for (const name of ['duplicateProject', 'winQuote']) await command(name, quoteId);
    for (const { id, is_quote } of loft.dump().projects)
      if (is_quote || id === quoteId) await command('deleteProject', id);
    for (let step = 0; step < LEAST_STEPS || (untested.size && step < MOST_STEPS); step++)
      await command(...randomCommand(loft.sqlite, random));

    expect(OFFERS.length).toBeGreaterThan(10);
    expect([...untested]).toEqual([]);
  }, 120_000);

  test('the largest safe integer comes back exactly', async () => {
    const loft = await openLoft({ sqlite: await open() });
    const id = await loft.addProject();
    loft.sqlite.native.exec(`update projects set updated_at = ${Number.MAX_SAFE_INTEGER}`);
    // The next command clears that from the journal.
    await loft.addRoll();
    for (const [name, ...args] of [
      ['setProjectStatus', id, 'Measured'],
      ['deleteProject', id],
    ]) {
      await loft.must('undo', (await loft.must(name, ...args)).undoToken);
      expect(loft.dump().projects[0].updated_at).toBe(Number.MAX_SAFE_INTEGER);
    }
  });
});
