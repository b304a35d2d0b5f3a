import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { clothKey, mixedLots } from '../../domain/cloth';
import type { Length } from '../../domain/lengths';
import type { PanelStatus, ProjectType } from '../../domain/records';
import { searchKey } from '../../domain/text';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { cuts, projects, reservations, rolls } from '../schema';
import { linesWhere } from './lines';
import { paged } from './page';
import { projectPlans } from './plans';

export interface ProjectFilter {
  search?: string;
  type?: ProjectType;
  status?: (typeof projects.$inferSelect)['status'];
  /** Lists quotes in place of jobs. */
  quotes?: boolean;
}

const panelsWhere = (condition: string) =>
  sql<number>`(select count(*) from panels where panels.project_id = projects.id and ${sql.raw(condition)})`;

const PANEL_COUNTS = {
  Marked: panelsWhere(`panels.status = 'Marked'`),
  Cut: panelsWhere(`panels.status = 'Cut'`),
  Sewn: panelsWhere(`panels.status = 'Sewn'`),
};

/** Open jobs first, the newest on top. */
export const projectPage = paged(
  (db, { search = '', type, status, quotes = false }: ProjectFilter, limit, offset) =>
    db
      .select({
        id: projects.id,
        name: projects.name,
        type: projects.type,
        status: projects.status,
        clientLabel: projects.clientLabel,
        dueDate: projects.dueDate,
        luff: projects.luff,
        panelCount: panelsWhere('true'),
        sewnCount: PANEL_COUNTS.Sewn,
      })
      .from(projects)
      .where(
        and(
          eq(projects.isQuote, quotes),
          // Unlike LIKE, instr gives % and _ no meaning.
          searchKey(search) ? sql`instr(${projects.searchKey}, ${searchKey(search)})` : undefined,
          type && eq(projects.type, type),
          status && eq(sql`+${projects.status}`, status),
        ),
      )
      .orderBy(sql`(status <> 'Sewn') desc`, desc(projects.createdAt))
      .limit(limit)
      .offset(offset),
);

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
const NOT_COUNTED_YET = sql`(cuts.within_batches is null or not exists (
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
      withoutRoll: panelsWhere(`panels.status = 'Marked' and panels.roll_id is null`),
      assemblyCount: sql<number>`(select count(*) from assemblies where assemblies.project_id = projects.id)`,
      markedInAssemblies: sql<number>`(select count(*) from assemblies cross join panels on assembly_id = assemblies.id
        where assemblies.project_id = projects.id and panels.status = 'Marked')`,
    })
    .from(projects)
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

  const { project, counts, used, withoutRoll, ...made } = found;
  return {
    ...project,
    counts,
    ...made,
    plans,
    cloth: { ...used, withoutRoll, claims, mixedLots: mixedLots(lots) },
  };
};

export type ProjectDetail = NonNullable<Awaited<ReturnType<ReturnType<typeof projectDetail>>>>;
