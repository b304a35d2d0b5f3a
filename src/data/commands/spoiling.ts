import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { formatNeed, longer, minus, mm, NOTHING } from '../../domain/lengths';
import { among, insertAll } from '../bulk';
import { flawsFrom } from '../queries/flaws';
import { offcutsFrom } from '../queries/offcuts';
import { panels, planPieces, plans, type Piece, type Plan } from '../schema';
import { PLANNED_AS } from '../settlePlans';
import type { Transaction } from '../transaction';
import { findPlan, findRoll } from './find';

/** Adds a piece to the plan for each of these spoiled ones, in its waste unless an offcut was kept from that. */
async function layAgain(tx: Transaction, plan: Plan, spoiled: Piece[]): Promise<void> {
  // The planner is too large for start-up to load.
  const { placesForMore } = await import('./layAgain');
  const fixed = await tx.db.select().from(planPieces).where(eq(planPieces.planId, plan.id));
  const from = (await offcutsFrom(tx.db, [plan.batchId ?? ''])).length ? plan.length : NOTHING;
  const turning = await tx.db
    .select({ id: panels.id })
    .from(panels)
    .where(
      and(
        among(
          panels.id,
          spoiled.map(({ id }) => id),
        ),
        panels.freeToTurn,
      ),
    );
  const more = spoiled.map((piece) => ({ ...piece, freeToTurn: turning.some(({ id }) => id === piece.id) }));
  const places = placesForMore({ plan, fixed, more, from, flaws: await flawsFrom(tx.db, plan) });
  const last = fixed.reduce((highest, { number }) => Math.max(highest, number), 0);
  const added = places.map(({ piece, placement, reach }, index) => ({
    ...piece,
    number: last + index + 1,
    state: 'waiting' as const,
    along: mm(placement.x),
    across: mm(placement.y),
    rotation: placement.rotation,
    reach,
    share: NOTHING,
    turn: null,
    cutId: null,
  }));
  await insertAll(tx.db, planPieces, added);
  const length = added.map(({ reach }) => reach).reduce(longer, plan.length);
  await tx.db.update(plans).set({ length, state: 'started' }).where(eq(plans.id, plan.id));
  if (length > plan.length)
    tx.warnings.push(`The plan is ${formatNeed(minus(length, plan.length), tx.system)} longer`);
}

/** Whether a finished plan could go on from where it ended. */
async function endsAtFreeEnd(tx: Transaction, { rollId, start, charged, length }: Plan): Promise<boolean> {
  const { freeEnd, archivedAt } = await findRoll(tx, rollId);
  return archivedAt === null && charged === length && freeEnd === (start ?? 0) + charged;
}

/**
 * These panels have gone back to Marked, so their cut pieces stay in their plans as spoiled. A plan that is being
 * cut lays them again, and `reopen` asks that of a finished plan too. Returns how many were laid again.
 */
export async function spoilPieces(
  tx: Transaction,
  panelIds: readonly string[],
  reopen = false,
): Promise<number> {
  const theirs = and(among(planPieces.id, panelIds), eq(planPieces.state, 'cut'));
  const found = await tx.db
    .select({ piece: planPieces, now: PLANNED_AS })
    .from(planPieces)
    .leftJoin(panels, eq(panels.id, planPieces.id))
    .where(theirs)
    .orderBy(planPieces.number);
  if (!found.length) return 0;
  await tx.db.delete(planPieces).where(theirs);
  await insertAll(
    tx.db,
    planPieces,
    found.map(({ piece }) => ({ ...piece, id: tx.newId(), state: 'spoiled' as const })),
  );

  let laid = 0;
  for (const [planId, ofPlan] of Object.entries(groupBy(found, ({ piece }) => piece.planId))) {
    const plan = await findPlan(tx, planId);
    await tx.db.update(plans).set({ workedAt: tx.now }).where(eq(plans.id, planId));
    // A panel that was changed after it was cut has another shape now, and is planned afresh.
    const same = ofPlan.flatMap(({ piece, now }) => (now === piece.plannedAs ? piece : []));
    const goesOn =
      plan.state === 'cut' ? reopen && (await endsAtFreeEnd(tx, plan)) : plan.state === 'started';
    if (!goesOn || plan.stale || !same.length) continue;
    await layAgain(tx, plan, same);
    laid += same.length;
  }
  return laid;
}
