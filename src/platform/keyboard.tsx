import { useSyncExternalStore, type ReactNode, type Ref } from 'react';
import type { ScrollViewInstance, ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  KeyboardProvider,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export { ScrollView as PlainScroll } from 'react-native';

/** Preloading would open a hidden keyboard during start-up, and the first screen has no fields. */
export const KeyboardRoot = ({ children }: { children: ReactNode }) => (
  <KeyboardProvider preload={false}>{children}</KeyboardProvider>
);

let height = 0;

function subscribe(onChange: () => void) {
  const follow = (next: number) => {
    height = next;
    onChange();
  };
  const listeners = [
    KeyboardEvents.addListener('keyboardWillShow', (event) => follow(event.height)),
    KeyboardEvents.addListener('keyboardWillHide', () => follow(0)),
    // Android sends only these when the keyboard goes with its window, as on saving a sheet or sharing.
    KeyboardEvents.addListener('keyboardDidShow', (event) => follow(event.height)),
    KeyboardEvents.addListener('keyboardDidHide', () => follow(0)),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** How much of the window's bottom the keyboard covers, or is about to. */
export const useKeyboardHeight = () => useSyncExternalStore(subscribe, () => height);

export const useKeyboardUp = () => useKeyboardHeight() > 0;

export interface FieldScrollProps extends Omit<ScrollViewProps, 'ref'> {
  /** The room to keep between the focused field and the keyboard. */
  clearance: number;
  ref: Ref<ScrollViewInstance>;
}

/** Keeps the focused field in view. Its parent makes room for the keyboard, so it adds none. */
export function FieldScroll({ clearance, ref, ...props }: FieldScrollProps) {
  const keyboard = useKeyboardHeight();
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={clearance}
      extraKeyboardSpace={-keyboard}
      {...props}
    />
  );
}
