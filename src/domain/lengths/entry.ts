import { feetText, hundredths, inchesText } from './format';
import { parseLength, type DecimalMark, type LengthReading } from './parse';
import { MM_PER, toSixteenths, type Unit } from './units';

/** What a length field holds. */
export interface LengthEntry {
  text: string;
  /** The unit of a bare number. */
  unit: Unit;
  /** The value that the field opened with, which stands for as long as its text does. */
  stored?: { mm: number; text: string };
}

function editableText(mm: number, unit: Unit): string {
  if (unit === 'in') return inchesText(toSixteenths(mm));
  if (unit === 'ft') return feetText(mm);
  if (unit === 'yd') return String(hundredths(mm, 'yd', 'down') / 100);
  return String(mm / MM_PER[unit]);
}

export function lengthEntry(mm: number | null, unit: Unit): LengthEntry {
  if (mm === null) return { text: '', unit };
  const text = editableText(mm, unit);
  return { text, unit, stored: { mm, text } };
}

export const isUntouched = (entry: LengthEntry) => entry.text === (entry.stored?.text ?? '');

/** A stored value is converted; a typed number stays as typed and takes the new unit. */
export const switchUnit = (entry: LengthEntry, unit: Unit): LengthEntry =>
  isUntouched(entry) ? lengthEntry(entry.stored?.mm ?? null, unit) : { text: entry.text, unit };

/** Null when the field is empty. */
export function readEntry(entry: LengthEntry, decimalMark: DecimalMark): LengthReading | null {
  if (!entry.text.trim()) return null;
  if (entry.stored && isUntouched(entry)) return { ok: true, mm: entry.stored.mm, unit: entry.unit };
  return parseLength(entry.text, entry.unit, decimalMark);
}
