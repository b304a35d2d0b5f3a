import * as fc from 'fast-check';

import { boundsOf, placeOutline, rectangle } from '../../geometry';
import { layoutFault } from '../check';
import { runToEnd } from '../work';
import { searchRectangles } from '.';

const started = (problem, seed) => runToEnd(searchRectangles(problem, seed));

const panels = (count, across, along, rotations = [0, 180]) =>
  Array.from({ length: count }, () => ({ outline: rectangle(along, across), rotations }));

function searched(problem, steps, seed = 1) {
  const search = started(problem, seed);
  for (let step = 0; step < steps && !search.finished; step++) search.step();
  return search;
}

const boundsIn = (problem, layout) =>
  problem.pieces.map(({ outline }, i) => boundsOf(placeOutline(outline, layout.placements[i])));

/** Whether cuts right across part all the pieces, each cut as wide as the gap. */
function cutsStraight(bounds, gap = 0) {
  if (bounds.length < 2) return true;
  for (const [min, max] of [
    ['minX', 'maxX'],
    ['minY', 'maxY'],
  ]) {
    for (const { [max]: cut } of bounds) {
      const before = bounds.filter((other) => other[max] <= cut + 1e-6);
      const after = bounds.filter((other) => other[min] >= cut + gap - 1e-6);
      if (after.length > 0 && before.length + after.length === bounds.length) {
        return cutsStraight(before, gap) && cutsStraight(after, gap);
      }
    }
  }
  return false;
}

/** Five pieces that fill 300 × 300 only as a pinwheel, which no straight cut can start. */
const PINWHEEL = {
  width: 300,
  pieces: [
    [200, 90],
    [100, 210],
    [190, 90],
    [110, 210],
    [90, 120],
  ].flatMap(([across, along]) => panels(1, across, along)),
};

/** Sizes in a few units, so that there are ties, fractions and numbers with no common measure. */
const problems = fc
  .record({
    unit: fc.constantFrom(10, 25.4, 100 / 3, Math.PI),
    gap: fc.constantFrom(0, 0, 5, 3.175),
    margin: fc.constantFrom(0, 12.7),
    straightCuts: fc.boolean(),
    kinds: fc.array(
      fc.record({
        count: fc.integer({ min: 1, max: 4 }),
        across: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.double({ min: 0.5, max: 30, noNaN: true })),
        along: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 60 })),
        rotations: fc.constantFrom([0], [180], [0, 180], [0, 90], [270, 180], [0, 90, 180, 270]),
        x: fc.integer({ min: -500, max: 500 }),
        y: fc.integer({ min: -500, max: 500 }),
      }),
      { minLength: 1, maxLength: 16, size: 'max' },
    ),
  })
  .map(({ unit, kinds, ...options }) => ({
    ...options,
    width: 30 * unit + 2 * options.margin,
    pieces: kinds.flatMap(({ count, across, along, rotations, x, y }) =>
      Array(count).fill({
        outline: placeOutline(rectangle(along * unit, across * unit), { rotation: 0, x, y }),
        rotations,
      }),
    ),
  }));

const SEEDED = { seed: 7, numRuns: 120 };

describe('any problem', () => {
  it('gets valid layouts that only get shorter', async () => {
    await fc.assert(
      fc.property(problems, fc.nat(), (problem, seed) => {
        const search = started(problem, seed);
        let shown;
        for (let step = 0; step < 12; step++, search.step()) {
          if (search.best === shown) continue;
          expect(search.best.length).toBeLessThan(shown?.length ?? Infinity);
          shown = search.best;
          expect(layoutFault(problem, shown)).toBeNull();
        }
      }),
      SEEDED,
    );
  });

  it('can be cut straight when that is asked for', async () => {
    await fc.assert(
      fc.property(problems, fc.nat(), (problem, seed) => {
        const { best } = searched({ ...problem, straightCuts: true }, 12, seed);
        expect(cutsStraight(boundsIn(problem, best), problem.gap)).toBe(true);
      }),
      SEEDED,
    );
  });

  it('repeats for a seed and a number of steps, even beside another search', async () => {
    await fc.assert(
      fc.property(problems, fc.nat(), (problem, seed) => {
        const [one, other] = [started(problem, seed), started(problem, seed + 1)];
        for (let step = 0; step < 5; step++) {
          one.step();
          other.step();
        }
        expect(one.best).toEqual(searched(problem, 5, seed).best);
      }),
      { ...SEEDED, numRuns: 25 },
    );
  });

  it('starts no longer than rows of like pieces', async () => {
    const kind = fc.tuple(
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 50, max: 1370 }),
      fc.integer({ min: 50, max: 3000 }),
    );
    await fc.assert(
      fc.property(fc.array(kind, { minLength: 1, maxLength: 5 }), fc.boolean(), (kinds, straightCuts) => {
        const rows = kinds.reduce(
          (sum, [count, across, along]) => sum + Math.ceil(count / Math.floor(1370 / across)) * along,
          0,
        );
        const pieces = kinds.flatMap(([count, across, along]) => panels(count, across, along));
        expect(started({ width: 1370, pieces, straightCuts }, 1).best.length).toBeLessThanOrEqual(rows);
      }),
      SEEDED,
    );
  });
});

