import { isRectangle } from '../../geometry';
import { SCHEDULE } from '../config';
import { flawsWithin } from '../flaws';
import { seededRandom } from '../random';
import { searchRectangles } from '../rectangles';
import type { Layout, Problem, Search } from '../types';
import { runOneStep, type Coroutine } from '../work';
import { kindsOf, leastLength } from './kinds';
import { takeTurns } from './turns';

const { boxesPeriodWhenLeading, boxesPeriodWhenTrailing, nestingPeriodForRectangles } = SCHEDULE;

/** Nests the true outlines. It also packs their bounding boxes, which can win when most are rectangles. */
class ShapeSearch implements Search {
  best: Layout;
  finished = false;
  private readonly nesting: Coroutine;
  private nested: Layout | null = null;
  private steps = 0;
  private least = 0;
  private leastByBoxes = 0;

  constructor(
    problem: Problem,
    seed: number,
    private readonly boxSearch: Search,
    private readonly allRectangles: boolean,
  ) {
    this.best = boxSearch.best;
    this.nesting = this.nest(problem, seed);
  }

  step(): void {
    if (this.finished) return;
    const { boxSearch } = this;
    if (this.isTurnOfBoxes()) boxSearch.step();
    else if (runOneStep(this.nesting)) this.finished = true;

    for (const layout of [boxSearch.best, this.nested]) {
      if (layout && layout.length < this.best.length) this.best = layout;
    }
    if (this.best.length <= this.least || (this.allRectangles && boxSearch.finished)) this.finished = true;
  }

  private isTurnOfBoxes(): boolean {
    const { boxSearch, nested } = this;
    const leading = this.best !== nested;
    if (this.allRectangles && leading) return ++this.steps % nestingPeriodForRectangles !== 0;
    if (!nested || boxSearch.finished || this.leastByBoxes >= nested.length) return false;
    return ++this.steps % (leading ? boxesPeriodWhenLeading : boxesPeriodWhenTrailing) === 0;
  }

  private *nest(problem: Problem, seed: number): Coroutine {
    const kinds = yield* kindsOf(problem);
    this.least = leastLength(problem, kinds, (kind) => kind.area);
    this.leastByBoxes = leastLength(problem, kinds, ({ bounds: b }) => (b.maxX - b.minX) * (b.maxY - b.minY));
    yield kinds.length;
    yield* takeTurns(
      problem,
      kinds,
      seededRandom(seed),
      () => this.boxSearch.best,
      (layout) => (this.nested = layout),
    );
  }
}

/** Rectangles are nested as shapes only round flaws, where their boxes are limited to straight cuts. */
export function* searchShapes(problem: Problem, seed: number): Coroutine<Search> {
  const boxSearch = yield* searchRectangles(problem, seed);
  const allRectangles = problem.pieces.every((piece) => isRectangle(piece.outline));
  const clear = boxSearch.finished || flawsWithin(problem, boxSearch.best.length).length === 0;
  return allRectangles && clear ? boxSearch : new ShapeSearch(problem, seed, boxSearch, allRectangles);
}
