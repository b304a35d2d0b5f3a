import {
  type DecimalMark,
  type Length,
  type LengthKind,
  type LengthReading,
  lengthOf,
  namesUnit,
  NOTHING,
  plus,
  type Unit,
} from '../../domain/lengths';
import { searchKey, tidyLine, tidyNotes, withSuffix } from '../../domain/text';
import { type Problems, quantityProblem } from '../../domain/validation';
import { type Column, type COMMON_FIELDS, countIn, type FieldRule, pairIn } from './columns';
import { fractionTakenForDate, isBlank, lengthIn, numberIn, plainFigure, spreadsheetFault } from './figures';
import { type Measure, measureIn } from './measures';
import type { Row } from './table';

/** The unit of bare numbers, for each kind of length. */
export type Units = Partial<Record<LengthKind, Unit>>;

export type Common = keyof typeof COMMON_FIELDS | 'quantity' | 'width';

/** One row cannot be used. */
export class RowFault extends Error {}

const YES = /^(y|yes|true|wahr|vrai|1|x|ja|oui|si|on|✓|✔)$/;
const NO = /^(|n|no|false|falsch|faux|0|-|nein|nee|non|off)$/;

/** Exports put an apostrophe before text that a spreadsheet would run as a formula. */
export const FORMULA = /^'*[=+\-@\t\r]/;

const unescaped = (cell: string) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);

/** A cell's figure, and the measure that follows it: `12.5` and `sq yd`. */
export function splitFigure(text: string): [figure: string, rest: string] {
  const [, figure = '', rest = ''] = /^([\d.,\s]*(?:\/\d+|[¼-¾])?)(.*)$/s.exec(text) ?? [];
  return [figure.trim(), rest.trim()];
}

/** Reads the cells of the current row by their fields. A cell that cannot be read fails the row. */
export class Cells<Field extends string> {
  row!: Row<Field | Common>;
  lacksUnit = false;
  /** The first bare number of each kind of length. */
  readonly bareNumbers = new Map<LengthKind, string>();
  readonly notices = new Set<string>();
  /** Lists repeat their sizes and units, and these are slow to read without a JIT. */
  private readonly lengths = new Map<string, LengthReading>();
  private readonly measures = new Map<string, Measure | undefined>();

  constructor(
    private readonly rules: Record<Field | Common, FieldRule>,
    private readonly units: Units,
    private readonly marks: { shown: DecimalMark | undefined; usual: DecimalMark },
  ) {}

  column(field: Field | Common): Column<Field | Common> | undefined {
    return this.row.columns[field];
  }

  raw(field: Field | Common): string {
    const column = this.row.columns[field];
    if (!column) return '';
    const cell = this.row.cells[column.index] ?? '';
    const inches = column.inchesAt === undefined ? '' : this.row.cells[column.inchesAt];
    return inches ? `${cell || 0} ft ${inches} in` : cell;
  }

  fail(field: Field | Common, problem: string): never {
    throw new RowFault(`${this.column(field)?.text ?? this.rules[field].title}: ${problem}`);
  }

  /** Fails the row on the first problem, under the column that the draft's field came from. */
  check<Draft>(problems: Problems<Draft>, sources: Partial<Record<keyof Draft, Field | Common>>): void {
    for (const [key, problem] of Object.entries(problems) as [keyof Draft, string][]) {
      const field = sources[key];
      if (field) this.fail(field, problem);
      throw new RowFault(problem);
    }
  }

  line(field: Field | Common): string | null {
    const cell = this.raw(field);
    return cell && cell !== '-' ? tidyLine(unescaped(cell)) || null : null;
  }

  /** The Notes cell, after any `lines` that have no field of their own. */
  notes(...lines: (string | null | false)[]): string | null {
    const text = [...lines, unescaped(this.raw('notes'))].filter(Boolean).join('\n');
    return (text && tidyNotes(text)) || null;
  }

  flag(field: Field): boolean {
    const word = this.raw(field) && searchKey(this.raw(field));
    return YES.test(word) || (!NO.test(word) && this.fail(field, 'Write Yes or No'));
  }

  number(field: Field | Common, figure: string): number {
    const problem = spreadsheetFault(this.raw(field));
    const value = problem ? undefined : numberIn(figure, this.marks.shown ?? this.marks.usual);
    return value ?? this.fail(field, problem ?? `“${this.raw(field).slice(0, 20)}” is not a number`);
  }

  measureIn(text: string): Measure | undefined {
    if (text && !this.measures.has(text)) this.measures.set(text, measureIn(text));
    return this.measures.get(text);
  }

