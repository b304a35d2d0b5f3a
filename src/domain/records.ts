import { lengthOf, mm, type Length, type LengthKind, type MetricUnit, type UnitSystem } from './lengths';
import type { Shape } from './shape';

export const PROJECT_TYPES = [
  'Mainsail',
  'Jib',
  'Genoa',
  'Spinnaker',
  'Awning',
  'Shade sail',
  'Cover',
  'Other',
] as const;
/** The types that are asked for a luff, a foot and a leech. */
export const SAIL_TYPES: readonly ProjectType[] = ['Mainsail', 'Jib', 'Genoa', 'Spinnaker'];
export const PROJECT_STATUSES = ['Lofted', 'Measured', 'Sewn'] as const;
export const PANEL_STATUSES = ['Marked', 'Cut', 'Sewn'] as const;
/** A plan is `started` by its first piece. One that is given up after that is `dropped`. */
export const PLAN_STATES = ['waiting', 'started', 'cut', 'dropped'] as const;
export const PIECE_STATES = ['waiting', 'cut', 'spoiled'] as const;
export const MATERIALS = ['Dacron', 'Sunbrella', 'Laminate', 'Nylon', 'Mesh', 'Other'] as const;
export const ENTRY_REASONS = ['Cut', 'Revert', 'Manual'] as const;
/** `sm oz` is the sailmaker's ounce, per 28.5 × 36 in. */
export const WEIGHT_UNITS = ['sm oz', 'oz/yd²', 'g/m²'] as const;
export const PRICE_UNITS = ['yd', 'm'] as const;

export type ProjectType = (typeof PROJECT_TYPES)[number];
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type PanelStatus = (typeof PANEL_STATUSES)[number];
export type Material = (typeof MATERIALS)[number];
export type EntryReason = (typeof ENTRY_REASONS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type PriceUnit = (typeof PRICE_UNITS)[number];

/** A calendar day, `2027-03-14`, the same in every time zone. */
export type Day = string;

/** A draft is what a person says about a record, through a form or a file. */
export interface ProjectDraft {
  name: string;
  type: ProjectType;
  clientLabel: string | null;
  luff: Length | null;
  foot: Length | null;
  leech: Length | null;
  dueDate: Day | null;
  notes: string | null;
}

export interface RollDraft {
  label: string;
  material: Material;
  color: string | null;
  /** Always in sailmaker's ounces; `weightUnit` is how it is shown. */
  weightOz: number | null;
  weightUnit: WeightUnit;
  width: Length;
  originalLength: Length;
  remainingLength: Length;
  dyeLot: string | null;
  shelf: string | null;
  /** Hundredths of the loft's currency, for one `priceUnit` of length. */
  priceCents: number | null;
  priceUnit: PriceUnit;
  /** A print or nap that forbids turning a panel end for end. */
  oneWay: boolean;
  /** What the supplier calls the cloth, such as Stamoid Top. */
  product?: string | null;
  notes?: string | null;
}

/** Width runs across the roll and length along it. Neither includes the allowance. */
export interface PanelSize {
  width: Length;
  length: Length;
  seamAllowance: Length;
}

export interface PanelDraft extends PanelSize {
  code: string;
  /** Null for a rectangle. */
  shape: Shape | null;
  /** The planner may turn it by 90°. */
  freeToTurn: boolean;
  notes: string | null;
}

export interface Settings {
  unitSystem: UnitSystem;
  lowThreshold: Length;
  defaultSeamAllowance: Length;
  longestRoll: Length;
  /** The unit last chosen for typing each kind of length in metric. */
  metricUnits: Record<LengthKind, MetricUnit>;
  /** The sign that goes before a price, such as `€` or `kr `. It may be empty. */
  currency: string;
}

export const defaultSettings = (unitSystem: UnitSystem, currency = ''): Settings => ({
  unitSystem,
  lowThreshold: lengthOf(5, 'yd'),
  defaultSeamAllowance: unitSystem === 'metric' ? mm(13) : lengthOf(1 / 2, 'in'),
  longestRoll: lengthOf(60, 'm'),
  metricUnits: { size: 'mm', allowance: 'mm', edge: 'm', stock: 'm' },
  currency,
});
