import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { cutLength, fitsAcross, TOO_WIDE } from '../../domain/calculators';
import { clothKey, costInCents } from '../../domain/cloth';
import { fits, formatNeed, formatSize, span, times, type Span } from '../../domain/lengths';
import { layRows, lengthOfRows } from '../../domain/rows';
import { clothArea, shareByArea } from '../../domain/shares';
import { lengthTaken } from '../../domain/stock';
import { countOf } from '../../domain/text';
import { stockProblem } from '../../domain/validation';
import { insertAll, updateAll } from '../bulk';
import { plansHolding } from '../queries/plans';
import { cuts, panels, planPieces, plans, type Roll } from '../schema';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import { findPanels, findRoll, listCodes, namePanels, type FoundPanel } from './find';
import { doubtsOverReserved, leftOn, post, refuseOvercut, RESERVED_ELSEWHERE, warnIfLow } from './ledger';

/** Panels that come off one roll in one length. */
interface Batch {
  roll: Roll;
  panels: FoundPanel[];
  length: Span;
  /** Set when the person corrected the length. */
  usedMm?: number;
  /** A plan has placed every panel on the cloth already, turning those that may turn. */
  planned?: boolean;
}

function sharesOf(tx: Transaction, { roll, panels: together, length, usedMm }: Batch) {
  if (usedMm !== undefined)
    refuseProblems({ usedMm: stockProblem(usedMm, { ...tx.settings, longestRollMm: Infinity }) });
  const wanted = usedMm === undefined ? length : span(usedMm);
  refuseOvercut(tx, roll, wanted);
  return shareByArea(lengthTaken(roll, wanted, together.length, tx.system), together);
}

function doubtsOverSize({ system }: Transaction, { roll, panels: together, usedMm, planned }: Batch) {
  const tooWide = planned ? [] : together.filter((panel) => !fitsAcross(panel, roll.widthMm, system));
  const tooLong = together.filter(
    (panel) => usedMm !== undefined && !panel.freeToTurn && !fits(cutLength(panel), span(usedMm), system),
  );
  const doubts = [];
  if (tooWide.length) {
    const width = formatSize(roll.widthMm, system);
    doubts.push({
      title: TOO_WIDE,
      text: `${listCodes(tooWide)} will not fit across ${roll.label}, ${width} wide.`,
    });
  }
  if (tooLong.length) {
    const text = `${listCodes(tooLong)} will not fit in ${formatNeed(usedMm ?? 0, system)}.`;
    doubts.push({ title: 'Panel longer than the length used', text });
  }
  return doubts;
}

async function book(tx: Transaction, roll: Roll, shares: ReturnType<typeof sharesOf>): Promise<Roll> {
  const note = shares.length > 1 ? `One of ${shares.length} cut together` : null;
  const posted = await post(
    tx,
    roll,
    shares.map(({ panel, share }) => ({ reason: 'Cut', change: times(share, -1), panel, note })),
  );
  const batchId = tx.newId();
  const { priceCents, priceUnit } = roll;
  await insertAll(
    tx.db,
    cuts,
    shares.map(({ panel, share }, index) => ({
      id: tx.newId(),
      projectId: panel.projectId,
      panelId: panel.id,
      rollId: roll.id,
      batchId,
      batchSize: shares.length,
      entryNo: posted.firstEntryNo + index,
      lengthMm: share.mm,
      sixteenths: share.sixteenths,
      wasteMm2: Math.round(share.mm * roll.widthMm - clothArea(panel)),
      spoiled: false,
      costMillicents:
        priceCents === null ? null : Math.round(1000 * costInCents(share.mm, priceCents, priceUnit)),
      clothKey: clothKey(roll),
      dyeLot: roll.dyeLot,
    })),
  );
  return posted.roll;
}

interface Doubt {
  title: string;
  text: string;
}

