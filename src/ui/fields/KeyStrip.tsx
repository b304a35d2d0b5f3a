import { createContext, memo, useContext, useLayoutEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, type Action } from '../Button';
import { Sideways } from '../layout/Sideways';
import { useExternalState, type ExternalState } from '../externalState';
import { Text } from '../Text';
import { makeStyles, RADIUS, SIZE, SPACE } from '../theme';
import { Touch } from '../Touch';

export interface Key extends Action {
  /** Units are set apart from fractions. */
  tinted?: boolean;
}

export type Keys = readonly Key[];

export const KeysContext = createContext<ExternalState<Keys | null> | null>(null);

/** Offers keys on the strip of the screen or sheet around the caller. */
export function useKeys(keys: Keys | undefined) {
  const shownKeys = useContext(KeysContext);
  useLayoutEffect(() => {
    if (!keys || !shownKeys) return;
    shownKeys.set(keys);
    return () => {
      if (shownKeys.get() === keys) shownKeys.set(null);
    };
  }, [keys, shownKeys]);
}

/** Every keystroke brings new actions, so a key looks its own up when pressed instead of rendering again. */
const KeyCap = memo(function KeyCap({
  label,
  tinted,
  shownKeys,
}: Omit<Key, 'onPress'> & { shownKeys: ExternalState<Keys | null> }) {
  const styles = useStyles();
  const press = () =>
    shownKeys
      .get()
      ?.find((key) => key.label === label)
      ?.onPress();
  return (
    <Touch filled onPress={press} style={[styles.key, tinted && styles.tinted]}>
      <Text variant="strong" color={tinted ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touch>
  );
});

export function KeyStrip({ shownKeys }: { shownKeys: ExternalState<Keys | null> }) {
  const styles = useStyles();
  const keys = useExternalState(shownKeys);
  if (!keys) return null;
  return (
    <View role="toolbar" aria-label="Extra keys" style={styles.strip}>
      <Sideways>
        <View style={styles.keys}>
          {keys.map(({ label, tinted }) => (
            <KeyCap key={label} {...{ label, tinted, shownKeys }} />
          ))}
        </View>
      </Sideways>
      <Button
        variant="quiet"
        compact
        label="Done"
        onPress={Keyboard.dismiss}
        style={keys.length > 0 && styles.done}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sunken,
  },
  keys: { flexDirection: 'row', gap: SPACE.xs, padding: SPACE.xs },
  key: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.card,
  },
  tinted: { backgroundColor: colors.accentTint },
  done: { borderRadius: 0, borderLeftWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
}));
