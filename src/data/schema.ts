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
import type { PartCloth, Remake } from '../domain/assemblies';
import type { PricedCloth, QuoteLayouts } from '../domain/estimates';
import { NOTHING, toMm, UNIT_SYSTEMS, type Length } from '../domain/lengths';
import {
  ENTRY_REASONS,
  MATERIALS,
  PANEL_STATUSES,
  PIECE_STATES,
  PLAN_STATES,
  PRICE_UNITS,
  PROJECT_STATUSES,
  PROJECT_TYPES,
  WEIGHT_UNITS,
  type Settings,
} from '../domain/records';
import type { Shape } from '../domain/shape';
import { LIMITS } from '../domain/validation';
import type { Outline, Point } from '../geometry';
import type { AssemblyDrawing, Part } from '../patterns/assembly';

const rule = (name: string, condition: string) => check(name, sql.raw(condition));
const between = (column: string, least: number, most: number | string) =>
  rule(`${column}_range`, `${column} between ${least} and ${most}`);
const withinMm = (name: string, leastMm: number, most: Length) => between(`${name}_mm`, leastMm, toMm(most));
const filled = (column: string, most: number) =>
  rule(`${column}_length`, `length(${column}) between 1 and ${most}`);
const oneOf = (column: string, values: readonly string[]) =>
  rule(`${column}_known`, `${column} in ('${values.join("', '")}')`);

const id = () => text('id').primaryKey();
const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull();
const whole = (name: string) => integer(name).notNull();
const lengthIn = (name: string) => integer(`${name}_nm`).$type<Length>();
/** The specification's field in whole millimetres. Its limits are checked on this, and nothing else reads it. */
const nearestMm = (name: string) =>
  integer(`${name}_mm`).generatedAlwaysAs(sql.raw(`round(${name}_nm / 1e6)`), { mode: 'virtual' });
const batchList = () => text('within_batches', { mode: 'json' }).$type<string[]>();
const belongsTo = (name: string, parent: () => AnySQLiteColumn) =>
  text(name).notNull().references(parent, { onDelete: 'cascade' });
const pointsAt = (name: string, other: () => AnySQLiteColumn) =>
  text(name).references(other, { onDelete: 'set null' });
const known = (column: string) => sql.raw(`${column} is not null`);

/** Open jobs by due date, the soonest first, and finished ones with the latest first. Undated ones come last. */
export const DUE_ORDER = sql`(case when due_date is null then 1e9 when status = 'Sewn' then -julianday(due_date) else julianday(due_date) end)`;

/** Leaves out quotes. It is an equality so that SQLite can use the indexes that start with that column. */
export const IS_JOB = sql`projects.is_quote = 0`;

// Moments are milliseconds since 1970, and lengths are nanometres.

export const projects = sqliteTable(
  'projects',
  {
    id: id(),
    name: text('name').notNull(),
    searchKey: text('search_key').notNull(),
    type: text('type', { enum: PROJECT_TYPES }).notNull(),
    clientLabel: text('client_label'),
    status: text('status', { enum: PROJECT_STATUSES }).notNull(),
    luff: lengthIn('luff'),
    foot: lengthIn('foot'),
    leech: lengthIn('leech'),
    dueDate: text('due_date'),
    notes: text('notes'),
    /** Unique, so that panels can be read in project order without sorting. */
    createdAt: whole('created_at'),
    updatedAt: whole('updated_at'),
    luffMm: nearestMm('luff'),
    footMm: nearestMm('foot'),
    leechMm: nearestMm('leech'),
    /** A quote is always Lofted, and its panels are Marked and have no roll. */
    isQuote: flag('is_quote').default(false),
    /** When it became Sewn. Null while it is open. */
    finishedAt: integer('finished_at'),
    clientKey: text('client_key').notNull().default(''),
  },
  (t) => [
    uniqueIndex('projects_by_age').on(t.createdAt),
    index('projects_listed').on(
      t.isQuote,
      sql`(status <> 'Sewn')`,
      t.createdAt,
      t.type,
      t.searchKey,
      t.clientKey,
      t.status,
    ),
    index('projects_listed_by_due').on(
      t.isQuote,
      sql`(status = 'Sewn')`,
      DUE_ORDER,
      t.createdAt,
      t.type,
      t.searchKey,
      t.clientKey,
      t.status,
    ),
    index('projects_by_status').on(t.isQuote, t.status, t.luff),
    index('projects_by_finish').on(t.finishedAt).where(known('finished_at')),
    index('projects_due')
      .on(t.isQuote, t.dueDate)
      .where(sql`status <> 'Sewn'`),
    filled('name', LIMITS.name),
    oneOf('type', PROJECT_TYPES),
    oneOf('status', PROJECT_STATUSES),
    ...['luff', 'foot', 'leech'].map((edge) => withinMm(edge, 1, LIMITS.length)),
    rule('due_date_real', 'due_date is date(due_date)'),
  ],
);

