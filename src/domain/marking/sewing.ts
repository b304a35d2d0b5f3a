import { minBy } from 'es-toolkit/array';
import { boundsOf, distance, pointAt, type Outline, type Point } from '../../geometry';
import { distanceToLine } from '../../geometry/nearness';
import { between, lengthAlong } from '../../geometry/vectors';
import { formatAllowance, mm, type UnitSystem } from '../lengths';
import type { Mark, Pattern } from '../pattern';
import { onTape, TAPES } from './tape';

/** The point that lies this share of the way along an open line. */
export function partWay(line: Outline, share: number): Point {
  let left = share * lengthAlong(line);
  for (let index = 1; index < line.length; index++) {
    const [from, to] = [pointAt(line, index - 1), pointAt(line, index)];
    const step = distance(from, to);
    if (left < step) return between(from, to, left / step);
    left -= step;
  }
  return pointAt(line, line.length - 1);
}

/** A side that is not this many times longer than its allowance only turns a corner. */
const CORNER_SIDE = 3;

/** Says where the sewing lies inside one side of the cut line, such as `Head: 40 mm hem`. */
export function sewingAlong(side: Outline, { edges, marks }: Pattern, system: UnitSystem): string {
  const middle = partWay(side, 0.5);
  const edge = minBy(edges, ({ points }) => distanceToLine(middle, points));
  if (!edge) return '';
  const { name, finish, allowanceMm } = edge;
  const seamLine = minBy(
    marks.filter(({ kind }) => kind === 'seam line'),
    ({ points }) => distanceToLine(middle, points),
  );
  if (edges.length > 1 || !seamLine) {
    const allowance = `${formatAllowance(mm(allowanceMm), system)} ${finish === 'raw' ? 'trim' : finish}`;
    if (edges.length === 1) return allowanceMm ? allowance : '';
    if (lengthAlong(side) < CORNER_SIDE * allowanceMm && lengthAlong(side) < lengthAlong(edge.points))
      return '';
    return allowanceMm ? `${name}: ${allowance}` : name;
  }

  // An imported seam line need not run parallel to the cut line.
  const insets = [0.25, 0.5, 0.75].map((share) => distanceToLine(partWay(side, share), seamLine.points));
  const [least, most] = [Math.min(...insets), Math.max(...insets)];
  if (most < 0.5 || lengthAlong(side) < CORNER_SIDE * least) return '';
  const range = (most - least < 1 ? [(least + most) / 2] : [least, most]).map((each) => onTape(each, system));
  return `Seam line inset ${range.join(' to ')} ${TAPES[system].unit}`;
}

/** The places to measure for a mark. A seam line has none, since it is measured in from its side. */
export function placesOf(
  { kind, points, label }: Mark,
  system: UnitSystem,
): { point: Point; what: string }[] {
  if (kind === 'seam line' || !points.length) return [];
  const name = label ?? kind.charAt(0).toUpperCase() + kind.slice(1);
  const [from, to] = [pointAt(points, 0), pointAt(points, points.length - 1)];
  if (points.length === 1) return [{ point: from, what: name }];
  if (kind === 'hole') {
    const { minX, minY, maxX, maxY } = boundsOf(points);
    const size = `${onTape(Math.max(maxX - minX, maxY - minY), system)} ${TAPES[system].unit}`;
    return [{ point: [(minX + maxX) / 2, (minY + maxY) / 2], what: `${name}, ${size} across, centre` }];
  }
  const middle = partWay(points, 0.5);
  const isBent = distanceToLine(middle, [from, to]) > 1;
  return [
    { point: from, what: `${name}, start` },
    ...(isBent ? [{ point: middle, what: `${name}, middle` }] : []),
    ...(distance(from, to) > 1 ? [{ point: to, what: `${name}, end` }] : []),
  ];
}
