import { mm } from '../../domain/lengths';
import { openLoft, panelDraft } from '../../../test/loft';
import { plan } from '../../../test/plans';

const TOO_WIDE = 'That cut left no waste this wide at this length';

/** Cuts the panels to a plan from a roll 1,500 mm wide. `keep` gives 'done', or why not. */
async function afterCutting(
  drafts,
  { unitSystem = 'metric', roll = {}, used = undefined, planned = true } = {},
) {
  const loft = await openLoft({ unitSystem });
  const rollId = await loft.addRoll(roll);
  const projectId = await loft.addProject();
  const panels = drafts.map((draft, index) => panelDraft({ code: `P${index}`, rollId, ...draft }));
  const ids = (await loft.must('addPanels', projectId, panels)).value;
  const planId = planned && (await plan(loft, { projectId }, rollId));
  await (planned ? loft.must('cutPlan', planId, used) : loft.must('cutPanels', ids));
  const { batchId } = await loft.panel(ids[0]);
  async function keep(widthMm, lengthMm) {
    const outcome = await loft.run('keepOffcut', rollId, {
      label: 'Strip',
      width: mm(widthMm),
      length: mm(lengthMm),
      batchId,
    });
    return outcome.kind === 'done' ? 'done' : outcome.message;
  }
  return { ...loft, keep, planId, rollId, ids, panels, projectId };
}

const like = (count, widthMm, lengthMm) => Array(count).fill({ width: mm(widthMm), length: mm(lengthMm) });
const triangle = (square) => [{ width: mm(1500), length: mm(2000), shape: { kind: 'triangle', square } }];
const NOTCHED = [0, 0, 2000, 0, 2000, 1500, 1500, 1500, 1500, 500, 500, 500, 500, 1500, 0, 1500];
const points = NOTCHED.flatMap((x, index) => (index % 2 ? [] : [[x, NOTCHED[index + 1]]]));

test.each([
  ['a panel', like(1, 700, 2000), [800, 2000], [900, 100]],
  ['a panel with its allowance', [{ width: mm(700), seamAllowance: mm(20) }], [760, 2040], [800, 100]],
  ['rows of two', like(10, 700, 2000), [100, 10_000], [200, 1000]],
  ['a last row with a gap', like(3, 700, 2000), [800, 2000], [800, 2100]],
  ['unlike pairs', [...like(5, 900, 2000), ...like(5, 500, 2000)], [100, 10_000], [200, 1000]],
  ['a long and a short panel', [...like(1, 700, 2000), ...like(1, 700, 1000)], [800, 1000], [700, 1200]],
  ['a square triangle', triangle(true), [750, 1000], [800, 1000]],
  ['an even triangle', triangle(false), [375, 1000], [450, 1000]],
  ['a notched panel', [{ width: mm(1500), shape: { kind: 'imported', points } }], [1000, 1000], [500, 1100]],
  ['a panel that lies along the roll', like(1, 700, 1400), [800, 1400], [1500, 700]],
])('the waste of %s gives an offcut of its own shape only', async (_, panels, possible, impossible) => {
  const loft = await afterCutting(panels);
  const before = loft.dump();
  expect(await loft.keep(...impossible)).toBe(TOO_WIDE);
  expect(loft.dump()).toEqual(before);
  expect(await loft.keep(...possible)).toBe('done');
});

test('more length used leaves waste right across the roll', async () => {
  const { keep } = await afterCutting(like(1, 700, 2000), { used: mm(2300) });
  expect([await keep(1500, 400), await keep(1500, 300)]).toEqual([TOO_WIDE, 'done']);
});

test('an earlier offcut is in the way too', async () => {
  const { keep } = await afterCutting(like(1, 700, 2000));
  expect([await keep(500, 2000), await keep(400, 500), await keep(300, 2000)]).toEqual([
    'done',
    TOO_WIDE,
    'done',
  ]);
});

test.each([
  ['spoiled', ({ must, ids }) => must('recutPanels', ids)],
  ['deleted', ({ must, ids }) => must('deletePanels', ids)],
  [
    'resized',
    ({ must, ids, panels, projectId }) =>
      must('updatePanel', ids[0], projectId, { ...panels[0], width: mm(1400) }),
  ],
])('a panel that has been %s is not held against an offcut', async (_, change) => {
  const loft = await afterCutting(like(1, 700, 2000));
  await change(loft);
  expect(await loft.keep(800, 2000)).toBe('done');
});

