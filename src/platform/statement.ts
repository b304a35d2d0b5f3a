import type { SQLiteStatement } from 'expo-sqlite';

/** Readies a statement whose rows are only ever read as arrays. */
export const forRawRows = (statement: SQLiteStatement) => statement;
