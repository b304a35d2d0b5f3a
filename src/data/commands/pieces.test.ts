import { inches } from '../../../test/lengths';
import { openLoft, panelDraft } from '../../../test/loft';
import { layOut, plan } from '../../../test/plans';
import { mm, toMm } from '../../domain/lengths';
import { checkRecords } from '../queries/check';

/** Two jobs share 5 m of a 10 m roll: A has two pieces of 3 m side by side, and B two of 2 m after them. */
async function twoJobs() {
  const loft = await openLoft();
  const rollId = await loft.addRoll({ priceCents: 1000 });
  const [a, b] = [await loft.addProject({ name: 'A' }), await loft.addProject({ name: 'B' })];
  const panelIds = [
    ...(await loft.addPanels(a, 2, { rollId, width: mm(750), length: mm(3000) })),
    ...(await loft.addPanels(b, 2, { rollId, width: mm(750), length: mm(2000) })),
  ];
  const id = await plan(loft, { panelIds }, rollId);
  const detail = () => loft.read('planDetail', id);
  return {
    ...loft,
    id,
    a,
    b,
    rollId,
    detail,
    ids: (await detail()).pieces.map((piece) => piece.id),
    async cut(...numbers) {
      for (const number of numbers) expect((await loft.run('cutPiece', id, number)).kind).toBe('done');
    },
    entries: async () => (await loft.statement(rollId)).map(({ delta }) => toMm(delta)),
    async stock() {
      expect(await loft.database.read(checkRecords())).toEqual([]);
      const { remainingLength, reserved } = await loft.roll(rollId);
      return [remainingLength, reserved].map(toMm);
    },
    totals: () => Promise.all([a, b].map(async (job) => toMm((await loft.project(job)).cloth.used))),
  };
}

test('a piece takes what it adds to the furthest point, and the plan reserves the rest', async () => {
  const { cut, entries, stock, panel, ids, detail } = await twoJobs();
  await cut(2);
  expect(await stock()).toEqual([7000, 2000]);
  await cut(1, 4, 3);
  expect(await entries()).toEqual([-3000, 0, -2000, 0]);
  expect(await Promise.all(ids.map(async (id) => toMm((await panel(id)).cutLength)))).toEqual([
    0, 3000, 0, 2000,
  ]);
  expect(await stock()).toEqual([5000, 0]);
  expect(await detail()).toMatchObject({ state: 'cut', stale: false, charged: mm(5000), toTake: 0 });
});

test('jobs share what is charged, and its cost, by the area cut', async () => {
  const { cut, totals, project, a, b } = await twoJobs();
  await cut(4);
  expect(await totals()).toEqual([0, 5000]);
  await cut(1, 2);
  expect(await totals()).toEqual([3750, 1250]);
  await cut(3);
  expect(await totals()).toEqual([3000, 2000]);
  expect([(await project(a)).cloth.costCents, (await project(b)).cloth.costCents]).toEqual([3000, 2000]);
});

test("a deleted job's share does not fall on the others", async () => {
  const { cut, must, project, a, b } = await twoJobs();
  await cut(1, 2);
  await must('deleteProject', a);
  await cut(3, 4);
  expect((await project(b)).cloth.used).toBe(mm(2000));
});

test('a piece is cut once, however often the button is tapped', async () => {
  const { cut, run, id } = await twoJobs();
  await cut(1);
  expect(await run('cutPiece', id, 1)).toMatchObject({ message: 'Piece 1 is already cut' });
  expect(await run('cutPiece', id, 9)).toMatchObject({ message: 'This plan has no piece 9' });
});

