import {
  areaOfRectangle,
  formatSize,
  formatSizes,
  longer,
  minus,
  NOTHING,
  plus,
  times,
  type Length,
  type UnitSystem,
} from './lengths';
import type { PanelDraft, PanelSize } from './records';
import { nameSome } from './text';

export const TOO_WIDE = 'Panel wider than roll';
export const SPLIT = 'Split into cloths';
/** For a place that shows several panels. */
export const splitLabel = ({ code }: { code: string }) => `Split ${code} into cloths`;
export const REEF_PRESETS = [12, 15, 25];

export const cutWidth = (panel: PanelSize) => plus(panel.width, times(panel.seamAllowance, 2));

export const cutLength = (panel: PanelSize) => plus(panel.length, times(panel.seamAllowance, 2));

/** A pattern's sizes include its allowances, which no other panel's do, so they say so. */
export const describeSize = (
  { width, length, shape }: Pick<PanelDraft, 'width' | 'length' | 'shape'>,
  system: UnitSystem,
) => formatSizes(width, length, system) + (shape?.kind === 'pattern' ? ' overall' : '');

export const fitsAcross = (panel: PanelSize, rollWidth: Length) => cutWidth(panel) <= rollWidth;

/**
 * `P1 is cut 36 1/2 in wide, and Dacron 1 is 36 in wide.` The two widths round away from each other, so that
 * a panel which is only just too wide never reads as fitting.
 */
export function describeTooWide<Panel extends PanelSize>(
  panels: readonly Panel[],
  nameOf: (panel: Panel) => string,
  roll: { label: string; width: Length },
  system: UnitSystem,
): string {
  const widest = panels.reduce((most, panel) => longer(most, cutWidth(panel)), NOTHING);
  const names = `${nameSome(panels.map(nameOf))} ${panels.length > 1 ? 'are cut up to' : 'is cut'}`;
  const included = panels.some((panel) => panel.seamAllowance) ? ', allowance included' : '';
  return `${names} ${formatSize(widest, system, 'up')} wide${included}, and ${roll.label} is ${formatSize(roll.width, system, 'down')} wide.`;
}

export const areaWithAllowance = (panel: PanelSize) => areaOfRectangle(cutWidth(panel), cutLength(panel));

export const reefHeight = (luff: Length, percent: number) => times(luff, percent / 100);

export interface Yield {
  /** 0 when the panel is wider than the roll. */
  across: number;
  along: number;
  count: number;
  leftover: Length;
}

export function rollYield(panel: PanelSize, rollWidth: Length, remaining: Length): Yield {
  const across = Math.floor(rollWidth / cutWidth(panel));
  const along = across ? Math.floor(remaining / cutLength(panel)) : 0;
  return { across, along, count: across * along, leftover: minus(remaining, times(cutLength(panel), along)) };
}
