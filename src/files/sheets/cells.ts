import { parseAmount } from '../../domain/cloth';
import {
  type DecimalMark,
  formatCount,
  type Length,
  type LengthKind,
  type LengthReading,
  namesUnit,
  NOTHING,
  parseLength,
  type Unit,
} from '../../domain/lengths';
import { countOf, joined, nameSome, searchKey, tidyLine, tidyNotes, withSuffix } from '../../domain/text';
import { type Problems, quantityProblem } from '../../domain/validation';

import { Refusal } from '../input';
import { type COMMON_COLUMNS, type Heading, unitIn } from './columns';
import { MOST_ROWS, type Row, type Table } from './table';

/** The unit of bare numbers, for each kind of length. */
export type Units = Partial<Record<LengthKind, Unit>>;

export type BareNumbers = ReadonlyMap<LengthKind, string>;

export interface SheetOptions {
  units: Units;
  /** The device's, for a list that shows neither mark. */
  decimalMark: DecimalMark;
}

export interface BadRow {
  number: number;
  text: string;
  cause: string;
}

export interface ListReading<Draft> {
  drafts: Draft[];
  badRows: BadRow[];
  notices: string[];
  /** The first bare number of each kind of length. Until each kind has a unit, rows are missing. */
  bareNumbers: BareNumbers;
}

type Common = keyof typeof COMMON_COLUMNS;

/** One row cannot be used. */
class RowFault extends Error {}

const YES = /^(y|yes|true|1|x|ja|oui|si|✓)$/;
const NO = /^(|n|no|false|0|-|nein|non)$/;

/** Exports put an apostrophe before text that a spreadsheet would run as a formula. */
export const FORMULA = /^'*[=+\-@\t\r]/;

const unescaped = (cell: string) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);

/** The mark that the list's lengths use where it cannot be grouping thousands, if they agree. */
function provenMark<Field extends string>({ rows, columns }: Table<Field>): DecimalMark | undefined {
  const lengths = (Object.keys(columns) as Field[]).filter((field) => columns[field].kind);
  const marks = new Set<string | undefined>();
  for (const { cells, headings } of rows)
    for (const field of lengths) {
      const cell = cells[headings[field]?.index ?? -1]?.slice(0, 40) ?? '';
      const match = /([.,])(?:\d\d?|\d{4,})(?![\d.,])|(?:\d{4}|^0)([.,])\d/.exec(cell);
      if (match) marks.add(match[1] ?? match[2]);
    }
  return marks.size === 1 ? ([...marks][0] as DecimalMark) : undefined;
}

/** Reads the cells of the current row by their columns. A cell that cannot be read fails the row. */
export class Cells<Field extends string> {
  row!: Row<Field>;
  lacksUnit = false;
  readonly bareNumbers = new Map<LengthKind, string>();
  private readonly mark: DecimalMark | undefined;
  /** Lists repeat their sizes, and a length is slow to read without a JIT. */
  private readonly lengths = new Map<string, LengthReading>();

  constructor(
    private readonly table: Table<Field | Common>,
    private readonly options: SheetOptions,
  ) {
    this.mark = provenMark(table);
  }

  heading(field: Field | Common): Heading | undefined {
    return (this.row as Row<string>).headings[field];
  }

  raw(field: Field | Common): string {
    const heading = this.heading(field);
    return heading ? (this.row.cells[heading.index] ?? '') : '';
  }

  fail(field: Field | Common, problem: string): never {
    throw new RowFault(`${this.heading(field)?.text ?? this.table.columns[field].title}: ${problem}`);
  }

  /** Fails the row on the first problem, under the column that the draft's field came from. */
  check<Draft>(problems: Problems<Draft>, sources: Partial<Record<keyof Draft, Field>>): void {
    for (const [key, problem] of Object.entries(problems) as [keyof Draft, string][]) {
      const field = sources[key];
      if (field) this.fail(field, problem);
      throw new RowFault(problem);
    }
  }

  line(field: Field): string | null {
    return this.raw(field) ? tidyLine(unescaped(this.raw(field))) || null : null;
  }

  notes(field: Field): string | null {
    return this.raw(field) ? tidyNotes(unescaped(this.raw(field))) || null : null;
  }

  flag(field: Field): boolean {
    const word = this.raw(field) && searchKey(this.raw(field));
    return YES.test(word) || (!NO.test(word) && this.fail(field, 'Write Yes or No'));
  }

