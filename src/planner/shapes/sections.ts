import type { Job, Layout, Placement } from '../types';
import type { Task } from '../work';
import type { Kind } from './kinds';
import { nest, type Order } from './nest';

/** Tables grow with the square of the kinds and moves slow with the pieces, so big jobs nest better split. */
const EASY = { kinds: 64, pieces: 128 };
const MOST = { kinds: 128, pieces: 256 };

/** A section should be this many times as long as its pieces, or its ends waste too much. */
const LEAST_DEPTH = 5;

/** Neighbours in a job often share an edge, so they are dealt to the sections in runs. */
const RUN = 4;

/** No-fit table entries, of two bytes each, for one section and for all together. */
const SECTION_ENTRIES = 4e6;
const ALL_ENTRIES = 12e6;

/** The work that a section does in its turn: enough to keep its tables in the cache. */
const TURN_WORK = 20_000;

function sectionCount(job: Job, kinds: Kind[]): number {
  const distinct = new Set(kinds).size;
  // Dealing spreads the copies of a kind over the sections, so only jobs of few kinds escape that limit.
  const within = (limit: typeof EASY) =>
    Math.ceil(kinds.length / (distinct > limit.kinds ? limit.kinds : limit.pieces));
  const length = kinds.reduce((sum, kind) => sum + kind.area, 0) / job.width;
  const meanPiece = kinds.reduce((sum, kind) => sum + kind.length, 0) / kinds.length;
  return Math.max(within(MOST), Math.min(within(EASY), Math.floor(length / (LEAST_DEPTH * meanPiece))));
}

function endToEnd(job: Job, members: number[][], layouts: Layout[]): Layout {
  const placements = new Array<Placement>(job.pieces.length);
  let start = 0;
  let length = 0;
  layouts.forEach((layout, section) => {
    layout.placements.forEach(({ rotation, x, y }, index) => {
      placements[members[section]![index]!] = { rotation, x: start + x, y };
    });
    length = start + layout.length;
    start = length + (job.gap ?? 0);
  });
  return { placements, length };
}

/** Nests a big job as sections laid end to end, each with a like mix of pieces, and a small job whole. */
export function* nestInSections(order: Order): Task {
  const { job, kinds, random, offer } = order;
  const count = sectionCount(job, kinds);
  if (count === 1) return yield* nest(order, SECTION_ENTRIES);

  const members = Array.from({ length: count }, (): number[] => []);
  kinds.forEach((_, piece) => members[Math.floor(piece / RUN) % count]!.push(piece));
  const layouts = new Map<number, Layout>();
  let improved = false;
  const nests = members.map((pieces, section) =>
    nest(
      {
        job: { ...job, pieces: pieces.map((piece) => job.pieces[piece]!) },
        kinds: pieces.map((piece) => kinds[piece]!),
        random,
        offer(layout) {
          layouts.set(section, layout);
          improved = true;
        },
      },
      Math.min(SECTION_ENTRIES, ALL_ENTRIES / count),
    ),
  );
  const tasks = new Map(nests.entries());
  yield kinds.length;

  while (tasks.size > 0) {
    for (const [section, task] of tasks) {
      // Until each section has a layout there is none to show, so none goes past its first.
      const starting = !layouts.has(section);
      for (let work = 0; starting ? !layouts.has(section) : work < TURN_WORK;) {
        const next = task.next();
        if (next.done) {
          tasks.delete(section);
          break;
        }
        work += next.value;
        yield next.value;
      }
      if (improved && layouts.size === count) {
        improved = false;
        offer(endToEnd(job, members, [...layouts.values()]));
        yield kinds.length;
      }
    }
  }
}
