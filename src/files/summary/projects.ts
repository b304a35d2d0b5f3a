import { formatDay } from '../../domain/days';
import { formatAllowance, formatSize, formatSizes, formatStock } from '../../domain/lengths';
import { joined } from '../../domain/text';
import { shapeName } from '../sheets/shapeCells';
import { facts, heading, remark, table } from './markdown';
import type { SummaryPanel, SummaryProject } from './source';
import type { Wording } from './wording';

function clothFacts({ cloth }: SummaryProject, { stock, money }: Wording) {
  if (!cloth) return null;
  const cost = money(cloth.costCents);
  return {
    'Cloth used': stock(cloth.usedMm, 'nearest'),
    'Of which spoiled': stock(cloth.spoiledMm || null, 'nearest'),
    'Cloth cost': cost && (cloth.unpricedMm ? `${cost}, and some with no price` : cost),
  };
}

export const projectHead = (project: SummaryProject, wording: Wording) => [
  heading(3, project.name),
  facts({
    Type: project.type,
    Status: project.status,
    Client: project.clientLabel,
    Due: project.dueDate && formatDay(project.dueDate),
    Luff: wording.edge(project.luffMm),
    Foot: wording.edge(project.footMm),
    Leech: wording.edge(project.leechMm),
    ...clothFacts(project, wording),
    Added: wording.day(project.createdAt),
    Changed: wording.day(project.updatedAt),
  }),
  remark('Notes', project.notes),
];

export const panelTable = (panels: SummaryPanel[], { system, day }: Wording) =>
  table<SummaryPanel>(
    [
      ['Panel', 'text', (panel) => panel.code],
      ['Width × length', 'word', (panel) => formatSizes(panel.widthMm, panel.lengthMm, system)],
      ['Allowance', 'figure', (panel) => formatAllowance(panel.seamAllowanceMm, system)],
      ['Status', 'word', (panel) => panel.status],
      ['Roll', 'text', (panel) => panel.rollLabel],
      ['Used', 'figure', ({ cutLengthMm: mm }) => mm !== null && formatStock(mm, system, 'nearest')],
      ['Cut', 'word', (panel) => day(panel.cutAt)],
      ['Sewn', 'word', (panel) => day(panel.sewnAt)],
      [
        'Notes',
        'text',
        ({ shape, freeToTurn, notes }) =>
          joined([
            shape &&
              shapeName(shape) +
                (shape.kind === 'taper' ? ` to ${formatSize(shape.endWidthMm, system)}` : ''),
            freeToTurn && 'Free to turn',
            notes,
          ]),
      ],
    ],
    panels,
  );
