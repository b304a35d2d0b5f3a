import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import { cutLength, cutWidth } from './calculators';
import { clothKey, nameCloth } from './cloth';
import { clearStart, type Flaw } from './flaws';
import { excess, lengthOf, longer, minus, NM_PER, NOTHING, plus, shorter, totalOf } from './lengths';
import type { Length, UnitSystem } from './lengths';
import type { PanelSize, RollDraft, Settings } from './records';
import { layRows, lengthOfRows } from './rows';
import type { Claim } from './stock';
import { codeKey, nameSome } from './text';

/** A Marked panel. It has a `piece` if it is in a plan that can be cut. */
export interface WaitingPanel extends PanelSize {
  projectId: string;
  isShaped: boolean;
  piece: { planId: string; share: Length; reach: Length; rotation: number } | null;
}

export interface StockRoll extends RollDraft {
  id: string;
  isOffcut: boolean;
  /** The roll that an offcut first came from, which says how wide its cloth is sold. */
  parent: { id: string; label: string; width: Length } | null;
  /** In the order that they are served. */
  line: readonly Claim[];
  flaws: readonly Flaw[];
  /** Needed only on a roll that is short or flawed. */
  waiting: readonly WaitingPanel[];
}

/** Cloth that must be in one piece. */
interface Piece {
  width: Length;
  length: Length;
}

interface Lack extends Piece, Omit<Claim, 'reserved'> {
  roll: StockRoll;
}

/** How much of each roll is spoken for, measured from its free end. */
class Shelves {
  private readonly taken = new Map<StockRoll, Length>();
  /** The cloth that was passed over to clear a flaw. A shorter piece may still fit there. */
  private readonly skipped = new Map<StockRoll, { from: Length; to: Length }[]>();

  freeOn = (roll: StockRoll) => excess(roll.remainingLength, this.taken.get(roll) ?? NOTHING);

  /** Takes as much of the length as there is, and gives what is lacking. */
  takeUpTo(roll: StockRoll, length: Length): Length {
    const lacking = excess(length, this.freeOn(roll));
    this.taken.set(roll, plus(this.taken.get(roll) ?? NOTHING, length));
    return lacking;
  }

  /** Takes the piece if the roll holds it whole, clear of flaws. */
  takeWhole(roll: StockRoll, { width, length }: Piece): boolean {
    const inTheWay = roll.flaws.filter(({ across }) => across < width);
    const endFrom = (from: Length) => plus(clearStart(inTheWay, length, from), length);
    const skipped = this.skipped.get(roll) ?? [];
    const gap = skipped.find(({ from, to }) => endFrom(from) <= to);
    if (gap) {
      gap.from = endFrom(gap.from);
      return true;
    }
    const from = this.taken.get(roll) ?? NOTHING;
    const end = endFrom(from);
    if (end > roll.remainingLength) return false;
    if (end > from + length) this.skipped.set(roll, [...skipped, { from, to: minus(end, length) }]);
    this.taken.set(roll, end);
    return true;
  }
}

/** Each group with its first member, in the order that they first appear. */
const grouped = <Item>(items: readonly Item[], keyOf: (item: Item) => string) =>
  Object.values(groupBy(items, (item) => `:${keyOf(item)}`)).map((all) => ({ first: all[0] as Item, all }));

const lengthOfAll = (pieces: readonly { length: Length }[]) => totalOf(pieces, ({ length }) => length);

const sharesOf = (pieces: readonly { share: Length }[]) => totalOf(pieces, ({ share }) => share);

/** What a plan's last pieces take from new cloth, when its roll is too short by so much. */
function lengthOffTheEnd(pieces: readonly { length: Length; reach: Length }[], short: Length): Length {
  const end = pieces.map(({ reach }) => reach).reduce(longer);
  const off = pieces.filter(({ reach }) => reach > end - short);
  const start = off.map(({ reach, length }) => minus(reach, length)).reduce(shorter);
  return shorter(minus(end, start), lengthOfAll(off));
}

/** What a roll cannot give its jobs. The end of a roll is no use to a longer panel, so whole panels are lacking. */
function lacksOn(roll: StockRoll, shelves: Shelves): Lack[] {
  const planned = roll.waiting.flatMap(({ piece, projectId, ...size }) =>
    piece ? { ...piece, projectId, length: piece.rotation % 180 ? cutWidth(size) : cutLength(size) } : [],
  );
  const lacks: Lack[] = [];
  const inPlans: (Lack & { planId: string })[] = [];

  for (const { projectId, projectName, reserved } of roll.line) {
    if (!roll.flaws.length && reserved <= shelves.freeOn(roll)) {
      shelves.takeUpTo(roll, reserved);
      continue;
    }
    const lack = { roll, projectId, projectName, width: roll.width };
    const own = planned.filter((piece) => piece.projectId === projectId);
    for (const { first, all } of grouped(own, ({ planId }) => planId)) {
      const length = shelves.takeUpTo(roll, sharesOf(all));
      if (length) inPlans.push({ ...lack, length, planId: first.planId });
    }
    const loose = roll.waiting.filter((panel) => panel.projectId === projectId && !panel.piece);
    const rows = layRows(loose, roll.width);
    for (const { width, length } of rows)
      if (!shelves.takeWhole(roll, { width, length })) lacks.push({ ...lack, width, length });
    const held = shelves.takeUpTo(roll, excess(reserved, plus(sharesOf(own), lengthOfRows(rows))));
    if (held) lacks.push({ ...lack, length: held });
  }

  for (const { first, all } of grouped(inPlans, ({ planId }) => planId)) {
    const pieces = planned.filter(({ planId }) => planId === first.planId);
    const projectName = nameSome(all.map((lack) => lack.projectName));
    lacks.push({ ...first, projectName, length: lengthOffTheEnd(pieces, lengthOfAll(all)) });
  }
  return lacks;
}

