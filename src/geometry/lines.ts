import { flatten } from './arcs';
import { boundsOf } from './bounds';
import { scaling } from './matrix';
import { distance, type Point } from './outline';
import { between, cross, directionOf, fromTo, moved, rightOf } from './vectors';

export type Line = readonly Point[];

/** An arc whose middle lies `depth` to the right of the straight line, or to the left if that is negative. */
export const arcBetween = (from: Point, to: Point, depth: number): Point[] =>
  flatten(
    [
      { x: from[0], y: from[1], bulge: (2 * depth) / distance(from, to) },
      { x: to[0], y: to[1] },
    ],
    false,
    scaling(1),
  );

/** The point on the right of the line from `a` to `b` that lies at these distances from them. */
export function pointFrom(a: Point, fromA: number, b: Point, fromB: number): Point {
  const [base, direction] = [distance(a, b), directionOf(a, b)];
  const along = (fromA ** 2 - fromB ** 2 + base ** 2) / (2 * base);
  return moved(moved(a, direction, along), rightOf(direction), Math.sqrt(fromA ** 2 - along ** 2));
}

/** Parts a line where `measure` first changes its sign. Both parts include that point. */
export function splitWhere(line: Line, measure: (point: Point) => number) {
  const values = line.map(measure);
  const index = values.findIndex((value) => value < 0 !== (values[0] ?? 0) < 0);
  const [from, to, first, second] = [line[index - 1], line[index], values[index - 1], values[index]];
  if (!from || !to || first === undefined || second === undefined) return null;
  const at = between(from, to, first / (first - second));
  return { at, before: [...line.slice(0, index), at], after: [at, ...line.slice(index)] };
}

const stepsOf = (line: Line) =>
  line.slice(1).map((to, index) => {
    const from = line[index] ?? to;
    return { from, to, ...boundsOf([from, to]) };
  });

const straddles = (a: { from: Point; to: Point }, b: { from: Point; to: Point }) => {
  const along = fromTo(a.from, a.to);
  return cross(along, fromTo(a.from, b.from)) * cross(along, fromTo(a.from, b.to)) < 0;
};

/** Lines that only share an end do not cross. */
export function linesCross(first: Line, second: Line): boolean {
  const others = stepsOf(second);
  return stepsOf(first).some((a) =>
    others.some(
      (b) =>
        a.minX <= b.maxX &&
        b.minX <= a.maxX &&
        a.minY <= b.maxY &&
        b.minY <= a.maxY &&
        straddles(a, b) &&
        straddles(b, a),
    ),
  );
}
