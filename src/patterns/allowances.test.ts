import * as fc from 'fast-check';
import {
  crossesItself,
  cutSize,
  finishedLine,
  gap,
  gapToLine,
  gapToRing,
  isInside,
  middleOf,
} from '../../test/patternOracle';
import { lengthOf, mm } from '../domain/lengths';
import { withAllowances } from './allowances';

/** Each edge bulges to its right by `bulges` of its length, in 24 short sides. */
const edgesOf = (corners, allowances, bulges = []) =>
  corners.map(([ax, ay], i) => {
    const [bx, by] = corners[(i + 1) % corners.length];
    const count = bulges[i] ? 24 : 1;
    const points = Array.from({ length: count + 1 }, (_, step) => {
      const t = step / count;
      const out = 4 * t * (1 - t) * (bulges[i] ?? 0);
      return [ax + t * (bx - ax) + out * (by - ay), ay + t * (by - ay) - out * (bx - ax)];
    });
    return { name: `Edge ${i}`, finish: 'seam', allowanceMm: allowances[i], points };
  });

// prettier-ignore
const box = (along, across) => [[0, 0], [along, 0], [along, across], [0, across]];
// prettier-ignore
const DART = [[0, 0], [3000, 100], [0, 200]];

test('1,000 × 2,000 with a 40 mm hem on one end and 10 mm seams is cut 1,020 × 2,050', () => {
  const pattern = withAllowances(edgesOf(box(2000, 1000), [10, 40, 10, 10]), [
    { kind: 'notch', points: [[500, 0]] },
  ]);
  expect([...pattern.cutLine].sort()).toEqual(box(2050, 1020).sort());
  expect(pattern.edges[0].points[0]).toEqual([10, 10]);
  expect(pattern.marks[0].points).toEqual([[510, 10]]);
});

test.each([
  [45, [0.5, 0.5, 0.5, 0.5], 46],
  [45 + 1 / 64, [3 / 32, 3 / 32, 3 / 32, 3 / 32], 45 + 13 / 64],
  [45 + 1 / 64, [1 / 32, 1.5, 1.5, 1 / 32], 46 + 35 / 64],
])('a side of %f in with allowances of %j in is exactly %f in', (side, allowances, cut) => {
  const edges = edgesOf(
    box(side * 25.4, side * 25.4),
    allowances.map((each) => each * 25.4),
  );
  expect(cutSize(withAllowances(edges)).map(mm)).toEqual([lengthOf(cut, 'in'), lengthOf(cut, 'in')]);
});

test('with one allowance, a sharp point is squared off at length + 2a', () => {
  expect(cutSize(withAllowances(edgesOf(DART, [15, 15, 15])))).toEqual([3030, 230]);
});

test('where allowances differ, a sharp point is squared off at twice the larger', () => {
  expect(cutSize(withAllowances(edgesOf(DART, [15, 15, 40])))[0]).toBeCloseTo(40 + 3000 + 30, 6);
});

test('a hem that meets a seam in a straight line keeps its whole width up to there', () => {
  const corners = [[0, 0], [500, 0], ...box(1000, 400).slice(1)];
  const { cutLine } = withAllowances(edgesOf(corners, [40, 10, 10, 10, 10]));
  expect(cutLine).toContainEqual([510, 0]);
  expect(cutLine).toContainEqual([510, 30]);
});

test('a hem that meets a seam nearly in line is not shaved by the mitre', () => {
  const corners = [
    [0, 0],
    [500, 0],
    [1000, 50],
    [1000, 400],
    [0, 400],
  ];
  const { edges, cutLine } = withAllowances(edgesOf(corners, [40, 10, 10, 10, 10]));
  const [x, y] = edges[1].points[0];
  expect(cutLine).toContainEqual([x, y - 40]);
});

test.each([-0.03, 0.03])(
  'a hem curved by %f stops at the cut line of a seam that it meets bluntly',
  (bulge) => {
    // prettier-ignore
    const corners = [[0, 0], [1000, 0], [1300, 300], [0, 300]];
    const { edges, cutLine } = withAllowances(edgesOf(corners, [10, 100, 10, 100], [0, bulge]));
    expect(edges[0].points[0][1]).toBeCloseTo(10, 6);
    const hem = edges[1].points;
    const mitre = cutLine.filter((p) => p[1] < 1e-6).sort((a, b) => b[0] - a[0])[0];
    expect(gapToLine(hem, mitre)).toBeCloseTo(100, 1);
  },
);

test('any shape, either way round, has the allowances asked for and a cut line without loops', () => {
  const four = (each) => fc.tuple(each, each, each, each);
  const shapes = fc.record({
    size: fc.integer({ min: 2000, max: 9000 }),
    nudges: four(fc.tuple(fc.nat(25), fc.nat(25))),
    allowances: fc.oneof(
      four(fc.nat(150)),
      fc.nat(100).map((a) => [a, a, a, a]),
    ),
    bulges: four(fc.integer({ min: -8, max: 8 }).map((percent) => percent / 100)),
    clockwise: fc.boolean(),
  });
  const holds = ({ size, nudges, allowances, bulges, clockwise }) => {
    const corners = box(100, 100).map((p, i) => p.map((v, axis) => ((v + nudges[i][axis]) * size) / 100));
    const pattern = withAllowances(edgesOf(clockwise ? corners.reverse() : corners, allowances, bulges));
    const { cutLine, edges } = pattern;
    expect([0, 1].map((axis) => Math.min(...cutLine.map((p) => p[axis])))).toEqual([0, 0]);
    expect(crossesItself(cutLine)).toBe(false);
    for (const { points, allowanceMm } of edges) {
      expect(gapToRing(cutLine, middleOf(points))).toBeCloseTo(allowanceMm, 1);
      if (allowanceMm) expect(isInside(cutLine, middleOf(points))).toBe(true);
    }
    const [least, most] = [Math.min(...allowances), Math.max(...allowances)];
    const finished = finishedLine(pattern);
    expect(Math.min(...finished.map((p) => gapToRing(cutLine, p)))).toBeGreaterThan(least - 0.1);
    const corner = (p) => Math.min(...edges.map(({ points }) => gap(points[0], p)));
    const strays = cutLine.filter((p) => gapToRing(finished, p) > most + 0.1 && corner(p) > 2.4 * most);
    if (least < most) expect(strays).toEqual([]);
  };
  return fc.assert(fc.property(shapes, holds), { seed: 1, numRuns: 40 });
});
