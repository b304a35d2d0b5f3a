import { useMemo, useState } from 'react';
import { inSystemOf, isMetric, NOTHING, readEntry } from '../../domain/lengths';
import type { Length, LengthEntry, LengthKind, UnitSystem } from '../../domain/lengths';
import type { PanelSize } from '../../domain/records';
import { allowanceProblem, panelLengthProblem, widthProblem } from '../../domain/validation';
import { useUnits } from '../../ui';

type Check = (length: Length, system: UnitSystem) => string | undefined;

/** One length in a calculator. Until it is edited it follows `given`, and it always follows the loft's units. */
export function useLength(kind: LengthKind, check: Check, given: Length | null = null) {
  const { system, decimalMark, unitFor, entryFor } = useUnits();
  const [edited, setEdited] = useState<LengthEntry | null>(null);
  const [typing, setTyping] = useState(false);
  const unedited = useMemo(() => entryFor(kind, given), [entryFor, kind, given]);
  const value = edited ?? unedited;
  const reading = readEntry(inSystemOf(value, unitFor(kind), decimalMark), decimalMark);
  const problem = reading?.ok ? check(reading.length, system) : undefined;
  // A 0 may be the start of 0.5.
  const unfinished = typing && reading?.ok && reading.length === 0;
  return {
    length: reading?.ok && !problem ? reading.length : null,
    isEmpty: !reading,
    isEdited: edited !== null,
    /** A calculator answers in metric if it was asked in metric. */
    answerIn: reading?.ok && isMetric(reading.unit) ? 'metric' : system,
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
export function usePanelSize(defaultAllowance: Length) {
  const width = useLength('size', widthProblem);
  const length = useLength('size', panelLengthProblem);
  const allowance = useLength('allowance', allowanceProblem, defaultAllowance);
  const seamAllowance = allowance.isEmpty ? NOTHING : allowance.length;
  const size: PanelSize | null =
    width.length !== null && length.length !== null && seamAllowance !== null
      ? { width: width.length, length: length.length, seamAllowance }
      : null;
  const answerIn: UnitSystem = width.answerIn === 'metric' ? length.answerIn : width.answerIn;
  return { size, answerIn, width: width.field, length: length.field, allowance: allowance.field };
}
