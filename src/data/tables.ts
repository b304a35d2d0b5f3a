import { getTableName, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as schema from './schema';

export const TABLE_NAMES: string[] = Object.values<unknown>(schema).flatMap((item) =>
  is(item, SQLiteTable) ? [getTableName(item)] : [],
);

const ANY_TABLE = new RegExp(`\\b(${TABLE_NAMES.join('|')})\\b`, 'g');

/** A statement names every table that it reads, since the schema has no views. */
export const tablesNamedIn = (source: string): string[] => [...new Set(source.match(ANY_TABLE))];
