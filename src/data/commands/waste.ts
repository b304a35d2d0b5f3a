import { and, eq, not } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import {
  areaOfRectangle,
  formatArea,
  formatSize,
  NOTHING,
  squareMm,
  toSquareMm,
  type Length,
} from '../../domain/lengths';
import { clothArea } from '../../domain/shares';
import { hasAreaFor, mayLieBeside } from '../../domain/waste';
import { offcutsFrom, recentWaste } from '../queries/offcuts';
import { cuts, panels, plans, rolls, type Roll } from '../schema';
import { Halt, refuse, type Transaction } from '../transaction';

interface Size {
  width: Length;
  length: Length;
}

/** A panel whose area is within this share of what its cut covered has not been resized since. */
const SAME_AREA = 0.001;

/** The panels that came out of a cut, less any that has been spoiled, deleted or resized since. */
async function panelsOf({ db }: Transaction, roll: Roll, batchId: string) {
  const cut = await db
    .select({ panel: panels, share: cuts.length, wasteMm2: cuts.wasteMm2 })
    .from(cuts)
    .innerJoin(panels, eq(panels.id, cuts.panelId))
    .where(eq(cuts.batchId, batchId));
  return cut.flatMap(({ panel, share, wasteMm2 }) => {
    const coveredMm2 = toSquareMm(areaOfRectangle(roll.width, share)) - wasteMm2;
    return Math.abs(coveredMm2 / toSquareMm(clothArea(panel)) - 1) < SAME_AREA ? panel : [];
  });
}

/** Refuses an offcut that the cut cannot have left. Returns the id of the cut that it is recorded against. */
export async function checkWaste(tx: Transaction, roll: Roll, batchId: string, draft: Size, ownId?: string) {
  const [waste] = await recentWaste(roll.id, batchId)(tx.db);
  if (!waste) refuse('That cut has been reverted', { field: 'batchId' });
  if (
    !ownId &&
    (await tx.db.$count(plans, and(eq(plans.batchId, batchId), eq(plans.state, 'started'), not(plans.stale))))
  )
    refuse('Finish cutting that plan first, or drop it', { field: 'batchId' });
  if (draft.length > waste.length)
    refuse(`That cut was only ${formatSize(waste.length, tx.system, 'down')} long`, { field: 'length' });
  const earlier = (await offcutsFrom(tx.db, [batchId])).filter(({ id }) => id !== ownId);
  const leftMm2 =
    waste.wasteMm2 - sumBy(earlier, ({ width, length }) => toSquareMm(areaOfRectangle(width, length)));
  if (!hasAreaFor(draft, leftMm2))
    refuse(`That cut left only ${formatArea(squareMm(Math.max(0, leftMm2)), tx.system)} of waste`, {
      field: 'width',
    });
  const pieces = [
    ...(await panelsOf(tx, roll, batchId)),
    ...earlier.map((offcut) => ({ ...offcut, seamAllowance: NOTHING, shape: null, freeToTurn: false })),
  ];
  if (!mayLieBeside(draft, { width: roll.width, length: waste.length, pieces }))
    refuse('That cut left no waste this wide at this length', { field: 'width' });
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
