import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import { NOTHING } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import type { Progress } from '../../longWork';
import type { Db } from '../connection';
import { QUOTE_AT_WORK } from '../quoteRule';
import { needsOf, reservedFor, storedReservations } from '../settle';
import type { Query } from '../transaction';

const MOST_OF_A_KIND = 5;
const JOBS_AT_ONCE = 25;

/** Each selects the name of every record that breaks a rule. `unit` ends the names of the length columns. */
export const rulesIn = (unit: 'mm' | 'nm', taken = 'coalesce(cuts.entry_length_nm, cuts.length_nm)') => [
  {
    breach: 'Its statement does not add up to its remaining length',
    find: `select label from rolls where remaining_length_${unit} <>
      original_length_${unit} + (select total(delta_${unit}) from yardage_adjustments where roll_id = rolls.id)`,
  },
  {
    breach: 'A running balance in its statement is wrong, or an entry is missing',
    find: `select distinct label from yardage_adjustments as entry join rolls on rolls.id = entry.roll_id
      left join yardage_adjustments as next on next.roll_id = entry.roll_id and next.entry_no = entry.entry_no + 1
      where entry.balance_${unit} <> coalesce(next.balance_${unit} - next.delta_${unit} - next.original_delta_${unit}, remaining_length_${unit})`,
  },
  {
    breach: "Its cut length differs from the job's record of that cut",
    find: `select code from panels left join cuts on cuts.panel_id = panels.id
      where cut_length_${unit} is not ${taken}
        or (cuts.id is not null and (cuts.roll_id is not panels.roll_id or cuts.project_id <> panels.project_id))`,
  },
];

/** The panels that the dashboard counts. */
export const JOBS_PANELS =
  'projects cross join panels where panels.project_id = projects.id and not is_quote';

const PROJECT_RULES = [
  {
    breach: "The dashboard's count of these panels is wrong",
    find: `select status from panel_tally
      where count <> (select count(*) from ${JOBS_PANELS} and panels.status = panel_tally.status)`,
  },
  {
    breach: 'It is a quote, yet it has cloth set aside or work done',
    find: `select name from projects where ${QUOTE_AT_WORK}`,
  },
  {
    breach: 'The day that it was finished does not agree with its status',
    find: `select name from projects where (finished_at is null) = (status = 'Sewn')`,
  },
];

const ASSEMBLY_RULE = {
  breach: 'It does not agree with its assembly',
  find: `select code from panels left join assemblies on assemblies.id = assembly_id
    where assemblies.project_id <> panels.project_id or (assembly_id is null) <> (piece is null)
      or (remake is not null and (assembly_id is null or status = 'Marked'))`,
};

const PLAN_RULES = [
  {
    breach: "A plan on it does not agree with its jobs' totals",
    find: `select label from plans join rolls on rolls.id = plans.roll_id
      where charged_nm <> (select total(length_nm) from cuts where batch_id = plans.batch_id)
        and not exists (select 1 from plan_pieces where plan_id = plans.id and cut_id is not null
          and not exists (select 1 from cuts where id = cut_id))`,
  },
  {
    breach: 'A plan on it does not agree with its pieces',
    find: `select label from plans join rolls on rolls.id = plans.roll_id
      where (state in ('waiting', 'started')) <> exists (select 1 from plan_pieces where plan_id = plans.id and turn is null)
        or (state <> 'waiting') <> exists (select 1 from plan_pieces where plan_id = plans.id and turn is not null)`,
  },
  {
    breach: 'It does not agree with its piece in a plan',
    find: `select panels.code from plan_pieces join panels using (id) left join cuts on cuts.panel_id = panels.id
      where iif(state = 'cut', cuts.id is not cut_id, cuts.entry_length_nm is not null and cuts.roll_id is not null)`,
  },
];

/** Their ids, a few at a time. */
export async function jobsThatMayReserve(db: Db): Promise<string[][]> {
  const ids = await db.all<[string]>(
    sql`select id from projects where status <> 'Sewn' union select project_id from reservations`,
  );
  return chunk(ids.flat(), JOBS_AT_ONCE);
}

export async function wrongReservations(db: Db): Promise<number> {
  let wrong = 0;
  for (const projectIds of await jobsThatMayReserve(db)) {
    const needs = new Map((await needsOf(db, projectIds)).map(({ id, need }) => [id, need]));
    for (const { stored, open, used } of await storedReservations(db, projectIds)) {
      const { reserved } = reservedFor(needs.get(stored.id) ?? NOTHING, stored.hold, used);
      needs.delete(stored.id);
      if (!open || reserved !== stored.reserved) wrong++;
    }
    wrong += needs.size;
  }
  return wrong;
}

/**
 * What SQLite finds wrong with its file. The quick check leaves out the indexes, which follow a table at a time:
 * together they do what `integrity_check` does, in short stretches that can be told of and cancelled.
 */
export async function damageIn(db: Db, progress?: Progress): Promise<string[]> {
  const tables = await db.all<[string]>(sql`select name from sqlite_schema where type = 'table'`);
  const checks = [
    sql.raw(`pragma quick_check(${MOST_OF_A_KIND})`),
    ...tables.map(([name]) => sql`select * from pragma_integrity_check(${name}) limit ${MOST_OF_A_KIND}`),
  ];
  for (const [index, check] of checks.entries()) {
    await progress?.(index / checks.length);
    const findings = (await db.all<[string]>(check)).flat();
    if (findings[0] !== 'ok') return findings.map((finding) => `The database file is damaged: ${finding}`);
  }
  return [];
}

/** The rules that the records break, in words. */
export async function breachesIn(db: Db, progress?: Progress): Promise<string[]> {
  const problems: string[] = [];
  await progress?.(0);
  const orphans = await db.all(sql`pragma foreign_key_check`);
  if (orphans.length)
    problems.push(`${countOf(orphans.length, 'record points', 'records point')} at one that is missing`);
  const rules = [...rulesIn('nm'), ...PROJECT_RULES, ASSEMBLY_RULE, ...PLAN_RULES];
  for (const [index, { breach, find }] of rules.entries()) {
    await progress?.((index + 1) / (rules.length + 1));
    for (const [name] of await db.all<[string]>(sql.raw(`${find} limit ${MOST_OF_A_KIND}`)))
      problems.push(`${name}: ${breach}`);
  }
  await progress?.(1);
  const wrong = await wrongReservations(db);
  if (wrong)
    problems.push(`${countOf(wrong, 'reservation does', 'reservations do')} not match the panels and holds`);
  return problems;
}

/** What is wrong with the records, in words. Empty when they are sound. */
export const checkRecords = (): Query<string[]> => async (db) => {
  const damage = await damageIn(db);
  return damage.length ? damage : breachesIn(db);
};
