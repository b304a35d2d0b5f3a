import { figureOf } from './sheetBuilder';

/** Writes a stored number as text. */
export type NumberFormat = (value: number) => string;

/** The built-in formats that change what a number means. The others only round it. */
export function builtInFormat(id: number): string {
  if (id === 9 || id === 10) return '0%';
  const isDate =
    (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 45 && id <= 47) || (id >= 50 && id <= 58);
  return isDate ? 'd' : '';
}

const MS_PER_DAY = 86_400_000;
const LAST_DAY = 2_958_465;
/** Quoted or escaped text, a currency sign, or something that shows no text: a colour, padding or a fill. */
const NOT_DIGITS = /"([^"]*)"|\\(.)|\[\$([^\]-]*)[^\]]*\]|\[[^\]]*\]|[_*].|general|./gis;

/**
 * A format can hold a cell's unit or currency, as `0.0 "m"` does, so its words are kept. Its rounding is not:
 * the cell is read at its stored value.
 */
export function numberFormat(code: string, dayZero: number): NumberFormat {
  let [before, digits, after, isDate] = ['', '', '', false];
  for (const [token, quoted, escaped, sign] of code.slice(0, 255).matchAll(NOT_DIGITS)) {
    // The later sections are for negative numbers, zero and text.
    if (token === ';') break;
    const words = quoted ?? escaped ?? sign ?? (/^[^\w#?.,/@%[*+]$/.test(token) ? token : undefined);
    if (words !== undefined) {
      if (digits) after += words;
      else before += words;
    } else if (/^([dmyhs]|\[[hms]+\])$/i.test(token)) isDate = true;
    else if (/^([\d#?.,/%]|general)$/i.test(token)) [digits, after] = [digits + token, ''];
  }
  if (isDate)
    return (days) =>
      days >= 0 && days <= LAST_DAY
        ? new Date(dayZero + days * MS_PER_DAY).toISOString().slice(0, 10)
        : '#DATE';
  if (digits.includes('%')) return (value) => `${figureOf(100 * value)}%`;
  // Each comma after the digits shows the number a thousand times smaller.
  const scale = after.trim() ? 1000 ** (/,*$/.exec(digits)?.[0].length ?? 0) : 1;
  const least = /^0+$/.test(digits) ? digits.length : 0;
  return (value) => `${before}${figureOf(value / scale).padStart(least, '0')}${after}`.trim();
}
