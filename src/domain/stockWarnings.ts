import type { Length } from './lengths';
import { isLow, type Availability } from './stock';

/**
 * A roll is `low` when little is left on it, and has `littleFree` when reservations leave little of it. A roll
 * that is already low or short is not also said to have little free. Archived rolls get no warning.
 */
export function stockWarnings(
  roll: { remainingLength: Length; isOffcut: boolean; archivedAt: number | null },
  { free, short }: Availability,
  threshold: Length,
) {
  if (roll.archivedAt !== null) return { low: false, littleFree: false };
  const low = isLow(roll, threshold);
  return { low, littleFree: !low && !short && isLow({ ...roll, remainingLength: free }, threshold) };
}
