import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Navigation } from './navigation/Navigation';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { LoftProvider } from './screens/shared/LoftProvider';
import { Launcher } from './stores/launcher';
import { UiProvider } from './ui';

export const App = observer(function App() {
  const [launcher] = useState(() => new Launcher());
  const { launch } = launcher;
  return (
    <UiProvider>
      <StatusBar />
      {launch.state === 'open' ? (
        <LoftProvider loft={launch.loft}>
          <Navigation />
        </LoftProvider>
      ) : (
        <LaunchScreen launcher={launcher} />
      )}
    </UiProvider>
  );
});
