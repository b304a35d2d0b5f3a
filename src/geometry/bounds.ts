import { areaOf, type Outline } from './outline';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function boundsOf(outline: Outline): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let i = 0; i < outline.length; i++) {
    const x = outline[i]![0];
    const y = outline[i]![1];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** The length of the diagonal. */
export const sizeOf = ({ minX, minY, maxX, maxY }: Bounds) => Math.hypot(maxX - minX, maxY - minY);

export const cornersOf = ({ minX, minY, maxX, maxY }: Bounds): Outline => [
  [minX, minY],
  [maxX, maxY],
];

/** True when the outline fills its bounds. */
export function isRectangle(outline: Outline): boolean {
  const { minX, minY, maxX, maxY } = boundsOf(outline);
  return areaOf(outline) >= (maxX - minX) * (maxY - minY) * (1 - 1e-9);
}
