import { checkRecords } from '../../src/data/queries/check';
import { orderList } from '../../src/data/queries/orders';
import { report } from '../../src/data/queries/report';
import { addDays, dayOf } from '../../src/domain/days';
import { periodOf } from '../../src/domain/periods';
import { commands } from '../../src/stores/commands';
import { EVERYTHING, projectDraft } from '../loft';
import { usePhone } from './phone';

let phone;
usePhone((made) => (phone = made));

test.each([
  ['metric', new Date(2027, 0, 4, 0, 5)],
  ['imperial', new Date(2027, 0, 10, 18)],
])('the sample loft in %s has weeks of work, and touches nothing real', async (unitSystem, now) => {
  phone.now = +now;
  await phone.start();
  await phone.run('changeSettings', { unitSystem });
  const before = phone.bytes();
  await phone.launcher.enterSample();

  const { sample } = phone.launcher.launch;
  const today = dayOf(now);
  const read = (query) => sample.database.read(query);
  expect(sample.settings.unitSystem).toBe(unitSystem);
  expect(await sample.read('dashboard', today)).toMatchObject({
    lateJobs: 1,
    shortJobs: 1,
    week: { cut: 15 },
  });
  for (const daysAgo of [0, 7, 14, 21]) {
    const { cloth } = await read(report(periodOf('Week', addDays(today, -daysAgo)), today));
    expect(cloth.used).toBeGreaterThan(0);
  }
  expect(await read(orderList())).toMatchObject({
    orders: [{ name: 'Sunbrella Plus, navy', jobs: [{ projectName: 'Harbour office awning' }] }],
    withoutRoll: [],
  });
  expect(await sample.read('projectPage', { quotes: true }, EVERYTHING)).toHaveLength(1);
  const [genoa] = await sample.read('projectPage', { search: 'radial' }, EVERYTHING);
  const { plans, counts } = await sample.read('projectDetail', genoa.id);
  expect([plans, counts.Cut]).toMatchObject([[{ state: 'started', stale: false, pieceCount: 19 }], 10]);
  expect(await sample.database.read(checkRecords())).toEqual([]);

  await sample.run(commands.addProject(projectDraft()));
  phone.launcher.leaveSample();
  expect(phone.launcher.launch.sample).toBeUndefined();
  await expect(sample.read('lastBackup')).rejects.toThrow();
  expect(phone.bytes()).toEqual(before);
  expect(await phone.kinds()).toEqual([]);
});
