import { eq, getTableColumns } from 'drizzle-orm';
import { keyBy, partition, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import {
  areaOfRectangle,
  excess,
  formatNeed,
  longer,
  NOTHING,
  plus,
  squareMm,
  toSquareMm,
} from '../../domain/lengths';
import type { Length } from '../../domain/lengths';
import { isOpen, sharesOfPieces } from '../../domain/plans/pieces';
import { clothAreaOfAll, shareByArea } from '../../domain/shares';
import { countOf } from '../../domain/text';
import { updateAll } from '../bulk';
import { cuts, panels, planPieces, plans, type Plan, type Roll } from '../schema';
import { refuse, type Command, type Transaction } from '../transaction';
import { book, millicentsFor } from './booking';
import { findPanels, findPlan, findRoll, namePanels, type FoundPanel } from './find';
import { partCutCautions } from './freeEnd';
import { confirmDespite, leftOn, refuseOvercut, reservedCautions, sliverCautions, warnIfLow } from './ledger';
import { refuseTooShort, tooLongCautions } from './lengthUsed';

/** A plan's pieces by number, without their shapes. `jobId` is null if a piece has no panel any more. */
export const piecesIn = ({ db }: Transaction, planId: string) =>
  db
    .select({ ...omit(getTableColumns(planPieces), ['cutLine', 'plannedAs']), jobId: panels.projectId })
    .from(planPieces)
    .leftJoin(panels, eq(panels.id, planPieces.id))
    .where(eq(planPieces.planId, planId))
    .orderBy(planPieces.number);

export type PieceRow = Awaited<ReturnType<typeof piecesIn>>[number];

export async function findPiece(tx: Transaction, planId: string, number: number) {
  const [plan, pieces] = [await findPlan(tx, planId), await piecesIn(tx, planId)];
  const piece = pieces.find((each) => each.number === number) ?? refuse(`This plan has no piece ${number}`);
  return { plan, pieces, piece };
}

function refuseUnlessCuttable(plan: Plan): void {
  if (!isOpen(plan)) refuse(`That plan has been ${plan.state}`);
  if (plan.stale)
    refuse('This plan is out of date', {
      detail: `${plan.staleNote ?? 'Its panels or roll have changed.'} Plan it again.`,
    });
}

/** Shares what a plan has taken, and its cost, among the cuts of these pieces by area. */
export async function shareAmongJobs(
  { db }: Transaction,
  { charged, costMillicents: cost, rollWidth }: Plan,
  cut: readonly Pick<PieceRow, 'cutId' | 'areaMm2' | 'number'>[],
): Promise<void> {
  const inOrder = sortBy(cut, ['number']);
  const shares = sharesOfPieces(charged, inOrder);
  const costOf = (length: Length) => Math.round(charged && ((cost ?? 0) * length) / charged);
  let shared = NOTHING;
  const rows = inOrder.map(({ cutId, areaMm2 }, index) => {
    const [before, length] = [shared, shares[index] ?? NOTHING];
    shared = plus(shared, length);
    return {
      id: cutId ?? '',
      batchSize: cut.length,
      length,
      wasteMm2: Math.round(toSquareMm(areaOfRectangle(rollWidth, length)) - areaMm2),
      costMillicents: cost === null ? null : costOf(shared) - costOf(before),
    };
  });
  await updateAll(db, cuts, rows);
}

/** What cutting these pieces adds to the charge. The last of a plan bring it up to the plan's length. */
function lengthAdded(plan: Plan, pieces: readonly PieceRow[], chosen: readonly PieceRow[]): Length {
  const isLast = chosen.length === pieces.filter(({ state }) => state === 'waiting').length;
  const furthest = isLast ? plan.length : chosen.map(({ reach }) => reach).reduce(longer, NOTHING);
  return excess(furthest, plan.charged);
}

/** A plan is one cut, so all of it keeps the price that it started at. A piece then gives back just what it cost. */
function costOfPlan({ costMillicents: paid, charged: before }: Plan, roll: Roll, charged: Length) {
  if (paid !== null && paid !== millicentsFor(roll, before)) return Math.round((paid * charged) / before);
  return roll.priceCents === null ? paid : millicentsFor(roll, charged);
}

/** Cuts waiting pieces in one turn. `used` corrects the length that they take. */
export async function cutTogether(
  tx: Transaction,
  plan: Plan,
  pieces: PieceRow[],
  chosen: PieceRow[],
  used?: Length,
) {
  refuseUnlessCuttable(plan);
  const [waiting, earlier] = partition(pieces, ({ state }) => state === 'waiting');
  const pieceOf = keyBy(chosen, ({ id }) => id);
  const together = await findPanels(tx, Object.keys(pieceOf), 'Marked');
  const roll = await findRoll(tx, plan.rollId);
  const laid = lengthAdded(plan, pieces, chosen);
  const length = used ?? laid;
  const charged = plus(plan.charged, length);
  refuseOvercut(tx, roll, length);
  if (used !== undefined) {
    const spare =
      areaOfRectangle(roll.width, plan.charged) - squareMm(sumBy(earlier, (piece) => piece.areaMm2));
    refuseTooShort(tx, roll, clothAreaOfAll(together) - spare, laid, used);
  }
  const jobIds = [...new Set(waiting.flatMap(({ jobId }) => jobId ?? []))];
  confirmDespite(
    tx,
    [
      ...(used ? [...tooLongCautions(tx, roll, together, charged), ...sliverCautions(tx, used)] : []),
      ...(await partCutCautions(tx, roll, plan.id)),
      ...(await reservedCautions(tx, roll, [{ projectId: null, sharedBy: jobIds, length }])),
    ],
    'Cut anyway',
  );

  const batchId = plan.batchId ?? tx.newId();
  const note = chosen.length === 1 ? `Piece ${chosen[0]?.number} of a plan` : null;
  const booked = await book(tx, roll, shareByArea(length, together), { batchId, note });
  const turn = 1 + earlier.reduce((latest, piece) => Math.max(latest, piece.turn ?? 0), 0);
  const cut = together.map(({ id, code, projectId, projectName }, index) => {
    const { number, areaMm2 } = pieceOf[id] as PieceRow;
    const cutId = booked.cutIds[index] ?? null;
    return {
      id,
      number,
      areaMm2,
      state: 'cut' as const,
      turn,
      cutId,
      share: NOTHING,
      code,
      projectId,
      projectName,
    };
  });
  await updateAll(tx.db, planPieces, cut);

  const changes = {
    state: chosen.length === waiting.length ? ('cut' as const) : ('started' as const),
    charged,
    costMillicents: costOfPlan(plan, roll, charged),
    start: plan.start ?? roll.freeEnd,
    batchId,
    workedAt: tx.now,
  };
  await tx.db.update(plans).set(changes).where(eq(plans.id, plan.id));
  if (earlier.length) await shareAmongJobs(tx, { ...plan, ...changes }, [...earlier, ...cut]);
  if (length) warnIfLow(tx, booked.roll);
  tx.offerUndo(`${namePanels(together)} cut${tx.warnings.length ? '' : `. ${leftOn(booked.roll, tx)}`}`);
}

/** Cuts one waiting piece, in any order. The roll is charged up to the furthest point that a cut piece reaches. */
export const cutPiece =
  (planId: string, number: number): Command =>
  async (tx) => {
    const { plan, pieces, piece } = await findPiece(tx, planId, number);
    if (piece.state !== 'waiting') refuse(`Piece ${number} is already ${piece.state}`);
    await cutTogether(tx, plan, pieces, [piece]);
  };

/** Cuts every piece that is left. `used` corrects the length that they take, beyond what is charged already. */
export const cutPlan =
  (planId: string, used?: Length): Command =>
  async (tx) => {
    const [plan, pieces] = [await findPlan(tx, planId), await piecesIn(tx, planId)];
    const waiting = pieces.filter(({ state }) => state === 'waiting');
    await cutTogether(tx, plan, pieces, waiting, used);
  };

/** If all these panels wait in the plan, asks how they are being cut, and cuts them if it is as planned. */
export async function offerToCutAsPlanned(tx: Transaction, planId: string, all: readonly FoundPanel[]) {
  const [plan, pieces] = [await findPlan(tx, planId), await piecesIn(tx, planId)];
  const ids = new Set(all.map(({ id }) => id));
  const chosen = pieces.filter(({ id }) => ids.has(id));
  if (chosen.length < all.length) return false;
  const adds = lengthAdded(plan, pieces, chosen);
  const which = chosen.length > 1 ? 'These panels are' : `${all[0]?.code} is piece ${chosen[0]?.number}`;
  const answer = tx.ask({
    title: 'Part of a cut plan',
    message: `${which} in a plan of ${countOf(plan.pieceCount, 'panel')}. As planned, this takes ${
      adds ? formatNeed(adds, tx.system) : 'no more cloth'
    }. Cutting without the plan books whole rows, and puts it out of date.`,
    choices: [
      { label: 'Cut as planned', value: 'planned' },
      { label: 'Cut without the plan', value: 'yes', tone: 'danger' },
    ],
  });
  if (answer === 'yes') return 'without';
  await cutTogether(tx, plan, pieces, chosen);
  return 'cut';
}
