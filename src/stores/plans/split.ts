import { minBy, partition, sortBy } from 'es-toolkit/array';
import type { RollToPlan } from '../../data/queries/plans';
import { clothKey } from '../../domain/cloth';
import { mm, toMm, type Length } from '../../domain/lengths';
import type { CutOrder } from '../../domain/plans/cutOrder';
import { tooWideFor, type PlanPanel } from '../../domain/plans/options';
import { layRows, lengthOfRows } from '../../domain/rows';
import { codeKey } from '../../domain/text';
import { extentOf, type Cut } from '../../files/diagram/cut';
import { boundsOf, placeBounds, TOLERANCE_MM, type Placement } from '../../geometry';
import type { RollSearch } from './rollSearch';

/** The pieces of a layout that end within `room`, with as many more as rows after them will hold. */
export function takeWhatFits<Panel extends PlanPanel>(
  { order, problem, laid }: RollSearch<Panel>,
  room: Length,
) {
  const { width, gap = 0, margin = 0 } = problem;
  const end = toMm(room) + TOLERANCE_MM;
  const boxes = laid.map((each) => ({ ...each, ...placeBounds(boundsOf(each.outline), each.placement) }));
  const [within, beyond] = partition(boxes, ({ maxX }) => maxX <= end);
  const places = new Map<Panel, Placement>(within.map(({ panel, placement }) => [panel, placement]));
  let length = within.reduce((furthest, { maxX }) => Math.max(furthest, maxX), 0);

  let row = { x: 0, y: Infinity };
  for (const { panel, placement, minX, maxX, minY, maxY } of sortBy(beyond, [
    (each) => each.minX - each.maxX,
  ])) {
    const besideLast = row.y + maxY - minY <= width - margin + TOLERANCE_MM;
    const { x, y } = besideLast ? row : { x: length && length + gap, y: margin };
    if (x + maxX - minX > end) continue;
    places.set(panel, { ...placement, x: placement.x + x - minX, y: placement.y + y - minY });
    row = { x, y: y + maxY - minY + gap };
    length = Math.max(length, x + maxX - minX);
  }

  const [taken, left] = partition(order.panels, (panel) => places.has(panel));
  return { taken, left, layout: { placements: taken.flatMap((panel) => places.get(panel) ?? []), length } };
}

/** The length that holds the pieces which run past `room`. It exceeds the shortfall, as no panel spans two rolls. */
export function lengthToOrder({ pieces, lengthMm }: Cut, room: Length): Length {
  const over = pieces.map(extentOf).filter(({ maxX }) => maxX > toMm(room) + TOLERANCE_MM);
  return mm(lengthMm - over.reduce((start, { minX }) => Math.min(start, minX), toMm(room)));
}

/** The other rolls of this cloth that have something free. */
export function sameCloth(roll: RollToPlan, rolls: readonly RollToPlan[]) {
  const key = clothKey(roll);
  return rolls.filter((other) => other.id !== roll.id && other.room > 0 && clothKey(other) === key);
}

/** Keeps to the dye lot if it can, and then takes the shortest roll that will surely do, or else the longest. */
export function nextRoll(first: RollToPlan, spare: readonly RollToPlan[], rest: Omit<CutOrder, 'cloth'>) {
  const { panels, options } = rest;
  const wide = spare.filter((roll) => !tooWideFor(panels, roll, options).length);
  const sameLot = wide.filter((roll) => codeKey(roll.dyeLot ?? '') === codeKey(first.dyeLot ?? ''));
  const choices = sameLot.length ? sameLot : wide;
  const enough = choices.filter((roll) => lengthOfRows(layRows(panels, roll.width)) <= roll.room);
  return minBy(enough, (roll) => roll.room) ?? minBy(choices, (roll) => -roll.room);
}
