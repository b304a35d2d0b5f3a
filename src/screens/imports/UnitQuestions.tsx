import type { LengthKind, Unit } from '../../domain/lengths';
import type { Units } from '../../files/sheets/cells';
import type { BareNumbers } from '../../files/sheets/rows';
import { Segmented } from '../../ui';

/** Five at most, which is what fits across a small phone. */
export const unitsFor = (kind: LengthKind): Unit[] =>
  kind === 'stock' ? ['mm', 'cm', 'm', 'ft', 'yd'] : ['mm', 'cm', 'm', 'in', 'ft'];

interface UnitQuestionsProps {
  bareNumbers: BareNumbers | undefined;
  labels: Partial<Record<LengthKind, string>>;
  units: Units;
  onChange: (units: Units) => void;
}

/** One question for each kind of length that a list gives as bare numbers. None is answered in advance. */
export const UnitQuestions = ({ bareNumbers, labels, units, onChange }: UnitQuestionsProps) =>
  [...(bareNumbers ?? [])].map(([kind, first]) => (
    <Segmented
      key={kind}
      label={labels[kind] ?? 'Unit'}
      hint={units[kind] ? `The first is ${first} ${units[kind]}.` : `The list only says ${first}.`}
      options={unitsFor(kind)}
      value={units[kind] ?? null}
      onChange={(unit) => onChange({ ...units, [kind]: unit })}
    />
  ));
