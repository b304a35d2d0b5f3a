import { type Length, mm } from '../../domain/lengths';
import { codeKey } from '../../domain/text';
import type { KnownRoll, ListedRoll } from './stockList';

/** What to do with a row whose label the loft has. */
export const FOR_KNOWN = ['Skip', 'Recount', 'Add again'] as const;
export type ForKnown = (typeof FOR_KNOWN)[number];

export type Arrival = { roll: ListedRoll; isKnown: boolean } & (
  { fate: 'added' } | { fate: 'recounted'; stored: KnownRoll } | { fate: 'skipped'; why: string }
);

/** A list may call 54 in cloth 137 cm or 140 cm. */
const SAME_WIDTH: Length = mm(50);

/** A row recounts a roll only where there is no doubt which roll it means. */
function recountOf(roll: ListedRoll, alike: readonly KnownRoll[], rowsAlike: number) {
  const [stored, another] = alike.filter(({ archivedAt }) => archivedAt === null);
  if (!stored) return 'the roll is archived';
  if (another) return 'several rolls have this label';
  if (rowsAlike > 1) return 'several rows have this label';
  if (Math.abs(stored.width - roll.width) > SAME_WIDTH) return 'the roll has another width';
  return roll.isCounted ? stored : 'no length was counted';
}

/** What becomes of each roll of a stock list. Rows may share a label, as rolls may. */
export function arrivalsOf(
  rolls: readonly ListedRoll[],
  known: ReadonlyMap<string, readonly KnownRoll[]>,
  forKnown: ForKnown,
): Arrival[] {
  const keyed = rolls.map((roll) => ({ roll, key: codeKey(roll.label) }));
  const rowsWith = new Map<string, number>();
  for (const { roll, key } of keyed) if (!roll.isArchived) rowsWith.set(key, (rowsWith.get(key) ?? 0) + 1);
  return keyed.map(({ roll, key }): Arrival => {
    const alike = known.get(key);
    if (!alike || forKnown === 'Add again') return { roll, isKnown: !!alike, fate: 'added' };
    const recounts = forKnown === 'Recount' && !roll.isArchived;
    const stored = recounts ? recountOf(roll, alike, rowsWith.get(key) ?? 0) : 'label exists';
    return typeof stored === 'string'
      ? { roll, isKnown: true, fate: 'skipped', why: stored }
      : { roll, isKnown: true, fate: 'recounted', stored };
  });
}
