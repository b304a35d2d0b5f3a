import { range } from 'es-toolkit/math';

export const FEWEST_CORNERS = 3;
export const MOST_CORNERS = 8;

export const letterOf = (corner: number) => String.fromCharCode(65 + corner);

export const cornerOf = (letter: string) => letter.charCodeAt(0) - 65;

export const lettersOf = (corners: number) => range(corners).map(letterOf);

/** A distance is named by its two fixings in alphabetical order. */
export const nameOf = (a: number, b: number) => letterOf(Math.min(a, b)) + letterOf(Math.max(a, b));

const skipping = (corners: number, step: number) =>
  range(2 * step === corners ? step : corners).map((from) => nameOf(from, (from + step) % corners));

/** In order round the sail. */
export const sidesOf = (corners: number) => skipping(corners, 1);

/** Those that skip one fixing come first. */
export const diagonalsOf = (corners: number) =>
  range(2, Math.floor(corners / 2) + 1).flatMap((step) => skipping(corners, step));

/** The diagonals that skip one fixing. They are enough to fix the shape and to check every measurement. */
export const chiefDiagonalsOf = (corners: number) => diagonalsOf(corners).slice(0, corners);

/** Each item with the one after it, and the last with the first. */
export const pairsAround = <Item>(ring: readonly Item[]) =>
  ring.map((item, index): [Item, Item] => [item, ring[(index + 1) % ring.length]!]);

export const listOf = (names: readonly string[], last = 'and') =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} ${last} ${names.at(-1)}` : names.join('');
