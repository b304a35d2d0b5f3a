import * as fc from 'fast-check';

import { rectangle } from '../geometry';
import { layAmong, startSearch, straightCutsOf } from './index';

/** Each piece is `[x, y, length, width]`. */
function cutsOf(width, laid) {
  const pieces = laid.map(([, , l, w]) => ({ outline: rectangle(l, w), rotations: [0] }));
  const placements = laid.map(([x, y]) => ({ x, y, rotation: 0 }));
  return straightCutsOf(
    { width, pieces },
    { placements, length: Math.max(...laid.map(([x, , l]) => x + l)) },
  );
}

const same = (a, b) => a.every((value, k) => value === b[k] || Math.abs(value - b[k]) < 1e-4);

/**
 * Follows the cuts with shears, on scraps of cloth held as `[x0, y0, x1, y1]`. Each cut must cross one whole scrap
 * and no piece, and leave loose just the pieces that it names. Returns the pieces in the order that they came loose.
 */
function playedOut(width, wanted, cuts) {
  let scraps = [[0, 0, Infinity, width]];
  const freed = [];
  for (const { direction, cloth, distance, from, to, frees } of cuts) {
    const axis = direction === 'across' ? 0 : 1;
    const scrap = scraps.find((s) => same(s, [cloth.minX, cloth.minY, cloth.maxX, cloth.maxY]));
    const at = scrap[axis] + distance;
    expect(at > scrap[axis] && at < scrap[axis + 2]).toBe(true);
    const before = scrap.map((side, k) => (k === axis + 2 ? at : side));
    const after = scrap.map((side, k) => (k === axis ? at : side));
    expect(same([...from, ...to], [after[0], after[1], before[2], before[3]])).toBe(true);
    expect(Number.isFinite(to[0])).toBe(true);
    const crosses = (p) => [0, 1].every((k) => to[k] > p[k] + 1e-4 && from[k] < p[k + 2] - 1e-4);
    expect(wanted.filter(crosses)).toEqual([]);
    scraps = [...scraps.filter((s) => s !== scrap), before, after];
    expect(frees).toEqual(
      [before, after].map((s) => wanted.findIndex((p) => same(p, s))).filter((k) => k >= 0),
    );
    freed.push(...frees);
  }
  return freed;
}

it('cuts a row off the roll, then splits and trims it', () => {
  const cuts = cutsOf(1000, [
    [1500, 0, 200, 1000],
    [0, 400, 1200, 500],
    [0, 0, 1500, 400],
  ]);
  expect(cuts.map(({ direction, distance, frees }) => [direction, distance, frees])).toEqual([
    ['across', 1500, []],
    ['along', 400, [2]],
    ['across', 1200, []],
    ['along', 500, [1]],
    ['across', 200, [0]],
  ]);
});

it('frees pieces in order along the roll, even from different strips', () => {
  const laid = [
    [0, 0, 300, 500],
    [300, 0, 400, 500],
    [700, 0, 300, 400],
    [0, 500, 500, 500],
    [500, 500, 500, 400],
  ];
  expect(cutsOf(1000, laid).flatMap(({ frees }) => frees)).toEqual([0, 3, 1, 4, 2]);
});

it('has no cuts for a pinwheel, which straight cuts cannot part', () => {
  expect(
    cutsOf(3, [
      [0, 0, 2, 1],
      [2, 0, 1, 2],
      [1, 2, 2, 1],
      [0, 1, 1, 2],
    ]),
  ).toBeNull();
});

it('frees every piece of any layout with straight cuts, round flaws and with pieces added later', async () => {
  const size = fc.oneof(fc.constantFrom(152.4, 304.8, 457.2), fc.integer({ min: 20, max: 880 }));
  const anyCase = fc.record({
    sizes: fc.array(fc.tuple(size, size), { minLength: 3, maxLength: 20, size: 'max' }),
    flaws: fc.array(fc.record({ x: fc.nat(3000), y: fc.nat(900), l: size, w: size }), { maxLength: 3 }),
    gap: fc.constantFrom(0, 3.3),
    margin: fc.constantFrom(0, 12.7),
    added: fc.nat(2),
  });
  const freesAll = fc.property(anyCase, ({ sizes, added, ...options }) => {
    const pieces = sizes.map(([l, w]) => ({ outline: rectangle(l, w), rotations: [0] }));
    const problem = {
      ...options,
      width: 914.4,
      straightCuts: true,
      pieces: pieces.slice(0, sizes.length - added),
    };
    const search = startSearch(problem, 1);
    for (let step = 0; step < 20; step++) search.step();
    const layout = layAmong(problem, search.best, pieces.slice(sizes.length - added));
    const wanted = layout.placements.map(({ x, y }, k) => [x, y, x + sizes[k][0], y + sizes[k][1]]);
    const freed = playedOut(914.4, wanted, straightCutsOf({ ...problem, pieces }, layout));
    expect(freed.sort((a, b) => a - b)).toEqual([...sizes.keys()]);
  });
  await fc.assert(freesAll, { seed: 1, numRuns: 30 });
});
