import { type DecimalMark, formatCount, type LengthKind } from '../../domain/lengths';
import { joined, tidyLine } from '../../domain/text';
import { checkpoint, type Progress } from '../../longWork';
import { Refusal } from '../input';
import { Cells, type Common, RowFault, type Units } from './cells';
import { countIn } from './columns';
import { markShownBy } from './figures';
import { type Line, MOST_ROWS, usualMark } from './grid';
import { type Layout, leftOut, type Table, type TableChoices } from './table';

/** What the person has answered about a list of either kind. */
export interface ListChoices<Field extends string> extends TableChoices<Field> {
  sheet?: string;
  units: Units;
}

export const NO_CHOICES: ListChoices<never> = { units: {}, columns: {}, takeHiddenRows: false };

export interface BadRow {
  number: number;
  text: string;
  cause: string;
}

export type BareNumbers = ReadonlyMap<LengthKind, string>;

export interface ListReading<Field extends string, Draft> {
  layout: Layout<Field>;
  drafts: Draft[];
  badRows: BadRow[];
  notices: string[];
  /** The first bare number of each kind of length. Until each kind has a unit, rows are missing. */
  bareNumbers: BareNumbers;
}

const ROWS_PER_STEP = 10;

/** The mark that the list's figures use where it cannot be grouping thousands, if they agree. */
async function shownMark<Field extends string>({ grid, layout }: Table<Field>, progress?: Progress) {
  const marks = new Set<string | undefined>([undefined]);
  for (const { field, values } of layout.columns) {
    if (!field || !(layout.rules[field].kind || field === 'size' || field === 'price')) continue;
    await checkpoint(progress, 0);
    for (const value of values) if (/[.,]/.test(value)) marks.add(markShownBy(value));
  }
  // We write a workbook's numbers with a point ourselves, which says nothing of what its author typed as text.
  if (!grid.separator) marks.delete('.');
  return marks.size === 2 ? ([...marks][1] as DecimalMark) : undefined;
}

/** The first words of a name that is too long for a code or a label. */
export function shortened(name: string, most: number): string {
  const letters = [...name];
  if (letters.length <= most) return name;
  const words = letters
    .slice(0, most + 1)
    .join('')
    .replace(/[\s,;:(/–-]*\s\S*$/, '');
  return words && [...words].length <= most ? words : letters.slice(0, most).join('');
}

/** Returns a function that names the rows that have no name: `P3`, or the next number that no other row has, nor the `others`. */
export function namer<Field extends string>(
  { layout }: Table<Field>,
  naming: Field,
  prefix: string,
  others: Iterable<string> = [],
) {
  const given = layout.columns.filter(({ field }) => field === naming).flatMap(({ values }) => values);
  const taken = new Set([...given, ...others].map((name) => name.toUpperCase()));
  let last = 0;
  return () => {
    while (taken.has(`${prefix}${++last}`));
    return `${prefix}${last}`;
  };
}

/** Turns each row into its drafts, or into a bad row with its cause. `draftsOf` may instead say why it is left out. */
export async function readRows<Field extends string, Draft>(
  table: Table<Field | Common>,
  options: {
    units: Units;
    /** The device's, for a list that shows neither mark. */ decimalMark: DecimalMark;
  },
  draftsOf: (cells: Cells<Field>) => Draft[] | string,
  progress?: Progress,
): Promise<ListReading<Field | Common, Draft>> {
  const { layout, grid } = table;
  const marks = { shown: await shownMark(table, progress), usual: usualMark(grid) ?? options.decimalMark };
  const cells = new Cells<Field>(layout.rules, options.units, marks);
  const drafts: Draft[] = [];
  const badRows: BadRow[] = [];
  const passedOver: Record<string, Line[]> = {};
  const rows = layout.missing.length > 0 ? [] : table.rows;
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) await checkpoint(progress, index / rows.length);
    cells.row = row;
    cells.lacksUnit = false;
    try {
      if (row.fault) throw new RowFault(row.fault);
      const read = countIn(cells.raw('quantity')) === 0 ? 'with a quantity of 0' : draftsOf(cells);
      if (typeof read === 'string') (passedOver[read] ??= []).push(row);
      else if (!cells.lacksUnit) drafts.push(...read);
    } catch (fault) {
      if (!(fault instanceof RowFault)) throw fault;
      if (cells.lacksUnit) continue;
      badRows.push({
        number: row.number,
        text: tidyLine(joined(row.cells).slice(0, 120)),
        cause: fault.message,
      });
    }
    if (drafts.length > MOST_ROWS)
      throw new Refusal(
        `The quantities add up to more than ${formatCount(MOST_ROWS)}. Split the list and import each part.`,
      );
  }

  const notices = [
    ...table.notices,
    ...Object.entries(passedOver).flatMap(([why, lines]) => leftOut(why, lines)),
    ...cells.notices,
  ];
  return { layout, drafts, badRows, notices, bareNumbers: cells.bareNumbers };
}
