import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import Papa from 'papaparse';
import { weightIn } from '../../domain/cloth';
import { dayOf } from '../../domain/days';
import {
  IMPERIAL_UNIT,
  type LengthKind,
  lengthOf,
  NM_PER,
  type Unit,
  type UnitSystem,
} from '../../domain/lengths';
import type { Settings } from '../../domain/records';
import { isDrawn, outlineOf } from '../../domain/shape';
import { countingTo, type Progress } from '../../longWork';
import { readSections, wholeOf } from '../summary/sections';
import {
  type RowReader,
  type SummaryEntry,
  type SummaryPanel,
  type SummaryProject,
  type SummaryRoll,
  type SummarySource,
} from '../summary/source';
import { FORMULA } from './cells';
import type { FieldRule } from './columns';
import { PANEL_FIELDS } from './panelFields';
import { markingCell, outlineCell, shapeName, splitLong } from './shapeCells';
import { ROLL_FIELDS } from './rollFields';

/** What a row of each sheet is made from. */
interface SheetRows {
  projects: SummaryProject;
  rolls: SummaryRoll;
  panels: SummaryPanel & { projectName: string };
  ledger: SummaryEntry & { rollLabel: string };
}

export type Sheet = keyof SheetRows;

type Loft = Pick<Settings, 'unitSystem' | 'currency'>;

/** A column with a `kind` gives a length, which is written in the loft's units. */
type Output<Row> = readonly [column: FieldRule, value: (row: Row, loft: Loft) => string | number | null];

const yesOrNo = (flag: boolean) => (flag ? 'Yes' : 'No');

const statusOf = ({ archivedAt, isOffcut }: SummaryRoll) =>
  archivedAt ? (isOffcut ? 'Archived offcut' : 'Archived') : isOffcut ? 'Offcut' : 'In stock';

/** Local time, in the order that every spreadsheet reads as a date. */
const timestamp = (moment: number) => `${dayOf(moment)} ${new Date(moment).toTimeString().slice(0, 8)}`;

const SHEETS: { [Name in Sheet]: Output<SheetRows[Name]>[] } = {
  projects: [
    [{ title: 'Name' }, (project) => project.name],
    [{ title: 'Type' }, (project) => project.type],
    [{ title: 'Status' }, (project) => project.status],
    [{ title: 'Client' }, (project) => project.clientLabel],
    [{ title: 'Luff', kind: 'edge' }, (project) => project.luff],
    [{ title: 'Foot', kind: 'edge' }, (project) => project.foot],
    [{ title: 'Leech', kind: 'edge' }, (project) => project.leech],
    [{ title: 'Due' }, (project) => project.dueDate],
    [{ title: 'Notes' }, (project) => project.notes],
  ],
  rolls: [
    [ROLL_FIELDS.label, (roll) => roll.label],
    [ROLL_FIELDS.material, (roll) => roll.material],
    [ROLL_FIELDS.product, (roll) => roll.product ?? null],
    [ROLL_FIELDS.color, (roll) => roll.color],
    [ROLL_FIELDS.weight, (roll) => roll.weightOz && weightIn(roll.weightOz, roll.weightUnit)],
    [ROLL_FIELDS.weightUnit, (roll) => roll.weightUnit],
    [ROLL_FIELDS.width, (roll) => roll.width],
    [ROLL_FIELDS.original, (roll) => roll.originalLength],
    [ROLL_FIELDS.remaining, (roll) => roll.remainingLength],
    [ROLL_FIELDS.dyeLot, (roll) => roll.dyeLot],
    [ROLL_FIELDS.shelf, (roll) => roll.shelf],
    [ROLL_FIELDS.price, (roll) => roll.priceCents && roll.priceCents / 100],
    [ROLL_FIELDS.priceUnit, (roll) => roll.priceUnit],
    [ROLL_FIELDS.currency, (roll, { currency }) => (roll.priceCents === null ? null : currency.trim())],
    [ROLL_FIELDS.oneWay, (roll) => yesOrNo(roll.oneWay)],
    [ROLL_FIELDS.status, statusOf],
    [ROLL_FIELDS.notes, (roll) => roll.notes ?? null],
  ],
  panels: [
    [PANEL_FIELDS.project, (panel) => panel.projectName],
    [PANEL_FIELDS.code, (panel) => panel.code],
    [PANEL_FIELDS.width, (panel) => panel.width],
    [PANEL_FIELDS.length, (panel) => panel.length],
    [PANEL_FIELDS.allowance, (panel) => panel.seamAllowance],
    [{ title: 'Status' }, (panel) => panel.status],
    [{ title: 'Roll' }, (panel) => panel.rollLabel],
    [{ title: 'Cloth used', kind: 'stock' }, (panel) => panel.cutLength],
    [PANEL_FIELDS.notes, (panel) => panel.notes],
    [PANEL_FIELDS.freeToTurn, (panel) => yesOrNo(panel.freeToTurn)],
    [PANEL_FIELDS.shape, (panel) => shapeName(panel.shape)],
    [PANEL_FIELDS.narrowEnd, ({ shape }) => (shape?.kind === 'taper' ? shape.endWidth : null)],
    [PANEL_FIELDS.outline, (panel) => (isDrawn(panel.shape) ? outlineCell(outlineOf(panel)) : null)],
    [PANEL_FIELDS.marking, ({ shape }) => markingCell(shape)],
  ],
  ledger: [
    [{ title: 'When' }, (entry) => timestamp(entry.createdAt)],
    [{ title: 'Roll' }, (entry) => entry.rollLabel],
    [{ title: 'Reason' }, (entry) => entry.reason],
    [{ title: 'Change', kind: 'stock' }, (entry) => entry.delta],
    [{ title: 'Change to original', kind: 'stock' }, (entry) => entry.originalDelta || null],
    [{ title: 'Balance', kind: 'stock' }, (entry) => entry.balance],
    [{ title: 'Project' }, (entry) => entry.projectName],
    [{ title: 'Panel' }, (entry) => entry.panelCode],
    [{ title: 'Note' }, (entry) => entry.note],
  ],
};

