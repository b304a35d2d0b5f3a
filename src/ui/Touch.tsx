import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressProps } from '../platform/surface';
import { useNotePress } from './overlays/tapGuard';
import { makeStyles } from './theme';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A filled control fades when pressed; any other sinks. */
  filled?: boolean;
}

/** What every control is made from: a button unless given another role, which shows that it is pressed. */
export function Touch({ style, filled, onPress, ...props }: TouchProps) {
  const styles = useStyles();
  const notePress = useNotePress();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && (filled ? styles.faded : styles.sunken),
        props.disabled && styles.disabled,
      ]}
      onPress={
        onPress &&
        ((event) => {
          notePress?.(event);
          onPress(event);
        })
      }
      {...pressProps}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  sunken: { backgroundColor: colors.sunken },
  faded: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
}));
