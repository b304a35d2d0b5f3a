import { StatusBar } from 'expo-status-bar';
import { autorun } from 'mobx';
import { useDeferredValue, useEffect, useLayoutEffect, useState } from 'react';
import { Navigation } from './navigation/Navigation';
import { ErrorBoundary } from './screens/errors/ErrorBoundary';
import { LauncherContext } from './screens/launch/launcher';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { SampleNotice } from './screens/sample/SampleNotice';
import { LoftProvider } from './screens/common/LoftProvider';
import { Launcher } from './stores/launcher';
import { ScreenNoticeProvider, UiProvider, useToast } from './ui';

/** Follows the launcher only once mounted: as an `observer`, each step of opening would restart the first drawing. */
function useLaunch(launcher: Launcher) {
  const [shown, setShown] = useState<Pick<Launcher, 'launch' | 'launches'>>({
    launch: { state: 'opening' },
    launches: 0,
  });
  useLayoutEffect(
    () => autorun(() => setShown({ launch: launcher.launch, launches: launcher.launches })),
    [launcher],
  );
  return shown;
}

function Launched({ launcher }: { launcher: Launcher }) {
  const { launch, launches } = useLaunch(launcher);
  const open = launch.state === 'open' ? launch : null;
  const { withdrawOffers } = useToast();
  // An Undo belongs to the records that offered it.
  useEffect(() => withdrawOffers, [withdrawOffers, launches]);
  return (
    <ErrorBoundary>
      {open || launch.state === 'opening' ? (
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
    </ErrorBoundary>
  );
}

export function App() {
  const [launcher] = useState(() => new Launcher());
  useEffect(() => launcher.stop, [launcher]);
  // A deferred drawing goes in slices, so the database opens while the tabs are drawn instead of after them.
  const drawn = useDeferredValue(true, false);
  return (
    drawn && (
      <UiProvider>
        <StatusBar />
        <Launched launcher={launcher} />
      </UiProvider>
    )
  );
}
