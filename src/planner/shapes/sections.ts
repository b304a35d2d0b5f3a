import { searchRectangles } from '../rectangles';
import type { Job, Layout, Placement, Search } from '../types';
import { STEP_WORK, type Task } from '../work';
import type { Kind } from './kinds';
import { nest, type Order } from './nest';

/** Tables grow with the square of the kinds and moves slow with the pieces, so big jobs nest better split. */
const EASY = { kinds: 48, pieces: 128 };
const MOST = { kinds: 128, pieces: 256 };

/** A section should be this many times as long as its pieces, or its ends waste too much. */
const LEAST_DEPTH = 5;

/** Neighbours in a job often share an edge, so they are dealt to the sections in runs. */
const RUN = 4;

/** No-fit table entries, of two bytes each. The first grid is coarse, so that it is ready almost at once. */
const FIRST_ENTRIES = 4e5;
const MOST_ENTRIES = 2.5e6;

/** The work for each piece on the first grid, when a job is nested whole. */
const ROUGH_WORK = 30_000;

/** The work for each piece in the first pass over the sections, and how much more each later pass does. */
const FIRST_WORK = 4000;
const PASS_GROWTH = 3;

/** Steps of laying a section's bounds, which gives it a layout to start with and one to beat. */
const BOUNDS_STEPS = 20;

function sectionCount(job: Job, kinds: Kind[]): number {
  const distinct = new Set(kinds).size;
  // Dealing spreads the copies of a kind over the sections, so only jobs of few kinds escape that limit.
  const within = (limit: typeof EASY) =>
    Math.ceil(kinds.length / (distinct > limit.kinds ? limit.kinds : limit.pieces));
  const length = kinds.reduce((sum, kind) => sum + kind.area, 0) / job.width;
  const meanPiece = kinds.reduce((sum, kind) => sum + kind.length, 0) / kinds.length;
  return Math.max(within(MOST), Math.min(within(EASY), Math.floor(length / (LEAST_DEPTH * meanPiece))));
}

/** Nests until `work` is done after the first new layout. Returns the shortest that it knows. */
function* nestFor(work: number, order: Order, entries: number, start?: Layout): Task<Layout> {
  let best = start;
  const offer = (layout: Layout) => order.offer((best = layout));
  for (const done of nest({ ...order, offer }, entries, start)) {
    yield done;
    if (best && (work -= done) <= 0) break;
  }
  return best!;
}

interface Section {
  /** The indexes of its pieces in the whole job. */
  members: number[];
  job: Job;
  bounds: Search;
  nested?: Layout;
}

const bestOf = ({ bounds, nested }: Section) =>
  nested && nested.length < bounds.best.length ? nested : bounds.best;

function endToEnd(job: Job, sections: Section[]): Layout {
  const placements = new Array<Placement>(job.pieces.length);
  let start = 0;
  let length = 0;
  for (const section of sections) {
    const layout = bestOf(section);
    layout.placements.forEach(({ rotation, x, y }, index) => {
      placements[section.members[index]!] = { rotation, x: start + x, y };
    });
    length = start + layout.length;
    start = length + (job.gap ?? 0);
  }
  return { placements, length };
}

/** Only one section holds tables at a time, so memory hardly grows with the job. */
function* nestSections({ job, kinds, spaces, random, offer }: Order, count: number): Task {
  const dealt = Array.from({ length: count }, (): number[] => []);
  kinds.forEach((_, piece) => dealt[Math.floor(piece / RUN) % count]!.push(piece));
  const sections: Section[] = [];
  for (const members of dealt) {
    const part = { ...job, pieces: members.map((piece) => job.pieces[piece]!) };
    sections.push({ members, job: part, bounds: yield* searchRectangles(part, sections.length) });
  }

  for (let effort = 1; ; effort *= PASS_GROWTH) {
    for (const section of sections) {
      const { members, bounds, nested } = section;
      const before = bestOf(section);
      const steps = before === bounds.best ? BOUNDS_STEPS * effort : 0;
      for (let step = 0; step < steps && !bounds.finished; step++) {
        bounds.step();
        yield STEP_WORK;
      }
      const order = {
        job: section.job,
        kinds: members.map((piece) => kinds[piece]!),
        spaces,
        random,
        offer: (layout: Layout) => (section.nested = layout),
        rival: () => bounds.best,
      };
      const entries = Math.min(MOST_ENTRIES, FIRST_ENTRIES * effort);
      yield* nestFor(FIRST_WORK * members.length * effort, order, entries, nested && bestOf(section));
      if (bestOf(section) !== before) offer(endToEnd(job, sections));
      yield kinds.length;
    }
  }
}

/** Nests a small job whole, and a big one as sections laid end to end, each with a like mix of pieces. */
export function* nestInSections(order: Order): Task {
  const count = sectionCount(order.job, order.kinds);
  if (count > 1) return yield* nestSections(order, count);
  const rough = yield* nestFor(ROUGH_WORK * order.kinds.length, order, FIRST_ENTRIES);
  yield* nest(order, MOST_ENTRIES, rough);
}
