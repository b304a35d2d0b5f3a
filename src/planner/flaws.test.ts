import { areaOf, rectangle } from '../geometry';
import { layoutFault } from './check';
import { layAmong, startSearch } from './index';
import { searchShapes } from './shapes';
import { runToEnd } from './work';

const triangle = (along, across) => [
  [0, 0],
  [along, 0],
  [0, across],
];
const copies = (count, outline) => Array(count).fill({ outline, rotations: [0, 180] });
const spot = (x, y) => ({ x, y, l: 100, w: 100 });

function searched(problem, steps = 150) {
  const search = startSearch(problem, 1);
  for (let step = 0; step < steps && !search.finished; step++) search.step();
  return search;
}

describe.each([false, true])('rectangles, with straight cuts %s', (straightCuts) => {
  const problem = { width: 900, straightCuts, pieces: copies(8, rectangle(1000, 300)) };
  const lengthWith = (flaws, options = {}) => searched({ ...problem, flaws, ...options }).best.length;

  it('leave their one empty place over a flaw, and then stop searching', () => {
    const { best, finished } = searched({ ...problem, flaws: [spot(400, 400)] });
    expect(best.length).toBeCloseTo(3000, 4);
    expect(finished).toBe(true);
  });

  it('pass either side of a flaw that runs the whole roll', () => {
    expect(lengthWith([{ x: -500, y: 310, l: 90_000, w: 200 }])).toBeCloseTo(4000, 4);
  });

  it('use the cloth before a flaw that runs right across', () => {
    expect(lengthWith([{ x: 1200, y: 0, l: 100, w: 900 }])).toBeCloseTo(3300, 4);
  });

  it('count the length from the free end, and keep the gap from a flaw there', () => {
    expect(lengthWith([{ x: 0, y: 0, l: 250, w: 920 }], { width: 920, gap: 10 })).toBeCloseTo(3280, 4);
  });
});

it('ignores flaws that lie past the layout or in a margin', () => {
  for (const outline of [rectangle(700, 250), triangle(700, 500)]) {
    const problem = { width: 1100, margin: 100, pieces: copies(7, outline) };
    const flaws = [spot(20_000, 400), spot(300, 0), spot(-100, 400)];
    expect(searched({ ...problem, flaws }, 100).best).toEqual(searched(problem, 100).best);
  }
});

it('nests shapes so that a flaw lies in the waste between them', () => {
  const problem = { width: 900, pieces: copies(2, triangle(2000, 900)), flaws: [spot(1100, 450)] };
  // The first slope clears the flaw's near corner, and the second must pass its far corner at (1200, 550).
  expect(searched(problem, 300).best.length).toBeCloseTo(1200 + (2000 * 550) / 900, -1);
});

it('keeps the end of a big problem off the flaws and the other pieces', () => {
  const pieces = Array.from({ length: 70 }, (_, k) =>
    copies(1, triangle(600 + k, 200 + (k % 7) * 20)),
  ).flat();
  const flaws = [spot(0, 0), spot(3000, 600), { x: 6000, y: 0, l: 50, w: 1000 }, spot(7000, 300)];
  const problem = { width: 1000, gap: 2, pieces, flaws };
  const search = runToEnd(searchShapes(problem, 1));
  for (let step = 0; step < 1300; step++) {
    const before = search.best;
    search.step();
    if (search.best !== before) expect(layoutFault(problem, search.best)).toBeNull();
  }
  const area = pieces.reduce((sum, { outline }) => sum + areaOf(outline), 0);
  expect(area / (1000 * search.best.length)).toBeGreaterThan(0.7);
});

describe('layAmong', () => {
  const problem = { width: 900, pieces: copies(1, triangle(2000, 900)) };
  const layout = { placements: [{ rotation: 0, x: 0, y: 0 }], length: 2000 };
  const small = copies(1, rectangle(400, 300));

  it('fills the waste beside a true outline, and moves nothing', () => {
    const { placements, length } = layAmong(problem, layout, copies(1, triangle(2000, 900)));
    expect(placements).toEqual([layout.placements[0], { rotation: 180, x: expect.closeTo(2000, 4), y: 900 }]);
    expect(length).toBe(2000);
  });

  it('keeps beyond the start, and lengthens the layout only if it must', () => {
    expect(layAmong(problem, layout, small, 1600).length).toBe(2000);
    expect(layAmong(problem, layout, small, 1700.3).length).toBeCloseTo(2100.3, 4);
    expect(layAmong({ ...problem, gap: 10 }, layout, small, 5000).length).toBeCloseTo(5400, 4);
  });

  it('lays several pieces clear of each other', () => {
    expect(layAmong(problem, layout, copies(4, rectangle(400, 300)), 2000).length).toBeCloseTo(2800, 4);
  });

  it('misses a flaw, even one found under the piece that was spoiled', () => {
    const flaws = [{ x: 300, y: 0, l: 1800, w: 900 }];
    expect(layAmong({ ...problem, flaws }, layout, small).length).toBeCloseTo(2500, 4);
  });

  it('keeps out of bounding boxes when cuts must be straight', () => {
    expect(layAmong({ ...problem, straightCuts: true }, layout, small).length).toBeCloseTo(2400, 4);
  });

  it('passes over a hole that straight cuts could not reach', () => {
    const [long, wide] = [rectangle(200, 100), rectangle(100, 200)].map((outline) => ({
      outline,
      rotations: [0],
    }));
    const placements = [
      [0, 0],
      [200, 0],
      [100, 200],
    ].map(([x, y]) => ({ x, y, rotation: 0 }));
    const lengthWith = (straightCuts) =>
      layAmong({ width: 300, straightCuts, pieces: [long, wide, long] }, { placements, length: 300 }, [wide])
        .length;
    expect(lengthWith(false)).toBe(300);
    expect(lengthWith(true)).toBeCloseTo(400, 4);
  });

  it('refuses a piece that is too wide', () => {
    expect(() => layAmong(problem, layout, copies(1, rectangle(10, 901)))).toThrow('wider than the cloth');
  });
});
