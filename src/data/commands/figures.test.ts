import { inches, metres, yards } from '../../../test/lengths';
import { openLoft, panelDraft, rollDraft } from '../../../test/loft';
import { layOut, plan } from '../../../test/plans';
import { formatStock, mm } from '../../domain/lengths';

/** One job and one roll, 1,500 mm × 10 m unless `roll` says otherwise. */
async function withRoll(roll = {}, unitSystem = 'metric') {
  const loft = await openLoft({ unitSystem });
  const [rollId, projectId] = [await loft.addRoll(roll), await loft.addProject()];
  return {
    ...loft,
    rollId,
    projectId,
    add: (count, size) => loft.addPanels(projectId, count, { rollId, ...size }),
    remaining: async () => (await loft.roll(rollId)).remainingLength,
    cloth: async (id = projectId) => (await loft.project(id)).cloth,
  };
}

const inInches = (length, width = 54) =>
  withRoll({ width: inches(width), length: yards(length) }, 'imperial');
const size = (width, length, seam = 0) => ({
  width: inches(width),
  length: inches(length),
  seamAllowance: inches(seam),
});

describe('an inch loft', () => {
  test('starts with an allowance of exactly ½ in, and a metric one with 13 mm', async () => {
    expect((await inInches(1)).database.settings.defaultSeamAllowance).toBe(inches(0.5));
    expect((await withRoll()).database.settings.defaultSeamAllowance).toBe(mm(13));
  });

  test('takes 1 yd for a 35 in cut with ½ in allowance, and fifty empty a 50 yd roll', async () => {
    const loft = await inInches(50);
    const [first, ...rest] = await loft.add(50, size(50, 35, 0.5));
    expect((await loft.must('cutPanels', [first])).message).toBe('P1 cut. 49 yd left on Dacron 1');
    for (const id of rest) expect((await loft.run('cutPanels', [id])).kind).toBe('done');
    expect(await loft.remaining()).toBe(0);
    expect((await loft.cloth()).used).toBe(yards(50));
  });

  test('has 5 yd, which is not Low, after 8 yd less 1.5, less 1.5', async () => {
    const loft = await inInches(8);
    const use = () => loft.must('recordUse', loft.rollId, yards(1.5), 'Repair');
    expect((await use()).message).toBe('Used 1.5 yd. 6.5 yd left on Dacron 1');
    expect(await use()).toMatchObject({ message: 'Used 1.5 yd. 5 yd left on Dacron 1', warnings: [] });
    expect((await loft.roll(loft.rollId)).low).toBe(false);
  });

  test('has balances that are those on paper, line by line through a batch', async () => {
    const loft = await inInches(10);
    await loft.must('cutPanels', await loft.add(4, size(12, 35, 0.5)));
    const balances = (await loft.statement(loft.rollId)).map(({ balance }) =>
      formatStock(balance, 'imperial'),
    );
    expect(balances).toEqual(['9.75 yd', '9.5 yd', '9.25 yd', '9 yd']);
  });

  test("keeps the specification's fields, to the nearest millimetre", async () => {
    const loft = await inInches(8);
    await loft.must('cutPanels', await loft.add(1, size(36, 35, 0.5)));
    const { rolls, panels, yardage_adjustments: entries, settings } = loft.dump();
    expect({ ...rolls[0], ...panels[0], ...entries[0], ...settings[0] }).toMatchObject({
      original_length_mm: 7315,
      remaining_length_mm: 6401,
      width_mm: 914,
      length_mm: 889,
      seam_allowance_mm: 13,
      cut_length_mm: 914,
      delta_mm: -914,
      low_threshold_mm: 4572,
      default_seam_allowance_mm: 13,
    });
  });
});

