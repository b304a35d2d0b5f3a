import { clamp, sum, sumBy } from 'es-toolkit/math';

import type { Outline } from '../../geometry';
import { NO_FIT, SHRINK } from '../config';
import { cornersOf, flawsWithin } from '../flaws';
import type { Layout, Problem } from '../types';
import type { Coroutine } from '../work';
import { compact } from './compact';
import { type Arrangement, arrangementOf, type Grid, gridOf, layoutOf } from './grid';
import type { Kind } from './kinds';
import type { TableSpace } from './noFit';
import { Separator } from './separator';

const { entriesPerPair, minEntries, maxEntries } = NO_FIT;
const { maxShrink, minShrink, shrinkDecay, firstCompression, lastCompression } = SHRINK;
const { maxPatience, patiencePerPiece, shortPatience, failuresBeforeRestart, freshAllowance, usualWaste } =
  SHRINK;

export interface NestingContext {
  problem: Problem;
  kinds: Kind[];
  /** Pieces that are already laid, and cannot move. */
  fixed: Outline[];
  spaces: [along: TableSpace, across: TableSpace];
  random: () => number;
  /** Receives each layout that is shorter than the last. */
  offer: (layout: Layout) => void;
  /** Returns the best layout made in other ways. Nesting starts from it, and returns to it if it is overtaken. */
  rival: () => Layout;
}

/** Exchanges two pieces, most likely large ones. Separating rarely does that, because it adds overlap at first. */
function disrupted({ areas }: Grid, from: Arrangement, random: () => number): Arrangement {
  const draw = (chances: number[]) => {
    let left = random() * sum(chances);
    return Math.max(
      0,
      chances.findIndex((chance) => (left -= chance) < 0),
    );
  };
  const a = draw(areas);
  const b = draw(areas.map((area) => (area === areas[a] ? 0 : area)));
  const swapped = (places: Int32Array) =>
    places.map((at, k) => (k === a ? places[b]! : k === b ? places[a]! : at));
  return { ...from, x: swapped(from.x), y: swapped(from.y) };
}

/**
 * Shortens the strip on one grid, by shrinking it and then separating the pieces that overlap. The split into
 * exploration and compression follows sparrow (Gardeyn, Vanden Berghe and Wauters,
 * https://github.com/JeroenGar/sparrow).
 */
class Shrinker {
  private readonly separator: Separator;
  /** The best since the last restart. */
  private best!: Arrangement;

  constructor(
    private readonly grid: Grid,
    private readonly random: () => number,
    private readonly offer: (layout: Layout) => void,
  ) {
    this.separator = new Separator(grid, random);
  }

  /** True when the strip is as short as its longest piece. */
  get finished(): boolean {
    return this.best.length <= this.grid.shortest;
  }

  *restart(): Coroutine {
    yield* this.keep(yield* this.separator.fresh());
  }

  /** In millimetres, before compaction. */
  get length(): number {
    return this.best.length * this.grid.along.cell;
  }

  /** Starts from a layout made elsewhere, and lengthens the strip until no overlap is left. */
  *adopt(layout: Layout): Coroutine {
    let from = arrangementOf(this.grid, layout);
    yield 3 * layout.placements.length + this.separator.resetPenalties();
    for (let extra = 0; ; extra = 2 * extra + minShrink) {
      const length = Math.max(this.grid.shortest, Math.ceil(from.length * (1 + extra)));
      const { arrangement, isClear } = yield* this.separator.separate(from, length, shortPatience);
      if (isClear) return yield* this.keep(arrangement);
      from = arrangement;
    }
  }

  /** Makes the easy gains. It gives up on each shrink quickly, and halves the shrink after each failure. */
  *compress(firstShrink: number, lastShrink: number): Coroutine {
    for (let shrink = firstShrink; shrink >= lastShrink && !this.finished;) {
      yield this.separator.resetPenalties();
      const { arrangement, isClear } = yield* this.separator.separate(
        this.best,
        this.lengthAfter(shrink),
        shortPatience,
      );
      if (isClear) yield* this.keep(arrangement);
      else shrink /= 2;
    }
  }

  /**
   * Looks for a better order. A deep shrink forces pieces to change places, and smaller ones then let the new
   * order come free of overlap. It ends after many failures in a row, or when another layout has
   * `overtaken` it.
   */
  *explore(overtaken: () => boolean): Coroutine {
    let from = this.best;
    const fullPatience = Math.min(maxPatience, patiencePerPiece * from.pose.length);
    let shrink = maxShrink;
    let compressed = false;
    for (let failures = 0; failures < failuresBeforeRestart && !this.finished;) {
      const patience = shrink < maxShrink ? fullPatience / 2 : fullPatience;
      const { arrangement, isClear } = yield* this.separator.separate(
        from,
        this.lengthAfter(shrink),
        patience,
      );
      from = arrangement;
      if (isClear) {
        yield* this.keep(arrangement);
        shrink = Math.min(maxShrink, 2 * shrink);
        failures = 0;
        compressed = false;
        continue;
      }
      if (overtaken()) return;
      failures++;
      shrink *= shrinkDecay;
      if (shrink < minShrink) {
        if (!compressed) yield* this.compress(firstCompression, lastCompression);
        compressed = true;
        shrink = maxShrink;
        from = disrupted(this.grid, from, this.random);
        yield from.pose.length;
      }
    }
  }

  /** A layout with little waste has little to give, so its shrinks are smaller. */
  private lengthAfter(shrink: number): number {
    const { areas, width, along, across, shortest } = this.grid;
    const { length } = this.best;
    const waste = 1 - sum(areas) / (length * along.cell * width * across.cell);
    const cells = Math.ceil(length * shrink * Math.min(1, waste / usualWaste));
    return Math.max(shortest, length - Math.max(1, cells));
  }

  private *keep(arrangement: Arrangement): Coroutine {
    this.best = arrangement;
    this.offer(layoutOf(this.grid, arrangement, yield* compact(this.grid, arrangement)));
  }
}

/**
 * Nests a problem. It ends only when the strip is as short as the longest piece. Flaws beyond the rival
 * layout are left out, since only shorter layouts are offered.
 */
export function* nest({ problem, kinds, fixed, spaces, random, offer, rival }: NestingContext): Coroutine {
  let adopted: Layout | undefined;
  let { length } = rival();
  const overtaken = () => rival() !== adopted && rival().length < length;
  const obstacles = [...fixed, ...flawsWithin(problem, length).map(cornersOf)];
  const poses = sumBy([...new Set(kinds)], (kind) => kind.rotations.length);
  const entries = clamp(entriesPerPair * poses * poses, minEntries, maxEntries);
  const shrinker = new Shrinker(
    yield* gridOf(problem, kinds, obstacles, entries, spaces),
    random,
    (layout) => {
      if (layout.length >= length) return;
      length = layout.length;
      offer(layout);
    },
  );
  yield (kinds.length * kinds.length) / 20;
  // A fresh arrangement has its wide pieces in the best order, so it is preferred unless it is far longer.
  yield* shrinker.restart();
  if (shrinker.length > length * (1 + freshAllowance)) yield* shrinker.adopt((adopted = rival()));
  yield* shrinker.compress(maxShrink, maxShrink);
  for (;;) {
    yield* shrinker.explore(overtaken);
    if (shrinker.finished) return;
    yield* overtaken() ? shrinker.adopt((adopted = rival())) : shrinker.restart();
  }
}
