import { LAYOUT_TOLERANCE_MM } from '../../geometry';
import { fitsAcross } from '../calculators';
import { flawInMm } from '../flaws';
import { mm, shorter, toMm, type Length } from '../lengths';
import { layRows, placesInRows } from '../rows';
import { cutLineOf } from './cutLine';
import type { PlanCloth, PlanOptions, PlanPanel } from './options';

/** Panels to lay on one cloth. The caller has checked with `tooWideFor` that each one fits across it. */
export interface CutOrder<Panel extends PlanPanel = PlanPanel> {
  panels: readonly Panel[];
  cloth: PlanCloth;
  options: PlanOptions;
}

const TURNS = {
  usual: { fixed: [0, 180], free: [0, 90, 180, 270] },
  oneWay: { fixed: [0], free: [0, 90] },
} as const;

export const rotationsOf = (panel: { freeToTurn: boolean }, cloth: PlanCloth) =>
  TURNS[cloth.oneWay ? 'oneWay' : 'usual'][panel.freeToTurn ? 'free' : 'fixed'];

/** The order as the planner takes it, in millimetres. */
export function problemOf({ panels, cloth, options }: CutOrder) {
  return {
    width: toMm(cloth.width),
    gap: toMm(options.gap),
    margin: toMm(options.margin),
    straightCuts: options.straightCuts,
    flaws: (cloth.flaws ?? []).map(flawInMm),
    pieces: panels.map((panel) => ({
      outline: cutLineOf(panel),
      rotations: rotationsOf(panel, cloth),
    })),
  };
}

/**
 * The panels laid in simple rows, which is the longest that a plan ever needs to be. It is null if the order asks
 * for a gap or a margin, or if a panel fits only when turned.
 */
export function rowsLayoutOf({ panels, cloth, options }: CutOrder) {
  if (options.gap || options.margin || !panels.every((panel) => fitsAcross(panel, cloth.width))) return null;
  const { places, length } = placesInRows(layRows(panels, cloth.width), cloth.flaws);
  const placements = panels.flatMap((panel) => {
    const place = places.get(panel);
    return place ? { rotation: 0 as const, x: toMm(place.along), y: toMm(place.across) } : [];
  });
  return { placements, length: toMm(length) };
}

/** What a layout takes from the roll. A nested layout rounds up to a whole millimetre, and rows stay exact. */
export function lengthTaken(layout: { length: number }, rows: { length: number } | null): Length {
  const nested = mm(Math.max(1, Math.ceil(layout.length - LAYOUT_TOLERANCE_MM)));
  return rows && layout.length <= rows.length + LAYOUT_TOLERANCE_MM
    ? shorter(nested, mm(rows.length))
    : nested;
}
