import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight, useKeyboardUp } from '../../platform/keyboard';
import { IconButton, type Action } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { memoControl } from '../memoControl';
import { Toasts } from '../overlays/toast';
import { Text } from '../Text';
import { FLOATING, makeStyles, SIZE, SPACE } from '../theme';
import { Touch } from '../Touch';
import { BesideContext, useRoomToPin } from './beside';
import { Body } from './Body';

const NoticeContext = createContext<ReactNode>(null);

/** Its value is shown above the header of every screen. */
export const ScreenNoticeProvider = NoticeContext.Provider;

interface AddAction extends Action {
  /** Shows the label as well as the sign. */
  worded?: boolean;
}

interface ScreenProps {
  /** Left out only while the records open, and for the prompt beside a list. */
  title?: string;
  subtitle?: string;
  /** True goes back; a function is called instead. */
  back?: boolean | (() => void);
  actions?: (Action & { icon: IconSource })[];
  /** False when the child is a `List`, or scrolls by itself. */
  scroll?: boolean;
  /** False on a screen with no field of its own, which then opens sooner. */
  typing?: boolean;
  /** Uses more of a wide window than one column. */
  wide?: boolean;
  /** Stays in view while the rest scrolls: under the header, or at the side of a very wide window. */
  pinned?: ReactNode;
  footer?: ReactNode;
  add?: AddAction;
  children?: ReactNode;
}

/** Unlike `useIsFocused`, this also works outside a navigator, where start-up failures are shown. */
function useIsOnTop() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Only this depends on the focus, so that coming and going does not draw the whole screen again. */
const WhileOnTop = ({ children }: { children: ReactNode }) => (useIsOnTop() ? children : null);

/** Keeps a screen clear of the system's bars and the keyboard, whose coming and going draws only this again. */
function Page({ role, children }: Pick<ViewProps, 'role' | 'children'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  // The tab bar covers the bottom inset, and leaves when the keyboard comes.
  const inTabs = useContext(NavigationContext) !== undefined;
  // A covered screen keeps its size, so that its list need not be laid out again.
  const isOnTop = useIsOnTop();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: (isOnTop && keyboard) || (inTabs ? 0 : insets.bottom),
  };
  return (
    <View role={role} style={[styles.page, padding]}>
      {children}
    </View>
  );
}

const AddButton = memoControl(function AddButton({ label, worded, onPress }: AddAction) {
  const styles = useStyles();
  const [keyboardUp, isOnTop] = [useKeyboardUp(), useIsOnTop()];
  if (keyboardUp && isOnTop) return null;
  return (
    <Touch filled aria-label={label} onPress={() => onPress()} style={[styles.add, worded && styles.worded]}>
      <Icon icon="add" size={32} color="onAdd" />
      {worded && (
        <Text variant="strong" color="onAdd">
          {label}
        </Text>
      )}
    </Touch>
  );
});

function WithPinned({ pinned, children }: Pick<ScreenProps, 'pinned' | 'children'>) {
  const styles = useStyles();
  const atSide = useRoomToPin();
  return (
    <View style={[styles.fill, atSide && styles.sideBySide]}>
      <View style={atSide && styles.fill}>{pinned}</View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

export function Screen(props: ScreenProps) {
  const {
    title,
    subtitle,
    back,
    actions,
    scroll = true,
    typing,
    wide,
    pinned,
    footer,
    add,
    children,
  } = props;
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const notice = useContext(NoticeContext);
  // The screen next to a list speaks for both.
  const beside = useContext(BesideContext) !== null;

  const floating = (
    <>
      {!beside && (
        <WhileOnTop>
          <Toasts besideAdd={!!add} />
        </WhileOnTop>
      )}
      {add && <AddButton {...add} />}
    </>
  );

  const body = (
    <Body fill scroll={scroll} typing={typing} endRoom={END_ROOM} floating={floating} footer={footer}>
      {children}
    </Body>
  );

  return (
    <Page role={beside ? 'complementary' : 'main'}>
      <View style={[styles.column, (wide || !!pinned) && styles.wide]}>
        {!beside && notice && <WhileOnTop>{notice}</WhileOnTop>}
        <View style={[styles.header, back ? styles.afterBack : null]}>
          {back && (
            <IconButton
              icon="back"
              label="Back"
              onPress={back === true ? () => navigation?.goBack() : back}
            />
          )}
          <View style={styles.titles}>
            {title ? (
              <Text
                variant={!back ? 'title' : title.length > SHORT_TITLE ? 'strong' : 'heading'}
                fixed
                level={1}
                numberOfLines={2}
              >
                {title}
              </Text>
            ) : null}
            {subtitle ? (
              <Text variant="detail" fixed numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions?.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
        {pinned ? <WithPinned pinned={pinned}>{body}</WithPinned> : body}
      </View>
    </Page>
  );
}

/** For the add button and a toast. It is kept even without one, so that the content stays put when one goes. */
const END_ROOM = 104;
/** A longer title is set smaller, so that two lines hold it. */
const SHORT_TITLE = 24;

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column },
  wide: { maxWidth: SIZE.wide },
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  afterBack: { paddingLeft: SPACE.xs },
  titles: { flex: 1, paddingRight: SPACE.sm },
  add: {
    ...FLOATING,
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.md,
    minWidth: SIZE.add,
    height: SIZE.add,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE.add / 2,
    backgroundColor: colors.add,
  },
  worded: { flexDirection: 'row', gap: SPACE.xs, paddingLeft: SPACE.lg, paddingRight: SPACE.xl },
}));
