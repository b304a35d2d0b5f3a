import { clamp } from 'es-toolkit/math';
import { createContext, useRef, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Slide } from '../../platform/motion';
import type { Action } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { makeStyles, RADIUS, SPACE, TONES, useTheme, type Tone } from '../theme';

const SLOP = 12;
const THRESHOLD = 80;
const FURTHEST = 132;
/** A side without an action gives a little, to show that the drag was felt. */
const GIVE = 12;

type Side = 'advance' | 'revert';
type SwipeAction = Action & { icon?: IconSource; tone?: Tone };

interface SwipeRowProps extends Partial<Record<Side, SwipeAction>> {
  /** Names the record and its state. A drag does nothing if this changes under the finger. */
  id?: string;
  children: ReactNode;
}

/** Screen readers offer actions only on the element in focus, which is the `Row` inside. */
export const SwipeActionsContext = createContext<Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
> | null>(null);

const SIDES: Side[] = ['advance', 'revert'];

const sideOf = (travel: number): Side => (travel > 0 ? 'advance' : 'revert');

/** Right advances and left reverts, on release past the threshold. */
export function SwipeRow({ id, children, ...actions }: SwipeRowProps) {
  const styles = useStyles();
  const [pull, setPull] = useState<{ side: Side; armed: boolean } | null>(null);
  const drag = useRef<{ id?: string } | null>(null);

  function follow(travel: number) {
    drag.current ??= { id };
    const side = sideOf(travel);
    const armed = Math.abs(travel) >= THRESHOLD;
    if (pull?.side !== side || pull.armed !== armed) setPull({ side, armed });
    const reach = actions[side] ? FURTHEST : GIVE;
    return clamp(travel, -reach, reach);
  }

  function release(travel: number) {
    const sameRecord = drag.current?.id === id;
    drag.current = null;
    if (sameRecord && Math.abs(travel) >= THRESHOLD) actions[sideOf(travel)]?.onPress();
  }

  const spoken = {
    accessibilityActions: SIDES.flatMap((name) =>
      actions[name] ? { name, label: actions[name].label } : [],
    ),
    onAccessibilityAction: ({ nativeEvent }: { nativeEvent: { actionName: string } }) =>
      actions[nativeEvent.actionName as Side]?.onPress(),
  };
  const pulled = pull && actions[pull.side];

  return (
    <View style={styles.frame}>
      {pulled && <Underside {...pull} action={pulled} />}
      <Slide slop={SLOP} onDrag={follow} onRelease={release} onRest={() => setPull(null)}>
        <SwipeActionsContext value={spoken}>{children}</SwipeActionsContext>
      </Slide>
    </View>
  );
}

function Underside({ side, armed, action }: { side: Side; armed: boolean; action: SwipeAction }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const forward = side === 'advance';
  const { ink, tint } = TONES[action.tone ?? (forward ? 'info' : 'neutral')];
  const color = armed ? 'onFill' : ink;
  return (
    <View
      aria-hidden
      style={[styles.underside, styles[side], { backgroundColor: colors[armed ? ink : tint] }]}
    >
      <View style={styles.sign}>
        <Icon icon={action.icon ?? (forward ? 'check' : 'undo')} color={color} />
        <Text variant="tab" color={color} center>
          {action.label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  frame: { position: 'relative' },
  underside: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  advance: { alignItems: 'flex-start' },
  revert: { alignItems: 'flex-end' },
  sign: { width: THRESHOLD + SPACE.xl, alignItems: 'center', padding: SPACE.xs },
}));