describe('a sliver of cloth is never booked without a question', () => {
  const COMMANDS = {
    stocktake: ({ rollId }, length) => ['adjustYardage', rollId, length, 'Recount'],
    use: ({ rollId }, length) => ['recordUse', rollId, length, 'Repair'],
    hold: ({ rollId, projectId }, length) => ['setHold', rollId, projectId, length],
    'new roll': (_, length) => ['addRolls', [rollDraft({ length })]],
    "roll's form": ({ rollId }, remainingLength) => ['updateRoll', rollId, rollDraft({ remainingLength })],
    offcut: ({ rollId }, length) => [
      'keepOffcut',
      rollId,
      { label: 'End', width: mm(500), length, batchId: null },
    ],
    cut: async ({ add }, length) => ['cutPanels', await add(1, { length })],
  };

  test.each(Object.keys(COMMANDS))('in a %s', async (name) => {
    for (const [system, sliver, least, title] of [
      ['metric', mm(1.8), mm(20), 'Only 1.8 mm of cloth?'],
      ['imperial', inches(15 / 16), inches(1), 'Only 15/16 in of cloth?'],
    ]) {
      const loft = await withRoll({}, system);
      expect((await loft.run(...(await COMMANDS[name](loft, sliver)))).question.title).toBe(title);
      const outcome = await loft.run(...(await COMMANDS[name](loft, least)));
      expect(outcome.kind).toBe('done');
    }
  });
});

describe('a length used that could not hold the panels', () => {
  test('is refused for twelve panels that cover 4 yd, and anything that could is booked', async () => {
    const loft = await inInches(10);
    const ids = await loft.add(12, size(18, 36));
    const cutWith = (used) => loft.run('cutPanels', ids, { [loft.rollId]: used });
    expect(await cutWith(yards(1))).toMatchObject({
      kind: 'refused',
      field: loft.rollId,
      message: 'Too short: with no waste at all, this takes 4 yd',
    });
    expect((await cutWith(yards(4) - 1)).kind).toBe('refused');
    expect((await cutWith(yards(4))).kind).toBe('done');
  });

  test('is refused for a plan of panels that are free to turn', async () => {
    const loft = await inInches(10);
    await loft.add(12, { ...size(18, 36), freeToTurn: true });
    const id = await plan(loft, { projectId: loft.projectId }, loft.rollId);
    expect((await loft.run('cutPlan', id, yards(1))).message).toContain('Too short');
    expect(await loft.remaining()).toBe(yards(10));
  });

  test('is queried for a panel that has the area, but lies within it neither way', async () => {
    const loft = await inInches(10);
    const ids = await loft.add(1, { ...size(2, 100), freeToTurn: true });
    const { question } = await loft.run('cutPanels', ids, { [loft.rollId]: yards(1) });
    expect(question.title).toBe('Panel longer than the length used');
  });
});

