import { sumBy } from 'es-toolkit';
import { mm, toMm } from '../../domain/lengths';
import { openLoft, panelDraft } from '../../../test/loft';
import { rollYield } from '../../domain/calculators';
import { inches } from '../../../test/lengths';

async function withRoll(roll = {}, unitSystem = 'metric') {
  const loft = await openLoft({ unitSystem });
  const rollId = await loft.addRoll(roll);
  const projectId = await loft.addProject();
  return {
    ...loft,
    rollId,
    projectId,
    add: (count, size) => loft.addPanels(projectId, count, { rollId, ...size }),
    remaining: async () => toMm((await loft.roll(rollId)).remainingLength),
  };
}

describe('a lone cut', () => {
  test('deducts length + 2a, logs it, and warns when the roll is low', async () => {
    const loft = await withRoll({ length: mm(5000) });
    const ids = await loft.add(1, { seamAllowance: mm(10) });
    expect(await loft.run('cutPanels', ids)).toMatchObject({
      kind: 'done',
      warnings: ['Low: 2.98 m left on Dacron 1'],
    });
    expect(await loft.panel(ids[0])).toMatchObject({
      status: 'Cut',
      cutLength: mm(2020),
      cutAt: loft.clock.now,
    });
    expect(await loft.statement(loft.rollId)).toMatchObject([
      { reason: 'Cut', delta: mm(-2020), balance: mm(2980), panelCode: 'P1', projectName: 'Sloop main' },
    ]);
  });

  test('is refused first and alone when there is not enough cloth', async () => {
    const loft = await withRoll({ length: mm(1000) });
    await loft.must('setHold', loft.rollId, await loft.addProject({ name: 'Earlier' }), mm(900));
    const ids = await loft.add(1, { width: mm(2000) });
    const before = loft.dump();
    expect(await loft.run('cutPanels', ids)).toMatchObject({
      kind: 'refused',
      message: 'Not enough cloth on roll',
    });
    expect(loft.dump()).toEqual(before);
  });

  test('raises its other cautions in one confirmation', async () => {
    const loft = await withRoll();
    await loft.must('setHold', loft.rollId, await loft.addProject({ name: 'Earlier' }), mm(9000));
    const ids = await loft.add(1, { width: mm(1501) });
    const { question } = await loft.run('cutPanels', ids);
    expect(question.title).toBe('Panel wider than roll');
    expect(question.message).toContain('Earlier short of 1.00 m');
    expect((await loft.answering(['yes'], 'cutPanels', ids)).kind).toBe('done');
  });

  test('without a roll changes no yardage', async () => {
    const loft = await withRoll();
    const ids = await loft.add(1, { rollId: null });
    await loft.must('cutPanels', ids);
    expect(await loft.panel(ids[0])).toMatchObject({ status: 'Cut', cutLength: null });
    expect(await loft.remaining()).toBe(10_000);
  });

  test('happens once on a double tap', async () => {
    const loft = await withRoll();
    const ids = await loft.add(1);
    const outcomes = await Promise.all([loft.run('cutPanels', ids), loft.run('cutPanels', ids)]);
    expect(outcomes).toMatchObject([{ kind: 'done' }, { kind: 'refused', message: 'P1 is already Cut' }]);
    expect(await loft.remaining()).toBe(8000);
    expect((await loft.panel(ids[0])).status).toBe('Cut');
  });

  test.each(['Cut', 'Sewn'])('locks the roll while the panel is %s', async (status) => {
    const loft = await withRoll();
    const ids = await loft.add(1);
    await loft.must('cutPanels', ids);
    if (status === 'Sewn') await loft.must('setSewn', ids, true);
    const other = await loft.addRoll();
    expect((await loft.run('assignRoll', ids, other)).kind).toBe('refused');
    expect(
      await loft.run('updatePanel', ids[0], loft.projectId, panelDraft({ rollId: other })),
    ).toMatchObject({ field: 'rollId' });
  });

  test('fits to the end of the roll: five of 2 yd from 10 yd', async () => {
    const loft = await withRoll({ length: mm(9144) }, 'imperial');
    for (const id of await loft.add(5, { length: inches(71), seamAllowance: inches(0.5) }))
      await loft.must('cutPanels', [id]);
    expect(await loft.remaining()).toBe(0);
  });
});

