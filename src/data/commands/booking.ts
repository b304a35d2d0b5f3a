import { clothKey, costInCents } from '../../domain/cloth';
import { areaOfRectangle, NOTHING, plus, times, toSquareMm, type Length } from '../../domain/lengths';
import { clothArea } from '../../domain/shares';
import { insertAll, updateAll } from '../bulk';
import { cuts, panels, type Roll } from '../schema';
import type { Transaction } from '../transaction';
import type { FoundPanel } from './find';
import { post } from './ledger';

export const millicentsFor = ({ priceCents, priceUnit }: Roll, length: Length) =>
  Math.round(1000 * costInCents(length, priceCents ?? 0, priceUnit));

/**
 * Takes each share off the roll, adds it to its job, and marks its panel Cut. `inPlan` is given for a plan's pieces.
 * Returns the roll as it now is, and the id of each cut.
 */
export async function book(
  tx: Transaction,
  roll: Roll,
  shares: readonly { panel: FoundPanel; share: Length }[],
  inPlan?: { batchId: string; note: string | null },
) {
  const note = inPlan?.note ?? (shares.length > 1 ? `One of ${shares.length} cut together` : null);
  const posted = await post(
    tx,
    roll,
    shares.map(({ panel, share }) => ({ reason: 'Cut', change: times(share, -1), panel, note })),
  );
  const batchId = inPlan?.batchId ?? tx.newId();
  let booked = NOTHING;
  const rows = shares.map(({ panel, share }, index) => {
    // Rounding the running total, rather than each share, makes the costs add up to the batch's.
    const before = booked;
    booked = plus(booked, share);
    return {
      id: tx.newId(),
      projectId: panel.projectId,
      panelId: panel.id,
      rollId: roll.id,
      batchId,
      batchSize: shares.length,
      entryNo: posted.firstEntryNo + index,
      length: share,
      entryLength: inPlan ? share : null,
      wasteMm2: Math.round(toSquareMm(areaOfRectangle(roll.width, share) - clothArea(panel))),
      spoiled: false,
      costMillicents:
        roll.priceCents === null ? null : millicentsFor(roll, booked) - millicentsFor(roll, before),
      clothKey: clothKey(roll),
      dyeLot: roll.dyeLot,
      withinBatches: roll.withinBatches,
      cutAt: tx.now,
    };
  });
  await insertAll(tx.db, cuts, rows);
  await updateAll(
    tx.db,
    panels,
    shares.map(({ panel: { id }, share }) => ({
      id,
      status: 'Cut' as const,
      cutLength: share,
      cutAt: tx.now,
      updatedAt: tx.now,
    })),
  );
  return { roll: posted.roll, cutIds: rows.map(({ id }) => id) };
}
