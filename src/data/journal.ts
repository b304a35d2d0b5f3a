import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { cuts, entries, panels, planPieces, plans, projects, reservations, rolls, settings } from './schema';

// Temporary triggers copy each changed row, before and after, into a table in memory. They see cascades
// too, so undo and the settling of reservations need no help from the commands. The command in progress
// is step 0; one that can be undone is then renumbered, and that number is its undo token.

/** In the order that deleted rows can be put back. */
export const JOURNALLED = [
  projects,
  panels,
  cuts,
  rolls,
  entries,
  reservations,
  plans,
  planPieces,
  settings,
].map((table) => ({
  name: getTableName(table),
  columns: Object.values<SQLiteColumn>(getTableColumns(table)).map((column) => column.name),
}));

export const rowAsJson = (columns: readonly string[], row: string) =>
  `json_object(${columns.map((column) => `'${column}', ${row}.${column}`).join()})`;

function triggers({ name, columns }: (typeof JOURNALLED)[number]): string {
  const trigger = (event: string, row: string, was: string, now: string) => `
    create temp trigger if not exists journal_${name}_${event} after ${event} on ${name} begin
      insert into journal values (0, '${name}', ${row}.id, ${was}, ${now})
      on conflict do update set now = excluded.now;
    end;`;
  const [before, after] = [rowAsJson(columns, 'old'), rowAsJson(columns, 'new')];
  return (
    trigger('insert', 'new', 'null', after) +
    trigger('update', 'new', before, after) +
    trigger('delete', 'old', before, 'null')
  );
}

/** Android can start the app again on the connection that it had, with the old steps still in the table. */
export const journalSetUp = () => `
  create temp table if not exists journal (step integer, tbl text, id text, was text, now text, unique (step, tbl, id));
  delete from journal;
  ${JOURNALLED.map(triggers).join('')}`;