async function cut(
  tx: Transaction,
  all: FoundPanel[],
  batches: Batch[],
  others: Doubt[] = [],
): Promise<void> {
  // Too little cloth is refused before any doubt is raised.
  const shared = batches.map((batch) => ({ ...batch, shares: sharesOf(tx, batch) }));

  const doubts = shared.flatMap((batch) => doubtsOverSize(tx, batch));
  for (const { roll, shares } of shared) {
    const takes = shares.map(({ panel, share }) => ({ projectId: panel.projectId, length: share }));
    for (const text of await doubtsOverReserved(tx, roll, takes))
      doubts.push({ title: RESERVED_ELSEWHERE, text });
  }
  doubts.push(...others);
  if (doubts[0]) {
    const { title } = doubts[0];
    const sentences = doubts.map((doubt) =>
      doubt.title === title ? doubt.text : `${doubt.title}: ${doubt.text}`,
    );
    tx.confirm(title, sentences, 'Cut anyway', 'danger');
  }

  const after: Roll[] = [];
  for (const { roll, shares } of shared) after.push(await book(tx, roll, shares));
  const shares = shared.flatMap((batch) => batch.shares);
  const shareOf = new Map(shares.map(({ panel, share }) => [panel.id, share.mm]));
  await updateAll(
    tx.db,
    panels,
    all.map((panel) => ({
      id: panel.id,
      status: 'Cut' as const,
      cutLengthMm: shareOf.get(panel.id) ?? null,
      cutAt: tx.now,
      updatedAt: tx.now,
    })),
  );

  for (const roll of after) warnIfLow(tx, roll);
  const [only] = after;
  const used =
    after.length > 1
      ? `, ${formatNeed(
          sumBy(shares, ({ share }) => share.mm),
          tx.system,
        )} in all`
      : '';
  const left = only && after.length === 1 && !tx.warnings.length ? `. ${leftOn(only, tx)}` : '';
  tx.offerUndo(`${namePanels(all)} cut${used}${left}`);
}

/** The panels of each roll are cut together, in simple rows. `usedMm` corrects a roll's length, by its id. */
export const cutPanels =
  (panelIds: readonly string[], usedMm: Readonly<Record<string, number>> = {}): Command =>
  async (tx) => {
    const all = await findPanels(tx, panelIds, 'Marked');
    const batches: Batch[] = [];
    for (const [rollId, together] of Object.entries(groupBy(all, (panel) => panel.rollId ?? ''))) {
      if (!rollId) continue;
      const roll = await findRoll(tx, rollId);
      const length = lengthOfRows(layRows(together, roll.widthMm, tx.system));
      batches.push({ roll, panels: together, length, usedMm: usedMm[rollId] });
    }
    const doubts = (await plansHolding(tx.db, panelIds)).map(({ lengthMm, pieceCount }) => ({
      title: 'Part of a cut plan',
      text: `A plan lays ${countOf(pieceCount, 'panel')} in ${formatNeed(lengthMm, tx.system)}. Cutting without it books whole rows, and puts it out of date.`,
    }));
    await cut(tx, all, batches, doubts);
  };

export const cutPlan =
  (planId: string, usedMm?: number): Command =>
  async (tx) => {
    const [plan] = await tx.db.select().from(plans).where(eq(plans.id, planId));
    if (!plan) refuse('That plan has been cut or deleted');
    if (plan.stale)
      refuse('This plan is out of date', { detail: 'Its panels or roll have changed. Plan it again.' });
    const pieces = await tx.db
      .select({ id: planPieces.id })
      .from(planPieces)
      .where(eq(planPieces.planId, planId));
    const all = await findPanels(
      tx,
      pieces.map(({ id }) => id),
      'Marked',
    );
    const length = { mm: plan.lengthMm, sixteenths: plan.sixteenths };
    await cut(tx, all, [
      { roll: await findRoll(tx, plan.rollId), panels: all, length, usedMm, planned: true },
    ]);
    await tx.db.delete(plans).where(eq(plans.id, planId));
  };
