import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { clothKey, mixedLots } from '../../domain/cloth';
import type { Length } from '../../domain/lengths';
import type { PanelStatus, ProjectType } from '../../domain/records';
import { searchKey } from '../../domain/text';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { cuts, DUE_ORDER, estimates, projects, reservations, rolls } from '../schema';
import { linesWhere } from './lines';
import { paged, type Page } from './page';
import { projectPlans } from './plans';
import { PRICED_AS } from './quotes';

export interface ProjectFilter {
  search?: string;
  type?: ProjectType;
  status?: (typeof projects.$inferSelect)['status'];
  /** Lists quotes in place of jobs. */
  quotes?: boolean;
  byDue?: boolean;
}

const panelsWhere = (condition: string) =>
  sql<number>`(select count(*) from panels where panels.project_id = projects.id and ${sql.raw(condition)})`;

const PANEL_COUNTS = {
  Marked: panelsWhere(`panels.status = 'Marked'`),
  Cut: panelsWhere(`panels.status = 'Cut'`),
  Sewn: panelsWhere(`panels.status = 'Sewn'`),
};

/** Tapes and patches say little about a job, so any other assembly is drawn in preference. */
const SKETCH = sql<string | null>`(select sketch from assemblies where assemblies.project_id = projects.id
  and kind not in ('strip', 'sail-finishing') limit 1)`;

/** Only a quote's panels are compared with its estimate. */
const IS_STALE = sql`iif(projects.is_quote, ${estimates.pricedAs} <> ${PRICED_AS}, 0)`.mapWith(Boolean);

/** Unlike LIKE, instr gives % and _ no meaning. */
function matching(search: string, field: 'name' | 'client') {
  const key = searchKey(search);
  if (!key) return undefined;
  const inName = sql`instr(${projects.searchKey}, ${key})`;
  return field === 'name' ? inName : sql`instr(${projects.clientKey}, ${key}) and not ${inName}`;
}

/** Open jobs first, with the newest or the soonest due on top. */
const pageBy = (field: 'name' | 'client') =>
  paged((db, { search = '', type, status, quotes = false, byDue }: ProjectFilter, limit, offset) =>
    db
      .select({
        id: projects.id,
        name: projects.name,
        type: projects.type,
        status: projects.status,
        isQuote: projects.isQuote,
        clientLabel: projects.clientLabel,
        dueDate: projects.dueDate,
        luff: projects.luff,
        panelCount: panelsWhere('true'),
        sewnCount: PANEL_COUNTS.Sewn,
        sketch: SKETCH,
        pricedOn: estimates.cloths,
        isStale: IS_STALE,
      })
      .from(projects)
      .leftJoin(estimates, and(eq(estimates.id, projects.id), projects.isQuote))
      .where(
        and(
          eq(projects.isQuote, quotes),
          matching(search, field),
          type && eq(projects.type, type),
          status && eq(sql`+${projects.status}`, status),
        ),
      )
      .orderBy(
        ...(byDue
          ? [sql`(status = 'Sewn')`, DUE_ORDER, projects.createdAt]
          : [sql`(status <> 'Sewn') desc`, desc(projects.createdAt)]),
      )
      .limit(limit)
      .offset(offset),
  );

const [byName, byClient] = [pageBy('name'), pageBy('client')];

/** A search lists the jobs whose names match, and then those whose clients do. */
export const projectPage = (filter: ProjectFilter, page: Page) => async (db: Db) => {
  const named = await byName(filter, page)(db);
  const limit = page.limit - named.length;
  if (!limit || !filter.search?.trim()) return named;
  const namedBefore =
    named.length || !page.offset
      ? page.offset
      : (await byName(filter, { offset: 0, limit: page.offset })(db)).length;
  return [...named, ...(await byClient(filter, { offset: page.offset - namedBefore, limit })(db))];
};

export type ProjectRow = Awaited<ReturnType<ReturnType<typeof projectPage>>>[number];

const projectsById = prepared((db, id: Param<string>) =>
  db.select().from(projects).where(eq(projects.id, id)),
);

export const projectById = (id: string) => async (db: Db) => {
  const [project] = await projectsById(db, id);
  return project ?? null;
};

