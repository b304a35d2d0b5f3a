import { areaOf, boundsOf, rectangle, type Outline } from '.';
import { partsInside } from './clip';
import { containsAll } from './containment';
import { loopsAtCrossing } from './crossings';
import { offsetOutline } from './offset';
import { simplify } from './simplify';
import { between } from './stretch';

const points = (text): Outline => text.split(' ').map((pair) => pair.split(',').map(Number));

/** A square of 300 with a slot 100 wide and 200 deep, which opens towards the far end of the roll. */
const FORK = points('0,0 300,0 300,100 100,100 100,200 300,200 300,300 0,300');

describe('simplifying', () => {
  test.each([
    ['a repeated first point', '0,0 90,0 90,50 0,50 0,0'],
    ['repeated corners', '0,0 0,0 90,0 90,50 90,50 0,50'],
    ['a start in the middle of an edge', '40,0 90,0 90,50 0,50 0,0'],
    ['a last point in the middle of an edge', '0,0 90,0 90,50 0,50 0,20'],
    ['a ripple within the tolerance', '0,0 30,0.01 60,-0.01 90,0 90,50 0,50'],
  ])('drops %s', (_, outline) => {
    expect(simplify(points(outline), 0.02)).toEqual(rectangle(90, 50));
  });

  test('keeps every tooth of a very long saw, without running out of stack', () => {
    const saw = Array.from({ length: 16_000 }, (_, step) => [
      step / 5,
      (step % 2 ? 1 : -1) * (1 + step / 50),
    ]);
    expect(simplify([...saw, [4000, 0], [4000, 900], [0, 900]], 0.02)).toHaveLength(16_003);
  });

  test('keeps a finely drawn curve within the tolerance', () => {
    const at = (angle) => [1000 * Math.cos(angle), 1000 * Math.sin(angle)];
    const circle = simplify(
      Array.from({ length: 5000 }, (_, step) => at((step * Math.PI) / 2500)),
      0.02,
    );
    expect(circle.length).toBeLessThan(1000);
    circle.forEach(([x, y], index) => {
      const [u, v] = circle.at(index - 1);
      expect(1000 - Math.hypot((x + u) / 2, (y + v) / 2)).toBeLessThanOrEqual(0.02);
    });
  });
});

test.each([
  ['50,150', 0, true],
  ['300,100', 0, true],
  ['50,150 200,150', 0, false],
  ['200,100.4', 0.5, true],
  ['200,100.6', 0.5, false],
])('containment of %s with a margin of %d is %s', (tried, margin, expected) => {
  expect(containsAll(FORK, points(tried), margin)).toBe(expected);
});

test('an offset moves every edge, whichever way the outline runs', () => {
  for (const outline of [FORK, [...FORK].reverse()]) {
    const grown = offsetOutline(outline, 12.7);
    expect(boundsOf(grown)).toEqual({ minX: -12.7, minY: -12.7, maxX: 312.7, maxY: 312.7 });
    expect(areaOf(grown)).toBeCloseTo(325.4 ** 2 - 200 * 74.6);
  }
  expect(offsetOutline(rectangle(90, 50), -30)).toEqual([]);
});

test('clipping a hollow outline leaves each of its parts', () => {
  expect(partsInside(FORK, points('150,0 250,0 250,300 150,300')).map(areaOf)).toEqual([10_000, 10_000]);
  expect(areaOf(between(FORK, 50, 250))).toBe(45_000);
});

test('a crossing gives the two loops that meet there', () => {
  expect(loopsAtCrossing(FORK)).toBeUndefined();
  expect(loopsAtCrossing(points('0,0 100,100 100,0 0,100')).map(areaOf)).toEqual([2500, 2500]);
});
