import { desc, eq, max, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { formatNeed, formatStock, fits, type Span } from '../../domain/lengths';
import type { EntryReason } from '../../domain/records';
import { isLow, losers, NOT_ENOUGH, remainingOn, stockAfter, type Stock } from '../../domain/stock';
import { insertAll } from '../bulk';
import { prepared, type Param } from '../prepared';
import { linesOnRolls } from '../queries/lines';
import { entries, rolls, type Roll } from '../schema';
import { refuse, type Transaction } from '../transaction';

export interface Posting {
  reason: EntryReason;
  change: Span;
  originalChangeMm?: number;
  note?: string | null;
  panel?: { id: string; code: string; projectName: string };
}

const lastEntry = prepared((db, rollId: Param<string>) =>
  db
    .select({ entryNo: max(entries.entryNo) })
    .from(entries)
    .where(eq(entries.rollId, rollId)),
);

export async function lastEntryNo({ db }: Transaction, rollId: string): Promise<number> {
  const [last] = await lastEntry(db, rollId);
  return last?.entryNo ?? 0;
}

/** The only way that a roll's lengths change. Returns the roll as it now is, and the first entry's number. */
export async function post(tx: Transaction, roll: Roll, postings: readonly Posting[]) {
  const firstEntryNo = (await lastEntryNo(tx, roll.id)) + 1;
  let stock: Stock = roll;
  const written = postings.map(({ reason, change, originalChangeMm = 0, note, panel }, index) => {
    stock = stockAfter(stock, change, originalChangeMm, tx.system);
    return {
      id: tx.newId(),
      rollId: roll.id,
      entryNo: firstEntryNo + index,
      deltaMm: change.mm,
      originalDeltaMm: originalChangeMm,
      balanceMm: stock.remainingLengthMm,
      reason,
      note,
      panelId: panel?.id,
      panelCode: panel?.code,
      projectName: panel?.projectName,
      createdAt: tx.now,
    };
  });
  await insertAll(tx.db, entries, written);
  await tx.db.update(rolls).set(stock).where(eq(rolls.id, roll.id));
  return { roll: { ...roll, ...stock }, firstEntryNo };
}

/** Entries are never taken back. For an undo, each one that `entryIds` selects gets its opposite, last first. */
export async function reverseEntries(tx: Transaction, entryIds: SQL): Promise<void> {
  const written = await tx.db
    .select()
    .from(entries)
    .where(sql`${entries.id} in (${entryIds})`)
    .orderBy(desc(entries.entryNo));
  for (const [rollId, onRoll] of Object.entries(groupBy(written, (entry) => entry.rollId))) {
    const last = await lastEntryNo(tx, rollId);
    await insertAll(
      tx.db,
      entries,
      onRoll.map((entry, index) => ({
        ...entry,
        id: tx.newId(),
        entryNo: last + 1 + index,
        deltaMm: -entry.deltaMm,
        originalDeltaMm: -entry.originalDeltaMm,
        balanceMm: entry.balanceMm - entry.deltaMm - entry.originalDeltaMm,
        reason: ({ Cut: 'Revert', Revert: 'Cut', Manual: 'Manual' } as const)[entry.reason],
        note: entry.reason === 'Manual' && entry.note ? `Undo: ${entry.note}` : 'Undo',
        createdAt: tx.now,
      })),
    );
  }
}

export function refuseOvercut({ system }: Transaction, roll: Roll, length: Span, field?: string): void {
  if (fits(length, remainingOn(roll), system)) return;
  const left = formatStock(roll.remainingLengthMm, system);
  refuse(NOT_ENOUGH, {
    detail: `This takes ${formatNeed(length.mm, system)}, and ${roll.label} has ${left}.`,
    field,
  });
}

export const RESERVED_ELSEWHERE = 'Cloth reserved for another job';

/** A sentence for each job that would lose cloth. */
export async function doubtsOverReserved(
  { db, system }: Transaction,
  roll: Roll,
  takes: Parameters<typeof losers>[2],
): Promise<string[]> {
  const line = await linesOnRolls(db, system, [roll.id]);
  return losers(line, remainingOn(roll), takes, system).map(
    ({ projectName, shortMm }) =>
      `This leaves ${projectName} short of ${formatNeed(shortMm, system)} on ${roll.label}.`,
  );
}

export const leftOn = (roll: Roll, { system }: Transaction) =>
  `${formatStock(roll.remainingLengthMm, system)} left on ${roll.label}`;

export function warnIfLow(tx: Transaction, roll: Roll): void {
  if (isLow(roll, tx.settings.lowThresholdMm)) tx.warnings.push(`Low: ${leftOn(roll, tx)}`);
}
