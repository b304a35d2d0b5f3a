import { areaOf, boundsOf, placeBounds, TOLERANCE_MM, type Bounds } from '../../geometry';
import { boundsOfFlaw } from '../flaws';
import { toMm } from '../lengths';
import { cutLineOf } from './cutLine';
import type { PlanCloth, PlanOptions, PlanPanel } from './options';

// Panels as plain rectangles on cloth that ends, in millimetres. Boxes, flaws and the cloth are each enlarged by
// one gap in length and in width, so that boxes may touch.

/** The rectangle round a panel's cut line. */
export interface Box<Panel = PlanPanel> {
  panel: Panel;
  bounds: Bounds;
  length: number;
  width: number;
  turns: boolean;
  /** The cloth inside the cut line, or inside the whole rectangle where cuts are straight. */
  area: number;
}

/** The part of a roll that boxes may lie on. */
export interface FreeCloth extends Bounds {
  flaws: readonly Bounds[];
}

export interface PlacedBox<Panel = PlanPanel> extends Bounds {
  box: Box<Panel>;
  turned: boolean;
}

export function boxOf<Panel extends PlanPanel>(panel: Panel, options: PlanOptions): Box<Panel> {
  const [outline, gap] = [cutLineOf(panel), toMm(options.gap)];
  const bounds = boundsOf(outline);
  const [length, width] = [bounds.maxX - bounds.minX + gap, bounds.maxY - bounds.minY + gap];
  const area = options.straightCuts || !panel.shape ? length * width : areaOf(outline);
  return { panel, bounds, length, width, turns: panel.freeToTurn, area };
}

export function freeClothOf(cloth: PlanCloth, lengthMm: number, options: PlanOptions): FreeCloth {
  const [gap, margin] = [toMm(options.gap), toMm(options.margin)];
  const flaws = (cloth.flaws ?? [])
    .map(boundsOfFlaw)
    .map((flaw) => ({ ...flaw, maxX: flaw.maxX + gap, maxY: flaw.maxY + gap }));
  return { minX: 0, maxX: lengthMm + gap, minY: margin, maxY: toMm(cloth.width) - margin + gap, flaws };
}

export const areaWithin = ({ minX, maxX, minY, maxY }: Bounds) => (maxX - minX) * (maxY - minY);

export const endOf = (placed: readonly Bounds[]) => placed.reduce((end, { maxX }) => Math.max(end, maxX), 0);

function placeOneWay<Panel>(box: Box<Panel>, turned: boolean, space: Bounds, flaws: readonly Bounds[]) {
  const length = turned ? box.width : box.length;
  const width = turned ? box.length : box.width;
  let x = space.minX;
  while (x + length <= space.maxX + TOLERANCE_MM) {
    // The box moves across, past each flaw in its way, and then along to where the first of those ends.
    let onward = Infinity;
    for (let y = space.minY; y + width <= space.maxY + TOLERANCE_MM;) {
      const flaw = flaws.find(
        ({ minX, maxX, minY, maxY }) =>
          Math.max(minX - x - length, x - maxX, minY - y - width, y - maxY) < -TOLERANCE_MM,
      );
      if (!flaw) return { box, turned, minX: x, maxX: x + length, minY: y, maxY: y + width };
      y = flaw.maxY;
      onward = Math.min(onward, flaw.maxX);
    }
    x = onward;
  }
  return null;
}

/** The place in `space`, clear of the flaws, where a box ends soonest. */
export function placeIn<Panel>(box: Box<Panel>, space: Bounds, flaws: readonly Bounds[]) {
  const drawn = placeOneWay(box, false, space, flaws);
  const turned = box.turns ? placeOneWay(box, true, space, flaws) : null;
  return turned && (!drawn || turned.maxX < drawn.maxX) ? turned : drawn;
}

/** How `fillWith` lays boxes. No one way suits every job. */
export interface Habit {
  /** Takes the smallest space that will do, and not the one nearest the cloth's end. */
  snug: boolean;
  /** Lays a box that may turn with its longer side along the roll, where it can. */
  lengthwise: boolean;
  /** The first cut beside each box runs right across its space, along it, or so as to leave the larger piece. */
  cut: 'across' | 'along' | 'larger';
}

function spacesLeft(space: Bounds, box: Bounds, cut: Habit['cut']): Bounds[] {
  const after = (space.maxX - box.maxX) * (space.maxY - space.minY);
  const beside = (space.maxX - box.minX) * (space.maxY - box.maxY);
  const across = cut === 'larger' ? after >= beside : cut === 'across';
  const { minX, maxX, minY, maxY } = space;
  const rowEnd = across ? box.maxX : maxX;
  return [
    { minX, maxX: box.minX, minY, maxY },
    { minX: box.minX, maxX: rowEnd, minY, maxY: box.minY },
    { minX: box.minX, maxX: rowEnd, minY: box.maxY, maxY },
    { minX: box.maxX, maxX, minY: across ? minY : box.minY, maxY: across ? maxY : box.maxY },
  ];
}

/**
 * Lays each box in turn if it fits, so that straight cuts can part them. It pauses with the work done since the
 * last pause, in about microseconds.
 */
export function* fillWith<Panel>(cloth: FreeCloth, boxes: readonly Box<Panel>[], habit: Habit) {
  let [shortest, narrowest] = [Infinity, Infinity];
  for (const { length, width, turns } of boxes) {
    shortest = Math.min(shortest, length, turns ? width : length);
    narrowest = Math.min(narrowest, width, turns ? length : width);
  }
  const isUseful = ({ minX, maxX, minY, maxY }: Bounds) =>
    maxX - minX + TOLERANCE_MM >= shortest && maxY - minY + TOLERANCE_MM >= narrowest;

  const spaces: Bounds[] = [cloth];
  const placed: PlacedBox<Panel>[] = [];
  const left: Box<Panel>[] = [];
  let work = boxes.length;
  for (const box of boxes) {
    const least = Math.min(box.length, box.width) - TOLERANCE_MM;
    let best: PlacedBox<Panel> | null = null;
    let bestAt = 0;
    let bestCost = Infinity;
    for (let at = 0; at < spaces.length; at++) {
      const space = spaces[at];
      if (!space || space.maxX - space.minX < least || space.maxY - space.minY < least) continue;
      const place =
        (habit.lengthwise && placeOneWay(box, box.turns && box.width > box.length, space, cloth.flaws)) ||
        placeIn(box, space, cloth.flaws);
      const cost = place ? (habit.snug ? areaWithin(space) : place.maxX) : Infinity;
      if (cost < bestCost) [best, bestAt, bestCost] = [place, at, cost];
    }
    work += spaces.length / 3 + (best ? 4 : 0);
    if (best) {
      placed.push(best);
      for (const space of spaces.splice(bestAt, 1))
        spaces.push(...spacesLeft(space, best, habit.cut).filter(isUseful));
    } else left.push(box);
    if (work > 500) {
      yield work;
      work = 0;
    }
  }
  yield work;
  return { placed, left };
}

export function placementOfBox({ box, turned, minX, minY }: PlacedBox) {
  const rotation = turned ? (90 as const) : (0 as const);
  const at = placeBounds(box.bounds, { rotation, x: 0, y: 0 });
  return { rotation, x: minX - at.minX, y: minY - at.minY };
}
