import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PanelFilter, PanelRow } from '../../data/queries/panels';
import { describeSize, fitsAcross, SPLIT, TOO_WIDE } from '../../domain/calculators';
import { ADVANCE, REVERT, type Move } from '../../domain/moves';
import type { Listing } from '../../stores/listing';
import type { Selection } from '../../stores/selection';
import {
  makeStyles,
  OutlineThumb,
  RADIUS,
  Row,
  SIZE,
  SPACE,
  StatusChip,
  SwipeRow,
  Tag,
  Text,
  Touch,
  useTextScale,
  useUnits,
} from '../../ui';
import { PagedList } from '../common/Loaded';
import { useGo } from '../routes';
import { useMovePanels } from './moves';

interface PanelItemProps {
  panel: PanelRow;
  /** In its own project's list, a row names the roll instead. */
  inProject?: boolean;
  selection?: Selection;
  onOpen: (id: string) => void;
  onSplit: (id: string) => void;
  onMove: (ids: string[], move: Move) => unknown;
}

const PanelItem = observer(function PanelItem({
  panel,
  inProject,
  selection,
  onOpen,
  onSplit,
  onMove,
}: PanelItemProps) {
  const styles = useStyles();
  const { system } = useUnits();
  const sideBySide = useTextScale() > 1.3;
  const { id, code, status, rollWidth } = panel;
  const selecting = selection?.active;

  const action = (move?: Move) =>
    move && !selecting ? { label: move.label, onPress: () => onMove([id], move) } : undefined;
  const [advance, revert] = [action(ADVANCE[status]), action(REVERT[status])];
  const tooWide = status === 'Marked' && rollWidth !== null && !fitsAcross(panel, rollWidth);
  const split = tooWide ? { label: SPLIT, onPress: () => onSplit(id) } : undefined;

  const buttons = (
    <View style={sideBySide ? styles.beneath : styles.beside}>
      {[advance, revert, split].map(
        (move) =>
          move && (
            <Touch
              // A press that began on another panel, before this row was reused, must not finish here.
              key={`${id} ${move.label}`}
              aria-label={`${move.label}, ${code}`}
              onPress={move.onPress}
              style={[styles.move, move === advance && styles.advance]}
            >
              <Text variant="caption" color={move === advance ? 'accent' : 'secondary'} center>
                {move.label}
              </Text>
            </Touch>
          ),
      )}
    </View>
  );

  return (
    <SwipeRow
      id={`${id} ${status}`}
      advance={advance && { ...advance, icon: status === 'Marked' ? 'cut' : 'check' }}
      revert={revert}
    >
      <Row
        recordId={id}
        title={code}
        subtitle={inProject ? (panel.rollLabel ?? 'No roll') : panel.projectName}
        badge={<StatusChip status={status} />}
        checked={selecting ? selection.has(id) : undefined}
        trailing={!selecting && buttons}
        onPress={() => (selecting ? selection.toggle(panel) : onOpen(id))}
        onLongPress={selection && (() => selection.toggle(panel))}
      >
        <View style={styles.size}>
          <OutlineThumb panel={panel} width={30} height={24} />
          <Text style={styles.words}>{describeSize(panel, system)}</Text>
        </View>
        {tooWide && <Tag tone="danger" label={TOO_WIDE} />}
      </Row>
    </SwipeRow>
  );
});

interface PanelListProps extends Pick<PanelItemProps, 'inProject' | 'selection'> {
  listing: Listing<PanelRow, PanelFilter>;
  header?: ReactNode;
  empty: (filter: PanelFilter) => ReactElement;
}

export function PanelList({ inProject, selection, ...list }: PanelListProps) {
  const go = useGo();
  const onMove = useMovePanels();
  const onOpen = useCallback((id: string) => go.push('Panel', { id }), [go]);
  const onSplit = useCallback((id: string) => go.navigate('SplitPanel', { id }), [go]);
  const renderItem = useCallback(
    (panel: PanelRow) => <PanelItem {...{ panel, inProject, selection, onOpen, onSplit, onMove }} />,
    [inProject, selection, onOpen, onSplit, onMove],
  );
  return <PagedList {...list} renderItem={renderItem} />;
}

const useStyles = makeStyles((colors) => ({
  size: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
  beside: { width: 84, gap: SPACE.xs, paddingVertical: SPACE.xs },
  beneath: { flex: 1, gap: SPACE.sm },
  move: {
    minHeight: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
  },
  advance: { borderWidth: 1.5, borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
