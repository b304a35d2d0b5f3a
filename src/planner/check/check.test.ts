import * as fc from 'fast-check';

import { boundsOf, placeOutline, rectangle } from '../../geometry';
import { checkLayout, layoutFault } from './index';

const points = (...flat) => flat.flatMap((x, k) => (k % 2 ? [] : [[x, flat[k + 1]]]));
const TRIANGLE = points(0, 0, 400, 0, 0, 300);
const HOLLOW = points(0, 0, 500, 0, 500, 100, 100, 100, 100, 300, 500, 300, 500, 400, 0, 400);

/** Each piece is `[outline, x, y, rotation]`. */
function faultOf(laid, options = {}) {
  const placements = laid.map(([, x, y, rotation = 0]) => ({ x, y, rotation }));
  const pieces = laid.map(([outline]) => ({ outline, rotations: [0, 90, 180] }));
  const length = Math.max(...pieces.map((p, k) => boundsOf(placeOutline(p.outline, placements[k])).maxX));
  return layoutFault({ width: 1000, pieces, ...options }, { placements, length });
}
const pair = (a, b, options) => faultOf([a, b], options);

it('lets pieces touch along a slanted edge, but not overlap', () => {
  expect(pair([TRIANGLE, 0, 0], [TRIANGLE, 400, 300, 180])).toBeNull();
  expect(pair([TRIANGLE, 1, 0], [TRIANGLE, 400.99, 300, 180])).toBe('pieces 1 and 0 overlap');
});

it('sees a piece on top of its twin, or wholly inside another', () => {
  expect(pair([TRIANGLE, 0, 0], [TRIANGLE, 0, 0])).toMatch('overlap');
  expect(pair([TRIANGLE, 0, 0], [rectangle(1, 0.1), 50, 50])).toMatch('overlap');
});

it('lets a piece fill a hollow', () => {
  expect(pair([HOLLOW, 0, 0], [rectangle(400, 200), 100, 100])).toBeNull();
  expect(pair([HOLLOW, 0, 0], [rectangle(400, 200), 100, 100.01])).toMatch('overlap');
});

it('measures the gap square to the edges', () => {
  expect(pair([TRIANGLE, 0, 0], [TRIANGLE, 450, 300, 180], { gap: 30 })).toBeNull();
  expect(pair([TRIANGLE, 0, 0], [TRIANGLE, 450, 300, 180], { gap: 30.01 })).toMatch('nearer than the gap');
});

it('keeps pieces on the cloth and out of the margins', () => {
  expect(faultOf([[TRIANGLE, 0, 690]], { margin: 10 })).toBeNull();
  for (const [x, y] of points(-0.1, 10, 0, 9.9, 0, 690.1)) {
    expect(faultOf([[TRIANGLE, x, y]], { margin: 10 })).toBe('piece 0 is off the cloth');
  }
});

it('keeps pieces off a flaw, and a gap from it, by their true outlines', () => {
  const beside = (flaw, gap = 0) => faultOf([[TRIANGLE, 0, 0]], { flaws: [flaw, flaw], gap });
  expect(beside({ x: 200, y: 150, l: 900, w: 100 })).toBeNull();
  expect(beside({ x: 199.9, y: 150, l: 900, w: 100 })).toBe('piece 0 and flaw 0 overlap');
  expect(beside({ x: 50, y: 50, l: 1, w: 1 })).toMatch('overlap');
  expect(beside({ x: -50, y: -50, l: 900, w: 2000 })).toMatch('overlap');
  expect(beside({ x: 250, y: 150, l: 100, w: 100 }, 30)).toBeNull();
  expect(beside({ x: 250, y: 150, l: 100, w: 100 }, 30.01)).toMatch('nearer than the gap');
});

it('refuses a forbidden turn, a missing piece, no position and a wrong length', () => {
  const problem = { width: 1000, pieces: [{ outline: TRIANGLE, rotations: [0] }] };
  const laid = (x, rotation, length) => ({ placements: [{ x, y: 300, rotation }], length });
  expect(checkLayout(problem, laid(0, 0, 400))).toBe(true);
  expect(checkLayout(problem, laid(400, 180, 400))).toBe(false);
  expect(checkLayout(problem, { placements: [], length: 0 })).toBe(false);
  expect(checkLayout(problem, laid(NaN, 0, 400))).toBe(false);
  expect(checkLayout(problem, laid(0, 0, 399))).toBe(false);
});

it('agrees with a search for a separating line, on any two triangles', async () => {
  const side = (a, b, p) => (b[0] - a[0]) * (p[1] - a[1]) - (b[1] - a[1]) * (p[0] - a[0]);
  const separates = (t, other) =>
    t.some((a, k) => other.every((p) => side(a, t[(k + 1) % 3], p) * side(...t) <= 0));
  const point = fc.tuple(fc.nat(8), fc.nat(8));
  const anyTriangle = fc.tuple(point, point, point).filter((t) => side(...t) !== 0);
  const agrees = fc.property(anyTriangle, anyTriangle, (a, b) => {
    expect(pair([a, 0.1, 0.7], [b, 0.1, 0.7]) === null).toBe(separates(a, b) || separates(b, a));
  });
  await fc.assert(agrees, { seed: 1, numRuns: 1000 });
});
