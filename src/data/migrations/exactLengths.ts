import { sql } from 'drizzle-orm';
import { chunk, groupBy, keyBy } from 'es-toolkit/array';
import type { Db } from '../connection';
import type { Step } from '../upgrade';
import { asSixteenths, asYards, MM, paperBalanceOf, paperLengthsOf, SIXTEENTH } from './paperFigures';
import type { OldCut, OldEntry, OldRoll } from './paperFigures';

// Schema 3 to 4. The script turns whole millimetres into nanometres. This step then gives an imperial loft the
// lengths that it typed. It names tables and columns itself, since it must not change when the schema does.

type Cell = string | number | null;
type Convert = (mm: number) => number;

async function select<Row>(db: Db, fields: Record<keyof Row, string>, from: string): Promise<Row[]> {
  const pairs = Object.entries<string>(fields).map(([name, column]) => `'${name}', ${column}`);
  const rows = await db.all<[string]>(sql.raw(`select json_object(${pairs.join()}) from ${from}`));
  return rows.map(([json]) => JSON.parse(json) as Row);
}

/** Each row is an id and then a value for each column. */
async function update(db: Db, table: string, columns: string[], rows: Cell[][]): Promise<void> {
  const assignments = sql.raw(columns.map((column, index) => `${column} = value ->> ${index + 1}`).join());
  for (const part of chunk(rows, 2000))
    await db.run(sql`update ${sql.raw(table)} set ${assignments} from json_each(${JSON.stringify(part)})
      where ${sql.raw(table)}.id = value ->> 0`);
}

async function convertColumns(db: Db, table: string, columns: string[], convert: Convert): Promise<void> {
  const rows = await db.all<[string, ...(number | null)[]]>(
    sql.raw(`select id, ${columns.join()} from ${table}`),
  );
  const converted = rows.map(([id, ...lengths]) => [id, ...lengths.map((nm) => nm && convert(nm / MM))]);
  await update(db, table, columns, converted);
}

type OldShape =
  | { kind: 'taper'; endWidthMm: number; square: boolean }
  | { kind: 'triangle' }
  | { kind: 'imported'; points: [number, number][] };

/** A panel's width, length, allowance and shape. */
function convertPanel(sizesMm: number[], shapeText: string | null, imperial: boolean): Cell[] {
  const size: Convert = imperial ? asSixteenths : (mm) => mm * MM;
  const [widthMm = 0, lengthMm = 0, allowanceMm = 0] = sizesMm;
  const shape = shapeText === null ? null : (JSON.parse(shapeText) as OldShape);
  if (shape?.kind !== 'imported') {
    const taper = shape?.kind === 'taper' && {
      kind: 'taper',
      square: shape.square,
      endWidth: size(shape.endWidthMm),
    };
    return [size(widthMm), size(lengthMm), size(allowanceMm), taper ? JSON.stringify(taper) : shapeText];
  }
  // A spreadsheet's outline could overhang its sizes by a fraction of a millimetre.
  const points = shape.points.map(([x, y]) => [Math.min(x, lengthMm), Math.min(y, widthMm)] as const);
  // An outline drawn 54 in wide was recorded as 1,372 mm, which would no longer fit a 54 in roll.
  const bound = (axis: 0 | 1, mm: number) => {
    const reach = points.reduce((most, point) => Math.max(most, point[axis]), 0);
    return Math.round((imperial && Math.round(reach) === mm ? reach : mm) * MM);
  };
  return [bound(1, widthMm), bound(0, lengthMm), size(allowanceMm), JSON.stringify({ ...shape, points })];
}

