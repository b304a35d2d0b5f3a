import type { PlanDetail } from '../../data/queries/plans';
import { cutLength, fitsAcross } from '../../domain/calculators';
import { shortCodesOf, type JobPanel } from '../../domain/codes';
import { toMm, totalOf, type Length } from '../../domain/lengths';
import { cutLineOf } from '../../domain/plans/cutLine';
import type { PlanPanel } from '../../domain/plans/options';
import { layRows, lengthOfRows } from '../../domain/rows';
import { extentOf, type Cut, type LaidPiece } from '../../files/diagram/cut';
import { areaOf, placeOutline, type Outline, type Placement } from '../../geometry';
import { PAUSE, type Work } from './slices';

type Named = PlanPanel & JobPanel;

/** A layout as it is shown and printed. */
export interface PlanDiagram extends Cut {
  pieces: (LaidPiece & { panel: Named })[];
  length: Length;
  coveredMm2: number;
  /** What the same panels would take without a plan. Null if one only fits when it is turned. */
  unplanned: { inRows: Length; oneByOne: Length } | null;
}

export function* diagramOf(
  laid: readonly { panel: Named; outline: Outline; placement: Placement }[],
  { rollWidth, length }: { rollWidth: Length; length: Length },
): Work<PlanDiagram> {
  const panels = laid.map(({ panel }) => panel);
  const labelOf = shortCodesOf(panels);
  const pieces: PlanDiagram['pieces'] = [];
  let coveredMm2 = 0;
  for (const { panel, outline, placement } of laid) {
    const label = labelOf(panel);
    const piece = { panel, label, outline: placeOutline(outline, placement), rotation: placement.rotation };
    pieces.push(piece);
    coveredMm2 += areaOf(outline);
    // Measured here, between frames, so that the drawing finds it done.
    yield extentOf(piece);
  }
  yield PAUSE;
  const unplanned = panels.every((panel) => fitsAcross(panel, rollWidth))
    ? { inRows: lengthOfRows(layRows(panels, rollWidth)), oneByOne: totalOf(panels, cutLength) }
    : null;
  // Showing the diagram is a long stretch too.
  yield PAUSE;
  return { rollWidthMm: toMm(rollWidth), lengthMm: toMm(length), length, pieces, coveredMm2, unplanned };
}

export function* diagramOfSaved(plan: PlanDetail): Work<PlanDiagram> {
  const laid = [];
  for (const panel of plan.pieces)
    yield laid.push({ panel, outline: cutLineOf(panel), placement: panel.placement });
  return yield* diagramOf(laid, plan);
}
