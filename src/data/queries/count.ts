import { and, isNull, or, sql } from 'drizzle-orm';
import type { Settings } from '../../domain/records';
import { among } from '../bulk';
import type { Db } from '../connection';
import { prepared } from '../prepared';
import { rolls, type Roll } from '../schema';
import { overbooked } from './lines';
import { withAvailability } from './rolls';

const FIELDS = [
  'id',
  'label',
  'searchKey',
  'sortKey',
  'shelf',
  'material',
  'color',
  'dyeLot',
  'width',
  'originalLength',
  'remainingLength',
  'countedAtEntry',
] as const;

export type RollToCount = Pick<Roll, (typeof FIELDS)[number]> & { countedAt: number | null };

// This list is not read in pages, and one JSON text leaves SQLite far sooner than thousands of cells.
const onShelves = prepared((db) => {
  const fields = FIELDS.map((name) => sql`${name}, ${rolls[name]},`);
  const countedAt = sql`(select created_at from yardage_adjustments
    where roll_id = rolls.id and entry_no = rolls.counted_at_entry)`;
  return db
    .select({
      json: sql<string>`json_group_array(json_object(${sql.join(fields)} 'countedAt', ${countedAt}))`,
    })
    .from(rolls)
    .where(sql`archived_at is null and (not is_offcut or remaining_length_nm > 0)`);
});

/** Every roll in use, with the time of its latest recount. A used-up offcut is on no shelf. */
export const rollsToCount = () => async (db: Db) => {
  const [found] = await onShelves(db);
  return JSON.parse(found?.json ?? '[]') as RollToCount[];
};

/** These rolls, and all that are short. */
export const rollsAfterCount = (ids: string[]) => async (db: Db, settings: Settings) => {
  const found = await db
    .select()
    .from(rolls)
    .where(and(isNull(rolls.archivedAt), or(among(rolls.id, ids), overbooked)));
  return withAvailability(db, found, settings);
};
