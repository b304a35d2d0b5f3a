import { toMm } from '../../domain/lengths';
import {
  block,
  box,
  CROSS_CUT,
  dxf,
  lwpolyline,
  panel3d,
  polyline,
  record,
  sailcutDxf,
  turned,
} from '../../../test/dxf';
import { panelProblems } from '../../domain/validation';
import { areaOf } from '../../geometry';
import { checkSize } from '../input';
import { isDesign } from '.';
import { file, pointsOf, read, sizes } from '../../../test/drawings';
import { inches } from '../../../test/lengths';

const SQUARE = lwpolyline(box(0, 0, 1000, 500));
const WEDGE = [
  [0, 0],
  [1000, 0],
  [0, 500],
];

describe('Sailcut', () => {
  const RADIAL = [
    [0, 100],
    [0, 300],
    [2000, 300],
    [2000, 0],
  ];

  test('a tilted cross-cut panel comes back to its cloth', () => {
    expect(sizes(sailcutDxf([CROSS_CUT, turned(CROSS_CUT, 2), turned(CROSS_CUT, -4.5)]))).toEqual([
      'P1 900×2500',
      'P2 900×2500',
      'P3 900×2500',
    ]);
  });

  test('a radial panel keeps its grain, though a turn would narrow it', () => {
    expect(pointsOf(sailcutDxf([RADIAL]))).toEqual(RADIAL);
  });

  test.each([sailcutDxf, panel3d])('the finished edge is kept as a seam line, in its place (%#)', (write) => {
    const corners = (left, near, right, far) => [
      [left, near],
      [left, far],
      [right, far],
      [right, near],
    ];
    const text = write([corners(90, 40, 2120, 940)], { finished: [corners(100, 50, 2100, 925)] });
    const [{ width, seamAllowance, shape }] = read(text, { name: 'main' }).drafts;
    expect([toMm(width), seamAllowance]).toEqual([900, 0]);
    expect(shape.marks).toEqual([{ kind: 'seam line', points: [...corners(10, 10, 2010, 885), [10, 10]] }]);
  });

  test('its unit is beyond doubt, whatever is chosen for other files', () => {
    expect(sizes(sailcutDxf([CROSS_CUT]), { unit: 'in' })).toEqual(['P1 900×2500']);
  });

  test('a split file takes its code from its name', () => {
    expect(sizes(sailcutDxf([CROSS_CUT]), { name: 'main-split-3.dxf' })).toEqual(['P4 900×2500']);
    expect(sizes(sailcutDxf([CROSS_CUT]), { name: 'main 2027.dxf' })).toEqual(['P1 900×2500']);
  });

  test('a .panel3d gives the same draft as the DXF, without its collinear points', () => {
    const { drafts } = read(panel3d([CROSS_CUT]), { name: 'main.panel3d' });
    expect(drafts).toEqual(read(sailcutDxf([CROSS_CUT])).drafts);
    expect(drafts[0]).toMatchObject({ seamAllowance: 0, shape: { kind: 'imported', points: CROSS_CUT } });
  });
});

