import * as fc from 'fast-check';
import { sum } from 'es-toolkit';
import { inches, yards } from '../../test/lengths';
import { areaWithAllowance, describeTooWide, fitsAcross, reefHeight, rollYield } from './calculators';
import { formatArea, mm } from './lengths';
import { layRows, lengthOfRows } from './rows';
import { apportion } from './shares';
import { reefPercentProblem, sizeProblems } from './validation';

const SEEDED = { seed: 1, numRuns: 500 };
const sizeIn =
  (unit) =>
  (width, length, seamAllowance = 0) => ({
    width: unit(width),
    length: unit(length),
    seamAllowance: unit(seamAllowance),
  });
const [size, inchSize] = [sizeIn(mm), sizeIn(inches)];

test('area includes the allowance on every side', () => {
  expect(formatArea(areaWithAllowance(size(1000, 2000, 10)), 'metric')).toBe('2.06 m²');
  expect(formatArea(areaWithAllowance(inchSize(53, 119, 0.5)), 'imperial')).toBe('45.00 ft²');
});

test('a reef is 1 to 50% of the luff', () => {
  expect(reefHeight(mm(9000), 15)).toBe(mm(1350));
  expect([0.9, 1, 50, 50.1, NaN].map((percent) => !reefPercentProblem(percent))).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});

test('sizes keep to their limits, to the nearest millimetre', () => {
  expect(sizeProblems(size(10_000.4, 60_000, 100.4), 'metric')).toEqual({});
  expect(sizeProblems(size(10_000.5, 0, 101), 'metric')).toEqual({
    width: 'Cannot be more than 10,000 mm',
    length: 'Must be greater than 0',
    seamAllowance: 'Must be between 0 and 100 mm',
  });
  expect(sizeProblems(size(0.4, 1), 'metric')).toEqual({ width: 'Must be at least 1 mm' });
});

describe('yield', () => {
  test.each([
    ['700 × 2,000 mm from 1,500 mm × 10 m', size(700, 2000), mm(1500), mm(10_000), 10, 0],
    ['12 in squares from 60 in × 10 yd', inchSize(12, 12), inches(60), yards(10), 150, 0],
    [
      '6 in squares and ¼ in from 54 in × 50 yd',
      inchSize(6, 6, 0.25),
      inches(54),
      yards(50),
      2208,
      inches(6),
    ],
    [
      '12 in squares and ½ in from 54 in × 10 yd',
      inchSize(12, 12, 0.5),
      inches(54),
      yards(10),
      108,
      yards(0.25),
    ],
    ['a panel wider than the roll', size(1001, 100), mm(1000), mm(5000), 0, mm(5000)],
  ])('of %s', (_, panel, width, remaining, count, leftover) => {
    expect(rollYield(panel, width, remaining)).toMatchObject({ count, leftover });
  });

  test('agrees with the rows that the ledger books', () => {
    const length = (max) => fc.integer({ min: 200, max });
    const holds = (width, along, allowance, remaining) => {
      const panel = size(width, along, allowance);
      const { count, leftover } = rollYield(panel, mm(1700), mm(remaining));
      return lengthOfRows(layRows(Array(count).fill(panel), mm(1700))) === mm(remaining) - leftover;
    };
    return fc.assert(fc.property(length(1500), length(3000), fc.nat(100), length(20_000), holds), SEEDED);
  });

  test('finds any exact fit in sixty-fourths, leaving nothing', () => {
    const count = fc.integer({ min: 1, max: 20 });
    const holds = (side, allowance, across, along) => {
      const panel = inchSize(side / 64, side / 64, allowance / 64);
      const [width, length] = [across, along].map((n) => inches((n * (side + 2 * allowance)) / 64));
      expect(rollYield(panel, width, length)).toMatchObject({ across, along, leftover: 0 });
    };
    return fc.assert(
      fc.property(fc.integer({ min: 256, max: 1600 }), fc.nat(128), count, count, holds),
      SEEDED,
    );
  });
});

test.each([
  ['45 in and ½ in on 46 in', inchSize(45, 1, 0.5), inches(46), true],
  ['53 9/16 in and ¼ in on 54 in', inchSize(53 + 9 / 16, 1, 0.25), inches(54), false],
  ['1,001 mm on 1,000', size(1001, 1), mm(1000), false],
])('whether %s fits', (_, panel, width, fits) => expect(fitsAcross(panel, width)).toBe(fits));

test('a panel that is too wide is told by its cut width, which never reads as fitting', () => {
  const told = (panel) =>
    describeTooWide([panel], () => 'P1', { label: 'Navy', width: inches(36) }, 'imperial');
  expect(told(inchSize(35.5, 1, 0.5))).toBe(
    'P1 is cut 36 1/2 in wide, allowance included, and Navy is 36 in wide.',
  );
  expect(told({ ...inchSize(35, 1), seamAllowance: mm(13) })).toContain('36 1/16 in wide');
});

test('shares are whole millimetres near their proportion, and add up exactly with the fraction in the last', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 6e8 }), { minLength: 1 });
  const holds = (total, given) => {
    const shares = apportion(total, given.map(BigInt));
    expect(sum(shares)).toBe(total);
    expect(shares.slice(0, -1).filter((share) => share % mm(1))).toEqual([]);
    shares.forEach((share, i) =>
      expect(Math.abs(share - (total * given[i]) / sum(given))).toBeLessThan(mm(2)),
    );
  };
  return fc.assert(fc.property(fc.integer({ min: 0, max: mm(500_000) }), weights, holds), SEEDED);
});
