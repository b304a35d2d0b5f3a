import { clamp } from 'es-toolkit/math';
import { View, type ViewStyle } from 'react-native';
import type { Length } from '../../domain/lengths';
import { swatchOf, visibleOn } from '../../domain/swatch';
import { makeStyles, useTheme } from '../theme';

interface RollBarProps {
  original: Length;
  remaining: Length;
  reserved: Length;
  /** The roll's colour, as it was typed. */
  color: string | null;
}

type Part = 'free' | 'reserved';

/** The opacity of reserved cloth, as the end of a hex colour. */
const FAINT = '47';

function usePartStyle(color: string | null) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const swatch = swatchOf(color);
  const fill = swatch ? visibleOn(scheme, swatch) : colors.edge;
  return (part: Part, width: ViewStyle['width']) => [
    styles[part],
    { width, backgroundColor: part === 'free' ? fill : fill + FAINT },
  ];
}

/**
 * What is left, in the cloth's own colour: solid where it is free, and faint with a dashed edge where it is reserved.
 * The figures beside it speak for it.
 */
export function RollBar({ original, remaining, color, ...props }: RollBarProps) {
  const styles = useStyles();
  const styleOf = usePartStyle(color);
  const reserved = clamp(props.reserved, 0, remaining);
  const share = (part: number) => `${(100 * part) / original}%` as const;
  return (
    <View style={styles.track}>
      {remaining > reserved && <View style={styleOf('free', share(remaining - reserved))} />}
      {reserved > 0 && <View style={styleOf('reserved', share(reserved))} />}
    </View>
  );
}

/** A short length of the bar, to stand beside the words for that part. */
export const RollBarKey = ({ part, color }: { part: Part; color: string | null }) => (
  <View style={usePartStyle(color)(part, 22)} />
);

const useStyles = makeStyles((colors) => {
  const part = { height: 12, borderWidth: 1, borderRadius: 2 };
  return {
    track: {
      height: 12,
      flexDirection: 'row',
      marginVertical: 2,
      borderRadius: 2,
      backgroundColor: colors.sunken,
    },
    free: { ...part, borderColor: colors.edge },
    reserved: { ...part, borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.secondary },
  };
});
