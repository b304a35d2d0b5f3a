import { observer } from 'mobx-react-lite';
import { useContext, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { fitsAcross, SPLIT, TOO_WIDE } from '../../domain/calculators';
import { describeFold } from '../../domain/folds';
import { formatCount, formatSizes, type UnitSystem } from '../../domain/lengths';
import { ADVANCE, REVERT, type Move } from '../../domain/moves';
import { joined } from '../../domain/text';
import type { PanelLine } from '../../stores/panelLines';
import type { Selection } from '../../stores/selection';
import { BesideContext, OutlineThumb, SwipeRow, Text, Touch, type Action } from '../../ui';
import { SwipeActionsContext } from '../../ui/lists/SwipeRow';
import type { ItemStyles } from './itemStyles';
import { Arrow, Status } from './signs';

/** What all the rows of a list share. The list reads it once, which spares every row those hooks. */
export interface Shared {
  styles: ItemStyles;
  system: UnitSystem;
  /** With large text, a row's buttons go beneath its words. */
  stacked: boolean;
  /** There is room for a small second button beside the words. */
  roomy: boolean;
  /** In its own project's list, a row names the roll instead. */
  inProject?: boolean;
  selection?: Selection;
  open: (line: PanelLine) => void;
  editAll: (ids: string[]) => void;
  split: (id: string) => void;
  move: (ids: string[], move: Move) => unknown;
}

interface FaceProps {
  line: PanelLine;
  shared: Shared;
  title: string;
  /** A fold's codes, where its title does not give them. */
  span: string | null;
  tooWide: boolean;
  /** Undefined unless panels are being selected. */
  tick?: boolean | 'mixed';
  /** Leaves room for the small button before the status, and so none for the outline. */
  narrow: boolean;
}

/** The part of a row that is pressed to open it, or to tick it. */
function Face({ line, shared, title, span, tooWide, tick, narrow }: FaceProps) {
  const { styles, system, stacked, inProject, selection } = shared;
  const { panel, ids, kind } = line;
  const { status, inQuote } = panel;
  const swipeActions = useContext(SwipeActionsContext);
  const openBeside = useContext(BesideContext)?.openId === line.key && tick === undefined;
  // A long press makes the row a checkbox only as the finger lifts. A browser makes a new element for a new
  // role, and never ends a touch whose element has gone.
  const [held, setHeld] = useState(false);
  const toggle = () => selection?.toggle(ids, status);

  const isFold = kind === 'fold';
  // Two folds of one job may differ only in their rolls.
  const where = inProject || isFold ? !inQuote && (panel.rollLabel ?? 'No roll') : panel.projectName;
  const detail = joined([span, where]);
  const size = formatSizes(panel.width, panel.length, system);

  return (
    <Touch
      {...(tick !== undefined && !held
        ? { role: 'checkbox', 'aria-checked': tick }
        : isFold && { 'aria-expanded': line.open })}
      {...swipeActions}
      onPress={tick === undefined ? () => shared.open(line) : toggle}
      onLongPress={
        selection &&
        (() => {
          setHeld(tick === undefined);
          toggle();
        })
      }
      onPressOut={() => setHeld(false)}
      style={[
        styles.face,
        !stacked && !inQuote && (narrow ? styles.besideBoth : styles.besideOne),
        tick !== undefined && (stacked || inQuote) && styles.afterTick,
        (tick || openBeside) && styles.chosen,
      ]}
    >
      {tick !== undefined && (
        <View style={[styles.box, !stacked && !inQuote && styles.boxInColumn, tick && styles.ticked]}>
          {tick && <View style={tick === true ? styles.tick : styles.dash} />}
        </View>
      )}
      {isFold ? (
        <View style={styles.arrowed}>
          <Text variant="strong">{title}</Text>
          {tick === undefined && <Arrow way={line.open ? 'up' : 'down'} />}
        </View>
      ) : (
        <Text variant="detail">
          <Text variant="strong">{title}</Text>
          {detail && ` · ${detail}`}
        </Text>
      )}
      {panel.shape && !narrow ? (
        <View style={styles.pictured}>
          <Text>{size}</Text>
          <OutlineThumb panel={panel} width={30} height={22} />
        </View>
      ) : (
        <Text>{size}</Text>
      )}
      {isFold && detail !== '' && <Text variant="detail">{detail}</Text>}
      {tooWide && (
        <Text variant="caption" color="danger">
          {TOO_WIDE}
        </Text>
      )}
      {!inQuote && <Status status={status} stacked={stacked} />}
    </Touch>
  );
}

/**
 * A row's next step stands on the left, and its status on the right, where the add button may float over it.
 * A cut panel can also go back, by a small button just inside its status.
 */
export const PanelItem = observer(function PanelItem({ line, shared }: { line: PanelLine; shared: Shared }) {
  const { styles, stacked, roomy, selection } = shared;
  const { key, panel, ids, open } = line;
  const { status, rollWidth, members } = panel;
  const { title, span } = members
    ? describeFold(members.map(({ code }) => code))
    : { title: panel.code, span: null };
  const selecting = selection?.active;
  const tooWide = status === 'Marked' && rollWidth !== null && !fitsAcross(panel, rollWidth);

  const action = (move?: Move) =>
    move && !selecting && !panel.inQuote
      ? { label: move.label, onPress: () => shared.move(ids, move) }
      : undefined;
  const [advance, revert] = [action(ADVANCE[status]), action(REVERT[status])];
  const main = advance ?? revert;
  // While selecting, a press ticks the whole fold, so opening it has a button of its own.
  const small =
    selecting && members
      ? ({
          label: open ? 'Fold' : 'Unfold',
          way: open ? 'up' : 'down',
          onPress: () => shared.open(line),
        } as const)
      : advance && revert && ({ ...revert, way: 'back' } as const);
  const further: Action | false =
    !selecting &&
    (members
      ? open && { label: `Edit all ${formatCount(ids.length)}`, onPress: () => shared.editAll(ids) }
      : tooWide && { label: SPLIT, onPress: () => shared.split(panel.id) });

  // The key keeps a press that began on another panel, before this row was reused, from finishing here.
  const button = ({ label, onPress }: Action, style: StyleProp<ViewStyle>, face: ReactNode) => (
    <Touch key={`${key} ${label}`} aria-label={`${label}, ${title}`} onPress={onPress} style={style}>
      {face}
    </Touch>
  );
  const beneath = [styles.beneath, !stacked && !panel.inQuote && styles.inset];
  const words = ({ label }: Action, color: 'accent' | 'secondary') => (
    <Text variant="caption" color={color} center fixed={!stacked}>
      {label}
    </Text>
  );

  return (
    <SwipeRow
      id={`${key} ${status} ${ids.length}`}
      advance={advance && { ...advance, icon: status === 'Marked' ? 'cut' : 'check' }}
      revert={revert}
    >
      <View style={[styles.row, open && styles.open]}>
        <Face
          {...{ line, shared, title, span, tooWide }}
          tick={selecting ? selection.tickOf(ids) : undefined}
          narrow={roomy && !!small}
        />
        {main &&
          button(
            main,
            [stacked ? styles.beneath : styles.main, advance && styles.advance],
            words(main, advance ? 'accent' : 'secondary'),
          )}
        {small &&
          (roomy
            ? button(small, styles.small, <Arrow way={small.way} />)
            : button(small, beneath, words(small, 'secondary')))}
        {further && button(further, beneath, words(further, 'accent'))}
      </View>
    </SwipeRow>
  );
});
