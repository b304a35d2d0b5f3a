import type { ProjectDetail } from '../../data/queries/projects';
import { Button, Rows, Section } from '../../ui';
import { useGo } from '../routes';
import { PlanListRow } from './PlanListRow';

export function ProjectPlans({ project }: { project: ProjectDetail }) {
  const { id: projectId, counts, plans, assemblyCount, markedInAssemblies } = project;
  const go = useGo();
  const button = counts.Marked > 0 && (
    <Button
      variant={plans.length ? 'quiet' : 'secondary'}
      compact
      icon="cut"
      label="Plan the cut"
      onPress={() => go.navigate('NewPlan', { projectId })}
    />
  );
  // A lone assembly has buttons of its own, one for each roll.
  if (!plans.length) return assemblyCount === 1 && markedInAssemblies === counts.Marked ? null : button;
  return (
    <Section title="Cut plans">
      <Rows>
        {plans.map((plan) => (
          <PlanListRow key={plan.id} plan={plan} name={`of ${plan.rollLabel}`} />
        ))}
      </Rows>
      {button}
    </Section>
  );
}
