import { CheckedSearch } from './checked';
import { tooWide } from './fit';
import { isRectangle } from './geometry';
import { searchRectangles } from './rectangles';
import { searchShapes } from './shapes';
import type { Job, Search } from './types';

export { checkLayout, layoutFault } from './check';
export { tooWide } from './fit';
export type * from './types';

/** Starts a search whose `best` is always a checked layout. Throws if a piece is `tooWide`. */
export function startSearch(job: Job, seed: number): Search {
  const [wide] = tooWide(job);
  if (wide !== undefined) throw new RangeError(`Piece ${wide} is wider than the cloth.`);
  const byBounds = job.straightCuts || job.pieces.every((piece) => isRectangle(piece.outline));
  return new CheckedSearch(job, (byBounds ? searchRectangles : searchShapes)(job, seed));
}