/** The cloths that a quote was priced on. It is kept when the quote is won. */
export const estimates = sqliteTable('estimates', {
  /** The project's id. */
  id: id().references(() => projects.id, { onDelete: 'cascade' }),
  cloths: text('cloths', { mode: 'json' }).notNull().$type<PricedCloth[]>(),
  /** The quote's `PRICED_AS` at the time. The estimate is out of date when that differs. */
  pricedAs: text('priced_as').notNull(),
  pricedAt: whole('priced_at'),
  layouts: text('layouts', { mode: 'json' }).notNull().$type<QuoteLayouts>(),
});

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
    width: lengthIn('width').notNull(),
    originalLength: lengthIn('original_length').notNull(),
    remainingLength: lengthIn('remaining_length').notNull(),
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
    /** The batches whose waste this cloth came from, the latest last. An offcut inherits its parent's. */
    withinBatches: batchList(),
    archivedAt: integer('archived_at'),
    createdAt: whole('created_at'),
    widthMm: nearestMm('width'),
    originalLengthMm: nearestMm('original_length'),
    remainingLengthMm: nearestMm('remaining_length'),
    /** How far along the cloth the free end has come. Cuts, uses and reverts move it, and recounts do not. */
    freeEnd: lengthIn('free_end').notNull().default(NOTHING),
    /** What the supplier calls the cloth, such as Stamoid Top. */
    product: text('product'),
    notes: text('notes'),
  },
  (t) => [
    index('rolls_listed').on(t.archivedAt, t.material, t.isOffcut, t.sortKey),
    index('rolls_lowest').on(t.archivedAt, t.isOffcut, t.remainingLength),
    index('rolls_by_parent').on(t.parentRollId).where(known('parent_roll_id')),
    index('rolls_by_cut').on(t.fromCutId).where(known('from_cut_id')),
    filled('label', LIMITS.label),
    oneOf('material', MATERIALS),
    oneOf('weight_unit', WEIGHT_UNITS),
    oneOf('price_unit', PRICE_UNITS),
    rule('weight_positive', 'weight_oz > 0'),
    between('price_cents', 0, LIMITS.priceCents),
    withinMm('width', 1, LIMITS.width),
    withinMm('original_length', 1, LIMITS.longestRoll),
    between('remaining_length_nm', 0, 'original_length_nm'),
  ],
);

/** A rectangle of bad cloth. It is kept once it has been cut away, since a revert may bring it back. */
export const flaws = sqliteTable(
  'flaws',
  {
    id: id(),
    rollId: belongsTo('roll_id', () => rolls.id),
    /** Measured as the roll's `freeEnd` is. */
    along: lengthIn('along').notNull(),
    length: lengthIn('length').notNull(),
    /** From the near edge. */
    across: lengthIn('across').notNull(),
    width: lengthIn('width').notNull(),
    note: text('note'),
  },
  (t) => [
    index('flaws_by_roll').on(t.rollId, t.along),
    rule('has_size', 'length_nm > 0 and width_nm > 0 and across_nm >= 0'),
  ],
);

