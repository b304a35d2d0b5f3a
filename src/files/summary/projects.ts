import { describeSize } from '../../domain/calculators';
import { formatDay } from '../../domain/days';
import { formatAllowance, formatSize } from '../../domain/lengths';
import { finishesOf } from '../../domain/patternWords';
import { joined } from '../../domain/text';
import { shapeName } from '../sheets/shapeCells';
import { facts, heading, remark, table } from './markdown';
import type { SummaryPanel, SummaryProject } from './source';
import type { Wording } from './wording';

function clothFacts({ cloth }: SummaryProject, { stock, money }: Wording) {
  if (!cloth) return null;
  const cost = money(cloth.costCents);
  return {
    'Cloth used': stock(cloth.used, 'up'),
    'Of which spoiled': stock(cloth.spoiled || null, 'up'),
    'Cloth cost': cost && (cloth.unpriced ? `${cost}, and some with no price` : cost),
  };
}

export const titleOf = ({ name, isQuote }: SummaryProject) => (isQuote ? `Quote: ${name}` : name);

export const projectHead = (project: SummaryProject, wording: Wording) => [
  heading(3, titleOf(project)),
  facts({
    Type: project.type,
    Status: project.status,
    Client: project.clientLabel,
    Due: project.dueDate && formatDay(project.dueDate),
    Luff: wording.edge(project.luff),
    Foot: wording.edge(project.foot),
    Leech: wording.edge(project.leech),
    ...clothFacts(project, wording),
    Added: wording.day(project.createdAt),
    Changed: wording.day(project.updatedAt),
  }),
  remark('Notes', project.notes),
];

export const panelTable = (panels: SummaryPanel[], { system, stock, day }: Wording) =>
  table<SummaryPanel>(
    [
      ['Panel', 'text', (panel) => panel.code],
      ['Width × length', 'word', (panel) => describeSize(panel, system)],
      [
        'Allowance',
        'figure',
        (panel) =>
          panel.shape?.kind === 'pattern' ? 'By edge' : formatAllowance(panel.seamAllowance, system),
      ],
      ['Status', 'word', (panel) => panel.status],
      ['Roll', 'text', (panel) => panel.rollLabel],
      ['Used', 'figure', (panel) => stock(panel.cutLength, 'up')],
      ['Cut', 'word', (panel) => day(panel.cutAt)],
      ['Sewn', 'word', (panel) => day(panel.sewnAt)],
      [
        'Notes',
        'text',
        ({ shape, freeToTurn, notes }) =>
          joined([
            shape &&
              shapeName(shape) + (shape.kind === 'taper' ? ` to ${formatSize(shape.endWidth, system)}` : ''),
            ...(shape?.kind === 'pattern' ? finishesOf(shape.pattern, system) : []).map(
              ({ finish, edges }) => `${finish}: ${edges}`,
            ),
            freeToTurn && 'Free to turn',
            notes,
          ]),
      ],
    ],
    panels,
  );
