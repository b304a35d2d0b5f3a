import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askBeforeClosing } from '../../platform/closing';
import { useAsk, type Ask } from '../../ui';

export const askToDiscard = async (ask: Ask) =>
  (await ask({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    choices: [{ label: 'Discard', value: true, tone: 'danger' }],
    cancelLabel: 'Keep editing',
  })) ?? false;

/** Asks before a screen with unsaved work is left. Returns `leave`, for moving on once the work is saved. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const ask = useAsk();
  const allowed = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    const go = () => navigation.dispatch(data.action);
    if (allowed.current) go();
    else void askToDiscard(ask).then((discard) => discard && go());
  });
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
  return (navigate: () => void) => {
    allowed.current = true;
    navigate();
  };
}

/** The same for a sheet, whose screen only the browser's Back can leave. Returns a way to stand down. */
export function useSheetGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const ask = useAsk();
  const guarding = useRef(true);
  useEffect(() => {
    if (!unsaved) return;
    const stopClosing = askBeforeClosing();
    const stopLeaving = navigation.addListener('beforeRemove', (event) => {
      if (!guarding.current) return;
      event.preventDefault();
      void askToDiscard(ask).then((discard) => discard && navigation.dispatch(event.data.action));
    });
    return () => {
      stopClosing();
      stopLeaving();
    };
  }, [unsaved, navigation, ask]);
  return () => void (guarding.current = false);
}
