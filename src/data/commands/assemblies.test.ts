import { omit } from 'es-toolkit';
import { assemblyDraft, EVERYTHING, openLoft, panelDraft, rectangularPattern } from '../../../test/loft';
import { plan } from '../../../test/plans';
import { cutLength, cutWidth, fitsAcross } from '../../domain/calculators';
import { lengthOf, mm, toMm, toSquareMm } from '../../domain/lengths';
import { clothArea, trueArea } from '../../domain/shares';
import { checkRecords } from '../queries/check';

const cutSizeOf = (panel) => [toMm(cutWidth(panel)), toMm(cutLength(panel))];

async function withAwning(pieces = { C1: 2000, C2: 2000 }, roll = {}) {
  const loft = await openLoft();
  const [projectId, rollId] = [await loft.addProject(), await loft.addRoll({ length: mm(30_000), ...roll })];
  const id = await loft.addAssembly(projectId, { rollId, pieces });
  const draft = (changes) => assemblyDraft({ id, projectId, rollId, pieces, ...changes });
  return { ...loft, projectId, rollId, id, draft, made: await loft.panelsOf(id) };
}

describe('a made panel', () => {
  test('with a 40 mm hem on one end and 10 mm seams elsewhere is cut 1,020 × 2,050', async () => {
    const loft = await withAwning({ C1: 2000 });
    const [panel] = loft.made;
    expect(panel).toMatchObject({ code: 'C1', status: 'Marked', rollId: loft.rollId });
    expect(cutSizeOf(panel)).toEqual([1020, 2050]);
    expect([trueArea(panel), clothArea(panel)].map(toSquareMm)).toEqual([2_000_000, 1020 * 2050]);
    expect((await loft.roll(loft.rollId)).reserved).toBe(mm(2050));
    await loft.must('cutPanels', [panel.id]);
    expect((await loft.roll(loft.rollId)).remainingLength).toBe(mm(30_000 - 2050));
  });

  test('that is cut 46 in wide fits a 46 in roll exactly', async () => {
    const pattern = rectangularPattern(35 * 25.4, 44.5 * 25.4, [12.7, 12.7, 25.4, 12.7]);
    const [panel] = (await withAwning({ C1: pattern })).made;
    expect([cutWidth(panel), cutLength(panel)]).toEqual([lengthOf(46, 'in'), lengthOf(1, 'yd')]);
    expect(fitsAcross(panel, lengthOf(46, 'in'))).toBe(true);
  });

  test('is the plain panel if it is a rectangle with one allowance, and nothing to mark', async () => {
    const even = [12.7, 12.7, 12.7, 12.7];
    const { made } = await withAwning({
      A: rectangularPattern(609.6, 304.8, even),
      B: rectangularPattern(609.6, 304.8, even, [{ kind: 'notch', points: [[100, 0]] }]),
      C: rectangularPattern(609.6, 304.8, [150, 150, 150, 150]),
    });
    const [width, length, seamAllowance] = [12, 24, 0.5].map((inches) => lengthOf(inches, 'in'));
    expect(made[0]).toMatchObject({ width, length, seamAllowance, shape: null });
    expect(made.map(({ shape }) => shape?.kind)).toEqual([undefined, 'pattern', 'pattern']);
  });

  test('is listed with its cut line alone', async () => {
    const loft = await withAwning({
      C1: rectangularPattern(900, 400, undefined, [{ kind: 'notch', points: [[9, 0]] }]),
    });
    const [row] = await loft.read('panelPage', {}, EVERYTHING);
    expect(row.shape.pattern).toEqual({ edges: [], marks: [], cutLine: loft.made[0].shape.pattern.cutLine });
  });

  test('can be renamed, but not resized or given a second allowance', async () => {
    const loft = await withAwning();
    const [panel] = loft.made;
    const edit = (changes) => loft.run('updatePanel', panel.id, loft.projectId, { ...panel, ...changes });
    for (const changes of [{ width: mm(1100) }, { seamAllowance: mm(5) }, { shape: null }])
      expect((await edit(changes)).kind).toBe('refused');
    expect((await edit({ code: 'Left' })).kind).toBe('done');
    await loft.must('saveAssembly', loft.draft({ pieces: { C1: 2100, C2: 2000 } }));
    expect(await loft.panel(panel.id)).toMatchObject({ code: 'Left', length: mm(2150) });
  });
});

