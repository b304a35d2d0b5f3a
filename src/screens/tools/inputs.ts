import { useMemo, useState } from 'react';
import {
  isMetric,
  lengthEntry,
  readEntry,
  type LengthEntry,
  type LengthKind,
  type UnitSystem,
} from '../../domain/lengths';
import type { PanelSize } from '../../domain/records';
import { allowanceProblem, lengthProblem, LIMITS, widthProblem } from '../../domain/validation';
import { useUnits } from '../../ui';

type Check = (mm: number, system: UnitSystem) => string | undefined;

/** One length in a calculator. Until it is edited it follows `givenMm` and the loft's units. */
export function useLength(kind: LengthKind, check: Check, givenMm: number | null = null) {
  const { system, decimalMark, unitFor } = useUnits();
  const [edited, setEdited] = useState<LengthEntry | null>(null);
  const [typing, setTyping] = useState(false);
  const unit = unitFor(kind);
  const given = useMemo(() => lengthEntry(givenMm, unit), [givenMm, unit]);
  const value = edited ?? given;
  const reading = readEntry(value, decimalMark);
  const problem = reading?.ok ? check(reading.mm, system) : undefined;
  // A 0 may be the start of 0.5.
  const unfinished = typing && reading?.ok && reading.mm === 0;
  return {
    mm: reading?.ok && !problem ? reading.mm : null,
    isEmpty: !reading,
    isEdited: edited !== null,
    typedInMetric: !!reading?.ok && isMetric(reading.unit),
    reset: () => setEdited(null),
    field: {
      kind,
      value,
      error: unfinished ? undefined : problem,
      onChange: setEdited,
      onFocus: () => setTyping(true),
      onBlur: () => setTyping(false),
    },
  };
}

/** A panel's three sizes. An empty allowance is none. */
export function usePanelSize(defaultAllowanceMm: number) {
  const width = useLength('size', widthProblem);
  const length = useLength('size', (mm, system) => lengthProblem(mm, LIMITS.lengthMm, 'size', system));
  const allowance = useLength('allowance', allowanceProblem, defaultAllowanceMm);
  const seamAllowanceMm = allowance.isEmpty ? 0 : allowance.mm;
  const size: PanelSize | null =
    width.mm !== null && length.mm !== null && seamAllowanceMm !== null
      ? { widthMm: width.mm, lengthMm: length.mm, seamAllowanceMm }
      : null;
  const typedInMetric = [width, length, allowance].some((input) => input.typedInMetric);
  return { size, typedInMetric, width: width.field, length: length.field, allowance: allowance.field };
}
