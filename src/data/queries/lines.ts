import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { NOTHING } from '../../domain/lengths';
import { serve } from '../../domain/stock';
import { among } from '../bulk';
import type { Db } from '../connection';
import { prepared, type Param, type Params } from '../prepared';
import { projects, reservations, rolls } from '../schema';

/** True of a roll on which more is reserved than remains. */
export const overbooked = sql`${rolls.remainingLength} < (select total(reserved_nm) from reservations where roll_id = rolls.id)`;

/** Makes a query for the jobs waiting on each of the chosen rolls, in their order, with what each is short of. */
export function linesWhere<Values extends unknown[]>(whichRolls: (...params: Params<Values>) => SQL) {
  const claimsOn = prepared((db, ...params: Params<Values>) =>
    db
      .select({
        id: reservations.id,
        rollId: rolls.id,
        rollLabel: rolls.label,
        rollColor: rolls.color,
        remainingLength: rolls.remainingLength,
        isOffcut: rolls.isOffcut,
        projectId: projects.id,
        projectName: projects.name,
        holdLeft: reservations.holdLeft,
        reserved: reservations.reserved,
      })
      .from(rolls)
      .innerJoin(reservations, eq(reservations.rollId, rolls.id))
      .innerJoin(projects, eq(projects.id, reservations.projectId))
      .where(and(whichRolls(...params), gt(reservations.reserved, NOTHING)))
      .orderBy(reservations.place, reservations.id),
  );
  return async (db: Db, ...values: Values) =>
    Object.values(groupBy(await claimsOn(db, ...values), (claim) => claim.rollId)).flatMap((line) =>
      line[0] ? serve(line, line[0].remainingLength) : [],
    );
}

export const linesOnRolls = linesWhere((rollIds: Param<readonly string[]>) => among(rolls.id, rollIds));

export type ServedClaim = Awaited<ReturnType<typeof linesOnRolls>>[number];
