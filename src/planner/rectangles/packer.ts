import type { Task } from '../work';
import { packByBeam } from './beam';
import { lowerBoundOf } from './bound';
import { gridOf, type Grid } from './grid';
import { guillotine } from './guillotine';
import { liftEnd, shuffleBands } from './loosen';
import { learnPrices } from './prices';
import { packInRows } from './rows';
import { skyline } from './skyline';
import { areaOfBoxes, packingOf, type Box, type Laid, type Packing, type Strip } from './strip';
import { drawWeights, LOOSE, LOOSE_STRAIGHT, notesOn, TIGHT, type Notes } from './style';

/** Limits on a beam's breadth, and on its breadth times its depth, which keep memory and pauses small. */
const MOST_BREADTH = 4000;
const MOST_NODES = 2 ** 18;

interface Tactic {
  /** Its share of the work on a loose job, and on a tight one. */
  loose: number;
  tight: number;
  run(turn: number): Task;
  turns: number;
  spent: number;
}

/** Packs a strip, and keeps lowering the packing by giving four tactics their turns with the beam. */
export class Packer {
  best: Packing;
  private readonly bound: number;
  private readonly grid: Grid;
  private readonly notes: Notes;
  /** As low as the best, but free to drift between packings of that height. */
  private current: Packing;
  /** From 0 to 1, how likely it looks that the boxes fit together with next to no waste. */
  private tightness = 0.5;
  /** How far below the best the next fresh packing aims, and with what breadth. */
  private readonly aim = { gain: Infinity, breadth: 2 };

  constructor(
    private readonly strip: Strip,
    private readonly straightCuts: boolean,
    private readonly random: () => number,
  ) {
    this.best = this.current = packInRows(strip);
    this.bound = lowerBoundOf(strip);
    this.grid = gridOf(strip);
    this.notes = notesOn(strip.boxes);
  }

  /** Improves on plain rows once, for a first packing that is worth showing. */
  *start(): Task {
    if (!this.finished) yield* this.packFreely(1);
  }

  get finished(): boolean {
    return this.best.height <= this.bound;
  }

  /** Ends only when the packing meets the lower bound. */
  *improve(): Task {
    // Prices matter little to a small job, where one broad beam sees most of the choices.
    const pricing = 0.8 * Math.min(1, this.strip.boxes.length / 80);
    const tactics: Tactic[] = [
      { loose: 0.02, tight: 0.27, run: (turn: number) => this.aimAtBound(2 * 1.7 ** turn) },
      { loose: 0.22, tight: 0.55, run: () => this.aimLower() },
      { loose: 0.5, tight: 0.15, run: (turn: number) => this.redoEnd(1 + turn / 200) },
      { loose: pricing, tight: 0.002, run: (turn: number) => this.packFreely(1 + turn / 5) },
    ].map((tactic) => ({ ...tactic, turns: 0, spent: 0 }));
    const lead = ({ spent, loose, tight }: Tactic) => (spent + 1) / this.blend(loose, tight);
    while (!this.finished) {
      const next = tactics.reduce((a, b) => (lead(b) < lead(a) ? b : a));
      for (const work of next.run(next.turns++)) {
        next.spent += work;
        yield work;
      }
    }
  }

  /** Packs with room to spare, which nearly always succeeds, and learns the boxes' prices from it. */
  private *packFreely(breadth: number): Task {
    const ceiling = Math.ceil(this.best.height * 1.2);
    yield* this.learnFrom(yield* this.attempt(this.strip.boxes, [], ceiling, breadth, false));
  }

  /** Allows no more waste than the bound does, which prunes so hard that a perfect fit is often found. */
  private *aimAtBound(breadth: number): Task {
    const { boxes, width } = this.strip;
    const { laid } = yield* this.attempt(boxes, [], this.bound, breadth, true);
    const area = areaOfBoxes(boxes);
    // A job is tight if most of it can be laid without waste, and its bound leaves room for none.
    const reach = areaOfBoxes(laid.map(({ box }) => box)) / area;
    const evidence = area > 0.98 * this.bound * width ? Math.max(0, Math.min(1, (reach - 0.45) / 0.3)) : 0;
    this.tightness = (this.tightness + evidence) / 2;
  }

  /** Packs everything afresh below the best. Each failure asks for less, of a broader beam. */
  private *aimLower(): Task {
    const { aim } = this;
    aim.gain = Math.min(aim.gain, Math.max(1, Math.floor((this.best.height - this.bound) / 10)));
    const packing = yield* this.attempt(this.strip.boxes, [], this.best.height - aim.gain, aim.breadth);
    yield* this.learnFrom(packing);
    if (this.isWhole(packing)) return;
    aim.breadth *= 1.3;
    aim.gain = Math.ceil(aim.gain / 2);
  }

  /** Lays the last few dozen boxes again. An equal height is often accepted, so that the packing keeps changing. */
  private *redoEnd(broadening: number): Task {
    const { random, current } = this;
    const ceiling = current.height - (random() < 0.35 ? 0 : 1);
    const count = Math.floor(6 + random() * this.blend(33, 50));
    const shuffled = yield* shuffleBands(current, this.strip.width, random);
    const { kept, lifted } = yield* liftEnd(shuffled, count, ceiling);
    yield* this.attempt(lifted, kept, ceiling, this.blend(10, 20) * broadening);
  }

  /** Runs one beam, and keeps the packing if it is whole and no higher than the best. */
  private *attempt(
    boxes: readonly Box[],
    staying: readonly Laid[],
    ceiling: number,
    breadth: number,
    tight = this.random() < this.tightness,
  ): Task<Packing> {
    const { straightCuts, grid } = this;
    const cloth = straightCuts ? guillotine : skyline;
    const { free, area, kept } = yield* cloth.around(staying, this.strip.width, ceiling);
    const style = tight ? TIGHT : straightCuts ? LOOSE_STRAIGHT : LOOSE;
    const weights = drawWeights(style, boxes, this.notes, this.random);
    yield 10 + boxes.length;
    const { laid } = yield* packByBeam({
      ...weights,
      cloth,
      grid,
      free,
      slack: area - areaOfBoxes(boxes),
      breadth: Math.ceil(Math.min(Math.round(breadth), MOST_BREADTH, MOST_NODES / boxes.length)) | 0,
      // Straight cuts close a band by giving up its narrow columns. Free layouts gain only where boxes are few.
      skipsSlots: straightCuts || (!tight && boxes.length < 40 && this.random() < 0.5),
    });
    const packing = packingOf(kept.concat(laid));
    if (this.isWhole(packing) && packing.height <= this.best.height) {
      this.current = packing;
      if (packing.height < this.best.height) this.best = packing;
    }
    return packing;
  }

  private *learnFrom(packing: Packing): Task {
    if (this.isWhole(packing)) yield* learnPrices(this.notes.prices, packing, this.strip.width);
  }

  private isWhole({ laid }: Packing): boolean {
    return laid.length === this.strip.boxes.length;
  }

  private blend(loose: number, tight: number): number {
    return loose + (tight - loose) * this.tightness;
  }
}
