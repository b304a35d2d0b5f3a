import * as fc from 'fast-check';
import { rectangularPattern } from '../../../test/loft';
import { placeOutline, rectangle } from '../../geometry';
import { markingOut } from '.';
import { datumOf } from './datum';

const steps = (count, at) => Array.from({ length: count }, (_, index) => at(index / count));
const plain = (cutLine, marks = []) => ({
  cutLine,
  marks,
  edges: [{ name: 'All round', finish: 'raw', allowanceMm: 0, points: [...cutLine, cutLine[0]] }],
});
const said = ({ figure, way }) => [figure, way].filter(Boolean).join(' ');
const places = (all) => all.map(({ name, along, across }) => `${name} ${said(along)} × ${said(across)}`);

// The oracle works from the printed figures alone, and bends its own batten through them.

const read = (figure, system) =>
  system === 'metric'
    ? Number(figure.replaceAll(',', ''))
    : 25.4 * figure.split(' ').reduce((sum, part) => sum + part.split('/').reduce((a, b) => a / b) * 1, 0);

/** A parametric curve of least bending through the pins, from tangents that are relaxed until they settle. */
function bend(pins) {
  const gaps = pins.slice(1).map(([x, y], i) => Math.hypot(x - pins[i][0], y - pins[i][1]));
  const [xs, ys] = [0, 1].map((axis) => {
    const values = pins.map((pin) => pin[axis]);
    const tangents = values.map(() => 0);
    for (let round = 0; round < 60; round++)
      values.forEach((value, i) => {
        const near = [i - 1, i + 1].filter((j) => j in values).map((j) => [j, gaps[Math.min(i, j)]]);
        const pull = near.map(([j, gap]) => ((3 * (values[j] - value) * (j - i)) / gap - tangents[j]) / gap);
        tangents[i] = pull.reduce((a, b) => a + b) / near.reduce((sum, [, gap]) => sum + 2 / gap, 0);
      });
    return gaps.flatMap((gap, i) =>
      steps(
        12,
        (t) =>
          (1 + 2 * t) * (1 - t) ** 2 * values[i] +
          t * t * (3 - 2 * t) * values[i + 1] +
          gap * t * (1 - t) * ((1 - t) * tangents[i] - t * tangents[i + 1]),
      ),
    );
  });
  return xs.map((x, i) => [x, ys[i]]);
}

function drawnFrom({ sides }, system) {
  return sides.flatMap(({ from: [x, y], to, offsets }) => {
    const angle = Math.atan2(to[1] - y, to[0] - x);
    const pins = offsets.map(({ station, offset }) => {
      const [at, out] = [
        read(station, system),
        read(offset.figure, system) * (offset.way === 'hollow' ? -1 : 1),
      ];
      return [
        x + at * Math.cos(angle) + out * Math.sin(angle),
        y + at * Math.sin(angle) - out * Math.cos(angle),
      ];
    });
    return bend([[x, y], ...pins, to]);
  });
}

function strayOf(points, loop) {
  const from = ([x, y]) =>
    loop.reduce((least, [bx, by], i) => {
      const [ax, ay] = loop.at(i - 1);
      const t = ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2 || 1);
      const share = t < 0 ? 0 : t > 1 ? 1 : t;
      const squared = (ax + share * (bx - ax) - x) ** 2 + (ay + share * (by - ay) - y) ** 2;
      return squared < least ? squared : least;
    }, Infinity);
  return Math.sqrt(Math.max(...points.map(from)));
}

function worstStray(cutLine, system, placement = { rotation: 0, x: 0, y: 0 }) {
  const drawn = drawnFrom(markingOut(plain(cutLine), system, placement), system);
  const wanted = placeOutline(cutLine, placement);
  return Math.max(strayOf(drawn, wanted), strayOf(wanted, drawn));
}

/** As Sailcut draws a panel: seams of 20 steps, one with a broadseam that flares at its end, and ends of 6. */
const sailPanel = ({ length, wide, narrow, round, hollow, flare, slant }) => [
  ...steps(20, (t) => [length * t, 4 * hollow * t * (1 - t)]),
  ...steps(6, (t) => [length + slant * t + 12 * t * (1 - t), narrow * t]),
  ...steps(20, (t) => [
    (length + slant) * (1 - t),
    narrow + (wide - narrow) * t + 6.75 * round * t * t * (1 - t) + flare * Math.max(0, 4 * t - 3) ** 2,
  ]),
  ...steps(6, (t) => [0, (wide + flare) * (1 - t)]),
];

const whole = (min, max) => fc.integer({ min, max });

