import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useKeyboardUp } from '../../platform/keyboard';
import { BelowTheFold, Fact, Icon, Row, Screen } from '../../ui';
import { useGo } from '../routes';
import { AreaCalculator } from './AreaCalculator';
import { PinContext, type Pinned } from './Calculator';
import { ReefCalculator } from './ReefCalculator';
import { YieldCalculator } from './YieldCalculator';

/** A component of its own, so that a keyboard on another screen does not draw the calculators again. */
function PinWhileTyping({ pin, children }: { pin: (pinned: Pinned | null) => void; children: ReactNode }) {
  const [keyboardUp, isFocused] = [useKeyboardUp(), useIsFocused()];
  return <PinContext value={keyboardUp && isFocused ? pin : null}>{children}</PinContext>;
}

export function ToolsScreen() {
  const go = useGo();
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
      <PinWhileTyping pin={setPinned}>
        <AreaCalculator />
        <BelowTheFold>
          <ReefCalculator />
          <YieldCalculator />
        </BelowTheFold>
      </PinWhileTyping>
    </Screen>
  );
}
