import { boundsOf, LAYOUT_TOLERANCE_MM, placeBounds, type Outline, type Rotation } from '../../geometry';
import { checkLayout } from '../../planner/check';
import { layAmong } from '../../planner/shapes/layAmong';
import type { Flaw } from '../../domain/flaws';
import { toMm, type Length } from '../../domain/lengths';
import { problemOf, rotationsOf } from '../../domain/plans/cutOrder';
import type { PlanOptions } from '../../domain/plans/options';
import { placementOf, reachOf } from '../../domain/plans/pieces';

interface Piece {
  cutLine: Outline;
  along: Length;
  across: Length;
  rotation: Rotation;
}

interface Extension<More> {
  plan: PlanOptions & { length: Length; rollWidth: Length; oneWay: boolean };
  fixed: readonly Piece[];
  more: readonly More[];
  flaws: readonly Flaw[];
  /** The cloth before this is no longer on the table. */
  from: Length;
}

const furthestOf = (outline: Outline, placement: Parameters<typeof placeBounds>[1]) =>
  placeBounds(boundsOf(outline), placement).maxX;

/** Places for more pieces in a plan whose own pieces cannot move. */
export function placesForMore<More extends Piece & { freeToTurn: boolean }>({
  plan,
  fixed,
  more,
  flaws,
  from,
}: Extension<More>) {
  const cloth = { width: plan.rollWidth, oneWay: plan.oneWay, flaws };
  const empty = problemOf({ panels: [], cloth, options: plan });
  const extra = more.map((piece) => ({ outline: piece.cutLine, rotations: rotationsOf(piece, cloth) }));
  const pieces = fixed.map(({ cutLine, rotation }) => ({ outline: cutLine, rotations: [rotation] }));
  const layout = {
    placements: fixed.map(placementOf),
    length: fixed.reduce((end, piece) => Math.max(end, furthestOf(piece.cutLine, placementOf(piece))), 0),
  };
  // Schema 3 stored places to the micrometre, so its pieces may overlap by more than the planner allows.
  const { placements } = checkLayout({ ...empty, pieces, flaws: [] }, layout)
    ? layAmong({ ...empty, pieces }, layout, extra, toMm(from))
    : layAmong(empty, { placements: [], length: 0 }, extra, toMm(plan.length) + empty.gap);
  return more.flatMap((piece, index) => {
    const placement = placements.at(index - more.length);
    if (!placement) return [];
    const furthest = furthestOf(piece.cutLine, placement);
    const reach = reachOf(furthest);
    const fitsAsItIs = reach > plan.length && furthest <= toMm(plan.length) + LAYOUT_TOLERANCE_MM;
    return { piece, placement, reach: fitsAsItIs ? plan.length : reach };
  });
}
