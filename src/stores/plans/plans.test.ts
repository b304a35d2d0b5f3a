import { mm, toMm } from '../../domain/lengths';
import { openLoft, panelDraft, rollDraft } from '../../../test/loft';
import { layOut, plan } from '../../../test/plans';
import { checkRecords } from '../../data/queries/check';
import { inches } from '../../../test/lengths';
import { groupsOf } from '../../domain/plans/choices';
import { describeSaving } from '../../domain/plans/saving';

const TALL = { width: mm(700), length: mm(4000) };
const SHORT = { width: mm(700), length: mm(2000) };

/** One tall and two short panels, which take 6 m in rows and 4 m in a plan. */
async function job(roll = {}) {
  const loft = await openLoft();
  const rollId = await loft.addRoll(roll);
  const projectId = await loft.addProject();
  const ids = [
    await loft.addPanel(projectId, { ...TALL, rollId }),
    ...(await loft.addPanels(projectId, 2, { ...SHORT, rollId })),
  ];
  const reserved = async () => toMm((await loft.roll(rollId)).reserved);
  const make = () => plan(loft, { projectId }, rollId, { ms: 500 });
  return { loft, rollId, projectId, ids, reserved, make };
}

describe('a saved plan', () => {
  test('reserves its length, is cut once, and comes back with Undo', async () => {
    const { loft, rollId, reserved, make, ids } = await job();
    expect(await reserved()).toBe(6000);
    const id = await make();
    expect(await reserved()).toBe(4000);

    const { undoToken } = await loft.must('cutPlan', id);
    expect(await loft.roll(rollId)).toMatchObject({ remainingLength: mm(6000), reserved: 0 });
    expect((await loft.statement(rollId)).map((entry) => toMm(entry.delta))).toEqual([-2000, -1000, -1000]);
    expect((await loft.panel(ids[0])).status).toBe('Cut');
    expect((await loft.run('cutPlan', id)).kind).toBe('refused');

    await loft.must('undo', undoToken);
    expect(await loft.roll(rollId)).toMatchObject({ remainingLength: mm(10_000), reserved: mm(4000) });
    expect((await loft.read('planDetail', id)).stale).toBe(false);
    await loft.must('cutPlan', id, mm(4101));
    expect((await loft.roll(rollId)).remainingLength).toBe(mm(5899));
  });

  test('reserves rows again once deleted, until that is undone', async () => {
    const { loft, reserved, make } = await job();
    const { undoToken } = await loft.must('deletePlan', await make());
    expect(await reserved()).toBe(6000);
    await loft.must('undo', undoToken);
    expect(await reserved()).toBe(4000);
  });

  test('replaces the plan before it, and Undo brings that back', async () => {
    const { loft, rollId, projectId, make } = await job();
    await make();
    const before = loft.dump();
    const { value, undoToken } = await (await layOut(loft, { projectId }, rollId, { gap: mm(10) })).save();
    expect((await loft.project(projectId)).plans.map(({ id }) => id)).toEqual(value);
    await loft.must('undo', undoToken);
    expect({ ...loft.dump(), backup_state: null }).toEqual({ ...before, backup_state: null });
  });

  const edit = (changes) => (it) =>
    it.loft.must(
      'updatePanel',
      it.ids[0],
      it.projectId,
      panelDraft({ ...TALL, rollId: it.rollId, ...changes }),
    );
  const editRoll = (changes) => (it) => {
    const { remainingLength, ...draft } = rollDraft(changes);
    return it.loft.must('updateRoll', it.rollId, draft);
  };
  const CHANGES = [
    ['length', edit({ length: mm(4001) }), 6001],
    ['width', edit({ width: mm(699) }), 6000],
    ['allowance', edit({ seamAllowance: mm(1) }), 6002],
    ['shape', edit({ shape: { kind: 'triangle', square: true } }), 6000],
    ['freedom to turn', edit({ freeToTurn: true }), 6000],
    ['roll', (it) => it.loft.must('assignRoll', [it.ids[0]], null), 2000],
    ['status', (it) => it.loft.must('cutPanels', [it.ids[0]]), 2000],
    ['existence', (it) => it.loft.must('deletePanels', [it.ids[0]]), 2000],
    ["roll's width", editRoll({ width: mm(1450) }), 6000],
    ["roll's direction", editRoll({ oneWay: true }), 6000],
  ];

  test.each(CHANGES)("goes stale with a panel's %s", async (_, change, reservedMm) => {
    const it = await job();
    const id = await it.make();
    await change(it);
    const stale = await it.loft.read('planDetail', id);
    expect(stale.stale).toBe(true);
    expect(stale.pieces.at(-1)).toMatchObject(SHORT);
    expect(await it.reserved()).toBe(reservedMm);
    expect(await it.loft.run('cutPlan', id)).toMatchObject({ message: 'This plan is out of date' });

    await plan(it.loft, { planId: id }, it.rollId);
    expect(await it.loft.read('planDetail', id)).toBeNull();
  });

  test.each(CHANGES)("is not saved if a panel's %s changed during the search", async (_, change) => {
    const it = await job();
    const { save } = await layOut(it.loft, { projectId: it.projectId }, it.rollId);
    await change(it);
    const before = it.loft.dump();
    expect((await save()).kind).toBe('refused');
    expect(it.loft.dump()).toEqual(before);
  });

  test('outlasts a new code or note', async () => {
    const it = await job();
    const id = await it.make();
    await edit({ code: 'Foot', notes: 'Reef patch' })(it);
    expect((await it.loft.read('planDetail', id)).stale).toBe(false);
  });

  test('goes stale when another plan takes one of its panels', async () => {
    const { loft, rollId, ids, make, reserved } = await job();
    const first = await make();
    const second = await layOut(loft, { panelIds: [ids[1]] }, rollId);
    expect(second.room).toBe(mm(6000));
    expect((await second.save()).warnings).toEqual(['1 earlier plan is now out of date']);
    expect(await loft.read('planDetail', first)).toMatchObject({ stale: true, pieces: { length: 2 } });
    expect(await reserved()).toBe(6000);
  });

  test('is refused when its pieces overlap', async () => {
    const { loft, rollId, projectId } = await job();
    const { parts, save } = await layOut(loft, { projectId }, rollId);
    parts[0].layout = { length: 4000, placements: Array(3).fill({ rotation: 0, x: 0, y: 0 }) };
    expect(await save()).toMatchObject({ message: 'This layout cannot be cut' });
  });

  test('turns a panel only once it is freed, and remembers that', async () => {
    const loft = await openLoft();
    const [rollId, projectId] = [await loft.addRoll({ oneWay: true }), await loft.addProject()];
    const id = await loft.addPanel(projectId, { width: mm(2000), length: mm(1000) });
    const planId = await plan(loft, { projectId }, rollId, { turn: [id] });
    expect(await loft.read('planDetail', planId)).toMatchObject({
      stale: false,
      length: mm(2000),
      pieces: [{ placement: { rotation: 90 } }],
    });
    expect(await loft.panel(id)).toMatchObject({ freeToTurn: true, rollId });
    expect((await loft.run('cutPlan', planId)).kind).toBe('done');
  });
});

