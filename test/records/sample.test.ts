import { checkRecords } from '../../src/data/queries/check';
import { dayOf } from '../../src/domain/days';
import { commands } from '../../src/stores/commands';
import { projectDraft } from '../loft';
import { usePhone } from './phone';

let phone;
usePhone((made) => (phone = made));

test.each([
  ['metric', new Date(2027, 0, 4, 0, 5)],
  ['imperial', new Date(2027, 0, 10, 18)],
])('the sample loft in %s has a week of work, and touches nothing real', async (unitSystem, now) => {
  phone.now = +now;
  await phone.start();
  await phone.run('changeSettings', { unitSystem });
  const before = phone.bytes();
  await phone.launcher.enterSample();

  const { sample } = phone.launcher.launch;
  const { week, due, short } = await sample.read('dashboard', dayOf(now));
  expect(sample.settings.unitSystem).toBe(unitSystem);
  expect(week.reduce((sum, { cut }) => sum + cut, 0)).toBe(5);
  expect(due.map(({ name }) => name)).toEqual(['Kittiwake main']);
  expect(short.map(({ name }) => name)).toEqual(['Harbour office awning']);
  expect(await sample.database.read(checkRecords())).toEqual([]);

  await sample.run(commands.addProject(projectDraft()));
  phone.launcher.leaveSample();
  expect(phone.launcher.launch.sample).toBeUndefined();
  await expect(sample.read('lastBackup')).rejects.toThrow();
  expect(phone.bytes()).toEqual(before);
  expect(await phone.kinds()).toEqual([]);
});
