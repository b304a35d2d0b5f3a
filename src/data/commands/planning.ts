import { sql } from 'drizzle-orm';
import { keyBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { TOO_WIDE } from '../../domain/calculators';
import { formatNeed, formatStock, shortfall, type Span, type UnitSystem } from '../../domain/lengths';
import { frame } from '../../domain/plans/job';
import { lotsMixedBy, MIXED_LOTS } from '../../domain/plans/lots';
import {
  layingKey,
  spacingProblem,
  tooWideFor,
  type PlanCloth,
  type PlanOptions,
} from '../../domain/plans/options';
import { shareByArea } from '../../domain/shares';
import { countOf, nameSome } from '../../domain/text';
import { checkLayout, type Layout } from '../../planner';
import { among, insertAll, updateAll } from '../bulk';
import { withRoom, type PanelToPlan } from '../queries/plans';
import { panels, planPieces, plans, projects, type Roll } from '../schema';
import { PLANNED_AS } from '../settle';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import { findOpenRoll, findPanels, listCodes } from './find';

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
  system: UnitSystem;
  /** Panels whose `freeToTurn` the person switched for this plan. The parts hold the new value. */
  switched: readonly string[];
}

const SEEN = ['widthMm', 'lengthMm', 'seamAllowanceMm', 'shape', 'freeToTurn', 'rollId'] as const;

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
  if (changed.length) changedSince(listCodes(changed));
  return ids;
}

async function checkPart(tx: Transaction, part: PartDraft, { options, system }: PlanDraft) {
  const roll = await findOpenRoll(tx, part.roll.id);
  if (layingKey(roll) !== layingKey(part.roll)) changedSince(roll.label);
  if (tooWideFor(part.panels, roll, options, system).length) refuse(TOO_WIDE);
  const { measure, rows, job, lengthOf } = frame({ panels: part.panels, cloth: roll, options, system });
  // Rows were fitted one by one as they are on paper, which no single set of coordinates has to show.
  const valid =
    isEqual(part.layout, rows) ||
    (checkLayout(job(), part.layout) && part.layout.length <= (rows?.length ?? Infinity));
  if (!valid) refuse('This layout cannot be cut', { detail: 'Nothing was saved. Plan it again.' });
  return { ...part, roll, measure, length: lengthOf(part.layout.length) };
}

async function confirmDoubts(tx: Transaction, parts: { roll: Roll; length: Span }[], panelIds: string[]) {
  const { db, settings, system } = tx;
  const doubts: { title: string; text: string }[] = [];
  for (const { roll: stored, length } of parts)
    for (const { room, label, otherJobs } of await withRoom(db, [stored], panelIds, settings)) {
      const shortMm = shortfall(length, room, system);
      if (!shortMm) continue;
      const promised = otherJobs.length ? ` Cloth on it is reserved for ${nameSome(otherJobs)}.` : '';
      doubts.push({
        title: 'Not enough free cloth',
        text: `${label} has ${formatStock(room.mm, system)} for this plan, ${formatNeed(shortMm, system)} too little.${promised}`,
      });
    }
  for (const text of lotsMixedBy(parts)) doubts.push({ title: MIXED_LOTS, text });
  if (doubts[0])
    tx.confirm(
      doubts[0].title,
      doubts.map(({ text }) => text),
      'Reserve anyway',
      'danger',
    );
}

/** An earlier plan that keeps other Marked panels is left for them, and goes stale. */
async function leaveEarlierPlans(tx: Transaction, panelIds: string[]): Promise<void> {
  const left = await tx.db
    .delete(planPieces)
    .where(among(planPieces.id, panelIds))
    .returning({ planId: planPieces.planId });
  const earlier = among(plans.id, uniq(left.map(({ planId }) => planId)));
  await tx.db.delete(plans).where(
    sql`${earlier} and not exists
      (select 1 from plan_pieces join panels using (id) where plan_id = plans.id and status = 'Marked')`,
  );
  const kept = await tx.db.$count(plans, earlier);
  if (kept) tx.warnings.push(`${countOf(kept, 'earlier plan is', 'earlier plans are')} now out of date`);
}

async function store(tx: Transaction, part: Awaited<ReturnType<typeof checkPart>>, options: PlanOptions) {
  const { roll, layout, length } = part;
  const planId = tx.newId();
  await tx.db.insert(plans).values({
    id: planId,
    rollId: roll.id,
    rollWidthMm: roll.widthMm,
    oneWay: roll.oneWay,
    lengthMm: length.mm,
    sixteenths: length.sixteenths,
    unitSystem: part.measure,
    ...pick(options, ['gapMm', 'marginMm', 'straightCuts']),
    pieceCount: part.panels.length,
    stale: false,
    createdAt: tx.now,
  });
  await updateAll(
    tx.db,
    panels,
    part.panels.map(({ id, freeToTurn }) => ({ id, freeToTurn, rollId: roll.id, updatedAt: tx.now })),
  );
  const pieces = shareByArea(length, part.panels).flatMap(({ panel, share }, index) => {
    const place = layout.placements[index];
    if (!place) return [];
    return {
      id: panel.id,
      planId,
      alongUm: Math.round(place.x * 1000),
      acrossUm: Math.round(place.y * 1000),
      rotation: place.rotation,
      shareMm: share.mm,
      shareSixteenths: share.sixteenths,
      plannedAs: '',
    };
  });
  await insertAll(tx.db, planPieces, pieces);
  await tx.db.run(sql`update plan_pieces set planned_as =
    (select ${PLANNED_AS} from panels where panels.id = plan_pieces.id) where plan_id = ${planId}`);
  return planId;
}

/** Saves a plan for each roll, all or none, and moves the panels to those rolls. Returns the plans' ids. */
export const savePlans =
  (draft: PlanDraft): Command<string[]> =>
  async (tx) => {
    const { options, system } = draft;
    if (system !== tx.system) changedSince('The units');
    refuseProblems({
      gapMm: spacingProblem(options.gapMm, system),
      marginMm: spacingProblem(options.marginMm, system),
    });
    const panelIds = await checkPanels(tx, draft);
    const parts = [];
    for (const part of draft.parts) parts.push(await checkPart(tx, part, draft));
    await confirmDoubts(tx, parts, panelIds);

    await leaveEarlierPlans(tx, panelIds);
    const ids: string[] = [];
    for (const part of parts) ids.push(await store(tx, part, options));

    const closed = await tx.db
      .select({ name: projects.name })
      .from(projects)
      .where(
        sql`status = 'Sewn' and id in (select project_id from panels where ${among(sql`id`, panelIds)})`,
      );
    for (const { name } of closed) tx.warnings.push(`${name} is Sewn, so its panels reserve nothing`);
    const lengthMm = sumBy(parts, ({ length }) => length.mm);
    const where = nameSome(parts.map(({ roll }) => roll.label));
    tx.offerUndo(`Plan saved: ${formatNeed(lengthMm, system)} on ${where}`);
    return ids;
  };
