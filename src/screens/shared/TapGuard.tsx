import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** About the longest gap in a double tap. */
const GUARD_MS = 400;

const GuardContext = createContext<() => void>(() => undefined);

/**
 * Returns a function that swallows taps for a moment. A change is so quick that the second half of a
 * double tap would land on whatever has taken the button's place: "Mark as sewn", or the next panel.
 */
export const useTapGuard = () => useContext(GuardContext);

export function TapGuard({ children }: { children: ReactNode }) {
  const [raisedAt, setRaisedAt] = useState(0);
  const [raise] = useState(() => () => setRaisedAt(Date.now()));
  useEffect(() => {
    if (!raisedAt) return;
    const timer = setTimeout(() => setRaisedAt(0), GUARD_MS);
    return () => clearTimeout(timer);
  }, [raisedAt]);
  return (
    <GuardContext value={raise}>
      {children}
      {raisedAt > 0 && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />}
    </GuardContext>
  );
}
