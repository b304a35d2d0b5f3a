import { mm } from '../../domain/lengths';
import { EVERYTHING, openLoft, panelDraft } from '../../../test/loft';

test('search folds case and accents on both sides, and gives % and _ no meaning', async () => {
  const loft = await openLoft();
  for (const name of ['Éole', 'Søren jib', '100% shade', 'a_b', 'Patio awning'])
    await loft.addProject({ name });
  const search = async (text) =>
    (await loft.read('projectPage', { search: text }, EVERYTHING)).map(({ name }) => name);
  expect(await search('eole')).toEqual(['Éole']);
  expect(await search('soren')).toEqual(['Søren jib']);
  expect(await search('  PÂTIO ')).toEqual(['Patio awning']);
  expect(await search('%')).toEqual(['100% shade']);
  expect(await search('_')).toEqual(['a_b']);
});

test('codes compare trimmed and without case, and sort as people count', async () => {
  const loft = await openLoft();
  const projectId = await loft.addProject();
  await loft.must(
    'addPanels',
    projectId,
    ['P10', 'É1', 'P2', 'P02', 'P', 'P2a'].map((code) => panelDraft({ code })),
  );
  const codes = (await loft.read('panelPage', { projectId }, EVERYTHING)).map(({ code }) => code);
  expect(codes).toEqual(['P', 'P02', 'P2', 'P2a', 'P10', 'É1']);
  for (const code of [' p10 ', 'é1'])
    expect(await loft.run('addPanels', projectId, [panelDraft({ code })])).toMatchObject({
      kind: 'refused',
      field: 'code',
    });
  expect((await loft.run('addPanels', await loft.addProject(), [panelDraft({ code: 'P10' })])).kind).toBe(
    'done',
  );
});

test('a quantity counts its codes up past those that are taken', async () => {
  const loft = await openLoft();
  const projectId = await loft.addProject();
  await loft.addPanel(projectId, { code: 'A-10' });
  await loft.addPanels(projectId, 3, { code: 'A-08' });
  const codes = (await loft.read('panelPage', {}, EVERYTHING)).map(({ code }) => code);
  expect(codes).toEqual(['A-08', 'A-09', 'A-10', 'A-11']);
  expect((await loft.read('nextPanel', projectId)).code).toBe('A-12');
});

test('a copied project has Marked panels with no cut length', async () => {
  const loft = await openLoft();
  const projectId = await loft.addProject();
  const rollId = await loft.addRoll();
  await loft.must('cutPanels', [await loft.addPanel(projectId, { rollId })]);
  const copyId = (await loft.must('duplicateProject', projectId)).value;
  const [{ id }] = await loft.read('panelPage', { projectId: copyId }, EVERYTHING);
  expect(await loft.panel(id)).toMatchObject({
    projectName: 'Sloop main (copy)',
    status: 'Marked',
    cutLength: null,
    rollId,
  });
});

test('the dashboard counts, averages, and shows the week', async () => {
  const loft = await openLoft();
  expect(await loft.read('dashboard', '2027-01-06')).toMatchObject({ totalPanels: 0, averageLuff: null });

  const due = await loft.addProject({ luff: mm(9000), dueDate: '2027-01-06' });
  await loft.addProject({ luff: mm(6000), dueDate: '2027-01-05' });
  await loft.addProject({ dueDate: '2027-01-14' });
  await loft.must('setProjectStatus', await loft.addProject({ dueDate: '2027-01-01' }), 'Sewn');
  const ids = await loft.addPanels(due, 4);
  await loft.must('cutPanels', ids.slice(0, 2));
  loft.clock.now += 86_400_000;
  await loft.must('setSewn', [ids[0]], true);

  const shown = await loft.read('dashboard', '2027-01-06');
  expect(shown).toMatchObject({
    totalPanels: 4,
    panels: { Marked: 2, Cut: 1, Sewn: 1 },
    projects: { Lofted: 3, Measured: 0, Sewn: 1 },
    averageLuff: mm(7500),
    lateJobs: 1,
    shortJobs: 0,
    week: { cut: 2, sewn: 1 },
  });
  expect(
    await loft.read('panelPage', { worked: { move: 'sewn', day: '2027-01-07' } }, EVERYTHING),
  ).toMatchObject([{ id: ids[0] }]);
});

test("a project's row counts only its own panels", async () => {
  const loft = await openLoft();
  const ids = await loft.addPanels(await loft.addProject({ name: 'Three' }), 3);
  await loft.addProject({ name: 'None' });
  await loft.must('cutPanels', ids);
  await loft.must('setSewn', [ids[0]], true);
  expect(await loft.read('projectPage', {}, EVERYTHING)).toMatchObject([
    { name: 'None', panelCount: 0, sewnCount: 0 },
    { name: 'Three', panelCount: 3, sewnCount: 1 },
  ]);
});
