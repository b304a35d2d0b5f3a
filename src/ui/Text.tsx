import { mapValues } from 'es-toolkit/object';
import { Children, createContext, useContext, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { textSize } from '../platform/surface';
import { makeStyles, type ColorName } from './theme';

interface Face {
  size: number;
  weight: TextStyle['fontWeight'];
  /** Large type grows less, so that a word still fits across a small phone. */
  mostScale?: number;
}

const FACES = {
  figure: { size: 34, weight: '700', mostScale: 1.4 },
  /** A figure for marking out, and its fraction. Two stand side by side, and must never break. */
  reading: { size: 34, weight: '700', mostScale: 1 },
  fraction: { size: 21, weight: '700', mostScale: 1 },
  title: { size: 28, weight: '700', mostScale: 1.3 },
  heading: { size: 21, weight: '700', mostScale: 1.6 },
  strong: { size: 18, weight: '600' },
  body: { size: 18, weight: '400' },
  label: { size: 16, weight: '600' },
  detail: { size: 16, weight: '400' },
  caption: { size: 14, weight: '600' },
  /** Where five words share a phone's width. */
  tab: { size: 14, weight: '600', mostScale: 1 },
} satisfies Record<string, Face>;

export type TextVariant = keyof typeof FACES;

const MOST_FIXED_SCALE = 1.3;

/** True within what does not scroll, where every text is `fixed`. */
export const FixedContext = createContext(false);

export const mostScaleOf = (variant: TextVariant, fixed?: boolean) =>
  Math.min((FACES[variant] as Face).mostScale ?? 2, fixed ? MOST_FIXED_SCALE : Infinity);

export function typeStyle(variant: TextVariant, fixed?: boolean): TextStyle {
  const { size, weight } = FACES[variant];
  return { ...textSize(size, size > 20 ? 1.2 : 1.35, mostScaleOf(variant, fixed)), fontWeight: weight };
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `detail` and `caption` are `secondary` unless told otherwise, and the rest `text`. */
  color?: ColorName;
  center?: boolean;
  /** For words that do not scroll. They grow less with the text size, to leave room for those that do. */
  fixed?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

/** `2.98 m`, `54 1/2 in` or `29 ft 6 in`. Across two lines it could be misread. */
const FIGURE =
  /((?:\d[\d,.]*[¼-¾⅐-⅞]?|[¼-¾⅐-⅞])(?: \d+\/\d+| ft \d+(?: \d+\/\d+)?)? (?:mm|cm|m|in|ft|yd|g|oz|sm oz)\b)/g;

function keepFiguresWhole(words: ReactNode): ReactNode {
  if (Array.isArray(words)) return Children.map(words as ReactNode[], keepFiguresWhole);
  if (typeof words !== 'string') return words;
  return words.replace(FIGURE, (figure) => figure.replaceAll(' ', '\u00a0'));
}

export function Text(given: TextProps) {
  const inFixed = useContext(FixedContext);
  const { variant = 'body', color, center, fixed = inFixed, level, style, children, ...props } = given;
  const inks = useInks();
  const ink = color ?? (variant === 'detail' || variant === 'caption' ? 'secondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={mostScaleOf(variant, fixed)}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[(fixed ? FIXED_STYLES : STYLES)[variant], inks[ink], center && ALIGNED.center, style]}
      {...props}
    >
      {keepFiguresWhole(children)}
    </NativeText>
  );
}

/** A run inside a `Text`, which keeps that text's size and colour. */
export const Span = ({ children, ...props }: NativeTextProps) => (
  <NativeText {...props}>{keepFiguresWhole(children)}</NativeText>
);

const stylesOf = (fixed: boolean) =>
  StyleSheet.create(
    mapValues(FACES, (_, variant): TextStyle => ({
      ...typeStyle(variant, fixed),
      flexShrink: 1,
      // Lets a long unbroken name wrap in a browser, as it does on a phone.
      minWidth: 0,
      maxWidth: '100%',
      ...((variant === 'figure' || variant === 'reading') && { fontVariant: ['tabular-nums'] }),
    })),
  );

const STYLES = stylesOf(false);
const FIXED_STYLES = stylesOf(true);
const ALIGNED = StyleSheet.create({ center: { textAlign: 'center' } });

const useInks = makeStyles((colors) => mapValues(colors, (color) => ({ color })));
