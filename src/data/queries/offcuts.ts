import { and, eq, sql } from 'drizzle-orm';
import { outlineOfFlaw } from '../../domain/flaws';
import { toMm, type Length } from '../../domain/lengths';
import { placementOf } from '../../domain/plans/pieces';
import type { Settings } from '../../domain/records';
import { codeKey, searchKey, withSuffix } from '../../domain/text';
import { LIMITS } from '../../domain/validation';
import { largestIn } from '../../domain/waste';
import { boundsOf, placeOutline, type Bounds, type Outline } from '../../geometry';
import { among } from '../bulk';
import type { Db } from '../connection';
import { cuts, entries, planPieces, plans, rolls, spentOffcuts, type Plan } from '../schema';
import { flawsFrom } from './flaws';
import { prepared, type Param } from '../prepared';

const RECENT_CUTS = 6;

/** True of a cut whose batch's waste was kept as an offcut, even one that has since been used and deleted. */
export const HAS_OFFCUTS = sql`exists (select 1 from cuts as kept where kept.batch_id = cuts.batch_id and (
  exists (select 1 from rolls where from_cut_id = kept.id) or exists (select 1 from spent_offcuts where from_cut_id = kept.id)))`;

/** True of a roll that cloth has been taken from, whatever a recount has said since. */
export const IS_USED = sql<number>`(rolls.remaining_length_nm < rolls.original_length_nm
  or exists (select 1 from cuts as taken where taken.roll_id = rolls.id))`;

/** The waste that is left from one cut off this roll, or from each of its latest cuts. */
export const recentWaste = (rollId: string, batchId?: string) => (db: Db) => {
  const batchIds = batchId
    ? sql`${batchId}`
    : sql`select distinct batch_id from cuts where roll_id = ${rollId} order by entry_no desc limit ${RECENT_CUTS}`;
  // A spoiled panel is waste too.
  const wasteMm2 = sql`iif(spoiled, length_nm / 1e12 * (select width_nm from rolls where id = cuts.roll_id), waste_mm2)`;
  return db
    .select({
      batchId: cuts.batchId,
      // With a lone min(), SQLite takes the plain columns from that same row.
      entryNo: sql<number>`min(${cuts.entryNo})`,
      cutId: cuts.id,
      panelCount: cuts.batchSize,
      panelCode: entries.panelCode,
      projectName: entries.projectName,
      length: sql<Length>`sum(${cuts.length})`,
      wasteMm2: sql<number>`total(${wasteMm2})`,
    })
    .from(cuts)
    .innerJoin(entries, and(eq(entries.rollId, cuts.rollId), eq(entries.entryNo, cuts.entryNo)))
    .where(and(eq(sql`+${cuts.rollId}`, rollId), sql`${cuts.batchId} in (${batchIds})`))
    .groupBy(cuts.batchId)
    .having(batchId ? undefined : sql`total(${wasteMm2}) > 0`)
    .orderBy(sql`2 desc`);
};

/** The offcuts that were kept from the waste of these batches, with those that were used and then deleted. */
export async function offcutsFrom(db: Db, batchIds: readonly string[]) {
  const kept = await db
    .select({
      batchId: cuts.batchId,
      id: rolls.id,
      label: rolls.label,
      width: rolls.width,
      length: rolls.originalLength,
      state: sql<'unused' | 'used'>`iif(${IS_USED}
        or exists (select 1 from reservations where reservations.roll_id = rolls.id and reserved_nm > 0), 'used', 'unused')`,
    })
    .from(cuts)
    .innerJoin(rolls, eq(rolls.fromCutId, cuts.id))
    .where(among(cuts.batchId, batchIds));
  const spent = await db
    .select({ batchId: cuts.batchId, offcut: spentOffcuts })
    .from(cuts)
    .innerJoin(spentOffcuts, eq(spentOffcuts.fromCutId, cuts.id))
    .where(among(cuts.batchId, batchIds));
  return [
    ...kept,
    ...spent.map(({ batchId, offcut }) => ({ ...offcut, batchId, state: 'deleted' as const })),
  ];
}

/** The pieces of a plan where they lie, or null if less cloth was used than they were laid in. */
export async function layoutCut(db: Db, plan: Plan) {
  const stored = await db.select().from(planPieces).where(eq(planPieces.planId, plan.id));
  if (stored.some(({ state, reach }) => state !== 'waiting' && reach > plan.charged)) return null;
  return stored
    .filter(({ state }) => state !== 'waiting' || !plan.stale)
    .map((piece) => ({ state: piece.state, outline: placeOutline(piece.cutLine, placementOf(piece)) }));
}

/** The straight cuts that part these pieces. They divide the waste too. */
async function slitsBetween(pieces: readonly { outline: Outline }[], plan: Plan): Promise<Bounds[]> {
  // Start-up does not load the planner.
  const { straightCutsOf } = await import('../../planner/cuts');
  const made = straightCutsOf(
    { width: toMm(plan.rollWidth), pieces: pieces.map(({ outline }) => ({ outline, rotations: [] })) },
    { length: toMm(plan.length), placements: pieces.map(() => ({ rotation: 0, x: 0, y: 0 })) },
  );
  return (made ?? []).map(({ from, to }) => boundsOf([from, to]));
}

/**
 * The largest usable offcut, clear of flaws, in the waste of a plan that is all cut. It is null if there is none, or
 * once one has been kept. Give its `batchId` and size to `keepOffcut`.
 */
export const largestOffcut = (planId: string) => async (db: Db, settings: Settings) => {
  const [plan] = await db.select().from(plans).where(eq(plans.id, planId));
  if (plan?.state !== 'cut' || !plan.batchId || (await offcutsFrom(db, [plan.batchId])).length) return null;
  const pieces = await layoutCut(db, plan);
  if (!pieces) return null;
  const flawed = (await flawsFrom(db, plan)).map(outlineOfFlaw);
  const slits = plan.straightCuts ? await slitsBetween(pieces, plan) : [];
  const outlines = [...pieces.map(({ outline }) => outline), ...flawed];
  const size = largestIn(
    { width: plan.rollWidth, length: plan.charged, outlines },
    settings.unitSystem,
    slits,
  );
  return size && { ...size, batchId: plan.batchId };
};

const LONGEST_NUMBER = ' 9999'.length;

/** A roll's search key starts with its label. */
const labelsStarting = prepared((db, start: Param<string>) =>
  db
    .select({ label: rolls.label })
    .from(rolls)
    .where(sql`instr(${rolls.searchKey}, ${start}) = 1`),
);

/** The label itself if no roll has it, or else the first free one of `label 2`, `label 3` and so on. */
export const freeLabel = (label: string) => async (db: Db) => {
  // A number may take the place of a long label's end.
  const alike = await labelsStarting(db, searchKey(withSuffix(label, '', LIMITS.label - LONGEST_NUMBER)));
  const taken = new Set(alike.map((roll) => codeKey(roll.label)));
  let free = label;
  for (let count = 2; taken.has(codeKey(free)); count++) free = withSuffix(label, ` ${count}`, LIMITS.label);
  return free;
};