describe('CAD', () => {
  test.each([
    [1, 'P1 914.4×1828.8', box(5, 5, 72, 36)],
    [2, 'P1 914.4×1828.8', box(5, 5, 6, 3)],
    [5, 'P1 900×2000', box(-5, 5, 200, 90)],
    [6, 'P1 900×2000', box(5, -5, 2, 0.9)],
  ])('$INSUNITS %i', (units, size, points) => {
    expect(sizes(dxf([lwpolyline(points)], { units }))).toEqual([size]);
  });

  test('an outline drawn in inches keeps its size exactly', () => {
    const [panel] = read(dxf([lwpolyline(box(0, 0, 72, 36.0625))], { units: 1 })).drafts;
    expect(panel).toMatchObject({ width: inches(36.0625), length: inches(72) });
    expect(Math.max(...panel.shape.points.map(([, across]) => across))).toBe(915.9875);
    expect(panelProblems(panel, 'metric')).toEqual({});
  });

  test('an undeclared unit is asked for', () => {
    expect(() => read(dxf([SQUARE], { units: 0 }))).toThrow('which unit');
    expect(sizes(dxf([SQUARE], { units: 0 }), { unit: 'cm' })).toEqual(['P1 5000×10000']);
  });

  test.each([
    ['outwards', 1, 'P1 500×1250', 1],
    ['inwards', -1, 'P1 500×1000', -1],
  ])('a bulge %s', (_, bulge, size, sign) => {
    const points = [
      [0, 0],
      [1000, 0, bulge],
      [1000, 500],
      [0, 500],
    ];
    for (const text of [dxf([lwpolyline(points)]), dxf([polyline(points, 70, 1)])]) {
      expect(sizes(text)).toEqual([size]);
      expect(areaOf(pointsOf(text)) / (500_000 + (sign * Math.PI * 250 ** 2) / 2)).toBeCloseTo(1, 3);
    }
  });

  test('circles, ellipses and a polyline that ends where it starts', () => {
    const entities = [
      record('CIRCLE', 10, 0, 20, 0, 40, 300),
      record('ELLIPSE', 10, 3000, 20, 0, 11, 0, 21, 400, 40, 0.5, 41, 0, 42, 2 * Math.PI),
      lwpolyline([...box(5000, 0, 100, 50), [5000, 0]], { closed: false }),
    ];
    expect(sizes(dxf(entities))).toEqual(['P1 600×600', 'P2 800×400', 'P3 50×100']);
  });

  test('a downward extrusion mirrors', () => {
    const mirrored = pointsOf(dxf([lwpolyline(WEDGE, { after: [210, 0, 220, 0, 230, -1] })]));
    expect(mirrored).toContainEqual([1000, 500]);
    const hole = record('CIRCLE', 10, -500, 20, 250, 40, 10, 210, 0, 220, 0, 230, -1);
    expect(sizes(dxf([SQUARE, hole]))).toEqual(['P1 500×1000']);
  });

  test('blocks are placed, turned, scaled and repeated; an unused one is not', () => {
    const blocks = [block('Gore', lwpolyline(WEDGE)), block('Unused', SQUARE)];
    const entities = [
      record('INSERT', 2, 'Gore', 10, 0, 20, 0, 41, 2, 42, 2, 50, 90),
      record('INSERT', 2, 'Gore', 10, 5000, 20, 0, 70, 2, 44, 1200),
    ];
    expect(sizes(dxf(entities, { blocks }))).toEqual(['P1 2000×1000', 'P2 500×1000', 'P3 500×1000']);
  });

  test('codes come from the text inside, else from the layers', () => {
    const panels = [
      lwpolyline(box(0, 0, 90, 50), { layer: 'Head' }),
      lwpolyline(box(100, 0, 90, 50), { layer: 'Foot' }),
    ];
    const texts = [record('TEXT', 10, 110, 20, 10, 1, 'B'), record('TEXT', 10, 10, 20, 10, 1, 'A')];
    expect(sizes(dxf(panels))).toEqual(['Head 50×90', 'Foot 50×90']);
    expect(sizes(dxf([panels, texts]))).toEqual(['A 50×90', 'B 50×90']);
  });

  test('numbered vertices are all read', () => {
    const numberedBox = record(
      'LWPOLYLINE',
      90,
      4,
      70,
      1,
      box(0, 0, 90, 50).map(([x, y], i) => [10, x, 20, y, 91, i]),
    );
    expect(sizes(dxf([numberedBox]))).toEqual(['P1 50×90']);
  });

  test('a panel in the hollow of another is its own panel', () => {
    expect(sizes(dxf([lwpolyline(WEDGE), lwpolyline(box(800, 400, 100, 50))]))).toHaveLength(2);
  });

  test('a tiny loop at a corner is dropped', () => {
    const looped = [
      [0, 0],
      [1003, 0],
      [1000, -3],
      [1000, 500],
      [0, 500],
    ];
    expect(pointsOf(dxf([lwpolyline(looped)]))).toEqual(box(0, 0, 1000, 500));
  });

  test('a closed line that runs round just inside a panel is kept as its seam line', () => {
    const seamLine = box(0.5, 0.5, 70, 35);
    const hole = box(10, 10, 2, 2);
    const lines = [hole, seamLine, box(0, 0, 72, 36), box(0, 0, 72, 36)];
    const { drafts, notices } = read(
      dxf(
        lines.map((line) => lwpolyline(line)),
        { units: 1 },
      ),
    );
    const kept = [
      [12.7, 12.7],
      [1790.7, 12.7],
      [1790.7, 901.7],
      [12.7, 901.7],
      [12.7, 12.7],
    ];
    expect(drafts[0].shape.marks).toMatchObject([{ kind: 'seam line', points: kept }, { kind: 'hole' }]);
    expect(drafts).toMatchObject([{ width: inches(36), length: inches(72), seamAllowance: 0 }]);
    expect(notices).toEqual([]);
  });

  test('a layer that is only frozen in new viewports shows', () => {
    const inLayer = (flags) =>
      dxf([SQUARE, lwpolyline(box(2000, 0, 900, 500), { layer: 'side' })], {
        layers: [record('LAYER', 2, 'SIDE', 70, flags)],
      });
    expect([0, 1, 2].map((flags) => sizes(inLayer(flags)).length)).toEqual([2, 1, 2]);
  });

  test.each([
    ['no SEQEND', dxf([polyline(WEDGE, 70, 1).slice(0, 2)])],
    ['no EOF', dxf([lwpolyline(WEDGE)]).replace('0\nEOF\n', '')],
    ['old Mac line ends', dxf([lwpolyline(WEDGE)]).replaceAll('\n', '\r')],
    ['padding after its end', `${dxf([lwpolyline(WEDGE)])}\n\x1a`],
  ])('a file with %s', (_, text) => expect(sizes(text)).toEqual(['P1 500×1000']));

  test('a name is read in the code page that the file states', () => {
    const text = dxf([lwpolyline(WEDGE, { layer: 'Tête' })]).replace(
      'HEADER',
      'HEADER\n9\n$DWGCODEPAGE\n3\nANSI_1252',
    );
    for (const encoding of ['latin1', 'utf8'])
      expect(sizes(Buffer.from(text, encoding))).toEqual(['Tête 500×1000']);
  });

  test('whatever is left out is pointed out', () => {
    const { drafts, notices } = read(
      dxf(
        [
          lwpolyline(box(10, 10, 98, 48)),
          SQUARE,
          lwpolyline(box(0, -30, 8, 10)),
          record('LINE', 8, 'Grain', 10, 100, 20, 100, 11, 900, 21, 100),
          record('LINE', 8, 'Gore', 10, 2000, 20, 0, 11, 3000, 21, 0),
          lwpolyline(box(5000, 0, 90, 50), { layer: 'Old' }),
        ],
        { layers: [record('LAYER', 2, 'Old', 62, -7)] },
      ),
    );
    expect(drafts).toMatchObject([{ code: 'P1' }]);
    expect(notices).toEqual([
      expect.stringContaining('1 outline unlikely to be cut'),
      expect.stringContaining('1 open line outside the panels, on layer “Gore”'),
      expect.stringContaining('“Old”, which the drawing hides'),
    ]);
  });
});

