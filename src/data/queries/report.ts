import { and, between, gte, lt, sql } from 'drizzle-orm';
import { addDays, dayOf, startOf } from '../../domain/days';
import { nm, NM_PER, squareMm } from '../../domain/lengths';
import { daysIn, holdsDay, type Period } from '../../domain/periods';
import type { Day } from '../../domain/records';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { IS_JOB, projects } from '../schema';
import { panelsWorked } from './dashboard';
import { NOT_COUNTED_YET } from './projects';

const DUE_SOON_DAYS = 7;

const JOB = { id: projects.id, name: projects.name, type: projects.type };

const finishedBetween = prepared((db, from: Param<number>, to: Param<number>) =>
  db
    .select({ ...JOB, dueDate: projects.dueDate, finishedAt: sql<number>`${projects.finishedAt}` })
    .from(projects)
    .where(and(gte(projects.finishedAt, from), lt(projects.finishedAt, to)))
    .orderBy(projects.finishedAt),
);

const openAndDueBetween = prepared((db, first: Param<Day>, last: Param<Day>) =>
  db
    .select({ ...JOB, dueDate: sql<Day>`${projects.dueDate}` })
    .from(projects)
    .where(and(IS_JOB, sql`status <> 'Sewn'`, between(projects.dueDate, first, last)))
    .orderBy(projects.dueDate),
);

/**
 * A plan that is cut over days shares its length among its pieces anew at each cut. So a period takes that part of
 * each batch's totals which left the roll in it, and the periods add up to the jobs' own totals.
 */
async function clothBetween(db: Db, from: number, to: number) {
  const taken = sql`total(coalesce(cuts.entry_length_nm, cuts.length_nm))`;
  const [used, recut, recutCount, wasteMm2, areaMm2, ofUnknownWidth] = await db.get<number[]>(sql`
    select total(used * part), total(recut), total(recut_count), total(max(0, waste) * part),
      total(used * part / ${NM_PER.mm} * width_nm / ${NM_PER.mm}), total(width_nm is null)
    from (
      select coalesce(period.taken / ${taken}, 1.0 * period.cut_count / count(*)) as part,
        period.recut, period.recut_count,
        total(cuts.length_nm) filter (where ${NOT_COUNTED_YET}) as used,
        total(cuts.waste_mm2) filter (where ${NOT_COUNTED_YET} and not cuts.spoiled) as waste,
        (select width_nm from rolls where id = cuts.roll_id) as width_nm
      from (
        select batch_id, ${taken} as taken, count(*) as cut_count, total(spoiled) as recut_count,
          total(length_nm) filter (where spoiled and ${NOT_COUNTED_YET}) as recut
        from cuts indexed by cuts_by_day where cut_at >= ${from} and cut_at < ${to} group by batch_id
      ) as period cross join cuts using (batch_id)
      group by batch_id
    )`);
  return {
    used: nm(used ?? 0),
    recut: nm(recut ?? 0),
    recutCount: recutCount ?? 0,
    waste: squareMm(wasteMm2 ?? 0),
    // A deleted roll takes its width with it.
    wasteShare: areaMm2 && !ofUnknownWidth ? (wasteMm2 ?? 0) / areaMm2 : null,
  };
}

/** How a week or a month went. The one that holds today also has every overdue job, and those that are due soon. */
export const report = (period: Period, today: Day) => async (db: Db) => {
  const { first, last } = period;
  const [from, to] = [+startOf(first), +startOf(addDays(last, 1))];
  const soon = addDays(today, DUE_SOON_DAYS);
  const days = daysIn(period);
  const [finished, open, worked, cloth] = await Promise.all([
    finishedBetween(db, from, to),
    holdsDay(period, today)
      ? openAndDueBetween(db, '', soon > last ? soon : last)
      : openAndDueBetween(db, first, last),
    panelsWorked(
      db,
      days.map((day) => [day, day]),
    ),
    clothBetween(db, from, to),
  ]);
  return {
    period,
    finished: finished.map(({ finishedAt, ...job }) => ({ ...job, finishedOn: dayOf(finishedAt) })),
    open,
    days: days.map((day, index) => ({ day, cut: 0, sewn: 0, ...worked[index] })),
    cloth,
  };
};

export type Report = Awaited<ReturnType<ReturnType<typeof report>>>;
