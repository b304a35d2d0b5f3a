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

type Cloth = Pick<RollDraft, 'material' | 'color' | 'weightOz' | 'weightUnit'>;

/** `Dacron · White · 6.5 sm oz`. */
export const describeCloth = ({ material, color, weightOz, weightUnit }: Cloth) =>
  joined([material, color, !!weightOz && formatWeight(weightOz, weightUnit)]);

/** `Dacron · White · 150 cm wide · Lot 7`. An offcut is told by both its sizes. */
export const describeRoll = (roll: RollDraft & { isOffcut?: boolean }, system: UnitSystem) =>
  joined([
    describeCloth(roll),
    roll.isOffcut
      ? formatSizes(roll.width, roll.remainingLength, system)
      : `${formatSize(roll.width, system)} wide`,
    roll.dyeLot && `Lot\u00a0${roll.dyeLot}`,
  ]);

/** Rolls hold the same cloth when their keys match. */
export const clothKey = ({ material, color, weightOz }: Cloth) =>
  `${material}|${searchKey(color ?? '')}|${weightOz?.toFixed(1) ?? ''}`;

interface Lot {
  clothKey: string;
  dyeLot: string;
}

/** For each cloth that comes from more than one dye lot, those lots. */
export const mixedLots = (lots: readonly Lot[]): string[][] =>
  Object.values(groupBy(lots, (lot) => lot.clothKey))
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
