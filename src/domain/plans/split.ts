import { minBy, partition, sortBy } from 'es-toolkit/array';
import { boundsOf, placeBounds, TOLERANCE_MM, type Placement } from '../../geometry';
import { clothKey } from '../cloth';
import { clearStart } from '../flaws';
import { minus, mm, plus, times, toMm, type Length } from '../lengths';
import { layRows, placesInRows } from '../rows';
import { codeKey } from '../text';
import { extentOf, type Cut, type PlacedPanel } from './cut';
import type { CutOrder } from './cutOrder';
import { tooWideFor, type PlanPanel } from './options';
import type { PlanRoll } from './room';

/**
 * Divides a layout that is too long for its roll. It takes the pieces that end within `room`, and then as many
 * more as will fit in simple rows after them.
 */
export function takeWhatFits<Panel extends PlanPanel>(
  { order, laid }: { order: CutOrder<Panel>; laid: readonly PlacedPanel<Panel>[] },
  room: Length,
) {
  const [width, gap, margin] = [toMm(order.cloth.width), toMm(order.options.gap), toMm(order.options.margin)];
  const end = toMm(room) + TOLERANCE_MM;
  const boxes = laid.map((each) => ({ ...each, ...placeBounds(boundsOf(each.outline), each.placement) }));
  const [within, beyond] = partition(boxes, ({ maxX }) => maxX <= end);
  const places = new Map<Panel, Placement>(within.map(({ panel, placement }) => [panel, placement]));
  let length = within.reduce((furthest, { maxX }) => Math.max(furthest, maxX), 0);

  const flaws = (order.cloth.flaws ?? []).map((flaw) => ({
    ...flaw,
    along: minus(flaw.along, order.options.gap),
    length: plus(flaw.length, times(order.options.gap, 2)),
  }));
  let row = { x: 0, y: Infinity };
  for (const { panel, placement, minX, maxX, minY, maxY } of sortBy(beyond, [
    (each) => each.minX - each.maxX,
  ])) {
    const clearFrom = (from: number) => toMm(clearStart(flaws, mm(maxX - minX), mm(from)));
    const besideLast =
      row.y + maxY - minY <= width - margin + TOLERANCE_MM && clearFrom(row.x) <= row.x + TOLERANCE_MM;
    const { x, y } = besideLast ? row : { x: clearFrom(length && length + gap), y: margin };
    if (x + maxX - minX > end) continue;
    places.set(panel, { ...placement, x: placement.x + x - minX, y: placement.y + y - minY });
    row = { x, y: y + maxY - minY + gap };
    length = Math.max(length, x + maxX - minX);
  }

  const [taken, left] = partition(order.panels, (panel) => places.has(panel));
  return { taken, left, layout: { placements: taken.flatMap((panel) => places.get(panel) ?? []), length } };
}

/**
 * The length of new cloth that would hold the pieces which run past `room`. It can be more than the shortfall,
 * because a panel cannot be cut from two rolls.
 */
export function lengthToOrder({ pieces, lengthMm }: Cut, room: Length): Length {
  const over = pieces.map(extentOf).filter(({ maxX }) => maxX > toMm(room) + TOLERANCE_MM);
  return mm(lengthMm - over.reduce((start, { minX }) => Math.min(start, minX), toMm(room)));
}

/** The other rolls of this cloth that have something free. */
export function sameCloth<Roll extends PlanRoll>(roll: PlanRoll, rolls: readonly Roll[]) {
  const key = clothKey(roll);
  return rolls.filter((other) => other.id !== roll.id && other.room > 0 && clothKey(other) === key);
}

/**
 * Chooses the roll for the panels that are left over. It keeps to the first roll's dye lot if it can. It takes
 * the shortest roll that holds them in simple rows, or the longest roll if none does.
 */
export function nextRoll<Roll extends PlanRoll>(
  first: PlanRoll,
  spare: readonly Roll[],
  rest: Omit<CutOrder, 'cloth'>,
) {
  const { panels, options } = rest;
  const wide = spare.filter((roll) => !tooWideFor(panels, roll, options).length);
  const sameLot = wide.filter((roll) => codeKey(roll.dyeLot ?? '') === codeKey(first.dyeLot ?? ''));
  const choices = sameLot.length ? sameLot : wide;
  const enough = choices.filter(
    (roll) => placesInRows(layRows(panels, roll.width), roll.flaws).length <= roll.room,
  );
  return minBy(enough, (roll) => roll.room) ?? minBy(choices, (roll) => -roll.room);
}
