import { meanBy, minBy } from 'es-toolkit';
import { placeOutline, rectangle, signedAreaOf } from '../../geometry';
import { drawWhole } from './views';
import { Lens } from './zoom';

const LETTERING = { system: 'metric', size: 14, smallest: 14 };
const PHONE = { width: 358, height: 440 };
const pieces = Array.from({ length: 20 }, (_, index) => ({
  label: `P${index}`,
  outline: placeOutline(rectangle(2000, 700), { rotation: 0, x: 2000 * (index >> 1), y: 700 * (index % 2) }),
}));
const LONG = { rollWidthMm: 1400, lengthMm: 20_000, pieces };
const polygons = (path) =>
  path
    .split('M')
    .slice(1)
    .map((part) => part.split('L').map((pair) => pair.split(' ').map(parseFloat)));

test.each([PHONE, { width: 288, height: 220 }, { width: 1168, height: 450 }])(
  'a 20 m cut fits %j, with every piece labelled and none mirrored',
  (frame) => {
    const { words, paths, height } = drawWhole(LONG, frame, LETTERING);
    expect(height).toBeLessThanOrEqual(frame.height + 1);
    expect(words.map(({ text }) => text)).toEqual(
      expect.arrayContaining(['Grain', ...pieces.map((p) => p.label)]),
    );
    // The screen's y runs down, so an anticlockwise outline has a negative area there.
    for (const outline of polygons(paths.pieces)) expect(signedAreaOf(outline)).toBeLessThanOrEqual(0);
    for (const [x, y] of polygons(paths.cloth).flat())
      expect([x >= 0 && x <= frame.width, y >= 0 && y <= height]).toEqual([true, true]);
  },
);

describe('zooming', () => {
  const lens = new Lens(LONG, PHONE, LETTERING);
  const labelAt = (zoom, label) => lens.draw(zoom).words.find(({ text }) => text === label);

  test('keeps the piece under the fingers, and pinches back to the whole', () => {
    const { x, y } = labelAt(null, 'P9');
    const zoom = lens.moved(null, { x, y, dx: 0, dy: 0, factor: 3 });
    expect(Math.abs(labelAt(zoom, 'P9').y - y)).toBeLessThan(PHONE.height / 4);
    expect(labelAt(zoom, 'P0')).toBeUndefined();
    expect(lens.moved(zoom, { x, y, dx: 0, dy: 0, factor: 0.3 })).toBeNull();
  });

  test('by a tap goes close enough to read a piece that had no room for its label', () => {
    const strip = {
      label: 'Valance',
      outline: placeOutline(rectangle(4000, 40), { rotation: 0, x: 0, y: 1400 }),
    };
    const withStrip = new Lens({ ...LONG, rollWidthMm: 1440, pieces: [...pieces, strip] }, PHONE, LETTERING);
    const whole = withStrip.draw(null);
    expect(whole.unlabelled).toEqual([strip]);
    expect(minBy(whole.words, ({ size }) => size).size).toBeGreaterThanOrEqual(14);

    const corners = minBy(polygons(whole.paths.pieces), (outline) => Math.abs(signedAreaOf(outline)));
    const [x, y] = [0, 1].map((axis) => meanBy(corners, (corner) => corner[axis]));
    const { words } = withStrip.draw(withStrip.tapped(null, x, y));
    expect(words.map(({ text }) => text)).toContain('Valance');
  });

  test("by the buttons starts at the roll's end and pages to the last piece", () => {
    let zoom = lens.scaled(null, 2);
    expect(labelAt(zoom, 'P0')).toBeDefined();
    expect(lens.canPage(zoom, -1)).toBe(false);
    while (lens.canPage(zoom, 1)) zoom = lens.paged(zoom, 1);
    expect(labelAt(zoom, 'P19')).toBeDefined();
  });
});

test('a piece with no room for its label shows its number, and jobs, cut pieces and flaws are told apart', () => {
  const numbered = pieces.map((piece, index) => ({
    ...piece,
    label: index === 2 ? 'P2' : 'Sprayhood front window surround',
    ...{ number: index + 1, jobIndex: index % 2, turn: index < 2 ? index + 1 : undefined },
  }));
  const flaws = [{ minX: 100, maxX: 101, minY: 100, maxY: 101 }];
  const { words, paths, unlabelled } = drawWhole({ ...LONG, pieces: numbered, flaws }, PHONE, LETTERING);
  expect(unlabelled).toEqual([]);
  expect(words.map(({ text }) => text)).toEqual(expect.arrayContaining(['1 ✓', '3: P2', '4', '20']));
  expect(polygons(paths.gone)).toHaveLength(2);
  expect(polygons(paths.job2).length).toBe(polygons(paths.pieces).length);
  expect(Math.abs(signedAreaOf(polygons(paths.flaws)[0]))).toBeCloseTo(64, -1);
});
