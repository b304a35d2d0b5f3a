import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  ne,
  or,
  sql,
  type GetColumnData,
  type SQL,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { groupBy, keyBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { startOf } from '../../domain/days';
import type { Settings } from '../../domain/records';
import type { RowReader, Scope, SummarySource } from '../../files/summary/source';
import { among } from '../bulk';
import type { Db } from '../connection';
import { cuts, entries, IS_JOB, panels, plans, projects, rolls } from '../schema';
import { IS_OPEN } from '../settlePlans';
import { loftTotals } from './dashboard';
import { flawsOnRolls } from './flaws';
import { CLOTH_USED } from './projects';
import { withAvailability } from './rolls';

/** Selects the columns as one JSON value, which crosses from SQLite several times faster than separate values. */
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

const PANEL = packed({
  ownerId: panels.projectId,
  rollLabel: rolls.label,
  isQuote: projects.isQuote,
  ...pick(getTableColumns(panels), [
    'code',
    'width',
    'length',
    'seamAllowance',
    'shape',
    'freeToTurn',
    'status',
    'cutLength',
    'cutAt',
    'sewnAt',
    'notes',
  ]),
});

const ENTRY = packed({
  ownerId: entries.rollId,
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

/** Whatever leaves the app says Quote in place of a status, so that no one starts work from it. */
const labelled = <Row extends { isQuote: boolean; status: string }>(
  row: Row,
): Omit<Row, 'status'> & { status: Row['status'] | 'Quote' } =>
  row.isQuote ? { ...row, status: 'Quote' } : row;

/** A project was worked on in a period if it, or any of its panels, last changed then. */
function projectsIn(db: Db, scope: Scope) {
  if (scope === 'everything') return undefined;
  if (scope === 'open') return and(IS_JOB, ne(projects.status, 'Sewn'));
  const since = +startOf(scope.since);
  const withChangedPanels = db
    .select({ id: panels.projectId })
    .from(panels)
    .where(gte(panels.updatedAt, since));
  return or(gte(projects.updatedAt, since), inArray(projects.id, withChangedPanels));
}

function entriesIn(scope: Scope) {
  if (scope === 'everything') return undefined;
  return scope === 'open' ? sql`false` : gte(entries.createdAt, +startOf(scope.since));
}

export const rowReader = (db: Db, scope: Scope): RowReader => ({
  async panels(projectIds, offset, limit) {
    const found = await db
      .select({ row: PANEL })
      .from(panels)
      .innerJoin(projects, eq(projects.id, panels.projectId))
      .leftJoin(rolls, eq(rolls.id, panels.rollId))
      .where(among(panels.projectId, projectIds))
      .orderBy(panels.projectId, panels.sortKey)
      .limit(limit)
      .offset(offset);
    return found.map(({ row }) => labelled(row));
  },

  async entries(rollIds, offset, limit) {
    const found = await db
      .select({ row: ENTRY })
      .from(entries)
      .where(and(among(entries.rollId, rollIds), entriesIn(scope)))
      .orderBy(entries.rollId, entries.entryNo)
      .limit(limit)
      .offset(offset);
    return found.map(({ row }) => row);
  },
});

/** Returns a function that gives the number of an owner's rows, and the length of their notes. */
async function rowSizes(db: Db, ownerId: SQLiteColumn, note: SQLiteColumn, where: SQL | undefined) {
  const sizes = await db
    .select({ id: ownerId, rowCount: count(), noteLength: sql<number>`total(length(${note}))` })
    .from(ownerId.table)
    .where(where)
    .groupBy(ownerId);
  const sizeOf = new Map(sizes.map(({ id, ...size }) => [id, size]));
  return (id: string) => sizeOf.get(id) ?? { rowCount: 0, noteLength: 0 };
}

async function projectsOf(db: Db, scope: Scope) {
  const found = await db
    .select({ project: packed(getTableColumns(projects)) })
    .from(projects)
    .where(projectsIn(db, scope))
    .orderBy(projects.isQuote, sql`(status <> 'Sewn') desc`, desc(projects.createdAt));
  const ids = found.map(({ project }) => project.id);
  const used = await db
    .select({ projectId: cuts.projectId, ...CLOTH_USED })
    .from(cuts)
    .where(among(cuts.projectId, ids))
    .groupBy(cuts.projectId);
  const clothOf = keyBy(used, (row) => row.projectId);
  const sizeOf = await rowSizes(db, panels.projectId, panels.notes, among(panels.projectId, ids));
  return found.map(({ project }) =>
    Object.assign(labelled(project), sizeOf(project.id), { cloth: clothOf[project.id] ?? null }),
  );
}

async function everyRoll(db: Db, settings: Settings) {
  const plansOn = groupBy(
    await db.select().from(plans).where(IS_OPEN).orderBy(plans.createdAt),
    (plan) => plan.rollId,
  );
  const found = await db
    .select()
    .from(rolls)
    .orderBy(sql`archived_at is not null`, rolls.material, rolls.isOffcut, rolls.sortKey);
  const available = await withAvailability(db, found, settings);
  const flawsOn = groupBy(
    await flawsOnRolls(
      db,
      found.map(({ id }) => id),
    ),
    (flaw) => flaw.rollId,
  );
  return available.map((roll) => ({ ...roll, plans: plansOn[roll.id] ?? [], flaws: flawsOn[roll.id] ?? [] }));
}

/** Open jobs come with the rolls that they use or reserve, and a period with the rolls whose ledger grew in it. */
async function rollsOf(db: Db, scope: Scope, all: Awaited<ReturnType<typeof everyRoll>>) {
  const sizeOf = await rowSizes(db, entries.rollId, entries.note, entriesIn(scope));
  const sized = all.map((roll) => ({ ...roll, ...sizeOf(roll.id) }));
  if (scope === 'everything') return sized;
  if (scope !== 'open') return sized.filter((roll) => roll.rowCount > 0);
  const used = await db
    .selectDistinct({ id: panels.rollId })
    .from(panels)
    .innerJoin(projects, eq(projects.id, panels.projectId))
    .where(projectsIn(db, scope));
  const usedIds = new Set(used.map(({ id }) => id));
  return sized.filter((roll) => usedIds.has(roll.id) || roll.line.length > 0);
}

export const summarySource =
  (scope: Scope) =>
  async (db: Db, settings: Settings): Promise<SummarySource> => {
    const allRolls = await everyRoll(db, settings);
    const rollTotals = {
      inUse: allRolls.filter((roll) => roll.archivedAt === null).length,
      low: allRolls.filter((roll) => roll.low).length,
      short: allRolls.filter((roll) => roll.short > 0).length,
    };
    return {
      scope,
      settings,
      totals: { ...(await loftTotals()(db)), rolls: rollTotals },
      projects: await projectsOf(db, scope),
      rolls: await rollsOf(db, scope, allRolls),
    };
  };
