import { openLoft, panelDraft } from '../../test/loft';
import { seedLoft, USUAL } from '../../test/seededLoft';
import { checkRecords } from './queries/check';

async function smallLoft() {
  const loft = await openLoft();
  const projectId = await loft.addProject();
  const ids = await loft.addPanels(projectId, 2, { rollId: await loft.addRoll() });
  await loft.must('cutPanels', [ids[0]]);
  return { ...loft, projectId };
}

test.each([
  'update rolls set remaining_length_nm = original_length_nm + 1',
  'update rolls set remaining_length_nm = -1',
  'update rolls set width_nm = 10001e6',
  'update panels set length_nm = 60001e6',
  'update panels set seam_allowance_nm = 101e6',
  "update panels set status = 'Lost'",
  "update panels set status = 'Marked'",
  "update panels set sort_key = 'same'",
  "update panels set project_id = 'missing'",
  "update projects set name = ''",
  "update projects set due_date = '6 Jan'",
  'update yardage_adjustments set delta_nm = 0',
])('the database itself refuses: %s', async (statement) => {
  const loft = await smallLoft();
  await expect(loft.sqlite.execAsync(statement)).rejects.toThrow(/constraint failed|never edited/);
});

test('a write to a full database fails, changes nothing, and works once there is room', async () => {
  const loft = await smallLoft();
  const before = loft.dump();
  const many = Array.from({ length: 300 }, (_, index) => panelDraft({ code: `Q${index}` }));
  await loft.sqlite.execAsync('pragma max_page_count = 1');
  const failure = await loft.run('addPanels', loft.projectId, many).catch((error) => error);
  expect(failure.cause.message).toContain('full');
  expect(loft.dump()).toEqual(before);
  await loft.sqlite.execAsync('pragma max_page_count = 100000');
  expect((await loft.run('addPanels', loft.projectId, many)).kind).toBe('done');
});

test.each([
  ['update rolls set remaining_length_nm = 5', 'Dacron 1: Its statement does not add up'],
  ['update panel_tally set count = 9', "The dashboard's count"],
  ['update reservations set reserved_nm = 1', '1 reservation does not match'],
  ['update cuts set length_nm = 1', 'P1: Its cut length differs'],
  ['pragma foreign_keys = off; delete from projects', 'at one that is missing'],
])('the check finds: %s', async (statement, finding) => {
  const loft = await smallLoft();
  await loft.sqlite.execAsync(statement);
  expect((await loft.database.read(checkRecords())).join()).toContain(finding);
});

test('the seeded loft is sound, and the size it claims', async () => {
  const loft = await openLoft();
  await seedLoft(loft.database, USUAL);
  expect(await loft.database.read(checkRecords())).toEqual([]);
  const { projects, rolls, panels, yardage_adjustments: entries } = loft.dump();
  expect([projects, rolls, panels, entries].map(({ length }) => length)).toEqual([200, 50, 4000, 5000]);
});
