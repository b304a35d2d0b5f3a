import { formatWeight } from '../../domain/cloth';
import { describeDistance, describeExtent } from '../../domain/flaws';
import { formatChange, formatCount, formatSize, plus, type Length } from '../../domain/lengths';
import { joined } from '../../domain/text';
import { facts, heading, remark, table } from './markdown';
import type { SummaryClaim, SummaryEntry, SummaryFlaw, SummaryPlan, SummaryRoll } from './source';
import type { Wording } from './wording';

const rollFacts = (roll: SummaryRoll, { system, stock, money, day }: Wording) =>
  facts({
    Product: roll.product ?? null,
    Material: roll.material,
    Color: roll.color,
    Weight: roll.weightOz !== null && formatWeight(roll.weightOz, roll.weightUnit),
    Width: formatSize(roll.width, system),
    'Original length': stock(roll.originalLength, 'down'),
    Remaining: joined([stock(roll.remainingLength, 'down'), roll.low && 'Low']),
    Reserved: stock(roll.reserved || null, 'up'),
    Free:
      roll.reserved > 0 &&
      !roll.short &&
      joined([stock(roll.free, 'down'), roll.littleFree && 'Little free']),
    Short: stock(roll.short || null, 'up'),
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
  remark('Notes', roll.notes ?? null),
  table<SummaryClaim>(
    [
      ['Reserved for', 'text', (claim) => claim.projectName],
      ['Length', 'figure', (claim) => wording.stock(claim.reserved, 'up')],
      ['Of which held', 'figure', (claim) => wording.stock(claim.holdLeft || null, 'up')],
      ['Short', 'figure', (claim) => wording.stock(claim.short || null, 'up')],
    ],
    roll.line,
  ),
  table<SummaryPlan>(
    [
      ['Cutting plan', 'word', (plan) => joined([wording.day(plan.createdAt), plan.stale && 'Out of date'])],
      ['Panels', 'figure', (plan) => formatCount(plan.pieceCount)],
      ['Length', 'figure', (plan) => wording.stock(plan.length, 'up')],
      ['Taken so far', 'figure', (plan) => wording.stock(plan.charged || null, 'up')],
    ],
    roll.plans,
  ),
  table<SummaryFlaw>(
    [
      ['Flaw', 'text', (flaw) => describeDistance(flaw, wording.system)],
      ['Size and place', 'text', (flaw) => describeExtent(flaw, roll.width, wording.system)],
      ['Note', 'text', (flaw) => flaw.note],
    ],
    roll.flaws,
  ),
];

export function ledgerTable(entries: SummaryEntry[], { system, stock, day }: Wording) {
  const signed = (change: Length) => formatChange(change, system);
  const original = (change: Length) => change !== 0 && `Original length ${signed(change)}`;
  return table<SummaryEntry>(
    [
      ['Ledger', 'word', (entry) => day(entry.createdAt)],
      ['Reason', 'word', (entry) => entry.reason],
      ['Project', 'text', (entry) => entry.projectName],
      ['Panel', 'text', (entry) => entry.panelCode],
      ['Note', 'text', (entry) => joined([entry.note, original(entry.originalDelta)])],
      ['Change', 'figure', (entry) => signed(plus(entry.delta, entry.originalDelta))],
      ['Balance', 'figure', (entry) => stock(entry.balance, 'down')],
    ],
    entries,
  );
}
