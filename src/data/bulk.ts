import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit/array';
import type { Db } from './connection';
import type { Param } from './prepared';

// Lists travel as one JSON parameter. The statement's text is then the same for 1 row or 50,000,
// so it is built and prepared once, and no limit on parameters applies.

const ROWS_PER_STATEMENT = 2000;

export const among = (column: SQLWrapper, values: readonly string[] | Param<readonly string[]>): SQL =>
  sql`${column} in (select value from json_each(${Array.isArray(values) ? JSON.stringify(values) : values}))`;

type Fields = [field: string, column: SQLiteColumn][];

const storedFields = (table: SQLiteTable): Fields =>
  Object.entries<SQLiteColumn>(getTableColumns(table)).filter(([, column]) => !column.generated);

const pack = (rows: readonly object[], fields: Fields) =>
  JSON.stringify(
    rows.map((row) =>
      fields.map(([field, column]) => {
        const value = (row as Record<string, unknown>)[field] ?? column.default ?? null;
        return value === null ? null : column.mapToDriverValue(value);
      }),
    ),
  );

export async function insertAll<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const fields = storedFields(table);
  const names = sql.raw(fields.map(([, column]) => column.name).join());
  const values = sql.raw(fields.map((_, index) => `value ->> ${index}`).join());
  for (const part of chunk(rows, ROWS_PER_STATEMENT))
    await db.run(sql`insert into ${table} (${names}) select ${values} from json_each(${pack(part, fields)})`);
}

/** Every row must name the same fields. */
export async function updateAll<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly (Partial<Table['$inferSelect']> & { id: string })[],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const fields = storedFields(table).filter(([field]) => field in first);
  const assignments = fields.map(([, column], index) => `${column.name} = given.value ->> ${index}`);
  const idAt = fields.findIndex(([field]) => field === 'id');
  const [sameId] = assignments.splice(idAt, 1);
  for (const part of chunk(rows, ROWS_PER_STATEMENT))
    await db.run(
      sql`update ${table} set ${sql.raw(assignments.join())} from json_each(${pack(part, fields)}) as given where ${table}.${sql.raw(sameId ?? '')}`,
    );
}
