import { currencyProblem } from '../../domain/currency';
import type { Settings } from '../../domain/records';
import { settingsProblems } from '../../domain/validation';
import { settings } from '../schema';
import { refuseProblems, type Command } from '../transaction';

export const changeSettings =
  (changes: Partial<Settings>): Command =>
  async (tx) => {
    const chosen = { ...tx.settings, ...changes };
    refuseProblems({ ...settingsProblems(chosen), currency: currencyProblem(changes.currency ?? '') });
    await tx.db.update(settings).set(changes);
    tx.settings = chosen;
  };
