import { sumBy } from 'es-toolkit/math';
import { countOf } from '../text';

interface Part {
  roll: { id: string };
  panels: readonly { rollId: string | null; planId: string | null }[];
}

/** What saving these layouts changes besides the reservation. A panel that had no roll does not count as moved. */
export function describeSaving(parts: readonly Part[]): string {
  const moving = sumBy(
    parts,
    ({ roll, panels }) => panels.filter(({ rollId }) => rollId && rollId !== roll.id).length,
  );
  const planned = parts.some(({ panels }) => panels.some(({ planId }) => planId));
  const changes = [
    moving > 0 && `moves ${countOf(moving, 'panel')} from another roll`,
    planned && 'replaces the earlier plan of these panels',
  ].filter(Boolean);
  return changes.length ? `Saving ${changes.join(' and ')}.` : '';
}
