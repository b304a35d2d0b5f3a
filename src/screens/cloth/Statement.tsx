import { memo } from 'react';
import { View } from 'react-native';
import type { Entry } from '../../data/schema';
import { formatMoment } from '../../domain/days';
import { formatExact, formatStock } from '../../domain/lengths';
import { makeStyles, SPACE, Text, useUnits } from '../../ui';

const signed = (mm: number, format: (mm: number) => string) =>
  `${mm < 0 ? '−' : mm > 0 ? '+' : ''}${format(Math.abs(mm))}`;

interface LineProps {
  title: string;
  notes: (string | null | false)[];
  changeMm?: number;
  balanceMm: number;
}

export function StatementLine({ title, notes, changeMm, balanceMm }: LineProps) {
  const styles = useStyles();
  const { system } = useUnits();
  const metric = system === 'metric';
  const amount = (mm: number) => (metric ? formatExact(mm) : formatStock(mm, system, 'nearest'));
  return (
    <View accessible style={styles.line}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{notes.filter(Boolean).join('\n')}</Text>
      </View>
      <View style={styles.figures}>
        {changeMm !== undefined && (
          <Text variant="strong" color={changeMm > 0 ? 'success' : 'text'} style={styles.figure}>
            {signed(changeMm, amount)}
          </Text>
        )}
        <Text variant="detail" style={styles.figure}>
          {metric ? formatExact(balanceMm) : formatStock(balanceMm, system)} left
        </Text>
      </View>
    </View>
  );
}

export const EntryLine = memo(function EntryLine({ entry }: { entry: Entry }) {
  const { system } = useUnits();
  const { reason, note, panelCode, projectName, deltaMm, originalDeltaMm, balanceMm, createdAt } = entry;
  const original = signed(originalDeltaMm, (mm) => formatStock(mm, system, 'nearest'));
  return (
    <StatementLine
      title={panelCode ? `${reason} ${panelCode}` : (note ?? reason)}
      notes={[
        panelCode ? projectName : reason,
        panelCode && note,
        originalDeltaMm !== 0 && `Original length ${original}`,
        formatMoment(createdAt),
      ]}
      changeMm={deltaMm + originalDeltaMm}
      balanceMm={balanceMm}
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
