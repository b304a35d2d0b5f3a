import { observer } from 'mobx-react-lite';
import { nameSome } from '../../domain/text';
import { Section } from '../../ui';
import { useLive } from '../common/loft';
import { PlanListRow } from '../plans/PlanListRow';

export const RollPlans = observer(function RollPlans({ rollId }: { rollId: string }) {
  const plans = useLive('rollPlans', rollId).value;
  if (!plans?.length) return null;
  return (
    <Section title="Cut plans">
      {plans.map((plan) => (
        <PlanListRow key={plan.id} plan={plan} name={`for ${nameSome(plan.jobs, 2)}`} />
      ))}
    </Section>
  );
});
