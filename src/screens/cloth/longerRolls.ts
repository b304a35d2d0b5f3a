import { formatStock, lengthOf, times, type Length } from '../../domain/lengths';
import { LIMITS } from '../../domain/validation';
import { commands } from '../../stores/commands';
import type { Action } from '../../ui';
import { useLoft } from '../common/loft';
import { useRunner } from '../common/run';

const STEP = lengthOf(50, 'm');

/** The way out for a roll that is longer than the "Longest roll" setting, if there is one. */
export function useRaiseLongestRoll(length: Length): Action | undefined {
  const { longestRoll, unitSystem } = useLoft().settings;
  const { run } = useRunner();
  if (!(length > longestRoll && length <= LIMITS.longestRoll)) return undefined;
  const raised = times(STEP, Math.ceil(length / STEP));
  return {
    label: `Raise Longest roll to ${formatStock(raised, unitSystem)}`,
    onPress: () => void run(commands.changeSettings({ longestRoll: raised })),
  };
}
