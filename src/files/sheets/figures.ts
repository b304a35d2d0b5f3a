import {
  type DecimalMark,
  type LengthReading,
  mm,
  NM_PER,
  parseLength,
  type Unit,
} from '../../domain/lengths';
import type { FieldRule } from './columns';
import { UNCALCULATED } from './grid';

/** A cell that says there is nothing to give. */
export const isBlank = (cell: string) => /^(|[-–—]+|n\/?a|tb[acd]|\?)$/i.test(cell);

const WRAPPING = /^(?:="(.*)"|'(\d.*)|(?:[~≈]|approx\.?|approximately|about|circa|ca?\.|ca) ?(.*))$/i;

/** A figure without what people and spreadsheets put round it, and in plain digits. */
export function plainFigure(cell: string): string {
  const text = cell
    .slice(0, 60)
    .replace(WRAPPING, '$1$2$3')
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
  if (/^\d([.,]\d+)?e[+-]?\d\d?$/i.test(text)) return Number(text.replace(',', '.')).toFixed(4);
  // The Swiss group thousands with an apostrophe, and no one writes 1 ft 250 in.
  return text.replace(/^(\d{1,3})['’](\d{3})(?!\d)/, '$1$2');
}

/** The decimal mark that a figure shows, where it cannot be grouping thousands. */
export function markShownBy(cell: string): string | undefined {
  const match = /([.,])(?:\d\d?|\d{4,})(?![\d.,])|(?:\d{4}|^0)([.,])\d/.exec(cell.slice(0, 40));
  return match?.[1] ?? match?.[2];
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** The day and month of `2027-03-08`, `8-Mar` or `Mar-08`. */
function dateIn(cell: string): number[] | undefined {
  const [, month, day] = /^\d{4}-(\d\d)-(\d\d)$/.exec(cell) ?? [];
  if (day) return [Number(day), Number(month)];
  const [, before, name = '', after] = /^(?:(\d\d?)[-. ]+)?([a-z]{3})(?:-(\d\d))?$/i.exec(cell) ?? [];
  const named = MONTHS.indexOf(name.toLowerCase()) + 1;
  return named && (before ?? after) ? [Number(before ?? after), named] : undefined;
}

/** Why a cell holds no figure, where the spreadsheet is the cause. */
export function spreadsheetFault(cell: string): string | undefined {
  if (cell === UNCALCULATED || cell.startsWith('='))
    return 'This formula was saved without its result. Open the file in a spreadsheet, and save it again';
  return (
    dateIn(cell) && 'The spreadsheet has turned this into a date. Format the cell as text, and type it again'
  );
}

/** A spreadsheet turns 3/8 into 8 March or 3 August. Only one fraction of an inch gives either. */
export function fractionTakenForDate(cell: string): string | undefined {
  const [top = 0, bottom = 0] = dateIn(cell)?.sort((a, b) => a - b) ?? [];
  return top % 2 === 1 && [2, 4, 8, 16].includes(bottom) ? `${top}/${bottom}` : undefined;
}

const THREE_DECIMALS = /^(\d{1,3})([.,])\d{3}(?![\d.,])/;
const SMALLEST_SIZE = mm(10);

/**
 * `1.250` is a decimal or thousands. A reading that the field cannot hold is ruled out. Otherwise the mark that the
 * list has `shown` decides, and failing that it is read as in the app's own fields.
 */
export function lengthIn(
  text: string,
  unit: Unit,
  { kind, most = mm(Infinity) }: FieldRule,
  marks: { shown: DecimalMark | undefined; usual: DecimalMark },
): LengthReading {
  const typed = parseLength(text, unit, marks.shown ?? marks.usual);
  const mark = THREE_DECIMALS.exec(text)?.[2];
  if (!mark || !typed.ok) return typed;
  const decimal = parseLength(text.replace(THREE_DECIMALS, '$&0'), unit);
  // A roll can be 1,200 ft long, though not so many yards or metres.
  if (unit === 'ft' && kind === 'stock' && mark !== (marks.shown ?? marks.usual))
    return parseLength(text.replace(mark, ''), unit);
  if (typed.length > most) return decimal;
  return mark === marks.shown && decimal.ok && (kind !== 'size' || decimal.length >= SMALLEST_SIZE)
    ? decimal
    : typed;
}

/** A price, a weight or an area. As in inches, the list's mark says whether `1,250` is grouped. */
export function numberIn(text: string, mark: DecimalMark): number | undefined {
  const reading = /^\d[\d.,\s/-]*[¼-¾]?$|^[.,]\d+$|^[¼-¾]$/.test(text)
    ? parseLength(text, 'in', mark)
    : undefined;
  return reading?.ok ? Number((reading.length / NM_PER.in).toFixed(6)) : undefined;
}
