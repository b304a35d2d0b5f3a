import { omit } from 'es-toolkit';
import { mm } from '../../domain/lengths';
import { EVERYTHING, openLoft, rollDraft } from '../../../test/loft';
import { yards } from '../../../test/lengths';

const edit = (changes) => ({ ...omit(rollDraft(), ['originalLength', 'remainingLength']), ...changes });

describe('the ledger', () => {
  test('opens a part-used roll with an entry', async () => {
    const loft = await openLoft();
    const id = await loft.addRoll({ remainingLength: mm(6000) });
    expect(await loft.statement(id)).toMatchObject([
      { reason: 'Manual', delta: mm(-4000), balance: mm(6000) },
    ]);
  });

  test('moves the remaining length with the original length, unless that is edited too', async () => {
    const loft = await openLoft();
    const id = await loft.addRoll({ remainingLength: mm(6000) });
    await loft.must('updateRoll', id, edit({ originalLength: mm(11_000) }));
    expect((await loft.roll(id)).remainingLength).toBe(mm(7000));
    await loft.must('updateRoll', id, edit({ originalLength: mm(12_000), remainingLength: mm(7000) }));
    expect((await loft.statement(id)).slice(1)).toMatchObject([
      { delta: 0, originalDelta: mm(1000), balance: mm(7000) },
      { delta: mm(-1000), originalDelta: mm(1000), balance: mm(7000) },
    ]);
    expect(await loft.run('updateRoll', id, edit({ originalLength: mm(4000) }))).toMatchObject({
      field: 'originalLength',
      message: '5.00 m of this roll is used already',
    });
  });

  test('is untouched by a form that was open during a cut', async () => {
    const loft = await openLoft();
    const id = await loft.addRoll();
    await loft.must('recordUse', id, mm(1372), 'Repair');
    await loft.must('updateRoll', id, edit({ label: 'Renamed' }));
    expect(await loft.roll(id)).toMatchObject({ label: 'Renamed', remainingLength: mm(8628) });
    expect(await loft.statement(id)).toMatchObject([{ note: 'Repair', delta: mm(-1372) }]);
  });

  test('records 51.5 yd on a "50 yd" roll only by raising its original length', async () => {
    const loft = await openLoft({ unitSystem: 'imperial' });
    const id = await loft.addRoll({ length: yards(50) });
    expect((await loft.run('adjustYardage', id, yards(51.5), 'Measured')).message).toBe(
      'Must be between 0 and the original length, 50 yd',
    );
    expect((await loft.run('adjustYardage', id, mm(-1), 'Measured')).kind).toBe('refused');
    await loft.must('adjustYardage', id, yards(51.5), 'Measured', true);
    expect(await loft.roll(id)).toMatchObject({ originalLength: yards(51.5), remainingLength: yards(51.5) });
  });

  test('takes a 100 m roll once Longest roll is raised, up to 500 m', async () => {
    const loft = await openLoft();
    const long = [rollDraft({ length: mm(100_000) })];
    expect((await loft.run('addRolls', long)).message).toBe('Cannot be more than 60,000 mm');
    expect((await loft.run('changeSettings', { longestRoll: mm(500_001) })).kind).toBe('refused');
    await loft.must('changeSettings', { longestRoll: mm(100_000) });
    const [id] = (await loft.must('addRolls', long)).value;
    await loft.must('changeSettings', { longestRoll: mm(60_000) });
    expect((await loft.run('updateRoll', id, edit({ label: 'Still editable' }))).kind).toBe('done');
  });
});

