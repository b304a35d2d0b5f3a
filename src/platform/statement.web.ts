import type * as Phone from './statement';

/** expo-sqlite asks its worker for the column names on every read, although raw rows have no use for them. */
export const forRawRows: typeof Phone.forRawRows = (statement) => {
  Object.assign(statement['nativeStatement'] as object, { getColumnNamesAsync: () => Promise.resolve([]) });
  return statement;
};
