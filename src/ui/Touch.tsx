import { Pressable, type PressableProps } from '../platform/elements';
import { useNotePress } from './overlays/tapGuard';
import { makeStyles } from './theme';

export interface TouchProps extends Omit<PressableProps, 'pressed'> {
  /** A filled control fades when pressed; any other sinks. */
  filled?: boolean;
}

/** What every control is made from: a button unless given another role, which shows that it is pressed. */
export function Touch({ filled, onPress, ...props }: TouchProps) {
  const styles = useStyles();
  const notePress = useNotePress();
  const look = filled ? 'faded' : 'sunken';
  return (
    <Pressable
      role="button"
      pressed={{ name: look, style: styles[look] }}
      onPress={
        onPress &&
        ((event) => {
          notePress?.(event);
          onPress(event);
        })
      }
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  sunken: { backgroundColor: colors.sunken },
  faded: { opacity: 0.8 },
}));