describe('fits', () => {
  it.each([
    ['inches', 1524, 304.8, 5],
    ['thirds', 2000, 2000 / 3, 3],
    ['sevenths', 1000, 1000 / 7, 7],
  ])('takes an exact fit in %s', (_, width, across, count) => {
    expect(searched({ width, pieces: panels(count, across, 900) }, 0).best.length).toBe(900);
  });

  it('refuses a fit that misses by a hair', () => {
    expect(searched({ width: 1523.9999, pieces: panels(5, 304.8, 900) }, 5).best.length).toBe(1800);
  });

  it('keeps the gap between pieces only, and the margin along the selvedges only', () => {
    const problem = { width: 1050, gap: 10, margin: 20, pieces: panels(4, 500, 700) };
    expect(searched(problem, 0).best.length).toBe(1410);
    expect(searched({ ...problem, width: 1049 }, 0).best.length).toBe(2830);
  });

  it('turns a piece only if it may', () => {
    expect(searched({ width: 1000, pieces: panels(1, 200, 1000) }, 0).best.length).toBe(1000);
    expect(searched({ width: 1000, pieces: panels(1, 200, 1000, [0, 90]) }, 0).best.length).toBe(200);
  });

  it('turns a piece that only fits turned', () => {
    const { best } = searched({ width: 1000, pieces: panels(1, 1200, 400, [0, 270]) }, 0);
    expect(best).toMatchObject({ length: 1200, placements: [{ rotation: 270 }] });
  });
});

describe('the search', () => {
  it('has nothing to do for no pieces', () => {
    expect(searched({ width: 1000, pieces: [] }, 0)).toMatchObject({
      finished: true,
      best: { length: 0, placements: [] },
    });
  });

  it.each([250, 300, 700])('finishes twelve like panels %d wide at once', (across) => {
    expect(searched({ width: 1370, pieces: panels(12, across, 2000) }, 0).finished).toBe(true);
  });

  it('finds a pinwheel, unless cuts must be straight', () => {
    const free = searched(PINWHEEL, 20);
    expect(free).toMatchObject({ finished: true, best: { length: 300 } });
    expect(cutsStraight(boundsIn(PINWHEEL, free.best))).toBe(false);
    expect(searched({ ...PINWHEEL, straightCuts: true }, 20).best.length).toBeGreaterThan(300);
  });

  it.each([false, true])('puts a sheet cut in 16 back together (straight cuts: %s)', (straightCuts) => {
    let sizes = [[1370, 2000]];
    for (let round = 0; round < 4; round++) {
      sizes = sizes.flatMap(([across, along], i) => {
        const part = Math.round((round % 2 ? across : along) * (0.23 + 0.07 * i));
        return round % 2
          ? [
              [part, along],
              [across - part, along],
            ]
          : [
              [across, part],
              [across, along - part],
            ];
      });
    }
    const pieces = sizes.flatMap(([across, along]) => panels(1, across, along));
    expect(searched({ width: 1370, pieces, straightCuts }, 300)).toMatchObject({
      finished: true,
      best: { length: 2000 },
    });
  });

  it.each([false, true])('lays 2,000 pieces with little waste (straight cuts: %s)', (straightCuts) => {
    const sizes = Array.from({ length: 2000 }, (_, i) => [60 + ((i * 37) % 641), 200 + ((i * 101) % 1801)]);
    const problem = {
      width: 1524,
      straightCuts,
      pieces: sizes.flatMap(([across, along]) => panels(1, across, along)),
    };
    const { best } = searched(problem, 100);
    expect(layoutFault(problem, best)).toBeNull();
    expect(
      sizes.reduce((sum, [across, along]) => sum + across * along, 0) / (1524 * best.length),
    ).toBeGreaterThan(0.95);
  });
});
