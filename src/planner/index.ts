import { CheckedSearch } from './checked';
import { tooWide } from './fit';
import { isRectangle } from './geometry';
import { searchRectangles } from './rectangles';
import { searchShapes } from './shapes';
import type { Job, Search } from './types';
import { complete, type Task } from './work';

export { Checker, checkLayout } from './check';
export { tooWide } from './fit';
export type * from './types';

/** Makes a search whose `best` is always a checked layout. Throws if a piece is `tooWide`. */
export function* prepareSearch(job: Job, seed: number): Task<Search> {
  const [wide] = tooWide(job);
  if (wide !== undefined) throw new RangeError(`Piece ${wide} is wider than the cloth.`);
  const byBounds = job.straightCuts || job.pieces.every((piece) => isRectangle(piece.outline));
  yield 10 * job.pieces.length;
  return yield* CheckedSearch.of(job, yield* (byBounds ? searchRectangles : searchShapes)(job, seed));
}

/** The same without a pause, where no screen is waiting. */
export const startSearch = (job: Job, seed: number): Search => complete(prepareSearch(job, seed));
