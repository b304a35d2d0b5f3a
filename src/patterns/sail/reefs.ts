import { reefHeight } from '../../domain/calculators';
import { mm, toMm, type Length } from '../../domain/lengths';
import { reefPercentProblem } from '../../domain/validation';
import { areaOf, type Point } from '../../geometry';
import { splitWhere } from '../../geometry/lines';
import { cross, directionOf, fromTo } from '../../geometry/vectors';
import type { Impossible } from '../assembly';
import { firstProblem, impossible } from '../measurements';
import type { Sail } from './outline';

interface Cringle {
  at: Point;
  /** The edge that it is on, up to it and on from it. */
  before: Point[];
  after: Point[];
}

export interface Reef {
  name: string;
  height: Length;
  luff: Cringle;
  leech: Cringle;
  /** In square millimetres. */
  areaLeft: number;
}

/** Each reef is a share of the luff above the tack, and runs parallel to the foot but for the rise at the leech. */
export function reefsOf(
  { corners, edges }: Sail,
  percents: readonly number[],
  rise: Length,
): Reef[] | Impossible {
  const alongFoot = directionOf(corners.tack, corners.clew);
  const reefs: Reef[] = [];
  for (const [index, percent] of percents.entries()) {
    const [name, field] = [`Reef ${index + 1}`, `reefs.${index}`];
    const wrong = firstProblem([[field, name, reefPercentProblem(percent)]]);
    if (wrong) return wrong;
    if (percent <= (percents[index - 1] ?? 0))
      return impossible(`${name} must be higher than reef ${index}. Each is measured from the tack.`, field);

    const height = reefHeight(mm(corners.head[1]), percent);
    const luff = splitWhere(edges.luff, ([, y]) => y - toMm(height));
    const leech =
      luff && splitWhere(edges.leech, (point) => cross(alongFoot, fromTo(luff.at, point)) - toMm(rise));
    if (!luff || !leech) return impossible(`${name} does not meet the leech.`, field, 'reefRise');
    reefs.push({ name, height, luff, leech, areaLeft: areaOf([...leech.after, ...luff.before]) });
  }
  return reefs;
}
