import { mm } from '../../domain/lengths';
import { openLoft } from '../../../test/loft';
import { plan } from '../../../test/plans';
import { seedLoft, USUAL } from '../../../test/seededLoft';

// What keeps the app quick, held without a clock: how SQLite reads each list, and how many statements an action takes.

const PAGE = { offset: 0, limit: 20 };
const BIG_TABLES = /^SCAN (panels|cuts|yardage_adjustments|plan_pieces)\b|AUTOMATIC/;

let loft, job, roll, marked;

beforeAll(async () => {
  loft = await openLoft();
  await seedLoft(loft.database, USUAL, { now: loft.clock.now });
  [job] = await loft.read('projectPage', {}, PAGE);
  [roll] = await loft.read('rollPage', {}, PAGE);
  marked = (await loft.read('everyPanel', { status: 'Marked' })).map(({ id }) => id);
});

/** The plan of each statement that the work runs. */
async function plansOf(work) {
  const statements = [];
  loft.sqlite.onStatement = (source, params) => statements.push({ source, params });
  await work();
  loft.sqlite.onStatement = null;
  return statements.map(({ source, params }) =>
    loft.sqlite.native
      .prepare(`explain query plan ${source}`)
      .all(...params)
      .map(({ detail }) => detail),
  );
}

const scansIn = (plans) => plans.flat().filter((step) => BIG_TABLES.test(step));

test.each([
  ['projectPage', () => ({})],
  ['projectPage', () => ({ search: 'heron', type: 'Jib', status: 'Sewn' })],
  ['rollPage', () => ({})],
  ['rollPage', () => ({ material: 'Dacron', search: 'white' })],
  ['panelPage', () => ({})],
  ['panelPage', () => ({ status: 'Cut' })],
  ['panelPage', () => ({ projectId: job.id })],
  ['panelPage', () => ({ projectId: job.id, status: 'Marked' })],
  ['panelPage', () => ({ cutFromRollId: roll.id })],
  ['statementPage', () => roll.id],
])('%s reads its page straight from an index (%#)', async (query, filter) => {
  const [page] = await plansOf(() => loft.read(query, filter(), PAGE));
  expect(page.filter((step) => step.includes('TEMP B-TREE') || BIG_TABLES.test(step))).toEqual([]);
});

test.each([
  ['dashboard', () => ['2027-01-06'], 7],
  ['projectDetail', () => [job.id], 7],
  ['assembliesOf', () => [job.id], 1],
  ['rollDetail', () => [roll.id], 2],
  ['panelDetail', () => [marked[0]], 1],
  ['panelPage', () => [{ worked: { move: 'cut', day: '2027-01-05' } }, PAGE], 1],
  ['nextPanel', () => [job.id], 2],
  ['rowsToCut', () => [marked.slice(0, 50)], 3],
  ['recentWaste', () => [roll.id], 1],
])('%s scans no large table', async (query, args, most) => {
  const plans = await plansOf(() => loft.read(query, ...args()));
  expect(scansIn(plans)).toEqual([]);
  expect(plans.length).toBeLessThanOrEqual(most);
});

test('a command takes as many statements for twelve panels as for one, and scans no large table', async () => {
  const counts = [];
  for (const count of [1, 12]) {
    const rollId = await loft.addRoll({ length: mm(60_000) });
    const ids = await loft.addPanels(await loft.addProject(), count, { rollId });
    const steps = [];
    for (const command of ['cutPanels', 'revertCuts', 'deletePanels']) {
      const plans = await plansOf(() => loft.must(command, ids));
      expect([command, scansIn(plans)]).toEqual([command, []]);
      steps.push(plans.length);
    }
    counts.push(steps);
  }
  expect(counts[1]).toEqual(counts[0]);
  expect(Math.max(...counts[0])).toBeLessThanOrEqual(25);
});

test('the dashboard and the lists, which are read again after a command, build no select again', async () => {
  const filter = {};
  async function readAll() {
    await loft.read('dashboard', '2027-01-06');
    for (const query of ['projectPage', 'rollPage', 'panelPage']) await loft.read(query, filter, PAGE);
  }
  await readAll();
  const select = jest.spyOn(loft.database.connection.db, 'select');
  await readAll();
  expect(select).not.toHaveBeenCalled();
  await loft.read('panelPage', { status: 'Cut' }, PAGE);
  expect(select).toHaveBeenCalledTimes(1);
});

test('cutting a piece takes as many statements in a plan of forty as in one of four', async () => {
  const counts = [];
  for (const count of [4, 40]) {
    const [rollId, projectId] = [await loft.addRoll({ length: mm(60_000) }), await loft.addProject()];
    await loft.addPanels(projectId, count, { rollId, length: mm(1000) });
    const id = await plan(loft, { projectId }, rollId);
    await loft.must('cutPiece', id, 1);
    const cutting = await plansOf(() => loft.must('cutPiece', id, 2));
    const others = await plansOf(async () => {
      await loft.must('uncutPiece', id, 2);
      await loft.read('planDetail', id);
      await loft.read('rollPlans', rollId);
    });
    expect(scansIn([...cutting, ...others])).toEqual([]);
    counts.push(cutting.length);
  }
  expect(counts[1]).toBe(counts[0]);
  expect(counts[1]).toBeLessThanOrEqual(30);
});
