import { and, desc, eq, getTableColumns, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit/array';
import { NOTHING, toMm, totalOf, type Length } from '../../domain/lengths';
import { MOST_PLANNED } from '../../domain/plans/options';
import { roomForPlan } from '../../domain/plans/room';
import type { Settings } from '../../domain/records';
import type { Shape } from '../../domain/shape';
import { among } from '../bulk';
import type { Db } from '../connection';
import { panels, planPieces, plans, projects, rolls, type Roll } from '../schema';
import { needsOf, PLANNED_AS } from '../settle';
import { withAvailability } from './rolls';

/** The plans that still hold a Marked panel of this project, newest first. */
export const projectPlans = (projectId: string) => (db: Db) =>
  db
    .select({ ...getTableColumns(plans), rollLabel: rolls.label })
    .from(plans)
    .innerJoin(rolls, eq(rolls.id, plans.rollId))
    .where(
      sql`${plans.id} in (select plan_id from panels join plan_pieces using (id)
        where project_id = ${projectId} and status = 'Marked')`,
    )
    .orderBy(desc(plans.createdAt), rolls.sortKey);

/** The plans that hold any of these panels and are not out of date. */
export const plansHolding = (db: Db, panelIds: readonly string[]) =>
  db
    .select({ id: plans.id, length: plans.length, pieceCount: plans.pieceCount })
    .from(plans)
    .where(
      sql`not stale and id in (select plan_id from plan_pieces where ${among(sql`plan_pieces.id`, panelIds)})`,
    );

export type PlanScope =
  { projectId: string } | { planId: string } | { rollId: string } | { panelIds: string[] };

function inScope(scope: PlanScope): SQL {
  if ('projectId' in scope) return eq(panels.projectId, scope.projectId);
  // A finished job's Marked panels wait for nothing.
  if ('rollId' in scope) return sql`${panels.rollId} = ${scope.rollId} and ${projects.status} <> 'Sewn'`;
  return 'planId' in scope ? eq(planPieces.planId, scope.planId) : among(panels.id, scope.panelIds);
}

/**
 * The Marked panels in scope, with the plans and rolls that they are on now. It reads one more panel than can
 * be planned, so that the caller can tell when there are too many.
 */
export const panelsToPlan = (scope: PlanScope) => async (db: Db) => {
  const found = await db
    .select({
      id: panels.id,
      code: panels.code,
      width: panels.width,
      length: panels.length,
      seamAllowance: panels.seamAllowance,
      shape: panels.shape,
      freeToTurn: panels.freeToTurn,
      rollId: panels.rollId,
      projectId: panels.projectId,
      projectName: projects.name,
      planId: planPieces.planId,
    })
    .from(panels)
    .innerJoin(projects, eq(projects.id, panels.projectId))
    .leftJoin(planPieces, eq(planPieces.id, panels.id))
    .where(and(inScope(scope), eq(sql`+${panels.status}`, 'Marked')))
    .orderBy(projects.createdAt, panels.sortKey)
    .limit(MOST_PLANNED + 1);
  const earlier = await db
    .select()
    .from(plans)
    .where(among(plans.id, uniq(found.flatMap(({ planId }) => planId ?? []))))
    .orderBy(desc(plans.createdAt));
  const assigned = await db
    .select()
    .from(rolls)
    .where(among(rolls.id, uniq(found.flatMap(({ rollId }) => rollId ?? []))));
  return { panels: found, earlier, assigned };
};

export type ToPlan = Awaited<ReturnType<ReturnType<typeof panelsToPlan>>>;
export type PanelToPlan = ToPlan['panels'][number];

/**
 * Adds to each roll the length that a plan of these panels may take from it. `newIn` names jobs whose panels
 * are yet to be made.
 */
export async function withRoom(
  db: Db,
  found: Roll[],
  panelIds: string[],
  settings: Settings,
  newIn: string[] = [],
) {
  const jobs = await db
    .selectDistinct({ id: panels.projectId })
    .from(panels)
    .where(among(panels.id, panelIds));
  const own = uniq([...jobs.map(({ id }) => id), ...newIn]);
  const needs = groupBy(await needsOf(db, own, panelIds), (need) => need.rollId);
  return (await withAvailability(db, found, settings)).map((roll) => {
    const forOtherPanels = totalOf(needs[roll.id] ?? [], ({ need }) => need);
    return { ...roll, ...roomForPlan(roll, own, forOtherPanels) };
  });
}

export type RollToPlan = Awaited<ReturnType<typeof withRoom>>[number];

/** Every roll in use that has cloth left, or that one of the panels is waiting on. */
export const rollsToPlan = (panelIds: string[]) => async (db: Db, settings: Settings) => {
  const waitedOn = sql`${rolls.id} in (select roll_id from panels where ${among(sql`id`, panelIds)})`;
  const found = await db
    .select()
    .from(rolls)
    .where(and(isNull(rolls.archivedAt), or(gt(rolls.remainingLength, NOTHING), waitedOn)))
    .orderBy(rolls.sortKey);
  return withRoom(db, found, panelIds, settings);
};

/** Parses the record of a panel's size and shape that `PLANNED_AS` wrote when the plan was saved. */
function asPlanned(text: string) {
  type Stored = [Length, Length, Length, string, string, number, string | null];
  const [width, length, seamAllowance, , , freeToTurn, shape] = JSON.parse(text) as Stored;
  return {
    width,
    length,
    seamAllowance,
    freeToTurn: freeToTurn === 1,
    shape: shape === null ? null : (JSON.parse(shape) as Shape),
  };
}

/** A plan's panels as they were when it was made, each with its place. */
export async function piecesOfPlan(db: Db, planId: string) {
  const pieces = await db
    .select({
      piece: planPieces,
      code: panels.code,
      status: panels.status,
      projectId: panels.projectId,
      projectName: projects.name,
      changed: sql<number>`${planPieces.plannedAs} <> ${PLANNED_AS}`,
    })
    .from(planPieces)
    .innerJoin(panels, eq(panels.id, planPieces.id))
    .innerJoin(projects, eq(projects.id, panels.projectId))
    .where(eq(planPieces.planId, planId))
    .orderBy(projects.createdAt, panels.sortKey);
  return pieces.map(({ piece, changed, ...panel }) => ({
    ...panel,
    ...asPlanned(piece.plannedAs),
    id: piece.id,
    changed: changed === 1,
    placement: { rotation: piece.rotation, x: toMm(piece.along), y: toMm(piece.across) },
  }));
}

export const planDetail = (id: string) => async (db: Db, settings: Settings) => {
  const [plan] = await db.select().from(plans).where(eq(plans.id, id));
  if (!plan) return null;
  const pieces = await piecesOfPlan(db, id);
  const stored = await db.select().from(rolls).where(eq(rolls.id, plan.rollId));
  const panelIds = pieces.map((piece) => piece.id);
  const [roll] = await withRoom(db, stored, panelIds, settings);
  return roll ? { ...plan, roll, pieces } : null;
};

export type PlanDetail = NonNullable<Awaited<ReturnType<ReturnType<typeof planDetail>>>>;
