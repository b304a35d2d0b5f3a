import { flawsWithin } from '../flaws';
import { seededRandom } from '../random';
import type { Layout, Problem, Search } from '../types';
import { runOneStep, type Coroutine } from '../work';
import { Packer } from './packer';
import { RoundFlaws } from './roundFlaws';
import type { Box, Packing, PlacedBox } from './strip';
import { inWholeUnits } from './units';

/** Adds each of `boxes` to the end of a packing, in a row of its own. */
function followedBy({ laid, height }: Packing, boxes: readonly Box[]): PlacedBox[] {
  let top = height;
  return laid.concat(
    boxes.map((box) => {
      const bottom = top;
      top += box.height;
      return { box, left: 0, bottom, width: box.width, height: box.height };
    }),
  );
}

function* packIgnoringFlaws(problem: Problem, seed: number): Coroutine<Search> {
  const { strip, layoutOf } = inWholeUnits(problem);
  yield 20 * problem.pieces.length;
  const { width } = strip;
  // A box that nothing fits beside takes its own length wherever it lies, so it need not be searched.
  const narrowest = strip.boxes.reduce((least, box) => Math.min(least, box.width), width);
  const standsAlone = (box: Box) => !box.turnable && box.width + narrowest > width;
  const fullRowBoxes = strip.boxes.filter(standsAlone);
  const boxes = strip.boxes.filter((box) => !standsAlone(box));

  const packer = new Packer({ width, boxes }, problem.straightCuts ?? false, seededRandom(seed));
  yield 10 * boxes.length;
  yield* packer.start();
  const improving = packer.improve();
  let shown: { packing: Packing; layout: Layout } | undefined;

  return {
    step() {
      if (!packer.finished) runOneStep(improving);
    },
    get best() {
      if (shown?.packing !== packer.best)
        shown = { packing: packer.best, layout: layoutOf(followedBy(packer.best, fullRowBoxes)) };
      return shown.layout;
    },
    get finished() {
      return packer.finished;
    },
  };
}

/** Searches for the shortest layout in which each piece takes up its bounding box. */
export function* searchRectangles(problem: Problem, seed: number): Coroutine<Search> {
  const search = yield* packIgnoringFlaws(problem, seed);
  if (problem.pieces.length === 0 || flawsWithin(problem, search.best.length).length === 0) return search;
  const sliced = problem.straightCuts
    ? search
    : yield* packIgnoringFlaws({ ...problem, straightCuts: true }, seed);
  return new RoundFlaws(problem, sliced, seededRandom(seed));
}
