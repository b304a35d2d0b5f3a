import { useSyncExternalStore } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import type { FieldScrollProps } from './keyboard';

export { Fragment as KeyboardRoot } from 'react';

/** Less than this is a browser's toolbar coming and going. */
const SHORTEST_KEYBOARD = 120;

let height = 0;
let isUp = false;
/** The window as it last was with no field in focus. */
let resting = { width: window.innerWidth, height: window.innerHeight };

const focusedField = () =>
  document.activeElement?.matches('input, textarea') ? document.activeElement : null;

function subscribe(onChange: () => void) {
  const viewport = window.visualViewport;
  if (!viewport) return () => {};
  const follow = () => {
    const covered = window.innerHeight - viewport.height * viewport.scale - viewport.offsetTop;
    height = covered < SHORTEST_KEYBOARD ? 0 : Math.round(covered);
    if (!focusedField() || window.innerWidth !== resting.width)
      resting = { width: window.innerWidth, height: window.innerHeight };
    // Safari lays its keyboard over the page, and Chrome shrinks the page instead.
    isUp = height > 0 || resting.height - window.innerHeight >= SHORTEST_KEYBOARD;
    onChange();
  };
  viewport.addEventListener('resize', follow);
  return () => viewport.removeEventListener('resize', follow);
}

export const useKeyboardHeight = () => useSyncExternalStore(subscribe, () => height);

export const useKeyboardUp = () => useSyncExternalStore(subscribe, () => isUp);

const keepFieldInView = () => focusedField()?.closest('[data-field]')?.scrollIntoView({ block: 'nearest' });

/** It takes the focus so that a page of plain text scrolls by keyboard too. */
export const PlainScroll = (props: ScrollViewProps) => <ScrollView tabIndex={0} {...props} />;

export const FieldScroll = ({ clearance: _, ...props }: FieldScrollProps) => (
  <PlainScroll onLayout={keepFieldInView} onFocus={keepFieldInView} {...props} />
);
