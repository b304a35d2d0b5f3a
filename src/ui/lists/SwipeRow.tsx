import { clamp } from 'es-toolkit/math';
import { createContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture, type PanGestureConfig } from 'react-native-gesture-handler';
import { ignoreRelease } from '../../platform/surface';
import type { Action } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { makeStyles, RADIUS, SPACE, TONES, useTheme, type Tone } from '../theme';
import { withTouchAction } from '../touchAction';

/** How far the finger travels sideways before it is a drag. */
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

type Pull = { side: Side; armed: boolean } | null;

/** Made once for each row, because a new configuration is sent to the native side again. */
function createSwipe(onPull: (pull: Pull) => void) {
  const offset = new Animated.Value(0);
  let row: Omit<SwipeRowProps, 'children'> = {};
  let startedOn: string | undefined;
  let pull: Pull = null;

  function follow(travel: number) {
    const [side, armed] = [sideOf(travel), Math.abs(travel) >= THRESHOLD];
    if (pull?.side !== side || pull.armed !== armed) onPull((pull = { side, armed }));
    const reach = row[side] ? FURTHEST : GIVE;
    offset.setValue(clamp(travel, -reach, reach));
  }

  function release(travel: number) {
    const rest = () => onPull((pull = null));
    Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: true }).start(rest);
    if (startedOn === row.id && Math.abs(travel) >= THRESHOLD) row[sideOf(travel)]?.onPress();
  }

  const gesture = withTouchAction<PanGestureConfig>('pan-y', {
    disableReanimated: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate() {
      startedOn = row.id;
      ignoreRelease();
    },
    onUpdate: (event) => follow(event.translationX),
    onDeactivate: (event) => release(event.canceled ? 0 : event.translationX),
  });

  return {
    gesture,
    style: { transform: [{ translateX: offset }] },
    setRow: (next: typeof row) => void (row = next),
  };
}

/** Right advances and left reverts, on release past the threshold. */
export function SwipeRow({ id, children, ...actions }: SwipeRowProps) {
  const [pull, setPull] = useState<Pull>(null);
  const [swipe] = useState(() => createSwipe(setPull));
  useLayoutEffect(() => swipe.setRow({ id, ...actions }));
  const pan = usePanGesture(swipe.gesture);

  const spoken = {
    accessibilityActions: SIDES.flatMap((name) =>
      actions[name] ? { name, label: actions[name].label } : [],
    ),
    onAccessibilityAction: ({ nativeEvent }: { nativeEvent: { actionName: string } }) =>
      actions[nativeEvent.actionName as Side]?.onPress(),
  };
  const pulled = pull && actions[pull.side];

  return (
    <View>
      {pulled && <Underside {...pull} action={pulled} />}
      <GestureDetector gesture={pan}>
        <Animated.View style={swipe.style}>
          <SwipeActionsContext value={spoken}>{children}</SwipeActionsContext>
        </Animated.View>
      </GestureDetector>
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
