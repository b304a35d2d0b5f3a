import { useRef, type CSSProperties, type MouseEvent, type PointerEvent } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import type * as Phone from './elements';

// react-native-web gives each element a dozen hooks and a paint layer of its own, which was over a third
// of every tap. These are bare elements that share its style sheet. Unlike on a phone, a view that places
// a child absolutely has to say that its own position is relative.

const LONG_PRESS_MS = 500;

interface Look {
  more?: WeakMap<object, Look>;
  css?: { className: string; style?: CSSProperties };
}

const looks: Look = {};

function lookAfter(look: Look, style: unknown): Look {
  if (!style) return look;
  if (Array.isArray(style)) return style.reduce<Look>(lookAfter, look);
  const more = (look.more ??= new WeakMap());
  let next = more.get(style);
  if (!next) more.set(style, (next = {}));
  return next;
}

const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null];

/** Each combination of styles is worked out once. `base` is a class of the page's own style sheet. */
function cssOf(base: string, styles: unknown) {
  const look = lookAfter(looks, styles);
  if (!look.css) {
    const [className, style] = resolve([styles]);
    look.css = { className, style: style ?? undefined };
  }
  return { className: `${base} ${look.css.className}`, style: look.css.style };
}

export const View = ({ style, accessible, onLayout, ...props }: Phone.ViewProps) => (
  <div {...(props as object)} {...cssOf('view', style)} />
);

export function Words({
  style,
  numberOfLines,
  selectable,
  maxFontSizeMultiplier,
  ...props
}: Phone.WordsProps) {
  const css = cssOf(numberOfLines ? 'words clamped' : 'words', style);
  if (numberOfLines) css.style = { ...css.style, WebkitLineClamp: numberOfLines };
  return <span {...props} {...css} />;
}

export const unbroken: typeof Phone.unbroken = (words, key) => (
  <span key={key} className="unbroken">
    {words}
  </span>
);

/** As on a phone, a press leaves the focus in its field, so nothing moves before the release. */
function keepFocus(event: MouseEvent) {
  if (document.activeElement?.matches('input, textarea')) event.preventDefault();
}

/** A long press changes the screen, and the browser would click whatever has moved in under the finger. */
function swallowItsClick() {
  const over = new AbortController();
  const options = { capture: true, signal: over.signal };
  addEventListener('click', (event) => (event.stopPropagation(), over.abort()), options);
  for (const next of ['pointerdown', 'keydown']) addEventListener(next, () => over.abort(), options);
}

export function Pressable(given: Phone.PressableProps) {
  const { style, pressed, disabled, onPress, onLongPress, ...described } = given;
  const { accessibilityState, accessibilityActions, onAccessibilityAction, ...props } = described;
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const letGo = () => clearTimeout(timer.current);

  function hold({ button, isPrimary, currentTarget }: PointerEvent) {
    letGo();
    if (button !== 0 || !isPrimary) return;
    timer.current = setTimeout(() => {
      if (!currentTarget.isConnected) return;
      swallowItsClick();
      onLongPress?.();
    }, LONG_PRESS_MS);
  }

  return (
    <button
      type="button"
      // Without it, Tab passes buttons by in Safari.
      tabIndex={0}
      disabled={!!disabled || props['aria-disabled']}
      onMouseDown={keepFocus}
      onClick={(event) => onPress?.(event as unknown as GestureResponderEvent)}
      {...(onLongPress && {
        onPointerDown: hold,
        onPointerUp: letGo,
        onPointerLeave: letGo,
        onPointerCancel: letGo,
        onContextMenu: (event: MouseEvent) => event.preventDefault(),
      })}
      {...props}
      {...cssOf(`view ${pressed.name}`, style)}
    />
  );
}

export const Sideways = ({ style, children }: Phone.SidewaysProps) => (
  <div {...cssOf('view sideways', style)}>{children}</div>
);

const topOf = (view: unknown) => (view as Element).getBoundingClientRect().top;

export const topWithin: typeof Phone.topWithin = (view, ancestor) =>
  Promise.resolve(topOf(view) - topOf(ancestor));
