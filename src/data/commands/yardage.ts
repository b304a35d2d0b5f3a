import { eq } from 'drizzle-orm';
import { fits, formatArea, formatSize, formatSizes, formatStock, span, times } from '../../domain/lengths';
import { clothArea } from '../../domain/shares';
import { lengthTaken } from '../../domain/stock';
import { tidyLine } from '../../domain/text';
import {
  LIMITS,
  lengthProblem,
  offcutProblems,
  reasonProblem,
  remainingProblem,
  stockProblem,
} from '../../domain/validation';
import { hasAreaFor, mayLieBeside, type CutPiece } from '../../domain/waste';
import { wasteOf } from '../queries/rolls';
import { cuts, panels, reservations, rolls, type Roll } from '../schema';
import { reservationId } from '../settle';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import { findOpenRoll, findProject, findRoll } from './find';
import {
  doubtsOverReserved,
  lastEntryNo,
  leftOn,
  post,
  refuseOvercut,
  RESERVED_ELSEWHERE,
  warnIfLow,
} from './ledger';
import { changeLengths, checkedRoll, newRoll } from './rolls';

/** A recount. With `raiseOriginal`, a roll that measures more than its label gets that as its original length. */
export const adjustYardage =
  (rollId: string, lengthMm: number, reason: string, raiseOriginal = false): Command =>
  async (tx) => {
    const roll = await findRoll(tx, rollId);
    const raised = raiseOriginal && lengthMm > roll.originalLengthMm;
    refuseProblems({
      lengthMm: raised
        ? stockProblem(lengthMm, tx.settings)
        : remainingProblem(lengthMm, roll.originalLengthMm, tx.system),
      reason: reasonProblem(reason),
    });
    const originalMm = raised ? lengthMm : roll.originalLengthMm;
    const after = await changeLengths(tx, roll, originalMm, { lengthMm, note: tidyLine(reason) });
    tx.offerUndo(leftOn(after, tx));
  };

/** Takes cloth that is for no job, so every reservation stands before it. */
async function takeOff(tx: Transaction, roll: Roll, lengthMm: number, note: string): Promise<Roll> {
  refuseProblems({ lengthMm: lengthProblem(lengthMm, LIMITS.longestRollMm, 'stock', tx.system) });
  refuseOvercut(tx, roll, span(lengthMm), 'lengthMm');
  const length = lengthTaken(roll, span(lengthMm), 1, tx.system);
  const doubts = await doubtsOverReserved(tx, roll, [{ projectId: null, length }]);
  if (doubts.length) tx.confirm(RESERVED_ELSEWHERE, doubts, 'Use it anyway', 'danger');
  const posted = await post(tx, roll, [{ reason: 'Manual', change: times(length, -1), note }]);
  warnIfLow(tx, posted.roll);
  return posted.roll;
}

export const recordUse =
  (rollId: string, lengthMm: number, reason: string): Command =>
  async (tx) => {
    refuseProblems({ reason: reasonProblem(reason) });
    const after = await takeOff(tx, await findRoll(tx, rollId), lengthMm, tidyLine(reason));
    const left = tx.warnings.length ? '' : `. ${leftOn(after, tx)}`;
    tx.offerUndo(`Used ${formatStock(lengthMm, tx.system, 'nearest')}${left}`);
  };

/** A length of 0 releases the hold. */
export const setHold =
  (rollId: string, projectId: string, lengthMm: number): Command =>
  async (tx) => {
    const roll = await findOpenRoll(tx, rollId);
    const project = await findProject(tx, projectId);
    if (project.status === 'Sewn')
      refuse(`${project.name} is Sewn, so it reserves nothing`, { field: 'projectId' });
    if (lengthMm)
      refuseProblems({ lengthMm: lengthProblem(lengthMm, LIMITS.longestRollMm, 'stock', tx.system) });
    const hold = { holdMm: lengthMm, holdAfterEntry: await lastEntryNo(tx, rollId), holdLeftMm: 0 };
    const id = reservationId(rollId, projectId);
    await tx.db
      .insert(reservations)
      .values({ id, rollId, projectId, place: 0, reservedMm: 0, reservedSixteenths: 0, ...hold })
      .onConflictDoUpdate({ target: reservations.id, set: hold });
    const held = lengthMm ? `${formatStock(lengthMm, tx.system, 'nearest')} held` : 'Hold released';
    tx.offerUndo(`${held} on ${roll.label} for ${project.name}`);
  };

