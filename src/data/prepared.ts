import { sql, type Placeholder } from 'drizzle-orm';
import type { Db } from './connection';

/** Where an argument will go. A list travels as JSON, for `among`. */
export type Param<Value> = Placeholder<string, Value>;

export type Params<Values> = { [Index in keyof Values]: Param<Values[Index]> };

interface Prepared<Rows> {
  all(values: Record<string, unknown>): Promise<Rows>;
}

export interface Preparable<Rows> {
  prepare(): Prepared<Rows>;
}

/** A select that is built once. Building one takes Drizzle longer than running it takes SQLite. */
export function prepared<Values extends unknown[], Rows>(
  build: (db: Db, ...params: Params<Values>) => Preparable<Rows>,
) {
  const built = new WeakMap<Db, Prepared<Rows>>();
  return (db: Db, ...values: Values): Promise<Rows> => {
    let select = built.get(db);
    if (!select) {
      const params = values.map((_, index) => sql.placeholder(String(index)));
      built.set(db, (select = build(db, ...(params as Params<Values>)).prepare()));
    }
    const bound = values.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));
    return select.all(Object.fromEntries(bound.entries()));
  };
}
