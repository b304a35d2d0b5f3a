import type { PlanRow } from '../../data/queries/plans';
import { nameSome } from '../../domain/text';
import { Rows, Section } from '../../ui';
import { PlanListRow } from '../plans/PlanListRow';

export function RollPlans({ plans }: { plans: readonly PlanRow[] }) {
  if (!plans.length) return null;
  return (
    <Section title="Cut plans">
      <Rows>
        {plans.map((plan) => (
          <PlanListRow key={plan.id} plan={plan} name={`for ${nameSome(plan.jobs, 2)}`} />
        ))}
      </Rows>
    </Section>
  );
}
