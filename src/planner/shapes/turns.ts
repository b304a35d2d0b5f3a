import { TURNS } from '../config';
import { Filler } from '../fill';
import { rasterOf } from '../fill/raster';
import type { Layout, Problem } from '../types';
import type { Coroutine } from '../work';
import { endOf, nestEnd } from './end';
import type { Kind } from './kinds';
import { nest, type NestingContext } from './nest';
import { TableSpace } from './noFit';

const { leastRatio, mostRatio, ratioPower, leastWork, wholeKinds, wholePieces } = TURNS;

/**
 * Fills the strip and nests its end by turns, and offers each layout that is shorter than the last. Nesting
 * packs more closely but can move only so many pieces, so its share of the work falls as a problem
 * grows. A small problem is nested whole.
 */
export function* takeTurns(
  problem: Problem,
  kinds: Kind[],
  random: () => number,
  byBoxes: () => Layout,
  offerShorter: (layout: Layout) => void,
): Coroutine {
  let shortest = Infinity;
  const offer = (layout: Layout) => {
    if (layout.length >= shortest) return;
    shortest = layout.length;
    offerShorter(layout);
  };
  const filler = new Filler(yield* rasterOf(problem, kinds), kinds, random, offer);
  const rival = () => (filler.best.length < byBoxes().length ? filler.best : byBoxes());
  const spaces: NestingContext['spaces'] = [new TableSpace(), new TableSpace()];
  const context: NestingContext = { problem, kinds, fixed: [], spaces, random, offer, rival };

  const whole = kinds.length <= wholePieces && new Set(kinds).size <= wholeKinds;
  let nesting: Coroutine | undefined;
  let startedAt = Infinity;
  for (let owed = 0; ;) {
    let filled = 0;
    for (const work of filler.takeTurn()) {
      yield work;
      filled += work;
    }
    const end = whole ? null : yield* endOf(context, rival());
    const share = end ? end.loose.length / kinds.length : 1;
    owed += filled * (leastRatio + mostRatio * share ** ratioPower);
    if (!end) nesting ??= nest(context);
    else if (owed < leastWork) continue;
    // Nesting moves to a new layout once that has made up half of what nesting gained on the old one.
    else if (end.layout.length < (startedAt + shortest) / 2) {
      nesting = nestEnd(context, end);
      startedAt = end.layout.length;
    }
    while (owed > 0) {
      const next = nesting!.next();
      if (next.done && whole) return;
      if (next.done) owed = 0;
      else {
        yield next.value;
        owed -= next.value;
      }
    }
  }
}
