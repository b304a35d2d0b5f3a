import { sortBy, uniq } from 'es-toolkit/array';
import type { PlanDetail } from '../../data/queries/plans';
import { shortCodesOf, type JobPanel } from '../../domain/codes';
import { toMm, type Length } from '../../domain/lengths';
import { extentOf, type Cut, type NumberedPiece, type PlacedPanel } from '../../domain/plans/cut';
import { cutLineOf } from '../../domain/plans/cutLine';
import { unplannedLengths, type Unplanned } from '../../domain/plans/figures';
import type { PlanPanel } from '../../domain/plans/options';
import { areaOf, placeOutline, type Placement } from '../../geometry';
import { PAUSE, type Steps } from '../../longWork';

type Named = PlanPanel & JobPanel;

export type PlanPiece = NumberedPiece & { panel: Named; placement: Placement };

/** A layout as it is shown and printed. */
export interface PlanDiagram extends Cut {
  pieces: PlanPiece[];
  length: Length;
  coveredMm2: number;
  unplanned: Unplanned | null;
}

export function* diagramOf(
  laid: readonly PlacedPanel<Named>[],
  { rollWidth, length }: { rollWidth: Length; length: Length },
): Steps<PlanDiagram> {
  const panels = laid.map(({ panel }) => panel);
  const labelOf = shortCodesOf(panels);
  const jobs = uniq(panels.map(({ projectId }) => projectId));
  const pieces: PlanPiece[] = [];
  let coveredMm2 = 0;
  for (const { panel, outline, placement } of laid) {
    const label = labelOf(panel);
    const piece = {
      panel,
      label,
      number: 0,
      jobIndex: jobs.indexOf(panel.projectId),
      outline: placeOutline(outline, placement),
      rotation: placement.rotation,
      placement,
    };
    pieces.push(piece);
    coveredMm2 += areaOf(outline);
    // The bounds are worked out here, between frames, and are remembered for the drawing.
    yield extentOf(piece);
  }
  sortBy(pieces, [(piece) => Math.round(extentOf(piece).minX), (piece) => extentOf(piece).minY]).forEach(
    (piece, index) => (piece.number = index + 1),
  );
  yield PAUSE;
  const unplanned = unplannedLengths(panels, rollWidth);
  // Showing the diagram is a long stretch too.
  yield PAUSE;
  return { rollWidthMm: toMm(rollWidth), lengthMm: toMm(length), length, pieces, coveredMm2, unplanned };
}

export function* diagramOfSaved(plan: PlanDetail): Steps<PlanDiagram> {
  const laid = [];
  for (const panel of plan.pieces)
    yield laid.push({ panel, outline: cutLineOf(panel), placement: panel.placement });
  return yield* diagramOf(laid, plan);
}