  amount(field: Field, text: string): number {
    const reading = parseAmount(text);
    return reading.ok ? reading.value : this.fail(field, reading.error);
  }

  /** The names of the row's copies: itself, or `P1-1`, `P1-2` and so on. */
  copies(name: string, longest: number): string[] {
    const text = this.raw('quantity');
    if (!text) return [name];
    const count = Number(/^x? ?(\d+)(?:[.,]00?)? ?(?:x|pcs\.?|off)?$/i.exec(text)?.[1]);
    const problem = quantityProblem(count);
    if (problem) this.fail('quantity', problem);
    return count === 1
      ? [name]
      : Array.from({ length: count }, (_, i) => withSuffix(name, `-${i + 1}`, longest));
  }

  /** The unit that the heading, the row's Unit cell or the person gives to the column's bare numbers. */
  private unitOf(field: Field): Unit | undefined {
    const { kind = 'size', takesRowUnit } = this.table.columns[field];
    const stated =
      this.heading(field)?.unit ?? (takesRowUnit && this.raw('unit') ? unitIn(this.raw('unit')) : undefined);
    if (stated) return stated;
    if (!this.bareNumbers.has(kind)) this.bareNumbers.set(kind, this.raw(field).slice(0, 20));
    return this.options.units[kind];
  }

  /** Null for an empty cell, and for a bare number until its unit is known. */
  length(field: Field): Length | null {
    let text = this.raw(field);
    if (!text) return null;
    if (/^0+([.,]0*)?$/.test(text)) return NOTHING;
    if (/^\d([.,]\d+)?e[+-]\d\d?$/i.test(text)) text = Number(text.replace(',', '.')).toFixed(4);
    if (!/\p{N}/u.test(text) || text.startsWith('#'))
      this.fail(field, `“${text.slice(0, 20)}” is not a length`);
    const unit = namesUnit(text) ? 'mm' : this.unitOf(field);
    if (!unit) {
      // The row's other cells are still read, so that every open question is found at once.
      this.lacksUnit = true;
      return null;
    }

    const key = `${text}|${unit}`;
    let reading = this.lengths.get(key);
    if (!reading) {
      // A fourth decimal stops 450.125 from being read as thousands in a list that has shown its mark.
      const plain = text.replace(/\d([.,])\d{3}(?![\d.,])/, (all, mark) =>
        mark === this.mark ? `${all}0` : all,
      );
      reading = parseLength(plain, unit, this.mark ?? this.table.decimalMark ?? this.options.decimalMark);
      this.lengths.set(key, reading);
    }
    return reading.ok ? reading.length : this.fail(field, reading.error);
  }
}

/** Turns each row into its drafts, or into a bad row with its cause. */
export function readRows<Field extends string, Draft>(
  table: Table<Field | Common>,
  options: SheetOptions,
  draftsOf: (cells: Cells<Field>, index: number) => Draft[],
): ListReading<Draft> {
  const cells = new Cells<Field>(table, options);
  const drafts: Draft[] = [];
  const badRows: BadRow[] = [];
  table.rows.forEach((row, index) => {
    cells.row = row;
    cells.lacksUnit = false;
    try {
      if (row.spills)
        throw new RowFault('More cells than the header. Put quotes round a value with a comma in it');
      const read = draftsOf(cells, index);
      if (!cells.lacksUnit) drafts.push(...read);
    } catch (fault) {
      if (!(fault instanceof RowFault)) throw fault;
      if (cells.lacksUnit) return;
      const text = tidyLine(joined(row.cells).slice(0, 120));
      badRows.push({ number: row.number, text, cause: fault.message });
    }
    if (drafts.length > MOST_ROWS)
      throw new Refusal(
        `The quantities add up to more than ${formatCount(MOST_ROWS)}. Split the list and import each part.`,
      );
  });

  const { unused, totals } = table;
  const notices = [
    totals.length > 0 &&
      `Left out as totals: ${totals.length === 1 ? 'row' : 'rows'} ${nameSome(totals.map(formatCount))}.`,
    unused.length > 0 &&
      `${countOf(unused.length, 'column')} not used: ${nameSome(
        unused.map((text) => tidyLine(text.slice(0, 30))),
        6,
      )}.`,
  ].filter((notice) => notice !== false);
  return { drafts, badRows, notices, bareNumbers: cells.bareNumbers };
}
