import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import {
  assemblies,
  cuts,
  entries,
  estimates,
  flaws,
  panels,
  planPieces,
  plans,
  projects,
  reservations,
  rolls,
  settings,
  spentOffcuts,
} from './schema';
import { TABLE_NAMES } from './tables';

// Temporary triggers copy each changed row, before and after, into a table in memory. They see cascades
// too, so undo and the settling of reservations need no help from the commands. The command in progress
// is step 0; one that can be undone is then renumbered, and that number is its undo token.

/**
 * The same stored value must always give the same JSON, and that JSON must give the value back.
 * Text that a JSON function has just made would be nested as JSON, so it is made plain text first.
 * A real is quoted, since only `quote` promises every digit. Integers are exact as they are.
 */
function exactly(column: SQLiteColumn, row: string): string {
  const value = `${row}.${column.name}`;
  const type = column.getSQLType();
  if (type === 'real') return `nullif(quote(${value} + 0.0), 'NULL')`;
  return type.startsWith('text') ? `${value} || ''` : value;
}

/** A table as the journal sees it. A generated column follows from the others, and cannot be written. */
export function journalled(table: SQLiteTable) {
  const stored = Object.values<SQLiteColumn>(getTableColumns(table)).filter((column) => !column.generated);
  return {
    name: getTableName(table),
    columns: stored.map((column) => column.name),
    asJson: (row: string) =>
      `json_object(${stored.map((column) => `'${column.name}', ${exactly(column, row)}`).join()})`,
  };
}

/** In the order that deleted rows can be put back. */
export const JOURNALLED = [
  projects,
  estimates,
  assemblies,
  panels,
  cuts,
  rolls,
  flaws,
  spentOffcuts,
  entries,
  reservations,
  plans,
  planPieces,
  settings,
].map(journalled);

/** The journal does not see these, such as the tally that triggers keep, so any command may have changed them. */
export const NOT_JOURNALLED = TABLE_NAMES.filter((table) => !JOURNALLED.some(({ name }) => name === table));

export const CHANGED_TABLES = sql`select distinct tbl from journal where step = 0`;

/** A bit for each column that an update changed, so that an undo leaves the others and their indexes alone. */
const changedBits = (columns: readonly string[]) =>
  columns.map((column, bit) => `((old.${column} is not new.${column}) << ${bit})`).join(' | ');

export const columnsInBits = (columns: readonly string[], bits: number) =>
  columns.filter((_, bit) => Math.floor(bits / 2 ** bit) % 2);

function triggers({ name, columns, asJson }: (typeof JOURNALLED)[number]): string {
  const trigger = (event: string, row: string, was: string, now: string, bits: string | number) => `
    create temp trigger if not exists journal_${name}_${event} after ${event} on ${name} begin
      insert into journal values (0, '${name}', ${row}.id, ${bits}, ${was}, ${now})
      on conflict do update set now = excluded.now, changed = changed | excluded.changed;
    end;`;
  const [before, after] = [asJson('old'), asJson('new')];
  // A row that is deleted and then inserted again may differ in any column.
  const everyBit = 2 ** columns.length - 1;
  return (
    trigger('insert', 'new', 'null', after, everyBit) +
    trigger('update', 'new', before, after, changedBits(columns)) +
    trigger('delete', 'old', before, 'null', everyBit)
  );
}

/** Android can start the app again on the connection that it had, with the old steps still in the table. */
export const journalSetUp = () => `
  create temp table if not exists journal
    (step integer, tbl text, id text, changed integer, was text, now text, unique (step, tbl, id));
  delete from journal;
  ${JOURNALLED.map(triggers).join('')}`;
