import fs from 'node:fs';
import { join } from 'node:path';
import { mapValues, remove, uniqBy } from 'es-toolkit';
import { mm } from '../../src/domain/lengths';
import { SCHEMA_VERSION } from '../../src/data/migrate';
import { SQLiteDatabase } from '../expoSqlite';
import { openLoft } from '../loft';
import { plan } from '../plans';
import { option, price } from '../quotes';
import { work } from './busyLoft';
import { fixture, FIXTURES, imageIn, withImage } from './files';
import { picked, usePhone } from './phone';

// Records as each release wrote them. Never change one: people's devices and backups do not change either.

const names = fs.readdirSync(FIXTURES).flatMap((name) => /^(schema-.+)\.db$/.exec(name)?.[1] ?? []);
const pathOf = (version, extension) => join(FIXTURES, `schema-${version}.${extension}`);

let phone;
usePhone((made) => (phone = made));

const rowsIn = (image) =>
  withImage(image, (native) => {
    const all = (source) => JSON.parse(JSON.stringify(native.prepare(source).all()));
    const tables = all(`select name from sqlite_schema where type = 'table'`);
    return Object.fromEntries(tables.map(({ name }) => [name, all(`select * from ${name} order by 1`)]));
  }).result;

async function writeFixtures() {
  const loft = await openLoft({ sqlite: new SQLiteDatabase(phone.path) });
  await work(loft.database, 150);
  const projectId = await loft.addProject({
    name: 'Éole génois',
    dueDate: '2027-03-14',
    notes: 'Two\nlines',
  });
  const rollId = await loft.addRoll({ weightOz: 7.3, color: 'Tanbark', shelf: 'A1', priceCents: 2150 });
  await loft.addPanels(projectId, 3, { rollId, shape: { kind: 'taper', endWidth: mm(600), square: true } });
  await plan(loft, { projectId }, rollId);
  const awning = await loft.addAssembly(projectId, { rollId, pieces: { C1: 2000, C2: 2000, C3: 2000 } });
  await loft.must(
    'cutPanels',
    (await loft.panelsOf(awning)).slice(1).map(({ id }) => id),
  );
  await loft.addAssembly(projectId, { id: awning, rollId, pieces: { C1: 2100, C2: 2100 } });
  const panelId = await loft.addPanel(projectId, { rollId: await loft.addRoll(), width: mm(700) });
  await loft.must('cutPanels', [panelId]);
  const { batchId, rollId: parentId } = await loft.panel(panelId);
  const offcut = await loft.must('keepOffcut', parentId, {
    label: 'Spent',
    width: mm(700),
    length: mm(900),
    batchId,
  });
  await loft.must('recordUse', offcut.value, mm(900), 'Repair');
  await loft.must('deleteRoll', offcut.value);
  const [jobId, flawedId] = [await loft.addProject({ name: 'Part-cut' }), await loft.addRoll()];
  await loft.must('addFlaw', flawedId, {
    along: mm(500),
    length: mm(100),
    across: 0,
    width: mm(50),
    note: 'Snag',
  });
  await loft.addPanels(jobId, 4, { rollId: flawedId, width: mm(700) });
  const planId = await plan(loft, { projectId: jobId }, flawedId);
  await loft.must('spoilPiece', planId, 1);
  await loft.must('cutPiece', planId, 2);
  await loft.must('setProjectStatus', await loft.addProject({ name: 'Done', clientLabel: 'Søren' }), 'Sewn');
  const quoteId = await loft.addQuote({ name: 'Patio sail' });
  await loft.addAssembly(quoteId, {});
  await price(loft, quoteId, [option(1500, 1850)]);
  await loft.database.close();
  await phone.start();
  fs.writeFileSync(pathOf(SCHEMA_VERSION, 'sailloft'), (await phone.backUp()).bytes, { flag: 'wx' });
  fs.writeFileSync(pathOf(SCHEMA_VERSION, 'db'), phone.bytes(), { flag: 'wx' });
}

test('this schema version has fixtures with every table filled (WRITE_FIXTURES=1 makes them)', async () => {
  if (process.env.WRITE_FIXTURES) await writeFixtures();
  for (const image of [
    fixture(`schema-${SCHEMA_VERSION}.db`),
    imageIn(fixture(`schema-${SCHEMA_VERSION}.sailloft`)),
  ])
    expect(Object.entries(rowsIn(image)).filter(([, rows]) => !rows.length)).toEqual([]);
});

/** Schema 4 gave an imperial loft these as they are on paper. exactLengths.test.ts holds them to that. */
const ON_PAPER =
  /^(rolls\.remaining_length|panels\.cut_length|cuts\.(length|waste|cost)|reservations\.(hold_left|reserved)|plans\.(length|stale)|plan_pieces\.share)/;
/** Dropped by schema 4, or written in its units. */
const REPLACED = /sixteenths$|^plans\.unit_system|^plan_pieces\.planned_as|^settings\.metric_units/;

/** What a row from before schema 4 must have become. A length may move only within its millimetre. */
function inSchema4(table, row, imperial) {
  const columns = Object.entries(row).flatMap(([column, value]) => {
    if (REPLACED.test(`${table}.${column}`) || (imperial && ON_PAPER.test(`${table}.${column}`))) return [];
    if (column === 'shape' && value?.includes('taper'))
      return [[column, expect.stringContaining('endWidth"')]];
    const [, name, unit] = /^(.+)_(mm|um)$/.exec(column) ?? [];
    if (!name) return [[column, value]];
    const nm = value && value * (unit === 'mm' ? 1e6 : 1e3);
    const mayMove = nm && imperial && unit === 'mm' && table !== 'yardage_adjustments';
    return [[`${name}_nm`, mayMove ? { asymmetricMatch: (now) => Math.round(now / 1e6) === value } : nm]];
  });
  return Object.fromEntries(columns);
}

/** A migration that changes a stored value on purpose has to be allowed for here. */
async function expectWhole(image) {
  const [{ backup_state: _, ...records }, now] = [rowsIn(image), rowsIn(phone.bytes())];
  const [{ unit_system: system, low_threshold_nm: isExact }] = records.settings;
  const corrections = remove(now.yardage_adjustments, ({ note }) => !isExact && note?.startsWith('Rounding'));
  expect(uniqBy(corrections, (entry) => entry.roll_id)).toEqual(corrections);
  expect(now).toMatchObject(
    mapValues(records, (rows, table) =>
      rows.map((row) => (isExact ? row : inSchema4(table, row, system === 'imperial'))),
    ),
  );
  expect(await phone.backups.check(phone.loft)).toEqual([]);
  // This also shows that its tables are those of a new database.
  expect((await phone.backUp()).flaw).toBeUndefined();
  expect(await phone.addProject('Jib')).toMatchObject({ kind: 'done' });
}

for (const name of names)
  describe(name, () => {
    test('its database opens whole', async () => {
      await phone.install(fixture(`${name}.db`));
      expect(await phone.start()).toBe('open');
      await expectWhole(fixture(`${name}.db`));
    });

    test('its backup restores whole', async () => {
      await phone.start();
      await phone.restore(picked(fixture(`${name}.sailloft`)));
      await expectWhole(imageIn(fixture(`${name}.sailloft`)));
    });
  });
