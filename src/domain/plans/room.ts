import { partition } from 'es-toolkit/array';
import type { Flaw } from '../flaws';
import { excess, longer, minus, totalOf, type Length } from '../lengths';
import type { RollDraft } from '../records';
import { serve, type Claim } from '../stock';

/** A roll that a plan could be made on. */
export interface PlanRoll extends RollDraft {
  id: string;
  /** The length that the plan may take. See `roomForPlan`. */
  room: Length;
  flaws?: readonly Flaw[];
  isOffcut?: boolean;
}

/**
 * The length that a plan may take from a roll, and the other jobs that have reserved some of it.
 *
 * The plan may have all that no other job has reserved, or what the roll can supply of its own jobs'
 * reservations if that is more. What those jobs need for panels outside the plan is then taken off.
 */
export function roomForPlan(
  roll: { remainingLength: Length; line: readonly Claim[] },
  projectIds: readonly string[],
  forOtherPanels: Length,
) {
  const [own, others] = partition(serve(roll.line, roll.remainingLength), (claim) =>
    projectIds.includes(claim.projectId),
  );
  const reservedByOthers = totalOf(others, (claim) => claim.reserved);
  const supplied = totalOf(own, (claim) => minus(claim.reserved, claim.short));
  return {
    room: excess(longer(minus(roll.remainingLength, reservedByOthers), supplied), forOtherPanels),
    otherJobs: others.map((claim) => claim.projectName),
  };
}
