import { createContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { announce } from '../../platform/surface';
import { IconButton, type Action } from '../Button';
import { useRequired } from '../required';
import { createSlot, useSlot } from '../slot';
import { Text } from '../Text';
import { FLOATING, makeStyles, RADIUS, SIZE, SPACE, TONES, useTheme, type Tone } from '../theme';
import { Touch } from '../Touch';

export interface Toast {
  message: string;
  detail?: string;
  tone?: Tone;
  action?: Action;
}

/** Long enough to put the shears down and reach for Undo. */
const staysMs = ({ action, detail, tone }: Toast) => (action || detail || tone === 'danger' ? 12_000 : 5000);

function createToaster() {
  const slot = createSlot<Toast | null>(null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismiss() {
    clearTimeout(timer);
    slot.set(null);
  }

  function show(toast: Toast) {
    clearTimeout(timer);
    timer = setTimeout(dismiss, staysMs(toast));
    slot.set(toast);
    announce([toast.message, toast.detail].filter(Boolean).join('. '));
  }

  return { slot, show, dismiss };
}

const ToastContext = createContext<ReturnType<typeof createToaster> | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toaster] = useState(createToaster);
  useEffect(() => toaster.dismiss, [toaster]);
  return <ToastContext value={toaster}>{children}</ToastContext>;
}

const useToaster = () => useRequired(ToastContext, 'UiProvider');

export const useToast: () => { show: (toast: Toast) => void; dismiss: () => void } = useToaster;

/** The live region is there before its message, or screen readers would miss the change. */
export function ToastSlot() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { slot, dismiss } = useToaster();
  const toast = useSlot(slot);

  function act() {
    // A second tap can land before the toast has gone.
    if (slot.get() !== toast) return;
    dismiss();
    toast?.action?.onPress();
  }

  return (
    <View role="status" aria-live="polite" style={styles.slot}>
      {toast && (
        <View style={[styles.toast, { backgroundColor: colors[TONES[toast.tone ?? 'neutral'].ink] }]}>
          <View style={styles.body}>
            <View style={styles.words}>
              <Text variant="label" color="onFill">
                {toast.message}
              </Text>
              {toast.detail ? (
                <Text variant="detail" color="onFill">
                  {toast.detail}
                </Text>
              ) : null}
            </View>
            {toast.action && (
              <Touch filled onPress={act} style={styles.action}>
                <Text variant="label" color="onFill">
                  {toast.action.label}
                </Text>
              </Touch>
            )}
          </View>
          <IconButton icon="close" label="Dismiss" color="onFill" onPress={dismiss} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slot: { alignSelf: 'stretch' },
  toast: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  action: {
    minHeight: SIZE.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.onFill,
    borderRadius: RADIUS.control,
  },
}));
