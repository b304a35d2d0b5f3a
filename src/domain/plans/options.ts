import { cutLength, cutWidth } from '../calculators';
import { fits, formatAllowance, minus, span, times, type UnitSystem } from '../lengths';
import type { PanelDraft, RollDraft } from '../records';

export const MOST_PLANNED = 2000;
const MOST_SPACING_MM = 200;

export interface PlanOptions {
  /** The least distance between two pieces. */
  gapMm: number;
  /** Left clear along each edge of the cloth. */
  marginMm: number;
  straightCuts: boolean;
}

export const PLAIN: PlanOptions = { gapMm: 0, marginMm: 0, straightCuts: false };

export type PlanPanel = Omit<PanelDraft, 'notes'>;
export type PlanCloth = Pick<RollDraft, 'widthMm' | 'oneWay'>;

/** A layout that suits one cloth suits any other with the same key. */
export const layingKey = ({ widthMm, oneWay }: PlanCloth) => `${widthMm}/${oneWay}`;

export const spacingProblem = (mm: number, system: UnitSystem) =>
  Number.isInteger(mm) && mm >= 0 && mm <= MOST_SPACING_MM
    ? undefined
    : `Must be between 0 and ${formatAllowance(MOST_SPACING_MM, system)}`;

export const withinMargins = (cloth: PlanCloth, { marginMm }: PlanOptions) =>
  minus(span(cloth.widthMm), times(span(marginMm), 2));

/** The panels that lie across this cloth in no way that they may turn. */
export function tooWideFor<Panel extends PlanPanel>(
  panels: readonly Panel[],
  cloth: PlanCloth,
  options: PlanOptions,
  system: UnitSystem,
): Panel[] {
  const room = withinMargins(cloth, options);
  return panels.filter(
    (panel) =>
      !fits(cutWidth(panel), room, system) && !(panel.freeToTurn && fits(cutLength(panel), room, system)),
  );
}

/** `Gap 5 mm`, `Straight cuts`: whatever is not as it usually is. */
export const describeOptions = (options: PlanOptions, oneWay: boolean, system: UnitSystem) =>
  [
    options.gapMm > 0 && `Gap ${formatAllowance(options.gapMm, system)}`,
    options.marginMm > 0 && `Edge margin ${formatAllowance(options.marginMm, system)}`,
    options.straightCuts && 'Straight cuts',
    oneWay && 'One-way cloth',
  ].filter((words) => words !== false);
