import type { Db } from '../connection';
import { prepared, type Param, type Preparable } from '../prepared';

export interface Page {
  offset: number;
  limit: number;
}

/** Makes a list's query. A list is read again after most commands, so its select is built once for each filter. */
export function paged<Filter extends object, Rows>(
  build: (db: Db, filter: Filter, limit: Param<number>, offset: Param<number>) => Preparable<Rows>,
) {
  const selects = new WeakMap<Filter, (db: Db, limit: number, offset: number) => Promise<Rows>>();
  return (filter: Filter, page: Page) => (db: Db) => {
    const select =
      selects.get(filter) ??
      prepared((db, limit: Param<number>, offset: Param<number>) => build(db, filter, limit, offset));
    selects.set(filter, select);
    return select(db, page.limit, page.offset);
  };
}
