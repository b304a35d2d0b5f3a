import { formatAllowance, formatSize, mm, times, type Length } from '../domain/lengths';
import type { Edge } from '../domain/pattern';
import { boundsOf, type Outline, type Point } from '../geometry';
import { labelPlaceIn } from '../geometry/labelPlace';
import { between, directionOf, lengthAlong, moved, rightOf } from '../geometry/vectors';
import type { AssemblyDrawing, Piece, Setting } from '../patterns/assembly';
import { formatExactly } from '../patterns/shade/facts';
import { diagonalsOf, lettersOf } from '../patterns/shade/fixings';
import type { ShadeInputs, ShadeSail } from '../patterns/shade/sail';
import { escapeHtml, printedPage } from './printedPage';

// The workshop drawing of a shade sail: what it is, how it goes together, and the lengths to check it by.

interface Subject {
  title: string;
  inputs: ShadeInputs;
  setting: Setting;
  sail: ShadeSail;
  codeOf: (piece: string) => string;
}

/** In points. It fits both A4 and Letter. */
const PAGE_WIDTH = 510;
const MARGIN = 22;
const TYPE_SIZE = 8.5;

const STYLE = `
svg { display: block; margin: 0 auto; fill: none; stroke: #0b1f33; stroke-width: 0.9; stroke-linejoin: round }
text { fill: #0b1f33; stroke: none; font-size: ${TYPE_SIZE}px; text-anchor: middle }
text.name { font-size: 11px; font-weight: 700 }
.faint { stroke: #6b7a89; stroke-width: 0.5 }
.dashed { stroke-dasharray: 4 2; stroke-width: 0.6 }
.notice { padding-left: 6pt; border-left: 2pt solid; font-weight: 600 }
.beside { display: flex; gap: 20pt; align-items: flex-start }
.beside > * { flex: 1 }
section { break-inside: avoid }
`;

const scaleToFit = (points: Outline, width: number, height: number) => {
  const { minX, maxX, minY, maxY } = boundsOf(points);
  return Math.min((width - 2 * MARGIN) / (maxX - minX), (height - 2 * MARGIN) / (maxY - minY));
};

/** Draws on a picture that is just large enough for `extent`, with y upwards. */
function pictureOf(extent: Outline, scale: number) {
  const { minX, maxX, minY, maxY } = boundsOf(extent);
  const place = ([x, y]: Point) =>
    `${(MARGIN + (x - minX) * scale).toFixed(1)} ${(MARGIN + (maxY - y) * scale).toFixed(1)}`;
  const text = (words: string, at: Point, style = '', degrees = 0) =>
    `<text class="${style}" dy="0.35em" transform="translate(${place(at)}) rotate(${degrees.toFixed(1)})">${escapeHtml(words)}</text>`;
  return {
    text,
    line: (points: Outline, style = '') => `<path class="${style}" d="M${points.map(place).join('L')}"/>`,
    loop: (points: Outline, style = '') => `<path class="${style}" d="M${points.map(place).join('L')}z"/>`,
    dot: (at: Point) => `<circle r="1.6" fill="#0b1f33" transform="translate(${place(at)})"/>`,
    /** Writes along a line, `by` points to its right. */
    along(words: string, from: Point, to: Point, by: number) {
      const at = moved(between(from, to, 0.5), rightOf(directionOf(from, to)), by / scale);
      return text(words, at, '', (-Math.atan((to[1] - from[1]) / (to[0] - from[0])) * 180) / Math.PI);
    },
    svg(parts: string[]) {
      const [width, height] = [maxX - minX, maxY - minY].map((side) => Math.ceil(side * scale + 2 * MARGIN));
      return `<svg width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}">${parts.join('')}</svg>`;
    },
  };
}

const extentOf = ({ guides, labels }: AssemblyDrawing) => [...guides.flat(), ...labels.map(({ at }) => at)];

function table(head: string[], rows: string[][]): string {
  const row = (tag: string, cells: string[]) =>
    `<tr>${cells.map((cell, index) => `<${tag}${index ? ' align="right"' : ''}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  return `<table><thead>${row('th', head)}</thead>${rows.map((cells) => row('td', cells)).join('')}</table>`;
}

function planPicture({ sail: { drawing, pieces }, setting, codeOf }: Subject): string {
  const extent = extentOf(drawing);
  const draw = pictureOf(extent, scaleToFit(extent, 0.62 * PAGE_WIDTH, 290));
  return draw.svg([
    ...pieces.flatMap(({ code, part, place }) => {
      if (!place) return [];
      if (part !== 'body') return draw.loop(place, 'faint');
      const { along, across, roomAlong, roomAcross } = labelPlaceIn(place);
      return [
        draw.loop(place),
        draw.text(codeOf(code), [along, across], '', roomAcross > roomAlong ? -90 : 0),
      ];
    }),
    ...drawing.guides.flatMap((guide) => [draw.line(guide), ...guide.slice(0, 1).map(draw.dot)]),
    ...drawing.labels.map(({ text, at }) => draw.text(text, at, 'name')),
    ...drawing.dimensions.flatMap(({ from, to, length }) => [
      draw.line([from, to], 'faint dashed'),
      draw.along(formatExactly(length, setting.system), from, to, 8),
    ]),
  ]);
}

