import { sumBy } from 'es-toolkit/math';
import { TOLERANCE_MM } from '../../geometry';
import { areaWithin, endOf, fillWith, placeIn } from './boxes';
import type { Box, FreeCloth, Habit, PlacedBox } from './boxes';
import { inSingleFile, MOST_IN_FILE } from './singleFile';

/** The boxes on each cloth, in the order of the cloths. */
export type Fills<Panel> = readonly (readonly PlacedBox<Panel>[])[];

export const IN_ROWS: Habit = { snug: false, lengthwise: false, cut: 'across' };
export const CUTS = ['across', 'along', 'larger', 'larger'] as const;
const SIZES = ['length', 'length', 'width', 'area'] as const;

/** Whether the first lengths take less from the latest cloth on which the two differ. */
export function takesLess(lengths: readonly number[], others: readonly number[]): boolean {
  const at = lengths.findLastIndex((length, index) => Math.abs(length - (others[index] ?? 0)) > TOLERANCE_MM);
  return (lengths[at] ?? 0) < (others[at] ?? 0);
}

/** The boxes' work, in microseconds or so, that takes as long as one step of the planner. */
export const STEP_WORK = 1500;

/** Gathers small amounts of work into steps. */
export function* inSteps<Result>(work: Generator<number, Result, void>): Generator<void, Result, void> {
  for (let done = 0; ;) {
    const next = work.next();
    if (next.done) return next.value;
    if ((done += next.value) < STEP_WORK) continue;
    done = 0;
    yield;
  }
}

const lastOf = (fills: Fills<unknown>) => fills.findLastIndex((placed) => placed.length > 0);
const areaOn = (placed: readonly PlacedBox<unknown>[] = []) => sumBy(placed, ({ box }) => box.area);

/**
 * Shares boxes among cloths so as to take the least from the last, and then from the one before it. The last cloth
 * must be able to hold them all. Each step clears the last cloth in use and a few others, and fills them again.
 */
export class BoxSearch<Panel> {
  best: Fills<Panel> = [];
  private current: Fills<Panel> = [];
  /** How early each box is laid. It starts high for one that few cloths hold, and rises when it is left to the last. */
  readonly urgency = new Map<Box<Panel>, number>();

  constructor(
    private readonly boxes: readonly Box<Panel>[],
    readonly cloths: readonly FreeCloth[],
    private readonly random: () => number,
  ) {}

  *start() {
    const { boxes, cloths } = this;
    const inStock = cloths.slice(0, -1);
    const stock = sumBy(inStock, areaWithin);
    for (const box of boxes) {
      const open = sumBy(inStock, (cloth) => (placeIn(box, cloth, cloth.flaws) ? areaWithin(cloth) : 0));
      this.urgency.set(box, open ? stock / open : 1);
      yield cloths.length;
    }
    const longestFirst = this.inOrder(boxes, 'length', 0, true);
    this.best = this.current = (yield* this.refill(longestFirst, [...cloths.keys()], () => IN_ROWS)) ?? [];
    if (boxes.length <= MOST_IN_FILE) this.weigh(yield* inSingleFile(boxes, cloths));
  }

  *step() {
    const { current, cloths, random } = this;
    const last = lastOf(current);
    const share = random() < 0.05 ? 1 : (1 + 2 * random()) / (last + 1);
    const cleared = [...cloths.keys()].filter((at) => at >= last || random() < share);
    const boxes = cleared.flatMap((at) => current[at]?.map(({ box }) => box) ?? []);
    // Leaving a cloth out finds the offcuts that save nothing, and filling one early lets it choose its boxes.
    const [odd = last] = cleared.splice(Math.floor(random() * cleared.indexOf(last)), 1);
    const chance = random();
    const order = odd < last && chance < 0.1 ? cleared : [odd, ...cleared];
    if (chance < 0.6) order.sort((a, b) => a - b);

    const sorted = this.inOrder(boxes, this.oneOf(SIZES), random() ** 2, random() < 0.5);
    yield 5 * boxes.length + cloths.length;
    const habit = () => ({ snug: random() < 0.5, lengthwise: random() < 0.5, cut: this.oneOf(CUTS) });
    const refilled = yield* this.refill(sorted, order, habit);
    if (!refilled) return;
    const fills = refilled.map((placed, at) =>
      at === odd || order.includes(at) ? placed : (current[at] ?? []),
    );
    this.weigh(fills);
    const raise = 1 + 0.05 * random();
    if (last > 0)
      for (const { box } of fills[lastOf(fills)] ?? [])
        this.urgency.set(box, Math.min(1e9, (this.urgency.get(box) ?? 1) * raise));
  }

  /** Largest first by `size`, give or take `noise`. */
  inOrder(boxes: readonly Box<Panel>[], size: (typeof SIZES)[number], noise: number, byUrgency: boolean) {
    return boxes
      .map((box) => {
        const urgency = byUrgency ? (this.urgency.get(box) ?? 1) : 1;
        return { box, key: box[size] * urgency * (1 + noise * this.random()) };
      })
      .sort((a, b) => b.key - a.key || b.box.area - a.box.area)
      .map(({ box }) => box);
  }

  private oneOf<Choice>(choices: readonly [Choice, ...Choice[]]): Choice {
    return choices[Math.floor(this.random() * choices.length)] ?? choices[0];
  }

  private *refill(boxes: readonly Box<Panel>[], order: readonly number[], habit: () => Habit) {
    const fills = this.cloths.map((): PlacedBox<Panel>[] => []);
    let left = boxes;
    for (const at of order) {
      const cloth = this.cloths[at];
      if (cloth && left.length) ({ placed: fills[at], left } = yield* fillWith(cloth, left, habit()));
    }
    return left.length ? null : fills;
  }

  private weigh(fills: Fills<Panel>) {
    if (takesLess(fills.map(endOf), this.best.map(endOf))) this.best = fills;
    // The area counts as well as the length, so that moving one box off the last cloth is progress.
    const [last, before] = [lastOf(fills), lastOf(this.current)];
    const width = (this.cloths[last]?.maxY ?? 0) - (this.cloths[last]?.minY ?? 0);
    const cost = (placed: Fills<Panel>[number] = []) => areaOn(placed) + 0.2 * width * endOf(placed);
    const slack = this.random() < 0.02 ? 1.3 : 1 + TOLERANCE_MM;
    if (last < before || (last === before && cost(fills[last]) <= slack * cost(this.current[last])))
      this.current = fills;
  }
}
