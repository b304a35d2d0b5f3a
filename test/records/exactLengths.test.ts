import { keyBy, mapValues } from 'es-toolkit';
import { checkRecords } from '../../src/data/queries/check';
import { mm } from '../../src/domain/lengths';
import { SQLiteDatabase } from '../expoSqlite';
import { inches, metres, yards } from '../lengths';
import { EVERYTHING, openLoft } from '../loft';
import { edited, fixture } from './files';
import { usePhone } from './phone';

// The same month of work, as schema 3 stored it in each unit system. Every length was typed in yards and inches,
// or else in metres and in millimetres at 25 to the inch.

const opened = [];
afterEach(() => Promise.all(opened.splice(0).map((database) => database.close())));

let phone;
usePhone((made) => (phone = made));

async function upgraded(system, change = '') {
  await phone.install(edited(fixture(`schema-3-${system}.db`), change));
  const loft = await openLoft({ sqlite: new SQLiteDatabase(phone.path) });
  opened.push(loft.database);
  const listed = await Promise.all(
    [{}, { archived: true }].map((filter) => loft.read('rollPage', filter, EVERYTHING)),
  );
  const ids = mapValues(
    keyBy(await loft.read('projectPage', {}, EVERYTHING), ({ name }) => name),
    ({ id }) => id,
  );
  return {
    ...loft,
    rolls: keyBy(listed.flat(), ({ label }) => label),
    job: (name) => loft.project(ids[name]),
  };
}

describe('an imperial loft', () => {
  test('has on each roll what it has on paper', async () => {
    const { rolls } = await upgraded('imperial');
    expect(mapValues(rolls, (roll) => [roll.originalLength, roll.remainingLength])).toEqual({
      Repairs: [yards(8), yards(8 - 1.5 - 1.5)],
      Fifty: [yards(50), yards(40)],
      'Part-used': [yards(30), yards(12.2 - 1.5 - 3.3)],
      Raised: [yards(51.5), yards(47.5)],
      'Deleted job': [yards(20), yards(17)],
      Recounted: [yards(20), yards(6.1 - 0.5)],
      Squares: [yards(10), yards(10)],
      Nested: [yards(30), yards(30)],
      Ends: [yards(10), yards(8) - inches(13)],
      Waste: [yards(2), yards(1)],
      Strip: [inches(13), inches(13)],
      Archived: [yards(12.3), yards(12.3)],
    });
    expect(rolls.Repairs).toMatchObject({ low: false, width: inches(54) });
  });

  test('reaches that by one entry, after the entries that it had', async () => {
    const loft = await upgraded('imperial');
    expect(await loft.statement(loft.rolls.Repairs.id)).toMatchObject([
      { delta: mm(-1372), balance: mm(5943) },
      { delta: mm(-1372), balance: mm(4571) },
      {
        note: 'Rounding to millimetres corrected',
        delta: mm(0.8),
        originalDelta: mm(0.2),
        balance: yards(5),
      },
    ]);
    expect(await loft.statement(loft.rolls.Squares.id)).toEqual([]);
  });

  test('has the sizes, holds and totals that were typed', async () => {
    const loft = await upgraded('imperial');
    expect(loft.database.settings).toMatchObject({
      defaultSeamAllowance: inches(0.5),
      lowThreshold: yards(5),
      longestRoll: metres(60),
    });
    expect(await loft.job('Main')).toMatchObject({
      luff: inches(354 + 5 / 16),
      cloth: { used: yards(10), costCents: 21_500, claims: [{ holdLeft: yards(5), reserved: yards(5) }] },
    });
    expect((await loft.job('Cushions')).cloth.used).toBe(yards(3.3));
    expect((await loft.job('Dodger')).cloth.used).toBe(yards(2));
    const [taper] = await loft.read('panelPage', { projectId: (await loft.job('Genoa')).id }, EVERYTHING);
    expect(taper).toMatchObject({
      width: inches(33),
      seamAllowance: inches(0.5),
      shape: { endWidth: inches(11) },
    });
  });

  test('gets back what an old cut took on paper', async () => {
    const loft = await upgraded('imperial');
    const cut = await loft.read(
      'panelPage',
      { projectId: (await loft.job('Main')).id, status: 'Cut' },
      EVERYTHING,
    );
    await loft.must('revertCuts', [cut[0].id]);
    expect((await loft.roll(loft.rolls.Fifty.id)).remainingLength).toBe(yards(41));
  });

  test('can still keep the waste of an old cut, and no more than that', async () => {
    const loft = await upgraded('imperial');
    const { id } = loft.rolls.Raised;
    const [{ batchId }] = await loft.read('recentWaste', id);
    const keep = (width) =>
      loft.run('keepOffcut', id, { label: 'Edge', width: inches(width), length: yards(1), batchId });
    expect([(await keep(3.25)).kind, (await keep(3)).kind]).toEqual(['refused', 'done']);
  });
});

test('a metric loft keeps every length as it was, and types rolls and edges in metres', async () => {
  const loft = await upgraded('metric');
  expect(loft.rolls['Part-used'].remainingLength).toBe(metres(7.4));
  expect(loft.dump().yardage_adjustments.filter(({ note }) => note?.includes('Rounding'))).toEqual([]);
  expect(loft.database.settings).toMatchObject({
    defaultSeamAllowance: mm(13),
    metricUnits: { size: 'mm', allowance: 'mm', edge: 'm', stock: 'm' },
  });
  expect((await loft.job('Dodger')).cloth.used).toBe(mm(1801));
});

/** As if the jib's pieces had been laid out for sizes that were rounded down. */
const CLOSER = `update plan_pieces set along_um = along_um * 0.999 where id in
  (select panels.id from panels join projects on projects.id = project_id where name = 'Jib')`;

test.each([
  ['imperial', [], ''],
  ['metric', [], ''],
  ['imperial', ['Jib'], CLOSER],
])('each plan of a loft in %s can be cut, or says why not: %j', async (system, outgrown, change) => {
  const loft = await upgraded(system, change);
  for (const name of ['Flags', 'Jib', 'Genoa', 'Shade', 'Awning']) {
    const plan = await loft.read('planDetail', (await loft.job(name)).plans[0].id);
    const changed = plan.pieces.filter((piece) => piece.changed).map(({ code }) => code);
    expect([name, changed, plan.staleNote]).toEqual([
      name,
      name === 'Awning' ? ['P1'] : [],
      outgrown.includes(name) ? expect.stringContaining('rounded sizes') : null,
    ]);
    const usable = name !== 'Awning' && !outgrown.includes(name);
    expect([name, (await loft.run('cutPlan', plan.id)).kind]).toEqual([name, usable ? 'done' : 'refused']);
  }
  expect((await loft.roll(loft.rolls.Squares.id)).remainingLength).toBe(0);
  expect(await loft.database.read(checkRecords())).toEqual([]);
});
