import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { cutLength, cutWidth, describeTooWide, fitsAcross, SPLIT, TOO_WIDE } from '../../domain/calculators';
import { clothKey, costInCents } from '../../domain/cloth';
import { codesOf } from '../../domain/codes';
import {
  areaOfRectangle,
  formatNeed,
  nm,
  NOTHING,
  plus,
  times,
  toSquareMm,
  totalOf,
} from '../../domain/lengths';
import type { Length } from '../../domain/lengths';
import { layRows, lengthOfRows } from '../../domain/rows';
import { clothArea, clothAreaOfAll, shareByArea } from '../../domain/shares';
import { countOf } from '../../domain/text';
import { takeProblem } from '../../domain/validation';
import { insertAll, updateAll } from '../bulk';
import { plansHolding } from '../queries/plans';
import { cuts, panels, planPieces, plans, type Roll } from '../schema';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import { findPanels, findRoll, listCodes, namePanels, type FoundPanel } from './find';
import {
  confirmDespite,
  leftOn,
  post,
  refuseOvercut,
  reservedCautions,
  sliverCautions,
  warnIfLow,
  type Caution,
} from './ledger';

/** Panels that come off one roll in one length. */
interface Batch {
  roll: Roll;
  panels: FoundPanel[];
  /** The length of their rows, or of their plan. */
  laid: Length;
  /** Set when the person corrected the length. */
  used?: Length;
  /** A plan has placed every panel on the cloth already, turning those that may turn. */
  planned?: boolean;
}

/** A corrected length is wrong in the form's field for that roll, which goes by the roll's id. */
function refuseTooShort({ system }: Transaction, { roll, panels: together, laid, used }: Batch): void {
  if (used === undefined) return;
  refuseProblems({ [roll.id]: takeProblem(used, system) });
  const covered = clothAreaOfAll(together);
  if (used >= laid || areaOfRectangle(roll.width, used) >= covered) return;
  const least = formatNeed(nm(Number(covered) / roll.width), system);
  refuse(`Too short: with no waste at all, this takes ${least}`, { field: roll.id });
}

function sharesOf(tx: Transaction, batch: Batch) {
  const length = batch.used ?? batch.laid;
  refuseOvercut(tx, batch.roll, length);
  refuseTooShort(tx, batch);
  return shareByArea(length, batch.panels);
}

function sizeCautions(
  tx: Transaction,
  all: FoundPanel[],
  { roll, panels: together, laid, used, planned }: Batch,
) {
  const tooWide = planned ? [] : together.filter((panel) => !fitsAcross(panel, roll.width));
  const liesWithin = (length: Length) => (panel: FoundPanel) =>
    cutLength(panel) <= length ||
    (panel.freeToTurn && cutWidth(panel) <= length && cutLength(panel) <= roll.width);
  const tooLong = used ? together.filter((panel) => !liesWithin(used)(panel)) : [];
  const cautions: Caution[] = [];
  if (tooWide.length)
    cautions.push({ title: TOO_WIDE, text: describeTooWide(tooWide, codesOf(all), roll, tx.system) });
  if (used && tooLong.length) {
    const text = `${listCodes(tooLong, all)} will not fit in ${formatNeed(used, tx.system)}.`;
    cautions.push({ title: 'Panel longer than the length used', text });
  }
  return [...cautions, ...sliverCautions(tx, used ?? laid)];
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
  const millicentsFor = (length: Length) =>
    Math.round(1000 * costInCents(length, priceCents ?? 0, priceUnit));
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
      wasteMm2: Math.round(toSquareMm(areaOfRectangle(roll.width, share) - clothArea(panel))),
      spoiled: false,
      costMillicents: priceCents === null ? null : millicentsFor(booked) - millicentsFor(before),
      clothKey: clothKey(roll),
      dyeLot: roll.dyeLot,
      withinBatches: roll.withinBatches,
    };
  });
  await insertAll(tx.db, cuts, rows);
  return posted.roll;
}

