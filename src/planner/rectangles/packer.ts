import type { Coroutine } from '../work';
import { packByBeam } from './beam';
import { lowerBoundOf } from './bound';
import { BEAM, LOOSE_WEIGHTS, STRAIGHT_CUT_WEIGHTS, STRATEGIES, TIGHT_WEIGHTS, TIGHTNESS } from './config';
import { freeCuts } from './freeCuts';
import { guillotineCuts } from './guillotineCuts';
import { updatePrices } from './prices';
import { packInRows } from './rows';
import { liftEnd, shuffleBands } from './ruin';
import { areaOfBoxes, packingOf, type Box, type PlacedBox, type Packing, type Strip } from './strip';
import { drawWeights, statsOf, type BoxStats } from './weights';
import { widthTableOf, type WidthTable } from './widthTable';

const { aimAtBound, aimLower, repackEnd, learnPrices } = STRATEGIES;

/** A setting with one value for a loose problem and another for a tight one. */
interface ByTightness {
  loose: number;
  tight: number;
}

interface Strategy {
  share: ByTightness;
  run(turn: number): Coroutine;
  turns: number;
  spent: number;
}

/** Packs a strip, then keeps lowering the packing with four strategies that take turns to run the beam. */
export class Packer {
  best: Packing;
  private readonly bound: number;
  private readonly widthTable: WidthTable;
  private readonly stats: BoxStats;
  /** The latest packing that is as low as the best. Repacking starts from it. */
  private current: Packing;
  /** From 0 to 1, how likely it looks that the boxes fit together with next to no waste. */
  private tightness = TIGHTNESS.initial;
  /** How far below the best `aimLower` will aim next, and with what beam width. */
  private readonly aim = { gain: Infinity, beamWidth: aimLower.firstWidth };

  constructor(
    private readonly strip: Strip,
    private readonly straightCuts: boolean,
    private readonly random: () => number,
  ) {
    this.best = this.current = packInRows(strip);
    this.bound = lowerBoundOf(strip);
    this.widthTable = widthTableOf(strip);
    this.stats = statsOf(strip.boxes);
  }

  /** Runs one narrow beam, so that the first packing shown is usually better than simple rows. */
  *start(): Coroutine {
    if (!this.finished) yield* this.learnPrices(0);
  }

  get finished(): boolean {
    return this.best.height <= this.bound;
  }

  /** Ends only when the packing meets the lower bound. */
  *improve(): Coroutine {
    const sizeFactor = Math.min(1, this.strip.boxes.length / learnPrices.fullShareBoxes);
    const strategies: Strategy[] = [
      { share: aimAtBound.share, run: (turn: number) => this.aimAtBound(turn) },
      { share: aimLower.share, run: () => this.aimLower() },
      { share: repackEnd.share, run: (turn: number) => this.repackEnd(turn) },
      {
        share: { ...learnPrices.share, loose: learnPrices.share.loose * sizeFactor },
        run: (turn: number) => this.learnPrices(turn),
      },
    ].map((strategy) => ({ ...strategy, turns: 0, spent: 0 }));
    // The strategy that has used the least of its share goes next.
    const shareUsed = ({ spent, share }: Strategy) => (spent + 1) / this.blend(share);
    while (!this.finished) {
      const next = strategies.reduce((a, b) => (shareUsed(b) < shareUsed(a) ? b : a));
      for (const work of next.run(next.turns++)) {
        next.spent += work;
        yield work;
      }
    }
  }

  /** Packs with room to spare, which nearly always succeeds, and learns the boxes' prices from it. */
  private *learnPrices(turn: number): Coroutine {
    const beamWidth = 1 + turn / learnPrices.turnsToWiden;
    const ceiling = Math.ceil(this.best.height * learnPrices.headroom);
    yield* this.learnFrom(yield* this.runBeam(this.strip.boxes, [], ceiling, beamWidth, false));
  }

