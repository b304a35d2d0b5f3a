import type { Unit } from './length';

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METRIC_UNITS = ['mm', 'cm', 'm'] as const;
export type MetricUnit = (typeof METRIC_UNITS)[number];

/** What a length measures, which decides how it is typed and shown. `stock` is cloth on a roll. */
export type LengthKind = 'size' | 'allowance' | 'edge' | 'stock';

export const IMPERIAL_UNIT = { size: 'in', allowance: 'in', edge: 'ft', stock: 'yd' } as const;

export const isMetric = (unit: Unit): unit is MetricUnit => unit === 'mm' || unit === 'cm' || unit === 'm';
