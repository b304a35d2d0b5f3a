import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Placement } from '../geometry';
import { costInCents } from './cloth';
import { formatNeed, formatSize, nm, NM_PER, type Length, type UnitSystem } from './lengths';
import type { PanelSize, PriceUnit } from './records';
import { nameSome } from './text';

/** A width and a price that a quote is tried on. The loft need not have such a roll. */
export interface ClothOption {
  width: Length;
  priceCents: number | null;
  priceUnit: PriceUnit;
}

/** One cloth of a quote, with one option or two to compare. */
export interface QuoteCloth<Option = ClothOption> {
  /** The keys of the parts that are cut from it. */
  parts: string[];
  oneWay: boolean;
  options: Option[];
  chosen: number;
}

export type PricedOption = ClothOption & { length: Length };

export type PricedCloth = QuoteCloth<PricedOption>;

/** Where panels lie, in millimetres. `codes` says whose each placement is, and `sizes` its `sizeKey` at the time. */
export interface QuoteLayout {
  placements: readonly Placement[];
  length: number;
  codes?: string[];
  sizes?: string[];
}

/** One for each option of each cloth. */
export type QuoteLayouts = QuoteLayout[][];

export const sizeKey = ({ width, length, seamAllowance }: PanelSize) => [width, length, seamAllowance].join();

export const chosenOf = <Option>({ options, chosen }: QuoteCloth<Option>) => options[chosen] as Option;

/** `12.40 m, 300 cm wide`. */
export const describeLength = ({ length, width }: PricedOption, system: UnitSystem) =>
  `${formatNeed(length, system)}, ${formatSize(width, system)} wide`;

/** The length is rounded up as it is shown, so that the cost is what anyone gets by multiplying the two figures. */
export function costOf({ length, priceCents, priceUnit }: PricedOption): number | null {
  const step = NM_PER[priceUnit] / 100;
  const bought = nm(Math.ceil(length / step) * step);
  return priceCents === null ? null : Math.round(costInCents(bought, priceCents, priceUnit));
}

/** Null until every cloth has a price, since part of a cost would pass for the whole. */
export function totalCostOf(options: readonly PricedOption[]): number | null {
  const costs = options.map(costOf);
  return costs.includes(null) ? null : sumBy(costs, Number);
}

/** The panels that belong to no assembly. */
export const SINGLE_PANELS = '';

/** An assembly's name is unique in its project, and is the same in a copy of that project. */
export const partKey = (assemblyName: string, part: string) => `${assemblyName}/${part}`;

/** `Shade sail`, `Shade sail patches` or `Single panels`. */
export const partName = (key: string) =>
  key === SINGLE_PANELS
    ? 'Single panels'
    : key.replace(/\/body$/, '').replace(/\/(patches|pockets|tapes)$/, ' $1');

export const isBody = (key: string) => key.endsWith('/body');

/** A cloth goes by what is cut from it. An assembly's name covers those of its parts that share its body's cloth. */
export function clothName({ parts }: { parts: readonly string[] }): string {
  const goesWithBody = (key: string) => !isBody(key) && parts.includes(key.replace(/\/\w+$/, '/body'));
  return nameSome(parts.filter((key) => !goesWithBody(key)).map(partName));
}

/** Where a panel lay in one of its quote's layouts. */
export interface QuotedPlace {
  code: string;
  cloth: string;
  option: number;
  width: Length;
  size?: string;
  placement: Placement;
}

/** Gives the places that the panel with a code had. */
export function quotedPlacesOf({ cloths, layouts }: { cloths: PricedCloth[]; layouts: QuoteLayouts }) {
  const places = cloths.flatMap((priced, index) =>
    priced.options.flatMap(({ width }, option): QuotedPlace[] => {
      const { placements = [], codes = [], sizes = [] } = layouts[index]?.[option] ?? {};
      const cloth = clothName(priced);
      return placements.map((placement, at) => ({
        code: codes[at] ?? '',
        cloth,
        option,
        width,
        size: sizes[at],
        placement,
      }));
    }),
  );
  const byCode = groupBy(places, ({ code }) => `:${code}`);
  return (code: string) => byCode[`:${code}`];
}
