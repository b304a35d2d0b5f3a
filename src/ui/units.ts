import { createContext } from 'react';
import type {
  DecimalMark,
  Length,
  LengthEntry,
  LengthKind,
  MetricUnit,
  Expected,
  Unit,
  UnitSystem,
} from '../domain/lengths';
import { useRequired } from './required';

export interface Units {
  system: UnitSystem;
  decimalMark: DecimalMark;
  currencySymbol: string;
  /** The unit of a bare number in an empty field. */
  unitFor: (kind: LengthKind) => Unit;
  /** What a length field opens with. */
  entryFor: (kind: LengthKind, length?: Length | null, expected?: Expected) => LengthEntry;
  rememberUnit: (kind: LengthKind, unit: MetricUnit) => void;
}

const UnitsContext = createContext<Units | null>(null);

export const UnitsProvider = UnitsContext.Provider;

export const useUnits = () => useRequired(UnitsContext, 'UnitsProvider');
