import { sql } from 'drizzle-orm';
import { openLoft } from '../../../test/loft';
import { seedLoft } from '../../../test/seededLoft';
import { rowReader, summarySource } from '../../data/queries/summary';
import { mm } from '../../domain/lengths';
import { buildSummary } from '.';
import { partsOf } from './parts';

const NOW = new Date(2027, 0, 8, 14, 5).getTime();

const pagesOf = (loft, scope, mostLines) =>
  loft.database.read(async (db, settings) => {
    const source = await summarySource(scope)(db, settings);
    const pages = [];
    for (const part of partsOf(source, mostLines)) {
      const page = await buildSummary(source, part, rowReader(db, scope), { now: NOW, currencySymbol: '€' });
      const body = page.html.split('<body>')[1];
      pages.push({ ...page, text: body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ') });
    }
    return pages;
  });

const headingsOf = ({ html }) => [...html.matchAll(/<h3>(.*?)<\/h3>/g)].map(([, name]) => name);

test.each([60, 400, 5000])('in parts of %i lines, every record is in exactly one', async (mostLines) => {
  const loft = await openLoft();
  await seedLoft(loft.database, { projects: 12, rolls: 8, panels: 700, entries: 900, years: 1 });
  const stored = await loft.database.read(async (db) => {
    // Each record gets a mark of its own, which the ledger's triggers would forbid.
    for (const [name] of await db.all(sql`select name from sqlite_schema where type = 'trigger'`))
      await db.run(sql.raw(`drop trigger ${name}`));
    await db.run(sql`update panels set notes = '@p' || rowid`);
    await db.run(sql`update projects set notes = '@j' || rowid`);
    await db.run(sql`update rolls set shelf = '@r' || rowid`);
    await db.run(sql`update yardage_adjustments set note = '@e' || rowid`);
    return db.all(sql`select notes from panels union all select notes from projects
      union all select shelf from rolls union all select note from yardage_adjustments`);
  });
  const pages = await pagesOf(loft, 'everything', mostLines);
  const marks = pages.map(({ text }) => text.match(/@\w+/g));
  expect(stored.length).toBeGreaterThan(1500);
  expect(marks.flat().sort()).toEqual(stored.flat().sort());
  expect(Math.max(...marks.map(({ length }) => length))).toBeLessThan(mostLines);
  expect(pages.length === 1).toBe(mostLines === 5000);
});

test('each part says what it covers, and only the first has the totals', async () => {
  const loft = await openLoft();
  await loft.addPanels(await loft.addProject({ name: 'Big shade' }), 101);
  for (const name of ['Jib', 'Main']) await loft.addProject({ name });
  await loft.addRoll();
  const pages = await pagesOf(loft, 'everything', 100);
  const added = '(added 6 Jan 2027)';
  expect(pages.map(({ text }) => /In this part: (.*?\.) /.exec(text)[1])).toEqual([
    `Projects 1 to 2 of 3, from Main ${added} to Jib ${added}.`,
    `Project 3 of 3: Big shade ${added}, panels 1 to 51 of 101.`,
    `Project 3 of 3: Big shade ${added}, panels 52 to 101 of 101.`,
    'Roll 1 of 1: Dacron 1.',
  ]);
  expect(pages.map(headingsOf)).toEqual([
    ['Main', 'Jib'],
    ['Big shade'],
    ['Big shade, continued'],
    ['Dacron 1'],
  ]);
  expect(pages.map(({ text }) => text.includes('Total panels'))).toEqual([true, false, false, false]);
  expect(pages[2].name).toBe('Sail Loft summary 2027-01-08, part 3 of 4');
  expect(pages[2].text).toContain('part 3 of 4 All records as of 8 Jan 2027, 14:05');
});

test('long notes count towards the size of a part', async () => {
  const loft = await openLoft();
  await loft.addPanels(await loft.addProject(), 10, { notes: 'n'.repeat(4000) });
  expect(await pagesOf(loft, 'everything', 200)).toHaveLength(5);
});

describe('a shorter summary', () => {
  let loft;
  beforeAll(async () => {
    loft = await openLoft();
    const at = (...moment) => (loft.clock.now = new Date(...moment).getTime());
    at(2026, 5, 1);
    const rolls = {};
    for (const label of ['Spent', 'Used', 'Held', 'Idle']) rolls[label] = await loft.addRoll({ label });
    async function cutJob(name, rollId) {
      const id = await loft.addProject({ name });
      const panelId = await loft.addPanel(id, { rollId });
      await loft.must('cutPanels', [panelId]);
      return { id, panelId };
    }
    async function finish({ id, panelId }) {
      await loft.must('setSewn', [panelId], true);
      await loft.must('setProjectStatus', id, 'Sewn');
    }
    await finish(await cutJob('Sewn in June', rolls.Spent));
    const late = await cutJob('Sewn in December', rolls.Spent);
    const halfDone = await cutJob('Half done', rolls.Used);
    await loft.must('setHold', rolls.Held, await loft.addProject({ name: 'Waiting' }), mm(1000));
    at(2026, 10, 30, 23, 59);
    await loft.must('recordUse', rolls.Spent, mm(100), 'Too early');
    at(2026, 11, 1);
    await loft.must('recordUse', rolls.Spent, mm(100), 'In time');
    await finish(late);
    await loft.must('setSewn', [halfDone.panelId], true);
  });

  test('of open jobs has them and their rolls, and no ledger', async () => {
    const [page] = await pagesOf(loft, 'open');
    expect(headingsOf(page)).toEqual(['Waiting', 'Half done', 'Held', 'Used']);
    expect(page.text).not.toContain('Balance');
    expect(page.text).toContain('Rolls in use 4');
    expect(page.name).toBe('Sail Loft summary open jobs 2027-01-08');
  });

  test('of a period has the jobs worked on and the entries made from its first midnight', async () => {
    const [page] = await pagesOf(loft, { since: '2026-12-01' });
    expect(headingsOf(page)).toEqual(['Half done', 'Sewn in December', 'Spent']);
    expect(page.text).toContain('since 1 Dec 2026, as of 8 Jan 2027');
    expect(page.text).toContain('In time');
    expect(page.text).not.toContain('Too early');
  });
});
