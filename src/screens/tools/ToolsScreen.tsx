import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardUp } from '../../platform/keyboard';
import { Fact, Icon, Row, Screen, Segmented } from '../../ui';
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

const TITLES = ['Panel area', 'Reef height', 'Roll yield'] as const;
const HIDDEN = { display: 'none' } as const;

/** One calculator is on show. Each is mounted when it is first chosen, and then keeps what was typed in it. */
function Calculators() {
  const [shown, setShown] = useState<(typeof TITLES)[number]>('Panel area');
  const [opened, setOpened] = useState([shown]);
  if (!opened.includes(shown)) setOpened([...opened, shown]);
  return (
    <>
      <Segmented hideLabel label="Calculator" options={TITLES} value={shown} onChange={setShown} />
      {opened.map((title) => (
        <View key={title} style={title !== shown && HIDDEN}>
          {title === 'Panel area' && <AreaCalculator />}
          {title === 'Reef height' && <ReefCalculator />}
          {title === 'Roll yield' && <YieldCalculator />}
        </View>
      ))}
    </>
  );
}

export function ToolsScreen() {
  const go = useGo();
  const [pinned, setPinned] = useState<Pinned | null>(null);
  return (
    <Screen title="Tools" footer={pinned && <Fact label={pinned.title} value={pinned.figure} />}>
      <PinWhileTyping pin={setPinned}>
        <Calculators />
      </PinWhileTyping>
      <Row
        title="Reference notes"
        subtitle="Lofting, cloth use, hardware"
        leading={<Icon icon="notes" color="accent" size={28} />}
        chevron
        onPress={() => go.navigate('Notes')}
      />
    </Screen>
  );
}
