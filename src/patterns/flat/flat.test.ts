import * as fc from 'fast-check';
import {
  cutSize,
  faultsOfCloths,
  finishedArea,
  finishedLine,
  gapToRing,
  heron,
  lengthOfLine,
  middleOf,
  onCloth,
  segmentArea,
} from '../../../test/patternOracle';
import { lengthOf, mm } from '../../domain/lengths';
import { outlineOf } from '../../domain/shape';
import { makeFlat } from '.';

const inches = (amount) => lengthOf(amount, 'in');
const edge = (finish, curve = 0) => ({ finish, curve: mm(curve) });
const inMm = (kind, sides) => ({
  kind,
  ...Object.fromEntries(Object.entries(sides).map(([name, side]) => [name, mm(side)])),
});
const USUAL = {
  edges: [],
  seamAllowance: mm(10),
  hem: mm(40),
  overlap: mm(20),
  direction: 'along',
  spacing: 'equal',
  mirrored: false,
};
const make = (shape, more = {}, width = 1200) => makeFlat({ ...USUAL, shape, ...more }, onCloth(mm(width)));
const sizes = ({ pieces }) => pieces.map(({ pattern }) => cutSize(pattern).map((side) => mm(side) / 1e6));

test('1,000 × 2,000 with a 40 mm hem on one end and 10 mm seams elsewhere is cut 1,020 × 2,050', () => {
  const made = make(inMm('rectangle', { length: 2000, width: 1000 }), { edges: [edge('seam'), edge('hem')] });
  expect(sizes(made)).toEqual([[2050, 1020]]);
});

test.each([
  ['equal', [1035, 1035, 1035, 1035]],
  ['whole', [870, 1200, 1200, 870]],
])('a 4,000 × 3,000 awning in %s cloths is four, cut 3,080 long and 4,140 wide in all', (spacing, widths) => {
  const more = { edges: Array(4).fill(edge('hem')), direction: 'across', spacing };
  expect(sizes(make(inMm('rectangle', { length: 4000, width: 3000 }), more))).toEqual(
    widths.map((width) => [3080, width]),
  );
});

test.each(['along', 'across'])(
  'a 45 in square with ½ in allowances is one piece on 46 in cloth, %s',
  (direction) => {
    const shape = { kind: 'rectangle', length: inches(45), width: inches(45) };
    const { pieces } = makeFlat(
      { ...USUAL, shape, direction, seamAllowance: inches(0.5) },
      onCloth(inches(46)),
    );
    expect(pieces.map(({ pattern }) => cutSize(pattern).map(mm))).toEqual([[inches(46), inches(46)]]);
  },
);

test('a round adds exactly its depth to the width, and a hollow adds nothing', () => {
  const shape = inMm('rectangle', { length: 2000, width: 500 });
  const edges = [edge('seam', 100), edge('raw'), edge('raw', -100), edge('raw')];
  expect(sizes(make(shape, { edges }))[0][1]).toBe(610);
});

test('the second of a mirrored pair is the first turned over, not turned round', () => {
  const { pieces } = make(inMm('triangle', { ab: 400, bc: 500, ca: 300 }), {
    mirrored: true,
    seamAllowance: 0,
  });
  const corners = pieces.map(({ pattern }) =>
    finishedLine(pattern)
      .map((p) => p.map(Math.round).join())
      .sort(),
  );
  expect(corners).toEqual([
    ['0,0', '0,300', '400,0'],
    ['0,0', '0,300', '400,300'],
  ]);
  expect(pieces.map(({ code }) => code)).toEqual(['Cloth 1', 'Mirror 1']);
});

const circle = Array.from({ length: 60 }, (_, i) =>
  [Math.sin, Math.cos].map((f) => 1000 + 1000 * f((i * Math.PI) / 30)),
);

test.each([
  ['rectangle', null, 4e6],
  ['taper', { kind: 'taper', endWidth: mm(1000), square: false }, 3e6],
  ['triangle', { kind: 'triangle', square: true }, 2e6],
  ['clockwise import', { kind: 'imported', points: circle }, 30e6 * Math.sin(Math.PI / 30)],
])('a %s that is wider than the roll is split under its own code', (_, shape, area) => {
  const points = outlineOf({ width: mm(2000), length: mm(2000), shape });
  const { pieces } = make({ kind: 'panel', code: 'P1', points });
  expect(pieces.map(({ code }) => code)).toEqual(['P1-1', 'P1-2']);
  expect(finishedArea(pieces)).toBeCloseTo(area, 0);
  expect(faultsOfCloths(pieces, 1200)).toEqual([]);
});

