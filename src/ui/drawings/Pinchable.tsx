import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import type { Move } from '../../files/diagram/zoom';
import { withTouchAction } from '../touchAction';

interface PinchableProps {
  /** One finger moves the content. Otherwise it scrolls the screen. */
  drags: boolean;
  onMove: (move: Move) => void;
  children: ReactNode;
}

/** Less than a scroll view's, so that the drag wins. */
const SLOP = 4;

/** Reports pinches and drags over its content. */
export function Pinchable({ drags, onMove, children }: PinchableProps) {
  const scrolling = drags ? 'none' : 'pan-y';
  const pan = usePanGesture(
    withTouchAction(scrolling, {
      disableReanimated: true,
      enabled: drags,
      minDistance: SLOP,
      averageTouches: true,
      onUpdate: ({ x, y, changeX: dx, changeY: dy }) => onMove({ x, y, dx, dy, factor: 1 }),
    }),
  );
  // This comes second, because a disabled gesture clears the touch action that the two share.
  const pinch = usePinchGesture(
    withTouchAction(scrolling, {
      disableReanimated: true,
      onUpdate: ({ focalX: x, focalY: y, scaleChange: factor }) => onMove({ x, y, dx: 0, dy: 0, factor }),
    }),
  );
  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan)}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
