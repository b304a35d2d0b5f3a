import { boundsOf, distance, pointAt, type Outline, type Point } from '../geometry';
import { directionOf, dot } from '../geometry/vectors';

/** A sketch is drawn on a square of this side. */
export const SKETCH_SIDE = 192;
const MARGIN = 6;
/** Anything narrower would be a speck or a smear in a list's row. */
const SMALLEST = 8;

const STEP = 10;
const COS_OF_A_CORNER = Math.cos(0.2);

/** Keeps the corners, and a point every so often along a curve. */
function thinned(outline: Outline): Point[] {
  const kept: Point[] = [];
  for (const [index, point] of outline.entries()) {
    const [last, next] = [kept.at(-1), pointAt(outline, index + 1)];
    const isSmooth = last && dot(directionOf(last, point), directionOf(point, next)) > COS_OF_A_CORNER;
    if (!last || distance(last, point) >= (isSmooth ? STEP : 1)) kept.push(point);
  }
  return kept;
}

/** An assembly's pieces as one short SVG path, so that a list can show it without reading the drawing. */
export function sketchOf(places: readonly { outline: Outline }[]): string | null {
  const { minX, minY, maxX, maxY } = boundsOf(places.flatMap(({ outline }) => outline));
  const scale = (SKETCH_SIDE - 2 * MARGIN) / Math.max(maxX - minX, maxY - minY);
  const onGrid = ([x, y]: Point): Point => [
    SKETCH_SIDE / 2 + (x - (minX + maxX) / 2) * scale,
    SKETCH_SIDE / 2 - (y - (minY + maxY) / 2) * scale,
  ];
  const paths = places.flatMap(({ outline }) => {
    const points = outline.map(onGrid);
    const box = boundsOf(points);
    if (Math.min(box.maxX - box.minX, box.maxY - box.minY) < SMALLEST) return [];
    const corners = thinned(points).map(([x, y]) => `${Math.round(x)} ${Math.round(y)}`);
    return `M${corners.join(' ')}z`;
  });
  return paths.join('') || null;
}
