import { EVERYTHING, openLoft } from '../../../test/loft';
import { rowReader, summarySource } from './summary';

let loft;

beforeAll(async () => {
  loft = await openLoft();
  for (const [name, clientLabel, dueDate, status] of [
    ['Old cover', 'Héron', '2026-03-01', 'Sewn'],
    ['Heron jib', 'Heron', '2026-09-01', 'Sewn'],
    ['Heron main', null, '2027-02-01', 'Measured'],
    ['Bimini', null, null, 'Lofted'],
    ['Awning', 'Mrs Heron', '2027-01-10', 'Lofted'],
    ['Dodger', 'heron yachts', '2027-03-01', 'Lofted'],
  ])
    await loft.must('setProjectStatus', await loft.addProject({ name, clientLabel, dueDate }), status);
  await loft.addAssembly(await loft.addQuote({ name: 'Heron shade' }), {});
});

const listed = async (filter, page = EVERYTHING) =>
  (await loft.read('projectPage', filter, page)).map(({ name }) => name);

test("a search lists the matching names and then the matching clients' jobs, in pages of any size", async () => {
  const all = ['Heron main', 'Heron jib', 'Dodger', 'Awning', 'Old cover'];
  for (let offset = 0; offset <= all.length; offset++)
    for (const limit of [1, 2, 9])
      expect(await listed({ search: ' heron' }, { offset, limit })).toEqual(
        all.slice(offset, offset + limit),
      );
  expect(await listed({ search: 'heron', status: 'Sewn' })).toEqual(['Heron jib', 'Old cover']);
});

test('by due date, open jobs come soonest first, then those with no date, then the latest finished', async () => {
  expect(await listed({ byDue: true })).toEqual([
    'Awning',
    'Heron main',
    'Dodger',
    'Bimini',
    'Heron jib',
    'Old cover',
  ]);
});

test('quotes have a list of their own, and a row has the outline of its assembly', async () => {
  expect(await loft.read('projectPage', { quotes: true }, EVERYTHING)).toMatchObject([
    { name: 'Heron shade', sketch: 'M6 186 186 186 186 96 6 96zM6 96 186 96 186 6 6 6z', pricedOn: null },
  ]);
});

test('exports put a quote last and call it and its panels a quote, and open jobs leave it out', async () => {
  const projectsIn = async (scope) => (await loft.database.read(summarySource(scope))).projects;
  const quote = (await projectsIn('everything')).at(-1);
  const panels = await loft.database.read((db) => rowReader(db, 'everything').panels([quote.id], 0, 9));
  expect([quote, ...panels].map(({ status }) => status)).toEqual(['Quote', 'Quote', 'Quote']);
  expect((await projectsIn('open')).map(({ name }) => name)).toEqual([
    'Dodger',
    'Awning',
    'Bimini',
    'Heron main',
  ]);
});

test.each(
  [{}, { status: 'Measured' }, { quotes: true }].flatMap((filter) => [filter, { ...filter, byDue: true }]),
)('a search with %j reads names and clients in order from an index, and sorts nothing', async (filter) => {
  const statements = [];
  loft.sqlite.onStatement = (source, params) => statements.push({ source, params });
  await listed({ ...filter, search: 'heron' });
  loft.sqlite.onStatement = null;
  expect(statements).toHaveLength(2);
  for (const { source, params } of statements) {
    const steps = loft.sqlite.native
      .prepare(`explain query plan ${source}`)
      .all(...params)
      .map(({ detail }) => detail);
    expect(steps[0]).toMatch(
      filter.byDue ? /INDEX projects_listed_by_due \(is_quote=/ : /INDEX projects_listed \(is_quote=/,
    );
    expect(steps.filter((step) => /^SCAN|TEMP B-TREE|AUTOMATIC/.test(step))).toEqual([]);
  }
});
