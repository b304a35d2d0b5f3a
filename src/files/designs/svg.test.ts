import { areas, kindsOf, pointsOf, read, sizes } from '../../../test/drawings';
import { svg } from '../../../test/dxf';

const RECT = '<rect width="720" height="360"/>';

test.each([
  ['millimetres and a view box', 'width="360mm" height="180mm" viewBox="0 0 720 360"', '180×360'],
  ['inches and a view box of another shape', 'width="10in" height="20in" viewBox="0,0,720,360"', '127×254'],
  [
    'a stretched view box',
    'width="72cm" height="72cm" viewBox="0 0 720 360" preserveAspectRatio="none"',
    '720×720',
  ],
  ['millimetres and no view box', 'width="210mm" height="297mm"', '95.25×190.5'],
  ['Inkscape’s pixels', 'width="720" height="360" inkscape:version="1.3"', '95.25×190.5'],
  ['old Inkscape’s pixels', 'width="210mm" height="297mm" inkscape:version="0.48.4"', '101.6×203.2'],
  ['Illustrator’s points', 'data-name="Layer 1" viewBox="0 0 720 360"', '127×254'],
])('true size from %s', (_, root, size) => expect(sizes(svg(RECT, root))).toEqual([`P1 ${size}`]));

test.each([
  ['no program', ''],
  ['both Inkscape and Illustrator', 'inkscape:version="0.92.1" data-name="Layer 1"'],
])('the pixels of a file that names %s are asked about', (_, names) => {
  const file = svg(RECT, `viewBox="0 0 720 360" ${names}`);
  expect(() => read(file)).toThrow('--unit px|pt|mm');
  expect(sizes(file, { unit: 'pt' })).toEqual(['P1 127×254']);
});

test('Illustrator’s entities and classes', () => {
  const head =
    '<?xml version="1.0"?><!-- Generator: Adobe Illustrator 16 --><!DOCTYPE svg [<!ENTITY ns "x">]>';
  const content = `<style><![CDATA[.st0,.st1{fill:none;stroke:#000} /* off */ .st1{display:none}]]></style>
    <g id="Old" class="st1"><circle r="900"/></g><g id="Top" class="st0">${RECT}</g>`;
  const file = head + svg(content, 'xmlns:i="&ns;" width="720px" height="360px"');
  expect(sizes(file)).toEqual(['Top 127×254']);
  expect(read(file).notices).toEqual([expect.stringContaining('“Old”, which the drawing hides')]);
});

test('a piece keeps the hand that it is seen in', () => {
  expect(pointsOf(svg('<path d="M0 0H900V500Z"/>'))).toEqual([
    [0, 500],
    [900, 500],
    [900, 0],
  ]);
});

test.each([
  ['a circle', '<circle cx="9" cy="9" r="400"/>', Math.PI * 400 ** 2],
  ['an ellipse, skewed', '<ellipse rx="400" ry="200" transform="skewX(30)"/>', Math.PI * 80_000],
  ['a rounded rectangle', '<rect width="900" height="500" rx="100"/>', 410_000 + Math.PI * 10_000],
  [
    'a polygon in nested groups',
    '<g transform="scale(2)"><g transform="rotate(30 5 5)"><polygon points="0,0 400,0 0,200"/></g></g>',
    160_000,
  ],
  ['a large arc', '<path d="M0 0h400a400 400 0 1 0-400 400z"/>', 0.75 * Math.PI * 400 ** 2],
  ['a turned arc whose radii are too small', '<path d="M0 0A2 1 90 0 1 0 800z"/>', Math.PI * 40_000],
  ['a quadratic curve', '<path d="M0 0q450 600 900 0z"/>', (2 / 3) * 900 * 300],
  ['a cubic and its reflection', '<path d="M0 0c100 90 200 90 300 0s200-90 300 0v500H0z"/>', 300_000],
  [
    'lines and curves that meet',
    '<g fill="none" stroke="red"><path d="M0 0Q450 600 900 0"/><line x2="899.7"/></g>',
    180_000,
  ],
  ['a fill whose path is left open', '<path fill="navy" d="M0 0h900v500"/>', 225_000],
  ['lengths with units', '<rect width="5in" height="360pt"/>', 480 ** 2],
])('%s', (_, content, area) =>
  expect(areas(svg(content)).map((each) => each / area)).toEqual([expect.closeTo(1, 2)]),
);

test('sizes on layers are asked about, and not taken for each other’s seam lines', () => {
  const layer = (name, by) =>
    `<g id="${name}"><rect x="${-by}" y="${-by}" width="${900 + 2 * by}" height="${500 + 2 * by}"/></g>`;
  const file = svg(layer('S', 0) + layer('M', 10) + layer('L', 20));
  expect(() => read(file)).toThrow('--size S|M|L');
  expect([sizes(file, { size: 'M' }), kindsOf(file, { size: 'M' })]).toEqual([['M 520×920'], []]);
});

