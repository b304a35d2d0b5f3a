import { delay } from 'es-toolkit/promise';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';
import { Button, type ButtonVariant } from '../Button';
import type { IconSource } from '../Icon';
import { useRequired } from '../required';
import { createExternalState, useExternalState } from '../externalState';
import { Text } from '../Text';
import { SheetFrame } from './SheetFrame';

export interface Choice<Value> {
  label: string;
  value: Value;
  /** `secondary` unless it is the only choice. */
  tone?: ButtonVariant;
  icon?: IconSource;
}

export interface Question<Value> {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
  cancelLabel?: string;
}

/** Resolves once the sheet has closed, with null if nothing was chosen. */
export type Ask = <const Value>(question: Question<Value>) => Promise<Value | null>;

interface Asked extends Question<unknown> {
  answer: (index: number | null) => void;
}

/** iOS refuses to present anything until the last thing it presented has gone. */
const CLOSING_MS = Platform.OS === 'ios' ? 80 : 0;

function createAsker() {
  const asked = createExternalState<Asked | null>(null);
  const hosts = createExternalState<{ id: string; close: () => void }[]>([]);
  const lastClosedAt = createExternalState(-Infinity);

  const drop = () => asked.get()?.answer(null);

  const ask: Ask = (question) =>
    new Promise((resolve) => {
      drop();
      const current: Asked = {
        ...question,
        answer(index) {
          if (asked.get() !== current) return;
          asked.set(null);
          const choice = index === null ? undefined : question.choices[index];
          setTimeout(() => resolve(choice ? choice.value : null), CLOSING_MS);
        },
      };
      asked.set(current);
    });

  /** iOS ignores the dismissal of a sheet whose upper one is still leaving, and it then takes every touch. */
  async function closeUpperSheets() {
    const closers = hosts.get().map(({ close }) => close);
    if (asked.get()) closers.push(drop);
    for (const close of closers.slice(1).reverse()) {
      close();
      await delay(CLOSING_MS);
    }
  }

  return { asked, hosts, lastClosedAt, ask, drop, closeUpperSheets };
}

const AskContext = createContext<ReturnType<typeof createAsker> | null>(null);

const useAsker = () => useRequired(AskContext, 'UiProvider');

export const useAsk = () => useAsker().ask;

export const useDropQuestion = () => useAsker().drop;

/** Returns a function that leaves at most one sheet open, so that its screen can then be removed. */
export const useCloseUpperSheets = () => useAsker().closeUpperSheets;

export function AskProvider({ children }: { children: ReactNode }) {
  const [asker] = useState(createAsker);
  return (
    <AskContext value={asker}>
      {children}
      <QuestionSheet />
    </AskContext>
  );
}

/** Holds a sheet back while the last one closes. One that iOS refuses stays mounted, but never shows. */
export function AfterLastSheet({ children }: { children: ReactNode }) {
  const { lastClosedAt } = useAsker();
  const [clear, setClear] = useState(CLOSING_MS === 0);
  // Not while rendering: the last sheet may leave in the very commit that brings this one.
  useLayoutEffect(() => {
    const wait = lastClosedAt.get() + CLOSING_MS - performance.now();
    const timer = wait > 0 ? setTimeout(() => setClear(true), wait) : undefined;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- with nothing to wait for, no frame is lost
    if (wait <= 0) setClear(true);
    return () => {
      clearTimeout(timer);
      lastClosedAt.set(performance.now());
    };
  }, [lastClosedAt]);
  return clear ? children : null;
}

/** Each open sheet hosts its own questions, because iOS shows a second sheet only from inside the first. */
export function useAskHost(onClose: () => void) {
  const { hosts, asked } = useAsker();
  const id = useId();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    hosts.set([...hosts.get(), { id, close: () => close() }]);
    return () => hosts.set(hosts.get().filter((host) => host.id !== id));
  }, [hosts, id]);
  const underSheet = useSyncExternalStore(hosts.subscribe, () =>
    hosts
      .get()
      .slice(0, -1)
      .some((host) => host.id === id),
  );
  const covered = useExternalState(asked) !== null || underSheet;
  return { covered, questions: <QuestionSheet host={id} /> };
}

function QuestionSheet({ host }: { host?: string }) {
  const { asked, hosts } = useAsker();
  const question = useExternalState(asked);
  const topHost = useExternalState(hosts).at(-1)?.id;
  if (!question || host !== topHost) return null;

  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  return (
    <AfterLastSheet>
      <SheetFrame title={title} typing={false} onClose={() => answer(null)}>
        {message ? <Text>{message}</Text> : null}
        {choices.map(({ label, tone, icon }, index) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant={tone ?? (choices.length === 1 ? 'primary' : 'secondary')}
            onPress={() => answer(index)}
          />
        ))}
        <Button variant="quiet" label={cancelLabel} onPress={() => answer(null)} />
      </SheetFrame>
    </AfterLastSheet>
  );
}
