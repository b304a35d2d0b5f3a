import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import { UNIT_SYSTEMS } from '../domain/lengths';
import {
  ENTRY_REASONS,
  MATERIALS,
  PANEL_STATUSES,
  PRICE_UNITS,
  PROJECT_STATUSES,
  PROJECT_TYPES,
  WEIGHT_UNITS,
  type Settings,
} from '../domain/records';
import type { Shape } from '../domain/shape';
import { LIMITS } from '../domain/validation';

const rule = (name: string, condition: string) => check(name, sql.raw(condition));
const between = (column: string, least: number, most: number | string) =>
  rule(`${column}_range`, `${column} between ${least} and ${most}`);
const filled = (column: string, most: number) =>
  rule(`${column}_length`, `length(${column}) between 1 and ${most}`);
const oneOf = (column: string, values: readonly string[]) =>
  rule(`${column}_known`, `${column} in ('${values.join("', '")}')`);

const id = () => text('id').primaryKey();
const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull();
const whole = (name: string) => integer(name).notNull();
const belongsTo = (name: string, parent: () => AnySQLiteColumn) =>
  text(name).notNull().references(parent, { onDelete: 'cascade' });
const pointsAt = (name: string, other: () => AnySQLiteColumn) =>
  text(name).references(other, { onDelete: 'set null' });
const known = (column: string) => sql.raw(`${column} is not null`);

// Moments are milliseconds since 1970.

export const projects = sqliteTable(
  'projects',
  {
    id: id(),
    name: text('name').notNull(),
    searchKey: text('search_key').notNull(),
    type: text('type', { enum: PROJECT_TYPES }).notNull(),
    clientLabel: text('client_label'),
    status: text('status', { enum: PROJECT_STATUSES }).notNull(),
    luffMm: integer('luff_mm'),
    footMm: integer('foot_mm'),
    leechMm: integer('leech_mm'),
    dueDate: text('due_date'),
    notes: text('notes'),
    /** Unique, so that panels can be read in project order without sorting. */
    createdAt: whole('created_at'),
    updatedAt: whole('updated_at'),
  },
  (t) => [
    uniqueIndex('projects_by_age').on(t.createdAt),
    index('projects_listed').on(sql`(status <> 'Sewn')`, t.createdAt, t.type, t.searchKey, t.status),
    index('projects_by_status').on(t.status, t.luffMm),
    index('projects_due')
      .on(t.dueDate)
      .where(sql`status <> 'Sewn'`),
    filled('name', LIMITS.name),
    oneOf('type', PROJECT_TYPES),
    oneOf('status', PROJECT_STATUSES),
    ...['luff_mm', 'foot_mm', 'leech_mm'].map((edge) => between(edge, 1, LIMITS.lengthMm)),
    rule('due_date_real', 'due_date is date(due_date)'),
  ],
);

export const rolls = sqliteTable(
  'rolls',
  {
    id: id(),
    label: text('label').notNull(),
    searchKey: text('search_key').notNull(),
    sortKey: text('sort_key').notNull(),
    material: text('material', { enum: MATERIALS }).notNull(),
    color: text('color'),
    weightOz: real('weight_oz'),
    weightUnit: text('weight_unit', { enum: WEIGHT_UNITS }).notNull(),
    widthMm: whole('width_mm'),
    originalLengthMm: whole('original_length_mm'),
    remainingLengthMm: whole('remaining_length_mm'),
    remainingSixteenths: whole('remaining_sixteenths'),
    /** The ledger entry of the latest recount, or 0. */
    countedAtEntry: whole('counted_at_entry'),
    dyeLot: text('dye_lot'),
    shelf: text('shelf'),
    priceCents: integer('price_cents'),
    priceUnit: text('price_unit', { enum: PRICE_UNITS }).notNull(),
    oneWay: flag('one_way'),
    isOffcut: flag('is_offcut'),
    parentRollId: pointsAt('parent_roll_id', (): AnySQLiteColumn => rolls.id),
    parentLabel: text('parent_label'),
    /** Set on an offcut that was kept from a cut's waste. */
    fromCutId: pointsAt('from_cut_id', (): AnySQLiteColumn => cuts.id),
    archivedAt: integer('archived_at'),
    createdAt: whole('created_at'),
  },
  (t) => [
    index('rolls_listed').on(t.archivedAt, t.material, t.isOffcut, t.sortKey),
    index('rolls_lowest').on(t.archivedAt, t.isOffcut, t.remainingLengthMm),
    index('rolls_by_parent').on(t.parentRollId).where(known('parent_roll_id')),
    index('rolls_by_cut').on(t.fromCutId).where(known('from_cut_id')),
    filled('label', LIMITS.label),
    oneOf('material', MATERIALS),
    oneOf('weight_unit', WEIGHT_UNITS),
    oneOf('price_unit', PRICE_UNITS),
    rule('weight_positive', 'weight_oz > 0'),
    between('price_cents', 0, LIMITS.priceCents),
    between('width_mm', 1, LIMITS.widthMm),
    between('original_length_mm', 1, LIMITS.longestRollMm),
    between('remaining_length_mm', 0, 'original_length_mm'),
  ],
);