describe('behind a panel', () => {
  const behind = (shape) =>
    svg(
      `${shape}<rect x="20" y="20" width="720" height="360" stroke="red"/>`,
      'width="76cm" height="40cm" viewBox="0 0 760 400"',
    );

  test.each([
    '<path d="M0 0h760v400H0z" fill="#fff"/>',
    '<rect x="-76" y="-40" width="912" height="480" fill="rgb(100%, 100%, 100%)"/>',
    '<rect width="750" height="390" opacity="0"/>',
  ])('%s is not its cut line', (shape) => expect(sizes(behind(shape))).toEqual(['P1 360×720']));

  test.each(['none', 'ivory'])('an artboard with a fill of %s is asked about', (fill) => {
    const file = behind(`<rect width="760" height="400" fill="${fill}"/>`);
    expect(() => read(file)).toThrow('a border');
    expect(sizes(file, { border: 'skip' })).toEqual(['P1 360×720']);
  });
});

test('a transform in a style, and an escape in a name', () => {
  expect(sizes(svg(`<g id="Side_x20_A" style="transform: rotate(90deg) scale(2)">${RECT}</g>`))).toEqual([
    'Side A 1440×720',
  ]);
});

test('a cut line in percentages is a share of the view that it lies in', () => {
  const lines =
    '<rect x="10%" y="10%" width="50%" height="80%"/><rect x="315" y="115" width="1470" height="770"/>';
  expect([sizes(svg(lines)), kindsOf(svg(lines))]).toEqual([['P1 800×1500'], ['seam line']]);
  expect(sizes(svg('<svg width="50%" height="400"><rect width="50%" height="50%"/></svg>'))).toEqual([
    'P1 200×750',
  ]);
});

test.each(['Ebene_x0020_1', 'g8', 'fs-container'])(
  'the ids that programs make up, such as %s, are not codes',
  (id) => {
    expect(sizes(svg(`<g id="${id}"><g id="_2054417730">${RECT}</g></g>`))).toEqual(['P1 360×720']);
  },
);

test('a pattern’s grain arrow turns its piece, and its count is pointed out', () => {
  const file = svg(
    `${RECT}<path marker-start="url(#grainlineFrom)" d="M90 50V300"/><text y="-50">Fabric, Cut 2</text>`,
  );
  expect(sizes(file)).toEqual(['P1 720×360']);
  expect(read(file).notices).toEqual([expect.stringContaining('says “Cut 2”')]);
});

test('a subpath inside another is a hole', () => {
  expect(kindsOf(svg('<path d="M0 0h900v500h-900zm50 50h20v20h-20z"/>'))).toEqual(['hole']);
});

test('what is only defined, hidden or behind the page is not read, and a clone is', () => {
  const content = `<rect width="3000" height="1000" fill="#fff"/>
    <defs><g id="piece">${RECT}</g><symbol id="half" viewBox="0 0 720 360">${RECT}</symbol></defs>
    <clipPath><circle r="2000"/></clipPath><circle r="2000" style="display: none"/><circle r="2000" fill="none" stroke="none"/>
    <use href="#piece"/><use xlink:href="#half" x="1000" width="360" height="180"/>
    <text x="50" y="50"><tspan>Head &amp; foot</tspan></text><text transform="translate(1050 50)">Tack</text>`;
  expect(sizes(svg(content))).toEqual(['Head & foot 360×720', 'Tack 180×360']);
});

test.each([
  ['one that is cut short', svg(RECT + RECT).slice(0, -20), 'stops before its end'],
  ['a broken path', svg('<path d="M0 0H900V Z"/>'), 'cannot be read'],
  ['a clone of itself', svg('<g id="a"><use href="#a"/></g>'), 'contains itself'],
  [
    'one that entities would swell',
    `<!DOCTYPE svg [<!ENTITY a "${'x'.repeat(500)}">]>${svg('&a;'.repeat(60_000))}`,
    'too much detail',
  ],
  ['a percentage of no page', svg(`<rect width="90%" height="90%" stroke="red"/>${RECT}`, ''), 'has no size'],
  ['half a piece, by its words', svg(`${RECT}<text>Cut 1 of Fabric on fold</text>`), 'only half'],
  [
    'half a piece, by its arrows',
    svg(`${RECT}<path marker-start="url(#cutonfoldFrom)" d="M0 9H15V300H0"/>`),
    'only half',
  ],
  ['a picture', svg('<image href="sail.png"/>'), 'trace that'],
  ['a web page', '<html><body/></html>', 'not a DXF, an SVG'],
])('%s is refused', (_, text, message) => expect(() => read(text)).toThrow(message));
