import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { journalled } from './journal';

test('passes over a generated column, which an undo could not write', () => {
  const table = sqliteTable('sizes', {
    id: text('id').primaryKey(),
    size: integer('size'),
    doubled: integer('doubled').generatedAlwaysAs(sql`size * 2`),
  });
  expect(journalled(table).columns).toEqual(['id', 'size']);
  expect(journalled(table).asJson('new')).not.toContain('doubled');
});
