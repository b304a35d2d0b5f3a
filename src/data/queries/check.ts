import { sql } from 'drizzle-orm';
import { NOTHING } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import type { Db } from '../connection';
import { needsOf, reservedFor, storedReservations } from '../settle';
import type { Query } from '../transaction';

const MOST_OF_A_KIND = 5;

/** Each selects the name of every record that breaks a rule. */
const RULES = [
  {
    breach: 'Its statement does not add up to its remaining length',
    find: sql`select label from rolls where remaining_length_mm <>
      original_length_mm + (select total(delta_mm) from yardage_adjustments where roll_id = rolls.id)`,
  },
  {
    breach: 'A running balance in its statement is wrong, or an entry is missing',
    find: sql`select distinct label from yardage_adjustments as entry join rolls on rolls.id = entry.roll_id
      left join yardage_adjustments as next on next.roll_id = entry.roll_id and next.entry_no = entry.entry_no + 1
      where entry.balance_mm <> coalesce(next.balance_mm - next.delta_mm - next.original_delta_mm, remaining_length_mm)`,
  },
  {
    breach: "Its cut length differs from the job's record of that cut",
    find: sql`select code from panels left join cuts on cuts.panel_id = panels.id
      where cut_length_mm is not cuts.length_mm
        or (cuts.id is not null and (cuts.roll_id is not panels.roll_id or cuts.project_id <> panels.project_id))`,
  },
  {
    breach: "The dashboard's count of these panels is wrong",
    find: sql`select status from panel_tally left join
      (select status, count(*) as actual from panels group by status) using (status) where count <> coalesce(actual, 0)`,
  },
];

async function wrongReservations(db: Db, system: Parameters<typeof needsOf>[2]): Promise<number> {
  const ids = await db.all<[string]>(
    sql`select id from projects where status <> 'Sewn' union select project_id from reservations`,
  );
  const projectIds = ids.map(([id]) => id);
  const needs = new Map((await needsOf(db, projectIds, system)).map(({ id, need }) => [id, need]));
  const wrong = (await storedReservations(db, projectIds)).filter(({ stored, open, usedMm }) => {
    const { reservedMm } = reservedFor(needs.get(stored.id) ?? NOTHING, stored.holdMm, usedMm);
    needs.delete(stored.id);
    return !open || reservedMm !== stored.reservedMm;
  });
  return wrong.length + needs.size;
}

/** What is wrong with the records, in words. Empty when they are sound. */
export const checkRecords =
  (): Query<string[]> =>
  async (db, { unitSystem }) => {
    const findings = await db.all<[string]>(sql.raw(`pragma integrity_check(${MOST_OF_A_KIND})`));
    const damage = findings.map(([finding]) => finding).filter((finding) => finding !== 'ok');
    if (damage.length) return damage.map((finding) => `The database file is damaged: ${finding}`);

    const problems: string[] = [];
    const orphans = await db.all(sql`pragma foreign_key_check`);
    if (orphans.length)
      problems.push(`${countOf(orphans.length, 'record points', 'records point')} at one that is missing`);
    for (const { breach, find } of RULES)
      for (const [name] of await db.all<[string]>(sql`${find} limit ${MOST_OF_A_KIND}`))
        problems.push(`${name}: ${breach}`);
    const wrong = await wrongReservations(db, unitSystem);
    if (wrong)
      problems.push(
        `${countOf(wrong, 'reservation does', 'reservations do')} not match the panels and holds`,
      );
    return problems;
  };
