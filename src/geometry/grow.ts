import { FillRule, union } from 'clipper2-ts';
import { maxBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { boundsOf } from './bounds';
import { partsInside } from './clip';
import { fromClipperPath, STEPS_PER_MM, toClipperPath } from './clipperPaths';
import { offsetOutline } from './offset';
import { areaOf, distance, signedAreaOf, type Outline, type Point } from './outline';
import { TOLERANCE_MM } from './tolerance';
import { between, cross, directionOf, dot, fromTo, moved, rightOf } from './vectors';

/** One straight piece of an outline, and how far outwards it moves. */
export interface Side {
  from: Point;
  to: Point;
  by: number;
}

/** Less than a pencil line. */
const UNSEEN_MM = 0.1;

/** Clipper rounds its points, so a coordinate that lands beside an exact one is put back on it. */
const snapped = (value: number, exact: readonly number[]) =>
  exact.find((each) => Math.abs(each - value) < 3 / STEPS_PER_MM) ?? value;

/** The outline grown by `by` all round. Its bounds grow by exactly that, so sharp points are squared off there. */
export function growEvenly(outline: Outline, by: number): Outline {
  if (!by) return outline;
  const { minX, minY, maxX, maxY } = boundsOf(outline);
  const [left, right, near, far] = [minX - by, maxX + by, minY - by, maxY + by];
  const box: Outline = [
    [left, near],
    [right, near],
    [right, far],
    [left, far],
  ];
  const grown = maxBy(partsInside(offsetOutline(outline, by), box), areaOf) ?? box;
  return grown.map(([x, y]) => [snapped(x, [left, right]), snapped(y, [near, far])]);
}

/** The points that take the grown line round the corner between two sides of an anticlockwise outline. */
function cornerBetween(before: Side, after: Side): Point[] {
  const corner = after.from;
  const [arriving, leaving] = [directionOf(before.from, corner), directionOf(corner, after.to)];
  const end = moved(corner, rightOf(arriving), before.by);
  const start = moved(corner, rightOf(leaving), after.by);
  if (distance(end, start) < TOLERANCE_MM) return [end];

  // The two moved sides meet this far past the end of the first, and this far short of the start of the second.
  const [sin, cos] = [cross(arriving, leaving), dot(arriving, leaving)];
  const past = (after.by - before.by * cos) / sin;
  const short = (before.by - after.by * cos) / sin;
  const mitre = moved(end, arriving, past);
  const reach = 2 * Math.max(before.by, after.by);
  const isNear = distance(corner, mitre) <= reach + TOLERANCE_MM;

  if (sin <= 0) {
    const fits = -past < distance(before.from, corner) / 2 && -short < distance(corner, after.to) / 2;
    // Otherwise the line loops back through the corner, and the union removes the loop.
    return isNear && fits ? [mitre] : [end, corner, start];
  }
  // Along a curve, the crown must stand out by exactly the allowance, or a piece that just fits would not.
  if (before.by === after.by && distance(corner, mitre) - after.by < UNSEEN_MM) {
    const held = (axis: 0 | 1) => clamp(mitre[axis], corner[axis] - after.by, corner[axis] + after.by);
    return [[held(0), held(1)]];
  }
  if (isNear) return [mitre];
  // Sides that are nearly in line would meet a long way off, so the grown line steps from one to the other.
  if (past < 0 || short < 0) return [end, start];
  const out = directionOf(corner, mitre);
  const squared = (point: Point, along: Point) =>
    moved(point, along, (reach - dot(fromTo(corner, point), out)) / dot(along, out));
  return [squared(end, arriving), squared(start, leaving)];
}

/**
 * At a blunt corner, the mitre can lie behind several short sides of a curve that moves further than its
 * neighbour. This removes their corners, and puts the mitre where the curve crosses the neighbour's moved side.
 */
function trimBehindMitre(corners: Point[][], index: number, step: 1 | -1, neighbour: Side, reach: number) {
  const out = rightOf(directionOf(neighbour.from, neighbour.to));
  const beyond = (point: Point) => dot(fromTo(neighbour.from, point), out) - neighbour.by;
  const [mitre, second] = corners[index] ?? [];
  if (!mitre || second) return;
  let dropped: Point | undefined;
  for (let count = 1; count < corners.length - 1; count++) {
    const next = corners.at((index + step * count) % corners.length) ?? [];
    const point = next.at(step > 0 ? 0 : -1);
    if (!point) return;
    if (beyond(point) <= TOLERANCE_MM || distance(point, mitre) > reach) {
      if (dropped && beyond(point) <= 0)
        corners[index] = [between(dropped, point, beyond(dropped) / (beyond(dropped) - beyond(point)))];
      return;
    }
    dropped = point;
    next.length = 0;
  }
}

function growUnevenly(sides: readonly Side[]): Outline {
  const pairs = sides.map((after, index) => ({ before: sides.at(index - 1) ?? after, after }));
  const corners = pairs.map(({ before, after }) => cornerBetween(before, after));
  pairs.forEach(({ before, after }, index) => {
    if (before.by === after.by) return;
    if (cross(fromTo(before.from, before.to), fromTo(after.from, after.to)) <= 0) return;
    if (before.by > after.by) trimBehindMitre(corners, index, -1, after, 2 * before.by);
    else trimBehindMitre(corners, index, 1, before, 2 * after.by);
  });

  const line = corners.flat();
  const path = toClipperPath(line);
  const exact = new Map(path.map(({ x, y }, index) => [`${x} ${y}`, line[index]]));
  const { minX, minY, maxX, maxY } = boundsOf(line);
  const restored = ([x, y]: Point): Point => [snapped(x, [minX, maxX]), snapped(y, [minY, maxY])];
  const loops = union([path], FillRule.Positive).map((loop) =>
    fromClipperPath(loop).map(
      (point, index) => exact.get(`${loop[index]?.x} ${loop[index]?.y}`) ?? restored(point),
    ),
  );
  return maxBy(loops, areaOf) ?? line;
}

/**
 * The outline with each side moved outwards by its own distance. Where the distances differ, corners are
 * mitred, and squared off at twice the larger. The result is anticlockwise.
 */
export function growSides(all: readonly Side[]): Outline {
  const real = all.filter(({ from, to }) => distance(from, to) > TOLERANCE_MM);
  const sides =
    signedAreaOf(real.map(({ from }) => from)) < 0
      ? real.map(({ from, to, by }) => ({ from: to, to: from, by })).reverse()
      : real;
  const by = sides[0]?.by ?? 0;
  if (sides.some((side) => side.by !== by)) return growUnevenly(sides);
  const outline = sides.map(({ from }) => from);
  return growEvenly(outline, by);
}