async function convertPanels(db: Db, imperial: boolean): Promise<void> {
  const panels = await db.all<[string, string | null, ...number[]]>(
    sql.raw(
      `select id, shape, width_mm, length_mm, seam_allowance_mm from panels where ${imperial} or shape is not null`,
    ),
  );
  await update(
    db,
    'panels',
    ['width_nm', 'length_nm', 'seam_allowance_nm', 'shape'],
    panels.map(([id, shape, ...sizes]) => [id, ...convertPanel(sizes, shape, imperial)]),
  );

  const pieces = await db.all<[string, string]>(sql`select id, planned_as from plan_pieces`);
  const planned = pieces.map(([id, text]) => {
    const was = JSON.parse(text) as [number, number, number, string, string, number, string | null];
    const [width, length, allowance, shape] = convertPanel([was[0], was[1], was[2]], was[6], imperial);
    return [id, JSON.stringify([width, length, allowance, was[3], was[4], was[5], shape])];
  });
  await update(db, 'plan_pieces', ['planned_as'], planned);
}

/** Finds which batches' waste each offcut came from, so that a job's total counts that cloth once. */
async function traceOffcuts(db: Db): Promise<void> {
  const offcuts = await select<{ id: string; parentId: string | null; batchId: string | null }>(
    db,
    { id: 'rolls.id', parentId: 'parent_roll_id', batchId: 'batch_id' },
    'rolls left join cuts on cuts.id = from_cut_id where is_offcut',
  );
  const byId = keyBy(offcuts, ({ id }) => id);
  function batchesOf(id: string | null): string[] {
    const offcut = byId[id ?? ''];
    return offcut ? [...batchesOf(offcut.parentId), ...(offcut.batchId ? [offcut.batchId] : [])] : [];
  }
  const traced = offcuts.flatMap(({ id }) =>
    batchesOf(id).length ? [[id, JSON.stringify(batchesOf(id))]] : [],
  );
  await update(db, 'rolls', ['within_batches'], traced);
  await db.run(sql`update cuts set within_batches = rolls.within_batches
    from rolls where rolls.id = roll_id and rolls.within_batches is not null`);
}

/** What schema 3 counted in sixteenths of an inch, beside its millimetres. */
const readOld = async (db: Db) => ({
  rolls: await select<OldRoll>(
    db,
    {
      id: 'id',
      isOffcut: 'is_offcut',
      originalMm: 'original_length_mm',
      remainingMm: 'remaining_length_mm',
      remainingSixteenths: 'remaining_sixteenths',
      countedAtEntry: 'counted_at_entry',
    },
    'rolls',
  ),
  entries: await select<OldEntry>(
    db,
    {
      rollId: 'roll_id',
      entryNo: 'entry_no',
      deltaMm: 'delta_mm',
      originalDeltaMm: 'original_delta_mm',
      balanceMm: 'balance_mm',
      manualNote: `iif(reason = 'Manual', coalesce(note, ''), null)`,
    },
    'yardage_adjustments order by roll_id, entry_no',
  ),
  cuts: await select<OldCut>(
    db,
    {
      id: 'id',
      rollId: 'roll_id',
      batchId: 'batch_id',
      entryNo: 'entry_no',
      mm: 'length_mm',
      sixteenths: 'sixteenths',
      isOwnLength: `batch_size = 1 and
        coalesce(length_mm = (select length_mm + 2 * seam_allowance_mm from panels where id = panel_id), 1)`,
    },
    'cuts',
  ),
  plans: await db.all<[string, number]>(sql`select id, sixteenths from plans where unit_system = 'imperial'`),
  shares: await db.all<[string, number]>(sql`select plan_pieces.id, share_sixteenths
    from plan_pieces join plans on plans.id = plan_id where unit_system = 'imperial'`),
});

type Old = Awaited<ReturnType<typeof readOld>>;