export const panels = sqliteTable(
  'panels',
  {
    id: id(),
    projectId: belongsTo('project_id', () => projects.id),
    rollId: pointsAt('roll_id', () => rolls.id),
    code: text('code').notNull(),
    sortKey: text('sort_key').notNull(),
    widthMm: whole('width_mm'),
    lengthMm: whole('length_mm'),
    seamAllowanceMm: whole('seam_allowance_mm'),
    shape: text('shape', { mode: 'json' }).$type<Shape>(),
    freeToTurn: flag('free_to_turn'),
    status: text('status', { enum: PANEL_STATUSES }).notNull(),
    cutLengthMm: integer('cut_length_mm'),
    cutAt: integer('cut_at'),
    sewnAt: integer('sewn_at'),
    notes: text('notes'),
    createdAt: whole('created_at'),
    updatedAt: whole('updated_at'),
  },
  (t) => [
    uniqueIndex('panels_by_code').on(t.projectId, t.sortKey),
    index('panels_by_status').on(t.projectId, t.status, t.sortKey),
    index('panels_by_roll').on(t.rollId, t.cutAt).where(known('roll_id')),
    index('panels_by_cut_day').on(t.cutAt).where(known('cut_at')),
    index('panels_by_sewn_day').on(t.sewnAt).where(known('sewn_at')),
    filled('code', LIMITS.code),
    oneOf('status', PANEL_STATUSES),
    between('width_mm', 1, LIMITS.widthMm),
    between('length_mm', 1, LIMITS.lengthMm),
    between('seam_allowance_mm', 0, LIMITS.allowanceMm),
    between('cut_length_mm', 0, LIMITS.longestRollMm),
    rule('marked_is_uncut', "status <> 'Marked' or cut_length_mm is null"),
    rule('moves_dated', "(cut_at is null) = (status = 'Marked') and (sewn_at is null) = (status <> 'Sewn')"),
  ],
);

/** Kept by triggers, so that the dashboard need not count ten years of panels. */
export const panelTally = sqliteTable('panel_tally', {
  status: text('status', { enum: PANEL_STATUSES }).primaryKey(),
  count: whole('count'),
});

/** The ledger. A trigger forbids editing an entry. */
export const entries = sqliteTable(
  'yardage_adjustments',
  {
    id: id(),
    rollId: belongsTo('roll_id', () => rolls.id),
    /** Counts from 1 on each roll. */
    entryNo: whole('entry_no'),
    deltaMm: whole('delta_mm'),
    /** A change to the original length, which moves the balance too. */
    originalDeltaMm: whole('original_delta_mm'),
    balanceMm: whole('balance_mm'),
    reason: text('reason', { enum: ENTRY_REASONS }).notNull(),
    note: text('note'),
    /** No foreign key: the entry outlives its panel, unchanged. */
    panelId: text('panel_id'),
    panelCode: text('panel_code'),
    projectName: text('project_name'),
    createdAt: whole('created_at'),
  },
  (t) => [
    uniqueIndex('entries_in_order').on(t.rollId, t.entryNo),
    oneOf('reason', ENTRY_REASONS),
    between('balance_mm', 0, LIMITS.longestRollMm),
  ],
);

/** Cloth that a job has used, a row for each panel cut. It outlives both the panel and the roll. */
export const cuts = sqliteTable(
  'cuts',
  {
    id: id(),
    projectId: belongsTo('project_id', () => projects.id),
    /** Null once the panel is spoiled or deleted. */
    panelId: pointsAt('panel_id', () => panels.id),
    rollId: pointsAt('roll_id', (): AnySQLiteColumn => rolls.id),
    /** Shared by panels that were cut together. */
    batchId: text('batch_id').notNull(),
    batchSize: whole('batch_size'),
    entryNo: whole('entry_no'),
    lengthMm: whole('length_mm'),
    sixteenths: whole('sixteenths'),
    /** Cloth in this share that the panel did not cover. */
    wasteMm2: whole('waste_mm2'),
    spoiled: flag('spoiled'),
    /** As the roll was at the time of the cut. */
    costMillicents: integer('cost_millicents'),
    clothKey: text('cloth_key').notNull(),
    dyeLot: text('dye_lot'),
  },
  (t) => [
    index('cuts_by_project').on(t.projectId, t.rollId),
    uniqueIndex('cuts_by_panel').on(t.panelId),
    index('cuts_by_roll').on(t.rollId, t.entryNo),
    index('cuts_by_batch').on(t.batchId),
    between('length_mm', 0, LIMITS.longestRollMm),
  ],
);

