import { mm } from '../../domain/lengths';
import { assemblyDraft, EVERYTHING, openLoft, panelDraft } from '../../../test/loft';
import { randomCommand, runAnswering } from '../../../test/randomCommands';
import { seededRandom } from '../../planner/random';
import { checkRecords } from '../queries/check';

let loft, quoteId, rollId, panelId;

beforeEach(async () => {
  loft = await openLoft();
  [quoteId, rollId] = [await loft.addQuote({ name: 'Patio sail' }), await loft.addRoll()];
  [panelId] = await loft.addPanels(quoteId, 2);
});

afterEach(async () => expect(await loft.database.read(checkRecords())).toEqual([]));

const marked = () => loft.dump().panel_tally.find(({ status }) => status === 'Marked').count;
const win = () => loft.must('winQuote', quoteId);

test.each([
  ['assignRoll', () => [[panelId], rollId]],
  ['cutPanels', () => [[panelId]]],
  ['addPanels', () => [quoteId, [panelDraft({ code: 'Q1', rollId })]]],
  ['saveAssembly', () => [assemblyDraft({ projectId: quoteId, rollId })]],
  ['setHold', () => [rollId, quoteId, mm(2000)]],
  ['setProjectStatus', () => [quoteId, 'Measured']],
])('a quote refuses %s', async (command, args) => {
  const before = loft.dump();
  expect(await loft.answering(['yes'], command, ...args())).toMatchObject({
    message: 'Patio sail is only a quote',
  });
  expect(loft.dump()).toEqual(before);
});

test("the tally counts a quote's panels only once it is won, through undo, copying and deleting", async () => {
  const copyId = (await loft.must('duplicateProject', quoteId)).value;
  expect([marked(), (await loft.project(copyId)).isQuote]).toEqual([0, true]);
  await loft.must('deleteProject', copyId);
  await loft.must('undo', (await win()).undoToken);
  expect(marked()).toBe(0);
  expect(await loft.read('projectPage', {}, EVERYTHING)).toEqual([]);

  await win();
  expect(marked()).toBe(2);
  expect(await loft.read('projectPage', {}, EVERYTHING)).toMatchObject([{ status: 'Lofted' }]);
  const { undoToken } = await loft.must('deleteProject', quoteId);
  expect(marked()).toBe(0);
  await loft.must('undo', undoToken);
  expect(marked()).toBe(2);
});

test('a win cannot be undone once a panel has a roll', async () => {
  const { undoToken } = await win();
  await loft.must('assignRoll', [panelId], rollId);
  expect((await loft.run('undo', undoToken)).kind).toBe('refused');
});

test('a project is finished when it becomes Sewn, and no longer when it reopens', async () => {
  await win();
  const finishedAt = async () => (await loft.project(quoteId)).finishedAt;
  await loft.must('setProjectStatus', quoteId, 'Sewn');
  expect(await finishedAt()).toBe(loft.clock.now);
  await loft.answering(['reopen'], 'addPanels', quoteId, [panelDraft({ code: 'Q1' })]);
  expect(await finishedAt()).toBe(null);
});

test('no run of commands gives a quote cloth, or miscounts its panels', async () => {
  const random = seededRandom(3);
  const undoTokens = [];
  let refused = 0;
  for (let step = 0; step < 200; step++) {
    if (step % 20 === 0) await loft.addPanels(await loft.addQuote(), 2);
    const quotes = loft.sqlite.native
      .prepare('select id from projects where is_quote order by created_at')
      .all();
    const command =
      step % 25 === 24 ? ['winQuote', quotes[0]?.id ?? ''] : randomCommand(loft.sqlite, random, undoTokens);
    const { undoToken, message } = await runAnswering(loft.database, command, random);
    if (undoToken) undoTokens.push(undoToken);
    if (message?.endsWith('is only a quote')) refused++;
  }
  const { projects, panels, panel_tally: tally } = loft.dump();
  const isQuoted = (panel) => projects.find(({ id }) => id === panel.project_id).is_quote;
  expect(panels.filter((panel) => isQuoted(panel) && (panel.roll_id || panel.status !== 'Marked'))).toEqual(
    [],
  );
  for (const { status, count } of tally)
    expect(count).toBe(panels.filter((panel) => panel.status === status && !isQuoted(panel)).length);
  expect(refused).toBeGreaterThan(10);
});
