import { areaInside, cutSize, gap, gapToLine } from '../../test/patternOracle';
import { cornerPatches } from './patches';

// prettier-ignore
const SQUARE = { name: 'Tack', arriving: [[100, 5000], [100, 200]], leaving: [[100, 200], [3000, 200]] };

test('three layers at a square corner are quarter circles of 1, ¾ and ½ of the reach', () => {
  const pieces = cornerPatches(SQUARE, 400, 3);
  expect(pieces.map((piece) => piece.code)).toEqual(['Tack 1', 'Tack 2', 'Tack 3']);
  [400, 300, 200].forEach((reach, layer) => {
    const { pattern, place } = pieces[layer];
    expect(areaInside(pattern.cutLine) / ((Math.PI * reach ** 2) / 4)).toBeCloseTo(1, 2);
    expect(cutSize(pattern)[0]).toBeCloseTo(reach, 6);
    expect(cutSize(pattern)[1]).toBeCloseTo(reach * Math.SQRT2, 6);
    expect(place.filter(([x, y]) => x < 100 - 1e-6 || y < 200 - 1e-6)).toEqual([]);
  });
});

test('a patch on a straight edge is a half circle on its inner side', () => {
  // prettier-ignore
  const reef = { name: 'Reef', arriving: [[0, 0], [1000, 0]], leaving: [[1000, 0], [2000, 0]] };
  const [{ pattern, place }] = cornerPatches(reef, 300, 1);
  expect(cutSize(pattern).map(Math.round)).toEqual([300, 600]);
  expect(Math.max(...place.map((p) => p[1]))).toBeCloseTo(300, 6);
});

test('a patch follows a hollow edge', () => {
  const leaving = Array.from({ length: 41 }, (_, i) => [100 + 50 * i, 200 + (i * (40 - i)) / 2]);
  const [{ place }] = cornerPatches({ ...SQUARE, leaving }, 600, 1);
  const onEdge = place.filter((p) => gapToLine(leaving, p) < 1e-6);
  expect(onEdge.length).toBeGreaterThan(10);
  expect(Math.max(...onEdge.map((p) => gap(p, [100, 200])))).toBeCloseTo(600, 6);
});

test('there is no patch that reaches past the end of an edge', () => {
  expect(cornerPatches(SQUARE, 2901, 2)).toBeNull();
});
