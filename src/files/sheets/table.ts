import { sortBy, uniqBy } from 'es-toolkit/array';
import { formatCount } from '../../domain/lengths';
import { nameSome, searchKey, tidyLine } from '../../domain/text';
import { between, checkpoint, countingTo, type Progress } from '../../longWork';
import { Refusal } from '../input';
import type { Column, ColumnChoices, FieldRule } from './columns';
import { columnLetter, type Grid, isFigure, type Line, MOST_LINES, MOST_ROWS, tooManyRows } from './grid';
import { measureIn } from './measures';
import { LINES_PER_STEP, type ListKind, type Section, sectionsOf } from './sections';
import { isContinuation, joinContinued } from './shapeCells';

export interface Row<Field extends string> extends Line {
  columns: Partial<Record<Field, Column<Field>>>;
  /** A separator inside a value has pushed its cells out of their columns. */
  spills: boolean;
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

const SUM = '(?:(?:grand|sub)[ -]?)?(?:totals?|totaal|totale|totaux|sum|summe|gesamt|gesamtsumme|summa)';
const COUNTED =
  '(?:of |all )?(?:panels?|pieces|parts|items|rolls?|qty|quantity|count|length|area|cloth|fabric|stock|yards?|yardage|met(?:re|er)s|value)';
const TOTAL = new RegExp(`^(?:${SUM}(?: ${COUNTED})*(?: ?\\(.*\\))?|.+ (?:sub-?)?total) ?[:=]?$`, 'i');
const STARTS_AS_TOTAL = new RegExp(`^${SUM}\\b`, 'i');

/** A row of sums has no other words. As the last row, anything that starts with "Total" is one. */
function isTotal(cells: readonly string[], isLast: boolean): boolean {
  const [first, ...others] = cells.filter((cell) => /^\p{L}/u.test(cell));
  if (!first || !(TOTAL.test(first.slice(0, 80)) || (isLast && STARTS_AS_TOTAL.test(first)))) return false;
  return others.every((cell) => measureIn(cell) ?? STARTS_AS_TOTAL.test(cell));
}

/** Whether the last line has no name, and each of its numbers adds up its column. */
function endsInSums(lines: readonly Line[], nameIndex: number): boolean {
  const [last, others] = [lines.at(-1)?.cells ?? [], lines.slice(0, -1)];
  const valueOf = (cell = '') => parseFloat(cell.replace(',', '.')) || 0;
  const addsUp = (cell: string, index: number) =>
    Math.abs(others.reduce((sum, { cells }) => sum + valueOf(cells[index]), -valueOf(cell))) < 0.05;
  const hasNames = others.length > 1 && others.every(({ cells }) => cells[nameIndex]);
  return (
    hasNames &&
    !last[nameIndex] &&
    last.every((cell, index) => !cell || (isFigure(cell) && addsUp(cell, index)))
  );
}

/** A heading between rows, or a footnote. A code alone, or a row with another separator, is a bad row instead. */
function isRemark(cells: readonly string[]): boolean {
  const [only = '', ...others] = cells.filter(Boolean);
  return (
    others.length === 0 &&
    !/^\S*\d\S*$|[,;|\t] ?\d+\S* ?[,;|\t] ?\d|\d\S* +(x +)?\d\S*$/.test(only.slice(0, 200))
  );
}

/** What each column is taken for: by its heading, then by what it holds, then as the person says. */
async function columnsOf<Field extends string>(
  { header, lines }: Section,
  width: number,
  { hiddenColumns }: Grid,
  kind: ListKind<Field>,
  choices: ColumnChoices<Field>,
  onColumn: () => Promise<void>,
): Promise<Column<Field>[]> {
  const claims = [];
  for (let index = 0; index < width; index++) {
    await onColumn();
    const heading = header[index] ?? '';
    const values = lines.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    if (!heading && values.length === 0) continue;
    const { name, measure, field, rank } = kind.claimOf(heading);
    const text = tidyLine(heading.slice(0, 80)) || `Column ${columnLetter(index)}`;
    const key = `${header.indexOf(heading) < index ? index : ''}:${searchKey(text)}`;
    const column: Column<Field> = { key, index, text, name, measure, values, field: null };
    // A column that is empty or hidden gives way to one that is in use.
    claims.push({
      column,
      field,
      rank: rank + (values.length === 0 ? 2000 : hiddenColumns?.has(index) ? 1000 : 0),
    });
  }

  const best = new Map<Field, number>();
  for (const { column, field, rank } of sortBy(claims, ['rank'])) {
    if (field && !best.has(field)) {
      best.set(field, rank);
      column.field = field;
    } else if (field && best.get(field) === rank && column.values.some(isFigure) && field !== kind.naming)
      column.doubt = [field];
  }
  const columns = claims.map(({ column }) => column);
  kind.review(columns);
  const [first] = columns;
  if (
    first &&
    !first.field &&
    !best.has(kind.naming) &&
    !first.values.every(isFigure) &&
    (!first.name || best.size < 2)
  )
    first.field = kind.naming;
  const unknown = columns.filter(({ field, doubt }) => !field && !doubt);
  for (const column of columns) {
    const { field, unit } = choices[column.key] ?? {};
    if (field === undefined) continue;
    for (const other of columns) if (other.field === field) other.field = null;
    column.field = field;
    if (unit) column.measure = { unit };
  }

  // Until the sizes are found, any column of numbers may be one of them.
  if (kind.missing((field) => columns.some((column) => column.field === field)).length > 0) return columns;
  for (const column of unknown) {
    await onColumn();
    const doubt = kind.doubtsOf(column, (field) =>
      columns.some((other) => other !== column && other.field === field),
    );
    // An answered doubt stays in view, so that the answer can be changed.
    if (column.field ? doubt.includes(column.field) : doubt.length > 0) column.doubt = doubt;
  }
  return columns;
}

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
      else if (!line.merged && isRemark(line.cells) && !isFigure(line.cells.join(''))) remarks.push(line);
      else if (line.hidden && ++hiddenRows && !choices.takeHiddenRows) continue;
      else if (above && line.cells.some(isContinuation)) lines.splice(-1, 1, ...joinContinued(above, line));
      else lines.push(line);
    }

    // Only a comma or a semicolon is likely to be part of a value. Elsewhere a further cell is a further column.
    const canSpill = grid.separator === ',' || grid.separator === ';';
    const firstWidth = lines[0]?.cells.length ?? 0;
    const width = canSpill
      ? section.header.length || firstWidth
      : lines.reduce((most, { cells }) => Math.max(most, cells.length), section.header.length);
    const columns = await columnsOf({ ...section, lines }, width, grid, kind, choices.columns, () =>
      count(0),
    );
    const byField = Object.fromEntries(columns.flatMap((each) => (each.field ? [[each.field, each]] : [])));
    const used = byField as Row<Field>['columns'];
    allColumns.push(...columns);
    for (const field of kind.missing((each) => each in used)) missing.add(field);
    if (endsInSums(lines, used[kind.naming]?.index ?? -1)) totals.push(...lines.splice(-1));

    for (const [at, given] of lines.entries()) {
      if (at % LINES_PER_STEP === 0) await count(LINES_PER_STEP);
      const line = unmerged(given, columns, kind);
      if (!line) continue;
      const { cells } = line;
      // A template's spare rows hold only numbering, and formulas that come to 0.
      if (
        missing.size === 0 &&
        columns.every(({ field, index }) => !field || /^0?$/.test(cells[index] ?? ''))
      )
        continue;
      // Even an empty cell too many betrays a decimal comma, unless the table's first row has it as well.
      const spills =
        cells.slice(width).some(Boolean) ||
        (grid.separator === ',' && cells.length > Math.max(width, firstWidth));
      if (rows.push({ ...line, columns: used, spills }) > MOST_ROWS) throw tooManyRows();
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