describe('reverting', () => {
  async function afterCut() {
    const loft = await withRoll();
    const ids = await loft.add(1);
    await loft.must('cutPanels', ids);
    return { ...loft, ids };
  }

  test('restores the recorded length, whatever was edited since', async () => {
    const loft = await afterCut();
    await loft.must(
      'updatePanel',
      loft.ids[0],
      loft.projectId,
      panelDraft({ rollId: loft.rollId, length: mm(500) }),
    );
    expect((await loft.must('revertCuts', loft.ids)).message).toBe(
      'P1 back to marked. 2.00 m put back on Dacron 1',
    );
    expect(await loft.remaining()).toBe(10_000);
    expect(await loft.panel(loft.ids[0])).toMatchObject({ status: 'Marked', cutLength: null, cutAt: null });
  });

  test.each([
    ['included', 7000],
    ['missing', 9000],
  ])('asks after a recount: %s leaves %i mm', async (answer, remainingMm) => {
    const loft = await afterCut();
    await loft.must('adjustYardage', loft.rollId, mm(7000), 'Recount');
    expect((await loft.run('revertCuts', loft.ids)).question.message).toBe(
      'Did that count already include these 2.00 m?',
    );
    await loft.answering([answer], 'revertCuts', loft.ids);
    expect(await loft.remaining()).toBe(remainingMm);
  });

  test('does not ask after a use for a repair', async () => {
    const loft = await afterCut();
    await loft.must('recordUse', loft.rollId, mm(500), 'Repair');
    expect((await loft.run('revertCuts', loft.ids)).kind).toBe('done');
  });

  test('stops at the original length, and logs and says what it restored', async () => {
    const loft = await afterCut();
    await loft.must('adjustYardage', loft.rollId, mm(9500), 'Recount');
    expect((await loft.answering(['missing'], 'revertCuts', loft.ids)).message).toContain('0.50 m put back');
    expect((await loft.statement(loft.rollId)).at(-1)).toMatchObject({
      reason: 'Revert',
      delta: mm(500),
      balance: mm(10_000),
    });
  });

  test('restores nothing once the roll is deleted', async () => {
    const loft = await afterCut();
    await loft.must('deleteRoll', loft.rollId);
    expect(await loft.panel(loft.ids[0])).toMatchObject({ status: 'Cut', rollId: null });
    expect((await loft.must('revertCuts', loft.ids)).message).toContain('Nothing was put back');
  });

  test('is not what a recut does', async () => {
    const loft = await afterCut();
    await loft.must('recutPanels', loft.ids);
    expect(await loft.panel(loft.ids[0])).toMatchObject({ status: 'Marked', cutLength: null });
    await loft.must('cutPanels', loft.ids);
    expect(await loft.remaining()).toBe(6000);
    expect((await loft.project(loft.projectId)).cloth).toMatchObject({ used: mm(4000), spoiled: mm(2000) });
  });

  test('is not what deleting a cut panel does, and the entry keeps its names', async () => {
    const loft = await afterCut();
    expect((await loft.run('deletePanels', loft.ids)).question.message).toContain('restores no cloth');
    await loft.must('deletePanels', loft.ids);
    await loft.must('deleteProject', loft.projectId);
    expect(await loft.remaining()).toBe(8000);
    expect(await loft.statement(loft.rollId)).toMatchObject([{ panelCode: 'P1', projectName: 'Sloop main' }]);
  });
});

