import type { Edge, Mark, Pattern } from '../domain/pattern';
import { boundsOf, type Point } from '../geometry';
import { growSides, type Side } from '../geometry/grow';

const sidesOf = ({ points, allowanceMm }: Edge): Side[] =>
  points.slice(1).map((to, index) => ({ from: points[index] ?? to, to, by: allowanceMm }));

/**
 * Derives the cut line, and moves the whole pattern so that the cut line's bounds start from 0. The edges may
 * run either way round, and each includes both of its ends.
 */
export function withAllowances(edges: Edge[], marks: Mark[] = []): Pattern {
  const cutLine = growSides(edges.flatMap(sidesOf));
  const { minX, minY } = boundsOf(cutLine);
  const fromOrigin = (points: readonly Point[]) => points.map((p): Point => [p[0] - minX, p[1] - minY]);
  return {
    edges: edges.map((edge) => ({ ...edge, points: fromOrigin(edge.points) })),
    marks: marks.map((mark) => ({ ...mark, points: fromOrigin(mark.points) })),
    cutLine: fromOrigin(cutLine),
  };
}
