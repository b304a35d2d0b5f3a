import { clamp } from 'es-toolkit/math';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Length } from '../../domain/lengths';
import { Text } from '../Text';
import { makeStyles, SIZE, SPACE, TONES, useTheme } from '../theme';

const HEIGHT = 14;
const PITCH = 7;
const STRIPES = `M${-HEIGHT} ${HEIGHT}${`l${HEIGHT} ${-HEIGHT}m${PITCH - HEIGHT} ${HEIGHT}`.repeat(SIZE.wide / PITCH)}`;

interface RollBarProps {
  original: Length;
  remaining: Length;
  reserved?: Length;
  tone?: 'info' | 'warning' | 'danger';
  /** Names the three parts beneath the bar. */
  legend?: boolean;
}

const Stripes = ({ color }: { color: string }) => (
  <Svg width="100%" height={HEIGHT}>
    <Path d={STRIPES} stroke={color} strokeWidth={2} />
  </Svg>
);

/** Free cloth is solid, reserved cloth striped and used cloth empty. The figures beside it speak for it. */
export const RollBar = memo(function RollBar(props: RollBarProps) {
  const { original, remaining, tone = 'info', legend } = props;
  const styles = useStyles();
  const ink = useTheme().colors[TONES[tone].ink];
  const reserved = clamp(props.reserved ?? 0, 0, remaining);
  const share = (part: number) => `${(100 * part) / Math.max(original, remaining, 1)}%` as const;
  return (
    <View aria-hidden style={styles.block}>
      <View style={styles.bar}>
        <View style={{ width: share(remaining - reserved), backgroundColor: ink }} />
        {reserved > 0 && (
          <View style={[styles.reserved, { width: share(reserved), borderColor: ink }]}>
            <Stripes color={ink} />
          </View>
        )}
      </View>
      {legend && (
        <View style={styles.legend}>
          {['Free', 'Reserved', 'Used'].map((part) => (
            <View key={part} style={styles.entry}>
              <View style={[styles.bar, styles.swatch, part === 'Free' && { backgroundColor: ink }]}>
                {part === 'Reserved' && <Stripes color={ink} />}
              </View>
              <Text variant="caption">{part}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  block: { gap: SPACE.sm, paddingVertical: 2 },
  bar: {
    height: HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: 4,
  },
  reserved: { overflow: 'hidden', borderRightWidth: 1.5 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 20 },
}));
