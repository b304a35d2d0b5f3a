import * as fc from 'fast-check';
import { LAYOUT, LINES, pointsOf } from '../../../test/plots/layout';
import { read } from '../../../test/drawings';
import { plotFiles } from '.';
import { plotOf, tableLengthsOf } from './plot';

const whole = ({ points, closed }) => (closed ? [...points, points[0]] : points);
const lengthOf = (lines) =>
  lines
    .flatMap((line) =>
      line.slice(1).map(([x, y], index) => Math.hypot(x - line[index][0], y - line[index][1])),
    )
    .reduce((sum, step) => sum + step, 0);
const named = (...labels) => ({
  ...LAYOUT,
  pieces: LAYOUT.pieces.map((piece, at) => ({ ...piece, label: labels[at] })),
});

test.each(['dxf', 'svg'])('our own import reads the %s back as the same panels', async (format) => {
  const [plot] = await plotFiles(named('Luff; "1"', 'P2', 'Tête Ł'), format);
  const { drafts } = read(plot, { name: `plan.${format}` });
  expect(drafts.map(({ code }) => code)).toEqual(['Luff; "1"', 'P2', 'Tête Ł']);
  const near = (text) => pointsOf(text).map((point) => point.map((value) => expect.closeTo(value, 1)));
  const inOrder = (points) => [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  expect(drafts.map(({ shape }) => inOrder(shape.points))).toEqual(
    ['0,0 0,700 2500,400.27 3000.33,0', '0,700 500.33,299.73 3000.33,0 3000.33,700', '0,0 500,0 500,900'].map(
      near,
    ),
  );
});

test('no name adds a record, a command or an element', async () => {
  const skeletons = {
    dxf: (text) => text.replace(/^ {2}1\r\n[ -~]*\r\n/gm, ''),
    plt: (text) => text.replace(/LB[ -:<-~]*\u0003/g, ''),
    svg: (text) => text.replace(/>[^<>\p{Cc}\p{Cs}]*<\/text>/gu, ''),
  };
  const unit = fc.oneof(
    fc.constantFrom(...'";<>&\\%^\n\r\0\u0003\u001bé帆', '\ud800'),
    fc.string({ maxLength: 1 }),
  );
  const shapeOf = async (name, format) =>
    skeletons[format]((await plotFiles(named(name, name, name), format))[0]).replace(/[\d.]+/g, '0');
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit, minLength: 1 }),
      fc.constantFrom('dxf', 'plt', 'svg'),
      async (name, format) => expect(await shapeOf(name, format)).toBe(await shapeOf('P1', format)),
    ),
    { seed: 1 },
  );
});

test('HP-GL spells a name in the letters that every plotter has', async () => {
  const [plt] = await plotFiles(named('Søren’s é; Ł', '帆', 'P3'), 'plt');
  expect(plt).toContain("LBSoren's e, L\u0003");
  expect(plt).toContain('LB?\u0003');
});

test('table lengths fit the table, and between them draw every line once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.integer({ min: 500, max: 8000 }), fc.constantFrom(500, 2500, 3500)),
      async (table) => {
        const plots = await Promise.all(
          tableLengthsOf(LAYOUT, table).map((length) => plotOf(LAYOUT, length)),
        );
        for (const { cut, seam, mark, text, lengthMm } of plots) {
          expect(lengthMm).toBeLessThanOrEqual(table + 1e-6);
          const ends = text.flatMap(({ at, size, text }) => [at[0], at[0] + size * text.length]);
          const along = [...[...cut, ...seam, ...mark].flatMap(whole).map(([x]) => x), ...ends];
          expect(along.filter((x) => x < -0.01 || x > lengthMm + 0.01)).toEqual([]);
        }
        for (const layer of ['cut', 'seam'])
          expect(lengthOf(plots.flatMap((plot) => plot[layer].map(whole)))).toBeCloseTo(
            lengthOf(LINES[layer]),
            2,
          );
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('a table length ends between pieces if it can, and its crosses meet those of the next', async () => {
  const lengths = tableLengthsOf(LAYOUT, 6800);
  expect(lengths).toEqual([
    { from: 0, to: 5500.5 },
    { from: 5500.5, to: 7000 },
  ]);
  const [first, second] = await Promise.all(lengths.map((length) => plotOf(LAYOUT, length)));
  expect(first.cut.map(({ closed }) => closed)).toEqual([true, true]);
  expect(first.mark.slice(0, 2).map(whole)).toEqual(
    ['5500.5,10 5500.5,30', '5500.5,20 5490.5,20'].map(pointsOf),
  );
  expect(second.mark.slice(0, 2).map(whole)).toEqual(['0,10 0,30', '0,20 10,20'].map(pointsOf));
});

test('a notch on the cut line marks only its own piece', async () => {
  const pattern = {
    cutLine: pointsOf('0,0 90,0 90,50 0,50'),
    edges: [],
    marks: [{ kind: 'notch', points: [[40, 0]] }],
  };
  const pieces = [{ label: 'P1', pattern, placement: { rotation: 0, x: 0, y: 0 } }];
  const { mark } = await plotOf({ lengthMm: 90, widthMm: 50, pieces }, { from: 0, to: 90 });
  expect(mark.map(whole)).toEqual(['40,0 36,4', '40,0 44,4'].map(pointsOf));
});
