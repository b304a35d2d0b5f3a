import { useCallback } from 'react';
import type { Move } from '../../domain/moves';
import { feelCut } from '../../platform/haptics';
import { commands } from '../../stores/commands';
import { useRunner } from '../common/run';

/** Moves panels one step, and resolves to whether they moved. */
export function useMovePanels() {
  const { run } = useRunner();
  return useCallback(
    async (ids: readonly string[], { from, to }: Move) => {
      if (to === 'Marked') return !!(await run(commands.revertCuts(ids)));
      if (from !== 'Marked') return !!(await run(commands.setSewn(ids, to === 'Sewn')));
      const done = await run(commands.cutPanels(ids));
      if (done) feelCut();
      return !!done;
    },
    [run],
  );
}
