import { useContext } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { AfterPressContext } from './layout/mistakes';
import { Text } from './Text';
import { makeStyles, RADIUS, SIZE, SPACE, useTheme, type ColorName } from './theme';
import { Touch } from './Touch';
import { memoControl } from './memoControl';

const INKS = {
  primary: 'onFill',
  secondary: 'accent',
  danger: 'danger',
  quiet: 'accent',
  add: 'onAdd',
} as const;

export type ButtonVariant = keyof typeof INKS;

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconSource;
  /** 48 pt rather than 56, for rows and cards. */
  compact?: boolean;
  /** For the one action of a screen that is worked from across a table. */
  large?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** A fuller name for screen readers, which starts with the label. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoControl(function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', compact, large, disabled, busy, name, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const afterPress = useContext(AfterPressContext);
  const ink = disabled ? 'secondary' : INKS[variant];
  const icon = props.icon ?? (variant === 'add' ? 'add' : undefined);

  function press() {
    onPress();
    afterPress?.();
  }

  return (
    <Touch
      aria-label={name}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : press}
      filled={variant === 'primary' || variant === 'add'}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        large && styles.large,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon icon={icon} color={ink} size={compact ? 20 : 22} />}
      <Text variant={compact ? 'label' : large ? 'heading' : 'strong'} color={ink} center>
        {label}
      </Text>
    </Touch>
  );
});

interface IconButtonProps extends Action {
  icon: IconSource;
  color?: ColorName;
  outlined?: boolean;
  disabled?: boolean;
}

export const IconButton = memoControl(function IconButton({
  label,
  onPress,
  icon,
  color,
  outlined,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      filled={color === 'onFill'}
      style={[styles.icon, outlined && styles.secondary, disabled && styles.faint]}
    >
      <Icon icon={icon} color={color ?? (outlined ? 'accent' : 'text')} />
    </Touch>
  );
});

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: SIZE.control,
    minWidth: SIZE.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: SIZE.target, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, gap: 6 },
  large: { minHeight: 76, paddingHorizontal: SPACE.sm },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.accent },
  danger: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.danger },
  // Its label may say what is missing, so it stays readable.
  disabled: { backgroundColor: colors.sunken, borderColor: colors.sunken },
  quiet: {},
  add: { backgroundColor: colors.add },
  faint: { opacity: 0.45 },
  icon: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
}));
