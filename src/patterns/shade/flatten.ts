import { range } from 'es-toolkit/math';
import { solve, Matrix } from 'ml-matrix';
import type { Edge } from '../../domain/pattern';
import { distance, signedAreaOf, type Point } from '../../geometry';
import { apply, turning } from '../../geometry/matrix';
import { between, cross, directionOf, fromTo } from '../../geometry/vectors';
import { outlineOfEdges } from '../cloths';
import { pairsAround } from './fixings';
import type { Surface } from './surface';
import { unroll } from './unroll';

/** What is left of a length along and across the roll once the cloth's stretch is taken off. */
export type Shrink = readonly [along: number, across: number];

const SEAM_STEP_MM = 250;
const FEWEST_SEAM_STEPS = 4;
const MOST_STEPS = 20;
const CLOSED_MM = 0.001;
const STRAIGHT_MM = 0.05;

function inSteps(edge: Edge): Edge {
  if (edge.finish !== 'seam') return edge;
  const [from, to] = [edge.points[0]!, edge.points.at(-1)!];
  const steps = Math.max(Math.ceil(distance(from, to) / SEAM_STEP_MM), FEWEST_SEAM_STEPS);
  return { ...edge, points: range(steps + 1).map((step) => between(from, to, step / steps)) };
}

/** A straight line needs only its ends. */
function tidied(points: Point[]): Point[] {
  const [from, to] = [points[0]!, points.at(-1)!];
  const direction = directionOf(from, to);
  return points.every((point) => Math.abs(cross(direction, fromTo(from, point))) < STRAIGHT_MM)
    ? [from, to]
    : points;
}

/**
 * Walks round the cloth with each step at its exact length, and bends the line as little as will close it
 * round the right area. Flattening alone leaves edges a little short, and the two sides of a seam unequal.
 */
function closedLine(
  angles: number[],
  lengthAt: (step: number, angle: number) => number,
  area: number,
): Point[] {
  let line: Point[] = [];
  for (let count = 0; count < MOST_STEPS; count++) {
    const lengths = angles.map((angle, step) => lengthAt(step, angle));
    line = [[0, 0]];
    angles.forEach((angle, step) => {
      const from = line[step]!;
      line.push([from[0] + lengths[step]! * Math.cos(angle), from[1] + lengths[step]! * Math.sin(angle)]);
    });
    const end = line.at(-1)!;
    if (count > 0 && Math.hypot(end[0], end[1]) < CLOSED_MM) break;

    // These are how the end's x and y and the area change as a step turns, for each millimetre of that step.
    const scale = Math.sqrt(area);
    const effects = angles.map((angle, step) => {
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const middle = between(line[step]!, line[step + 1]!, 0.5);
      return [-sin, cos, ((middle[0] - end[0] / 2) * cos + (middle[1] - end[1] / 2) * sin) / scale];
    });
    const products = range(3).map((i) =>
      range(3).map((j) =>
        effects.reduce((sum, effect, step) => sum + effect[i]! * effect[j]! * lengths[step]!, 0),
      ),
    );
    const wanted = Matrix.columnVector([-end[0], -end[1], (area - signedAreaOf(line)) / scale]);
    const [a = 0, b = 0, c = 0] = solve(products, wanted).getColumn(0);
    angles = angles.map(
      (angle, step) => angle + a * effects[step]![0]! + b * effects[step]![1]! + c * effects[step]![2]!,
    );
  }
  return line;
}

/** One cloth of the surface, flat and shrunk, with the direction of its seams along the roll. `spots` is its rim in space. */
export function flattenCloth(drawn: Edge[], surface: Surface, directionDegrees: number, shrink: Shrink) {
  const radians = (directionDegrees * Math.PI) / 180;
  const [ontoRoll, offRoll] = [turning(-radians), turning(radians)];
  const edges = drawn.map(inSteps);
  const steps = edges.flatMap(({ name, finish, points }) => {
    const heights = points.map((point) => surface.onEdge(name, point) ?? surface.at(point)[0]);
    return points.slice(1).map((to, index) => ({
      isSeam: finish === 'seam',
      from: [...points[index]!, heights[index]!] as const,
      mm: Math.hypot(distance(points[index]!, to), heights[index + 1]! - heights[index]!),
    }));
  });

  const outline = outlineOfEdges(edges).map((point) => apply(ontoRoll, point[0], point[1]));
  const { flatten, area, strain } = unroll(outline, ([x, y]) => {
    const [z, slopeX, slopeY] = surface.at(apply(offRoll, x, y));
    return [z, ...apply(ontoRoll, slopeX, slopeY)];
  });
  const [along, across] = shrink;
  const angles = pairsAround(outline.map(flatten)).map((side) =>
    Math.atan2(across * (side[1][1] - side[0][1]), along * (side[1][0] - side[0][0])),
  );
  // A seam is shrunk as if it ran exactly along the roll, so that its sides match however each one curves.
  const lengthAt = (step: number, angle: number) =>
    steps[step]!.mm *
    (steps[step]!.isSeam ? along : 1 / Math.hypot(Math.cos(angle) / along, Math.sin(angle) / across));
  const line = closedLine(angles, lengthAt, area * along * across);

  const isClosed = distance(line.pop()!, line[0]!) < CLOSED_MM;
  line.push(line[0]!);

  let start = 0;
  const flat = edges.map((edge) => {
    const points = line.slice(start, (start += edge.points.length - 1) + 1);
    return { ...edge, points: tidied(points) };
  });
  return { edges: flat, isClosed, strain, spots: steps.map(({ from }) => from) };
}
