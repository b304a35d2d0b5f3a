import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { areas, kindsOf, marksOf, pointsOf, read, sizes } from '../../../test/drawings';
import { block, box, circle, dxf, line, lines, lwpolyline, record, text } from '../../../test/dxf';

const PANEL = box(0, 0, 2000, 900);
const [A, B, C, D] = PANEL;
const ONE = ['P1 900×2000'];
const open = (points, layer) => lwpolyline(points, { closed: false, layer });
const coordinates = (points, code) => points.map(([x, y]) => [code, x, code + 10, y]);

describe('lines become an outline', () => {
  test.each([
    ['four lines', lines(PANEL)],
    ['open polylines that run opposite ways', [open([A, B, C]), open([A, D, C])]],
    ['lines drawn twice', [lines(PANEL), lines(PANEL), line(B, A)]],
    ['lines over a closed copy', [lines(PANEL), lwpolyline(PANEL)]],
    ['sides on different layers', [line(A, B, '0'), line(B, C, 'Leech'), open([C, D, A], '*')]],
    ['lines that overlap along a side', [line(A, [1200, 0]), line([800, 0], B), open([B, C, D, A])]],
    ['a side that runs past its corner', [line([-80, 0], B), open([B, C, D, A])]],
    ['a leader from a corner', [lines(PANEL), line(C, [2300, 1200])]],
    ['a centre line through it', [lines(PANEL), line([-50, 450], [2050, 450])]],
    ['dimensions on their own layer', [lines(PANEL), lines(box(0, 900, 2000, 100), 'Dimensions')]],
    ['a gap of half a millimetre', [line(A, B), open([[2000, 0.5], C, D, A])]],
  ])('%s', (_, entities) => expect(sizes(dxf(entities))).toEqual(ONE));

  test('an arc and two lines', () => {
    const quarter = [
      record('ARC', 10, 0, 20, 0, 40, 1000, 50, 0, 51, 90),
      line(A, [1000, 0]),
      line([0, 1000], A),
    ];
    expect(areas(dxf(quarter))[0] / (Math.PI * 250_000)).toBeCloseTo(1, 3);
  });

  test('a rational spline is exact', () => {
    const controls = [
      [1000, 0],
      [1000, 1000],
      [0, 1000],
    ];
    const knots = [0, 0, 0, 1, 1, 1].map((knot) => [40, knot]);
    const quarter = record('SPLINE', 71, 2, knots, 41, 1, 41, Math.SQRT1_2, 41, 1, coordinates(controls, 10));
    const rim = pointsOf(dxf([quarter, open([[0, 1000], A, [1000, 0]])])).filter(([x, y]) => x + y > 0);
    expect(rim.length).toBeGreaterThan(30);
    for (const point of rim) expect(Math.hypot(...point)).toBeCloseTo(1000, 1);
  });

  test('a spline through three points has the area of the natural cubic', () => {
    const arch = record('SPLINE', 71, 3, coordinates([A, [1000, 400], B], 11));
    // Each half is y = h(3t - t³) / 2, whose mean is 5h / 8.
    expect(areas(dxf([arch, line(A, B)]))[0] / (2000 * 250)).toBeCloseTo(1, 3);
  });

  test('a closed spline through twelve points of a circle is round', () => {
    const hours = Array.from({ length: 12 }, (_, i) =>
      [Math.cos, Math.sin].map((f) => 500 * f((i * Math.PI) / 6)),
    );
    const [area] = areas(dxf([record('SPLINE', 70, 1, 71, 3, coordinates(hours, 11))]));
    expect(area / (Math.PI * 500 ** 2)).toBeCloseTo(1, 2);
  });

  test('strokes shorter than the gap that is bridged keep their shape', () => {
    const rim = Array.from({ length: 1000 }, (_, i) =>
      [Math.cos, Math.sin].map((f) => 20 * f((i * Math.PI) / 500)),
    );
    expect(areas(dxf(lines(rim)))[0] / (Math.PI * 400)).toBeCloseTo(1, 2);
  });

  test('panels that meet at a corner, or are tied by a line, stay apart', () => {
    const others = [lines(box(2000, 900, 500, 400)), lines(box(3000, 0, 600, 300)), line(B, [3000, 0])];
    expect(sizes(dxf([lines(PANEL), others]))).toEqual([...ONE, 'P2 400×500', 'P3 300×600']);
  });

  test('in any order and direction, with every end a little astray', () => {
    const astray = fc.integer({ min: -17, max: 17 }).map((hundredths) => hundredths / 100);
    const side = fc.record({
      radius: fc.integer({ min: 300, max: 900 }),
      turned: fc.boolean(),
      rank: fc.nat(),
      by: fc.tuple(astray, astray),
    });
    const property = fc.property(fc.array(side, { minLength: 3, maxLength: 12 }), (sides) => {
      const step = (2 * Math.PI) / sides.length;
      const corner = (i) => [Math.cos, Math.sin].map((f) => sides[i % sides.length].radius * f(i * step));
      const drawn = sides.map(({ turned, rank, by }, i) => {
        const ends = [i, i + 1].map((at) => corner(at).map((value, axis) => value + by[axis]));
        return { rank, entity: line(...(turned ? ends.reverse() : ends)) };
      });
      const area = sides.reduce(
        (sum, { radius }, i) => sum + (radius * sides.at(i - 1).radius * Math.sin(step)) / 2,
        0,
      );
      const found = areas(dxf(drawn.sort((a, b) => a.rank - b.rank).map(({ entity }) => entity)));
      expect(found.map((each) => each / area)).toEqual([expect.closeTo(1, 2)]);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('what lies in a panel is a mark', () => {
  const SEAM = box(15, 15, 1970, 870);

  test.each([
    ['a grommet', circle(100, 100, 6), ['hole']],
    ['a grommet’s two rings', [circle(100, 100, 6), circle(100, 100, 8)], ['hole', 'hole']],
    ['a closed seam line', lwpolyline(SEAM), ['seam line']],
    ['a seam line that strays over the edge', lwpolyline([[-2, 15], ...SEAM.slice(1)]), ['seam line']],
    ['a ring round a corner', circle(0, 0, 25), ['notch']],
    ['a seam line in pieces', lines(SEAM), ['seam line']],
    [
      'a seam line tied to the corners',
      [lines(SEAM), PANEL.map((corner, i) => line(corner, SEAM[i]))],
      [...Array(4).fill('notch'), ...Array(4).fill('guide')],
    ],
    [
      'seam lines that run on to the edges',
      [[15, 885].map((y) => line([0, y], [2000, y])), [15, 1985].map((x) => line([x, 0], [x, 900]))],
      Array(4).fill('guide'),
    ],
    ['a seam along one side only', line([0, 15], [2000, 15], 'SEAM'), ['guide']],
    ['a seam line far in, on its layer', lines(box(400, 300, 900, 300), 'Seam'), ['seam line']],
    ['a fold on its layer', line([900, 0], [900, 900], 'Fold'), ['guide']],
    ['a hole that is a block', record('INSERT', 2, 'Eye', 10, 50, 20, 50), ['hole']],
  ])('%s', (_, inside, kinds) => {
    const drawing = dxf([lines(PANEL), inside], { blocks: [block('Eye', circle(0, 0, 6))] });
    expect([sizes(drawing), kindsOf(drawing)]).toEqual([ONE, kinds]);
  });

  test.each([
    ['a ring', circle(1000, 0, 4)],
    ['a slit', line([1000, 0], [1000, 6])],
    ['a tick outside', line([1000, -6], [1000, 0])],
  ])('%s on the edge is a notch', (_, notch) => {
    expect(read(dxf([lines(PANEL), notch])).drafts).toMatchObject([
      { shape: { points: PANEL, marks: [{ kind: 'notch', points: [[1000, 0]] }] } },
    ]);
  });

  test('a grain line turns its panel', () => {
    const drawing = dxf([lwpolyline(PANEL), line([500, 100], [500, 800], 'Grainline')]);
    expect(sizes(drawing)).toEqual(['P1 2000×900']);
    expect(marksOf(drawing)).toEqual([
      {
        kind: 'grain line',
        points: [
          [100, 1500],
          [800, 1500],
        ],
      },
    ]);
  });
});

describe('hatching', () => {
  /** Its first point is only its height, and its last is where it was clicked. */
  const hatch = (...boundary) =>
    record('HATCH', 10, 0, 20, 0, 70, 1, 71, 0, boundary, 75, 0, 10, 5, 20, -900);
  const over = (points) => hatch(92, 3, 72, 0, 73, 1, coordinates(points, 10));
  const SEAM = lwpolyline(box(15, 15, 1970, 870));

  test('round a seam line is asked about', () => {
    const drawing = dxf([over(PANEL), SEAM]);
    expect(() => read(drawing)).toThrow('a border, or a panel');
    expect([sizes(drawing, { border: 'panel' }), kindsOf(drawing, { border: 'panel' })]).toEqual([
      ONE,
      ['seam line'],
    ]);
  });

  test('does not hide a panel from its border', () => {
    expect(() => read(dxf([lwpolyline(box(-500, -500, 5500, 2000)), over(PANEL), SEAM]))).toThrow('a border');
  });

  test('over a panel or a part of it changes nothing', () => {
    const drawing = dxf([over(PANEL), over(box(0, 0, 300, 900)), lines(PANEL), SEAM]);
    expect([sizes(drawing), kindsOf(drawing)]).toEqual([ONE, ['seam line']]);
  });

  const QUARTER = [
    [0, 0, 0, 1, 1, 1].map((knot) => [40, knot]),
    coordinates(box(0, 0, 1000, 1000).slice(1), 10),
  ];
  test.each([
    ['an arc', [2, 40, 1000, 50, 0, 51, 90, 73, 1], [0, 1000], Math.PI / 4],
    ['a clockwise arc', [2, 40, 1000, 50, 270, 51, 360, 73, 0], [0, 1000], Math.PI / 4],
    ['an ellipse', [3, 11, 1000, 21, 0, 40, 0.75, 50, 0, 51, 45, 73, 1], [600, 600], 0.375 * Math.acos(0.6)],
    ['a spline', [4, 94, 2, QUARTER, 42, 1, 42, Math.SQRT1_2, 42, 1], [0, 1000], Math.PI / 4],
  ])('alone, bounded by two lines and %s, is the panel', (_, curve, end, squareMetres) => {
    const radii = [[1000, 0], end].map((to) => [72, 1, coordinates([A], 10), coordinates([to], 11)]);
    expect(areas(dxf([hatch(92, 1, 72, curve, radii)]))[0] / 1e6).toBeCloseTo(squareMetres, 3);
  });
});

describe('what is in doubt is asked', () => {
  const GROMMET = circle(100, 100, 6);

  test.each([
    ['a gap at one corner', [open([[0, 3], D, C, B, A]), GROMMET], 'gap of 3 mm'],
    [
      'a gap at two',
      [open([[3, 0], B, C]), open([[1997, 900], D, A]), lwpolyline(box(15, 15, 1970, 870))],
      'gap of 3 mm',
    ],
    [
      'a gap beside a brace',
      [line(A, C), open([A, B, C]), open([C, D, [0, 800]]), line([0, 797], A)],
      'gap of 3 mm',
    ],
    [
      'an allowance that just misses its seam line',
      [lwpolyline(box(0, 0, 1950, 900)), open([[1950, 0], B, C, [1952, 900]])],
      'gap of 2 mm',
    ],
    [
      'sides that stop short of the corners, round a seam line',
      [
        lwpolyline(box(60, 60, 1880, 780)),
        [0, 900].map((y) => line([60, y], [1940, y])),
        [0, 2000].map((x) => line([x, 60], [x, 840])),
      ],
      'gap of 84.9 mm',
    ],
    [
      'a side in dashes, round a seam line',
      [
        lwpolyline(box(15, 15, 1970, 870)),
        open([A, D, [980, 900]]),
        open([B, C, [1000, 900]]),
        Array.from({ length: 19 }, (_, i) => line([100 * i + 80, 0], [100 * i + 120, 0])),
      ],
      'gap of 80 mm',
    ],
    ['a missing side', [open([A, D, C, B]), lwpolyline(box(300, 300, 400, 300))], 'gap of 2000 mm'],
  ])('%s', (_, entities, words) => {
    expect(() => read(dxf(entities))).toThrow(words);
    expect(sizes(dxf(entities), { gap: 'close' })).toEqual(ONE);
  });

  test('a grommet is never taken for the panel that failed to close', () => {
    const scattered = [line(A, [1500, 0]), line([2000, 200], C), line([1500, 900], D), GROMMET];
    expect(() => read(dxf(scattered))).toThrow('no closed outlines');
    expect(() => read(dxf([open([[0, 3], D, C, B, A]), GROMMET]), { gap: 'skip' })).toThrow(
      'no closed outlines',
    );
  });

  const FRAME = box(-500, -500, 5500, 2000);
  const TWO = [lines(PANEL), GROMMET, lines(box(2500, 0, 1500, 700))];

  test.each([
    ['a border', lwpolyline(FRAME)],
    ['a border with rings in it', [lwpolyline(FRAME), [0, 90, 180].map((x) => circle(x, 1200, 5))]],
    [
      'a border on two layers, with a margin',
      [
        lines(FRAME),
        lwpolyline(
          [
            [-480, -480],
            [4980, -480],
            [4980, 1480],
            [-470, 1480],
          ],
          { layer: 'Frame' },
        ),
      ],
    ],
    [
      'a border with large round corners',
      lwpolyline(
        FRAME.flatMap((corner, i) =>
          [FRAME.at(i - 1), FRAME[(i + 1) % 4]].map((other, isAfter) => [
            ...corner.map((value, axis) => value + 500 * Math.sign(other[axis] - value)),
            isAfter ? 0 : Math.SQRT2 - 1,
          ]),
        ),
      ),
    ],
    ['a double border', [lines(FRAME), lines(box(-480, -480, 5460, 1960))]],
    [
      'a border with a title box',
      [lwpolyline(FRAME), lwpolyline(box(4820, -500, 180, 60)), lwpolyline(box(4850, -440, 90, 30))],
    ],
    [
      'a border with a ruled title',
      [
        lines(FRAME),
        open([
          [4200, -500],
          [4200, -200],
          [5000, -200],
        ]),
      ],
    ],
  ])('%s', (_, border) => {
    const drawing = dxf([border, TWO]);
    expect(() => read(drawing)).toThrow('a border, or a panel with windows');
    expect(sizes(drawing, { border: 'skip' })).toEqual([...ONE, 'P2 700×1500']);
    expect(sizes(drawing, { border: 'panel' })).toEqual(['P1 2000×5500']);
  });

  test.each(['0', 'Border'])('a border on layer %s, close round a cut line and its seam line', (layer) => {
    const drawing = dxf([
      lines(box(-50, -50, 2100, 1000), layer),
      lines(PANEL),
      lines(box(15, 15, 1970, 870)),
    ]);
    expect(() => read(drawing)).toThrow('a border');
    expect(sizes(drawing, { border: 'skip' })).toEqual(ONE);
  });

  test('a sheet of A1, close round one rectangle', () => {
    const drawing = dxf([lines(box(0, 0, 841, 594)), lines(box(50, 50, 700, 500))]);
    expect(sizes(drawing, { border: 'skip' })).toEqual(['P1 500×700']);
  });

  test('panels that are nested against the edge of their cloth', () => {
    const nested = [box(0, 0, 9000, 900), PANEL, box(2000, 0, 700, 400)].map((points) => lwpolyline(points));
    expect(sizes(dxf(nested), { border: 'skip' })).toEqual([...ONE, 'P2 400×700']);
  });

  test('lines that cross in a grid divide it into its cells', () => {
    for (let columns = 2; columns <= 5; columns++)
      for (let rows = 2; rows <= 6; rows++) {
        const grid = [
          lines(box(0, 0, 400 * columns, 300 * rows)),
          range(1, columns).map((i) => line([400 * i, 0], [400 * i, 300 * rows])),
          range(1, rows).map((i) => line([0, 300 * i], [400 * columns, 300 * i])),
        ];
        expect(areas(dxf(grid), { divided: 'several' })).toEqual(Array(columns * rows).fill(120_000));
        expect(kindsOf(dxf(grid), { divided: 'one' })).toEqual(Array(columns + rows - 2).fill('guide'));
      }
  });

  test('a small part on a titled sheet', () => {
    const title = ['Drawn', 'Scale', 'Date'].map((words, i) => text(words, 200, 10 + 10 * i));
    expect(() => read(dxf([lwpolyline(box(0, 0, 297, 210)), circle(90, 90, 30), title]))).toThrow('a border');
  });

  test('a window among grommets, or in a shaped panel, is not in doubt', () => {
    const window = lwpolyline(box(300, 200, 500, 300));
    const grommets = [100, 1000, 1900].map((x) => circle(x, 50, 6));
    expect(sizes(dxf([lwpolyline(PANEL), window, grommets]))).toEqual(ONE);
    expect(sizes(dxf([lwpolyline([A, B, [1500, 900], D]), window]))).toEqual(ONE);
  });

  test.each([
    ['a shared side', [lines(box(0, 0, 1200, 900)), lines(box(1200, 0, 800, 900))]],
    ['a line across', [lines(PANEL), line([1200, 0], [1200, 900])]],
    [
      'three sides against a closed panel',
      [lwpolyline(box(0, 0, 1200, 900)), open([[1200, 0], B, C, [1200, 900]])],
    ],
  ])('%s', (_, entities) => {
    const drawing = dxf([entities, GROMMET]);
    expect(() => read(drawing)).toThrow('one panel, or several');
    expect(sizes(drawing, { divided: 'one' })).toEqual(ONE);
    const parts = read(drawing, { divided: 'several' }).drafts.map(({ shape }) => [
      shape.points[2],
      shape.marks?.length,
    ]);
    expect(parts.sort()).toEqual([
      [[1200, 900], 1],
      [[800, 900], undefined],
    ]);
  });
});
