import { and, eq, sql } from 'drizzle-orm';
import { minus, type Length } from '../../domain/lengths';
import { among } from '../bulk';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { flaws, rolls, type Plan } from '../schema';

/** The flaws that have not been cut away, measured from the free end, nearest first. */
export const flawsOnRolls = prepared((db, rollIds: Param<readonly string[]>) =>
  db
    .select({
      id: flaws.id,
      rollId: flaws.rollId,
      along: sql<Length>`${flaws.along} - ${rolls.freeEnd}`,
      length: flaws.length,
      across: flaws.across,
      width: flaws.width,
      note: flaws.note,
    })
    .from(flaws)
    .innerJoin(rolls, eq(rolls.id, flaws.rollId))
    .where(and(among(flaws.rollId, rollIds), sql`${flaws.along} + ${flaws.length} > ${rolls.freeEnd}`))
    .orderBy(flaws.along, flaws.id),
);

export const rollFlaws = (rollId: string) => (db: Db) => flawsOnRolls(db, [rollId]);

/** The flaws from `start` onward, measured from there. A plan that has no start yet begins at the free end. */
export async function flawsFrom(db: Db, { rollId, start }: Pick<Plan, 'rollId' | 'start'>) {
  if (start === null) return flawsOnRolls(db, [rollId]);
  const found = await db
    .select()
    .from(flaws)
    .where(and(eq(flaws.rollId, rollId), sql`along_nm + length_nm > ${start}`))
    .orderBy(flaws.along, flaws.id);
  return found.map((flaw) => ({ ...flaw, along: minus(flaw.along, start) }));
}
