import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { announce } from '../../platform/surface';
import { useRequired } from '../required';
import { createExternalState, useExternalState } from '../externalState';
import { Text } from '../Text';
import { FLOATING, makeStyles, RADIUS, SPACE, useTheme } from '../theme';

// A change is so quick that the second half of a double tap would land on whatever has taken the
// button's place: "Mark as sewn", the next panel, or "Cut anyway". A patch covers that spot for a moment.
// A slow change invites more taps, so it shows that it is at work.

const GUARD_MS = 400;
/** A press older than this did not cause the change. */
const RECENT_MS = 1500;
const PATCH = 64;
/** Work that ends sooner shows nothing, since a spinner would only flicker. */
const SLOW_MS = 400;

function createGuard() {
  const patch = createExternalState<{ left: number; top: number } | null>(null);
  const slowCount = createExternalState(0);
  let press = { place: { left: 0, top: 0 }, at: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notePress(event?: GestureResponderEvent) {
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no place.
    press = {
      place: { left: pageX - PATCH / 2, top: pageY - PATCH / 2 },
      at: pageX || pageY ? Date.now() : 0,
    };
  }

  function lower() {
    clearTimeout(timer);
    patch.set(null);
  }

  function raise() {
    if (Date.now() - press.at > RECENT_MS) return;
    clearTimeout(timer);
    timer = setTimeout(lower, GUARD_MS);
    patch.set(press.place);
  }

  async function guardTaps<Value>(work: Promise<Value>): Promise<Value> {
    let isSlow = false;
    const slowTimer = setTimeout(() => {
      isSlow = true;
      slowCount.set(slowCount.get() + 1);
      announce('Working');
    }, SLOW_MS);
    raise();
    try {
      return await work;
    } finally {
      clearTimeout(slowTimer);
      if (isSlow) slowCount.set(slowCount.get() - 1);
      raise();
    }
  }

  return { patch, slowCount, notePress, guardTaps, lower };
}

const GuardContext = createContext<ReturnType<typeof createGuard> | null>(null);

export const useNotePress = () => useContext(GuardContext)?.notePress;

/** Returns a function that covers the spot last pressed as some work starts and ends, and shows if it is slow. */
export const useTapGuard = () => useRequired(GuardContext, 'UiProvider').guardTaps;

function Working() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.middle]}>
      <View accessible role="progressbar" aria-label="Working" style={styles.working}>
        <ActivityIndicator aria-hidden color={colors.onFill} />
        <Text variant="strong" color="onFill">
          Working…
        </Text>
      </View>
    </View>
  );
}

/** Goes last in the app, and in each sheet. */
export function TapPatch() {
  const styles = useStyles();
  const guard = useRequired(GuardContext, 'UiProvider');
  const [place, slowCount] = [useExternalState(guard.patch), useExternalState(guard.slowCount)];
  return (
    <>
      {slowCount > 0 && <Working />}
      {place && <View style={[styles.patch, place]} onStartShouldSetResponder={() => true} />}
    </>
  );
}

export function TapGuardProvider({ children }: { children: ReactNode }) {
  const [guard] = useState(createGuard);
  useEffect(() => guard.lower, [guard]);
  return (
    <GuardContext value={guard}>
      {children}
      <TapPatch />
    </GuardContext>
  );
}

const useStyles = makeStyles((colors) => ({
  patch: { position: 'absolute', zIndex: 2, width: PATCH, height: PATCH },
  middle: { zIndex: 2, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  working: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
}));