async function cut(
  tx: Transaction,
  all: FoundPanel[],
  batches: Batch[],
  others: Caution[] = [],
): Promise<'cut' | 'split'> {
  // Too little cloth is refused before any caution is raised.
  const shared = batches.map((batch) => ({ ...batch, shares: sharesOf(tx, batch) }));

  const cautions = shared.flatMap((batch) => sizeCautions(tx, all, batch));
  for (const { roll, shares } of shared) {
    const takes = shares.map(({ panel, share }) => ({ projectId: panel.projectId, length: share }));
    cautions.push(...(await reservedCautions(tx, roll, takes)));
  }
  const maySplit = all.length === 1 && cautions.some(({ title }) => title === TOO_WIDE);
  if (!confirmDespite(tx, [...cautions, ...others], 'Cut anyway', maySplit ? SPLIT : undefined))
    return 'split';

  const after: Roll[] = [];
  for (const { roll, shares } of shared) after.push(await book(tx, roll, shares));
  const shares = shared.flatMap((batch) => batch.shares);
  const shareOf = new Map(shares.map(({ panel, share }) => [panel.id, share]));
  await updateAll(
    tx.db,
    panels,
    all.map((panel) => ({
      id: panel.id,
      status: 'Cut' as const,
      cutLength: shareOf.get(panel.id) ?? null,
      cutAt: tx.now,
      updatedAt: tx.now,
    })),
  );

  for (const roll of after) warnIfLow(tx, roll);
  const [only] = after;
  const total = totalOf(shares, ({ share }) => share);
  const used = after.length > 1 ? `, ${formatNeed(total, tx.system)} in all` : '';
  const left = only && after.length === 1 && !tx.warnings.length ? `. ${leftOn(only, tx)}` : '';
  tx.offerUndo(`${namePanels(all)} cut${used}${left}`);
  return 'cut';
}

/**
 * The panels of each roll are cut together, in simple rows. `used` corrects a roll's length, by its id. Gives
 * `split`, and cuts nothing, if the person would rather split a lone panel that is too wide.
 */
export const cutPanels =
  (panelIds: readonly string[], used: Readonly<Record<string, Length>> = {}): Command<'cut' | 'split'> =>
  async (tx) => {
    const all = await findPanels(tx, panelIds, 'Marked');
    const batches: Batch[] = [];
    for (const [rollId, together] of Object.entries(groupBy(all, (panel) => panel.rollId ?? ''))) {
      if (!rollId) continue;
      const roll = await findRoll(tx, rollId);
      const laid = lengthOfRows(layRows(together, roll.width));
      batches.push({ roll, panels: together, laid, used: used[rollId] });
    }
    const cautions = (await plansHolding(tx.db, panelIds)).map(({ length, pieceCount }) => ({
      title: 'Part of a cut plan',
      text: `A plan lays ${countOf(pieceCount, 'panel')} in ${formatNeed(length, tx.system)}. Cutting without it books whole rows, and puts it out of date.`,
    }));
    return cut(tx, all, batches, cautions);
  };

export const cutPlan =
  (planId: string, used?: Length): Command =>
  async (tx) => {
    const [plan] = await tx.db.select().from(plans).where(eq(plans.id, planId));
    if (!plan) refuse('That plan has been cut or deleted');
    if (plan.stale)
      refuse('This plan is out of date', {
        detail: `${plan.staleNote ?? 'Its panels or roll have changed.'} Plan it again.`,
      });
    const pieces = await tx.db
      .select({ id: planPieces.id })
      .from(planPieces)
      .where(eq(planPieces.planId, planId));
    const all = await findPanels(
      tx,
      pieces.map(({ id }) => id),
      'Marked',
    );
    await cut(tx, all, [
      { roll: await findRoll(tx, plan.rollId), panels: all, laid: plan.length, used, planned: true },
    ]);
    await tx.db.delete(plans).where(eq(plans.id, planId));
  };
