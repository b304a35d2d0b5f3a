import type { KeyboardEvent, MouseEvent } from 'react';
import type * as Phone from './surface';

const ROOT_PX = 16;

/** react-native-web passes on CSS that React Native's types do not know. */
const css = (style: Record<string, string>): object => style;

export const textSize: typeof Phone.textSize = (points, leading, mostScale) =>
  css({ fontSize: `min(${points / ROOT_PX}rem, ${points * mostScale}px)`, lineHeight: String(leading) });

let textScale: number | undefined;

/** Read once, because asking makes the browser work out its styles. */
export const useTextScale = () =>
  (textScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_PX);

export const pressProps: typeof Phone.pressProps = (onPress) => ({
  // As on a phone, a press leaves the focus in its field, so nothing moves before the release.
  onMouseDown(event: MouseEvent) {
    if (document.activeElement?.matches('input, textarea')) event.preventDefault();
  },
  // react-native-web gives the space bar to buttons only.
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ' || event.currentTarget.matches('button')) return;
    event.preventDefault();
    if (!event.repeat && !event.currentTarget.ariaDisabled) onPress?.(event as never);
  },
});

/** A browser clicks whatever is under the finger as it lifts, even if that has only just moved in. */
export const ignoreRelease: typeof Phone.ignoreRelease = () => {
  const over = new AbortController();
  const options = { capture: true, signal: over.signal };
  function ignore(click: UIEvent) {
    // A click that a screen reader makes has no `detail`, and is meant.
    if (click.detail > 0) click.stopPropagation();
    over.abort();
  }
  addEventListener('click', ignore, options);
  for (const next of ['pointerdown', 'keydown']) addEventListener(next, () => over.abort(), options);
};

export const describedBy: typeof Phone.describedBy = (id, message, invalid) => ({
  'aria-describedby': message ? id : undefined,
  'aria-invalid': invalid,
});

export const announce: typeof Phone.announce = () => {};

export const fieldProps = { dataSet: { field: true } };

export const coveredSheetProps = { 'aria-hidden': true };
