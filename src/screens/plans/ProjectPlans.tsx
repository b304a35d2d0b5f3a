import type { ProjectDetail } from '../../data/queries/projects';
import { formatNeed } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import { Button, Row, Section, Tag, useUnits } from '../../ui';
import { useGo } from '../routes';

export function ProjectPlans({ project: { id: projectId, counts, plans } }: { project: ProjectDetail }) {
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
  if (!plans.length) return button;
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
