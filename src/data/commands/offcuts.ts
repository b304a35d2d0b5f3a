import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import {
  areaOfRectangle,
  formatArea,
  formatSize,
  formatSizes,
  NOTHING,
  squareMm,
  toSquareMm,
} from '../../domain/lengths';
import type { Length } from '../../domain/lengths';
import { clothArea } from '../../domain/shares';
import { tidyLine } from '../../domain/text';
import { offcutProblems } from '../../domain/validation';
import { hasAreaFor, mayLieBeside } from '../../domain/waste';
import { freeLabel, offcutsFrom, recentWaste } from '../queries/offcuts';
import { cuts, panels, rolls, type Roll } from '../schema';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import { findRoll } from './find';
import { confirmSlivers } from './ledger';
import { checkedRoll, newRoll } from './rolls';
import { takeOff } from './yardage';

export interface OffcutDraft {
  label: string;
  width: Length;
  length: Length;
  /** The cut whose waste it is. Null takes it off the roll. */
  batchId: string | null;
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

/** Returns the id of the cut that the offcut is recorded against. */
async function checkWaste(tx: Transaction, roll: Roll, batchId: string, draft: OffcutDraft) {
  const [waste] = await recentWaste(roll.id, batchId)(tx.db);
  if (!waste) refuse('That cut has been reverted', { field: 'batchId' });
  if (draft.length > waste.length)
    refuse(`That cut was only ${formatSize(waste.length, tx.system, 'down')} long`, { field: 'length' });
  const earlier = await offcutsFrom(tx.db, [batchId]);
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
  confirmSlivers(tx, draft.length);
  return waste.cutId;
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
    if (!batchId) await takeOff(tx, parent, length, `Kept as offcut ${offcut.label}`);
    await tx.db.insert(rolls).values({
      ...offcut,
      isOffcut: true,
      parentRollId: rollId,
      parentLabel: parent.label,
      fromCutId,
      withinBatches: batchId ? [...(parent.withinBatches ?? []), batchId] : parent.withinBatches,
    });
    tx.offerUndo(`${offcut.label} kept, ${formatSizes(width, length, tx.system)}`);
    return offcut.id;
  };
