import { codeKey } from '../../domain/text';
import type { Db } from '../connection';
import { rolls } from '../schema';

/**
 * Every roll by the key of its label, with those in stock first. Archived rolls count, so that an old stock list does
 * not bring a finished roll back.
 */
export const rollsByLabel = () => async (db: Db) => {
  const { id, label, width, originalLength, remainingLength, archivedAt } = rolls;
  const found = await db
    .select({ id, label, width, originalLength, remainingLength, archivedAt })
    .from(rolls)
    .orderBy(archivedAt);
  const byLabel = new Map<string, typeof found>();
  for (const roll of found) {
    const alike = byLabel.get(codeKey(roll.label));
    if (alike) alike.push(roll);
    else byLabel.set(codeKey(roll.label), [roll]);
  }
  return byLabel;
};