describe('cutting together', () => {
  test('gives the ten panels that the yield tool promises, leaving 0', async () => {
    const loft = await withRoll();
    const ids = await loft.add(10, { width: mm(700) });
    await loft.must('cutPanels', ids);
    expect(await loft.remaining()).toBe(0);
    expect((await loft.statement(loft.rollId)).map((entry) => entry.delta)).toEqual(
      Array(10).fill(mm(-1000)),
    );
  });

  test('gives all 150 squares of 12 in from 60 in × 10 yd, leaving 0', async () => {
    const loft = await withRoll({ width: mm(1524), length: mm(9144) }, 'imperial');
    const square = { width: inches(12), length: inches(12), seamAllowance: 0 };
    const ids = await loft.add(150, square);
    const roll = await loft.roll(loft.rollId);
    expect(rollYield(square, roll.width, roll.remainingLength).count).toBe(150);
    expect(roll).toMatchObject({ short: 0, free: 0, reserved: mm(9144), line: [{ reserved: mm(9144) }] });
    expect((await loft.run('cutPanels', ids)).kind).toBe('done');
    expect(await loft.remaining()).toBe(0);
    await loft.must('revertCuts', ids);
    expect(await loft.remaining()).toBe(9144);
  });

  test('cuts all or none, across rolls too', async () => {
    const loft = await withRoll();
    const ids = [
      ...(await loft.add(2)),
      ...(await loft.add(1, { rollId: await loft.addRoll({ length: mm(1999) }) })),
    ];
    const before = loft.dump();
    expect((await loft.run('cutPanels', ids)).message).toBe('Not enough cloth on roll');
    expect(loft.dump()).toEqual(before);
  });

  test('shares a corrected length by area, exactly, even as 0 mm', async () => {
    const loft = await withRoll();
    const ids = [
      ...(await loft.add(1, { width: mm(900) })),
      ...(await loft.add(1, { width: mm(1), length: mm(1) })),
      ...(await loft.add(1, { width: mm(450) })),
    ];
    await loft.must('cutPanels', ids, { [loft.rollId]: mm(2101) });
    const panels = await Promise.all(ids.map(loft.panel));
    expect(panels.map((panel) => panel.cutLength)).toEqual([1400, 0, 701].map(mm));
    const statement = await loft.statement(loft.rollId);
    expect([statement.length, sumBy(statement, (entry) => entry.delta)]).toEqual([3, mm(-2101)]);
  });

  test.each([
    ['batch', 10_000, ['Marked', 'Marked']],
    ['recut', 8000, ['Marked', 'Cut']],
  ])('reverting one of a batch offers %s', async (answer, remainingMm, statuses) => {
    const loft = await withRoll();
    const ids = await loft.add(2, { width: mm(700) });
    await loft.must('cutPanels', ids);
    expect((await loft.answering([answer], 'revertCuts', [ids[0]])).kind).toBe('done');
    expect(await loft.remaining()).toBe(remainingMm);
    expect((await Promise.all(ids.map(loft.panel))).map(({ status }) => status)).toEqual(statuses);
  });

  test('the last of a batch that was partly recut cannot give its share back', async () => {
    const loft = await withRoll();
    const ids = await loft.add(2, { width: mm(700) });
    await loft.must('cutPanels', ids);
    await loft.must('recutPanels', [ids[0]]);
    expect((await loft.run('revertCuts', [ids[1]])).question.choices).toMatchObject([{ value: 'recut' }]);
  });

  test('a batch with a sewn panel can only be recut', async () => {
    const loft = await withRoll();
    const ids = await loft.add(2, { width: mm(700) });
    await loft.must('cutPanels', ids);
    await loft.must('setSewn', [ids[1]], true);
    expect((await loft.run('revertCuts', [ids[0]])).question.choices.map(({ value }) => value)).toEqual([
      'recut',
    ]);
  });
});

test("a job's use and cost stay with it, at the price when it was cut", async () => {
  const loft = await withRoll({ priceCents: 1000 });
  const ids = await loft.add(1);
  await loft.must('cutPanels', ids);
  await loft.must('recutPanels', ids);
  await loft.must('updateRoll', loft.rollId, { ...(await loft.roll(loft.rollId)), priceCents: 1500 });
  await loft.must('cutPanels', ids);
  await loft.must('deleteRoll', loft.rollId);
  expect((await loft.project(loft.projectId)).cloth).toMatchObject({ used: mm(4000), costCents: 5000 });
});
