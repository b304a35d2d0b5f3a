import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useRequired } from '../required';
import { createSlot, useSlot } from '../slot';

// A change is so quick that the second half of a double tap would land on whatever has taken the
// button's place: "Mark as sewn", the next panel, or "Cut anyway". A patch covers that spot for a moment.

const GUARD_MS = 400;
/** A press older than this did not cause the change. */
const RECENT_MS = 1500;
const PATCH = 64;

function createGuard() {
  const patch = createSlot<{ left: number; top: number } | null>(null);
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

  return { patch, notePress, raise, lower };
}

const GuardContext = createContext<ReturnType<typeof createGuard> | null>(null);

export const useNotePress = () => useContext(GuardContext)?.notePress;

/** Returns a function that covers the spot last pressed. */
export const useTapGuard = () => useRequired(GuardContext, 'UiProvider').raise;

/** Goes last in the app, and in each sheet. */
export function TapPatch() {
  const place = useSlot(useRequired(GuardContext, 'UiProvider').patch);
  return place && <View style={[STYLE, place]} onStartShouldSetResponder={() => true} />;
}

const STYLE = { position: 'absolute', zIndex: 2, width: PATCH, height: PATCH } as const;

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
