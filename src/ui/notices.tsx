import { clamp } from 'es-toolkit/math';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { announce } from '../platform/surface';
import { Button, type Action } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { makeStyles, RADIUS, SPACE, TONES, useTheme, type ColorName } from './theme';

interface BannerProps {
  tone?: 'info' | 'warning' | 'danger';
  message: string;
  detail?: string;
  action?: Action;
}

export function Banner({ tone = 'info', message, detail, action }: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ink, tint } = TONES[tone];
  const urgent = tone === 'danger';
  useEffect(() => {
    if (urgent) announce(message);
  }, [urgent, message]);
  return (
    <View
      {...(urgent && { role: 'alert', 'aria-live': 'assertive' })}
      style={[styles.banner, { backgroundColor: colors[tint] }]}
    >
      <Icon icon={tone} color={ink} size={22} />
      <View style={styles.words}>
        <Text variant="label" color={ink}>
          {message}
        </Text>
        {detail ? (
          <Text variant="detail" color="text">
            {detail}
          </Text>
        ) : null}
        {action && <Button variant="secondary" compact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconSource;
  /** A drawing, in place of the icon. */
  picture?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, picture, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {picture}
      {icon && (
        <View style={styles.badge}>
          <Icon icon={icon} size={36} color="accent" />
        </View>
      )}
      <Text variant="heading" level={2} center>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" center>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Leave it out where the words beside the bar say the same. */
  label?: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = 'success' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(100 * clamp(value || 0, 0, 1));
  return (
    <View
      {...(label && { accessible: true, role: 'progressbar', 'aria-label': label, 'aria-valuenow': percent })}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: colors[color] }} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.control },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: SPACE.sm },
  empty: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl, paddingHorizontal: SPACE.sm },
  badge: { padding: 18, marginBottom: SPACE.xs, borderRadius: 36, backgroundColor: colors.accentTint },
  buttons: { width: '100%', maxWidth: 360, gap: SPACE.md, marginTop: SPACE.md },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.line },
}));
