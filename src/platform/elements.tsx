import type { ComponentType, ReactNode, Ref } from 'react';
import {
  Pressable as NativePressable,
  ScrollView,
  Text as NativeText,
  View as NativeView,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type TextProps,
  type ViewInstance,
  type ViewProps as NativeViewProps,
  type ViewStyle,
} from 'react-native';

// The elements that screens are made of, with just the props that their browser twins follow.

type Described = 'role' | 'id' | Extract<keyof NativeViewProps, `aria-${string}`>;

type Shared = Pick<NativeViewProps, Described | 'style' | 'children'>;

export interface ViewProps extends Shared, Pick<NativeViewProps, 'accessible' | 'onFocus' | 'onBlur'> {
  ref?: Ref<ViewInstance>;
  /** For keeping clear of a phone's keyboard. A browser never calls it. */
  onLayout?: NativeViewProps['onLayout'];
}

export type WordsProps = Pick<
  TextProps,
  | Extract<keyof TextProps, Described>
  | 'style'
  | 'children'
  | 'numberOfLines'
  | 'selectable'
  | 'maxFontSizeMultiplier'
>;

export interface PressableProps
  extends
    Shared,
    Pick<NativePressableProps, 'disabled' | 'onPress'>,
    Pick<NativeViewProps, 'accessibilityState' | 'accessibilityActions' | 'onAccessibilityAction'> {
  onLongPress?: () => void;
  /** A browser takes this look from the page's style sheet, by its name, so that a press draws nothing. */
  pressed: { name: 'faded' | 'sunken'; style: StyleProp<ViewStyle> };
}

export const View = NativeView as ComponentType<ViewProps>;

export const Words = NativeText as ComponentType<WordsProps>;

/** A run of words that stays on one line. */
export const unbroken = (words: string, _key: number): ReactNode => words.replaceAll(' ', '\u00a0');

export const Pressable = ({ style, pressed: look, ...props }: PressableProps) => (
  <NativePressable style={({ pressed }) => [style, pressed && look.style]} {...props} />
);

export interface SidewaysProps extends Pick<ViewProps, 'style'> {
  children: ReactNode;
}

/** A line of controls that scrolls, and leaves the keyboard up. */
export const Sideways = (props: SidewaysProps) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}
    {...props}
  />
);

export const topWithin = (view: ViewInstance, ancestor: ViewInstance) =>
  new Promise<number>((resolve) => view.measureLayout(ancestor, (_, top) => resolve(top)));