describe("a cut's waste", () => {
  /** A 2 m cut of one narrow panel, at $10 a metre. */
  async function afterCut() {
    const loft = await withRoll({ priceCents: 1000 });
    const cutFrom = async (rollId, changes, projectId = loft.projectId) => {
      const id = await loft.addPanel(projectId, { rollId, width: mm(300), ...changes });
      await loft.must('cutPanels', [id]);
      return { id, batchId: (await loft.panel(id)).batchId };
    };
    const first = await cutFrom(loft.rollId);
    const keep = async (width, length, rollId = loft.rollId, batchId = first.batchId) =>
      (
        await loft.must('keepOffcut', rollId, {
          label: 'Strip',
          width: mm(width),
          length: mm(length),
          batchId,
        })
      ).value;
    const revert = () => loft.answering(['keep'], 'revertCuts', [first.id]);
    return { ...loft, cutFrom, keep, revert, first };
  }

  test("counts once in its job's total, even after its offcut is deleted", async () => {
    const loft = await afterCut();
    const offcut = await loft.keep(1200, 2000);
    await loft.cutFrom(offcut);
    expect(await loft.cloth()).toMatchObject({ used: metres(2), costCents: 2000 });
    await loft.must('deleteRoll', offcut);
    expect(await loft.cloth()).toMatchObject({ used: metres(2), costCents: 2000 });
  });

  test("counts once however it is handed on, and counts for another job's total", async () => {
    const loft = await afterCut();
    const [offcut, other] = [await loft.keep(1200, 2000), await loft.addProject({ name: 'B' })];
    const second = await loft.cutFrom(offcut, { length: mm(1000) }, other);
    await loft.cutFrom(await loft.keep(900, 1000, offcut, second.batchId), { length: mm(1000) });
    await loft.cutFrom(await loft.keep(1200, 500, offcut, null), { length: mm(500) });
    expect((await loft.cloth()).used).toBe(metres(2));
    expect(await loft.cloth(other)).toMatchObject({ used: metres(1), costCents: 0 });
  });

  test('stays in the total and the cost once the first cut is reverted', async () => {
    const loft = await afterCut();
    await loft.cutFrom(await loft.keep(1200, 1500), { length: mm(1500) });
    await loft.revert();
    expect(await loft.cloth()).toMatchObject({ used: metres(1.5), costCents: 1500 });
    expect(await loft.remaining()).toBe(metres(8.5));
  });

  test('in three strips side by side is still counted once after that', async () => {
    const loft = await afterCut();
    for (let strip = 0; strip < 3; strip++) await loft.cutFrom(await loft.keep(400, 2000));
    await loft.revert();
    expect(await loft.cloth()).toMatchObject({ used: metres(2), costCents: 2000 });
  });

  test('is still paid for when its roll is deleted before the revert', async () => {
    const loft = await afterCut();
    await loft.cutFrom(await loft.keep(1200, 2000));
    await loft.must('deleteRoll', loft.rollId);
    await loft.revert();
    expect(await loft.cloth()).toMatchObject({ used: metres(2), costCents: 2000 });
  });

  test('counts as used even if a recount has made its offcut whole', async () => {
    const loft = await afterCut();
    const offcut = await loft.keep(1200, 2000);
    await loft.cutFrom(offcut, { length: mm(1000) });
    await loft.must('adjustYardage', offcut, metres(2), 'Recount');
    expect((await loft.run('revertCuts', [loft.first.id])).question.choices).toMatchObject([
      { value: 'keep' },
    ]);
  });

  test('promises nothing back when a recount included the cut', async () => {
    const loft = await afterCut();
    await loft.keep(1200, 1000);
    await loft.must('adjustYardage', loft.rollId, metres(9), 'Recount');
    const { choices } = (await loft.answering(['included'], 'revertCuts', [loft.first.id])).question;
    expect(choices.map(({ label }) => label)).toEqual(['Delete the offcut', 'Keep the offcut']);
  });

  test('cannot be kept twice through an Undo, nor grow through an edit', async () => {
    const loft = await afterCut();
    const { undoToken } = await loft.must('deleteRoll', await loft.keep(1200, 2000));
    const again = await loft.keep(1200, 1000);
    expect((await loft.run('undo', undoToken)).kind).toBe('refused');
    const grow = (length) => loft.run('adjustYardage', again, length, 'Measured', true);
    expect([(await grow(metres(5))).message, (await grow(metres(2))).kind]).toEqual([
      'That cut was only 200 cm long',
      'done',
    ]);
    expect((await loft.run('updateRoll', again, rollDraft({ length: metres(2) }))).field).toBe('width');
  });

  test('stays kept when one of the jobs that shared the cut is deleted', async () => {
    const loft = await withRoll();
    const [own] = await loft.add(1, { width: mm(300) });
    const other = await loft.addPanel(await loft.addProject(), { rollId: loft.rollId, width: mm(300) });
    await loft.must('cutPanels', [own, other]);
    const draft = {
      label: 'Strip',
      width: mm(900),
      length: mm(2000),
      batchId: (await loft.panel(own)).batchId,
    };
    await loft.must('keepOffcut', loft.rollId, draft);
    await loft.must('deleteProject', loft.projectId);
    expect((await loft.run('keepOffcut', loft.rollId, { ...draft, length: mm(900) })).kind).toBe('refused');
  });

  test('does not go back on the roll once it is used up and deleted', async () => {
    const loft = await afterCut();
    const offcut = await loft.keep(1200, 1500);
    await loft.cutFrom(offcut, { length: mm(1500) });
    await loft.must('deleteRoll', offcut);
    expect((await loft.run('revertCuts', [loft.first.id])).question).toMatchObject({
      message: 'Strip is used and deleted, so that cloth cannot go back on the roll.',
      choices: [{ label: 'Put back 1.50 m less' }],
    });
    const again = { label: 'Again', width: mm(1200), length: mm(1500), batchId: loft.first.batchId };
    expect((await loft.run('keepOffcut', loft.rollId, again)).kind).toBe('refused');
    await loft.revert();
    expect(await loft.remaining()).toBe(metres(8.5));
  });

  test('does go back if its offcut was deleted unused', async () => {
    const loft = await afterCut();
    await loft.must('deleteRoll', await loft.keep(1200, 1500));
    await loft.must('revertCuts', [loft.first.id]);
    expect(await loft.remaining()).toBe(metres(10));
  });

  test.each([
    ['the longest, side by side', [600, 1500], [500, 1400], '1.50 m', 8.5],
    ['their sum, end to end', [1000, 700], [1000, 600], '1.30 m', 8.7],
  ])('in two offcuts keeps back %s', async (_, one, other, less, remaining) => {
    const loft = await afterCut();
    for (const sizes of [one, other]) await loft.keep(...sizes);
    const { choices } = (await loft.run('revertCuts', [loft.first.id])).question;
    expect(choices.at(-1).label).toBe(`Keep the offcuts, put back ${less} less`);
    await loft.revert();
    expect(await loft.remaining()).toBe(metres(remaining));
  });

  test('never keeps back more than the cut', async () => {
    const loft = await afterCut();
    for (const sizes of [
      [800, 1000],
      [800, 1000],
      [400, 2000],
    ])
      await loft.keep(...sizes);
    expect((await loft.revert()).message).toContain('Nothing put back');
    expect(await loft.remaining()).toBe(metres(8));
  });

  test('gives offcuts labels of their own', async () => {
    const loft = await afterCut();
    const ids = [await loft.keep(300, 500), await loft.keep(300, 500), await loft.keep(300, 500)];
    expect((await Promise.all(ids.map(loft.roll))).map(({ label }) => label)).toEqual([
      'Strip',
      'Strip 2',
      'Strip 3',
    ]);
  });
});

