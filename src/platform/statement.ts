import type { SQLiteStatement } from 'expo-sqlite';

/** Gets a statement ready to be run many times. */
export const forReuse = (statement: SQLiteStatement) => statement;