function twistPicture({ drawing, cloths }: ShadeSail['twist']): string {
  const extent = extentOf(drawing);
  const draw = pictureOf(extent, scaleToFit(extent, 0.38 * PAGE_WIDTH - 20, 200));
  return draw.svg([
    ...cloths.map((outline) => draw.loop(outline)),
    ...drawing.guides.map((guide) => draw.line(guide, 'faint')),
    ...drawing.labels.map(({ text, at }) => draw.text(text, at, 'name')),
  ]);
}

/** The two points either side of an edge's middle. */
function middleOf({ points }: Edge): Point[] {
  const index = points.findIndex(
    (_, count) => 2 * lengthAlong(points.slice(0, count + 1)) >= lengthAlong(points),
  );
  return points.slice(index - 1, index + 1);
}

function clothSection({ code, pattern }: Piece, scale: number, { setting, codeOf }: Subject): string {
  const exactly = (lengthMm: number) => formatExactly(mm(lengthMm), setting.system);
  const { maxX, maxY } = boundsOf(pattern.cutLine);
  const draw = pictureOf(pattern.cutLine, scale);
  const picture = draw.svg([
    draw.loop(pattern.cutLine),
    ...pattern.marks.flatMap(({ points }) => points.map(draw.dot)),
    ...pattern.edges.flatMap((edge) => {
      const [from, to] = middleOf(edge);
      const hasRoom = lengthAlong(edge.points) * scale > 0.5 * TYPE_SIZE * edge.name.length;
      const name = from && to && hasRoom ? draw.along(edge.name, from, to, 8 + edge.allowanceMm * scale) : '';
      return [draw.line(edge.points, 'dashed'), name];
    }),
  ]);
  const edges = pattern.edges.map(({ name, points }) => [name, exactly(lengthAlong(points))]);
  return `<section><h3>${escapeHtml(codeOf(code))}: cut ${exactly(maxX)} long and ${exactly(maxY)} wide</h3>
<div class="beside"><div style="flex: 3">${picture}</div>${table(['Edge', 'Finished'], edges)}</div></section>`;
}

export function shadeDrawing(subject: Subject): { name: string; html: string } {
  const { title, inputs, setting, sail, codeOf } = subject;
  const { system } = setting;
  const exactly = (length?: Length) => (length === undefined ? '–' : formatExactly(length, system));
  const cloths = sail.pieces.filter(({ part }) => part === 'body');
  const patches = sail.pieces.filter(({ part }) => part === 'patches');
  const scale = scaleToFit(
    cloths.flatMap(({ pattern }) => pattern.cutLine),
    0.72 * PAGE_WIDTH,
    190,
  );
  const measured = inputs.level ? 'Level' : 'Taped';

  const edges = table(
    [
      'Edge',
      `${measured}, fixing to fixing`,
      'Corner to corner',
      'Hollow',
      'Webbing, as sewn',
      'Wire, tensioned',
    ],
    sail.edges.map(({ name, chord, webbing, wire }) => [
      name,
      ...[inputs.distances[name], chord, times(chord, inputs.hollowPercent / 100), webbing, wire].map(
        exactly,
      ),
    ]),
  );
  const fixings = table(
    ['Fixing', 'Height', 'Take-off'],
    lettersOf(inputs.corners).map((name) => [
      name,
      exactly(inputs.heights[name]),
      exactly(inputs.takeOffs[name]),
    ]),
  );
  const diagonals = diagonalsOf(inputs.corners).flatMap((name) =>
    inputs.distances[name] ? `${name} ${exactly(inputs.distances[name])}` : [],
  );
  const making = table(
    ['Making', ''],
    [
      ['Cloth width', formatSize(setting.clothWidths.body, system)],
      ['The roll runs', sail.direction],
      ['Stretch taken off', `${inputs.stretchAlongPercent}% along, ${inputs.stretchAcrossPercent}% across`],
      ['Hem', formatAllowance(inputs.hem, system)],
      ['Seam overlap', formatAllowance(inputs.seam, system)],
      ...sail.facts.slice(0, 1).map(({ label, value }) => [label, value]),
    ],
  );
  const patchSizes = patches.map(({ code, pattern }) => {
    const { maxX, maxY } = boundsOf(pattern.cutLine);
    return [codeOf(code), exactly(mm(maxX)), exactly(mm(maxY))];
  });

  const name = `${title} workshop drawing`;
  const body = `<h1>${escapeHtml(title)}</h1>
<p>Shade sail, workshop drawing. ${sail.survey.isChecked ? escapeHtml(sail.survey.message) : ''}</p>
${sail.notices.map((notice) => `<p class="notice">${escapeHtml(notice)}</p>`).join('')}
<div class="beside" style="align-items: center; gap: 0"><div style="flex: 62">${planPicture(subject)}</div><div style="flex: 38">${twistPicture(sail.twist)}</div></div>
${edges}
<p>Corner to corner and hollow are under tension. Webbing and wire run from corner to corner: add your own tails.</p>
<div class="beside">${fixings}${making}</div>
${diagonals.length > 0 ? `<p>Diagonals: ${diagonals.join(' · ')}</p>` : ''}
<h2>Cloths</h2>
<p style="break-after: avoid">Seen from above, with the roll's length from left to right and the stretch taken off. The solid line is cut and the dashed one is finished. Match the dots along each seam. The plan's cut sheet has the figures for marking out.</p>
${cloths.map((cloth) => clothSection(cloth, scale, subject)).join('')}
${patches.length > 0 ? `<section><h2>Corner patches</h2>${table(['Patch', 'Along the roll', 'Across'], patchSizes)}</section>` : ''}`;
  return { name, html: printedPage(name, body, STYLE) };
}
