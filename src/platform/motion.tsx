import { useEffect, type ReactNode } from 'react';
import { Animated, Easing, useAnimatedValue, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export interface SlideProps {
  /** How far the finger travels sideways before it is a drag. */
  slop: number;
  /** Takes the finger's travel, and gives how far the content follows. */
  onDrag: (travel: number) => number;
  /** The travel is 0 when the system took the touch away. */
  onRelease: (travel: number) => void;
  onRest: () => void;
  children: ReactNode;
}

/** Follows a sideways drag and springs back. A drag cancels the press that it began as. */
export function Slide({ slop, onDrag, onRelease, onRest, children }: SlideProps) {
  const offset = useAnimatedValue(0);
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-slop, slop],
    failOffsetY: [-slop, slop],
    onUpdate: (event) => offset.setValue(onDrag(event.translationX)),
    onDeactivate: (event) => {
      onRelease(event.canceled ? 0 : event.translationX);
      Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: true }).start(onRest);
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={{ transform: [{ translateX: offset }] }}>{children}</Animated.View>
    </GestureDetector>
  );
}

/** A view that rises into place as it appears. */
export function Rise({ style, ...props }: Omit<ViewProps, 'ref'>) {
  const offset = useAnimatedValue(80);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const rise = Animated.timing(offset, { toValue: 0, duration: 160, easing, useNativeDriver: true });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return <Animated.View style={[style, { transform: [{ translateY: offset }] }]} {...props} />;
}
