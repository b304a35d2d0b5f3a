import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, SIZE, SPACE } from '../theme';
import { Touch } from '../Touch';

interface MoreProps {
  label?: string;
  /** Says what is folded away. */
  hint?: string;
  startOpen?: boolean;
  /** Opens it, as an error inside must. It stays open once the error is mended. */
  forceOpen?: boolean;
  children: ReactNode;
}

export function More({ label = 'More', hint, startOpen = false, forceOpen, children }: MoreProps) {
  const styles = useStyles();
  const [open, setOpen] = useState(startOpen);
  if (forceOpen && !open) setOpen(true);
  return (
    <>
      <Touch aria-expanded={open} onPress={() => setOpen(!open)} style={styles.fold}>
        <View style={styles.words}>
          <Text variant="strong" color="accent">
            {label}
          </Text>
          {hint && !open ? <Text variant="detail">{hint}</Text> : null}
        </View>
        <Icon icon={open ? 'up' : 'down'} color="accent" />
      </Touch>
      {open && children}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  fold: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
}));
