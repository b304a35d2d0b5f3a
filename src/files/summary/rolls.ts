import { formatWeight } from '../../domain/cloth';
import { formatCount, formatSize } from '../../domain/lengths';
import { joined } from '../../domain/text';
import { facts, heading, table } from './markdown';
import type { SummaryClaim, SummaryEntry, SummaryPlan, SummaryRoll } from './source';
import type { Wording } from './wording';

const rollFacts = (roll: SummaryRoll, { system, stock, money, day }: Wording) =>
  facts({
    Material: roll.material,
    Color: roll.color,
    Weight: roll.weightOz !== null && formatWeight(roll.weightOz, roll.weightUnit),
    Width: formatSize(roll.widthMm, system),
    'Original length': stock(roll.originalLengthMm, 'down'),
    Remaining: joined([stock(roll.remainingLengthMm, 'down'), roll.low && 'Low']),
    Reserved: stock(roll.reservedMm || null, 'up'),
    Free:
      roll.reservedMm > 0 &&
      !roll.shortMm &&
      joined([stock(roll.freeMm, 'down'), roll.littleFree && 'Little free']),
    Short: stock(roll.shortMm || null, 'up'),
    'Dye lot': roll.dyeLot,
    Shelf: roll.shelf,
    Price: roll.priceCents !== null && `${money(roll.priceCents)} per ${roll.priceUnit}`,
    Direction: roll.oneWay && 'One way',
    Offcut: roll.isOffcut && (roll.parentLabel ? `From ${roll.parentLabel}` : 'Yes'),
    Added: day(roll.createdAt),
    Archived: day(roll.archivedAt),
  });

export const rollHead = (roll: SummaryRoll, wording: Wording) => [
  heading(3, roll.label),
  rollFacts(roll, wording),
  table<SummaryClaim>(
    [
      ['Reserved for', 'text', (claim) => claim.projectName],
      ['Length', 'figure', (claim) => wording.stock(claim.reservedMm, 'up')],
      ['Of which held', 'figure', (claim) => wording.stock(claim.holdLeftMm || null, 'up')],
      ['Short', 'figure', (claim) => wording.stock(claim.shortMm || null, 'up')],
    ],
    roll.line,
  ),
  table<SummaryPlan>(
    [
      ['Cutting plan', 'word', (plan) => joined([wording.day(plan.createdAt), plan.stale && 'Out of date'])],
      ['Panels', 'figure', (plan) => formatCount(plan.pieceCount)],
      ['Length', 'figure', (plan) => wording.stock(plan.lengthMm, 'up')],
    ],
    roll.plans,
  ),
];

export function ledgerTable(entries: SummaryEntry[], { stock, day }: Wording) {
  const signed = (mm: number) => `${mm < 0 ? '−' : mm > 0 ? '+' : ''}${stock(Math.abs(mm), 'nearest')}`;
  const original = (mm: number) => mm !== 0 && `Original length ${signed(mm)}`;
  return table<SummaryEntry>(
    [
      ['Ledger', 'word', (entry) => day(entry.createdAt)],
      ['Reason', 'word', (entry) => entry.reason],
      ['Project', 'text', (entry) => entry.projectName],
      ['Panel', 'text', (entry) => entry.panelCode],
      ['Note', 'text', (entry) => joined([entry.note, original(entry.originalDeltaMm)])],
      ['Change', 'figure', (entry) => signed(entry.deltaMm + entry.originalDeltaMm)],
      ['Balance', 'figure', (entry) => stock(entry.balanceMm, 'down')],
    ],
    entries,
  );
}
