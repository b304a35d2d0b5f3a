import { priceIn } from '../../domain/cloth';
import type { ClothOption, QuoteCloth } from '../../domain/estimates';
import { nm, type LengthEntry } from '../../domain/lengths';
import type { PriceUnit } from '../../domain/records';
import { LIMITS, widthProblem } from '../../domain/validation';
import type { Units } from '../../ui';
import { FieldReader } from '../common/fieldReader';

export interface OptionValues {
  width: LengthEntry;
  price: string;
}

export type ClothValues = QuoteCloth<OptionValues>;

export type ReadOption = ClothOption & { problems: Partial<Record<keyof OptionValues, string>> };

export const priceUnitOf = ({ system }: Units): PriceUnit => (system === 'metric' ? 'm' : 'yd');

export const optionValuesOf = (
  { width, priceCents, priceUnit }: ClothOption,
  units: Units,
): OptionValues => ({
  width: units.entryFor('size', width),
  price: priceCents === null ? '' : (priceIn(priceCents, priceUnit, priceUnitOf(units)) / 100).toFixed(2),
});

/** A width that cannot be used is NaN, and such a price is null. */
export function readOption(values: OptionValues, units: Units): ReadOption {
  const reader = new FieldReader(values, units.decimalMark, { width: 'Width' });
  const [width, price] = [reader.length('width'), reader.optionalAmount('price')];
  const cents = price === null ? null : Math.round(100 * price);
  reader.check({
    width: widthProblem(width, units.system),
    price: cents !== null && cents > LIMITS.priceCents ? 'Too large for a price' : undefined,
  });
  const { problems } = reader;
  return {
    width: problems.width ? nm(NaN) : width,
    priceCents: problems.price ? null : cents,
    priceUnit: priceUnitOf(units),
    problems,
  };
}

/** Moves a part into the cloth at `index`, or else into one of its own, which has the same width and no price yet. */
export function movePart(cloths: readonly ClothValues[], key: string, index?: number): ClothValues[] {
  const own = cloths.flatMap(({ parts, options, chosen }) => {
    const option = options[chosen];
    return index === undefined && option && parts.includes(key)
      ? { parts: [key], oneWay: false, options: [{ ...option, price: '' }], chosen: 0 }
      : [];
  });
  const others = cloths.map((cloth, at) => ({
    ...cloth,
    parts: [...cloth.parts.filter((part) => part !== key), ...(at === index ? [key] : [])],
  }));
  return [...others, ...own].filter(({ parts }) => parts.length);
}
