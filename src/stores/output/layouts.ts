import { sortBy } from 'es-toolkit/array';
import { cutLength, cutWidth } from '../../domain/calculators';
import { toMm } from '../../domain/lengths';
import { patternOf, type ShapedPanel } from '../../domain/plans/cutLine';
import type { PlotLayout } from '../../files/plots/plot';
import type { PlanDiagram } from '../plans/diagram';

/** In the order of the cut sheet. */
export const inOrder = ({ pieces }: PlanDiagram) => sortBy(pieces, ['number']);

export const layoutOfPlan = (diagram: PlanDiagram): PlotLayout => ({
  lengthMm: diagram.lengthMm,
  widthMm: diagram.rollWidthMm,
  pieces: inOrder(diagram).map(({ label, number, panel, placement }) => ({
    label,
    number,
    pattern: patternOf(panel),
    placement,
  })),
});

export const layoutOfPanel = (panel: ShapedPanel & { code: string }): PlotLayout => ({
  lengthMm: toMm(cutLength(panel)),
  widthMm: toMm(cutWidth(panel)),
  pieces: [{ label: panel.code, pattern: patternOf(panel), placement: { rotation: 0, x: 0, y: 0 } }],
});
