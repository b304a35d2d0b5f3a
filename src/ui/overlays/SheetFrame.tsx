import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Keyboard, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../platform/keyboard';
import { coveredSheetProps } from '../../platform/surface';
import { IconButton } from '../Button';
import { Body } from '../layout/Body';
import { FixedContext, Text } from '../Text';
import { makeStyles, RADIUS, SIZE, SPACE } from '../theme';
import { SheetShownContext } from './shown';
import { TapPatch } from './tapGuard';

/** Any taller, and the first rows of a list would be beyond the thumb. */
const LIST_HEIGHT = 580;

/** Without these an iPhone on its side turns upright for every sheet. */
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** False when the child is a `List`; the sheet then has a fixed height. */
  scroll?: boolean;
  /** False in a sheet with no field, which then opens sooner. */
  typing?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Mounted before the sheet's fields, so that one of them can still take the focus. */
function DropKeyboard() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

/** The style of a view that rises into place as it appears. */
function useRising() {
  const [offset] = useState(() => new Animated.Value(48));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const rise = Animated.timing(offset, { toValue: 0, duration: 100, easing, useNativeDriver: true });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}

export function SheetFrame({
  title,
  onClose,
  scroll = true,
  typing,
  footer,
  hidden,
  children,
}: SheetFrameProps & { hidden?: boolean }) {
  const styles = useStyles();
  const rising = useRising();
  const [shown, setShown] = useState(false);
  const insets = useSafeAreaInsets();
  const covered = useKeyboardHeight() || insets.bottom;
  const room = { paddingTop: insets.top + SPACE.xl, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      {...(hidden && coveredSheetProps)}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <DropKeyboard />
      {/* A sheet may be opened from a footer or a filter. */}
      <FixedContext value={false}>
        <GestureHandlerRootView style={[styles.root, room]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              !scroll && { height: LIST_HEIGHT + covered },
              { paddingBottom: covered },
              rising,
            ]}
          >
            <View style={styles.header}>
              <Text variant="heading" level={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <Body scroll={scroll} typing={typing} fill={!scroll} footer={footer}>
              <SheetShownContext value={shown}>{children}</SheetShownContext>
            </Body>
          </Animated.View>
          {/* Last, so that the focus lands in the sheet. */}
          <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
          <TapPatch />
        </GestureHandlerRootView>
      </FixedContext>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  root: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.column,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1, alignSelf: 'center', paddingVertical: SPACE.sm },
}));
