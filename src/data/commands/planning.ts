import { sql } from 'drizzle-orm';
import { keyBy, uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { TOO_WIDE } from '../../domain/calculators';
import { excess, formatNeed, formatStock, mm, NOTHING, totalOf, type Length } from '../../domain/lengths';
import { cutLineOf } from '../../domain/plans/cutLine';
import { lengthTaken, problemOf, rowsLayoutOf } from '../../domain/plans/cutOrder';
import { lotsMixedBy, MIXED_LOTS } from '../../domain/plans/lots';
import {
  layingKey,
  spacingProblem,
  tooWideFor,
  type PlanCloth,
  type PlanOptions,
} from '../../domain/plans/options';
import { numbered } from '../../domain/plans/pieces';
import { countOf, nameSome } from '../../domain/text';
import { checkLayout } from '../../planner/check';
import type { Layout } from '../../planner/types';
import { among, insertAll, updateAll } from '../bulk';
import { flawsOnRolls } from '../queries/flaws';
import { plansHolding, withRoom, type PanelToPlan } from '../queries/plans';
import { panels, planPieces, plans, type Roll } from '../schema';
import { PLANNED_AS } from '../settlePlans';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import { findOpenRoll, findPanels, listCodes } from './find';
import { confirmDespite, type Caution } from './ledger';
import { offerToReopen } from './reopening';

// This brings the planner with it, so it stays out of the index that start-up loads.

/** One layout on one roll, with that roll and its panels as the search saw them. */
interface PartDraft {
  roll: PlanCloth & { id: string };
  panels: readonly PanelToPlan[];
  layout: Layout;
}

export interface PlanDraft {
  parts: readonly PartDraft[];
  options: PlanOptions;
  /** Panels whose `freeToTurn` the person switched for this plan. The parts hold the new value. */
  switched: readonly string[];
}

const SEEN = ['width', 'length', 'seamAllowance', 'shape', 'freeToTurn', 'rollId'] as const;

const changedSince = (what: string) =>
  refuse(`${what} changed during the search`, {
    detail: 'Nothing was saved. Check the new layout, then save.',
  });

async function checkPanels(tx: Transaction, { parts, switched }: PlanDraft) {
  const seen = parts.flatMap((part) => part.panels);
  const ids = seen.map(({ id }) => id);
  if (new Set(ids).size < ids.length) refuse('A panel cannot be in two plans');
  const stored = keyBy(await findPanels(tx, ids, 'Marked'), (panel) => panel.id);
  const turning = new Set(switched);
  const changed = seen.filter((panel) => {
    const now = stored[panel.id];
    const before = { ...pick(panel, SEEN), freeToTurn: panel.freeToTurn !== turning.has(panel.id) };
    return !now || !isEqual(pick(now, SEEN), before);
  });
  if (changed.length) changedSince(listCodes(changed, seen));
  return ids;
}

async function checkPart(tx: Transaction, part: PartDraft, options: PlanOptions) {
  const roll = {
    ...(await findOpenRoll(tx, part.roll.id)),
    flaws: await flawsOnRolls(tx.db, [part.roll.id]),
  };
  if (layingKey(roll) !== layingKey(part.roll)) changedSince(roll.label);
  if (tooWideFor(part.panels, roll, options).length) refuse(TOO_WIDE);
  const order = { panels: part.panels, cloth: roll, options };
  if (!checkLayout(problemOf(order), part.layout))
    refuse('This layout cannot be cut', { detail: 'Nothing was saved. Plan it again.' });
  return { ...part, roll, length: lengthTaken(part.layout, rowsLayoutOf(order)) };
}

async function confirmShortfalls(
  tx: Transaction,
  parts: { roll: Roll; length: Length }[],
  panelIds: string[],
) {
  const { db, settings, system } = tx;
  const cautions = await partCutCautions(tx, panelIds);
  for (const { roll: stored, length } of parts)
    for (const { room, label, otherJobs } of await withRoom(db, [stored], panelIds, settings)) {
      const short = excess(length, room);
      if (!short) continue;
      const promised = otherJobs.length ? ` Cloth on it is reserved for ${nameSome(otherJobs)}.` : '';
      cautions.push({
        title: 'Not enough free cloth',
        text: `${label} has ${formatStock(room, system)} for this plan, ${formatNeed(short, system)} too little.${promised}`,
      });
    }
  for (const text of lotsMixedBy(parts)) cautions.push({ title: MIXED_LOTS, text });
  confirmDespite(tx, cautions, 'Reserve anyway');
}

/** An earlier plan that keeps other Marked panels is left for them, and goes stale. */
async function leaveEarlierPlans(tx: Transaction, panelIds: string[]): Promise<void> {
  const left = await tx.db
    .delete(planPieces)
    .where(among(planPieces.id, panelIds))
    .returning({ planId: planPieces.planId });
  if (!left.length) return;
  const earlier = await tx.db
    .update(plans)
    .set({ stale: true })
    .where(among(plans.id, uniq(left.map(({ planId }) => planId))))
    .returning({
      kept: sql<number>`exists (select 1 from plan_pieces join panels using (id) where plan_id = plans.id and status = 'Marked')`,
    });
  const kept = earlier.filter((plan) => plan.kept).length;
  if (kept) tx.warnings.push(`${countOf(kept, 'earlier plan is', 'earlier plans are')} now out of date`);
}

/** A part-cut plan has charged for the cloth under its uncut pieces, which a new plan cannot use. */
async function partCutCautions({ db, system }: Transaction, panelIds: string[]): Promise<Caution[]> {
  return (await plansHolding(db, panelIds))
    .filter(({ charged }) => charged)
    .map(({ charged }) => ({
      title: 'This replaces a part-cut plan',
      text: `The ${formatNeed(charged, system)} that it has taken stays taken, and the new plan starts after that.`,
    }));
}

async function store(tx: Transaction, part: Awaited<ReturnType<typeof checkPart>>, options: PlanOptions) {
  const { roll, layout, length } = part;
  const planId = tx.newId();
  await tx.db.insert(plans).values({
    id: planId,
    rollId: roll.id,
    rollWidth: roll.width,
    oneWay: roll.oneWay,
    length,
    ...pick(options, ['gap', 'margin', 'straightCuts']),
    pieceCount: part.panels.length,
    stale: false,
    createdAt: tx.now,
  });
  await updateAll(
    tx.db,
    panels,
    part.panels.map(({ id, freeToTurn }) => ({ id, freeToTurn, rollId: roll.id, updatedAt: tx.now })),
  );
  const laid = part.panels.flatMap((panel, index) => {
    const placement = layout.placements[index];
    return placement ? { panel, placement, cutLine: cutLineOf(panel) } : [];
  });
  const pieces = numbered(laid, length).map(({ panel, placement, ...piece }) => ({
    ...piece,
    ...pick(panel, ['id', 'code', 'projectId', 'projectName']),
    planId,
    state: 'waiting' as const,
    along: mm(placement.x),
    across: mm(placement.y),
    rotation: placement.rotation,
    share: NOTHING,
    plannedAs: '',
  }));
  await insertAll(tx.db, planPieces, pieces);
  await tx.db.run(sql`update plan_pieces set planned_as =
    (select ${PLANNED_AS} from panels where panels.id = plan_pieces.id) where plan_id = ${planId}`);
  return planId;
}

/** Saves a plan for each roll, all or none, and moves the panels to those rolls. Returns the plans' ids. */
export const savePlans =
  (draft: PlanDraft): Command<string[]> =>
  async (tx) => {
    const [{ options }, { system }] = [draft, tx];
    refuseProblems({
      gap: spacingProblem(options.gap, system),
      margin: spacingProblem(options.margin, system),
    });
    const panelIds = await checkPanels(tx, draft);
    const parts = [];
    for (const part of draft.parts) parts.push(await checkPart(tx, part, options));
    await confirmShortfalls(tx, parts, panelIds);

    await leaveEarlierPlans(tx, panelIds);
    const ids: string[] = [];
    for (const part of parts) ids.push(await store(tx, part, options));

    await offerToReopen(
      tx,
      parts.flatMap((part) => part.panels),
    );
    const length = totalOf(parts, (part) => part.length);
    const where = nameSome(parts.map(({ roll }) => roll.label));
    tx.offerUndo(`Plan saved: ${formatNeed(length, system)} on ${where}`);
    return ids;
  };
