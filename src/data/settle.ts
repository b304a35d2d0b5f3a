import { and, count, eq, isNotNull, ne, not, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { excess, longer, NOTHING, plus, totalOf, type Length } from '../domain/lengths';
import { layRows, lengthOfRows } from '../domain/rows';
import { among, insertAll, updateAll } from './bulk';
import type { Db } from './connection';
import { prepared, type Param } from './prepared';
import { refuseWorkOnQuotes } from './quoteRule';
import { panels, planPieces, plans, projects, reservations, rolls, type Reservation } from './schema';
import { changed, settlePlans } from './settlePlans';
import { warnOfShortfalls } from './shortfalls';
import type { Transaction } from './transaction';

// After every command, plans and reservations are brought into line with the rows that it changed.

export const reservationId = (rollId: string, projectId: string) => `${rollId}/${projectId}`;

const TOUCHED_PROJECTS = sql`
  select project_id, (select is_quote from projects where id = project_id) from (
    select was ->> 'project_id' as project_id from journal where step = 0 and tbl in ('panels', 'cuts', 'reservations')
    union select now ->> 'project_id' from journal where step = 0 and tbl in ('panels', 'cuts', 'reservations')
    union select id ${changed('projects')}
    union select project_id from panels where id in (select id ${changed('plan_pieces')})
    union select project_id from panels where id in
      (select id from plan_pieces where plan_id in (select id ${changed('plans')}))
    union select project_id from reservations where roll_id in
      (select id ${changed('rolls')} and was ->> 'width_nm' <> now ->> 'width_nm')
  ) where project_id is not null`;

const sizesWaiting = prepared(
  (db, projectIds: Param<readonly string[]>, leaving: Param<readonly string[]>) => {
    const broken = sql`select plan_id from plan_pieces where ${among(sql`id`, leaving)}`;
    const planned = sql<number>`coalesce(not ${plans.stale} and ${plans.id} not in (${broken}), 0)`;
    return db
      .select({
        projectId: panels.projectId,
        rollId: rolls.id,
        rollWidth: rolls.width,
        width: panels.width,
        length: panels.length,
        seamAllowance: panels.seamAllowance,
        planned,
        count: count(),
        share: sql<Length>`total(${planPieces.share})`,
      })
      .from(projects)
      .crossJoin(panels)
      .innerJoin(rolls, eq(rolls.id, panels.rollId))
      .leftJoin(planPieces, eq(planPieces.id, panels.id))
      .leftJoin(plans, eq(plans.id, planPieces.planId))
      .where(
        and(
          among(projects.id, projectIds),
          ne(projects.status, 'Sewn'),
          eq(panels.projectId, projects.id),
          eq(panels.status, 'Marked'),
          isNotNull(panels.rollId),
          not(among(panels.id, leaving)),
        ),
      )
      .groupBy(panels.projectId, rolls.id, panels.width, panels.length, panels.seamAllowance, planned);
  },
);

/**
 * What the Marked panels of open jobs need from each roll: their plan's share, or else simple rows.
 * With `leaving`, it is what they would need once those panels had left their rolls and plans.
 */
export async function needsOf(db: Db, projectIds: string[], leaving: string[] = []) {
  const groups = await sizesWaiting(db, projectIds, leaving);
  const byReservation = groupBy(groups, ({ rollId, projectId }) => reservationId(rollId, projectId));
  return Object.entries(byReservation).flatMap(([id, sizes]) => {
    const [first] = sizes;
    if (!first) return [];
    const loose = sizes.flatMap((size) => (size.planned ? [] : Array<typeof size>(size.count).fill(size)));
    const inRows = lengthOfRows(layRows(loose, first.rollWidth));
    const need = plus(
      inRows,
      totalOf(sizes, (size) => (size.planned ? size.share : NOTHING)),
    );
    return [{ id, rollId: first.rollId, projectId: first.projectId, need }];
  });
}

/** The stored reservations of these jobs, with what each job has cut since its hold. */
export const storedReservations = prepared((db, projectIds: Param<readonly string[]>) =>
  db
    .select({
      stored: reservations,
      open: sql<number>`${projects.status} <> 'Sewn'`,
      hasCut: sql<number>`exists (select 1 from cuts indexed by cuts_by_project
        where cuts.project_id = reservations.project_id and cuts.roll_id = reservations.roll_id)`,
      // Of a plan that was started before the hold, only what has left the roll since then counts.
      used: sql<Length>`iif(hold_nm, (select total(iif(entry_length_nm is not null and exists (select 1 from cuts as earlier
          where earlier.batch_id = cuts.batch_id and earlier.entry_no <= hold_after_entry), entry_length_nm, length_nm))
        from cuts indexed by cuts_by_project
        where cuts.project_id = reservations.project_id and cuts.roll_id = reservations.roll_id
          and cuts.entry_no > hold_after_entry), 0)`,
    })
    .from(reservations)
    .innerJoin(projects, eq(projects.id, reservations.projectId))
    .where(among(reservations.projectId, projectIds)),
);

export function reservedFor(need: Length, hold: Length, used: Length) {
  const holdLeft = excess(hold, used);
  return { holdLeft, reserved: longer(need, holdLeft) };
}

export async function settleReservations(
  { db, now, keepsPlaces }: Pick<Transaction, 'db' | 'now' | 'keepsPlaces'>,
  projectIds: string[],
): Promise<void> {
  const needs = new Map((await needsOf(db, projectIds)).map((need) => [need.id, need]));
  const released: string[] = [];
  const changes: { row: Reservation; was: Length; isNew: boolean }[] = [];

  for (const { stored, open, hasCut, used } of await storedReservations(db, projectIds)) {
    const need = needs.get(stored.id)?.need;
    needs.delete(stored.id);
    const row = { ...stored, ...reservedFor(need ?? NOTHING, stored.hold, used) };
    // A claim that has been cut stays, at 0, since reverting a cut gives back its place and its hold.
    if (!open || (need === undefined && !stored.hold && !hasCut)) released.push(stored.id);
    else if (!isEqual(row, stored)) changes.push({ row, was: stored.reserved, isNew: false });
  }
  for (const { need, ...ids } of needs.values()) {
    const row = {
      ...ids,
      place: 0,
      hold: NOTHING,
      holdAfterEntry: 0,
      ...reservedFor(need, NOTHING, NOTHING),
    };
    changes.push({ row, was: NOTHING, isNew: true });
  }

  const joining = changes.filter(({ was, isNew }) => isNew || (was === 0 && !keepsPlaces));
  if (joining.length) {
    const rollIds = joining.map(({ row }) => row.rollId);
    const [last] = await db.get<[number | null]>(
      sql`select max(place) from reservations where ${among(reservations.rollId, rollIds)}`,
    );
    // Starting from the clock keeps a place unused after its job leaves, should undo bring the job back.
    joining.forEach(({ row }, index) => (row.place = Math.max(now, (last ?? 0) + 1) + index));
  }

  const rowsWhere = (isNew: boolean) =>
    changes.filter((change) => change.isNew === isNew).map(({ row }) => row);
  if (released.length) await db.delete(reservations).where(among(reservations.id, released));
  await insertAll(db, reservations, rowsWhere(true));
  await updateAll(db, reservations, rowsWhere(false));
}

export async function settle(tx: Transaction): Promise<void> {
  await settlePlans(tx.db);
  const touched = await tx.db.all<[id: string, isQuote: number | null]>(TOUCHED_PROJECTS);
  const projectIds = touched.map(([id]) => id);
  if (touched.some(([, isQuote]) => isQuote)) await refuseWorkOnQuotes(tx, projectIds);
  if (projectIds.length) await settleReservations(tx, projectIds);
  await warnOfShortfalls(tx);
}
