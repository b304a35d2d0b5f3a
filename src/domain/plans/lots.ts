import { clothKey, mixedLots } from '../cloth';
import type { RollDraft } from '../records';
import { nameSome } from '../text';

export const MIXED_LOTS = 'Different dye lots';

/** A sentence for each cloth that a plan takes from more than one dye lot. */
export const lotsMixedBy = (parts: readonly { roll: RollDraft }[]) =>
  mixedLots(
    parts.flatMap(({ roll }) => (roll.dyeLot ? { clothKey: clothKey(roll), dyeLot: roll.dyeLot } : [])),
  ).map((names) => `Lots ${nameSome([...names].sort())} may not match in colour.`);