describe.each(['metric', 'imperial'])('a batten through the %s figures lies within 1 mm', (system) => {
  test("of a sail's panel, whichever way it is turned", () => {
    const panels = fc.record({
      ...{ length: whole(600, 7000), wide: whole(300, 1300), narrow: whole(80, 900), round: whole(0, 90) },
      ...{ hollow: whole(-60, 30), flare: whole(0, 25), slant: whole(-200, 400) },
    });
    return fc.assert(
      fc.property(panels, fc.constantFrom(0, 90, 180, 270), (panel, rotation) => {
        expect(worstStray(sailPanel(panel), system, { rotation, x: 9000, y: 9000 })).toBeLessThanOrEqual(1);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test.each([40, 300, 1500])('of a round patch of radius %i, drawn clockwise', (radius) => {
    const patch = steps(180, (t) => [Math.sin, Math.cos].map((of) => radius * (1 + of(2 * Math.PI * t))));
    expect(worstStray(patch, system)).toBeLessThanOrEqual(1);
    expect(markingOut(plain(patch), system).corners.length).toBeLessThanOrEqual(16);
  });
});

test('a bowed side has offsets at round distances, and a shallow knuckle has a letter', () => {
  const bow = steps(40, (t) => [2000 * t, 40 - 160 * t * (1 - t)]);
  const { corners, sides, diagonal } = markingOut(
    plain([...bow, [2000, 40], [2000, 500], [1200, 540], [0, 500]]),
    'metric',
  );
  expect(places(corners)).toEqual([
    'A 0 × 40',
    'B 2,000 × 40',
    'C 2,000 × 500',
    'D 1,200 × 540',
    'E 0 × 500',
  ]);
  expect(sides[0].offsets.map(({ station, offset }) => `${station} ${said(offset)}`)).toEqual([
    '400 26 round',
    '800 38 round',
    '1,200 38 round',
    '1,600 26 round',
  ]);
  expect(sides.slice(1).flatMap(({ offsets }) => offsets)).toEqual([]);
  expect(diagonal).toMatchObject({ name: 'A–C', length: '2,052' });
});

test('a turned pattern keeps its letters, and has its hem and notch measured from the datum', () => {
  const pattern = rectangularPattern(2000, 1000, [10, 40, 10, 10], [{ kind: 'notch', points: [[500, 0]] }]);
  const { corners, sides, marks } = markingOut(
    pattern,
    'metric',
    { rotation: 180, x: 9050, y: 1020 },
    { along: 7300 },
  );
  expect(places(corners)).toEqual(['A 1,750 × 1,020', 'B 300 back × 1,020', 'C 300 back × 0', 'D 1,750 × 0']);
  expect(sides.map(({ sewing }) => sewing)).toEqual([
    'Near: 10 mm seam',
    'Head: 40 mm hem',
    'Far: 10 mm seam',
    'Foot: 10 mm seam',
  ]);
  expect(places(marks)).toEqual(['m1 1,240 × 1,010']);
});

test('an imported seam line is measured in from each side, and a triangle has no diagonal', () => {
  const seam = [
    [0, 15],
    [980, 15],
    [980, 500],
    [0, 480],
    [0, 15],
  ];
  const { sides } = markingOut(plain(rectangle(1000, 500), [{ kind: 'seam line', points: seam }]), 'metric');
  expect(sides.map(({ sewing }) => sewing)).toEqual([
    'Seam line inset 15 mm',
    'Seam line inset 20 mm',
    'Seam line inset 5 to 15 mm',
    '',
  ]);
  expect(markingOut(plain(rectangle(1000, 500).slice(1)), 'metric').diagonal).toBeUndefined();
});

describe('the datum', () => {
  const laid = (boxes) =>
    boxes.map(([x, y, length, width], index) => ({
      number: index + 1,
      outline: placeOutline(rectangle(length, width), { rotation: 0, x, y }),
    }));

  test('is the cut end that lies in line with the piece', () => {
    const pieces = laid([
      [0, 0, 5000, 500],
      [0, 500, 1000, 500],
      [1000, 500, 1000, 500],
      [5000, 0, 900, 1000],
    ]);
    expect(pieces.map((piece, index) => datumOf(piece, pieces.slice(0, index)))).toEqual([
      { along: 0 },
      { along: 0 },
      { along: 1000, after: 2 },
      { along: 5000, after: 1 },
    ]);
  });

  test("stays at the cloth's end for a gore that lies beside one that is cut", () => {
    const cut = {
      number: 1,
      outline: [
        [0, 0],
        [3000, 0],
        [0, 800],
      ],
    };
    const beside = {
      number: 2,
      outline: [
        [40, 900],
        [3040, 100],
        [3040, 900],
      ],
    };
    expect(datumOf(beside, [cut])).toEqual({ along: 0 });
  });

  test('of a piece that was skipped is on its own length of cloth', () => {
    const pieces = laid([0, 1, 2].map((row) => [2000 * row, 0, 2000, 1000]));
    expect(datumOf(pieces[1], [pieces[0], pieces[2]])).toEqual({ along: 2000, after: 1 });
  });

  test('always has cloth against it, whatever has been cut', () => {
    const lane = fc.array(fc.tuple(whole(100, 3000), fc.boolean()), { minLength: 1, maxLength: 6 });
    return fc.assert(
      fc.property(
        fc.array(lane, { minLength: 1, maxLength: 3 }),
        fc.array(lane, { minLength: 1, maxLength: 4 }),
        (first, second) => {
          const boxes = [];
          for (const lanes of [first, second]) {
            const [start, width] = [
              Math.max(0, ...boxes.map(([x, , length]) => x + length)),
              1200 / lanes.length,
            ];
            lanes.forEach((each, index) =>
              each.reduce(
                (x, [length, isCut]) => (boxes.push([x, index * width, length, width, isCut]), x + length),
                start,
              ),
            );
          }
          const pieces = laid(boxes).map((piece, index) => ({ ...piece, isCut: boxes[index][4] }));
          const isGone = (x, y) =>
            boxes.some(([bx, by, l, w, isCut]) => isCut && x > bx && x < bx + l && y >= by && y <= by + w);
          for (const piece of pieces.filter(({ isCut }) => !isCut)) {
            const { along, after } = datumOf(
              piece,
              pieces.filter(({ isCut }) => isCut),
            );
            const [x, y, length, width, isCut] = after ? boxes[after - 1] : [0, 0, 0, 1200, true];
            expect([along, isCut]).toEqual([x + length, true]);
            expect(steps(60, (t) => y + t * width + 1).some((across) => !isGone(along + 0.5, across))).toBe(
              true,
            );
          }
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});