/** Whether a plan might lay the roll's panels closer than their rows do. */
function mayNest({ waiting, width, flaws }: StockRoll): boolean {
  const leavesRoom = (panel: WaitingPanel) => panel.isShaped || 2 * cutWidth(panel) <= width;
  const hasRoom =
    flaws.some((flaw) => flaw.width < width) || (waiting.length > 1 && waiting.some(leavesRoom));
  return hasRoom && waiting.some(({ piece }) => !piece);
}

/** Without a product name, or a material and a colour, nothing shows that two rolls hold the same cloth. */
const isNamed = ({ product, color, material }: StockRoll) => !!product || (!!color && material !== 'Other');
const clothOf = (roll: StockRoll) => (isNamed(roll) ? clothKey(roll) : (roll.parent ?? roll).id);
const soldWidthOf = (roll: StockRoll) => (roll.parent ?? roll).width;
const itemOf = (roll: StockRoll) => `${clothOf(roll)}/${soldWidthOf(roll)}`;

const jobOf = ({ projectId, projectName }: Lack) => `${projectId}/${projectName}`;

const describe = (roll: StockRoll) => ({
  id: itemOf(roll),
  rollId: roll.id,
  name: isNamed(roll) ? nameCloth(roll) : `the cloth on ${(roll.parent ?? roll).label}`,
  color: roll.color,
  width: soldWidthOf(roll),
});

const isSameLot = (one: StockRoll, other: StockRoll) =>
  !one.dyeLot || !other.dyeLot || codeKey(one.dyeLot) === codeKey(other.dyeLot);

/** Cloth is sold by the yard or the metre. */
function roundUp(length: Length, system: UnitSystem): Length {
  const unit = system === 'metric' ? 'm' : 'yd';
  return lengthOf(Math.ceil(length / NM_PER[unit]), unit);
}

/** What to order, what another roll in the loft can give instead, and which cloths are running out. */
export function ordersFor(rolls: readonly StockRoll[], { unitSystem, lowThreshold }: Settings) {
  const shelves = new Shelves();
  const lacks = rolls.flatMap((roll) => lacksOn(roll, shelves));
  const rollsOfCloth = groupBy(rolls, clothOf);
  const alike = (roll: StockRoll) => rollsOfCloth[clothOf(roll)] ?? [];

  // The longest pieces choose first. Each tries its own dye lot first, then the shortest roll, which uses up ends.
  const found = sortBy(lacks, [({ length }) => -length]).map((lack) => {
    const others = alike(lack.roll).filter((other) => other !== lack.roll && other.width >= lack.width);
    const inOrder = sortBy(others, [(other) => +!isSameLot(other, lack.roll), shelves.freeOn]);
    return { ...lack, from: inOrder.find((other) => shelves.takeWhole(other, lack)) };
  });

  const orders = grouped(
    found.filter(({ from }) => !from),
    ({ roll }) => itemOf(roll),
  ).map(({ first, all }) => ({
    ...describe(first.roll),
    length: roundUp(lengthOfAll(all), unitSystem),
    dyeLots: uniq(all.flatMap(({ roll }) => roll.dyeLot ?? [])),
    mayNest: uniq(all.map(({ roll }) => roll)).some(mayNest),
    jobs: grouped(all, jobOf).map(({ first, all }) => ({
      id: jobOf(first),
      projectName: first.projectName,
      length: lengthOfAll(all),
    })),
  }));

  const moves = grouped(
    found.flatMap(({ from, ...lack }) => (from ? { ...lack, from } : [])),
    ({ projectId, roll, from }) => `${projectId}/${roll.id}/${from.id}`,
  ).map(({ first: { projectId, projectName, roll, from }, all }) => ({
    id: `${projectId}/${roll.id}/${from.id}`,
    projectId,
    projectName,
    shortRoll: roll.label,
    spareRoll: from.label,
    length: lengthOfAll(all),
    isOtherLot: !isSameLot(roll, from),
  }));

  const isAmple = (roll: StockRoll) => !roll.isOffcut && shelves.freeOn(roll) >= lowThreshold;
  const low = grouped(
    rolls.filter((roll) => !roll.isOffcut),
    itemOf,
  )
    .filter(({ first }) => !alike(first).some((other) => other.width >= first.width && isAmple(other)))
    .map(({ first, all }) => ({ ...describe(first), free: totalOf(all, shelves.freeOn) }))
    .filter(({ id }) => !orders.some((order) => order.id === id));

  return { orders: sortBy(orders, ['name', 'width']), moves, low: sortBy(low, ['free']) };
}

export type Orders = ReturnType<typeof ordersFor>;
