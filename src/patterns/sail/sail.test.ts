import * as fc from 'fast-check';
import {
  cutSize,
  faultsOfCloths,
  finishedArea,
  gap,
  gapToLine,
  gapToRing,
  heron,
  isInside,
  lengthOfLine,
  onCloth,
  segmentArea,
} from '../../../test/patternOracle';
import { mm } from '../../domain/lengths';
import { makeCrossCut, makeFinishing } from '.';

const inMm = (sizes) => Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, mm(size)]));
const PLAIN = {
  ...inMm({
    luff: 9000,
    foot: 3000,
    leech: 9487,
    head: 0,
    luffRound: 0,
    footRound: 0,
    leechRound: 0,
    reefRise: 0,
    seam: 20,
    trim: 25,
  }),
  reefs: [],
  patches: null,
  pockets: null,
  tapes: null,
};
const DACRON = onCloth(mm(1372));
const make = (more) => makeCrossCut({ ...PLAIN, ...more }, DACRON);
const finishing = (more, setting = DACRON) => makeFinishing({ ...PLAIN, ...more }, setting);
const factsOf = ({ facts }) => Object.fromEntries(facts.map(({ label, value }) => [label, value]));
const PATCHES = { layers: 2, reach: mm(600) };

test('a plain 9,000 × 3,000 × 9,487 triangle is 13.5 m², in whole cloths from the clew', () => {
  const made = make();
  expect(factsOf(made)).toEqual({ Area: '13.50 m²' });
  expect(finishedArea(made.pieces) / 1e6).toBeCloseTo(13.5, 4);
  expect(made.pieces).toHaveLength(8);
  for (const { pattern } of made.pieces.slice(0, 6)) expect(cutSize(pattern)[1]).toBeCloseTo(1372, 6);
  expect(gapToRing(made.pieces[0].place, [3000, 0])).toBeLessThan(1);
  expect(made.notices.join()).toMatch(/Camber and broadseam .* Sailcut/);
});

test('a high-clewed jib has a seam at its clew', () => {
  const { pieces, drawing } = make(inMm({ luff: 9000, foot: 4000, leech: 7000 }));
  const clew = drawing.dimensions.find(({ name }) => name === 'Foot').to;
  expect(pieces.filter(({ place }) => gapToRing(place, clew) < 0.01)).toHaveLength(2);
});

test('a reef at 15% is 1,350 mm up the luff, parallel to the foot, and leaves 72% of a triangle', () => {
  const made = make({ reefs: [15] });
  expect(factsOf(made)['Reef 1']).toBe('1.35 m up, leaving 9.75 m²');
  expect(made.drawing.guides.at(-1).flat().map(Math.round)).toEqual([0, 1350, 2550, 1350]);
  expect(make({ reefs: [15], reefRise: mm(60) }).drawing.guides.at(-1)[1][1]).toBeCloseTo(1410, -0.5);
});

test('patches are layered at each corner and cringle, with one more at the leech, and lie on the sail', () => {
  const { pieces, drawing } = finishing({
    reefs: [15],
    patches: PATCHES,
    ...inMm({ head: 120, leechRound: 300, luffRound: -40 }),
  });
  expect(pieces.map(({ code }) => code).join()).toBe(
    'Tack 1,Tack 2,Clew 1,Clew 2,Head 1,Head 2,Reef 1 luff 1,Reef 1 luff 2,Reef 1 leech 1,Reef 1 leech 2,Reef 1 leech 3',
  );
  const [sail] = drawing.guides;
  expect(
    pieces.flatMap(({ place }) => place).filter((p) => !isInside(sail, p) && gapToRing(sail, p) > 0.01),
  ).toEqual([]);
});

test('a head wider than a patch is patched at both ends', () => {
  const { pieces } = finishing({ patches: { ...PATCHES, layers: 1 }, head: mm(900) });
  expect(pieces.map(({ code }) => code)).toEqual(['Tack 1', 'Clew 1', 'Peak 1', 'Head 1']);
});

test('pockets divide the leech evenly, and stop at the luff', () => {
  const { pieces } = finishing({ pockets: { count: 3, ...inMm({ length: 1000, width: 60 }) } });
  // A quarter of the way down the leech, the sail is 9,487 ÷ 4 × 3,000 ÷ 9,000 = 791 mm across.
  expect(pieces.map(({ pattern }) => cutSize(pattern).map(Math.round))).toEqual([
    [831, 60],
    [1040, 60],
    [1040, 60],
  ]);
});

