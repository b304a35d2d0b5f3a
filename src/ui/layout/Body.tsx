import { createContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldScroll, PlainScroll } from '../../platform/keyboard';
import { KeysContext, KeyStrip, type Keys } from '../fields/KeyStrip';
import { createExternalState } from '../externalState';
import { FixedContext } from '../Text';
import { makeStyles, SIZE, SPACE } from '../theme';
import { AfterPressContext, MistakesContext, useMistakeFinder } from './mistakes';

/** The room that a scrolling child leaves after its end. */
export const EndRoomContext = createContext<number>(SPACE.lg);

/** The key strip, and a field's message beneath its input. */
const FIELD_ROOM = SIZE.control + SIZE.target;

interface BodyProps {
  children: ReactNode;
  scroll: boolean;
  /** False where there is no field, which spares the cost of following the keyboard. */
  typing?: boolean;
  /** Takes all the height there is, rather than the content's. */
  fill: boolean;
  endRoom?: number;
  /** Floats over the bottom of the content. */
  floating?: ReactNode;
  footer?: ReactNode;
}

/** What a screen and a sheet share. The key strip comes and goes above the footer, so Save never moves. */
export function Body(props: BodyProps) {
  const { children, scroll, typing = true, fill, endRoom = SPACE.lg, floating, footer } = props;
  const styles = useStyles();
  const [keys] = useState(() => createExternalState<Keys | null>(null));
  const [footerHeight, setFooterHeight] = useState(0);
  const { mistakes, scroller, content, showFirst } = useMistakeFinder();
  const scrolled = (
    <View ref={content} style={[styles.content, { paddingBottom: endRoom }]}>
      <MistakesContext value={mistakes}>{children}</MistakesContext>
    </View>
  );
  return (
    <KeysContext value={keys}>
      <View style={fill ? styles.fill : styles.shrink}>
        {!scroll ? (
          <EndRoomContext value={endRoom}>{children}</EndRoomContext>
        ) : typing ? (
          <FieldScroll
            ref={scroller}
            clearance={footerHeight + FIELD_ROOM}
            keyboardShouldPersistTaps="handled"
          >
            {scrolled}
          </FieldScroll>
        ) : (
          <PlainScroll keyboardShouldPersistTaps="handled">{scrolled}</PlainScroll>
        )}
        <FixedContext value>{floating}</FixedContext>
      </View>
      <FixedContext value>
        <KeyStrip shownKeys={keys} />
        {footer ? (
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            <AfterPressContext value={showFirst}>{footer}</AfterPressContext>
          </View>
        ) : null}
      </FixedContext>
    </KeysContext>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.md },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