describe('an offcut', () => {
  const offcut = (batchId, size = {}) => ({
    label: 'Strip',
    width: mm(700),
    length: mm(1500),
    batchId,
    ...size,
  });

  async function keptFromWaste() {
    const loft = await openLoft();
    const rollId = await loft.addRoll();
    const panelId = await loft.addPanel(await loft.addProject(), { rollId, width: mm(700) });
    const cut = await loft.must('cutPanels', [panelId]);
    const { batchId } = await loft.panel(panelId);
    const offcutId = (await loft.must('keepOffcut', rollId, offcut(batchId))).value;
    return { ...loft, rollId, panelId, batchId, offcutId, cut };
  }

  test('off the roll is deducted, remembers its parent, and is never low', async () => {
    const loft = await openLoft();
    const rollId = await loft.addRoll();
    const id = (await loft.must('keepOffcut', rollId, offcut(null))).value;
    expect((await loft.roll(rollId)).remainingLength).toBe(mm(8500));
    expect(await loft.roll(id)).toMatchObject({
      parentRollId: rollId,
      remainingLength: mm(1500),
      low: false,
      littleFree: false,
    });
    expect((await loft.read('dashboard', '2027-01-06')).lowestRolls.map((roll) => roll.id)).toEqual([rollId]);
    expect(await loft.read('offcutsHolding', mm(700), mm(1500))).toMatchObject([{ id }]);
    expect(await loft.read('offcutsHolding', mm(701), mm(1500))).toEqual([]);
  });

  test('from waste is not deducted again, and cannot be more than the waste', async () => {
    const loft = await keptFromWaste();
    expect((await loft.roll(loft.rollId)).remainingLength).toBe(mm(8000));
    expect((await loft.run('keepOffcut', loft.rollId, offcut(loft.batchId))).message).toBe(
      'That cut left only 0.55 m² of waste',
    );
    expect(
      (await loft.run('keepOffcut', loft.rollId, offcut(loft.batchId, { width: mm(50), length: mm(2001) })))
        .field,
    ).toBe('length');
  });

  test.each([
    ['remove', 10_000, false],
    ['keep', 8500, true],
  ])('is pointed out when its cut is reverted: %s', async (answer, remainingMm, kept) => {
    const loft = await keptFromWaste();
    expect((await loft.run('revertCuts', [loft.panelId])).question.message).toContain('Strip');
    await loft.answering([answer], 'revertCuts', [loft.panelId]);
    expect((await loft.roll(loft.rollId)).remainingLength).toBe(mm(remainingMm));
    expect((await loft.roll(loft.offcutId)) !== null).toBe(kept);
  });

  test('that another job has reserved is kept when its cut is reverted, and stays in the job that cut it', async () => {
    const loft = await keptFromWaste();
    await loft.must('setHold', loft.offcutId, await loft.addProject({ name: 'B' }), mm(500));
    expect((await loft.run('revertCuts', [loft.panelId])).question.choices).toMatchObject([
      { value: 'keep' },
    ]);
    await loft.answering(['keep'], 'revertCuts', [loft.panelId]);
    const { projectId } = await loft.panel(loft.panelId);
    expect((await loft.project(projectId)).cloth.used).toBe(mm(1500));
  });

  test('stops its cut from being undone', async () => {
    const loft = await keptFromWaste();
    expect((await loft.run('undo', loft.cut.undoToken)).message).toBe("Can't undo");
  });
});

test('an archived roll keeps its history, out of the lists and the dashboard', async () => {
  const loft = await openLoft();
  const rollId = await loft.addRoll();
  const [cut, marked] = await loft.addPanels(await loft.addProject(), 2, { rollId });
  await loft.must('cutPanels', [cut]);
  await loft.must('setArchived', rollId, true);
  expect(await loft.read('rollPage', {}, EVERYTHING)).toEqual([]);
  expect((await loft.read('dashboard', '2027-01-06')).lowestRolls).toEqual([]);
  expect(await loft.read('rollPage', { archived: true }, EVERYTHING)).toMatchObject([
    { id: rollId, reserved: 0 },
  ]);
  expect(await loft.read('panelPage', { cutFromRollId: rollId }, EVERYTHING)).toMatchObject([{ id: cut }]);
  expect((await loft.panel(marked)).rollId).toBeNull();
  expect((await loft.run('assignRoll', [marked], rollId)).message).toBe('Dacron 1 is archived');
});
