import Papa from 'papaparse';
import { type DecimalMark, formatCount } from '../../domain/lengths';
import { decode, type InputFile, isGarbled, Refusal, UnknownEncoding } from '../input';
import { type Column, type Heading, type Headings, matchHeadings, unitIn } from './columns';

export const MOST_ROWS = 50_000;
const DELIMITERS = ['\t', ';', ',', '|'];
/** A title and notes may stand above the header, within this many lines. */
const HEADER_WITHIN = 100;
const MOST_COLUMNS = 256;
const TOTAL = /^((grand|sub)[ -]?)?(totals?|sum|summe):?$/i;

/** A kind of list: its columns, and which of them make a row its header. */
export interface ListKind<Field extends string> {
  columns: Record<Field, Column>;
  isHeader(headings: Headings<Field>): boolean;
  /** Says what `isHeader` looks for. */
  needs: string;
}

export interface Row<Field extends string> {
  /** As the spreadsheet counts it. */
  number: number;
  cells: string[];
  headings: Headings<Field>;
  /** A separator inside a value has pushed its cells out of their columns. */
  spills: boolean;
}

export interface Table<Field extends string> {
  columns: Record<Field, Column>;
  rows: Row<Field>[];
  /** The mark that goes with the file's separator. Tabs go with either. */
  decimalMark: DecimalMark | undefined;
  /** The headings of columns that are not read. */
  unused: string[];
  /** The numbers of rows that only add up others. */
  totals: number[];
}

/** The text of a sheet's file. Without an `encoding`, it has to be Unicode. */
export function sheetText({ name, bytes }: InputFile, encoding?: string): string {
  if (/\.(xls[xmb]?|ods|numbers)$/i.test(name))
    throw new Refusal('This is a whole workbook. Save the sheet as CSV, or copy its cells and paste them.');
  const text = decode(bytes, encoding);
  if (/^(PK[\x03\x05]|%PDF|.PNG|GIF8|SQLite format)|^.{6}(JFIF|Exif)/s.test(text))
    throw new Refusal(
      'This is not a list or a design. Choose a CSV file, or a DXF or .panel3d file of panels.',
    );
  // UTF-16 without its mark is valid UTF-8, with a NUL beside each letter.
  if (isGarbled(text) || /\0[^\0]\0/.test(text)) throw new UnknownEncoding(encoding);
  return text;
}

/** The rows that are not empty, until `visit` returns true. */
function eachRow(
  text: string,
  delimiter: string,
  visit: (cells: string[], number: number, unclosed: boolean) => boolean | void,
) {
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      number++;
      const cells = data.slice(0, MOST_COLUMNS).map((cell) => cell.trim());
      if (cells.some(Boolean) && visit(cells, number, errors.length > 0)) parser.abort();
    },
  });
}

/** The separator is the one that splits out a header. Counting cells is misled by titles and decimal commas. */
function delimiterOf<Field extends string>(text: string, kind: ListKind<Field>): string {
  const start = text.trimStart().split('\n', HEADER_WITHIN).join('\n');
  const delimiter = DELIMITERS.find((candidate) => {
    let found = false;
    eachRow(
      start,
      candidate,
      (cells) => (found = kind.isHeader(matchHeadings(cells, kind.columns).headings)),
    );
    return found;
  });
  if (!delimiter)
    throw new Refusal(`No header row was found. Add a row above the list that names ${kind.needs}.`);
  return delimiter;
}

/** Reads a row such as `mm, mm, in` into the headings above it. False when it names no unit. */
function takeUnits<Field extends string>(cells: string[], headings: Headings<Field>, kind: ListKind<Field>) {
  const named = (Object.entries(headings) as [Field, Heading][]).flatMap(([field, heading]) => {
    const unit = kind.columns[field].kind && unitIn(cells[heading.index] ?? '');
    return unit ? { heading, unit } : [];
  });
  for (const { heading, unit } of named) heading.unit = unit;
  return named.length > 0;
}

export function readTable<Field extends string>(source: string, kind: ListKind<Field>): Table<Field> {
  const text = source.replace(/\r\n?/g, '\n');
  if (!text.trim()) throw new Refusal('This list is empty. Save or copy it again.');
  const delimiter = delimiterOf(text, kind);
  const rows: Row<Field>[] = [];
  const unused = new Set<string>();
  const totals: number[] = [];
  let header: { headings: Headings<Field>; width: number; firstRow: number } | undefined;

  eachRow(text, delimiter, (cells, number, unclosed) => {
    if (unclosed)
      throw new Refusal(
        `Row ${formatCount(number)} opens a quotation mark that does not close where its cell ends. Correct it, or save the list again from a spreadsheet.`,
      );
    // A sheet may hold a second table, or repeat its header on each page.
    if (!header || !cells.some((cell) => /^[\d.,]/.test(cell))) {
      const { headings, rivals } = matchHeadings(cells, kind.columns);
      if (kind.isHeader(headings)) {
        if (rivals) throw rivals;
        const used = (Object.values(headings) as Heading[]).map(({ index }) => index);
        cells.forEach((cell, index) => cell && !used.includes(index) && unused.add(cell));
        header = { headings, width: cells.length, firstRow: rows.length };
        return;
      }
      if (!header) return;
      const mayBeUnits = header.firstRow === rows.length && !/\d/.test(cells.join());
      if (mayBeUnits && takeUnits(cells, header.headings, kind)) return;
    }
    if (TOTAL.test(cells.find(Boolean) ?? '') && cells.filter((cell) => /^\p{L}/u.test(cell)).length === 1) {
      totals.push(number);
      return;
    }
    // Even an empty cell too many betrays a decimal comma, unless the table's first row has it as well.
    const width = Math.max(header.width, rows[header.firstRow]?.cells.length ?? cells.length);
    const spills = cells.slice(header.width).some(Boolean) || (delimiter === ',' && cells.length > width);
    if (rows.push({ number, cells, headings: header.headings, spills }) > MOST_ROWS)
      throw new Refusal(
        `This list has more than ${formatCount(MOST_ROWS)} rows. Split it and import each part.`,
      );
  });

  if (rows.length === 0) throw new Refusal('This list has a header but no rows under it.');
  const decimalMark = delimiter === ',' ? '.' : delimiter === ';' ? ',' : undefined;
  return { columns: kind.columns, rows, decimalMark, unused: [...unused], totals };
}
