import { deburr } from 'es-toolkit/string';
import { formatCount } from './lengths';

/** Search compares this on both sides, so that `soren` finds `Søren`. */
export const searchKey = (text: string) => deburr(text.trim()).toLowerCase().replace(/\s+/g, ' ');

/** Two codes or labels are the same when their keys are. */
export const codeKey = (code: string) => code.trim().normalize('NFC').toLowerCase();

/**
 * Sorts as people count, P2 before P10: each number is led by a character that says how long it is.
 * The plain key follows, so that P02 and P2 stay different and one index both orders codes and keeps them unique.
 */
export function sortKey(code: string): string {
  const key = codeKey(code);
  const counted = key.replace(/0*(\d+)/g, (_, n: string) => `0${String.fromCharCode(64 + n.length)}${n}`);
  return `${counted}\u0001${key}`;
}

/** Control characters are dropped: a NUL would cut the text short in the browser's database. */
export const tidyNotes = (text: string) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .normalize('NFC')
    .trim();

export const tidyLine = (text: string) => tidyNotes(text).replace(/[\n\t]+/g, ' ');

export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** `Dacron · White`, passing over what is not set. */
export const joined = (parts: readonly (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

/** `P1, P2 and 3 more`. */
export function nameSome(names: readonly string[], most = 3): string {
  const shown =
    names.length > most ? [...names.slice(0, most - 1), `${names.length - most + 1} more`] : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : (shown[0] ?? '');
}

/** P9 gives P10, A-09 gives A-10, 3a gives 4a and Head gives Head 2. */
export function nextCode(code: string): string {
  const match = /^(.*?)(\d+)(\D*)$/.exec(code.trim());
  if (!match) return `${code.trim()} 2`;
  const [, before = '', digits = '', after = ''] = match;
  return before + String(BigInt(digits) + 1n).padStart(digits.length, '0') + after;
}

/** `count` codes from `first` upwards, passing over those whose keys are taken. */
export function countUp(first: string, count: number, takenKeys: ReadonlySet<string> = new Set()): string[] {
  const codes: string[] = [];
  for (let code = first.trim(); codes.length < count; code = nextCode(code))
    if (!takenKeys.has(codeKey(code))) codes.push(code);
  return codes;
}

/** A draft with all its text tidied, and null for what is left empty. */
export function tidied<Draft extends object>(draft: Draft, required: keyof Draft): Draft {
  const entries = Object.entries(draft).map(([field, value]: [string, unknown]) => {
    if (typeof value !== 'string') return [field, value];
    const text = field === 'notes' ? tidyNotes(value) : tidyLine(value);
    return [field, text || (field === required ? '' : null)];
  });
  return Object.fromEntries(entries) as Draft;
}

/** Shortens the name if it must, so that the whole has at most `most` characters. */
export const withSuffix = (name: string, suffix: string, most: number) =>
  [...name]
    .slice(0, most - suffix.length)
    .join('')
    .trimEnd() + suffix;
