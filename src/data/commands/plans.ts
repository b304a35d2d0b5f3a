import { formatNeed } from '../../domain/lengths';
import { isOpen } from '../../domain/plans/pieces';
import { dropPlans } from '../settlePlans';
import { refuse, type Command } from '../transaction';
import { findPlan } from './find';

/** Its uncut panels stay on their roll, and reserve simple rows again. A part-cut plan stays as a record. */
export const deletePlan =
  (id: string): Command =>
  async (tx) => {
    const plan = await findPlan(tx, id);
    if (!isOpen(plan)) refuse('This plan is the record of a cut, and stays with its roll');
    if (plan.state === 'started')
      tx.confirm(
        'Drop the rest of this plan?',
        [
          `The ${formatNeed(plan.charged, tx.system)} that it has taken stays taken.`,
          'Its uncut panels will need new cloth.',
        ],
        'Drop the plan',
        'danger',
      );
    await dropPlans(tx.db, [id]);
    tx.offerUndo(plan.state === 'started' ? 'Plan dropped' : 'Plan deleted');
  };
