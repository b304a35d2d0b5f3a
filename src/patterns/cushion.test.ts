import * as fc from 'fast-check';
import { areaInside, cutSize, faultsOfCloths, finishedLine, onCloth } from '../../test/patternOracle';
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

test('a plate wider than the roll is made of cloths, each with the seam allowance on every side', () => {
  const made = makeCushion({ ...SEAT, length: inches(80), width: inches(50) }, CANVAS);
  expect(sizes(made).slice(0, 5)).toEqual([
    ['Top 1-1', 81, 26],
    ['Top 1-2', 81, 26],
    ['Bottom 1-1', 81, 26],
    ['Bottom 1-2', 81, 26],
    ['Boxing 1', 181, 5],
  ]);
  expect(faultsOfCloths(made.pieces.slice(0, 2), 46 * 25.4)).toEqual([]);
  expect(made.notices).toEqual(['Each plate is seamed from 2 cloths.']);
});

test('a plate that is a hair too wide says that it would fit whole if it were turned', () => {
  const made = makeCushion({ ...SEAT, length: inches(30), width: inches(45 + 1 / 16) }, CANVAS);
  expect(sizes(made)[0]).toEqual(['Top 1-1', 31, 23 + 17 / 32]);
  expect(made.notices[0]).toMatch(/Turn the plates/);
});

test('a piece that is exactly as wide as a narrow roll fits it', () => {
  for (let eighths = 9; eighths < 40; eighths++) {
    const side = inches(eighths / 8);
    const made = makeCushion({ ...SEAT, width: side, thickness: side }, onCloth(side + inches(1)));
    expect(made.pieces).toHaveLength(5);
  }
});

test('cloth that is too narrow to seam is refused', () => {
  expect(makeCushion(SEAT, onCloth(inches(5), 'imperial')).message).toMatch(/^Cloth 5 in wide cannot make/);
});

test.each([
  [{ thickness: 0 }, 'thickness', 'Thickness: must be greater than 0.'],
  [{ count: 1.5 }, 'count', 'Count: must be a whole number from 1 to 50.'],
])('%j is refused, naming the %s', (change, field, message) => {
  const made = makeCushion({ ...SEAT, ...change }, CANVAS);
  expect([made.message, made.fields[0]]).toEqual([message, field]);
});

test('the pieces cover each cushion exactly, under codes of their own', () => {
  const size = fc.integer({ min: 20, max: 3000 });
  const holds = (l, w, t, count) => {
    const inputs = { length: mm(l), width: mm(w), thickness: mm(t), count, seamAllowance: mm(12) };
    const { pieces } = makeCushion(inputs, onCloth(mm(1400)));
    const area = pieces.reduce((sum, piece) => sum + areaInside(finishedLine(piece.pattern)), 0);
    expect(area).toBeCloseTo(2 * count * (l * w + l * t + w * t), 3);
    expect(new Set(pieces.map((piece) => piece.code)).size).toBe(pieces.length);
    expect(pieces.filter(({ pattern }) => cutSize(pattern)[1] > 1400.001)).toEqual([]);
  };
  return fc.assert(fc.property(size, size, size, fc.integer({ min: 1, max: 6 }), holds), {
    seed: 1,
    numRuns: 30,
  });
});
