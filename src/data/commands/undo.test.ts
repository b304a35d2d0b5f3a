import { openLoft, panelDraft } from '../../../test/loft';
import { Database } from '../database';
import { revertCuts, undo } from '.';

async function afterCut() {
  const loft = await openLoft();
  const rollId = await loft.addRoll();
  const projectId = await loft.addProject();
  const ids = await loft.addPanels(projectId, 2, { rollId, widthMm: 700 });
  return { ...loft, rollId, projectId, ids, cut: await loft.must('cutPanels', ids) };
}

test('corrects the ledger with new entries, once', async () => {
  const loft = await afterCut();
  await loft.must('undo', loft.cut.undoToken);
  expect(
    (await loft.statement(loft.rollId)).map((entry) => [entry.reason, entry.deltaMm, entry.balanceMm]),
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
  const remaining = async () => (await read('rollDetail', rollId)).remainingLengthMm;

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
  expect(loft.dump()).toEqual(before);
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
    await loft.must('adjustYardage', loft.rollId, 8000, 'Recount');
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
