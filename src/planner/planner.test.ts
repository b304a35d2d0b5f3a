import * as fc from 'fast-check';

import { boundsOf, placeOutline, rectangle } from '../geometry';
import { layoutFault } from './check';
import { SCHEDULE } from './config';
import { Filler } from './fill';
import { rasterOf } from './fill/raster';
import { layAmong, prepareSearch, startSearch, tooWide } from './index';
import { seededRandom } from './random';
import { searchRectangles } from './rectangles';
import { searchShapes } from './shapes';
import { kindsOf } from './shapes/kinds';
import { runToEnd } from './work';

const HALF_TURNS = [0, 180];
const points = (...flat) => flat.flatMap((x, k) => (k % 2 ? [] : [[x, flat[k + 1]]]));
const triangle = (along, across) => points(0, 0, along, 0, 0, across);
const copies = (count, outline, rotations = HALF_TURNS) => Array(count).fill({ outline, rotations });

function run(search, steps, onBest = (_layout) => {}) {
  onBest(search.best);
  for (let step = 0; step < steps && !search.finished; step++) {
    const before = search.best;
    search.step();
    if (search.best === before) continue;
    expect(search.best.length).toBeLessThan(before.length);
    onBest(search.best);
  }
  return search.best;
}

const planned = (problem, steps = 500) => run(startSearch(problem, 1), steps);

const size = fc.oneof(
  fc.integer({ min: 1, max: 9 }).map((n) => n * 100),
  fc.integer({ min: 1, max: 9_000_000 }).map((n) => n / 9973),
);
const share = fc.integer({ min: 5, max: 95 }).map((n) => n / 100);
const star = fc.array(share, { minLength: 3, maxLength: 14 }).map((radii) =>
  radii.map((radius, k) => {
    const angle = (2 * Math.PI * k) / radii.length;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  }),
);
const unitShape = fc.oneof(
  star,
  fc.constant(rectangle(1, 1)),
  share.map((apex) => points(0, 0, 1, 0, apex, 1)),
  share.map((end) => points(0, 0, 1, 0, 1, end, 0, 1)),
  share.map((bite) => points(0, 0, 1, 0, 1, 0.2, bite, 0.2, bite, 0.8, 1, 0.8, 1, 1, 0, 1)),
  share.map((bite) => points(0, 0, 1, 0, 1, 1, 0.8, 1, 0.8, bite, 0.2, bite, 0.2, 1, 0, 1)),
);
const anyPieces = fc
  .record({
    shape: unitShape,
    along: size,
    across: size,
    origin: fc.constantFrom(0, -333.3, 50_000),
    clockwise: fc.boolean(),
    count: fc.integer({ min: 1, max: 3 }),
    rotations: fc.constantFrom([0], [180], HALF_TURNS, [0, 90], [270], [0, 90, 180, 270]),
  })
  .map(({ shape, along, across, origin, clockwise, count, rotations }) => {
    const outline = shape.map(([x, y]) => [origin + x * along, y * across - origin]);
    return copies(count, clockwise ? outline.reverse() : outline, rotations);
  });
/** With no spare width, some piece is exactly as wide as the cloth. */
const anyProblem = fc
  .record({
    pieces: fc.array(anyPieces, { minLength: 1, maxLength: 5 }).map((groups) => groups.flat()),
    spare: fc.constantFrom(0, -5e-7, 0.3, 457.2),
    gap: fc.constantFrom(0, 0, 0.4, 12.7),
    margin: fc.constantFrom(0, 6.35),
  })
  .map(({ spare, ...problem }) => {
    const widths = problem.pieces.map(({ outline, rotations }) => {
      const { minY, maxY } = boundsOf(placeOutline(outline, { rotation: rotations[0], x: 0, y: 0 }));
      return maxY - minY;
    });
    return { ...problem, width: Math.max(...widths) + 2 * problem.margin + spare };
  });

const flawSize = fc.oneof(size, fc.constantFrom(0.5, 100, 40_000));
const flawPlace = fc.oneof(size, fc.constantFrom(0, -50));
const anyFlaw = fc
  .record({ x: flawPlace, y: flawPlace, l: flawSize, w: flawSize, further: fc.constantFrom(1, 1, 3, 20) })
  .map(({ x, further, ...flaw }) => ({ ...flaw, x: x * further }));
const anyFlawedProblem = fc
  .tuple(anyProblem, fc.array(anyFlaw, { minLength: 1, maxLength: 8 }))
  .map(([problem, flaws]) => ({ ...problem, flaws }));

