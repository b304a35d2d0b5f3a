import { seededRandom } from '../random';
import { searchRectangles } from '../rectangles';
import type { Job, Layout, Search } from '../types';
import { advance, type Task } from '../work';
import { kindsOf, leastLength } from './kinds';
import { TableSpace } from './noFit';
import { nestInSections } from './sections';

/** One step in this many goes to laying bounds, while that leads and while it only might. */
const TURN_WHEN_LEADING = 3;
const TURN_WHEN_TRAILING = 12;

/** Nests true shapes, and races that against laying their bounds, which can win when most are rectangles. */
class ShapeSearch implements Search {
  best: Layout;
  finished = false;
  private readonly nesting: Task;
  private nested: Layout | null = null;
  private steps = 0;
  private least = 0;
  private leastByBounds = 0;

  constructor(
    job: Job,
    seed: number,
    private readonly bounds: Search,
  ) {
    this.best = bounds.best;
    this.nesting = this.nest(job, seed);
  }

  step(): void {
    if (this.finished) return;
    const { bounds, nested } = this;
    const hopeful = nested && !bounds.finished && this.leastByBounds < nested.length;
    const turn = this.best === nested ? TURN_WHEN_TRAILING : TURN_WHEN_LEADING;
    if (hopeful && ++this.steps % turn === 0) bounds.step();
    else if (advance(this.nesting)) this.finished = true;

    for (const layout of [bounds.best, this.nested]) {
      if (layout && layout.length < this.best.length) this.best = layout;
    }
    if (this.best.length <= this.least) this.finished = true;
  }

  private *nest(job: Job, seed: number): Task {
    const kinds = yield* kindsOf(job);
    this.least = leastLength(job, kinds, (kind) => kind.area);
    this.leastByBounds = leastLength(job, kinds, ({ bounds: b }) => (b.maxX - b.minX) * (b.maxY - b.minY));
    yield kinds.length;
    yield* nestInSections({
      job,
      kinds,
      spaces: [new TableSpace(), new TableSpace()],
      random: seededRandom(seed),
      rival: () => this.bounds.best,
      offer: (layout) => (this.nested = layout),
    });
  }
}

export function* searchShapes(job: Job, seed: number): Task<Search> {
  return new ShapeSearch(job, seed, yield* searchRectangles(job, seed));
}
