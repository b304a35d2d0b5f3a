import { eq } from 'drizzle-orm';
import { flawsIn } from '../../domain/flaws';
import { formatSize, formatSizes, minus, type Length } from '../../domain/lengths';
import { tidyLine } from '../../domain/text';
import { offcutProblems } from '../../domain/validation';
import { insertAll } from '../bulk';
import { flawsFrom } from '../queries/flaws';
import { freeLabel } from '../queries/offcuts';
import { flaws, plans, rolls, type Roll } from '../schema';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import { findRoll } from './find';
import { confirmSlivers } from './ledger';
import { checkedRoll, newRoll } from './rolls';
import { checkWaste } from './waste';
import { takeOff } from './yardage';

export interface OffcutDraft {
  label: string;
  width: Length;
  length: Length;
  /** The cut whose waste it is. Null takes it off the roll. */
  batchId: string | null;
}

/** An offcut that has just come off the roll takes the flaws in its length with it. */
async function handOnFlaws(
  tx: Transaction,
  roll: Roll,
  offcut: Pick<Roll, 'id' | 'width' | 'originalLength'>,
) {
  const onward = await flawsFrom(tx.db, {
    rollId: roll.id,
    start: minus(roll.freeEnd, offcut.originalLength),
  });
  const inside = flawsIn(onward, offcut.originalLength).filter(({ across }) => across < offcut.width);
  await insertAll(
    tx.db,
    flaws,
    inside.map((flaw) => ({ ...flaw, id: tx.newId(), rollId: offcut.id })),
  );
}

/** A label that another roll has is numbered. Returns the offcut's id. */
export const keepOffcut =
  (rollId: string, draft: OffcutDraft): Command<string> =>
  async (tx) => {
    const parent = await findRoll(tx, rollId);
    const { width, length, batchId } = draft;
    refuseProblems(offcutProblems(draft, tx.system));
    const label = await freeLabel(tidyLine(draft.label))(tx.db);
    // Waste has been charged to its job already.
    const priceCents = batchId && parent.priceCents !== null ? 0 : parent.priceCents;
    const lengths = { originalLength: length, remainingLength: length };
    const offcut = newRoll(tx, checkedRoll(tx, { ...parent, label, width, priceCents, ...lengths }));
    if (width > parent.width)
      refuse(`${parent.label} is only ${formatSize(parent.width, tx.system, 'down')} wide`, {
        field: 'width',
      });

    const fromCutId = batchId && (await checkWaste(tx, parent, batchId, draft));
    if (batchId) confirmSlivers(tx, length);
    const after = batchId ? null : await takeOff(tx, parent, length, `Kept as offcut ${offcut.label}`);
    if (batchId) await tx.db.update(plans).set({ workedAt: tx.now }).where(eq(plans.batchId, batchId));
    await tx.db.insert(rolls).values({
      ...offcut,
      isOffcut: true,
      parentRollId: rollId,
      parentLabel: parent.label,
      fromCutId,
      withinBatches: batchId ? [...(parent.withinBatches ?? []), batchId] : parent.withinBatches,
    });
    if (after) await handOnFlaws(tx, after, offcut);
    tx.offerUndo(`${offcut.label} kept, ${formatSizes(width, length, tx.system)}`);
    return offcut.id;
  };
