import { cutLength, cutWidth } from '../../domain/calculators';
import { areaOfRectangle, formatNeed, nm, type Area, type Length } from '../../domain/lengths';
import { takeProblem } from '../../domain/validation';
import type { Roll } from '../schema';
import { refuse, refuseProblems, type Transaction } from '../transaction';
import { listCodes, type FoundPanel } from './find';
import type { Caution } from './ledger';

// Checks on a length that the person typed in place of the one that was laid out.

/** A corrected length is wrong in the form's field for that roll, which goes by the roll's id. */
export function refuseTooShort(
  { system }: Transaction,
  roll: Roll,
  covered: Area,
  laid: Length,
  used: Length,
): void {
  refuseProblems({ [roll.id]: takeProblem(used, system) });
  if (used >= laid || areaOfRectangle(roll.width, used) >= covered) return;
  const least = formatNeed(nm(Number(covered) / roll.width), system);
  refuse(`Too short: with no waste at all, this takes ${least}`, { field: roll.id });
}

export function tooLongCautions(
  { system }: Transaction,
  roll: Roll,
  together: readonly FoundPanel[],
  used: Length,
  all = together,
): Caution[] {
  const tooLong = together.filter(
    (panel) =>
      cutLength(panel) > used &&
      !(panel.freeToTurn && cutWidth(panel) <= used && cutLength(panel) <= roll.width),
  );
  if (!tooLong.length) return [];
  const text = `${listCodes(tooLong, all)} will not fit in ${formatNeed(used, system)}.`;
  return [{ title: 'Panel longer than the length used', text }];
}
