import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardRoot } from '../platform/keyboard';
import { AskProvider } from './overlays/ask';
import { TapGuardProvider } from './overlays/tapGuard';
import { ToastProvider } from './overlays/toast';
import { ThemeContext, THEMES } from './theme';

/** Without first metrics, nothing is drawn until the insets have been measured. */
const METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function UiProvider({ children }: { children: ReactNode }) {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <ThemeContext value={theme}>
      <GestureRoot style={{ flex: 1, backgroundColor: theme.colors.page }}>
        <SafeAreaProvider initialMetrics={METRICS}>
          <KeyboardRoot>
            <ToastProvider>
              <TapGuardProvider>
                <AskProvider>{children}</AskProvider>
              </TapGuardProvider>
            </ToastProvider>
          </KeyboardRoot>
        </SafeAreaProvider>
      </GestureRoot>
    </ThemeContext>
  );
}
