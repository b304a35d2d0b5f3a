import { type DecimalMark, formatCount } from '../../domain/lengths';
import { Refusal } from '../input';

export const MOST_ROWS = 50_000;
export const MOST_COLUMNS = 256;
/** Titles, totals, repeated headers and the rest of long outlines take lines that are not rows. */
export const MOST_LINES = 2 * MOST_ROWS;

export const tooManyRows = () =>
  new Refusal(`This list has more than ${formatCount(MOST_ROWS)} rows. Split it and import each part.`);

/** What a cell holds when its formula was saved without a result. */
export const UNCALCULATED = '#UNCALCULATED';

/** A line of a sheet that is not empty. */
export interface Line {
  /** As the spreadsheet counts it. */
  number: number;
  cells: string[];
  hidden?: boolean;
  /** By column, the text of each cell that is merged down into this line. */
  merged?: string[];
}

/** One sheet's cells as text, whether from a workbook, a CSV file or a paste. */
export interface Grid {
  /** Empty unless it is a workbook's. */
  name: string;
  lines: Line[];
  /** What parts the cells of a text. A workbook has none. */
  separator?: string;
  hidden?: boolean;
  hiddenColumns?: ReadonlySet<number>;
}

/** The mark that goes with the separator. Tabs go with either. */
export const usualMark = ({ separator }: Grid): DecimalMark | undefined =>
  separator === ',' ? '.' : separator === ';' ? ',' : undefined;

/** Whether a cell starts as a figure does. */
export const isFigure = (cell: string) => /^[~≈]?\s?[.,]?\p{N}/u.test(cell);

/** A row of a list has two figures at least, which may share a cell. */
export const hasFigures = (cells: readonly string[]) =>
  cells.filter(isFigure).length > 1 || cells.some((cell) => isFigure(cell) && /[x×] ?\d/i.test(cell));

/** A, B … Z, AA. */
export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