describe('a Sewn job that is given something to cut', () => {
  const WAYS = {
    'adding a panel': ({ projectId, rollId }) => [
      'addLikePanels',
      projectId,
      panelDraft({ code: 'New', rollId }),
      1,
    ],
    'an import': ({ projectId, rollId }) => ['addPanels', projectId, [panelDraft({ code: 'New', rollId })]],
    'a recut': ({ cut }) => ['recutPanels', [cut]],
    'going back to Marked': ({ cut }) => ['revertCuts', [cut]],
    'assigning a roll': ({ marked, rollId }) => ['assignRoll', [marked], rollId],
    "a roll on a panel's form": ({ marked, projectId, rollId }) => [
      'updatePanel',
      marked,
      projectId,
      panelDraft({ code: 'P2', rollId }),
    ],
  };

  async function sewnJob() {
    const loft = await withRoll();
    const [[cut], [marked]] = [await loft.add(1), await loft.add(1, { rollId: null })];
    await loft.must('cutPanels', [cut]);
    await loft.must('setProjectStatus', loft.projectId, 'Sewn');
    return { ...loft, cut, marked };
  }

  test.each(
    Object.keys(WAYS).flatMap((way) => [
      [way, 'reopen', 'Measured', metres(2)],
      [way, 'leave', 'Sewn', 0],
    ]),
  )('by %s is asked about: %s', async (way, answer, status, reserved) => {
    const loft = await sewnJob();
    const { question } = await loft.run(...WAYS[way](loft));
    expect([question.title, question.message]).toEqual([
      'Move Sloop main to Measured?',
      expect.stringContaining('reserves nothing'),
    ]);
    await loft.answering([answer], ...WAYS[way](loft));
    expect((await loft.project(loft.projectId)).status).toBe(status);
    expect((await loft.roll(loft.rollId)).reserved).toBe(reserved);
  });

  test('by a plan is asked about', async () => {
    const loft = await sewnJob();
    const { save } = await layOut(loft, { projectId: loft.projectId }, loft.rollId);
    expect((await save()).question.title).toBe('Move Sloop main to Measured?');
  });
});

