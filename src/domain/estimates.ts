import type { Placement } from '../geometry';
import type { Length } from './lengths';
import type { PriceUnit } from './records';

/** A cloth that the loft need not have. */
export interface QuotedCloth {
  width: Length;
  priceCents: number | null;
  priceUnit: PriceUnit;
}

/** What one part of a quote takes on each cloth that it was tried on. */
export interface PricedPart {
  part: string;
  tried: (QuotedCloth & { length: Length })[];
  chosen: number;
}

export type PartLayouts = Record<string, Placement[][]>;
