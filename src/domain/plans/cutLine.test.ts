import * as fc from 'fast-check';
import { areaOf, boundsOf } from '../../geometry';
import { mm } from '../lengths';
import { outlineOf } from '../shape';
import { cutLineOf, patternOf } from './cutLine';

function distanceTo(polygon, [x, y]) {
  const toEdge = ([ax, ay], index) => {
    const [bx, by] = polygon.at(index - 1);
    const part = ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2 || 1);
    const along = Math.max(0, Math.min(1, part));
    return Math.hypot(ax + along * (bx - ax) - x, ay + along * (by - ay) - y);
  };
  return Math.min(...polygon.map(toEdge));
}

test('a cut line keeps the allowance all round, within (w + 2a) × (l + 2a)', () => {
  const size = fc.integer({ min: 20, max: 9000 });
  const panels = fc.tuple(size, size, fc.nat(100), fc.nat(100), fc.boolean());
  const holds = ([widthMm, lengthMm, a, percent, square]) => {
    const endWidthMm = Math.floor((widthMm * percent) / 100);
    const shape = endWidthMm
      ? { kind: 'taper', endWidth: mm(endWidthMm), square }
      : { kind: 'triangle', square };
    const panel = { width: mm(widthMm), length: mm(lengthMm), seamAllowance: mm(a), shape };
    const line = cutLineOf(panel);
    expect(boundsOf(line)).toEqual({ minX: 0, minY: 0, maxX: lengthMm + 2 * a, maxY: widthMm + 2 * a });
    for (const [x, y] of outlineOf(panel)) expect(distanceTo(line, [x + a, y + a])).toBeGreaterThan(a - 0.01);
  };
  return fc.assert(fc.property(panels, holds), { seed: 1, numRuns: 300 });
});

test('a triangle keeps its shape, rather than filling its bounds', () => {
  const panel = {
    width: mm(1000),
    length: mm(1000),
    seamAllowance: mm(10),
    shape: { kind: 'triangle', square: true },
  };
  expect(areaOf(cutLineOf(panel))).toBeCloseTo(534_528, -2);
});

test('the plain panel is a pattern with one edge, an allowance inside its cut line', () => {
  const panel = { width: mm(1000), length: mm(2000), seamAllowance: mm(10), shape: null };
  const { edges, marks, cutLine } = patternOf(panel);
  expect(cutLine.flat()).toEqual([0, 0, 2020, 0, 2020, 1020, 0, 1020]);
  expect(edges.map(({ allowanceMm, points }) => [allowanceMm, points.flat()])).toEqual([
    [10, [10, 10, 2010, 10, 2010, 1010, 10, 1010, 10, 10]],
  ]);
  expect(marks).toEqual([]);
});
