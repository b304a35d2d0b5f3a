import { createContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, type Action } from '../Button';
import { Icon } from '../Icon';
import { useRequired } from '../required';
import { useExternalState } from '../externalState';
import { Text } from '../Text';
import { FLOATING, makeStyles, RADIUS, SIZE, SPACE, TONES, useTheme, type Tone } from '../theme';
import { Touch } from '../Touch';
import { createToaster, type Toast, type Toaster, type UndoOffer } from './toaster';

/** More rows than this would not fit a small phone. The list shows the oldest, which run out first. */
const MOST_LISTED = 4;

const ToastContext = createContext<Toaster | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toaster] = useState(createToaster);
  useEffect(() => toaster.dismiss, [toaster]);
  return <ToastContext value={toaster}>{children}</ToastContext>;
}

const useToaster = () => useRequired(ToastContext, 'UiProvider');

export const useToast: () => Pick<
  Toaster,
  'show' | 'offerUndo' | 'pauseUndo' | 'withdrawOffers' | 'dismiss'
> = useToaster;

function Card({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors[TONES[tone].ink] }]}>{children}</View>;
}

interface LineProps extends Pick<Toast, 'message' | 'detail'> {
  action?: Action & { name?: string; disabled?: boolean };
  onDismiss?: () => void;
}

function Line({ message, detail, action, onDismiss }: LineProps) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="label" color="onFill">
            {message}
          </Text>
          {detail ? (
            <Text variant="detail" color="onFill">
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touch
            filled
            aria-label={action.name}
            disabled={action.disabled}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="label" color="onFill">
              {action.label}
            </Text>
          </Touch>
        )}
      </View>
      <View style={styles.corner}>
        {onDismiss && <IconButton icon="close" label="Dismiss" color="onFill" onPress={onDismiss} />}
      </View>
    </View>
  );
}

function Message({ toast }: { toast: Toast }) {
  const toaster = useToaster();

  function act() {
    // A second tap can land before the toast has gone.
    if (toaster.toast.get() !== toast) return;
    toaster.dismissToast();
    toast.action?.onPress();
  }

  const action = toast.action && { label: toast.action.label, onPress: act };
  return (
    <Card tone={toast.tone}>
      <Line {...toast} action={action} onDismiss={toaster.dismissToast} />
    </Card>
  );
}

function EarlierOffers({ offers, disabled }: { offers: readonly UndoOffer[]; disabled: boolean }) {
  const styles = useStyles();
  const { accept, prolongOffers } = useToaster();
  const [listed, setListed] = useState(false);

  function list() {
    prolongOffers();
    setListed(true);
  }

  if (listed)
    return offers
      .slice(0, MOST_LISTED)
      .map((offer, index) => (
        <Line
          key={index}
          message={offer.message}
          action={{ label: 'Undo', name: `Undo: ${offer.message}`, disabled, onPress: () => accept(offer) }}
        />
      ));
  return (
    <Touch filled onPress={list} style={styles.earlier}>
      <Icon icon="up" size={20} color="onFill" />
      <Text variant="detail" color="onFill">
        {`${offers.length} earlier`}
      </Text>
    </Touch>
  );
}

/** The live region is there before its message, or screen readers would miss the change. */
export function Toasts() {
  const styles = useStyles();
  const toaster = useToaster();
  const [toast, offers] = [useExternalState(toaster.toast), useExternalState(toaster.offers)];
  const disabled = useExternalState(toaster.pauses) > 0;
  const newest = offers.at(-1);
  return (
    <View role="status" aria-live="polite" style={styles.region}>
      {toast && <Message toast={toast} />}
      {newest && (
        <Card tone={newest.tone}>
          {offers.length > 1 && <EarlierOffers offers={offers.slice(0, -1)} disabled={disabled} />}
          <Line
            {...newest}
            action={{ label: 'Undo', disabled, onPress: () => toaster.accept(newest) }}
            // With one cross on show, a tap meant for the message cannot throw an Undo away.
            onDismiss={toast ? undefined : toaster.withdrawOffers}
          />
        </Card>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  region: { alignSelf: 'stretch', gap: SPACE.sm },
  card: {
    ...FLOATING,
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  corner: { width: SIZE.target },
  action: {
    minHeight: SIZE.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.onFill,
    borderRadius: RADIUS.control,
  },
  earlier: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginVertical: -SPACE.sm,
  },
}));
