declare const nanometres: unique symbol;

/**
 * A whole number of nanometres. Millimetres, sixty-fourths of an inch and hundredths of a yard are all whole
 * in that unit, so sums and fits are exact in either system. A number holds 9,000 km of them.
 */
export type Length = number & { readonly [nanometres]: true };

export const NM_PER = {
  mm: 1_000_000,
  cm: 10_000_000,
  m: 1_000_000_000,
  in: 25_400_000,
  ft: 304_800_000,
  yd: 914_400_000,
} as const;

export type Unit = keyof typeof NM_PER;

/** The nearest length to a number of nanometres. Adding 0 turns −0 into 0. */
export const nm = (amount: number) => (Math.round(amount) + 0) as Length;

export const lengthOf = (amount: number, unit: Unit) => nm(amount * NM_PER[unit]);

export const mm = (amount: number) => lengthOf(amount, 'mm');

/** For geometry and the planner, which work in fractional millimetres. */
export const toMm = (length: Length) => length / NM_PER.mm;

export const mmPer = (unit: Unit) => NM_PER[unit] / NM_PER.mm;

export const NOTHING = nm(0);

export const plus = (a: Length, b: Length) => (a + b) as Length;

export const minus = (a: Length, b: Length) => (a - b) as Length;

export const times = (length: Length, factor: number) => nm(length * factor);

export const longer = (a: Length, b: Length) => (a > b ? a : b);

export const shorter = (a: Length, b: Length) => (a < b ? a : b);

/** How much `length` exceeds `limit` by, or nothing. */
export const excess = (length: Length, limit: Length) => longer(NOTHING, minus(length, limit));

export const totalOf = <Item>(items: readonly Item[], lengthOfItem: (item: Item) => Length) =>
  items.reduce((sum, item) => plus(sum, lengthOfItem(item)), NOTHING);

/** Square nanometres, of which a panel has more than a number can count. */
export type Area = bigint;

export const areaOfRectangle = (width: Length, length: Length): Area => BigInt(width) * BigInt(length);

export const squareMm = (amount: number): Area => BigInt(Math.round(amount * NM_PER.mm * NM_PER.mm));

export const toSquareMm = (area: Area) => Number(area) / (NM_PER.mm * NM_PER.mm);
