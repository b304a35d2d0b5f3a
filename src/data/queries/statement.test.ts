import { lengthOf, mm } from '../../domain/lengths';
import { EVERYTHING, openLoft } from '../../../test/loft';
import { plan } from '../../../test/plans';
import { insertAll } from '../bulk';
import { entries } from '../schema';

const linesOf = async (loft, id, page = EVERYTHING) =>
  (await loft.read('statementPage', id, page)).map((line) => [
    line.reason,
    line.entryNo - line.firstEntryNo + 1,
    line.before / 1e6,
    line.balance / 1e6,
    line.jobs,
  ]);

test('panels that are cut or reverted together are one line, on whichever page it falls', async () => {
  const loft = await openLoft();
  const rollId = await loft.addRoll({ length: mm(30_000) });
  const [a, b] = [await loft.addProject({ name: 'A' }), await loft.addProject({ name: 'B' })];
  const like = { rollId, width: mm(700) };
  const first = [...(await loft.addPanels(a, 3, like)), await loft.addPanel(b, like)];
  const second = await loft.addPanels(b, 2, like);
  await loft.must('cutPanels', first);
  await loft.must('cutPanels', second);
  await loft.must('revertCuts', second);
  await loft.must('cutPanels', [second[0]]);
  await loft.must('recordUse', rollId, mm(500), 'Repair');
  const expected = [
    ['Manual', 1, 24_000, 23_500, undefined],
    ['Cut', 1, 26_000, 24_000, undefined],
    ['Revert', 2, 24_000, 26_000, ['B']],
    ['Cut', 2, 26_000, 24_000, ['B']],
    ['Cut', 4, 30_000, 26_000, ['A', 'B']],
  ];
  expect(await linesOf(loft, rollId)).toEqual(expected);
  for (const [offset, line] of expected.entries())
    expect(await linesOf(loft, rollId, { offset, limit: 1 })).toEqual([line]);
  const opened = await loft.read('entriesBetween', rollId, 1, 4);
  expect(opened.map(({ panelCode, delta }) => [panelCode, delta / 1e6])).toEqual([
    ['P1', -1000],
    ['P2', -1000],
    ['P3', -1000],
    ['P1', -1000],
  ]);
});

test("a plan's pieces are one line for each spell at the table", async () => {
  const loft = await openLoft();
  const [rollId, projectId] = [await loft.addRoll(), await loft.addProject({ name: 'A' })];
  await loft.addPanels(projectId, 5, { rollId, length: mm(1000) });
  const id = await plan(loft, { projectId }, rollId);
  for (const number of [1, 2, 3, 4, 5]) {
    if (number === 4) loft.clock.now += 15 * 3_600_000;
    await loft.must('cutPiece', id, number);
  }
  expect(await linesOf(loft, rollId)).toEqual([
    ['Cut', 2, 7000, 5000, ['A']],
    ['Cut', 3, 10_000, 7000, ['A']],
  ]);
});

test('the last page of 50,000 entries takes two statements, and ends on the opening length', async () => {
  const loft = await openLoft();
  const rollId = await loft.addRoll({ length: mm(60_000) });
  const booked = Array.from({ length: 50_000 }, (_, index) => ({
    ...{ id: `e${index}`, rollId, entryNo: index + 1, reason: 'Cut', panelCode: 'P', projectName: 'A' },
    ...{ delta: mm(-1), originalDelta: 0, balance: mm(59_999 - index), createdAt: Math.floor(index / 10) },
  }));
  await insertAll(loft.database.connection.db, entries, booked);
  loft.sqlite.onStatement = jest.fn();
  const lines = await linesOf(loft, rollId, { offset: 4980, limit: 60 });
  expect([lines.length, lines.at(-1)]).toEqual([20, ['Cut', 10, 60_000, 59_990, ['A']]]);
  const plans = loft.sqlite.onStatement.mock.calls.map(([source, params]) =>
    loft.sqlite.native.prepare(`explain query plan ${source}`).all(...params),
  );
  expect(plans).toHaveLength(2);
  expect(JSON.stringify(plans)).not.toMatch(/SCAN (yardage|later)/);
  expect(JSON.stringify(plans[1])).toContain('entry_no>? AND entry_no<?');
});

test('the Low filter lists the rolls that are low or have little free, shortest first, and no offcut', async () => {
  const loft = await openLoft({ unitSystem: 'imperial' });
  const add = (label, yards) => loft.addRoll({ label, length: lengthOf(yards, 'yd') });
  const [held, full] = [
    await add('Held', 20),
    await add('Full', 30),
    await add('Five', 5),
    await add('Low', 4.99),
  ];
  await loft.must('setHold', held, await loft.addProject(), lengthOf(16, 'yd'));
  await loft.must('keepOffcut', full, { label: 'End', width: mm(500), length: mm(900), batchId: null });
  expect((await loft.read('rollPage', { low: true }, EVERYTHING)).map(({ label }) => label)).toEqual([
    'Low',
    'Held',
  ]);
});
