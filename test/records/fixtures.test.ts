import fs from 'node:fs';
import { join } from 'node:path';
import { SCHEMA_VERSION } from '../../src/data/migrate';
import { SQLiteDatabase } from '../expoSqlite';
import { openLoft } from '../loft';
import { plan } from '../plans';
import { work } from './busyLoft';
import { imageIn, withImage } from './files';
import { picked, usePhone } from './phone';

// Records as each release wrote them. Never change one: people's devices and backups do not change either.

const FOLDER = join(__dirname, '../fixtures');
const pathOf = (version, extension) => join(FOLDER, `schema-${version}.${extension}`);
const read = (version, extension) => new Uint8Array(fs.readFileSync(pathOf(version, extension)));
const versions = fs.readdirSync(FOLDER).flatMap((name) => /^schema-(\d+)\.db$/.exec(name)?.[1] ?? []);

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
  await loft.addPanels(projectId, 3, { rollId, shape: { kind: 'taper', endWidthMm: 600, square: true } });
  await plan(loft, { projectId }, rollId);
  await loft.database.close();
  await phone.start();
  fs.writeFileSync(pathOf(SCHEMA_VERSION, 'sailloft'), (await phone.backUp()).bytes, { flag: 'wx' });
  fs.writeFileSync(pathOf(SCHEMA_VERSION, 'db'), phone.bytes(), { flag: 'wx' });
}

test('this schema version has fixtures with every table filled (WRITE_FIXTURES=1 makes them)', async () => {
  if (process.env.WRITE_FIXTURES) await writeFixtures();
  for (const image of [read(SCHEMA_VERSION, 'db'), imageIn(read(SCHEMA_VERSION, 'sailloft'))])
    expect(Object.entries(rowsIn(image)).filter(([, rows]) => !rows.length)).toEqual([]);
});

/** A migration that changes a stored value on purpose has to be allowed for here. */
async function expectWhole(image) {
  const { backup_state: _, ...records } = rowsIn(image);
  expect(rowsIn(phone.bytes())).toMatchObject(records);
  expect(await phone.backups.check(phone.loft)).toEqual([]);
  // This also shows that its tables are those of a new database.
  expect((await phone.backUp()).flaw).toBeUndefined();
  expect(await phone.addProject('Jib')).toMatchObject({ kind: 'done' });
}

for (const version of versions)
  describe(`schema version ${version}`, () => {
    test('its database opens whole', async () => {
      await phone.install(read(version, 'db'));
      expect(await phone.start()).toBe('open');
      await expectWhole(read(version, 'db'));
    });

    test('its backup restores whole', async () => {
      await phone.start();
      await phone.restore(picked(read(version, 'sailloft')));
      await expectWhole(imageIn(read(version, 'sailloft')));
    });
  });
