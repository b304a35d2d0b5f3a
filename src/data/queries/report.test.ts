import { runInThisContext } from 'node:vm';
import { sumBy } from 'es-toolkit';
import { openLoft, projectDraft } from '../../../test/loft';
import { plan } from '../../../test/plans';
import { randomCommand, runAnswering } from '../../../test/randomCommands';
import { mm } from '../../domain/lengths';
import { formatPeriod, periodOf } from '../../domain/periods';
import { seededRandom } from '../../planner/random';
import { report } from './report';

const HOUR = 3_600_000;

// Jest gives a test a copy of `process.env`, and only the real one sets the time zone.
const { env } = runInThisContext('process');
const usualZone = env.TZ;
afterEach(() => (usualZone ? (env.TZ = usualZone) : delete env.TZ));

const read = (loft, span, day, today = '2027-01-06') =>
  loft.database.read(report(periodOf(span, day), today));
const jobTotal = async (loft, ids, field) =>
  sumBy(await Promise.all(ids.map(loft.project)), ({ cloth }) => cloth[field]);

test.each([
  ['Week', '2027-01-10', '4 – 10 Jan 2027'],
  ['Week', '2027-03-29', '29 Mar – 4 Apr 2027'],
  ['Week', '2027-01-01', '28 Dec 2026 – 3 Jan 2027'],
  ['Month', '2028-02-29', 'Feb 2028'],
])('the %s of %s is %s', (span, day, words) => expect(formatPeriod(periodOf(span, day))).toBe(words));

// Each run crosses a month's end. The clocks change at midnight in Santiago, and by half an hour on Lord Howe.
test.each([
  ['America/Santiago', '2027-08-25'],
  ['America/Santiago', '2027-03-24'],
  ['Australia/Lord_Howe', '2027-09-22'],
  ['Pacific/Kiritimati', '2026-12-21'],
])('weeks and months agree with the ledger and the jobs, in %s from %s', async (timeZone, start) => {
  env.TZ = timeZone;
  const dayAt = new Intl.DateTimeFormat('sv', { timeZone }).format;
  const random = seededRandom(Number(start.slice(-2)));
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const loft = await openLoft();
  loft.clock.now = Date.parse(start);
  const rows = (source) => loft.sqlite.native.prepare(source).all();

  const jobs = [await loft.addProject(), await loft.addProject({ name: 'Jib' })];
  const rolls = [];
  for (const label of ['Planned', 'Loose', 'Doomed']) {
    rolls.push(await loft.addRoll({ label, length: mm(60_000) }));
    for (const job of jobs)
      for (const length of [900, 1300])
        await loft.addPanels(job, 3, { rollId: rolls.at(-1), width: mm(700), length: mm(length) });
  }
  const on = (rollId, status) =>
    rows(`select id from panels where roll_id = '${rollId}' and status = '${status}'`).map(({ id }) => id);
  const planId = await plan(loft, { panelIds: on(rolls[0], 'Marked') }, rolls[0]);
  const piece = (state) =>
    oneOf(rows(`select number from plan_pieces where state = '${state}'`))?.number ?? 1;

  // The oracle is a diary of the ledger's entries, which it keeps when a roll and its ledger are deleted.
  const [takes, seen, moved] = [[], new Set(), { Cut: new Map(), Sewn: new Map() }];
  function writeDiary() {
    const today = dayAt(loft.clock.now);
    for (const entry of rows('select * from yardage_adjustments order by entry_no')) {
      if (seen.has(entry.id)) continue;
      seen.add(entry.id);
      if (entry.reason === 'Cut') takes.push({ day: today, panel: entry.panel_id, length: -entry.delta_nm });
      else takes.findLast(({ panel }) => panel === entry.panel_id).length -= entry.delta_nm;
    }
    for (const { id, status } of rows('select id, status from panels')) {
      if (status === 'Marked') moved.Cut.delete(id);
      else if (!moved[status].has(id)) moved[status].set(id, today);
    }
  }

  const days = new Set();
  for (let step = 0; step < 110; step++) {
    loft.clock.now += Math.floor(random() * 8 * HOUR);
    const rollId = oneOf(rolls.slice(1));
    const command =
      step === 80
        ? ['deleteRoll', rolls[2]]
        : oneOf([
            ['cutPanels', on(rollId, 'Marked').slice(0, oneOf([1, 2, 3]))],
            ['cutPanels', on(rollId, 'Marked').slice(-1)],
            ['revertCuts', on(rollId, 'Cut').slice(-1)],
            ['recutPanels', on(rollId, 'Cut').slice(0, 1)],
            ['setSewn', on(rollId, 'Cut').slice(0, 1), true],
            ['cutPiece', planId, piece('waiting')],
            ['cutPiece', planId, piece('waiting')],
            [oneOf(['uncutPiece', 'spoilPiece']), planId, piece('cut')],
          ]);
    await runAnswering(loft.database, command, random);
    writeDiary();
    days.add(dayAt(loft.clock.now));
  }
  expect(rows('select id from rolls')).toHaveLength(2);

  for (const span of ['Week', 'Month']) {
    const reports = [];
    for (const day of days)
      if (reports.at(-1)?.period.last >= day) continue;
      else reports.push(await read(loft, span, day));
    expect(reports.length).toBeGreaterThan(1);
    for (const { period, cloth, days: worked } of reports) {
      const within = takes.filter(({ day }) => period.first <= day && day <= period.last);
      expect([period, cloth.used]).toEqual([period, sumBy(within, ({ length }) => length)]);
      const countOn = (status, day) => [...moved[status].values()].filter((each) => each === day).length;
      expect(worked).toEqual(
        worked.map(({ day }) => ({ day, cut: countOn('Cut', day), sewn: countOn('Sewn', day) })),
      );
    }
    const total = (figure) => sumBy(reports, ({ cloth }) => Number(cloth[figure]));
    expect(
      sumBy(
        reports.flatMap((each) => each.days),
        ({ cut }) => cut,
      ),
    ).toBe(moved.Cut.size);
    expect(total('used')).toBe(await jobTotal(loft, jobs, 'used'));
    expect(total('recut')).toBe(await jobTotal(loft, jobs, 'spoiled'));
    expect(total('recut')).toBeGreaterThan(0);
    // What was used is panels, waste and recuts, and nothing else.
    const panelsMm2 = sumBy(
      rows('select * from panels where cut_at'),
      (each) => each.width_mm * each.length_mm,
    );
    expect(total('waste') / 1e12).toBeCloseTo(
      (1500 * (total('used') - total('recut'))) / 1e6 - panelsMm2,
      -2,
    );
  }
});

