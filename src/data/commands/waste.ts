import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { flawsIn, outlineOfFlaw } from '../../domain/flaws';
import { areaOfRectangle, formatArea, formatSize, squareMm, toSquareMm } from '../../domain/lengths';
import { hasAreaFor, wasteHolds, type Size } from '../../domain/waste';
import type { Outline } from '../../geometry';
import { flawsFrom } from '../queries/flaws';
import { layoutCut, offcutsFrom, recentWaste } from '../queries/offcuts';
import { cuts, plans, rolls, type Roll } from '../schema';
import { Halt, refuse, type Transaction } from '../transaction';

/**
 * Refuses an offcut that the cut cannot have left. A plan's waste is known, and any other cut is judged by its length
 * and area. Returns the id of the cut that the offcut is recorded against.
 */
export async function checkWaste(tx: Transaction, roll: Roll, batchId: string, draft: Size, ownId?: string) {
  const [waste] = await recentWaste(roll.id, batchId)(tx.db);
  if (!waste) refuse('That cut has been reverted', { field: 'batchId' });
  const [plan] = await tx.db.select().from(plans).where(eq(plans.batchId, batchId));
  if (plan?.state === 'started' && !plan.stale && !ownId)
    refuse('Finish cutting that plan first, or drop the rest', { field: 'batchId' });
  const length = plan?.charged ?? waste.length;
  if (draft.length > length)
    refuse(`That cut was only ${formatSize(length, tx.system, 'down')} long`, { field: 'length' });

  const earlier = (await offcutsFrom(tx.db, [batchId])).filter(({ id }) => id !== ownId);
  const pieces = plan && (await layoutCut(tx.db, plan));
  if (plan && pieces) {
    // A spoiled piece is waste too.
    const outlines = pieces.filter(({ state }) => state !== 'spoiled').map(({ outline }) => outline);
    const holds = (taken: Outline[]) =>
      wasteHolds({ width: plan.rollWidth, length, outlines: taken }, [...earlier, draft]);
    if (!holds(outlines)) refuse('That cut left no waste this wide at this length', { field: 'width' });
    // Where in the waste an offcut lay is not known, so it cannot be given a flaw and must be clear of them all.
    const flawed = flawsIn(await flawsFrom(tx.db, plan), length).map(outlineOfFlaw);
    if (flawed.length && !holds([...outlines, ...flawed]))
      refuse('Waste of this size has a flaw in it. Keep a smaller piece that is clear', { field: 'length' });
    return waste.cutId;
  }
  const leftMm2 =
    waste.wasteMm2 - sumBy(earlier, (kept) => toSquareMm(areaOfRectangle(kept.width, kept.length)));
  if (!hasAreaFor(draft, leftMm2))
    refuse(`That cut left only ${formatArea(squareMm(Math.max(0, leftMm2)), tx.system)} of waste`, {
      field: 'width',
    });
  return waste.cutId;
}

/** The same check for an offcut that exists already, at a new size. Once its roll is deleted, nothing can be known. */
export async function refuseOutgrown(
  tx: Transaction,
  offcut: Roll,
  size: Size,
  field?: string,
): Promise<void> {
  if (!offcut.fromCutId) return;
  const [from] = await tx.db
    .select({ parent: rolls, batchId: cuts.batchId })
    .from(cuts)
    .innerJoin(rolls, eq(rolls.id, cuts.rollId))
    .where(eq(cuts.id, offcut.fromCutId));
  if (!from) return;
  await checkWaste(tx, from.parent, from.batchId, size, offcut.id).catch((error: unknown) => {
    if (!(error instanceof Halt && error.outcome.kind === 'refused')) throw error;
    refuse(error.outcome.message, { field, detail: `${offcut.label} was kept from a cut's waste.` });
  });
}
