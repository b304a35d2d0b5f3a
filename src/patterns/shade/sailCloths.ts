import type { Edge } from '../../domain/pattern';
import { loopsAtCrossing } from '../../geometry/crossings';
import { intoCloths, outlineOfEdges } from '../cloths';
import { flattenCloth } from './flatten';
import { flatOf, type RimEdge } from './rim';
import type { Direction, Roll } from './seamDirection';
import type { Surface } from './surface';

/** A cloth that must give by more than this has no flat pattern worth cutting. */
const UNFLATTENABLE = 0.08;
const MOST_DIRECTIONS = 8;

/** The sail's cloths, in the first of `directions` in which they lie flat and fit the roll. */
export function clothsOf(
  rim: readonly RimEdge[],
  surface: Surface,
  { widthMm, seamMm, hemMm, shrink }: Roll,
  spacing: 'equal' | 'whole',
  directions: readonly Direction[],
) {
  const finish = hemMm > 0 ? 'hem' : 'raw';
  const edges = rim.map(({ name, spots }): Edge => ({
    name,
    finish,
    allowanceMm: hemMm,
    points: spots.map(flatOf),
  }));
  for (const seams of directions.slice(0, MOST_DIRECTIONS)) {
    const laid: ReturnType<typeof flattenCloth>[] = [];
    const fitted = intoCloths(
      { edges, marks: [] },
      {
        directionDegrees: seams.degrees,
        seamMm,
        clothWidthMm: widthMm,
        spacing,
        flatten(cloth) {
          const flat = flattenCloth(cloth.edges, surface, seams.degrees, shrink);
          laid.push(flat);
          return { edges: flat.edges, marks: [] };
        },
      },
    );
    // Strips that proved too wide were laid first, so the cloths that were kept are the last.
    const cloths = fitted?.map(({ pattern }, index) => ({ ...laid.at(index - fitted.length)!, pattern }));
    const isSound = cloths?.every(
      (cloth) =>
        cloth.isClosed && cloth.strain < UNFLATTENABLE && !loopsAtCrossing(outlineOfEdges(cloth.edges)),
    );
    if (cloths && isSound) return { seams, cloths };
  }
  return undefined;
}
