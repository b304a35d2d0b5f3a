import { useSyncExternalStore } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import type { FieldScrollProps } from './keyboard';

export { Fragment as KeyboardProvider } from 'react';

/** Less than this is a browser's toolbar coming and going. */
const SHORTEST_KEYBOARD = 120;

let height = 0;

function subscribe(onChange: () => void) {
  const viewport = window.visualViewport;
  if (!viewport) return () => {};
  const follow = () => {
    const covered = window.innerHeight - viewport.height * viewport.scale - viewport.offsetTop;
    height = covered < SHORTEST_KEYBOARD ? 0 : Math.round(covered);
    onChange();
  };
  viewport.addEventListener('resize', follow);
  return () => viewport.removeEventListener('resize', follow);
}

export const useKeyboardHeight = () => useSyncExternalStore(subscribe, () => height);

function keepFieldInView(_: LayoutChangeEvent) {
  const focused = document.activeElement;
  if (focused?.matches('input, textarea'))
    focused.closest('[data-field]')?.scrollIntoView({ block: 'nearest' });
}

/** It takes the focus so that a page of plain text scrolls by keyboard too. */
export const FieldScroll = ({ clearance: _, ...props }: FieldScrollProps) => (
  <ScrollView tabIndex={0} onLayout={keepFieldInView} {...props} />
);