/** Something that a maker turned into panels, with all that is needed to draw it and to make it again. */
export const assemblies = sqliteTable(
  'assemblies',
  {
    id: id(),
    projectId: belongsTo('project_id', () => projects.id),
    /** Names its maker. */
    kind: text('kind').notNull(),
    name: text('name').notNull(),
    /** Comes before each piece's code, so that two assemblies of one kind can share a project. */
    codePrefix: text('code_prefix').notNull(),
    inputs: text('inputs', { mode: 'json' }).notNull(),
    cloths: text('cloths', { mode: 'json' }).notNull().$type<Record<Part, PartCloth>>(),
    drawing: text('drawing', { mode: 'json' })
      .notNull()
      .$type<AssemblyDrawing & { places: { piece: string; outline: Point[] }[] }>(),
    createdAt: whole('created_at'),
    updatedAt: whole('updated_at'),
    /** From `sketchOf`. Null if its drawing shows no piece. */
    sketch: text('sketch'),
  },
  (t) => [index('assemblies_by_project').on(t.projectId), index('assemblies_latest').on(t.kind, t.updatedAt)],
);

export const panels = sqliteTable(
  'panels',
  {
    id: id(),
    projectId: belongsTo('project_id', () => projects.id),
    rollId: pointsAt('roll_id', () => rolls.id),
    code: text('code').notNull(),
    sortKey: text('sort_key').notNull(),
    width: lengthIn('width').notNull(),
    length: lengthIn('length').notNull(),
    seamAllowance: lengthIn('seam_allowance').notNull(),
    shape: text('shape', { mode: 'json' }).$type<Shape>(),
    freeToTurn: flag('free_to_turn'),
    status: text('status', { enum: PANEL_STATUSES }).notNull(),
    cutLength: lengthIn('cut_length'),
    cutAt: integer('cut_at'),
    sewnAt: integer('sewn_at'),
    notes: text('notes'),
    createdAt: whole('created_at'),
    updatedAt: whole('updated_at'),
    widthMm: nearestMm('width'),
    lengthMm: nearestMm('length'),
    seamAllowanceMm: nearestMm('seam_allowance'),
    cutLengthMm: nearestMm('cut_length'),
    assemblyId: pointsAt('assembly_id', () => assemblies.id),
    /** Its code in its assembly, which stays the same if the panel is renamed. */
    piece: text('piece'),
    remake: text('remake', { mode: 'json' }).$type<Remake>(),
  },
  (t) => [
    uniqueIndex('panels_by_code').on(t.projectId, t.sortKey),
    index('panels_by_status').on(t.projectId, t.status, t.sortKey),
    index('panels_by_code_anywhere').on(t.sortKey, t.projectId),
    index('panels_by_roll').on(t.rollId, t.cutAt).where(known('roll_id')),
    uniqueIndex('panels_by_piece').on(t.assemblyId, t.piece).where(known('assembly_id')),
    index('panels_by_cut_day').on(t.cutAt).where(known('cut_at')),
    index('panels_by_sewn_day').on(t.sewnAt).where(known('sewn_at')),
    filled('code', LIMITS.code),
    oneOf('status', PANEL_STATUSES),
    withinMm('width', 1, LIMITS.width),
    withinMm('length', 1, LIMITS.length),
    withinMm('seam_allowance', 0, LIMITS.allowance),
    withinMm('cut_length', 0, LIMITS.longestRoll),
    rule('marked_is_uncut', "status <> 'Marked' or cut_length_nm is null"),
    rule('moves_dated', "(cut_at is null) = (status = 'Marked') and (sewn_at is null) = (status <> 'Sewn')"),
  ],
);

