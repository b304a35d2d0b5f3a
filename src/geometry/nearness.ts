import { clamp } from 'es-toolkit/math';
import { distance, type Outline, type Point } from './outline';
import { between, dot, fromTo } from './vectors';

// For finding what a finger is on. These need no clipper2, so a screen can use them without loading it.

const NOWHERE: Point = [Infinity, Infinity];

/** The point of a line that is nearest to another point. */
export function nearestOn(point: Point, line: readonly Point[]): Point {
  return line.reduce((nearest, to, index) => {
    const from = line[index - 1] ?? to;
    const step = fromTo(from, to);
    const foot = between(from, to, clamp(dot(fromTo(from, point), step) / (dot(step, step) || 1), 0, 1));
    return distance(point, foot) < distance(point, nearest) ? foot : nearest;
  }, NOWHERE);
}

export const distanceToLine = (point: Point, line: readonly Point[]) =>
  distance(point, nearestOn(point, line));

/** It indexes its points, since destructuring them is slow on a phone and a drawing asks this thousands of times. */
export function isInside([x, y]: Point, outline: Outline): boolean {
  return outline.reduce((inside, to, index) => {
    const from = outline.at(index - 1) ?? to;
    if (from[1] > y === to[1] > y) return inside;
    return inside !== x < from[0] + ((to[0] - from[0]) * (y - from[1])) / (to[1] - from[1]);
  }, false);
}
