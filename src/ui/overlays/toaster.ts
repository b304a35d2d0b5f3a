import { announce } from '../../platform/surface';
import type { Action } from '../Button';
import { createExternalState } from '../externalState';
import type { Tone } from '../theme';

interface Words {
  message: string;
  detail?: string;
  tone?: Tone;
}

export interface Toast extends Words {
  action?: Action;
}

export interface UndoOffer extends Words {
  /** Resolves to false if the write failed, and the offer should stand. */
  undo: () => Promise<boolean>;
}

/** Long enough to put the shears down and reach for Undo. */
const LONG_MS = 12_000;
const SHORT_MS = 5000;

const speak = ({ message, detail }: Words) => announce([message, detail].filter(Boolean).join('. '));

/** One message at a time, and apart from it each offer of Undo, which nothing later displaces. */
export function createToaster() {
  const toast = createExternalState<Toast | null>(null);
  /** Oldest first. */
  const offers = createExternalState<readonly UndoOffer[]>([]);
  const pauses = createExternalState(0);
  let toastTimer: ReturnType<typeof setTimeout> | undefined;
  /** An offer has no timer while its undo is running. */
  const offerTimers = new Map<UndoOffer, ReturnType<typeof setTimeout>>();

  function dismissToast() {
    clearTimeout(toastTimer);
    toast.set(null);
  }

  function show(next: Toast) {
    clearTimeout(toastTimer);
    toastTimer = setTimeout(
      dismissToast,
      next.action || next.detail || next.tone === 'danger' ? LONG_MS : SHORT_MS,
    );
    toast.set(next);
    speak(next);
  }

  function stopTimer(offer: UndoOffer): boolean {
    clearTimeout(offerTimers.get(offer));
    return offerTimers.delete(offer);
  }

  function startTimer(offer: UndoOffer) {
    offerTimers.set(
      offer,
      setTimeout(() => withdraw(offer), LONG_MS),
    );
  }

  function withdraw(offer: UndoOffer) {
    stopTimer(offer);
    offers.set(offers.get().filter((other) => other !== offer));
  }

  function offerUndo(offer: UndoOffer) {
    dismissToast();
    offers.set([...offers.get(), offer]);
    startTimer(offer);
    speak(offer);
  }

  async function accept(offer: UndoOffer) {
    // A second tap can land while the first is at work.
    if (!stopTimer(offer)) return;
    if (await offer.undo()) withdraw(offer);
    else startTimer(offer);
  }

  /** Until a command has ended, a tap on Undo would be meant for it, and would undo the one before. */
  function pauseUndo<Value>(work: Promise<Value>): Promise<Value> {
    pauses.set(pauses.get() + 1);
    return work.finally(() => pauses.set(pauses.get() - 1));
  }

  /** Gives the person the whole time again, to read the list. */
  const prolongOffers = () => offers.get().filter(stopTimer).forEach(startTimer);

  const withdrawOffers = () => offers.get().forEach(withdraw);

  function dismiss() {
    dismissToast();
    withdrawOffers();
  }

  return {
    toast,
    offers,
    pauses,
    pauseUndo,
    show,
    dismissToast,
    offerUndo,
    accept,
    prolongOffers,
    withdrawOffers,
    dismiss,
  };
}

export type Toaster = ReturnType<typeof createToaster>;
