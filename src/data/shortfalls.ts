import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { formatNeed, NOTHING, type Length } from '../domain/lengths';
import { serve } from '../domain/stock';
import type { Db } from './connection';
import { linesWhere, overbooked } from './queries/lines';
import { rolls } from './schema';
import type { Transaction } from './transaction';

const TOUCHED_ROLLS = sql`
  select id from journal where step = 0 and tbl = 'rolls'
  union select now ->> 'roll_id' from journal where step = 0 and tbl = 'reservations'`;

const overbookedLines = linesWhere(() => sql`${rolls.id} in (${TOUCHED_ROLLS}) and ${overbooked}`);

/** What each job was short of on the touched rolls before the command, by `rollId/projectId`. */
async function shortBefore(db: Db): Promise<Map<string, Length>> {
  const claims = await db.all<[id: string, rollId: string, reserved: Length, remaining: Length]>(sql`
    select claim.id, roll_id, reserved_nm, coalesce(roll.was ->> 'remaining_length_nm', remaining_length_nm)
    from (
      select id, roll_id, place, reserved_nm from reservations
        where roll_id in (${TOUCHED_ROLLS}) and id not in (select id from journal where step = 0 and tbl = 'reservations')
      union all select id, was ->> 'roll_id', was ->> 'place', was ->> 'reserved_nm'
        from journal where step = 0 and tbl = 'reservations' and was is not null
    ) as claim join rolls on rolls.id = roll_id
    left join journal as roll on roll.step = 0 and roll.tbl = 'rolls' and roll.id = roll_id
    order by place, claim.id`);
  const served = Object.values(groupBy(claims, ([, rollId]) => rollId)).flatMap((line) =>
    serve(
      line.map(([id, , reserved]) => ({ id, reserved })),
      line[0]?.[3] ?? NOTHING,
    ),
  );
  return new Map(served.map(({ id, short }) => [id, short]));
}

/** Names every job that the command has left shorter of cloth, whoever's doing that was. */
export async function warnOfShortfalls(tx: Transaction): Promise<void> {
  const lines = await overbookedLines(tx.db);
  const lacking = lines.filter(({ short }) => short);
  if (!lacking.length) return;
  const before = await shortBefore(tx.db);
  for (const { id, projectName, rollLabel, short } of lacking)
    if (short > (before.get(id) ?? 0))
      tx.warnings.push(`${projectName} is short of ${formatNeed(short, tx.system)} on ${rollLabel}`);
}
