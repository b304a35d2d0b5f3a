import { sum } from 'es-toolkit/math';
import { cutLength, cutWidth } from './calculators';
import type { Span } from './lengths';
import { areaOf } from './lengths/outlines';
import type { PanelDraft } from './records';
import { outlineOf } from './shape';

/** Whole shares in proportion to the weights, adding up exactly. The largest remainders round up. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const whole = sum(weights);
  const exact = weights.map((weight) => (total * weight) / whole);
  const shares = exact.map(Math.floor);
  const roundUp = new Set(
    exact
      .map((share, index) => ({ index, remainder: share % 1 }))
      .sort((a, b) => b.remainder - a.remainder)
      .slice(0, total - sum(shares))
      .map(({ index }) => index),
  );
  return shares.map((share, index) => (roundUp.has(index) ? share + 1 : share));
}

type Sized = Pick<PanelDraft, 'widthMm' | 'lengthMm' | 'seamAllowanceMm' | 'shape'>;

/** The area inside the panel's own outline, in mm², without its allowance. */
export const trueArea = (panel: Omit<Sized, 'seamAllowanceMm'>) => areaOf(outlineOf(panel));

/** About what the panel covers with its allowance, in mm². */
export function clothArea(panel: Sized): number {
  const filled = panel.shape ? trueArea(panel) / (panel.widthMm * panel.lengthMm) : 1;
  return cutWidth(panel).mm * cutLength(panel).mm * filled || 1;
}

/** Shares a length among the panels that are cut from it, by area. */
export function shareByArea<Panel extends Sized>(length: Span, panels: readonly Panel[]) {
  const areas = panels.map(clothArea);
  const mm = apportion(length.mm, areas);
  const sixteenths = apportion(length.sixteenths, areas);
  return panels.map((panel, index) => ({
    panel,
    share: { mm: mm[index] ?? 0, sixteenths: sixteenths[index] ?? 0 },
  }));
}
