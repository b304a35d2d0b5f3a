import { round } from 'es-toolkit/math';
import { toWholeMm, type UnitSystem } from '../../domain/lengths';
import type { PanelDraft } from '../../domain/records';
import { sizeProblems } from '../../domain/validation';
import { areaOf, boundsOf } from '../../planner/geometry';
import type { Outline, Point } from '../../planner/types';
import { Refusal } from '../input';
import { type Cutout, tooDetailed } from './design';
import { loopsAtCrossing, simplify } from './polygons';

/** A point this near, in millimetres, to the line between its neighbours adds nothing. */
const COLLINEAR = 0.02;
const MOST_POINTS = 4000;
/** Where two hems meet, a cut line may overshoot in a loop. One under this share of the panel is dropped. */
const STRAY_LOOP = 0.002;
const MOST_STRAY_LOOPS = 16;

function withoutStrayLoops({ code, outline }: Cutout): Outline {
  let rest: Outline = simplify(outline, COLLINEAR);
  if (rest.length > MOST_POINTS) throw tooDetailed();
  for (let dropped = 0; dropped <= MOST_STRAY_LOOPS; dropped++) {
    const loops = loopsAtCrossing(rest);
    if (!loops) return rest;
    const [stray, main] = loops.sort((a, b) => areaOf(a) - areaOf(b));
    if (areaOf(stray) > STRAY_LOOP * areaOf(main)) break;
    rest = simplify(main, COLLINEAR);
  }
  throw new Refusal(`The outline of ${code} crosses itself. Redraw it as one simple loop and export again.`);
}

/**
 * The bounds round as a roll's width does, so a 36 in panel fits 36 in cloth. Where they round down, the
 * outline gives up that fraction of a millimetre too, and the planner agrees with every other fit.
 */
export function draftOf(cutout: Cutout, system: UnitSystem): PanelDraft {
  const outline = withoutStrayLoops(cutout);
  const { minX, minY, maxX, maxY } = boundsOf(outline);
  const size = {
    widthMm: toWholeMm(maxY - minY, 'mm'),
    lengthMm: toWholeMm(maxX - minX, 'mm'),
    seamAllowanceMm: 0,
  };
  const { widthMm, lengthMm } = sizeProblems(size, system);
  if (widthMm || lengthMm) {
    const problem = widthMm ? `width ${widthMm.toLowerCase()}` : `length ${lengthMm?.toLowerCase()}`;
    throw new Refusal(`${cutout.code}: the ${problem}. Check the unit, and that X runs along the roll.`);
  }

  const along = Math.min(1, size.lengthMm / (maxX - minX));
  const across = Math.min(1, size.widthMm / (maxY - minY));
  const points = outline.map(([x, y]): Point => [
    round((x - minX) * along, 2),
    round((y - minY) * across, 2),
  ]);
  if (!(areaOf(points) >= 1))
    throw new Refusal(
      `The outline of ${cutout.code} encloses no cloth. Delete or redraw it and export again.`,
    );
  return { code: cutout.code, ...size, shape: { kind: 'imported', points }, freeToTurn: false, notes: null };
}