describe('saving', () => {
  test('takes codes that are free in the project', async () => {
    const loft = await withAwning();
    const second = await loft.addAssembly(loft.projectId);
    expect((await loft.panelsOf(second)).map(({ code, assemblyName }) => [code, assemblyName])).toEqual([
      ['2-C1', 'Awning 2'],
      ['2-C2', 'Awning 2'],
    ]);
    await loft.must('addPanels', loft.projectId, [panelDraft({ code: 'c3' })]);
    await loft.must('saveAssembly', loft.draft({ pieces: { C1: 2000, C2: 2000, C3: 2000 } }));
    expect((await loft.panelsOf(loft.id)).map(({ code }) => code)).toEqual(['C1', 'C2', 'C3 (2)']);
  });

  test('again remakes, removes and adds, leaves an untouched plan good, and can be undone', async () => {
    const loft = await withAwning({ C1: 2000, C2: 2000, C3: 2000 });
    const [first, second] = loft.made;
    for (const { id } of [first, second]) await plan(loft, { panelIds: [id] }, loft.rollId);
    const before = loft.dump();
    const saved = await loft.must('saveAssembly', loft.draft({ pieces: { C1: 2000, C2: 2500, C4: 900 } }));
    expect(saved.message).toBe('Awning: 1 panel made · 1 panel remade · 1 panel removed');
    expect(
      (await loft.panelsOf(loft.id)).map((panel) => [panel.code, toMm(panel.length), panel.planStale]),
    ).toEqual([
      ['C1', 2050, false],
      ['C2', 2550, true],
      ['C4', 950, null],
    ]);
    await loft.must('undo', saved.undoToken);
    expect(omit(loft.dump(), ['backup_state'])).toEqual(omit(before, ['backup_state']));
  });

  test('puts each part on its own roll, and moves it when that changes', async () => {
    const loft = await withAwning({ C1: 2000, Tape: 900 });
    const tapes = await loft.addRoll({ label: 'Tape' });
    await loft.must('saveAssembly', loft.draft({ tapes }));
    expect((await loft.panelsOf(loft.id)).map(({ rollId }) => rollId)).toEqual([loft.rollId, tapes]);
  });

  test('leaves a panel on the roll that it was moved to, for as long as it fits there', async () => {
    const loft = await withAwning();
    const stripe = await loft.addRoll({ label: 'Stripe', width: mm(1100) });
    const [panel] = loft.made;
    await loft.must('updatePanel', panel.id, loft.projectId, { ...panel, rollId: stripe });
    const rollAfter = async (C1) => {
      await loft.must('saveAssembly', loft.draft({ pieces: { C1, C2: 2000 } }));
      return (await loft.panel(panel.id)).rollId;
    };
    expect(await rollAfter(2100)).toBe(stripe);
    expect(await rollAfter(rectangularPattern(2100, 1200))).toBe(loft.rollId);
  });

  test('keeps an assembly that has nothing to cut, such as a sail’s reefs', async () => {
    const loft = await openLoft();
    const projectId = await loft.addProject();
    const saved = await loft.must('saveAssembly', assemblyDraft({ projectId, pieces: {} }));
    expect(saved.message).toBe('Awning saved');
    expect(await loft.read('assembliesOf', projectId)).toMatchObject([{ panels: [] }]);
  });

  test('offers to reopen a Sewn job', async () => {
    const loft = await withAwning();
    await loft.must('setProjectStatus', loft.projectId, 'Sewn');
    await loft.answering(['reopen'], 'saveAssembly', loft.draft({ pieces: { C1: 2100 } }));
    expect((await loft.project(loft.projectId)).status).toBe('Measured');
  });

  test('refuses impossible measurements at their field, and a piece too long for a panel', async () => {
    const loft = await withAwning();
    const made = { ok: false, message: 'No shape has these sides.', fields: ['diagonal', 'side'] };
    expect(await loft.run('saveAssembly', loft.draft({ made }))).toMatchObject({ field: 'diagonal' });
    expect(await loft.run('saveAssembly', loft.draft({ pieces: { C1: 60_000 } }))).toMatchObject({
      message: 'C1 cannot be a panel',
    });
  });

  test('in place of a panel removes that panel, until it is undone', async () => {
    const loft = await openLoft();
    const projectId = await loft.addProject();
    const replaces = await loft.addPanel(projectId, { width: mm(2000), notes: 'Blue side out' });
    const { value, undoToken } = await loft.must('saveAssembly', assemblyDraft({ projectId, replaces }));
    expect(await loft.panel(replaces)).toBeNull();
    expect(await loft.panelsOf(value)).toMatchObject([
      { code: 'C1', assemblyName: 'P1', notes: 'Blue side out' },
      { code: 'C2' },
    ]);
    await loft.must('undo', undoToken);
    expect((await loft.read('panelPage', {}, EVERYTHING)).map(({ id }) => id)).toEqual([replaces]);
  });
});

