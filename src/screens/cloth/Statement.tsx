import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { View } from 'react-native';
import type { StatementLine } from '../../data/queries/statement';
import { formatMoment } from '../../domain/days';
import { formatChange, formatStockInFull, type Length } from '../../domain/lengths';
import { changeAsShown } from '../../domain/stock';
import { countOf, joined, nameSome } from '../../domain/text';
import { Icon, List, makeStyles, RADIUS, Sheet, SPACE, Text, Touch, useUnits } from '../../ui';
import { ReadFailure } from '../common/Loaded';
import { useLive } from '../common/loft';

interface BalanceLineProps {
  title: string;
  notes: (string | null | false)[];
  /** The balance that the line started from. */
  before?: Length;
  balance: Length;
  onPress?: () => void;
}

/** What happened to a roll, and what that left on it. */
export function BalanceLine({ title, notes, before, balance, onPress }: BalanceLineProps) {
  const styles = useStyles();
  const { system } = useUnits();
  const change = before !== undefined && changeAsShown(before, balance, system);
  const content = (
    <>
      <View style={styles.words}>
        <View style={styles.title}>
          <Text variant="strong" color={onPress ? 'accent' : 'text'}>
            {title}
          </Text>
          {onPress && <Icon icon="forward" size={20} color="accent" />}
        </View>
        <Text variant="detail">{joined(notes)}</Text>
      </View>
      <View style={styles.figures}>
        {change !== false && (
          <Text variant="strong" color={change > 0 ? 'success' : 'text'} style={styles.figure}>
            {formatChange(change, system)}
          </Text>
        )}
        <Text variant="detail" style={styles.figure}>
          {`${formatStockInFull(balance, system)}${change === false ? '' : ' left'}`}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Touch onPress={() => onPress()} style={styles.line}>
      {content}
    </Touch>
  ) : (
    <View accessible style={styles.line}>
      {content}
    </View>
  );
}

const titleOf = ({ reason, note, panelCode, firstEntryNo, entryNo }: StatementLine) => {
  if (firstEntryNo < entryNo) return `${reason} ${countOf(entryNo - firstEntryNo + 1, 'panel')}`;
  return panelCode ? `${reason} ${panelCode}` : (note ?? reason);
};

/** A note such as "One of 12 cut together" says nothing that the line for all twelve does not. */
const noteOnAll = ({ reason, note }: StatementLine) => (reason !== 'Cut' || note === 'Undo') && note;

/** With its spaces unbroken, a moment moves to the next line whole. */
const momentOf = (line: StatementLine) => formatMoment(line.createdAt).replace(/ (?!\d\d:)/g, '\u00a0');

interface EntryLineProps {
  line: StatementLine;
  onOpen: (line: StatementLine) => void;
}

export const EntryLine = memo(function EntryLine({ line, onOpen }: EntryLineProps) {
  const { system } = useUnits();
  const { note, panelCode, projectName, originalDelta, jobs, before, balance } = line;
  return (
    <BalanceLine
      title={titleOf(line)}
      notes={[
        jobs ? nameSome(jobs, 2) : projectName,
        jobs ? noteOnAll(line) : panelCode && note,
        originalDelta !== 0 && `Original length ${formatChange(originalDelta, system)}`,
        momentOf(line),
      ]}
      onPress={jobs && (() => onOpen(line))}
      {...{ before, balance }}
    />
  );
});

const idOf = ({ id }: StatementLine) => id;

const renderPanel = (entry: StatementLine) => (
  <BalanceLine
    title={titleOf(entry)}
    notes={[entry.projectName, !!entry.note?.startsWith('Piece') && entry.note]}
    before={entry.before}
    balance={entry.balance}
  />
);

/** A line of many panels, opened into an entry for each. */
export const EntriesSheet = observer(function EntriesSheet(props: {
  line: StatementLine;
  onClose: () => void;
}) {
  const { line, onClose } = props;
  const live = useLive('entriesBetween', line.rollId, line.firstEntryNo, line.entryNo);
  return (
    <Sheet title={titleOf(line)} scroll={false} typing={false} onClose={onClose}>
      <List
        items={live.value ?? []}
        keyOf={idOf}
        renderItem={renderPanel}
        empty={live.failed ? <ReadFailure live={live} /> : null}
      />
    </Sheet>
  );
});

const useStyles = makeStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, minWidth: 'auto' },
  title: { flexDirection: 'row', alignItems: 'center' },
  figures: { alignItems: 'flex-end', marginLeft: 'auto' },
  figure: { fontVariant: ['tabular-nums'] },
}));
