import type { Placement } from '../../geometry';
import { NO_FIT, SCHEDULE, SECTIONS } from '../config';
import { flawsWithin } from '../flaws';
import { searchRectangles } from '../rectangles';
import type { Layout, Problem, Search } from '../types';
import type { Coroutine } from '../work';
import type { Kind } from './kinds';
import { nest, type NestingContext } from './nest';

const { firstEntries, maxEntries } = NO_FIT;
const { preferredSize, maxSize, minLengthInPieces, piecesPerDeal } = SECTIONS;
const { coarseWork, firstPassWork, passGrowth, boxSteps } = SECTIONS;

function sectionCount(problem: Problem, kinds: Kind[]): number {
  const distinct = new Set(kinds).size;
  // Each section gets copies of most kinds, so with many kinds every piece is counted as a kind of its own.
  const within = (limit: typeof preferredSize) =>
    Math.ceil(kinds.length / (distinct > limit.kinds ? limit.kinds : limit.pieces));
  const length = kinds.reduce((sum, kind) => sum + kind.area, 0) / problem.width;
  const meanPiece = kinds.reduce((sum, kind) => sum + kind.length, 0) / kinds.length;
  return Math.max(
    within(maxSize),
    Math.min(within(preferredSize), Math.floor(length / (minLengthInPieces * meanPiece))),
  );
}

/**
 * Nests until it has a layout and has then done `work`. Returns the shortest layout that it knows. It starts
 * from the `best` so far, or from a layout that may lie on flaws.
 */
function* nestFor(
  work: number,
  context: NestingContext,
  entries: number,
  best?: Layout,
  start = best,
): Coroutine<Layout> {
  const offer = (layout: Layout) => context.offer((best = layout));
  for (const done of nest({ ...context, offer }, entries, start, best?.length ?? Infinity)) {
    yield done;
    if (best && (work -= done) <= 0) break;
  }
  return best!;
}

interface Section {
  /** The indexes of its pieces in the whole problem. */
  members: number[];
  problem: Problem;
  /** A distance from the free end at which its layout is known to miss the flaws. */
  clearAt?: number;
  boxSearch: Search;
  nested?: Layout;
}

const bestOf = ({ boxSearch, nested }: Section) =>
  nested && nested.length < boxSearch.best.length ? nested : boxSearch.best;

/** The problem on the cloth that lies beyond `start`. */
const beyond = (problem: Problem, start: number): Problem => ({
  ...problem,
  flaws: problem.flaws?.map((flaw) => ({ ...flaw, x: flaw.x - start })),
});

/** The first place from `start` onwards at which a section's layout is known to miss the flaws. */
function placeOf(problem: Problem, section: Section, start: number): number {
  const { clearAt = -Infinity } = section;
  const flaws = flawsWithin(beyond(problem, start), bestOf(section).length);
  if (flaws.length === 0) return start;
  if (clearAt >= start) return clearAt;
  return placeOf(problem, section, start + Math.max(...flaws.map(({ maxX }) => maxX)) + (problem.gap ?? 0));
}

function endToEnd(problem: Problem, sections: Section[]): Layout {
  const placements = new Array<Placement>(problem.pieces.length);
  let start = 0;
  let length = 0;
  for (const section of sections) {
    const layout = bestOf(section);
    start = placeOf(problem, section, start);
    layout.placements.forEach(({ rotation, x, y }, index) => {
      placements[section.members[index]!] = { rotation, x: start + x, y };
    });
    length = start + layout.length;
    start = length + (problem.gap ?? 0);
  }
  return { placements, length };
}

/** Nests the sections in turn. Only one holds tables at a time, so memory hardly grows with the problem. */
function* nestSections({ problem, kinds, spaces, random, offer }: NestingContext, count: number): Coroutine {
  const dealt = Array.from({ length: count }, (): number[] => []);
  kinds.forEach((_, piece) => dealt[Math.floor(piece / piecesPerDeal) % count]!.push(piece));
  const sections: Section[] = [];
  for (const members of dealt) {
    const part = { ...problem, flaws: [], pieces: members.map((piece) => problem.pieces[piece]!) };
    sections.push({ members, problem: part, boxSearch: yield* searchRectangles(part, sections.length) });
  }

  for (let scale = 1; ; scale *= passGrowth) {
    let start = 0;
    for (const [seed, section] of sections.entries()) {
      const before = bestOf(section);
      const from = section.nested && before;
      // Flaws stay where they are as earlier sections shrink, so a section that meets one is laid again.
      if (placeOf(problem, section, start) > start) {
        section.problem = { ...beyond(problem, start), pieces: section.problem.pieces };
        section.boxSearch = yield* searchRectangles(section.problem, seed);
        section.nested = undefined;
      } else if (section.clearAt !== start) section.problem = { ...section.problem, flaws: [] };
      section.clearAt = start;
      const { members, boxSearch, nested } = section;
      const steps = bestOf(section) === boxSearch.best ? boxSteps * scale : 0;
      for (let step = 0; step < steps && !boxSearch.finished; step++) {
        boxSearch.step();
        yield SCHEDULE.stepWork;
      }
      const context = {
        problem: section.problem,
        kinds: members.map((piece) => kinds[piece]!),
        spaces,
        random,
        offer: (layout: Layout) => (section.nested = layout),
        bestByBoxes: () => boxSearch.best,
      };
      const entries = Math.min(maxEntries, firstEntries * scale);
      const best = nested && bestOf(section);
      yield* nestFor(firstPassWork * members.length * scale, context, entries, best, best ?? from);
      if (bestOf(section) !== before) offer(endToEnd(problem, sections));
      start += bestOf(section).length + (problem.gap ?? 0);
      yield kinds.length;
    }
  }
}

/**
 * Nests a small problem whole, and a big one as sections laid end to end, each with a similar mix of pieces.
 * Splitting pays because tables grow with the square of the number of kinds, and moves slow down with the
 * number of pieces.
 */
export function* nestInSections(context: NestingContext): Coroutine {
  const count = sectionCount(context.problem, context.kinds);
  if (count > 1) return yield* nestSections(context, count);
  const coarse = yield* nestFor(coarseWork * context.kinds.length, context, firstEntries);
  yield* nest(context, maxEntries, coarse, coarse.length);
}