describe('a panel that was cut before its assembly changed', () => {
  const pieces = { C1: 2100 };
  async function changedAfterCutting() {
    const loft = await withAwning();
    for (const { id } of loft.made) await loft.must('cutPanels', [id]);
    const { question } = await loft.run('saveAssembly', loft.draft({ pieces }));
    await loft.must('saveAssembly', loft.draft({ pieces }));
    return { ...loft, question };
  }

  test('stays as it was cut, and the save says how it differs', async () => {
    const loft = await changedAfterCutting();
    expect(loft.question.title).toBe('2 cut panels no longer match');
    expect(loft.question.message.replaceAll('\u00a0', ' ')).toContain(
      'C1 was cut 102 × 205 cm, and should now be cut 102 × 215 cm.\nC2 is no longer needed.',
    );
    expect((await loft.panelsOf(loft.id)).map(cutSizeOf)).toEqual(Array(2).fill([1020, 2050]));
    expect((await loft.run('saveAssembly', loft.draft({ pieces }))).kind).toBe('done');
  });

  test.each(['recutPanels', 'revertCuts'])(
    'comes back from %s as the new pattern, or not at all',
    async (name) => {
      const loft = await changedAfterCutting();
      const { warnings } = await loft.must(
        name,
        loft.made.map(({ id }) => id),
      );
      expect(warnings).toEqual(['New pattern for C1', 'Removed C2, no longer needed']);
      expect(await loft.panelsOf(loft.id)).toMatchObject([
        { status: 'Marked', length: mm(2150), remake: null },
      ]);
      expect(await loft.roll(loft.rollId)).toMatchObject({
        reserved: mm(2150),
        remainingLength: mm(name === 'revertCuts' ? 30_000 : 30_000 - 4100),
      });
    },
  );

  test('is said to be cut right if only its marks have changed', async () => {
    const loft = await withAwning({ C1: 2000 });
    await loft.must('cutPanels', [loft.made[0].id]);
    const C1 = rectangularPattern(2000, 1000, undefined, [
      {
        kind: 'guide',
        points: [
          [0, 9],
          [2000, 9],
        ],
      },
    ]);
    const { question } = await loft.run('saveAssembly', loft.draft({ pieces: { C1 } }));
    expect(question.message).toContain('C1 is cut right, but its marks have changed.');
  });

  test('matches again once the measurements are put back', async () => {
    const loft = await changedAfterCutting();
    await loft.must('saveAssembly', loft.draft());
    expect((await loft.panelsOf(loft.id)).map(({ remake }) => remake)).toEqual([null, null]);
  });

  test('is copied with its project as the new pattern', async () => {
    const loft = await changedAfterCutting();
    const copyId = (await loft.must('duplicateProject', loft.projectId)).value;
    const [copy] = await loft.read('assembliesOf', copyId);
    expect(await loft.panelsOf(copy.id)).toMatchObject([
      { projectId: copyId, code: 'C1', status: 'Marked', length: mm(2150), remake: null },
    ]);
  });

  test('outlives its assembly, whose Marked panels go', async () => {
    const loft = await changedAfterCutting();
    await loft.must('recutPanels', [loft.made[0].id]);
    await loft.must('deleteAssembly', loft.id);
    expect(loft.dump().panels).toMatchObject([{ code: 'C2', assembly_id: null, remake: null }]);
  });

  test('is found by the check if it is ever Marked with its old pattern', async () => {
    const loft = await withAwning();
    await loft.sqlite.execAsync(`update panels set remake = '{}' where code = 'C1'`);
    expect(await loft.database.read(checkRecords())).toEqual(['C1: It does not agree with its assembly']);
  });
});

test("an offcut is refused if it is larger than the waste beside a pattern's cut line", async () => {
  const loft = await withAwning({ C1: 2000 });
  await loft.must('cutPanels', [loft.made[0].id]);
  const { batchId, cutLength } = await loft.panel(loft.made[0].id);
  const keep = (width) =>
    loft.run('keepOffcut', loft.rollId, { label: 'End', width: mm(width), length: cutLength, batchId });
  expect([(await keep(490)).kind, (await keep(480)).kind]).toEqual(['refused', 'done']);
});