  /** The names of the row's copies: itself, or `P1-1`, `P1-2` and so on. */
  copies(name: string, longest: number, text = this.raw('quantity'), sets = 1): string[] {
    const count = sets * countIn(text || '1', /\bpairs\b/i.test(this.column('quantity')?.text ?? ''));
    if (count === 1) return [name];
    const problem = quantityProblem(count);
    if (problem) this.fail('quantity', spreadsheetFault(text) ?? problem);
    return Array.from({ length: count }, (_, i) => withSuffix(name, `-${i + 1}`, longest));
  }

  /** Adds up what `read` gives for each of the field's columns. Null where they are all empty. */
  sum(field: Field, read = () => this.length(field)): Length | null {
    const [{ row }, own, before] = [this, read(), this.column(field)?.addsTo];
    if (!before) return own;
    this.row = { ...row, columns: { ...row.columns, [field]: before } };
    const rest = this.sum(field, read);
    this.row = row;
    return own === null ? rest : plus(own, rest ?? NOTHING);
  }

  /** The measure that the heading or the row's Unit cell gives to the field's bare numbers. */
  statedMeasure(field: Field | Common): Measure | undefined {
    const column = this.column(field) ?? this.column('size');
    const own =
      column?.unitAt === undefined ? undefined : this.measureIn(this.row.cells[column.unitAt] ?? '');
    if (own) return own;
    return (
      column?.measure ?? (this.rules[field].ignoresRowUnit ? undefined : this.measureIn(this.raw('unit')))
    );
  }

  /** The two halves of a cell such as `24 x 36`, as width and length. With `oneUnit`, a unit on one is for both. */
  pair(field: Field | Common, oneUnit: boolean): (string | undefined)[] {
    const text = this.raw(field);
    if (!text) return [];
    const given = pairIn(text);
    if (given.length !== 2) this.fail(field, 'Write a width and a length, such as 24 x 36');
    const plain = given.map((half) => plainFigure(half).replace(/(\d["”″]?) ?[WLH]\b/i, '$1'));
    const unit = oneUnit && plain.map((half) => /(?:[a-z]+\.?|["'”″′])$/i.exec(half)?.[0]).find(Boolean);
    const halves = plain.map((half) => (unit && !namesUnit(half) ? `${half} ${unit}` : half));
    const lengthFirst =
      /\d["”″]? ?W\b/i.test(given[1] ?? '') ||
      /\b(l|length|h|height) ?[x×] ?(w|width)\b/i.test(this.column(field)?.text ?? '');
    return lengthFirst ? halves.reverse() : halves;
  }

  /** Null for an empty cell, and for a bare number until its unit is known. `cell` stands in for the field's own. */
  length(field: Field | Common, cell = this.raw(field), measure = this.statedMeasure(field)): Length | null {
    if (!cell) return null;
    const rule = this.rules[field];
    const { kind = 'size' } = rule;
    if (kind === 'allowance' && isBlank(cell)) return null;
    let text = cell;
    let unit = measure?.unit && !measure.square ? measure.unit : undefined;
    const isPlain = /^[1-9]\d{0,8}(\.\d\d?)?$/.test(cell);
    if (!isPlain) {
      text = plainFigure(cell);
      if (/^(0+([.,]0*)?|none)$/i.test(text)) return NOTHING;
      const fraction =
        kind === 'allowance' && (unit ?? this.units[kind] ?? 'in') === 'in' && fractionTakenForDate(text);
      if (fraction) {
        this.notices.add(
          `The spreadsheet had turned an allowance of ${fraction} into a date. It is read as the fraction.`,
        );
        text = fraction;
      }
      const fault = spreadsheetFault(text);
      if (fault ?? (!/\p{N}/u.test(text) || text.startsWith('#')))
        this.fail(field, fault ?? `“${cell.slice(0, 20)}” is not a length`);
      const [figure, rest] = splitFigure(text);
      const own = this.measureIn(rest);
      if (own?.unit && !own.square) [text, unit] = [figure, own.unit];
      else if (namesUnit(text)) unit ??= 'mm';
    }
    if (!unit) {
      if (!this.bareNumbers.has(kind)) this.bareNumbers.set(kind, text.slice(0, 20));
      unit = this.units[kind];
    }
    if (!unit) {
      // The row's other cells are still read, so that every open question is found at once.
      this.lacksUnit = true;
      return null;
    }

    if (isPlain) return lengthOf(Number(text), unit);
    const key = `${text}|${unit}|${rule.most}`;
    const reading = this.lengths.get(key) ?? lengthIn(text, unit, rule, this.marks);
    this.lengths.set(key, reading);
    return reading.ok ? reading.length : this.fail(field, reading.error);
  }
}
