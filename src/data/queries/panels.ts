import { and, desc, eq, getTableColumns, gte, isNotNull, lt, not, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { addDays, startOf } from '../../domain/days';
import { LEAST_FOLD } from '../../domain/folds';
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
import { searchFor } from './panelSearch';
import { plansHolding } from './plans';

export interface PanelFilter {
  status?: PanelStatus;
  projectId?: string;
  /** Panels that were cut from this roll. */
  cutFromRollId?: string;
  /** Panels that were cut, or sewn, on this day. */
  worked?: { move: 'cut' | 'sewn'; day: Day };
  /** Words from the code or the job's name. Within one project, from the code alone. */
  search?: string;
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
  inQuote: projects.isQuote,
  rollId: panels.rollId,
  rollLabel: rolls.label,
  rollWidth: rolls.width,
};

/** The filter, as a condition on the jobs and one on the panels of each. A quote is listed only by itself. */
function matching({ status, projectId, cutFromRollId, worked, search }: PanelFilter) {
  const found = searchFor(search);
  const moment = worked?.move === 'sewn' ? panels.sewnAt : panels.cutAt;
  const onDay =
    worked && and(gte(moment, +startOf(worked.day)), lt(moment, +startOf(addDays(worked.day, 1))));
  return {
    jobs: projectId
      ? eq(projects.id, projectId)
      : and(
          not(projects.isQuote),
          onDay && sql`+${projects.id} in (select project_id from ${panels} where ${onDay})`,
          found?.jobs,
        ),
    within: and(
      eq(panels.projectId, projects.id),
      status && eq(panels.status, status),
      cutFromRollId ? and(eq(panels.rollId, cutFromRollId), isNotNull(panels.cutAt)) : undefined,
      onDay,
      projectId ? found?.codes : found?.codesOrJob,
    ),
    // A panel that was searched for by its code must not be hidden in a fold.
    mayFold: !found ? sql`true` : projectId ? sql`false` : found.wholeJob,
  };
}

/** A cross join fixes the order of the loops, so that an index gives the rows already in order. */
function listed<Fields extends Partial<typeof ROW>>(db: Db, fields: Fields, filter: PanelFilter) {
  const { jobs, within } = matching(filter);
  const [outer, inner] = filter.cutFromRollId ? [panels, projects] : [projects, panels];
  const order = filter.cutFromRollId ? [desc(panels.cutAt)] : [desc(projects.createdAt), panels.sortKey];
  return db
    .select(fields as typeof ROW)
    .from(outer)
    .crossJoin(inner)
    .leftJoin(rolls, eq(rolls.id, panels.rollId))
    .where(and(jobs, within))
    .orderBy(...order);
}

/** One row for each panel. */
export const panelPage = paged((db, filter: PanelFilter, limit, offset) =>
  listed(db, ROW, filter).limit(limit).offset(offset),
);

type Member = { id: string; code: string };

/** A fold's row is that of its first panel, with all of its panels as `members`. */
export type PanelRow = Awaited<ReturnType<ReturnType<typeof panelPage>>>[number] & {
  members?: Member[] | null;
};

/** The whole shape is compared, marks included. Panels that a maker sizes are edited differently from the rest. */
const ALIKE = sql`status, roll_id, width_nm, length_nm, seam_allowance_nm, free_to_turn, assembly_id is null, shape`;

/** One job's rows in the order of their codes, as a JSON list that holds the panels of each row. */
const rowsOfJob = ({ within, mayFold }: ReturnType<typeof matching>) => sql`
  select json_group_array(json(members) order by first_key) from (
    select first_key, json_group_array(json_object('id', id, 'code', code) order by sort_key) as members from (
      select id, code, sort_key,
        iif(${mayFold} and count(*) over alike >= ${sql.raw(String(LEAST_FOLD))}, min(sort_key) over alike, sort_key) as first_key
      from ${panels} where ${within} window alike as (partition by ${ALIKE})
    ) group by first_key
  )`;

/**
 * The same list with like panels folded. Jobs are folded one at a time as the page reaches them, so the work
 * depends on the jobs on the page and not on the size of the loft.
 */
export const foldedPanelPage = paged((db, filter: PanelFilter, limit, offset) => {
  const conditions = matching(filter);
  const members = sql`iif(json_array_length(job_row.value) > 1, job_row.value, null)`;
  return db
    .select({ ...ROW, members: members.mapWith((json: string) => JSON.parse(json) as Member[] | null) })
    .from(projects)
    .crossJoin(sql`json_each((${rowsOfJob(conditions)})) as job_row`)
    .crossJoin(panels)
    .leftJoin(rolls, eq(rolls.id, panels.rollId))
    .where(
      and(
        conditions.jobs,
        // Passing over a job this way is far quicker than folding none of its panels.
        sql`(select true from ${panels} where ${conditions.within})`,
        eq(panels.id, sql`job_row.value ->> '$[0].id'`),
      ),
    )
    .orderBy(desc(projects.createdAt))
    .limit(limit)
    .offset(offset);
});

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
      inQuote: projects.isQuote,
      rollLabel: rolls.label,
      rollColor: rolls.color,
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
  ): Query<{ code: string; projectName: string; inQuote: boolean; taken: Set<string> } | null> =>
  async (db, settings) => {
    const [project] = await db
      .select({
        name: projects.name,
        isQuote: projects.isQuote,
        latestCode: sql<string | null>`(select code from panels where project_id = projects.id
          and +assembly_id is null order by panels.created_at desc, sort_key desc limit 1)`,
      })
      .from(projects)
      .where(eq(projects.id, projectId));
    if (!project) return null;
    const taken = await takenCodes(projectId)(db, settings);
    const [code = ''] = countUp(nextCode(after ?? project.latestCode ?? 'P0'), 1, taken);
    return { code, projectName: project.name, inQuote: project.isQuote, taken };
  };

/** The rows that these panels would be cut in, roll by roll. */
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
  return widest ?? null;
};

export const statusesOf = (panelIds: readonly string[]) => (db: Db) =>
  db.select({ id: panels.id, status: panels.status }).from(panels).where(among(panels.id, panelIds));