describe('refusals', () => {
  const many = Array.from({ length: 2001 }, (_, i) => lwpolyline(box(i * 20, 0, 10, 10)));
  const sail = panel3d([CROSS_CUT, CROSS_CUT]);

  test.each([
    ['an empty file', '', 'is empty'],
    ['an empty drawing', dxf([]), 'no outlines'],
    ['a foreign file', 'Dear loft,', 'not a DXF'],
    ['a DWG', 'AC1032\0\0\0', 'ASCII DXF'],
    ['a binary DXF', 'AutoCAD Binary DXF\r\n\x1a\0', 'ASCII DXF'],
    ['a truncated DXF', dxf([SQUARE, SQUARE]).slice(0, -40), 'stops before its end'],
    ['a truncated .panel3d', sail.slice(0, sail.indexOf('</CPanel>') + 9), 'stops before its end'],
    ['a sail definition', '<!DOCTYPE Sailcut><CSailDoc><CSailDef/></CSailDoc>', 'Export development'],
    ['3D faces', dxf([record('3DFACE', 10, 0, 20, 0, 30, 5)]), 'Export development'],
    ['a 3D .panel3d', panel3d([CROSS_CUT], { z: 40 }), 'Export development'],
    ['a sloping plane', dxf([lwpolyline(WEDGE, { after: [210, 0.6, 220, 0, 230, 0.8] })]), '3D shape'],
    [
      'a bow tie',
      dxf([
        lwpolyline([
          [0, 0],
          [900, 500],
          [900, 0],
          [0, 500],
        ]),
      ]),
      'crosses itself',
    ],
    [
      'an outline with a gap',
      dxf([SQUARE, lwpolyline([...box(2000, 0, 900, 500), [2000, 5]], { closed: false })]),
      'not closed',
    ],
    ['loose lines alone', dxf([record('LINE', 10, 0, 20, 0, 11, 9, 21, 0)]), 'no closed outlines'],
    [
      'a spline that lacks knots',
      dxf([
        record(
          'SPLINE',
          71,
          2,
          40,
          0,
          WEDGE.map(([x, y]) => [10, x, 20, y]),
        ),
      ]),
      'knots',
    ],
    ['a wire frame', dxf([SQUARE, record('LINE', 10, 0, 20, 0, 30, 0, 11, 0, 21, 0, 31, 90)]), '3D shape'],
    ['a region', dxf([SQUARE, record('REGION')]), 'Explode it'],
    [
      'two blocks of one name, placed once',
      dxf([record('INSERT', 2, 'A')], { blocks: [block('A', SQUARE), block('A', lwpolyline(WEDGE))] }),
      'several blocks',
    ],
    ['a lost line', dxf([SQUARE]).replace('LWPOLYLINE\n8\n', 'LWPOLYLINE\n'), 'not a DXF group code'],
    ['a missing block', dxf([record('INSERT', 2, 'Gore')]), 'not in the file'],
    [
      'a block within itself',
      dxf([record('INSERT', 2, 'A')], { blocks: [block('A', record('INSERT', 2, 'A'))] }),
      'contains itself',
    ],
    ['a wrong vertex count', dxf([SQUARE]).replace('90\n4', '90\n999999999'), 'miscounts'],
    ['a decimal comma', dxf([SQUARE]).replace('1000', '1000,5'), 'not a number'],
    ['a point too far away to work with', dxf([lwpolyline(box(0, 0, 1e306, 500)), SQUARE]), 'out of range'],
    ['an outline that is one point', dxf([lwpolyline(box(5, 5, 0, 0))]), 'no closed outlines'],
    ['a wrong unit', dxf([SQUARE], { units: 6 }), 'Check the unit'],
    ['2,001 panels', dxf(many), 'more than 2,000 panels'],
  ])('%s', (_, text, message) => expect(() => read(text)).toThrow(message));

  test('a file past 10 MB, by its size alone', () => {
    expect(() => checkSize('sail.dxf', 10 * 2 ** 20)).not.toThrow();
    expect(() => checkSize('sail.dxf', 10 * 2 ** 20 + 1)).toThrow('larger than 10 MB');
  });
});

test('a design is known without its extension', () => {
  expect(isDesign(file(dxf([SQUARE]), 'download'))).toBe(true);
  expect(isDesign(file('<?xml version="1.0"?>\n<!-- Made here -->\n<svg>', 'download'))).toBe(true);
  expect(isDesign(file('Code,Width,Length', 'download'))).toBe(false);
});
