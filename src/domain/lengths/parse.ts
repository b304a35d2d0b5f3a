import { lengthOf, NM_PER, totalOf, type Length, type Unit } from './length';
import { isMetric } from './units';

export type DecimalMark = '.' | ',';

/** `meanings` are the texts that settle a number which could be read in two ways. */
export type LengthReading =
  { ok: true; length: Length; unit: Unit } | { ok: false; error: string; meanings?: string[] };

const LONGEST_TEXT = 40;

const UNIT_NAMES: [Unit, RegExp][] = [
  ['mm', /^(mm|millimet(re|er)s?)$/],
  ['cm', /^(cms?|centimet(re|er)s?)$/],
  ['m', /^(m|mtrs?|met(re|er)s?)$/],
  ['in', /^("|ins?|inch(es)?)$/],
  ['ft', /^('|ft|foot|feet)$/],
  ['yd', /^(yds?|yards?)$/],
];

class Unreadable extends Error {}

function tidy(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction}`)
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[⁰¹²³⁴-⁹]+(?=[⁄/])/g, (numerator) => ` ${numerator}`)
    .replace(/[⁰¹²³⁴-⁹](?![⁰¹²³⁴-⁹]*[⁄/])/g, '^')
    .normalize('NFKC')
    .replace(/\s*[⁄/]\s*/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .trim();
}

/** The unit that a word or mark names, such as `Yards` or `"`. */
export function unitNamed(word: string): Unit | undefined {
  const name = tidy(word).replace(/\.$/, '');
  return UNIT_NAMES.find(([, names]) => names.test(name))?.[0];
}

function groupsThousands(mark: string, unit: Unit, decimalMark: DecimalMark): boolean {
  if (mark === ' ') return true;
  if (unit === 'in') return mark !== decimalMark;
  return unit === 'mm' || unit === 'cm';
}

function readFraction(whole: string, top: string, bottom: string): number {
  if (Number(bottom) === 0) throw new Unreadable('A fraction cannot be over 0');
  // 541/2 is far more likely a missing space than 270 1/2.
  if (Number(top) >= Number(bottom))
    throw new Unreadable(
      `${top}/${bottom} is not less than 1. Put a space before the fraction, as in 54 1/2`,
    );
  return Number(whole) + Number(top) / Number(bottom);
}

function readAmount(text: string, unit: Unit, decimalMark: DecimalMark): number {
  const fraction = /^(?:(\d+)(?: ?- ?| ))?(\d+)\/(\d+)$/.exec(text);
  if (fraction) return readFraction(fraction[1] ?? '0', fraction[2] ?? '', fraction[3] ?? '');

  const grouped = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(text);
  if (grouped) {
    const [, whole = '', mark = '', decimals] = grouped;
    const lone = decimals === undefined && whole.indexOf(mark) === whole.lastIndexOf(mark);
    if (!lone || groupsThousands(mark, unit, decimalMark))
      return Number(`${whole.replaceAll(mark, '')}.${decimals ?? 0}`);
  }

  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return Number(text.replace(',', '.'));
  if (/^[\d.,]+ [\d.,]+$/.test(text))
    throw new Unreadable(`“${text}” is two numbers. Give each its unit, or use a fraction`);
  throw new Unreadable(`“${text}” is not a number`);
}

/** Splits `4 ft 6 1/2 in` into its amounts and their units. */
function readTerms(text: string, assumed: Unit): { amount: string; unit: Unit }[] {
  const parts = text.split(/([a-z]+(?:\.(?!\d))?|['"])/);
  const terms: { amount: string; unit: Unit }[] = [];
  for (let i = 0; i < parts.length; i += 2) {
    const word = parts[i + 1];
    const before = terms.at(-1)?.unit;
    const amount = (parts[i] ?? '').replace(before ? /^( ?-|, )/ : /^$/, '').trim();
    if (word === undefined && !amount) break;

    const unit =
      word === undefined ? (before === 'ft' ? 'in' : before ? undefined : assumed) : unitNamed(word);
    if (!unit) throw new Unreadable(word ? `“${word}” is not a unit of length` : `“${amount}” needs a unit`);
    if (!amount) throw new Unreadable(`Put a number before ${unit}`);
    if (before && (isMetric(before) !== isMetric(unit) || NM_PER[unit] >= NM_PER[before]))
      throw new Unreadable(`${unit} cannot follow ${before}`);
    terms.push({ amount, unit });
  }
  return terms;
}

/** Reads a length as a sailmaker types it: whole, or not at all. `assumed` is the unit of a bare number. */
export function parseLength(text: string, assumed: Unit, decimalMark: DecimalMark = '.'): LengthReading {
  try {
    if (text.trim().length > LONGEST_TEXT) throw new Unreadable('Too many characters for a length');
    const tidied = tidy(text);
    if (tidied.startsWith('-')) throw new Unreadable('A length cannot be negative');
    const terms = readTerms(tidied, assumed);
    const last = terms.at(-1);
    if (!last) throw new Unreadable('Enter a length');
    const length = totalOf(terms, ({ amount, unit }) =>
      lengthOf(readAmount(amount, unit, decimalMark), unit),
    );
    return { ok: true, length, unit: last.unit };
  } catch (error) {
    if (error instanceof Unreadable) return { ok: false, error: error.message };
    throw error;
  }
}

export const namesUnit = (text: string) => /[a-z'"’”′″]/i.test(text);
