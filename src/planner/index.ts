import { CheckedSearch } from './checked';
import { tooWide } from './fit';
import { searchRectangles } from './rectangles';
import type { Job, Search } from './types';

export { checkLayout, layoutFault } from './check';
export { tooWide } from './fit';
export type * from './types';

/** Starts a search whose `best` is always a checked layout. Throws if a piece is `tooWide`. */
export function startSearch(job: Job, seed: number): Search {
  const [wide] = tooWide(job);
  if (wide !== undefined) throw new RangeError(`Piece ${wide} is wider than the cloth.`);
  return new CheckedSearch(job, searchRectangles(job, seed));
}
