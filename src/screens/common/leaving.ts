import {
  useNavigation,
  usePreventRemove,
  useRoutePath,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { restoreAddress } from '../../platform/address';
import { askBeforeClosing } from '../../platform/closing';
import { useAsk, type Ask } from '../../ui';

export const askToDiscard = async (ask: Ask) =>
  (await ask({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    choices: [{ label: 'Discard', value: true, tone: 'danger' }],
    cancelLabel: 'Keep editing',
  })) ?? false;

/** Returns a function that asks about a move that was held back, and then makes it or stays. */
function useAskToLeave(onDiscard?: () => void) {
  const [navigation, path, ask] = [useNavigation(), useRoutePath(), useAsk()];
  return async (move: NavigationAction) => {
    if (await askToDiscard(ask)) {
      onDiscard?.();
      navigation.dispatch(move);
    } else if (path && navigation.isFocused()) restoreAddress(path);
  };
}

/** Asks before a screen with unsaved work is left. Returns `leave`, for moving on once the work is saved. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const askToLeave = useAskToLeave(onDiscard);
  const allowed = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else void askToLeave(data.action);
  });
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
  return (navigate: () => void) => {
    allowed.current = true;
    navigate();
  };
}

/** The same for a sheet, whose screen only a link or the browser's Back can leave. Returns a way to stand down. */
export function useSheetGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const askToLeave = useEffectEvent(useAskToLeave());
  const guarding = useRef(true);
  useEffect(() => {
    if (!unsaved) return;
    const stopClosing = askBeforeClosing();
    const stopLeaving = navigation.addListener('beforeRemove', (event) => {
      if (!guarding.current) return;
      event.preventDefault();
      void askToLeave(event.data.action);
    });
    return () => {
      stopClosing();
      stopLeaving();
    };
  }, [unsaved, navigation]);
  return () => void (guarding.current = false);
}
