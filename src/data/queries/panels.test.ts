import { mm } from '../../domain/lengths';
import { assemblyDraft, EVERYTHING, openLoft, panelDraft, rectangularPattern } from '../../../test/loft';
import { seedLoft, USUAL } from '../../../test/seededLoft';

let loft;

beforeEach(async () => void (loft = await openLoft()));

async function add(projectId, codes, changes) {
  const drafts = codes.split(',').map((code) => panelDraft({ code, ...changes }));
  return (await loft.must('addPanels', projectId, drafts)).value;
}

const codesOf = (row) => (row.members ?? [row]).map(({ code }) => code).join();
const rows = async (filter = {}, page = EVERYTHING) =>
  (await loft.read('foldedPanelPage', filter, page)).map(codesOf);

describe('folds', () => {
  test('four like panels of one job fold where the first of them stands, and three do not', async () => {
    const [older, newer] = [await loft.addProject(), await loft.addProject()];
    await add(older, 'A1,A2,A3');
    await add(newer, 'P10,P2,P4,P9');
    await add(newer, 'P1,P3,P11', { length: mm(500) });
    const all = ['P1', 'P2,P4,P9,P10', 'P3', 'P11', 'A1', 'A2', 'A3'];
    expect(await rows()).toEqual(all);
    for (let offset = 0; offset <= all.length; offset++)
      expect(await rows({}, { offset, limit: 2 })).toEqual(all.slice(offset, offset + 2));
  });

  const notch = { kind: 'notch', points: [[100, 0]] };
  const patterned = (marks) => ({
    width: mm(1020),
    length: mm(2050),
    shape: { kind: 'pattern', pattern: rectangularPattern(2000, 1000, undefined, marks) },
  });

  test.each([
    ['width', {}, { width: mm(1400) + 1 }],
    ['length', {}, { length: mm(2001) }],
    ['allowance', {}, { seamAllowance: mm(1) }],
    ['grain', {}, { freeToTurn: true }],
    [
      'outline',
      { shape: { kind: 'triangle', square: true } },
      { shape: { kind: 'triangle', square: false } },
    ],
    ['marks', patterned([]), patterned([notch])],
  ])('a panel that differs in its %s stays out', async (_, like, odd) => {
    const job = await loft.addProject();
    await add(job, 'P1,P2,P4,P5', like);
    await add(job, 'P3', odd);
    expect(await rows()).toEqual(['P1,P2,P4,P5', 'P3']);
  });

  test('so does one on another roll or at another status, and a filter folds only what it lists', async () => {
    const ids = await add(await loft.addProject(), 'P1,P2,P3,P4,P5,P6,P7,P8,P9');
    await loft.must('assignRoll', [ids[8]], await loft.addRoll());
    await loft.must('cutPanels', ids.slice(0, 3));
    loft.clock.now = new Date(2027, 5, 1, 12).getTime();
    await loft.must('cutPanels', [ids[3]]);
    expect(await rows()).toEqual(['P1,P2,P3,P4', 'P5,P6,P7,P8', 'P9']);
    expect(await rows({ status: 'Cut' })).toEqual(['P1,P2,P3,P4']);
    expect(await rows({ worked: { move: 'cut', day: '2027-06-01' } })).toEqual(['P4']);
  });

  test("a quote's panels are listed only in the quote", async () => {
    const projectId = await loft.addQuote();
    await add(projectId, 'P1');
    for (const filter of [{}, { search: 'p1' }, { status: 'Marked' }]) {
      expect(await rows(filter)).toEqual([]);
      expect(await loft.read('everyPanel', filter)).toEqual([]);
    }
    expect(await loft.read('foldedPanelPage', { projectId }, EVERYTHING)).toMatchObject([{ inQuote: true }]);
  });
});

