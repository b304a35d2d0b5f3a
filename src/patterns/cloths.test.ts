import * as fc from 'fast-check';
import { intoCloths } from './cloths';

const figureOf = (corners, allowanceMm = 40, marks = []) => ({
  edges: corners.map((point, i) => ({
    name: `edge ${i}`,
    finish: 'hem',
    allowanceMm,
    points: [point, corners[(i + 1) % corners.length]],
  })),
  marks,
});
const corners = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));
const box = (x, y) => corners(`0,0 ${x},0 ${x},${y} 0,${y}`);
const cut = (figure, more = {}) =>
  intoCloths(figure, { directionDegrees: 0, seamMm: 20, clothWidthMm: 1200, spacing: 'equal', ...more });

const extent = (points, axis) =>
  Math.max(...points.map((p) => p[axis])) - Math.min(...points.map((p) => p[axis]));
const sizes = (cloths, axis) => cloths.map(({ pattern }) => +extent(pattern.cutLine, axis).toFixed(3));
const finished = ({ pattern }) => pattern.edges.flatMap(({ points }) => points);
const area = (ring) =>
  Math.abs(ring.reduce((sum, p, i) => sum + p[0] * ring.at(i - 1)[1] - p[1] * ring.at(i - 1)[0], 0)) / 2;
const seamSides = (cloths) =>
  Map.groupBy(
    cloths.flatMap(({ pattern }) =>
      pattern.edges.filter(({ finish }) => finish === 'seam').map((edge) => ({ ...edge, pattern })),
    ),
    ({ name }) => name,
  );

describe('a 4,000 × 3,000 awning on 1,200 cloth', () => {
  const awning = figureOf(box(4000, 3000));

  test('is four equal cloths, cut 3,080 long and 4,140 wide in all', () => {
    const cloths = cut(awning, { directionDegrees: 90 });
    expect(sizes(cloths, 0)).toEqual([3080, 3080, 3080, 3080]);
    expect(sizes(cloths, 1)).toEqual([1035, 1035, 1035, 1035]);
    expect(cloths.map(({ place }) => Math.round(extent(place, 0)))).toEqual([985, 1015, 1015, 985]);
  });

  test('or two whole cloths, with the rest shared between the outer two', () => {
    expect(sizes(cut(awning, { directionDegrees: 90, spacing: 'whole' }), 1)).toEqual([870, 1200, 1200, 870]);
  });

  test.each([
    ['one side', [4000, 0], [1200, 1200, 1200, 540]],
    ['the other', [0, 0], [540, 1200, 1200, 1200]],
    ['a point within', [2500, 0], [370, 1200, 1200, 1190, 200]],
  ])('or whole cloths from %s', (_, from, widths) => {
    expect(sizes(cut(awning, { directionDegrees: 90, spacing: { from } }), 1)).toEqual(widths);
  });
});

test('a piece that fits exactly stays whole', () => {
  expect(sizes(cut(figureOf(box(2000, 1120))), 1)).toEqual([1200]);
});

test('cloth too narrow for 150 mm strips makes nothing', () => {
  expect(cut(figureOf(box(2000, 1000)), { clothWidthMm: 160 })).toBeUndefined();
});

test('the arms of a U are cloths of their own, and keep their marks', () => {
  const u = corners('0,0 3000,0 3000,2000 2000,2000 2000,500 1000,500 1000,2000 0,2000');
  const guide = { kind: 'guide', points: corners('2500,100 2500,1900') };
  const cloths = cut(figureOf(u, 40, [guide]));
  expect([...seamSides(cloths).keys()].sort()).toEqual(['Seam 1', 'Seam 2']);
  const marked = cloths.map(({ place, pattern }) => [
    Math.min(...place.map(([x]) => x)),
    pattern.marks.filter(({ kind }) => kind === 'guide').map(({ points }) => extent(points, 1)),
  ]);
  expect(marked).toEqual([
    [0, [900]],
    [2000, [900]],
    [0, []],
  ]);
});

test('a seam in line with the step of an L stops at the step', () => {
  const cloths = cut(figureOf(corners('0,0 3000,0 3000,1000 1000,1000 1000,2000 0,2000')));
  expect(
    seamSides(cloths)
      .get('Seam 1')
      .map(({ points }) => extent(points, 0)),
  ).toEqual([1000, 1000]);
  expect(cloths.map((cloth) => area(finished(cloth)))).toEqual([3e6, 1e6]);
});

test('any star-shaped outline: seams and notches match, cloths fit, and areas add up', () => {
  const star = fc
    .array(fc.integer({ min: 900, max: 3000 }), { minLength: 3, maxLength: 12 })
    .map((radii) =>
      radii.map((r, i) => [Math.cos, Math.sin].map((f) => r * f((2 * Math.PI * i) / radii.length))),
    );
  const cutting = fc.record({
    directionDegrees: fc.integer({ min: 0, max: 359 }),
    clothWidthMm: fc.integer({ min: 900, max: 3000 }),
    spacing: fc.constantFrom('equal', 'whole', { from: [0, 0] }),
  });
  const notchesOn = ({ points, pattern }) => {
    const [start, end] = points.map(([x]) => x).sort((a, b) => a - b);
    return pattern.marks
      .map((mark) => mark.points[0])
      .filter(([x, y]) => Math.abs(y - points[0][1]) < 0.01 && x > start && x < end)
      .map(([x]) => (x - start).toFixed(2));
  };
  const property = fc.property(star, fc.boolean(), cutting, (ring, reversed, more) => {
    const cloths = cut(figureOf(reversed ? [...ring].reverse() : ring), more);
    for (const cloth of cloths) {
      expect(extent(cloth.pattern.cutLine, 1)).toBeLessThan(more.clothWidthMm + 0.01);
      expect(extent(finished(cloth), 1)).toBeGreaterThan(149.99);
      expect(area(cloth.place)).toBeCloseTo(area(finished(cloth)), 0);
    }
    expect(cloths.reduce((sum, cloth) => sum + area(finished(cloth)), 0) / area(ring)).toBeCloseTo(1, 5);
    for (const sides of seamSides(cloths).values()) {
      expect(sides).toHaveLength(2);
      expect(extent(sides[0].points, 0)).toBeCloseTo(extent(sides[1].points, 0), 3);
      expect(notchesOn(sides[0])).not.toEqual([]);
      expect(notchesOn(sides[0])).toEqual(notchesOn(sides[1]));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