describe('the cloth that a plan may take', () => {
  test("counts the job's own reservation and hold, and no other job's", async () => {
    const { loft, rollId, projectId } = await job();
    await loft.must('setHold', rollId, projectId, mm(7000));
    await loft.addPanel(await loft.addProject({ name: 'Jib' }), { length: mm(2500), rollId });
    expect((await layOut(loft, { projectId }, rollId)).room).toBe(mm(7500));
  });

  test('is not lessened by a later job that is short already', async () => {
    const { loft, rollId, projectId } = await job();
    await loft.addPanel(await loft.addProject({ name: 'Jib' }), { length: mm(9000), rollId });
    expect((await layOut(loft, { projectId }, rollId)).room).toBe(mm(6000));
  });

  test('is exceeded only after a question that names the other job', async () => {
    const { loft, rollId } = await job();
    const projectId = await loft.addProject({ name: 'Jib' });
    await loft.addPanel(projectId, { length: mm(5000) });
    const { question } = await (await layOut(loft, { projectId }, rollId)).save();
    expect(question.message).toBe(
      'Dacron 1 has 4.00 m for this plan, 1.00 m too little. Cloth on it is reserved for Sloop main.',
    );
  });
});

describe('a split', () => {
  async function tooLong(...others) {
    const loft = await openLoft();
    const rollId = await loft.addRoll({ length: mm(5000), dyeLot: 'A' });
    for (const other of others) await loft.addRoll({ length: mm(5000), dyeLot: 'A', ...other });
    const projectId = await loft.addProject();
    for (const lengthMm of [3000, 2000]) await loft.addPanels(projectId, 2, { length: mm(lengthMm) });
    const laid = await layOut(loft, { projectId }, rollId, { split: true });
    return { loft, ...laid, taken: laid.parts.map(({ roll, length }) => [roll.label, toMm(length)]) };
  }

  test('fills each roll with whole panels, keeping to the cloth and the dye lot', async () => {
    const { loft, taken, save, parts } = await tooLong(
      { label: 'Nylon', material: 'Nylon' },
      { label: 'Narrow', width: mm(900) },
      { label: 'Lot B', dyeLot: 'B', length: mm(9000) },
      { label: 'Lot A' },
    );
    expect(taken).toEqual([
      ['Dacron 1', 5000],
      ['Lot A', 5000],
    ]);
    for (const id of (await save()).value) await loft.must('cutPlan', id);
    for (const { roll } of parts) expect((await loft.roll(roll.id)).remainingLength).toBe(0);
    expect(await loft.database.read(checkRecords())).toEqual([]);
  });

  test('says how many panels it moves, and leaves cloth that another job has reserved', async () => {
    const loft = await openLoft();
    const [rollId, second] = [
      await loft.addRoll({ length: mm(4000) }),
      await loft.addRoll({ label: 'Second' }),
    ];
    await loft.addPanel(await loft.addProject({ name: 'Jib' }), { length: mm(3500), rollId: second });
    const projectId = await loft.addProject();
    await loft.addPanels(projectId, 6, { rollId });
    const { parts, save } = await layOut(loft, { projectId }, rollId, { split: true });
    expect(parts.map(({ roll, isNew, length }) => [roll.id, isNew, toMm(length)])).toEqual([
      [rollId, false, 4000],
      [second, false, 6000],
      [rollId, true, 2000],
    ]);
    expect(describeSaving(parts)).toBe('Saving moves 3 panels from another roll.');
    await save({ confirm: true });
    const { panels } = await loft.read('panelsToPlan', { projectId });
    expect(panels.filter((panel) => panel.rollId !== rollId)).toHaveLength(3);
    expect((await loft.roll(rollId)).reserved).toBe(mm(6000));
  });

  test('saves the panels that are left over after those that fit, even where rows would be shorter', async () => {
    const loft = await openLoft();
    const [rollId, projectId] = [await loft.addRoll({ length: mm(3000) }), await loft.addProject()];
    for (const lengthMm of [4000, 3000, 1000])
      await loft.addPanel(projectId, { width: mm(700), length: mm(lengthMm) });
    const { length, pieces } = await loft.read('planDetail', await plan(loft, { projectId }, rollId));
    expect(pieces.at(-1)).toMatchObject({ length: mm(4000), reach: length });
    expect(toMm(length)).toBe(pieces.at(-1).placement.x + 4000);
  });

  test('asks before it mixes dye lots', async () => {
    const { save } = await tooLong({ label: 'Lot B', dyeLot: 'B' });
    expect((await save()).question.title).toBe('Different dye lots');
  });

  test('saves nothing if its second roll has gone', async () => {
    const { loft, save, parts } = await tooLong({ label: 'Second' });
    await loft.must('deleteRoll', parts[1].roll.id);
    const before = loft.dump();
    expect((await save()).kind).toBe('refused');
    expect(loft.dump()).toEqual(before);
  });
});

