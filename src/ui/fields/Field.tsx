import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { announce, fieldProps } from '../../platform/surface';
import { Button, type Action } from '../Button';
import { useMistake } from '../layout/mistakes';
import { Text } from '../Text';
import { makeStyles, RADIUS, SIZE, SPACE } from '../theme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Ways out of the error, shown with it. */
  fix?: Action | Action[];
}

interface FrameProps extends FieldProps {
  hideLabel?: boolean;
  messageId?: string;
  /** Keeps a line for the message, so that one which comes while typing moves nothing. */
  keepLine?: boolean;
  children: ReactNode;
}

/** The label above a control, and its error or hint beneath. */
export function Field({ label, error, hint, fix, hideLabel, messageId, keepLine, children }: FrameProps) {
  const styles = useStyles();
  const field = useMistake(!!error);
  useEffect(() => {
    if (error) announce(`${label}: ${error}`);
  }, [label, error]);
  return (
    <View ref={field} style={styles.field} {...fieldProps}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text key="error" id={messageId} role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      ) : hint || keepLine ? (
        <Text id={messageId} variant="detail" aria-hidden={!hint}>
          {hint || '\u00a0'}
        </Text>
      ) : null}
      {error && fix ? (
        <View style={styles.fixes}>
          {[fix].flat().map((action) => (
            <Button key={action.label} variant="secondary" compact style={styles.fix} {...action} />
          ))}
        </View>
      ) : null}
    </View>
  );
}

interface BoxProps {
  focused?: boolean;
  invalid?: boolean;
  locked?: boolean;
  children: ReactNode;
}

export function Box({ focused, invalid, locked, children }: BoxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, locked && styles.locked]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: SPACE.xs },
  fixes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  fix: { flexShrink: 1 },
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.edge,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1.5px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  locked: { borderColor: colors.line, backgroundColor: colors.sunken },
}));
