import { cutLength, cutWidth } from '../calculators';
import type { QuotedPlace } from '../estimates';
import { flawInMm, type Flaw } from '../flaws';
import { formatAllowance, mm, NOTHING, type Length, type UnitSystem } from '../lengths';
import type { PanelDraft, RollDraft } from '../records';
import { isWithin } from '../validation';

export const MOST_PLANNED = 2000;
const MOST_SPACING = mm(200);

export interface PlanOptions {
  /** The least distance between two pieces. */
  gap: Length;
  /** Left clear along each edge of the cloth. */
  margin: Length;
  straightCuts: boolean;
}

export const PLAIN: PlanOptions = { gap: NOTHING, margin: NOTHING, straightCuts: false };

export type PlanPanel = Omit<PanelDraft, 'notes'> & { quoted?: QuotedPlace[] };
export type PlanCloth = Pick<RollDraft, 'width' | 'oneWay'> & { flaws?: readonly Flaw[] };

/** A layout that suits one cloth suits any other with the same key. */
export const layingKey = ({ width, oneWay, flaws = [] }: PlanCloth) =>
  JSON.stringify([width, oneWay, flaws.map(flawInMm)]);

export const spacingProblem = (spacing: Length, system: UnitSystem) =>
  isWithin(spacing, MOST_SPACING)
    ? undefined
    : `Must be between 0 and ${formatAllowance(MOST_SPACING, system)}`;

/** The panels that are too wide for this cloth, whichever way they are allowed to turn. */
export function tooWideFor<Panel extends PlanPanel>(
  panels: readonly Panel[],
  cloth: PlanCloth,
  options: PlanOptions,
): Panel[] {
  const room = cloth.width - 2 * options.margin;
  return panels.filter((panel) => cutWidth(panel) > room && !(panel.freeToTurn && cutLength(panel) <= room));
}

/** Names each option that differs from the default, such as `Gap 5 mm` or `Straight cuts`. */
export const describeOptions = (options: PlanOptions, oneWay: boolean, system: UnitSystem) =>
  [
    options.gap > 0 && `Gap ${formatAllowance(options.gap, system)}`,
    options.margin > 0 && `Edge margin ${formatAllowance(options.margin, system)}`,
    options.straightCuts && 'Straight cuts',
    oneWay && 'One-way cloth',
  ].filter((words) => words !== false);
