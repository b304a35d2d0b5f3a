// The lines under a header that are not rows of the list.
import { hasFigures, isFigure, type Line } from './grid';
import { measureIn } from './measures';

const SUM =
  '(?:(?:grand|sub|sous|zwischen)[ -]?)?(?:totals?|totaal|totale|totaux|sum|summe|gesamt|gesamtsumme|summa|average)';
const COUNTED =
  '(?:of |all )?(?:panels?|pieces|parts|items|rolls?|qty|quantity|count|length|area|cloth|fabric|stock|yards?|yardage|met(?:re|er)s|value)';
const TOTAL = new RegExp(
  `^(?:${SUM}(?: ${COUNTED})*(?: ?\\(.*\\))?|${SUM}(?: for| -|:) .+|sub-?total .+|.+ (?:sub-?)?total) ?[:=]?$`,
  'i',
);
const STARTS_AS_TOTAL = new RegExp(`^${SUM}\\b`, 'i');

/** A row of sums has no other words, but for one remark. As the last row, anything that starts with "Total" is one. */
export function isTotal(cells: readonly string[], isLast: boolean): boolean {
  const [first, ...others] = cells.filter((cell) => /^\p{L}/u.test(cell));
  if (!first || !(TOTAL.test(first.slice(0, 80)) || (isLast && STARTS_AS_TOTAL.test(first)))) return false;
  // A box of totals may stand beside the list's rows.
  if (hasFigures(cells.slice(0, cells.indexOf(first)))) return false;
  const remarks = others.filter((cell) => !(measureIn(cell) ?? STARTS_AS_TOTAL.test(cell)));
  return remarks.length <= Number(STARTS_AS_TOTAL.test(first) && TOTAL.test(first.slice(0, 80)));
}

/** Whether the last line has no name, and each of its numbers adds up its column. */
export function endsInSums(lines: readonly Line[], nameIndex: number): boolean {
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
export function isRemark(cells: readonly string[]): boolean {
  const [only = '', ...others] = cells.filter(Boolean);
  return (
    others.length === 0 &&
    !isFigure(only) &&
    !/^\S*\d\S*$|[,;|\t] ?\d+\S* ?[,;|\t] ?\d|\d\S* +(x +)?\d\S*$/.test(only.slice(0, 200))
  );
}
