import { sortBy, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { PlanDetail } from '../../data/queries/plans';
import { shortCodesOf, type JobPanel } from '../../domain/codes';
import { boundsOfFlaw, type Flaw } from '../../domain/flaws';
import { toMm, type Length } from '../../domain/lengths';
import type { StraightCut } from '../../domain/marking/straightCuts';
import type { PieceToMark } from '../../domain/marking/work';
import { extentOf, type Cut, type PlacedPanel } from '../../domain/plans/cut';
import { unplannedLength } from '../../domain/plans/figures';
import type { PlanPanel } from '../../domain/plans/options';
import { areaOf, placeOutline } from '../../geometry';
import { PAUSE, type Steps } from '../../longWork';
import { straightCutsOf } from '../../planner/cuts';

type Named = PlanPanel & JobPanel;

export type PlanPiece = PieceToMark & { panel: Named };

export interface PlanCut extends Cut {
  pieces: PlanPiece[];
  straightCuts?: StraightCut[];
}

/** A layout as it is shown and printed. */
export interface PlanDiagram extends PlanCut {
  length: Length;
  coveredMm2: number;
  /** What its panels reserve without a plan. */
  inRows: Length | null;
}

function pieceMaker(panels: readonly Named[]) {
  const labelOf = shortCodesOf(panels);
  // By name, so that a job keeps its tint when saving puts the pieces in another order.
  const jobs = sortBy(
    uniqBy(panels, ({ projectId }) => projectId),
    ['projectName', 'projectId'],
  ).map(({ projectId }) => projectId);
  return ({ panel, outline, placement }: PlacedPanel<Named>, number: number): PlanPiece => ({
    panel,
    number,
    placement,
    label: labelOf(panel),
    jobIndex: jobs.indexOf(panel.projectId),
    cutLine: outline,
    outline: placeOutline(outline, placement),
    rotation: placement.rotation,
  });
}

function* withFigures(cut: PlanCut, rollWidth: Length, length: Length): Steps<PlanDiagram> {
  const useful = cut.pieces.filter(({ isSpoiled }) => !isSpoiled);
  const coveredMm2 = sumBy(useful, ({ cutLine }) => areaOf(cutLine));
  yield PAUSE;
  const inRows = unplannedLength(
    useful.map(({ panel }) => panel),
    rollWidth,
  );
  // Showing the diagram is a long stretch too.
  yield PAUSE;
  return { ...cut, length, coveredMm2, inRows };
}

/** The diagram of a layout that is not saved yet. Its pieces have the numbers that saving will give them. */
export function* diagramOf(
  laid: readonly PlacedPanel<Named>[],
  {
    rollWidth,
    length,
    flaws = [],
    color,
  }: { rollWidth: Length; length: Length; flaws?: readonly Flaw[]; color?: string | null },
): Steps<PlanDiagram> {
  const pieceOf = pieceMaker(laid.map(({ panel }) => panel));
  const pieces: PlanPiece[] = [];
  for (const each of laid) {
    const piece = pieceOf(each, 0);
    pieces.push(piece);
    // The bounds are worked out here, between frames, and are remembered for the drawing.
    yield extentOf(piece);
  }
  sortBy(pieces, [(piece) => Math.round(extentOf(piece).minX), (piece) => extentOf(piece).minY]).forEach(
    (piece, index) => (piece.number = index + 1),
  );
  const cut = {
    rollWidthMm: toMm(rollWidth),
    lengthMm: toMm(length),
    pieces,
    flaws: flaws.map(boundsOfFlaw),
    color,
  };
  return yield* withFigures(cut, rollWidth, length);
}

/** A saved plan's pieces as they lie on the cloth, in order of number. */
export function cutOfSaved(plan: PlanDetail): PlanCut {
  const pieceOf = pieceMaker(plan.pieces);
  const [rollWidthMm, lengthMm] = [toMm(plan.rollWidth), toMm(plan.length)];
  const pieces = plan.pieces.map((panel) => ({
    ...pieceOf({ panel, outline: panel.cutLine, placement: panel.placement }, panel.number),
    turn: panel.turn ?? undefined,
    isSpoiled: panel.state === 'spoiled',
  }));
  const flaws = plan.flaws.map(({ x, y, l, w }) => ({ minX: x, minY: y, maxX: x + l, maxY: y + w }));
  const straightCuts =
    plan.straightCuts &&
    straightCutsOf(
      { width: rollWidthMm, pieces: pieces.map(({ cutLine }) => ({ outline: cutLine, rotations: [] })) },
      { length: lengthMm, placements: pieces.map(({ placement }) => placement) },
    );
  return {
    rollWidthMm,
    lengthMm,
    pieces,
    flaws,
    color: plan.roll.color,
    straightCuts: straightCuts || undefined,
  };
}

export function* diagramOfSaved(plan: PlanDetail): Steps<PlanDiagram> {
  yield PAUSE;
  return yield* withFigures(cutOfSaved(plan), plan.rollWidth, plan.length);
}
