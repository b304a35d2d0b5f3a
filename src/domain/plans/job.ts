import { cutLength, cutWidth, fitsAcross } from '../calculators';
import { fits, MM_PER_SIXTEENTH, shownMm, span, toSixteenths, toWholeMm } from '../lengths';
import type { Span, UnitSystem } from '../lengths';
import type { Outline } from '../lengths/outlines';
import { layRows, lengthOfRows, type Row } from '../rows';
import { cutLineOf } from './cutLine';
import { withinMargins, type PlanCloth, type PlanOptions, type PlanPanel } from './options';

/** Panels to lay on one cloth. None of them is `tooWideFor` it. */
export interface Brief<Panel extends PlanPanel = PlanPanel> {
  panels: readonly Panel[];
  cloth: PlanCloth;
  options: PlanOptions;
  system: UnitSystem;
}

const TURNS = {
  usual: { fixed: [0, 180], free: [0, 90, 180, 270] },
  oneWay: { fixed: [0], free: [0, 90] },
} as const;

/** Far above the planner's floating-point error, and far below a thread of the cloth. */
const HAIR_MM = 1e-3;

/** Sizes typed in millimetres may fill a roll exactly, and overfill it once rounded to sixteenths. */
function measureFor(rows: Row<unknown>[], { cloth, system }: Brief): UnitSystem {
  const { mm, sixteenths } = span(cloth.widthMm);
  const onlyInMm =
    rows.some(({ width }) => width.sixteenths > sixteenths) && rows.every(({ width }) => width.mm <= mm);
  return onlyInMm ? 'metric' : system;
}

/** The panel's cut line, less the rounding by which a panel that fits the cloth would overhang it. */
export function lineOn(panel: PlanPanel, on: Pick<Brief, 'cloth' | 'options'>, measure: UnitSystem): Outline {
  const line = cutLineOf(panel, measure);
  const room = withinMargins(on.cloth, on.options);
  const [length, width] = [cutLength(panel), cutWidth(panel)];
  const share = (size: Span) => shownMm(room, measure) / shownMm(size, measure);
  if (share(width) >= 1 || (panel.freeToTurn && share(length) >= 1)) return line;
  return fits(width, room, 'imperial')
    ? line.map(([x, y]) => [x, y * share(width)])
    : line.map(([x, y]) => [x * share(length), y]);
}

function layoutOfRows(rows: Row<PlanPanel>[], panels: readonly PlanPanel[], measure: UnitSystem) {
  const places = new Map<PlanPanel, { x: number; y: number }>();
  let length = 0;
  for (const row of rows) {
    let y = 0;
    for (const panel of row.panels) {
      places.set(panel, { x: length, y });
      y += shownMm(cutWidth(panel), measure);
    }
    length += shownMm(row.length, measure);
  }
  const placements = panels.map((panel) => ({ rotation: 0 as const, x: 0, y: 0, ...places.get(panel) }));
  return { placements, length };
}

/** What both the search and the saving of its result start from. */
export function frame(brief: Brief) {
  const { panels, cloth, options, system } = brief;
  const rows = layRows(panels, cloth.widthMm, system);
  const measure = measureFor(rows, brief);
  const rowsWillDo =
    !options.gapMm && !options.marginMm && panels.every((panel) => fitsAcross(panel, cloth.widthMm, system));
  const inRows = rowsWillDo ? lengthOfRows(rows) : null;
  const shown = (mm: number) => shownMm(span(mm), measure);
  const turns = TURNS[cloth.oneWay ? 'oneWay' : 'usual'];

  return {
    /** The system whose figures the layout's coordinates stand for. */
    measure,
    /** Simple rows as a layout, which a plan never has to be longer than. Null where the options forbid it. */
    rows: rowsWillDo ? layoutOfRows(rows, panels, measure) : null,

    job: () => ({
      width: shown(cloth.widthMm),
      gap: shown(options.gapMm),
      margin: shown(options.marginMm),
      straightCuts: options.straightCuts,
      pieces: panels.map((panel) => ({
        outline: lineOn(panel, brief, measure),
        rotations: turns[panel.freeToTurn ? 'free' : 'fixed'],
      })),
    }),

    /** What a layout of this length takes from the roll. */
    lengthOf(laidMm: number): Span {
      const upTo = (step: number) => Math.max(1, Math.ceil((laidMm - HAIR_MM) / step));
      const sixteenths = measure === 'imperial' ? upTo(MM_PER_SIXTEENTH) : toSixteenths(upTo(1));
      const mm = measure === 'imperial' ? toWholeMm(sixteenths / 16, 'in') : upTo(1);
      return {
        mm: Math.min(mm, inRows?.mm ?? mm),
        sixteenths: Math.min(sixteenths, inRows?.sixteenths ?? sixteenths),
      };
    },
  };
}
