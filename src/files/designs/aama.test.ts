import { areas, kindsOf, marksOf, read, sizes } from '../../../test/drawings';
import { block, box, dxf, line, lwpolyline, patternDxf, record, text, turned } from '../../../test/dxf';

const on = (layer, points, closed = true) => lwpolyline(points, { layer, closed });
const point = (layer, x, y) => record('POINT', 8, layer, 10, x, 20, y, 30, 6);
const piece = (name, ...rest) => [text(`Piece Name: ${name}`), rest];
const PANEL = box(0, 0, 2000, 900);
const WEDGE = [
  [0, 0],
  [1000, 0],
  [0, 500],
];

test('each block is a piece, wherever it lies, and check curves are not', () => {
  const front = piece(
    'Front',
    on(1, PANEL.slice(0, 3), false),
    on(1, [PANEL[2], PANEL[3], PANEL[0]], false),
    on(84, box(-3, -3, 2006, 906)),
  );
  expect(sizes(patternDxf([front, piece('Pocket', on(1, box(50, 50, 300, 200)))]))).toEqual([
    'Front 900×2000',
    'Pocket 200×300',
  ]);
});

test('the units are those of its text', () => {
  const pieces = [piece('Top', on(1, box(0, 0, 72, 36)))];
  expect(sizes(patternDxf(pieces, ['UNITS: ENGLISH']))).toEqual(['Top 914.4×1828.8']);
  expect(() => read(patternDxf(pieces, []))).toThrow('which unit');
});

test.each([90, 30, -120])('a piece drawn at %i° is turned to its grain', (degrees) => {
  const grain = line(
    ...turned(
      [
        [100, 400],
        [900, 400],
      ],
      degrees,
    ),
    7,
  );
  expect(sizes(patternDxf([piece('Side', on(1, turned(PANEL, degrees)), grain)]))).toEqual(['Side 900×2000']);
});

test('each layer gives its kind of mark', () => {
  const marks = [
    on(14, box(10, 10, 1980, 880)),
    point(4, 500, 0),
    point(13, 80, 80),
    on(11, box(900, 300, 200, 200)),
    line([300, 0], [300, 900], 8),
    point(2, 0, 0),
    line([0, 9], [99, 9], 5),
  ];
  const file = patternDxf([piece('Top', on(1, PANEL), marks)]);
  expect(kindsOf(file)).toEqual(['seam line', 'notch', 'hole', 'hole', 'guide']);
  expect(marksOf(file)[1].points).toEqual([[500, 0]]);
});

describe('a fold', () => {
  const fold = line([0, 0], [1000, 0], 6);

  test.each([true, false])('opens out the half and its marks, if closed is %s', (closed) => {
    const file = patternDxf([
      piece(
        'Back',
        on(
          1,
          [
            [0, 0],
            [0, 500],
            [1000, 0],
          ],
          closed,
        ),
        fold,
        point(4, 0, 300),
      ),
    ]);
    expect([sizes(file), areas(file)]).toEqual([['Back 1000×1000'], [500_000]]);
    expect(marksOf(file).map(({ points }) => points)).toEqual([[[0, 800]], [[0, 200]]]);
  });

  test('on each of two sides opens out a quarter', () => {
    expect(areas(patternDxf([piece('Back', on(1, WEDGE), fold, line([0, 0], [0, 500], 6))]))).toEqual([
      1_000_000,
    ]);
  });

  test('down the middle of a whole piece changes nothing', () => {
    expect(sizes(patternDxf([piece('Back', on(1, box(0, -450, 2000, 900)), fold)]))).toEqual([
      'Back 900×2000',
    ]);
  });

  test('that is not on the edge is refused', () => {
    expect(() => read(patternDxf([piece('Back', on(1, box(0, 40, 2000, 900)), fold)]))).toThrow(
      'fold of Back',
    );
  });
});

test('a quantity gives copies, and its second number mirrored ones', () => {
  const { drafts } = read(
    patternDxf([
      piece('Side panel, port quarter', on(1, WEDGE), text('Quantity: 2,1'), text('Material: Mesh')),
    ]),
  );
  expect(drafts.map(({ code }) => code)).toEqual([1, 2, 3].map((copy) => `Side panel, port q-${copy}`));
  expect(drafts.map(({ shape }) => shape.points.find(([along]) => along === 1000)[1])).toEqual([0, 0, 500]);
  expect(drafts[2].notes).toBe('Side panel, port quarter · Mirrored · Material Mesh');
});

test('a graded file comes in its sample size, or the one chosen, with the sample’s quantity', () => {
  const sized = (size, length, ...rest) =>
    piece('Leg', text(`SIZE: ${size}`), on(1, box(0, 0, length, 300)), rest);
  const file = patternDxf(
    [
      sized('S', 900),
      sized('M', 1000, text('Quantity: 2')),
      sized('L', 1100),
      piece('Tab', text('Size: M'), on(1, box(0, 0, 90, 40))),
    ],
    ['Units: METRIC', 'Sample Size: M'],
  );
  expect(sizes(file)).toEqual(['Leg-1 300×1000', 'Leg-2 300×1000', 'Tab 40×90']);
  expect(sizes(file, { size: 'L' })).toEqual(['Leg-1 300×1100', 'Leg-2 300×1100', 'Tab 40×90']);
  expect(() => read(file.replace('Sample Size: M', ''))).toThrow('--size S|M|L');
  expect(() => read(file, { size: 'XL' })).toThrow('Its sizes are: S, M, L');
});

test.each([
  [(size) => `Leg_${size}`, 'Leg_M'],
  [() => 'Leg L', 'Leg L'],
])('a size at the end of a name makes no other piece: %#', (nameIn, name) => {
  const pieces = ['S', 'M', 'L'].map((size, i) =>
    piece(nameIn(size), text(`Size Name: ${size}`), on(1, box(0, 0, 900 + i, 300))),
  );
  expect(sizes(patternDxf(pieces, ['Units: METRIC', 'Sample Size: M']))).toEqual([`${name} 300×901`]);
});

test('the outer of its two lines is cut, whichever layer has it', () => {
  const file = patternDxf([piece('Top', on(14, PANEL), on(1, box(10, 10, 1980, 880)))]);
  expect([sizes(file), kindsOf(file)]).toEqual([['Top 900×2000'], ['seam line']]);
});

test('a cut line with a gap is asked about, and its sew line is not taken for it', () => {
  const file = patternDxf([piece('Top', on(1, [...PANEL, [0, 4]], false), on(14, box(10, 10, 1980, 880)))]);
  expect(() => read(file)).toThrow('gap of 4 mm');
  expect(sizes(file, { gap: 'close' })).toEqual(['Top 900×2000']);
});

test('blocks that share a name are placed in turn', () => {
  const blocks = [block('DETAIL', on(1, PANEL)), block('DETAIL', on(1, WEDGE))];
  const inserts = blocks.map(() => record('INSERT', 8, 1, 2, 'DETAIL'));
  expect(areas(dxf(inserts, { blocks }))).toEqual([1_800_000, 250_000]);
});

test('pieces that are never placed are read all the same', () => {
  expect(sizes(dxf([], { blocks: [block('A', piece('Top', on(1, PANEL)))] }))).toEqual(['Top 900×2000']);
});
