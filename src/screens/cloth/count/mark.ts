import type { RollCount } from '../../../data/commands/yardage';
import type { RollToCount } from '../../../data/queries/count';
import type { Length } from '../../../domain/lengths';

/** One roll's count, until it is saved. */
export interface Mark extends RollCount {
  onRecord: Length;
  /** The roll's latest recount when it was marked. */
  countedAtEntry: RollToCount['countedAtEntry'];
}

export const markOf = (roll: RollToCount, length = roll.remainingLength, raiseOriginal = false): Mark => ({
  rollId: roll.id,
  length,
  raiseOriginal,
  onRecord: roll.remainingLength,
  countedAtEntry: roll.countedAtEntry,
});
