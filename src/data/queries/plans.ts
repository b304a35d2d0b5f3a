import { and, desc, eq, getTableColumns, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit/array';
import { excess, NOTHING, totalOf, type Length } from '../../domain/lengths';
import { quotedPlacesOf } from '../../domain/estimates';
import { flawInMm, flawsIn } from '../../domain/flaws';
import { MOST_PLANNED } from '../../domain/plans/options';
import { placementOf } from '../../domain/plans/pieces';
import { roomForPlan } from '../../domain/plans/room';
import type { Settings } from '../../domain/records';
import type { Shape } from '../../domain/shape';
import { among } from '../bulk';
import type { Db } from '../connection';
import { estimates, panels, planPieces, plans, projects, rolls, type Roll } from '../schema';
import { needsOf } from '../settle';
import { IS_OPEN, PLANNED_AS } from '../settlePlans';
import { flawsFrom, flawsOnRolls } from './flaws';
import { withAvailability } from './rolls';

/** Plans that are still to be cut come first, and then the newest. */
const plansWhere = (db: Db, condition: SQL) =>
  db
    .select({
      ...getTableColumns(plans),
      rollLabel: rolls.label,
      jobs: sql`(select json_group_array(distinct coalesce(projects.name, project_name)) from plan_pieces
        left join panels on panels.id = plan_pieces.id left join projects on projects.id = panels.project_id
        where plan_id = plans.id)`.mapWith((names: string) => JSON.parse(names) as string[]),
      piecesLeft: sql<number>`(select count(*) from plan_pieces where plan_id = plans.id and plan_pieces.state = 'waiting')`,
    })
    .from(plans)
    .innerJoin(rolls, eq(rolls.id, plans.rollId))
    .where(condition)
    .orderBy(desc(IS_OPEN), desc(plans.createdAt), rolls.sortKey);

/** The plans that hold a Marked panel of this project, or that one was cut from. */
export const projectPlans = (projectId: string) => (db: Db) =>
  plansWhere(
    db,
    sql`${plans.id} in (select plan_id from panels join plan_pieces using (id)
      where panels.project_id = ${projectId} and (status = 'Marked' or plan_pieces.state = 'cut'))`,
  );

const RECENT_PLANS = 3;

/** The plans that wait on this roll, and the latest that were cut from it. */
export const rollPlans = (rollId: string) => (db: Db) =>
  plansWhere(
    db,
    sql`plans.roll_id = ${rollId} and (${IS_OPEN} or plans.id in (select id from plans where roll_id = ${rollId}
      and not ${IS_OPEN} order by worked_at desc limit ${RECENT_PLANS}))`,
  );

export type PlanRow = Awaited<ReturnType<typeof plansWhere>>[number];

/** The plans that hold any of these Marked panels and are not out of date. */
export const plansHolding = (db: Db, panelIds: readonly string[]) =>
  db
    .select({ id: plans.id, length: plans.length, charged: plans.charged, pieceCount: plans.pieceCount })
    .from(plans)
    .where(
      sql`not stale and id in
        (select plan_id from plan_pieces where plan_pieces.state = 'waiting' and ${among(sql`plan_pieces.id`, panelIds)})`,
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
  const priced = await db
    .select()
    .from(estimates)
    .where(among(estimates.id, uniq(found.map(({ projectId }) => projectId))));
  const places = new Map(priced.map((each) => [each.id, quotedPlacesOf(each)]));
  const quotedAt = ({ projectId, code }: (typeof found)[number]) => places.get(projectId)?.(code);
  return { panels: found.map((panel) => ({ ...panel, quoted: quotedAt(panel) })), earlier, assigned };
};

export type ToPlan = Awaited<ReturnType<ReturnType<typeof panelsToPlan>>>;
export type PanelToPlan = ToPlan['panels'][number];

/**
 * Adds to each roll the length that a plan of these panels may take from it, and its flaws. `newIn` names jobs whose panels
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
  const flaws = groupBy(
    await flawsOnRolls(
      db,
      found.map(({ id }) => id),
    ),
    (flaw) => flaw.rollId,
  );
  return (await withAvailability(db, found, settings)).map((roll) => {
    const forOtherPanels = totalOf(needs[roll.id] ?? [], ({ need }) => need);
    return { ...roll, flaws: flaws[roll.id] ?? [], ...roomForPlan(roll, own, forOtherPanels) };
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
export function asPlanned(text: string) {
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

/**
 * A plan's pieces by number, each with its panel as it was planned, so `patternOf(piece)` gives its pattern.
 * A piece that is spoiled, or whose panel was deleted, has no `panelId` or `status`.
 */
export async function piecesOfPlan(db: Db, planId: string) {
  const pieces = await db
    .select({
      piece: planPieces,
      panelId: panels.id,
      code: panels.code,
      status: panels.status,
      projectId: panels.projectId,
      projectName: projects.name,
      changed: sql<number>`${planPieces.plannedAs} <> ${PLANNED_AS}`,
    })
    .from(planPieces)
    .leftJoin(panels, eq(panels.id, planPieces.id))
    .leftJoin(projects, eq(projects.id, panels.projectId))
    .where(eq(planPieces.planId, planId))
    .orderBy(planPieces.number);
  const latest = pieces.reduce((turn, { piece }) => Math.max(turn, piece.turn ?? 0), 0);
  return pieces.map(({ piece, changed, panelId, status, ...now }) => ({
    ...asPlanned(piece.plannedAs),
    id: piece.id,
    panelId,
    status,
    code: now.code ?? piece.code,
    projectId: now.projectId ?? piece.projectId,
    projectName: now.projectName ?? piece.projectName,
    number: piece.number,
    state: piece.state,
    /** As drawn. `placement` puts it on the cloth. */
    cutLine: piece.cutLine,
    placement: placementOf(piece),
    /** How far into the plan the roll is charged once it is cut. */
    reach: piece.reach,
    /** Its place in the order of cutting. Pieces that were cut together have the same turn. */
    turn: piece.turn,
    /** Only the latest cut can go back. */
    isLatest: piece.state === 'cut' && piece.turn === latest,
    /** Its panel is no longer as it was planned. */
    changed: piece.state === 'waiting' && changed === 1,
  }));
}

/**
 * A plan in any `state`, with its roll and pieces. `charged` is what it has taken from the roll, and `toTake` what it
 * has yet to. `flaws` are in millimetres from the plan's start, as the placements are.
 */
export const planDetail = (id: string) => async (db: Db, settings: Settings) => {
  const [plan] = await db.select().from(plans).where(eq(plans.id, id));
  if (!plan) return null;
  const [pieces, flaws, stored] = await Promise.all([
    piecesOfPlan(db, id),
    flawsFrom(db, plan),
    db.select().from(rolls).where(eq(rolls.id, plan.rollId)),
  ]);
  const waiting = pieces.flatMap((piece) => (piece.state === 'waiting' ? piece.id : []));
  const [roll] = await withRoom(db, stored, waiting, settings);
  const toTake = waiting.length ? excess(plan.length, plan.charged) : NOTHING;
  return roll ? { ...plan, toTake, roll, pieces, flaws: flawsIn(flaws, plan.length).map(flawInMm) } : null;
};

export type PlanDetail = NonNullable<Awaited<ReturnType<ReturnType<typeof planDetail>>>>;
