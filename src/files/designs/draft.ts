import { mm, NOTHING, type UnitSystem } from '../../domain/lengths';
import type { Mark } from '../../domain/pattern';
import type { PanelDraft } from '../../domain/records';
import { sizeProblems } from '../../domain/validation';
import { areaOf, boundsOf, type Outline, type Point } from '../../geometry';
import { loopsAtCrossing } from '../../geometry/crossings';
import { simplify } from '../../geometry/simplify';
import { Refusal } from '../input';
import { type Cutout, tooDetailed } from './design';

/** A point is dropped if that changes the outline by no more than this. */
const COLLINEAR_MM = 0.02;
const MOST_POINTS = 4000;
/** A cut line may overshoot in a small loop where two hems meet. Loops under this share of the area are dropped. */
const STRAY_LOOP = 0.002;
const MOST_STRAY_LOOPS = 16;

function withoutStrayLoops({ code, outline }: Cutout): Outline {
  let rest = simplify(outline, COLLINEAR_MM);
  if (rest.length > MOST_POINTS) throw tooDetailed();
  for (let dropped = 0; dropped <= MOST_STRAY_LOOPS; dropped++) {
    const loops = loopsAtCrossing(rest);
    if (!loops) return rest;
    const [stray, main] = loops.sort((a, b) => areaOf(a) - areaOf(b));
    if (areaOf(stray) > STRAY_LOOP * areaOf(main)) break;
    rest = simplify(main, COLLINEAR_MM);
  }
  throw new Refusal(`The outline of ${code} crosses itself. Redraw it as one simple loop and export again.`);
}

/** Rounds to 1/80 mm, which keeps both tenths of a millimetre and sixteenths of an inch exact. */
const onGrid = (distance: number) => Math.round(distance * 80) / 80;

/** Makes a panel from an outline. The outline's bounds give the panel's width and length. */
export function draftOf(cutout: Cutout, system: UnitSystem): PanelDraft {
  const outline = withoutStrayLoops(cutout);
  const { minX, minY, maxX, maxY } = boundsOf(outline);
  const size = { width: mm(onGrid(maxY - minY)), length: mm(onGrid(maxX - minX)), seamAllowance: NOTHING };
  const { width, length } = sizeProblems(size, system);
  if (width || length) {
    const problem = width ? `width ${width.toLowerCase()}` : `length ${length?.toLowerCase()}`;
    throw new Refusal(`${cutout.code}: the ${problem}. Check the unit, and that X runs along the roll.`);
  }

  const fromOrigin = (line: Outline) => line.map(([x, y]): Point => [onGrid(x - minX), onGrid(y - minY)]);
  const points = fromOrigin(outline);
  if (!(areaOf(points) >= 1))
    throw new Refusal(
      `The outline of ${cutout.code} encloses no cloth. Delete or redraw it and export again.`,
    );
  const seam = fromOrigin(simplify(cutout.seamLine ?? [], COLLINEAR_MM));
  const marks: Mark[] = [{ kind: 'seam line', points: [...seam, ...seam.slice(0, 1)] }];
  // A sail that was drawn with no seams has both lines in one place.
  const hasSeamLine = seam.length > 2 && seam.length <= MOST_POINTS && areaOf(seam) < areaOf(points);
  return {
    code: cutout.code,
    ...size,
    shape: { kind: 'imported', points, ...(hasSeamLine && { marks }) },
    freeToTurn: false,
    notes: null,
  };
}