test.each([
  ['its cut was reverted', ({ ids }) => ['revertCuts', ids], 'keep'],
  ['a job that shared its cut was deleted', ({ otherJob }) => ['deleteProject', otherJob], 'yes'],
])('deleting an offcut can be undone after %s', async (_, change, answer) => {
  const loft = await openLoft();
  const rollId = await loft.addRoll();
  const jobs = [await loft.addProject(), await loft.addProject({ name: 'Other' })];
  const ids = [];
  for (const job of jobs) ids.push(...(await loft.addPanels(job, 1, { width: mm(800), rollId })));
  await loft.must('cutPanels', ids);
  const { batchId } = await loft.panel(ids[0]);
  const draft = { label: 'Strip', width: mm(700), length: mm(3000), batchId };
  const { value: offcutId } = await loft.must('keepOffcut', rollId, draft);
  await loft.must('recordUse', offcutId, mm(500), 'Repair');
  const { fromCutId } = await loft.roll(offcutId);
  const otherJob = loft.dump().cuts.find(({ id }) => id !== fromCutId).project_id;
  expect((await loft.answering([answer], ...change({ ids, otherJob }))).kind).toBe('done');

  const { undoToken } = await loft.must('deleteRoll', offcutId);
  await loft.must('undo', undoToken);
  expect((await loft.roll(offcutId)).remainingLength).toBe(mm(2500));
});

test('nor are panels that cannot have fitted the length used', async () => {
  const { keep } = await afterCutting(like(2, 800, 1000), { used: mm(1900) });
  expect(await keep(700, 1000)).toBe('done');
});

test('the one square that 149 leave on paper can be kept', async () => {
  const roll = { width: mm(1524), length: mm(9144) };
  const { keep } = await afterCutting(like(149, 304.8, 304.8), { unitSystem: 'imperial', roll });
  expect(await keep(304.8, 304.8)).toBe('done');
});

test('a cut with no layout is judged by its length, width and area', async () => {
  const { keep } = await afterCutting(like(1, 700, 2000), { planned: false });
  expect([await keep(100, 2100), await keep(1600, 100), await keep(900, 2000), await keep(900, 100)]).toEqual(
    [
      expect.stringMatching(/^That cut was only/),
      expect.stringMatching(/^Dacron 1 is only/),
      expect.stringMatching(/^That cut left only 1.6/),
      'done',
    ],
  );
});

test.each([
  [like(3, 700, 2000), [800, 2000]],
  [triangle(true), [750, 1000]],
  [like(2, 700, 2000), null],
])('the largest usable offcut is offered, until it is kept (%#)', async (panels, size) => {
  const { read, keep, planId } = await afterCutting(panels);
  const offered = await read('largestOffcut', planId);
  expect(offered && [offered.width, offered.length]).toEqual(size && size.map(mm));
  if (size) expect(await keep(...size)).toBe('done');
  expect(await read('largestOffcut', planId)).toBeNull();
});

test('the offer keeps off a flaw, and waits for the last piece', async () => {
  const loft = await openLoft();
  const [rollId, projectId] = [await loft.addRoll(), await loft.addProject()];
  await loft.must('addFlaw', rollId, {
    along: mm(900),
    length: mm(100),
    across: mm(1100),
    width: mm(100),
    note: null,
  });
  await loft.addPanels(projectId, 2, { rollId, width: mm(800) });
  const id = await plan(loft, { projectId }, rollId);
  await loft.must('cutPiece', id, 1);
  const { batchId } = await loft.read('planDetail', id);
  expect(await loft.read('largestOffcut', id)).toBeNull();
  expect(
    (await loft.run('keepOffcut', rollId, { label: 'Soon', width: mm(90), length: mm(90), batchId })).message,
  ).toContain('Finish');
  const { undoToken } = await loft.must('cutPiece', id, 2);
  const offered = await loft.read('largestOffcut', id);
  expect(offered).toEqual({ width: mm(700), length: mm(3000), batchId });

  // Once it is kept, the cloth that it spans cannot go back, and the plan still takes its length in the end.
  await loft.must('keepOffcut', rollId, { label: 'Strip', ...offered });
  expect((await loft.run('undo', undoToken)).kind).toBe('refused');
  await loft.answering(['keep'], 'uncutPiece', id, 2);
  expect(await loft.roll(rollId)).toMatchObject({ remainingLength: mm(6000), reserved: 0 });
  await loft.must('cutPiece', id, 2);
  expect([(await loft.roll(rollId)).remainingLength, (await loft.project(projectId)).cloth.used]).toEqual([
    mm(6000),
    mm(4000),
  ]);
});
