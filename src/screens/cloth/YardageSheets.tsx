import { observer } from 'mobx-react-lite';
import type { RollRow } from '../../data/queries/rolls';
import { formatStock, lengthEntry } from '../../domain/lengths';
import {
  lengthProblem,
  LIMITS,
  reasonProblem,
  remainingProblem,
  stockProblem,
} from '../../domain/validation';
import { Button, Fact, Inline, LengthField, TextField, useUnits } from '../../ui';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { useLoft } from '../common/loft';
import { useRaiseLongestRoll } from './longerRolls';

interface SheetProps {
  roll: RollRow;
  onClose: () => void;
}

/** The usual reasons are one tap, since typing takes two hands. */
function Reason({ usual, ...field }: Parameters<typeof TextField>[0] & { usual: string[] }) {
  return (
    <>
      <TextField {...field} />
      <Inline>
        {usual.map((reason) => (
          <Button
            key={reason}
            variant="secondary"
            compact
            label={reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Inline>
    </>
  );
}

export const AdjustSheet = observer(function AdjustSheet({ roll, onClose }: SheetProps) {
  const loft = useLoft();
  const { system, unitFor } = useUnits();
  const form = useForm({
    labels: { lengthMm: 'New remaining length', reason: 'Reason', raise: 'Original length' },
    initial: { lengthMm: lengthEntry(null, unitFor('stock')), reason: '', raise: false },
    read(reader, { reason, raise }) {
      const lengthMm = reader.length('lengthMm');
      const raised = raise && lengthMm > roll.originalLengthMm;
      reader.check({
        lengthMm: raised
          ? stockProblem(lengthMm, loft.settings)
          : remainingProblem(lengthMm, roll.originalLengthMm, system),
        reason: reasonProblem(reason),
      });
      return { lengthMm, reason, raised };
    },
    save: ({ lengthMm, reason, raised }) => loft.attempt('adjustYardage', roll.id, lengthMm, reason, raised),
  });
  const { lengthMm, raised } = form.draft;
  const raiseLongestRoll = useRaiseLongestRoll(lengthMm);
  const raiseOriginal =
    lengthMm > roll.originalLengthMm
      ? {
          label: `Raise original length to ${formatStock(lengthMm, system)}`,
          onPress: () => form.set('raise', true),
        }
      : undefined;
  return (
    <FormSheet title="Adjust yardage" form={form} onClose={onClose}>
      <Fact label="On record" value={formatStock(roll.remainingLengthMm, system)} />
      <LengthField
        {...form.field('lengthMm')}
        kind="stock"
        autoFocus
        hint={raised ? 'Also the new original length' : undefined}
        fix={raised ? raiseLongestRoll : raiseOriginal}
        onChange={(entry) => {
          form.set('lengthMm', entry);
          form.set('raise', false);
        }}
      />
      <Reason {...form.field('reason')} usual={['Recount', 'Damaged', 'Typing slip']} />
    </FormSheet>
  );
});

export function UseSheet({ roll, onClose }: SheetProps) {
  const loft = useLoft();
  const { system, unitFor } = useUnits();
  const form = useForm({
    labels: { lengthMm: 'Length used', reason: 'Reason' },
    initial: { lengthMm: lengthEntry(null, unitFor('stock')), reason: 'Repair' },
    read(reader, { reason }) {
      const lengthMm = reader.length('lengthMm');
      reader.check({
        lengthMm: lengthProblem(lengthMm, LIMITS.longestRollMm, 'stock', system),
        reason: reasonProblem(reason),
      });
      return { lengthMm, reason };
    },
    save: ({ lengthMm, reason }) => loft.attempt('recordUse', roll.id, lengthMm, reason),
  });
  const leftMm = roll.remainingLengthMm - form.draft.lengthMm;
  return (
    <FormSheet title="Use cloth" form={form} onClose={onClose}>
      <LengthField
        {...form.field('lengthMm')}
        kind="stock"
        autoFocus
        hint={leftMm >= 0 ? `leaves ${formatStock(leftMm, system)}` : undefined}
      />
      <Reason {...form.field('reason')} usual={['Repair', 'Sample', 'Sold']} />
    </FormSheet>
  );
}
