import {
  fits,
  howManyFit,
  shownMm,
  span,
  takenFrom,
  times,
  withAllowance,
  type Span,
  type UnitSystem,
} from './lengths';
import type { PanelSize } from './records';

export const TOO_WIDE = 'Panel wider than roll';
export const REEF_PRESETS = [12, 15, 25];

export const cutWidth = (panel: PanelSize) => withAllowance(panel.widthMm, panel.seamAllowanceMm);

export const cutLength = (panel: PanelSize) => withAllowance(panel.lengthMm, panel.seamAllowanceMm);

export const fitsAcross = (panel: PanelSize, rollWidthMm: number, system: UnitSystem) =>
  fits(cutWidth(panel), span(rollWidthMm), system);

/** In mm². */
export const areaWithAllowance = (panel: PanelSize, system: UnitSystem) =>
  shownMm(cutWidth(panel), system) * shownMm(cutLength(panel), system);

export const reefHeight = (luffMm: number, percent: number) => Math.round((luffMm * percent) / 100);

export interface Yield {
  /** 0 when the panel is wider than the roll. */
  across: number;
  along: number;
  count: number;
  leftoverMm: number;
}

export function rollYield(panel: PanelSize, rollWidthMm: number, remaining: Span, system: UnitSystem): Yield {
  const across = howManyFit(cutWidth(panel), span(rollWidthMm), system);
  const along = across ? howManyFit(cutLength(panel), remaining, system) : 0;
  const usedMm = along ? takenFrom(remaining, times(cutLength(panel), along), system) : 0;
  return { across, along, count: across * along, leftoverMm: remaining.mm - usedMm };
}
