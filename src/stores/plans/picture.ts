import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { PlanDetail } from '../../data/queries/plans';
import { cutLength, fitsAcross } from '../../domain/calculators';
import type { UnitSystem } from '../../domain/lengths';
import { lineOn } from '../../domain/plans/job';
import type { PlanPanel } from '../../domain/plans/options';
import { layRows, lengthOfRows } from '../../domain/rows';
import { extentOf, type Cut, type LaidPiece } from '../../files/diagram/cut';
import type { Outline, Placement } from '../../planner';
import { areaOf, placeOutline } from '../../planner/geometry';
import { PAUSE, type Work } from './slices';

type Named = PlanPanel & { projectName: string };

/** A layout as it is shown and printed. */
export interface Picture extends Cut {
  pieces: (LaidPiece & { panel: Named })[];
  coveredMm2: number;
  /** What the same panels would take without a plan. Null if one only fits when it is turned. */
  unplanned: { inRowsMm: number; oneByOneMm: number } | null;
}

export function* pictureOf(
  laid: readonly { panel: Named; outline: Outline; placement: Placement }[],
  cloth: Omit<Cut, 'pieces'>,
  system: UnitSystem,
): Work<Picture> {
  const panels = laid.map(({ panel }) => panel);
  // Two jobs may each have a P1.
  const codesClash = uniq(panels.map(({ code }) => code)).length < panels.length;
  const pieces: Picture['pieces'] = [];
  let coveredMm2 = 0;
  for (const { panel, outline, placement } of laid) {
    const label = codesClash ? `${panel.code} (${[...panel.projectName].slice(0, 12).join('')})` : panel.code;
    const piece = { panel, label, outline: placeOutline(outline, placement), rotation: placement.rotation };
    pieces.push(piece);
    coveredMm2 += areaOf(outline);
    // Measured here, between frames, so that the drawing finds it done.
    yield extentOf(piece);
  }
  yield PAUSE;
  const unplanned = panels.every((panel) => fitsAcross(panel, cloth.rollWidthMm, system))
    ? {
        inRowsMm: lengthOfRows(layRows(panels, cloth.rollWidthMm, system)).mm,
        oneByOneMm: sumBy(panels, (panel) => cutLength(panel).mm),
      }
    : null;
  // Showing the picture is a long stretch too.
  yield PAUSE;
  return { ...cloth, pieces, coveredMm2, unplanned };
}

export function* pictureOfSaved(plan: PlanDetail, system: UnitSystem): Work<Picture> {
  const { rollWidthMm, lengthMm, oneWay } = plan;
  const on = { cloth: { widthMm: rollWidthMm, oneWay }, options: plan };
  const laid = [];
  for (const panel of plan.pieces)
    yield laid.push({ panel, outline: lineOn(panel, on, plan.unitSystem), placement: panel.placement });
  return yield* pictureOf(laid, { rollWidthMm, lengthMm }, system);
}
