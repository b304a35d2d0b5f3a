import { excess, lengthOf, longer, minus, mm, nm, NOTHING, shorter, totalOf } from './lengths';
import type { Length, UnitSystem } from './lengths';

export const NOT_ENOUGH = 'Not enough cloth on roll';

export const isLow = (roll: { remainingLength: Length; isOffcut: boolean }, threshold: Length) =>
  !roll.isOffcut && roll.remainingLength < threshold;

/** So little cloth was more likely typed in the wrong unit than meant. */
export const isSliver = (length: Length, system: UnitSystem) =>
  length > 0 && length < (system === 'metric' ? mm(20) : lengthOf(1, 'in'));

/** What one job has reserved on one roll. */
export interface Claim {
  projectId: string;
  projectName: string;
  reserved: Length;
}

/** Serves the claims in the order they were made, so that a shortfall is counted once, against the later job. */
export function serve<C extends Pick<Claim, 'reserved'>>(line: readonly C[], remaining: Length) {
  let left = remaining;
  return line.map((claim) => {
    const short = excess(claim.reserved, left);
    left = excess(left, claim.reserved);
    return { ...claim, short };
  });
}

export interface Availability {
  reserved: Length;
  /** Never negative: see `short`. */
  free: Length;
  short: Length;
}

export function availability(line: readonly Claim[], remaining: Length): Availability {
  const reserved = totalOf(line, (claim) => claim.reserved);
  return { reserved, free: excess(remaining, reserved), short: excess(reserved, remaining) };
}

/** A length of stock as a roll's screen shows it: rounded down to a millimetre, or to a hundredth of a yard. */
export function stockAsShown(length: Length, system: UnitSystem): Length {
  const step = system === 'metric' ? mm(1) : lengthOf(0.01, 'yd');
  return nm(Math.floor(length / step) * step);
}

/**
 * A change in stock as the difference of the two figures shown, so that a column of them adds up. One that is too
 * small to move the figure is given as it is.
 */
export const changeAsShown = (before: Length, after: Length, system: UnitSystem) =>
  minus(stockAsShown(after, system), stockAsShown(before, system)) || minus(after, before);

/** The claims, each with a figure to show. With the free length they add up to the remaining length as shown. */
export function claimsAsShown<C extends Claim>(line: readonly C[], remaining: Length, system: UnitSystem) {
  let left = remaining;
  return line.map((claim) => {
    const before = left;
    left = minus(left, claim.reserved);
    return { ...claim, shown: changeAsShown(left, before, system) };
  });
}

/** A length that is about to leave a roll. Cloth for no job, such as a repair, is last in line. */
export interface Take {
  projectId: string | null;
  /** A plan takes for all these jobs at once. It cannot use an early one's place to pass a job that stands between them. */
  sharedBy?: readonly string[];
  length: Length;
}

/** The jobs that would lose cloth if these lengths were taken, and how short each would then be. */
export function jobsLeftShort(line: readonly Claim[], remaining: Length, takes: readonly Take[]) {
  let left = remaining;
  return line.flatMap(({ projectName, reserved }, place) => {
    const taken = totalOf(takes, ({ length, sharedBy, ...take }) => {
      const own = line.map(
        (claim) => claim.projectId === take.projectId || !!sharedBy?.includes(claim.projectId),
      );
      const ahead = line.filter((_, index) => own[index] && index < place);
      const isServed = own[place] || (ahead.length > 0 && own.lastIndexOf(true) < place);
      return isServed
        ? NOTHING
        : excess(
            length,
            totalOf(ahead, (claim) => claim.reserved),
          );
    });
    const [before, short] = [excess(reserved, left), excess(reserved, excess(left, taken))];
    left = excess(left, reserved);
    return short > before ? [{ projectName, short }] : [];
  });
}

/**
 * How much of a cut lives on in the offcuts that were kept from its waste: the longest of them if they
 * fit side by side, else their sum, and never more than the cut.
 */
export function spanOfOffcuts(
  offcuts: readonly { width: Length; length: Length }[],
  cut: { width: Length; length: Length },
): Length {
  const sideBySide = totalOf(offcuts, (offcut) => offcut.width) <= cut.width;
  const longest = offcuts.reduce((most, offcut) => longer(most, offcut.length), NOTHING);
  return shorter(cut.length, sideBySide ? longest : totalOf(offcuts, (offcut) => offcut.length));
}

export const usedOf = (roll: { originalLength: Length; remainingLength: Length }) =>
  minus(roll.originalLength, roll.remainingLength);
