import { eq } from 'drizzle-orm';
import { plans } from '../schema';
import { refuse, type Command } from '../transaction';

/** Its panels stay on their roll, and reserve simple rows again. */
export const deletePlan =
  (id: string): Command =>
  async (tx) => {
    const deleted = await tx.db.delete(plans).where(eq(plans.id, id)).returning({ id: plans.id });
    if (!deleted.length) refuse('That plan has been cut or deleted');
    tx.offerUndo('Plan deleted');
  };
