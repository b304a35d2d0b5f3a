import type { Job, Layout } from '../types';
import type { Task } from '../work';
import { closeUp } from './closeUp';
import { type Arrangement, arrangementOf, type Grid, gridOf, layoutOf } from './grid';
import type { Kind } from './kinds';
import type { TableSpace } from './noFit';
import { Separator } from './separator';
import { turnEnd } from './turnEnd';

export interface Order {
  job: Job;
  kinds: Kind[];
  spaces: [along: TableSpace, across: TableSpace];
  random: () => number;
  /** Receives each layout that is shorter than the last. */
  offer: (layout: Layout) => void;
  /** The best layout found some other way, which is worth improving while it leads. */
  rival: () => Layout;
}

/** The share of its length by which the strip is cut. It eases after each failure, then starts over. */
const DEEPEST_CUT = 0.02;
const SLIGHTEST_CUT = 0.0015;
const EASING = 0.55;
const FIRST_POLISH = 0.003;
const LAST_POLISH = 0.0003;

/** Rounds without progress before an attempt is given up. A small job gains more from restarts. */
const PATIENCE = 160;
const PATIENCE_PER_PIECE = 6;
const HASTE = 25;
const FAILURES_BEFORE_RESTART = 30;

/** Shortens the strip on one grid. */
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

  *restart(): Task {
    yield* this.keep(yield* this.separator.fresh());
  }

  /** Starts from a layout made off this grid, lengthening the strip until rounding causes no overlap. */
  *adopt(layout: Layout): Task {
    let from = arrangementOf(this.grid, layout);
    yield 3 * layout.placements.length + this.separator.forget();
    for (let extra = 0; ; extra = 2 * extra + SLIGHTEST_CUT) {
      const length = Math.max(this.grid.shortest, Math.ceil(from.length * (1 + extra)));
      const { arrangement, loss } = yield* this.separator.attempt(from, length, HASTE);
      if (loss === 0) return yield* this.keep(arrangement);
      from = arrangement;
    }
  }

  /** Takes what comes easily, halving the cut after each failure. */
  *squeeze(firstCut: number, lastCut: number): Task {
    for (let cut = firstCut; cut >= lastCut && !this.finished;) {
      yield this.separator.forget();
      const { arrangement, loss } = yield* this.separator.attempt(this.best, this.lengthAfter(cut), HASTE);
      if (loss === 0) yield* this.keep(arrangement);
      else cut /= 2;
    }
  }

  /**
   * A deep cut makes pieces change places, and easing it lets the new order come clear. Ends after
   * many failures in a row, or once it is `overtaken`.
   */
  *explore(overtaken: () => boolean): Task {
    let from = this.best;
    const fullPatience = Math.min(PATIENCE, PATIENCE_PER_PIECE * from.pose.length);
    let cut = DEEPEST_CUT;
    let polished = false;
    for (let failures = 0; failures < FAILURES_BEFORE_RESTART && !this.finished;) {
      const patience = cut < DEEPEST_CUT ? fullPatience / 2 : fullPatience;
      const { arrangement, loss } = yield* this.separator.attempt(from, this.lengthAfter(cut), patience);
      from = arrangement;
      if (loss === 0) {
        yield* this.keep(arrangement);
        cut = Math.min(DEEPEST_CUT, 2 * cut);
        failures = 0;
        polished = false;
        continue;
      }
      if (!polished) yield* this.squeeze(FIRST_POLISH, LAST_POLISH);
      if (overtaken()) return;
      polished = true;
      failures++;
      cut *= EASING;
      if (cut < SLIGHTEST_CUT) {
        cut = DEEPEST_CUT;
        from = turnEnd(this.grid, from, this.random);
        yield 4 * from.pose.length;
      }
    }
  }

  private lengthAfter(cut: number): number {
    return Math.max(this.grid.shortest, Math.floor(this.best.length * (1 - cut)));
  }

  private *keep(arrangement: Arrangement): Task {
    this.best = arrangement;
    this.offer(layoutOf(this.grid, arrangement, yield* closeUp(this.grid, arrangement)));
  }
}

/**
 * Nests a job with no-fit tables of about `entries`, from the layout `start` if there is one. Ends only when
 * the longest piece sets the length.
 */
export function* nest(
  { job, kinds, spaces, random, offer, rival }: Order,
  entries: number,
  start?: Layout,
): Task {
  let length = start?.length ?? Infinity;
  let adopted = start;
  const overtaken = () => rival() !== adopted && rival().length < length;
  const shrinker = new Shrinker(yield* gridOf(job, kinds, entries, spaces), random, (layout) => {
    if (layout.length >= length) return;
    length = layout.length;
    offer(layout);
  });
  yield (kinds.length * kinds.length) / 20;
  yield* start ? shrinker.adopt(start) : shrinker.restart();
  yield* shrinker.squeeze(DEEPEST_CUT, DEEPEST_CUT);
  for (;;) {
    yield* shrinker.explore(overtaken);
    if (shrinker.finished) return;
    yield* overtaken() ? shrinker.adopt((adopted = rival())) : shrinker.restart();
  }
}