const unitFor = (kind: LengthKind, system: UnitSystem): Unit =>
  system === 'metric' ? 'mm' : IMPERIAL_UNIT[kind];

/** The plainest figure that reads back as the very same length. */
function figureIn(length: number, unit: Unit): number | string {
  for (let places = 0; ; places++) {
    const figure = (length / NM_PER[unit]).toFixed(places);
    if (lengthOf(Number(figure), unit) !== length) continue;
    // 3.175 mm would be imported as 3,175. Only the ledger has negative lengths, and it is never imported.
    return unit === 'mm' && places === 3 && length > 0 ? `${figure}0` : Number(figure);
  }
}

const lines = (rows: unknown[][]) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** The start of the file. Without the byte order mark, Excel takes UTF-8 for the local code page. */
export const sheetHeader = (sheet: Sheet, system: UnitSystem) =>
  `\ufeff${lines([SHEETS[sheet].map(([{ title, kind }]) => (kind ? `${title} (${unitFor(kind, system)})` : title))])}`;

/** Lines to append to the header, so that a large sheet can be written a page at a time. */
export function sheetLines<Name extends Sheet>(
  sheet: Name,
  rows: readonly SheetRows[Name][],
  loft: Loft,
): string {
  const cellsOf = (row: SheetRows[Name]) =>
    SHEETS[sheet].map(([{ kind }, valueOf]) => {
      const value = valueOf(row, loft);
      return kind && typeof value === 'number' ? figureIn(value, unitFor(kind, loft.unitSystem)) : value;
    });
  // Only a panel's outline and marks can outgrow a cell. Its project and its code come first.
  return rows.length > 0 ? lines(rows.flatMap((row) => splitLong(cellsOf(row), 2))) : '';
}

function endToEnd(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sumBy(parts, (part) => part.length));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

const ROWS_PER_STEP = 250;

/** Builds the whole file in short steps, so that the app stays responsive. */
export async function buildSheet(
  sheet: Sheet,
  source: SummarySource,
  reader: RowReader,
  progress?: Progress,
): Promise<Uint8Array> {
  const { projects, rolls, settings } = source;
  const total = {
    projects: projects.length,
    rolls: rolls.length,
    panels: source.totals.totalPanels,
    ledger: sumBy(rolls, (roll) => roll.rowCount),
  }[sheet];
  const utf8 = new TextEncoder();
  const parts = [utf8.encode(sheetHeader(sheet, settings.unitSystem))];
  const count = countingTo(total, progress);

  function add<Name extends Sheet>(name: Name, rows: readonly SheetRows[Name][]) {
    parts.push(utf8.encode(sheetLines(name, rows, settings)));
    return count(rows.length);
  }

  async function addAll<Name extends Sheet>(name: Name, rows: readonly SheetRows[Name][]) {
    for (const some of chunk(rows, ROWS_PER_STEP)) await add(name, some);
  }

  if (sheet === 'projects') await addAll(sheet, projects);
  if (sheet === 'rolls') await addAll(sheet, rolls);
  if (sheet === 'panels')
    await readSections(projects.map(wholeOf), reader.panels, ({ owner }, panels) =>
      add(
        sheet,
        panels.map((panel) => ({ ...panel, projectName: owner.name })),
      ),
    );
  if (sheet === 'ledger')
    await readSections(rolls.map(wholeOf), reader.entries, ({ owner }, entries) =>
      add(
        sheet,
        entries.map((entry) => ({ ...entry, rollLabel: owner.label })),
      ),
    );
  return endToEnd(parts);
}
