import { mapValues, omit, pick } from 'es-toolkit/object';
import { measure, randomFixings } from '../../../test/shadeSites';
import { mm } from '../../domain/lengths';
import { seededRandom } from '../../planner/random';
import { checkSurvey } from './survey';

const check = ({ distances, heights = {}, level = false }, system = 'metric') =>
  checkSurvey(
    {
      corners: new Set(Object.keys(distances).join('')).size,
      distances: mapValues(distances, mm),
      heights: mapValues(heights, mm),
      level,
    },
    system,
  );
const apart = (a, b) => Math.hypot(...a.map((value, axis) => value - b[axis]));
const spots = (text) => text.split(' ').map((spot) => spot.split(',').map(Number));

const example = {
  distances: { AB: 5200, BC: 4100, CD: 5800, AD: 3900, AC: 6700, BD: 6900 },
  heights: { A: 2400, B: 3400, C: 2500, D: 3500 },
};
const square = measure(spots('0,0,2000 4000,0,3000 4000,4000,2000 0,4000,3000'));
const hexagon = measure(randomFixings(seededRandom(1), 6));
const changed = (site, distances) => ({ ...site, distances: { ...site.distances, ...distances } });

test('distances that close only as level ones are refused as taped, with the diagonal that they imply', () => {
  expect(check(example)).toMatchObject({ ok: false, closesAsLevel: true, fields: ['distances.BD'] });
  expect(check(example).message).toMatch(
    /^The survey does not close, by 3\d\d mm: .* make BD about 6\.59 m, not 6\.90 m\. It would close if these were level distances\.$/,
  );
  expect(check(example, 'imperial').message).toMatch(/BD about 21 ft 7 .*in, not 22 ft 7 5\/8 in/);
  expect(check({ ...example, level: true })).toMatchObject({ ok: true, isChecked: true });
});

test.each([
  [-27, false],
  [-24, true],
  [24, true],
  [27, false],
])('a diagonal that is %d mm out closes: %s', (by, closes) => {
  expect(check(changed(square, { BD: 4000 * Math.SQRT2 + by })).ok).toBe(closes);
});

test('four corners cannot single out a measurement', () => {
  const survey = check(changed(square, { AB: 4500 }));
  expect(survey.message).toMatch(/Any one measurement could be the wrong one/);
  expect(survey.suspect).toBeUndefined();
});

test('a wrong height is named', () => {
  const survey = check({ ...hexagon, heights: { ...hexagon.heights, C: hexagon.heights.C - 900 } });
  expect(survey).toMatchObject({ suspect: 'C', fields: ['heights.C'] });
  expect(survey.message).toMatch(/^Measure the height of C again/);
});

test('two wrong readings blame no one measurement', () => {
  const { AC, DF } = hexagon.distances;
  const survey = check(changed(hexagon, { AC: AC + 300, DF: DF - 400 }));
  expect(survey.message).toMatch(/No one measurement explains it/);
});

test.each([
  ['a side missing', { distances: omit(square.distances, ['BC']) }, 'Measure BC.'],
  [
    'no diagonal',
    { distances: omit(square.distances, ['AC', 'BD']) },
    'Too few diagonals. Measure AC to fix the shape, and BD to check it.',
  ],
  [
    'some heights',
    { ...square, heights: { A: 2000, B: 3000 } },
    'Give the height of C and D too, or no heights at all.',
  ],
  ['a length of 0', changed(square, { AB: 0 }), 'AB must be over 0 and at most 100.00 m.'],
  [
    'a tape shorter than its rise',
    changed(square, { AB: 900 }),
    'AB is 0.90 m, but the heights of A and B differ by 1.00 m.',
  ],
  [
    'no triangle',
    { distances: { AB: 3000, BC: 2000, AC: 5200 } },
    'No shape has these distances: AC is 5.20 m, and AB and BC together are only 5.00 m.',
  ],
  [
    'a triangle that its heights cannot have',
    { distances: { AB: 3000, BC: 3000, AC: 5000 }, heights: { A: 0, B: 2500, C: 0 } },
    'No shape has AB, BC and AC at these heights.',
  ],
  ['letters out of order', measure(spots('0,0,0 5000,3000,0 5000,0,0 0,4000,0')), 'make two sides cross'],
  [
    'diagonals that no twist allows',
    { distances: changed(square, { AC: 6200, BD: 6200 }).distances },
    'flat or twisted',
  ],
  [
    'a twist with no heights and too few diagonals',
    { distances: omit(hexagon.distances, ['AD']) },
    'Give the heights, or measure AD.',
  ],
])('%s is named', (_, site, message) => {
  expect(check(site)).toMatchObject({ ok: false, message: expect.stringContaining(message) });
});

test.each([
  ['no heights', { distances: square.distances }, /^Without heights, the survey could not be checked/],
  [
    'one diagonal',
    { ...square, distances: omit(square.distances, ['BD']) },
    /not be checked.* Measure BD as well/,
  ],
  ['three corners', { distances: { AB: 3000, BC: 4000, AC: 5000 } }, /could not be checked/],
])('with %s, it says that it could not check', (_, site, message) => {
  expect(check(site)).toMatchObject({ ok: true, isChecked: false, message: expect.stringMatching(message) });
});

test('with no heights, the distances still give the twist', () => {
  const [a, b, c, d] = check({ distances: square.distances }).fixings;
  expect(Math.abs(a[2] - b[2] + c[2] - d[2]) / 2).toBeCloseTo(1000, -1);
});

test.each([
  ['a dart', '0,0,2000 6000,0,3000 2500,2000,2200 0,6000,3000'],
  ['an L', '0,0,2000 8000,0,3000 8000,3000,2000 3000,3000,2600 3000,7000,2000 0,7000,3000'],
  ['three fixings on one wall', '0,0,3000 3000,0,3000 6000,0,3000 6000,4000,2000 0,4000,2200'],
])('%s is found as it stands', (_, text) => {
  const { fixings } = check(measure(spots(text)));
  spots(text).forEach((spot, corner) => expect(apart(spot, fixings[corner])).toBeLessThan(3));
});

test('the diagonals that skip one fixing are enough to check eight corners', () => {
  const site = measure(randomFixings(seededRandom(2), 8));
  const distances = pick(site.distances, 'AB BC CD DE EF FG GH AH AC BD CE DF EG FH AG BH'.split(' '));
  expect(check({ ...site, distances })).toMatchObject({ ok: true, isChecked: true });
});

test.each([4, 5, 6, 7, 8])(
  '%d corners: a rough tape passes, and a planted wrong reading is caught',
  (corners) => {
    const random = seededRandom(corners);
    for (let run = 0; run < 40; run++) {
      const dent = corners > 5 && run % 2 ? 0.7 : 0;
      const site = measure(randomFixings(random, corners, { dent }), () => 6 * (random() - 0.5));
      expect(check(site)).toMatchObject({ ok: true, isChecked: true });

      const names = Object.keys(site.distances);
      const name = names[Math.floor(random() * names.length)];
      const by = [-150, 150, -500, 1000, 9000][run % 5];
      const survey = check(changed(site, { [name]: site.distances[name] + by }));
      expect([survey.ok, survey.suspect]).toEqual([false, corners > 4 ? name : undefined]);
    }
  },
);
