import fs from 'node:fs';
import { when } from 'mobx';
import { SCHEMA_VERSION } from '../../src/data/migrate';
import { device } from '../expoSqlite';
import { edited, imageIn, olderImage, recordsInImage, withTornTable } from './files';
import { DAY_MS, usePhone } from './phone';
import { snapshotPath } from './snapshotFiles';

let phone;
usePhone((made) => (phone = made));
afterEach(() => jest.useRealTimers());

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

  test('is not taken of records that fail their checks, and the dashboard is told', async () => {
    await phone.install(edited(olderImage(2), 'update rolls set remaining_length_mm = 1'));
    await phone.start();
    jest.useFakeTimers();
    await phone.addProject('Jib');
    await jest.advanceTimersByTimeAsync(10_000);
    await when(() => phone.launcher.snapshotTrouble === 'unsound');
    expect(await phone.kinds()).toEqual([]);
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

test('an upgrade keeps the database as it was, and each kind rotates on its own', async () => {
  await phone.install(olderImage(1));
  const before = phone.records();
  expect(await phone.start()).toBe('open');
  for (let day = 0; day < 7; day++) await workADay();
  const { file } = await phone.backUp();
  for (let count = 0; count < 5; count++) {
    await phone.addProject(`Main ${count}`);
    await phone.restore(file);
  }
  expect(await phone.kinds()).toEqual([...Array(3).fill('restore'), ...Array(5).fill('daily'), 'upgrade']);
  expect(recordsInImage(imageOf((await phone.backups.snapshots('upgrade'))[0]))).toEqual(before);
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
