import { backupState } from '../schema';
import type { Query } from '../transaction';

export type LastBackup = Pick<typeof backupState.$inferSelect, 'backedUpAt' | 'changedAt'>;

export const lastBackup = (): Query<LastBackup> => async (db) => {
  const [state] = await db.select().from(backupState);
  return { backedUpAt: state?.backedUpAt ?? null, changedAt: state?.changedAt ?? null };
};
