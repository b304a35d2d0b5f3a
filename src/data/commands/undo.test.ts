import { omit } from 'es-toolkit';
import { openLoft, panelDraft, rollDraft } from '../../../test/loft';
import { plan } from '../../../test/plans';
import { Database } from '../database';
import { revertCuts, undo } from '.';
import { mm, toMm } from '../../domain/lengths';

async function afterCut() {
  const loft = await openLoft();
  const rollId = await loft.addRoll();
  const projectId = await loft.addProject();
  const ids = await loft.addPanels(projectId, 2, { rollId, width: mm(700) });
  return { ...loft, rollId, projectId, ids, cut: await loft.must('cutPanels', ids) };
}

test('corrects the ledger with new entries, once', async () => {
  const loft = await afterCut();
  await loft.must('undo', loft.cut.undoToken);
  expect(
    (await loft.statement(loft.rollId)).map((entry) => [
      entry.reason,
      toMm(entry.delta),
      toMm(entry.balance),
    ]),
  ).toEqual([
    ['Cut', -1000, 9000],
    ['Cut', -1000, 8000],
    ['Revert', 1000, 9000],
    ['Revert', 1000, 10_000],
  ]);
  expect((await loft.run('undo', loft.cut.undoToken)).kind).toBe('refused');
});

test('an app that starts again on the same connection saves, and undoes only its own work', async () => {
  const { sqlite, database, ids, rollId, read } = await afterCut();
  const again = await Database.open(sqlite, database.environment);
  const remaining = async () => toMm((await read('rollDetail', rollId)).remainingLength);

  const { undoToken } = await again.run(revertCuts(ids));
  expect(await remaining()).toBe(10_000);
  expect((await again.run(undo(undoToken))).kind).toBe('done');
  expect(await remaining()).toBe(8000);
});

test.each([
  ['deleteRoll', (loft) => loft.rollId],
  ['deleteProject', (loft) => loft.projectId],
  ['deletePanels', (loft) => loft.ids],
])('of %s puts the records back with their history and links', async (command, target) => {
  const loft = await afterCut();
  const before = loft.dump();
  await loft.must('undo', (await loft.must(command, target(loft))).undoToken);
  expect(omit(loft.dump(), ['backup_state'])).toEqual(omit(before, ['backup_state']));
});

test('still works after an unrelated change', async () => {
  const loft = await afterCut();
  await loft.addProject({ name: 'Another' });
  expect((await loft.run('undo', loft.cut.undoToken)).kind).toBe('done');
});

describe('refuses, and changes nothing,', () => {
  async function expectRefusal(loft, { undoToken }) {
    const before = loft.dump();
    expect(await loft.run('undo', undoToken)).toMatchObject({ kind: 'refused', message: "Can't undo" });
    expect(loft.dump()).toEqual(before);
  }

  test('when a panel has moved on', async () => {
    const loft = await afterCut();
    await loft.must('setSewn', [loft.ids[0]], true);
    await expectRefusal(loft, loft.cut);
  });

  test('when a panel would come back to wait on an archived roll', async () => {
    const loft = await afterCut();
    const deletion = await loft.must('deletePanels', [
      await loft.addPanel(await loft.addProject(), { rollId: loft.rollId }),
    ]);
    await loft.must('setArchived', loft.rollId, true);
    await expectRefusal(loft, deletion);
  });

  test('when the roll was recounted', async () => {
    const loft = await afterCut();
    await loft.must('adjustYardage', loft.rollId, mm(8000), 'Recount');
    await expectRefusal(loft, loft.cut);
  });

  test("when a deleted panel's code has been used again", async () => {
    const loft = await afterCut();
    const deletion = await loft.must('deletePanels', [loft.ids[0]]);
    await loft.must('addPanels', loft.projectId, [panelDraft({ code: 'p1' })]);
    await expectRefusal(loft, deletion);
  });

  test("when a deleted panel's project is gone", async () => {
    const loft = await afterCut();
    const deletion = await loft.must('deletePanels', [loft.ids[0]]);
    await loft.must('deleteProject', loft.projectId);
    await expectRefusal(loft, deletion);
  });
});

describe('of an import', () => {
  async function afterImports() {
    const loft = await openLoft();
    const [projectId, olderRollId] = [await loft.addProject(), await loft.addRoll()];
    const olderPanelId = await loft.addPanel(projectId, { code: 'Older' });
    const before = loft.dump();
    const partUsed = rollDraft({ remainingLength: mm(5000) });
    const rolls = await loft.must('addRolls', [partUsed, rollDraft()]);
    const drafts = ['A', 'B'].map((code) => panelDraft({ code, rollId: olderRollId }));
    const panels = await loft.must('addPanels', projectId, drafts);
    return { ...loft, projectId, olderRollId, olderPanelId, before, rolls, panels };
  }

  test("takes it all away, with a part-used roll's entry and what the panels reserved", async () => {
    const loft = await afterImports();
    expect([loft.dump().yardage_adjustments.length, loft.dump().reservations.length]).toEqual([1, 1]);
    await loft.must('undo', loft.rolls.undoToken);
    await loft.must('undo', loft.panels.undoToken);
    expect(omit(loft.dump(), ['backup_state'])).toEqual(omit(loft.before, ['backup_state']));
  });

  const assign = (loft) => loft.must('assignRoll', [loft.olderPanelId], loft.rolls.value[0]);
  test.each([
    ['rolls', 'a panel waits on one', assign],
    [
      'rolls',
      'one has been cut',
      (loft) => assign(loft).then(() => loft.must('cutPanels', [loft.olderPanelId])),
    ],
    ['rolls', 'one has a plan', (loft) => plan(loft, { projectId: loft.projectId }, loft.rolls.value[1])],
    ['panels', 'one has been cut', (loft) => loft.must('cutPanels', [loft.panels.value[0]])],
    ['panels', 'they have a plan', (loft) => plan(loft, { projectId: loft.projectId }, loft.olderRollId)],
  ])('of %s is refused once %s', async (kind, _, goOn) => {
    const loft = await afterImports();
    await goOn(loft);
    const before = loft.dump();
    expect(await loft.run('undo', loft[kind].undoToken)).toMatchObject({ message: "Can't undo" });
    expect(loft.dump()).toEqual(before);
  });
});

test('is kept while it can still be on offer, however much follows it, and then let go', async () => {
  const loft = await afterCut();
  const deletions = [];
  for (let count = 0; count < 12; count++)
    deletions.push(await loft.must('deleteProject', await loft.addProject()));
  expect((await loft.run('undo', loft.cut.undoToken)).kind).toBe('done');

  loft.clock.now += 3_600_000;
  await loft.addProject();
  expect((await loft.run('undo', deletions[0].undoToken)).kind).toBe('refused');
  expect((await loft.run('undo', deletions[11].undoToken)).kind).toBe('done');
});
