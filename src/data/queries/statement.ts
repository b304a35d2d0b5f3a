import { and, between, desc, eq, sql } from 'drizzle-orm';
import { minus, plus, type Length } from '../../domain/lengths';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { entries, type Entry } from '../schema';
import type { Page } from './page';

/** A plan's pieces that are cut with no longer pause than this were cut at one go. */
const PAUSE_MS = 4 * 3_600_000;

/** True of an entry that is on one line with the next: both are for panels, and were booked together. */
const RUNS_ON = sql.raw(`yardage_adjustments.panel_code is not null and exists (
  select 1 from yardage_adjustments as later
  where later.roll_id = yardage_adjustments.roll_id and later.entry_no = yardage_adjustments.entry_no + 1
    and later.panel_code is not null and later.reason = yardage_adjustments.reason
    and (later.created_at = yardage_adjustments.created_at and later.note is yardage_adjustments.note
      or later.note like 'Piece % of a plan' and yardage_adjustments.note like 'Piece % of a plan'
        and later.created_at - yardage_adjustments.created_at between 0 and ${PAUSE_MS}))`);

const lastOfEachLine = prepared((db, rollId: Param<string>, limit: Param<number>, offset: Param<number>) =>
  db
    .select()
    .from(entries)
    .where(and(eq(entries.rollId, rollId), sql`not (${RUNS_ON})`))
    .orderBy(desc(entries.entryNo))
    .limit(limit)
    .offset(offset),
);

/** One entry, or several that were booked together. Its fields are those of the last of them. */
export interface StatementLine extends Entry {
  firstEntryNo: number;
  /** The balance that it started from. */
  before: Length;
  /** The jobs of a line of several entries. */
  jobs?: string[];
}

const lineOf = (entry: Entry): StatementLine => ({
  ...entry,
  firstEntryNo: entry.entryNo,
  before: minus(entry.balance, plus(entry.delta, entry.originalDelta)),
});

/** The newest line first. A cut of many panels is one line. */
export const statementPage = (rollId: string, page: Page) => async (db: Db) => {
  // The line after the page says where the page's last line starts.
  const found = await lastOfEachLine(db, rollId, page.limit + 1, page.offset);
  const lines = found
    .slice(0, page.limit)
    .map((entry, index) => ({ ...lineOf(entry), firstEntryNo: (found[index + 1]?.entryNo ?? 0) + 1 }));
  const spans = lines.flatMap(({ firstEntryNo, entryNo }) =>
    firstEntryNo < entryNo ? [[firstEntryNo, entryNo]] : [],
  );
  if (!spans.length) return lines;
  const totals = await db.all<[entryNo: number, change: Length, jobs: string]>(sql`
    select span.value ->> 1, sum(delta_nm), json_group_array(distinct project_name)
    from json_each(${JSON.stringify(spans)}) as span cross join yardage_adjustments
    where roll_id = ${rollId} and entry_no between span.value ->> 0 and span.value ->> 1
    group by span.key`);
  return lines.map((line): StatementLine => {
    const [, change, jobs] = totals.find(([entryNo]) => entryNo === line.entryNo) ?? [];
    if (change === undefined || !jobs) return line;
    return { ...line, before: minus(line.balance, change), jobs: JSON.parse(jobs) as string[] };
  });
};

/** The entries of one line, in the order that they were booked. */
export const entriesBetween = (rollId: string, first: number, last: number) => async (db: Db) => {
  const found = await db
    .select()
    .from(entries)
    .where(and(eq(entries.rollId, rollId), between(entries.entryNo, first, last)))
    .orderBy(entries.entryNo);
  return found.map(lineOf);
};
