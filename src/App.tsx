import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useEffect, useState } from 'react';
import { Navigation } from './navigation/Navigation';
import { LauncherContext } from './screens/launch/launcher';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { SampleNotice } from './screens/sample/SampleNotice';
import { LoftProvider } from './screens/shared/LoftProvider';
import { Launcher } from './stores/launcher';
import { ScreenNoticeProvider, UiProvider } from './ui';

export const App = observer(function App() {
  const [launcher] = useState(() => new Launcher());
  useEffect(() => launcher.stop, [launcher]);
  const { launch, launches } = launcher;
  const open = launch.state === 'open' ? launch : null;
  // The tabs are drawn at leisure while the database opens, instead of after it.
  const waiting = useDeferredValue(launch.state === 'opening', false) && launch.state === 'opening';
  return (
    <UiProvider>
      <StatusBar />
      {open || waiting ? (
        <LauncherContext key={launches} value={open?.sample ? null : launcher}>
          <ScreenNoticeProvider value={open?.sample && <SampleNotice onLeave={launcher.leaveSample} />}>
            <LoftProvider loft={open && (open.sample ?? open.loft)}>
              <Navigation />
            </LoftProvider>
          </ScreenNoticeProvider>
        </LauncherContext>
      ) : (
        <LaunchScreen launcher={launcher} />
      )}
    </UiProvider>
  );
});
