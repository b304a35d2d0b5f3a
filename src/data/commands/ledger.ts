import { eq, max, sql, type SQL } from 'drizzle-orm';
import {
  formatAllowance,
  formatNeed,
  formatStock,
  minus,
  NOTHING,
  plus,
  totalOf,
  type Length,
} from '../../domain/lengths';
import type { Choice } from '../../domain/outcome';
import type { EntryReason } from '../../domain/records';
import { isLow, isSliver, jobsLeftShort, NOT_ENOUGH, type Take } from '../../domain/stock';
import { among, insertAll, updateAll } from '../bulk';
import { prepared, type Param } from '../prepared';
import { linesOnRolls } from '../queries/lines';
import { entries, rolls, type Roll } from '../schema';
import { refuse, type Transaction } from '../transaction';

export interface Posting {
  reason: EntryReason;
  change: Length;
  originalChange?: Length;
  /** The cloth that really comes off the free end, or goes back on it, where that is not `change`. */
  atFreeEnd?: Length;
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

/** The entries for these postings, and the roll as they leave it. */
function entriesFor(tx: Transaction, roll: Roll, postings: readonly Posting[], firstEntryNo: number) {
  let { originalLength, remainingLength } = roll;
  const written = postings.map(({ reason, change, originalChange = NOTHING, note, panel }, index) => {
    originalLength = plus(originalLength, originalChange);
    remainingLength = plus(remainingLength, plus(change, originalChange));
    return {
      id: tx.newId(),
      rollId: roll.id,
      entryNo: firstEntryNo + index,
      delta: change,
      originalDelta: originalChange,
      balance: remainingLength,
      reason,
      note,
      panelId: panel?.id,
      panelCode: panel?.code,
      projectName: panel?.projectName,
      createdAt: tx.now,
    };
  });
  const freeEnd = minus(
    roll.freeEnd,
    totalOf(postings, ({ change, atFreeEnd = change }) => atFreeEnd),
  );
  return { written, lengths: { originalLength, remainingLength, freeEnd } };
}

/**
 * With `postCounts`, the only way that a roll's lengths change. Returns the roll as it now is, and the first
 * entry's number.
 */
export async function post(tx: Transaction, roll: Roll, postings: readonly Posting[]) {
  const firstEntryNo = (await lastEntryNo(tx, roll.id)) + 1;
  const { written, lengths } = entriesFor(tx, roll, postings, firstEntryNo);
  await insertAll(tx.db, entries, written);
  await tx.db.update(rolls).set(lengths).where(eq(rolls.id, roll.id));
  return { roll: { ...roll, ...lengths }, firstEntryNo };
}

export interface Counted {
  roll: Roll;
  length: Length;
  originalLength: Length;
}

/** Books what each roll was found to measure, in as many statements for a whole loft as for one roll. */
export async function postCounts(tx: Transaction, counts: readonly Counted[], note: string): Promise<void> {
  const ids = counts.map(({ roll }) => roll.id);
  const lastOn = new Map(
    await tx.db.all<[string, number | null]>(sql`
      select id, (select max(entry_no) from yardage_adjustments where roll_id = rolls.id)
      from rolls where ${among(rolls.id, ids)}`),
  );
  const posted = counts.map(({ roll, length, originalLength }) => {
    const originalChange = minus(originalLength, roll.originalLength);
    const change = minus(length, plus(roll.remainingLength, originalChange));
    const countedAtEntry = (lastOn.get(roll.id) ?? 0) + 1;
    const posting: Posting = { reason: 'Manual', change, originalChange, atFreeEnd: NOTHING, note };
    const { written, lengths } = entriesFor(tx, roll, [posting], countedAtEntry);
    return { written, row: { id: roll.id, ...lengths, countedAtEntry } };
  });
  await insertAll(
    tx.db,
    entries,
    posted.flatMap(({ written }) => written),
  );
  await updateAll(
    tx.db,
    rolls,
    posted.map(({ row }) => row),
  );
}

/** Entries are never taken back. For an undo, each one that `entryIds` selects gets its opposite, last first. */
export async function reverseEntries({ db, now }: Transaction, entryIds: SQL): Promise<void> {
  await db.run(sql`
    insert into yardage_adjustments (id, roll_id, entry_no, delta_nm, original_delta_nm, balance_nm, reason, note,
      panel_id, panel_code, project_name, created_at)
    select entry.id || '/undo', roll_id, latest.entry_no + row_number() over reversed,
      -entry.delta_nm, -entry.original_delta_nm,
      latest.balance_nm - sum(entry.delta_nm + entry.original_delta_nm) over reversed,
      case entry.reason when 'Cut' then 'Revert' when 'Revert' then 'Cut' else 'Manual' end,
      iif(entry.reason = 'Manual' and entry.note is not null, 'Undo: ' || entry.note, 'Undo'),
      entry.panel_id, entry.panel_code, entry.project_name, ${now}
    from yardage_adjustments as entry cross join yardage_adjustments as latest using (roll_id)
    where entry.id in (${entryIds})
      and latest.entry_no = (select max(entry_no) from yardage_adjustments where roll_id = entry.roll_id)
    window reversed as (partition by roll_id order by entry.entry_no desc)`);
}

export function refuseOvercut({ system }: Transaction, roll: Roll, length: Length, field?: string): void {
  if (length <= roll.remainingLength) return;
  const left = formatStock(roll.remainingLength, system);
  refuse(NOT_ENOUGH, {
    detail: `This takes ${formatNeed(length, system)}, and ${roll.label} has ${left}.`,
    field,
  });
}

/** Something that the person should know before going on. */
export interface Caution {
  title: string;
  text: string;
}

/**
 * Puts all the cautions in one confirmation, under the title of the first. Returns false if the person would
 * rather do what `instead` offers.
 */
export function confirmDespite(
  tx: Transaction,
  cautions: readonly Caution[],
  label: string,
  instead?: string,
) {
  const [first] = cautions;
  if (!first) return true;
  const sentences = cautions.map(({ title, text }) => (title === first.title ? text : `${title}: ${text}`));
  const choices: Choice<'yes' | 'instead'>[] = [{ label, value: 'yes', tone: 'danger' }];
  if (instead) choices.push({ label: instead, value: 'instead' });
  return tx.ask({ title: first.title, message: sentences.join(' '), choices }) === 'yes';
}

/** A caution for each job that would lose cloth. */
export async function reservedCautions(
  { db, system }: Transaction,
  roll: Roll,
  takes: Take[],
): Promise<Caution[]> {
  const line = await linesOnRolls(db, [roll.id]);
  return jobsLeftShort(line, roll.remainingLength, takes).map(({ projectName, short }) => ({
    title: 'Cloth reserved for another job',
    text: `This leaves ${projectName} short of ${formatNeed(short, system)} on ${roll.label}.`,
  }));
}

/** A caution if any of these lengths is so short that its unit was probably mistaken. */
export function sliverCautions({ system }: Transaction, ...lengths: (Length | undefined)[]): Caution[] {
  const sliver = lengths.find((length) => length && isSliver(length, system));
  if (!sliver) return [];
  const title = `Only ${formatAllowance(sliver, system)} of cloth?`;
  return [{ title, text: 'That is very little. Check the figure and its unit.' }];
}

export const confirmSlivers = (tx: Transaction, ...lengths: (Length | undefined)[]) =>
  confirmDespite(tx, sliverCautions(tx, ...lengths), 'Yes, that is right');

export const leftOn = (roll: Roll, { system }: Transaction) =>
  `${formatStock(roll.remainingLength, system)} left on ${roll.label}`;

export function warnIfLow(tx: Transaction, roll: Roll): void {
  if (isLow(roll, tx.settings.lowThreshold)) tx.warnings.push(`Low: ${leftOn(roll, tx)}`);
}
