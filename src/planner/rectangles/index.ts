import { seededRandom } from '../random';
import type { Job, Layout, Search } from '../types';
import { advance, type Task } from '../work';
import { Packer } from './packer';
import type { Box, Laid, Packing } from './strip';
import { inWholeUnits } from './units';

/** A packing with each of `boxes` after it, in a row of its own. */
function followedBy({ laid, height }: Packing, boxes: readonly Box[]): Laid[] {
  let top = height;
  return laid.concat(
    boxes.map((box) => {
      const bottom = top;
      top += box.height;
      return { box, left: 0, bottom, width: box.width, height: box.height };
    }),
  );
}

/** Searches for the shortest layout of a job's pieces, each laid by its bounds. */
export function* searchRectangles(job: Job, seed: number): Task<Search> {
  const { strip, layoutOf } = inWholeUnits(job);
  yield 20 * job.pieces.length;
  const { width } = strip;
  // A box that nothing fits beside takes its own length wherever it lies, so it need not be searched.
  const narrowest = strip.boxes.reduce((least, box) => Math.min(least, box.width), width);
  const standsAlone = (box: Box) => !box.turnable && box.width + narrowest > width;
  const loners = strip.boxes.filter(standsAlone);
  const boxes = strip.boxes.filter((box) => !standsAlone(box));

  const packer = new Packer({ width, boxes }, job.straightCuts ?? false, seededRandom(seed));
  yield 10 * boxes.length;
  yield* packer.start();
  const improving = packer.improve();
  let shown: { packing: Packing; layout: Layout } | undefined;

  return {
    step() {
      if (!packer.finished) advance(improving);
    },
    get best() {
      if (shown?.packing !== packer.best)
        shown = { packing: packer.best, layout: layoutOf(followedBy(packer.best, loners)) };
      return shown.layout;
    },
    get finished() {
      return packer.finished;
    },
  };
}