/** One job's claim on one roll. Only the hold is the person's; the rest is settled after every command. */
export const reservations = sqliteTable(
  'reservations',
  {
    id: id(),
    rollId: belongsTo('roll_id', () => rolls.id),
    projectId: belongsTo('project_id', () => projects.id),
    /** The order of the line: the lowest is served first. */
    place: whole('place'),
    holdMm: whole('hold_mm'),
    /** The job's cuts after this ledger entry use the hold up. */
    holdAfterEntry: whole('hold_after_entry'),
    holdLeftMm: whole('hold_left_mm'),
    reservedMm: whole('reserved_mm'),
    reservedSixteenths: whole('reserved_sixteenths'),
  },
  (t) => [
    index('reservations_in_line').on(t.rollId, t.place),
    uniqueIndex('reservations_by_project').on(t.projectId, t.rollId),
    between('hold_left_mm', 0, 'min(hold_mm, reserved_mm)'),
  ],
);

export const plans = sqliteTable(
  'plans',
  {
    id: id(),
    rollId: belongsTo('roll_id', () => rolls.id),
    /** The roll's width and direction when the plan was made. */
    rollWidthMm: whole('roll_width_mm'),
    oneWay: flag('one_way'),
    lengthMm: whole('length_mm'),
    sixteenths: whole('sixteenths'),
    /** The layout's coordinates stand for the sizes as this system shows them. */
    unitSystem: text('unit_system', { enum: UNIT_SYSTEMS }).notNull(),
    gapMm: whole('gap_mm'),
    marginMm: whole('margin_mm'),
    straightCuts: flag('straight_cuts'),
    pieceCount: whole('piece_count'),
    stale: flag('stale'),
    createdAt: whole('created_at'),
  },
  (t) => [index('plans_by_roll').on(t.rollId), rule('length_positive', 'length_mm > 0')],
);

export const planPieces = sqliteTable(
  'plan_pieces',
  {
    /** The panel's id, so that a panel is in one plan at most. */
    id: id().references(() => panels.id, { onDelete: 'cascade' }),
    planId: belongsTo('plan_id', () => plans.id),
    /** In thousandths of a millimetre. */
    alongUm: whole('along_um'),
    acrossUm: whole('across_um'),
    rotation: whole('rotation').$type<0 | 90 | 180 | 270>(),
    shareMm: whole('share_mm'),
    shareSixteenths: whole('share_sixteenths'),
    /** The panel as it was planned. The plan goes stale when the two differ. */
    plannedAs: text('planned_as').notNull(),
  },
  (t) => [index('pieces_by_plan').on(t.planId), rule('rotation_known', 'rotation in (0, 90, 180, 270)')],
);

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    unitSystem: text('unit_system', { enum: UNIT_SYSTEMS }).notNull(),
    lowThresholdMm: whole('low_threshold_mm'),
    defaultSeamAllowanceMm: whole('default_seam_allowance_mm'),
    longestRollMm: whole('longest_roll_mm'),
    metricUnits: text('metric_units', { mode: 'json' }).notNull().$type<Settings['metricUnits']>(),
  },
  () => [
    rule('one_row', 'id = 1'),
    oneOf('unit_system', UNIT_SYSTEMS),
    between('low_threshold_mm', 0, LIMITS.longestRollMm),
    between('default_seam_allowance_mm', 0, LIMITS.allowanceMm),
    between('longest_roll_mm', LIMITS.lengthMm, LIMITS.longestRollMm),
  ],
);

/** What the backup reminder goes by. It has one row. */
export const backupState = sqliteTable(
  'backup_state',
  {
    id: integer('id').primaryKey(),
    backedUpAt: integer('backed_up_at'),
    /** The first change that no backup holds. */
    changedAt: integer('changed_at'),
  },
  () => [rule('one_row', 'id = 1')],
);

export type Project = typeof projects.$inferSelect;
export type Roll = typeof rolls.$inferSelect;
export type Panel = typeof panels.$inferSelect;
export type Entry = typeof entries.$inferSelect;
export type Cut = typeof cuts.$inferSelect;
export type Reservation = typeof reservations.$inferSelect;
