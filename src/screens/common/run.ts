import { useMemo } from 'react';
import { questionKey, SAVE_FAILED, type Done, type Refused } from '../../domain/outcome';
import { feelRefusal } from '../../platform/haptics';
import type { Attempt, CommandArguments, CommandName, Loft } from '../../stores/loft';
import { useAsk, useTapGuard, useToast, type Ask } from '../../ui';
import { useLoft } from './loft';

function createRunner(loft: Loft, ask: Ask, toast: ReturnType<typeof useToast>, guardTaps: () => void) {
  function showProblem({ message, detail }: Refused) {
    toast.show({ message, detail, tone: 'danger' });
  }

  function showDone({ message, warnings, undoToken }: Done<unknown>) {
    const [first, ...rest] = message ? [message, ...warnings] : warnings;
    if (!first) return;
    toast.show({
      message: first,
      detail: rest.join('\n'),
      tone: warnings.length ? 'warning' : 'neutral',
      action: undoToken ? { label: 'Undo', onPress: () => void run('undo', undoToken) } : undefined,
    });
  }

  /** Puts the command's questions to the person. Resolves to null unless the change was made. */
  async function perform<Value>(
    attempt: Attempt<Value>,
    onProblem = showProblem,
  ): Promise<Done<Value> | null> {
    const answers: Record<string, string> = {};
    for (;;) {
      guardTaps();
      const outcome = await attempt(answers).catch((): Refused => ({
        kind: 'refused',
        message: SAVE_FAILED,
      }));
      guardTaps();
      if (outcome.kind === 'done') {
        showDone(outcome);
        return outcome;
      }
      if (outcome.kind === 'refused') {
        feelRefusal();
        onProblem(outcome);
        return null;
      }
      const answer = await ask(outcome.question);
      if (answer === null) return null;
      answers[questionKey(outcome.question)] = answer;
    }
  }

  let running = false;

  /** For a button: a second press does nothing while the first is at work. */
  async function run<Name extends CommandName>(name: Name, ...args: CommandArguments<Name>) {
    if (running) return null;
    running = true;
    try {
      return await perform(loft.attempt(name, ...args));
    } finally {
      running = false;
    }
  }

  return { run, perform };
}

/** Runs commands for a screen, and tells the person how they went. */
export function useRunner() {
  const [loft, ask, toast, guardTaps] = [useLoft(), useAsk(), useToast(), useTapGuard()];
  return useMemo(() => createRunner(loft, ask, toast, guardTaps), [loft, ask, toast, guardTaps]);
}
