import { codeKey } from '../../domain/text';
import { rolls } from '../schema';
import type { Query } from '../transaction';

/** Archived rolls count, so that an old stock list does not bring a finished roll back. */
export const takenLabels = (): Query<Set<string>> => async (db) => {
  const labels = await db.select({ label: rolls.label }).from(rolls);
  return new Set(labels.map(({ label }) => codeKey(label)));
};
