import { range } from 'es-toolkit/math';
import type { Edge } from '../domain/pattern';
import { distance, type Point } from '../geometry';
import { flatten } from '../geometry/arcs';
import { apply, compose, scaling, shift, turning } from '../geometry/matrix';
import { cross, directionOf, dot, fromTo, moved } from '../geometry/vectors';
import { withAllowances } from './allowances';
import type { Piece } from './assembly';

/** A place on the edge of an anticlockwise outline. For a reef, the two lines are parts of the same edge. */
export interface Corner {
  /** The layers are coded from it: `Clew 1` is the largest. */
  name: string;
  /** The finished line up to the corner. */
  arriving: readonly Point[];
  /** The finished line from the corner onwards. */
  leaving: readonly Point[];
}

/** The line as far as it first lies `reach` from its start, or null if it never does. */
function within(line: readonly Point[], reach: number): { points: Point[]; end: Point } | null {
  const [centre] = line;
  if (!centre) return null;
  const index = line.findIndex((point) => distance(centre, point) >= reach);
  const [inside, outside] = [line[index - 1], line[index]];
  if (!inside || !outside) return null;
  const direction = directionOf(inside, outside);
  const toCentre = fromTo(inside, centre);
  const onward = dot(direction, toCentre) + Math.sqrt(reach ** 2 - cross(direction, toCentre) ** 2);
  const end = moved(inside, direction, onward);
  return { points: [...line.slice(0, index), end], end };
}

function layerOf({ arriving, leaving }: Corner, code: string, reach: number): Piece | null {
  const [centre] = leaving;
  const [first, last] = [within(leaving, reach), within([...arriving].reverse(), reach)];
  if (!centre || !first || !last) return null;

  const [from, to] = [fromTo(centre, first.end), fromTo(centre, last.end)];
  const sweep = (Math.atan2(cross(from, to), dot(from, to)) + 2 * Math.PI) % (2 * Math.PI);
  const ends = [
    { x: first.end[0], y: first.end[1], bulge: Math.tan(sweep / 4) },
    { x: last.end[0], y: last.end[1] },
  ];
  const lines = {
    'First side': first.points,
    'Inner edge': flatten(ends, false, scaling(1)),
    'Second side': last.points.reverse(),
  };
  // The load pulls along the line that halves the corner, so that line lies along the roll.
  const ontoRoll = compose(turning(-Math.atan2(from[1], from[0]) - sweep / 2), shift(-centre[0], -centre[1]));
  const edges = Object.entries(lines).map(([name, points]): Edge => ({
    name,
    finish: 'raw',
    allowanceMm: 0,
    points: points.map(([x, y]) => apply(ontoRoll, x, y)),
  }));
  const grain = [0.4, 0.8].map((share): Point => [share * reach, 0]);
  return {
    code,
    part: 'patches',
    pattern: withAllowances(edges, [{ kind: 'grain line', points: grain }]),
    place: Object.values(lines).flatMap((points) => points.slice(1)),
  };
}

/**
 * Patches that follow both edges from a corner and end in an arc, largest first. The largest reaches `reachMm`
 * from the corner and the rest step down evenly: three layers reach 1, ¾ and ½ of it. `place` is in the
 * coordinates of the corner's lines. Null if either line is too short for that reach.
 */
export function cornerPatches(corner: Corner, reachMm: number, layers: number): Piece[] | null {
  const pieces = range(layers).map((layer) =>
    layerOf(corner, `${corner.name} ${layer + 1}`, reachMm * (1 - layer / (layers + 1))),
  );
  return pieces.every((piece) => piece !== null) ? pieces : null;
}
