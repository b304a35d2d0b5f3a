import type { PlanDetail } from '../../data/queries/plans';
import { formatStockInFull } from '../../domain/lengths';
import type { PlanCut } from '../../stores/plans/diagram';
import { Button, Card, Fact, Screen, useUnits } from '../../ui';
import { CutViewer } from '../../ui/drawings/CutViewer';
import { OffcutOffer } from './OffcutOffer';

interface CuttingOverProps {
  plan: PlanDetail;
  cut: PlanCut;
  /** The last piece has only just been cut, and the finger may still be tapping. */
  resting: boolean;
  onDone: () => void;
}

/** What a plan took, once it has nothing left to cut. */
export function CuttingOver({ plan, cut, resting, onDone }: CuttingOverProps) {
  const { system } = useUnits();
  const { roll, charged } = plan;
  return (
    <Screen
      title={plan.state === 'cut' ? 'All cut' : 'This plan was dropped'}
      back
      footer={<Button large label="Done" disabled={resting} onPress={onDone} />}
    >
      <Card>
        <Fact label={`Taken from ${roll.label}`} value={formatStockInFull(charged, system, 'up')} />
        <Fact label="Left on the roll" value={formatStockInFull(roll.remainingLength, system)} />
      </Card>
      <OffcutOffer plan={plan} />
      <CutViewer cut={cut} height={300} />
    </Screen>
  );
}
