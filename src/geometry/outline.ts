/** `[along, across]` the roll, in millimetres. */
export type Point = readonly [along: number, across: number];

/** A simple closed polygon; the first point is not repeated. */
export type Outline = readonly Point[];

export const distance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** Positive when the outline runs anticlockwise. */
export function signedAreaOf(outline: Outline): number {
  const origin = outline[0];
  if (!origin) return 0;
  let twice = 0;
  let a = origin;
  for (const b of outline) {
    twice += (a[0] - origin[0]) * (b[1] - origin[1]) - (b[0] - origin[0]) * (a[1] - origin[1]);
    a = b;
  }
  return twice / 2;
}

export function areaOf(outline: Outline): number {
  return Math.abs(signedAreaOf(outline));
}

/** The centre of the outline's area. */
export function centroidOf(outline: Outline): Point {
  let [along, across] = [0, 0];
  outline.forEach((a, index) => {
    const b = pointAt(outline, index + 1);
    const cross = a[0] * b[1] - b[0] * a[1];
    along += (a[0] + b[0]) * cross;
    across += (a[1] + b[1]) * cross;
  });
  const weight = 6 * signedAreaOf(outline);
  return [along / weight, across / weight];
}

export function rectangle(along: number, across: number): Outline {
  return [
    [0, 0],
    [along, 0],
    [along, across],
    [0, across],
  ];
}

const ORIGIN: Point = [0, 0];

/** The point at an index, which may run past the last point and on round the outline. */
export const pointAt = (outline: Outline, index: number) => outline[index % outline.length] ?? ORIGIN;
