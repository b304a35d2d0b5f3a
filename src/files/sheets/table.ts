import { uniqBy } from 'es-toolkit/array';
import { formatCount } from '../../domain/lengths';
import { nameSome } from '../../domain/text';
import { between, checkpoint, countingTo, type Progress } from '../../longWork';
import { Refusal } from '../input';
import type { Column, ColumnChoices, FieldRule } from './columns';
import { type Grid, type Line, MOST_LINES, MOST_ROWS, tooManyRows } from './grid';
import { columnsOf } from './matching';
import { endsInSums, isRemark, isTotal } from './otherLines';
import { LINES_PER_STEP, type ListKind, sectionsOf } from './sections';
import { isContinuation, joinContinued } from './shapeCells';

export interface Row<Field extends string> extends Line {
  columns: Partial<Record<Field, Column<Field>>>;
  /** Why its cells cannot be trusted to lie in their columns. */
  fault?: string;
}

export interface TableChoices<Field extends string> {
  columns: ColumnChoices<Field>;
  takeHiddenRows: boolean;
}

/** How a list's columns were understood. Its rows cannot be trusted while a field is missing or a doubt is open. */
export interface Layout<Field extends string> {
  rules: Record<Field, FieldRule>;
  columns: Column<Field>[];
  missing: Field[];
  /** The doubtful columns that have no answer yet. */
  open: Column<Field>[];
  hiddenRows: number;
}

export interface Table<Field extends string> {
  grid: Grid;
  layout: Layout<Field>;
  rows: Row<Field>[];
  notices: string[];
}

const SPILT = 'More cells than the header. Put quotes round a value with a comma in it';
const UNALIGNED =
  'Not as many cells as the header. Put two spaces between cells, and a dash for an empty one';

/** The line with the cells that are merged down into it. Null where it is only the lower half of the row above. */
function unmerged<Field extends string>(
  line: Line,
  columns: readonly Column<Field>[],
  kind: ListKind<Field>,
) {
  const { cells, merged } = line;
  if (!merged) return line;
  const telling = columns.filter(
    ({ field }) => field && (field === kind.naming || field === 'size' || kind.rules[field].kind),
  );
  if (telling.some(({ index }) => merged[index]) && !telling.some(({ index }) => cells[index])) return null;
  const length = Math.max(cells.length, merged.length);
  return { ...line, cells: Array.from({ length }, (_, index) => cells[index] || (merged[index] ?? '')) };
}

/** `Left out as totals: rows 7 and 12.` */
export const leftOut = (why: string, lines: readonly Line[]) =>
  lines.length === 0
    ? []
    : `Left out ${why}: ${lines.length === 1 ? 'row' : 'rows'} ${nameSome(lines.map(({ number }) => formatCount(number)))}.`;

export async function readTable<Field extends string>(
  grid: Grid,
  kind: ListKind<Field>,
  choices: TableChoices<Field>,
  progress?: Progress,
): Promise<Table<Field>> {
  if (grid.lines.length > MOST_LINES) throw tooManyRows();
  const { sections, outside } = await sectionsOf(grid, kind, between(progress, 0, 0.3));
  const rows: Row<Field>[] = [];
  const [totals, remarks, allColumns]: [Line[], Line[], Column<Field>[]] = [[], [], []];
  const missing = new Set<Field>();
  const count = countingTo(2 * grid.lines.length, between(progress, 0.3, 1));
  let hiddenRows = 0;

  for (const section of sections) {
    const lines: Line[] = [];
    for (const [at, line] of section.lines.entries()) {
      if (at % LINES_PER_STEP === 0) await count(LINES_PER_STEP);
      const above = lines.at(-1);
      if (isTotal(line.cells, at === section.lines.length - 1)) totals.push(line);
      else if (!line.merged && isRemark(line.cells)) remarks.push(line);
      else if (above && line.cells.some(isContinuation)) lines.splice(-1, 1, ...joinContinued(above, line));
      else {
        if (line.hidden) hiddenRows++;
        if (!line.hidden || choices.takeHiddenRows) lines.push(line);
      }
    }

    // A comma, a semicolon or a space may be part of a value. Elsewhere a further cell is a further column.
    const canSpill = /^[,; ]$/.test(grid.separator ?? '');
    const firstWidth = lines[0]?.cells.length ?? 0;
    const width = canSpill
      ? section.header.length || firstWidth
      : lines.reduce((most, { cells }) => Math.max(most, cells.length), section.header.length);
    const columns = await columnsOf({ ...section, lines }, width, grid, kind, choices.columns, () =>
      count(0),
    );
    const used: Row<Field>['columns'] = {};
    for (const column of columns)
      if (column.field && !column.isPart) used[column.field] = { ...column, addsTo: used[column.field] };
    allColumns.push(...columns);
    const isAsked = (field: Field) =>
      columns.some(({ doubt, key }) => doubt?.includes(field) && !choices.columns[key]);
    for (const field of kind.missing((each) => each in used || isAsked(each))) missing.add(field);
    if (endsInSums(lines, used[kind.naming]?.index ?? -1)) totals.push(...lines.splice(-1));

    for (const [at, given] of lines.entries()) {
      if (at % LINES_PER_STEP === 0) await count(LINES_PER_STEP);
      const line = unmerged(given, columns, kind);
      if (!line) continue;
      const { cells } = line;
      // A template's spare rows hold only numbering, dashes, and formulas that come to 0.
      if (
        missing.size === 0 &&
        columns.every(({ field, index }) => !field || /^[-–—0$€£]?$/.test(cells[index] ?? ''))
      )
        continue;
      // Even an empty cell too many betrays a decimal comma, unless the table's first row has it as well.
      const spills =
        cells.slice(width).some(Boolean) ||
        (grid.separator === ',' && cells.length > Math.max(width, firstWidth));
      const fault = grid.separator === ' ' && cells.length !== width ? UNALIGNED : spills ? SPILT : undefined;
      if (rows.push({ ...line, columns: used, fault }) > MOST_ROWS) throw tooManyRows();
    }
  }
  await checkpoint(progress, 1);
  if (rows.length + hiddenRows === 0) throw new Refusal('This list has a header but no rows under it.');

  const doubted = new Map(allColumns.filter(({ doubt }) => doubt).map((column) => [column.key, column]));
  const columns = uniqBy(allColumns, ({ key }) => key).map((column) => doubted.get(column.key) ?? column);
  const open = columns.filter(({ doubt, key }) => doubt && !choices.columns[key]);
  const notices = [
    leftOut('as totals', totals),
    leftOut('as headings or remarks', remarks),
    leftOut('as no part of the list', outside),
  ].flat();
  return {
    grid,
    rows,
    notices,
    layout: { rules: kind.rules, columns, missing: [...missing], open, hiddenRows },
  };
}
