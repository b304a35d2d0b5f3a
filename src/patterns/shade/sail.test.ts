import { sailFor } from '../../../cli/shade';
import { measure, randomFixings, randomSite, tensioned } from '../../../test/shadeSites';
import { seededRandom } from '../../planner/random';

const total = (values) => values.reduce((sum, value) => sum + value, 0);
const lengthOf = (line) =>
  total(line.slice(1).map(([x, y], i) => Math.hypot(x - line[i][0], y - line[i][1])));
const areaOf = (ring) => total(ring.map(([x, y], i) => ring.at(i - 1)[0] * y - ring.at(i - 1)[1] * x)) / 2;
const extent = (points, axis) =>
  Math.max(...points.map((p) => p[axis])) - Math.min(...points.map((p) => p[axis]));
const spots = (text) => text.split(' ').map((spot) => spot.split(',').map(Number));
const clothsOf = (sail) => sail.pieces.filter(({ part }) => part === 'body').map(({ pattern }) => pattern);
const finished = ({ edges }) => edges.flatMap(({ points }) => points);
const fact = (sail, label) => sail.facts.find((each) => each.label === label).value;

const siteOn = (text, more = {}) => ({
  name: 'site',
  ...measure(spots(text)),
  takeOff: { A: 0, B: 0, C: 0, D: 0, E: 0, F: 0 },
  hollow: 0,
  stretch: { along: 0, across: 0 },
  hem: 40,
  seam: 20,
  clothWidth: 3800,
  ...more,
});
const RECTANGLE = '0,0,2000 4000,0,2000 4000,3000,2000 0,3000,2000';

test('2% of stretch makes 1,000 mm into 980, and the hem is added afterwards', () => {
  const stretch = { along: 0.02, across: 0.05 };
  const [cloth] = clothsOf(sailFor(siteOn(RECTANGLE, { stretch, seamsAlong: 'AB' })));
  expect(extent(cloth.cutLine, 0)).toBeCloseTo(4 * 980 + 80, 1);
  expect(extent(cloth.cutLine, 1)).toBeCloseTo(3 * 950 + 80, 1);
});

test('a corner is its take-off in from its fixing, on the line that halves the angle', () => {
  const each = 100 * Math.SQRT2;
  const sail = sailFor(siteOn(RECTANGLE, { takeOff: { A: each, B: each, C: each, D: each } }));
  expect([fact(sail, 'Wire AB, tensioned'), fact(sail, 'Wire BC, tensioned')]).toEqual([
    '3,800 mm',
    '2,800 mm',
  ]);
});

test('an edge is hollow by its share at the middle, and its webbing is the cut length of that curve', () => {
  const sail = sailFor(
    siteOn(RECTANGLE, { hollow: 0.05, seamsAlong: 'AB', stretch: { along: 0.02, across: 0.02 } }),
  );
  const { points } = clothsOf(sail)[0].edges.find(({ name }) => name === 'AB');
  expect(extent(points, 1)).toBeCloseTo(200 * 0.98, 0);
  expect([fact(sail, 'Wire AB, tensioned'), fact(sail, 'Webbing AB, as sewn')]).toEqual([
    '4,027 mm',
    '3,946 mm',
  ]);
});

test('the seams start in the direction that takes least cloth', () => {
  const sail = sailFor(siteOn('0,0,0 2000,0,0 2000,5700,0 0,5700,0', { clothWidth: 1500 }));
  expect(total(clothsOf(sail).map(({ cutLine }) => extent(cutLine, 0)))).toBeCloseTo(4 * 2080, -1);
  expect(fact(sail, 'Seams')).toMatch(/Along (AB|CD)/);
});

test.each([
  [0, [expect.stringMatching(/^The sail is level/)]],
  [500, [expect.stringMatching(/^The steepest slope is 1 in 6\. Under 1 in 5/)]],
  [620, []],
])('a fall of %d mm in 3 m gives %j', (fall, notices) => {
  expect(sailFor(siteOn(`0,0,0 4000,0,0 4000,3000,${fall} 0,3000,${fall}`)).notices).toEqual(notices);
});

test('seams are straight on a flat sail, and curve on a twisted one', () => {
  const bows = (text) =>
    clothsOf(sailFor(siteOn(text, { clothWidth: 2400, seamsAlong: 'AC' }))).flatMap(({ edges }) =>
      edges.filter(({ finish }) => finish === 'seam').map(({ points }) => extent(points, 1)),
    );
  expect(Math.max(...bows('0,0,0 4000,0,0 4000,4000,900 0,4000,900'))).toBeLessThan(1);
  expect(Math.max(...bows('0,0,0 4000,0,1200 4000,4000,0 0,4000,1200'))).toBeGreaterThan(10);
});