describe('one edit for a fold', () => {
  let job, ids;
  const stored = () => loft.dump().panels.map((p) => [p.code, p.length_mm, p.notes, p.roll_id]);

  beforeEach(async () => {
    job = await loft.addProject();
    ids = [...(await add(job, 'P1', { notes: 'Head' })), ...(await add(job, 'P2,P3,P4'))];
  });

  test('changes them all, keeps their codes and notes, reserves their cloth, and can be undone', async () => {
    const [before, rollId] = [stored(), await loft.addRoll()];
    const done = await loft.must('updateLikePanels', ids, job, panelDraft({ length: mm(900), rollId }));
    expect(done.message).toBe('4 panels changed');
    expect(stored()).toEqual(before.map(([code, , notes]) => [code, 900, notes, rollId]));
    expect((await loft.read('rollDetail', rollId)).free).toBe(mm(10_000 - 4 * 900));
    await loft.must('undo', done.undoToken);
    expect(stored()).toEqual(before);
  });

  test('is refused whole for a bad size, a code that is taken, a locked roll or a panel that has changed', async () => {
    const [other, rollId] = [await loft.addProject(), await loft.addRoll()];
    await add(other, 'p3');
    async function refusal(projectId, changes) {
      const before = loft.dump();
      const { message } = await loft.run('updateLikePanels', ids, projectId, panelDraft(changes));
      expect(loft.dump()).toEqual(before);
      return message;
    }
    expect(await refusal(job, { width: 0 })).toMatch(/greater than 0/);
    expect(await refusal(other)).toBe('That project already has a p3');
    await loft.must('cutPanels', ids);
    expect(await refusal(job, { rollId })).toMatch(/keeps its roll/);
    await loft.must('setSewn', [ids[2]], true);
    expect(await refusal(job)).toBe('P1 and P3 are no longer alike');
  });

  test('asks before cut panels grow longer than their cut', async () => {
    const rollId = await loft.addRoll();
    await loft.must('assignRoll', ids, rollId);
    await loft.must('cutPanels', ids);
    const { question } = await loft.run(
      'updateLikePanels',
      ids,
      job,
      panelDraft({ length: mm(2100), rollId }),
    );
    expect(question.message).toMatch(
      /^P1 would take 210 cm, and 200 cm was booked for it. They are already cut/,
    );
  });
});

describe('search', () => {
  let heron;

  beforeEach(async () => {
    const finished = await loft.addProject({ name: 'Tern cover' });
    await add(finished, 'Side 7,P237');
    await loft.answering(['yes'], 'setProjectStatus', finished, 'Sewn');
    heron = await loft.addProject({ name: 'Héron jib' });
    await add(heron, 'P2,P23,P237,Tête,50%,A*[1]');
  });

  test.each([
    [' p237 ', ['P237', 'P237']],
    ['P2', ['P2', 'P23', 'P237']],
    ['tete', ['Tête']],
    ['TÊT', ['Tête']],
    ['side', ['Side 7']],
    ['side 7', ['Side 7']],
    ['heron', ['50%,A*[1],P2,P23,P237,Tête']],
    ['tern 237', ['P237']],
    ['23 heron', ['P23', 'P237']],
    ['%', ['50%']],
    ['*[', ['A*[1]']],
    ['?', []],
    ['tern tete', []],
  ])('“%s” lists %j, and Select all takes the same panels', async (search, found) => {
    expect(await rows({ search })).toEqual(found);
    expect(await loft.read('everyPanel', { search })).toHaveLength(
      found.flatMap((row) => row.split(',')).length,
    );
  });

  test('within a project it goes by the code alone, and hides nothing in a fold', async () => {
    expect(await rows({ projectId: heron, search: 'heron' })).toEqual([]);
    expect(await rows({ projectId: heron, search: '2' })).toEqual(['P2', 'P23', 'P237']);
  });
});

test('a page folds its jobs one at a time, and reaches panels only by a job, a day or a code', async () => {
  await seedLoft(loft.database, { ...USUAL, projects: 20, panels: 400, entries: 0 }, { now: loft.clock.now });
  const [{ id: projectId }] = await loft.read('projectPage', {}, EVERYTHING);
  const worked = { move: 'sewn', day: '2027-01-05' };
  const searches = [{ search: 'p237' }, { search: 'heron 3', status: 'Marked' }, { search: '7', projectId }];
  for (const filter of [{}, { status: 'Cut' }, { projectId }, { worked }, ...searches]) {
    const steps = [];
    loft.sqlite.onStatement = (source, params) =>
      steps.push(...loft.sqlite.native.prepare(`explain query plan ${source}`).all(...params));
    await rows(filter, { offset: 0, limit: 20 });
    const details = steps.map(({ detail }) => detail);
    const reads = details.filter((step) => /^(SCAN|SEARCH) panels\b|AUTOMATIC/.test(step));
    expect(reads.length).toBeGreaterThanOrEqual(3);
    for (const read of reads) expect(read).toMatch(/\((id=|project_id=|sort_key>\? AND|sewn_at>\? AND)/);
    // Sorting the whole list would fold every job before the first row was given.
    expect(steps.filter(({ parent, detail }) => !parent && detail.includes('TEMP B-TREE'))).toEqual([]);
  }
});

test('a new panel counts on from those that were added singly, and not from a maker’s pieces', async () => {
  const projectId = await loft.addProject();
  await loft.must('saveAssembly', assemblyDraft({ projectId }));
  expect((await loft.read('nextPanel', projectId)).code).toBe('P1');
});
