import { mapValues } from 'es-toolkit/object';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const light = {
  page: '#F7F4EC',
  card: '#FFFFFF',
  /** A pressed surface, a track or a quiet fill. */
  sunken: '#ECE8DC',
  line: '#DAD5C6',
  /** The edge of a control, at 3:1 or more. */
  edge: '#76828E',
  text: '#0B1F33',
  secondary: '#3A4A5A',
  accent: '#0F4C8A',
  accentTint: '#E6F0FA',
  success: '#0D5A33',
  successTint: '#E6F4EA',
  warning: '#5C4400',
  warningTint: '#FFF3C4',
  danger: '#9A1B12',
  dangerTint: '#FDEDEA',
  /** Text on a fill of `text`, `accent`, `success`, `warning` or `danger`. */
  onFill: '#FFFFFF',
  add: '#FF7A1A',
  onAdd: '#07131F',
  scrim: 'rgba(7, 19, 31, 0.55)',
  /** The fills of pieces in a cutting diagram, one for each job. */
  job1: '#CAD8E5',
  job2: '#F3E1A0',
  job3: '#BFE5C8',
  job4: '#E3CDEE',
  job5: '#F6CDD0',
  job6: '#B5E6EA',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#0A1622',
  card: '#142638',
  sunken: '#1E344A',
  line: '#2A4158',
  edge: '#748A9F',
  text: '#F2F5F8',
  secondary: '#B8C6D3',
  accent: '#9CCBFF',
  accentTint: '#143353',
  success: '#8FE0B0',
  successTint: '#103726',
  warning: '#F5DC7A',
  warningTint: '#382E0A',
  danger: '#FFB4AB',
  dangerTint: '#471712',
  onFill: '#07131F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  job1: '#324A64',
  job2: '#57480F',
  job3: '#1C5236',
  job4: '#553A6B',
  job5: '#6B3339',
  job6: '#0B5158',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: light },
  dark: { scheme: 'dark', colors: dark },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { tag: 6, control: 10, card: 4, sheet: 20 } as const;
/** The gap between rows, which lie side by side like the cloths of a sail. */
export const SEAM = 2;
export const SIZE = { target: 48, control: 56, add: 64, column: 680, wide: 1200 } as const;

export const TONES = {
  neutral: { ink: 'text', tint: 'sunken' },
  info: { ink: 'accent', tint: 'accentTint' },
  success: { ink: 'success', tint: 'successTint' },
  warning: { ink: 'warning', tint: 'warningTint' },
  danger: { ink: 'danger', tint: 'dangerTint' },
} as const;

export type Tone = keyof typeof TONES;

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);

/** Gives a hook whose styles are built on first use, once for each scheme. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
) {
  const built: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const { scheme, colors } = useTheme();
    return (built[scheme] ??= StyleSheet.create(build(colors)) as Styles);
  };
}

/** A style for each colour. Unlike a style written in place, these cost nothing more for each row of a list. */
export const useFills = makeStyles((colors) => mapValues(colors, (backgroundColor) => ({ backgroundColor })));
export const useEdges = makeStyles((colors) => mapValues(colors, (borderColor) => ({ borderColor })));

export const FLOATING = { boxShadow: '0 3px 10px rgba(7, 19, 31, 0.3)' } as const;
