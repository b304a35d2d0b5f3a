import { groupBy, uniqBy } from 'es-toolkit/array';
import { formatCount, formatSize, MM_PER, type UnitSystem } from './lengths';
import type { PriceUnit, RollDraft, WeightUnit } from './records';
import { codeKey, joined, searchKey } from './text';

const GRAMS_PER_M2: Record<WeightUnit, number> = { 'sm oz': 42.83, 'oz/yd²': 33.91, 'g/m²': 1 };

const roundTo = (value: number, places: number) => Number(value.toFixed(places));

export const toSailmakerOz = (weight: number, unit: WeightUnit) =>
  roundTo((weight * GRAMS_PER_M2[unit]) / GRAMS_PER_M2['sm oz'], 6);

export const weightIn = (weightOz: number, unit: WeightUnit) =>
  roundTo((weightOz * GRAMS_PER_M2['sm oz']) / GRAMS_PER_M2[unit], 2);

export const formatWeight = (weightOz: number, unit: WeightUnit) => `${weightIn(weightOz, unit)} ${unit}`;

/** Unrounded, so that many small cuts add up to the right sum. */
export const costInCents = (lengthMm: number, priceCents: number, priceUnit: PriceUnit) =>
  (lengthMm / MM_PER[priceUnit]) * priceCents;

export function formatMoney(cents: number, symbol: string): string {
  const whole = Math.round(cents);
  return `${symbol}${formatCount(Math.floor(whole / 100))}.${String(whole % 100).padStart(2, '0')}`;
}

type Cloth = Pick<RollDraft, 'material' | 'color' | 'weightOz' | 'weightUnit'>;

/** `Dacron · White · 6.5 sm oz`. */
export const describeCloth = ({ material, color, weightOz, weightUnit }: Cloth) =>
  joined([material, color, !!weightOz && formatWeight(weightOz, weightUnit)]);

/** `Dacron · White · 150 cm wide · Lot 7`. */
export const describeRoll = (roll: RollDraft, system: UnitSystem) =>
  joined([
    describeCloth(roll),
    `${formatSize(roll.widthMm, system)} wide`,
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