describe('what fits on paper', () => {
  async function cutAll(unitSystem, roll, count, panel) {
    const loft = await openLoft({ unitSystem });
    const [rollId, projectId] = [await loft.addRoll(roll), await loft.addProject()];
    await loft.addPanels(projectId, count, panel);
    const saved = await (await layOut(loft, { projectId }, rollId)).save();
    expect(saved).toMatchObject({ kind: 'done', warnings: [] });
    expect((await loft.run('cutPlan', saved.value[0])).kind).toBe('done');
    return (await loft.roll(rollId)).remainingLength;
  }

  test('150 squares of 12 in fill 60 in × 10 yd', async () => {
    const roll = { width: inches(60), length: inches(360) };
    expect(await cutAll('imperial', roll, 150, { width: inches(12), length: inches(12) })).toBe(0);
  });

  test.each([null, { kind: 'triangle', square: false }])('45 in and 1/2 in fit 46 in: %j', async (shape) => {
    const panel = { width: inches(45), length: inches(35), seamAllowance: inches(0.5), shape };
    expect(await cutAll('imperial', { width: inches(46), length: inches(36) }, 1, panel)).toBe(0);
  });

  test('millimetres that fill a roll still do when they are shown in inches', async () => {
    const panel = { width: mm(676), length: mm(1976), seamAllowance: mm(12) };
    expect(await cutAll('imperial', { width: mm(1400), length: mm(10_000) }, 10, panel)).toBe(0);
  });

  test('in metric, 501 and 500 do not share 1,000', async () => {
    const loft = await openLoft();
    const [rollId, projectId] = [await loft.addRoll({ width: mm(1000) }), await loft.addProject()];
    for (const widthMm of [501, 500]) await loft.addPanel(projectId, { width: mm(widthMm) });
    expect((await layOut(loft, { projectId }, rollId, { ms: 50 })).parts[0].length).toBe(mm(4000));
  });
});

test("a job's cloths are planned apart, starting with one that has no plan", async () => {
  const { loft, projectId, ids, rollId } = await job();
  await loft.addPanel(projectId, { rollId: await loft.addRoll({ label: 'UV', material: 'Sunbrella' }) });
  const labels = async () =>
    groupsOf(await loft.read('panelsToPlan', { projectId })).map(({ label }) => label);
  expect(await labels()).toEqual(['Dacron (3)', 'Sunbrella (1)', 'All (4)']);
  await plan(loft, { panelIds: ids }, rollId);
  expect(await labels()).toEqual(['Sunbrella (1)', 'Dacron (3)', 'All (4)']);
});
