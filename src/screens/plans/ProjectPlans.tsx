import { observer } from 'mobx-react-lite';
import { formatNeed } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import { useGo } from '../../navigation/routes';
import { Button, Row, Section, Tag, useUnits } from '../../ui';
import { useLive } from '../shared/loft';

export const ProjectPlans = observer(function ProjectPlans(props: {
  projectId: string;
  markedCount: number;
}) {
  const { projectId, markedCount } = props;
  const go = useGo();
  const { system } = useUnits();
  const plans = useLive('projectPlans', projectId).value ?? [];
  if (!markedCount) return null;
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
      {plans.map(({ id, lengthMm, rollLabel, pieceCount, stale }) => (
        <Row
          key={id}
          title={`${formatNeed(lengthMm, system)} of ${rollLabel}`}
          subtitle={countOf(pieceCount, 'panel')}
          badge={stale && <Tag tone="warning" label="Out of date" />}
          chevron
          onPress={() => go.navigate('Plan', { id })}
        />
      ))}
      {button}
    </Section>
  );
});
