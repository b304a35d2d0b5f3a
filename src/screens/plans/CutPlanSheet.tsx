import type { PlanDetail } from '../../data/queries/plans';
import { lengthEntry } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import { lengthProblem, LIMITS } from '../../domain/validation';
import { feelCut } from '../../platform/haptics';
import { LengthField, Text, useUnits } from '../../ui';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { useLoft } from '../common/loft';
import { Taking } from '../common/Taking';

interface CutPlanProps {
  plan: PlanDetail;
  onCut: () => void;
  onClose: () => void;
}

export function CutPlanSheet({ plan, onCut, onClose }: CutPlanProps) {
  const loft = useLoft();
  const { system, unitFor } = useUnits();
  const { roll, pieceCount, lengthMm, sixteenths } = plan;
  const form = useForm({
    labels: { usedMm: 'Length actually used' },
    initial: { usedMm: lengthEntry(null, unitFor('stock')) },
    read(reader) {
      const usedMm = reader.optionalLength('usedMm');
      reader.check({ usedMm: lengthProblem(usedMm, LIMITS.longestRollMm, 'stock', system) });
      return usedMm ?? undefined;
    },
    save: (usedMm) => loft.attempt('cutPlan', plan.id, usedMm),
  });

  return (
    <FormSheet
      title="Cut these"
      form={form}
      saveLabel={`Cut ${countOf(pieceCount, 'panel')}`}
      onClose={onClose}
      onSaved={() => {
        feelCut();
        onCut();
      }}
    >
      <Text variant="strong">{`From ${roll.label}`}</Text>
      <Taking roll={roll} laid={{ mm: lengthMm, sixteenths }} usedMm={form.draft} panelCount={pieceCount} />
      <LengthField {...form.field('usedMm')} kind="stock" hint="Only if it differs" />
    </FormSheet>
  );
}
