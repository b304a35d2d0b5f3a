import type { PlanDetail } from '../../data/queries/plans';
import { NOTHING } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import { takeProblem } from '../../domain/validation';
import { feelCut } from '../../platform/haptics';
import { commands } from '../../stores/commands';
import { LengthField, Text, useUnits } from '../../ui';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { Taking } from '../common/Taking';

interface CutPlanProps {
  plan: PlanDetail;
  onClose: () => void;
}

export function CutPlanSheet({ plan, onClose }: CutPlanProps) {
  const { system, entryFor } = useUnits();
  const { roll, pieces, toTake } = plan;
  const pieceCount = pieces.filter(({ state }) => state === 'waiting').length;
  const form = useForm({
    labels: { [roll.id]: 'Length actually used' },
    initial: {
      [roll.id]: entryFor('stock', null, { plausible: [NOTHING, roll.remainingLength], rounding: 'up' }),
    },
    read(reader) {
      const used = reader.optionalLength(roll.id);
      reader.check({ [roll.id]: takeProblem(used, system) });
      return used ?? undefined;
    },
    save: (used) => commands.cutPlan(plan.id, used),
  });

  return (
    <FormSheet
      title="Cut these"
      form={form}
      saveLabel={`Cut ${countOf(pieceCount, 'panel')}`}
      onClose={onClose}
      onSaved={feelCut}
    >
      <Text variant="strong">{`From ${roll.label}`}</Text>
      <Taking roll={roll} length={form.draft || toTake} />
      <LengthField {...form.field(roll.id)} kind="stock" hint="Only if it differs" />
    </FormSheet>
  );
}
