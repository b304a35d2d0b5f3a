import { observer } from 'mobx-react-lite';
import { countOf, withSuffix } from '../../domain/text';
import { LIMITS, offcutProblems } from '../../domain/validation';
import type { Size } from '../../domain/waste';
import { commands } from '../../stores/commands';
import { ChoiceChips, Columns, LengthField, Text, TextField, useUnits } from '../../ui';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { useLive } from '../common/loft';

interface OffcutSheetProps {
  roll: { id: string; label: string };
  /** The cut whose waste it is, when that is known. */
  batchId?: string | null;
  /** The largest offcut in that waste, when the app is offering to keep it. */
  size?: Size;
  onClose: () => void;
}

const OFF_THE_ROLL = 'roll';

export const OffcutSheet = observer(function OffcutSheet({ roll, batchId, size, onClose }: OffcutSheetProps) {
  const { system, entryFor } = useUnits();
  const cuts = useLive('recentWaste', roll.id, batchId ?? undefined).value ?? [];
  const sources = [
    { label: 'Off the roll', value: OFF_THE_ROLL },
    ...cuts.map((cut) => ({
      label: `Waste of ${cut.panelCode}${cut.panelCount > 1 ? ` and ${countOf(cut.panelCount - 1, 'other')}` : ''}, ${cut.projectName}`,
      value: cut.batchId,
    })),
  ];
  const label = useLive('freeLabel', withSuffix(roll.label, ' offcut', LIMITS.label)).value;

  const form = useForm({
    labels: { label: 'Label', batchId: 'Where it comes from', width: 'Width', length: 'Length' },
    initial: {
      label: '',
      batchId: batchId ?? '',
      width: entryFor('size', size?.width),
      length: entryFor('size', size?.length),
    },
    suggestions: { label },
    read(reader, values) {
      const draft = {
        label: values.label,
        width: reader.length('width'),
        length: reader.length('length'),
      };
      reader.check({ ...offcutProblems(draft, system), batchId: values.batchId ? undefined : 'Choose one' });
      return { ...draft, batchId: values.batchId === OFF_THE_ROLL ? null : values.batchId };
    },
    save: (draft) => commands.keepOffcut(roll.id, draft),
  });
  const source = form.values.batchId;
  return (
    <FormSheet title="Keep an offcut" form={form} onClose={onClose}>
      {size && (
        <Text variant="detail">This is the largest piece in the waste. Change it to what you keep.</Text>
      )}
      <Columns>
        <LengthField {...form.field('width')} kind="size" />
        <LengthField {...form.field('length')} kind="size" />
      </Columns>
      <ChoiceChips
        {...form.field('batchId')}
        options={sources}
        hint={
          source &&
          (source === OFF_THE_ROLL
            ? 'Its length is deducted from the roll.'
            : 'That cloth was deducted with the cut.')
        }
      />
      <TextField {...form.field('label')} />
    </FormSheet>
  );
});
