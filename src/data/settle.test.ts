import { mm, toMm } from '../domain/lengths';
import { openLoft } from '../../test/loft';
import { yards } from '../../test/lengths';

/** A roll with 10 m, of which job A reserves 7. */
async function withJobA() {
  const loft = await openLoft();
  const rollId = await loft.addRoll();
  const [a, b] = [await loft.addProject({ name: 'A' }), await loft.addProject({ name: 'B' })];
  const panelOfA = await loft.addPanel(a, { rollId, length: mm(7000) });
  const line = async () =>
    (await loft.roll(rollId)).line.map((c) => [c.projectName, toMm(c.reserved), toMm(c.short)]);
  return { ...loft, rollId, a, b, panelOfA, line };
}

test('Marked panels reserve their simple rows', async () => {
  const loft = await openLoft();
  const [lone, ten] = [await loft.addRoll(), await loft.addRoll()];
  const projectId = await loft.addProject();
  await loft.addPanel(projectId, { rollId: lone, seamAllowance: mm(10) });
  await loft.addPanels(projectId, 10, { rollId: ten, width: mm(700) });
  expect((await loft.roll(lone)).reserved).toBe(mm(2020));
  expect(await loft.roll(ten)).toMatchObject({ reserved: mm(10_000), free: 0, short: 0 });
});

test('free is remaining less reserved, and little free is flagged apart from Low', async () => {
  const loft = await withJobA();
  expect(await loft.roll(loft.rollId)).toMatchObject({ free: mm(3000), low: false, littleFree: true });
});

test('a shortfall counts once, against the later job, which hears of it when the roll is assigned', async () => {
  const loft = await withJobA();
  const id = await loft.addPanel(loft.b, { length: mm(4000) });
  expect((await loft.must('assignRoll', [id], loft.rollId)).warnings).toEqual([
    'B is short of 1.00 m on Dacron 1',
  ]);
  expect(await loft.line()).toEqual([
    ['A', 7000, 0],
    ['B', 4000, 1000],
  ]);
  expect((await loft.read('dashboard', '2027-01-06')).shortJobs).toBe(1);
});

test("a cut or a repair that takes another job's cloth names that job and the shortfall", async () => {
  const loft = await withJobA();
  const id = await loft.addPanel(loft.b, { rollId: loft.rollId, length: mm(4000) });
  expect((await loft.run('cutPanels', [id])).question.message).toBe(
    'This leaves A short of 1.00 m on Dacron 1.',
  );
  expect((await loft.run('recordUse', loft.rollId, mm(3500), 'Repair')).question.message).toContain(
    'A short of 0.50 m',
  );
  await loft.must('cutPanels', [id]);
  expect(await loft.line()).toEqual([['A', 7000, 1000]]);
});

test("neither a job's own reservation nor a later one stands in its way", async () => {
  const loft = await withJobA();
  await loft.must('setHold', loft.rollId, loft.b, mm(9000));
  expect((await loft.run('cutPanels', [loft.panelOfA])).kind).toBe('done');
});

test('a hold reserves the larger of itself and the panels, and later cuts use it up', async () => {
  const loft = await withJobA();
  await loft.must('setHold', loft.rollId, loft.a, mm(5000));
  expect(await loft.line()).toEqual([['A', 7000, 0]]);
  await loft.must('setHold', loft.rollId, loft.a, mm(9000));
  expect(await loft.line()).toEqual([['A', 9000, 0]]);
  await loft.must('cutPanels', [loft.panelOfA]);
  expect(await loft.line()).toEqual([['A', 2000, 0]]);
  await loft.must('setHold', loft.rollId, loft.a, mm(2500));
  expect(await loft.line()).toEqual([['A', 2500, 0]]);
  await loft.must('setHold', loft.rollId, loft.a, 0);
  expect(await loft.line()).toEqual([]);
});

test('a Sewn job releases its cloth, and is last in line when reopened', async () => {
  const loft = await withJobA();
  await loft.addPanel(loft.b, { rollId: loft.rollId, length: mm(4000) });
  expect((await loft.run('setProjectStatus', loft.a, 'Sewn')).question.message).toContain(
    '1 panel is not sewn yet',
  );
  await loft.must('setProjectStatus', loft.a, 'Sewn');
  expect(await loft.line()).toEqual([['B', 4000, 0]]);
  await loft.must('setProjectStatus', loft.a, 'Measured');
  expect(await loft.line()).toEqual([
    ['B', 4000, 0],
    ['A', 7000, 1000],
  ]);
});

test('a deleted job releases its cloth, and undo gives it back its place', async () => {
  const loft = await withJobA();
  await loft.addPanel(loft.b, { rollId: loft.rollId, length: mm(4000) });
  const { undoToken } = await loft.must('deleteProject', loft.a);
  expect(await loft.line()).toEqual([['B', 4000, 0]]);
  await loft.must('undo', undoToken);
  expect(await loft.line()).toEqual([
    ['A', 7000, 0],
    ['B', 4000, 1000],
  ]);
});

test('mixing lots of one cloth within a job is pointed out', async () => {
  const loft = await openLoft();
  const projectId = await loft.addProject();
  const from = async (roll) => loft.addPanel(projectId, { rollId: await loft.addRoll(roll) });
  await loft.must('cutPanels', [await from({ dyeLot: 'A1' })]);
  await from({ dyeLot: 'a1' });
  await from({ dyeLot: 'C3', color: 'Navy' });
  expect((await loft.project(projectId)).cloth.mixedLots).toEqual([]);
  await from({ dyeLot: 'B2' });
  expect((await loft.project(projectId)).cloth.mixedLots).toEqual([['A1', 'B2']]);
});

test('whoever a command leaves shorter is named, once', async () => {
  const loft = await withJobA();
  await loft.must('setHold', loft.rollId, loft.b, mm(3000));
  const warningsOf = async (...command) =>
    (await loft.must(...command)).warnings.filter((text) => !/^Low/.test(text));
  expect(await warningsOf('setHold', loft.rollId, loft.a, mm(8000))).toEqual([
    'B is short of 1.00 m on Dacron 1',
  ]);
  expect(await warningsOf('cutPanels', [loft.panelOfA])).toEqual([]);
  expect(await warningsOf('adjustYardage', loft.rollId, mm(500), 'Recount')).toEqual([
    'A is short of 0.50 m on Dacron 1',
    'B is short of 3.00 m on Dacron 1',
  ]);
});

test.each(['revertCuts', 'recutPanels'])(
  '%s keeps the job its place, where new panels would not',
  async (command) => {
    const loft = await withJobA();
    await loft.must('setHold', loft.rollId, loft.b, mm(1000));
    const order = async () => (await loft.line()).map(([name]) => name);
    await loft.must('cutPanels', [loft.panelOfA]);
    await loft.must(command, [loft.panelOfA]);
    expect(await order()).toEqual(['A', 'B']);
    await loft.must('deletePanels', [loft.panelOfA]);
    await loft.addPanel(loft.a, { rollId: loft.rollId });
    expect(await order()).toEqual(['B', 'A']);
  },
);

test('jobs of 7 yd and 4 yd on a 10 yd roll are short of 1 yd, not 1.01', async () => {
  const loft = await openLoft({ unitSystem: 'imperial' });
  const rollId = await loft.addRoll({ length: mm(9144) });
  for (const length of [yards(7), yards(4)])
    await loft.must('setHold', rollId, await loft.addProject(), length);
  expect(await loft.roll(rollId)).toMatchObject({ short: yards(1), reserved: yards(11) });
});
