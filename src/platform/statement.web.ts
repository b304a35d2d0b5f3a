import { once } from 'es-toolkit/function';
import type * as Phone from './statement';

/** expo-sqlite asks its worker for the column names on every read, which makes three trips of two. */
export const forReuse: typeof Phone.forReuse = (statement) => {
  const native = statement['nativeStatement'] as { getColumnNamesAsync: () => Promise<string[]> };
  native.getColumnNamesAsync = once(native.getColumnNamesAsync.bind(native));
  return statement;
};
