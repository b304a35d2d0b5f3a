import { and, count, desc, getTableColumns, gt, sql, type GetColumnData } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { groupBy, keyBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import type { Settings } from '../../domain/records';
import { SLICE, type Slices, type SummarySource } from '../../files/summary/source';
import { among } from '../bulk';
import type { Db } from '../connection';
import { cuts, entries, panels, plans, projects, rolls, type Roll } from '../schema';
import { loftTotals } from './dashboard';
import { CLOTH_USED } from './projects';
import { withAvailability } from './rolls';

/** A project's or roll's own heading is about as much work as this many of its rows. */
const HEAD_ROWS = 3;

/** These columns as one JSON value, which leaves SQLite several times sooner than they do one by one. */
function packed<Columns extends Record<string, SQLiteColumn>>(columns: Columns) {
  const fields = Object.entries(columns);
  return sql`json_array(${sql.join(Object.values(columns), sql`, `)})`.mapWith((json: string) => {
    const values = JSON.parse(json) as unknown[];
    const row: Record<string, unknown> = {};
    fields.forEach(([field, column], index) => {
      row[field] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row as { [Field in keyof Columns]: GetColumnData<Columns[Field]> };
  });
}

/** For each owner, the neighbours whose rows fit in one slice with its own. */
async function batchesOf(db: Db, owners: readonly { id: string }[], ownerId: SQLiteColumn) {
  const counted = await db.select({ id: ownerId, rows: count() }).from(ownerId.table).groupBy(ownerId);
  const counts = new Map(counted.map(({ id, rows }) => [id, rows]));
  const batches = new Map<string, string[]>();
  let [batch, room]: [string[], number] = [[], 0];
  for (const { id } of owners) {
    const rows = HEAD_ROWS + (counts.get(id) ?? 0);
    if (rows > room) [batch, room] = [[], SLICE];
    batch.push(id);
    batches.set(id, batch);
    room -= rows;
  }
  return batches;
}

/**
 * Small neighbours are read together. A large owner is read in several slices, each starting after the last row
 * of the one before: offsets would take quadratic time.
 */
function inSlices<Place, Row extends { ownerId: string; place: Place }>(
  batches: () => Promise<Map<string, string[]>>,
  read: (ownerIds: string[], after?: Place) => Promise<Row[]>,
): Slices<Row> {
  let held: { batch: string[]; rowsOf: Record<string, Row[]> } | undefined;
  return async (id, take) => {
    const batch = (await batches()).get(id) ?? [id];
    if (held?.batch !== batch) held = { batch, rowsOf: groupBy(await read(batch), (row) => row.ownerId) };
    let rows = held.rowsOf[id] ?? [];
    while (rows.length) {
      await take(rows);
      rows = rows.length === SLICE ? await read([id], rows.at(-1)?.place) : [];
    }
  };
}

const PANEL = packed({
  ownerId: panels.projectId,
  place: panels.sortKey,
  ...pick(getTableColumns(panels), [
    'code',
    'width',
    'length',
    'seamAllowance',
    'shape',
    'freeToTurn',
    'status',
    'rollId',
    'cutLength',
    'cutAt',
    'sewnAt',
    'notes',
  ]),
});

function panelSlices(db: Db, owners: readonly { id: string }[], onRolls: readonly Roll[]) {
  const labels = new Map<string | null, string>(onRolls.map(({ id, label }) => [id, label]));
  return inSlices(
    once(() => batchesOf(db, owners, panels.projectId)),
    async (ids, after: string = '') => {
      const found = await db
        .select({ row: PANEL })
        .from(panels)
        .where(and(among(panels.projectId, ids), gt(panels.sortKey, after)))
        .orderBy(panels.projectId, panels.sortKey)
        .limit(SLICE);
      return found.map(({ row }) => Object.assign(row, { rollLabel: labels.get(row.rollId) ?? null }));
    },
  );
}

const ENTRY = packed({
  ownerId: entries.rollId,
  place: entries.entryNo,
  ...pick(getTableColumns(entries), [
    'createdAt',
    'reason',
    'delta',
    'originalDelta',
    'balance',
    'panelCode',
    'projectName',
    'note',
  ]),
});

const entrySlices = (db: Db, owners: readonly Roll[]) =>
  inSlices(
    once(() => batchesOf(db, owners, entries.rollId)),
    async (ids, after: number = 0) => {
      const found = await db
        .select({ row: ENTRY })
        .from(entries)
        .where(and(among(entries.rollId, ids), gt(entries.entryNo, after)))
        .orderBy(entries.rollId, entries.entryNo)
        .limit(SLICE);
      return found.map(({ row }) => row);
    },
  );

async function everyProject(db: Db) {
  const used = await db
    .select({ projectId: cuts.projectId, ...CLOTH_USED })
    .from(cuts)
    .groupBy(cuts.projectId);
  const clothOf = keyBy(used, (row) => row.projectId);
  const found = await db
    .select({ project: packed(getTableColumns(projects)) })
    .from(projects)
    .orderBy(sql`(status <> 'Sewn') desc`, desc(projects.createdAt));
  return found.map(({ project }) => Object.assign(project, { cloth: clothOf[project.id] ?? null }));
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

/** `build` runs inside the query, so no command can change the loft between two of its slices. */
export const withSummarySource =
  <Value>(build: (source: SummarySource) => Promise<Value>) =>
  async (db: Db, settings: Settings) => {
    const [allProjects, allRolls] = [await everyProject(db), await everyRoll(db, settings)];
    return build({
      settings,
      totals: await loftTotals()(db),
      projects: allProjects,
      rolls: allRolls,
      entryCount: await db.$count(entries),
      panelsOf: panelSlices(db, allProjects, allRolls),
      entriesOf: entrySlices(db, allRolls),
    });
  };