test('a cut plan is seen from its project, panel and roll, with the piece of a deleted panel', async () => {
  const { must, id, ids, detail, project, panel, read, a, rollId } = await twoJobs();
  await must('cutPlan', id);
  const [{ cutLine, code }] = (await detail()).pieces;
  await must('deletePanels', [ids[0]]);
  expect((await detail()).pieces[0]).toMatchObject({ number: 1, state: 'cut', panelId: null, cutLine, code });
  expect((await project(a)).plans).toMatchObject([{ id, state: 'cut' }]);
  expect(await panel(ids[1])).toMatchObject({ planId: id, pieceNumber: 2 });
  expect(await read('rollPlans', rollId)).toMatchObject([{ id, piecesLeft: 0 }]);
});

test('only the latest piece goes back, and an earlier one offers a recut', async () => {
  const { cut, run, must, answering, id, stock, entries, totals, detail } = await twoJobs();
  await cut(1, 3);
  expect((await run('uncutPiece', id, 1)).question.choices).toMatchObject([{ label: 'Recut this one' }]);
  await must('uncutPiece', id, 3);
  expect([await entries(), await stock(), await totals()]).toEqual([
    [-3000, -2000, 2000],
    [7000, 2000],
    [3000, 0],
  ]);
  await cut(2);
  await answering(['recut'], 'uncutPiece', id, 1);
  expect((await detail()).pieces.map(({ state }) => state)).toEqual([
    'spoiled',
    'cut',
    'waiting',
    'waiting',
    'waiting',
  ]);
  expect(await stock()).toEqual([7000, 5000]);
});

test('a spoiled piece is charged and laid again, which may lengthen the plan', async () => {
  const { must, id, stock, detail, project, b } = await twoJobs();
  expect(await must('spoilPiece', id, 3)).toMatchObject({
    value: 5,
    warnings: ['The plan is 2.00 m longer'],
  });
  expect(await stock()).toEqual([5000, 2000]);
  expect((await must('spoilPiece', id, 4)).warnings).toEqual([]);
  await must('cutPlan', id);
  expect(await detail()).toMatchObject({ length: mm(7000), charged: mm(7000), stale: false });
  expect((await project(b)).cloth).toMatchObject({ used: mm(4000), spoiled: mm(2000) });
  expect((await must('spoilPiece', id, 1)).value).toBe(7);
  expect(await stock()).toEqual([3000, 3000]);
});

test('"Cut these" takes all that remains, and those go back together', async () => {
  const { cut, must, run, answering, id, stock, totals } = await twoJobs();
  await cut(1);
  await must('cutPlan', id);
  expect([await stock(), await totals()]).toEqual([
    [5000, 0],
    [3000, 2000],
  ]);
  expect((await run('uncutPiece', id, 4)).question.choices[0].label).toBe(
    'Revert the whole batch (3 panels)',
  );
  await answering(['batch'], 'uncutPiece', id, 4);
  expect([await stock(), await totals()]).toEqual([
    [7000, 2000],
    [3000, 0],
  ]);
  await must('uncutPiece', id, 1);
  expect([await stock(), await totals()]).toEqual([
    [10_000, 5000],
    [0, 0],
  ]);
});

test.each([
  ['use', ({ rollId }) => ['recordUse', rollId, mm(500), 'Repair']],
  [
    'offcut',
    ({ rollId }) => ['keepOffcut', rollId, { label: 'End', width: mm(900), length: mm(500), batchId: null }],
  ],
  ['cut', async ({ addPanel, a, rollId }) => ['cutPanels', [await addPanel(a, { rollId, length: mm(500) })]]],
])('another %s names a part-cut plan and asks', async (_, other) => {
  const it = await twoJobs();
  await it.cut(1);
  const command = await other(it);
  expect((await it.run(...command)).question.message).toContain(
    'The plan for A and B has 3 pieces still to cut',
  );
  await it.must(...command);
  expect(await it.detail()).toMatchObject({ stale: true, charged: mm(3000) });
  expect(await it.stock()).toEqual([6500, 5000]);
});

test('a recount leaves a part-cut plan as it is', async () => {
  const { cut, must, rollId, stock } = await twoJobs();
  await cut(1);
  await must('adjustYardage', rollId, mm(6000), 'Recount');
  await cut(3);
  expect(await stock()).toEqual([4000, 0]);
});

