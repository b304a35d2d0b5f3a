import type { RollCount } from '../../../data/commands/yardage';
import type { Roll } from '../../../data/schema';
import type { Length } from '../../../domain/lengths';

/** One roll's count, until it is saved. */
export interface Mark extends RollCount {
  onRecord: Length;
}

export const markOf = (roll: Roll, length = roll.remainingLength, raiseOriginal = false): Mark => ({
  rollId: roll.id,
  length,
  raiseOriginal,
  onRecord: roll.remainingLength,
});
