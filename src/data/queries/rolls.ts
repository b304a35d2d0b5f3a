import { and, desc, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import type { Length } from '../../domain/lengths';
import type { Material, Settings } from '../../domain/records';
import { availability } from '../../domain/stock';
import { stockWarnings } from '../../domain/stockWarnings';
import { searchKey } from '../../domain/text';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { rolls, type Roll } from '../schema';
import { linesOnRolls } from './lines';
import { paged, type Page } from './page';

const MOST_OFFCUTS = 3;

/** Adds to each roll who is waiting on it, and what that leaves free. */
export async function withAvailability<Found extends Roll>(
  db: Db,
  found: Found[],
  { lowThreshold }: Settings,
) {
  const ids = found.map(({ id }) => id);
  const claims = ids.length ? await linesOnRolls(db, ids) : [];
  const lines = groupBy(claims, (claim) => claim.rollId);
  return found.map((roll) => {
    const line = lines[roll.id] ?? [];
    const available = availability(line, roll.remainingLength);
    return { ...roll, ...available, line, ...stockWarnings(roll, available, lowThreshold) };
  });
}

export type RollRow = Awaited<ReturnType<typeof withAvailability<Roll>>>[number];

export interface RollFilter {
  search?: string;
  material?: Material;
  archived?: boolean;
  /** Rolls that are Low, have little free or are short, the shortest first. */
  low?: boolean;
}

const FREE = sql`remaining_length_nm - (select total(reserved_nm) from reservations where roll_id = rolls.id)`;
const RUNNING_OUT = sql`is_offcut = 0 and ${FREE} < (select low_threshold_nm from settings)`;

function orderOf({ archived, low }: RollFilter) {
  if (archived) return [desc(rolls.archivedAt)];
  return low ? [rolls.remainingLength] : [rolls.material, rolls.isOffcut, rolls.sortKey];
}

const rollsMatching = paged((db, { search = '', material, archived, low }: RollFilter, limit, offset) =>
  db
    .select()
    .from(rolls)
    .where(
      and(
        archived ? isNotNull(rolls.archivedAt) : isNull(rolls.archivedAt),
        low ? RUNNING_OUT : undefined,
        material && eq(rolls.material, material),
        searchKey(search) ? sql`instr(${rolls.searchKey}, ${searchKey(search)})` : undefined,
      ),
    )
    .orderBy(...orderOf({ archived, low }))
    .limit(limit)
    .offset(offset),
);

export const rollPage = (filter: RollFilter, page: Page) => async (db: Db, settings: Settings) =>
  withAvailability(db, await rollsMatching(filter, page)(db), settings);

/** Offcuts with that much cloth free, smallest first. */
export const offcutsHolding = (width: Length, length: Length) => async (db: Db, settings: Settings) => {
  const found = await db
    .select()
    .from(rolls)
    .where(
      and(
        isNull(rolls.archivedAt),
        eq(rolls.isOffcut, true),
        gte(rolls.width, width),
        sql`${FREE} >= ${length}`,
      ),
    )
    .orderBy(sql`1.0 * width_nm * remaining_length_nm`)
    .limit(MOST_OFFCUTS);
  return withAvailability(db, found, settings);
};

export const rollsById = prepared((db, id: Param<string>) => db.select().from(rolls).where(eq(rolls.id, id)));

export const rollDetail = (id: string) => async (db: Db, settings: Settings) => {
  const [roll] = await withAvailability(db, await rollsById(db, id), settings);
  return roll ?? null;
};