test.each([
  ['America/New_York', '2027-11-07T23:30-05:00', '2027-11-07', '2027-11-08'],
  ['America/New_York', '2027-03-15T00:30-04:00', '2027-03-15', '2027-03-14'],
  ['America/Santiago', '2027-09-06T00:30-03:00', '2027-09-06', '2027-09-05'],
])(
  'in %s, work at %s stays in its own week when the clocks change',
  async (timeZone, moment, day, beside) => {
    env.TZ = timeZone;
    const loft = await openLoft();
    loft.clock.now = Date.parse(moment);
    const job = await loft.addProject();
    await loft.must('cutPanels', [await loft.addPanel(job, { rollId: await loft.addRoll() })]);
    await loft.must('setProjectStatus', job, 'Sewn');
    async function figures(of) {
      const { days, cloth, finished } = await read(loft, 'Week', of);
      return [days.filter(({ cut }) => cut), cloth.used, finished.map(({ finishedOn }) => finishedOn)];
    }
    expect(await figures(day)).toEqual([[{ day, cut: 1, sewn: 0 }], mm(2000), [day]]);
    expect(await figures(beside)).toEqual([[], 0, []]);
  },
);

test('the weeks add up to the jobs among every other command, offcuts and deletions included', async () => {
  const random = seededRandom(7);
  const loft = await openLoft();
  for (let step = 1; step <= 300; step++) {
    loft.clock.now += HOUR;
    await runAnswering(loft.database, randomCommand(loft.sqlite, random), random);
    if (step % 20) continue;
    const weeks = await Promise.all(['04', '11', '18'].map((day) => read(loft, 'Week', `2027-01-${day}`)));
    const ids = loft.dump().projects.map(({ id }) => id);
    expect(sumBy(weeks, ({ cloth }) => cloth.used)).toBe(await jobTotal(loft, ids, 'used'));
  }
});

test('waste is a share of the cloth used while its rolls are known, and always an area', async () => {
  const loft = await openLoft();
  const rollId = await loft.addRoll();
  await loft.must('cutPanels', [await loft.addPanel(await loft.addProject(), { rollId, width: mm(1200) })]);
  const cloth = { used: mm(2000), waste: 600_000_000_000_000_000n, recut: 0, recutCount: 0 };
  expect((await read(loft, 'Week', '2027-01-06')).cloth).toEqual({ ...cloth, wasteShare: 0.2 });
  await loft.must('deleteRoll', rollId);
  expect((await read(loft, 'Week', '2027-01-06')).cloth).toEqual({ ...cloth, wasteShare: null });
});

test('a job is in the week that it was finished or is due, and a quote is in no figure', async () => {
  const loft = await openLoft();
  const add = (name, dueDate) => loft.addProject({ name, dueDate });
  await loft.must('setProjectStatus', await add('Done late', '2026-12-30'), 'Sewn');
  await add('Overdue', '2026-12-29');
  await add('Soon', '2027-01-13');
  await add('Later', '2027-01-14');
  const before = await loft.read('dashboard', '2027-01-06');
  const quote = projectDraft({ name: 'Quote', dueDate: '2027-01-05', luff: mm(9000) });
  await loft.addPanels((await loft.must('addProject', quote, { isQuote: true })).value, 2);

  async function names(day) {
    const { finished, open } = await read(loft, 'Week', day);
    return [finished, open].map((jobs) => jobs.map(({ name }) => name));
  }
  expect(await names('2026-12-30')).toEqual([[], ['Overdue']]);
  expect(await names('2027-01-06')).toEqual([['Done late'], ['Overdue', 'Soon']]);
  expect(await names('2027-01-11')).toEqual([[], ['Soon', 'Later']]);
  expect(before).toMatchObject({ lateJobs: 1, totalProjects: 4 });
  expect(await loft.read('dashboard', '2027-01-06')).toEqual(before);
});
