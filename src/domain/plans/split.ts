import { groupBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Placement } from '../../geometry';
import { cutLength, cutWidth } from '../calculators';
import { clothKey } from '../cloth';
import { clearStart } from '../flaws';
import { minus, mm, plus, times, toMm, type Length } from '../lengths';
import { codeKey } from '../text';
import { areaWithin, freeClothOf, placeIn, type Box } from './boxes';
import type { CutOrder } from './cutOrder';
import { tooWideFor, type PlanCloth, type PlanOptions, type PlanPanel } from './options';
import type { PlanRoll } from './room';

export const freeClothOn = (roll: PlanRoll, options: PlanOptions) =>
  freeClothOf(roll, toMm(roll.room), options);

function holds(roll: PlanRoll, options: PlanOptions) {
  const cloth = freeClothOn(roll, options);
  return (box: Box) => !!placeIn(box, cloth, cloth.flaws);
}

/** The other rolls of this cloth that are long and wide enough for at least one of the panels. */
export function spareRolls<Roll extends PlanRoll>(
  roll: PlanRoll,
  rolls: readonly Roll[],
  { panels, options }: Omit<CutOrder, 'cloth'>,
) {
  const key = clothKey(roll);
  const takes = ({ room, width }: Roll, along: Length, across: Length) =>
    along <= room && across <= width - 2 * options.margin;
  const takesOne = (other: Roll) =>
    panels.some(
      (panel) =>
        takes(other, cutLength(panel), cutWidth(panel)) ||
        (panel.freeToTurn && takes(other, cutWidth(panel), cutLength(panel))),
    );
  return rolls.filter((other) => other.id !== roll.id && clothKey(other) === key && takesOne(other));
}

const lotOf = ({ dyeLot }: PlanRoll) => `lot ${codeKey(dyeLot ?? '')}`;

/** Offcuts come first, and then the rolls that have the least cloth free. */
const inOrderOfUse = <Roll extends PlanRoll>(rolls: readonly Roll[]) =>
  sortBy(rolls, [(roll) => Number(!roll.isOffcut), (roll) => toMm(roll.room) * toMm(roll.width)]);

/**
 * The sets of rolls to try, best first and each in its order of use: every dye lot that might do by itself, led by
 * the first roll's, and then all the rolls together. Rolls with no lot are not known to match any that has one.
 */
export function setsToTry<Roll extends PlanRoll>(
  rolls: readonly Roll[],
  boxes: readonly Box[],
  options: PlanOptions,
): Roll[][] {
  const useful = rolls.filter((roll) => boxes.some(holds(roll, options)));
  const lots = Object.values(groupBy(useful, lotOf));
  const needed = sumBy(boxes, ({ area }) => area);
  const mightDo = (lot: Roll[]) => {
    const tests = lot.map((roll) => holds(roll, options));
    const free = sumBy(lot, (roll) => areaWithin(freeClothOn(roll, options)));
    return free >= needed * (1 - 1e-9) && boxes.every((box) => tests.some((test) => test(box)));
  };
  return [...(lots.length > 1 ? lots.filter(mightDo) : []), useful].map(inOrderOfUse);
}

/** Whether a split would use up an offcut or a shorter end of this roll's dye lot before it. */
export const hasEndsToUse = (roll: PlanRoll, spare: readonly PlanRoll[]) =>
  inOrderOfUse([roll, ...spare.filter((other) => lotOf(other) === lotOf(roll))])[0] !== roll;

/** The roll that new cloth should be like. Offcuts are not sold, so it is one only if no roll is wide enough. */
export const rollToOrder = <Roll extends PlanRoll>(
  [first, ...spare]: readonly [Roll, ...Roll[]],
  panels: readonly PlanPanel[],
  options: PlanOptions,
) => [first, ...spare].find((roll) => !roll.isOffcut && !tooWideFor(panels, roll, options).length) ?? first;

interface Laid {
  placements: readonly Placement[];
  length: number;
}

/** One layout after another on a cloth. The second was laid without the cloth's flaws, so it starts clear of them. */
export function endToEnd(
  first: Laid | undefined,
  second: Laid,
  cloth: PlanCloth,
  { gap }: PlanOptions,
): Laid {
  const flaws = (cloth.flaws ?? []).map((flaw) => ({
    ...flaw,
    along: minus(flaw.along, gap),
    length: plus(flaw.length, times(gap, 2)),
  }));
  const from = first && plus(mm(first.length), gap);
  const start = toMm(clearStart(flaws, mm(second.length), from));
  const moved = second.placements.map((placement) => ({ ...placement, x: placement.x + start }));
  return { placements: [...(first?.placements ?? []), ...moved], length: start + second.length };
}
