import * as fc from 'fast-check';

import { rectangle } from '../geometry';
import { checkLayout, startSearch, tooWide } from './index';

/** The float nearest to the true length, which is what the app passes in. */
const inches = (count) => (count * 254) / 10;
const points = (...flat) => flat.flatMap((x, k) => (k % 2 ? [] : [[x, flat[k + 1]]]));
const triangle = (along, across) => points(0, 0, along, 0, 0, across);
/** A rectangle with one corner cut off. It goes to the shape search, but saves no cloth there. */
const clipped = (along, across) => points(0, 0, along, 0, along, across / 2, along - 1, across, 0, across);
const copies = (count, outline) => Array(count).fill({ outline, rotations: [0, 180] });

/** Searches until the layout is as short as `target` or the steps run out, and checks the layout. */
function lengthOf(problem, target = 0, steps = 100) {
  const search = startSearch(problem, 1);
  for (let step = 0; step < steps && !search.finished && search.best.length > target + 1e-6; step++) {
    search.step();
  }
  expect(checkLayout(problem, search.best)).toBe(true);
  return search.best.length;
}

describe.each([
  ['rectangles', rectangle, false],
  ['rectangles with straight cuts', rectangle, true],
  ['shapes', clipped, false],
])('%s in inches', (_, outline, straightCuts) => {
  it('lays 150 one-foot squares on 60 in cloth in exactly 10 yards', () => {
    const pieces = copies(150, outline(304.8, 304.8));
    expect(lengthOf({ width: 1524, straightCuts, pieces }, 9144)).toBe(9144);
  });

  it('lays a 46 in piece on 46 in cloth, however the width was multiplied out', () => {
    for (const [width, across] of points(1168.4, 1168.4, 46 * 25.4, 1168.4, 1168.4, 46 * 25.4)) {
      expect(lengthOf({ width, straightCuts, pieces: copies(3, outline(914.4, across)) }, 2743.2)).toBe(
        2743.2,
      );
    }
  });

  it('fills the width with sizes in 64ths, and with gaps and margins in 16ths', async () => {
    const row = fc.record({
      sizes: fc.array(fc.integer({ min: 65, max: 1500 }), { minLength: 2, maxLength: 6 }),
      along: fc.integer({ min: 640, max: 6400 }),
      rows: fc.integer({ min: 1, max: 3 }),
      gap: fc.constantFrom(0, 1 / 16, 5 / 16),
      margin: fc.constantFrom(0, 3 / 16, 9 / 16),
    });
    const fills = fc.property(row, ({ sizes, along, rows, gap, margin }) => {
      const problem = {
        width: inches(sizes.reduce((sum, size) => sum + size / 64 + gap, 2 * margin - gap)),
        gap: inches(gap),
        margin: inches(margin),
        straightCuts,
        pieces: sizes.flatMap((size) => copies(rows, outline(inches(along / 64), inches(size / 64)))),
      };
      const length = inches(rows * (along / 64 + gap) - gap);
      // Rectangles are counted in whole units, while shapes are slid together in floating point.
      const error = Math.abs(lengthOf(problem, length) - length);
      expect(error).toBeLessThanOrEqual(outline === rectangle ? 0 : 1e-9);
    });
    await fc.assert(fills, { seed: 1, numRuns: 40 });
  });

  it('gathers no error over 2,000 pieces and more than 500 m', () => {
    const [along, gap] = [50 + 1 / 64, 1 / 16];
    const problem = {
      width: inches(5 * (11 + 3 / 64) + 4 * gap + 2 * (3 / 16)),
      gap: inches(gap),
      margin: inches(3 / 16),
      straightCuts,
      pieces: copies(2000, outline(inches(along), inches(11 + 3 / 64))),
    };
    expect(lengthOf(problem, 0, 0)).toBe(inches(400 * along + 399 * gap));
  });

  it('refuses a piece that is 0.01 mm too wide', () => {
    const problem = { width: 1168.4, straightCuts, pieces: copies(1, outline(914.4, 1168.41)) };
    expect(tooWide(problem)).toEqual([0]);
    expect(checkLayout(problem, { placements: [{ rotation: 0, x: 0, y: 0 }], length: 914.4 })).toBe(false);
  });

  it('starts a second row when the first would be 0.01 mm too wide', () => {
    const pieces = [...copies(4, outline(914.4, 304.8)), ...copies(1, outline(914.4, 304.81))];
    expect(lengthOf({ width: 1524, straightCuts, pieces })).toBeGreaterThan(1800);
  });
});

describe('pairs of triangles side by side', () => {
  const ALONG = 914.4;
  const pairs = (widths) => widths.flatMap((across) => copies(2, triangle(ALONG, across)));

  it.each([
    ['whole inches', [12, 12, 12], 0],
    ['64ths', [11 + 1 / 64, 13 + 5 / 64, 11 + 58 / 64], 0],
    ['64ths, between margins in 16ths', [17 + 3 / 64, 18 + 37 / 64], 3 / 16],
  ])('fill a width in %s', (_, widths, margin) => {
    const problem = { width: inches(36), margin: inches(margin), pieces: pairs(widths.map(inches)) };
    expect(lengthOf(problem, ALONG, 1500)).toBeCloseTo(ALONG, 5);
  });

  it('fill a width with gaps in 16ths', () => {
    const [across, gap] = [inches(11 + 15 / 16), inches(1 / 16)];
    // The gap between two slanted edges lengthens a pair by 5 mm.
    const problem = { width: inches(36 - 1 / 16), gap, pieces: pairs([across, across, across]) };
    expect(lengthOf(problem, ALONG + 5.3, 1500)).toBeLessThan(ALONG + 5.3);
  });
});
