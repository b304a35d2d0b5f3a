import { clamp } from 'es-toolkit/math';
import { distance, type Outline, type Point } from './outline';
import { between, dot, fromTo } from './vectors';

// For finding what a finger is on. These need no clipper2, so a screen can use them without loading it.

export function distanceToLine(point: Point, line: readonly Point[]): number {
  return line.reduce((least, to, index) => {
    const from = line[index - 1] ?? to;
    const step = fromTo(from, to);
    const share = clamp(dot(fromTo(from, point), step) / (dot(step, step) || 1), 0, 1);
    return Math.min(least, distance(point, between(from, to, share)));
  }, Infinity);
}

/** It indexes its points, since destructuring them is slow on a phone and a drawing asks this thousands of times. */
export function isInside([x, y]: Point, outline: Outline): boolean {
  return outline.reduce((inside, to, index) => {
    const from = outline.at(index - 1) ?? to;
    if (from[1] > y === to[1] > y) return inside;
    return inside !== x < from[0] + ((to[0] - from[0]) * (y - from[1])) / (to[1] - from[1]);
  }, false);
}
