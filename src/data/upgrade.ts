import { and, eq, not, sql } from 'drizzle-orm';
import { toMm } from '../domain/lengths';
import { problemOf } from '../domain/plans/cutOrder';
import { boundsOf, placeBounds } from '../geometry';
import { checkLayout } from '../planner/check';
import type { Db } from './connection';
import { exactLengths } from './migrations/exactLengths';
import { numberedPieces } from './migrations/numberedPieces';
import { quotesAndReports } from './migrations/quotesAndReports';
import { damageIn, JOBS_PANELS, jobsThatMayReserve, rulesIn, wrongReservations } from './queries/check';
import { piecesOfPlan } from './queries/plans';
import { plans } from './schema';
import { settleReservations } from './settle';
import { IS_OPEN } from './settlePlans';

// Upgrades records that are in use. A new database needs only the scripts, so start-up does not load this.

interface Upgrade {
  db: Db;
  now: number;
  newId: () => string;
  firstCurrency: string;
}

/** A migration's part in TypeScript. It runs the migration's script when it has read what the script drops. */
export type Step = (upgrade: Upgrade, runScript: () => Promise<void>) => Promise<void>;

/** By the schema version that each one leads to. */
const STEPS: Record<number, Step> = { 4: exactLengths, 6: numberedPieces, 7: quotesAndReports };

const FIRST_IN_NANOMETRES = 4;
const FIRST_WITH_CUT_PLANS = 6;

/** Schema 3 stored the pieces' places to the micrometre. */
const PLACE_ERROR_MM = 0.002;

/** No migration may change these. The specification's columns in millimetres are in every version. */
const unchangingIn = (unit: 'mm' | 'nm') => ({
  projects: 'count(*), total(luff_mm), total(foot_mm), total(leech_mm)',
  rolls: 'count(*), total(width_mm), total(original_length_mm)',
  panels:
    'count(*), total(width_mm), total(length_mm), total(seam_allowance_mm), count(roll_id), count(cut_at)',
  cuts: 'count(*)',
  reservations: `count(*) filter (where hold_${unit} and project_id in (select id from projects where status <> 'Sewn'))`,
  plans: 'count(*)',
  plan_pieces: 'count(*)',
  settings: 'count(*)',
});

/** What an upgrade is judged by. Records may break a rule already, and must still open. */
async function surveyOf(db: Db, version: number) {
  const unit = version < FIRST_IN_NANOMETRES ? 'mm' : 'nm';
  const totals: Record<string, string> = {};
  for (const [table, figures] of Object.entries(unchangingIn(unit)))
    totals[table] = (await db.get<number[]>(sql.raw(`select ${figures} from ${table}`))).join();
  const breaches: Record<string, number> = {
    'Links between records are broken': (await db.all(sql`pragma foreign_key_check`)).length,
  };
  const rules = rulesIn(unit, version < FIRST_WITH_CUT_PLANS ? `cuts.length_${unit}` : undefined);
  for (const { breach, find } of rules) breaches[breach] = (await db.all(sql.raw(find))).length;
  const [entries] = await db.get<[number]>(sql`select count(*) from yardage_adjustments`);
  return { totals, breaches, entries };
}

/** A plan whose pieces no longer lie clear of each other, at their new sizes, is out of date. */
async function recheckPlans(db: Db): Promise<void> {
  for (const plan of await db
    .select()
    .from(plans)
    .where(and(IS_OPEN, not(plans.stale)))) {
    const panels = await piecesOfPlan(db, plan.id);
    const problem = problemOf({
      panels,
      cloth: { width: plan.rollWidth, oneWay: plan.oneWay },
      options: plan,
    });
    const placements = panels.map(({ placement }) => placement);
    const length = placements.reduce(
      (end, placement, index) =>
        Math.max(end, placeBounds(boundsOf(problem.pieces[index]?.outline ?? []), placement).maxX),
      0,
    );
    if (
      length <= toMm(plan.length) + PLACE_ERROR_MM &&
      checkLayout(problem, { placements, length }, PLACE_ERROR_MM)
    )
      continue;
    const staleNote =
      'It was laid out with rounded sizes, and at their exact sizes its panels do not quite fit.';
    await db.update(plans).set({ stale: true, staleNote }).where(eq(plans.id, plan.id));
  }
}

/** Works out afresh everything that is stored only to save time. */
async function rebuildCaches({ db, now }: Upgrade): Promise<void> {
  await db.run(
    sql.raw(
      `update panel_tally set count = (select count(*) from ${JOBS_PANELS} and panels.status = panel_tally.status)`,
    ),
  );
  await recheckPlans(db);
  for (const ids of await jobsThatMayReserve(db))
    await settleReservations({ db, now, keepsPlaces: true }, ids);
}

/** Runs inside the migration's transaction, and throws if the records have come out any worse. */
export async function upgradeRecords(
  upgrade: Upgrade,
  fromVersion: number,
  scripts: (() => Promise<void>)[],
): Promise<void> {
  const { db } = upgrade;
  const before = await surveyOf(db, fromVersion);
  for (const [index, runScript] of scripts.entries()) {
    const step = STEPS[fromVersion + index + 1];
    await (step ? step(upgrade, runScript) : runScript());
  }
  await rebuildCaches(upgrade);

  const after = await surveyOf(db, fromVersion + scripts.length);
  const [fault] = [
    ...Object.keys(after.totals).flatMap((table) =>
      after.totals[table] === before.totals[table] ? [] : `Records in ${table} were lost or changed`,
    ),
    ...(after.entries < before.entries ? ['Ledger entries were lost'] : []),
    ...Object.entries(after.breaches).flatMap(([breach, count]) =>
      count > (before.breaches[breach] ?? 0) ? breach : [],
    ),
    ...((await wrongReservations(db)) ? ['Reservations do not match the panels and holds'] : []),
    ...(await damageIn(db)),
  ];
  if (fault) throw new Error(`The upgrade failed its check. ${fault}`);
}
