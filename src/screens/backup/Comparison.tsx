import { View } from 'react-native';
import { formatMoment } from '../../domain/days';
import { formatCount } from '../../domain/lengths';
import type { Preview } from '../../stores/backups';
import { Banner, Card, makeStyles, SPACE, Text, useTextScale } from '../../ui';

const COUNTS = [
  ['projects', 'Projects'],
  ['rolls', 'Rolls'],
  ['panels', 'Panels'],
  ['entries', 'Ledger entries'],
] as const;

/** What a backup holds, beside what it would replace. */
export function Comparison({ preview, what }: { preview: Preview; what: 'Backup' | 'Snapshot' }) {
  const styles = useStyles();
  // Each figure must stay under its heading, so large text puts the label on a line of its own.
  const stacked = useTextScale() > 1.15 && !!preview.ours;
  const { madeAt, theirs, ours, problems } = preview;
  const laterWorkAt = ours?.lastWorkAt && ours.lastWorkAt > madeAt ? ours.lastWorkAt : null;

  const line = (label: string, there: string, here: string | null, variant: 'strong' | 'caption') => (
    <View
      key={label}
      accessible
      role="group"
      aria-label={
        label ? `${label}: ${there} in the ${what.toLowerCase()}${here ? `, ${here} now` : ''}` : undefined
      }
      style={styles.line}
    >
      <Text color="secondary" style={stacked ? styles.labelAbove : styles.label}>
        {label}
      </Text>
      {[there, here].map(
        (figure, column) =>
          figure && (
            <Text key={column} variant={variant} style={[styles.figure, stacked && styles.half]}>
              {figure}
            </Text>
          ),
      )}
    </View>
  );

  return (
    <>
      <Text>Made {formatMoment(madeAt)}</Text>
      {laterWorkAt && (
        <Banner
          tone="warning"
          message="This device has later work"
          detail={`The last was on ${formatMoment(laterWorkAt)}.`}
        />
      )}
      {problems.length > 0 && (
        <Banner
          tone="warning"
          message={`The ${what.toLowerCase()}'s records have problems`}
          detail={problems.join('\n')}
        />
      )}
      <Card style={styles.table}>
        {line('', what, ours && 'Now', 'caption')}
        {COUNTS.map(([key, label]) =>
          line(label, formatCount(theirs[key]), ours && formatCount(ours[key]), 'strong'),
        )}
      </Card>
      <Text variant="detail">
        {!ours
          ? 'The records that could not be opened are set aside first, under Snapshots.'
          : ours.projects || ours.rolls
            ? 'Everything here is replaced, settings too. A safety copy is kept first, under Snapshots.'
            : 'Its settings replace the ones here.'}
      </Text>
    </>
  );
}

const useStyles = makeStyles(() => ({
  table: { gap: SPACE.xs, padding: SPACE.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
  label: { flex: 1 },
  labelAbove: { width: '100%' },
  half: { flex: 1, textAlign: 'left' },
  figure: { minWidth: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
