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

export function isInside([x, y]: Point, outline: Outline): boolean {
  return outline.reduce((inside, [x2, y2], index) => {
    const [x1, y1] = outline.at(index - 1) ?? [x2, y2];
    return inside !== (y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1));
  }, false);
}
