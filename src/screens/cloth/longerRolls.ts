import { formatStock } from '../../domain/lengths';
import { LIMITS } from '../../domain/validation';
import type { Action } from '../../ui';
import { useLoft } from '../common/loft';
import { useRunner } from '../common/run';

const STEP_MM = 50_000;

/** The way out for a roll that is longer than the "Longest roll" setting, if there is one. */
export function useRaiseLongestRoll(lengthMm: number): Action | undefined {
  const { longestRollMm, unitSystem } = useLoft().settings;
  const { run } = useRunner();
  if (!(lengthMm > longestRollMm && lengthMm <= LIMITS.longestRollMm)) return undefined;
  const raisedMm = Math.ceil(lengthMm / STEP_MM) * STEP_MM;
  return {
    label: `Raise Longest roll to ${formatStock(raisedMm, unitSystem)}`,
    onPress: () => void run('changeSettings', { longestRollMm: raisedMm }),
  };
}
