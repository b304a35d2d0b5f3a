export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MM_PER = { mm: 1, cm: 10, m: 1000, in: 25.4, ft: 304.8, yd: 914.4 } as const;
export type Unit = keyof typeof MM_PER;

export const METRIC_UNITS = ['mm', 'cm', 'm'] as const;
export type MetricUnit = (typeof METRIC_UNITS)[number];

/** What a length measures, which decides how it is typed and shown. `stock` is cloth on a roll. */
export type LengthKind = 'size' | 'allowance' | 'edge' | 'stock';

export const IMPERIAL_UNIT = { size: 'in', allowance: 'in', edge: 'ft', stock: 'yd' } as const;

export const MM_PER_SIXTEENTH = MM_PER.in / 16;

export const isMetric = (unit: Unit): unit is MetricUnit => unit === 'mm' || unit === 'cm' || unit === 'm';

export const toSixteenths = (mm: number) => Math.round(mm / MM_PER_SIXTEENTH);

/** The nudge keeps a true half, such as 2 1/2 in = 63.5 mm, from rounding by floating-point luck. */
export const toWholeMm = (amount: number, unit: Unit) => Math.round(amount * MM_PER[unit] + 1e-7);
