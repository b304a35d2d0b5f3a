import { useState } from 'react';
import { useKeyboardUp } from '../../platform/keyboard';
import { BelowTheFold, Fact, Icon, Row, Screen } from '../../ui';
import { useGo } from '../routes';
import { AreaCalculator } from './AreaCalculator';
import { PinContext, type Pinned } from './Calculator';
import { ReefCalculator } from './ReefCalculator';
import { YieldCalculator } from './YieldCalculator';

export function ToolsScreen() {
  const go = useGo();
  const keyboardUp = useKeyboardUp();
  const [pinned, setPinned] = useState<Pinned | null>(null);
  return (
    <Screen title="Tools" footer={pinned && <Fact label={pinned.title} value={pinned.figure} />}>
      <Row
        title="Reference notes"
        subtitle="Lofting, cloth use, hardware"
        leading={<Icon icon="notes" color="accent" size={28} />}
        chevron
        onPress={() => go.navigate('Notes')}
      />
      <PinContext value={keyboardUp ? setPinned : null}>
        <AreaCalculator />
        <BelowTheFold>
          <ReefCalculator />
          <YieldCalculator />
        </BelowTheFold>
      </PinContext>
    </Screen>
  );
}