export async function panelCounts(db: Db, projectId: string): Promise<Record<PanelStatus, number>> {
  const [counts] = await db.select(PANEL_COUNTS).from(projects).where(eq(projects.id, projectId));
  return counts ?? { Marked: 0, Cut: 0, Sewn: 0 };
}

const lotsCut = prepared((db, projectId: Param<string>) =>
  db
    .selectDistinct({ clothKey: cuts.clothKey, dyeLot: sql<string>`${cuts.dyeLot}` })
    .from(cuts)
    .where(and(eq(cuts.projectId, projectId), isNotNull(cuts.dyeLot), eq(cuts.spoiled, false))),
);

const lotsWaiting = prepared((db, projectId: Param<string>) =>
  db
    .select({ roll: rolls })
    .from(reservations)
    .innerJoin(rolls, eq(rolls.id, reservations.rollId))
    .where(and(eq(reservations.projectId, projectId), isNotNull(rolls.dyeLot), sql`reserved_nm > 0`)),
);

/** The lots that the job has cut from, or is going to. */
export const lotsOf = (projectId: string) => async (db: Db) => {
  const [cut, waiting] = await Promise.all([lotsCut(db, projectId), lotsWaiting(db, projectId)]);
  return [...cut, ...waiting.map(({ roll }) => ({ clothKey: clothKey(roll), dyeLot: roll.dyeLot ?? '' }))];
};

/** Cloth from the waste of a job's own cut was counted with that cut. */
export const NOT_COUNTED_YET = sql`(cuts.within_batches is null or not exists (
  select 1 from json_each(cuts.within_batches) cross join cuts as earlier on earlier.batch_id = value
  where earlier.project_id = cuts.project_id))`;

const usedWhere = (condition: string) =>
  sql<Length>`total(${cuts.length}) filter (where ${NOT_COUNTED_YET} and ${sql.raw(condition)})`;

/** What a job has used and paid, summed over its cuts. */
export const CLOTH_USED = {
  used: usedWhere('true'),
  spoiled: usedWhere('cuts.spoiled'),
  unpriced: usedWhere('cuts.cost_millicents is null'),
  costCents: sql<number | null>`sum(${cuts.costMillicents}) / 1000.0`,
};

const projectWithTotals = prepared((db, id: Param<string>) =>
  db
    .select({
      project: projects,
      counts: PANEL_COUNTS,
      used: CLOTH_USED,
      pricedOn: estimates.cloths,
      isStale: IS_STALE,
      withoutRoll: panelsWhere(`panels.status = 'Marked' and panels.roll_id is null`),
      assemblyCount: sql<number>`(select count(*) from assemblies where assemblies.project_id = projects.id)`,
      markedInAssemblies: sql<number>`(select count(*) from assemblies cross join panels on assembly_id = assemblies.id
        where assemblies.project_id = projects.id and panels.status = 'Marked')`,
    })
    .from(projects)
    .leftJoin(estimates, eq(estimates.id, projects.id))
    .leftJoin(cuts, eq(cuts.projectId, projects.id))
    .where(eq(projects.id, id))
    .groupBy(projects.id),
);

const linesJoinedBy = linesWhere(
  (projectId: Param<string>) =>
    sql`${rolls.id} in (select roll_id from reservations where project_id = ${projectId})`,
);

/** What the job has reserved on each roll. */
export const claimsOf = async (db: Db, projectId: string) =>
  (await linesJoinedBy(db, projectId)).filter((claim) => claim.projectId === projectId);

export const projectDetail = (id: string) => async (db: Db) => {
  // Sent together, since each statement is a trip to the database's thread and back.
  const [[found], claims, lots, plans] = await Promise.all([
    projectWithTotals(db, id),
    claimsOf(db, id),
    lotsOf(id)(db),
    projectPlans(id)(db),
  ]);
  if (!found) return null;

  const { project, counts, used, withoutRoll, pricedOn, isStale, ...made } = found;
  return {
    ...project,
    counts,
    ...made,
    plans,
    estimate: pricedOn && { cloths: pricedOn, isStale },
    cloth: { ...used, withoutRoll, claims, mixedLots: mixedLots(lots) },
  };
};

export type ProjectDetail = NonNullable<Awaited<ReturnType<ReturnType<typeof projectDetail>>>>;
