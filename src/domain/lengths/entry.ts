import { feetText, inchesText, tenthsOf, yardsText, type Rounding } from './format';
import { lengthOf, mm, NM_PER, type Length, type Unit } from './length';
import { namesUnit, parseLength, type DecimalMark, type LengthReading } from './parse';
import { isMetric } from './units';

/** What a field knows of the length that it is for. */
export interface Expected {
  /** The least and the most that could be right. */
  plausible?: readonly [least: Length, most: Length];
  /** For cloth on a roll, which otherwise rounds down. */
  rounding?: Rounding;
}

/** What a length field holds. */
export interface LengthEntry {
  text: string;
  /** The unit of a bare number. */
  unit: Unit;
  expected?: Expected;
  /** The value that the field opened with, which stands for as long as its text does. */
  stored?: { length: Length; text: string };
}

/** In a field that is in metres, a bare number between these may have been meant as millimetres. */
const IN_DOUBT = { from: 61, to: 500 };

function editableText(length: Length, unit: Unit, rounding?: Rounding): string {
  if (unit === 'in') return inchesText(length);
  if (unit === 'ft') return feetText(length);
  if (unit === 'yd') return yardsText(length, rounding);
  if (unit !== 'm') return String(tenthsOf(length) / ((10 * NM_PER[unit]) / NM_PER.mm));
  const metres = Math.floor(length / NM_PER.mm) / 1000;
  return metres < IN_DOUBT.from ? String(metres) : `${metres} m`;
}

export function lengthEntry(length: Length | null, unit: Unit, expected?: Expected): LengthEntry {
  if (length === null) return { text: '', unit, expected };
  const text = editableText(length, unit, expected?.rounding);
  return { text, unit, expected, stored: { length, text } };
}

export const isUntouched = (entry: LengthEntry) => entry.text === (entry.stored?.text ?? '');

/** A stored value is converted; a typed number stays as typed and takes the new unit. */
export const switchUnit = (entry: LengthEntry, unit: Unit): LengthEntry =>
  isUntouched(entry)
    ? lengthEntry(entry.stored?.length ?? null, unit, entry.expected)
    : { text: entry.text, unit, expected: entry.expected };

/** Once the loft changes its unit system, a field shows the same length in `unit`, and is typed over in it. */
export function inSystemOf(entry: LengthEntry, unit: Unit, decimalMark: DecimalMark): LengthEntry {
  if (isMetric(entry.unit) === isMetric(unit)) return entry;
  const reading = readEntry(entry, decimalMark);
  return reading?.ok ? lengthEntry(reading.length, unit, entry.expected) : entry;
}

/** People type `9` and `9000` alike for nine metres. */
function metresOrMillimetres(amount: number, plausible: Expected['plausible']): LengthReading {
  const readings = (['mm', 'm'] as const).map((unit) => ({
    ok: true as const,
    length: lengthOf(amount, unit),
    unit,
  }));
  const [least, most] = plausible ?? [mm(0), mm(Infinity)];
  const possible = readings.filter(({ length, unit }) =>
    amount > IN_DOUBT.to ? unit === 'mm' : length >= least && length <= most,
  );
  if (possible[0] && possible.length === 1) return possible[0];
  const meanings = readings.map(({ unit }) => `${amount} ${unit}`);
  return { ok: false, error: `${meanings.join(' or ')}?`, meanings };
}

/** Null when the field is empty. */
export function readEntry(entry: LengthEntry, decimalMark: DecimalMark): LengthReading | null {
  const { text, unit, stored, expected } = entry;
  if (!text.trim()) return null;
  if (stored && isUntouched(entry)) return { ok: true, length: stored.length, unit };
  const reading = parseLength(text, unit, decimalMark);
  const bareMetres = reading.ok && unit === 'm' && !namesUnit(text) ? reading.length / NM_PER.m : 0;
  return bareMetres < IN_DOUBT.from ? reading : metresOrMillimetres(bareMetres, expected?.plausible);
}
