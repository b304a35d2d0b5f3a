import { getLocales } from 'expo-localization';
import type { DecimalMark, UnitSystem } from '../domain/lengths';

export interface Region {
  /** What a new loft starts in. */
  unitSystem: UnitSystem;
  decimalMark: DecimalMark;
  /** Empty when it is not known. */
  currencySymbol: string;
}

/** A browser reports a region, but no currency. */
const REGIONS_BY_SYMBOL = {
  $: 'US CA AU NZ MX SG HK',
  '£': 'GB',
  '€': 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
  'kr ': 'DK IS NO SE',
};

const symbolIn = (regionCode: string | null) =>
  Object.entries(REGIONS_BY_SYMBOL).find(([, codes]) => regionCode && codes.includes(regionCode))?.[0];

export function deviceRegion(): Region {
  const { measurementSystem, regionCode, decimalSeparator, currencySymbol } = getLocales()[0];
  const usesUsMeasures = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    unitSystem: usesUsMeasures ? 'imperial' : 'metric',
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    currencySymbol: currencySymbol ?? symbolIn(regionCode) ?? '',
  };
}