test('undoing a revert that put nothing back writes the balance that the roll has now', async () => {
  const loft = await withRoll();
  const ids = await loft.add(1);
  await loft.must('cutPanels', ids);
  const { batchId } = await loft.panel(ids[0]);
  await loft.must('keepOffcut', loft.rollId, { label: 'Strip', width: mm(100), length: metres(2), batchId });
  await loft.must('adjustYardage', loft.rollId, metres(9), 'Recount');
  const { undoToken } = await loft.answering(['included', 'keep'], 'revertCuts', ids);
  await loft.must('recordUse', loft.rollId, metres(3), 'Repair');
  await loft.must('undo', undoToken);
  expect((await loft.statement(loft.rollId)).at(-1)).toMatchObject({ delta: 0, balance: metres(6) });
});

describe('a hold', () => {
  test('of 5 yd is whole again after a cut of 3, a save untouched, and a revert', async () => {
    const loft = await inInches(10);
    const held = async () => (await loft.roll(loft.rollId)).line[0].holdLeft;
    await loft.must('setHold', loft.rollId, loft.projectId, yards(5));
    const ids = await loft.add(1, size(50, 107, 0.5));
    await loft.must('cutPanels', ids);
    await loft.must('setHold', loft.rollId, loft.projectId, await held());
    expect(await held()).toBe(yards(2));
    await loft.must('revertCuts', ids);
    expect(formatStock(await held(), 'imperial')).toBe('5 yd');
  });

  test('that is replaced says what it was', async () => {
    const loft = await withRoll();
    await loft.must('setHold', loft.rollId, loft.projectId, metres(5));
    expect((await loft.must('setHold', loft.rollId, loft.projectId, metres(2))).message).toBe(
      '2.00 m held on Dacron 1 for Sloop main, in place of 5.00 m',
    );
  });

  test('is named when its job is moved to Sewn, or deleted', async () => {
    const loft = await withRoll();
    await loft.must('setHold', loft.rollId, loft.projectId, metres(5));
    expect((await loft.run('deleteProject', loft.projectId)).question.message).toContain(
      'This releases 5.00 m held on Dacron 1.',
    );
    expect((await loft.run('setProjectStatus', loft.projectId, 'Sewn')).warnings).toEqual([
      'Released 5.00 m held on Dacron 1',
    ]);
  });
});

describe('messages', () => {
  test('about deleting a recut panel, or its job, do not deny that cloth was cut', async () => {
    const loft = await withRoll();
    const ids = await loft.add(1);
    await loft.must('cutPanels', ids);
    await loft.must('recutPanels', ids);
    expect((await loft.run('deletePanels', ids)).question.message).toBe(
      "Any cloth reserved for it is released. No roll's length changes.",
    );
    expect((await loft.run('deleteProject', loft.projectId)).question.message).toContain(
      'already cut is not restored',
    );
  });

  test("about several jobs' panels say whose each is", async () => {
    const loft = await inInches(10, 36);
    const ids = [];
    for (const name of ['Cushions port side', 'Cushions port bow'])
      ids.push(
        await loft.addPanel(await loft.addProject({ name }), { rollId: loft.rollId, ...size(35.5, 20, 0.5) }),
      );
    expect((await loft.run('cutPanels', ids)).question.message).toBe(
      'P1 (Cushions port side) and P1 (Cushions port bow) are cut up to 36 1/2 in wide, allowance included, and Dacron 1 is 36 in wide.',
    );
  });

  test.each([
    [{ width: mm(1600) }, 'Panel wider than roll'],
    [{ length: mm(2500) }, 'Panel longer than its cut'],
    [{ width: mm(1500), length: mm(1900) }, undefined],
  ])('query a cut panel that is resized to %j', async (resized, title) => {
    const loft = await withRoll();
    const [id] = await loft.add(1);
    await loft.must('cutPanels', [id]);
    const outcome = await loft.run(
      'updatePanel',
      id,
      loft.projectId,
      panelDraft({ rollId: loft.rollId, ...resized }),
    );
    expect([outcome.kind, outcome.question?.title]).toEqual([title ? 'question' : 'done', title]);
  });
});
