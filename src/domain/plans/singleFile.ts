import { TOLERANCE_MM } from '../../geometry';
import { placeIn, type Box, type FreeCloth, type PlacedBox } from './boxes';

/** The work doubles with each box. */
export const MOST_IN_FILE = 12;

/** The earliest that a set of boxes can end: on which cloth, with which box last, and after which smaller set. */
interface Ending<Panel> {
  on: number;
  last: PlacedBox<Panel>;
  before?: Ending<Panel>;
}

/**
 * Lays boxes one behind another over the cloths, so that they end on the earliest cloth that they can, and as soon
 * on it as they can. That is the best there is for full-width panels. Each box must fit on the last cloth.
 *
 * Ending sooner never harms the boxes that follow, so only the earliest ending of each subset need be kept.
 */
export function* inSingleFile<Panel>(boxes: readonly Box<Panel>[], cloths: readonly FreeCloth[]) {
  const alone = boxes.map((box) => cloths.map((cloth) => placeIn(box, cloth, cloth.flaws)));
  const rests = cloths.map((cloth) => ({ ...cloth }));
  const endings: Ending<Panel>[] = [];
  const all = (1 << boxes.length) - 1;
  for (let set = 0; set < all; set++) {
    const before = endings[set];
    const rest = before && rests[before.on];
    if (rest) rest.minX = before.last.maxX;
    boxes.forEach((box, index) => {
      const larger = set | (1 << index);
      const known = endings[larger];
      let on = before?.on ?? -1;
      if (larger === set || (known && known.on < on)) return;
      let last = rest && placeIn(box, rest, rest.flaws);
      while (!last && ++on < cloths.length) last = alone[index]?.[on];
      if (last && (!known || on < known.on || (on === known.on && last.maxX < known.last.maxX)))
        endings[larger] = { on, last, before };
    });
    yield boxes.length;
  }

  const fills = cloths.map((): PlacedBox<Panel>[] => []);
  for (let ending = endings[all]; ending; ending = ending.before) fills[ending.on]?.push(ending.last);
  return fills;
}

/** Whether these are few enough rectangles, no two of which lie side by side on any of the cloths. */
export function isSingleFileBest(boxes: readonly Box[], cloths: readonly FreeCloth[]): boolean {
  if (boxes.length > MOST_IN_FILE || boxes.some(({ panel }) => panel.shape)) return false;
  const [first = Infinity, second = Infinity] = boxes
    .map(({ length, width, turns }) => (turns ? Math.min(length, width) : width))
    .sort((a, b) => a - b);
  return cloths.every(({ minY, maxY }) => first + second > maxY - minY + TOLERANCE_MM);
}
