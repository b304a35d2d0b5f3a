import { and, eq, sql } from 'drizzle-orm';
import { covers } from '../domain/flaws';
import { excess, minus, NOTHING } from '../domain/lengths';
import { placementOf, sharesOfPieces } from '../domain/plans/pieces';
import { placeOutline } from '../geometry';
import { among, updateAll } from './bulk';
import type { Db } from './connection';
import { prepared } from './prepared';
import { flawsFrom } from './queries/flaws';
import { panels, planPieces, plans, projects, rolls, type Plan, type Roll } from './schema';

/** Everything about a panel that a plan depends on. */
export const PLANNED_AS = sql<string>`json_array(panels.width_nm, panels.length_nm, panels.seam_allowance_nm,
  panels.status, panels.roll_id, panels.free_to_turn, panels.shape)`;

export const changed = (table: string) => sql.raw(`from journal where step = 0 and tbl = '${table}'`);

export const IS_OPEN = sql`plans.state in ('waiting', 'started')`;

export const waitingIn = (planId: string) =>
  and(eq(planPieces.planId, planId), eq(planPieces.state, 'waiting'));

const touchedPlans = prepared((db) =>
  db
    .select({ plan: plans, roll: rolls })
    .from(plans)
    .innerJoin(rolls, eq(rolls.id, plans.rollId))
    .where(
      sql`${IS_OPEN} and plans.id in (
        select plan_id from plan_pieces where id in (select id ${changed('panels')})
        union select plan_id from plan_pieces where id in (select id from panels where status = 'Marked'
          and project_id in (select id ${changed('projects')} and was ->> 'status' <> now ->> 'status'))
        union select was ->> 'plan_id' ${changed('plan_pieces')}
        union select id ${changed('plans')}
        union select id from plans where roll_id in
          (select id ${changed('rolls')} union select now ->> 'roll_id' ${changed('flaws')}))`,
    ),
);

/** Gives plans up. One that has cut something stays as a record of that, and what it took stays taken. */
export async function dropPlans(db: Db, ids: readonly string[]): Promise<void> {
  if (!ids.length) return;
  await db.delete(plans).where(and(among(plans.id, ids), eq(plans.state, 'waiting')));
  await db.delete(planPieces).where(and(among(planPieces.planId, ids), eq(planPieces.state, 'waiting')));
  await db
    .update(plans)
    .set({ state: 'dropped', stale: false, staleNote: null })
    .where(and(among(plans.id, ids), eq(plans.state, 'started')));
}

/** Why a plan cannot be cut where it now lies on its roll, if it cannot. */
async function obstacleTo(db: Db, plan: Plan, roll: Roll): Promise<string | null> {
  if (plan.start !== null && roll.freeEnd > plan.start + plan.charged)
    return `Other cloth was taken from ${roll.label} after it was started.`;
  const flaws = (await flawsFrom(db, plan)).filter(({ along }) => along < plan.length);
  if (!flaws.length) return null;
  const waiting = await db.select().from(planPieces).where(waitingIn(plan.id)).orderBy(planPieces.number);
  const flawed = waiting.find((piece) => {
    const outline = placeOutline(piece.cutLine, placementOf(piece));
    return flaws.some((flaw) => covers(outline, flaw));
  });
  return flawed ? `A flaw lies under piece ${flawed.number}.` : null;
}

async function settlePlan(db: Db, plan: Plan, roll: Roll): Promise<void> {
  const waiting = await db
    .select({
      id: planPieces.id,
      share: planPieces.share,
      areaMm2: planPieces.areaMm2,
      status: panels.status,
      jobStatus: projects.status,
      same: sql<number>`${planPieces.plannedAs} = ${PLANNED_AS}`,
    })
    .from(planPieces)
    .leftJoin(panels, eq(panels.id, planPieces.id))
    .leftJoin(projects, eq(projects.id, panels.projectId))
    .where(waitingIn(plan.id))
    .orderBy(planPieces.number);
  if (!waiting.some(({ status }) => status === 'Marked')) return dropPlans(db, [plan.id]);
  const deleted = waiting.flatMap(({ id, status }) => (status ? [] : id));
  if (deleted.length) await db.delete(planPieces).where(among(planPieces.id, deleted));
  if (plan.stale) return;

  const change = (fields: Partial<Plan>) => db.update(plans).set(fields).where(eq(plans.id, plan.id));
  // Reverting an earlier cut says that it was never made, so this plan began that much nearer.
  if (plan.start !== null && roll.freeEnd < plan.start + plan.charged)
    await change({ start: (plan.start = minus(roll.freeEnd, plan.charged)) });
  const differs =
    plan.rollWidth !== roll.width || plan.oneWay !== roll.oneWay || waiting.some(({ same }) => !same);
  const staleNote = differs ? null : await obstacleTo(db, plan, roll);
  if (differs || staleNote) return void (await change({ stale: true, staleNote }));

  // A plan is cut as a whole, so its open jobs reserve all of it between them.
  const sharing = waiting.filter(({ jobStatus }) => jobStatus !== 'Sewn');
  const shares = sharesOfPieces(excess(plan.length, plan.charged), sharing);
  const shareOf = new Map(sharing.map(({ id }, index) => [id, shares[index]]));
  const moved = waiting.flatMap(({ id, share: was }) => {
    const share = shareOf.get(id) ?? NOTHING;
    return share === was ? [] : { id, share };
  });
  await updateAll(db, planPieces, moved);
}

/** Brings the plans that a command touched into line with their panels, rolls and flaws. */
export async function settlePlans(db: Db): Promise<void> {
  for (const { plan, roll } of await touchedPlans(db)) await settlePlan(db, plan, roll);
}
