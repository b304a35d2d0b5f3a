import { codeKey } from '../../domain/text';
import type { Db } from '../connection';
import { rolls } from '../schema';

/** Archived rolls count, so that an old stock list does not bring a finished roll back. */
export const takenLabels = () => async (db: Db) => {
  const labels = await db.select({ label: rolls.label }).from(rolls);
  return new Set(labels.map(({ label }) => codeKey(label)));
};