test('the marks of a panel that is split go with their cloths', () => {
  const points = outlineOf({ width: mm(2000), length: mm(2000), shape: null });
  const { pieces } = make({
    kind: 'panel',
    code: 'P1',
    points,
    marks: [{ kind: 'hole', points: [[300, 1900]] }],
  });
  const holes = pieces.map(({ pattern }) =>
    pattern.marks.filter(({ kind }) => kind === 'hole').flatMap((mark) => mark.points),
  );
  expect(holes).toEqual([[], [[310, 910]]]);
});

test.each([
  [
    inMm('triangle', { ab: 1000, bc: 2500, ca: 1000 }),
    {},
    'bc',
    'BC is 250 cm, but must be shorter than AB and CA together, 200 cm.',
  ],
  [
    inMm('triangle', { ab: 2000, bc: 1000, ca: 1000 }),
    {},
    'ab',
    'AB is 200 cm, but must be shorter than BC and CA together, 200 cm.',
  ],
  [
    inMm('four sides', { ab: 2000, bc: 2000, cd: 1000, da: 1000, ac: 2500 }),
    {},
    'ac',
    'AC is 250 cm, but must be shorter than CD and DA together, 200 cm.',
  ],
  [inMm('rectangle', { length: 2000, width: 0 }), {}, 'width', 'Width: must be greater than 0.'],
  [
    inMm('rectangle', { length: 2000, width: 300 }),
    { edges: [edge('hem', -400)] },
    'edges.0',
    'The hollow of AB is so deep that it crosses CD.',
  ],
  [
    inMm('rectangle', { length: 2000, width: 300 }),
    { edges: [edge('hem', 1001)] },
    'edges.0',
    'The round of AB cannot be more than half its length.',
  ],
  [
    inMm('triangle', { ab: 2000, bc: 1010, ca: 1010 }),
    { edges: [edge('hem', -500)] },
    'edges.0',
    'The hollow of AB is deeper than the shape.',
  ],
  [
    inMm('rectangle', { length: 2000, width: 300 }),
    { hem: mm(301) },
    'hem',
    'Hem: cannot be more than 300 mm.',
  ],
])('%j with %j is refused, naming %s', (shape, more, field, message) => {
  const made = make(shape, more);
  expect([made.message, made.fields[0]]).toEqual([message, field]);
});

test('any four sides: seams match, cloths fit, areas add up, and allowances are as asked', () => {
  const side = fc.integer({ min: 2400, max: 3200 });
  const choice = fc.tuple(fc.constantFrom('seam', 'hem', 'raw'), fc.integer({ min: -60, max: 60 }));
  const inputs = fc.record({
    sides: fc.record({ ab: side, bc: side, cd: side, da: side, ac: fc.integer({ min: 3400, max: 4200 }) }),
    choices: fc.tuple(choice, choice, choice, choice),
    direction: fc.constantFrom('along', 'across'),
    spacing: fc.constantFrom('equal', 'whole'),
    width: fc.integer({ min: 900, max: 4500 }),
  });
  const holds = ({ sides, choices, width, ...more }) => {
    const { pieces } = make(
      inMm('four sides', sides),
      { ...more, mirrored: true, edges: choices.map((c) => edge(...c)) },
      width,
    );
    const { ab, bc, cd, da, ac } = sides;
    const area = choices.reduce(
      (sum, [, curve], i) => sum + segmentArea([ab, bc, cd, da][i], curve),
      heron(ab, bc, ac) + heron(cd, da, ac),
    );
    for (const half of [pieces.slice(0, pieces.length / 2), pieces.slice(pieces.length / 2)]) {
      expect(faultsOfCloths(half, width)).toEqual([]);
      expect(finishedArea(half) / area).toBeCloseTo(1, 3);
    }
    for (const { pattern } of pieces)
      for (const { name, points } of pattern.edges.filter((each) => lengthOfLine(each.points) > 2000)) {
        const finish = choices[['AB', 'BC', 'CD', 'DA'].indexOf(name)]?.[0] ?? 'seam';
        expect(gapToRing(pattern.cutLine, middleOf(points))).toBeCloseTo(
          { seam: 10, hem: 40, raw: 0 }[finish],
          0,
        );
      }
  };
  return fc.assert(fc.property(inputs, holds), { seed: 1, numRuns: 60 });
});
