import { and, desc, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import type { Length } from '../../domain/lengths';
import type { Material, Settings } from '../../domain/records';
import { availability } from '../../domain/stock';
import { stockWarnings } from '../../domain/stockWarnings';
import { searchKey } from '../../domain/text';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { entries, rolls, type Roll } from '../schema';
import { linesOnRolls } from './lines';
import { paged, type Page } from './page';

const MOST_OFFCUTS = 3;

/** Adds to each roll who is waiting on it, and what that leaves free. */
export async function withAvailability(db: Db, found: Roll[], { lowThreshold }: Settings) {
  const ids = found.map(({ id }) => id);
  const claims = ids.length ? await linesOnRolls(db, ids) : [];
  const lines = groupBy(claims, (claim) => claim.rollId);
  return found.map((roll) => {
    const line = lines[roll.id] ?? [];
    const available = availability(line, roll.remainingLength);
    return { ...roll, ...available, line, ...stockWarnings(roll, available, lowThreshold) };
  });
}

export type RollRow = Awaited<ReturnType<typeof withAvailability>>[number];

export interface RollFilter {
  search?: string;
  material?: Material;
  archived?: boolean;
}

const rollsMatching = paged((db, { search = '', material, archived }: RollFilter, limit, offset) =>
  db
    .select()
    .from(rolls)
    .where(
      and(
        archived ? isNotNull(rolls.archivedAt) : isNull(rolls.archivedAt),
        material && eq(rolls.material, material),
        searchKey(search) ? sql`instr(${rolls.searchKey}, ${searchKey(search)})` : undefined,
      ),
    )
    .orderBy(...(archived ? [desc(rolls.archivedAt)] : [rolls.material, rolls.isOffcut, rolls.sortKey]))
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
        sql`remaining_length_nm - (select total(reserved_nm) from reservations where roll_id = rolls.id) >= ${length}`,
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

const entriesOn = prepared((db, rollId: Param<string>, limit: Param<number>, offset: Param<number>) =>
  db
    .select()
    .from(entries)
    .where(eq(entries.rollId, rollId))
    .orderBy(desc(entries.entryNo))
    .limit(limit)
    .offset(offset),
);

/** The newest entry first. */
export const statementPage = (rollId: string, page: Page) => (db: Db) =>
  entriesOn(db, rollId, page.limit, page.offset);
