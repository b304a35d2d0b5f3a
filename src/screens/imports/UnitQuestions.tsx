import { type LengthKind, MM_PER, type Unit } from '../../domain/lengths';
import type { Units } from '../../files/sheets/cells';
import { Segmented } from '../../ui';

export const UNITS = Object.keys(MM_PER) as Unit[];

interface UnitQuestionsProps {
  kinds: readonly LengthKind[];
  labels: Partial<Record<LengthKind, string>>;
  units: Units;
  onChange: (units: Units) => void;
}

/** One question for each kind of length that a list gives as bare numbers. None is answered in advance. */
export const UnitQuestions = ({ kinds, labels, units, onChange }: UnitQuestionsProps) =>
  kinds.map((kind) => (
    <Segmented
      key={kind}
      label={labels[kind] ?? 'Unit'}
      hint={units[kind] ? undefined : 'The list does not say.'}
      options={UNITS}
      value={units[kind] ?? null}
      onChange={(unit) => onChange({ ...units, [kind]: unit })}
    />
  ));
