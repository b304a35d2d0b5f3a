import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, type Action } from '../Button';
import { Icon } from '../Icon';
import { useRequired } from '../required';
import { useExternalState } from '../externalState';
import { Text } from '../Text';
import { makeStyles, RADIUS, SIZE, SPACE, TONES, useFills, type Tone } from '../theme';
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

interface BarProps {
  tone?: Tone;
  /** Leaves its end free for the add button, which keeps its place. */
  besideAdd?: boolean;
  children: ReactNode;
}

function Bar({ tone = 'neutral', besideAdd, children }: BarProps) {
  const styles = useStyles();
  const fill = useFills()[TONES[tone].ink];
  return <View style={[styles.bar, fill, besideAdd && styles.besideAdd]}>{children}</View>;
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

function Message({ toast, besideAdd }: { toast: Toast; besideAdd?: boolean }) {
  const toaster = useToaster();

  function act() {
    // A second tap can land before the toast has gone.
    if (toaster.toast.get() !== toast) return;
    toaster.dismissToast();
    toast.action?.onPress();
  }

  const action = toast.action && { label: toast.action.label, onPress: act };
  return (
    <Bar tone={toast.tone} besideAdd={besideAdd}>
      <Line {...toast} action={action} onDismiss={toaster.dismissToast} />
    </Bar>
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

/** The screen that each toast belongs to. */
const homes = new WeakMap<Toast | UndoOffer, string>();

/** A toast stays on the screen where its command ended: for a form, the one that Save goes back to. */
function useOwnToasts(toaster: Toaster) {
  const [screen, navigation] = [useContext(NavigationRouteContext)?.key ?? '', useContext(NavigationContext)];
  const [toast, offers] = [useExternalState(toaster.toast), useExternalState(toaster.offers)];
  useEffect(() => {
    const homeless = [toast, ...offers].filter((words) => !!words).filter((words) => !homes.has(words));
    if (!homeless.length) return;
    // By the next task, a screen that leaves on its command's success has done so.
    const timer = setTimeout(() => {
      if (navigation?.isFocused() ?? true) for (const words of homeless) homes.set(words, screen);
    });
    return () => clearTimeout(timer);
  }, [toast, offers, screen, navigation]);
  const isOwn = (words: Toast | UndoOffer) => (homes.get(words) ?? screen) === screen;
  // An Undo from another screen is still listed behind one of this screen's.
  return [toast && isOwn(toast) ? toast : null, offers.slice(0, offers.findLastIndex(isOwn) + 1)] as const;
}

/** The live region is there before its message, or screen readers would miss the change. */
export function Toasts({ besideAdd }: { besideAdd?: boolean }) {
  const styles = useStyles();
  const toaster = useToaster();
  const [toast, offers] = useOwnToasts(toaster);
  const disabled = useExternalState(toaster.pauses) > 0;
  const newest = offers.at(-1);
  return (
    <View role="status" aria-live="polite" style={styles.region}>
      {toast && <Message toast={toast} besideAdd={besideAdd && !newest} />}
      {newest && (
        <Bar tone={newest.tone} besideAdd={besideAdd}>
          {offers.length > 1 && <EarlierOffers offers={offers.slice(0, -1)} disabled={disabled} />}
          <Line
            {...newest}
            action={{ label: 'Undo', disabled, onPress: () => toaster.accept(newest) }}
            // With one cross on show, a tap meant for the message cannot throw an Undo away.
            onDismiss={toast ? undefined : toaster.withdrawOffers}
          />
        </Bar>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  region: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: { justifyContent: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm, paddingLeft: SPACE.lg },
  besideAdd: { minHeight: SIZE.add + 2 * SPACE.md, paddingRight: SIZE.add + SPACE.lg },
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
