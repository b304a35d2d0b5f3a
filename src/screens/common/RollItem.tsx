import { memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import type { RollRow } from '../../data/queries/rolls';
import { describeRoll } from '../../domain/cloth';
import { formatNeed, formatStock } from '../../domain/lengths';
import { joined } from '../../domain/text';
import {
  BesideContext,
  Icon,
  makeStyles,
  RADIUS,
  RollBar,
  SPACE,
  Swatch,
  Tag,
  Text,
  Touch,
  useTextScale,
  useUnits,
} from '../../ui';

interface RollItemProps {
  roll: RollRow;
  onPress: (roll: RollRow) => void;
  selected?: boolean;
  /** Further tags. */
  children?: ReactNode;
}

/** It looks like a `Row`, but has fewer views, since a screenful is mounted whenever a roll is to be chosen. */
export const RollItem = memo(function RollItem({ roll, onPress, selected, children }: RollItemProps) {
  const styles = useStyles();
  const { system } = useUnits();
  const largeText = useTextScale() > 1.3;
  const isOpen = useContext(BesideContext)?.openId === roll.id;
  const { color, remainingLength, reserved, short } = roll;
  return (
    <Touch
      {...(selected && { 'aria-current': true, accessibilityState: { selected } })}
      onPress={() => onPress(roll)}
      style={[styles.row, (selected || isOpen) && styles.chosen]}
    >
      <View style={styles.line}>
        {selected && <Icon icon="check" color="accent" />}
        <Swatch color={color} />
        <Text variant="strong" style={largeText ? styles.largeLabel : styles.label}>
          {roll.label}
        </Text>
        {roll.low && <Tag tone="warning" label="Low" />}
        <Text variant="heading">{formatStock(remainingLength, system)}</Text>
      </View>
      <Text variant="detail">
        {joined([
          roll.isOffcut && 'Offcut',
          describeRoll(roll, system),
          roll.shelf && `Shelf\u00a0${roll.shelf}`,
        ])}
      </Text>
      <RollBar original={roll.originalLength} remaining={remainingLength} {...{ reserved, color }} />
      {(reserved > 0 || children) && (
        <View style={styles.line}>
          {reserved > 0 && !short && <Text variant="label">{`${formatStock(roll.free, system)} free`}</Text>}
          {short > 0 && <Tag tone="danger" label={`Short ${formatNeed(short, system)}`} />}
          {roll.littleFree && <Tag tone="warning" label="Little free" />}
          {children}
        </View>
      )}
    </Touch>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.card },
  chosen: { backgroundColor: colors.accentTint, boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  label: { flexGrow: 1, flexBasis: '40%' },
  largeLabel: { flexGrow: 1, flexBasis: '80%' },
}));
