import { maxBy, uniqBy } from 'es-toolkit/array';
import { mm, NOTHING, type UnitSystem } from '../../domain/lengths';
import type { Mark } from '../../domain/pattern';
import type { PanelDraft } from '../../domain/records';
import { sizeProblems } from '../../domain/validation';
import { areaOf, boundsOf, distance, pointAt, type Outline, type Point } from '../../geometry';
import { loopsAtCrossing } from '../../geometry/crossings';
import { applyToAll, turning } from '../../geometry/matrix';
import { simplify, simplifyOpen } from '../../geometry/simplify';
import { inTurn } from '../../geometry/steps';
import { fromTo } from '../../geometry/vectors';
import type { Steps } from '../../longWork';
import { Refusal } from '../input';
import { closedLine, TOUCHING_MM, type Figure } from './design';

/** A point is dropped if that changes the outline by no more than the first of these that leaves few enough. */
const COLLINEAR_MM = [0.02, 0.1] as const;
const MOST_POINTS = 4000;
const MOST_MARK_POINTS = 8000;
const MOST_SEAMS = 200;
/** A cut line may overshoot in a small loop where two hems meet. Loops under this share of the area are dropped. */
const STRAY_LOOP = 0.002;
const MOST_STRAY_LOOPS = 64;

/** A figure as it lies on the cloth. */
export interface Cutout extends Pick<PanelDraft, 'width' | 'length'> {
  points: Point[];
  marks: Mark[];
  /** How many marks there was no room to keep. */
  marksLost: number;
}

function* withoutStrayLoops(outline: Outline, code: string): Steps<Outline> {
  let rest = simplify(outline, COLLINEAR_MM[0]);
  if (rest.length > MOST_POINTS) rest = simplify(outline, COLLINEAR_MM[1]);
  if (rest.length > MOST_POINTS)
    throw new Refusal(`The outline of ${code} has too much detail. Export it with fewer points.`);
  for (let dropped = 0; dropped <= MOST_STRAY_LOOPS; dropped++) {
    yield;
    const loops = loopsAtCrossing(rest);
    if (!loops) return rest;
    const [stray, main] = loops.sort((a, b) => areaOf(a) - areaOf(b));
    if (areaOf(stray) > STRAY_LOOP * areaOf(main)) break;
    rest = simplify(main, COLLINEAR_MM[0]);
  }
  throw new Refusal(`The outline of ${code} crosses itself. Redraw it as one simple loop and export again.`);
}

/** Rounds to 1/80 mm, which keeps both tenths of a millimetre and sixteenths of an inch exact. */
const onGrid = (distance: number) => Math.round(distance * 80) / 80;

const isLoop = (line: Outline) =>
  line.length > 3 && distance(pointAt(line, 0), pointAt(line, line.length - 1)) === 0;

/** A line that runs round inside a hole is another hole, and no seam line of the panel's. */
function marksIn({ marks, inner }: Figure, isPanel = true): Mark[] {
  const own = inner.flatMap(({ asMark }) => asMark ?? []);
  return [
    ...marks,
    ...own.map((mark): Mark => (mark.kind === 'seam line' && !isPanel ? { ...mark, kind: 'hole' } : mark)),
    ...inner.flatMap((each) => marksIn(each, false)),
  ];
}

/** The cut sheet measures every side to the seam line, so one that does not go all the way round is only a guide. */
function withWholeSeams(marks: Mark[]): Mark[] {
  const seams = marks.filter(({ kind }) => kind === 'seam line');
  const ends = seams
    .slice(0, MOST_SEAMS)
    .flatMap(({ points }) => [pointAt(points, 0), pointAt(points, points.length - 1)]);
  const isMet = (end: Point) => ends.filter((other) => distance(end, other) <= TOUCHING_MM).length > 1;
  if (ends.every(isMet)) return marks;
  return marks.map((mark) =>
    mark.kind === 'seam line' && !isLoop(mark.points) ? { ...mark, kind: 'guide' } : mark,
  );
}

/** The turn that lays the grain along the roll. A grain line may have arrowheads, so its longest step counts. */
function turnFor(marks: readonly Mark[]): number {
  const steps = marks
    .filter(({ kind }) => kind === 'grain line')
    .flatMap(({ points }) => points.slice(1).map((to, index) => fromTo(pointAt(points, index), to)));
  const [x, y] = maxBy(steps, (step) => Math.hypot(...step)) ?? [1, 0];
  return -Math.atan2(y, x);
}

function simplifyMark({ kind, points }: Mark): Outline {
  const tolerance = COLLINEAR_MM[kind === 'seam line' ? 0 : 1];
  return isLoop(points) ? closedLine(simplify(points.slice(1), tolerance)) : simplifyOpen(points, tolerance);
}

const KEPT_FIRST: Mark['kind'][] = ['seam line', 'grain line', 'notch', 'hole', 'guide'];

/** The outline's bounds give the panel's width and length. `code` names it in a refusal. */
export function* cutoutOf(figure: Figure, code: string, system: UnitSystem): Steps<Cutout> {
  const given = withWholeSeams(marksIn(figure));
  const turn = turning(turnFor(given));
  const outline = yield* withoutStrayLoops(applyToAll(turn, figure.outline), code);
  const bounds = boundsOf(outline);
  const size = {
    width: mm(onGrid(bounds.maxY - bounds.minY)),
    length: mm(onGrid(bounds.maxX - bounds.minX)),
  };
  const { width, length } = sizeProblems({ ...size, seamAllowance: NOTHING }, system);
  if (width || length) {
    const problem = width ? `width ${width.toLowerCase()}` : `length ${length?.toLowerCase()}`;
    throw new Refusal(`${code}: the ${problem}. Check the unit, and that X runs along the roll.`);
  }

  const fromOrigin = (line: Outline) =>
    line.map((point): Point => [onGrid(point[0] - bounds.minX), onGrid(point[1] - bounds.minY)]);
  const points = fromOrigin(outline);
  if (!(areaOf(points) >= 1))
    throw new Refusal(`The outline of ${code} encloses no cloth. Delete or redraw it and export again.`);

  const marks: Mark[] = [];
  let room = MOST_MARK_POINTS;
  const inOrder = KEPT_FIRST.flatMap((kind) => given.filter((mark) => mark.kind === kind));
  yield* inTurn(inOrder, ({ kind, points: line }) => {
    if (room < 0) return;
    const placed = fromOrigin(simplifyMark({ kind, points: applyToAll(turn, line) }));
    room -= placed.length;
    if (room >= 0) marks.push({ kind, points: placed });
  });
  return {
    ...size,
    points,
    marks: uniqBy(marks, (mark) => JSON.stringify(mark)),
    marksLost: given.length - marks.length,
  };
}

/** The other hand of a pair. It is turned over about its grain. */
export function mirrored(cutout: Cutout): Cutout {
  const { maxY } = boundsOf(cutout.points);
  const over = (line: Outline) => line.map(([x, y]): Point => [x, onGrid(maxY - y)]);
  return {
    ...cutout,
    points: over(cutout.points).reverse(),
    marks: cutout.marks.map((mark) => ({ ...mark, points: over(mark.points) })),
  };
}

export const draftOf = (
  { width, length, points, marks }: Cutout,
  code: string,
  notes: string,
): PanelDraft => ({
  code,
  width,
  length,
  seamAllowance: NOTHING,
  shape: { kind: 'imported', points, ...(marks.length > 0 && { marks }) },
  freeToTurn: false,
  notes: notes || null,
});
