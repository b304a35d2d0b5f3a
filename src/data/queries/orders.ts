import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { groupBy, uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { Length } from '../../domain/lengths';
import { ordersFor } from '../../domain/orders';
import type { Settings } from '../../domain/records';
import { among } from '../bulk';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { estimates, IS_JOB, panels, planPieces, projects, rolls } from '../schema';
import { flawsOnRolls } from './flaws';
import { linesOnRolls } from './lines';

const parents = alias(rolls, 'parent');

/** An offcut may have been kept from another offcut. */
const FIRST_PARENT = sql`(with recursive lineage(id, next) as (
    select null, rolls.parent_roll_id
    union all select up.id, up.parent_roll_id from lineage join rolls as up on up.id = next
  ) select id from lineage where next is null)`;

const RESERVED = sql`(select total(reserved_nm) from reservations where roll_id = wanting.id)`;

/** The rolls with little or nothing free or with a flaw in what is reserved, and every other roll of their materials. */
const rollsInQuestion = prepared((db, threshold: Param<Length>) =>
  db
    .select({ roll: rolls, parent: { id: parents.id, label: parents.label, width: parents.width } })
    .from(rolls)
    .leftJoin(parents, eq(parents.id, FIRST_PARENT))
    .where(
      and(
        isNull(rolls.archivedAt),
        sql`${rolls.material} in (select material from rolls as wanting
          where archived_at is null and (remaining_length_nm - ${RESERVED} < iif(is_offcut, 0, ${threshold})
            or exists (select 1 from flaws where roll_id = wanting.id and along_nm + length_nm > free_end_nm
              and max(0, along_nm - free_end_nm) < ${RESERVED})))`,
      ),
    )
    .orderBy(rolls.material, rolls.isOffcut, rolls.sortKey),
);

const panelsWaitingOn = prepared((db, rollIds: Param<readonly string[]>) =>
  db
    .select({
      rollId: sql<string>`${panels.rollId}`,
      projectId: panels.projectId,
      width: panels.width,
      length: panels.length,
      seamAllowance: panels.seamAllowance,
      isShaped: sql`${panels.shape} is not null`.mapWith(Boolean),
      piece: pick(planPieces, ['planId', 'share', 'reach', 'rotation']),
    })
    .from(panels)
    .leftJoin(
      planPieces,
      and(eq(planPieces.id, panels.id), sql`not (select stale from plans where plans.id = plan_id)`),
    )
    .where(and(among(panels.rollId, rollIds), isNull(panels.cutAt))),
);

const TOO_WIDE = sql`iif(free_to_turn, min(panels.width_nm, panels.length_nm), panels.width_nm) + 2 * seam_allowance_nm
  > (select rolls.width_nm from rolls where rolls.id = roll_id)`;

const jobsWithoutRoll = prepared((db) => {
  const uncounted = sql`from panels indexed by panels_by_status
    where project_id = projects.id and panels.status = 'Marked' and (roll_id is null or ${TOO_WIDE})`;
  return db
    .select({
      id: projects.id,
      name: projects.name,
      panelCount: sql<number>`(select count(*) ${uncounted})`,
      tooWide: sql<number>`(select count(roll_id) ${uncounted})`,
      quoted: estimates.cloths,
    })
    .from(projects)
    .leftJoin(estimates, eq(estimates.id, projects.id))
    .where(and(IS_JOB, sql`projects.status in ('Lofted', 'Measured')`, sql`exists (select 1 ${uncounted})`))
    .orderBy(sql`due_date is null`, projects.dueDate, projects.createdAt);
});

export const orderList = () => async (db: Db, settings: Settings) => {
  const [found, withoutRoll] = await Promise.all([
    rollsInQuestion(db, settings.lowThreshold),
    jobsWithoutRoll(db),
  ]);
  const ids = found.map(({ roll }) => roll.id);
  const [claims, flaws] = await Promise.all([linesOnRolls(db, ids), flawsOnRolls(db, ids)]);
  const byRoll = <Row extends { rollId: string }>(rows: Row[]) => groupBy(rows, ({ rollId }) => rollId);
  const [lineOn, flawsOn] = [byRoll(claims), byRoll(flaws)];
  const inDoubt = uniq(claims.flatMap(({ rollId, short }) => (short || flawsOn[rollId] ? rollId : [])));
  const waitingOn = byRoll(await panelsWaitingOn(db, inDoubt));
  const stock = found.map(({ roll, parent }) => ({
    ...roll,
    parent,
    line: lineOn[roll.id] ?? [],
    flaws: flawsOn[roll.id] ?? [],
    waiting: waitingOn[roll.id] ?? [],
  }));
  return { ...ordersFor(stock, settings), withoutRoll };
};

export type OrderList = Awaited<ReturnType<ReturnType<typeof orderList>>>;
