import { CheckedSearch } from './checked';
import { tooWide } from './fit';
import { searchRectangles } from './rectangles';
import { searchShapes } from './shapes';
import type { Problem, Search } from './types';
import { runToEnd, type Coroutine } from './work';

export { LayoutChecker, checkLayout } from './check';
export { straightCutsOf } from './cuts';
export { tooWide } from './fit';
export { layAmong } from './shapes/layAmong';
export type * from './types';

/** Makes a search whose `best` has always passed the layout check. Throws if a piece is `tooWide`. */
export function* prepareSearch(problem: Problem, seed: number): Coroutine<Search> {
  const [wide] = tooWide(problem);
  if (wide !== undefined) throw new RangeError(`Piece ${wide} is wider than the cloth.`);
  yield 10 * problem.pieces.length;
  const search = problem.straightCuts ? searchRectangles : searchShapes;
  return yield* CheckedSearch.of(problem, yield* search(problem, seed));
}

/** Does what `prepareSearch` does without pausing, for callers that have no screen to keep moving. */
export const startSearch = (problem: Problem, seed: number): Search => runToEnd(prepareSearch(problem, seed));
