import * as fc from 'fast-check';
import { sum } from 'es-toolkit';
import { areaWithAllowance, fitsAcross, reefHeight, rollYield } from './calculators';
import { formatArea, span, toWholeMm } from './lengths';
import { layRows, lengthOfRows } from './rows';
import { apportion } from './shares';
import { reefPercentProblem, sizeProblems } from './validation';

const SEEDED = { seed: 1, numRuns: 500 };
const size = (widthMm, lengthMm, seamAllowanceMm = 0) => ({ widthMm, lengthMm, seamAllowanceMm });
const inches = (amount) => toWholeMm(amount, 'in');

test('area includes the allowance on every side', () => {
  expect(formatArea(areaWithAllowance(size(1000, 2000, 10), 'metric'), 'metric')).toBe('2.06 m²');
  expect(
    formatArea(areaWithAllowance(size(inches(53), inches(119), inches(0.5)), 'imperial'), 'imperial'),
  ).toBe('45.00 ft²');
});

test('a reef is 1 to 50% of the luff', () => {
  expect(reefHeight(9000, 15)).toBe(1350);
  expect([0.9, 1, 50, 50.1, NaN].map((percent) => !reefPercentProblem(percent))).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});

test('sizes keep to their limits', () => {
  expect(sizeProblems(size(10_000, 60_000, 100), 'metric')).toEqual({});
  expect(sizeProblems(size(10_001, 0, 101), 'metric')).toEqual({
    widthMm: 'Cannot be more than 10,000 mm',
    lengthMm: 'Must be greater than 0',
    seamAllowanceMm: 'Must be between 0 and 100 mm',
  });
});

describe('yield', () => {
  test('is across × along', () => {
    expect(rollYield(size(700, 2000), 1500, span(10_000), 'metric')).toEqual({
      across: 2,
      along: 5,
      count: 10,
      leftoverMm: 0,
    });
  });

  test('is 150 squares of 12 in from 60 in × 10 yd, not 116', () => {
    expect(rollYield(size(305, 305), 1524, span(9144), 'imperial')).toMatchObject({
      count: 150,
      leftoverMm: 0,
    });
    expect(rollYield(size(305, 305), 1524, span(9144), 'metric').count).toBe(116);
  });

  test('is 0 for a panel wider than the roll, which leaves the whole length', () => {
    expect(rollYield(size(1001, 100), 1000, span(5000), 'metric')).toEqual({
      across: 0,
      along: 0,
      count: 0,
      leftoverMm: 5000,
    });
  });

  test('agrees with the rows that the ledger books', () => {
    const length = (max) => fc.integer({ min: 200, max });
    fc.assert(
      fc.property(
        length(1500),
        length(3000),
        fc.nat(100),
        length(20_000),
        (width, along, allowance, remaining) => {
          const panel = size(width, along, allowance);
          const { count, leftoverMm } = rollYield(panel, 1700, span(remaining), 'metric');
          return (
            lengthOfRows(layRows(Array(count).fill(panel), 1700, 'metric')).mm === remaining - leftoverMm
          );
        },
      ),
      SEEDED,
    );
  });
});

describe('what fits on paper fits', () => {
  test('45 in with ½ in allowance on a 46 in roll', () => {
    expect(fitsAcross(size(inches(45), 1, inches(0.5)), inches(46), 'imperial')).toBe(true);
    expect(fitsAcross(size(inches(45.0625), 1, inches(0.5)), inches(46), 'imperial')).toBe(false);
  });

  test('any exact fit in sixteenths, leaving nothing', () => {
    const count = fc.integer({ min: 1, max: 20 });
    fc.assert(
      fc.property(
        fc.integer({ min: 64, max: 400 }),
        fc.nat(32),
        count,
        count,
        (side, allowance, across, along) => {
          const panel = size(inches(side / 16), inches(side / 16), inches(allowance / 16));
          const [width, length] = [across, along].map((n) => inches((n * (side + 2 * allowance)) / 16));
          expect(rollYield(panel, width, span(length), 'imperial')).toMatchObject({
            across,
            along,
            leftoverMm: 0,
          });
        },
      ),
      SEEDED,
    );
  });
});

test('shares add up exactly, each within 1 of its proportion', () => {
  fc.assert(
    fc.property(
      fc.nat(500_000),
      fc.array(fc.integer({ min: 1, max: 6e8 }), { minLength: 1 }),
      (total, weights) => {
        const shares = apportion(total, weights);
        return (
          sum(shares) === total &&
          shares.every((share, i) => Math.abs(share - (total * weights[i]) / sum(weights)) <= 1)
        );
      },
    ),
    SEEDED,
  );
});