/** Kept by triggers, so that the dashboard need not count ten years of panels. It leaves out quotes. */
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
    delta: lengthIn('delta').notNull(),
    /** A change to the original length, which moves the balance too. */
    originalDelta: lengthIn('original_delta').notNull(),
    balance: lengthIn('balance').notNull(),
    reason: text('reason', { enum: ENTRY_REASONS }).notNull(),
    note: text('note'),
    /** No foreign key: the entry outlives its panel, unchanged. */
    panelId: text('panel_id'),
    panelCode: text('panel_code'),
    projectName: text('project_name'),
    createdAt: whole('created_at'),
    deltaMm: nearestMm('delta'),
  },
  (t) => [
    uniqueIndex('entries_in_order').on(t.rollId, t.entryNo),
    oneOf('reason', ENTRY_REASONS),
    rule('balance_not_negative', 'balance_nm >= 0'),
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
    length: lengthIn('length').notNull(),
    /** Cloth in this share that the panel did not cover. */
    wasteMm2: whole('waste_mm2'),
    spoiled: flag('spoiled'),
    /** As the roll was at the time of the cut. */
    costMillicents: integer('cost_millicents'),
    clothKey: text('cloth_key').notNull(),
    dyeLot: text('dye_lot'),
    /** A job that had a share in one of these batches has used this cloth already. */
    withinBatches: batchList(),
    /** What a plan's piece took from the roll. Its `length` is its share, by area, of all that the plan has taken. */
    entryLength: lengthIn('entry_length'),
    cutAt: whole('cut_at'),
  },
  (t) => [
    index('cuts_by_project').on(t.projectId, t.rollId),
    uniqueIndex('cuts_by_panel').on(t.panelId),
    index('cuts_by_roll').on(t.rollId, t.entryNo),
    index('cuts_by_batch').on(t.batchId),
    index('cuts_by_day').on(t.cutAt),
    rule('length_not_negative', 'length_nm >= 0'),
  ],
);

/** An offcut that was kept from a cut's waste, used, and deleted. Its cloth can never go back on the roll. */
export const spentOffcuts = sqliteTable(
  'spent_offcuts',
  {
    id: id(),
    fromCutId: belongsTo('from_cut_id', () => cuts.id),
    label: text('label').notNull(),
    width: lengthIn('width').notNull(),
    length: lengthIn('length').notNull(),
  },
  (t) => [index('spent_offcuts_by_cut').on(t.fromCutId)],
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
    hold: lengthIn('hold').notNull(),
    /** The job's cuts after this ledger entry use the hold up. */
    holdAfterEntry: whole('hold_after_entry'),
    holdLeft: lengthIn('hold_left').notNull(),
    reserved: lengthIn('reserved').notNull(),
  },
  (t) => [
    index('reservations_in_line').on(t.rollId, t.place),
    uniqueIndex('reservations_by_project').on(t.projectId, t.rollId),
    between('hold_left_nm', 0, 'min(hold_nm, reserved_nm)'),
  ],
);

export const plans = sqliteTable(
  'plans',
  {
    id: id(),
    rollId: belongsTo('roll_id', () => rolls.id),
    /** The roll's width and direction when the plan was made. */
    rollWidth: lengthIn('roll_width').notNull(),
    oneWay: flag('one_way'),
    length: lengthIn('length').notNull(),
    gap: lengthIn('gap').notNull(),
    margin: lengthIn('margin').notNull(),
    straightCuts: flag('straight_cuts'),
    /** The panels that it was made for. Spoiled pieces are not counted. */
    pieceCount: whole('piece_count'),
    stale: flag('stale'),
    /** Why it is stale, where its panels and roll do not show that. */
    staleNote: text('stale_note'),
    createdAt: whole('created_at'),
    state: text('state', { enum: PLAN_STATES }).notNull().default('waiting'),
    /** What it has taken from the roll so far, and what that cost. */
    charged: lengthIn('charged').notNull().default(NOTHING),
    costMillicents: integer('cost_millicents'),
    /** Once started: where it begins, measured as the roll's `freeEnd` is, and the batch that its cuts share. */
    start: lengthIn('start'),
    batchId: text('batch_id'),
    /** Written by every change to what it has cut, so that an older change can no longer be undone. */
    workedAt: integer('worked_at'),
  },
  (t) => [
    index('plans_by_roll').on(t.rollId),
    index('plans_by_batch').on(t.batchId).where(known('batch_id')),
    rule('length_positive', 'length_nm > 0'),
  ],
);

