import * as fc from 'fast-check';
import { cutSize, onCloth } from '../../test/patternOracle';
import { lengthOf, mm } from '../domain/lengths';
import { makeStrip } from './strip';

const inches = (amount) => lengthOf(amount, 'in');
const BINDING = { width: inches(2), length: inches(400), longestPiece: inches(81), seam: inches(0.5) };
const CANVAS = onCloth(inches(60), 'imperial');
const sizes = (inputs) => makeStrip(inputs, CANVAS).pieces.map(({ pattern }) => cutSize(pattern).map(mm));

test('a 400 in binding is five pieces of 80.4 in, since each of four joins overlaps by ½ in', () => {
  expect(sizes(BINDING)).toEqual(Array(5).fill([inches(80.4), inches(2)]));
});

test('a strip that is not to be joined, or need not be, is one piece', () => {
  for (const longestPiece of [null, inches(400)])
    expect(sizes({ ...BINDING, longestPiece })).toEqual([[inches(400), inches(2)]]);
});

test.each([
  [{ width: inches(61) }, 'width', /61 in wide, and its cloth is 60 in/],
  [{ longestPiece: inches(1) }, 'longestPiece', /twice the overlap/],
  [{ longestPiece: inches(3) }, 'longestPiece', /more than 100 pieces/],
  [{ length: inches(4000), longestPiece: null }, 'longestPiece', /Join it from shorter pieces/],
  [{ length: 0 }, 'length', /Total length: must be greater than 0/],
])('%j is refused, naming the %s', (change, field, message) => {
  const made = makeStrip({ ...BINDING, ...change }, CANVAS);
  expect([made.message, made.fields[0]]).toEqual([expect.stringMatching(message), field]);
});

test('the fewest pieces that are short enough join to the length asked for', () => {
  const holds = (length, longest, seam) => {
    const cuts = sizes({ width: mm(50), length: mm(length), longestPiece: mm(longest), seam: mm(seam) }).map(
      ([along]) => along / 1e6,
    );
    const joins = cuts.length - 1;
    expect(cuts.reduce((a, b) => a + b) - joins * seam).toBeCloseTo(length, 3);
    expect(Math.max(...cuts)).toBeLessThanOrEqual(longest);
    if (joins) expect(joins * longest - (joins - 1) * seam).toBeLessThan(length);
  };
  const lengths = [fc.integer({ min: 1, max: 20_000 }), fc.integer({ min: 500, max: 5000 }), fc.nat(100)];
  return fc.assert(fc.property(...lengths, holds), { seed: 1, numRuns: 60 });
});
