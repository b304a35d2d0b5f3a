import { and, count, eq, isNull, lte, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { addDays, startOf, weekOf } from '../../domain/days';
import { nm } from '../../domain/lengths';
import type { Day, Settings } from '../../domain/records';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { panelTally, projects, rolls } from '../schema';
import { linesWhere, overbooked } from './lines';
import { withAvailability } from './rolls';

const DUE_SOON_DAYS = 7;
const MOST_DUE = 50;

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

async function workByDay(db: Db, today: Day) {
  const days = weekOf(today);
  const bounds = days.map((day) => [+startOf(day), +startOf(addDays(day, 1))]);
  const counted = (column: string) =>
    sql.raw(`(select count(*) from panels where ${column} >= value ->> 0 and ${column} < value ->> 1)`);
  const counts = await db.all<[number, number]>(
    sql`select ${counted('cut_at')}, ${counted('sewn_at')} from json_each(${JSON.stringify(bounds)}) order by key`,
  );
  return days.map((day, index) => ({ day, cut: counts[index]?.[0] ?? 0, sewn: counts[index]?.[1] ?? 0 }));
}

const overbookedLines = linesWhere(
  () => sql`${rolls.id} in (select roll_id from reservations) and ${overbooked}`,
);

async function jobsShortOfCloth(db: Db) {
  const short = (await overbookedLines(db)).filter((claim) => claim.short);
  return Object.entries(groupBy(short, (claim) => claim.projectId)).map(([id, claims]) => ({
    id,
    name: claims[0]?.projectName ?? '',
    shortfalls: claims.map(({ rollLabel, short, isOffcut }) => ({ rollLabel, short, isOffcut })),
  }));
}

const leastCloth = prepared((db) =>
  db
    .select()
    .from(rolls)
    .where(and(isNull(rolls.archivedAt), eq(rolls.isOffcut, false)))
    .orderBy(rolls.remainingLength)
    .limit(3),
);

const jobsDueBy = prepared((db, day: Param<Day>) =>
  db
    .select({
      id: projects.id,
      name: projects.name,
      type: projects.type,
      dueDate: sql<Day>`${projects.dueDate}`,
    })
    .from(projects)
    .where(and(sql`status <> 'Sewn'`, lte(projects.dueDate, day)))
    .orderBy(projects.dueDate)
    .limit(MOST_DUE),
);

export const dashboard = (today: Day) => async (db: Db, settings: Settings) => {
  // Sent together, since each statement is several trips to the database's thread.
  const [lowestRolls, totals, week, due, short] = await Promise.all([
    leastCloth(db).then((lowest) => withAvailability(db, lowest, settings)),
    loftTotals()(db),
    workByDay(db, today),
    jobsDueBy(db, addDays(today, DUE_SOON_DAYS)),
    jobsShortOfCloth(db),
  ]);
  return { today, ...totals, lowestRolls, week, due, short };
};

export type Dashboard = Awaited<ReturnType<ReturnType<typeof dashboard>>>;
