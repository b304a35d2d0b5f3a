import { and, eq } from 'drizzle-orm';
import { describeDistance, type Flaw } from '../../domain/flaws';
import { plus } from '../../domain/lengths';
import { tidyLine } from '../../domain/text';
import { flawProblems } from '../../domain/validation';
import { flaws, plans } from '../schema';
import { IS_OPEN, settlePlans } from '../settlePlans';
import { refuse, refuseProblems, type Command } from '../transaction';
import { findRoll } from './find';

/** The draft's `along` is from the roll's free end as it now is. */
export const addFlaw =
  (rollId: string, draft: Flaw & { note: string | null }): Command =>
  async (tx) => {
    const roll = await findRoll(tx, rollId);
    const { along, length, across, width } = draft;
    const note = tidyLine(draft.note ?? '') || null;
    refuseProblems(flawProblems({ ...draft, note }, roll, tx.system));
    const countCuttable = () =>
      tx.db.$count(plans, and(eq(plans.rollId, rollId), IS_OPEN, eq(plans.stale, false)));
    const before = await countCuttable();
    await tx.db
      .insert(flaws)
      .values({ id: tx.newId(), rollId, along: plus(roll.freeEnd, along), length, across, width, note });
    await settlePlans(tx.db);
    if ((await countCuttable()) < before)
      tx.warnings.push('It lies under a planned piece, so that plan is out of date');
    tx.offerUndo(`Flaw marked ${describeDistance(draft, tx.system).toLowerCase()}`);
  };

export const removeFlaw =
  (id: string): Command =>
  async (tx) => {
    const removed = await tx.db.delete(flaws).where(eq(flaws.id, id)).returning({ id: flaws.id });
    if (!removed.length) refuse('That flaw has been removed');
    tx.offerUndo('Flaw removed');
  };
