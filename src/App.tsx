import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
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
  return (
    <UiProvider>
      <StatusBar />
      {launch.state === 'open' ? (
        <LauncherContext key={launches} value={launch.sample ? null : launcher}>
          <ScreenNoticeProvider value={launch.sample && <SampleNotice onLeave={launcher.leaveSample} />}>
            <LoftProvider loft={launch.sample ?? launch.loft}>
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
