import type { ProjectDetail } from '../../data/queries/projects';
import { formatNeed } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import { Button, Row, Section, Tag, useUnits } from '../../ui';
import { useGo } from '../routes';

export function ProjectPlans({ project }: { project: ProjectDetail }) {
  const { id: projectId, counts, plans, assemblyCount, markedInAssemblies } = project;
  const go = useGo();
  const { system } = useUnits();
  if (!counts.Marked) return null;
  const button = (
    <Button
      variant="secondary"
      icon="cut"
      label="Plan the cut"
      onPress={() => go.navigate('NewPlan', { projectId })}
    />
  );
  // A lone assembly has buttons of its own, one for each roll.
  if (!plans.length) return assemblyCount === 1 && markedInAssemblies === counts.Marked ? null : button;
  return (
    <Section title="Cut plans">
      {plans.map(({ id, length, rollLabel, pieceCount, stale }) => (
        <Row
          key={id}
          title={`${formatNeed(length, system)} of ${rollLabel}`}
          subtitle={countOf(pieceCount, 'panel')}
          badge={stale && <Tag tone="warning" label="Out of date" />}
          chevron
          onPress={() => go.navigate('Plan', { id })}
        />
      ))}
      {button}
    </Section>
  );
}