export const planPieces = sqliteTable(
  'plan_pieces',
  {
    /**
     * The panel's id, so that a panel is in one plan at most. It is no foreign key, since a cut piece outlives its
     * panel. A spoiled piece has an id of its own.
     */
    id: id(),
    planId: belongsTo('plan_id', () => plans.id),
    along: lengthIn('along').notNull(),
    across: lengthIn('across').notNull(),
    rotation: whole('rotation').$type<0 | 90 | 180 | 270>(),
    /** Its part of what the plan still reserves. */
    share: lengthIn('share').notNull(),
    /** The panel as it was planned. The plan goes stale when the two differ. */
    plannedAs: text('planned_as').notNull(),
    /** Counts from 1 along the roll. A replacement takes the next number. */
    number: whole('number'),
    state: text('state', { enum: PIECE_STATES }).notNull(),
    /** As drawn, before it is turned and moved into place. */
    cutLine: text('cut_line', { mode: 'json' }).notNull().$type<Outline>(),
    areaMm2: whole('area_mm2'),
    /** How far into the plan the roll is charged once this piece is cut. */
    reach: lengthIn('reach').notNull(),
    /** The order of cutting. Pieces that were cut together have the same turn. */
    turn: integer('turn'),
    cutId: text('cut_id'),
    /** Shown when the piece has no panel any more. */
    code: text('code').notNull(),
    projectId: text('project_id').notNull(),
    projectName: text('project_name').notNull(),
  },
  (t) => [
    index('pieces_by_plan').on(t.planId),
    rule('rotation_known', 'rotation in (0, 90, 180, 270)'),
    oneOf('state', PIECE_STATES),
    rule('turn_when_cut', "(turn is null) = (state = 'waiting')"),
  ],
);

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    unitSystem: text('unit_system', { enum: UNIT_SYSTEMS }).notNull(),
    lowThreshold: lengthIn('low_threshold').notNull(),
    defaultSeamAllowance: lengthIn('default_seam_allowance').notNull(),
    longestRoll: lengthIn('longest_roll').notNull(),
    metricUnits: text('metric_units', { mode: 'json' }).notNull().$type<Settings['metricUnits']>(),
    lowThresholdMm: nearestMm('low_threshold'),
    defaultSeamAllowanceMm: nearestMm('default_seam_allowance'),
    currency: text('currency').notNull().default(''),
  },
  () => [
    rule('one_row', 'id = 1'),
    oneOf('unit_system', UNIT_SYSTEMS),
    withinMm('low_threshold', 0, LIMITS.longestRoll),
    withinMm('default_seam_allowance', 0, LIMITS.allowance),
    rule('longest_roll_positive', 'longest_roll_nm > 0'),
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
    /** The latest change to any record. */
    workedAt: integer('worked_at'),
  },
  () => [rule('one_row', 'id = 1')],
);

export type Project = typeof projects.$inferSelect;
export type Roll = typeof rolls.$inferSelect;
export type StoredAssembly = typeof assemblies.$inferSelect;
export type Panel = typeof panels.$inferSelect;
export type Entry = typeof entries.$inferSelect;
export type Cut = typeof cuts.$inferSelect;
export type Reservation = typeof reservations.$inferSelect;
export type Plan = typeof plans.$inferSelect;
export type Piece = typeof planPieces.$inferSelect;
