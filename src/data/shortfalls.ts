import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { formatNeed } from '../domain/lengths';
import { serve } from '../domain/stock';
import { linesWhere, overbooked } from './queries/lines';
import { rolls } from './schema';
import type { Transaction } from './transaction';

const TOUCHED_ROLLS = sql`
  select id from journal where step = 0 and tbl = 'rolls'
  union select now ->> 'roll_id' from journal where step = 0 and tbl = 'reservations'`;

const overbookedLines = linesWhere(() => sql`${rolls.id} in (${TOUCHED_ROLLS}) and ${overbooked}`);

/** What each job was short of on the touched rolls before the command, by `rollId/projectId`. */
async function shortBefore({ db, system }: Transaction): Promise<Map<string, number>> {
  const was = (column: string) => sql.raw(`coalesce(roll.was ->> '${column}', ${column})`);
  const claims = await db.all<[string, string, number, number, number, number]>(sql`
    select claim.id, roll_id, reserved_mm, reserved_sixteenths, ${was('remaining_length_mm')}, ${was('remaining_sixteenths')}
    from (
      select id, roll_id, place, reserved_mm, reserved_sixteenths from reservations
        where roll_id in (${TOUCHED_ROLLS}) and id not in (select id from journal where step = 0 and tbl = 'reservations')
      union all select id, was ->> 'roll_id', was ->> 'place', was ->> 'reserved_mm', was ->> 'reserved_sixteenths'
        from journal where step = 0 and tbl = 'reservations' and was is not null
    ) as claim join rolls on rolls.id = roll_id
    left join journal as roll on roll.step = 0 and roll.tbl = 'rolls' and roll.id = roll_id
    order by place, claim.id`);
  const served = Object.values(groupBy(claims, ([, rollId]) => rollId)).flatMap((line) => {
    const [, , , , mm = 0, sixteenths = 0] = line[0] ?? [];
    const waiting = line.map(([id, , ...size]) => ({ id, reserved: { mm: size[0], sixteenths: size[1] } }));
    return serve(waiting, { mm, sixteenths }, system);
  });
  return new Map(served.map(({ id, shortMm }) => [id, shortMm]));
}

/** Names every job that the command has left shorter of cloth, whoever's doing that was. */
export async function warnOfShortfalls(tx: Transaction): Promise<void> {
  const lines = await overbookedLines(tx.db, tx.system);
  const short = lines.filter(({ shortMm }) => shortMm);
  if (!short.length) return;
  const before = await shortBefore(tx);
  for (const { id, projectName, rollLabel, shortMm } of short)
    if (shortMm > (before.get(id) ?? 0))
      tx.warnings.push(`${projectName} is short of ${formatNeed(shortMm, tx.system)} on ${rollLabel}`);
}
