import { boxOf, type Box } from '../../domain/plans/boxes';
import type { PlanOptions, PlanPanel } from '../../domain/plans/options';
import type { PlanRoll } from '../../domain/plans/room';
import { isSingleFileBest } from '../../domain/plans/singleFile';
import { freeClothOn, rollToOrder, setsToTry } from '../../domain/plans/split';
import type { Steps } from '../../longWork';
import { SetSearch, type Share } from './setSearch';

/**
 * The search across the rolls and offcuts of one cloth. It keeps to one dye lot where it finds a way to, uses up
 * offcuts and short ends first, and leaves as little as it can for new cloth.
 */
export class SplitSearch<Panel extends PlanPanel, Roll extends PlanRoll> {
  private readonly steps = this.improve();

  private constructor(
    private readonly sets: readonly SetSearch<Panel, Roll>[],
    /** No better way can exist. */
    readonly finished: boolean,
  ) {}

  /** The first roll is wide enough for every panel. */
  static *start<Panel extends PlanPanel, Roll extends PlanRoll>(
    panels: readonly Panel[],
    rolls: readonly [Roll, ...Roll[]],
    options: PlanOptions,
  ): Steps<SplitSearch<Panel, Roll>> {
    const boxes: Box<Panel>[] = [];
    for (const panel of panels) yield boxes.push(boxOf(panel, options));
    const like = rollToOrder(rolls, panels, options);
    const sets = [];
    for (const some of setsToTry(rolls, boxes, options)) {
      const set = new SetSearch(boxes, some, like, options);
      sets.push(set);
      yield* set.start();
      if (set.fits) break;
    }
    const cloths = rolls.map((roll) => freeClothOn(roll, options));
    return new SplitSearch(sets, isSingleFileBest(boxes, cloths));
  }

  /** The sets that could still be the answer. The last of them is the answer so far. */
  private get open() {
    const fitting = this.sets.findIndex((set) => set.fits);
    return fitting < 0 ? this.sets : this.sets.slice(0, fitting + 1);
  }

  /** In the order of use. If there is new cloth, it is last. */
  get shares(): Share<Panel, Roll>[] {
    return this.open.at(-1)?.shares ?? [];
  }

  /** Returns what to yield to `inSlices`. */
  step(): unknown {
    return this.steps.next().value;
  }

  private *improve(): Steps {
    for (;;) for (const set of this.open) yield* set.turn();
  }
}