export interface OffcutDraft {
  label: string;
  widthMm: number;
  lengthMm: number;
  /** The cut whose waste it is. Null takes it off the roll. */
  batchId: string | null;
}

/** The panels and offcuts that came out of a cut, less any that has been spoiled, deleted or resized since. */
async function piecesOf({ db }: Transaction, roll: Roll, batchId: string): Promise<CutPiece[]> {
  const inBatch = eq(cuts.batchId, batchId);
  const cut = await db
    .select({ panel: panels, shareMm: cuts.lengthMm, wasteMm2: cuts.wasteMm2 })
    .from(cuts)
    .innerJoin(panels, eq(panels.id, cuts.panelId))
    .where(inBatch);
  const kept = await db
    .select({ widthMm: rolls.widthMm, lengthMm: rolls.originalLengthMm })
    .from(cuts)
    .innerJoin(rolls, eq(rolls.fromCutId, cuts.id))
    .where(inBatch);
  return [
    ...cut.flatMap(({ panel, shareMm, wasteMm2 }) =>
      Math.abs(shareMm * roll.widthMm - wasteMm2 - clothArea(panel)) < 1 ? panel : [],
    ),
    ...kept.map((size) => ({ ...size, seamAllowanceMm: 0, shape: null, freeToTurn: false })),
  ];
}

async function checkWaste(tx: Transaction, roll: Roll, batchId: string, draft: OffcutDraft) {
  const [waste] = await wasteOf(tx.db, roll.id, batchId);
  if (!waste) refuse('That cut has been reverted', { field: 'batchId' });
  if (!fits(span(draft.lengthMm), waste.length, tx.system))
    refuse(`That cut was only ${formatSize(waste.length.mm, tx.system)} long`, { field: 'lengthMm' });
  const cut = { widthMm: roll.widthMm, length: waste.length, pieces: await piecesOf(tx, roll, batchId) };
  if (!hasAreaFor(draft, cut, waste.leftMm2))
    refuse(`That cut left only ${formatArea(Math.max(0, waste.leftMm2), tx.system)} of waste`, {
      field: 'widthMm',
    });
  if (!mayLieBeside(draft, cut))
    refuse('That cut left no waste this wide at this length', { field: 'widthMm' });
  return waste.cutId;
}

/** Returns the offcut's id. */
export const keepOffcut =
  (rollId: string, draft: OffcutDraft): Command<string> =>
  async (tx) => {
    const parent = await findRoll(tx, rollId);
    const { label, widthMm, lengthMm, batchId } = draft;
    refuseProblems(offcutProblems(draft, tx.system));
    // Waste has been charged to its job already.
    const priceCents = batchId && parent.priceCents !== null ? 0 : parent.priceCents;
    const lengths = { originalLengthMm: lengthMm, remainingLengthMm: lengthMm };
    const offcut = newRoll(tx, checkedRoll(tx, { ...parent, label, widthMm, priceCents, ...lengths }));
    if (!fits(span(widthMm), span(parent.widthMm), tx.system))
      refuse(`${parent.label} is only ${formatSize(parent.widthMm, tx.system)} wide`, { field: 'widthMm' });

    const fromCutId = batchId && (await checkWaste(tx, parent, batchId, draft));
    if (!batchId) await takeOff(tx, parent, lengthMm, `Kept as offcut ${offcut.label}`);
    await tx.db
      .insert(rolls)
      .values({ ...offcut, isOffcut: true, parentRollId: rollId, parentLabel: parent.label, fromCutId });
    tx.offerUndo(`${offcut.label} kept, ${formatSizes(widthMm, lengthMm, tx.system)}`);
    return offcut.id;
  };
