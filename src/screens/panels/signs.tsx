import { memo } from 'react';
import { View } from 'react-native';
import type { PanelStatus } from '../../domain/records';
import { makeStyles, StatusMark, Text } from '../../ui';
import { useItemStyles } from './itemStyles';

// The small parts of a row. They are plain views, which mount far sooner than icons, and a reused row keeps them.

const STATUS_INKS = { Marked: 'secondary', Cut: 'accent', Sewn: 'success' } as const;

export const Status = memo(function Status({ status, stacked }: { status: PanelStatus; stacked: boolean }) {
  const styles = useItemStyles();
  return (
    <View style={stacked ? styles.pictured : styles.status}>
      <StatusMark status={status} />
      <Text variant="caption" color={STATUS_INKS[status]} fixed={!stacked}>
        {status}
      </Text>
    </View>
  );
});

export const Arrow = memo(function Arrow({ way }: { way: 'up' | 'down' | 'back' }) {
  const styles = useStyles();
  if (way !== 'back') return <View style={[styles.chevron, styles[way]]} />;
  return (
    <View style={styles.turn}>
      <View style={styles.head} />
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  chevron: {
    width: 9,
    height: 9,
    margin: 3,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.accent,
  },
  down: { transform: [{ translateY: -2 }, { rotate: '45deg' }] },
  up: { transform: [{ translateY: 2 }, { rotate: '225deg' }] },
  turn: {
    width: 16,
    height: 12,
    marginTop: 4,
    borderWidth: 2,
    borderLeftWidth: 0,
    borderColor: colors.secondary,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
  },
  head: {
    position: 'absolute',
    top: -5,
    left: 0,
    width: 8,
    height: 8,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.secondary,
    transform: [{ rotate: '45deg' }],
  },
}));