/** A cut's cost and waste keep in step with its length. The `_mm` columns still give the sizes as they were. */
async function convertCuts(db: Db, lengths: Map<string, number>): Promise<void> {
  const grown = `coalesce((select (width_nm + 2.0 * seam_allowance_nm) * (length_nm + 2 * seam_allowance_nm) / 1e12
    / (width_mm + 2 * seam_allowance_mm) / (length_mm + 2 * seam_allowance_mm) from panels where id = panel_id), 1)`;
  const waste = `(select (value ->> 1) / 1e12 * width_nm - (cuts.length_nm / 1e6 * width_mm - waste_mm2) * ${grown}
    from rolls where rolls.id = cuts.roll_id)`;
  for (const part of chunk([...lengths], 2000))
    await db.run(sql`update cuts set length_nm = value ->> 1,
        waste_mm2 = coalesce(round(${sql.raw(waste)}), waste_mm2),
        cost_millicents = iif(length_nm, round(1.0 * cost_millicents * (value ->> 1) / length_nm), cost_millicents)
      from json_each(${JSON.stringify(part)}) where cuts.id = value ->> 0`);
  await db.run(
    sql`update panels set cut_length_nm = cuts.length_nm from cuts where cuts.panel_id = panels.id`,
  );
}

async function convertRolls(
  { db, now, newId }: Parameters<Step>[0],
  old: Old,
  cutLengths: Map<string, number>,
) {
  const entriesOn = groupBy(old.entries, ({ rollId }) => rollId);
  const cutsOn = groupBy(old.cuts, ({ rollId }) => rollId ?? '');
  for (const roll of old.rolls) {
    const entries = entriesOn[roll.id] ?? [];
    const { original, remaining } = paperBalanceOf(roll, entries, cutsOn[roll.id] ?? [], cutLengths);
    const originalDelta = original - roll.originalMm * MM;
    const delta = remaining - roll.remainingMm * MM - originalDelta;
    if (!delta && !originalDelta) continue;
    await db.run(sql`update rolls set original_length_nm = ${original}, remaining_length_nm = ${remaining}
      where id = ${roll.id}`);
    await db.run(sql`insert into yardage_adjustments
      (id, roll_id, entry_no, delta_nm, original_delta_nm, balance_nm, reason, note, created_at)
      values (${newId()}, ${roll.id}, ${(entries.at(-1)?.entryNo ?? 0) + 1}, ${delta}, ${originalDelta}, ${remaining},
        'Manual', 'Rounding to millimetres corrected', ${now})`);
  }
}

export const exactLengths: Step = async (upgrade, runScript) => {
  const { db } = upgrade;
  const [imperial] = await db.get<[number]>(
    sql`select exists (select 1 from settings where unit_system = 'imperial')`,
  );
  const old = imperial ? await readOld(db) : null;
  await runScript();

  await db.run(sql`update settings set metric_units = json_set(metric_units,
    '$.edge', iif(metric_units ->> 'edge' = 'mm', 'm', metric_units ->> 'edge'),
    '$.stock', iif(metric_units ->> 'stock' = 'mm', 'm', metric_units ->> 'stock'))`);
  await convertPanels(db, old !== null);
  await traceOffcuts(db);
  if (!old) return;

  await convertColumns(db, 'projects', ['luff_nm', 'foot_nm', 'leech_nm'], asSixteenths);
  await convertColumns(db, 'rolls', ['width_nm'], asSixteenths);
  await convertColumns(db, 'plans', ['roll_width_nm', 'gap_nm', 'margin_nm'], asSixteenths);
  await convertColumns(db, 'settings', ['default_seam_allowance_nm'], asSixteenths);
  await convertColumns(db, 'settings', ['low_threshold_nm', 'longest_roll_nm'], asYards);
  await db.run(sql`update reservations set hold_left_nm = 0`);
  await convertColumns(db, 'reservations', ['hold_nm'], asYards);
  const onPaper = (rows: [string, number][]) => rows.map(([id, sixteenths]) => [id, sixteenths * SIXTEENTH]);
  await update(db, 'plans', ['length_nm'], onPaper(old.plans));
  await update(db, 'plan_pieces', ['share_nm'], onPaper(old.shares));
  const cutLengths = paperLengthsOf(old.cuts);
  await convertCuts(db, cutLengths);
  await convertRolls(upgrade, old, cutLengths);
};