describe('any problem', () => {
  // The search is run bare, since `startSearch` would hide an invalid layout.
  it('gets only valid layouts', async () => {
    const valid = fc.property(anyProblem, fc.nat(), (problem, seed) => {
      run(runToEnd(searchShapes(problem, seed)), 200, (layout) =>
        expect(layoutFault(problem, layout)).toBeNull(),
      );
    });
    await fc.assert(valid, { seed: 1, numRuns: 30 });
  });

  it.each([
    ['boxes', searchRectangles],
    ['shapes', searchShapes],
  ])('gets only valid layouts of %s round flaws', async (_, search) => {
    const valid = fc.property(anyFlawedProblem, fc.nat(), (problem, seed) => {
      run(runToEnd(search(problem, seed)), 150, (layout) => expect(layoutFault(problem, layout)).toBeNull());
    });
    await fc.assert(valid, { seed: 3, numRuns: 20 });
  });

  it('gets only valid layouts when its pieces are repeated many times', async () => {
    const valid = fc.property(anyFlawedProblem, fc.integer({ min: 8, max: 30 }), (few, times) => {
      const problem = { ...few, pieces: Array(times).fill(few.pieces.slice(0, 7)).flat() };
      const filling = function* () {
        const valid = (layout) => expect(layoutFault(problem, layout)).toBeNull();
        const kinds = yield* kindsOf(problem);
        const filler = new Filler(yield* rasterOf(problem, kinds), kinds, seededRandom(times), valid);
        yield* filler.takeTurn();
      };
      runToEnd(filling());
    });
    await fc.assert(valid, { seed: 5, numRuns: 12 });
  });

  it('has room for any of its pieces again, among the rest and the flaws', async () => {
    const valid = fc.property(anyFlawedProblem, fc.nat(2000), (problem, start) => {
      const extra = problem.pieces.slice(-2);
      const layout = layAmong(problem, planned(problem, 20), extra, start);
      expect(layoutFault({ ...problem, pieces: [...problem.pieces, ...extra] }, layout)).toBeNull();
      const { minX } = boundsOf(placeOutline(extra.at(-1).outline, layout.placements.at(-1)));
      expect(minX).toBeGreaterThan(start - 1e-5);
    });
    await fc.assert(valid, { seed: 4, numRuns: 20 });
  });

  it('repeats for a seed and a number of steps', async () => {
    const repeats = fc.property(anyProblem, fc.nat(), (problem, seed) => {
      expect(run(startSearch(problem, seed), 150)).toEqual(run(startSearch(problem, seed), 150));
    });
    await fc.assert(repeats, { seed: 2, numRuns: 8 });
  });
});

describe('startSearch', () => {
  it('can be prepared in small pieces of work', () => {
    const pieces = Array.from({ length: 200 }, (_, i) => copies(1, triangle(500 + 7 * i, 200 + i))).flat();
    const works = [...prepareSearch({ width: 900, pieces }, 1)];
    expect(works.length).toBeGreaterThan(pieces.length);
    expect(Math.max(...works)).toBeLessThan(3 * SCHEDULE.stepWork);
  });

  it('pairs triangles by turning half of them', () => {
    const problem = { width: 914.4, pieces: copies(6, triangle(2000, 914.4)) };
    expect(planned(problem).length).toBeLessThan(6010);
  });

  it('turns nothing on one-way cloth', () => {
    const { placements } = planned({ width: 900, pieces: copies(4, triangle(2000, 600), [0]) });
    expect(placements.map(({ rotation }) => rotation)).toEqual([0, 0, 0, 0]);
  });

  it('keeps the gap and the margins, and no more', () => {
    const problem = { width: 1020, margin: 10, gap: 10, pieces: copies(2, triangle(1000, 1000)) };
    expect(planned(problem).length).toBeCloseTo(1000 + 10 * Math.SQRT2, -0.5);
  });

  it('lays a piece in the hollow of another', () => {
    const hollow = points(0, 0, 1000, 0, 1000, 200, 300, 200, 300, 700, 1000, 700, 1000, 900, 0, 900);
    const search = startSearch(
      { width: 900, pieces: [...copies(1, hollow), ...copies(1, triangle(650, 480))] },
      1,
    );
    expect(run(search, 500).length).toBeCloseTo(1000);
    expect(search.finished).toBe(true);
  });

  it('turns a piece across when only that fits', () => {
    const problem = { width: 500, pieces: copies(2, triangle(500, 2000), [0, 90, 180, 270]) };
    expect(planned(problem).length).toBeLessThan(2005);
  });

  it('nests outlines of hundreds of points', () => {
    const wavy = Array.from({ length: 400 }, (_, k) => {
      const angle = (Math.PI * k) / 200;
      const radius = 245 + 5 * Math.cos(40 * angle);
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    });
    expect(planned({ width: 900, pieces: copies(6, wavy) }).length).toBeLessThan(2200);
  });

  it('lays bounds when cuts must be straight', () => {
    const problem = { width: 900, straightCuts: true, pieces: copies(2, triangle(2000, 900)) };
    expect(planned(problem).length).toBe(4000);
  });

  it('does as well as laying bounds on a problem of mostly rectangles', () => {
    const pieces = [
      ...[304.8, 609.6, 457.2, 152.4].flatMap((across, k) => copies(4, rectangle(500 + 111 * k, across))),
      ...copies(1, triangle(200, 100)),
    ];
    const problem = { width: 914.4, pieces };
    expect(planned(problem, 1500).length).toBeLessThanOrEqual(
      run(runToEnd(searchRectangles(problem, 1)), 50).length,
    );
  });

  it('has nothing to do for no pieces', () => {
    const search = startSearch({ width: 900, pieces: [] }, 1);
    expect([search.best, search.finished]).toEqual([{ placements: [], length: 0 }, true]);
  });
});

describe('tooWide', () => {
  const problem = {
    width: 920,
    margin: 10,
    pieces: [
      ...copies(1, rectangle(500, 900 + 1e-7)),
      ...copies(1, rectangle(500, 901)),
      ...copies(1, rectangle(500, 901), [0, 90]),
    ],
  };

  it('lists the pieces that fit in no allowed rotation', () => {
    expect(tooWide(problem)).toEqual([1]);
  });

  it('stops a search from starting', () => {
    expect(() => startSearch(problem, 1)).toThrow('Piece 1 is wider than the cloth.');
  });
});
