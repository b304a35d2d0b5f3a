import { fitsAcross } from '../calculators';
import { mm, shorter, toMm, type Length } from '../lengths';
import { layRows, lengthOfRows, placesInRows } from '../rows';
import { cutLineOf } from './cutLine';
import type { PlanCloth, PlanOptions, PlanPanel } from './options';

/** Panels to lay on one cloth. None of them is `tooWideFor` it. */
export interface CutOrder<Panel extends PlanPanel = PlanPanel> {
  panels: readonly Panel[];
  cloth: PlanCloth;
  options: PlanOptions;
}

const TURNS = {
  usual: { fixed: [0, 180], free: [0, 90, 180, 270] },
  oneWay: { fixed: [0], free: [0, 90] },
} as const;

/** The order as the planner takes it, in millimetres. */
export function problemOf({ panels, cloth, options }: CutOrder) {
  const turns = TURNS[cloth.oneWay ? 'oneWay' : 'usual'];
  return {
    width: toMm(cloth.width),
    gap: toMm(options.gap),
    margin: toMm(options.margin),
    straightCuts: options.straightCuts,
    pieces: panels.map((panel) => ({
      outline: cutLineOf(panel),
      rotations: turns[panel.freeToTurn ? 'free' : 'fixed'],
    })),
  };
}

/** Simple rows as a layout, which a plan never has to be longer than. Null where the order forbids them. */
export function rowsLayoutOf({ panels, cloth, options }: CutOrder) {
  if (options.gap || options.margin || !panels.every((panel) => fitsAcross(panel, cloth.width))) return null;
  const rows = layRows(panels, cloth.width);
  const places = placesInRows(rows);
  const placements = panels.flatMap((panel) => {
    const place = places.get(panel);
    return place ? { rotation: 0 as const, x: toMm(place.along), y: toMm(place.across) } : [];
  });
  return { placements, length: toMm(lengthOfRows(rows)) };
}

/** The planner adds fractional millimetres, so its lengths can be this far out. */
const FLOATING_POINT_MM = 1e-5;

/** What a layout takes from the roll. A nested one rounds up to a whole millimetre; rows stay exact. */
export function lengthTaken(layout: { length: number }, rows: { length: number } | null): Length {
  const nested = mm(Math.max(1, Math.ceil(layout.length - FLOATING_POINT_MM)));
  return rows ? shorter(nested, mm(rows.length)) : nested;
}
