import { useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../../platform/surface';
import { Icon } from '../Icon';
import { BesideContext } from '../layout/beside';
import { Text } from '../Text';
import { makeStyles, RADIUS, SPACE } from '../theme';
import { Touch } from '../Touch';
import { SwipeActionsContext } from './SwipeRow';

interface RowProps {
  /** The record that it opens, so that the row can show when that is open beside the list. */
  recordId?: string;
  title: string;
  subtitle?: string;
  /** Further lines beneath the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** A chip or figure at the end of the title's line. */
  badge?: ReactNode;
  /** A control of its own, outside the pressable part. */
  trailing?: ReactNode;
  /** Shows that the row opens something. */
  chevron?: boolean;
  /** Given at all, it makes the row a checkbox. */
  checked?: boolean;
  /** Marks the current choice in a picker. */
  selected?: boolean;
  /** For screen readers, in place of the row's words. It starts with the title. */
  name?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A longer title wraps beside its badge, so that the badges of a list stay in one column. */
const SHORT_TITLE = 16;

export function Row(props: RowProps) {
  const { title, subtitle, children, leading, badge, trailing, chevron, checked, selected } = props;
  const { name, onPress, onLongPress } = props;
  const styles = useStyles();
  const openId = useContext(BesideContext)?.openId;
  const open = !!openId && openId === props.recordId && checked === undefined;
  const swipeActions = useContext(SwipeActionsContext);
  // A long press makes the row a checkbox only as the finger lifts. A browser makes a new element for a new
  // role, and never ends a touch whose element has gone.
  const [held, setHeld] = useState(false);
  const largeText = useTextScale() > 1.3;

  const content = (
    <>
      {checked === undefined ? (
        !largeText && leading
      ) : (
        <View style={[styles.box, checked && styles.ticked]}>
          {checked && <Icon icon="check" size={20} color="onFill" />}
        </View>
      )}
      <View style={styles.lines}>
        {badge ? (
          <View style={styles.titleLine}>
            <Text variant="strong" style={!largeText && title.length > SHORT_TITLE && styles.longTitle}>
              {title}
            </Text>
            {badge}
          </View>
        ) : (
          <Text variant="strong">{title}</Text>
        )}
        {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
        {children}
      </View>
      {selected && <Icon icon="check" color="accent" />}
      {chevron && <Icon icon="forward" color="secondary" />}
    </>
  );

  return (
    <View style={[styles.row, largeText && styles.stacked, (checked || selected || open) && styles.chosen]}>
      {onPress ? (
        <Touch
          {...(checked !== undefined && !held && { role: 'checkbox', 'aria-checked': checked })}
          {...(selected && { 'aria-current': true, accessibilityState: { selected } })}
          {...swipeActions}
          aria-label={name}
          onPress={() => onPress()}
          {...(onLongPress && {
            onLongPress() {
              setHeld(checked === undefined);
              onLongPress();
            },
            onPressOut: () => setHeld(false),
          })}
          style={[styles.main, styles.pressable]}
        >
          {content}
        </Touch>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={[styles.trailing, largeText && styles.beneath]}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.card },
  stacked: { flexDirection: 'column' },
  chosen: { backgroundColor: colors.accentTint, boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  // The touch belongs to the row, since a long press may replace what is in it.
  pressable: { pointerEvents: 'box-only' },
  lines: { flex: 1, gap: SPACE.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  longTitle: { flexGrow: 1, flexBasis: 140 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingRight: SPACE.md },
  beneath: { flexWrap: 'wrap', paddingLeft: SPACE.md, paddingBottom: SPACE.md },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.edge,
    borderRadius: RADIUS.tag,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
