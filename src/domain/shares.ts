import { sum } from 'es-toolkit/math';
import { areaOf } from '../geometry';
import { areaWithAllowance } from './calculators';
import { areaOfRectangle, minus, mm, plus, squareMm, toMm, toSquareMm } from './lengths';
import type { Area, Length } from './lengths';
import type { PanelDraft } from './records';
import { finishedLineOf, outlineOf } from './shape';

/**
 * Shares in proportion to the weights, in whole millimetres that add up exactly. The largest remainders
 * round up, and the last share takes any fraction of a millimetre.
 */
export function apportion(total: Length, weights: readonly number[]): Length[] {
  const wholeMm = Math.floor(toMm(total));
  const weight = sum(weights);
  const exact = weights.map((each) => (weight ? (wholeMm * each) / weight : 0));
  const floors = exact.map(Math.floor);
  const roundUp = new Set(
    exact
      .map((share, index) => ({ index, remainder: share % 1 }))
      .sort((a, b) => b.remainder - a.remainder)
      .slice(0, wholeMm - sum(floors))
      .map(({ index }) => index),
  );
  return floors.map((floor, index) => {
    const share = mm(roundUp.has(index) ? floor + 1 : floor);
    return index === floors.length - 1 ? plus(share, minus(total, mm(wholeMm))) : share;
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
  const shares = apportion(
    length,
    panels.map((panel) => toSquareMm(clothArea(panel)) || 1),
  );
  return panels.map((panel, index) => ({ panel, share: shares[index] as Length }));
}
