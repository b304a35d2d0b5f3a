import { minBy, sortBy } from 'es-toolkit/array';
import { cutLength, cutWidth } from '../../domain/calculators';
import { toMm } from '../../domain/lengths';
import { extentOf } from '../../domain/plans/cut';
import { patternOf, type ShapedPanel } from '../../domain/plans/cutLine';
import type { PlotLayout } from '../../files/plots/plot';
import type { PlanCut } from '../plans/diagram';

/** In the order of the cut sheet, without any that was spoiled. */
export const inOrder = ({ pieces }: PlanCut) =>
  sortBy(
    pieces.filter(({ isSpoiled }) => !isSpoiled),
    ['number'],
  );

/** A part-cut plan's own start has left the table, so its plot holds what is still to cut, from the nearest of that. */
export function layoutOfPlan(cut: PlanCut): PlotLayout & { note?: string } {
  const waiting = inOrder(cut).filter(({ turn }) => turn === undefined);
  const first =
    waiting.length < cut.pieces.length ? minBy(waiting, (piece) => extentOf(piece).minX) : undefined;
  const startMm = first ? extentOf(first).minX : 0;
  return {
    lengthMm: cut.lengthMm - startMm,
    widthMm: cut.rollWidthMm,
    pieces: (first ? waiting : inOrder(cut)).map(({ label, number, panel, placement }) => ({
      label,
      number,
      pattern: patternOf(panel),
      placement: { ...placement, x: placement.x - startMm },
    })),
    note:
      first &&
      `This plan is part-cut. The plot holds only what is left, and starts at the near end of piece ${first.number}.`,
  };
}

export const layoutOfPanel = (panel: ShapedPanel & { code: string }): PlotLayout => ({
  lengthMm: toMm(cutLength(panel)),
  widthMm: toMm(cutWidth(panel)),
  pieces: [{ label: panel.code, pattern: patternOf(panel), placement: { rotation: 0, x: 0, y: 0 } }],
});
