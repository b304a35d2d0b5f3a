import { useMemo } from 'react';
import { questionKey, type Done, type Refused } from '../../domain/outcome';
import { feelRefusal } from '../../platform/haptics';
import { commands, type Command } from '../../stores/commands';
import { explainFailure, type Loft } from '../../stores/loft';
import { useAsk, useTapGuard, useToast, type Ask } from '../../ui';
import { useLoft } from './loft';

/** A stocktake may leave dozens of jobs short, and its toast must not fill the screen. */
const MOST_LINES = 4;

function createRunner(
  loft: Loft,
  ask: Ask,
  toast: ReturnType<typeof useToast>,
  guardTaps: ReturnType<typeof useTapGuard>,
) {
  function showProblem({ message, detail }: Refused) {
    toast.show({ message, detail, tone: 'danger' });
  }

  function showDone({ message, warnings, undoToken }: Done<unknown>) {
    const [first, ...rest] = message ? [message, ...warnings] : warnings;
    if (!first) return;
    const words = {
      message: first,
      detail: (rest.length > MOST_LINES
        ? [...rest.slice(0, MOST_LINES - 1), `And ${rest.length - MOST_LINES + 1} more`]
        : rest
      ).join('\n'),
      tone: warnings.length ? 'warning' : 'neutral',
    } as const;
    if (!undoToken) return toast.show(words);
    const undo = async () => (await carryOut(commands.undo(undoToken), showProblem)) !== 'failed';
    toast.offerUndo({ ...words, undo });
  }

  /** Puts the command's questions to the person, and tells them how it ended. */
  async function carryOut<Value>(command: Command<Value>, onProblem: typeof showProblem) {
    const answers: Record<string, string> = {};
    for (;;) {
      let failed = false;
      const outcome = await guardTaps(loft.run(command, answers)).catch((error: unknown) => {
        failed = true;
        return explainFailure(error);
      });
      if (outcome.kind === 'done') {
        showDone(outcome);
        return outcome;
      }
      if (outcome.kind === 'refused') {
        feelRefusal();
        onProblem(outcome);
        return failed ? 'failed' : 'refused';
      }
      const answer = await ask(outcome.question);
      if (answer === null) return 'cancelled';
      answers[questionKey(outcome.question)] = answer;
    }
  }

  let running = false;

  /** Resolves to null unless the change was made. A second press does nothing while the first is at work. */
  async function run<Value>(command: Command<Value>, onProblem = showProblem): Promise<Done<Value> | null> {
    if (running) return null;
    running = true;
    const ending = await toast.pauseUndo(carryOut(command, onProblem)).finally(() => (running = false));
    return typeof ending === 'string' ? null : ending;
  }

  return { run };
}

/** Runs commands for a screen, and tells the person how they went. */
export function useRunner() {
  const [loft, ask, toast, guardTaps] = [useLoft(), useAsk(), useToast(), useTapGuard()];
  return useMemo(() => createRunner(loft, ask, toast, guardTaps), [loft, ask, toast, guardTaps]);
}
