import fs from 'node:fs';
import { when } from 'mobx';
import { SCHEMA_VERSION } from '../../src/data/migrate';
import { device } from '../expoSqlite';
import { backupOf, edited, imageIn, olderImage, recordsInImage, withTornTable } from './files';
import { DAY_MS, picked, usePhone } from './phone';
import { snapshotPath } from './snapshotFiles';

let phone;
usePhone((made) => (phone = made));
afterEach(() => jest.useRealTimers());

const MISCOUNT = 'update panel_tally set count = count + 1';

const daily = () => phone.backups.takeDaily(phone.loft.database);
const imageOf = ({ name }) => imageIn(fs.readFileSync(snapshotPath(name)));

async function workADay() {
  phone.now += DAY_MS;
  await phone.addProject('Jib');
  await daily();
}

describe('the daily snapshot', () => {
  beforeEach(() => phone.start());

  test('waits until the records have been left alone for a while', async () => {
    const takeDaily = jest.spyOn(phone.backups, 'takeDaily');
    jest.useFakeTimers();
    for (let tap = 0; tap < 5; tap++) {
      await phone.addProject('Jib');
      await jest.advanceTimersByTimeAsync(9000);
    }
    expect(takeDaily).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await takeDaily.mock.results[0].value).toBe('kept');
    expect(await phone.kinds()).toEqual(['daily']);
  });

  test('is taken once a day, and not of empty or unchanged records', async () => {
    expect(await daily()).toBe('empty');
    await workADay();
    await phone.addProject('Main');
    await daily();
    expect(await phone.kinds()).toHaveLength(1);
    for (let day = 0; day < 3; day++) {
      phone.now += DAY_MS;
      await daily();
    }
    expect(await phone.kinds()).toHaveLength(2);
  });

  test('is taken of records that fail their checks, and the dashboard is told', async () => {
    await phone.addProject('Main');
    await phone.install(edited(phone.bytes(), MISCOUNT));
    await phone.start();
    jest.useFakeTimers();
    await phone.addProject('Jib');
    await jest.advanceTimersByTimeAsync(10_000);
    await when(() => phone.launcher.snapshotTrouble === 'unsound');
    expect(await phone.kinds()).toEqual(['flawed']);
    expect(recordsInImage(imageOf((await phone.backups.snapshots())[0]))).toEqual(phone.records());
  });

  test('of faulty records never pushes out a better one, and is taken once a day', async () => {
    const times = (count, kind) => Array(count).fill(kind);
    for (let day = 0; day < 5; day++) await workADay();
    await phone.install(edited(phone.bytes(), MISCOUNT));
    await phone.start();
    await workADay();
    await phone.addProject('Main');
    expect(await daily()).toBe('unsound');
    expect(await phone.kinds()).toEqual(['flawed', ...times(5, 'daily')]);

    for (let day = 0; day < 6; day++) await workADay();
    await phone.install(withTornTable(phone.bytes(), 'panels_by_code'));
    await phone.start();
    for (let day = 0; day < 3; day++) await workADay();
    expect(await phone.kinds()).toEqual([
      ...times(2, 'corrupt'),
      ...times(5, 'flawed'),
      ...times(5, 'daily'),
    ]);
  });

  test('is kept when the clock has gone back', async () => {
    for (let day = 0; day < 6; day++) await workADay();
    phone.now -= 400 * DAY_MS;
    await workADay();
    const snapshots = await phone.backups.snapshots();
    expect(snapshots).toHaveLength(5);
    expect(recordsInImage(imageOf(snapshots.at(-1)))).toEqual(phone.records());
  });
});

describe('safety copies', () => {
  const keptRecords = async () => (await phone.backups.snapshots()).map(imageOf).map(recordsInImage);

  async function someBackups(count) {
    await phone.start();
    const files = [];
    while (files.length < count) {
      await phone.addProject(`Jib ${files.length}`);
      files.push((await phone.backUp()).file);
    }
    return files;
  }

  test('keep work that no backup holds, however many backups are tried, and however much later', async () => {
    const files = await someBackups(5);
    await phone.addProject('Only here');
    const before = phone.records();
    for (const file of files) {
      await phone.restore(file);
      phone.now += 100 * DAY_MS;
    }
    expect(await keptRecords()).toContainEqual(before);
  });

  test('keep what was done between one try and the next', async () => {
    const versions = [];
    for (const file of await someBackups(5)) {
      await phone.addProject('Only here');
      versions.unshift(phone.records());
      await phone.restore(file);
    }
    expect(await keptRecords()).toEqual(versions);
  });

  test('of records that a backup holds stay for 30 days, and then only the last three', async () => {
    const files = await someBackups(5);
    const before = phone.records();
    for (const file of files) await phone.restore(file);
    expect((await keptRecords()).at(-1)).toEqual(before);
    phone.now += 31 * DAY_MS;
    await phone.restore(files[0]);
    expect(await phone.kinds()).toEqual(Array(3).fill('restore'));
  });
});

