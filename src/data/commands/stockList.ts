import type { RollDraft } from '../../domain/records';
import { countOf } from '../../domain/text';
import { updateAll } from '../bulk';
import { rolls } from '../schema';
import { refuse, type Command } from '../transaction';
import { addRolls } from './rolls';
import { recountRolls, type RollCount } from './yardage';

export interface ArrivingRoll extends RollDraft {
  isOffcut: boolean;
  isArchived: boolean;
}

/** Adds a stock list's new rolls and recounts those that the loft has, as one change with one undo. */
export const takeStockList =
  (added: readonly ArrivingRoll[], counts: readonly RollCount[]): Command =>
  async (tx) => {
    if (counts.length > 0) {
      const { outOfDate } = await recountRolls(counts, 'Counted on a stock list')(tx);
      if (outOfDate.length > 0)
        refuse('Some of these rolls have just changed', { detail: 'Check the list again.' });
    }
    if (added.length === 0) return;
    const ids = await addRolls(added)(tx);
    const states = ids.flatMap((id, index) => {
      const { isOffcut = false, isArchived = false } = added[index] ?? {};
      return isOffcut || isArchived ? { id, isOffcut, archivedAt: isArchived ? tx.now : null } : [];
    });
    await updateAll(tx.db, rolls, states);
    if (counts.length > 0) tx.offerUndo(`${tx.message}, ${countOf(counts.length, 'roll')} counted`);
  };
