import { formatAllowance, formatCount, formatEdge, formatStock } from '../../domain/lengths';
import { facts, heading } from './markdown';
import type { SummarySource } from './source';

export function overview({ totals, settings }: SummarySource): string[] {
  const system = settings.unitSystem;
  return [
    heading(2, 'The whole loft'),
    facts({
      'Total panels': formatCount(totals.totalPanels),
      'Panels marked': formatCount(totals.panels.Marked),
      'Panels cut': formatCount(totals.panels.Cut),
      'Panels sewn': formatCount(totals.panels.Sewn),
      'Total projects': formatCount(totals.totalProjects),
      'Projects lofted': formatCount(totals.projects.Lofted),
      'Projects measured': formatCount(totals.projects.Measured),
      'Projects sewn': formatCount(totals.projects.Sewn),
      'Average luff': totals.averageLuff === null ? '—' : formatEdge(totals.averageLuff, system),
      'Rolls in use': formatCount(totals.rolls.inUse),
      'Rolls low': formatCount(totals.rolls.low),
      'Rolls short': formatCount(totals.rolls.short),
    }),
    heading(2, 'Settings'),
    facts({
      'Unit system': system === 'metric' ? 'Metric' : 'Imperial',
      'Low-yardage threshold': formatStock(settings.lowThreshold, system, 'nearest'),
      'Default seam allowance': formatAllowance(settings.defaultSeamAllowance, system),
      'Longest roll': formatStock(settings.longestRoll, system),
    }),
  ];
}
