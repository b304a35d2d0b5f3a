import { and, count, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { clothKey, mixedLots } from '../../domain/cloth';
import type { PanelStatus, ProjectType, Settings } from '../../domain/records';
import { searchKey } from '../../domain/text';
import type { Db } from '../connection';
import { cuts, panels, projects, reservations, rolls } from '../schema';
import { servedLines } from './lines';
import type { Page } from './page';

export interface ProjectFilter {
  search?: string;
  type?: ProjectType;
  status?: (typeof projects.$inferSelect)['status'];
}

/** Open jobs first, the newest on top. */
export const projectPage =
  ({ search = '', type, status }: ProjectFilter, page: Page) =>
  (db: Db) =>
    db
      .select({
        id: projects.id,
        name: projects.name,
        type: projects.type,
        status: projects.status,
        clientLabel: projects.clientLabel,
        dueDate: projects.dueDate,
        luffMm: projects.luffMm,
        panelCount: sql<number>`(select count(*) from panels where project_id = projects.id)`,
        sewnCount: sql<number>`(select count(*) from panels where project_id = projects.id and panels.status = 'Sewn')`,
      })
      .from(projects)
      .where(
        and(
          // Unlike LIKE, instr gives % and _ no meaning.
          searchKey(search) ? sql`instr(${projects.searchKey}, ${searchKey(search)})` : undefined,
          type && eq(projects.type, type),
          status && eq(sql`+${projects.status}`, status),
        ),
      )
      .orderBy(sql`(status <> 'Sewn') desc`, desc(projects.createdAt))
      .limit(page.limit)
      .offset(page.offset);

export type ProjectRow = Awaited<ReturnType<ReturnType<typeof projectPage>>>[number];

export const projectById = (id: string) => async (db: Db) => {
  const [project] = await db.select().from(projects).where(eq(projects.id, id));
  return project ?? null;
};

export async function panelCounts(db: Db, projectId: string): Promise<Record<PanelStatus, number>> {
  const counts = await db
    .select({ status: panels.status, count: count() })
    .from(panels)
    .where(eq(panels.projectId, projectId))
    .groupBy(panels.status);
  return { Marked: 0, Cut: 0, Sewn: 0, ...Object.fromEntries(counts.map((row) => [row.status, row.count])) };
}

/** The lots that the job has cut from, or is going to. */
export const lotsOf = (projectId: string) => async (db: Db) => {
  const cut = await db
    .selectDistinct({ clothKey: cuts.clothKey, dyeLot: sql<string>`${cuts.dyeLot}` })
    .from(cuts)
    .where(and(eq(cuts.projectId, projectId), isNotNull(cuts.dyeLot), eq(cuts.spoiled, false)));
  const waiting = await db
    .select({ roll: rolls })
    .from(reservations)
    .innerJoin(rolls, eq(rolls.id, reservations.rollId))
    .where(and(eq(reservations.projectId, projectId), isNotNull(rolls.dyeLot), sql`reserved_mm > 0`));
  return [...cut, ...waiting.map(({ roll }) => ({ clothKey: clothKey(roll), dyeLot: roll.dyeLot ?? '' }))];
};

async function clothOf(db: Db, projectId: string, { unitSystem }: Settings) {
  const claimed = sql`${rolls.id} in (select roll_id from reservations where project_id = ${projectId})`;
  const lines = await servedLines(db, claimed, unitSystem);
  const [used] = await db
    .select({
      usedMm: sql<number>`total(${cuts.lengthMm})`,
      spoiledMm: sql<number>`total(${cuts.lengthMm}) filter (where ${cuts.spoiled})`,
      unpricedMm: sql<number>`total(${cuts.lengthMm}) filter (where ${cuts.costMillicents} is null)`,
      costCents: sql<number | null>`sum(${cuts.costMillicents}) / 1000.0`,
    })
    .from(cuts)
    .where(eq(cuts.projectId, projectId));
  const withoutRoll = await db.$count(
    panels,
    and(eq(panels.projectId, projectId), eq(panels.status, 'Marked'), isNull(panels.rollId)),
  );
  return {
    ...(used ?? { usedMm: 0, spoiledMm: 0, unpricedMm: 0, costCents: null }),
    claims: lines.filter((claim) => claim.projectId === projectId),
    withoutRoll,
    mixedLots: mixedLots(await lotsOf(projectId)(db)),
  };
}

export const projectDetail = (id: string) => async (db: Db, settings: Settings) => {
  const project = await projectById(id)(db);
  return project && { ...project, counts: await panelCounts(db, id), cloth: await clothOf(db, id, settings) };
};

export type ProjectDetail = NonNullable<Awaited<ReturnType<ReturnType<typeof projectDetail>>>>;