test('what a dropped plan has taken stays taken', async () => {
  const { cut, must, run, id, stock, totals, detail } = await twoJobs();
  await cut(1);
  await must('deletePlan', id);
  expect([await stock(), await totals()]).toEqual([
    [7000, 5000],
    [3000, 0],
  ]);
  expect(await detail()).toMatchObject({ state: 'dropped', pieces: [{ number: 1 }] });
  expect((await run('uncutPiece', id, 1)).question.message).toContain('stays taken');
});

test('planning the rest of a part-cut plan again asks first', async () => {
  const it = await twoJobs();
  await it.cut(1);
  const { save } = await layOut(it, { planId: it.id }, it.rollId);
  expect((await save()).question.title).toBe('This replaces a part-cut plan');
  await save({ confirm: true });
  expect((await it.detail()).state).toBe('dropped');
});

test('a planned panel that is marked as cut from a list can be cut as its piece', async () => {
  const { answering, must, ids, stock, detail } = await twoJobs();
  await answering(['planned'], 'cutPanels', ids.slice(0, 2));
  expect([await stock(), (await detail()).stale]).toEqual([[7000, 2000], false]);
  await must('revertCuts', ids.slice(0, 2));
  expect([await stock(), (await detail()).state]).toEqual([[10_000, 5000], 'waiting']);
});

test('a plan across jobs is one claim', async () => {
  const { must, cut, b, rollId, stock } = await twoJobs();
  await must('setProjectStatus', b, 'Sewn');
  expect(await stock()).toEqual([10_000, 5000]);
  await must('setProjectStatus', b, 'Measured');
  await must('adjustYardage', rollId, mm(5000), 'Recount');
  await cut(4);
  expect(await stock()).toEqual([0, 0]);
});

test('a hold made part-way is used up only by what is taken afterwards', async () => {
  const { must, cut, a, rollId, roll } = await twoJobs();
  await cut(1);
  await must('setHold', rollId, a, mm(1000));
  await cut(2);
  expect((await roll(rollId)).line.find(({ projectId }) => projectId === a).holdLeft).toBe(mm(1000));
});

test('rows in inches are charged as they are on paper', async () => {
  const loft = await openLoft({ unitSystem: 'imperial' });
  const [rollId, projectId] = [await loft.addRoll({ length: inches(108) }), await loft.addProject()];
  const size = { rollId, width: inches(45), length: inches(35), seamAllowance: inches(0.5) };
  await loft.must('addLikePanels', projectId, panelDraft(size), 3);
  const id = await plan(loft, { projectId }, rollId);
  for (const number of [1, 2, 3]) await loft.must('cutPiece', id, number);
  expect((await loft.statement(rollId)).map(({ delta }) => delta)).toEqual(Array(3).fill(inches(-36)));
});

test.each([
  ['update plans set charged_nm = 1', "does not agree with its jobs' totals"],
  ["update plans set state = 'cut'", 'does not agree with its pieces'],
  ["update plan_pieces set state = 'cut', turn = 2, cut_id = 'x' where number = 2", 'its piece in a plan'],
])('the check of the records finds: %s', async (statement, finding) => {
  const { cut, sqlite, database } = await twoJobs();
  await cut(1);
  await sqlite.execAsync(statement);
  expect((await database.read(checkRecords())).join()).toContain(finding);
});

test('a plan from before exact lengths, whose pieces overlap by a micrometre, lays a piece again past its end', async () => {
  const { must, sqlite, id, detail } = await twoJobs();
  await sqlite.execAsync('update plan_pieces set along_nm = along_nm - 1000 where number = 3');
  await must('spoilPiece', id, 4);
  expect((await detail()).pieces.at(-1)).toMatchObject({
    number: 5,
    placement: { x: 5000 },
    reach: mm(7000),
  });
});
