import { observer } from 'mobx-react-lite';
import type { Roll } from '../../data/schema';
import { describeDistance, describeExtent } from '../../domain/flaws';
import { joined } from '../../domain/text';
import { commands } from '../../stores/commands';
import { IconButton, Row, Rows, Section, useUnits } from '../../ui';
import { useLive } from '../common/loft';
import { useRunner } from '../common/run';

export const RollFlaws = observer(function RollFlaws({ roll }: { roll: Roll }) {
  const { system } = useUnits();
  const { run } = useRunner();
  const flaws = useLive('rollFlaws', roll.id).value;
  if (!flaws?.length) return null;
  return (
    <Section title="Flaws">
      <Rows>
        {' '}
        {flaws.map((flaw) => (
          <Row
            key={flaw.id}
            title={describeDistance(flaw, system)}
            subtitle={joined([describeExtent(flaw, roll.width, system), flaw.note])}
            trailing={
              <IconButton
                icon="delete"
                label={`Remove the flaw ${describeDistance(flaw, system).toLowerCase()}`}
                onPress={() => run(commands.removeFlaw(flaw.id))}
              />
            }
          />
        ))}
      </Rows>
    </Section>
  );
});
