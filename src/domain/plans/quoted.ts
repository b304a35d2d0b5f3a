import { groupBy, sortBy } from 'es-toolkit/array';
import { boundsOf, placeBounds } from '../../geometry';
import { sizeKey } from '../estimates';
import { cutLineOf } from './cutLine';
import { rowsLayoutOf, type CutOrder } from './cutOrder';
import { endToEnd } from './split';

/**
 * The layouts that the panels were quoted on, of those no wider than the cloth, shortest first. Panels that have been
 * added or resized since then follow in rows. None has straight cuts, and the caller has to check that they hold.
 */
export function quotedLayoutsOf({ panels, cloth, options }: CutOrder) {
  if (options.straightCuts) return [];
  const places = panels.flatMap((panel) =>
    (panel.quoted ?? [])
      .filter(({ width, size }) => width <= cloth.width && (!size || size === sizeKey(panel)))
      .map((place) => ({ ...place, panel })),
  );
  const layouts = Object.values(groupBy(places, (place) => `${place.cloth}/${place.option}`)).flatMap(
    (kept) => {
      const ends = kept.map(
        ({ panel, placement }) => placeBounds(boundsOf(cutLineOf(panel)), placement).maxX,
      );
      const first = { placements: kept.map(({ placement }) => placement), length: Math.max(...ends) };
      const placed = new Set(kept.map(({ panel }) => panel));
      const added = panels.filter((panel) => !placed.has(panel));
      const rows = rowsLayoutOf({ panels: added, cloth: { ...cloth, flaws: [] }, options });
      if (!rows) return [];
      const { placements, length } = added.length ? endToEnd(first, rows, cloth, options) : first;
      const placeOf = new Map([...placed, ...added].map((panel, at) => [panel, placements[at]]));
      return { placements: panels.flatMap((panel) => placeOf.get(panel) ?? []), length };
    },
  );
  return sortBy(layouts, ['length']);
}
