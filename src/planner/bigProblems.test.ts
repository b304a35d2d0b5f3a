import { areaOf, rectangle } from '../geometry';
import { SCHEDULE } from './config';
import { startSearch } from './index';
import { seededRandom } from './random';
import { kindsOf } from './shapes/kinds';
import { takeTurns } from './shapes/turns';
import { runToEnd } from './work';

const points = (...flat) => flat.flatMap((x, k) => (k % 2 ? [] : [[x, flat[k + 1]]]));
const copies = (count, outline, rotations = [0, 180]) => Array(count).fill({ outline, rotations });
const pennant = points(0, 0, 300, 100, 0, 200);
const disc = Array.from({ length: 36 }, (_, k) =>
  [Math.cos, Math.sin].map((f) => 50 * f((k * Math.PI) / 18)),
);

/** Tapered panels that all differ. */
function gores(count) {
  const random = seededRandom(7);
  const between = (low, high) => low + (high - low) * random();
  return Array.from({ length: count }, () => {
    const [along, across] = [between(1500, 2200), between(200, 400)];
    const outline = points(0, 0, along, 0, along - between(0, 60), across * between(0.3, 0.8), 0, across);
    return { outline, rotations: [0, 180] };
  });
}

function lengthAfter(steps, problem) {
  const search = startSearch(problem, 1);
  for (let step = 0; step < steps; step++) search.step();
  return search.best.length;
}

const usedAfter = (steps, problem) =>
  problem.pieces.reduce((sum, { outline }) => sum + areaOf(outline), 0) /
  (problem.width * lengthAfter(steps, problem));

describe('a repeated piece', () => {
  // Five pennants point one way across 1,000 mm, and four point the other way between them.
  const inColumns = (count) => 300 * Math.ceil(count / 9);

  it('is laid head to tail', () => {
    expect(lengthAfter(250, { width: 1000, pieces: copies(450, pennant) })).toBeLessThan(
      inColumns(450) + 0.5,
    );
  });

  it('is laid as a honeycomb when it is round, with its gap and margins', () => {
    // Twenty staggered columns of ten, with their centres 104 mm apart.
    const honeycomb = 100 + 19 * 104 * Math.sin(Math.PI / 3);
    const problem = { width: 20 + 9.5 * 104 + 100 + 1, gap: 4, margin: 10, pieces: copies(200, disc) };
    expect(lengthAfter(250, problem)).toBeLessThan(honeycomb * 1.001);
  });

  it('loses no more than a column to a flaw', () => {
    const flaws = [{ x: 4000, y: 450, l: 100, w: 100 }];
    expect(lengthAfter(250, { width: 1000, flaws, pieces: copies(450, pennant) })).toBeLessThan(
      inColumns(459) + 1,
    );
  });

  it('is laid beside a long tape', () => {
    const pieces = [...copies(450, pennant), ...copies(1, rectangle(14_000, 50))];
    expect(lengthAfter(700, { width: 1052, pieces })).toBeLessThan(inColumns(450) * 1.01);
  });

  it('is followed by a lattice of the next, with no more than a piece between them', () => {
    const pieces = [...copies(270, pennant), ...copies(190, disc)];
    const honeycomb = 100 + 19 * 100 * Math.sin(Math.PI / 3);
    expect(lengthAfter(450, { width: 1000, pieces })).toBeLessThan(inColumns(270) + honeycomb + 100);
  });
});

describe('small pieces among large ones', () => {
  // Ten of these in single file take 10,000 mm.
  const large = copies(
    10,
    disc.map(([x, y]) => [10 * x, 10 * y]),
  );
  const small = copies(
    200,
    disc.map(([x, y]) => [x / 2, y / 2]),
  );

  it('take no cloth of their own when they fit in the holes', () => {
    expect(lengthAfter(300, { width: 1000, pieces: [...small, ...large] })).toBeLessThan(10_001);
  });

  it('keep the gap, the margins and clear of a flaw in a hole', () => {
    const cloth = { width: 1020, gap: 4, margin: 10, flaws: [{ x: 950, y: 20, l: 100, w: 100 }] };
    expect(lengthAfter(400, { ...cloth, pieces: [...small, ...large] })).toBeLessThan(10_010 + 9 * 4);
  });

  it('run along the strip that a lattice leaves at the selvedge', () => {
    const pieces = [...copies(40, points(0, 0, 1000, 0, 0, 450)), ...copies(150, rectangle(60, 90))];
    expect(lengthAfter(300, { width: 1000, pieces })).toBeLessThan(10_010);
  });
});

describe('pieces that all differ', () => {
  it('are nested roughly long before the first full fill ends', () => {
    expect(usedAfter(400, { width: 1400, pieces: gores(600) })).toBeGreaterThan(0.8);
  });

  it.each([65, 161, 500])('use most of the cloth at once when there are %i', (count) => {
    expect(usedAfter(50 + 1.5 * count, { width: 1400, pieces: gores(count) })).toBeGreaterThan(0.82);
  });

  it('are laid beside a tape that is nearly as long as all of them', () => {
    const pieces = [...gores(100), ...copies(1, rectangle(30_000, 50))];
    expect(usedAfter(200, { width: 1400, pieces })).toBeGreaterThan(0.82);
  });

  it('are laid on both sides of a flaw that runs along the roll', () => {
    const flaws = [{ x: 3000, y: 680, l: 200_000, w: 40 }];
    expect(usedAfter(250, { width: 1400, flaws, pieces: gores(100) })).toBeGreaterThan(0.72);
  });
});

it('pauses often on a big mix', () => {
  const problem = { width: 1400, pieces: [...gores(200), ...copies(200, pennant)] };
  const far = { placements: [], length: Infinity };
  let [total, most] = [0, 0];
  for (const work of takeTurns(
    problem,
    runToEnd(kindsOf(problem)),
    seededRandom(1),
    () => far,
    () => {},
  )) {
    most = Math.max(most, work);
    if ((total += work) > 1000 * SCHEDULE.stepWork) break;
  }
  expect(most).toBeLessThan(SCHEDULE.stepWork);
});
