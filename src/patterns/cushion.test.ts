import * as fc from 'fast-check';
import { areaInside, cutSize, finishedLine, onCloth } from '../../test/patternOracle';
import { lengthOf, mm } from '../domain/lengths';
import { makeCushion } from './cushion';

const inches = (amount) => lengthOf(amount, 'in');
const SEAT = {
  length: inches(45),
  width: inches(20),
  thickness: inches(4),
  count: 1,
  seamAllowance: inches(0.5),
};
const CANVAS = onCloth(inches(46), 'imperial');
const sizes = ({ pieces }) =>
  pieces.map(({ code, pattern }) => [code, ...cutSize(pattern).map((side) => mm(side) / inches(1))]);

test('a box cushion is two plates, boxing round three sides, and two zip pieces of half its thickness', () => {
  expect(sizes(makeCushion(SEAT, CANVAS))).toEqual([
    ['Top 1', 46, 21],
    ['Bottom 1', 46, 21],
    ['Boxing 1', 86, 5],
    ['Top zip 1', 46, 3],
    ['Bottom zip 1', 46, 3],
  ]);
});

test('a 45 in plate with ½ in allowances fits across 46 in cloth', () => {
  expect(sizes(makeCushion({ ...SEAT, platesAcross: true }, CANVAS))[0]).toEqual(['Top 1', 21, 46]);
});

test.each([
  [
    { length: inches(30), width: inches(45.5) },
    'width',
    'Top 1 is cut 46 1/2 in wide, and its cloth is 46 in wide. Turn the plates, or choose a wider roll.',
  ],
  [
    { length: inches(80), width: inches(50) },
    'width',
    'Top 1 is cut 51 in wide, and its cloth is 46 in wide. Choose a wider roll.',
  ],
  [{ thickness: inches(50) }, 'thickness', 'Boxing 1 is cut 51 in wide, and its cloth is 46 in wide.'],
  [{ thickness: 0 }, 'thickness', 'Thickness: must be greater than 0.'],
  [{ count: 1.5 }, 'count', 'Count: must be a whole number from 1 to 50.'],
])('%j is refused, naming the %s', (change, field, message) => {
  const made = makeCushion({ ...SEAT, ...change }, CANVAS);
  expect([made.message, made.fields[0]]).toEqual([message, field]);
});

test('the pieces cover each cushion exactly, under codes of their own', () => {
  const size = fc.integer({ min: 20, max: 1300 });
  const holds = (l, w, t, count) => {
    const inputs = { length: mm(l), width: mm(w), thickness: mm(t), count, seamAllowance: mm(12) };
    const { pieces } = makeCushion(inputs, onCloth(mm(1400)));
    const area = pieces.reduce((sum, piece) => sum + areaInside(finishedLine(piece.pattern)), 0);
    expect(area).toBeCloseTo(2 * count * (l * w + l * t + w * t), 3);
    expect(new Set(pieces.map((piece) => piece.code)).size).toBe(5 * count);
  };
  return fc.assert(fc.property(size, size, size, fc.integer({ min: 1, max: 6 }), holds), {
    seed: 1,
    numRuns: 30,
  });
});