test('cloths are drawn as seen from above, not mirrored', () => {
  const [{ edges, ...cloth }] = clothsOf(sailFor(siteOn(RECTANGLE)));
  expect(edges.map(({ name }) => name)).toEqual(['AB', 'BC', 'CD', 'AD']);
  expect(areaOf(finished({ ...cloth, edges }))).toBeCloseTo(12e6, -2);
});

test('an L keeps its area, and its inward corner is pointed out', () => {
  const sail = sailFor(
    siteOn('0,0,0 8000,0,0 8000,3000,0 3000,3000,0 3000,7000,0 0,7000,0', { clothWidth: 1500 }),
  );
  expect(total(clothsOf(sail).map((cloth) => areaOf(finished(cloth)))) / 1e6).toBeCloseTo(36, 1);
  expect(sail.notices).toContainEqual(expect.stringMatching(/turns inwards at D\./));
});

test('a corner that the hollows leave very sharp is made, and pointed out', () => {
  const sail = sailFor(siteOn('0,0,0 5000,0,0 5000,4000,1500', { hollow: 0.08 }));
  expect(sail.notices).toContainEqual(expect.stringMatching(/point of under 10° at A,/));
});

test('each corner has its layers of patch, at the true angle of a sloping sail', () => {
  const { pieces } = sailFor(siteOn('0,0,0 4000,0,0 0,3000,3000'), 2);
  const patches = pieces.filter(({ part }) => part === 'patches');
  expect(patches.map(({ code }) => code.slice(6))).toEqual(['A 1', 'A 2', 'B 1', 'B 2', 'C 1', 'C 2']);
  const angleAtB = Math.atan2(3000 * Math.SQRT2, 4000);
  expect(areaOf(finished(patches[2].pattern)) / ((angleAtB * 300 ** 2) / 2)).toBeCloseTo(1, 2);
});

test.each([
  [
    { takeOff: { A: 3000, B: 3000, C: 0, D: 0 } },
    'The take-offs at A and B leave too little of AB.',
    'takeOffs.A',
  ],
  [{ takeOff: { A: 0, B: 0, C: 0 } }, 'Take-off at D: enter a length, or 0 for none.', 'takeOffs.D'],
  [{ hollow: 0.2 }, 'Hollow: must be from 0 to 15%.', 'hollowPercent'],
  [{ hem: 301 }, 'Hem:', 'hem'],
  [{ clothWidth: 160 }, 'cannot be made from cloth 16 cm wide', 'seamsAlong'],
  [
    { ...measure(spots('0,0,0 6000,0,0 6000,2000,0')), hollow: 0.08 },
    'leaves no cloth at corner A',
    'hollowPercent',
  ],
  [
    { ...measure(spots('0,0,0 9000,0,0 9000,1000,0 0,1000,0')), hollow: 0.08 },
    'two edges meet',
    'hollowPercent',
  ],
])('%j makes nothing, and says why', (more, message, field) => {
  const { ok, ...why } = sailFor(siteOn(RECTANGLE, more));
  expect([ok, why.message, why.fields[0]]).toEqual([false, expect.stringContaining(message), field]);
});

test.each([3, 4, 5, 6, 7, 8])(
  '%d corners: seams match, cloths fit, and edges and area stretch true',
  (corners) => {
    const random = seededRandom(corners);
    for (const twist of [0, 0.2, 0.4, corners > 4 ? 0.5 : 1]) {
      const fixings = randomFixings(random, corners, { twist });
      const site = randomSite(random, fixings);
      const cloths = clothsOf(sailFor(site, 2));
      const stretched = (line) =>
        line.map(([x, y]) => [x / (1 - site.stretch.along), y / (1 - site.stretch.across)]);
      const truth = tensioned(fixings, site.takeOff, site.hollow);

      for (const cloth of cloths) {
        expect(extent(cloth.cutLine, 1)).toBeLessThan(site.clothWidth + 0.01);
        expect(extent(stretched(finished(cloth)), 1)).toBeGreaterThan(149);
      }
      const edges = cloths.flatMap((cloth) => cloth.edges);
      for (const [name, sides] of Map.groupBy(edges, (edge) => edge.name))
        if (name in truth.edges) {
          const length = total(sides.map(({ points }) => lengthOf(stretched(points))));
          expect(Math.abs(length - truth.edges[name])).toBeLessThan(3);
          expect(sides[0].allowanceMm).toBe(site.hem);
        } else {
          expect(sides.map(({ allowanceMm }) => allowanceMm)).toEqual([site.seam / 2, site.seam / 2]);
          expect(lengthOf(sides[0].points)).toBeCloseTo(lengthOf(sides[1].points), 1);
        }
      const area = total(cloths.map((cloth) => areaOf(stretched(finished(cloth))))) / 1e6;
      expect(area / truth.areaM2).toBeCloseTo(1, 2);
    }
  },
);
