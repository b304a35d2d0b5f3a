import {
  areaWithAllowance,
  cutLength,
  cutWidth,
  reefHeight,
  TOO_WIDE,
  type Yield,
} from '../../domain/calculators';
import {
  formatArea,
  formatCount,
  formatEdge,
  formatMillimetres,
  formatSizes,
  formatStockInFull,
  minus,
  type Length,
  type UnitSystem,
} from '../../domain/lengths';
import type { PanelSize } from '../../domain/records';
import { NOT_ENOUGH } from '../../domain/stock';
import { countOf } from '../../domain/text';
import type { Answer } from './Calculator';

// A result in metric is exact to the millimetre.

function cutSize(panel: PanelSize, system: UnitSystem): string {
  const [width, length] = [cutWidth(panel), cutLength(panel)];
  return system === 'metric'
    ? `${formatMillimetres(width).replace(' mm', '')} × ${formatMillimetres(length)}`
    : formatSizes(width, length, system);
}

/** Sizes typed in metric in an imperial loft are answered in both, since its tapes are in inches. */
export function areaAnswer(panel: PanelSize, system: UnitSystem, typedIn: UnitSystem): Answer {
  const area = areaWithAllowance(panel);
  return {
    figure: formatArea(area, system),
    details: [
      typedIn === system ? 'With allowance' : formatArea(area, typedIn),
      `Cut to ${cutSize(panel, typedIn)}`,
    ],
  };
}

export function reefAnswer(luff: Length, percent: number, system: UnitSystem, typedIn: UnitSystem): Answer {
  const height = reefHeight(luff, percent);
  const edge = (length: Length) =>
    system === 'metric' ? formatMillimetres(length) : formatEdge(length, system);
  const areaLeft = Math.round(100 * (1 - percent / 100) ** 2);
  return {
    figure: edge(height),
    details: [
      typedIn === system ? 'Above the tack' : `${formatMillimetres(height)} above the tack`,
      `Leaves ${edge(minus(luff, height))} of luff and about ${areaLeft}% of the area`,
    ],
  };
}

export function yieldAnswer(
  panel: PanelSize,
  { across, along, count, leftover }: Yield,
  system: UnitSystem,
): Answer {
  const grid = `${formatCount(across)} across × ${formatCount(along)} along`;
  return {
    figure: countOf(count, 'panel'),
    details: [
      across === 0 ? TOO_WIDE : along === 0 ? NOT_ENOUGH : grid,
      `Leftover ${formatStockInFull(leftover, system)}`,
      `Each cut to ${cutSize(panel, system)}`,
    ],
    refused: count === 0,
  };
}
