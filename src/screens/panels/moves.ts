import { useCallback } from 'react';
import type { Move } from '../../domain/moves';
import { feelCut } from '../../platform/haptics';
import { commands } from '../../stores/commands';
import { useRunner } from '../common/run';
import { useGo } from '../routes';

/** Moves panels one step, and resolves to whether they moved. */
export function useMovePanels() {
  const [go, { run }] = [useGo(), useRunner()];
  return useCallback(
    async (ids: readonly string[], { from, to }: Move) => {
      if (to === 'Marked') return !!(await run(commands.revertCuts(ids)));
      if (from !== 'Marked') return !!(await run(commands.setSewn(ids, to === 'Sewn')));
      const done = await run(commands.cutPanels(ids));
      if (done?.value === 'split') go.navigate('SplitPanel', { id: ids[0] ?? '' });
      else if (done) feelCut();
      return done?.value === 'cut';
    },
    [go, run],
  );
}
