import { and, count, eq, isNull, lt, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { addDays, startOf, weekOf } from '../../domain/days';
import { nm } from '../../domain/lengths';
import type { Day, Settings } from '../../domain/records';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { IS_JOB, panelTally, projects, rolls } from '../schema';
import { linesWhere, overbooked } from './lines';
import { withAvailability } from './rolls';

const panelsByStatus = prepared((db) => db.select().from(panelTally));

const jobsByStatus = prepared((db) =>
  db
    .select({
      status: projects.status,
      count: count(),
      luffCount: count(projects.luff),
      luffTotal: sql<number>`total(${projects.luff})`,
    })
    .from(projects)
    .where(IS_JOB)
    .groupBy(projects.status),
);

export const loftTotals = () => async (db: Db) => {
  const [tally, jobs] = await Promise.all([panelsByStatus(db), jobsByStatus(db)]);
  const byStatus = (rows: { status: string; count: number }[]) =>
    Object.fromEntries(rows.map((row) => [row.status, row.count]));
  const luffCount = sumBy(jobs, (row) => row.luffCount);
  return {
    totalPanels: sumBy(tally, (row) => row.count),
    panels: { Marked: 0, Cut: 0, Sewn: 0, ...byStatus(tally) },
    totalProjects: sumBy(jobs, (row) => row.count),
    projects: { Lofted: 0, Measured: 0, Sewn: 0, ...byStatus(jobs) },
    averageLuff: luffCount ? nm(sumBy(jobs, (row) => row.luffTotal) / luffCount) : null,
  };
};

/** How many panels were cut, and how many sewn, in each run of days. */
export async function panelsWorked(db: Db, runs: [first: Day, last: Day][]) {
  const bounds = runs.map(([first, last]) => [+startOf(first), +startOf(addDays(last, 1))]);
  const counted = (column: string) =>
    sql.raw(`(select count(*) from panels where ${column} >= value ->> 0 and ${column} < value ->> 1)`);
  const counts = await db.all<[number, number]>(
    sql`select ${counted('cut_at')}, ${counted('sewn_at')} from json_each(${JSON.stringify(bounds)}) order by key`,
  );
  return counts.map(([cut, sewn]) => ({ cut, sewn }));
}

const overbookedLines = linesWhere(
  () => sql`${rolls.id} in (select roll_id from reservations) and ${overbooked}`,
);

const leastCloth = prepared((db) =>
  db
    .select()
    .from(rolls)
    .where(and(isNull(rolls.archivedAt), eq(rolls.isOffcut, false)))
    .orderBy(rolls.remainingLength)
    .limit(3),
);

const jobsDueBefore = prepared((db, day: Param<Day>) =>
  db
    .select({ count: count() })
    .from(projects)
    .where(and(IS_JOB, sql`status <> 'Sewn'`, lt(projects.dueDate, day))),
);

export const dashboard = (today: Day) => async (db: Db, settings: Settings) => {
  const [monday = today] = weekOf(today);
  // Sent together, since each statement is several trips to the database's thread.
  const [lowestRolls, totals, [week], [late], claims] = await Promise.all([
    leastCloth(db).then((lowest) => withAvailability(db, lowest, settings)),
    loftTotals()(db),
    panelsWorked(db, [[monday, addDays(monday, 6)]]),
    jobsDueBefore(db, today),
    overbookedLines(db),
  ]);
  const lacking = claims.filter(({ short }) => short);
  return {
    ...totals,
    lowestRolls,
    week: { cut: 0, sewn: 0, ...week },
    lateJobs: late?.count ?? 0,
    shortJobs: uniqBy(lacking, ({ projectId }) => projectId).length,
  };
};

export type Dashboard = Awaited<ReturnType<ReturnType<typeof dashboard>>>;
