import type { Roll } from '../../data/schema';
import { longer, minus, mm, NOTHING } from '../../domain/lengths';
import { flawProblems } from '../../domain/validation';
import { commands } from '../../stores/commands';
import { Columns, LengthField, Text, TextField, useUnits } from '../../ui';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';

export function FlawSheet({ roll, onClose }: { roll: Roll; onClose: () => void }) {
  const { system, entryFor } = useUnits();
  const form = useForm({
    labels: {
      along: 'From the free end',
      length: 'Length',
      across: 'From the near edge',
      width: 'Width',
      note: 'Note',
    },
    initial: {
      along: entryFor('stock', null, { plausible: [NOTHING, roll.remainingLength] }),
      length: entryFor('size'),
      across: entryFor('size'),
      width: entryFor('size'),
      note: '',
    },
    read(reader, { note }) {
      const across = reader.optionalLength('across') ?? NOTHING;
      const draft = {
        along: reader.length('along'),
        length: reader.length('length'),
        across,
        width: reader.optionalLength('width') ?? longer(minus(roll.width, across), mm(1)),
        note,
      };
      reader.check(flawProblems(draft, roll, system));
      return draft;
    },
    save: (draft) => commands.addFlaw(roll.id, draft),
  });
  return (
    <FormSheet title="Mark a flaw" form={form} onClose={onClose}>
      <Columns>
        <LengthField {...form.field('along')} kind="stock" />
        <LengthField {...form.field('length')} kind="size" />
      </Columns>
      <Columns>
        <LengthField {...form.field('across')} kind="size" />
        <LengthField {...form.field('width')} kind="size" />
      </Columns>
      <Text variant="detail">Leave these two empty for a flaw that runs right across.</Text>
      <TextField {...form.field('note')} />
    </FormSheet>
  );
}
