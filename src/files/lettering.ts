import { deburr } from 'es-toolkit/string';

/** Control characters become spaces, so that no name can end a record or start a command. */
export const oneLine = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Cs}\u2028\u2029\ufffe\uffff]+/gu, ' ')
    .trim();

const plainly = (letter: string) =>
  deburr(letter.normalize('NFKD'))
    .replace(/[‘’]/, "'")
    .replace(/[“”]/, '"')
    .replace(/[–—]/, '-')
    .replace('⁄', '/');

/** Text for a font with few letters. One that it lacks loses its accent, or else becomes a question mark. */
export const inLettersOf = (has: (letter: string) => boolean, text: string) =>
  [...oneLine(text)]
    .map((letter) => [letter, plainly(letter)].find((spelling) => [...spelling].every(has)) ?? '?')
    .join('');
