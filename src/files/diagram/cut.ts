import { boundsOf, type Bounds, type Outline, type Point, type Rotation } from '../../geometry';

export interface LaidPiece {
  label: string;
  /** Stands in where the label has no room. */
  shortLabel?: string;
  /** Where it lies on the cloth. */
  outline: Outline;
  /** How far it is turned from the way it was drawn. */
  rotation?: Rotation;
}

/** A length of cloth and the pieces on it. */
export interface Cut {
  rollWidthMm: number;
  lengthMm: number;
  pieces: readonly LaidPiece[];
}

const measured = new WeakMap<Outline, Bounds>();

/** Remembered, because a pan draws the same pieces many times. */
export function extentOf({ outline }: LaidPiece): Bounds {
  let bounds = measured.get(outline);
  if (!bounds) measured.set(outline, (bounds = boundsOf(outline)));
  return bounds;
}

function beyond(outline: Outline, along: number, side: 1 | -1): Outline {
  const kept: Point[] = [];
  outline.forEach((to, index) => {
    const from = outline.at(index - 1) ?? to;
    const [before, after] = [(from[0] - along) * side, (to[0] - along) * side];
    if (before * after < 0) kept.push([along, from[1] + ((to[1] - from[1]) * before) / (before - after)]);
    if (after >= 0) kept.push(to);
  });
  return kept;
}

/** The part of an outline between two distances along the roll. */
export const between = (outline: Outline, from: number, to: number) =>
  beyond(beyond(outline, from, 1), to, -1);

/** The longest stretch inside the outline of the line on which coordinate `axis` is `at`. */
function chord(outline: Outline, axis: 0 | 1, at: number, through?: number) {
  const other = axis === 0 ? 1 : 0;
  const crossings: number[] = [];
  outline.forEach((to, index) => {
    const from = outline.at(index - 1) ?? to;
    if (from[axis] <= at !== to[axis] <= at)
      crossings.push(from[other] + ((to[other] - from[other]) * (at - from[axis])) / (to[axis] - from[axis]));
  });
  crossings.sort((a, b) => a - b);
  let best = { middle: 0, length: 0 };
  for (let index = 1; index < crossings.length; index += 2) {
    const [start = 0, end = 0] = [crossings[index - 1], crossings[index]];
    const length = through === undefined ? end - start : 2 * Math.min(through - start, end - through);
    if (length > best.length) best = { middle: (start + end) / 2, length };
  }
  return best;
}

export const covers = ({ outline }: LaidPiece, [along, across]: Point) =>
  chord(outline, 0, along, across).length > 0;

/** A roomy place inside the outline for its label, and how much room there is each way. */
export function heartOf(outline: Outline) {
  const { minX, maxX } = boundsOf(outline);
  const places = [0.5, 0.35, 0.65, 0.2, 0.8].map((part) => {
    const along = minX + part * (maxX - minX);
    const { middle, length } = chord(outline, 0, along);
    const roomAlong = chord(outline, 1, middle, along).length;
    return { along, across: middle, roomAlong, roomAcross: length };
  });
  const worth = (place: (typeof places)[number]) => place.roomAcross ** 3 * place.roomAlong;
  return places.reduce((best, place) => (worth(place) > worth(best) * 1.01 ? place : best));
}
