import { groupBy, uniqBy } from 'es-toolkit/array';
import { formatCount, formatSize, formatSizes, NM_PER, type Length, type UnitSystem } from './lengths';
import type { PriceUnit, RollDraft, WeightUnit } from './records';
import { codeKey, joined, searchKey } from './text';

const GRAMS_PER_M2: Record<WeightUnit, number> = { 'sm oz': 42.83, 'oz/yd²': 33.91, 'g/m²': 1 };

const roundTo = (value: number, places: number) => Number(value.toFixed(places));

export const toSailmakerOz = (weight: number, unit: WeightUnit) =>
  roundTo((weight * GRAMS_PER_M2[unit]) / GRAMS_PER_M2['sm oz'], 6);

export const weightIn = (weightOz: number, unit: WeightUnit) =>
  roundTo((weightOz * GRAMS_PER_M2['sm oz']) / GRAMS_PER_M2[unit], 2);

/** As the trade gives a weight: from 100 g/m² up, in whole grams. */
export function weightText(weightOz: number, unit: WeightUnit): string {
  const weight = weightIn(weightOz, unit);
  return String(unit === 'g/m²' && weight >= 100 ? Math.round(weight) : weight);
}

export const formatWeight = (weightOz: number, unit: WeightUnit) => `${weightText(weightOz, unit)} ${unit}`;

/** Unrounded, so that many small cuts add up to the right sum. */
export const costInCents = (length: Length, priceCents: number, priceUnit: PriceUnit) =>
  (length * priceCents) / NM_PER[priceUnit];

export const priceIn = (priceCents: number, from: PriceUnit, to: PriceUnit) =>
  Math.round((priceCents * NM_PER[to]) / NM_PER[from]);

export function formatMoney(cents: number, symbol: string): string {
  const whole = Math.round(cents);
  return `${symbol}${formatCount(Math.floor(whole / 100))}.${String(whole % 100).padStart(2, '0')}`;
}

type Cloth = Pick<RollDraft, 'material' | 'color' | 'weightOz' | 'weightUnit' | 'product'>;

const mentions = (text: string, words: string) => ` ${searchKey(text)} `.includes(` ${searchKey(words)} `);

const weightOf = ({ weightOz, weightUnit }: Cloth) => (weightOz ? formatWeight(weightOz, weightUnit) : null);

/** `Dacron · White · 6.5 sm oz`. A product name leads, and the material follows if it says anything more. */
export function describeCloth(cloth: Cloth): string {
  const { product, material, color } = cloth;
  const saidAlready = !!product && (material === 'Other' || mentions(product, material));
  return joined([product, !saidAlready && material, color, weightOf(cloth)]);
}

/**
 * A cloth as it is asked for, to follow "6 yd of": `Stamoid Top, white` or `Dacron 6.5 sm oz, tanbark`. "Other" names
 * nothing, so such a roll with no product name goes by its label.
 */
export function nameCloth(cloth: Cloth & { label: string }): string {
  const { product, material, label, color } = cloth;
  const name = product || (material === 'Other' ? label : material);
  const [weight, isWeighed] = [weightOf(cloth), /\d\s*(oz|g\b|gsm)/i.test(name)];
  // A maker's own name for a colour, such as Pacific Blue, keeps its capitals.
  const shade =
    color && !mentions(name, color) && color.replace(/^\p{Lu}\P{Lu}*$/u, (words) => words.toLowerCase());
  return [weight && !isWeighed ? `${name} ${weight}` : name, shade].filter(Boolean).join(', ');
}

/** `Dacron · White · 150 cm wide · Lot 7`. An offcut is told by both its sizes. */
export const describeRoll = (roll: RollDraft & { isOffcut?: boolean }, system: UnitSystem) =>
  joined([
    describeCloth(roll),
    roll.isOffcut
      ? formatSizes(roll.width, roll.remainingLength, system)
      : `${formatSize(roll.width, system)} wide`,
    roll.dyeLot && `Lot\u00a0${roll.dyeLot}`,
  ]);

/** Rolls hold the same cloth when their keys match. Cuts store the key, so one with no product name never changes. */
export const clothKey = ({ material, color, weightOz, product }: Cloth) =>
  `${material}|${searchKey(color ?? '')}|${weightOz?.toFixed(1) ?? ''}${product ? `\n${searchKey(product)}` : ''}`;

interface Lot {
  clothKey: string;
  dyeLot: string;
}

const withoutProduct = (lot: Lot) => lot.clothKey.replace(/\n.*/, '');

/** Cloth with no product name may be any product of its material, colour and weight. */
const mayBeOneCloth = (one: Lot, other: Lot) =>
  one.clothKey === other.clothKey ||
  one.clothKey === withoutProduct(other) ||
  other.clothKey === withoutProduct(one);

/** Whether taking this lot would mix it with another lot of its cloth. */
export const isOtherLot = (lot: Lot, taken: readonly Lot[]) =>
  taken.some((other) => mayBeOneCloth(lot, other) && codeKey(other.dyeLot) !== codeKey(lot.dyeLot));

/** For each cloth that comes from more than one dye lot, those lots. */
export const mixedLots = (lots: readonly Lot[]): string[][] =>
  Object.values(groupBy(lots, withoutProduct))
    .flatMap((alike) =>
      alike.some((lot) => lot.clothKey === withoutProduct(lot))
        ? [alike]
        : Object.values(groupBy(alike, (lot) => lot.clothKey)),
    )
    .map((same) =>
      uniqBy(
        same.map((lot) => lot.dyeLot),
        codeKey,
      ),
    )
    .filter((names) => names.length > 1);

export type NumberReading = { ok: true; value: number } | { ok: false; error: string };

/** A weight, price or percentage, with a point or a comma before at most two decimals. */
export function parseAmount(text: string): NumberReading {
  const typed = text.trim();
  if (/^(\d{1,9}([.,]\d{0,2})?|[.,]\d{1,2})$/.test(typed))
    return { ok: true, value: Number(typed.replace(',', '.')) };
  if (/^\d*[.,]\d{3,}$/.test(typed))
    return { ok: false, error: 'Use at most two decimals, and no thousands mark' };
  return { ok: false, error: typed.startsWith('-') ? 'Cannot be negative' : 'Enter a number, such as 6.5' };
}
