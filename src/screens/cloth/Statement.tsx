import { memo } from 'react';
import { View } from 'react-native';
import type { Entry } from '../../data/schema';
import { formatMoment } from '../../domain/days';
import { formatChange, formatStockInFull, plus, type Length } from '../../domain/lengths';
import { makeStyles, SPACE, Text, useUnits } from '../../ui';

interface LineProps {
  title: string;
  notes: (string | null | false)[];
  change?: Length;
  balance: Length;
}

export function StatementLine({ title, notes, change, balance }: LineProps) {
  const styles = useStyles();
  const { system } = useUnits();
  return (
    <View accessible style={styles.line}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{notes.filter(Boolean).join('\n')}</Text>
      </View>
      <View style={styles.figures}>
        {change !== undefined && (
          <Text variant="strong" color={change > 0 ? 'success' : 'text'} style={styles.figure}>
            {formatChange(change, system)}
          </Text>
        )}
        <Text variant="detail" style={styles.figure}>
          {formatStockInFull(balance, system)} left
        </Text>
      </View>
    </View>
  );
}

export const EntryLine = memo(function EntryLine({ entry }: { entry: Entry }) {
  const { system } = useUnits();
  const { reason, note, panelCode, projectName, delta, originalDelta, balance, createdAt } = entry;
  return (
    <StatementLine
      title={panelCode ? `${reason} ${panelCode}` : (note ?? reason)}
      notes={[
        panelCode ? projectName : reason,
        panelCode && note,
        originalDelta !== 0 && `Original length ${formatChange(originalDelta, system)}`,
        formatMoment(createdAt),
      ]}
      change={plus(delta, originalDelta)}
      balance={balance}
    />
  );
});

const useStyles = makeStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, minWidth: 'auto' },
  figures: { alignItems: 'flex-end', marginLeft: 'auto' },
  figure: { fontVariant: ['tabular-nums'] },
}));
