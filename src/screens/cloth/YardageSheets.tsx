import { observer } from 'mobx-react-lite';
import type { RollRow } from '../../data/queries/rolls';
import { formatStock, formatStockInFull, minus, NOTHING } from '../../domain/lengths';
import { countProblem, reasonProblem, takeProblem } from '../../domain/validation';
import { commands } from '../../stores/commands';
import { Button, Fact, Inline, LengthField, TextField, useUnits } from '../../ui';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { useLoft } from '../common/loft';
import { CountField, expectedOf } from './CountField';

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
  const { system, entryFor } = useUnits();
  const form = useForm({
    labels: { length: 'New remaining length', reason: 'Reason', raise: 'Original length' },
    initial: {
      length: entryFor('stock', null, expectedOf(roll)),
      reason: '',
      raise: false,
    },
    read(reader, { reason, raise }) {
      const length = reader.length('length');
      reader.check({
        length: countProblem(length, roll.originalLength, raise, loft.settings),
        reason: reasonProblem(reason),
      });
      return { length, reason, raise };
    },
    save: ({ length, reason, raise }) => commands.adjustYardage(roll.id, length, reason, raise),
  });
  return (
    <FormSheet title="Adjust yardage" form={form} onClose={onClose}>
      <Fact label="On record" value={formatStockInFull(roll.remainingLength, system)} />
      <CountField
        {...form.field('length')}
        roll={roll}
        length={form.draft.length}
        raise={form.values.raise}
        onRaise={(raise) => form.set('raise', raise)}
      />
      <Reason {...form.field('reason')} usual={['Recount', 'Damaged', 'Typing slip']} />
    </FormSheet>
  );
});

export function UseSheet({ roll, onClose }: SheetProps) {
  const { system, entryFor } = useUnits();
  const form = useForm({
    labels: { length: 'Length used', reason: 'Reason' },
    initial: {
      length: entryFor('stock', null, { plausible: [NOTHING, roll.remainingLength], rounding: 'up' }),
      reason: 'Repair',
    },
    read(reader, { reason }) {
      const length = reader.length('length');
      reader.check({
        length: takeProblem(length, system),
        reason: reasonProblem(reason),
      });
      return { length, reason };
    },
    save: ({ length, reason }) => commands.recordUse(roll.id, length, reason),
  });
  const left = minus(roll.remainingLength, form.draft.length);
  return (
    <FormSheet title="Use cloth" form={form} onClose={onClose}>
      <LengthField
        {...form.field('length')}
        kind="stock"
        autoFocus
        hint={left >= 0 ? `leaves ${formatStock(left, system)}` : undefined}
      />
      <Reason {...form.field('reason')} usual={['Repair', 'Sample', 'Sold']} />
    </FormSheet>
  );
}
