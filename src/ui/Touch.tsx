import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { ignoreRelease, pressProps } from '../platform/surface';
import { useNotePress } from './overlays/tapGuard';
import { makeStyles } from './theme';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A filled control fades when pressed; any other sinks. */
  filled?: boolean;
}

/** What every control is made from: a button unless given another role, which shows that it is pressed. */
export function Touch({ style, filled, onPress, onLongPress, ...props }: TouchProps) {
  const styles = useStyles();
  const notePress = useNotePress();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && (filled ? styles.faded : styles.sunken)]}
      onPress={
        onPress &&
        ((event) => {
          notePress?.(event);
          onPress(event);
        })
      }
      onLongPress={
        onLongPress &&
        ((event) => {
          ignoreRelease();
          onLongPress(event);
        })
      }
      {...pressProps(onPress)}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  sunken: { backgroundColor: colors.sunken },
  faded: { opacity: 0.8 },
}));
