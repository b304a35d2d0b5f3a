import type { LastBackup } from '../queries/backup';
import { backupState } from '../schema';
import type { Command } from '../transaction';

export const noteBackup =
  (state: LastBackup): Command =>
  async ({ db }) => {
    await db.update(backupState).set(state);
  };
