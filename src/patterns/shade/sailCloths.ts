import type { Edge } from '../../domain/pattern';
import { loopsAtCrossing } from '../../geometry/crossings';
import { intoCloths, outlineOfEdges } from '../cloths';
import { flattenCloth } from './flatten';
import { flatOf, type RimEdge } from './rim';
import { costOfCutting, type Direction, type Roll, type Trial } from './seamDirection';
import type { Surface } from './surface';

/** A cloth that must give by more than this has no flat pattern worth cutting. */
const UNFLATTENABLE = 0.08;
const MOST_DIRECTIONS = 8;
/** Once there is a pattern, no better one is sought past this many flattenings, so that typing stays quick. */
const MOST_FLATTENINGS = 11;

type Spacing = 'equal' | 'whole';

/** The sail's cloths in one direction, if they lie flat and fit the roll. */
function cutAlong(seams: Direction, rim: readonly RimEdge[], surface: Surface, roll: Roll, spacing: Spacing) {
  const finish = roll.hemMm > 0 ? 'hem' : 'raw';
  const edges = rim.map(({ name, spots }): Edge => ({
    name,
    finish,
    allowanceMm: roll.hemMm,
    points: spots.map(flatOf),
  }));
  const laid: ReturnType<typeof flattenCloth>[] = [];
  const fitted = intoCloths(
    { edges, marks: [] },
    {
      directionDegrees: seams.degrees,
      seamMm: roll.seamMm,
      clothWidthMm: roll.widthMm,
      spacing,
      flatten(cloth) {
        const flat = flattenCloth(cloth.edges, surface, seams.degrees, roll.shrink);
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
  return { cloths: isSound ? cloths : undefined, flattenings: laid.length };
}

/** The best of `trials`. A twist can cost a direction one cloth more than it promised, and then the next is tried. */
export function clothsOf(
  rim: readonly RimEdge[],
  surface: Surface,
  roll: Roll,
  spacing: Spacing,
  trials: readonly Trial[],
) {
  let best;
  let work = 0;
  for (const { direction: seams, ...promise } of trials.slice(0, MOST_DIRECTIONS)) {
    if (best && (promise.cost > 0.97 * best.cost || work + promise.cloths > MOST_FLATTENINGS)) break;
    const { cloths, flattenings } = cutAlong(seams, rim, surface, roll, spacing);
    work += flattenings;
    if (!cloths) continue;
    const cost = costOfCutting(
      cloths.map(({ pattern }) => pattern.cutLine),
      seams,
      roll,
    );
    if (!best || cost < best.cost) best = { seams, cloths, cost };
  }
  return best;
}
