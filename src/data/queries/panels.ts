import { and, desc, eq, getTableColumns, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { addDays, startOf } from '../../domain/days';
import type { Day, PanelStatus } from '../../domain/records';
import { layRows } from '../../domain/rows';
import type { Shape } from '../../domain/shape';
import { codeKey, countUp, nextCode } from '../../domain/text';
import { among } from '../bulk';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { assemblies, cuts, panels, planPieces, plans, projects, rolls } from '../schema';
import type { Query } from '../transaction';
import { paged } from './page';
import { plansHolding } from './plans';

export interface PanelFilter {
  status?: PanelStatus;
  projectId?: string;
  /** Panels that were cut from this roll. */
  cutFromRollId?: string;
  /** Panels that were cut, or sewn, on this day. */
  worked?: { move: 'cut' | 'sewn'; day: Day };
}

const ROW = {
  id: panels.id,
  code: panels.code,
  status: panels.status,
  width: panels.width,
  length: panels.length,
  seamAllowance: panels.seamAllowance,
  // A row draws only the outline, so the rest of a pattern stays in the database.
  shape: sql<Shape | null>`json_replace(${panels.shape}, '$.marks', json('[]'), '$.pattern.marks', json('[]'),
    '$.pattern.edges', json('[]'))`.mapWith(panels.shape) as SQL<Shape | null>,
  projectId: panels.projectId,
  projectName: projects.name,
  rollId: panels.rollId,
  rollLabel: rolls.label,
  rollWidth: rolls.width,
};

function matching({ status, projectId, cutFromRollId, worked }: PanelFilter) {
  const moment = worked?.move === 'sewn' ? panels.sewnAt : panels.cutAt;
  return and(
    eq(panels.projectId, projects.id),
    status && eq(panels.status, status),
    projectId ? eq(projects.id, projectId) : undefined,
    cutFromRollId ? and(eq(panels.rollId, cutFromRollId), isNotNull(panels.cutAt)) : undefined,
    worked && and(gte(moment, +startOf(worked.day)), lt(moment, +startOf(addDays(worked.day, 1)))),
  );
}

/** A cross join fixes the order of the loops, so that an index gives the rows already in order. */
function listed<Fields extends Partial<typeof ROW>>(db: Db, fields: Fields, filter: PanelFilter) {
  const byMoment = filter.cutFromRollId || filter.worked;
  const [outer, inner] = byMoment ? [panels, projects] : [projects, panels];
  const order = filter.cutFromRollId ? [desc(panels.cutAt)] : [desc(projects.createdAt), panels.sortKey];
  return db
    .select(fields as typeof ROW)
    .from(outer)
    .crossJoin(inner)
    .leftJoin(rolls, eq(rolls.id, panels.rollId))
    .where(matching(filter))
    .orderBy(...order);
}

export const panelPage = paged((db, filter: PanelFilter, limit, offset) =>
  listed(db, ROW, filter).limit(limit).offset(offset),
);

export type PanelRow = Awaited<ReturnType<ReturnType<typeof panelPage>>>[number];

export type ChosenPanel = Pick<PanelRow, 'id' | 'status'>;

/** For "Select all". */
export const everyPanel =
  (filter: PanelFilter): Query<ChosenPanel[]> =>
  (db) =>
    listed(db, { id: ROW.id, status: ROW.status }, filter);

const panelWithLinks = prepared((db, id: Param<string>) =>
  db
    .select({
      ...getTableColumns(panels),
      projectName: projects.name,
      rollLabel: rolls.label,
      rollWidth: rolls.width,
      rollArchivedAt: rolls.archivedAt,
      batchId: cuts.batchId,
      batchSize: cuts.batchSize,
      planId: plans.id,
      planStale: plans.stale,
      pieceNumber: planPieces.number,
      pieceState: planPieces.state,
      assemblyName: assemblies.name,
    })
    .from(panels)
    .innerJoin(projects, eq(projects.id, panels.projectId))
    .leftJoin(rolls, eq(rolls.id, panels.rollId))
    .leftJoin(assemblies, eq(assemblies.id, panels.assemblyId))
    .leftJoin(cuts, eq(cuts.panelId, panels.id))
    .leftJoin(planPieces, eq(planPieces.id, panels.id))
    .leftJoin(plans, eq(plans.id, planPieces.planId))
    .where(eq(panels.id, id)),
);

export const panelDetail = (id: string) => async (db: Db) => {
  const [panel] = await panelWithLinks(db, id);
  return panel ?? null;
};

export type PanelDetail = NonNullable<Awaited<ReturnType<ReturnType<typeof panelDetail>>>>;

/** The `codeKey` of every panel in the project. */
export const takenCodes =
  (projectId: string): Query<Set<string>> =>
  async (db) => {
    const codes = await db.select({ code: panels.code }).from(panels).where(eq(panels.projectId, projectId));
    return new Set(codes.map(({ code }) => codeKey(code)));
  };

/** What a new panel of this project starts from. `after` is the code to count on from. */
export const nextPanel =
  (
    projectId: string,
    after?: string,
  ): Query<{ code: string; projectName: string; taken: Set<string> } | null> =>
  async (db, settings) => {
    const [project] = await db
      .select({
        name: projects.name,
        latestCode: sql<string | null>`(select code from panels where project_id = projects.id
          order by panels.created_at desc, sort_key desc limit 1)`,
      })
      .from(projects)
      .where(eq(projects.id, projectId));
    if (!project) return null;
    const taken = await takenCodes(projectId)(db, settings);
    const [code = ''] = countUp(nextCode(after ?? project.latestCode ?? 'P0'), 1, taken);
    return { code, projectName: project.name, taken };
  };

/** The simple rows that these panels would be cut in, roll by roll. */
export const rowsToCut = (panelIds: readonly string[]) => async (db: Db) => {
  const chosen = await db
    .select(ROW)
    .from(panels)
    .innerJoin(projects, eq(projects.id, panels.projectId))
    .leftJoin(rolls, eq(rolls.id, panels.rollId))
    .where(and(among(panels.id, panelIds), eq(sql`+${panels.status}`, 'Marked')))
    .orderBy(projects.createdAt, panels.sortKey);
  const byRoll = groupBy(chosen, (panel) => panel.rollId ?? '');
  const used = await db
    .select()
    .from(rolls)
    .where(among(rolls.id, Object.keys(byRoll)))
    .orderBy(rolls.sortKey);
  return {
    plans: await plansHolding(db, panelIds),
    withoutRoll: byRoll['']?.length ?? 0,
    batches: used.map((roll) => ({ roll, rows: layRows(byRoll[roll.id] ?? [], roll.width) })),
  };
};

export type RowsToCut = Awaited<ReturnType<ReturnType<typeof rowsToCut>>>;

export const widestPanel = (panelIds: readonly string[]) => async (db: Db) => {
  const [widest] = await db
    .select({ width: panels.width, length: panels.length, seamAllowance: panels.seamAllowance })
    .from(panels)
    .where(among(panels.id, panelIds))
    .orderBy(sql`width_nm + 2 * seam_allowance_nm desc`)
    .limit(1);
  return widest;
};

export const statusesOf = (panelIds: readonly string[]) => (db: Db) =>
  db.select({ id: panels.id, status: panels.status }).from(panels).where(among(panels.id, panelIds));
