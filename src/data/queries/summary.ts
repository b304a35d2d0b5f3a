import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit/array';
import type { Settings } from '../../domain/records';
import type { Slices, SummarySource } from '../../files/summary/source';
import type { Db } from '../connection';
import { cuts, entries, panels, plans, projects, rolls, type Entry } from '../schema';
import { loftTotals } from './dashboard';
import { CLOTH_USED } from './projects';
import { withAvailability } from './rolls';

const SLICE = 250;

/** Each read starts after the last row of the one before: offsets would take quadratic time. */
const inSlices =
  <Row>(read: (id: string, last?: Row) => Promise<Row[]>): Slices<Row> =>
  async (id, take) => {
    let rows: Row[] = [];
    do {
      rows = await read(id, rows.at(-1));
      if (rows.length) take(rows);
    } while (rows.length === SLICE);
  };

const panelsAfter = (db: Db, projectId: string, sortKey = '') =>
  db
    .select({
      sortKey: panels.sortKey,
      code: panels.code,
      widthMm: panels.widthMm,
      lengthMm: panels.lengthMm,
      seamAllowanceMm: panels.seamAllowanceMm,
      shape: panels.shape,
      freeToTurn: panels.freeToTurn,
      status: panels.status,
      rollLabel: rolls.label,
      cutLengthMm: panels.cutLengthMm,
      cutAt: panels.cutAt,
      sewnAt: panels.sewnAt,
      notes: panels.notes,
    })
    .from(panels)
    .leftJoin(rolls, eq(rolls.id, panels.rollId))
    .where(and(eq(panels.projectId, projectId), gt(panels.sortKey, sortKey)))
    .orderBy(panels.sortKey)
    .limit(SLICE);

const entriesAfter = (db: Db, rollId: string, entryNo = 0) =>
  db
    .select()
    .from(entries)
    .where(and(eq(entries.rollId, rollId), gt(entries.entryNo, entryNo)))
    .orderBy(entries.entryNo)
    .limit(SLICE);

async function everyProject(db: Db) {
  const used = await db
    .select({ projectId: cuts.projectId, ...CLOTH_USED })
    .from(cuts)
    .groupBy(cuts.projectId);
  const clothOf = keyBy(used, (row) => row.projectId);
  const found = await db
    .select()
    .from(projects)
    .orderBy(sql`(status <> 'Sewn') desc`, desc(projects.createdAt));
  return found.map((project) => ({ ...project, cloth: clothOf[project.id] ?? null }));
}

async function everyRoll(db: Db, settings: Settings) {
  const plansOn = groupBy(await db.select().from(plans).orderBy(plans.createdAt), (plan) => plan.rollId);
  const found = await db
    .select()
    .from(rolls)
    .orderBy(sql`archived_at is not null`, rolls.material, rolls.isOffcut, rolls.sortKey);
  const available = await withAvailability(db, found, settings);
  return available.map((roll) => ({ ...roll, plans: plansOn[roll.id] ?? [] }));
}

type PanelLine = Awaited<ReturnType<typeof panelsAfter>>[number];

/** `build` runs inside the query, so no command can change the loft between two of its slices. */
export const withSummarySource =
  <Value>(build: (source: SummarySource) => Promise<Value>) =>
  async (db: Db, settings: Settings) =>
    build({
      settings,
      totals: await loftTotals()(db),
      projects: await everyProject(db),
      rolls: await everyRoll(db, settings),
      entryCount: await db.$count(entries),
      panelsOf: inSlices<PanelLine>((id, last) => panelsAfter(db, id, last?.sortKey)),
      entriesOf: inSlices<Entry>((id, last) => entriesAfter(db, id, last?.entryNo)),
    });
