import { clamp } from 'es-toolkit/math';
import { areaOf, boundsOf, pointAt, sizeOf, type Bounds, type Outline, type Point } from '../../geometry';
import type { Loop } from '../../geometry/joining';
import { indexOf, Region, spot } from '../../geometry/region';
import { inTurn } from '../../geometry/steps';
import { between } from '../../geometry/vectors';
import type { Steps } from '../../longWork';
import { budgetOf, closedLine, TOUCHING_MM } from './design';
import type { Role } from './layerRoles';
import type { Line } from './strokes';

/** One line counts as inside another when this many of its points are, and the middles of the steps after them. */
const POINTS_TRIED = 12;
const MOST_COMPARISONS = 3_000_000;
/** The largest that a notch is drawn, from corner to corner. */
export const NOTCH_MM = 30;
/** What lies across an edge cannot be a panel nested against it, so it may be as large as a corner ring. */
const RING_MM = 120;
/** A seam line may stray over its cut line by this much, and by this share of its size. */
const STRAY = { mm: 5, share: 0.005 };

/** A line, open or closed, made ready for asking what it lies in. */
export interface Probe {
  bounds: Bounds;
  samples: Point[];
}

export function probeOf(line: Outline): Probe {
  const stride = Math.ceil(line.length / POINTS_TRIED);
  const samples = line.slice(-1);
  for (let index = 0; index < line.length - 1; index += stride)
    samples.push(pointAt(line, index), between(pointAt(line, index), pointAt(line, index + 1), 0.5));
  return { bounds: boundsOf(line), samples };
}

/** A closed line, with what is known of its place among the others. */
export interface Contour extends Probe, Pick<Loop<Line>, 'outline' | 'parts'> {
  region: Region;
  area: number;
  /** The first of the lines that it was joined from. */
  line: Line;
  role: Role | undefined;
  /** The widest gap that was bridged to close it, where that is more than touching. */
  gapMm?: number;
  inner: Contour[];
  outer?: Contour;
}

export function contourOf({ outline, parts, sources }: Loop<Line>, role?: Role): Contour {
  const line = sources.reduce((first, each) => (each.order < first.order ? each : first));
  const { bounds, samples } = probeOf(closedLine(outline));
  const region = new Region(outline);
  return { bounds, samples, outline, parts, line, role, region, area: areaOf(outline), inner: [] };
}

export const touches = ({ region }: Contour, point: Point) => region.passesWithin(TOUCHING_MM, point);

export function holds(
  { bounds: outer, region }: Contour,
  { bounds, samples }: Probe,
  slack = TOUCHING_MM,
): boolean {
  if (bounds.minX < outer.minX - slack || bounds.maxX > outer.maxX + slack) return false;
  if (bounds.minY < outer.minY - slack || bounds.maxY > outer.maxY + slack) return false;
  return samples.every((point) => region.surrounds(point) || region.passesWithin(slack, point));
}

/** Whether something small lies on the contour's edge or across it. */
export function isNotchOn(contour: Contour, { bounds, samples }: Probe): boolean {
  const size = sizeOf(bounds);
  if (size > Math.min(RING_MM, sizeOf(contour.bounds) / 10)) return false;
  const clear = samples.filter((point) => !touches(contour, point));
  const inside = clear.filter((point) => contour.region.surrounds(point)).length;
  return (inside > 0 && inside < clear.length) || (size <= NOTCH_MM && clear.length < samples.length);
}

export const isCopyOf = (outer: Contour, inner: Contour) =>
  inner.area > 0.9 * outer.area && inner.samples.every((point) => touches(outer, point));

/** Returns a function that finds the smallest contour that holds a line or has it as a notch. */
export function ownerFinder(contours: readonly Contour[]) {
  const near = indexOf(contours, ({ bounds }) => bounds);
  const spend = budgetOf(MOST_COMPARISONS);
  return (
    probe: Probe,
    mayOwn: (contour: Contour) => boolean = () => true,
    slack = TOUCHING_MM,
  ): Contour | undefined => {
    const isSmall = sizeOf(probe.bounds) <= RING_MM;
    const found = near(isSmall ? probe.bounds : spot(pointAt(probe.samples, 0)), slack);
    spend(found.length);
    return found
      .filter(mayOwn)
      .sort((a, b) => a.area - b.area)
      .find((contour) => holds(contour, probe, slack) || isNotchOn(contour, probe));
  };
}

/** Puts each contour in the smallest one round it, and returns them all but those that were drawn twice. */
export function* nest(contours: readonly Contour[]): Steps<Contour[]> {
  // Of two copies, the one that has no role and no gap is kept.
  const weight = ({ area, role, gapMm }: Contour) => (role || gapMm ? 0.999 * area : area);
  const largestFirst = [...contours].sort((a, b) => weight(b) - weight(a));
  const ownerOf = ownerFinder(contours);
  const kept = new Set<Contour>();
  function place(contour: Contour): void {
    const slack = clamp(STRAY.share * sizeOf(contour.bounds), TOUCHING_MM, STRAY.mm);
    const outer = ownerOf(contour, (other) => kept.has(other), slack);
    if (outer && isCopyOf(outer, contour)) return;
    contour.inner = [];
    contour.outer = outer;
    kept.add(contour);
  }
  yield* inTurn(largestFirst, place, 1);
  const inOrder = [...kept].sort((a, b) => a.line.order - b.line.order);
  for (const contour of inOrder) contour.outer?.inner.push(contour);
  return inOrder;
}
