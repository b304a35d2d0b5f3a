import { areaOf } from '../geometry';
import { areaWithAllowance } from './calculators';
import { areaOfRectangle, minus, mm, NM_PER, NOTHING, squareMm } from './lengths';
import type { Area, Length } from './lengths';
import type { PanelDraft } from './records';
import { finishedLineOf, outlineOf } from './shape';

/**
 * Shares in proportion to the weights, in whole millimetres that add up exactly. The running total rounds down,
 * so no balance along the way falls below its figure on paper, and the last share takes any fraction.
 */
export function apportion(total: Length, weights: readonly bigint[]): Length[] {
  const whole = weights.reduce((sum, weight) => sum + weight, 0n) * BigInt(NM_PER.mm);
  let [weighed, shared] = [0n, NOTHING];
  return weights.map((weight, index) => {
    const before = shared;
    weighed += weight;
    shared = index === weights.length - 1 ? total : mm(whole ? Number((BigInt(total) * weighed) / whole) : 0);
    return minus(shared, before);
  });
}

type Sized = Pick<PanelDraft, 'width' | 'length' | 'seamAllowance' | 'shape'>;

/** The area inside the panel's own outline, without its allowance. */
export const trueArea = (panel: Omit<Sized, 'seamAllowance'>) =>
  squareMm(areaOf(panel.shape?.kind === 'pattern' ? finishedLineOf(panel.shape.pattern) : outlineOf(panel)));

/** What the panel covers with its allowance. For a shape with one allowance it is an estimate, which errs on the small side. */
export function clothArea(panel: Sized): Area {
  const bounds = areaWithAllowance(panel);
  if (!panel.shape) return bounds;
  return (bounds * squareMm(areaOf(outlineOf(panel)))) / areaOfRectangle(panel.width, panel.length);
}

export const clothAreaOfAll = (panels: readonly Sized[]): Area =>
  panels.reduce((total, panel) => total + clothArea(panel), 0n);

/** Shares a length among the panels that are cut from it, by area. */
export function shareByArea<Panel extends Sized>(length: Length, panels: readonly Panel[]) {
  const shares = apportion(length, panels.map(clothArea));
  return panels.map((panel, index) => ({ panel, share: shares[index] as Length }));
}
