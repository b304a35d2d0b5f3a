import { groupBy, sortBy } from 'es-toolkit/array';
import { formatStock, formatStockInFull, type Length, type UnitSystem } from './lengths';
import { stockAsShown } from './stock';
import { codeKey, sortKey } from './text';

interface ShelvedRoll {
  shelf: string | null;
  sortKey: string;
}

/** Shelves as people count them, A2 before A10, and then the rolls that have none. */
export function inShelfOrder<Roll extends ShelvedRoll>(rolls: readonly Roll[]) {
  const shelves = Object.values(groupBy(rolls, ({ shelf }) => `shelf ${codeKey(shelf ?? '')}`)).map(
    (same) => {
      const shelf = same[0]?.shelf ?? null;
      return { shelf, key: sortKey(shelf ?? ''), rolls: sortBy(same, ['sortKey']) };
    },
  );
  return sortBy(shelves, [({ shelf }) => Number(!shelf), 'key']);
}

/** Typing back the figure on show says that the roll is the same, though the record may hold a fraction more. */
export const lengthCounted = (typed: Length, onRecord: Length, system: UnitSystem) =>
  typed === stockAsShown(onRecord, system) ? onRecord : typed;

/** A roll's old length and its new one, given in full if they would otherwise read alike. */
export function formatRecount(was: Length, now: Length, system: UnitSystem) {
  const format = formatStock(was, system) === formatStock(now, system) ? formatStockInFull : formatStock;
  return { was: format(was, system), now: format(now, system) };
}
