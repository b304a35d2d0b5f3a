import { sumBy } from 'es-toolkit/math';
import {
  minus,
  NOTHING,
  plus,
  shortfall,
  takenFrom,
  toSixteenths,
  type Span,
  type UnitSystem,
} from './lengths';

export const NOT_ENOUGH = 'Not enough cloth on roll';

/** A roll's lengths. `remainingSixteenths` is the balance on paper, which rounding each cut must not wear away. */
export interface Stock {
  originalLengthMm: number;
  remainingLengthMm: number;
  remainingSixteenths: number;
}

export const remainingOn = (roll: Omit<Stock, 'originalLengthMm'>): Span => ({
  mm: roll.remainingLengthMm,
  sixteenths: roll.remainingSixteenths,
});

export function stockAfter(roll: Stock, change: Span, originalChangeMm: number, system: UnitSystem): Stock {
  const originalLengthMm = roll.originalLengthMm + originalChangeMm;
  const remainingLengthMm = roll.remainingLengthMm + change.mm + originalChangeMm;
  const keepsPaperBalance =
    system === 'imperial' &&
    !originalChangeMm &&
    remainingLengthMm > 0 &&
    remainingLengthMm < originalLengthMm;
  const remainingSixteenths = keepsPaperBalance
    ? Math.max(0, roll.remainingSixteenths + change.sixteenths)
    : toSixteenths(remainingLengthMm);
  return { originalLengthMm, remainingLengthMm, remainingSixteenths };
}

/** What a length that fits takes from the roll. A lone cut takes just its own length, or else all that remains. */
export function lengthTaken(roll: Stock, length: Span, panelCount: number, system: UnitSystem): Span {
  const remaining = remainingOn(roll);
  const mm = panelCount > 1 ? takenFrom(remaining, length, system) : Math.min(length.mm, remaining.mm);
  return { mm, sixteenths: length.sixteenths };
}

export const isLow = (roll: { remainingLengthMm: number; isOffcut: boolean }, thresholdMm: number) =>
  !roll.isOffcut && roll.remainingLengthMm < thresholdMm;

/** What one job has reserved on one roll. */
export interface Claim {
  projectId: string;
  projectName: string;
  reserved: Span;
}

/** Serves the claims in the order they were made, so that a shortfall is counted once, against the later job. */
export function serve<C extends Pick<Claim, 'reserved'>>(
  line: readonly C[],
  remaining: Span,
  system: UnitSystem,
) {
  let left = remaining;
  return line.map((claim) => {
    const shortMm = shortfall(claim.reserved, left, system);
    // A claim that fits only on paper takes no more than is left.
    const reservedMm = shortMm ? claim.reserved.mm : Math.min(claim.reserved.mm, left.mm);
    left = minus(left, claim.reserved);
    return { ...claim, reservedMm, shortMm };
  });
}

export interface Availability {
  reservedMm: number;
  /** Never negative: see `shortMm`. */
  freeMm: number;
  shortMm: number;
}

export function availability(line: readonly Claim[], remaining: Span, system: UnitSystem): Availability {
  const served = serve(line, remaining, system);
  const shortMm = sumBy(served, (claim) => claim.shortMm);
  const reservedMm = shortMm ? remaining.mm + shortMm : sumBy(served, (claim) => claim.reservedMm);
  return { reservedMm, freeMm: Math.max(0, remaining.mm - reservedMm), shortMm };
}

/**
 * The jobs that would lose cloth if these lengths were taken, and how much each.
 * A taker with no claim, such as a repair, is last in line.
 */
export function losers(
  line: readonly Claim[],
  remaining: Span,
  takes: readonly { projectId: string | null; length: Span }[],
  system: UnitSystem,
) {
  let left = remaining;
  let behind = takes;
  return line.flatMap((claim) => {
    behind = behind.filter((take) => take.projectId !== claim.projectId);
    const taken = behind.reduce((sum, take) => plus(sum, take.length), NOTHING);
    const shortMm = shortfall(claim.reserved, minus(left, taken), system);
    const lostMm = shortMm - shortfall(claim.reserved, left, system);
    left = minus(left, claim.reserved);
    return lostMm > 0 ? [{ projectName: claim.projectName, shortMm }] : [];
  });
}
