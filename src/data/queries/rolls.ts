import { and, desc, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import type { Material, Settings } from '../../domain/records';
import { availability, isLow, remainingOn } from '../../domain/stock';
import { searchKey } from '../../domain/text';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { cuts, entries, rolls, type Roll } from '../schema';
import { linesOnRolls } from './lines';
import type { Page } from './page';

/** Adds to each roll who is waiting on it, and what that leaves free. */
export async function withAvailability(db: Db, found: Roll[], { unitSystem, lowThresholdMm }: Settings) {
  const ids = found.map(({ id }) => id);
  const claims = ids.length ? await linesOnRolls(db, unitSystem, ids) : [];
  const lines = groupBy(claims, (claim) => claim.rollId);
  return found.map((roll) => {
    const line = lines[roll.id] ?? [];
    const available = availability(line, remainingOn(roll), unitSystem);
    const inUse = roll.archivedAt === null;
    const low = inUse && isLow(roll, lowThresholdMm);
    const littleFree =
      !low && !available.shortMm && isLow({ ...roll, remainingLengthMm: available.freeMm }, lowThresholdMm);
    return { ...roll, ...available, line, low, littleFree: inUse && littleFree };
  });
}

export type RollRow = Awaited<ReturnType<typeof withAvailability>>[number];

export interface RollFilter {
  search?: string;
  material?: Material;
  archived?: boolean;
}

export const rollPage =
  ({ search = '', material, archived }: RollFilter, page: Page) =>
  async (db: Db, settings: Settings) => {
    const found = await db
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
      .limit(page.limit)
      .offset(page.offset);
    return withAvailability(db, found, settings);
  };

/** Offcuts that are about big enough, smallest first. The caller decides the exact fit. */
export const offcutsNear = (widthMm: number, lengthMm: number) => async (db: Db, settings: Settings) => {
  const roundingMm = 3;
  const found = await db
    .select()
    .from(rolls)
    .where(
      and(
        isNull(rolls.archivedAt),
        eq(rolls.isOffcut, true),
        gte(rolls.widthMm, widthMm - roundingMm),
        gte(rolls.remainingLengthMm, lengthMm - roundingMm),
      ),
    )
    .orderBy(sql`${rolls.widthMm} * ${rolls.remainingLengthMm}`)
    .limit(20);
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

/** The waste that is left from one cut off this roll, or from each of its latest cuts. */
export function wasteOf(db: Db, rollId: string, batchId?: string) {
  const batchIds = batchId
    ? sql`${batchId}`
    : sql`select distinct batch_id from cuts where roll_id = ${rollId} order by entry_no desc limit 6`;
  const offcutMm2 = sql`(select total(width_mm * original_length_mm) from rolls where from_cut_id = cuts.id)`;
  // A spoiled panel is waste too.
  const wasteMm2 = sql`iif(spoiled, length_mm * (select width_mm from rolls where id = cuts.roll_id), waste_mm2)`;
  return db
    .select({
      batchId: cuts.batchId,
      cutId: sql<string>`min(${cuts.id})`,
      panelCount: cuts.batchSize,
      panelCode: sql<string>`min(${entries.panelCode})`,
      projectName: sql<string>`min(${entries.projectName})`,
      length: { mm: sql<number>`sum(${cuts.lengthMm})`, sixteenths: sql<number>`sum(${cuts.sixteenths})` },
      leftMm2: sql<number>`total(${wasteMm2} - ${offcutMm2})`,
    })
    .from(cuts)
    .innerJoin(entries, and(eq(entries.rollId, cuts.rollId), eq(entries.entryNo, cuts.entryNo)))
    .where(and(eq(sql`+${cuts.rollId}`, rollId), sql`${cuts.batchId} in (${batchIds})`))
    .groupBy(cuts.batchId)
    .orderBy(sql`max(${cuts.entryNo}) desc`);
}

export const recentWaste = (rollId: string, batchId?: string) => (db: Db) => wasteOf(db, rollId, batchId);