test('tapes follow the curve of each edge, in pieces that overlap by a seam', () => {
  const { pieces } = finishing({ footRound: mm(300), tapes: inMm({ width: 75, longestPiece: 4000 }) });
  const cut = (edge) =>
    pieces.filter(({ code }) => code.startsWith(edge)).map(({ pattern }) => Math.round(cutSize(pattern)[0]));
  expect([cut('Luff'), cut('Leech'), cut('Foot')]).toEqual([[3013, 3013, 3013], [3176, 3176, 3176], [3079]]);
});

test('a reef is marked on each blank that it crosses, from the luff to the leech', () => {
  const marked = make({ reefs: [25] }).pieces.flatMap(({ pattern }) =>
    pattern.marks.filter(({ label }) => label === 'Reef 1').map(({ points }) => ({ pattern, points })),
  );
  expect(marked).toHaveLength(2);
  expect(marked.reduce((sum, { points }) => sum + lengthOfLine(points), 0)).toBeCloseTo(2250, 0);
  const endsOn = ({ pattern, points }) =>
    pattern.edges
      .filter((edge) => points.some((point) => gapToLine(edge.points, point) < 0.01))
      .map(({ name }) => name)
      .sort();
  expect(marked.map(endsOn)).toEqual([
    ['Leech', 'Seam 2'],
    ['Luff', 'Seam 2'],
  ]);
});

test('reefs alone are finishing, though there is nothing to cut', () => {
  expect(finishing({ reefs: [15] })).toMatchObject({ ok: true, pieces: [], notices: [] });
  expect(finishing({}).message).toBe('Add a reef, or turn on patches, batten pockets or tapes.');
});

test('each part must fit its own roll', () => {
  const setting = { ...DACRON, clothWidths: { ...DACRON.clothWidths, patches: mm(800) } };
  expect(finishing({ patches: PATCHES }, setting).message).toBe(
    'Tack 1 is cut 84.9 cm wide, and its cloth is 80 cm wide. Make the patches smaller.',
  );
});

test.each([
  [
    inMm({ leech: 12_500 }),
    'leech',
    'The leech is 12.50 m, but must be shorter than the luff and the foot together, 12.00 m.',
  ],
  [
    inMm({ head: 3500 }),
    'head',
    'With this foot and leech, the clew is no further from the luff than the 3.50 m head is.',
  ],
  [inMm({ leechRound: -1200 }), 'leechRound', 'The hollow of the leech is so deep that it crosses the luff.'],
  [{ reefs: [25, 15] }, 'reefs.1', 'Reef 2 must be higher than reef 1. Each is measured from the tack.'],
  [{ reefs: [60] }, 'reefs.0', 'Reef 1: must be between 1 and 50.'],
  [
    { reefs: [2], patches: PATCHES },
    'patches.reach',
    'The reef 1 luff patch would reach past the next corner. Make the patches smaller.',
  ],
])('%j is refused, naming %s', (change, field, message) => {
  const made = make(change);
  expect([made.message, made.fields[0]]).toEqual([message, field]);
});

test('any sail: seams match and are square to the leech, cloths fit, and areas add up', () => {
  const whole = (min, max) => fc.integer({ min, max });
  const sails = fc.record({
    luff: whole(4000, 12_000),
    clew: fc.tuple(whole(2000, 4500), whole(-300, 1500)),
    head: fc.oneof(fc.constant(0), whole(50, 900)),
    rounds: fc.record({ luffRound: whole(-40, 90), footRound: whole(-50, 200), leechRound: whole(-80, 400) }),
    allowances: fc.record({ trim: whole(0, 60), seam: whole(10, 40) }),
    width: whole(850, 1500),
  });
  const holds = ({ luff, clew, head, rounds, allowances, width }) => {
    const [foot, leech] = [gap([0, 0], clew), gap([head, luff], clew)];
    const { pieces } = makeCrossCut(
      { ...PLAIN, ...inMm({ luff, foot, leech, head, ...rounds, ...allowances }) },
      onCloth(mm(width)),
    );
    expect(faultsOfCloths(pieces, width)).toEqual([]);
    const curves =
      segmentArea(luff, rounds.luffRound) +
      segmentArea(foot, rounds.footRound) +
      segmentArea(leech, rounds.leechRound);
    const area = (luff * head) / 2 + heron(Math.hypot(luff, head), foot, leech) + curves;
    expect(finishedArea(pieces) / area).toBeCloseTo(1, 3);
    const upLeech = ([x, y]) => (x * (head - clew[0]) + y * (luff - clew[1])) / leech;
    const shared = pieces[1].place.filter((p) => pieces[2].place.some((q) => gap(p, q) < 0.001)).map(upLeech);
    expect(shared).toHaveLength(2);
    expect(shared[0]).toBeCloseTo(shared[1], 2);
  };
  return fc.assert(fc.property(sails, holds), { seed: 1, numRuns: 60 });
});
