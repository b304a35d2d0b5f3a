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
  formatExact,
  formatSizes,
  formatStock,
  shownMm,
  type UnitSystem,
} from '../../domain/lengths';
import type { PanelSize } from '../../domain/records';
import { NOT_ENOUGH } from '../../domain/stock';
import { countOf } from '../../domain/text';
import type { Answer } from './Calculator';

/** Results are also given in exact millimetres in a metric loft, and wherever a size was typed in metric. */
interface Reading {
  system: UnitSystem;
  typedInMetric: boolean;
}

const wantsExact = ({ system, typedInMetric }: Reading) => system === 'metric' || typedInMetric;

function cutSize(panel: PanelSize, reading: Reading): string {
  const [width, length] = [cutWidth(panel), cutLength(panel)];
  return wantsExact(reading)
    ? `${formatCount(width.mm)} × ${formatExact(length.mm)}`
    : formatSizes(shownMm(width, 'imperial'), shownMm(length, 'imperial'), 'imperial');
}

export function areaAnswer(panel: PanelSize, reading: Reading): Answer {
  const mm2 = areaWithAllowance(panel, wantsExact(reading) ? 'metric' : 'imperial');
  const alsoMetric = reading.system === 'imperial' && reading.typedInMetric;
  return {
    figure: formatArea(mm2, reading.system),
    details: [alsoMetric ? formatArea(mm2, 'metric') : 'With allowance', `Cut to ${cutSize(panel, reading)}`],
  };
}

export function reefAnswer(luffMm: number, percent: number, reading: Reading): Answer {
  const { system, typedInMetric } = reading;
  const mm = reefHeight(luffMm, percent);
  const areaLeft = Math.round(100 * (1 - percent / 100) ** 2);
  return {
    figure: system === 'metric' ? formatExact(mm) : formatEdge(mm, system),
    details: [
      system === 'imperial' && typedInMetric ? `${formatExact(mm)} above the tack` : 'Above the tack',
      `Leaves ${formatEdge(luffMm - mm, system)} of luff and about ${areaLeft}% of the area`,
    ],
  };
}

export function yieldAnswer(
  panel: PanelSize,
  { across, along, count, leftoverMm }: Yield,
  reading: Reading,
): Answer {
  const exact = wantsExact(reading) ? ` (${formatExact(leftoverMm)})` : '';
  const grid = `${formatCount(across)} across × ${formatCount(along)} along`;
  return {
    figure: countOf(count, 'panel'),
    details: [
      across === 0 ? TOO_WIDE : along === 0 ? NOT_ENOUGH : grid,
      `Leftover ${formatStock(leftoverMm, reading.system)}${exact}`,
      `Each cut to ${cutSize(panel, reading)}`,
    ],
    refused: count === 0,
  };
}
