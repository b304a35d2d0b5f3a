import { formatMoment } from '../../domain/days';
import { formatAllowance, formatCount, formatEdge, formatStock } from '../../domain/lengths';
import { facts, heading, paragraph } from './markdown';
import type { SummarySource } from './source';

export function overview({ totals, settings, rolls }: SummarySource, now: number): string[] {
  const system = settings.unitSystem;
  return [
    heading(1, 'Sail Loft summary'),
    paragraph(`All records as of ${formatMoment(now)}`),
    heading(2, 'Loft'),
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
      'Rolls in use': formatCount(rolls.filter((roll) => roll.archivedAt === null).length),
      'Rolls low': formatCount(rolls.filter((roll) => roll.low).length),
      'Rolls short': formatCount(rolls.filter((roll) => roll.short > 0).length),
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