test('a safety copy is written again when the earlier one of the same records has been damaged', async () => {
  await phone.start();
  await phone.addProject('Jib');
  const { file } = await phone.backUp();
  device.onStatement = function failAtTheLastStep(step) {
    if (step === 'backup' && fs.readdirSync(snapshotPath()).length) throw new Error('Disk error');
  };
  await expect(phone.restore(file)).rejects.toThrow('Disk error');
  device.onStatement = null;
  fs.truncateSync(snapshotPath(fs.readdirSync(snapshotPath())[0]), 5000);
  await phone.restore(file);
  await phone.restore((await phone.backups.snapshots())[0]);
});

test('a pending restore that was left behind does not undo later work', async () => {
  await phone.start();
  await phone.addProject('Jib');
  const before = phone.records();
  fs.writeFileSync(snapshotPath('pending-restore.sailloft'), await backupOf(olderImage(2)));
  expect(await phone.start()).toBe('open');
  expect(phone.records()).toEqual(before);
});

test('a newer database is left untouched', async () => {
  const newer = edited(olderImage(2), `pragma user_version = ${SCHEMA_VERSION + 1}`);
  await phone.install(newer);
  expect(await phone.start()).toBe('newer');
  expect(phone.bytes()).toEqual(newer);
  expect(await phone.kinds()).toEqual([]);
});

describe('a damaged database is set aside, byte for byte', () => {
  test.each([
    ['noise', 'unreadable', (image) => image.slice().fill(7, 0, 2000)],
    ['cut short', 'unreadable', (image) => image.slice(0, 10_000)],
    ["another program's", 'unreadable', () => edited(new Uint8Array(), 'create table t (a)')],
    ['a torn table', 'open', (image) => withTornTable(image, 'projects')],
  ])('%s', async (_, state, damage) => {
    await phone.start();
    await workADay();
    const [sound, damaged] = [phone.records(), damage(phone.bytes())];
    await phone.install(damaged);
    expect(await phone.start()).toBe(state);
    expect(phone.bytes()).toEqual(damaged);

    await phone.restore((await phone.backups.snapshots())[0]);
    expect(phone.records()).toEqual(sound);
    expect(await phone.kinds()).toEqual(['damaged', 'daily']);
    expect(imageOf((await phone.backups.snapshots())[0])).toEqual(damaged);
  });

  test('and a restore that is cut off at any step leaves it or the backup, never empty records', async () => {
    const damaged = new Uint8Array(5000).fill(7);
    const file = picked(await backupOf(olderImage(2)));
    const states = new Set();
    for (let cutAt = 0, wasCut = true; wasCut; cutAt++) {
      fs.rmSync(snapshotPath(), { recursive: true });
      await phone.install(damaged);
      await phone.start();
      const preview = await phone.preview(file);
      let steps = 0;
      // As after a kill, nothing further can be done, not even tidying up.
      device.onStatement = () => {
        if (steps++ >= cutAt) throw new Error('Cut off');
      };
      await phone.backups.restore(preview, null).catch(() => undefined);
      device.onStatement = null;
      wasCut = steps > cutAt;
      await preview.database.close();

      states.add(await phone.start());
      if (!phone.loft) expect(phone.bytes()).toEqual(damaged);
      else expect(await phone.loft.read('projectById', 'old')).toMatchObject({ name: 'Old jib' });
    }
    expect([...states]).toEqual(['unreadable', 'open']);
    expect(fs.readdirSync(snapshotPath())).toEqual([expect.stringMatching(/^damaged/)]);
  });

  test('however often the person starts afresh', async () => {
    for (let count = 1; count <= 7; count++) {
      await phone.install(new Uint8Array(5000).fill(count));
      await phone.start();
      await phone.backups.startAfresh();
      await phone.launcher.reopen();
      expect(phone.launcher.launch.state).toBe('open');
    }
    expect(await phone.kinds()).toEqual(Array(7).fill('damaged'));
  });
});
