import fs from 'node:fs';
import { migrate } from '../../src/data/migrate';
import { device } from '../expoSqlite';
import { backupOf, edited, imageIn, olderImage, recordsInImage, withTornTable } from './files';
import { picked, usePhone } from './phone';
import { snapshotPath } from './snapshotFiles';

jest.mock('../../src/data/migrate', () => ({
  ...jest.requireActual('../../src/data/migrate'),
  migrate: jest.fn(),
}));
const { logError } = jest.requireMock('../../src/platform/log');
const realMigrate = jest.requireActual('../../src/data/migrate').migrate;

let phone, before;
usePhone((made) => (phone = made));
beforeEach(async () => {
  migrate.mockImplementation(realMigrate);
  await phone.install(olderImage(2));
  before = phone.records();
});

/** A new database is still made as usual, as it would be by a release with one bad step. */
const breakMigration = (faulty) =>
  migrate.mockImplementation((...given) => (given[1] ? faulty : realMigrate)(...given));

const throwsHalfway = (connection) =>
  connection.transaction(async () => {
    await connection.sqlite.execAsync('delete from projects');
    throw new Error('A faulty step');
  });

async function spoilsAndCommits(connection, ...rest) {
  await realMigrate(connection, ...rest);
  await connection.sqlite.execAsync('delete from projects; update panel_tally set count = 9');
}

const failToWriteSnapshots = () => {
  device.onStatement = (step) => {
    if (step === 'write a snapshot') throw new Error('The disk is full');
  };
};

const keptRecords = async () =>
  (await phone.backups.snapshots('upgrade')).map(({ name }) =>
    recordsInImage(imageIn(fs.readFileSync(snapshotPath(name)))),
  );

describe('a faulty migration', () => {
  test('that spoils the records and commits still leaves a copy of them', async () => {
    breakMigration(spoilsAndCommits);
    await phone.start();
    expect(await keptRecords()).toEqual([before]);
  });

  test('that throws leaves the records whole, and a mended release opens them', async () => {
    breakMigration(throwsHalfway);
    await phone.start();
    expect(phone.launcher.launch).toEqual({ state: 'upgradeFailed', cause: 'A faulty step' });
    expect(phone.records()).toEqual(before);
    expect(logError).toHaveBeenLastCalledWith('Opening the records', new Error('A faulty step'));
    expect(await keptRecords()).toEqual([before]);

    migrate.mockImplementation(realMigrate);
    expect(await phone.start()).toBe('open');
    expect(await phone.loft.read('projectById', 'old')).toMatchObject({ name: 'Old jib' });
  });

  test('pushes out no copy however often it fails, even if each start finds other bytes', async () => {
    breakMigration(throwsHalfway);
    await phone.start();
    await phone.start();
    expect(await keptRecords()).toEqual([before]);
    for (let start = 0; start < 4; start++) {
      await phone.install(edited(phone.bytes(), `update projects set name = 'Jib ${start}'`));
      await phone.start();
    }
    expect((await keptRecords()).at(-1)).toEqual(before);

    migrate.mockImplementation(realMigrate);
    await phone.start();
    expect(await phone.kinds()).toEqual(['upgrade', 'upgrade']);
  });

  test('is not said to have left the records as they were if it committed', async () => {
    breakMigration((...given) => realMigrate(...given).then(() => Promise.reject(new Error('Too late'))));
    expect(await phone.start()).toBe('unreadable');
    expect(await keptRecords()).toEqual([before]);
  });

  test('does not make a sound backup look damaged', async () => {
    await phone.start();
    breakMigration(throwsHalfway);
    const refusal = await phone.preview(picked(await backupOf(olderImage(2))));
    expect(refusal.message).toBe('This version could not update the backup');
  });
});

test('records that fail their checks are copied before an upgrade too', async () => {
  await phone.install(edited(olderImage(2), 'update panel_tally set count = 9'));
  const flawed = phone.records();
  await phone.start();
  expect(await keptRecords()).toEqual([flawed]);
});

test('a damaged file that cannot be upgraded is not called whole', async () => {
  await phone.install(withTornTable(olderImage(2), 'projects'));
  breakMigration(throwsHalfway);
  expect(await phone.start()).toBe('unreadable');
  expect(await phone.kinds()).toEqual(['upgrade']);
});

describe('when the copy cannot be kept', () => {
  beforeEach(failToWriteSnapshots);

  test('the upgrade does not run until it can be', async () => {
    const bytes = phone.bytes();
    await phone.start();
    expect(phone.launcher.launch).toEqual({ state: 'upgradeBlocked', cause: 'The disk is full' });
    expect(phone.bytes()).toEqual(bytes);

    device.onStatement = null;
    await phone.launcher.open();
    expect(phone.launcher.launch.state).toBe('open');
    expect(await keptRecords()).toEqual([before]);
  });

  test('a file that the person saved takes its place, and restores', async () => {
    await phone.start();
    expect(await phone.backups.saveUnopened(async () => false)).toBe(true);
    expect(recordsInImage(imageIn(phone.lastFile.bytes))).toEqual(before);
    await phone.launcher.upgradeAfterSaving();
    expect(phone.launcher.launch.state).toBe('open');

    device.onStatement = null;
    await phone.restore(phone.lastFile.file);
    expect(await phone.loft.read('projectById', 'old')).toMatchObject({ name: 'Old jib' });
  });
});
