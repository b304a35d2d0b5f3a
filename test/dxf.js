// Builders for small DXF and .panel3d files.

export const record = (type, ...groups) => [0, type, ...groups.flat(Infinity)];

const section = (name, groups) => [0, 'SECTION', 2, name, groups, 0, 'ENDSEC'];

export const box = (x, y, along, across) => [
  [x, y],
  [x + along, y],
  [x + along, y + across],
  [x, y + across],
];

const vertex = ([x, y, bulge]) => [10, x, 20, y, bulge ? [42, bulge] : []];

export const lwpolyline = (points, { closed = true, layer = '0', after = [] } = {}) =>
  record('LWPOLYLINE', 8, layer, 90, points.length, 70, Number(closed), points.map(vertex), after);

export const polyline = (points, ...groups) => [
  record('POLYLINE', groups),
  points.map((point) => record('VERTEX', vertex(point))),
  record('SEQEND'),
];

export const block = (name, ...entities) => [
  record('BLOCK', 2, name, 10, 0, 20, 0),
  entities,
  record('ENDBLK'),
];

/** `units` is `$INSUNITS`: 4 for millimetres, 0 for none. */
export const dxf = (entities, { units = 4, blocks = [], layers = [], comment } = {}) =>
  [
    comment ? [999, comment] : [],
    section('HEADER', units ? [9, '$INSUNITS', 70, units] : []),
    section('TABLES', [record('TABLE', 2, 'LAYER'), layers, record('ENDTAB')]),
    section('BLOCKS', blocks),
    section('ENTITIES', entities),
    [0, 'EOF', ''],
  ]
    .flat(Infinity)
    .join('\n');

const steps = ([x0, y0], [x1, y1], count) =>
  Array.from({ length: count + 1 }, (_, i) => [x0 + ((x1 - x0) * i) / count, y0 + ((y1 - y0) * i) / count]);

/** Sailcut's four sides, from corners that run clockwise from the bottom left. */
const sidesOf = ([a, b, c, d]) => ({
  Left: steps(a, b, 6),
  Top: steps(b, c, 20),
  Right: steps(d, c, 6),
  Bottom: steps(a, d, 20),
});

export const turned = (points, degrees) => {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return points.map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
};

export function sailcutDxf(panels, { finished = panels } = {}) {
  function ringOf(corners) {
    const { Left, Top, Right, Bottom } = sidesOf(corners);
    return [...Left, ...Top.slice(1), ...Right.reverse().slice(1), ...Bottom.reverse().slice(1), Left[0]];
  }
  const entities = panels.map((corners, index) => [
    polyline(ringOf(finished[index]), 8, index + 1, 62, 5),
    polyline(ringOf(corners), 8, index + 1, 62, 1),
  ]);
  return dxf(entities, { units: 0, comment: 'DXF created by Sailcut CAD' });
}

export function panel3d(panels, { z = 0, finished = panels } = {}) {
  const point = ([x, y]) =>
    `<CPoint3d><real value="${x}" name="x"/><real name="y" value="${y}"/><real value="${z}" name="z"/></CPoint3d>`;
  const side = ([name, points]) =>
    `<CSide name="${name}"><vector name="point">${points.map(point).join('\n')}</vector></CSide>`;
  const sides = (corners, rename) =>
    Object.entries(sidesOf(corners))
      .map(([name, points]) => side([rename(name), points]))
      .join('\n');
  const panel = (corners, index) =>
    `<CPanel>${sides(finished[index], (name) => name.toLowerCase())}${sides(corners, (name) => `cut${name}`)}</CPanel>`;
  return `<!DOCTYPE Sailcut>\n<CSailDoc><CPanelGroup><vector name="panel">${panels.map(panel).join('\n')}</vector></CPanelGroup></CSailDoc>\n`;
}

/** A cross-cut panel as it lies on 900 mm cloth: its bottom seam is level. */
export const CROSS_CUT = [
  [0, 0],
  [400, 893],
  [2400, 900],
  [2500, 0],
];

export const line = ([x0, y0], [x1, y1], layer = '0') =>
  record('LINE', 8, layer, 10, x0, 20, y0, 11, x1, 21, y1);

/** A closed outline as separate lines. */
export const lines = (points, layer) =>
  points.map((point, i) => line(point, points[(i + 1) % points.length], layer));

export const circle = (x, y, radius, layer = '0') => record('CIRCLE', 8, layer, 10, x, 20, y, 40, radius);

export const text = (words, x = 0, y = 0) => record('TEXT', 8, 1, 10, x, 20, y, 1, words);

/** An AAMA file. Each piece is a list of entities, and becomes a block at the origin. */
export const patternDxf = (pieces, texts = ['Units: METRIC']) =>
  dxf([pieces.map((_, i) => record('INSERT', 8, 1, 2, `B${i}`)), texts.map((words) => text(words))], {
    units: 0,
    blocks: pieces.map((entities, i) => block(`B${i}`, entities)),
  });

/** An SVG in which one unit is a millimetre. */
export const svg = (content, root = 'width="3000mm" height="1000mm" viewBox="0 0 3000 1000"') =>
  `<svg xmlns="http://www.w3.org/2000/svg" ${root}>${content}</svg>`;
