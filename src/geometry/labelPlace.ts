import { boundsOf } from './bounds';
import type { Outline } from './outline';

/**
 * Draws the line on which coordinate `axis` equals `at`, and returns its longest stretch inside the outline.
 * Given `through`, it measures the longest stretch that is centred there.
 */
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

/** Finds a roomy place inside the outline for its label, and says how much room there is each way. */
export function labelPlaceIn(outline: Outline) {
  const { minX, maxX } = boundsOf(outline);
  const places = [0.5, 0.35, 0.65, 0.2, 0.8].map((part) => {
    const along = minX + part * (maxX - minX);
    const { middle, length } = chord(outline, 0, along);
    const roomAlong = chord(outline, 1, middle, along).length;
    return { along, across: middle, roomAlong, roomAcross: length };
  });
  // Room across counts most, because it limits the size of the type. Near ties go to the more central place.
  const worth = (place: (typeof places)[number]) => place.roomAcross ** 3 * place.roomAlong;
  return places.reduce((best, place) => (worth(place) > worth(best) * 1.01 ? place : best));
}
