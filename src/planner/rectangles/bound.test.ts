import * as fc from 'fast-check';

import { lowerBoundOf } from './bound';

const stripOf = (width, sizes) => ({
  width,
  boxes: sizes.map(([across, height, turnable = false], id) => ({ id, width: across, height, turnable })),
});

it('counts the area, the tallest box and boxes that cannot share a row', () => {
  expect(
    lowerBoundOf(
      stripOf(10, [
        [5, 4],
        [5, 4],
        [1, 1],
      ]),
    ),
  ).toBe(5);
  expect(
    lowerBoundOf(
      stripOf(10, [
        [1, 30],
        [2, 3],
      ]),
    ),
  ).toBe(30);
  expect(
    lowerBoundOf(
      stripOf(10, [
        [6, 4],
        [6, 5],
        [1, 1],
      ]),
    ),
  ).toBe(9);
  expect(lowerBoundOf(stripOf(10, Array(6).fill([4, 5])))).toBe(15);
});

it('allows for a box on its side', () => {
  expect(lowerBoundOf(stripOf(10, [[2, 10, true]]))).toBe(2);
});

it('is exactly the height of full rows', async () => {
  const row = fc.record({
    cuts: fc.uniqueArray(fc.integer({ min: 1, max: 59 }), { maxLength: 6 }),
    height: fc.integer({ min: 1, max: 40 }),
  });
  await fc.assert(
    fc.property(fc.array(row), (rows) => {
      const sizes = rows.flatMap(({ cuts, height }) =>
        [...cuts, 60].sort((a, b) => a - b).map((cut, i, all) => [cut - (all[i - 1] ?? 0), height]),
      );
      expect(lowerBoundOf(stripOf(60, sizes))).toBe(rows.reduce((sum, { height }) => sum + height, 0));
    }),
    { seed: 7 },
  );
});