  /** Allows no more waste than the bound does, which prunes so hard that a perfect fit is often found. */
  private *aimAtBound(turn: number): Coroutine {
    const beamWidth = aimAtBound.firstWidth * aimAtBound.growth ** turn;
    const { boxes, width } = this.strip;
    const { laid } = yield* this.runBeam(boxes, [], this.bound, beamWidth, true);
    const area = areaOfBoxes(boxes);
    // A problem is tight if its bound leaves almost no room for waste, and most boxes fit under it.
    const placedShare = areaOfBoxes(laid.map(({ box }) => box)) / area;
    const { minDensity, minPlaced, placedRange } = TIGHTNESS;
    const dense = area > minDensity * this.bound * width;
    const evidence = dense ? Math.max(0, Math.min(1, (placedShare - minPlaced) / placedRange)) : 0;
    this.tightness = (this.tightness + evidence) / 2;
  }

  /** Packs everything afresh below the best. After a failure it aims for half the gain with a wider beam. */
  private *aimLower(): Coroutine {
    const { aim } = this;
    aim.gain = Math.min(
      aim.gain,
      Math.max(1, Math.floor((this.best.height - this.bound) / aimLower.gapParts)),
    );
    const packing = yield* this.runBeam(this.strip.boxes, [], this.best.height - aim.gain, aim.beamWidth);
    yield* this.learnFrom(packing);
    if (this.isWhole(packing)) return;
    aim.beamWidth *= aimLower.growth;
    aim.gain = Math.ceil(aim.gain / 2);
  }

  /** Removes the last few dozen boxes and packs them again, as a ruin-and-recreate search does. */
  private *repackEnd(turn: number): Coroutine {
    const { random, current } = this;
    const ceiling = current.height - (random() < repackEnd.equalHeightChance ? 0 : 1);
    const count = Math.floor(repackEnd.minBoxes + random() * this.blend(repackEnd.extraBoxes));
    const shuffled = yield* shuffleBands(current, this.strip.width, random);
    const { kept, lifted } = yield* liftEnd(shuffled, count, ceiling);
    const beamWidth = this.blend(repackEnd.firstWidth) * (1 + turn / repackEnd.turnsToWiden);
    yield* this.runBeam(lifted, kept, ceiling, beamWidth);
  }

  /** Runs one beam, and keeps the packing if it holds every box and is no higher than the best. */
  private *runBeam(
    boxes: readonly Box[],
    staying: readonly PlacedBox[],
    ceiling: number,
    beamWidth: number,
    tight = this.random() < this.tightness,
  ): Coroutine<Packing> {
    const { straightCuts, widthTable } = this;
    const rules = straightCuts ? guillotineCuts : freeCuts;
    const { skyline, area, kept } = yield* rules.above(staying, this.strip.width, ceiling);
    const baseWeights = tight ? TIGHT_WEIGHTS : straightCuts ? STRAIGHT_CUT_WEIGHTS : LOOSE_WEIGHTS;
    const weights = drawWeights(baseWeights, boxes, this.stats, this.random);
    yield 10 + boxes.length;
    const { laid } = yield* packByBeam({
      ...weights,
      rules,
      widthTable,
      skyline,
      spareArea: area - areaOfBoxes(boxes),
      beamWidth: Math.ceil(Math.min(Math.round(beamWidth), BEAM.maxWidth, BEAM.maxNodes / boxes.length)) | 0,
      // Straight cuts must waste narrow columns to close a band. Free cuts gain only when boxes are few.
      skipsValleys:
        straightCuts ||
        (!tight && boxes.length < BEAM.skipValleysBelow && this.random() < BEAM.skipValleysChance),
    });
    const packing = packingOf(kept.concat(laid));
    if (this.isWhole(packing) && packing.height <= this.best.height) {
      this.current = packing;
      if (packing.height < this.best.height) this.best = packing;
    }
    return packing;
  }

  private *learnFrom(packing: Packing): Coroutine {
    if (this.isWhole(packing)) yield* updatePrices(this.stats.prices, packing, this.strip.width);
  }

  private isWhole({ laid }: Packing): boolean {
    return laid.length === this.strip.boxes.length;
  }

  private blend({ loose, tight }: ByTightness): number {
    return loose + (tight - loose) * this.tightness;
  }
}
