import {
  AccessibilityInfo,
  Platform,
  useWindowDimensions,
  type PressableProps,
  type TextStyle,
} from 'react-native';

/** The largest text size that Android offers. */
const ANDROID_MOST_SCALE = 2;

/**
 * The phone scales text itself, up to a text's `maxFontSizeMultiplier`. Android goes on scaling the line
 * height beyond that, so text with a lower limit takes its font's own line height there.
 */
export function textSize(points: number, leading: number, mostScale: number): TextStyle {
  if (Platform.OS === 'android' && mostScale < ANDROID_MOST_SCALE) return { fontSize: points };
  return { fontSize: points, lineHeight: Math.round(points * leading) };
}

export const useTextScale = () => useWindowDimensions().fontScale;

/** Spread on whatever can be pressed. */
export const pressProps = (_onPress: PressableProps['onPress']): object => ({});

/** Keeps a long press or a drag from pressing anything as the finger lifts. A phone sees to that. */
export function ignoreRelease(): void {}

/** Ties an input to the line beneath it. */
export const describedBy = (_id: string, message: string | undefined, _invalid: boolean): object => ({
  accessibilityHint: message,
});

/** Live regions speak for themselves everywhere but on iOS. */
export function announce(message: string) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** Spread on the view that holds a field's label, input and message. */
export const fieldProps = {};

/** Spread on a sheet that another covers. On a phone the upper one is its child, and a window of its own. */
export const coveredSheetProps = {};
